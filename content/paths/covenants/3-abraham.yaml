title: "Abraham: God walks the path alone"
isIntro: false
sections:
  - type: text
    content: |-
      With Noah, God undertook to preserve the world. With Abraham he sets about restoring it, promising him descendants, a land and a blessing for all nations. But years go by, and the man has neither a child nor an acre. When God next speaks, Abram, as he is still called, says so. He is taken outside and shown the stars, and he believes. Then the land is mentioned, and he has another question.
  - type: verse
    content: Genesis 15:7-12
  - type: text
    content: |-
      "Whereby shall I know?" comes two verses after his faith has been counted as righteousness, and God does not treat it as a lapse. He sends him for some livestock. Abram needs no instructions about what to do with it, because he recognises the procedure, as we would if someone told us to fetch a pen and a witness.

      The Hebrew for making a covenant is literally cutting one. A passage in Jeremiah, about some men who went back on their word, explains the ceremony. "In twain" means in two.
  - type: verse
    content: Jeremiah 34:18-20
  - type: quiz
    content: >-
      What was a person saying by walking between the pieces?
    choices:
      - May I end like these animals if I break my word
      - May these animals be punished instead of me if I fail
      - May the blood of these animals wash away my past
    answerIndex: 0
    explanation: >-
      The men in Jeremiah broke their oath, and are told that their own bodies will be food for the birds. The walk was an acted curse on oneself, with one's life as the security.
  - type: text
    content: |-
      In treaties between a great king and a lesser one, it was normally the lesser who took such a curse. So Abram lays out the bloody aisle, keeps the vultures off all afternoon, and presumably expects to be told to walk. Instead he is put into a deep sleep. He hears that his descendants will be slaves for four hundred years before the promise comes good. Then night falls. A "furnace" here is a portable clay oven.
  - type: verse
    content: Genesis 15:17-18
  - type: quiz
    content: >-
      Smoke and fire are signs of God's presence. What is remarkable about who passes through?
    choices:
      - God alone takes the oath, and stakes himself on the promise
      - God and Abram go together, and share the risk between them
      - God goes first, so that Abram can follow when he is worthy
    answerIndex: 0
    explanation: >-
      Abram is lying on the ground and never makes the walk. The greater party takes the place of the lesser. God is saying that he could as soon cease to be God as fail to keep this word.
  - type: text
    content: |-
      Abraham's response still matters. In chapter 17 he is told to walk before God and be blameless, and is given circumcision as the covenant's sign; in chapter 22 his trust is tested to the limit. But these come afterwards, inside a bond that God has already guaranteed. In between, Abraham fails badly over Hagar, and the covenant holds.

      Christians have found it hard to read of that darkness, and of God putting his own life on the line, without thinking of another afternoon when the sky went dark. Genesis does not spell that out. The New Testament does say that those who belong to Christ are Abraham's heirs, and that the oath was sworn with them in mind. "Immutable" means unchangeable.
  - type: verse
    content: Hebrews 6:13-19
  - type: text
    content: |-
      God's bare word would have been enough. People swear oaths because people lie, and he stooped to our custom so that the nervous could be doubly sure. An anchor is useful because it is fixed to something outside the boat. On days when you examine your own faith and find it unimpressive, remember what Abram was doing when the covenant was made.
  - type: question
    content: >-
      When you ask how you can know that God will keep you, do you look first at your commitment or at his?
