slug: the-fox-and-the-hen
theme: The road to the cross
title: The fox and the hen
passage: Luke 13:31-35
context: >-
  Jesus is travelling towards Jerusalem. Herod, the ruler of Galilee, has already had John the Baptist killed, and some Pharisees, devout Jewish teachers, bring a warning.
body: |-
  Having called Herod a fox, Jesus has the whole animal kingdom to choose from for himself. The Scriptures offer him a lion and an eagle. He picks a hen.

  Everyone listening knows how that contest goes. A hen has no teeth and no talons worth the name, and she cannot fly far. When danger comes into the yard she gives a particular call, fluffs herself out and settles over her chicks. Her whole defence is that the fox will have to get through her first.

  There is nothing timid in it. Look at the message he sends to the palace: he has people to heal today and tomorrow, and he will leave when he has finished. He knows that he is going to be killed, and he declines to be hurried.

  What breaks his voice is the chicks. He says the city's name twice, as David said Absalom's. "How often would I have gathered thy children together," and then, "ye would not!" He is grieving over his own people, from among them. A hen can call and she can spread her wings, but she cannot pick up a single chick and put it underneath.

  If you love someone who will not be helped, you know this posture, and how the arms ache. He knows it too. And most of us have also been the one out in the open, insisting that we are fine. He says "how often", so it was never a single offer. He is still walking towards the city as he speaks.
question: >-
  What keeps you out in the open when you could be sheltered?
prayer: >-
  Jesus, you put your own body between us and harm. Gather me in, and keep calling the ones I love who will not come. Amen.
further: Psalm 91:1-4
