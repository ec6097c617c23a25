slug: the-youngest-is-with-the-sheep
theme: David's life
title: The youngest is with the sheep
passage: 1 Samuel 16:6-13
context: >-
  God has sent the prophet Samuel to Bethlehem to anoint one of Jesse's sons as the next king. To anoint is to mark someone out by pouring oil on them.
body: |-
  Samuel ought to have known better. The last king had been a head taller than anyone else, and had been a disaster. Yet in walks Eliab, tall and handsome, and the old prophet's hand is already moving towards the oil. We can be taught the same lesson many times and still be impressed by height.

  Seven sons go by. There is an awkward pause, and Samuel has to ask whether that is all of them. Well, says Jesse, there is the youngest. He does not even give the name. A prophet had come to dinner, the greatest event in the family's history, and it had occurred to nobody to fetch him. Someone had to mind the sheep.

  Samuel's reply is one of the great courtesies of the Bible: "we will not sit down till he come hither". So the elders and the seven brothers all remain standing, with the food going cold, for however long it takes to find a boy on a hillside. He comes in smelling of the flock. As it happens he is good-looking too, which God does not hold against him.

  That God "looketh on the heart" can sound alarming. In this story it is good news for a person whom his own father overlooked. He had been seen all along, out there, doing a dull job properly with no one watching.
question: >-
  Who is not in the room when you think about who matters?
prayer: >-
  Lord, you saw me when I was not sent for. Teach me to wait for the one who has been left outside. Amen.
further: Psalm 78:70-72
