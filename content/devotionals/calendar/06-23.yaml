slug: do-you-see-this-woman
theme: Forgiving
title: Do you see this woman?
passage: Luke 7:40-50
context: >-
  Jesus is dining with Simon, a Pharisee, when a woman with a bad reputation comes in and weeps over his feet. Simon is silently disapproving.
body: |-
  Of course Simon has seen her. He has been able to look at nothing else since she came in and let down her hair. Yet Jesus asks, "Seest thou this woman?" What Simon has seen is a type, the sort of person who should not be in his house. He has not noticed that she is doing his job.

  Jesus goes through it item by item. A host might offer water, a kiss and a little oil. Simon had been correct and cool, keeping his guest at a distance until he had made up his mind. Everything that he left out, she has supplied from her own body and her own savings. And Jesus says all this while facing her, so that Simon has to look where he is looking.

  The little story explains the difference. Her love has not bought her pardon. It is how people behave when a debt has been cancelled. Simon may really have owed less, fifty to her five hundred. But he skips over the line that applies to both: "they had nothing to pay". If you cannot pay, you are just as bankrupt for the smaller sum.

  Respectable people sometimes wonder why their faith is so tepid, and envy those with a dramatic past. There is no need to go and acquire one. An honest look at the fifty would do.
question: >-
  Has your welcome of Jesus become merely polite?
prayer: >-
  Lord, show me how much I have been let off, and let it make me warm towards you and everyone at your feet. Amen.
further: Luke 7:36-39
