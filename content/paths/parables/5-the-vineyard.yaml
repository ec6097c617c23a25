title: "The vineyard workers: follow your objection"
isIntro: false
sections:
  - type: text
    content: |-
      Some parables annoy people, and the annoyance is worth attending to. It marks the place where your idea of how things should work has collided with God's. This one was told to the disciples, after Peter had pointed out that they had left everything and asked what they would get. Jesus promised them a great deal. Then he added a story.

      The working day ran from about six to six, so the third hour is nine in the morning and the eleventh is five in the afternoon. A "penny" is a denarius, a normal day's wage.
  - type: verse
    content: Matthew 20:1-7
  - type: quiz
    content: >-
      What reason does the story give for the last men's standing idle?
    choices:
      - They have turned down earlier offers
      - Nobody has offered them any work
      - They came to the market too late
    answerIndex: 1
    explanation: >-
      They say so themselves, and the owner does not question it. We tend to supply laziness because it would make the world feel fairer. These men have spent the day expecting to go home with nothing.
  - type: text
    content: |-
      A day labourer had no savings. One denarius fed a family for about a day, and a twelfth of one would be next to useless. Bear that in mind as the queue forms. The owner could avoid all trouble by paying the early workers first and letting them leave. He deliberately does the opposite, so that they have to watch.
  - type: verse
    content: Matthew 20:8-15
  - type: text
    content: |-
      Most readers side with the grumblers, and Jesus has built the story so that we will. Twelve hours in the sun ought to count for something. So follow the objection down and see what it rests on.

      At dawn these men were pleased. They had a day's work at a fair rate, and at dusk they received it in full. Had they been paid first they would have walked home content. Nothing has been taken from them. An "evil" eye is an old expression for an envious one.
  - type: quiz
    content: >-
      What exactly is their grievance?
    choices:
      - That the latecomers have been made their equals
      - That the owner has gone back on his agreement
      - That a penny is too little for a family to live on
    answerIndex: 0
    explanation: >-
      Their own words are "thou hast made them equal unto us". The wage became an insult only when someone else got it too. What they have lost is the pleasure of being ahead.
  - type: text
    content: |-
      The owner is unjust to nobody and generous to some. He pays according to what a household needs for supper. Jesus is describing the kingdom of heaven, and employers should not take it as permission to be arbitrary. What God has to give is life with himself, and that does not come in twelfths. The criminal who turned to Jesus in his last hours was promised the same paradise as Peter.

      That is hard on those of us who have been keeping a timesheet. Yet it is curious how readily we assume that we are the ones hired at dawn. Next to the apostles and martyrs, most of us strolled in at about five. Read from the back of the market, this is the happiest story in the Gospels. And the early workers had something the others would have loved: a whole day of knowing that they were wanted and their children would eat.
  - type: question
    content: >-
      Whose good fortune have you found hard to enjoy? If you follow that feeling down, what do you believe you have earned?
