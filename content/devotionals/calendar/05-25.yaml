slug: one-anothers-burdens
theme: Life together
title: One another's burdens
passage: Galatians 6:1-5
context: >-
  Near the end of a fierce letter, Paul turns to how Christians should treat one of their number who has gone wrong.
body: |-
  Within four verses Paul tells us to carry each other's burdens and announces that everyone must carry his own. He has not lost his thread. In Greek he uses two different words, the first suggesting a crushing weight and the second an ordinary load, such as a traveller's pack. There are things that only you can answer for, and there are things that nobody should be left under alone.

  The weight he has chiefly in mind is failure. Someone has been "overtaken in a fault", as if it had come up behind him on the road. Now everybody knows. What he most needs is a person who will come close, and what he usually gets is a little extra space around his chair.

  Paul's word is "restore". The Gospels use the same verb for fishermen mending their nets. It is slow work, done sitting down, by someone who fully expects the net to go back in the water. And the mender is told to keep one eye on himself, since he is made of the same string.

  To take part of a load you have to stand so near that some of the dirt comes off on you. Paul calls this "the law of Christ", and he could hardly call it anything else. It is how he had been treated.
question: >-
  Is there someone you have kept away from since they failed?
prayer: >-
  Jesus, you got under my load. Show me whose I can share, and make me willing to be helped with my own. Amen.
further: Matthew 18:12-15
