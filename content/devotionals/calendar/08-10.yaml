slug: sowing-in-tears
theme: Songs for the road
title: Sowing in tears
passage: Psalm 126
context: >-
  God's people have come home from exile, but life there is hard. The south is the Negev desert, whose dry stream beds fill suddenly after rain.
body: |-
  The first half is all laughter. They remember the day when the news came that they could go home, and how they walked about in a daze, and how even foreigners said that their God had been good to them. Then, with no warning, they are asking him to do it again. They had come back to ruins and bad harvests. It is possible to have had a real miracle and to need another.

  They offer God two ways of answering. One is the desert stream, bone dry in the morning and a torrent by night, with no effort from anybody. Sometimes help does come like that. The other is farming, which takes months.

  Why would a sower weep? In a hungry year, the seed is the last of the food. He is taking grain that his children could eat tonight and dropping it into the dirt. But the psalm observes that he "goeth forth" all the same. He does not wait to feel hopeful. He cries and sows at the same time, and the seed is none the worse for it. It comes up just as well as if he had been whistling.

  You may be doing that now, getting the children to school or saying your prayers with a weight on your chest. It counts. The psalm's word for what follows is "doubtless", and its last sight of you is with your arms full.
question: >-
  What are you continuing to do, in tears, that may turn out to be sowing?
prayer: >-
  Lord, you have made me laugh before. Do it again, quickly or slowly, and keep me sowing until then. Amen.
further: John 16:20-22
