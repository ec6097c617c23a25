slug: houses-they-will-live-in
theme: All things new
title: Houses they will live in
passage: Isaiah 65:17-25
context: >-
  To people who have returned from exile and found life still hard, God describes what he will make.
body: |-
  After an announcement as large as "new heavens and a new earth", the details are surprisingly domestic. Babies live. Old people complete their years. Someone builds a house and then gets to live in it, and someone plants a vineyard and eats the grapes.

  Each of these promises is the reverse of a particular grief. The first hearers had buried infants. They had built homes that soldiers took, and tended vines for a foreign landlord. God has evidently been keeping a list of what broke their hearts, and his new world answers it item by item.

  That tells you what he thinks of such things now. The death of a child is not something he regards as acceptable, and neither is a lifetime of work whose reward goes to somebody else. When you feel that it should not be like this, you are agreeing with him. Midwives, honest builders and those who campaign for fair wages are working along the grain of his future.

  Isaiah's picture still has death at its far edge, and the last book of the Bible will take up his words and remove even that. But one line could hardly be improved. God says that he will "joy in my people". We think of that world as the place where we shall at last be happy. He is looking forward to it as well.
question: >-
  Which grief of yours would the new creation have to answer?
prayer: >-
  Creator, you have seen every loss. Make all things new, and let my work today point that way. Amen.
further: Amos 9:13-15
