slug: dust-breath-and-a-garden
theme: The world God made
title: Dust, breath and a garden
passage: Genesis 2:7-15
context: >-
  After the grand sweep of its first chapter, Genesis tells of creation again from close up. To dress and keep a garden is to work it and take care of it.
body: |-
  In the first chapter God made things by speaking. Here he gets his hands dirty. "Formed" is a potter's word, and the material is what you would sweep off a step. The Hebrew has a pun in it: the adam is made from the adamah, the ground.

  Then comes something closer than pottery. To breathe into someone's nostrils you have to put your face against theirs, as a rescuer does on a beach. That is where the story puts God at the moment the first human eyes open.

  So we are soil, with borrowed breath in it, and we get into trouble by forgetting either half. Some days you need to recall that you are dust, and were never designed to run without sleep or to know everything. On other days, when you feel like dirt, you need to recall who bent over you.

  Next God plants a garden, and the first thing said about the trees is that they are "pleasant to the sight". Beauty gets mentioned ahead of food. The writer even wanders off along the rivers to tell us where there is good gold, like someone who cannot resist showing you round.

  And the man is given something to do. Nothing has gone wrong yet; work is no punishment. Paradise needs weeding and watering, and has been left that way on purpose, so that he can have a hand in it. His two tasks are to bring more out of the place and to see that it comes to no harm. Whatever patch you have been put in, a classroom or a kitchen or a van, those are still the two.
question: >-
  What has been put in your care, and does it need developing or protecting just now?
prayer: >-
  Lord God, this breath I am taking is yours. Thank you for making me out of the earth. Make me good for my bit of it. Amen.
further: Psalm 103:13-18
