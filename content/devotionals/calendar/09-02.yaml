slug: too-good-to-keep
theme: Elijah and Elisha
title: Too good to keep
passage: 2 Kings 7:3-9
context: >-
  The city of Samaria is starving under a Syrian siege. Four men with leprosy are shut outside its gate, between the walls and the enemy.
body: |-
  It is hardly a leap of faith. They go through the options, and find that they will die if they go in, and die if they stay, and only probably die if they surrender. On that slender margin they get up. Many people have come to God by much the same reasoning, and he does not seem to be insulted.

  The story mentions twilight twice. At the very time when four sick men began shuffling across no man's land, the Syrians heard the thunder of a great army and ran. The victory was complete before anyone in Israel knew of it. Inside the walls people were still starving, within sight of tents full of food, for want of somebody to tell them.

  The four behave just as we would. They eat until they can hold no more, then carry off some silver and bury it, and go back for another load. It is in the middle of the second tent that one of them stops chewing. "We do not well", they say. They owed that city nothing, since it had put them out. But it is "a day of good tidings", and there are children in there.

  They have no qualifications, and they will have to shout their news from outside the gate. All they can say is that they were hungry and have found where the food is. No Christian has ever had much more to say than that.
question: >-
  What good thing have you been enjoying without telling anyone?
prayer: >-
  Lord, I stumbled on a feast that I did nothing to win. Do not let me keep quiet while others go hungry. Amen.
further: 2 Kings 7:10-16
