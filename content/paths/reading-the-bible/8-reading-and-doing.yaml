title: From the page to the day
isIntro: false
sections:
  - type: text
    content: |-
      All the skills in this path could be mastered by someone whose life stayed exactly as it was. James, a leader of the first church in Jerusalem, saw that danger and made a joke of it. The "glass" in his picture is a mirror.
  - type: verse
    content: James 1:22-25
  - type: text
    content: |-
      A man inspects his face, sees whatever is stuck to his chin, and strolls off to work with it still there. The mirror did its job perfectly. James calls this deceiving ourselves, because the looking felt like an achievement.

      The second person stays with what he sees and acts on it. James expects him to find it freeing, and calls God's word the "law of liberty". A few verses earlier he has said that God gave us new birth by his own choice. What we do grows out of that gift, so there is no question of earning a welcome.
  - type: quiz
    content: >-
      What separates the two people in James's picture?
    choices:
      - How clearly the mirror shows their faults
      - What they do after they have looked
      - How sorry they feel about what they see
    answerIndex: 1
    explanation: >-
      Both look and both see. James says nothing about their feelings. One goes away and forgets, while the other continues and becomes a doer.
  - type: text
    content: |-
      Here is a way to read that leaves room for doing. It takes about ten minutes. Ask God for help, then read a short passage twice. Work out what it meant for the people in it. Ask what it shows about God. Finally choose one response, small enough to carry out before bed, and tell God what it is.

      Try it now. Zacchaeus is a chief publican, a tax collector who has grown rich working for the occupying Romans. The "press" is the crowd.
  - type: verse
    content: Luke 19:1-8
  - type: quiz
    content: >-
      Which response follows the order of events in this story?
    choices:
      - I will repay what I owe, so that Jesus will welcome me
      - Jesus has welcomed me, so I will repay what I owe
      - Jesus has welcomed me, so what I owe no longer matters
    answerIndex: 1
    explanation: >-
      Jesus invites himself in while Zacchaeus is still up the tree and has promised nothing. The repayment comes afterwards, from a delighted man, and it involves real money.
  - type: text
    content: |-
      What did it mean then? A man the town had written off was publicly befriended. What does it show about God? He goes looking for such people, as Jesus says two verses later. Your response could be to return something borrowed, or to eat lunch with the colleague everyone avoids. On another day it might be simply to believe that he knows your name. Trusting and thanking count as doing.

      Attach your ten minutes to something that already happens, such as the first hot drink or the bus ride. Work through one book so that you never have to decide where to open. When you miss a day, or a fortnight, there are no arrears to pay. Carry on from the bookmark. If reading is hard work for you, listen instead. That is how most believers through history have received these books, and it is hearers that James was writing to.
  - type: question
    content: >-
      When and where will you read tomorrow? And what is your one small response to Zacchaeus today?
