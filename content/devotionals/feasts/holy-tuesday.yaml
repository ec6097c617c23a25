slug: tables-overturned
daysFromEaster: -5
theme: Holy Week
title: Tables overturned
passage: Matthew 21:12-17
context: >-
  Jesus has arrived in Jerusalem and goes to the temple, where pilgrims changed their coins and bought animals for sacrifice.
body: |-
  Doves were what you offered if you could not afford a lamb. Jesus' own parents had brought the poor family's offering when he was a baby. Of all the stalls in the temple court, Matthew singles out the dove sellers' as the ones whose seats went over.

  As the coins roll, Jesus quotes two of Israel's prophets. Isaiah had called this a house of prayer. Jeremiah had called it a robbers' den, and a den is where robbers go afterwards, to feel safe. This is a Jewish teacher who loves the temple, angry that worship can be used as cover. Any church can earn the same words.

  Paintings of the scene usually stop at the flying furniture. Matthew goes on to show what the cleared space was for: "the blind and the lame came to him in the temple; and he healed them." They come straight towards him. Minutes after his outburst, the most vulnerable people in the place feel safe with this man, and children are running about shouting his praises. That tells you a good deal about what sort of anger it was.

  Ours generally leaves the children hiding upstairs. It flares on our own behalf and makes room for nobody.

  If Jesus upsets some settled arrangement of yours this week, a profitable habit or a way of running things that suits the people already inside, look at who is able to get in once it has gone.
question: >-
  Who finds it harder to come near God because of how you or your church do things?
prayer: >-
  Lord of the temple, turn over whatever I have set up in other people's way. Fill the space with prayer and with those you want to heal. Amen.
further: Jeremiah 7:1-11
