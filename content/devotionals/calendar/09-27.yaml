slug: i-will-search-for-my-sheep
theme: Far from home
title: I will search for my sheep
passage: Ezekiel 34:11-16
context: >-
  God has just denounced Israel's leaders as shepherds who fed themselves and let the flock scatter. Now he says what he will do about it.
body: |-
  Go through the passage and count the times that God says "I will". It is like listening to an owner who has come back and seen what the managers have done to the place. He is not going to advertise for better ones. He takes off his coat: "I, even I".

  These sheep did not all wander off through silliness. Some were "driven away". Earlier in the chapter we hear that they were ruled with force and cruelty, by the very people who were supposed to look after them. There are many who are outside the church today for that reason, and who assume that in leaving those shepherds they have left God. He says that he knows about "the cloudy and dark day" when it happened, and that he is coming to where they are.

  His care is fitted to each case. The lost are looked for, the injured are bandaged and the weak are fed up. He will make them lie down, which a sheep does only when it has stopped being afraid. The hard words at the end, about the fat and the strong, belong to the same tenderness. You cannot nurse the bullied and do nothing about the bullies.

  Centuries later a man said that he had come to seek and to save what was lost. Anyone who knew Ezekiel would have understood whom he was claiming to be.
question: >-
  Which are you just now: lost, driven away, injured, weak, or throwing your weight about?
prayer: >-
  Shepherd, come yourself. Find those who were hurt in your name, and bring us all where we can lie down. Amen.
further: Luke 15:1-7
