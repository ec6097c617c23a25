slug: fire-in-the-bones
theme: When life hurts
title: Fire in the bones
passage: Jeremiah 20:7-11
context: >-
  Jeremiah has just spent a night in the stocks for preaching what God told him to. His familiars are his friends, and terrible means awe-inspiring.
body: |-
  In public that morning he had been magnificent, telling the official who had beaten him exactly what God thought. This is what he said when he got home. He accuses God of having tricked him. He was young, he had said that he was no speaker, and he was talked into it with promises. Now he is a joke, and his friends are watching for him to trip.

  So he resigns. He decides that he will never mention God again, and we may imagine a few days of wonderful quiet. But it turns out that silence hurts more. The word is in him like "a burning fire shut up in my bones", and he is worn out with holding it in. People quote that as a description of enthusiasm. For Jeremiah it is a complaint. He cannot go on and he cannot stop.

  Then, without any change in his circumstances, he says, "But the LORD is with me". And a few verses later he is wishing that he had never been born. No editor has tidied this into the right order. It is how such nights really go.

  God kept this prayer and put it in his book, which tells us what he is able to hear. If doing right has cost you far more than you were led to expect, you can say so, in those words. He did not dismiss Jeremiah, or even accept his resignation.
question: >-
  What have you wanted to give up, and found that you could not?
prayer: >-
  Lord, this is harder than I thought it would be, and I partly blame you. I am still here. Be with me. Amen.
further: Jeremiah 1:4-10
