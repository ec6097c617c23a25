slug: the-seventh-day
theme: Rest
title: The seventh day
passage: Genesis 2:1-3
context: >-
  The Bible's opening story of creation ends with a day on which nothing is made. To sanctify something is to make it holy, set apart for God.
body: |-
  The first thing the Bible calls holy is a day. We might have expected a mountain or a shrine, something you would have to travel to and could put a fence round. God chooses a stretch of time, which comes to everyone, wherever they are, and which the rich cannot buy more of.

  He has not run out of energy. He stops as a painter stops, because the picture is there and he would like to look at it. Presumably he could have gone on making beetles for ever. There is a freedom in being able to say that it is enough, and the world comes from someone who has that freedom.

  Now consider it from the human side. The man and woman were made on the sixth day and given an enormous assignment. They wake up next morning, ready to subdue the earth, and it is a holiday. Their first full day alive is spent enjoying work they did not do, in the company of the one who did it. They have had no chance to earn it.

  We tend to treat rest as wages, to be drawn when the list is finished, and as the list is never finished we take it guiltily or not at all. Or we justify it as maintenance, so that we can work better afterwards. In Genesis it is what the other days were leading up to.

  Each of those six was closed off with an evening and a morning. The seventh has no such ending. The writer leaves it standing open, like a door.
question: >-
  Can you rest before everything is done, and if not, what stops you?
prayer: >-
  God, you finished, and were glad. I am never finished. Let me come into your rest anyway, and enjoy what you have made. Amen.
further: Hebrews 4:9-11
