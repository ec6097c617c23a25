slug: the-second-time
theme: Beginning again
title: The second time
passage: Jonah 3:1-5
context: >-
  God told the prophet Jonah to warn Nineveh, a great city of Israel's enemies. Jonah sailed the other way, was thrown overboard and was swallowed by a huge fish, which has just put him back on land.
body: |-
  Lay the opening of this chapter beside the opening of the book and they are almost identical. Get up, go to Nineveh, that great city. The main addition is three words from the storyteller: "the second time".

  Think what God might have added. Jonah has disobeyed a plain instruction, nearly sunk a ship and cost its crew their cargo. Most of us, giving someone another chance, like to make a short speech first. We want it understood that we have not forgotten. God does not mention the boat at all. Nor does he move Jonah to lighter duties. It is the same city and the same job.

  And Jonah is hardly a reformed character. His recorded sermon is a single sentence, with no word of hope in it, and the next chapter shows that he would have been glad to see the place destroyed. His feet are going in the right direction, and that is about all you can say for him. Yet Nineveh believes God, "from the greatest of them even to the least of them". A whole city gets its second chance through a man sulking his way through his own.

  Perhaps there is something you knew you should do and have avoided for so long that the delay has become the main obstacle. The message is unanswered, or the apology is a year late, and now you would have to explain the year as well. It can feel as if the moment has gone. Nineveh was still there, and Jonah set off for it from wherever the fish had left him.
question: >-
  What have you put off for so long that you are embarrassed to start?
prayer: >-
  Patient God, thank you for asking more than once. Get my feet moving today, and bring my heart along after them. Amen.
further: Jonah 1
