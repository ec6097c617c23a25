slug: mustard-seed-and-yeast
theme: Stories Jesus told
title: Mustard seed and yeast
passage: Matthew 13:31-33
context: >-
  The kingdom of heaven is Jesus' name for God's rule coming into the world. Leaven is a piece of old dough that makes a new batch rise.
body: |-
  People waiting for God's kingdom had a picture ready. The prophets had compared great empires to cedars, with the birds of every nation nesting in them. Jesus keeps the birds and changes the plant. Mustard is a leggy garden shrub, grown from a seed that you could lose under a fingernail. His hearers may have wondered whether he was joking.

  Then he goes indoors. A woman is working leaven into "three measures of meal", which is a huge amount of flour, enough to feed a village. The verb is odd: she "hid" it. Once it is in, you could search the whole trough and never get it back. For some hours there is nothing at all to see. You only know where it went because everything has begun to lift.

  In both stories the small thing has to vanish before it works. One goes under the soil and one into the dough. Jesus said this while his entire movement consisted of a few fishermen and some women who paid the bills, and he was on his way to being buried himself.

  Much of what is done for God looks like that. You read to a child, keep a promise, pray for someone who will never know. It disappears into the day without a trace. According to Jesus, that is what leaven is supposed to do.
question: >-
  Which small faithful thing are you tempted to stop because you cannot see it working?
prayer: >-
  Father, I like results that I can measure. Help me to trust what you are doing out of sight. Amen.
further: Zechariah 4:6-10
