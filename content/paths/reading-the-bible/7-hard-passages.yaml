title: When you get stuck
isIntro: false
sections:
  - type: text
    content: |-
      Sooner or later you will check the context, identify the kind of writing, compare translations, and still have no idea what a passage means. Or you will understand it and wish you didn't. You are in good company: 2 Peter 3:16 admits that Paul's letters contain "some things hard to be understood".

      Acts tells of a reader in that position. He is the treasurer to the queen of Ethiopia, educated and devout, riding home from Jerusalem with a scroll of Isaiah (here spelt Esaias). God sends a Christian named Philip to run alongside.
  - type: verse
    content: Acts 8:29-35
  - type: quiz
    content: >-
      This reader was stuck. How did God help him?
    choices:
      - By making the meaning dawn on him while he was praying
      - By directing him to an easier part of the scroll
      - By sending him a person he could talk it over with
    answerIndex: 2
    explanation: >-
      The Spirit speaks in this story, and could have spoken to the treasurer directly. Instead he tells Philip to go over. Needing another person's help is an ordinary part of how God teaches.
  - type: text
    content: |-
      The treasurer does several things well. He keeps reading although he is puzzled. Important as he is, he admits as much to a dusty stranger. And he turns his fog into an exact question: is the prophet talking about himself or someone else?

      You can do the same. Write down precisely what bothers you, then take it to a minister, a reading group or a friend who has been at this longer. Christians have been discussing these pages for two thousand years, and someone has almost certainly asked before. Traditions differ over how much authority the church's teaching carries beside Scripture, but all value reading in company.

      Guides can be mistaken, of course. See how the Jewish congregation in Berea treated even Paul.
  - type: verse
    content: Acts 17:10-12
  - type: quiz
    content: >-
      Which listener is most like the Bereans?
    choices:
      - One who listens eagerly, then looks up the passages
      - One who accepts the sermon because the preacher is gifted
      - One who avoids all teachers so as to keep an open mind
    answerIndex: 0
    explanation: >-
      They are praised for two things together: readiness to receive and daily checking. A trustworthy teacher will be pleased when you do both.
  - type: text
    content: |-
      Some passages hurt more than they puzzle, such as the wars in Joshua or the laws about slaves. You need not pretend to be comfortable. Abraham himself asked, "Shall not the Judge of all the earth do right?" and God let him go on asking. Believers have understood these texts in several ways, and it is worth hearing more than one.

      Meanwhile, let the clear parts steady you in the unclear ones. Be wary of any large teaching balanced on one obscure verse, and keep in view what you have seen of God in Jesus. Some questions will be answered next week and some will stay on your list for years. You can go on reading with the list open. Keep it somewhere you will see it again, with a date beside each question. It is encouraging to come back after a year and find that one of them was answered while you were reading something else.
  - type: question
    content: >-
      What is one exact question you have about the Bible, and who could you invite up into the chariot?
