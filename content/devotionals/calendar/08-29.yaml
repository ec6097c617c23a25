slug: a-still-small-voice
theme: Elijah and Elisha
title: A still small voice
passage: 1 Kings 19:9-18
context: >-
  Threatened with death and utterly spent, Elijah has fled to the mountain where God met Moses. Jealous here means devoted.
body: |-
  Elijah was a wind, earthquake and fire sort of man. He had just called down flames in front of the whole nation, and it had changed nothing, for the queen was still on the throne and wanted him dead. Now all the great effects go past the mouth of the cave, one after another, and God is in none of them. What draws him out is something barely audible.

  We would like to say that it transformed him. But God asks the same question again, and Elijah gives the same answer, word for word. Despair is like that. It has its speech by heart, and even a holy moment may not shift it. God lets him say it twice, and does not tell him off.

  What he gives him is practical. There is a road to take, and some jobs to do, all of which involve handing things on to other people. One of them will be a companion. The work is going to continue after Elijah, and so it cannot all depend on him. Only at the end, almost in passing, does God correct his figures. He had said, "I, even I only, am left". He was out by seven thousand.

  They had made no noise, those people, and he had never heard of them. They were the still small voice in human form. When you are low, your count of who is with you is probably wrong too.
question: >-
  What speech do you keep making to yourself, and what might it leave out?
prayer: >-
  Lord, speak quietly, for I am tired. Show me the next step, and one of the seven thousand. Amen.
further: 1 Kings 19:1-8
