slug: where-else-would-we-go
theme: Following Jesus
title: Where else would we go?
passage: John 6:66-69
context: >-
  A day after feeding a huge crowd, Jesus has said that people must eat his flesh and drink his blood. Many of his followers find it too much.
body: |-
  The chapter that began with five thousand ends with twelve. Those who leave are called disciples, so they were more than sightseers. They were people Peter had walked beside and shared food with, and now he is watching their backs go down the road.

  Jesus lets them go. He does not run after them with an easier version. He turns to the few who are left and asks, "Will ye also go away?" The door is open, and he is the one pointing it out.

  Peter's reply begins like that of a man who has given it some thought. "Lord, to whom shall we go?" You do not say that unless you have had a look round. There is the boat, and the old life; there are other teachers. He makes no claim to have understood the hard saying any better than the people who left. He has simply heard something in Jesus' words that he has heard nowhere else, a life that death cannot finish, and he cannot unhear it.

  Perhaps friends of yours have left the faith, people you respect, for reasons you can feel the force of. You can go on loving them. You may also find that your own reasons for staying have worn down to something like Peter's, and wonder whether that is enough to count.

  John thought it worth writing down as one of the great confessions of his Gospel. Peter stayed with the person and kept the puzzle, and some of it made more sense after a certain supper.
question: >-
  What have you found in Jesus that you have not found anywhere else?
prayer: >-
  Lord, some of what you say is beyond me, and I miss those who have gone. I am still here. Keep speaking your words of life. Amen.
further: John 6:51-65
