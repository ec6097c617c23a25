slug: at-elisabeths-door
theme: "Advent: God with us"
title: At Elisabeth's door
passage: Luke 1:39-45
context: >-
  Newly pregnant, Mary travels several days south to the one relative the angel mentioned.
body: |-
  She must have rehearsed it all the way. How do you begin such an explanation, and what will you do if the face in front of you hardens? As it turns out, she gets no further than hello. Elisabeth already knows, and is shouting blessings at her across the yard.

  Think what it meant to be believed. Up to this moment Mary has had only an angel's word and her own memory of it. Now another human being, with arms, says that it is true and that it is good. God could have sent Gabriel a second time. He gave her an older woman.

  Elisabeth's generosity is easy to miss. She has waited a lifetime for her own miracle, and in her sixth month it is outdone by a girl who has not waited at all. There is no trace of rivalry. She asks only why she should be so honoured, and she is the first person in Luke's Gospel to call Jesus "my Lord".

  Her last blessing is for "she that believed", spoken in a house where the husband is sitting mute for having failed to. Mary stayed three months. Everyone who is carrying something from God that does not yet show needs a door like this one to knock on. You may need to make such a journey, or you may be the one who should be listening for the knock.
question: >-
  Who needs you to believe them and be glad for them?
prayer: >-
  Holy Spirit, help me to recognise your work in other people, and to greet it with joy. Amen.
further: Ecclesiastes 4:9-12
