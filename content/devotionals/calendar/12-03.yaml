slug: as-a-farmer-waits
theme: "Advent: keeping watch"
title: As a farmer waits
passage: James 5:7-11
context: >-
  James writes to poor believers, some of whom have been cheated of their wages.
body: |-
  A farmer in that country depended on two spells of rain. The early one, in autumn, softened the ground for sowing, and the late one, in spring, filled the grain. Between them lay months in which the family ate less and less, and nothing he did could bring the harvest a day closer. That is why James calls the fruit precious.

  He was not idle, since there was always hoeing and mending. But he knew which part was his and which belonged to the sky. Much of our impatience comes from muddling the two.

  James has just denounced the employers in the fiercest terms, so he is not asking their victims to think the injustice acceptable. His examples are the prophets, who spoke out, and Job, who complained for thirty chapters. Patience of this sort can be quite noisy. What marks it is that it does not let go of God.

  In the middle comes a warning that shows how well he knows us: do not grumble against each other. People under long strain seldom take it out on the cause. They snap at whoever is nearest, who is usually waiting for the same rain. If you are short-tempered at home this month, ask what you are really tired of waiting for. Then take that to the Lord, who is full of pity.
question: >-
  Who is bearing the brunt of your impatience?
prayer: >-
  Lord of the harvest, steady my heart between the rains, and make me gentle with those who wait beside me. Amen.
further: Mark 4:26-29
