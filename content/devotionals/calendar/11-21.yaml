slug: children-in-the-streets
theme: All things new
title: Children in the streets
passage: Zechariah 8:3-8
context: >-
  Jerusalem is still half in ruins, and its few inhabitants are struggling to rebuild the temple.
body: |-
  Ask a government how a city is doing and you will be given figures for trade. When God describes a restored Jerusalem, he points to two groups who produce nothing at all. Very old people are sitting out of doors with their sticks, and the squares are "full of boys and girls playing".

  Zechariah's hearers would have noticed the lack of both. The journey back from Babylon was for the able-bodied, and a building site with no walls was a poor place to raise a family. For people to grow that old there must have been decades without war or famine. For children to play outside, their parents must have stopped being afraid.

  It is a good test for any town, or any church. Is there somewhere for the frail to sit, in the middle of things? Are the children safe, and is their noise welcome? According to this prophecy, that is how a place looks when God has moved in.

  The people evidently found it hard to believe, and God answers with something close to a smile. It may seem impossible to you, he says; does it follow that it seems so to me? We tend to assume that he shares our estimate of what can be done. Next time you pass a playground, take it as a glimpse of what he intends.
question: >-
  How do the oldest and youngest fare where you live?
prayer: >-
  Lord, dwell among us, and make our streets safe for the old to rest in and the young to play in. Amen.
further: Mark 10:13-16
