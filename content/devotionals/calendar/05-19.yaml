slug: the-day-of-small-things
theme: The Holy Spirit
title: The day of small things
passage: Zechariah 4:6-10
context: >-
  Back from exile, the Jews began rebuilding the temple under their governor Zerubbabel, but the work stalled for years. A plummet is a builder's plumb line.
body: |-
  For the better part of twenty years there had been a foundation and nothing on it. People walked past it on their way to other things. The older ones remembered Solomon's temple, built with a king's treasury and a vast workforce, and some of them had wept when they saw the size of this one. Zerubbabel had no army and not much money. He was the man who had started something and not finished it.

  "Not by might, nor by power, but by my spirit". This is said to someone who has no might or power anyway, and it tells him that he is not short of the essential thing.

  You might think that the Spirit would then make the building appear. What God says is that Zerubbabel's hands laid the foundation and "his hands shall also finish it". The same blistered pair. From the outside, a work of God's Spirit may look exactly like a discouraged person turning up again.

  And the rejoicing starts absurdly early. They will be glad, says verse 10, when they see the plumb line in his hand. That is a weight on a piece of string. It means only that he has gone back to the site and is checking whether the first few stones are straight. The eyes of the Lord, which range over the whole earth with all its empires, stop there.

  You may have something at that stage, three days without a drink, or four people meeting to pray. The one most likely to despise it is you. When the top stone finally went on, the shout was to be "Grace, grace".
question: >-
  What small beginning are you tempted to look down on?
prayer: >-
  Lord, what I have to show is very little. Put your Spirit into it, and send me back to the work with my piece of string. Amen.
further: Haggai 2:1-5
