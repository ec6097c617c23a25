title: The friends you need
isIntro: false
sections:
  - type: text
    content: |-
      Heman's last complaint was that his friends had gone. Job's came, and that turned out to be a mixed blessing. Job is a good man who has lost his livelihood, his health and all ten of his children. His story can help you to recognise real comfort, whether you need it or are trying to give it. To rend a "mantle", or tear a robe, was a sign of mourning.
  - type: verse
    content: Job 2:11-13
  - type: text
    content: |-
      For a week they are magnificent. They make the journey, they cry, and they get down on the ground where he is. Jewish mourning custom still keeps seven days of sitting with the bereaved, and teaches visitors to let the mourner speak first.

      Then Job does speak, and what comes out is so bitter that it frightens them. They start explaining. This is Bildad, talking to a man who has just buried his family. "Betimes" means earnestly or early.
  - type: verse
    content: Job 8:3-6
  - type: quiz
    content: >-
      What assumption drives Bildad's advice?
    choices:
      - Suffering is beyond explaining, so it is useless to pray about it
      - Suffering is a compliment, which God pays only to the strongest
      - Suffering is always deserved, so the right behaviour will end it
    answerIndex: 2
    explanation: >-
      To keep God's justice simple, he concludes that the children had it coming and that Job is less than pure. The reader has known since the book's first verse that Job is upright.
  - type: text
    content: |-
      Explanations mostly comfort the person giving them. If Job did something to bring this on, then it need not happen to Bildad. The modern versions are softer, and often begin with at least, or tell you that everything happens for a reason. People who say such things are usually fond of you and out of their depth. You may forgive them without believing them.

      Job tells his friends what he needs. He asks for kindness, and says that they should not pick over the words of a desperate man, which belong to the wind. They carry on for some twenty chapters. At last God speaks, and he has something to say to the comforters.
  - type: verse
    content: Job 42:7
  - type: quiz
    content: >-
      The friends defended God, and Job protested to him. What is God's verdict?
    choices:
      - They were right in substance, though tactless in tone
      - Both sides were equally wrong to discuss it at all
      - Job has spoken rightly in a way that they have not
    answerIndex: 2
    explanation: >-
      God has humbled Job by showing him how little he knows, yet he still calls him his servant and takes his side. The friends' fault goes beyond bad timing: they said untrue things about God.
  - type: text
    content: |-
      Job is never told why it happened. Near the end, though, there is a verse that is easily overlooked. His relatives and old acquaintances come round, eat a meal in his house, grieve with him and each leave some money.
  - type: verse
    content: Job 42:11
  - type: text
    content: |-
      That is a fair description of what helps. If you are the friend, turn up, bring food and offer something definite, such as Thursday's school run. Use the name of the person who died. Put a note in your diary for six months' time, when the cards have stopped.

      If you are the one on the ground, you may tell people what you need, as Job did. It is all right to say, please don't try to fix this, just sit with me. Look for the one or two who can. A bereavement group or a counsellor may offer the same thing, from people who are not frightened by what you say.
  - type: question
    content: >-
      Who has been able to sit with you without explaining? Is there something you could ask of them this week?
