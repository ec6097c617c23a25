slug: too-simple-a-cure
theme: Elijah and Elisha
title: Too simple a cure
passage: 2 Kings 5:9-14
context: >-
  Naaman commands the army of Syria and has a skin disease. On the word of an Israelite slave girl he has come to the prophet Elisha, bringing a fortune.
body: |-
  He has brought the horses right up to the door, and the prophet does not even come out. A servant delivers the prescription and goes back in. Naaman's fury begins with two revealing words, "I thought". He had the whole scene worked out, where the holy man would stand and how he would wave his hand. He is being offered exactly what he came for, and he nearly goes home without it because it is not how he pictured it.

  He is right about the rivers. The Jordan is a muddy little thing. And to wash in it he would have to take off his armour in front of his men, and let them see what was underneath.

  It is the servants who save him, as it was a servant who sent him. They know their master, and they put it affectionately. If he had been told to do "some great thing", he would have been delighted. A hard task would have left him a hero, who had earned his cure. Anybody at all can have a wash.

  So he "went down", in more ways than one, and there must have been six times when he came up looking just the same. The good news still offends in this way. We would gladly do something impressive for God, and we are asked to admit that we need cleaning, and to get in with everybody else.
question: >-
  Which simple thing have you been refusing because it seems beneath you?
prayer: >-
  Lord, I had my own idea of how you should help me. I give it up. Wash me in whatever river you like. Amen.
further: 2 Kings 5:1-8
