slug: only-say-the-word
theme: Jesus the healer
title: Only say the word
passage: Luke 7:2-10
context: >-
  A centurion was an army officer, and this one was not Jewish. Instantly here means earnestly.
body: |-
  Two opinions of this man are delivered to Jesus on the same road. The town's elders say that "he was worthy", and they have evidence, since he paid for their synagogue. A little further on, his friends arrive with his own view: "I am not worthy". Both are sincere. But he does not want his request to rest on the building. He would sooner rest it on who Jesus is.

  He has worked that out from his job. He gives an order, and something happens in a place where he is not standing. And he knows why: it is because he is "under authority" himself, with the whole empire behind his voice. He has heard about Jesus and recognised the arrangement. Here is someone so entirely under God that sickness has to do as it is told. There is no need for a visit.

  Luke says that Jesus "marvelled". The Gospels very seldom say that of him, and here the cause is a foreign soldier reasoning from the barracks. The two of them never even meet.

  That makes the centurion a good companion for us, who have not seen Jesus either and must send our messages from a distance. Your own work may have taught you something about God that the scholars have missed. And when you pray for somebody far away, the miles are no more of an obstacle than they were then.
question: >-
  What has your daily work taught you about how God might act?
prayer: >-
  Lord, I do not ask because I deserve it. Only speak, for the person I am worried about. Amen.
further: Psalm 107:17-22
