slug: god-sings
theme: Known and loved
title: God sings
passage: Zephaniah 3:14-17
context: >-
  Zephaniah was a prophet in Jerusalem about six centuries before Jesus. Most of his short book warns of judgement on a corrupt city, but it ends by looking beyond that.
body: |-
  Try to picture the expression on God's face when he thinks of his people. Many of us, if we are honest, imagine a sort of tired patience. He has forgiven us, since he said he would, but we suppose he does it with a sigh.

  Zephaniah is the last prophet you would expect to correct this. He has spent nearly three chapters on the day of God's anger. He has called Jerusalem's rulers lions and its judges wolves. Nobody could accuse him of thinking that God is easily pleased. So when he describes what lies on the far side of judgement, with the sentence lifted and a poor, humbled people gathered home, he has earned a hearing.

  He starts by telling the city to sing. That much is usual; the Bible is full of people singing to God. But by verse 17 there is a second voice. "He will joy over thee with singing." The mighty rescuer has come into the middle of the town, and he is so happy to have these people back that talking will not do.

  Just before that comes a stiller phrase, "he will rest in his love". It can also be translated as being silent in his love. You may have seen both in someone holding a baby, humming for a while and then only looking.

  Zephaniah expects this to have an effect on people's hands. "Let not thine hands be slack", he says, hanging limp with discouragement. It is hard to work for someone who merely puts up with you, and surprising what you can pick up again when you know you are enjoyed.
question: >-
  What expression do you imagine on God's face, and where did you get that picture?
prayer: >-
  Lord, I find your patience easier to believe than your delight. Quieten the other voices long enough for me to hear you singing over your people. Amen.
further: Isaiah 62:1-5
