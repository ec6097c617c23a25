slug: the-captives-sent-home
theme: Making peace
title: The captives sent home
passage: 2 Chronicles 28:8-15
context: >-
  The northern kingdom has crushed Judah in battle, and its army is marching home to Samaria with captives.
body: |-
  Oded appears in the Bible only here. He walks out alone to meet a victorious army, on the best day it has had in years, and tells it that it has gone too far. These prisoners are your own kin, he says, and have you no sins of your own? Send them back.

  Prophets who talk like that are usually ignored or worse. But four local leaders stand up beside him, and the chronicler records their names. The soldiers put down the plunder. It turns out that a crowd bent on cruelty can sometimes be stopped by one voice and a few who second it.

  What follows goes well beyond release. The captives are clothed out of the spoil, given sandals, fed, and treated with oil. Those too weak to walk are lifted on to donkeys, and their enemies escort them all the way to Jericho.

  Men of Samaria, wounded Judeans, oil, a donkey and the road to Jericho: Jesus' most famous story has so many of the same pieces that he may well have had this one in mind. It had really happened once. The moment of winning is a dangerous one for any of us, whether in a war or an argument at home. When the other person is at your mercy, you find out whether you have any.
question: >-
  Where do you have the upper hand, and how are you using it?
prayer: >-
  Merciful God, give me courage to speak when my own side is wrong, and kindness towards those who have lost. Amen.
further: Luke 10:30-37
