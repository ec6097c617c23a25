slug: the-prophet-and-the-plant
theme: The stranger and the neighbour
title: The prophet and the plant
passage: Jonah 4:5-11
context: >-
  Jonah has warned Nineveh, the capital of Israel's cruel enemy, and to his disgust it has repented and been spared. A gourd is a leafy plant, and sixscore is 120.
body: |-
  Only once in the book is Jonah happy, and it is about a plant. A whole city has turned from violence, and he is furious. He gets a bit of shade, and he is "exceeding glad". He has taken a seat with a good view, in case God should change his mind back again.

  God, who earlier arranged a great fish, now arranges a worm. It is a gentle sort of lesson, and rather funny, though Jonah's misery is real and God treats it patiently. He does not thunder. He asks questions, as you might with a child who has shut himself in his room.

  And he starts from the one scrap of tenderness that he can find. Jonah is sorry about the plant. Very well: that is what it feels like to lose something. Jonah had known it for a day, and had never so much as watered it. God has been tending Nineveh for centuries. He knows how many live there, and how lost they are. He has even counted the cows.

  The book stops on that question, and we never hear the reply. Jonah had good reasons for hating those people, as we may have for ours. But he had been glad enough of mercy when he was the one drowning. The silence at the end is left for the reader to fill.
question: >-
  Is there anyone whom you would be sorry to see God forgive?
prayer: >-
  Merciful God, I care more about my own shade than about whole cities. Stretch my pity towards the size of yours. Amen.
further: Jonah 3:1-4:4
