slug: beginning-to-sink
theme: Room for doubt
title: Beginning to sink
passage: Matthew 14:25-33
context: >-
  The disciples have been rowing against the wind for most of the night. The fourth watch is the last stretch before dawn.
body: |-
  Peter's sentence has an if in it from the start. "Lord, if it be thou". He is not sure who is out there when he puts his leg over the side, and Jesus, who might have asked him to make up his mind first, says, "Come."

  And he does it. We remember this as the story of Peter sinking, but for some number of steps a fisherman walked on the Sea of Galilee. Then he sees the wind. It has been blowing all night and is no stronger than it was a moment ago. Nothing has changed except what he is attending to, which is often how it goes. You are halfway into the new job or the commitment you made in faith, and one morning you see with total clarity that it cannot be done.

  Matthew says he was "beginning to sink". Peter does not wait to see whether he can recover by himself, although he is a swimmer. He gets out three words, with no if in them this time. "Lord, save me." He is surer of Jesus going down than he was standing up.

  The order of what follows matters. "Immediately" there is a hand. The question about his little faith comes second, and is asked of a man who is being firmly held, by someone whose face is inches from his own. It would sound quite different shouted across the water at a person drowning. If you have been hearing it that way, move it.

  The wind does not drop until they reach the boat. So they must have gone back through it together.
question: >-
  How far under do you usually go before you call for help?
prayer: >-
  Lord, save me. I started out well and now I can see the waves. Catch hold, and walk me back. Amen.
further: Psalm 69:1-3
