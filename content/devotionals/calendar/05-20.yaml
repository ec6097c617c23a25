slug: abba-father
theme: The Holy Spirit
title: Abba, Father
passage: Romans 8:14-17
context: >-
  Paul is describing what the Holy Spirit does in those who belong to Christ. Abba is the Aramaic word for Father, and sons here includes daughters, with a full right to inherit.
body: |-
  In a Roman household, a slave and a son might be the same age, live under one roof and be sent on the same errand. You would see the difference when something got broken. One of them would be wondering whether he would be sold.

  Paul says that God has not given us that kind of spirit, to take us back "again to fear". The word again suggests that he knew how easily we slide. People can be adopted and go on for years behaving like staff, being very good and keeping a bag packed. But Roman adoption was thorough. Old debts were cancelled, a new name was given, and the adopted son inherited just as one born in the house would.

  How do you come to feel that it is true? Paul points to a sound we make. Writing in Greek to people in Rome, he drops in one word of Aramaic, because it was Jesus' own. Mark records him using it on the ground in Gethsemane. And Paul says that we "cry" it, a loud word, the noise of a child who has fallen or woken in the dark.

  So the evidence of the Spirit may not be serenity. It may be that when things go wrong, something in you still yells for God. You took that for weak faith, and Paul takes it for a family resemblance.

  If the word father has been spoiled for you, God knows by whom. He is asking to be known by the way Jesus trusted him, and he can wait while you learn it.
question: >-
  When you have failed, do you react more like a servant or a child?
prayer: >-
  Abba, I keep expecting to be sent away. Let your Spirit tell mine, as often as it takes, that I live here. Amen.
further: Galatians 4:4-7
