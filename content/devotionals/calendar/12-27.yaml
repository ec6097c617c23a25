slug: the-fullness-of-time
theme: Christmas
title: The fullness of time
passage: Galatians 4:4-7
context: >-
  Paul explains to the Galatians why they need not earn a place in God's household.
body: |-
  This is probably the earliest mention of Christmas that we have, written before any of the Gospels. It gives no names or places, only that the time was full, and God sent his Son, born of a woman. Paul's interest is in what it was for, and his answer is adoption.

  In the Roman world a man might buy a slave's freedom, and that would be generous. He might also, far more rarely, make him his heir. Paul says that God has done both. The word son is used of women and men alike here, because it was sons who inherited.

  But adopted children can take a long while to believe it. They may hide food, or behave with anxious perfection, in case they are sent back. So there is a second sending. Having sent his Son into the world to make it true, God sends the Spirit into our hearts to make it felt, "crying, Abba, Father". That was Jesus' own word in prayer, and we are given the use of it.

  A servant and a child may do the same chores in the same kitchen. The difference appears when one of them breaks something. The servant wonders about his position, and the child goes to find her father. As this year ends, with its share of breakages, notice which of the two you do.
question: >-
  Do you approach God more as an employee or as a child?
prayer: >-
  Abba, Father, you sent your Son to make me yours. Teach me to feel at home with you. Amen.
further: Romans 8:14-17
