slug: the-light-of-the-world
theme: Who Jesus says he is
title: The light of the world
passage: John 8:12-16
context: >-
  Jesus is in the temple around the Feast of Tabernacles, which recalled Israel's years in the desert, when a pillar of fire led them by night.
body: |-
  The light that Israel remembered was one that moved. It did not flood the whole desert, so that people could see where everything was and choose their own route. It went ahead, and if you wanted to go on seeing, you packed up and went after it. Jesus says that he is that kind of light, for "he that followeth me" will have it.

  We would often prefer the other kind. We ask to be shown the next ten years, and we are given a person to keep close to. It is enough to walk by, but only if you are walking.

  His opponents raise a point of order. A man cannot be a witness in his own case. It is a sound rule, and yet it is hard to see how light could prove itself in any other way. You do not fetch a lamp to find out whether the sun has risen. You know it because you can see everything else. Many believers would say that this is their real reason: with Jesus there, the rest of life makes sense, including the parts of themselves that they had not wished to look at.

  He adds something that nobody else could say: "I know whence I came, and whither I go". The rest of us come in after the beginning and leave before the end. It is sensible to follow the one who knows the way out.
question: >-
  Are you waiting for more light when you have enough for the next step?
prayer: >-
  Light of the world, I cannot see far. Go in front, and I will try to keep up. Amen.
further: John 1:1-9
