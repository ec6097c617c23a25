slug: where-wisdom-is-found
theme: Wisdom for living
title: Where wisdom is found
passage: Job 28:20-28
context: >-
  In the middle of Job's argument with his friends about suffering comes a poem about mining. People can dig up anything, it says, except wisdom.
body: |-
  The poem has been admiring us. Human beings sink shafts in the dark, swing on ropes far below the fields, and bring up sapphires that no hawk has ever seen. We are brilliant at finding things. Yet with all that skill we cannot find out the one thing that Job needs, which is why his children are dead.

  So the poet goes round making enquiries. The birds have not seen it. Death, which gets to hear of most things, has only caught a rumour. Just one knows the place, and he came upon it while he was weighing the wind and marking out a road for the lightning. It is striking that the examples are all of weather. The things that seem wildest to us, and one of which flattened the house of Job's son, have been measured.

  We wait to be told the secret, and we are given something else. For human beings, wisdom is to revere God and "to depart from evil". That is no explanation at all. It is a way to live without one. It is also, word for word, how Job was described in the first verse of the book. He has had wisdom all along, while his friends were so sure that they had answers.

  You may never learn why. You can still do the next right thing, in the company of the one who knows.
question: >-
  Which unanswered question are you waiting on before you will trust God?
prayer: >-
  God, you know the way to what I cannot find. Keep me reverent and honest while I do not understand. Amen.
further: Job 28:1-12
