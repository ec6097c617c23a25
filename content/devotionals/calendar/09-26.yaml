slug: windows-open
theme: Far from home
title: Windows open
passage: Daniel 6:6-11
context: >-
  Daniel, an exile who has risen high in government, is now an old man. Jealous colleagues can find nothing against him except his religion.
body: |-
  The plot depends entirely on his being predictable. His enemies have been through his accounts and found nothing, and so they build a trap out of the one thing that they can count on. They know where he will be, and at what times. It is a considerable compliment.

  The law did not require him to bow to anything. He had only to leave off praying for a month, or to do it silently in bed. He might have closed the shutters. On the other hand, he does not go and kneel on the palace steps to make a point. He goes home and does "as he did aforetime". The windows were open already.

  We imagine that in a crisis we would rise to the occasion. More often we just carry on with whatever we have been doing. Daniel's courage had been laid down in thin layers, three times a day for sixty years or more, on thousands of occasions when nothing was at stake and he may not have felt like it. By now it would have taken an effort to stop. Those windows faced a city that he had not seen since boyhood, and they had kept him from forgetting who he was.

  One more thing is easily missed. With the ink dry and the lions waiting, he "gave thanks". That was part of the habit too. The small, dull regularity that you are attempting now is building something.
question: >-
  What do you do so regularly that people could set a trap by it?
prayer: >-
  God of Daniel, meet me at the usual time, on the days when it seems to matter little. Make me steady. Amen.
further: Daniel 6:16-23
