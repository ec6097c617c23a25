slug: glad-to-go
theme: Songs for the road
title: Glad to go
passage: Psalm 122
context: >-
  A pilgrim arrives in Jerusalem for one of the great festivals. The house of the Lord is the temple.
body: |-
  It began with somebody else's suggestion. "I was glad when they said unto me", he remembers, and perhaps he would not have gone if they had not. Many of us owe most of our worship to a person who said that they were going and asked whether we were coming.

  Now he is standing just inside the gate, looking down at his own feet as if to check. He comes from a village, and he has never seen houses packed so tightly, each one holding up the next. The crowd is like that too. Here are all the tribes, with their different accents and their long memories of one another's faults, squeezed into the same streets for the one purpose of saying thank you.

  He notices the law courts as well as the temple, and is glad of both. A holy city has to be a place where you can get a fair hearing. And then he begins to pray for it, playing on its name, which sounds like the Hebrew for peace. It has needed that prayer in every century since, for all who live there.

  His reason is touchingly small: "For my brethren and companions' sakes". He loves the place because of who is in it. The last line turns the prayer into a resolution, "I will seek thy good". It is one thing to enjoy a congregation, and a further step to ask what it needs.
question: >-
  Who first said to you, let us go, and to whom could you say it?
prayer: >-
  Lord, give peace to Jerusalem and all its peoples, and to the place where I worship. Make me good for it. Amen.
further: Hebrews 10:23-25
