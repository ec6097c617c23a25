slug: he-touched-him
theme: Jesus the healer
title: He touched him
passage: Mark 1:40-45
context: >-
  Leprosy was a name for several skin diseases. Those who had one were counted unclean, and had to live apart from other people.
body: |-
  He has no doubt about the power. "If thou wilt, thou canst", he says. What he cannot assume is that anyone would want to. Years of watching people step back have taught him that, and many who believe firmly that God is almighty have the same uncertainty.

  Jesus could heal with a word, and at a distance. So the hand is extra. Mark gives the order carefully: he reached out, he touched him, and then he spoke. For a moment the man was still a leper and somebody was holding on to him. It may have been the first warmth of another person's skin that he had felt since the day he was sent away. Everyone knew that uncleanness passed from the sick to the well. This time it ran the other way.

  Then Jesus sends him to the priest, who could certify the cure and give him back his home. He also tells him to keep quiet, and the man tells everybody. The result is an odd exchange. At the start, Jesus is going freely from town to town while the leper stays out in lonely places. By the end the man is in town, and Jesus is "without in desert places".

  That is the shape of the whole Gospel, this early on. He gets people back in by taking their place outside. And to the question of whether he wants to, he has given his answer.
question: >-
  Do you find it easier to believe that God can help you than that he wants to?
prayer: >-
  Jesus, put your hand on the part of me that I think untouchable, and send me to someone whom others avoid. Amen.
further: Leviticus 13:45-46
