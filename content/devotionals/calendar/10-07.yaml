slug: the-speck-and-the-beam
theme: The sermon on the mount
title: The speck and the beam
passage: Matthew 7:1-5
context: >-
  Jesus grew up in a carpenter's household. A mote is a speck of sawdust, a beam is a roof timber, and to mete is to measure out.
body: |-
  It is meant to be funny. A man with a rafter sticking out of his face is leaning towards his friend, full of concern, saying that he thinks he can see a little something. Every time he turns his head people have to duck. And the speck and the beam are made of the same stuff, which may be why he spotted it so quickly.

  Jesus is not asking us to give up telling right from wrong. A few verses later he will tell us to watch out for false prophets. He is talking about the pleasure of passing sentence, and he warns that we are choosing the scoop with which we shall be served. Most of us keep two. Our own lapses have reasons, since we were tired or provoked, while other people's reveal their character.

  The story does not end with everyone minding their own business. The speck is real, and it hurts, and the brother would be glad to have it out. Jesus only says "first". Someone who has just had a plank drawn from his own eye will be a different kind of helper. He knows how tender the place is, and how hard it is to keep still.

  There is no more delicate job than taking something out of another person's eye. Think whom you would allow to do it for you, and why. Then you know what you need to become.
question: >-
  What would happen if you were measured today as you measure others?
prayer: >-
  Lord, start with me. When I can see, make my hands gentle enough to be of use. Amen.
further: Romans 2:1-4
