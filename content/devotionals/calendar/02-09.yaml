slug: behind-the-tent-door
theme: Abraham and Sarah
title: Behind the tent door
passage: Genesis 18:9-15
context: >-
  Three mysterious visitors are eating outside Abraham's tent, and through them the Lord speaks. Sarah is about ninety, and has waited almost twenty-five years for a promised child.
body: |-
  There is a laugh that has no fun in it. It is a short breath through the nose, and it comes from people who have hoped for something month after month and have finally, with great effort, stopped. When a well-meaning visitor says that it could still happen, this is the noise they make.

  Sarah does not even make it aloud. She laughs "within herself", behind the tent flap, behind the speaker's back. It is how she protects herself. Giving up was hard work, and she does not intend to go through it twice.

  So it is alarming when the guest asks why she laughed. He has heard the inside of her head. She does what most of us would do and denies it, and the scene ends with one of the oddest lines God speaks in the Bible: "Nay; but thou didst laugh."

  That is all. No punishment follows. We cannot hear the tone, but it is possible to imagine a smile. He will not let her pretend, and he will not withdraw the promise either. In fact he has repeated it, with a date, after hearing her scoff. The child is coming to a woman who at present does not believe a word of it. And the visitors had begun by asking for her by name, as though she were the one they had come to see.

  "Is any thing too hard for the LORD?" The question is no guarantee that we will get what we have longed for; Sarah had a particular promise. But it is left hanging in the air for anyone who has settled, once and for all, what God can and cannot do.
question: >-
  What have you stopped hoping for because hoping hurt too much?
prayer: >-
  Lord, you hear what I say under my breath. I will not pretend to more faith than I have. Be faithful to me anyway. Amen.
further: Hebrews 11:8-12
