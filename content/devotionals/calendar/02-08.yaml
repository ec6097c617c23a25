slug: a-morsel-of-bread
theme: Abraham and Sarah
title: A morsel of bread
passage: Genesis 18:1-8
context: >-
  Abraham is camped by the trees of Mamre when three travellers appear. The reader is told that this is a visit from the Lord, but Abraham seems at first to see only strangers.
body: |-
  What Abraham offers is "a little water" and "a morsel of bread". What he serves is a heap of fresh loaves made from the best flour, with curds, milk and an entire calf. Hosts all over the world still tell this fib. It is nothing, they say, it was on the stove anyway, so that the guest will not feel a burden.

  Count the hurrying, too. It is the hottest part of the day, when sensible people lie still, and he is ninety-nine years old. He runs to meet them, hastens to Sarah and runs to the herd. Sarah and a young servant do a good deal of the work, as is often the case behind a famous host. Then all the rushing stops, and he stands under the tree while they eat, with nothing to do but attend to them.

  He even speaks as though they were doing him the kindness: "if now I have found favour in thy sight, pass not away". He has lived for years as a foreigner in this land, and knows what it is to come up to someone else's tent.

  God had spoken to Abraham before, once in a vision under the stars. This time he comes with dusty feet at an inconvenient hour, and he eats. It is a hint of the day when he would come as a man who depended on other people's tables.

  Most interruptions are just what they appear to be, a neighbour at the door or a new person standing alone with a cup. But Jesus said that to welcome a stranger is to welcome him, so we cannot be quite sure. A morsel of bread would really be enough.
question: >-
  Who could you make room for this week, without waiting until you are ready?
prayer: >-
  Lord, you have been such a generous host to me. When someone turns up at the wrong moment, help me to get to my feet and be glad. Amen.
further: 1 Peter 4:8-11
