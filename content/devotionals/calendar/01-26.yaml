slug: when-the-words-run-out
theme: Learning to pray
title: When the words run out
passage: Romans 8:26-28
context: >-
  Paul is writing to Christians in Rome about living with suffering while they wait for God to renew the world. Intercession means praying on someone else's behalf.
body: |-
  "We know not what we should pray for as we ought." That is an apostle speaking, one of the church's first leaders, and he includes himself.

  You will know the kind of situation. Someone very old is very ill, and you cannot tell whether to ask for more time or an easy end. A friend's marriage is in such a tangle that you do not know what mending would look like. Or you are just too tired to form a sentence. You sit down to pray, and all that comes is a long breath out.

  Paul has been listening to that sound all through this part of his letter. Creation groans, he says, like a woman in labour. We groan as we wait. And then, astonishingly, he uses the same word of God. The Spirit prays for us "with groanings which cannot be uttered". We might have expected the Spirit to supply the eloquence we lack. He comes down to where we are and shares the wordlessness, and the Father understands him perfectly.

  So the time when you sat on the edge of the bed and could not pray may have been full of prayer.

  It is only after this that Paul says "all things work together for good". The verse is often handed to people too early and by itself. He does not call all things good, and the good he has in mind, as he goes on to say, is that we will be made like Christ and share his glory. We do not know what to ask; we do know where God is taking us. Paul holds both in the space of three verses.
question: >-
  What situation has left you with no idea what to ask for?
prayer: >-
  Holy Spirit, I have no words for this. Pray in me and for me while I sit here. Amen.
further: Hebrews 7:23-25
