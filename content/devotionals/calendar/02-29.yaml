slug: a-day-to-number
theme: Coming home
title: A day to number
passage: Psalm 90:12-17
context: >-
  This psalm, headed as a prayer of Moses, sets the shortness of human life beside the God who has always been there. Here are its closing requests.
body: |-
  Today exists because of careful counting. The earth takes nearly a quarter of a day longer than our calendar allows to go round the sun, and every four years or so we gather up the scraps and make a date out of them. We are good at numbering days in that sense.

  The psalm thinks there is another sense, in which we need lessons. "So teach us to number our days". Everyone knows that life is limited, and almost no one believes it on an ordinary morning. We treat time as if it came out of a tap. There will always be another chance to visit, or to make it up with a sister.

  Counting could make a person frantic, determined to squeeze something out of every minute. Here it leads to wisdom, and the first wise thing the psalmist does is to ask for love. "O satisfy us early with thy mercy". Early means in the morning. If the days are few, he does not want to spend each one hunting for something to make it feel like enough. He would like to be full before he starts.

  He is honest that some years have been bad, and boldly asks for as much gladness as there has been grief. Then he looks at his work. Earlier he compared people to grass, fresh at dawn and dry by evening, so you might expect him to conclude that nothing we do matters. He asks God to make it last, and asks twice: "the work of our hands establish thou it."

  We often say what we would do if only we had an extra day. This one is as much a gift as the others, and a little easier to recognise as one.
question: >-
  What have you been saving for a day when you have more time?
prayer: >-
  Everlasting God, you are our home in every generation. Fill me with your love at the start of this day, and let something I do in it last. Amen.
further: Psalm 39:4-7
