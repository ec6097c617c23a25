slug: before-the-sun-goes-down
theme: The words we speak
title: Before the sun goes down
passage: Ephesians 4:25-32
context: >-
  Paul is spelling out what a new life in Christ looks like among other people. Edifying means building up.
body: |-
  Paul allows anger and gives it a curfew. There are things that ought to make us angry, and pretending otherwise would break his first rule, about telling the truth. But anger does not keep. Left overnight, again and again, it turns into the things he lists further down: bitterness, shouting, running people down, and at last a settled wish to see them hurt.

  The line about sunset is no order to thrash everything out at midnight, when both of you are exhausted. Some matters take months. It means that you do not tuck the grievance in and feed it. Sometimes all that can be said by evening is that you are still upset, you still love them, and you will talk tomorrow.

  There is a pattern in these instructions. Paul is never content with stopping something. The thief is to get a job so that he can give things away, and the same hands are put to the opposite use. Likewise it is too little for a mouth to give up being foul. It is to "minister grace unto the hearers". Grace is what God gives, and Paul thinks that it can be passed along in an ordinary remark.

  Right in the middle he mentions that the Spirit can be grieved. You can only grieve someone who loves you. The way we speak to each other at home is overheard by a guest who minds.
question: >-
  Is there an anger that you have been keeping overnight for a long time?
prayer: >-
  Holy Spirit, I am sorry for what you have had to listen to. Give me something to say today that builds. Amen.
further: Psalm 4
