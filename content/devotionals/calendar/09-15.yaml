slug: it-was-my-friend
theme: When life hurts
title: It was my friend
passage: Psalm 55:12-17
context: >-
  David has been betrayed by someone close to him. Quick means alive, and hell here is the grave.
body: |-
  He has been speaking about his troubles in general, and about the violence in the city. Then suddenly he turns and addresses someone who is not in the room: "But it was thou". Anyone who has been betrayed will recognise that. You find yourself talking to them in the car, or at the sink.

  An enemy would have been bearable, he says, because you can keep out of an enemy's way. You have no defences on the side where your friends are. This man knew his secrets, since they had been told to him on purpose. And they used to walk to worship together, so that now even that road is spoiled. Betrayal reaches backwards and gets into the good memories, making you wonder whether they were ever real.

  The next verse is savage. He wants the ground to open. We need not adopt the wish, and Jesus, who was kissed by his own friend, showed a better one. But it is worth seeing where David takes it. He was a man with soldiers at his command, and he says this to God and leaves it there. Rage that is prayed is much less dangerous than rage that is denied.

  He does not expect to be over it soon. He plans to cry aloud "Evening, and morning, and at noon", like someone taking a medicine three times a day. There is one companion left who will not change sides.
question: >-
  Is there someone you are still arguing with in your head, and could you say it to God instead?
prayer: >-
  Jesus, you know what it is to be sold by a friend. Hear it all again, as often as I need, and keep me from doing harm. Amen.
further: Psalm 55:20-23
