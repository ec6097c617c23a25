slug: the-gift-of-an-ordinary-day
theme: Daily work
title: The gift of an ordinary day
passage: Ecclesiastes 3:9-13
context: >-
  The writer of Ecclesiastes has tried wealth, pleasure and great projects, and found that none of them lasts. The world in their heart is often translated as eternity in their heart.
body: |-
  What do you actually get for all your work? The man asking has built houses and planted parks, so it is not sour grapes. He has simply noticed that it all gets left to somebody else.

  His explanation of our restlessness is one of the best there is. God has put eternity in our hearts, and has not given us the view to go with it. We sense that there is a whole pattern, "from the beginning to the end", and we are standing with our noses against one inch of the cloth. So we keep wanting to know what it is all adding up to, whether these years in this job will turn out to have meant something. He says, quite calmly, that we are not going to be told.

  You might expect that to make him bitter. It makes him hungry. Since you cannot have the whole, he says, have the part you have been given: be glad, do some good, eat and drink, take pleasure in a thing you have finished. And he calls this "the gift of God".

  The meal is easy to overlook as a gift, because we treat the present as a corridor. Real life will start after the exam, or the move, or when the children are older. Meanwhile, a perfectly good day goes by, with hot water in it and someone's joke and a task that came out right.

  God has the beginning and the end. At some point in the next few hours you will be handed something to eat, and you could sit down for it.
question: >-
  What good thing in today are you likely to hurry past?
prayer: >-
  Eternal God, I cannot see what my life adds up to. I leave the sum with you. Thank you for this day's work and this day's food. Amen.
further: Ecclesiastes 9:7-10
