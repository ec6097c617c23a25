slug: little-bethlehem
theme: "Advent: the promise"
title: Little Bethlehem
passage: Micah 5:2-5
context: >-
  While the capital is under siege, Micah turns his attention to a village a few miles south.
body: |-
  Bethlehem was too small to be mentioned in the Hebrew list of Judah's towns in the book of Joshua. It had produced one famous son, and he had been the youngest of eight, left out with the sheep when the prophet called. Since then the action had all been in Jerusalem. Micah says that God is going back to the village to start again.

  He seems to have a settled liking for such places. It would be a mistake to suppose that he puts up with smallness for want of anything better. He has the whole earth to choose from, and one whose origins are "from of old, from everlasting" is given this address.

  The ruler will do the local job. He will stand and feed his flock, staying on his feet so that they can lie down. As a result, Micah says, they will abide, which to people facing deportation meant simply being able to stay at home. He will himself be their peace.

  Centuries later the scholars of Jerusalem quoted this verse correctly to Herod, and none of them is said to have walked the few miles to look. It is easy to know that God works in unimportant places and still to watch only the important ones. Your own street, or your congregation of twenty, is the kind of place he has used before.
question: >-
  Which small place or person have you been overlooking?
prayer: >-
  Shepherd from Bethlehem, come to the unnoticed parts of my life, and be my peace there. Amen.
further: Matthew 2:1-6
