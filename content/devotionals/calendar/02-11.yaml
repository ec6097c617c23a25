slug: a-boy-called-laughter
theme: Abraham and Sarah
title: A boy called Laughter
passage: Genesis 21:1-7
context: >-
  Twenty-five years after God first promised Abraham a family, the child is born. Both parents had laughed at the idea, and the name Isaac means he laughs.
body: |-
  After all that waiting, the birth takes one verse. The storyteller seems more interested in something else, and says it three times over: "as he had said", "as he had spoken", "of which God had spoken". It is as near as Scripture comes to saying I told you so.

  The years in between had not been a steady march of faith. This couple had lied, quarrelled and badly misused a slave in an attempt to hurry things along. Each of them had laughed at God's promise. The baby arrives "at the set time" regardless, because the promise had been resting all along on the one who made it.

  And God has told them to call him Isaac. Every time they shout for him to come in for supper, they will be reminded of how they reacted. It could have been a lifelong rebuke. Sarah takes it as the best joke she has ever heard. "God hath made me to laugh, so that all that hear will laugh with me."

  She must have spent decades dreading the laughter of other women. Her own last laugh was hidden in a tent, and she denied it. Now she wants everybody in. Look at me, she says, ninety years old and up all night feeding a baby.

  We can be rather solemn about God's goodness. We note it with gratitude and move on to the next concern. Some things we wait for will not be put right until the resurrection, but now and then one comes early: the all-clear, the letter, the friend back in touch. When it does, the fitting response may be to ring someone up and be ridiculous about it.
question: >-
  What good thing have you received and never properly celebrated?
prayer: >-
  God of surprises, you keep your word even to people who doubted it. Give me Sarah's laughter when joy comes, and stay close to those who are still waiting. Amen.
further: Psalm 113
