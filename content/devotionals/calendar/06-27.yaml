slug: a-tree-by-the-water
theme: Wisdom for living
title: A tree by the water
passage: Psalm 1
context: >-
  The first psalm is a doorway to the rest. The law here is all of God's teaching, and chaff is the husk that blows away when grain is tossed.
body: |-
  Someone is slowing down in the first verse. He walks along with a certain kind of advice, then stands about with those who give it, and at last sits down among the scoffers. Nobody decides to become cynical. It is just where you end up sitting, after listening for long enough to people who find everything ridiculous.

  The happy person has something else going round in his head. The word for "meditate" means to mutter, as you do with a tune or a phrase that you cannot leave alone. We all mutter something, day and night, often a grievance or a worry. He has given the space to God's words, and the psalm says that he does it for pleasure.

  So he becomes like a tree, and one that has been "planted", set by somebody beside a channel in a dry land. A tree does not look busy. Its drinking is done underground. It bears fruit "in his season", which means that for much of the year it bears none, and is perfectly healthy. Later psalms will protest that good people do not always prosper, and the Bible lets them. This one is taking the long view, in which the question is what is still there after the wind.

  A few verses a day can seem to make no difference. Neither does a day's water, to look at the tree.
question: >-
  What do you find yourself muttering when your mind is idle?
prayer: >-
  Lord, plant me near your words. Let me come to like them, and bring the fruit when it is time. Amen.
further: Psalm 119:97-105
