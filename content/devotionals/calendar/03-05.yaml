slug: if-you-are-the-son
theme: In the wilderness
title: If you are the Son
passage: Matthew 4:1-11
context: >-
  Jesus has just been baptised, and a voice from heaven has called him God's beloved Son. Now he spends forty days in the desert, as Israel once spent forty years.
body: |-
  The last thing Jesus heard before the desert was that he was God's beloved Son. The first thing he hears from the tempter is "If thou be the Son of God". Nearly six weeks of hunger lie between the two, and the voice at the river must seem a long time ago.

  Nothing he is offered looks very wicked at first. Bread is good; he will later make it for thousands. The leap from the temple comes with a Bible verse attached. Even the kingdoms are going to be his one day. Each suggestion is a way to get a good thing now, without having to trust his Father for it. Surely a real son would not be left hungry. Surely he is entitled to some proof, and to a crown without a cross.

  Our own temptations often have the same if folded inside them. If God cared about you, you would not be this lonely, or this short of money, so you had better see to it yourself. They tend to call when we are tired and have not eaten.

  Jesus does not debate, and he uses no power that we lack. He answers three times from Deuteronomy, with words he may have learned as a boy. All three come from Moses' account of the desert years, when Israel faced the same tests and failed. He is going back over his people's ground and getting it right on their behalf.

  That makes this more than a lesson in technique. On the days when you give in, you belong to someone who did not, and who remembers how strong the pull was.

  At the end, angels come and look after him. He receives from his Father the care that he refused to snatch.
question: >-
  What good thing are you tempted to get by a short cut?
prayer: >-
  Jesus, you know what it is to be hungry and hear that voice. When I begin to doubt that I am loved, stand with me and help me wait. Amen.
further: Hebrews 2:14-18
