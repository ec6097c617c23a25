slug: held-by-the-right-hand
theme: When you are afraid
title: Held by the right hand
passage: Isaiah 41:10-13
context: >-
  God is speaking to the people of Israel, defeated and living in exile. A new conqueror is on the march, and every nation is alarmed.
body: |-
  A few verses earlier, Isaiah shows how everyone else is coping with the news. They tell each other to be brave, and they hurry to the workshop to make a god. The carpenter encourages the goldsmith, the soldering is approved, and finally the thing is fastened down with nails so that it will not fall over.

  It is a sharp little picture of what frightened people do. We find something to make us feel safe, and then we have to keep it upright. The savings need checking. The person whose approval we rely on needs pleasing. Before long we are as anxious about our security as we were about the threat.

  Against that background God says, "I will uphold thee". With him the holding goes the other way.

  "Fear thou not" would be no help by itself. Nobody ever calmed down on command. But each time it comes with a reason, and the reasons say nothing about Israel being stronger than she thinks. They are all about him: I am with you, I am your God, I will help.

  Two right hands are mentioned. In verse 10 it is God's, the hand of power. In verse 13 it is theirs: "I the LORD thy God will hold thy right hand". For most people that is the capable one, which holds the tool or the sword. You cannot do much with it while someone else has it. That may be the uncomfortable part of being helped. A child at the edge of a busy road has to stop pointing and pulling, and be walked across by someone who can see over the cars.
question: >-
  What are you working hard to prop up because it makes you feel safe?
prayer: >-
  Lord my God, I am tired of holding everything steady. Here is my hand. Keep hold of it through the thing I am dreading. Amen.
further: Isaiah 46:1-4
