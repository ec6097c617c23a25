slug: between-the-army-and-the-sea
theme: Out of Egypt
title: Between the army and the sea
passage: Exodus 14:10-16
context: >-
  The Israelites have just left Egypt and are camped beside the sea. Pharaoh has changed his mind and come after them with his chariots.
body: |-
  Terror can make people very funny. Were there no graves in Egypt, they ask, that you had to bring us out here? Egypt, with its pyramids, was the world's great specialist in graves. They go on to remember that they never wanted to leave in the first place. A few days into freedom, slavery has begun to look like a steady job.

  Anyone who has got out of something bad may recognise this. The old life comes after you, and at least you knew where you stood in it.

  They have not taken a wrong turning, either. At the start of the chapter it is God who tells them to camp on this spot. They are trapped exactly where they were led.

  Two instructions follow, and they seem to disagree. Moses says, "stand still". God says to tell them to "go forward". Yet panic needs both, in that order. First stop: stop rehearsing the disaster, stop composing your surrender. The army is the Lord's concern, and there is nothing you could do about it anyway. Then pick up your bundle and face the water, because the walking will not be done for you.

  The sea, we learn a little later, was driven back by a wind that blew all night. For hours it would have felt like nothing more than bad weather on top of everything else. And the people who had made the joke about graves went across on the same dry ground as Moses. Nobody was left on the beach for having had the wrong attitude.
question: >-
  In what frightens you now, which part must be left to God, and which step is yours?
prayer: >-
  Lord, I can see no way through and I am tempted to go back. Stand between me and what pursues me, and tell me when to move. Amen.
further: Exodus 14:19-31
