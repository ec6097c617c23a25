slug: only-her-lips-moved
theme: Learning to pray
title: Only her lips moved
passage: 1 Samuel 1:10-18
context: >-
  Hannah has no children, and her husband's other wife taunts her for it. On the family's yearly visit to the place of worship, she slips away to pray.
body: |-
  Hannah's prayer looks so unlike a prayer that the priest takes her for a drunk. She is crying hard, her mouth is working and no sound is coming out. Eli, who has watched people worship all his life, tells her to sober up.

  It is a wretched thing to be misjudged in the one place where you hoped to be understood. Hannah, to her credit, does not creep away. "No, my lord," she says, and corrects him. She has not been pouring anything in. She has "poured out my soul before the LORD".

  When you empty a jug you do not choose what comes out first. She describes the contents as "complaint and grief", and the storyteller adds bitterness. There is some bargaining in there too. None of it was strained or sweetened beforehand, and the Bible keeps it as one of its great examples of prayer.

  Look at where the reading stops. She goes back, eats something, and her face is different. Earlier in the chapter she could not touch her food. She is not pregnant at this point. The other wife is still at the table, and all she has been given is a blessing from an embarrassed priest. But what she had carried alone for years has now been said to God, the whole of it.

  Hannah did later have a son. Many who pray as earnestly do not, and her story is no method for getting one, nor any comment on their faith. What she had by verse 18 is open to anyone, and it does not even require a voice.
question: >-
  What would come out first if you stopped choosing your words with God?
prayer: >-
  Lord, you can read lips and hearts. Take all that I have been holding in, the bitter part too, and let me get up lighter than I knelt. Amen.
further: 1 Samuel 2:1-10
