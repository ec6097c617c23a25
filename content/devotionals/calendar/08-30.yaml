slug: picking-up-the-mantle
theme: Elijah and Elisha
title: Picking up the mantle
passage: 2 Kings 2:6-14
context: >-
  Elijah's life is ending, and his apprentice Elisha knows it. A mantle is a cloak, and a double portion was the eldest son's share of an inheritance.
body: |-
  Three times that day the old man has suggested that he stay behind, and three times Elisha has refused. Fifty others watch from a distance. He wants to be there, although there is nothing to be done, and so "they two went on". When the moment comes, they are simply walking and talking. Anyone who has kept someone company to the end knows the worth of those last unremarkable miles.

  His request can sound greedy, but he is not asking to be twice the man. He is asking to be the son, and he knows that he cannot do the work on what he has. Then come the fire and the whirlwind, and for all the glory of it, what he cries is "My father, my father". He has seen heaven open, and he still tears his clothes. Being sure where someone has gone does not stop you missing them.

  There is a coat lying on the ground. He picks it up and walks back alone to the river, which has closed again. They had crossed it so easily together.

  His question there is half a challenge and half a sob: "Where is the LORD God of Elijah?" He does not ask where Elijah is. He does what he saw his master do, feeling perhaps like a child in borrowed clothes, and he finds out the answer only when he hits the water.
question: >-
  What has been left to you by someone whose faith you relied on?
prayer: >-
  God of those I have lost, be here at my river. I will pick up what they left, if you will go with me. Amen.
further: 2 Kings 2:1-5
