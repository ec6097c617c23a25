slug: through-the-gates
theme: Giving thanks
title: Through the gates
passage: Psalm 100
context: >-
  A short song for worshippers arriving at the temple with an offering of thanks.
body: |-
  This psalm is sung on the move. You can follow the crowd up the hill, through the gates and across the courtyard, and nearly every line is an instruction called over someone's shoulder: shout, serve, come, enter. Nobody is asked first whether they feel like it.

  In the middle stands one command of a different kind, which is to know something. The Lord is God; he made us, and we are his. That is a relief to anyone who has been trying to be their own maker, assembling a life and then defending it. Sheep do not supply the pasture. They are led to it and counted at night.

  Thanks is described here as a way in. We often treat it as the last stage, something to offer once a matter has turned out well. These pilgrims begin with it at the gate, before any request has been heard, and some of them must have walked there from poor harvests and sick children. They can do so because the reason given in the last verse does not vary with the year: "For the LORD is good".

  If prayer has been hard to start lately, use their entrance. Name three things you were given and did not arrange. You may find that by the third you are already inside.
question: >-
  What have you received this week that you did not arrange?
prayer: >-
  You made me, Lord, and I am yours. I come in with thanks for your goodness, which was here before I was. Amen.
further: Psalm 95:1-7
