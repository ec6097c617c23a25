slug: glad-with-the-glad
theme: What love does
title: Glad with the glad
passage: Romans 12:9-16
context: >-
  After eleven chapters on God's mercy, Paul tells the Christians of Rome what it looks like in daily life. Dissimulation means pretending.
body: |-
  Paul fires off so many instructions here that reading them is like being handed parcels faster than you can put them down. It may be best to keep just one. "Rejoice with them that do rejoice, and weep with them that weep."

  It sounds like the easiest, since it asks for no money and no skill. But watch what we tend to do instead. Someone is sad, and we try to cheer them up: at least you still have your health. Someone is thrilled, and we feel a duty to steady them: of course, it will be a lot of work. We are forever adjusting other people to a moderate temperature. Paul says to go and join them where they are.

  Of the two halves, the first may be harder. Tears draw out most people's kindness. It takes more love to be wholly delighted by an engagement when you are lonely, or by a new house when you cannot find the rent. And he has already ruled out faking it, since love is to be "without dissimulation". Sometimes the honest route is to tell God about the pang, and then go to the party.

  Behind this lies a picture from earlier in the chapter, that we are parts of one body. When your foot is hurt, your face winces. When your ears hear good news, your hands clap. If that is really how things stand, another person's happiness is some of yours, and there is a good deal more joy available than your own life could supply.

  Jesus went to a wedding and provided the wine. He went to a grave and cried. He seems to have let the people he loved set the mood.
question: >-
  Who has had good news lately that you could enjoy with them?
prayer: >-
  Lord, make my love real. Give me room inside for other people's joys and sorrows, and stop me from hurrying them out of either. Amen.
further: Romans 12:1-8
