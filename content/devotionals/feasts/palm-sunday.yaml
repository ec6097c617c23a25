slug: a-king-on-a-borrowed-colt
daysFromEaster: -7
theme: Holy Week
title: A king on a borrowed colt
passage: Luke 19:32-42
context: >-
  Holy Week recalls the last days before Jesus' death. It begins as he rides into Jerusalem with the crowds arriving for the Passover festival.
body: |-
  For a royal procession, it is thinly equipped. The animal belongs to someone else, who comes out to ask why it is being untied. The saddle is a heap of coats. Luke does not even mention palms, only more coats, laid in the dirt by people who may have owned just the one.

  They know what they are looking at, though. The prophet Zechariah had promised a king who would come on a young donkey and do away with the war horses. So they shout themselves hoarse, and when Jesus is asked to restore order he refuses. They are right to sing. If they stopped, the stones would have to take over.

  Then the road tips down the Mount of Olives, the whole city comes into view, and the man at the centre of the celebration begins to cry.

  The crowd has been singing about "peace in heaven". He is thinking about peace in those streets, and how it is going to be missed. He can see the siege that will come, and the children inside the walls. Within days this city will be the place of his execution, and his tears are for what will happen to it.

  You may come to this week ready to sing, or too heavy with the state of the world to manage a note. There is a place on that hillside for either. The king accepted the praise with a wet face, and the colt kept walking downhill.
question: >-
  What place or person would you weep over, if you let yourself look?
prayer: >-
  Jesus, humble King, I lay down what I have on your road. Let me stay near you this week, when the singing stops as well. Amen.
further: Zechariah 9:9-10
