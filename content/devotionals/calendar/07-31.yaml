slug: bigger-barns
theme: Money and enough
title: Bigger barns
passage: Luke 12:15-21
context: >-
  A man has asked Jesus to settle a dispute over an inheritance. Jesus declines, and tells a story about covetousness, the wish for more.
body: |-
  There is only one person in this man's world. Count how often he says I and my. When he has a problem he discusses it with himself, and when he has good news he announces it to his own soul. In a village, where everything was talked over for hours at the gate, that is a picture of terrible loneliness. Somebody must have harvested all that grain, but they do not come into his thoughts.

  He has done nothing dishonest. Jesus says that it was "the ground" that produced so well. And his plan is what we would call sensible, for he means to secure his future and then retire. He says that he has "no room" for the surplus. There was plenty of room, as preachers have long pointed out, in the houses of his hungry neighbours.

  Into this one-man conversation comes a second voice. God does not call him wicked. The word is "fool", someone who has got the facts wrong. He had many years' goods and assumed that the years came with them. And God's question is a sad one: "whose shall those things be?" The man cannot think of anybody. Perhaps there will be two brothers, quarrelling, like the one who prompted the story.

  Saving is no sin. But it is worth listening to your own plans now and then, to hear whether anyone else is in them.
question: >-
  Who, besides you, appears in your hopes for the next ten years?
prayer: >-
  God, interrupt me sooner than you did him. Make me rich in the ways that I can bring with me. Amen.
further: Luke 12:22-34
