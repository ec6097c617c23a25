slug: with-you-always
theme: Good news travels
title: With you always
passage: Matthew 28:16-20
context: >-
  These are the last words of Matthew's Gospel. The risen Jesus meets his disciples on a hill in Galilee.
body: |-
  Matthew could have left out three words, and no one would have known. They saw him, they worshipped, "but some doubted". This is the inner circle, with the risen Christ standing in front of them. They are also eleven, a number with a hole in it. Such is the body to which the world is about to be entrusted.

  Jesus does not sort them into two groups, or wait until the hesitant have caught up. He comes closer, and gives the same commission to them all. Evidently you can be sent while you still have questions. Some of them may have been settled only on the road.

  The task is enormous, and it is held between two statements about himself. Before it, he says that all authority is his. So they are not going out to win him a kingdom, and have no need to bully, as the church has sometimes shamefully done. They are to make learners, washing them and teaching them patiently how to live as he said. That can be done across an ocean or across a kitchen table.

  After it comes the promise. Matthew began his book with a child called Emmanuel, God with us, and he ends it without mentioning that Jesus went away. The last thing that we hear is "I am with you alway". The Greek says all the days, which takes in the dull ones, and this one.
question: >-
  Have you been waiting for your doubts to clear before doing what you were asked?
prayer: >-
  Lord, I worship and I waver. Send me as I am, and be with me all the days. Amen.
further: Acts 1:6-11
