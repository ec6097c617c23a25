slug: comfort-my-people
theme: "Advent: prepare the way"
title: Comfort my people
passage: Isaiah 40:1-11
context: >-
  After many chapters of warning, the book of Isaiah turns to speak to a people in exile.
body: |-
  It is said twice, the way you would say it to a child who has been crying for a long time. And tucked into the command are two words that the exiles thought they had forfeited. He calls them my people, and himself your God. After all that has happened, the relationship is still there.

  The messengers are told to speak "comfortably", which in Hebrew is to speak to the heart. The news is that the hard service is over and the guilt is pardoned. Some people go on serving a sentence long after they have been released, and have to be told more than once.

  Then a voice calls for roadworks. We might assume that the highway is for the exiles to find their way back to God, but it is "a highway for our God". He is the one who is travelling, across the whole width of the desert, to fetch them. Valleys are filled and hills are cut through, as they would be for a royal visit.

  Preparing for him is therefore a matter of clearing the way for someone already on his way. There may be a low place in you that needs raising, a conviction that you are not worth the journey. There may be a height that needs to come down. Either can be an obstacle, and neither has put him off.
question: >-
  Which needs attention in you, a valley or a hill?
prayer: >-
  God of comfort, speak to my heart until I believe that I am pardoned, and come to me by a straight road. Amen.
further: Mark 1:1-4
