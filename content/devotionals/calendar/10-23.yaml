slug: one-turned-back
theme: Giving thanks
title: One turned back
passage: Luke 17:11-19
context: >-
  On the border of Samaria and Galilee, Jesus meets ten men whose skin disease keeps them outside the village.
body: |-
  The nine were doing as they were told. Jesus had sent them to the priests, who alone could certify them fit to go home, and they had set off while still diseased, which took some faith. When they saw their skin clear they presumably walked faster. There were wives and children at the end of that road.

  It is hard to blame them, and that is what makes the story uncomfortable. Ingratitude seldom feels like a decision. The good thing arrives, life opens up again, and there is suddenly a great deal to do. The prayer we shouted last month is forgotten in the enjoyment of its answer.

  One man interrupts his own good fortune. He turns round, delays his return to ordinary life, and is as loud in thanks as he had been in asking. Luke holds back one detail until the man is face down in the dust: "and he was a Samaritan". Perhaps an outsider was less likely to think he had it coming.

  All ten stayed healed; nothing was taken back. But only one heard Jesus speak to him at close quarters, after years of standing at a distance from everybody. The others had the gift, and he had the giver too. Look back over what you were begging for a year ago. Some of it may be waiting for a return visit.
question: >-
  Which answered prayer have you not yet gone back to give thanks for?
prayer: >-
  Jesus, I have often hurried on with your gifts. Today I turn round to say thank you. Amen.
further: 2 Kings 5:14-15
