slug: the-seats-on-either-side
theme: Following Jesus
title: The seats on either side
passage: Mark 10:35-45
context: >-
  Jesus has just told his disciples, for the third time, that he will be killed in Jerusalem. Two of his closest friends choose this moment to ask a favour.
body: |-
  They open the way children do: promise you will say yes. Jesus has been speaking of being spat on and flogged, and James and John have been thinking about the seating plan.

  He is patient. "Ye know not what ye ask". They want the places on his right and left when he comes into his glory. Mark will use those words once more, five chapters later, when Jesus is lifted up under a sign calling him king, with a criminal "on his right hand, and the other on his left". The places went to two men who had not asked for them.

  The other ten are indignant, and we may suspect that it is because they had not thought of asking first. Few things annoy us like someone else's ambition getting in ahead of our own.

  So Jesus gathers them all. You know how it works out there, he says, where being great means having people under you. "But so shall it not be among you". He does not tell them to stop wanting to be great. He tells them where greatness is to be found, and it is among the people who clear the table. In any home, office or church you can ask who is making life easier for whom. By his measure, the most important person in your building may be someone whose name you have not learned.

  And he asks nothing that he is not doing. He came "to minister", which simply means to serve, "and to give his life a ransom for many", the price that sets a slave free. Before you serve anyone today, you have been served by him. The two brothers did learn it. James would one day be put to death for following him.
question: >-
  Where does it bother you most to go unnoticed?
prayer: >-
  Lord Jesus, you took the lowest place and paid for my freedom. Ease my need to be important, and show me whose day I can make lighter. Amen.
further: John 13:12-17
