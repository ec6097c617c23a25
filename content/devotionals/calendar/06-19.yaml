slug: losing-count
theme: Forgiving
title: Losing count
passage: Matthew 18:21-27
context: >-
  Peter asks Jesus where forgiveness stops. One talent was many years' wages for a labourer, so the debt in the story is beyond all reckoning.
body: |-
  Seven was a handsome offer. Try forgiving the same person for the same thing seven times, and see. But Peter's question assumes that someone is keeping a tally, and that a day will come when he is at last entitled to let fly. Jesus gives him a number too large to keep track of. Anyone who has reached three hundred and twelve has not been forgiving at all, only waiting.

  Then he changes Peter's seat. Peter had cast himself as the one who is owed. The story is about a man who owes, and the sum is comic, more than whole provinces paid in tax. His plea is comic too: "have patience with me, and I will pay thee all". He would need thousands of lifetimes. Even face down on the floor, he believes that his problem is a shortage of time.

  The king ignores the request and does something that the man had not thought to ask for. He cancels it. The money does not reappear, of course. The king simply takes the loss himself, which is what forgiving always comes to.

  None of this means staying within reach of someone who harms you. Just before, Jesus has explained how to confront a wrongdoer and bring in others. A debt can be released from a safe distance. But we will hardly manage it until we have heard our own total read out, and then torn up.
question: >-
  Are you still asking God for more time to pay?
prayer: >-
  King of mercy, I could never have settled what I owe. Let that sink in until I lose count with others. Amen.
further: Matthew 18:28-35
