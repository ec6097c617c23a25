slug: under-deborahs-palm
theme: Courage
title: Under Deborah's palm
passage: Judges 4:4-9
context: >-
  For twenty years Israel has been oppressed by King Jabin and his general Sisera, who has nine hundred iron chariots. Deborah is the nation's judge and a prophet.
body: |-
  Her office was a tree. People walked up into the hills with their disputes, and there she would be, and the writer sees no need to explain or excuse the fact that Israel was being led by a woman. She had been listening to ordinary troubles for years, and listening to God, before the day came to send for a soldier.

  The orders that she passes on are alarming. Barak is to gather foot soldiers on a hill, and God will bring the chariots to meet them. His answer sounds like a child's at the top of the cellar steps: he will go if she comes too.

  It is easy to be scornful, and he does lose something by it. The honour will go to a woman, and as it turns out, to one with a tent peg. But he does not seem to mind about the honour. He would rather have the person who hears from God beside him than have the credit. The letter to the Hebrews puts him in its list of the heroes of faith, with no footnote.

  And Deborah does not stand on principle and tell him that he ought to manage alone. She says, "I will surely go with thee", and gets up. Much of the world's courage is borrowed in this way. Someone will make the phone call, or go to the clinic, if you will sit in the waiting room.
question: >-
  Who would do a hard thing if you went with them?
prayer: >-
  Lord, thank you for taking faith that needs company. Give me a Deborah when I waver, and let me be one. Amen.
further: Judges 5:1-12
