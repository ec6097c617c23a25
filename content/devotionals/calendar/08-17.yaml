slug: for-such-a-time
theme: Courage
title: For such a time
passage: Esther 4:10-17
context: >-
  A decree has gone out to kill all the Jews in Persia. Queen Esther has kept it secret that she is one, and her cousin Mordecai has asked her to go to the king.
body: |-
  Her first answer is no. It is a well-reasoned no, with a sad little fact at the end of it: the king has not sent for her in a month. Whatever influence Mordecai imagines she has, she thinks that it has worn off. She did not ask to be in the palace, and she has survived there by keeping quiet.

  Mordecai is sure of one thing, that help will come from somewhere. About her part he is much less sure. The famous words are a question: "who knoweth whether thou art come to the kingdom for such a time as this?" God is never named in this book. No angel appears, and nobody is told what to do. There is only a need, and a person who happens to be placed near it, and a perhaps. That is how most of us get our guidance.

  Something happens to her between two messages. Until now she has always done as she was told. Suddenly she is giving the orders, and by the last verse Mordecai is obeying them. But she will not do it alone, or at once. She wants three days, and the whole community fasting with her.

  "If I perish, I perish" is no prediction of success. She has just found something that matters more than being safe. You have some access, somewhere, that others lack.
question: >-
  Where are you placed to speak for people who cannot get into the room?
prayer: >-
  Hidden God, I cannot be certain why I am here. Give me friends to pray, and then the nerve to go in. Amen.
further: Esther 5:1-8
