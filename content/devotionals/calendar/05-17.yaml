slug: two-who-stayed-in-the-camp
theme: The Holy Spirit
title: Two who stayed in the camp
passage: Numbers 11:24-29
context: >-
  Moses has told God that leading Israel is too much for him. God promises to share his Spirit with seventy elders, who are to gather at the sacred tent outside the camp.
body: |-
  We are never told why Eldad and Medad missed the meeting. Their names were on the list. Perhaps they felt unworthy, as an old Jewish tradition suggests, or perhaps something came up. At any rate they are still among the tents and the washing when the Spirit arrives at the official venue, and he comes to them as well, where they are.

  A young man sprints off to report it. You can sense his alarm: prophecy is taking place in an unauthorised area. And Joshua, who is no villain, says, "My lord Moses, forbid them." He has served Moses since he was a boy and can see where this might lead. If people can get the Spirit without coming through Moses, what becomes of Moses?

  It is often easier to be jealous on someone else's behalf, because it feels like loyalty. We hear that good things are happening at the church down the road, the one with the wrong music or the wrong views, and catch ourselves hoping that there is something unsound about it.

  Moses, who a few verses ago was so exhausted that he asked to die, has no wish to protect his monopoly. Two more people hearing from God is the best news he has had in months. He has lost nothing by it, any more than a candle does by lighting others. "Would God that all the LORD'S people were prophets"!

  It sounds like a tired man's sigh. But the prophet Joel took it up as a promise, and on the day of Pentecost Peter stood up and said that it was happening.
question: >-
  Whose gifts or success do you find yourself wanting to explain away?
prayer: >-
  Generous God, you keep turning up where I had not arranged to meet you. Make me glad of it, and put your Spirit on us all. Amen.
further: Mark 9:38-41
