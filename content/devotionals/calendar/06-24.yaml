slug: clothes-for-the-day
theme: Forgiving
title: Clothes for the day
passage: Colossians 3:12-15
context: >-
  Paul has told the Christians of Colossae to take off their old habits like dirty clothes. Bowels of mercies means heartfelt compassion, and charity means love.
body: |-
  Getting dressed is something you do on purpose, every day, whatever your mood. Nobody waits to feel like a person who wears shoes. Paul thinks of kindness and patience in that way, as things laid out on the chair. They may be stiff at first, and it is no hypocrisy to wear them before they are comfortable.

  Before he lists a single garment, he says who is putting them on: people chosen, "holy and beloved". The clothes are no audition. They are what the family wears, and they all belonged to Jesus first.

  Look at the outfit, and you can tell what weather he expects. You would have no use for "longsuffering" among delightful people. He takes it for granted that in any church someone will have "a quarrel against any", and he offers two tools. Forgiving is for real wrongs. Forbearing, which means putting up with, is for all the rest: the loud laugh, the slow story, the way she always has to mention her son. A good deal of misery comes from confusing the two, and treating an irritation as though it were a crime.

  Love goes on last, like the belt that stops a robe from flapping open. You already know whom you will be seeing today, and what they are likely to do. Dress accordingly.
question: >-
  Which of these do you need to put on for the person you will see next?
prayer: >-
  Lord Jesus, you have borne with me and forgiven me. Lend me your clothes today. Amen.
further: Ephesians 4:20-24
