slug: a-view-from-nebo
theme: A cloud of witnesses
title: A view from Nebo
passage: Deuteronomy 34:1-8
context: >-
  After forty years of leading Israel, Moses climbs a last mountain within sight of Canaan.
body: |-
  The view is given slowly, from north to south, as if someone were standing beside the old man and pointing. There is Gilead, and Naphtali, and the far sea; down there are the palms of Jericho. He has been walking towards these names for a third of his life, and he will not set foot in any of them.

  The text lets that hurt. Moses had pleaded to go over and had been refused, because of the day he struck the rock. He is not even worn out, for his eyes are clear and his strength is whole. There is work left in him, and the work goes to Joshua.

  Most lives end like this, in the middle of something. Parents do not see how it all turns out, and teachers seldom learn what became of the lesson. We are given a stretch of a journey that began before us. The promise was made to Abraham, and it does not depend on Moses being there when it is kept.

  But notice who keeps him company. He dies as "the servant of the LORD", and it appears to be God who buries him, in a place nobody else knows. The Gospels add a postscript. On another mountain, well inside the land, three disciples see Jesus talking with two men, and one of them is Moses.
question: >-
  What unfinished work do you need to entrust to God and to others?
prayer: >-
  Lord, let me do my part faithfully and leave its completion with you. Be near me when I lay it down. Amen.
further: Psalm 90:12-17
