slug: where-you-go
theme: Friends and family
title: Where you go
passage: Ruth 1:14-18
context: >-
  Naomi has lost her husband and both sons in Moab, and is going home to Bethlehem. She has urged her Moabite daughters-in-law to stay; clave means clung.
body: |-
  These words are often read at weddings, but they were first said on a road, to a mother-in-law, who did not want to hear them. Naomi has nothing to offer and has explained this at length. Orpah does the sensible thing, with tears, and the story does not blame her. Ruth is choosing poverty in a country where her people are disliked, with a bitter old woman for company.

  Even her conversion is surprising. All that she has lately heard about Naomi's God is that his hand has gone out against Naomi. It is hardly an advertisement. Yet she says, "thy God my God". She must have seen something in that household over ten years which the present misery did not cancel. We may be showing people more than we think, even when our faith is at its lowest.

  And what does she get for the finest speech in the book? Naomi "left speaking unto her". They walk on in silence, and on arriving Naomi tells the town that she has come back empty, with Ruth standing right beside her. People deep in grief often cannot see who is there. Ruth does not point it out. The next morning she goes to find work.

  God does very little in this book that you could put your finger on. Naomi thinks that he has abandoned her, and all the while his faithfulness is walking next to her, carrying the bags.
question: >-
  Who has stayed with you when you were poor company?
prayer: >-
  Faithful God, thank you for those who would not be sent away. Make me able to stay without being thanked. Amen.
further: Ruth 1:19-22
