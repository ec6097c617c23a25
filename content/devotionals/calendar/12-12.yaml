slug: the-refiners-fire
theme: "Advent: prepare the way"
title: The refiner's fire
passage: Malachi 3:1-5
context: >-
  The people have been asking where the God of justice is. Malachi tells them that he is on his way.
body: |-
  They thought that they wanted him to come. They had in mind what he would do about other people, and Malachi asks whether they have considered what it will be like to have him in the house. He will begin at the temple, with the clergy.

  Two trades supply the pictures. A fuller cleaned cloth by soaking it in lye and trampling on it. A refiner melted silver until the dross floated and could be skimmed away. Neither process is gentle, but nobody goes to such trouble over something that he intends to throw out. The fire is evidence that he thinks there is silver.

  And "he shall sit". The refiner does not light the furnace and go off to lunch. He pulls up a stool and watches closely, because too much heat or too long would spoil what he is trying to save.

  It would be wrong to read every suffering as this kind of fire; much pain is simply pain. But there is a particular discomfort that comes from being near to Christ, when a habit you had never minded starts to look shabby, or you hear how you sounded to your daughter. That is the dross coming to the surface. It was there all along, and it has risen so that it can be taken off. Let him have it.
question: >-
  What has been coming to the surface in you lately?
prayer: >-
  Lord, I want you to come, and I am a little afraid of it. Stay close while you make me clean. Amen.
further: 1 Peter 1:6-7
