slug: at-home-and-on-the-road
theme: A word to live by
title: At home and on the road
passage: Deuteronomy 6:4-9
context: >-
  Jewish people recite these words every morning and evening, and Jesus called them the greatest commandment. Frontlets are small boxes of Scripture worn on the forehead.
body: |-
  It starts as high as words can go, with the one God and a love that takes everything you have. Within three verses it has come down to the doorpost. Moses sees no drop in level. A love like that has to be kept somewhere, and he suggests the places that you pass most often.

  The timetable he gives is sitting at home, walking along, going to bed and getting up. None of those is an extra. He is not asking busy people to find another hour. He is asking that God should come up in the hours they already have, in the way that anything comes up when you care about it. Children can always tell what their parents really love, since it is what they talk about when they are not trying to teach.

  That is why the words must be "in thine heart" before they are passed on. And it is why there are things to tie on and write up. Moses is speaking to people who had seen the sea divide, and he fully expects them to forget. He does not think it unspiritual to need reminding. Jewish homes have kept these verses at the door ever since.

  You have your own doorposts: the kettle, the mirror, the screen that you look at first. Something is written on them already, and is shaping what you love.
question: >-
  Where in your daily round could you put a reminder of God?
prayer: >-
  Lord, you are one, and I am scattered. Gather up my heart, and get into my ordinary talk. Amen.
further: Mark 12:28-34
