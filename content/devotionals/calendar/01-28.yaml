slug: a-prayer-to-borrow
theme: Learning to pray
title: A prayer to borrow
passage: Ephesians 3:14-21
context: >-
  Paul, writing from prison, tells a group of Christians what he prays for them. Saints here means all God's people.
body: |-
  Praying for other people can dwindle into a list of names and ailments. We ask that the operation will go well and the job will come through, and those are good things to ask. But what do you pray for someone when nothing in particular is wrong, or when you have said the same thing for ten years?

  You could borrow this. Paul mentions none of his readers' circumstances, nor his own chains. He asks that they will be made strong on the inside, and the purpose of the strength is unexpected. They need it in order to take in how much they are loved.

  We tend to think that being loved is the easy part. Paul thinks it takes the power of God. Anyone who has tried to convince a downcast friend that they matter will see his point; the words slide off. So he prays for roots and foundations, and then he starts pacing out the love of Christ like a man in an enormous building, breadth, length, depth, height, until he gives up and asks that they may know something that "passeth knowledge".

  He expects this to be done "with all saints". No one person can get round it. You need the old woman who has found that it reaches through widowhood, and the new believer who has found how far down it goes. Each has measured a different wall.

  Try reading verses 16 to 19 again with a name in place of each you. Pick someone you love, and then, if you can bear to, someone you find difficult. It is hard to ask for this and go on feeling quite the same about them.
question: >-
  Whose name will you put into this prayer?
prayer: >-
  Father, make the people on my heart strong enough to believe that Christ loves them. Do more for them than I know how to ask, and do it for me too. Amen.
further: Colossians 1:9-14
