slug: digging-another-well
theme: Making peace
title: Digging another well
passage: Genesis 26:17-22
context: >-
  Isaac has prospered among the Philistines, and they have asked him to move away.
body: |-
  Digging a well by hand in dry country took weeks, with no certainty of water at the bottom. Isaac's men strike a spring, and the local herdsmen say it is theirs. He names it Quarrel and moves on. They dig again, and the same thing happens; that one he names Hostility. Then they start on a third.

  He was not too weak to fight. The king had sent him away precisely because he had become too strong. Nor does he pretend that nothing has happened, since the names he leaves behind are an accurate record. He just seems to believe that God has more water, and that he can therefore afford to lose some.

  Nobody contests the third well, and he calls it Rehoboth, which means room. Later the king comes to him asking for a treaty, having seen that the Lord is with him.

  This is not a rule for every conflict. Scripture also honours people who stand their ground, especially on behalf of others, and no one is required to go on yielding to an abuser. But there are disputes in which you are in the right and winning would cost more than the well is worth: the credit for an idea, perhaps, or a relative's furniture. The strength you would spend on the quarrel might be enough to dig another.
question: >-
  Is there a dispute that you could afford to walk away from?
prayer: >-
  Lord, show me when to stand and when to move on, and let me trust you to make room for me. Amen.
further: Matthew 5:5-9
