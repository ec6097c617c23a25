slug: the-thorn-that-stayed
theme: When life hurts
title: The thorn that stayed
passage: 2 Corinthians 12:7-10
context: >-
  Paul has been given extraordinary visions, and also a lasting affliction. To buffet is to beat, and infirmities are weaknesses.
body: |-
  Nobody knows what it was. People have suggested bad eyes, malaria, a stammer and an enemy. It is as well that he does not say, because everyone with a thorn can suppose that it was theirs. He does not call it good. It is a "messenger of Satan", and he begged three times to be rid of it, as Jesus did in the garden.

  This is a man through whom others were healed, and his faith can hardly have been the problem. He got an answer, and the answer was no. Anyone who has been told that they would be well if only they believed properly should keep this page marked.

  But it was more than no. "My grace is sufficient for thee" is in the present tense, like a supply that is laid on. And the reason given is that Christ's power comes into its own where ours runs out. Paul had assumed that he would be more useful without this thing. It seems that a Paul with no weakness would have been unbearable, and people would have seen only him.

  He says that the power will "rest upon" him, using a word for pitching a tent. The sore place has become the place where Christ lives. It was right to ask, and it is right to take whatever treatment there is. For what remains after that, there is this.
question: >-
  What have you assumed that God must remove before he can use you?
prayer: >-
  Lord, you know what I have asked, and how often. If it is to stay, then come and live in it with me. Amen.
further: 2 Corinthians 4:7-12
