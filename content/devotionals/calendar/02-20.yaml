slug: seven-days-on-the-ground
theme: Honest sorrow
title: Seven days on the ground
passage: Job 2:11-13
context: >-
  Job, a good man, has lost his children, his wealth and his health in quick succession. He is sitting among the ashes when three friends arrive.
body: |-
  Job's comforters have become a byword for saying the wrong thing, and they will earn it. But for one week they are among the best friends in the Bible.

  They hear, and they come. It takes arranging, since they live in different places; they "made an appointment together". When they catch sight of him he is so changed that they do not recognise him, and they do not put on bright faces. They cry. Then they get down on the ground, in the dirt where he is, and for seven days "none spake a word unto him". Jewish mourners still keep seven days at home, and the custom is for visitors to let the bereaved person speak first.

  Many of us stay away from grieving people because we do not know what to say. We start a message and delete it. Weeks pass, and then we are ashamed, and cross the street. It may help to know that there is nothing to say, and that the grieving person is well aware of it. They are not waiting for someone to come up with the right sentence.

  The friends go wrong when Job finally speaks, and curses the day he was born. They can bear his silence but they cannot bear his anger, and they begin to explain. Surely there is a reason; surely he must have done something. Explanations are often for the comfort of the visitor, who needs to believe that this could not happen to just anyone. At the end of the book God tells them that they were wrong.

  What they got right needs no training. It consists of turning up, sitting lower than is comfortable, and staying longer than you can think of things to say.
question: >-
  Is there someone you have avoided because you did not know what to say?
prayer: >-
  God of comfort, give me the courage to go and the sense to be silent. When it is my turn on the ground, send someone to sit with me. Amen.
further: Job 16:1-5
