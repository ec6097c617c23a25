slug: an-easy-yoke
theme: Rest
title: An easy yoke
passage: Matthew 11:28-30
context: >-
  Jesus is speaking to ordinary people in Galilee. A yoke is the wooden bar laid across an animal's neck for pulling, and was a common picture for a teacher's way of life.
body: |-
  To people who are worn out, Jesus offers a piece of farm equipment. A bed would seem more to the point.

  But there is a tiredness that bed does not reach. You can come back from a holiday and feel it settle on you again before you have unpacked. It comes from what you are harnessed to: the need to be thought well of, or to make up for something, or to satisfy a voice that has never once said that will do. Everybody is pulling for someone. Jesus proposes a change of master.

  The reason he gives is his own character. "I am meek and lowly in heart". It is rare for him to describe himself like this, and out of all he could have said, he tells us that he is not harsh and does not look down on people. How heavy a job feels depends enormously on whom you are doing it for. The same day's work is one thing under a person who is waiting for your mistakes and another beside a person who likes you.

  For he does ask a lot; this is the teacher who says to love your enemies. "Easy" has the sense of kind, good to wear. A well-made yoke spreads the load and does not rub the neck raw. If your religion is leaving sores, it is fair to ask who made it, because it may not be his.

  The only qualification he mentions is being tired. You do not have to get your strength back first and come when you are more presentable.
question: >-
  Whose demands are you really trying to meet when you cannot stop?
prayer: >-
  Jesus, I am coming as I am, which is tired. Lift off what you never put on me, and teach me your pace. Amen.
further: Jeremiah 6:16
