slug: he-gave-himself-for-me
theme: What the cross has done
title: He gave himself for me
passage: Galatians 2:19-21
context: >-
  Paul is recalling a dispute with Peter over whether non-Jewish Christians had to keep the law of Moses to be fully accepted. Righteousness here means being right with God.
body: |-
  These famous words come out of a row about seating. In Antioch, Peter had been happily eating with non-Jewish believers until some visitors arrived whose opinion he feared. Then he moved tables. He made no speech, but the people left behind understood: what Christ had done for them was not quite enough to make them fit company.

  Paul's answer is that the person who needed to qualify has died. He had once had excellent credentials, and he regards that whole career as having ended on Jesus' cross. "I am crucified with Christ". You cannot rank a dead man, or threaten him with what the visitors will think. Someone still gets up in the morning and answers to the name of Paul, but he is living on another's life now.

  Then, in the thick of the argument, his voice changes. Elsewhere he says that Christ died for us, for the church, for all. Here he says, "who loved me, and gave himself for me." So far as we know, he had never met Jesus before the crucifixion, and soon after it he was trying to destroy his followers. Yet he is certain that he was personally meant.

  Some people find it easy to believe that God loves the world, in the way that one might love the countryside, and nearly impossible to say that sentence in the singular. It can feel like pushing forward. Try it aloud all the same.

  Then remember where Paul said it. The person at the other table can say it too, with exactly the same right.
question: >-
  Which is harder for you to believe: that he gave himself for you, or for someone you avoid?
prayer: >-
  Son of God, you loved me and gave yourself for me. Live in me today, and choose where I sit. Amen.
further: Galatians 2:11-16
