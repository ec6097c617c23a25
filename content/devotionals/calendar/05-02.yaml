slug: unless-the-lord-builds
theme: Daily work
title: Unless the Lord builds
passage: Psalm 127
context: >-
  This is one of the songs pilgrims sang on the way up to Jerusalem. It moves from building and guarding to sleep and family.
body: |-
  The builders in this psalm do build, and the watchman does stay awake. Nobody is told to down tools and leave it to God. What is called useless is the extra bit at each end of the day, the rising earlier and sitting up later, done in the belief that everything will collapse if we stop.

  It has a name for the meals you eat in that state: "the bread of sorrows". You will know the taste. It is the sandwich over the keyboard, the supper you cannot afterwards remember.

  Against this it sets a gift, and a rather humbling one. "He giveth his beloved sleep." For about a third of our lives we are required to lie unconscious, guarding nothing, while the world is run by someone else. Going to bed with things unfinished is a small statement of belief. Some people work two jobs because they must, and some lie awake however much they trust God; the verse is no accusation against them. It tells them what he wants for them, and what he calls them.

  The sudden turn to children is less of a jump than it looks. In Hebrew a house is also a family, and here is the plainest case of something that takes endless work and still cannot be manufactured. People who have longed for a child know that best, and the psalm does not say that they have deserved less. It says that the things we care about most arrive as gifts, if they arrive.

  Decide now what time you will stop tonight. The city will have someone watching it.
question: >-
  What are you afraid would happen if you stopped at a reasonable hour?
prayer: >-
  Lord, build what I am building, or it will not stand. When evening comes, help me put it down and be your beloved. Amen.
further: Mark 4:26-29
