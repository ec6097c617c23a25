slug: in-deed-and-in-truth
theme: What love does
title: In deed and in truth
passage: 1 John 3:16-20
context: >-
  John is telling a community of early Christians how to recognise real love. In older English the bowels, like the heart today, were the seat of deep feeling.
body: |-
  Between one verse and the next, John comes down with a bump. In verse 16 we ought to lay down our lives. In verse 17 someone needs a coat, or help with the rent.

  It is curiously easier to agree to the first. Most of us can imagine being brave in a great emergency, partly because we do not expect one. And dying for "the brethren" is pleasantly general. John switches to the singular, "his brother", one particular person, whose troubles may be partly his own fault and who will probably need help again next month.

  He describes the failure very precisely. A person has enough, sees the need, and "shutteth up" his compassion. So the compassion was there. It had started to open of its own accord, and he closed it. You may know that small inner click, and the sensible reasons that arrive just afterwards. John's advice amounts to leaving the door open for a few more seconds, long enough to do something. A life can be laid down in instalments, an evening here and a grocery bill there.

  At this point a tender conscience begins to panic. There is so much need, and we have walked past so much of it. John seems to know the effect he is having, because he goes straight on: "if our heart condemn us, God is greater than our heart, and knoweth all things."

  We might have thought that God's knowing everything was the bad news. John offers it as comfort. Your heart is a harsh judge with only some of the evidence. God knows your limits, and the love that is really there, and what his Son has done for you.
question: >-
  What one need have you seen lately that is within your means?
prayer: >-
  God, you are greater than my guilt. Keep my heart from clicking shut today, and show me one useful thing to do. Amen.
further: James 2:14-17
