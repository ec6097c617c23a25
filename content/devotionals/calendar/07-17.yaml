slug: a-foreigner-in-the-field
theme: The stranger and the neighbour
title: A foreigner in the field
passage: Ruth 2:8-13
context: >-
  Ruth, a young widow from Moab, has come to Bethlehem with her mother-in-law. She is gleaning, picking up the grain that harvesters were required to leave for the poor.
body: |-
  Boaz's kindness is very specific. Stay in this field. Keep close to the other women. I have told the men to leave you alone. The water jars are over there, and you may use them. From his instructions we can work out what her morning had been like: thirsty, unsure of the rules, and aware of being watched. He has taken the trouble to think what a foreign woman on her own would be afraid of.

  The law gave her the right to glean, and that mattered. But a right can be granted with a scowl. What undoes her is that he should "take knowledge" of her. To everyone else she is the Moabite. He has asked about her, and knows what she has left behind and whom she is supporting. She had supposed that she was a charity case, and he speaks as though she were a hero.

  He prays that she will be rewarded by the God "under whose wings" she has come for shelter. It is a beautiful thought, and he might have left it there. In the next chapter Ruth will use the same Hebrew word, asking him to spread his own wing over her. He turns out to be the answer to his prayer.

  Somebody is new where you work or worship, and does not like to ask where the water is.
question: >-
  What would a newcomer in your daily surroundings be afraid of, and which fear could you remove?
prayer: >-
  God of refuge, shelter those who are far from home, and use me as one of the feathers. Amen.
further: Ruth 2:14-20
