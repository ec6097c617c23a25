slug: for-the-sake-of-ten
theme: Abraham and Sarah
title: For the sake of ten
passage: Genesis 18:23-33
context: >-
  God has told Abraham that he is going to look into the outcry against Sodom, a city known for its wickedness. Peradventure means perhaps, or suppose.
body: |-
  It sounds like haggling in a market. Fifty, forty-five, forty; Abraham apologises, bows, and knocks off another ten. But in a market the other party pushes back, and here he never does. Each time, God simply says yes. Abraham is leaning with all his weight on a door that keeps opening.

  He had begun with something close to an accusation. "Shall not the Judge of all the earth do right?" He knows that he is "but dust and ashes", and he says it all the same. If you have ever read the news, or the Bible, and been troubled about whether God is fair, you can put the question directly to him. Abraham's whole argument rests on God's own character. He is asking God to be who he is.

  And God seems to have wanted the conversation. It was he who raised the subject, a few verses earlier, and then stayed to hear the reply.

  Consider, too, who it is all for. Abraham has a nephew in Sodom and could have asked for one family to be let out. He pleads for the whole place, guilty people included. It is tempting to feel some satisfaction when those we disapprove of are about to get what is coming to them. The man chosen to bless all nations stands in the road and tries to get them spared.

  He stops at ten, we do not know why, and ten are not found. The cries of Sodom's victims are answered. But Abraham goes home having learned that a few good people might save many bad ones. Christians believe that in the end the number came down to one.
question: >-
  Which people do you find it easier to condemn than to pray for?
prayer: >-
  Judge of all the earth, I bring you a place where much is wrong. Defend those who are being hurt there, and have mercy on those who are hurting them. Amen.
further: Ezekiel 18:21-23
