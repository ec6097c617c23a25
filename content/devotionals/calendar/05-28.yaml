slug: like-a-mighty-stream
theme: Let justice roll
title: Like a mighty stream
passage: Amos 5:21-24
context: >-
  Amos spoke to Israel at a time of wealth and busy worship, when the poor were being cheated in court. Judgment here means justice, and viols are stringed instruments.
body: |-
  God holds his nose, shuts his eyes and covers his ears. Amos goes through the senses one at a time: he will not smell the offerings, or look at them, or listen to the music. And there was nothing wrong with the music. The services were well attended and the animals were the fattest available. These were the very festivals that God had asked for.

  The trouble lay in where the money came from. Earlier in the chapter we learn that the worshippers had built fine stone houses by squeezing grain out of poor farmers, and that anyone who took them to court found the judge already paid. Then they brought a portion of the proceeds to God and sang. He declines to be a partner in the business.

  What he wants is described in terms that any shepherd would understand. Most streams in that country run for a few days after rain and are dry gravel for the rest of the year. A "mighty stream" is the other sort, the kind that is still flowing in the heat, so that a village can be built beside it. Occasional bursts of generosity are no substitute.

  Amos would have little interest in how moving we found last week's worship. He would want a word with the people who clean our offices and sew our clothes.
question: >-
  Who is affected by the way you earn and spend, and what would they say about it?
prayer: >-
  God of justice, I want you to be able to enjoy my singing. Show me what needs putting right. Amen.
further: Amos 5:10-15
