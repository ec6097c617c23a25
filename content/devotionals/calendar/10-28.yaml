slug: in-everything
theme: Giving thanks
title: In everything
passage: 1 Thessalonians 5:14-24
context: >-
  Paul closes what may be his earliest letter with a run of brief instructions to a young church.
body: |-
  A small word saves this passage from cruelty. Paul writes, "In every thing give thanks", and in is different from for. The Thessalonians had been harassed by their neighbours and had buried some of their friends. He does not tell them to be grateful for that. He believes that within any circumstance there is still someone to thank, and something that has not been taken.

  Taken alone, the three famous commands can sound like a programme for spiritual athletes. But they are addressed to a whole congregation, and they follow a line about comforting the fainthearted and supporting the weak. Paul assumes that on any given day some members will be unable to rejoice. The others carry it for them, and next month the places may be exchanged.

  Praying without ceasing is similar. He worked long hours at a trade himself, so he cannot mean staying on your knees. Think of two people who share a house, whose conversation lapses and resumes all day without ever needing to be formally opened.

  If the list still tires you, read to the end of it. The instructions turn into a prayer that God himself will make these people whole, and then into a promise: "Faithful is he that calleth you, who also will do it."
question: >-
  Within your hardest circumstance, what is there still to be thankful for?
prayer: >-
  God of peace, keep the conversation between us open today, and finish in me what I cannot do myself. Amen.
further: Philippians 4:4-7
