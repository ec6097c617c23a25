slug: a-guard-at-the-door
theme: When you are afraid
title: A guard at the door
passage: Philippians 4:4-9
context: >-
  Paul is in prison, unsure whether he will be released or executed, and is writing to friends in the city of Philippi. Careful, in verse 6, means full of care, or anxious.
body: |-
  Philippi was a Roman colony, settled by old soldiers, and the man writing to it was under guard. Both ends of this letter knew what a sentry looked like. So they would have caught the force of the word Paul chooses when he says that God's peace will "keep" their hearts and minds. It is a military word, for standing watch over a place.

  We usually think of peace as a delicate thing that we have to protect. We arrange our lives around it, and one message can shatter it. Paul thinks of it as the thing that does the protecting. It stands at the gate at night, and the thoughts that come hammering have to deal with it first.

  The way in is by being specific. Anxiety tends to be a fog, a general sense that everything is going wrong. Paul says to turn it into "requests". What exactly would you like God to do? It can take some effort to find out, and the thing often has edges by the time you have said it. He adds thanksgiving, which makes you recall that there have been earlier emergencies and here you still are.

  He does not say that the requests will all be granted. The peace "passeth all understanding" partly because it can turn up when nothing has been solved. His own trial was still ahead.

  None of this is a test that anxious people fail. Earlier in this very letter Paul admits to his own distress over a sick friend. He is passing on what he does with it, and he will probably need to do it again tomorrow.
question: >-
  Can you turn one vague dread into one definite request?
prayer: >-
  God of peace, thank you for bringing me this far. Here is what I am asking for. Whatever your answer, stand guard over my mind tonight. Amen.
further: Acts 16:19-34
