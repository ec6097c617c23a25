slug: where-are-the-miracles
theme: Room for doubt
title: Where are the miracles?
passage: Judges 6:11-16
context: >-
  For seven years raiders from Midian have stripped Israel's fields at harvest. Gideon is a farmer's son, trying to save a little grain.
body: |-
  Wheat should be threshed on a hilltop, where the wind can carry off the chaff. Gideon is doing it at a winepress, down out of sight, with the dust sticking to his neck. So when a stranger under a tree calls him a "mighty man of valour", it could easily be sarcasm.

  He lets that pass. It is the other half of the greeting that he cannot stomach. The Lord is with us, is he? Then why has all this happened? "And where be all his miracles which our fathers told us of"?

  It is the complaint of someone brought up on other people's stories. His elders had the Red Sea, or knew someone who did. He has had seven years of hiding food. If you were raised among testimonies of wonderful things that always took place before your time or in another country, you may have wanted to ask the same, and been too polite.

  There is an explanation available; a prophet gave it a few verses earlier. The visitor does not repeat it. He turns and looks at Gideon, and says, "Go in this thy might". What might? All the young man has shown so far is that he remembers what God is supposed to be like and cannot accept the way things are. Perhaps that is what is meant. The contented would be no use for this job.

  Gideon will go on needing reassurance, with a fleece and then the fleece again, and will be given it. Meanwhile the joke is that he has been complaining of God's absence to God.
question: >-
  Could the thing you most want God to explain be something he wants you to help change?
prayer: >-
  Lord, I have heard what you did for others, and I want to see it here. Put up with my questions, and go with me. Amen.
further: Judges 6:17-24
