slug: a-kingdom-that-lasts
theme: All things new
title: A kingdom that lasts
passage: Daniel 7:9-14
context: >-
  In a night vision Daniel has seen four beasts rise from the sea, each standing for an empire.
body: |-
  Empires like to be represented by predators, and Daniel's dream takes them at their word. A lion, a bear, a leopard and something worse with iron teeth come up in turn and devour. That is how great power looks from underneath, where Daniel's people lived.

  Then, while the last of them is still boasting, some furniture is set out. An old judge takes his seat, and "the books were opened". There is no battle. It emerges that everything has been written down, including what was done to people who had no one to complain to, and that there is a court above the highest one on earth.

  The kingdom is then handed to a new figure, and after all those monsters the wonderful thing about him is that he has a human face. He is "like the Son of man". He does not seize power; he is brought forward and given it. Readers differ about which empires the beasts are, but Christians agree on who this is, because Jesus claimed the passage at his trial, with his hands tied.

  Whatever is loudest in today's news has a limited term. So had Babylon, which seemed as permanent as the weather. You can take it seriously without being hypnotised, since the government that lasts belongs to one who knows what it is to stand in the dock.
question: >-
  Which power in the world seems to you too strong ever to end?
prayer: >-
  Ancient of days, you see what is done to the weak. Let the kingdom of your Son come. Amen.
further: Mark 14:61-62
