slug: he-looked-at-him-and-loved-him
theme: Following Jesus
title: He looked at him and loved him
passage: Mark 10:17-27
context: >-
  Jesus is setting out on the road that leads to Jerusalem when a wealthy man stops him. Many people then took riches to be a sign of God's approval.
body: |-
  He comes running, and he kneels in the road in his good clothes. This is no trick question. He has lived decently since he was a boy, he has everything a person is supposed to need, and he knows that something is missing.

  Matthew and Luke tell this story too, but only Mark has the look. "Then Jesus beholding him loved him". It comes before the hard sentence, and explains it. What follows is said the way a surgeon might say, that will have to come out.

  "One thing thou lackest". It is an odd way to speak to a man who has so much, and odder still that the cure for his lack is to have less. But his hands are full. He has asked what he can do to add eternal life to his holdings, and Jesus offers him what he offered Peter and John: come with me. He would have to put things down to do it.

  We are quick to point out that Jesus did not tell everyone to sell everything. That is true, though the speed of our relief may tell us something. Money promises just what God promises, to keep us safe and make us somebody, and it is hard to lean on both. Jesus also has the poor in mind, who would have eaten well that year.

  The man goes away grieving, and Jesus lets him go. He does not run after him with a lower price. Nor is there any hint that the love stopped.

  The camel and the needle are meant to be impossible, and the disciples see that this leaves no one safe. Then Jesus looks at them, too, and says that "with God all things are possible". We do not know what the man did the following year.
question: >-
  What would you be most afraid to hear Jesus ask you to put down?
prayer: >-
  Lord Jesus, look at me and love me, and tell me the truth. I cannot open my own hands. Do what is impossible for me. Amen.
further: 1 Timothy 6:17-19
