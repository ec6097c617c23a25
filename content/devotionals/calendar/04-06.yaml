slug: through-the-curtain
theme: What the cross has done
title: Through the curtain
passage: Hebrews 10:19-25
context: >-
  In Israel's temple a veil, or curtain, closed off the holiest room, which only the high priest entered, once a year. This letter encourages Christians who are tempted to give up.
body: |-
  Most of us have a feeling for doors we should not go through. Staff only; private; no entry beyond this point. Even when someone says to come on in, we hover on the mat.

  The first readers of Hebrews had grown up knowing of the most private room on earth. One man went in, on one day, carrying blood, with a cloud of incense to shield him. Now they are told to walk in there with "boldness", any of them, at any time. Jesus' body was torn, and the way has stood open ever since.

  The writer knows what keeps people on the mat. He calls it "an evil conscience", the sense that if they knew about me I would not be let in. So he says that this has been dealt with too. You have been washed, and the priest in charge of the house is your friend. You need not spend the first ten minutes of every prayer apologising for being there.

  It seems a long drop from these heights to the last verse, which is about turning up to meetings. But some of these people had been publicly insulted and had lost their property for being Christians, and had understandably begun to stay at home. Courage leaks when you are alone. Each of the three appeals here begins "let us", as if he pictured them going through the curtain in a huddle.

  If illness or a harmful church has kept you away, this is no scolding. Two people and a telephone can begin to do what he describes.
question: >-
  Whom could you encourage to come further in, and who does that for you?
prayer: >-
  Jesus, my high priest, I am coming in, because you say I may. Show me who is still hesitating at the door. Amen.
further: Mark 15:33-39
