slug: oil-wine-and-two-coins
theme: What love does
title: Oil, wine and two coins
passage: Luke 10:29-37
context: >-
  An expert in the law has agreed with Jesus that we must love our neighbour, and now wants the word defined. Samaritans and Jews regarded each other with deep hostility.
body: |-
  The lawyer wants to know where the edge is. If he can find out who counts as a neighbour, he will also know who does not. Jesus gives him a man who cannot be classified. The robbers have taken his clothes and left him half dead, so there is no dress or accent to show whose people he belongs to. He is just somebody.

  All three travellers see him. We are not told why the first two cross over, and we can supply the reasons from our own stock. The road is dangerous, they are expected somewhere, someone better qualified will be along.

  When the Samaritan arrives, the story slows down and fills with verbs. He goes to him, bandages, pours, lifts, leads, nurses. Since the wounded man is on his animal, he is presumably walking. He uses what he happens to have with him, loses a night's sleep and pays about two days' wages. Then, it is worth adding, he continues his journey. He gets an innkeeper involved and promises to come back. Love here is costly, and it is also organised, and shared with someone else.

  At the end Jesus turns the question round. He asks who "was neighbour unto him that fell among the thieves", which makes the lawyer look at it from the ditch. From down there, you have no interest in narrowing the definition. You hope that it is as wide as possible, and you will take mercy from the last person you would have chosen.

  Christians have long seen Jesus himself in the despised traveller who stopped. Perhaps we only become likely to cross the road once we know that someone crossed it for us.
question: >-
  From whom would you find it hardest to accept help?
prayer: >-
  Merciful Lord, you came to where I was lying. Slow me down when I see someone hurt, and help me use whatever I am carrying. Amen.
further: Leviticus 19:15-18
