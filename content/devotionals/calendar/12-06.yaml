slug: a-house-for-david
theme: "Advent: the promise"
title: A house for David
passage: 2 Samuel 7:8-16
context: >-
  Settled in his palace, David has proposed to build God a temple. The prophet Nathan brings the reply.
body: |-
  It was a generous idea, and the answer is no. David had felt awkward about living in cedar while the ark stood in a tent, and he wanted to do something for God. The message that comes back is almost entirely a list of what God has done for him. I took you from the sheep, I was with you, I will give you rest.

  Then comes a play on words. David had offered to build a house, meaning a building. God will make David a house, meaning a family, and its throne will last for ever. The man who came with a gift is sent away with a far larger one.

  The promise is realistic about his descendants. They will do wrong and be corrected, but God's mercy will not be withdrawn. It had to survive some dreadful kings, and then nearly six centuries with no king at all. By the time it was kept, one heir of the royal line was working as a carpenter.

  Many of us are more comfortable as givers, especially in December. It keeps us in charge. But with God the order never changes, and we are always on the receiving end first. David's response was to go in and sit down before the Lord. Among all that you are planning to do for others this month, leave room to do that.
question: >-
  Do you find it harder to give to God or to receive from him?
prayer: >-
  Lord, you have brought me all this way. Quiet my plans for long enough that I can receive your promise. Amen.
further: Luke 1:30-33
