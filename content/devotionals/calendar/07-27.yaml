slug: you-are-the-man
theme: David's life
title: You are the man
passage: 2 Samuel 12:1-9
context: >-
  David has taken Bathsheba, the wife of his soldier Uriah, and arranged for Uriah to die in battle. Months have passed, and he thinks that it is over.
body: |-
  A direct accusation would have met a wall. David had been living behind it for most of a year, and he had killed one man already to keep it standing. So Nathan brings him a case to judge, about somebody else, and he chooses a lamb, because the king was once a shepherd.

  It works at once. There is nothing wrong with David's sense of justice. He is so outraged that he wants the man dead, and he puts his finger on the very centre of the crime: "he had no pity". We can see with perfect clarity when the sin is wearing another person's clothes. Sometimes the faults that make us angriest in others are worth a second look for just that reason.

  Then come four words, "Thou art the man", and the wall is behind him. It should be said that Nathan's story lays no blame on the lamb. Bathsheba was sent for by a king, and the verb that God uses is "taken". God also says Uriah's name, which the palace had no doubt been avoiding.

  The chapter begins, "the LORD sent Nathan". All through the previous one it was David who did the sending. God might have left him alone, to harden into an ordinary tyrant. Being found out was the worst hour of his life and the beginning of his rescue.
question: >-
  Which fault in other people makes you angrier than it should?
prayer: >-
  Lord, get past my defences by whatever story you must. Do not leave me alone with what I have hidden. Amen.
further: Psalm 51:1-12
