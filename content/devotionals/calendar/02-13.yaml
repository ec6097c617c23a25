slug: two-answers-to-one-question
theme: What love does
title: Two answers to one question
passage: Mark 12:28-34
context: >-
  In the temple, a few days before his death, Jesus has been facing trick questions. Now a scribe, an expert in the Jewish law, asks a sincere one.
body: |-
  Asked for one commandment, Jesus gives two. Neither is new. The first is from Deuteronomy, and devout Jews recited it morning and evening, as they still do. The second is from Leviticus. He will not hand over either without the other.

  We would often like him to. Some of us would be happy to love God, who is perfect, and be excused the neighbour, who parks across the gate. Others are glad to be kind and cannot see why God need come into it. But you cannot love someone while despising their children. And love for people, cut off from its source, tends either to run dry or to ask more of them than they can give.

  The word that keeps sounding is "all". Heart, soul, mind and strength are hardly separate compartments; it is a way of saying everything you have. Still, it is good to find the mind on the list, for those who love by asking questions, and strength, for those who feel little but will gladly stack the chairs. And all of a small amount is still all. On a day when you have very little, he is not asking for someone else's.

  Then something rare happens in this chapter of traps. The scribe says, in effect, well said, and adds a thought of his own: such love matters more than all the sacrifices. He says it in the temple, within smell of the altar. Jesus admires the answer. For a moment two teachers from supposedly opposite sides are simply enjoying the truth together.

  "Thou art not far from the kingdom of God." It is warm praise, with a step left in it. The king was about an arm's length away.
question: >-
  Which of the two commandments are you more inclined to leave to other people?
prayer: >-
  Lord our God, take the whole of me, such as it is today. Let my love for you show in how I treat the next person I meet. Amen.
further: Deuteronomy 6:4-9
