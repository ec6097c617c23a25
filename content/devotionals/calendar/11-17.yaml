slug: one-who-knows-our-weakness
theme: Keeping going
title: One who knows our weakness
passage: Hebrews 4:14-16
context: >-
  Israel's high priest entered God's presence for the people once a year. Hebrews says that Jesus has done so for good.
body: |-
  When we have failed, we choose carefully whom to tell. We avoid the person who has never struggled, and look for someone who will wince with recognition. The fear behind this passage is that Jesus, having passed into the heavens, must now be the first kind.

  The writer denies it. He can be "touched with the feeling of our infirmities". He has been hungry, exhausted, misunderstood by his family and afraid of what was coming. He was tempted in earnest. That he did not sin takes nothing from his sympathy, for the one who holds out to the end feels more of the pull than those of us who give way early.

  The conclusion is that we should come "boldly", a word for speaking freely and holding nothing back. A throne is the last place where you would expect to do that, but this one is named for grace.

  Two things are to be had there: mercy for what has already happened, and help for what is about to. The help comes in time of need, which means that you can ask in the very middle of the temptation, with the angry message half typed. Our instinct is to stay away until we are in a better state. The invitation is for the state that you are in.
question: >-
  What have you been waiting to put right before you bring it to God?
prayer: >-
  Jesus, you know what this is like. I come as I am, for mercy and for timely help. Amen.
further: Hebrews 2:14-18
