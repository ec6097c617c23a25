slug: two-small-coins
theme: Money and enough
title: Two small coins
passage: Mark 12:38-44
context: >-
  Jesus is in the temple a few days before his death. Scribes were experts in religious law, and a mite was the smallest coin there was.
body: |-
  She had two, which means that she could have kept one. Nobody would have blamed her, and nobody would have known, since coins so small made hardly a sound among the rest. But Jesus had sat down on purpose to watch, and he calls his friends over as if he had seen something spectacular.

  By his arithmetic she has given more than all the others together. He evidently measures a gift by what is left afterwards. She never hears him say so. She goes off into the crowd, with no supper, unaware that she will be talked about for two thousand years.

  We should be careful how we use her. Just before this, Jesus has condemned religious leaders who "devour widows' houses", and just after, he says that the whole temple will come down. So there may be anger in his voice as well as wonder. A place that was meant to provide for widows has taken one's last penny. Anyone who quotes her to squeeze money from the poor has joined the wrong side of the story.

  Both things stand. The institution did not deserve her gift, and God received it all the same. Perhaps Jesus noticed her because he was about to do likewise, and give "all" for people who were not worthy of it. If what you can offer today is embarrassingly small, in money or strength or faith, he knows what it was out of.
question: >-
  What do you give that costs more than anyone realises?
prayer: >-
  Jesus, you see what is left in the purse. Receive my little, and defend those who have no more. Amen.
further: 1 Kings 17:8-16
