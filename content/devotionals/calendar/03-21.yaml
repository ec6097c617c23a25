slug: the-bush-that-kept-burning
theme: Out of Egypt
title: The bush that kept burning
passage: Exodus 3:1-8
context: >-
  Moses grew up in Pharaoh's palace, killed an Egyptian and fled. He has now spent many years as a shepherd in the desert.
body: |-
  A dry bush on fire would be gone in a minute or two. To see that this one was not burning up, Moses must have watched it for longer than that. Then he had to decide that it was worth leaving the path, with a flock to look after that was not even his own.

  "I will now turn aside," he says. And the text adds that it was when the Lord saw him turn aside that he called. The greatest conversation of Moses' life begins with a little curiosity and a few spare minutes.

  What he hears is that someone else has been paying attention for far longer. "I have surely seen the affliction of my people," says God. He has heard them crying out under the overseers. "I know their sorrows." Moses had seen those sorrows once, lashed out, and run. His anger had flared and burned itself out in two days. Here is a fire that has been alight over the same injustice all these years and has lost none of its heat.

  It also leaves the bush alive. God can fill an ordinary scrubby thing with his presence, and it keeps every leaf. That will matter to Moses, who is about to be asked to carry this fire for the rest of his life.

  The ground where he takes off his sandals is his workplace, with sheep droppings on it. You will probably cross some similar ground today, at your usual speed. If something there catches at your attention twice, it may be worth the detour.
question: >-
  What have you kept noticing lately without stopping to look?
prayer: >-
  Holy God, you see suffering that I have grown tired of seeing. Slow my steps, call me by name, and give me a love that does not burn out. Amen.
further: Exodus 3:9-15
