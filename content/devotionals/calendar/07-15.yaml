slug: what-do-you-want-me-to-do
theme: Jesus the healer
title: What do you want me to do?
passage: Mark 10:46-52
context: >-
  Jesus is leaving Jericho on his last journey to Jerusalem. Son of David is a title for the king whom God had promised.
body: |-
  It seems an unnecessary question. A blind man has been yelling for mercy, has been led up through the crowd, and is standing there with his eyes clouded. Jesus asks what he would like.

  But people had been deciding things for Bartimaeus for a long time. They decided where he sat and what he got, and a minute ago they decided that he should be quiet. Jesus will not presume. He treats him as a man with a mind of his own, and waits to be told. Besides, mercy is a general word, and a beggar might have meant a coin by it. It takes some nerve to name the real thing, the one that you could not bear to be refused.

  Mark has set this beside another scene. A few verses earlier Jesus put almost the same question to James and John, and they asked for the best seats in his kingdom. They could see perfectly well and had no idea where he was going. The blind man knows who is passing, and throws away his cloak, probably the only thing he owns, to get to him.

  Told to go his way, he makes Jesus' way his own. The first thing that he ever does with his sight is to follow someone up the road to the cross. The question is still being asked, and vague answers are gently handed back.
question: >-
  If Jesus stood still and asked what you want, what would you say?
prayer: >-
  Son of David, have mercy on me. Here, in plain words, is what I am asking for. Amen.
further: Mark 10:35-45
