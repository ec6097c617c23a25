slug: he-asks-for-a-drink
theme: Meeting Jesus
title: He asks for a drink
passage: John 4:7-15
context: >-
  Jesus is resting by a well at midday in Samaria. Jews and Samaritans were neighbours with a long and bitter dispute about how to worship God.
body: |-
  One of the longest conversations Jesus has with anyone in the Gospels begins because he is thirsty and has no bucket.

  He really does need her help. He has been walking all morning, the well is deep, and she has the only means of reaching the water. Across a divide that both their peoples have kept up for centuries, he starts by putting himself in her debt. "Give me to drink." It is often easier to be generous to someone than to ask them for something, since the giver stays in charge. Jesus lets her be the giver.

  She turns out to be good company: quick, sceptical, ready to point out the flaw in his offer. He talks of living water, which in everyday speech meant running water, and she observes that he has nothing to draw it with. Does he think he is greater than Jacob? He seems happy to be argued with. Each objection gets her a little more of the truth.

  What he describes is a spring inside a person. She knows all about the other kind of supply, the kind you fetch, use up and fetch again. So do we. A compliment lasts until about evening. A purchase may do for a week. Jesus offers God's own life, rising from within and never needing to be carried home.

  Her request, when it comes, is half a misunderstanding. She would like to be spared the daily walk. But she has said, "Sir, give me this water", and he is willing to work with that.
question: >-
  Which well do you keep going back to, and how long does its water last?
prayer: >-
  Jesus, you know what thirst is. I only partly understand what you are offering, but I would like to have it. Give me this water. Amen.
further: John 4:16-30
