slug: the-dayspring-from-on-high
theme: "Advent: God with us"
title: The dayspring from on high
passage: Luke 1:68-79
context: >-
  With his eight-day-old son before him, Zechariah speaks after months of silence.
body: |-
  A new father might be excused for talking about his own baby. Zechariah gets through eight verses before he mentions him. His mind is on another child, not yet born, and on promises as old as Abraham that are coming due at last.

  He is clear about what rescue is for. It is so that we "might serve him without fear". He had spent his life in God's service, in an occupied country and with a private sorrow, and he knows how much of religion can be anxiety. He looks forward to people who will worship with their shoulders relaxed, because they know that their sins are forgiven.

  Then he does look down, and says, "And thou, child". The boy's work will be to go ahead and tell people so.

  The last picture is of travellers overtaken by night. They have lost the path, and have done the only sensible thing, which is to sit down where they are, since any step might be over an edge. The "dayspring" is the dawn. It does not carry them home, but it lets them see where to put their feet. In the northern half of the world these are the longest nights of the year. If you have come to a halt in the dark, the light is on its way to you, and what sends it is tender mercy.
question: >-
  How would you serve God differently if you were not afraid?
prayer: >-
  Dawn from on high, find me where I sit, and guide my feet into the way of peace. Amen.
further: Malachi 4:2
