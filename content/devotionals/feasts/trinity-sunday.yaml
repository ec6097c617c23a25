slug: father-son-and-spirit
daysFromEaster: 56
theme: Trinity Sunday
title: Father, Son and Spirit
passage: John 16:12-15
context: >-
  Today the church celebrates the Trinity: one God, who is Father, Son and Holy Spirit. Jesus speaks these words to his disciples on the night before his death.
body: |-
  Try to work out who owns what in these verses. The Spirit will speak, but what he says is something he has heard. He takes it from Jesus. Jesus calls it his own, then explains that it is all the Father's. Follow any gift back and you find someone who has received it and is passing it on, and each of them seems chiefly interested in drawing attention to another.

  You will not find the word Trinity in the Bible. The church came to it because of passages like this. The first Christians were Jews who knew that God is one, and they never gave that up. Yet they had met God in Jesus, and heard Jesus pray to his Father, and found God living in them as the Spirit. The creeds were written to keep anyone from tidying part of that away: three persons, equally and eternally God, and one God only.

  If this is more than you can hold in your head, look at how the reading starts. "I have yet many things to say unto you, but ye cannot bear them now." Jesus is used to teaching people who have reached their limit. He promises a guide, and a guide goes at walking pace.

  What you can take hold of today is that God has never been lonely. There was love, given and returned, before there was a world. And all this handing on has a destination, which Jesus names three times over. The Spirit will show it to "you".
question: >-
  How would you pray if you were joining a conversation already full of love?
prayer: >-
  Father, you made me. Jesus, you came for me. Holy Spirit, you live in me. One God, I worship you beyond what I understand. Amen.
further: 2 Corinthians 13:11-14
