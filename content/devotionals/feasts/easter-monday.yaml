slug: known-in-the-breaking-of-bread
daysFromEaster: 1
theme: Easter
title: Known in the breaking of bread
passage: Luke 24:25-35
context: >-
  On the day Jesus rose, two dejected followers are walking to Emmaus, about seven miles from Jerusalem. He has joined them unrecognised and heard why they are sad.
body: |-
  "He made as though he would have gone further." For miles the stranger has been taking them through the Scriptures, showing that suffering always lay on the road God's chosen king would travel. Now they have reached the village, and he is apparently prepared to say good night and walk on into the dusk.

  What stops him is ordinary good manners. It is late, they say; come in and have something. They have no idea who he is. They just do not like to think of a man out on the road after dark, and they have enjoyed the company more than they expected to enjoy anything today.

  At the table the guest behaves like the host. He takes their bread, blesses it, breaks it and holds it out, and they have seen those hands do that before.

  Only now do they compare notes about the afternoon. "Did not our heart burn within us"? Neither had mentioned it at the time. Much of our knowledge of Christ's company comes this way, in the past tense. We look back on a conversation, or a bleak year in which we somehow kept going, and see who was there.

  The day after a festival can feel flat, with the washing up to do and the old road to walk. Christians have gone on meeting him where these two did, in an opened Bible and broken bread. As for the pair who said it was too late to travel, they got up and did the seven miles again in the dark.
question: >-
  Looking back, where might he have been walking with you unrecognised?
prayer: >-
  Stay with me, Lord, now that the celebration is over. Open the Scriptures to me, and be known at my table. Amen.
further: Luke 24:13-24
