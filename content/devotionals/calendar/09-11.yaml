slug: why-have-you-forsaken-me
theme: When life hurts
title: Why have you forsaken me?
passage: Psalm 22:1-11
context: >-
  This psalm of David begins with the words that Jesus cried from the cross. Confounded means put to shame.
body: |-
  Someone who had really given up on God would not be talking to him. The first line holds two things that ought to be impossible together: you have abandoned me, and you are "My God". The whole psalm is stretched between them.

  It goes back and forth like a person turning over in bed. I call and you do not answer. But you are holy, and our ancestors trusted you and were rescued. That ought to help, and it makes things worse, since it worked for them. Other people's answered prayers can be very hard to hear. And the onlookers have found the sorest place, for they say just what he has been thinking, that if God cared for him he would have done something.

  Then he goes further back than the ancestors, to a thing that he cannot even remember. God was the midwife. Those were the hands that drew him out and laid him on his mother's breast. Before he had believed anything or done anything, he was being held. On that ground he makes his only request so far, and he no longer asks why. He asks, "Be not far from me".

  When Jesus needed words for the worst hour there has ever been, he used these. So the place where God seems absent is a place where God has been. If you are there, you have not fallen out of the Bible.
question: >-
  Have you ever told God plainly that he seems to have left?
prayer: >-
  My God, I cannot feel you and I have no one else. You were there at my beginning. Do not be far away. Amen.
further: Psalm 22:22-31
