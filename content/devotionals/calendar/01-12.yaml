slug: the-reading-at-nazareth
theme: Meeting Jesus
title: The reading at Nazareth
passage: Luke 4:16-21
context: >-
  Jesus returns to the town where he grew up and goes to the synagogue, the Jewish place of prayer and teaching. Esaias is an older spelling of Isaiah.
body: |-
  Luke tells this in slow motion. Jesus stands. The scroll is handed to him. He unrolls it, finds the place, reads, rolls it up, hands it back and sits down, as teachers did when they were about to speak. The room is full of people who remember him as a boy, and every one of them is staring.

  They know the passage. It promises good news for the poor and release for prisoners, and "the acceptable year of the Lord", the time of God's favour. The words recall the jubilee in Israel's law, the year when slaves went home and families got their land back. For people living under Rome and its taxes, it must have been a dear and distant hope.

  The sermon, as Luke gives it, starts with "This day".

  It is fairly comfortable to believe that God will put things right eventually. It asks nothing of this afternoon. Jesus takes a promise that everyone had filed under one day and says that it has started, here, because he has walked in. Then he goes out and does it, among blind beggars and people no one would touch. When his neighbours grasp that he means foreigners too, their admiration turns to rage.

  Given the chance to say what he is for, this is the list he picks: the poor, the brokenhearted, the captive, the blind, the bruised. If you are on it, you are the very person he came for. If you are not on it at present, it tells you where he is likely to be found.
question: >-
  Do you hear this list today as someone who needs it, or someone sent with it?
prayer: >-
  Jesus, bring your freedom to those who are poor, locked up or crushed. Heal what is bruised in me, and take me with you to them. Amen.
further: Luke 4:22-30
