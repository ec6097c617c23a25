slug: going-out-and-coming-in
theme: Songs for the road
title: Going out and coming in
passage: Psalm 121
context: >-
  Psalms 120 to 134 were sung by travellers on the way up to Jerusalem. This one may be an exchange between someone setting out and someone seeing them off.
body: |-
  Hills are lovely from a window. To a person who must cross them on foot they mean loose stones, heat and places where robbers wait. So the traveller looks up at them with some anxiety, and then looks further, to the one who made them.

  After two verses the voice changes. Somebody else takes over and begins to say "thy" and "thee", as a mother might at the door while doing up a coat. We often need that. What we believe in general has to be told to us in particular. And the speaker has only one idea, repeated six times in the Hebrew: he will keep you.

  A party camping on that road would post a watchman, and the great worry with watchmen is that they nod. This one does not. It follows that you may. A good deal of lying awake comes from a feeling that someone ought to be on duty, and the psalm replies that someone is.

  Pilgrims did turn their ankles, and the people who sang this knew it. The promise goes deeper than accidents, to the "soul", the life itself, which no harm can get out of his hands. It ends at the most ordinary spot in the world, your own front door, with "thy going out and thy coming in". You will probably pass through it twice today.
question: >-
  What are you staying on guard against that you could hand over for one night?
prayer: >-
  Keeper of Israel, watch the road ahead of me and the people I leave behind. I am going to trust you to stay awake. Amen.
further: Psalm 91:1-4
