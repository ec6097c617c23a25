slug: come-and-see
theme: Meeting Jesus
title: Come and see
passage: John 1:35-42
context: >-
  John the Baptist has followers of his own, called disciples. When Jesus walks past, John points him out as the Lamb of God, the one who will take away the world's sin.
body: |-
  The first words Jesus speaks in John's Gospel are a question. Two men are trailing along behind him, and he turns round and asks, "What seek ye?" What are you looking for?

  It is a large thing to be asked by a stranger, and their reply sounds like the first thing that came into their heads. They ask where he is staying. Perhaps they have no idea what they are looking for. Perhaps they know it is more than can be said standing in the road.

  He could have given them an address. He says, "Come and see", and they spend the rest of the day with him. We are told nothing of the conversation. We are told the time, though: about the tenth hour, probably four in the afternoon. It is the sort of useless detail that people keep from the day they met someone who changed everything.

  Many of us assume that we must settle what we believe about Jesus before we can have anything to do with him. These two go along on a teacher's recommendation and their own curiosity. On the way there they call him Rabbi, teacher. Only after hours in his company does Andrew go looking for his brother with a much bigger word, Messiah, the king God had promised.

  The invitation can still be taken up in much the same way. Read a Gospel slowly. Say something to him, even if you are unsure anyone is listening. Sit with people who know him. You are allowed to arrive with only a small question.
question: >-
  If Jesus turned and asked what you were looking for, what would you say?
prayer: >-
  Jesus, I can hardly put into words what I want. Let me spend some of today in your company and find out who you are. Amen.
further: John 1:43-51
