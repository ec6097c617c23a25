slug: though-the-earth-gives-way
theme: Songs for the road
title: Though the earth gives way
passage: Psalm 46
context: >-
  This song faces both natural disaster and war. Selah probably marks a pause in the music, and the heathen are the nations.
body: |-
  If you had to name something that would always be there, you might say the mountains. So the psalm picks them up and drops them in the sea. It imagines the worst on purpose, the loss of the thing that you were counting on when you worried about other things, and it says that even then there would be somewhere to stand.

  There are two kinds of water here. One roars and foams. The other appears without introduction in verse four, a river running quietly through a city. Jerusalem had no river, only a small spring, but in a siege that spring mattered more than the walls. God's presence is like that, making little noise and coming from inside.

  We usually meet the tenth verse on a card, with a picture of a lake. In the psalm it is shouted across a battlefield. God has been snapping bows and burning chariots, and "Be still" is what you say to break up a fight: stop, drop it. It is addressed to the raging nations, and to whatever in us has been trying to run the world by agitation.

  The chorus gives him two names. He is "The LORD of hosts", with all heaven's armies. He is also "the God of Jacob", one frightened and rather slippery man. We need him to be both when we read the news.
question: >-
  What would you have to put down in order to be still?
prayer: >-
  God our refuge, things I thought were fixed are moving. Make wars to cease, and let me hear the river. Amen.
further: Mark 4:35-41
