slug: when-kindness-appeared
theme: Grace
title: When kindness appeared
passage: Titus 3:3-8
context: >-
  Titus leads the churches on Crete, and Paul has just told him to teach courtesy towards everyone. Regeneration means new birth.
body: |-
  The Cretans had a bad name, and the new Christians there may have been starting to enjoy feeling different from their neighbours. Paul's cure is a short exercise in memory. "We ourselves also" were like that, he says, and he includes himself, though he had been a model of religious strictness. Envy and hatred can be practised in any setting.

  What changed them? He might have said that the truth appeared, or the judgement. He says that "kindness" did, and he uses a word that suits a sunrise. It came up over people who were busy being horrible to each other, and it had a face. Very few of us have been scolded into goodness. Most can remember being treated better than we deserved, and how it got under our guard.

  All the verbs in the middle of the passage belong to God. He saved, he washed, he poured out his Spirit, and he was not sparing with it. People who had been slaves to every passing appetite end up named in the will.

  Paul wants Titus to keep on saying this, and his reason is practical. It is so that they will "be careful to maintain good works". We might fear that so much mercy would make people lazy. He thinks that it is the only thing that makes them useful, and bearable to live next door to.
question: >-
  Whom would you treat more gently if you remembered what you used to be like?
prayer: >-
  God our Saviour, your kindness reached me first. Let it reach someone else by way of me. Amen.
further: Titus 2:11-14
