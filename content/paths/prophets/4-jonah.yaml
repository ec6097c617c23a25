title: "Jonah: the warning that wants to be wrong"
isIntro: false
sections:
  - type: text
    content: |-
      Hosea showed a God who announces judgement and recoils from it. That raises a question about how prophetic warnings work, and the book of Jonah answers it with a comedy. Some read it as history and some as an inspired parable; the point is the same.

      Jonah is sent to Nineveh, the great city of Assyria, an empire that decorated its palaces with pictures of its own atrocities. He sails the other way. After a storm and a fish, he is sent again, and delivers a sermon that is five words long in Hebrew.
  - type: verse
    content: Jonah 3:4-10
  - type: text
    content: |-
      There is no unless in it, and no mention of God. Yet it is the most successful sermon in the Old Testament, and even the cattle wear sackcloth. When the KJV says that God "repented of the evil", it means that he relented from the disaster; there is no suggestion that he had done wrong.

      So day forty-one dawns on an undamaged city. Has the prophecy failed? Jeremiah was once sent to watch a potter squash a spoiled jar and start again with the same clay, and was given the principle.
  - type: verse
    content: Jeremiah 18:7-10
  - type: quiz
    content: >-
      In the light of this, what happened to Jonah's prophecy?
    choices:
      - It was exposed as Jonah's own idea and never God's
      - It was bound to come true anyway on the fortieth day
      - It did its job, since a warning exists to be heeded
    answerIndex: 2
    explanation: >-
      Announcements about a nation carry an unspoken condition. If God had only wanted Nineveh destroyed, he need not have sent anyone, or allowed forty days. The notice was itself an act of mercy.
  - type: text
    content: |-
      A shout that you are going to be run over is a prediction made in the hope of being wrong. Much prophecy is of this kind, which is one reason why it cannot be laid out as a fixed timetable. Jeremiah's rule cuts both ways, too: a nation cannot bank a promise of blessing and then do as it likes.

      God's response changes because his character does not. He is always against cruelty and always ready to forgive. Christians explain in different ways how this fits with his knowing all things. One man understood it perfectly, and was furious.
  - type: verse
    content: Jonah 4:1-3
  - type: quiz
    content: >-
      Why had Jonah run away in the first place?
    choices:
      - He suspected that God would spare his enemies
      - He was afraid that the Ninevites would kill him
      - He doubted that God had power in a foreign land
    answerIndex: 0
    explanation: >-
      He says so himself, reciting Israel's best-loved description of God as if it were a list of faults. He knew that a warning implies a chance, and he did not want them to have one.
  - type: text
    content: |-
      It is easy to laugh at him, less so if your own people have been on the receiving end of an Assyria. Mercy for the violent can feel like a betrayal of their victims. The Bible takes that seriously, and the book of Nahum announces Nineveh's eventual fall. But here the city has turned "from the violence", and Jonah would still prefer it burnt.

      He sits down outside to watch, just in case. God grows a plant to shade him, lets it wither, and observes that Jonah feels more for a vegetable than for a hundred and twenty thousand people. The book ends with God asking whether he may not pity them, and their animals too. Jonah's reply is not recorded.
  - type: question
    content: >-
      Is there anyone whose repentance would secretly disappoint you?
