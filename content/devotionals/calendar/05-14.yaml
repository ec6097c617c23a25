slug: another-comforter
theme: The Holy Spirit
title: Another Comforter
passage: John 14:15-18
context: >-
  On the night before his death, Jesus has told his disciples that he is going away. The Comforter is the Holy Spirit, God himself present with his people.
body: |-
  The important word is "another". It means that they have had one already. For three years, whenever they were out of their depth, there has been someone to turn to. He answered the critics, explained things again in the house afterwards, and woke up in the storm. What they dread tonight is turning round and finding no one there.

  So if you have found the Holy Spirit a vague idea, start from this. He is to be for them what Jesus has been. He is someone, with the same character, and the two are so close that Jesus can promise the Spirit in one breath and say "I will come to you" in the next.

  "Comforter" has gone soft since the translators chose it, and now suggests a blanket. It used to mean one who makes you strong. The Greek word describes a person called to your side, such as the friend who comes with you to court. Modern Bibles try Helper or Advocate, and all of them are partly right.

  Where our version says "comfortless", Jesus' word is orphans. A child who has nobody learns to be watchful, to hide food, to manage everything alone and never be a nuisance. It is possible to believe in God and still live like that, trying to keep his commandments as though they were instructions left by someone who has died.

  They were never meant to be kept alone. And this companion, unlike the first, will not have to leave. The length of the stay is given in verse 16: "for ever".
question: >-
  In which part of your life do you behave as if you had been left to cope by yourself?
prayer: >-
  Holy Spirit, you have been nearer than I realised. Stand beside me in what I have to face today, and make me brave enough to obey. Amen.
further: John 14:25-27
