slug: the-good-seat
theme: Let justice roll
title: The good seat
passage: James 2:1-9
context: >-
  James writes to small congregations that were mostly poor. Respect of persons means favouritism, and gay clothing means fine clothes.
body: |-
  The whole offence takes about ten seconds. Two visitors come in, and the person at the door glances at a ring, glances at a stained coat, and knows where each should go. No one is thrown out. The poor man is even offered a choice, between standing and the floor.

  It would be easy to defend. A small church has bills, and one wealthy member could do so much good. James will not discuss it. He says that the doorkeeper has set up as a judge, and a corrupt one, who decides the case by looking at what the parties are wearing. He begins by calling Jesus "the Lord of glory", and we may recall how that Lord was dressed when he came. He would have been shown to the floor.

  The sting is that favouritism feels like love. We really were warm to the man with the ring. But James quotes the command to love your neighbour and points out that it was never a command to love the promising ones. The test of our welcome is the person from whom we can expect nothing.

  Money is only one of the things we scan for. It might be looks, or education, or whether someone will be easy to talk to. The next time you enter a room, watch where your feet want to take you.
question: >-
  Whom do you look past when you are deciding whom to talk to?
prayer: >-
  Lord of glory, you came in poor clothes. Slow down my first glance, and let me honour the people you have chosen. Amen.
further: Leviticus 19:15-18
