slug: loved-before-the-work-began
theme: Meeting Jesus
title: Loved before the work began
passage: Mark 1:9-13
context: >-
  John the Baptist has been calling people to turn from their sins and be washed in the river Jordan. This is the first time Jesus appears in Mark's account of his life.
body: |-
  At this point in Mark's Gospel, Jesus has healed no one. He has no followers and has not spoken a line. He has come from a small town where he worked with his hands, and taken his turn in a river full of people confessing their sins, though he had none of his own to confess.

  This is the moment the Father chooses to say, "Thou art my beloved Son, in whom I am well pleased."

  We would have saved it for the end. Praise, in our experience, comes after the exam or at the retirement party, once the results are in. Here it comes before the first day's work. Everything Jesus goes on to do, the long days with crowds and the walk to Jerusalem, is done by someone who has already heard it.

  The next verse is a jolt. With his hair still wet, he is driven into the desert, by the same Spirit who has just come down like a dove. There are forty days of temptation and wild animals. Mark sees no contradiction. The beloved Son is no less beloved in verse 13 than in verse 11, and a hard month is poor evidence of what God thinks of anyone.

  Jesus is God's Son in a way that no one else is. But the New Testament says he came to bring us into the family, so that the love resting on him would rest on us as well. That is something you could hear at the start of a day, before you have got anything done.
question: >-
  What do you feel you must achieve before God could be pleased with you?
prayer: >-
  Father, let me begin from your love today instead of working towards it. If the way leads through a desert, help me remember what you said at the river. Amen.
further: Isaiah 42:1-4
