slug: when-your-children-ask
theme: Out of Egypt
title: When your children ask
passage: Exodus 12:21-28
context: >-
  Pharaoh has refused to free Israel through nine plagues, and the last will bring death to Egypt's firstborn. Moses gives instructions for the first Passover. Hyssop is a bushy herb.
body: |-
  They are still slaves when they hear this. The lambs have yet to be killed, the night has yet to be got through, and Moses is already talking about what to tell the children years from now, in a country none of them has seen. It must have been strange to be given the anniversary before the event. It meant there would be children, and sons among them.

  The night itself is dreadful, and the Bible does not muffle the cry that goes up from Egypt. Israel's families can only stay indoors behind a smear of blood. Some, no doubt, are calm and some are shaking. They are equally safe, since what the Lord looks at is the door.

  To keep this from being forgotten, God arranges for something odd to happen at home every year, odd enough that a child will say, "What mean ye by this service?" The question is part of the design. Jewish families have kept it so to this day, with the youngest at the Passover table asking why this night is different. Jesus grew up with that meal, and chose it as the setting in which to explain his own death.

  The answer the parents are given is a story with themselves in it: he "delivered our houses". People born centuries later will still say our.

  We worry about having answers for the young. It may be as well to have something in our lives that makes them ask, a pause before eating, or a guest they did not expect us to invite.
question: >-
  What do you do because of God that might make a child curious?
prayer: >-
  God who shelters, thank you for those who told me the story. Give me a plain and truthful answer when my turn comes. Amen.
further: Psalm 78:1-7
