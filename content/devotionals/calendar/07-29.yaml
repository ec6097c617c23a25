slug: of-your-own-we-give-you
theme: David's life
title: Of your own we give you
passage: 1 Chronicles 29:10-16
context: >-
  At the end of his life David has collected gifts for a temple that his son will build. The people have given lavishly, and he prays.
body: |-
  A small child asks her father for some money so that she can buy him a birthday present. He hands it over, and on the day he is really delighted. Nobody thinks that he has made a profit. David, standing in front of a heap of gold and timber, has realised that this is his position: "of thine own have we given thee".

  It would have been a natural moment for a speech about what the nation had achieved. He had fought for much of that treasure himself. Yet the word that keeps coming is "thine". And what amazes him is less the amount than the fact that they wanted to give it. He asks, "who am I", as though being allowed to be generous were one more present.

  Then the old king says something strange for a man who has spent his life securing a country. He says that they are "strangers" and lodgers, passing like a shadow. He knows that he will never see the building. It does not seem to sadden him. A guest can enjoy the house without the strain of owning it.

  We hold our things tightly because we think that they are all that stands between us and nothing. If they came from a hand that is still open, we can afford to open ours. Try saying his word today over what you use: the door key, the wages, the next breath.
question: >-
  What do you find hardest to think of as lent?
prayer: >-
  Lord, it is all yours, even my wish to give it. Thank you for letting me join in. Amen.
further: Psalm 24:1-6
