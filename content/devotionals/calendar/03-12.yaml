slug: who-do-you-say-i-am
theme: Following Jesus
title: Who do you say I am?
passage: Mark 8:27-35
context: >-
  Halfway through Mark's Gospel, Jesus asks his disciples what they make of him. Christ means the anointed king whom Israel was waiting for, and Son of man is Jesus' name for himself.
body: |-
  The first question is easy, and they all join in. It is always pleasant to discuss what other people think. The second has nowhere to hide in it: "But whom say ye that I am?"

  Peter gets it right. And within four verses he has taken the Christ by the arm and is telling him off, because Jesus has started to talk about being rejected and killed. Peter has the correct word with the wrong picture inside it. A Christ is someone who wins, and, not incidentally, whose friends do well.

  Just before this, Mark has told of a blind man whom Jesus healed in two stages. After the first touch he could see people, but they looked like walking trees. Peter is at that stage. He really does see, and he is going to need a second touch. So are most of us, who call Jesus Lord and are then astonished when he leads somewhere we would not have chosen.

  The rebuke is fierce, since Jesus has heard this offer of a painless crown before, in the desert. But "Get thee behind me" is also a direction. Behind is where a follower goes. Peter has got out in front, and is being sent back to his place. He is not being sent home.

  Then Jesus tells everyone what the road is like. To take up a cross meant that your life was no longer your own to plan. Denying yourself is different from hating yourself; it is giving up the job of being the centre. That may happen today in some very small way, when you let go of the last word or a free evening. He says that people who clutch their lives lose them, and he would like us to have ours.
question: >-
  Who do you say Jesus is, in your own words?
prayer: >-
  Jesus, you are the Christ, and I only half see what that means. When I start telling you how things should go, put me back behind you and lead on. Amen.
further: Mark 8:22-26
