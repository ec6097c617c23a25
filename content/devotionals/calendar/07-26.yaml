slug: a-place-at-the-kings-table
theme: David's life
title: A place at the king's table
passage: 2 Samuel 9:1-8
context: >-
  David is now king. Long ago he promised his friend Jonathan, Saul's son, that he would always be kind to his family.
body: |-
  When a new king asked whether anyone was left from the old royal house, everybody knew what he wanted them for. Mephibosheth had been five when his father and grandfather were killed. His nurse had dropped him as she ran, and he had never walked properly since. He had grown up across the Jordan in someone else's home, hoping to stay forgotten. Then one day there were soldiers at the door.

  Ziba had described him by his feet, without giving a name. The first thing that David says is the name, just that, "Mephibosheth". Perhaps he was looking for Jonathan in the face. Then he tells him not to be afraid, gives him back the family land, and adds something that no promise required. He wants him at dinner, every day.

  The young man calls himself "a dead dog". Years of hiding have done that, and David does not argue with him. He just has a place laid. None of it depends on what Mephibosheth thinks of himself, or on anything he can do for the king. It rests on a promise made to someone else, before he was born.

  David's own term for this is "the kindness of God", and Christians have always recognised it. We too were sent for, came expecting the worst, and were shown to a chair for the sake of Another. The chapter ends by mentioning that he was still lame, and still there.
question: >-
  Do you come to God as a guest who is expected, or as someone who has been caught?
prayer: >-
  King of kindness, you called me by name and kept me a place. Show me whom I could go looking for. Amen.
further: 1 Samuel 20:12-17
