slug: a-lamp-for-my-feet
theme: A word to live by
title: A lamp for my feet
passage: Psalm 119:105-112
context: >-
  The longest psalm is a love poem to God's teaching, in twenty-two stanzas. Quicken means give life, and to have one's soul in one's hand is to be in danger.
body: |-
  The lamp in question was a clay saucer with a wick in it, small enough to sit in the palm. Carried low on a dark path, it showed you about one step. You would see the stone or the hole just before you reached it, and nothing at all of where you would be in an hour. To get more of the path lit, you had to move.

  People sometimes open the Bible hoping for a searchlight, which will show them whom to marry or whether to take the job. More often it shows what to do with the foot that is in the air. Tell the truth in this conversation. Pay that back. Do not be afraid tonight.

  The famous verse is usually printed alone, and so we miss what sort of night it is. The writer is "afflicted very much". His life is in his hand, where anyone could knock it out, and someone has set traps along the road. He is not reading in an armchair. He holds the lamp close because he really might tread on something.

  Yet he calls these words his "heritage", the term for a family's plot of land, and says that they make him happy. And he has "inclined" his heart to them, leaning it that way on purpose. Hearts can be leaned. It is what you are doing by reading this today.
question: >-
  What is the one step that you can already see?
prayer: >-
  Lord, I would like to see further, but this will do. Light the next yard, and give me life. Amen.
further: Psalm 119:129-136
