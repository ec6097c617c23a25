slug: a-reason-for-your-hope
theme: Good news travels
title: A reason for your hope
passage: 1 Peter 3:13-16
context: >-
  Peter writes to scattered Christians whose neighbours have begun to treat them with suspicion.
body: |-
  An answer needs a question to come before it. Peter imagines someone walking up to a believer and asking about her hope, and it is worth wondering what prompted that. These readers had no buildings or influence. Some were slaves, and some were wives in households that disapproved of their faith. What the neighbours could see was that they were treated badly and did not turn sour.

  So the readiness he asks for is within anyone's reach. He does not expect you to have solved every objection or to win an argument at dinner. You are asked for "a reason of the hope that is in you", and on that subject you are the only witness available. Why do you keep going? What has Christ been to you?

  Then he attends to the tone of voice. The words "meekness and fear" mean gentleness towards the person and reverence before God. It is possible to say true things in a manner that contradicts them, and people tend to remember the manner longer.

  All of this starts somewhere private, with Christ honoured as Lord in the heart. Someone who has settled whose opinion counts has less need to be defensive. Try putting your own reason into two plain sentences today, with no church vocabulary in them, and see what you find there.
question: >-
  If a friend asked why you have hope, what would you truthfully say?
prayer: >-
  Lord Christ, be first in my heart, and when I am asked about you, give me honest words and a gentle voice. Amen.
further: Colossians 4:5-6
