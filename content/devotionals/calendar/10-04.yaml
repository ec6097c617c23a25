slug: sun-on-the-evil-and-the-good
theme: The sermon on the mount
title: Sun on the evil and the good
passage: Matthew 5:43-48
context: >-
  The Old Testament commands love of neighbour, and never says to hate enemies, though people drew that conclusion. Publicans were tax collectors.
body: |-
  Jesus takes his text from the weather. Two farms lie side by side, one belonging to a saint and the other to a swindler, and in the morning the sun comes up on both. The rain does not stop at the fence. We might take that as a sign that God is not paying attention. Jesus says that it is deliberate, and calls it "his sun". Every day God is good to people who cannot stand him.

  Our own love is mostly a kind of exchange. We are warm to those who are warm to us, and Jesus observes that any racketeer does as much. There is nothing in it that needs God to explain it. The family likeness shows only when the other person is giving nothing back.

  He is speaking in an occupied country, to people with real enemies, and he does not ask them to feel fond or to call evil good. The verbs are things that can be done through gritted teeth. One of them can be done from a safe distance, and it is the best place to start. It is hard to go on praying for someone by name and to keep them a monster.

  That is the setting of the alarming last verse. To be "perfect" here is to be complete, with a love that goes all the way round and leaves no one out, like daylight.
question: >-
  For whom would you least like to pray?
prayer: >-
  Father, you sent the morning to my enemy as well as to me. Do them good. I can say no more yet, but I have said that. Amen.
further: Luke 23:32-34
