slug: treasure-in-a-field
theme: Stories Jesus told
title: Treasure in a field
passage: Matthew 13:44-46
context: >-
  In a land without safe banks, people buried their valuables, and some never came back for them. Jesus tells two very short stories about finding.
body: |-
  One man was not looking for anything. He was probably ploughing someone else's field when the blade struck a jar. The other had been looking all his life, going from port to port and turning pearls over in the light. People come to God in both ways, by stumbling and by searching, and Jesus does not rank them.

  From there the stories run alike. Each man goes home and sells all that he has. Imagine the neighbours watching the first one carry out his bed and his cooking pots, taking any price, to buy a patch of stony ground. They would think that he had lost his mind. What would puzzle them most is his face, because he keeps trying not to laugh.

  Jesus supplies the motive in three words: "for joy thereof". No one in these stories is making a sacrifice. Neither of them will go about afterwards telling people how much he gave up. They have seen something, and the arithmetic has done itself.

  Following Jesus does cost everything, and he says so often. But when it has come to feel like nothing except cost, gritting your teeth is unlikely to help. The man did not begin by selling. He began by kneeling in the dirt and looking at what was in the jar, and you can go back and look again.
question: >-
  What first seemed precious to you about God, and when did you last look at it?
prayer: >-
  Jesus, let me see what you are worth, until my grip on other things loosens by itself. Amen.
further: Philippians 3:7-11
