slug: the-snare-is-broken
theme: Songs for the road
title: The snare is broken
passage: Psalm 124
context: >-
  Israel looks back on a narrow escape. Quick means alive, and a fowler is someone who traps birds.
body: |-
  The leader starts the line, breaks off, and makes everybody say it again together: "If it had not been the LORD". This is a psalm about something that did not happen. Such things are hard to be thankful for, since they leave no trace, and so it sets about imagining the disaster in detail.

  There is a monster big enough to swallow them whole. There is a flash flood, coming down a dry gully and closing over their heads. Anyone who has stepped back from a kerb just in time knows how the knees go weak afterwards, when you see what nearly was. The psalm stays with that feeling on purpose until it turns into praise.

  The last picture is the smallest. A bird is in a net, and every flap draws the cords tighter. There is nothing whatever that it can contribute. Then it is up in the air, hardly knowing how. The singers do not claim to have been clever or brave. And they add a detail which goes beyond getting away: "the snare is broken". It will not be catching anyone else.

  To say that God was "on our side" can be a dangerous boast in the mouths of the strong. These are the words of people who were about to be eaten. Try finishing their sentence from your own history. There was a road that you nearly took, or a person who happened to ring.
question: >-
  Where might you be now, if it had not been for the Lord?
prayer: >-
  Maker of heaven and earth, thank you for the rescues I remember, and for the ones I never knew about. Amen.
further: 2 Corinthians 1:8-11
