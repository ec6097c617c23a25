slug: what-the-left-hand-does-not-know
theme: The sermon on the mount
title: What the left hand does not know
passage: Matthew 6:1-4
context: >-
  Alms are gifts to the poor, which Jesus assumes that his followers will make. Hypocrite was the Greek word for an actor.
body: |-
  Probably nobody really hired a trumpeter. We have subtler instruments. There is the passing mention, the weary sigh about how much we have taken on, the photograph. Jesus does not say that such people get nothing. He says, "They have their reward", using a word that was written on receipts. They wanted to be noticed, they were noticed, and the transaction is complete.

  Meanwhile someone has been used as a prop. It is hard enough to need help, without having to stand there and be the occasion of another person's goodness. Secrecy is a courtesy to the one who receives.

  But there is a spectator who is harder to get rid of than the public. You can give anonymously and then spend the evening admiring your own discretion. So Jesus says to keep it even from your left hand. Do it, and think about something else, as you would after passing the salt.

  He does not tell us to stop wanting to be seen. Children call out for a parent to watch them, and there is nothing wrong with that. He tells us who is watching. Your Father "seeth in secret", and so none of it has been lost: the nights up with someone, the bill that you paid, the thing that you did not say. You might try doing one good turn today that no one could ever trace, and enjoy having a secret with God.
question: >-
  How do you feel when something good that you did goes unnoticed?
prayer: >-
  Father, I play to the gallery more than I admit. Let your eye be enough for me. Amen.
further: Matthew 6:5-8
