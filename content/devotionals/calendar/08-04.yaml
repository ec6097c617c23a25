slug: an-open-hand
theme: Money and enough
title: An open hand
passage: Deuteronomy 15:7-11
context: >-
  In Israel, debts were to be cancelled every seventh year. Moses foresees what lenders will be thinking in the sixth.
body: |-
  Moses follows a refusal through the body. It begins in the heart, which hardens. It moves to the eye, which starts to look at a neighbour as a bad risk. It ends in the hand, which closes. By then we have usually found a respectable reason, and he knows what that will be too. The year of release is near, and this loan will never be repaid.

  The calculation is perfectly correct. Moses calls it wicked anyway, and says to lend. He keeps using one word that spoils all the sums, for the man at the door is "thy brother". By the last verse it is even "thy poor" and "thy needy", as though they belonged to you like your own children. And the measure is what he lacks, which may be different from what you can spare without noticing.

  Then comes a sentence that Jesus quoted, and that has often been used as a shrug: "the poor shall never cease out of the land". People take it to mean that there is no point in trying. They have stopped in the middle. It goes on, "therefore I command thee", and the command is to open your hand wide. The need will keep coming, so the generosity had better be a habit.

  Make a fist for a minute, as tight as you can, and then let go. One of those positions is much more tiring to live in.
question: >-
  What reason do you usually give yourself for not helping?
prayer: >-
  Lord, you have never worked out whether I was a good risk. Soften my heart, and my hand will follow. Amen.
further: Deuteronomy 15:1-6
