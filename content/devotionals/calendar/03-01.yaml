slug: the-son-who-stayed
theme: Coming home
title: The son who stayed
passage: Luke 15:25-32
context: >-
  In Jesus' story, a son who wasted his inheritance has come home, and his father has thrown a feast. There is also an older brother.
body: |-
  He finds out from the noise. He has been in the field all day, as he is every day, and he comes home to a party that has started without him. It is hard not to take his side. Reliable people do get overlooked, and the calf was fattened by somebody's labour.

  But listen to what comes out when he finally speaks. "Lo, these many years do I serve thee". The word is the one for a slave's work. All this time his father thought he had a son beside him, and the son thought he had a boss. He has been keeping accounts, and he knows to the last young goat what he has not been paid. His brother had to go abroad to get so far from his father's heart. He has managed it without leaving the farm.

  It is a hazard for anyone who has been good for a long time. You do the rota, you keep the rules, and one day you hear someone else being made a fuss of and are shocked by your own rage.

  For the second time that day, the father leaves the house to go to a son. He leaves his guests and stands in the yard, pleading. He does not dispute the years of work. "Son, thou art ever with me, and all that I have is thine." The goats were his all along. And where the elder has said "this thy son", the father hands the words back as "this thy brother".

  Jesus was speaking to devout people who resented the company he kept, and this is how tenderly he puts it to them. Then he stops, with the music playing and the door open. We are never told whether the man went in.
question: >-
  What do you feel God owes you for your years of effort?
prayer: >-
  Father, I have worked near you and forgotten to enjoy you. Come out to me in my resentment, and walk me in to where the music is. Amen.
further: Jonah 4
