slug: all-the-way-down
theme: The road to the cross
title: All the way down
passage: Philippians 2:5-11
context: >-
  Paul is writing from prison to a church troubled by rivalry. These lines may be an early Christian hymn. Thought it not robbery means that Jesus did not treat his rank as something to cling to.
body: |-
  Read it as a staircase. At the top is someone equal with God. He steps down and becomes a servant, a human being. There, where we would think he had come far enough, he steps down again, into obedience, and again, into death. Below that there is one more stair, which polite Romans preferred not to mention: "even the death of the cross", the execution kept for slaves and rebels.

  Philippi was a Roman colony, proud of its status, where people had their honours carved on their tombs. Everyone there was on the same staircase, trying to go up. We know the climb ourselves, the quick calculation on entering a room of who matters and where we come.

  Jesus passes us going the other way. He has not stopped being God in order to do it. This is how God behaves, and always would have, given feet. When the Father lifts him up and every knee bends, heaven is declaring that this is what greatness was all along.

  It is surprising to see why Paul brings out such tremendous poetry. Some people in the church are not getting on. Later he names two of them, Euodia and Syntyche, both good workers. For a disagreement that history has not even troubled to record, he reaches for the whole story of the Son of God.

  So it is meant for use on about that scale. There may be a matter today in which you are senior, or in the right, and entitled to wait for the other person to come to you.
question: >-
  What are you entitled to that you could set down for someone's sake?
prayer: >-
  Jesus Christ, you are Lord, and you came lower than I have ever been willing to go. Put your mind in me. Amen.
further: Philippians 2:1-4
