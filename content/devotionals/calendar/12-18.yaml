slug: marys-yes
theme: "Advent: God with us"
title: Mary's yes
passage: Luke 1:28-38
context: >-
  Gabriel is sent to a young woman in Nazareth who is engaged to be married.
body: |-
  Mary thinks before she speaks. Luke shows her troubled by the greeting and turning it over, and when she has heard the message she asks a practical question. She is no dreamy figure in a window. She knows where babies come from, and she knows what a village does to a girl who is pregnant too soon.

  The reply explains very little. The Spirit will come upon her, and God's power will overshadow her. She is told nothing about how to break it to Joseph. But she is given one thing that she can go and check, the news about Elisabeth, which is also the name of someone who will understand.

  Being "highly favoured" is going to mean gossip, a birth far from home, a flight by night and a place near a cross. She cannot see all that, though she can see enough. And she says, "be it unto me according to thy word". Christians honour her in different ways, but all of them can recognise here the first person to say yes to Jesus.

  Then the angel leaves, and as far as we know she never sees him again. She has to live out her answer in an ordinary room, with the memory of what was said. Most obedience is like that. You are seldom shown the whole of what you are agreeing to, only who is asking.
question: >-
  What is God asking of you that you cannot see the end of?
prayer: >-
  Lord, I have questions, and I am your servant. Let it be with me as you have said. Amen.
further: Genesis 18:10-14
