slug: afraid-and-trusting
theme: When you are afraid
title: Afraid and trusting
passage: Psalm 56:3-11
context: >-
  An old heading links this psalm to the time when David, on the run from King Saul, was seized in the enemy city of Gath. What time, in verse 3, means whenever.
body: |-
  In verse 3 he is afraid. In verse 4 he will not fear. By verse 5 he is back to what his enemies are saying about him, and how they lurk and watch his steps, and it takes him until verse 11 to work his way round to courage again.

  Anyone who has had a bad night will recognise the circuit. You hand the thing over to God, feel some peace, and twenty minutes later discover that you have it back. It is easy to conclude that you cannot have trusted him properly.

  But look at how the first line is built. "What time I am afraid, I will trust in thee." The two things happen at the same time, in the same person. Fear is the occasion for trust, much as hunger is the occasion for eating, and no one thinks that breakfast failed because they need lunch. David says his refrain, and when it wears off he says it again.

  In the middle of the circuit he comes upon something lovely. "Thou tellest my wanderings", he says, meaning that God counts them, every move from one hiding place to the next. Then, "put thou my tears into thy bottle". In a dry country a traveller's waterskin held what was too precious to spill. Tears are the most perishable things we make; they are gone from the pillow by morning and nobody need ever know. He believes that God keeps them.

  His enemies are tracking his steps, and so, it turns out, is someone else. From that he gets the plainest sentence in the psalm: "this I know; for God is for me."
question: >-
  What short sentence could you go back to each time the fear returns?
prayer: >-
  God, I am afraid, and I trust you. When I have to say so again in an hour, hear me as if it were the first time. Amen.
further: 1 Samuel 21:10-15
