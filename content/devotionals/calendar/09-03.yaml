slug: the-bread-of-life
theme: Who Jesus says he is
title: The bread of life
passage: John 6:32-40
context: >-
  The day after Jesus fed five thousand, the crowd has followed him wanting more. They have reminded him of the manna, the bread that Israel ate in the desert.
body: |-
  He might have called himself the wine of life, or the honey. He chose the dullest thing on the table. For those people bread was no side dish. It was the meal, every day, and without it you died. Jesus is saying that he is a necessity, of the kind that you need again tomorrow.

  They had eaten his loaves the evening before, and woken up hungry, and rowed across a lake. He does not despise that hunger, for he was the one who fed it. But he knows that there is another underneath, which we keep mistaking for the first. We get the thing we wanted, and it is good, and in a little while we are standing at the open cupboard again. They ask him to give them this bread, and he says that they are looking at it.

  How do you eat it? His words are "cometh" and "believeth". And for anyone who fears that they might come and be found unsuitable, he makes a promise, as strongly as it can be put: "him that cometh to me I will in no wise cast out". Christians have long debated how the Father's giving and our coming fit together. None has found an exception to that sentence.

  On the previous day he had told the disciples to gather up the scraps, so that nothing should be lost. Now he says that he feels the same about people.
question: >-
  What do you reach for when the hunger is really for something else?
prayer: >-
  Bread of life, I have come. Feed me today, and do not lose me. Amen.
further: Exodus 16:11-18
