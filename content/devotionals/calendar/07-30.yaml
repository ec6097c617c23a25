slug: nothing-in-nothing-out
theme: Money and enough
title: Nothing in, nothing out
passage: 1 Timothy 6:6-10
context: >-
  Paul warns Timothy about teachers who treat religion as a way of making money. Raiment is clothing, and perdition is ruin.
body: |-
  Anyone who has attended both a birth and a death has seen the proof of verse seven. The hands are empty on each occasion. Everything that we own is picked up somewhere between the two, and handed in at the exit. Paul does not find this gloomy. He thinks that it ought to make the journey lighter.

  His famous line is usually misquoted. It is "the love of money" that he calls a root, and you do not need to have any in order to love it. The people he worries about are those who "will be rich", meaning that they are set on it. His pictures are all of things that close slowly: a snare, deep water. No one plans to wander from the faith. They only take the extra work for a year or two, and shade one figure, and find that certain friends have become tiresome. The last image is of someone who has run himself through, and is surprised that it hurts.

  Paul is not telling the hungry to cheer up. His standard includes food and clothing, and those who lack them are owed help. He is speaking to people who passed that line some time ago and did not notice, because the line kept moving.

  He borrows the language of profit to make his point. There is a way to come out ahead, he says. It is to have God, and to be able to say that this will do.
question: >-
  How much would be enough, and has that figure changed?
prayer: >-
  Lord, I came with nothing and you have kept me until now. Loosen the wanting in me. Amen.
further: 1 Timothy 6:17-19
