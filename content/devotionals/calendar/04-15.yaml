slug: breakfast-on-the-shore
theme: Life from the dead
title: Breakfast on the shore
passage: John 21:9-17
context: >-
  After the resurrection, seven disciples have fished all night and caught nothing until a man on the shore told them where to cast. Peter had earlier denied Jesus three times.
body: |-
  John mentions a fire of coals just twice in his Gospel. Peter was warming himself at the first when he said that he was no disciple of Jesus. Now he wades out of the lake at dawn and smells another.

  There is fish on it already. Jesus has no need of their catch, though he asks for some, so that they will have contributed. He has been up before them, gathering fuel and getting hold of bread. And although there is one enormous subject hanging over the beach, he says, "Come and dine." The difficult conversation waits until "they had dined". He will not have it with a man who is cold and hungry.

  When it comes, it contains no mention of the courtyard. Jesus does not ask for an explanation, or an assurance that it will never happen again. He asks about the present: do you love me? By the third time Peter has understood the arithmetic, and it hurts. But each question lets him say yes in a place where he had said no, until none of the three is left uncovered.

  He used to be sure that he loved Jesus more than the others did. He drops the comparison now, and even stops relying on his own opinion. "Lord, thou knowest all things". The fact that Jesus knows everything had been the worst of it, and has become the thing he rests on.

  Each time he is handed some sheep. We might forgive a person who had let us down so badly. Jesus trusts him with what he cares about most.
question: >-
  If he asked only whether you love him now, what would you say?
prayer: >-
  Lord, you know all of it, and you know that I love you. Feed me, and then give me someone to look after. Amen.
further: John 21:18-22
