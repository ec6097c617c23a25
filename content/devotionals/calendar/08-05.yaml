slug: contentment-is-learned
theme: Money and enough
title: Contentment is learned
passage: Philippians 4:10-14
context: >-
  Paul is in prison, thanking friends who have sent him a gift. Careful here means concerned, and to be abased is to be brought low.
body: |-
  Verse thirteen appears on sportswear and above the desks of people who are about to take exams. In its own place it is part of a thank-you note from a cell, and the "all things" that Paul can do are listed just before it. He can be hungry. He can have plenty. He can go without, and not be destroyed. It is a promise of strength for the times when you do not win.

  He says that he has "learned" this, so it did not come with his temperament or arrive at his conversion. There were lessons, presumably including some nights when he was not content at all. That is cheering for those of us who are still in the lower classes.

  It is curious that he had to learn how to "abound" as well. We assume that we could manage that without instruction. But having plenty brings its own restlessness, and it takes skill to enjoy a good thing without at once needing it. Philosophers of his day also prized contentment, and sought it by depending on nobody. Paul has got there by depending entirely on somebody.

  And it has not made him chilly. Having explained that he could have managed without their present, he hurries to add, "ye have well done". He was all right, and he was very glad that they came. It is possible to say both.
question: >-
  Which is the harder lesson for you at present, having little or having plenty?
prayer: >-
  Christ, be my strength in the circumstances that I actually have. I am willing to be taught. Amen.
further: Philippians 4:15-20
