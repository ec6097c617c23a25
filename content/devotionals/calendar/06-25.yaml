slug: what-you-lean-on
theme: Wisdom for living
title: What you lean on
passage: Proverbs 3:5-8
context: >-
  Proverbs opens with a parent's advice to a son who is setting out in life. Navel and marrow stand for the whole body.
body: |-
  You find out what you are leaning on when it moves. Until then you hardly know that you are doing it. The proverb pictures someone with his full weight on a stick, and the stick is his own grasp of the situation.

  It would be strange if this meant that we should stop thinking. The same chapter says that understanding is better than silver, and the whole book begs us to get some. A mind is an excellent thing to use. It is just too short to bear everything, since it cannot see round next week, and it has a way of concluding whatever we wanted already. Being "wise in thine own eyes" is the one condition that Proverbs considers nearly hopeless, because such a person cannot be told anything.

  The alternative is to "acknowledge him", which is more than a nod. The Hebrew simply says to know him, in all your ways. That includes the ways that do not seem religious, such as the purchase, the reply you are drafting and the plan for your mother's care. We tend to consult God at the great crossroads and manage the rest ourselves.

  No map is promised, and proverbs describe how life generally goes without guaranteeing every case. What is offered is a path that turns out to lead somewhere, and the bodily relief of no longer having to be right about everything.
question: >-
  Which decision are you handling as though it all depended on your working it out?
prayer: >-
  Lord, I will think as well as I can, and then put my weight on you. Tell me where I am wrong. Amen.
further: Jeremiah 17:5-8
