slug: even-the-sparrow
theme: Songs for the road
title: Even the sparrow
passage: Psalm 84:1-7
context: >-
  Someone far from the temple is homesick for it. Amiable means lovely, and Baca seems to have been a dry valley whose name sounds like weeping.
body: |-
  He is jealous of the birds. He remembers them from his last visit, darting in and out under the temple roof with bits of straw, while the priests went solemnly about below. They had no idea that it was the holiest place on earth. They had simply found it a safe spot to bring up a family, and nobody had turned them out. Sparrows were the cheapest thing in the market, and they lived with God.

  At first he thinks that the only happy people are those who can stay there. Then he has a second thought, and pronounces another blessing, on those who have the road in their hearts. To want God is already to have something of him. The homesickness is a kind of belonging.

  That road goes through Baca, and there is no way round. But he says that the pilgrims "make it a well". They dig, and the rain comes and fills what they have dug, and it is there for the next party. People who have been through a bereavement or a breakdown often leave something like that behind them, without knowing it, for others to drink from.

  On any ordinary journey you go from strength to tiredness. These travellers go "from strength to strength", as walkers do when they begin to recognise the landmarks. And the psalm says that "every one of them" arrives.
question: >-
  Whose well have you drunk from in a dry stretch?
prayer: >-
  Living God, you have room for sparrows. Keep the road in my heart, and bring me all the way. Amen.
further: Psalm 63:1-8
