slug: love-takes-a-long-time
theme: What love does
title: Love takes a long time
passage: 1 Corinthians 13:1-7
context: >-
  Paul is writing to a gifted, quarrelsome church whose members compete over who is most spiritual. Charity is the King James Version's word here for love.
body: |-
  We hear this at weddings, among flowers, and it sounds like a compliment. The first people to hear it would have gone red. Nearly everything Paul says love does not do, he has already caught them doing. They envy. They are "puffed up". They insist on their rights. He is describing love by going through their week and reversing it.

  He starts with some frightening arithmetic. Take eloquence, add knowledge, add faith that shifts mountains and generosity that empties the bank. Now subtract love. We would expect a somewhat lower score, and he says that the answer is "nothing". It is possible to be right, and admired, and even self-sacrificing, while not actually caring for anybody.

  After such heights, the description itself is very domestic. The first thing he can think of to say is that love "suffereth long". It is patient. It goes at the speed of the other person, who is telling that story again, or still looking for their shoes. It "thinketh no evil", a phrase from bookkeeping: it keeps no running total of offences. None of this requires talent, and all of it requires time.

  "Beareth all things" has sometimes been used to keep people in cruel homes. But the line before says that love takes no pleasure in wrong and "rejoiceth in the truth". Telling the truth about harm, and getting away from it, is no failure of love.

  If you put your own name in place of charity, you will not get far with a straight face. Try the name of Jesus, and every line holds. That is how you are being treated today, while you learn.
question: >-
  Who needs you to go at their speed today?
prayer: >-
  Lord Jesus, you have been patient with me for a very long time. Put some of that patience into my voice, especially at home. Amen.
further: 1 Corinthians 13:8-13
