slug: talking-to-your-own-soul
theme: Honest sorrow
title: Talking to your own soul
passage: Psalm 42:1-8
context: >-
  The singer is stranded in the far north, near the source of the river Jordan, a long way from the temple in Jerusalem. A hart is a deer.
body: |-
  The deer in this psalm often appears on calendars, sipping from a woodland pool. But the point is that there is no pool. The animal has come to the stream bed and found it dry, and its sides are heaving. This is a poem about wanting God and not being able to find him.

  The writer has the signs we would now associate with depression. He cries day and night, and tears have replaced his meals. Happy memories make it worse; he used to be in the thick of the crowd on festival days, singing. When water finally does appear in the poem, it is a torrent going over his head.

  In the middle of this he does something curious. He turns and addresses himself. "Why art thou cast down, O my soul?" Until now the misery has done all the talking. Now another part of him draws up a chair, as you would for a friend, and asks what the matter is. It does not say pull yourself together. It says, "hope thou in God: for I shall yet praise him". The most important word is "yet". Today's feeling is real, and it is not a forecast.

  Does it work? The very next verse begins, "O my God, my soul is cast down within me". He will need the same little speech again at the end of the psalm, and once more in the next. It is a handrail, and he is still on the stairs.

  If your own low mood has lasted for weeks, tell a doctor or someone you trust, as well as God. And take note that this man thinks he has lost touch with God, while every line he writes is aching for him.
question: >-
  What would you say to yourself today if you spoke as a kind friend would?
prayer: >-
  Living God, I miss you. When I cannot feel anything but the thirst, keep me company in the night, and bring me round to praise again. Amen.
further: Psalm 43
