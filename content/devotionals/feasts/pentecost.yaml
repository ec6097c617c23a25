slug: each-in-our-own-language
daysFromEaster: 49
theme: Pentecost
title: Each in our own language
passage: Acts 2:1-12
context: >-
  Fifty days after Passover, Jerusalem is full of Jewish pilgrims for the festival of Pentecost. Jesus' followers are waiting for the Holy Spirit, whom he promised to send.
body: |-
  Anyone asked to read this aloud in church dreads the list. Parthians, Medes, Elamites, Phrygia, Pamphylia: it goes on for three verses. Luke could have said that people came from all over. He wants each of them to hear their home called out.

  Strictly speaking, the miracle was hardly needed. Many in that crowd could have got by in Greek or Aramaic, as they did every day in the market. But getting by is tiring. If you have lived in a second language, you know how you become a slower, less funny version of yourself, and how your head whips round when someone on a bus speaks the way your mother did.

  That is what happens here. They hear about God "in our own tongue, wherein we were born". The Spirit might have given the whole crowd one holy language to understand. He chooses to send the church into all of theirs, and Christians have been translating ever since. You are reading the Bible in English because of the direction things took that morning.

  The fire behaves in a similar way. It comes as one blaze and then divides, and "sat upon each of them", on the people whose names we know and on the many we never hear of again.

  They still had Galilean accents, it seems. The Spirit was content with those. He may want yours today for someone who has only ever heard about God in words that belonged to other people.
question: >-
  Whose way of speaking and thinking would you need to learn in order to love them well?
prayer: >-
  Come, Holy Spirit. Rest on me as you did on each of them, and make your church understood by people who thought you were foreign. Amen.
further: Acts 2:14-21
