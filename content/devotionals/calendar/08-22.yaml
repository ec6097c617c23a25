slug: the-good-i-meant-to-do
theme: Grace
title: The good I meant to do
passage: Romans 7:18-25
context: >-
  Paul describes being at war with himself. Christians differ on whether he means life before faith or after it; flesh is human nature as sin has bent it.
body: |-
  You meant it when you said it. That is what is so baffling. At seven in the morning you really did intend to be patient, or sober, or to leave the thing alone, and by evening you were watching yourself do it again as though from across the room. Paul's sentences go round and round in these verses, and so does the experience.

  He is clear that more information will not help. He knows what is right, and he even delights in it. Nor is he short of willpower in the sense of wanting. It is as though there were a squatter in the house, who comes downstairs whenever he tries to do good. He is not making excuses, for he still says "I do". But he has noticed that the truest part of him is on God's side, and hates what is happening. The struggle itself is a sign of life.

  The turn comes when he changes his question. All along he has been asking how, and he says, "how to perform that which is good I find not". At last he asks "who". He has stopped looking for a method and started calling for a rescuer.

  That may well include a doctor, a group or an honest friend, since God sends help by many hands. And Paul gives thanks while the fight is still going on. So can you.
question: >-
  What have you been trying to beat by yourself?
prayer: >-
  Jesus, I am tired of my own promises. I need rescuing, and I thank you that you have come to do it. Amen.
further: Galatians 5:16-25
