slug: because-he-loved-you
theme: Known and loved
title: Because he loved you
passage: Deuteronomy 7:7-9
context: >-
  Moses is speaking to the people of Israel, whom God has freed from slavery in Egypt. A covenant is a binding promise that joins two parties together.
body: |-
  Moses sets out to explain why God loves Israel, and his explanation goes round in a circle. Take out the middle of the sentence and you are left with this: the Lord set his love upon you "because the LORD loved you".

  He does rule one thing out. It had nothing to do with their size, since they were "the fewest of all people". Two chapters later he rules out their goodness as well. He mentions a promise to their ancestors, but that only moves the puzzle back a few generations. Dig as far as you like, and under the love there is more love.

  We might prefer a reason. It would be pleasant to hear that God had spotted something in us. But think what happens when someone says they love you because you are so cheerful, or so clever. You are pleased, and a little later you are uneasy. Now you have to stay cheerful. There may come a day when you are no longer clever. Every reason is also a way the love could end.

  Ask a father why he loves his newborn daughter, who has so far contributed nothing but noise, and he will be as stuck as Moses. He just does. She is his.

  These words were spoken to Israel, and Christians overhear them with gratitude, having been welcomed by the same God on the same terms. Moses goes on to call for obedience, and he is serious about it. But he is addressing people who are already out of Egypt. They were loved while they were still making bricks.
question: >-
  Which quality of yours are you most afraid of losing, and why?
prayer: >-
  Faithful God, I keep looking for the reason you love me so that I can keep it up. Let me rest in the fact that you do. Amen.
further: 1 Corinthians 1:26-31
