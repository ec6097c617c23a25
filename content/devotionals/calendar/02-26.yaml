slug: carried-on-his-shoulders
theme: Coming home
title: Carried on his shoulders
passage: Luke 15:1-7
context: >-
  Religious teachers are complaining that Jesus eats with tax collectors and other people of bad reputation. He answers with a parable, a story with a point.
body: |-
  The sheep's entire contribution to this story is getting lost. It probably did not even mean to. Sheep seldom make a break for freedom; they put their heads down and move from one tuft to the next, and when they look up it is getting dark and the others have gone. Many people who are far from God never decided to leave. There was a house move, and a busy year.

  Every other action belongs to the shepherd. He counts, and notices that he is one short, which in a flock of a hundred takes some attention. He goes after it. And Jesus says how long he keeps looking: "until he find it". No other time limit is mentioned.

  Then comes the moment we worry about. We know how we greet a child who has wandered off in a crowd, with relief that comes out as shouting. And we expect, if God should catch up with us, to be driven home with a stick and an account of the trouble we have caused. "He layeth it on his shoulders, rejoicing." A grown sheep is heavy, and this one is wet and filthy, and he has the whole way back to walk. He is as happy as he can be.

  Jesus calls this a picture of a sinner who repents, that is, who turns back to God. It is a generous description of what the sheep did. Turning back may begin with no more than ceasing to struggle when you are picked up.

  The story is told to people who are grumbling, and it has a part for them too. "Rejoice with me", says the shepherd, knocking on doors. He wants the neighbours at the party.
question: >-
  Have you drifted anywhere lately without ever deciding to go?
prayer: >-
  Good Shepherd, I am not sure how I got here or how to get back. Thank you for coming to look. Pick me up. Amen.
further: Luke 15:8-10
