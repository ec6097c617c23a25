slug: a-prayer-long-since-prayed
theme: "Advent: prepare the way"
title: A prayer long since prayed
passage: Luke 1:5-16
context: >-
  Luke opens his Gospel with an elderly priest and his wife in the hill country of Judea.
body: |-
  Luke puts two facts side by side. This couple were blameless before God, and they had no child. Their neighbours would have assumed that one of those statements must be false, and Elisabeth had lived for decades under that assumption. Luke will not have it. Good people can go without the thing they most want, and it is no verdict on them.

  They had carried on. Zechariah still turned up for his week of duty, and now the lot has fallen on him to offer the incense, an honour that a priest might receive once in his life. He goes in to represent the prayers of the nation.

  The angel says, "thy prayer is heard", and one wonders whether he had to think which prayer was meant. He can hardly have asked for a son in years. There comes a point when you stop, without any bitterness, because it has become absurd. But the request had not lapsed when he ceased to make it. His name means that the Lord remembers.

  Many who have longed for a child are never given one, and this story makes them no promise of that. It does say that nothing you have asked has been mislaid. The prayers you prayed at twenty-five, and have half forgotten, are still present to God, who may be weaving them into something larger than you had in view.
question: >-
  Which prayer have you quietly stopped praying?
prayer: >-
  Lord who remembers, I trust you with my old requests. Keep me faithful in my ordinary duties. Amen.
further: 1 Samuel 1:10-20
