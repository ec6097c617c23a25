slug: between-question-and-answer
theme: Learning to pray
title: Between question and answer
passage: Nehemiah 2:1-8
context: >-
  Nehemiah is a Jewish official who serves wine to the king of Persia. He has heard that Jerusalem, the city of his ancestors, still lies with its walls broken down.
body: |-
  The king asks a question, and Nehemiah answers it. In the gap between the two, which cannot have been longer than a breath, he fits this: "So I prayed to the God of heaven."

  He cannot kneel or shut his eyes. He is at work, with his employer looking straight at him, and he has just admitted to us that he is terrified. This king has already once ordered the rebuilding of Jerusalem to stop. We are not told the words of the prayer, and there may have been time for only one.

  It is a kind of praying that fits almost anywhere: while the phone is ringing, or with your hand on the door of the ward, or in the second after a teenager says something designed to make you explode. Nehemiah evidently thinks the God of heaven can be reached from a dining room without notice.

  But the dates tell us something more. He heard the news in the month Chisleu, and it is now Nisan, about four months later. The first chapter says that he wept, fasted and prayed day and night. The one-second prayer is the latest remark in a long conversation, which is why it needs no explaining.

  Those months have also gone into thinking. Asked what he wants, he has a timetable, a list of the letters he will need, and the name of the man in charge of the timber. He sees no rivalry between praying and doing his homework. And when the king says yes to all of it, Nehemiah puts it down to "the good hand of my God upon me".
question: >-
  At what moment today are you most likely to need a one-breath prayer?
prayer: >-
  God of heaven, be near in the pause before I answer. Help me to prepare well, and then to speak up even if I am shaking. Amen.
further: Nehemiah 1
