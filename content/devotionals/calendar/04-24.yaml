slug: in-his-image
theme: The world God made
title: In his image
passage: Genesis 1:26-31
context: >-
  On the sixth day of the creation story, God makes human beings. The word man here means humankind, and meat means food.
body: |-
  In Egypt and Mesopotamia, it was possible to be called the image of a god. You had to be the king. Everyone else, according to one Babylonian story, had been made to do the digging, because the gods were tired of it.

  Genesis takes the royal title and gives it to the whole species. In case anyone should try to halve the number, it adds, "male and female created he them." The woman carrying water is the image of God. So is the slave making bricks for the king who thinks he is the only one.

  Christians have long discussed which part of us the likeness consists in, whether reason, or conscience, or the ability to love. The text does not say, and that may be a mercy, since whatever we picked, somebody would have less of it. It is spoken over human beings before they have done anything. It is as true of a person with advanced dementia as of her doctor.

  With the title comes a job, to have "dominion" over the other creatures. That word has been used to excuse a lot of wreckage. But an image is meant to resemble someone, and the only ruler we have seen so far has spent the chapter making room for living things, blessing them and admiring them. He even goes through the arrangements for their meals.

  Israel was forbidden to make statues of God. He had already supplied his own, and you will pass dozens of them today. One will hold up the queue. One will be in the mirror, looking tired.
question: >-
  In whom do you find God's image hardest to see?
prayer: >-
  Creator, you have put your likeness in everyone I will meet. Let it show in how I treat them, and in how I treat your earth. Amen.
further: James 3:7-10
