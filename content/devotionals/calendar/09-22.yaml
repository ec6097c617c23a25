slug: known-from-childhood
theme: A word to live by
title: Known from childhood
passage: 2 Timothy 3:14-17
context: >-
  Paul, near the end of his life, urges Timothy to hold on to what he was taught. Inspiration means God's breathing, and throughly furnished means fully equipped.
body: |-
  Paul gives two reasons for trusting the Scriptures, and the first is surprising. It is "knowing of whom thou hast learned them". Timothy had them from his mother and grandmother, and he had seen what sort of women they made. Most of us first believed the Bible because of someone in whom it had plainly worked. That is quite good evidence.

  The second reason is that it is breathed by God. Christians explain this in different ways, but the picture goes back to Eden, where God breathed into clay and it lived. These are human writings, with their authors' tempers and turns of phrase, and there is a breath in them that is still warm.

  What Paul dwells on, though, is what the book is for. It makes us "wise unto salvation", by leading us to Christ. It teaches, it tells us when we are wrong, it sets us straight and it trains us. Two of those four are uncomfortable. If your Bible never disagrees with you, you may be reading only the parts that you underlined last time.

  And the end of it all is "good works". He does not say that Timothy will be equipped to win arguments. The word suggests a boat fitted out for a voyage. However long you have known these pages, since childhood or since last week, the test is whether somebody is better off for your having read them.
question: >-
  When did the Bible last change your mind about something?
prayer: >-
  Breath of God, thank you for those who taught me. Correct me as I read, and fit me out to do some good. Amen.
further: Psalm 19:7-11
