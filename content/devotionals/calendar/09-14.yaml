slug: a-stronghold-in-trouble
theme: When life hurts
title: A stronghold in trouble
passage: Nahum 1:3-8
context: >-
  Nahum announces the fall of Nineveh, capital of Assyria, an empire that boasted of its cruelty. Bashan, Carmel and Lebanon were famously green places.
body: |-
  Comfortable people find this book embarrassing. It was written for people who had seen their towns burned and their neighbours led away on hooks, by an army that then carved pictures of it on the palace walls. For a hundred years nothing had happened to those who did it. To such readers, the news that God "will not at all acquit the wicked" was the first good news in a long time.

  A God who was never angry would be a God who did not mind. Nahum begins by saying that he is "slow to anger", and Nineveh had reason to know it, having once been spared in the days of Jonah. But slow is different from never. The storm that the prophet describes is what love looks like when it has watched enough.

  In the middle of all that noise, with rocks splitting on either side, there is one still verse. "The LORD is good, a strong hold in the day of trouble". It is the same Lord. A fortress is a frightening thing from outside and a great comfort from within, and for the same reason, that the walls are thick. The gate is open to anyone who will trust him.

  And he "knoweth them". Empires count their victims in round numbers. If you have been wronged by someone too powerful to be touched, you may leave the reckoning to God, who has your name.
question: >-
  Is there an evil that you need to hear God is angry about?
prayer: >-
  Lord, you are good, and you are not indifferent. Shelter the crushed, stop the cruel, and keep me from being one of them. Amen.
further: Nahum 3:18-19
