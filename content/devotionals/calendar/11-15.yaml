slug: treasure-in-clay-jars
theme: Keeping going
title: Treasure in clay jars
passage: 2 Corinthians 4:7-12
context: >-
  Some in Corinth find Paul unimpressive, and he answers by agreeing with them.
body: |-
  Clay pots were the cardboard boxes of the ancient world. They were cheap, they chipped, and archaeologists dig up their pieces by the ton. People did sometimes keep their savings in one, and no one who found such a hoard would have wasted time admiring the jar.

  That is Paul's account of himself. His critics wanted a leader with more polish and fewer disasters. He replies that the plain container serves a purpose, which is to prevent any confusion about where the power comes from.

  Then he gives four pairs, and the first half of each is as true as the second. He really is hemmed in, baffled, hunted and knocked down. It is some comfort that an apostle could be "perplexed", with no idea what God was doing. But each time the sentence stops short of the end you expect. He is knocked down and somehow gets up. The pot ought to have shattered by now, and the fact that it has not is the life of Jesus showing.

  You may be waiting to be less cracked before you can be of use to anybody. Consider who has helped you most. It was probably someone whose weakness you knew about, and in whom you could see something holding that was not their own. Other people may be seeing that in you already.
question: >-
  Which weakness do you assume disqualifies you?
prayer: >-
  God, I am ordinary clay. Let the life of Jesus be seen in me, even through the damaged places. Amen.
further: 2 Corinthians 12:9-10
