slug: asleep-on-a-pillow
theme: When you are afraid
title: Asleep on a pillow
passage: Mark 4:35-41
context: >-
  After a long day of teaching, Jesus sets out across the lake of Galilee with his disciples. Several of them are experienced fishermen.
body: |-
  Mark is the only Gospel writer who mentions the pillow. It is the kind of detail that would stick in your mind if you had been bailing for your life at the time. The boat is filling, the professionals are frightened, and Jesus has made himself comfortable.

  What they shout when they wake him is revealing. They do not ask him to do anything. They say, "Master, carest thou not that we perish?" The storm has become a question about his feelings for them.

  Fear often takes that route. It starts with the facts, the debt or the lump or the child who has not come home, and arrives quickly at a conclusion: if God cared, he would be doing something. His silence is harder to bear than the weather. And these men could not even blame themselves for being there. Crossing the lake had been his idea.

  As prayers go, theirs is rude and mistaken, and he gets up and answers it. He deals with the wind first. Only when the water is flat and they are safe does he ask about their faith. He does not make them pass the test while the waves are coming in.

  Not every storm ends like this one, as these same disciples would find. What they took from that night was a question about who he was, since in their Scriptures only God gives orders to the sea. They would have the answer to their other question later, at the cross. For now they might have reflected that the whole time they thought he did not care, he was in the same boat.
question: >-
  Is there a situation in which God seems to you to be asleep?
prayer: >-
  Jesus, the water is coming in and I cannot hear you. I would rather shout to you than give up on you. Speak your peace, and stay in the boat with me. Amen.
further: Psalm 107:23-32
