title: "Habakkuk: the prophet who answers back"
isIntro: false
sections:
  - type: text
    content: |-
      Jeremiah told the people that God was using Babylon. His contemporary Habakkuk told God what he thought of that. A prophet carries messages in both directions, and this little book consists almost entirely of the return post. It begins with the state of Judah, where the courts are paralysed. "Spoiling" is plunder.
  - type: verse
    content: Habakkuk 1:2-6
  - type: text
    content: |-
      Verse 5 is sometimes quoted as a promise of wonderful things ahead. The unbelievable work is an invasion by the Chaldeans, the Babylonians. Habakkuk has asked why God does nothing about violence, and the reply is that he is sending a more violent nation to deal with it. The prophet comes straight back.
  - type: verse
    content: Habakkuk 1:12-13
  - type: quiz
    content: >-
      What is the ground of Habakkuk's second complaint?
    choices:
      - Judah has done nothing that could deserve any correction
      - Babylon has grown too powerful for even God to restrain
      - A holy God is using the worse to punish the bad
    answerIndex: 2
    explanation: >-
      He was the one who reported Judah's sins, and he accepts that God is in control. That is his difficulty. He argues from what he knows of God's purity against what he sees God doing.
  - type: text
    content: |-
      An unbeliever would have no such problem. This kind of perplexity is only available to someone who is sure that God is good. Habakkuk says that Babylon hauls in nations like fish and then worships its own net. Having made his case, he neither storms off nor withdraws it. He takes up a position, like a sentry. "Tables" are writing tablets.
  - type: verse
    content: Habakkuk 2:1-4
  - type: text
    content: |-
      The answer has two parts. First, Babylon's turn will come. Five woes follow, against plunder, against cities built with blood, against idols. Being used by God excuses nothing, and no empire may take its success for his approval. Nor may we reverse the logic and pronounce every disaster a judgement; Habakkuk knew the meaning of this one only because he was told.

      Second, it will seem slow, and there is a way to live in the interval. The proud man is swollen with himself. The righteous one lives by "his faith", a word that means steadiness, trust that goes on being faithful. Paul and the letter to the Hebrews both build on that line.

      The book ends with a psalm. Habakkuk recalls God's ancient rescues, and then listens for the army. A "hind" is a female deer.
  - type: verse
    content: Habakkuk 3:16-19
  - type: quiz
    content: >-
      What has changed for Habakkuk by the end?
    choices:
      - He can rejoice in God while still dreading what is coming
      - He has been assured that his own fields will be spared
      - He has grown so sure of God that he is no longer afraid
    answerIndex: 0
    explanation: >-
      His stomach churns and his lips quiver in verse 16, and verse 17 imagines losing everything. The joy of verse 18 exists in the same body as the trembling.
  - type: text
    content: |-
      His list goes from figs, which are a treat, down through oil and grain to the flocks and herds. It is the collapse of an entire economy, item by item, and he has made himself look at each. What remains is the God he has been arguing with. He never did learn why it had to be Babylon. He is given feet like a deer's, which do nothing to flatten the mountain but can stand on very small ledges.

      The final words are a note to the music director. One man's quarrel with heaven was scored for strings, so that a whole congregation could get from how long to yet.
  - type: question
    content: >-
      What in God's running of the world do you find hardest to square with his character? Have you put it to him and stayed for an answer?
