slug: forty-years-of-clothes
theme: In the wilderness
title: Forty years of clothes
passage: Deuteronomy 8:2-10
context: >-
  After forty years in the desert, the Israelites are about to enter their own land. Moses, who will not be going with them, tells them how to look back.
body: |-
  Ask these people what happened in the desert, and they would have told you about the thirst, the snakes and the graves. Moses does not deny any of it. He says plainly that God let them go hungry, and that those years showed what was in their hearts. But he tells them to remember "all the way", and then he brings up something they may never have noticed.

  "Thy raiment waxed not old upon thee, neither did thy foot swell, these forty years." Their clothes did not wear out. Their feet held up.

  It is the dullest miracle in the Bible. There was no day on which it happened. Nobody ever ran through the camp shouting that his coat was still all right. It could only be seen from the far end, by someone who stopped and thought, wait, how did we manage?

  You may have a stretch of life that you think of simply as the bad time. It need not have been sent to teach you anything; Moses is explaining Israel's story, and we should be slow to explain other people's. But it might be worth going back over it, looking for what did not happen. The old car kept starting. One friend never got tired of you. Somehow you got up on every one of those mornings. You felt abandoned, and all the while you were being kept in shoes.

  Moses has a reason for raising this now. Ahead lie wheat, figs, honey and running water, and he thinks that plenty will be more dangerous to their memory than hunger was. So he gives them a small habit. "When thou hast eaten and art full, then thou shalt bless the LORD". It is a grace for after the meal, when we are likeliest to forget.
question: >-
  Looking back on a hard time, what held up that might easily have given way?
prayer: >-
  Lord, thank you for the care I never noticed. You kept me when I had little. Keep me grateful when I have enough. Amen.
further: Deuteronomy 8:11-18
