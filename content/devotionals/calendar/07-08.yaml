slug: words-of-blessing
theme: The words we speak
title: Words of blessing
passage: Numbers 6:24-27
context: >-
  God gave these words to Israel's priests to say over the people. Countenance means face.
body: |-
  In Hebrew the three lines have three words, then five, then seven. The blessing widens as it goes, like a stream, and the last word that it reaches is peace. It was to be spoken over a whole camp, yet every "thee" is singular. Each person in the crowd was being addressed alone.

  Twice it mentions God's face. A baby searches the face above the cot, and when that face lights up, the child learns something about herself that she will never be able to put into words. We go on doing it all our lives, glancing up as we enter a room to see how we are received. Many people assume that if they could see God's expression it would be tired, or disappointed. He wrote this blessing himself, and he chose the word "shine".

  The priests were not asked to compose anything, or to judge who deserved it. These were the people who had lately made a golden calf. The priests had only to say it, and God attached a promise: "and I will bless them". He calls it putting his name on them, as you might write yours inside something that you would hate to lose.

  Jewish parents still say these words over their children, and churches say them at the door. You could say them silently today over someone on the bus. First, though, stand still and have them said to you.
question: >-
  What expression do you imagine on God's face when he looks at you?
prayer: >-
  Lord, let me look up and find you glad to see me. Keep those I love, and give them peace. Amen.
further: Psalm 67
