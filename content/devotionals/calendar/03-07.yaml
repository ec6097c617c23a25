slug: get-up-and-eat
theme: In the wilderness
title: Get up and eat
passage: 1 Kings 19:3-8
context: >-
  The prophet Elijah has just won a great public contest against the prophets of the god Baal. Queen Jezebel has responded by vowing to kill him within a day.
body: |-
  A chapter ago Elijah was calling down fire and outrunning a chariot. Now he is under a bush, asking to die. Collapse often comes like this, just after the great effort, when it turns out that the great effort has not fixed everything. He has left his servant behind and walked on alone, as despairing people tend to. "It is enough", he says.

  Here is God's response to a prophet who has lost his nerve and wants to give up. He lets him sleep. Then he sends an angel, who has been baking.

  There is warm bread and a jar of water, placed by his head so that he hardly has to move. There is a touch on the shoulder. The message from heaven, in full, is "Arise and eat." Elijah eats and goes straight back to sleep, and that is allowed too. The second time, the angel adds a few words, and they are words of agreement: "the journey is too great for thee."

  There will be a conversation later, in which some of Elijah's ideas are corrected and he is given a companion. But it is forty days off. God does not discuss the meaning of life with a man who has not eaten.

  We are bodies, and he made us so. What feels like a loss of faith is sometimes exhaustion, and the most spiritual thing available may be soup and an early night. Sometimes it goes deeper. If you find yourself praying Elijah's prayer, do not stay alone under the bush; tell someone today, and let a doctor or a crisis line help. And if it is a friend who is lying there, you know now what angels bring.
question: >-
  What does your body need that you have been treating as unimportant?
prayer: >-
  Lord, you know when I have had enough. Give me sleep and food and someone kind, and we can talk about the rest when I am stronger. Amen.
further: 1 Kings 19:9-18
