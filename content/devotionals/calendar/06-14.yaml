slug: esau-ran
theme: Jacob and Joseph
title: Esau ran
passage: Genesis 33:1-11
context: >-
  When Jacob last saw his brother, Esau was planning to kill him. Jacob has sent herds of animals ahead as a gift.
body: |-
  Four hundred men is the size of a raiding party. Jacob counts them, arranges his family with the favourites at the back, and limps out in front. He has planned this meeting to the last goat. He bows, walks a few steps, and bows again, seven times over, as one would to a foreign king.

  Esau ruins the ceremony. Five verbs come tumbling out in one verse: he ran, embraced, fell on his neck, kissed, and they wept. We are never told what had happened in him during those twenty years. The Bible has been following the other brother, and all the while, off the page, God was apparently at work in the one who lost. Jacob keeps saying "my lord". Esau says "my brother".

  Jacob still presses the gift on him, and he lets slip a telling word for it: "Take, I pray thee, my blessing". That was the very thing he had stolen. Being forgiven makes him want to give something back. And having seen God's face the night before, he says that he recognises it in Esau's.

  They do not end up living together, and some reconciliations are best kept at a distance. But when Jesus wanted to describe how God receives us, he told of a man who ran, fell on someone's neck and kissed him. His hearers had met that man before.
question: >-
  Is there a meeting that you dread, where you may be wrong about the other person?
prayer: >-
  Lord, go ahead of me to the people I have wronged. Make me ready to repay, and ready to be surprised. Amen.
further: Luke 15:17-24
