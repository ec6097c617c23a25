slug: singing-at-midnight
theme: Giving thanks
title: Singing at midnight
passage: Acts 16:25-34
context: >-
  Paul and Silas have been beaten without trial in Philippi and fastened in the stocks of the inner prison.
body: |-
  Their backs had not been washed. We learn that only later, when the jailer does it, but it means that the hymns at midnight were sung by men who could neither lie down nor sleep. They had no notice of an earthquake. The singing came first, and the other prisoners listened.

  When the doors fly open, the stranger thing is that nobody leaves. Paul might reasonably have taken this as his cue to go. But a Roman jailer answered for his prisoners with his life, and in the dark Paul realises what the man is about to do. He shouts to the person who locked him up: "Do thyself no harm: for we are all here."

  That sentence deserves to be heard by anyone who has concluded, in the middle of the night, that everything is lost. The jailer was wrong about his situation. He could not see it properly until someone called out and a light was brought. If you are ever where he was, call for the light, and let another person be with you.

  Before dawn there are two washings, one of wounds and one of baptism, and then a meal. Men who could praise God in the stocks were already free enough to stay, and their staying gave a family its father back.
question: >-
  Who might be listening to the way you bear your present trouble?
prayer: >-
  God of the midnight hour, give me a song before the doors open, and care for the people around me in the dark. Amen.
further: Psalm 42:8
