slug: the-first-of-the-basket
theme: Giving thanks
title: The first of the basket
passage: Deuteronomy 26:1-11
context: >-
  Before Israel enters the land, Moses gives the farmers a ceremony for their first harvest.
body: |-
  A farmer who has ploughed, sown and weeded for months could be forgiven for saying that he grew this. The ceremony gives him different words. He hands over his basket and recites a story that starts long before his field: "A Syrian ready to perish was my father". His ancestor Jacob was a wanderer close to starving, and his grandparents were slaves.

  Listen to the pronouns. The Egyptians afflicted us, he says, and we cried, and the Lord brought us out. Centuries later a man who had never seen Egypt would still say it that way. The figs in the basket are the latest sentence in a long account of being rescued.

  He also brings the first of the crop, when he cannot yet be sure of the rest. Leftovers would be safer. Giving the earliest fruit is a way of trusting that the one who supplied it has more.

  And the rite ends at a table, with two guests specified: the Levite and the stranger, neither of whom owns any land. Remembering that your family once had nothing is meant to make you notice who has nothing now. You could try telling the story behind your own wages in this way, going back through the people who taught you, housed you and took a chance on you.
question: >-
  How far back does the story of what you have really go?
prayer: >-
  Lord, what I bring you was your gift first. Keep my memory long and my table open. Amen.
further: Proverbs 3:9-10
