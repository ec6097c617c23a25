slug: many-waters
theme: What love does
title: Many waters
passage: Song of Solomon 8:5-7
context: >-
  The Song of Solomon is a collection of love poems between a woman and a man. Near its end, the woman says what she has learned about love.
body: |-
  It surprises some people that the Bible contains a book of love poetry, frank about bodies and desire, in which the woman does most of the talking. God is not embarrassed by what he made.

  Here she asks to be a seal. A seal was a small carved stone, worn on a cord or a ring and pressed into clay as a signature. Its owner did not leave it lying about. She wants to be that close, and that much a part of who he is, on his heart where it is private and on his arm where anyone can see.

  Her reason is hardly the stuff of greetings cards. "Love is strong as death". She has looked round for something else that takes hold of a person entirely and never gives them back, and the grave is the only comparison she can find. Love is a fire, she says, that a flood cannot put out. Anyone who has watched an old man visit, every afternoon, a wife who no longer knows him has seen it burning under water. As for buying it, offer your whole house and you would only be laughed at.

  These lines can ache if you are alone and wish you were not, or if a love you trusted did go out. Jewish and Christian readers have long heard a second music in the Song, the love of God for his people, and that belongs to the single and the widowed as fully as to anyone.

  She says that love is as strong as death, which makes it a draw. At Easter, Christians believe, it proved to be stronger.
question: >-
  Where have you seen love outlast something that should have drowned it?
prayer: >-
  God, thank you for everyone who has loved me faithfully. Strengthen those who are keeping hard promises, come close to the lonely, and set us all as a seal on your heart. Amen.
further: Song of Solomon 2:8-14
