slug: out-into-the-deep
theme: Meeting Jesus
title: Out into the deep
passage: Luke 5:4-11
context: >-
  Jesus has borrowed a fishing boat so that he can teach a crowd on the shore of the lake. Its owner is Simon, later called Peter.
body: |-
  Simon has been up all night, he has caught nothing, and he has already washed the nets. Now a man from an inland town is telling him how to fish. You can hear the effort at politeness in his answer: "we have toiled all the night, and have taken nothing: nevertheless at thy word I will let down the net."

  He does not sound hopeful, and it turns out that he does not need to be. The net goes down the same either way. Soon it is tearing, and two boats are sitting dangerously low in the water.

  You would expect a fisherman to cheer, or offer Jesus a share in the business. Simon drops to his knees among the fish and asks him to leave. He had seen Jesus heal people, including his own mother-in-law, but that was outside his field. This he understands. He knows exactly how impossible it is, and he realises that someone holy is in his boat, close enough to see what kind of man he is. Nobody has accused him of anything. Sheer generosity has done it.

  "Depart from me; for I am a sinful man, O Lord." It is a sincere prayer, and Jesus turns it down. He does not dispute the part about being sinful. He just declines to treat it as a reason for going away, tells Simon not to be afraid, and gives him work to do.

  The best catch of their lives is apparently left on the beach. They have become more interested in the person who knew where it was.
question: >-
  What about yourself do you assume would make Jesus want to keep his distance?
prayer: >-
  Lord, come into the work I know best and am most tired of. When I feel unfit for your company and ask you to go, please stay. Amen.
further: Matthew 4:18-22
