slug: though-the-fig-tree-fails
theme: Giving thanks
title: Though the fig tree fails
passage: Habakkuk 3:17-19
context: >-
  Habakkuk has argued with God about the coming Babylonian invasion, and this is how his book ends.
body: |-
  He goes round the farm and checks everything. There are no buds on the fig, no grapes, no olives. The grain has failed, the fold is empty, and so is the cattle shed. The list runs from the pleasures down to the necessities, and by the end of it there is nothing to eat and nothing to start again with.

  Habakkuk does not say that it will probably not come to that. One verse earlier he admits that he is shaking. He looks at the worst case for as long as it takes to describe it, and then he says, "Yet I will rejoice in the LORD".

  He is not rejoicing in the famine, and no one should ask you to be glad of a loss. He has found that when every gift is subtracted, someone remains. It has taken him three chapters of complaint to get here, so if you are still in the first chapter, you are on the same road and need not hurry.

  The last picture is of a deer on a cliff. The mountain is as steep as it ever was; what she has been given is feet that suit it. Then comes a note to the choir leader about strings. He wanted other people to be able to borrow this when they had no such words of their own.
question: >-
  How would you finish a sentence that begins with your own although?
prayer: >-
  God my strength, when the fields are bare, be my joy, and give me footing on the steep ground. Amen.
further: Psalm 73:25-26
