slug: the-first-and-the-last
theme: Who Jesus says he is
title: The first and the last
passage: Revelation 1:12-18
context: >-
  John, exiled on the island of Patmos, hears a voice behind him. The seven candlesticks stand for seven churches, and hell here means the place of the dead.
body: |-
  Every phrase has "like" or "as" in it, because nothing will quite do. The eyes are like fire, the voice is like a waterfall, and the face is like the sun at noon, which you cannot look at. It is useless to try to draw it. If our idea of Jesus has become small and cosy, a sort of kindly friend who agrees with us, this is the corrective. John loved him, and John falls down as if dead.

  Then comes a detail that would not work in a picture. We have just been told that his right hand is holding seven stars. Now "he laid his right hand upon me". It is the same hand. Whatever is involved in keeping the heavens in place, he is able to reach down to one old man on the ground, and he says what he always used to say: "Fear not".

  He gives a reason that no one else could give. He "was dead". He mentions it as you might mention a town where you once lived. And he came away with the keys, so that the door which we most dread is now in the charge of a friend.

  Look, too, at where he is standing. Those seven churches were small and harassed, and several were in a poor way. He is "in the midst" of them, and so presumably of yours.
question: >-
  Has your picture of Jesus become too small to be any help?
prayer: >-
  Living One, you hold the stars and the keys. Put your hand on me, and I will get up. Amen.
further: Daniel 7:9-14
