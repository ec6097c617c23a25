slug: hired-at-the-last-hour
theme: Stories Jesus told
title: Hired at the last hour
passage: Matthew 20:8-16
context: >-
  A landowner has hired workers at dawn and at intervals all day, the last with one hour to go. The penny he promised the first was a normal day's wage.
body: |-
  He could have avoided the whole scene by paying the early workers first. They would have gone home content, and never known. He deliberately starts at the other end, so that the men with aching backs have to stand and watch a full day's pay being counted into clean hands.

  Their complaint is precise. They do not claim to have been underpaid. They say, "thou hast made them equal unto us". The coin that looked fine at sunrise has been spoiled by the sight of someone else holding one.

  Think about those others, though. They had stood in the market all day because nobody wanted them, perhaps the older men or the weaker ones, knowing that there would be no supper at home. An hour's wage would have been fair, and their children would have gone hungry on it. The owner pays them what they need. He asks the grumblers whether their eye is evil, meaning envious, "because I am good".

  He still calls the spokesman "Friend". And the early workers did have something that the rest lacked: they had known since dawn that their families would eat. If you have served God for a long time, that has been your advantage. It would be a pity to spend the evening resenting a latecomer, when you might have walked home together.
question: >-
  Whose good fortune has made your own seem smaller?
prayer: >-
  Generous God, you have never underpaid me. Make me happy when you are good to someone else. Amen.
further: Matthew 20:1-7
