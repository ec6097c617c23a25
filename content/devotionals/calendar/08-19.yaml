slug: they-had-been-with-jesus
theme: Courage
title: They had been with Jesus
passage: Acts 4:13-20
context: >-
  Peter and John have healed a lame man and been arrested for preaching about Jesus. They stand before the council that had condemned him.
body: |-
  Only weeks earlier, in the high priest's courtyard, a servant girl had said that Peter had been with Jesus, and he had sworn that he did not know the man. Now the high priest himself is looking at him, and the council reaches the same conclusion as the girl. This time it is the boldness that gives him away.

  They are puzzled, because these are fishermen with no training in the law. Yet there is something familiar in how they stand there, unhurried, quoting the psalms and not much afraid. The council has had someone like this in front of it before. People pick up the manner of those they spend time with, as children do an accent, without ever trying to.

  There is also the awkward matter of the man. He is just "standing with them", which he had never done in forty years, and he does not need to say a word. In private the members admit that they cannot deny it. It does not occur to them to ask what it means. They only discuss how to stop it spreading.

  Peter's answer is courteous, and he makes no claim to be brave. He says, "we cannot but speak", as though it were a sort of helplessness. He has seen something. If you wish that you had more courage about your faith, the place to begin may be with the company you keep each morning.
question: >-
  What have you seen and heard for yourself, as distinct from what you have been told?
prayer: >-
  Jesus, let me be with you enough for it to show. When I am asked, help me simply to say what I know. Amen.
further: Acts 4:23-31
