slug: love-him-as-yourself
theme: The stranger and the neighbour
title: Love him as yourself
passage: Leviticus 19:32-37
context: >-
  Leviticus 19 describes a holy life in everyday terms. A hoary head is a grey one, and the ephah and hin were measures used in the market.
body: |-
  Most people know that the Bible says to love your neighbour as yourself. Fewer know that the same chapter says it again, sixteen verses later, about the foreigner. It is as though God had foreseen the discussion about who counts as a neighbour, and closed the loophole in advance.

  The reason given is a memory: "ye were strangers in the land of Egypt". Suffering does not automatically make people kind. It can just as easily make them determined to be on top next time. Israel is told to keep the memory open, and to use it for imagining what it is like to have the wrong accent and no relatives at court.

  On either side of this command stand two others, about getting up for the elderly and keeping honest weights. They belong together. An old person, a newcomer and a customer who cannot check your scales are all people you could get away with treating badly. The foreigner in particular does not know the going rate. So love, here, is no vague warmth. It means that he pays the same price as your cousin.

  Christians disagree about how countries should manage their borders, and these verses do not draft the policy. They do settle how to treat the person who is already living in your street. After each command comes a signature, "I am the LORD", from the one who is watching the scales.
question: >-
  When have you been the outsider, and who near you is in that position now?
prayer: >-
  Lord, you love the stranger. Make me fair when nobody could tell, and friendly when nobody else is. Amen.
further: Deuteronomy 24:17-22
