slug: peter-crosses-a-threshold
theme: The stranger and the neighbour
title: Peter crosses a threshold
passage: Acts 10:25-35
context: >-
  Cornelius is a Roman officer who prays to Israel's God. Peter, who has always kept apart from non-Jewish homes, has been prepared for this visit by a puzzling vision.
body: |-
  Luke mentions twice that Peter went in. It was a step of a few inches, and it had taken a vision repeated three times to get him to make it. Everything in his upbringing told him that faithfulness meant staying on this side of that door, and the man behind it wore the uniform of the army that had crucified Jesus.

  The first thing he does inside is to pull his host up off the floor. "I myself also am a man", he says. He will not have Cornelius beneath him, in either sense. Then he makes a rather tactless speech about how he would not normally be here, and admits that he does not know why he has been sent for. The apostle has arrived without a sermon, and has to ask.

  What he hears is that God got there first. This foreigner's prayers have been heard for years, and an angel has already stood in the room that Peter was afraid to enter. His vision had seemed to be about food. Somewhere on the road he has seen that it was about people.

  Cornelius still needs to hear about Jesus, and he will. But two men are converted in this chapter, and one of them has been a Christian leader for years. "I perceive", says Peter, in the present tense, like someone watching it get light.
question: >-
  Whose home would you feel uneasy entering, and what might God be doing there already?
prayer: >-
  Lord, you have no favourites. Go on converting me, and get me over the doorstep. Amen.
further: Acts 10:9-20
