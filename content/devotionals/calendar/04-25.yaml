slug: water-for-wild-donkeys
theme: The world God made
title: Water for wild donkeys
passage: Psalm 104:10-18
context: >-
  This psalm is a long tour of creation, praising God for each part. Conies are rock hyraxes, small furry animals that live among crags.
body: |-
  A wild donkey is of no use to anybody. It will not carry a load or come when called, and it lives where people cannot. Yet here is God running a water supply down a remote valley so that it can have a drink.

  The psalm is full of such arrangements. The stork has been housed in the fir trees. The cliffs, which a farmer would write off as waste, turn out to be exactly what the goats wanted. The cedars are called "the trees of the LORD", because no human being planted them or gave them a drop. Most of what God does in a day, it appears, has nothing to do with us and is never seen by us.

  We do come into it, for two verses, somewhere between the cattle and the trees. And we are handsomely treated. Bread would have kept us alive, but there is wine as well, to make us glad, and oil to put a shine on our faces. Then the poet moves on to the birds, with no sense of having left the main subject.

  It can be restful to be one item on a list. We spend so much of the time at the centre of our own concerns. At this moment, while you are reading, something is drinking from a stream that has no name, and God is attending to it with pleasure.

  It also means that when we foul a river or fell a wood, we are interfering with his provision for other guests. Look out for one of them today. A pigeon will do.
question: >-
  What living thing near you have you never thought of as God's concern?
prayer: >-
  Lord, you look after creatures I will never see. Thank you for my place among them, and for the things you give just to make me glad. Amen.
further: Psalm 104:19-30
