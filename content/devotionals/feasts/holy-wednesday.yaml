slug: is-it-i
daysFromEaster: -4
theme: Holy Week
title: Is it I?
passage: Matthew 26:14-25
context: >-
  The chief priests want to arrest Jesus away from the crowds. One of his twelve closest followers offers to help, then joins the rest for the Passover meal.
body: |-
  Nobody looks at Judas. Jesus announces that there is a traitor at the table, and you would expect eleven heads to turn the same way. But he has walked the same roads as they have and been sent out on the same missions. He looks like a disciple because he has been one.

  So each man examines the only heart he has access to. "Lord, is it I?" It may be the wisest thing the disciples ever say. Later tonight they will all be swearing that they would die first, and then they will all run. For this one moment they know that they are capable of it.

  Judas asks too, with the deal already made. He changes one word, saying "Master", meaning teacher, where the others said "Lord". Matthew never explains what went wrong in him. We are shown only a question about price, and then a man watching for his opportunity while carrying on as normal.

  Jesus' warning is terrible, and it is spoken while there is still time to heed it. He could name the man and let Peter deal with him. Instead he goes on sharing the dish. When Judas comes to the garden with an armed crowd, Jesus will call him "Friend".

  It is easier to spend this day wondering how anyone could do such a thing than to ask the disciples' question. But they put it to Jesus, and he, knowing every answer, went on to hand them the bread.
question: >-
  Where are you carrying on as normal while something in you pulls away from him?
prayer: >-
  Lord, you know what I am capable of better than I do. Tell me the truth while I can still turn round, and keep me at your table. Amen.
further: Psalm 41
