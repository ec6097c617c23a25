slug: o-absalom
theme: David's life
title: O Absalom
passage: 2 Samuel 18:29-33
context: >-
  David's son Absalom has led a rebellion against him. The king begged his generals to spare the young man, and now two runners arrive from the battle.
body: |-
  His throne and his life depended on that day's fighting, and he does not ask who won. He asks each runner the same thing: "Is the young man Absalom safe?" The first one knows, and loses his nerve, and mumbles about a commotion. The second tells him in the form of a congratulation.

  David was the finest poet in Israel. When Saul and Jonathan died he composed a lament that is still read. Now he climbs the stairs, trying to get to a room before it breaks, and all that comes is a name and two words, over and over. He says "my son" five times. For years he had been unable to say it. He had let Absalom come back to Jerusalem and then refused to see him, and the silence had hardened into this war.

  So it is grief with regret in it, which is the heaviest kind. The Bible offers no comment and no comfort here. It lets us stand at the foot of the stairs and listen. Anyone who has loved a child who was set on ruin, or left something unsaid too long, will find that Scripture has been in that room.

  "Would God I had died for thee", he says, and he could not. It is the wish of every parent at such a door. Christians believe that God has felt it too, for his own rebels, and that he was able.
question: >-
  Is there someone to whom you could still say what David left too late?
prayer: >-
  Father, you know what it is to love those who turn on you. Hold all who grieve for a child, and help me to speak while there is time. Amen.
further: 2 Samuel 18:5-15
