slug: good-tidings-of-great-joy
theme: Christmas
title: Good tidings of great joy
passage: Luke 2:8-19
context: >-
  On the night Jesus is born, the news goes first to some men at work outside the town.
body: |-
  All the splendour that was missing from the birth turns up in a field. The sky is full of it, and the audience is a few labourers on the night shift, who had not been praying or expecting anything. They are terrified, and so the first words of the Christmas message are "Fear not".

  The joy is for all people, the angel says, but he puts it more personally than that: "unto you is born". A birth is normally announced as being to the parents. This baby has been born to the shepherds. You may put your own name there as well.

  The sign they are given is a feeding trough. Had it been a palace they would never have gone, for they would not have been let in, smelling as they did. But they knew their way round a manger. The Saviour had been put where they could reach him, and they ran.

  Afterwards there are two responses. The shepherds tell everybody, and Mary says nothing and ponders. Your day may be loud or very quiet, by choice or otherwise, and there is a place at the manger for both. The news does not depend on the day's going well. It was true before you woke, and it will be true when the plates are washed: a Saviour has been born, and he is yours.
question: >-
  What does it mean to you that he was born to you?
prayer: >-
  Glory to you, God, in the highest. Thank you for Jesus. Let your peace rest on me and on all I love. Amen.
further: Titus 3:4-7
