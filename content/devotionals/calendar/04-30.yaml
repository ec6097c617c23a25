slug: the-spirit-in-the-workshop
theme: Daily work
title: The Spirit in the workshop
passage: Exodus 31:2-6
context: >-
  On Mount Sinai, God has given Moses plans for the tabernacle, the tent where he will live among his people. Cunning works means skilful designs.
body: |-
  If you had to guess the first person whom God says he has filled with his Spirit, you might try a prophet, or Moses himself. It is a metalworker. Bezaleel is filled with the Spirit of God so that he can cut stones and carve wood.

  He preaches no sermon that we know of. The evidence that God is in him is that the joints fit. His "wisdom" is the kind that lives in the fingers, knowing by the colour when the gold is ready, or how a plank will behave along the grain. Moses has seen the whole design on the mountain, and cannot make so much as a curtain ring of it without him.

  These people had lately been slaves, turning out bricks by the quota for a king who did not know one of them from another. Now God says, "I have called by name Bezaleel", and gives his father's name and his grandfather's too. He is asked to "devise", to have ideas of his own. He is given a colleague from another tribe. Behind the two of them stands a crowd of skilled people whose ability, God says, he put there as well.

  Perhaps you have gathered that the spiritual people are those who are good at talking, and that what you can do with an engine, a spreadsheet or a head of hair is beside the point. This passage knows nothing of that. God wanted a beautiful place to live, in the middle of a desert, and he cared who did the setting of the stones.
question: >-
  What can you do well that you have never thought of as God's gift?
prayer: >-
  Spirit of God, come into my hands. Let what I make and mend today be sound, even in the parts no one will see. Amen.
further: Exodus 35:30-35
