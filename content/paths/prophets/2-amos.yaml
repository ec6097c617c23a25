title: "Amos: worship that God cannot stand"
isIntro: true
sections:
  - type: text
    content: |-
      The prophets called Israel back to the covenant, and Amos shows which clauses they had most in mind. He was a sheep farmer from Judah who went north in about 760 BC, when the kingdom of Israel was enjoying a boom. There were second homes and ivory furniture, and the shrines had never been so full.

      He opened by denouncing the neighbours one after another, mostly for war crimes: Damascus, Gaza, Tyre, Edom, Ammon, Moab. The crowd must have loved it, especially when he added his own Judah. That made seven, a good round number to finish on. He had an eighth.
  - type: verse
    content: Amos 2:6-8
  - type: text
    content: |-
      Alongside massacres he sets the sale of a debtor for the price of some sandals, and the abuse of a girl in the household. Much of this may have passed as legal. The law of Moses said that a cloak taken as security must be returned by nightfall, because its owner had nothing else to sleep in. These people are stretched out on such cloaks beside the altar, drinking wine paid for by fines.

      Surely, they thought, being God's chosen people would count for something. Amos agreed that it would. To "know" here is to choose.
  - type: verse
    content: Amos 3:1-2
  - type: quiz
    content: >-
      What does Amos conclude from Israel's special relationship with God?
    choices:
      - It has been a delusion from the start
      - It makes them all the more answerable
      - It will earn them a lighter sentence
    answerIndex: 1
    explanation: >-
      He affirms the choice and then supplies an unexpected "therefore". People whom God rescued from slavery have the least excuse for making slaves of their neighbours.
  - type: text
    content: |-
      The place to seek redress was the town gate, where the elders heard cases. Amos says that the poor were turned away there because they could not afford the bribe. Then everyone went up to worship, and it was beautifully done. This is God's review of the service. "Viols" are stringed instruments, and "judgment" means justice.
  - type: verse
    content: Amos 5:21-24
  - type: quiz
    content: >-
      Why does God reject these festivals?
    choices:
      - The ceremonies are too formal and need more real feeling
      - The offerings are too cheap for such a prosperous nation
      - The worshippers are wronging the poor all week
    answerIndex: 2
    explanation: >-
      The beasts are fat, and elsewhere Amos says that the people love these occasions. Neither cost nor enthusiasm is lacking. What God asks for in verse 24 has to happen in the court and the market.
  - type: text
    content: |-
      God holds his nose, looks away and stops his ears. He had commanded feasts and offerings himself, so this is no attack on liturgy. He refuses to be sung to by people who are standing on someone he loves.

      Justice and righteousness are a pair throughout the prophets. Righteousness is dealing rightly with others, and justice is what you do to put things right when someone has not, especially for those without influence. Many streams in that land run for a few days after rain and then dry up. Amos wants one that flows all year.

      Martin Luther King quoted that verse in the struggle for civil rights. Christians may disagree in good faith over which policies best serve the poor, but Amos does not let us treat the subject as optional. His method is to trace the comfortable life back to whoever paid for it. He also holds a door open: "Seek good, and not evil, that ye may live". That might begin with one invoice paid promptly, or one question about how the cleaners are treated.
  - type: question
    content: >-
      Whose work makes your life comfortable, and what do you know about how they are dealt with?
