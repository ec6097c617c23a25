slug: a-prayer-in-the-dark
theme: Honest sorrow
title: A prayer in the dark
passage: Psalm 88:1-12
context: >-
  Nearly every sad psalm turns towards hope before it ends. This one, linked with a temple singer named Heman, does not.
body: |-
  You keep waiting for the sun to come up in this psalm, and it never does. He is worn out, his friends have gone, he feels like a corpse that God has mislaid, and he believes God has done it to him. Read on to the end and the last word is "darkness".

  Someone decided that this should be kept. Generations copied it out by hand, and nobody added a cheerful verse. So there is a place inside the Bible for the person who has prayed and does not feel better, whose illness is not going to lift, or who has no story yet of how it all worked out. If that is you, you have not fallen off the edge of faith. You are on a page of it.

  For the thing is still a prayer. "I have cried day and night before thee". "I have called daily upon thee". He is getting nothing back, and every morning he turns up again and says so. The only bright words he has are in the first line, "God of my salvation", and he uses them as an address on the envelope.

  He asks whether God's wonders can be known in the dark, or his love declared in the grave, and he assumes that the answer is no. He could not know that God's own Son would one day be laid in a grave, deserted by his friends. The question has had a better answer than he expected. But he did not have it that night, and we should not rush him.

  If your darkness includes thoughts of ending your life, please tell someone today: a friend, a doctor or an emergency line. Heman put his into words, and other people heard them.
question: >-
  Who could you tell how bad it really gets, or who might need to tell you?
prayer: >-
  God of my salvation, it is dark and I have nothing hopeful to add. I am still here, speaking to you. Hold on to me, and to everyone awake in the same night. Amen.
further: Psalm 88:13-18
