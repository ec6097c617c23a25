slug: the-wind-blows-where-it-will
theme: The Holy Spirit
title: The wind blows where it will
passage: John 3:1-8
context: >-
  Nicodemus is a respected Jewish teacher. Listeth means pleases. Many Christians take born of water to mean baptism; others think of natural birth or of inner cleansing.
body: |-
  "Rabbi, we know," he begins. Nicodemus is courteous and sincere, and he has spent a lifetime becoming a person who knows. He has probably come hoping to add something to a structure that is nearly complete. Jesus tells him that he needs to be born.

  Of all the things you have ever done, being born is the one you can take least credit for. You did not apply or prepare. Somebody else did the labour, and you arrived with nothing on. So when Nicodemus asks how a man can do that "when he is old", he may be less obtuse than he sounds. He is asking whether it is really possible, after so many years of becoming this particular person, to start again, and how he would go about it.

  There is no going about it. Jesus points him to the wind, which in their language was the same word as spirit. Perhaps they could hear it in the street as they talked. Nobody sees it set out or can tell it where to blow, but nobody doubts it either, when the shutters are banging.

  The words born again have become a label for one kind of Christian with one kind of story. Yet Jesus' point is that the Spirit cannot be made to follow a pattern. Some people can give you the date. Others only know that they are alive to God and once were not, or cannot remember a time before. You do not prove that you were born by producing the certificate.

  Nicodemus goes home puzzled. For the rest of John's Gospel, whenever he appears, he is leaning a little further over.
question: >-
  Where have you seen signs of the Spirit moving, in yourself or someone unlikely?
prayer: >-
  Spirit of God, I cannot start you or steer you. Blow through what I think I know, and bring me to life. Amen.
further: Titus 3:4-7
