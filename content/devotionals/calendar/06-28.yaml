slug: a-time-for-everything
theme: Wisdom for living
title: A time for everything
passage: Ecclesiastes 3:1-8
context: >-
  The Teacher of Ecclesiastes looks steadily at life as it is. This poem describes what happens to people; it does not recommend everything on its list.
body: |-
  Read it aloud and it swings like a pendulum, fourteen times out and fourteen times back. The effect is soothing, until you attend to the words. Half of these are things that we would give a great deal to avoid. And the first pair sets the terms for the rest, since nobody picks the time to be born, and few the time to die. The seasons arrive, and we find ourselves in them.

  We usually try to live on one side of the poem. We want planting without uprooting, and we feel that something has gone wrong with us if we are weeping. The Teacher says that it has its time, like the dancing. It need not be hurried, and it will not be the last line either.

  Wisdom, then, is largely a matter of telling the time. The same act can be kind on one day and cruel on another. There is a friend who needs you to speak, and next month the same friend will need you to "keep silence". There are things that you were right to keep for years, a role or a hope or a houseful of furniture, and which it may now be right to let go.

  A few lines later he says that God makes everything beautiful in its time, and that we cannot see the whole. We get one season at a go.
question: >-
  What time is it in your life, and are you trying to live in a different one?
prayer: >-
  Lord of all my days, help me to recognise this season and to meet you in it. Amen.
further: Ecclesiastes 3:9-14
