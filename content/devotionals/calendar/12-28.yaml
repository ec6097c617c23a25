slug: rachel-weeping
theme: Christmas
title: Rachel weeping
passage: Matthew 2:13-18
context: >-
  The wise men have gone home without reporting to Herod, and he acts to remove a rival.
body: |-
  This part is left out of the nativity play. Within a few verses of the gold and frankincense, soldiers are going from house to house, and a young family is on the road at night with what it can carry. Jesus' earliest years were spent as a refugee, dependent on whether foreigners would be kind.

  The other families had no dream to warn them. We want to know why, and Matthew does not say. He is careful in his wording, though. Elsewhere things happen in order that a prophecy might be fulfilled; here he will only say that it was. The killing is Herod's doing, and he will not call it God's purpose.

  What he gives us is Rachel, the ancestral mother, weeping for her children. She "would not be comforted", and no one in the passage tries to make her. Scripture lets her refusal stand, in the middle of the Christmas story. If you have lost a child, or find this season unbearable for another reason, you have a place in it just as you are.

  The boy who escaped did not escape for long. He came back, and another ruler's soldiers did their work, while his own mother watched. He had come into the world as it really is. In Jeremiah, the next thing God says to Rachel is that her children will come home.
question: >-
  Whose grief can you keep company with, without trying to end it?
prayer: >-
  God, hear every parent who weeps today. Shelter those who flee, and stop the hands of the violent. Amen.
further: Jeremiah 31:15-17
