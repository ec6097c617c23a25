slug: behind-a-shut-door
theme: Learning to pray
title: Behind a shut door
passage: Matthew 6:6-13
context: >-
  Jesus is teaching his followers on a hillside, and gives them what we call the Lord's Prayer. A closet here is a private inner room.
body: |-
  Said at an easy pace, the Lord's Prayer takes about half a minute. That is the model Jesus gives, and he gives it straight after a warning against thinking we will be heard for our "much speaking". Anyone who feels bad at prayer because they soon run out of things to say might take heart.

  It can be short because of who is listening. "Your Father knoweth what things ye have need of, before ye ask him." You have no need to brief him or wear him down. Behind a shut door there is also nobody to impress, and it can be a shock to find how much of our talk that removes.

  What is left is very plain. First we ask for God's concerns: that his name be "hallowed", held holy, and that things go his way on earth. Then we ask for food, forgiveness and protection. Bread is in there with the kingdom, with no apology for lowering the tone.

  And there is an oddity. Jesus sends you into a room by yourself, and the first word he gives you to say there is "Our". The words I, me and my never occur. You shut the door and find the whole family has come in with you. You cannot ask for your own bread without asking for the bread of someone who has none, or for your own pardon without thinking of someone who needs yours.

  If you have no room of your own, a bus seat will do. Take one line at a time, and stop at whichever one has your day in it.
question: >-
  Which line of this prayer is hardest for you to mean at the moment?
prayer: >-
  Our Father, you know what we need already. Give us enough for today, forgive us, and keep us from evil, along with everyone else who is asking. Amen.
further: Psalm 145
