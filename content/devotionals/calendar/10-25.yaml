slug: a-stone-called-ebenezer
theme: Giving thanks
title: A stone called Ebenezer
passage: 1 Samuel 7:7-12
context: >-
  Israel has gathered at Mizpeh to return to God, and the Philistines take the chance to attack.
body: |-
  Twenty years earlier Israel had lost a battle at a place with this same name. They had carried the ark into the fighting as a kind of charm, and it had been captured. Ebenezer, which means stone of help, must have been a bitter word ever since.

  This time they have no scheme. They are frightened, they have just confessed their sins, and all they can think of is to beg Samuel not to stop praying. Thunder scatters the enemy while the offering is still burning. Afterwards Samuel sets a stone upright and gives it the old name, so that a word which meant defeat will now mean something else.

  What he says over it is carefully limited: "Hitherto hath the LORD helped us." Hitherto means as far as here. He makes no forecast, and there would be more Philistines. But the word covers the whole road behind them, including the twenty bad years in which help was the last thing they thought they were getting.

  You may not be able to say with confidence how next year will go. You can probably say this much, that you have been brought as far as this morning. It is worth marking somewhere solid, with a date beside it, because the next fright will make you forget.
question: >-
  What has God brought you through that deserves a marker?
prayer: >-
  Lord, you have helped me as far as this. Let that steady me for the part of the road I cannot see. Amen.
further: Psalm 124:1-8
