slug: the-door-of-the-sheep
theme: Who Jesus says he is
title: The door of the sheep
passage: John 10:7-10
context: >-
  Religious leaders have just thrown out a man whom Jesus healed. A sheepfold was a walled pen with a single opening.
body: |-
  A man has just had a door shut in his face. He had been given his sight, had refused to speak ill of the one who gave it, and was put out by those who controlled the entrance. It is with him standing there that Jesus says, "I am the door". The people who thought that they decided who was in have been mistaken about where the way in is.

  The thieves he speaks of are leaders of that sort, who use the flock for their own ends. He is not dismissing Moses and the prophets. And he gives a test that anyone can apply to a leader, a group or a habit. Does it take, or does it give? After a few years of it, is there more of you, or less?

  A door can suggest being locked up, and some people expect faith to be like that. But these sheep "go in and out". They come in at night, because there are wolves, and they go out in the morning, because the grass is outside. A fold that they could never leave would starve them. Jesus offers both the safety and the open hill.

  That is what he means by having life "more abundantly". The phrase has been used to promise wealth, which would be of little interest to a sheep. It is the life of a creature that is unafraid and well fed, and has room to run.
question: >-
  Has your faith been making you more alive, or less, and who has been keeping the gate?
prayer: >-
  Jesus, you are the way in that no one can shut. Bring me in to rest, and lead me out to live. Amen.
further: John 9:34-38
