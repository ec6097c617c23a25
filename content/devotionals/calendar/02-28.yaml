slug: the-unfinished-speech
theme: Coming home
title: The unfinished speech
passage: Luke 15:14-24
context: >-
  Jesus tells of a younger son who demanded his inheritance while his father was still alive, went abroad and wasted it. We join the story as the money runs out.
body: |-
  It is hunger that brings him home. We might wish for a nobler motive, but what he actually thinks about, among the pigs, is how much bread his father's workmen get. He prepares a speech in three parts. I have sinned; I am not worthy to be called your son; "make me as one of thy hired servants". He has a long walk in which to polish it.

  The third part is the plan. He will live in the outbuildings and earn his keep, and perhaps over the years pay something back. Many of us return to God on the same terms. We do not expect to be loved again, but we hope to be employed.

  Now compare the speech he rehearses in verses 18 and 19 with the one he delivers in verse 21. The last part is missing. He never gets to make his offer, because his father is already shouting for the servants.

  In fact the speech was late from the start. The father saw him "when he was yet a great way off", which suggests a habit of looking down that road. He ran, and had his arms round him, smell and all, before a word was spoken. For all he knew, the boy had come to ask for more money.

  Everything he calls for is an answer to the sentence that was never said. The best robe, the ring and the shoes are what a son wears. There is no vacancy for a hired hand.

  It can be harder to accept this than to work off a debt. The son has to stand there and be dressed, and then go in and eat, with nothing to contribute except that he is alive.
question: >-
  In what ways are you still offering to be God's employee?
prayer: >-
  Father, I have come with mixed motives and a prepared speech. Interrupt me. Let me be your child again, and help me to enjoy the meal. Amen.
further: Luke 15:11-32
