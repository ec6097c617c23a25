slug: he-makes-me-lie-down
theme: Rest
title: He makes me lie down
passage: Psalm 23
context: >-
  This psalm bears the name of David, who kept sheep before he was king. I shall not want means I shall not lack what I need.
body: |-
  The first thing this shepherd does with his sheep is get it to lie down. There will be paths later, and some hard country, but the psalm begins with an animal on its side in the grass in the middle of the day. A sheep will not do that while it is hungry or afraid. It cannot be ordered to relax; someone has to have dealt with the reasons it was standing up.

  For three verses David talks about the Lord, as you might describe a good employer to a friend. He leads me, he restores me. Then the ground drops, the light goes, and the grammar changes. "Thou art with me". In the valley he stops saying he and starts saying you. Many people could point to the place in their own lives where that happened.

  The valley comes directly after "the paths of righteousness", so it seems to be one of them. Being in the dark does not mean that you have lost the shepherd.

  And the second rest in the psalm is stranger than the first. A table is laid "in the presence of mine enemies". They have not gone away. They are standing just over there, and God is unhurriedly filling a cup. If you are waiting for every problem to be solved before you sit down, you may be standing for the rest of your life.

  At the end David glances behind him. He has been hunted for years and knows the feeling of being followed. The Hebrew word is the usual one for pursuit. It turns out to be goodness and mercy.
question: >-
  What keeps you on your feet when you could lie down?
prayer: >-
  Shepherd, you know what I am listening for. Stand guard so that I can rest, and when the way goes dark, stay close enough to talk to. Amen.
further: John 10:11-15
