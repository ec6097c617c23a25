slug: walk-and-not-faint
theme: Keeping going
title: Walk and not faint
passage: Isaiah 40:27-31
context: >-
  The prophet speaks to exiles in Babylon who have concluded that God has lost sight of them.
body: |-
  The order seems to be backwards. First they fly, then they run, and finally they walk. A speechwriter would have built up to the eagles. But anyone who has been through a long trouble will recognise that the climax is in the right place, since the hardest thing is to go on putting one foot down after another when nothing is changing.

  The exiles had not stopped believing that God existed. Their complaint was that their case had slipped to the bottom of his pile: "My way is hid from the LORD". Tired people easily suppose that God is tired too, at least of them.

  The reply is that he does not wear out, and that what he does with his endless strength is give it away. The qualification for receiving it is to have none. Even the young and fit reach their limit, so exhaustion is no special disgrace of yours.

  To wait on the Lord is to keep looking in his direction, expecting something, when you might have turned elsewhere. It sits perfectly well with going to bed early or seeing a doctor. The strength tends to be issued a day at a time, and it may not feel like soaring. If you get to this evening having done the next thing and not given up, that was the promise being kept.
question: >-
  Do you need strength today to fly, to run or simply to walk?
prayer: >-
  Everlasting God, you are not weary of me. Give me enough strength for the steps of this day. Amen.
further: Matthew 11:28-30
