slug: enough-for-the-day
theme: In the wilderness
title: Enough for the day
passage: Exodus 16:13-21
context: >-
  A month after escaping from Egypt, the Israelites are hungry in the desert and wishing they had never left. God promises them bread from heaven.
body: |-
  The name manna comes from what people said when they first saw it, which was roughly, what is it? They had been promised bread, and this was a sort of frost. Moses had to tell them that they were looking at the answer. God's help quite often needs pointing out, because we had pictured something else.

  It has peculiar properties. The strong gather a lot and the frail gather a little, and when it is measured everyone has enough. And it will not keep. Some of them try, naturally, and wake to a jar of maggots.

  It is hard to blame them. These people had been slaves until a few weeks ago. They had built store cities for Pharaoh, and they knew how the world works: those with stores are safe, and nobody else is. If you have ever been really short, you know that the urge to put something by does not leave when the shortage does. To eat the last of the food and lie down in a desert, with your children beside you and nothing in the tent, must have been terrifying.

  And in the morning it was there again. It would be there for forty years. No speech could have persuaded them that they now had a different kind of master. It took thousands of breakfasts.

  The Bible elsewhere praises saving for lean times, so this is no rule against a cupboard. But some things still come only by the day. You cannot stock up on patience for next year, or gather now the strength for a loss that has not happened. When you imagine that future and feel you could not cope, you are right; its manna has not fallen yet.
question: >-
  What has God given you for today that you almost failed to recognise?
prayer: >-
  Lord, I would feel safer with a year's supply. Give me today's bread, make me willing to share it, and let me sleep without checking the jar. Amen.
further: John 6:30-35
