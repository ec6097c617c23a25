slug: looking-for-a-city
theme: A cloud of witnesses
title: Looking for a city
passage: Hebrews 11:8-16
context: >-
  The writer of Hebrews recalls Abraham and Sarah for readers who are tempted to turn back.
body: |-
  Abraham reached the promised land quite early in his story, and went on living in a tent. His son did the same, and his grandson. When Sarah died he had to negotiate with the local people for somewhere to bury her, and that field was all the ground he ever owned there.

  Hebrews does not hide this. "These all died in faith, not having received the promises", it says, and it counts them as successes. They had seen something a long way off and had waved to it, as sailors greet a coastline. A man who spends his life pulling up pegs knows just what he is longing for, which is a city with foundations.

  They could have gone back. The road to their old home stayed open, and nobody would have stopped them. Their faith consisted largely in not taking it, one ordinary morning after another.

  You may have a homesickness that no house has cured, or a hope that you now suspect will outlast you. This chapter treats that ache as a sign of good sense. You were made for more than has yet arrived. And it says something astonishing about the people who keep travelling, with all their lapses and evasions on record: God is not ashamed to be known as theirs, and he has been building while they camped.
question: >-
  What are you trusting God for that you may not live to see?
prayer: >-
  God of Abraham and Sarah, keep me travelling towards the home you have prepared, and faithful in the tent meanwhile. Amen.
further: Genesis 12:1-5
