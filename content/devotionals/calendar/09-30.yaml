slug: smaller-than-you-remember
theme: Far from home
title: Smaller than you remember
passage: Haggai 2:3-9
context: >-
  Work on the new temple has only just restarted, and the builders are already discouraged. Zerubbabel is the governor, and Joshua is the high priest.
body: |-
  God says aloud what they have all been thinking. Does it not look like nothing? It is a relief when someone does that. He makes no attempt to persuade them that it is really rather nice. They have a few weeks' work to show, on a heap of rubble, and no money, and the old people keep mentioning how much gold there used to be.

  Comparison can stop a job more surely than opposition. You remember when the church was full, or what you could do before the illness, or how your mother kept house, and the thing in front of you seems hardly worth picking up. God's answer begins, "Yet now". He goes round them one at a time, telling each to be strong, and then comes a very short instruction: "and work".

  The reason has nothing to do with the building. "I am with you", he says, just as he was when they came out of Egypt and had only a tent. What had made the first temple glorious was never the gold. He remarks that he has plenty of that, should he want it.

  Then he promises that this poor house will outshine the other. The builders died without seeing how. But it was into this temple, much enlarged, that a couple one day carried a six-week-old baby, and an old man took him in his arms. You cannot tell what your small work is going to hold.
question: >-
  Which comparison is making your present task look like nothing?
prayer: >-
  Lord of hosts, it is not much to look at. Since you are with me, I will get on with it. Amen.
further: Haggai 1:2-8
