slug: when-the-cloud-stays
theme: In the wilderness
title: When the cloud stays
passage: Numbers 9:15-23
context: >-
  The Israelites are crossing the desert with the tabernacle, a tent for worship, at the centre of their camp. A cloud above it is the sign that God is with them.
body: |-
  This passage could have been one sentence long. When the cloud moved they moved, and when it stayed they stayed. Instead it goes round and round, saying the same thing with slight variations, until you begin to fidget. That may be the most accurate way to describe what it was like.

  Many of us envy these people. How simple to have guidance you could see from your tent door. But the cloud gave only one piece of information, which was whether to go today. It never said why, or where next, or for how long. "Whether it were two days, or a month, or a year", they found out by living through it. You might be hurried away from a lovely spot with palm trees after one night, and then left for eleven months somewhere with nothing to recommend it. Was it worth unpacking properly?

  The striking thing is that both halves are called obedience. "At the commandment of the LORD they rested in the tents, and at the commandment of the LORD they journeyed". We tell stories about people who heard God's call and set off. There are fewer about those who looked up, saw that nothing had changed, and milked the goats. Yet most days of the forty years were that kind.

  You may be in a long stay now, caring for someone, or waiting on a decision, or in a job you expected to have left. It is right to ask questions and try doors, and no one is required to stay where they are being harmed. But a lack of movement need not mean that you have been forgotten. A cloud that stayed put was God staying with them. At night it glowed, and anyone who could not sleep could look out and check.
question: >-
  Which do you find harder at present, staying or moving?
prayer: >-
  Lord, I would like to know how long. Since you have not said, help me live properly where I am, and be ready when it is time to go. Amen.
further: Exodus 33:12-17
