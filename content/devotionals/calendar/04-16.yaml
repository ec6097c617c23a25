slug: help-my-unbelief
theme: Room for doubt
title: Help my unbelief
passage: Mark 9:17-27
context: >-
  Jesus comes down a mountain to find that his disciples have failed to help a boy who has violent seizures, caused here by an evil spirit. The story is no reason to treat epilepsy as anything but a medical condition.
body: |-
  Jesus asks how long it has been going on, and the father's answer tells you what his life is like. Since the boy was small. Often into the fire, often into the water. This is a man who has not sat with his back to his son for years, who knows where every well and cooking pot in the village is. When he asks for help he says "help us".

  He had some faith when he set out this morning. Then he watched the disciples try and fail, and the thing turn into a religious argument over his child's head. So it comes out as "if thou canst do any thing". People who have been disappointed often enough learn to hope in small amounts.

  Jesus hands the if back to him, and for a moment it sounds as though the boy's future depends on how much belief his father can produce. The temptation to bluff must be enormous. He tells the truth instead, at the top of his voice. "Lord, I believe; help thou mine unbelief."

  He has made his doubt into one more thing that needs healing, and brought it to the same person. And Jesus does not send him away to work on it. That mixed, tearful answer is the only one he gets, and he goes ahead.

  So nobody should tell you that someone you love stayed ill because your faith fell short of the required level. This man's was full of holes, and he said so. The strength was in the hand that reached down and pulled the boy to his feet.
question: >-
  What would you pray if you did not have to sound sure?
prayer: >-
  Lord, part of me trusts you and part of me has been let down too often. Here are both. Have compassion on us. Amen.
further: Psalm 61
