slug: though-it-tarry
theme: "Advent: keeping watch"
title: Though it tarry
passage: Habakkuk 2:1-4
context: >-
  Habakkuk has asked God why the violent prosper, and now takes up a position to wait for the reply.
body: |-
  Having made his complaint, the prophet climbs a tower. It is a bold thing to do, for it shows that he expects an answer. Many of us put our hard questions to God and walk off at once, like children ringing a doorbell. Habakkuk stays, and he is prepared to hear that he is wrong.

  The answer is that there will be an answer. It has an appointed time. He is to write it in large letters on tablets, which is what you do with a message that will have to last a good while.

  Then comes a sentence that seems to contradict itself: "though it tarry, wait for it; because it will surely come, it will not tarry". Both halves are true, on different clocks. To the one waiting it will feel late, and God acknowledges that. By his own reckoning it will not be overdue by a day. A woman eight months pregnant understands the distinction.

  What is a person to do in the meantime? The proud rely on themselves, but "the just shall live by his faith". Paul would build a great deal on those words. Here they mean steady trust, kept up through a period when the evidence has not come in. And the verb is live. The wait is part of your life, with meals and friends in it.
question: >-
  Which question have you put to God without staying to listen?
prayer: >-
  Lord, your time seems slow to me. Keep me at my post, and teach me to live by trust. Amen.
further: Hebrews 10:35-37
