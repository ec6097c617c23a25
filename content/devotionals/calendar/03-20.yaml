slug: a-basket-in-the-reeds
theme: Out of Egypt
title: A basket in the reeds
passage: Exodus 2:1-10
context: >-
  Pharaoh has ordered that every Hebrew baby boy be thrown into the Nile. Flags are reeds, and slime and pitch are kinds of tar.
body: |-
  She does, in a way, obey the law. Pharaoh said that the boys must go into the river, and into the river he goes. But first she works tar into every gap of a papyrus basket, and you can imagine how many times she checked it. The storyteller calls it an "ark", the word used for Noah's. Once again the future is afloat in a waterproofed box with no rudder.

  Then she has to take her hands off it. Anyone who has left a child at a hospital theatre door, or watched one walk away into a life they cannot supervise, knows something of that moment.

  God is not mentioned in these ten verses. What happens is that a baby cries, and a woman who has every reason to look away feels sorry for him. She knows at once whose child he is and what her father has decreed. Before she can have second thoughts, a slave girl pops up from the bank with a helpful suggestion. Would the princess like a nurse? For the child, says the girl, and "for thee", as though it were settled that she is keeping him.

  So the mother walks home with her own son, on a wage from the palace. Pharaoh had thought it safe to let the daughters live.

  She will have to give him up a second time, and many mothers along that river got nobody back. The story does not hide its sorrow. But help was coming, and it came through pity in the last household where anyone would have looked for it.
question: >-
  Whom have you done all you can for, and now have to let out of your hands?
prayer: >-
  Lord, watch over the ones I cannot keep safe. Put kind people along the bank, and make me one of them for someone else's child. Amen.
further: Hebrews 11:23-27
