slug: when-believers-disagree
theme: Life together
title: When believers disagree
passage: Romans 14:1-8
context: >-
  Christians in Rome disagreed about eating meat and keeping holy days, matters bound up with their Jewish or non-Jewish upbringing. Paul does not tell one side to give in.
body: |-
  Each party in a church quarrel has its own way of sinning. Those who feel free tend to despise, with a roll of the eyes at people who are so behind. Those who are strict tend to judge, with a shake of the head at people who are so lax. Paul has an opinion about the food, and later he gives it. First he forbids both the eye-roll and the head-shake.

  His reason takes five words: "for God hath received him". The person you cannot approve of is already indoors. It is a little late to be discussing whether to let him in, and it is someone else's house. Paul compares it to walking into a neighbour's home and giving the staff an appraisal.

  He also notices something that the quarrellers had missed. The one who eats meat says grace over it. The one with a plate of vegetables says grace too. From opposite ends of the table, the same thanks are going up to the same Lord.

  Not every dispute is of this kind, and Paul could fight hard when he thought the good news itself was at stake. But we put far more in that class than he did. It is possible to be "fully persuaded", and to pass the dish to someone who is fully persuaded otherwise.
question: >-
  Which believers do you find it easiest to look down on?
prayer: >-
  Master of us all, thank you for receiving the people I disagree with. Teach me to be glad that they are here. Amen.
further: Romans 15:1-7
