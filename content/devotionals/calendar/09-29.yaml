slug: weeping-and-shouting
theme: Far from home
title: Weeping and shouting
passage: Ezra 3:10-13
context: >-
  About fifty years after Solomon's temple was destroyed, the returned exiles lay the foundation of a new one. By course means in turns.
body: |-
  Everyone is looking at the same row of stones. The young, who were born in Babylon, have never seen a temple, and this is the most wonderful day of their lives. The old men can remember the other one. They can see from the outline how it will compare, and perhaps they can see the faces of those who used to stand here with them. They howl.

  Nobody tells either group to stop. The young are not accused of being shallow, and the old are not told that they are spoiling the occasion. Both are right. Something has been given, and something has been lost that will not come back. The writer simply reports that you could not tell the one noise from the other, and that it carried for miles.

  Most new beginnings after a loss sound like that. There is the second wedding, the first Christmas in the smaller house, the baby who comes after the one who died. Often the shouting and the weeping are going on inside the same person, who wonders which is the real feeling. They both are.

  Any congregation on any week is making this mixed sound, if we could hear it. And the words that they were singing that day were wide enough for all of them: "he is good, for his mercy endureth for ever". The same line had been sung when the first temple was opened. That much had survived the fire.
question: >-
  Where in your life are gladness and grief tangled together?
prayer: >-
  Lord, you can tell the sounds apart, and you accept them both. Thank you for what is beginning. I miss what is gone. Amen.
further: Ezra 3:1-6
