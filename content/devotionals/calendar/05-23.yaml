slug: oil-and-dew
theme: Life together
title: Oil and dew
passage: Psalm 133
context: >-
  Pilgrims sang this short psalm on the way up to Jerusalem. Aaron was Israel's first high priest, and Hermon is a high mountain far to the north.
body: |-
  Few of us would choose an oily beard as our image of harmony. But the singers knew this oil. It was blended with myrrh and cinnamon and poured over Aaron when he became priest, and nobody was counting the drops. It ran off his hair and into his clothes. People standing a long way back could smell that something holy had happened.

  The second picture is just as extravagant. Hermon is tall enough to hold snow, and its slopes are soaked with dew. Zion is a dry hill many days' walk to the south. The poet imagines the moisture of the one settling on the other, as though the north had come to the festival and brought its weather along.

  In both pictures, everything is moving downwards. Oil runs down and dew descends. Unity, the psalm suggests, arrives from above, and our part is mostly to be standing together when it falls. That matters in a Bible whose brothers include Cain and Abel, and Joseph and the ten who sold him. The opening word, "Behold", is what you say on seeing something rare.

  You have probably had an hour of it: a meal where the old quarrel stayed away, or a job at which everyone pulled. Such hours are easy to pass through without remark. This psalm stops and points.
question: >-
  When did you last see people at peace with each other, and did you tell them how good it was?
prayer: >-
  Giver of peace, let it fall on the people I live among, even on the driest of us. Amen.
further: John 17:20-23
