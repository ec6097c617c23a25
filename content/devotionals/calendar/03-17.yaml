slug: two-houses-one-storm
theme: Following Jesus
title: Two houses, one storm
passage: Matthew 7:24-29
context: >-
  These are the closing words of the Sermon on the Mount, Jesus' longest piece of teaching in Matthew, about anger, honesty, enemies, prayer and money.
body: |-
  Both builders heard the sermon. That is easy to miss if you learned this story as a song with actions. The foolish man was there on the hillside with everyone else, and may have thought it the finest thing he had ever listened to. He differs from his neighbour by a single word: he "doeth them not".

  Both get the same weather, too. Jesus repeats the forecast exactly, rain and floods and wind. He makes no offer of a sheltered site to people who obey him. And until the storm comes, you could walk past the two houses without seeing any difference, except that one was probably finished sooner.

  The risk for anyone who reads the Bible daily is that being moved feels so much like being changed. We read about loving enemies, something in us says yes, and we close the page with a sense of having done it. Matthew reports that the crowds were astonished. He leaves open what they did when they got home.

  The sayings Jesus has in mind are mostly quite small and practical. Go and make it up with your brother. Say yes when you mean yes. Give some money away and tell no one. Ask your Father for what you need. Each time you do one, you put a little weight on Jesus and discover that he holds.

  Nobody will admire this work, since foundations are underground. But it is very hard to dig them in the rain, and today may be dry.
question: >-
  Which saying of Jesus do you warmly agree with and never do?
prayer: >-
  Lord, I have heard a great deal. Help me to act on one thing before tonight, and be the rock beneath me when the water rises. Amen.
further: James 1:22-25
