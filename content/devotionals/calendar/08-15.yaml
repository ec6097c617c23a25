slug: grasshoppers-and-giants
theme: Courage
title: Grasshoppers and giants
passage: Numbers 13:26-33
context: >-
  Twelve men have spent forty days exploring the land that God has promised to Israel. The children of Anak were famously tall.
body: |-
  You can watch the report grow. At first it is accurate: the land is rich, here is some fruit, but the towns are fortified and there are some very big men. Then Caleb says that it can be done, and the others, needing to win the argument, begin to improve their story. Now the land eats its inhabitants. Now "all the people" are huge. Within a few sentences they have got to giants. Fear does this whenever it is made to repeat itself.

  Their last remark gives them away. "We were in our own sight as grasshoppers", they say, "and so we were in their sight". How could they know? They had hardly gone up and asked. They felt small, and assumed that everybody else could see it. Forty years later Rahab will reveal what the people of that land had really been feeling about Israel, which was terror.

  Caleb had seen the same walls. He does not dispute a single measurement. The difference is that ten men compared the giants with themselves, and in their whole speech God is never mentioned. They had left him out of the survey, with a bunch of his grapes lying at their feet.

  Courage is no matter of denying the facts, and some ventures really are unwise. But when you next rehearse a worry, check whether it has grown since the last telling, and who is missing from it.
question: >-
  What are you assuming that other people think of you?
prayer: >-
  Lord, I have been measuring everything against myself. Come back into the picture, and let things be their true size. Amen.
further: Numbers 14:1-9
