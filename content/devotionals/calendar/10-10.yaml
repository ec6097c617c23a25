slug: let-the-children-come
theme: Friends and family
title: Let the children come
passage: Mark 10:13-16
context: >-
  Children had little status in the ancient world. Suffer here means allow.
body: |-
  The disciples thought that they were helping. Jesus was on his way to Jerusalem, he had been debating serious matters, and here was a queue of people with babies who could not understand a word he said. Somebody had to protect his time. Mark says that he was "much displeased", and it is the only place where that strong word is used of him. This is what made him indignant: people being kept from him because they were unimportant.

  Then he tells the gatekeepers that they have it the wrong way round. They had assumed that children must become like adults before they could have anything to do with God. It is the adults who have to change.

  He can hardly mean that children are innocent, as anyone who has looked after one will know. The word he uses is "receive". A small child is very good at that. She has no money and no record of achievement, and it never crosses her mind that this is a difficulty. Give her a present and she does not say that you shouldn't have, or wonder how to return the favour. She takes it. These particular children had not even come by themselves, but were carried.

  The parents had hoped that he might touch them. He does a good deal more, picking them up one by one, and taking his time about it, while the important business waits.
question: >-
  What makes it hard for you to be given something?
prayer: >-
  Jesus, I have nothing to show you. Pick me up anyway, and never let me stand in a child's way. Amen.
further: Psalm 131
