slug: a-grain-of-wheat
theme: The road to the cross
title: A grain of wheat
passage: John 12:20-26
context: >-
  It is the last week of Jesus' life. Some Greeks, foreigners drawn to Israel's God, are in Jerusalem for Passover. A corn of wheat is a single grain.
body: |-
  We never find out whether the Greeks got their meeting. They ask politely, Philip consults Andrew, the two of them go to Jesus, and he starts talking about seeds.

  But he is answering them. People from the wider world have begun to ask for him, and he takes it as the signal that his time has come. As things stand, he can be seen by as many as can fit into a courtyard. If he is to be there for Greeks, and for people in lands nobody present has heard of, he will have to go into the ground.

  A grain of wheat keeps very well. Put it in a dry jar and it will stay whole and golden for years. Jesus names just one drawback: "it abideth alone". He might have said that it stays small or useless. He says that it stays by itself.

  That is what he means about loving your life and losing it. To hate your life, in his way of speaking, has nothing to do with despising yourself or wanting to die. It is to stop making your own preservation the main thing. You can arrange matters so that no one interrupts your evenings, borrows your money or gets near enough to disappoint you, and the arrangement will work. It will be very still in the jar.

  He does not pretend that the alternative is painless. His next words are, "Now is my soul troubled". He went ahead, and everyone who has come to see him since is part of the crop.
question: >-
  What are you keeping so safe that nothing can come of it?
prayer: >-
  Jesus, I too would like to see you. Thank you for falling into the earth for us. Give me courage to spend some of my life today. Amen.
further: John 12:27-33
