slug: the-door-of-my-lips
theme: The words we speak
title: The door of my lips
passage: Psalm 141:1-5
context: >-
  David prays under pressure, among people whose ways he is tempted to copy. Dainties are delicacies, and to reprove is to correct.
body: |-
  He is in a hurry, and he wants God to hurry too. With enemies about, you would expect him to ask for a guard on the gate. He does ask for a sentry, and then posts him in an unexpected place, facing inwards: "keep the door of my lips". The danger that worries him most is what might get out.

  Strain does that to us. When we are tired or badly treated, things come to the door that would never normally be let through, and they feel like honesty. David knows that he cannot be both the crowd pushing to get out and the guard. He also knows how pleasant the other side's table is. There is a kind of conversation, clever and unkind, that is as hard to refuse as a plate of pastries.

  So he makes a second request, which few of us would dare. He asks for a good person to hit him. He means a friend who will tell him the truth, and he has decided beforehand to regard it as "a kindness", like the oil poured on a guest. It is wise to settle that in advance, because it will not feel like oil at the time.

  Meanwhile the mouth has something better to do. Far from the sanctuary, with no incense to burn, he offers his words in its place, and trusts that they smell as sweet.
question: >-
  When are you most likely to say what you will regret?
prayer: >-
  Lord, stand at the door today. Stop what should stay in, and send me a friend who is not afraid of me. Amen.
further: Psalm 19:12-14
