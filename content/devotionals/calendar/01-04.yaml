slug: still-on-the-way
theme: Beginning again
title: Still on the way
passage: Philippians 3:12-16
context: >-
  Paul, who once hunted down Christians, is writing from prison to a church he founded. He has just said that his great desire is to know Christ.
body: |-
  By the time he wrote this, Paul had been a Christian for more than twenty years. He had started churches in city after city and been flogged for it. If anyone could claim to have got the hang of it, he could. He says twice in two verses that he has not.

  The old wording hides a play on words. To "apprehend" is to take hold of something, and we still use it for making an arrest. Paul says he is chasing after a thing in order to seize it, because he himself has been seized. He is surely thinking of the road to Damascus. He was on his way to arrest other people when Jesus arrested him.

  That order matters when you are trying to grow. Paul runs hard, leaning forward like an athlete near the line, and yet the question of whether he belongs to Christ was settled before he took a step. A toddler can lunge at things with total abandon when someone has a firm hold of the back of her coat.

  It also explains how he can talk of "forgetting those things which are behind". His memory is fine; he has just listed his past, including both his achievements and his cruelty. He has simply stopped consulting it to find out how he is doing.

  So the person who opened a Bible for the first time this week and the person who has worn out three of them have the same thing to report. Neither has arrived. Paul says that knowing this is how mature people think.
question: >-
  Which slows you down more, your old failures or your old successes?
prayer: >-
  Christ Jesus, you took hold of me first. When I am discouraged by how far there is to go, let me feel your grip and take the next stride. Amen.
further: Philippians 1:3-11
