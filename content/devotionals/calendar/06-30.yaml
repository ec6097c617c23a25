slug: four-small-teachers
theme: Wisdom for living
title: Four small teachers
passage: Proverbs 30:24-28
context: >-
  These lines come from a sage named Agur, who liked making lists. Conies are rock badgers, and the spider may be a small lizard.
body: |-
  Agur must have spent a good deal of time crouching. While other wise men attended to kings, he was watching a line of ants, and he speaks of them with respect, as "a people". Each of his four creatures has something badly wrong with it, and he names the weakness before he names the skill.

  The ants have no strength, so they use time. They do a little, early, and keep on doing it. The rock badgers are soft and slow and could not win a fight with anything, so they live next to a crack in a cliff and never stray far from it. The locusts have no leader, and one alone is a snack for a bird, but they keep together. The last creature is so slight that you could pick it up, and it has got into the palace, where generals wait months for an appointment.

  None of them has overcome its limitation. The badger has not taken up exercise. Their wisdom lies in knowing exactly what they lack, and arranging their lives around it.

  We waste much effort in wishing to be a stronger sort of animal. If you tire easily, you might start sooner. If you give way to a certain temptation, live nearer the rock. If you cannot keep going alone, stop trying to. God seems to have taken particular pleasure in equipping the small.
question: >-
  Which weakness of yours needs planning for, more than it needs apologising for?
prayer: >-
  Maker of ants, I am little too. Give me the sense to prepare, to take shelter and to stay with others. Amen.
further: Proverbs 6:6-11
