slug: under-the-night-sky
theme: The world God made
title: Under the night sky
passage: Psalm 8
context: >-
  This song of David begins and ends with the same line of praise. Dominion means the responsibility of ruling.
body: |-
  There is no sun in this psalm. It was thought of at night, by someone who had the kind of sky that few of us now see, crowded from edge to edge. He could make out a few thousand stars, and that was enough to make him feel like a speck. We have since learned that he was looking at a tiny corner of one galaxy, and the feeling has not improved.

  He calls all that "the work of thy fingers". It did not even take God's arm. It is close, delicate work, like threading beads.

  "What is man"? Left there, the question would be despair, and plenty of people have left it there. But his sentence goes on: "that thou art mindful of him". He takes it as a known fact that the maker of all this thinks about us and comes to see us. What he cannot get over is why. He never finds out, either. He simply reports that these brief little creatures have been crowned, and put in charge of the sheep.

  Size is a poor guide to what matters, in any case. The parents of a newborn do not love the wardrobe more because it is bigger. And the psalm says that when God wants to silence his enemies, he passes over the constellations and uses the noises babies make.

  If the sky is clear tonight, go and stand under it for five minutes. Let it shrink the thing you have been worrying about, and you with it. Then hear the rest of the sentence.
question: >-
  Do you more need to be reminded today that you are small, or that you are remembered?
prayer: >-
  O Lord, our Lord, you have all those stars to think about, and you think of me. Help me take good care of my small share of your world. Amen.
further: Hebrews 2:5-9
