slug: bread-fish-and-an-egg
theme: Learning to pray
title: Bread, fish and an egg
passage: Luke 11:9-13
context: >-
  One of Jesus' followers has asked him to teach them to pray. He has just told a story about knocking on a friend's door at midnight.
body: |-
  Jesus paints a ridiculous breakfast. A child asks for an egg, and his father, with a straight face, passes him a scorpion. The listeners are meant to snort. Even people like us, selfish and short of sleep, do better than that.

  Yet the joke lands on a real fear. Many of us suspect that it is risky to ask God for things. Pray for patience and he will send a disaster to teach it. Admit what you long for and he will know just what to withhold. We word our prayers like contracts, in case he takes advantage of a loophole. Jesus says that we are crediting God with a nastiness we would be shocked to find in a neighbour.

  So ask, he says, and go on to seek, and if need be knock. Children do not draft their requests.

  This leaves a hard question, because you may have asked for something good, for years, and not been given it. Jesus knew that from the inside; on the night before he died he asked to be spared, and was not. He does not say here that every request comes back exactly as ordered. He says that the one who hears it is a good Father, who will never answer hunger with a cruel trick.

  And the last line names a gift that will not be refused. After bread, fish and eggs, we expect some larger item. It is "the Holy Spirit", God himself, coming to live with the one who asked. We went to the door to borrow something, and the owner has picked up his coat to come home with us.
question: >-
  Is there something you have been afraid to ask God for?
prayer: >-
  Father, I have sometimes suspected you of meanness. Here is what I want, plainly said. Give what is good, and above all give me your Spirit. Amen.
further: Luke 11:1-8
