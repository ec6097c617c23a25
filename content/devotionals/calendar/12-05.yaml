slug: a-shoot-from-the-stump
theme: "Advent: the promise"
title: A shoot from the stump
passage: Isaiah 11:1-9
context: >-
  Isaiah has pictured the kingdoms of his day as a forest being felled, and David's line will fall too.
body: |-
  A stump is what remains when the matter is closed. Isaiah does not even call this one by the name of David. He goes back to Jesse, the Bethlehem farmer, as if the whole royal history had been cut away and the family were nobodies again.

  Anyone who has tried to get rid of an olive or a willow knows what happens next. The roots have not heard the news. One spring there is a green whip growing out of the side of the dead wood.

  The ruler who comes in this way is described chiefly by how he listens to a case. He "shall not judge after the sight of his eyes", nor go by hearsay. That is good news for the poor, who tend to lose whenever appearances count. They cannot afford the suit or the advocate. Here at last is a judge who sees what really happened, and on whom the Spirit of God rests without coming and going.

  It is good news for you too, if you have been misjudged, though it means that he will not be taken in by your better appearances either. And it may change how you regard the stumps in your own life. Something has been cut down, and will never be the tree it was. Still, go and look at it now and then, low down, near the root.
question: >-
  What have you written off that may still be alive at the root?
prayer: >-
  Lord Jesus, you see truly and judge fairly. Bring new growth where I can see only an ending. Amen.
further: Romans 15:12-13
