slug: i-am-joseph
theme: Jacob and Joseph
title: I am Joseph
passage: Genesis 45:1-8
context: >-
  Joseph now governs Egypt, and his brothers have come for food without recognising him. Judah has just offered to become a slave in place of the youngest.
body: |-
  Until now he has spoken to them through an interpreter. So the first shock is the language. This shaven Egyptian lord sends out his staff, breaks down so loudly that it is heard in the palace, and then says in the accent of home, "I am Joseph". They cannot get out a word. It is the worst news that they have ever had.

  He has not rushed to this moment. Over many months he has tested them, to learn whether they would still abandon a favoured younger brother to save themselves. Only when Judah offers his own life does Joseph know that they have changed. Anyone who has been badly hurt may take note that he waited to find out whether it was safe.

  When he says his name a second time, he adds to it: "your brother, whom ye sold into Egypt". Both halves are there. He will not leave out what they did, and he will not let it cancel what they are. Between the two sentences he has asked them to come closer.

  Then he says that God sent him. That is a thing which only Joseph had the right to say, and it took him twenty-two years. It would have been monstrous from the brothers, or from a visitor to the prison. If such a sentence is ever true of your own story, you will be the one to find it.
question: >-
  Can you name both what someone did to you and what they still are to you?
prayer: >-
  Lord, you can bring life out of what was meant to harm. Give me truth and tenderness, each at the right time. Amen.
further: Genesis 44:18-34
