title: "The cup: the covenant made"
isIntro: false
sections:
  - type: text
    content: |-
      Jeremiah's promise lacked one thing. Covenants are ratified, with an oath or a sacrifice and often a meal, and he had named no ceremony. Six centuries later thirteen men are keeping Passover in an upstairs room in Jerusalem, and the host departs from the usual words. "Testament" translates the ordinary word for covenant.
  - type: verse
    content: Luke 22:14-20
  - type: quiz
    content: >-
      Jesus speaks of "the new testament in my blood". Which two earlier moments is he joining?
    choices:
      - Nathan's promise and the sacrifice made by Noah
      - Jeremiah's promise and the sacrifice at Sinai
      - Jeremiah's promise and the rite of circumcision
    answerIndex: 1
    explanation: >-
      New covenant is Jeremiah's phrase, and the blood of the covenant is what Moses sprinkled before the elders ate with God. Jesus is saying that the promised day has come and that his own death will ratify it.
  - type: text
    content: |-
      All the lines meet at this table. Here is David's son, speaking of his kingdom. Here is an Israelite who has kept Sinai's terms from the heart, and a mediator whose offer of his own life, unlike Moses', will be accepted. Here is the God who passed between the pieces. Every covenant so far had one faithful party and one unreliable one. Jesus, being both God and man, keeps this one from both sides.

      Consider, too, who is handed the cup. Within hours they will be asleep, then running, and one will swear that he never knew him. Jesus has told them so, and he makes the covenant anyway. The letter to the Hebrews explains why it will never need making again. "Remission" is forgiveness.
  - type: verse
    content: Hebrews 10:11-18
  - type: quiz
    content: >-
      What is the significance of Christ's sitting down?
    choices:
      - His part is over and ours is to complete it
      - His priesthood has given way to his role as judge
      - His offering is complete and needs no repeating
    answerIndex: 2
    explanation: >-
      The other priests stand, because their work is never done. He sits because the forgiveness that Jeremiah promised has been secured. Elsewhere the letter says that he goes on praying for us from that seat.
  - type: text
    content: |-
      Like the others, this covenant has its signs. Baptism marks entry into it. Many churches baptise believers' children, as Abraham's were circumcised; others wait for personal faith, noting that in the new covenant all know the Lord.

      The meal is its continuing sign. Catholics and Orthodox believe that the bread and wine truly become Christ's body and blood, and that his one sacrifice is made present. Lutherans hold that his body and blood are truly given with the bread and wine. Reformed Christians speak of feeding on him by the Spirit, Anglicans span several of these views, and many Baptists and others keep it as a memorial. None of them thinks that Christ dies again, and all come because he said to. Hebrews draws the practical conclusion.
  - type: verse
    content: Hebrews 10:22-25
  - type: text
    content: |-
      Our holding fast has its reason tucked into a bracket: "for he is faithful that promised". And since a covenant makes kin, it gives us one another. The people in the queue with you are now your relations, whether or not you would have picked them.

      We began with Mephibosheth, summoned to the palace and expecting the worst, who was told not to be afraid and given a seat for the sake of someone else. He was still lame, and he ate there every day like one of the king's sons. That is the position of every Christian at communion. Jesus said that he would not drink the wine again until the kingdom comes, so the table we know is laid in view of another, and he is keeping that appointment too.
  - type: question
    content: >-
      The next time you see the bread and the cup, which of God's promises do you most need to hear in them?
