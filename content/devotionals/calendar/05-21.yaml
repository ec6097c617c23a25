slug: from-house-to-house
theme: Life together
title: From house to house
passage: Acts 2:42-47
context: >-
  About three thousand people in Jerusalem have just believed the news about Jesus. Luke describes what they did with the weeks that followed.
body: |-
  After the wind and fire of Pentecost, somebody had to cook. Thousands of new believers, many of them visitors who had stayed on, needed a place to sit and something to eat. Luke's picture of the young church is largely a picture of kitchens.

  They kept at four things: learning from the apostles, sharing life, breaking bread and praying. The old word is "stedfastly", which means that they went on turning up. They had no building of their own. They prayed in the temple, as they always had, and ate "from house to house", so that everyone's home took its turn at being crowded.

  The selling of property seems to have grown out of those meals. It is possible to worship near a person for years without learning that he is short of money. It is much harder to pass him the bread every evening and never notice how fast he eats it. They gave "as every man had need", and they knew the needs because they knew the people.

  Within a few chapters there will be lying and complaints, so Luke is under no illusion about them. Still, he remembers the gladness. If church has become something you attend, the way into this passage may be one extra plate, on a table that you have not had time to tidy.
question: >-
  Whose needs would you know about if you ate with them more often?
prayer: >-
  Lord, you made strangers into a household. Make me less careful of my privacy and more generous with my table. Amen.
further: Acts 4:32-37
