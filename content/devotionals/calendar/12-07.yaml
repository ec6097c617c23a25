slug: written-on-the-heart
theme: "Advent: the promise"
title: Written on the heart
passage: Jeremiah 31:31-34
context: >-
  With Jerusalem about to fall, Jeremiah is given a promise about what will come afterwards.
body: |-
  There was nothing wrong with the words on the stone tablets. The trouble was where they were kept. Jeremiah had watched a national reform, with the law read aloud and everyone promising to obey, and he had seen it evaporate within a few years. People can know exactly what is right and go on wanting something else.

  God speaks of this as a wounded husband might. He had taken them by the hand, and they had broken the marriage. Yet what he proposes is a new covenant with those same people, and this time he will "write it in their hearts". The desire to do his will is to be put inside them, like a tune that you find yourself humming.

  Everyone will know him at first hand, from the least to the greatest. And the whole arrangement rests on its last clause, that he will forgive them and remember their sin no more. Hearts are seldom changed by threats. They are changed by being let off when they had no right to expect it.

  Jesus took up Jeremiah's phrase with a cup in his hand. The writing has begun, though it is plainly not finished in any of us. Perhaps you can detect a line or two: something you once did from duty and now do gladly, or a cruelty for which you have lost the taste.
question: >-
  Where has God changed what you want, as well as what you do?
prayer: >-
  God of the covenant, forgive me, and go on writing your ways in my heart. Amen.
further: Luke 22:19-20
