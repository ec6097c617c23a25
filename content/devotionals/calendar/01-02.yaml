slug: evening-comes-first
theme: Beginning again
title: Evening comes first
passage: Genesis 1:1-5
context: >-
  These are the first words of the Bible. Christians differ over how to understand the days of creation, and agree that everything owes its existence to God.
body: |-
  Ask most people when a day begins and they will say it is when the alarm goes. We get up, we get things moving, and at night we stop because we have worn ourselves out.

  Genesis counts the other way round: "the evening and the morning were the first day." Jewish people still keep time like this, which is why the Sabbath, the weekly day of rest, starts at sunset. On that reckoning, one of the first things you do each day is go to sleep. By the time you open your eyes, the day is about half over, and God has managed it without you.

  The whole passage has that order. Before anyone exists to ask for light, or to help with it, God speaks and there it is. He looks at it and finds it good. Human beings will not turn up until the sixth day, when they walk into a world already lit and planted.

  Even the darkness at the start is not deserted. The earth is "without form, and void", shapeless and empty, and the Spirit of God is there, moving over the water. If some part of your life fits that description, with no outline yet and nothing to show, it is the kind of material he has worked with before.

  You may have a long list for today. It can be done by someone who has arrived partway through, like a worker joining a shift, whose first sensible question is what has been going on.
question: >-
  How would today feel if you believed God had started on it before you?
prayer: >-
  Maker of light, you were at work while I slept. Move over what is still shapeless in me, and show me where to join in. Amen.
further: Psalm 33:1-9
