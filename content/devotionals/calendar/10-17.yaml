slug: such-as-i-have
theme: Good news travels
title: Such as I have
passage: Acts 3:1-10
context: >-
  Soon after Pentecost, Peter and John go to the temple for afternoon prayer. Alms are gifts of money to the poor.
body: |-
  He was put there every morning, like a piece of street furniture, at the edge of a place that he never entered. People who beg learn not to look at faces, and people who pass learn the same. A coin can be a way of getting by without meeting anyone's eye. So the first thing that happens here is a good deal of looking. Peter fixes his eyes on him, and says, "Look on us".

  Then comes a disappointment, for they have no money. Most of us stop at that point. We see a need, think of what it would take, and since we do not have that, we walk on. Peter continues the sentence: "but such as I have give I thee". What he had was a name, and a right hand. Luke, who notices medical details, says that the strength came into the ankles as Peter pulled.

  We may not have Peter's gift of healing, and if we do have silver we are not excused from parting with it. But everyone has something that would come after the word but. It might be an hour, a skill, a spare room, or a willingness to pray on the spot.

  The man has never learned to walk, and he goes straight on to jumping. And the first place he goes is in. After all those years at the gate, he "entered with them".
question: >-
  How would you finish the sentence, I have no such thing, but what I have is this?
prayer: >-
  Jesus, help me to look at the person I usually pass. Whatever I have from you, I am willing to hand on. Amen.
further: Acts 3:11-16
