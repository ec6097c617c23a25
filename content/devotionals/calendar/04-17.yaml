slug: a-question-from-prison
theme: Room for doubt
title: A question from prison
passage: Matthew 11:2-6
context: >-
  John the Baptist announced that Jesus was God's promised king. He has since been jailed for criticising the ruler, Herod. To be offended here means to stumble or lose faith.
body: |-
  John had been so certain. He had told the crowds that someone was coming with an axe and a winnowing fork to sort out the wicked once and for all. Now he lies in a cell, a man used to the whole desert, while the wicked hold parties upstairs. And the reports say that Jesus is going round the villages, having dinner with people.

  Matthew says that it was when John heard what Jesus was doing that he began to wonder. His doubt comes from taking God's promises seriously and being unable to make them match the news.

  He does the best thing possible with it, which is to send it to Jesus. He could have brooded, or aired it to his followers as a conclusion. He keeps it in the form of a question and has it delivered.

  The reply is woven from Isaiah: blind people seeing, lame people walking, good news for the poor. John would know the passages by heart. He would also know that one of them goes on to promise the opening of the prison, and that Jesus has not quoted that line. Yes, I am the one, the message says; the kingdom really is arriving; and it gives him no reason to think he is getting out. There is a special blessing for anyone who can bear that.

  As the messengers leave, Jesus turns to the crowd and says that no one ever born has been greater than John. He chooses that moment, with the question still hanging in the air. Your own hardest question may be lowering his opinion of you far less than you suppose.
question: >-
  What did you expect Jesus to do that he has not done?
prayer: >-
  Jesus, I hear of what you do for others, and I am still in here. Send me word, and keep me from stumbling over you. Amen.
further: Isaiah 35:3-6
