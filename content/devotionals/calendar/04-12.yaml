slug: at-the-gate-of-nain
theme: Life from the dead
title: At the gate of Nain
passage: Luke 7:11-17
context: >-
  Nain was a small town in Galilee. A widow without a son had no one to provide for her. A bier is the open stretcher on which a body was carried.
body: |-
  Two crowds meet at a narrow gate. One is coming in, noisy with yesterday's miracle. The other is going out to the burial ground. By every rule of decency the first should stand aside and let death go through.

  Nobody asks Jesus for anything. In the story just before this, a centurion sent messengers and amazed him with his faith. This woman sends no message, and we hear nothing about what she believes. She may not even have looked up. She has walked this way before, behind her husband, and that time she had her boy beside her.

  Luke says, "when the Lord saw her". There is a dead man in plain view, and it is the mother he sees. Everything that follows comes from that. If you have been too stunned to pray, and have worried that help is only for those who ask properly, this story has no request in it at all.

  "Weep not" would be an unforgivable thing for anyone else to say. He says it and puts his hand on the stretcher, and the bearers stop. The young man sits up and starts talking. Then comes the detail Luke has borrowed from the story of Elijah: "he delivered him to his mother." Jesus might have gained a spectacular disciple. He sends him home.

  There were other funerals in Galilee that week, and they went on to the grave, as ours do. Nain is one glimpse of what he feels about every one of them, and of what he finally intends. He means to give people back to each other.
question: >-
  Whose grief could you stop for today, without waiting to be asked?
prayer: >-
  Lord, you see those who are past praying. Meet them at the gate, and hasten the day when you give us back our dead. Amen.
further: 1 Kings 17:17-24
