slug: on-the-palms-of-his-hands
theme: Known and loved
title: On the palms of his hands
passage: Isaiah 49:13-16
context: >-
  Zion is another name for Jerusalem, pictured here as a woman. The city is in ruins and many of her people are in exile.
body: |-
  The sky is singing, the mountains have joined in, and one voice refuses. "But Zion said, The LORD hath forsaken me, and my Lord hath forgotten me."

  If you have ever stood silent in a room full of people singing happily about God, you know her position. It is a mercy that the prophet wrote her line down, and a greater one that the music stops so that she can be answered.

  God asks her to think of a woman breastfeeding. Such a mother can hardly forget her baby; if a feed is late, her own body tells her. It is about the strongest bond we know. And then he concedes something that a greetings card would leave out: "yea, they may forget". Some readers know that at first hand. The person who should have cared for them did not. God does not ask them to pretend otherwise, or to judge him by that parent. Where the best human love can fail, he says, his will hold.

  The second picture is stranger. We sometimes write on a hand what we must not forget, and it washes off by evening. God says he has "graven" her there, cut her in as an engraver would. And he adds, "thy walls are continually before me". At that time Jerusalem's walls were heaps of stone. He may be looking at the damage, or at the city as he means to rebuild it. Either way, she thought she had slipped his mind, and he could not open his hands without seeing her.
question: >-
  What has happened, or failed to happen, that makes you feel forgotten?
prayer: >-
  Lord, when I cannot join the singing, hear what I say instead. Remember me with more than a mother's care, and rebuild what has fallen down. Amen.
further: Isaiah 54:7-10
