slug: do-you-understand-what-you-read
theme: A word to live by
title: Do you understand what you read?
passage: Acts 8:29-38
context: >-
  An Ethiopian official is riding home from Jerusalem, reading Isaiah aloud. As a eunuch he could have no children, and was barred from full part in the temple's worship.
body: |-
  He runs a kingdom's treasury, and a dusty stranger jogging beside his carriage asks whether he understands his book. It would have been easy to say yes. He says, "How can I, except some man should guide me?" and moves over on the seat. The Spirit could presumably have explained it to him directly, and chose to send a person.

  Of all the passages in that long scroll, he has stopped at one about a man who was humiliated, who was denied justice, and of whose descendants nobody could speak. We can guess why it held him. He has just travelled a very long way to a temple where he could not go in. When he asks who this is about, it is more than a scholar's question.

  Philip "began at the same scripture". He starts where the man's finger is, and tells him about Jesus, who was cut off too, and who now has a family beyond counting.

  Then there is some water by the road, and the official asks, "what doth hinder me"? All his life there has been an answer to that. He must have been braced for it. This time there is nothing, and they both climb down. If he went on reading as he drove away, he would have come, three chapters later, to God's promise to give eunuchs a name better than sons and daughters.
question: >-
  Whom could you ask about the part of the Bible that puzzles you?
prayer: >-
  Lord, make me humble enough to ask, and ready to sit beside someone else who is asking. Amen.
further: Isaiah 56:3-8
