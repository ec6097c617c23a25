slug: the-corner-of-a-robe
theme: David's life
title: The corner of a robe
passage: 1 Samuel 24:3-12
context: >-
  King Saul is hunting David out of jealousy. To cover his feet is a polite way of saying that he went to relieve himself.
body: |-
  Of all the caves in that wilderness, Saul picks the one with David at the back of it. He is alone, dazzled from the sun, and in no position to defend himself. The men whisper that this must be God's doing, and they even have a promise to quote, though it is recorded nowhere else. It is remarkable how clear God's will can seem when it matches what we want.

  David creeps forward with a knife and comes back with a piece of cloth. Even that troubles him. An open door, he sees, may be a test as easily as an invitation. He has been promised the throne, and he refuses to get it this way.

  What he does next is just as instructive. He does not pretend that all is well. He goes out and says to Saul's face, across a safe distance, that he has done nothing wrong and that "thou huntest my soul to take it". He appeals to God to judge between them. Saul weeps and calls him his son, and at the end of the chapter Saul goes home, while David goes back up to his stronghold. He spares the man without trusting him.

  The phrase about the Lord's anointed has been used to shield leaders from criticism. David criticises this one loudly, in public, with evidence in his hand. The only thing he gives up is revenge.
question: >-
  If you had the chance to damage someone who has hurt you, what would you do with it?
prayer: >-
  Judge of all, I leave my case with you. Keep my hand back, my words honest and my feet in a safe place. Amen.
further: Psalm 57
