slug: tears-on-the-way-to-the-tomb
theme: Honest sorrow
title: Tears on the way to the tomb
passage: John 11:32-37
context: >-
  Lazarus, a close friend of Jesus, has been dead for four days. His sisters had sent for Jesus while he was ill, and Jesus did not come in time.
body: |-
  Jesus knows what he is about to do. He told his disciples before they set out that he was going to wake Lazarus. In a matter of minutes this funeral will be over and the dead man will be blinking in the daylight. If ever anyone had grounds for saying, there, there, no need to cry, he had.

  "Jesus wept."

  So it cannot be true that enough faith would keep us dry-eyed. Christians sometimes feel that they are letting the side down by grieving, when they believe in the resurrection. But the one who is the resurrection stood in the road with tears running down his face. Knowing how the story ends did not make this part of it painless, for Mary or for him.

  There is more than sadness here. The word translated "groaned" has anger in it. He looks at what death has done to this family and is outraged. He does not call it natural, or a blessing in disguise. He treats it as an enemy, and asks to be shown where it is.

  Mary has said only one thing to him, from the ground: "Lord, if thou hadst been here, my brother had not died." It is faith and reproach in a single breath, and it starts with the word that haunts most mourners, if. He does not defend himself. The bystanders divide, some saying how he loved him and others asking why he did not prevent it. You may have both voices in your own head.

  Mary is never given an explanation of the delay. Before she gets her brother back, what she gets is the sight of God's Son crying with her.
question: >-
  What is the sentence beginning with if that you would like to say to Jesus?
prayer: >-
  Lord Jesus, you have stood by a grave. Come and see the place where I hurt, and stay with me until the day you call the dead by name. Amen.
further: John 11:38-44
