slug: the-race-set-before-us
theme: A cloud of witnesses
title: The race set before us
passage: Hebrews 12:1-3
context: >-
  After a long roll of Israel's faithful, the writer turns to readers who are growing tired.
body: |-
  The race in view is a long one, since the quality it calls for is patience. Nobody needs that over a hundred metres. The first readers had started well, had put up with insult and the loss of property, and were now in the dull middle miles where people quietly drop out.

  Two things are to be put down. One is sin, which tangles the feet. The other is simply called weight, and it need not be wrong at all. A good coat is a fine possession and a poor thing to run in. Some commitments, habits and old grievances are best judged by asking whether you can carry them the whole way.

  The course is "set before us", so you did not design yours, and it will not match the one in the next lane. Around it stand the people of the previous chapter. They are witnesses in the sense that they have evidence to give: it can be done, and God was faithful.

  Yet the runner is not told to look at the crowd, or at her own feet. She looks at Jesus, who has covered the ground himself, through the worst of it, and has sat down. The remedy offered for weariness is to "consider him". Take one scene from his life with you today, and return to it when you flag.
question: >-
  What are you carrying that is not wrong, but is too heavy for the distance?
prayer: >-
  Jesus, you began my faith and you will complete it. Keep my eyes on you through the long stretch. Amen.
further: 1 Corinthians 9:24-27
