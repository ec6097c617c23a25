slug: leaving-at-seventy-five
theme: Abraham and Sarah
title: Leaving at seventy-five
passage: Genesis 12:1-5
context: >-
  After eleven chapters about the whole human race, Genesis narrows to one childless couple. Abram and Sarai will later be renamed Abraham and Sarah.
body: |-
  God is very exact about what Abram must leave. His country, his relatives, his father's house: each is closer to the bone than the last. About the destination he says only that it is "a land that I will shew thee". Abram can make a full list of the losses, and has nothing to put in the other column except a promise.

  Big decisions often look like that. What you would be giving up has faces and street names. What you might be given is a blank. It is one reason we stay so long in places we know we should leave.

  And he is seventy-five. He has flocks and servants and habits. By any normal measure the interesting part of his life is over, and the one thing he wanted from it, a child, has not happened. Nearly everything for which he is remembered is still to come.

  The promise is worth reading slowly, since the rest of the Bible unfolds from it. Five times God speaks of blessing, and it keeps spilling over the edge: "in thee shall all families of the earth be blessed." He picks one family because he has every family in mind. Christians believe that this promise reached them through Abram's descendant Jesus. If you are reading this far from Canaan, some thousands of years later, you were part of the reason an old man took down his tent.

  Abram makes no speech, and we are not told how he felt. He packs. You may not be asked to move anywhere, but you will probably at some point be shown one step without the next, and have to decide whether the one asking can be trusted.
question: >-
  What have you assumed it is too late for God to begin in you?
prayer: >-
  God of Abram, I like to see the whole map. Give me enough trust for the step you have shown me, and make my life good news for other people. Amen.
further: Galatians 3:6-9
