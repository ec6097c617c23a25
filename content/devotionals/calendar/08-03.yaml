slug: a-cheerful-giver
theme: Money and enough
title: A cheerful giver
passage: 2 Corinthians 9:6-11
context: >-
  Paul is collecting money for poor Christians in Jerusalem. He wants the church in Corinth to have its gift ready, without being pushed.
body: |-
  For a man raising funds, Paul throws away his best tools. He names no amount. He rules out giving "of necessity", under pressure, which is how a great deal of money is raised. Each person is to go home, think, and decide. He would apparently prefer a smaller sum with no resentment in it.

  His picture is a farmer with a sack of seed. To a child, sowing looks like throwing food away, and a nervous farmer might drop it a pinch at a time and congratulate himself on how much he had left. But seed is no use in the sack.

  These verses have been twisted into a scheme, in which you send money to a preacher and God sends you more. Read what the harvest actually is. You will have "sufficiency", which means enough, so that you "may abound to every good work". What God multiplies is seed. The reward for being generous is that you get to go on being generous, and that somewhere far off a family you will never meet sits down to eat and thanks God.

  As for cheerfulness, God loves it because he recognises it. That is how he gives. If you cannot manage it yet, you might start with an amount that you can part with happily, for something that you really care about, and see whether the pleasure grows.
question: >-
  When did you last enjoy giving something away?
prayer: >-
  Generous God, you never give with a sigh. Free me from both guilt and grasping, and let me have some of your fun. Amen.
further: 2 Corinthians 8:1-9
