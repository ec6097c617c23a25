slug: new-every-morning
theme: Beginning again
title: New every morning
passage: Lamentations 3:21-26
context: >-
  Lamentations is five poems of grief, written after the army of Babylon destroyed Jerusalem. These lines come in the middle of the middle poem.
body: |-
  Three verses before this reading begins, the poet says that his hope is dead. He has seen his city burned and its children starved. He feels as if his teeth have been broken on gravel. Then, with the rubble lying exactly where it was, he says, "This I recall to my mind, therefore have I hope."

  No good news has arrived in between. He has gone looking in his memory for something he knows about God, the way you might feel along a shelf for a candle in a power cut. What he finds is that the Lord's compassion has never yet run out. His evidence is slim, but it is real: we are still here. It got light again.

  The first of January invites us to think in large amounts. We look at twelve months all at once and wonder whether we have the willpower for them, or the money, or the health. Some of us are carrying last year's trouble across the line with us, and the new calendar has done nothing to lighten it.

  The mercies in this poem come in a smaller size. They are "new every morning", like bread from a bakery. You cannot collect October's today, and you will not have to face October on what you have now. If your resolutions have collapsed by the ninth, there will be a morning on the tenth.

  The poet goes back to weeping before the chapter ends. He takes this with him when he goes.
question: >-
  Which part of the coming year are you trying to carry already?
prayer: >-
  Faithful God, I cannot see far into this year. Thank you for bringing me to its first day. Give me the mercy that belongs to today, and meet me again when I wake. Amen.
further: Psalm 30
