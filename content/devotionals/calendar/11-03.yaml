slug: bring-my-cloak
theme: A cloud of witnesses
title: Bring my cloak
passage: 2 Timothy 4:6-13
context: >-
  From a Roman prison, expecting execution, Paul writes to the younger man he calls his son.
body: |-
  One paragraph is fit to be carved in stone: "I have fought a good fight, I have finished my course, I have kept the faith". The next is the sort of note you might leave on a kitchen table. Come soon. Demas has gone. Bring Mark, and my coat, and the books.

  It is good that both were preserved. Paul is sure of the crown, and he is also cold. He is ready to meet his Lord, and he would very much like to see Timothy first. His confidence has not lifted him above needing a friend, some warmth and something to read, and he feels no embarrassment about asking.

  One name on the list has a history. Years before, Mark had abandoned a journey halfway, and Paul had refused so fiercely to take him again that it cost him his partnership with Barnabas. Now he wants him there. Somewhere in the intervening time, one man proved himself and the other changed his mind. Finishing well has included that repair.

  We sometimes imagine that mature faith would need nothing but God. Here is about as mature a faith as we know of, and it sends for a cloak. If you are in want of something ordinary, tell someone. If you know an old or isolated believer, assume that they have such a list, and go before winter.
question: >-
  What simple help do you need to ask for, or to bring?
prayer: >-
  Lord, keep me faithful to the end, and humble enough to need other people on the way. Amen.
further: Philippians 3:12-14
