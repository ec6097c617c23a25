slug: a-great-light
theme: "Advent: the promise"
title: A great light
passage: Isaiah 9:2-7
context: >-
  Assyria has overrun the north of Israel, and Isaiah speaks of what will one day happen there.
body: |-
  These people were not sitting in the dark; they were walking in it. They had to get up, find food and look after children under an occupying army, without being able to see where any of it led. Isaiah knows the details of their lives, down to the bar across the shoulders and the sound of boots.

  The light is nothing that they kindle. It shines on them, as a sunrise does. And the uniforms and the boots go on a bonfire, because no one will be needing them again.

  You would expect the reason to be a larger army. Three times the prophet says for, building towards his explanation, and the third time it is this: "For unto us a child is born". Against the most efficient military machine that the world had seen, God announces a baby. The weight of government is to rest on a shoulder you could cover with your hand.

  Isaiah's first hearers may have thought of a new prince in the palace, but no king of Judah ever grew into the names given here. Matthew noticed that Jesus began his work in Galilee, the very region that had gone dark first. God's help often arrives like that, in the worst-hit place, and looking much too small. Be slow to dismiss it on account of its size.
question: >-
  Where are you having to keep walking without much light?
prayer: >-
  Prince of Peace, shine on those who live under oppression, and take on your shoulder what I cannot govern. Amen.
further: Matthew 4:12-17
