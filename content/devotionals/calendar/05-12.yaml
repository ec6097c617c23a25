slug: too-heavy-for-one
theme: Rest
title: Too heavy for one
passage: Exodus 18:13-23
context: >-
  Israel is camped in the desert after leaving Egypt. Moses' father-in-law Jethro, a priest from Midian, has come to visit, bringing Moses' wife and sons.
body: |-
  It takes a visitor to see it. Everyone in the camp has got used to the queue, and Moses, who talks with God, has not spotted anything wrong. Jethro watches for one day and asks what on earth he is doing.

  Moses' answer is the one that overworked people always give. "Because the people come unto me". They need me; what can I do? It is quite true, and there may be a grain of satisfaction in it. His wife and two boys arrived only yesterday after a long separation, and he has been at work from morning until night.

  Jethro might have praised his dedication. He says, "The thing that thou doest is not good." And he points out something that Moses has missed from where he sits. It is wearing out the people too. They have stood all day in the sun for a ruling about a goat. A person who insists on carrying everything becomes the thing that everyone else is waiting for. Meanwhile, somewhere in that line are hundreds of capable people who have never been asked.

  The remedy is unglamorous: teach others, choose honest ones, let them decide the small things. They will sometimes decide differently from how Moses would have, and he will have to let them. No voice from heaven announces this. God's guidance comes on this occasion as common sense from an in-law who is not even an Israelite.

  The next verse says that Moses listened. For a man who had divided the sea, taking that advice may have been the harder feat.
question: >-
  What are you holding on to that someone else could do well enough?
prayer: >-
  Lord, I like being needed, and it is wearing me away. Send me a Jethro, and keep me from explaining why he is wrong. Amen.
further: Numbers 11:10-17
