slug: the-god-who-sees-me
theme: Known and loved
title: The God who sees me
passage: Genesis 16:7-13
context: >-
  Hagar is an Egyptian slave, given to Abram by his wife Sarai to bear them a child. Pregnant and harshly treated, she has run away into the desert.
body: |-
  Read the first six verses of this chapter and you will find that Abram and Sarai never use her name. She is "my maid" and "thy maid", a solution to their problem and then a problem herself. The first word the angel of the Lord says to her is "Hagar".

  Next he asks where she has come from and where she is going, and for the first time in the story she gets to speak. She can answer only half the question. People who are escaping often know just the first half.

  Then comes a hard verse, for he sends her back. We are not told why, though a pregnant woman alone in that desert was unlikely to live. It is a word to one person at one moment, and no rule for anyone being abused. If that is you, it is right to get to safety and ask for help. God calls what was done to Hagar "affliction", and in a later chapter he meets her again and sustains her in a life outside that household.

  She is given a promise of countless descendants, like the one given to Abram. Her son is to be called Ishmael, which means God hears. And then this foreign slave does something remarkable. She gives God a name: "Thou God seest me".

  Those words have sometimes been used to frighten children into behaving. Hagar says them in astonishment. Someone had noticed she was gone, and had come to look. There will be people around you today who are known mainly by their job. He knows what they are called.
question: >-
  Where do you feel useful to people but unseen by them?
prayer: >-
  God who sees, find all who are mistreated or on the run, and bring them to safety. Thank you for knowing my name. Teach me to learn other people's. Amen.
further: Genesis 21:14-21
