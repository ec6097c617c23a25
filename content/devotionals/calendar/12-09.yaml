slug: the-desert-road-home
theme: "Advent: the promise"
title: The desert road home
passage: Isaiah 35:3-10
context: >-
  Between the exiles and their home lie hundreds of miles of desert. Isaiah sees it changed.
body: |-
  Fear shows in the body, and the prophet knows where to look. The hands go slack and the knees will not lock. His instruction is addressed to whoever is standing nearby: go and steady those people, and tell them that God is coming. The message has to be carried by someone, since the frightened can seldom say it to themselves.

  The word vengeance may jar, but to captives it meant that someone would finally put things right, and the sentence ends, "he will come and save you".

  Then everything that was shut begins to open, eyes and ears and the ground itself. Those who were least able to make the journey are at the front of it, leaping and singing. Where travellers had been tormented by mirages there are real pools. Nobody is given a way round the desert. The water breaks out in the middle of it.

  When John the Baptist was in prison and losing his nerve, he sent to ask whether Jesus was really the one. Jesus replied with a list that echoes these verses: the blind see, the lame walk, the deaf hear. Not everyone was healed then, and not everyone is now, but those were the first springs. He was doing what the passage says, and strengthening a friend's weak knees with news. Someone you know could do with a message of that kind today.
question: >-
  Who is fearful at the moment, and what true thing could you tell them?
prayer: >-
  God who comes to save, steady me, and let me bring courage to someone on the same dry road. Amen.
further: Matthew 11:2-6
