slug: the-gift-of-god
theme: Grace
title: The gift of God
passage: Ephesians 2:4-10
context: >-
  Paul has been describing how lost his readers once were. Quickened means made alive, and grace is God's undeserved kindness.
body: |-
  Paul cannot wait for the end of his own sentence. He is in the middle of explaining something else when it bursts out of him in brackets, "by grace ye are saved", and three verses later he says it again. He has just called his readers dead, which is blunt, but it does settle the question of how much they contributed.

  Why did God do it? The reason given is simply "his great love". And what for? So that he can spend the coming ages showing us more kindness. We might have expected to be rescued in order to be useful, or to be kept on probation. It appears that he has a great deal of generosity to get through and needs for ever to do it.

  That leaves nothing to boast about, which is a relief as well as a blow. Boasting is hard work. People who have been given everything can stop comparing, and stop lying awake over whether they have done enough.

  Good works do come into it, at the other end. Before we make anything, we are something made, "his workmanship", like a table or a poem in which the maker takes pride. And the good that we are to do has been got ready beforehand. You need not go out and manufacture a meaningful life today. Some things have been left along your route, and you will come to them by walking.
question: >-
  Where are you still trying to pay for what was a present?
prayer: >-
  God, rich in mercy, I accept. Thank you. Show me what you have laid out for me to do today. Amen.
further: Ephesians 2:1-3
