title: Know what kind of writing it is
isIntro: false
sections:
  - type: text
    content: |-
      You already read a weather report differently from a love song. If the song says that the sun has gone out, you do not ring anyone to check. You make the adjustment without thinking, because you know what kind of writing it is. After the surrounding verses, that is the next thing to find out about a Bible passage.

      Exodus gives us a chance to practise, since it tells one event twice. The Israelites have escaped from slavery and are trapped between Egypt's army and the sea. First comes the account.
  - type: verse
    content: Exodus 14:21-22
  - type: text
    content: |-
      Safe on the far shore, the people sing about it. Look for what has become of the east wind.
  - type: verse
    content: Exodus 15:6-10
  - type: quiz
    content: >-
      The song speaks of a blast from God's nostrils. What is that line doing?
    choices:
      - Adding a physical detail the account left out
      - Picturing how easily God mastered the sea
      - Admitting that the crossing was only a legend
    answerIndex: 1
    explanation: >-
      The singers celebrate a real rescue in picture language: a whole night's gale was, to God, one snort. They also say the army was burnt like stubble and sank like lead, and nobody is meant to choose between the two.
  - type: text
    content: |-
      The account tells you what happened, and the song makes you feel the size of it. Both are telling the truth. Taking the Bible seriously includes letting its poems be poems, and there are a great many, among them the Psalms, most of Job and much of the prophets.

      Other kinds have their own manners. A law was given to order the life of ancient Israel, so ask what it protected. A letter is one side of a conversation, so ask what prompted it. Visions, like those in Revelation, use symbols. And a proverb packs one observation about life into very few words. Here are two that sit side by side.
  - type: verse
    content: Proverbs 26:4-5
  - type: quiz
    content: >-
      Why would a collector put these two sayings next to each other?
    choices:
      - Each fits some occasions, and you must judge which
      - The second was added in order to overrule the first
      - One is a rule for teachers and one for their pupils
    answerIndex: 0
    explanation: >-
      Sometimes replying drags you down to the other person's level, and sometimes silence lets nonsense pass for wisdom. Each saying gives its own reason, and the pair trains you to read the situation.
  - type: text
    content: |-
      Knowing this can spare you real pain. Proverbs 22:6 says that a child trained in the right way will keep to it in old age. That is sound wisdom about how upbringing usually works. Parents who take it for a contract may conclude, when a grown child goes astray, that they must have broken the terms. The proverb was never making that charge.

      Christians sometimes disagree about which kind of writing a passage is; the opening chapter of Genesis is a famous case. Most of the time, though, the text signals it plainly, by telling you that someone sang, or dreamed, or wrote to friends. If you are unsure, a short introduction to the book will usually say, and it is worth two minutes before you start.
  - type: question
    content: >-
      Which comes most naturally to you: stories, poems or practical sayings? What might you be missing in the kind you tend to skip?
