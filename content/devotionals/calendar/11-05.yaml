slug: swords-into-ploughshares
theme: Making peace
title: Swords into ploughshares
passage: Micah 4:1-5
context: >-
  Micah has just warned that Jerusalem will be ploughed like a field. Now he looks further ahead.
body: |-
  Iron was scarce in Micah's world, and a village had only so much of it. When war came, the farm tools went to the smith and came back as weapons, and the fields went untended. Everyone listening had seen the metal travel in that direction. The prophet sees it going back.

  The swords are not simply thrown away. The same material, with a good deal of hammering, becomes something that feeds people. And the nations do this themselves, for a reason: they have found a judge they can trust. Their disputes are heard and settled fairly, so the weapons have no further use. Micah has no notion of a peace that leaves wrongs unaddressed.

  He speaks of war as something learned, a subject that each generation teaches the next. One day that school will close, because people have gone up the hill to study something else, saying, "he will teach us of his ways".

  We are plainly not there, and it is God who will bring the day. But those who expect it can begin at their own forge. You have abilities that you have used for fighting, such as a quick tongue, a long memory, or a nose for another person's weak point. Each could be reshaped. The one who sees exactly where someone is vulnerable could be very good at caring for them.
question: >-
  Which of your weapons could be made into a tool?
prayer: >-
  Judge of the nations, bring the day when war is no longer taught, and begin the reshaping in me. Amen.
further: Psalm 46:8-11
