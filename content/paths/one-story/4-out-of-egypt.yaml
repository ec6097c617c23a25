title: Rescued to live with God
isIntro: false
sections:
  - type: text
    content: |-
      Generations pass, and Abraham's family grows as God said it would. It grows so much that Egypt's king, the Pharaoh, takes fright, enslaves the Israelites and orders their baby boys drowned. The promise seems to have led them into a brickyard. Then God speaks from a burning bush to Moses, a runaway who is minding sheep.
  - type: verse
    content: Exodus 3:7-10
  - type: quiz
    content: >-
      According to these verses, what moves God to act?
    choices:
      - Israel's faithful keeping of the commandments
      - Moses' repeated offers to go and lead them out
      - The suffering of people he calls his own
    answerIndex: 2
    explanation: >-
      God has seen, heard and known their pain. The commandments have yet to be given, and Moses, far from volunteering, is about to make a string of excuses.
  - type: text
    content: |-
      Pharaoh refuses to let them go, through nine plagues. The tenth is terrible: the death of Egypt's firstborn. Each Israelite household is told to kill a lamb and mark the door with its blood, and death passes over those homes. That night they leave, and God opens a way through the sea. Jewish families still keep the feast of Passover to remember it.

      This escape, the exodus, becomes the Bible's pattern for what saving means. When later writers speak of being redeemed, or bought out of slavery, they have this night in mind.

      You might expect the book to end on the far shore. It has twenty-five chapters still to run. At Mount Sinai God binds himself to Israel in a covenant, a solemn bond like a marriage, and teaches them how free people live. Then come pages of measurements for a tent. In the middle of them he explains why.
  - type: verse
    content: Exodus 29:45-46
  - type: quiz
    content: >-
      What does God name here as the goal of the rescue?
    choices:
      - To leave them free of any master
      - To make his own home in their midst
      - To give them an easier way of life
    answerIndex: 1
    explanation: >-
      He brought them out "that I may dwell among them". Leaving Pharaoh was half of the journey, and the other half was coming to belong to God.
  - type: text
    content: |-
      The tent is called the tabernacle, and it is full of reminders of Eden. Its lampstand is shaped like a flowering tree. Cherubim, the heavenly guardians posted at the garden's gate, are woven into its curtains. God, who once walked among the trees, is going to camp in the middle of a crowd of former slaves. When the last peg is in, this happens.
  - type: verse
    content: Exodus 40:34-38
  - type: text
    content: |-
      God has come very close, and even Moses cannot go in. That is the puzzle which Leviticus takes up, with its priests and sacrifices: how can people who do wrong live next door to perfect goodness? Numbers then follows them through forty years in the wilderness, and Deuteronomy is Moses' farewell at the border of the land. Through all their grumbling, the cloud stays with them. They complain about the food and even talk of going back to Egypt. It took one night to get the people out of slavery, and it takes far longer for them to learn to trust the one who freed them.
  - type: question
    content: >-
      Most of us can name something we would like God to get us out of. What do you make of his wanting your company afterwards?
