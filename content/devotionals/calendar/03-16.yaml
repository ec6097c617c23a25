slug: stay-in-the-vine
theme: Following Jesus
title: Stay in the vine
passage: John 15:1-8
context: >-
  On his last evening with his disciples, Jesus compares himself to a grapevine. A husbandman is a farmer, to purge is to prune, and to abide is to stay.
body: |-
  A vine that has just been pruned looks ruined. Most of last year's growth is on the ground, and what remains is a stump with a few short arms. A passer-by might think the owner had given up on it. In fact those are the plants he has hopes for, and he has stood close to each one, deciding about every bud.

  Jesus says that it is the fruitful branches that get cut back. That is worth knowing if your life has lately become smaller. Not every loss is pruning, and we should be slow to say so of anyone else's. But having less to show is no proof that God is displeased with you.

  For all the talk of fruit, the branches in these verses are never ordered to produce any. The instruction is "Abide in me". A branch has one place that needs its attention, the inch or so where it joins the vine. Grapes happen at the other end, months later, out of sap it did not make. Cut off, it may look green for a day or two, but Jesus is blunt that it is only firewood.

  He says this to men who are about to have the worst night of their lives, and he tells them first that they are clean already. They are being asked to remain where he has put them.

  Staying is rather undramatic. It might mean keeping one sentence of his in your mind through the morning, or speaking to him again after a week in which you have not.
question: >-
  Have you been paying more attention to your results than to your connection with him?
prayer: >-
  True Vine, I have no life of my own to draw on. Keep me joined to you, and grow what you like. Amen.
further: John 15:9-17
