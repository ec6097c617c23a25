slug: whose-fault-was-it
theme: Jesus the healer
title: Whose fault was it?
passage: John 9:1-7
context: >-
  Many people assumed that a disability must be a punishment for something. Jesus' disciples put the usual question.
body: |-
  The man is blind, but there is nothing wrong with his hearing. He sits there while a group of strangers stop in front of him and discuss whose sin he is. No doubt he has heard it before. His parents will have been asking themselves the same thing since the week he was born.

  We still do it, in updated language. On hearing of an illness we want to know whether the person smoked, or left it too late, or had been under stress. It passes for concern, and it is mostly self-defence. If there is a reason, and the reason does not apply to me, then I am safe.

  Jesus rejects both of the suspects on offer. Nor does he give a different account of the cause. The disciples are looking backwards, for someone to blame, and he turns them to face forwards, to what God may now do. Then he says that the daylight is short, and gets down on the ground. John has told us that Jesus saw "a man". The others had seen a topic.

  He makes mud, as God did in Eden, and sends the man off to wash, still in the dark, on the word of someone he has never seen. If you have been going over and over what you did to deserve your trouble, hear the first word of Jesus' answer. It is "Neither".
question: >-
  Where are you hunting for blame when you could be asking what can be done?
prayer: >-
  Light of the world, free me from needing to explain suffering. Show me the work that is in front of me. Amen.
further: John 9:24-38
