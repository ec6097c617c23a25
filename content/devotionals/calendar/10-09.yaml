slug: two-are-better-than-one
theme: Friends and family
title: Two are better than one
passage: Ecclesiastes 4:9-12
context: >-
  The Teacher has just described a man with no family or friend, who works endlessly and never asks whom it is for. The pictures here come from travel on foot.
body: |-
  Ecclesiastes finds nearly everything to be vapour, including wealth, pleasure and fame. So it is worth attending when the Teacher comes across something that he thinks is simply good. There is no romance in his account of it. He lists three things that happen on a road: you fall in a hole, the night is cold, and somebody jumps out at you.

  He assumes that all three will occur. A companion does not prevent them. The difference is that a fall, which is a nuisance for two, can be the end of one. Travellers slept back to back under both their cloaks, and neither had to do anything clever to be of use. They just had to be there and be warm. Much of friendship is at about that level.

  The man in the previous verses never decided to be alone. He was busy. Friends take time that could be spent on getting ahead, and they show no return for years, and then one day you are in the hole. It is too late at that point to start looking. The rope has to be plaited beforehand, out of many unimportant cups of tea.

  At the end, two unexpectedly become three. People like to say that the third strand is God, and they may, though the Teacher probably just meant that another friend is better still. This passage belongs to the unmarried quite as much as to couples.
question: >-
  Who would know if you fell, and who is relying on you to notice?
prayer: >-
  Lord, you did not make me to manage alone. Help me to give time to my friends before I need them. Amen.
further: Ecclesiastes 4:4-8
