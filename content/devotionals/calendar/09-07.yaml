slug: the-way
theme: Who Jesus says he is
title: The way
passage: John 14:1-7
context: >-
  It is the night before Jesus dies, and he has told his friends that he is leaving. Mansions here means rooms, or places to stay.
body: |-
  Thank God for Thomas. Jesus has just said that they all know the way, and ten men are presumably nodding. Thomas says that they do not even know the destination. Because he was willing to look stupid, we have one of the greatest sentences in the Bible.

  He wanted directions. If you ask the way in a strange town, one person will tell you to take the second left and the third right, and you will forget. Another will say, come with me, I am going there. That person has become the way, and you cannot get lost as long as you keep him in sight. Thomas did know the way, after all. He had been having supper with him.

  The words that follow, "no man cometh unto the Father, but by me", have sometimes been used as a slammed door. They were spoken to comfort frightened friends, by a man who had just washed their feet and was about to die to get the door open. Christians differ over how he may reach those who never heard his name. They agree that whoever arrives will have him to thank, and that there are "many" rooms.

  About the house itself he tells us almost nothing. He says only, "where I am, there ye may be also", and that if it were otherwise he would have told us. It is the kind of thing that you can say only to people who trust you.
question: >-
  What question would you ask if you were not afraid of looking foolish?
prayer: >-
  Lord, I do not know where all this is going. I know you a little. Take me with you. Amen.
further: John 14:8-14
