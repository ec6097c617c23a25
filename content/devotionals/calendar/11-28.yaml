slug: more-than-watchmen
theme: "Advent: keeping watch"
title: More than watchmen
passage: Psalm 130
context: >-
  One of the songs that pilgrims sang on the way up to Jerusalem begins a long way down.
body: |-
  Anyone who has worked nights knows the hour, about four, when time seems to stop. The sentry on the wall is cold and has run out of thoughts. He looks east again and again. The psalm says its line about him twice, and the repetition sounds like the night itself.

  The depths in this case are partly of the singer's own making. He knows that if God kept a tally, no one could stand, and he does not offer excuses. He rests everything on one fact: "But there is forgiveness with thee". It is with God as a permanent possession, there before we come asking.

  Even so he has to wait. Being forgiven and feeling the daylight do not always arrive together. In the interval he holds on to what God has said, since he has nothing else to go by.

  But consider what kind of waiting a watchman does. He cannot hurry the dawn by a second, and he has no doubt at all that it is coming. It has never once failed to. His longing is intense and free of suspense. By the end, though we are not told that the sun is up, the singer has turned to the people beside him and is urging them to hope too. You can do that for someone while it is still dark for you.
question: >-
  What are you waiting for, and which word of God can you hold meanwhile?
prayer: >-
  Out of the depths I call to you, Lord. Forgive me, and keep me facing the morning. Amen.
further: Lamentations 3:22-26
