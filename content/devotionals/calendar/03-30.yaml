slug: gethsemane
theme: The road to the cross
title: Gethsemane
passage: Mark 14:32-42
context: >-
  After the last supper, Jesus goes to an olive grove to pray, knowing he is about to be arrested. Abba means Father in his own language, and the cup is the suffering ahead.
body: |-
  Mark uses words here that a more cautious admirer would have left out. Jesus is "sore amazed", appalled, and so sad that he feels it could kill him. He does not kneel, as he does in the stained glass. He falls on the ground.

  And he asks to be let off. He has told the disciples three times that this must happen; only an hour or so ago he handed them the cup and said it was his blood. Now he says, "take away this cup from me". Whatever else we learn in this garden, we learn that dread is no sin, and that you can tell God you do not want what is coming.

  We tend to hurry on to "nevertheless not what I will, but what thou wilt", which takes about three seconds to read. But he comes back and speaks of an hour. Then he goes away and prays "the same words". Even for him, it was not settled by saying it once. If you have handed something over to God at midnight and found it back on your chest at two, you are in his company.

  He also wants his friends. Three times he gets up and goes to see whether they are with him, and three times they are asleep. He asked for very little, just someone awake nearby.

  Mark records no reply from heaven. Torches are already moving among the trees. But the man who fell down is on his feet, and he is the one who says, "Rise up, let us go".
question: >-
  What do you need to tell God you do not want, before you can say anything else?
prayer: >-
  Abba, Father, you can do anything, and you know what I wish you would do. Hold me until I can trust you with the answer. Amen.
further: Hebrews 5:7-9
