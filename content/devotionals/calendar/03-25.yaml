slug: tambourines-and-bitter-water
theme: Out of Egypt
title: Tambourines and bitter water
passage: Exodus 15:20-27
context: >-
  Israel has crossed the sea and escaped from Pharaoh's army. Miriam is Moses' sister, and a timbrel is a small hand drum or tambourine.
body: |-
  Somebody packed the tambourines. These people left Egypt in such a hurry that the bread had no time to rise, taking what they could carry, and yet on the far shore it turns out that the women have all brought instruments. In the scramble of that night they had thought there might be something to dance about.

  Three days later the same people are standing round a pool, spitting. They have walked until their water skins were flat, seen the glint ahead, run to it, and found it undrinkable. Marah means bitter. It is easy to tut at how quickly they complain, if you have never had a thirsty child looking at you.

  The dance was not a mistake, and the bitter pool does not cancel it. They are a few verses apart on the same road, with the same God leading. People are often bewildered when a baptism or an answered prayer is followed by a wretched week. It has been that way from the first.

  The people grumble at Moses; Moses takes it to the Lord, who shows him a piece of wood, something apparently there already. And it is here, at the bad water, that they learn a name for God they had not learned at the sea: "the LORD that healeth thee". It is no guarantee against ever being ill. It tells them that the one who struck Egypt means to do them good.

  The next stop has twelve wells and seventy palms. From Marah, you cannot see it.
question: >-
  Are you nearer to the dancing, the bitter pool or the palm trees just now?
prayer: >-
  Lord who heals, I go so fast from singing to complaining. Show me what can sweeten this day, and help me keep hold of the tambourine. Amen.
further: Psalm 106:7-15
