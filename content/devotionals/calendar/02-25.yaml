slug: more-than-we-could-bear
theme: Honest sorrow
title: More than we could bear
passage: 2 Corinthians 1:3-11
context: >-
  Paul opens a letter by telling his readers about a recent ordeal in the Roman province of Asia, in what is now Turkey. We do not know exactly what happened.
body: |-
  People will tell you that God never gives us more than we can handle. They mean it kindly, but it leaves you with an extra problem, since you are plainly not handling it. So it is a relief to hear Paul: "we were pressed out of measure, above strength, insomuch that we despaired even of life".

  Above strength means more than he could bear. He thought he was finished. And he particularly wants the Corinthians to know it, although they were inclined to admire impressive leaders and already had doubts about him. It would have been easy to wait a while and tell it as a victory.

  What he found at the bottom was no hidden reserve of his own. He found "God which raiseth the dead", who is the only sort of God of any use to a person with nothing left.

  The word comfort, or consolation, comes ten times in five verses. It means something sturdier than soothing; it is the help of someone who comes alongside and puts heart into you. Later in the letter we learn one form it took. His friend Titus arrived. And Paul has noticed that such comfort can be handed on. The person you want after a miscarriage or a redundancy is so often the one who has had one, and knows which things not to say.

  That does not make the suffering worthwhile in some neat way, and you need not hurry to make yours useful. Paul is still shaken as he writes. He ends by asking for their prayers, "ye also helping together". The great apostle has stopped trying to manage by himself, and he says so in the first paragraphs.
question: >-
  What are you trying to handle that is really beyond your strength?
prayer: >-
  Father of mercies, this is too much for me. Come alongside, and send people who will. In time, let me be that person for someone else. Amen.
further: 2 Corinthians 7:5-7
