slug: the-doorkeepers-job
theme: "Advent: keeping watch"
title: The doorkeeper's job
passage: Mark 13:32-37
context: >-
  On the Mount of Olives, days before his death, Jesus answers a question about when the end will come.
body: |-
  The disciples wanted a date, and Jesus tells them that he does not have it himself. The angels do not know, and neither does the Son. That ought to have discouraged the long line of people who have since worked it out, and you may safely ignore the next one.

  In place of a timetable he gives a household. The owner has gone abroad, leaving "to every man his work". Being ready for his return does not involve standing at the window all day. The cook is ready if she is cooking. The doorkeeper is ready if he is at the door and awake.

  Sleep, in this story, is what happens when we stop expecting anyone. The house begins to feel like our own, the other servants become a nuisance, and the days run together. It is seldom a rebellion, only a sort of drowsiness.

  Jesus names four watches of the night: evening, midnight, cockcrow and morning. Within the week those hours would bring a supper, an arrest, a denial and a trial, and these same friends would doze through his agony. He came back to them nonetheless. So the one we are told to watch for is someone who has already forgiven sleepers, and whose step we should be glad to hear. Do today's task as if he might walk in on it.
question: >-
  What is the work that has been left in your hands?
prayer: >-
  Master of the house, wake me where I have grown drowsy, and let me be glad at your coming. Amen.
further: Luke 12:35-38
