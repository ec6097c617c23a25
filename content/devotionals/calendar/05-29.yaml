slug: what-the-lord-requires
theme: Let justice roll
title: What the Lord requires
passage: Micah 6:6-8
context: >-
  God has just reminded his people of all that he has done for them. A worshipper replies by asking what it would cost to put things right.
body: |-
  Listen to the bidding go up. The speaker opens with calves, a respectable offer. Hearing nothing, he moves to thousands of rams, then to rivers of oil, which nobody has. Finally, wildly, he offers his own child. He sounds devout, but consider what he must think of God, to suppose that this might be the price.

  There is a kind of religion that would rather do something enormous than something daily. A great sacrifice has the advantage of being over. You pay, and your life is your own again. The prophet's answer is much cheaper and there is no end to it.

  He begins by saying that it is no secret: "He hath shewed thee". Then come three things. Justice is to be done, which is more than having views about it. Mercy is to be loved, so that we are pleased when someone is let off, and do not merely put up with it. The last is the gentlest. God asks for company. To "walk humbly" with someone is to go at their pace and let them choose the turning.

  None of the three can be wrapped up and left at an altar. They will come up today in how you divide a bill, how you speak of a colleague's mistake, and whether you remember who is beside you on the way home.
question: >-
  Have you been offering God something large in order to avoid something simple?
prayer: >-
  Lord, I have made you out to be harder to please than you are. Walk with me today, and keep me fair and kind. Amen.
further: Deuteronomy 10:12-19
