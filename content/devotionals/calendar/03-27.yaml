slug: a-word-for-the-weary
theme: The road to the cross
title: A word for the weary
passage: Isaiah 50:4-9
context: >-
  This is one of four poems in Isaiah about a servant of the Lord, addressed to Israel in exile. Christians have long heard the voice of Jesus in them.
body: |-
  The servant has been given a highly trained tongue, and we might expect him to use it on kings. Its purpose turns out to be knowing what to say to someone who is tired.

  That is rarer than it sounds. Weary people get a great deal of advice. They are told to look on the bright side, or asked whether they have tried going to bed earlier. A "word in season", the one that fits this person on this day and leaves them able to go on, is something most of us can remember receiving only a few times.

  He tells us how he came by it. Every morning God wakes his ear. He starts the day as a pupil, and has nothing to say until he has listened.

  Then, without warning, the poem turns violent. The same man is offering his back to be beaten and his face to be spat on. Listening to God has led him into this, and he has not backed away. It is his own chosen faithfulness, and gives nobody the right to tell a victim to stay and be hurt. But it does suggest why exhausted people believe him. He has been where they are.

  He sets his face "like a flint", and somehow the hardness goes no further in. Most of us, when we toughen up, toughen all over. Jesus, on the way to his execution, was still finding words for weeping women and a dying thief.

  Someone you meet today will be near the end of their strength. You have the morning to listen first.
question: >-
  Who around you is weary, and have you listened long enough to know what would help?
prayer: >-
  Lord God, wake my ear before my mouth. Speak to my own tiredness, and give me a sentence worth passing on. Amen.
further: 1 Peter 2:21-25
