slug: you-choose-first
theme: Abraham and Sarah
title: You choose first
passage: Genesis 13:8-17
context: >-
  Abram and his nephew Lot have both grown so rich in flocks that there is too little grazing to share. Their herdsmen have begun to fight.
body: |-
  Few things test a family like dividing property. People who have loved each other for fifty years can stop speaking over a house, or a clock.

  Abram holds all the cards here. He is the elder, and it was to him that God promised the land; Lot has only come along. He could assign his nephew a corner and expect to be thanked. Instead he says, "Let there be no strife", and offers him first pick. Left or right, Abram will take what remains.

  This is the same man who, one chapter ago, was so scared for his own skin that he passed his wife off as his sister. He has tried looking after himself, and it ended in disgrace. Perhaps he has begun to think that if God has promised him a future, he does not have to grab it.

  Lot does what we feared he would. He "lifted up his eyes", sees the green valley and takes all of it. There is no polite struggle. Generous people do get taken at their word, and Abram is left with the dry hills.

  It is then, when the dust of Lot's flocks has settled, that God speaks, and he uses the same phrase: "Lift up now thine eyes". North, south, east and west, the whole view is promised again. Abram will die owning just one field of it, so this is hardly a tip for getting rich. But he goes walking through the land that day as a man who has not been made poorer.

  There are times to insist on what is fair, especially for someone else. There are also times when you could win, and would lose a brother by it.
question: >-
  Where could you afford to let someone else choose first?
prayer: >-
  Lord, my future is in your keeping. Loosen my grip on the things I am ready to fight over, and help me value the person more. Amen.
further: Philippians 2:1-4
