slug: one-more-year-for-the-fig-tree
theme: Stories Jesus told
title: One more year for the fig tree
passage: Luke 13:6-9
context: >-
  Jesus has just warned his hearers that they need to turn back to God. The dresser is the gardener, and to cumber the ground is to waste it.
body: |-
  The owner has a point. He has walked out to this tree three years running and lifted its leaves, and there has never been a fig. It is taking up good soil in a vineyard. No one could call him hasty.

  Then the gardener speaks up, and he offers no excuses for the tree. He does not say that it is doing its best or that leaves are nice too. He asks for time, and he says what he will do with it. All the effort in his proposal is his own. He will get down and loosen the packed earth, and he will bring manure. It is more trouble than a fig tree usually got.

  From the tree's point of view, this mercy might be hard to recognise. Someone is hacking about near its roots and heaping dung on it. There are seasons when our settled arrangements are dug up, and we conclude that God has turned against us. We cannot read every trouble that way, but sometimes it is the gardener, who has just argued for our life.

  The warning is real, since a year is not for ever. Yet Jesus never tells us how it turned out. He leaves the tree standing there with fresh earth around it, and the ending still open. That is roughly where each of us woke up this morning.
question: >-
  If this year were a gift of extra time, what would you hope to see grow in it?
prayer: >-
  Patient Gardener, thank you for speaking up for me. Dig where you need to. Amen.
further: 2 Peter 3:8-9
