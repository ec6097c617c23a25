slug: a-grandmothers-faith
theme: Friends and family
title: A grandmother's faith
passage: 2 Timothy 1:3-7
context: >-
  Paul writes from his last imprisonment to Timothy, who seems to have been timid by nature. Unfeigned means sincere.
body: |-
  This is the only mention of Lois in the Bible. We do not know a thing that she said. Her daughter had married a man who did not share her faith, and there was a small boy in the house, and between them the two women told him the stories. They can have had no idea that they were training a leader of the church. They were getting him to bed.

  Paul says that faith "dwelt" in them, as though it were a member of the household who had lived first with the grandmother, then with the mother, and had now moved in with him. It cannot be inherited like a nose. But it can be so much at home in a family that a child grows up knowing what it looks like when it is real.

  Timothy needs to hear this because he is wavering. He cried when they last parted, and his teacher is about to be executed. Paul does not tell him to get a new faith, or a different personality. He says to "stir up" what is there, as you would a fire that has gone grey overnight. There is more heat under the ash than appears.

  If you had no Lois, you may be the first in a line. And if you are one, praying for a grandchild who shows no interest, remember that she probably did not live to read this letter.
question: >-
  Whose faith lived near you before you had any of your own?
prayer: >-
  God of my elders, thank you for them by name. Blow on what they left in me, and let me hand it on. Amen.
further: Acts 16:1-5
