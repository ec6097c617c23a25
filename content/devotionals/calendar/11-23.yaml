slug: death-swallowed-up
theme: All things new
title: Death swallowed up
passage: 1 Corinthians 15:51-58
context: >-
  Paul reaches the end of his long answer to those in Corinth who doubt that the dead are raised.
body: |-
  It takes nerve to taunt death. Paul had seen friends killed and expected to be killed himself, and he has just called it the last enemy. He never suggests that it is natural or nothing to mind about. Yet here he turns round and jeers at it: "O death, where is thy sting?"

  He is singing ahead of time. The saying will come true, he explains, when the trumpet sounds and this mortal body has put on immortality. Until then it does still sting, and you need not pretend otherwise at a graveside. But he has met someone who came out on the other side, and so he knows how the contest ends.

  The change he expects is like being clothed. You are not discarded and replaced. The same person, who now gets tired and forgets names, is dressed in a life that cannot wear out. And the victory is given to us, through Jesus Christ; no one is asked to achieve it.

  After fifty-seven verses on such heights, you might expect him to finish by telling us to gaze at the sky. He tells us to get on with our work, since it is not in vain. If death had the last word, everything would come to nothing eventually. As it does not, the meal you cook for a neighbour today is somehow kept.
question: >-
  What would you do more wholeheartedly if you were sure it was not wasted?
prayer: >-
  Thanks be to you, God, for the victory of Jesus. Make me steady in the work you have given me. Amen.
further: Isaiah 25:6-9
