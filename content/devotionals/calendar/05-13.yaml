slug: like-a-weaned-child
theme: Rest
title: Like a weaned child
passage: Psalm 131
context: >-
  This pilgrim song is one of the shortest psalms. In ancient Israel a child was weaned, or taken off the breast, at about three years old.
body: |-
  A hungry baby cannot simply be near its mother. It smells milk and starts rooting and fretting; she is, for the moment, a supply. A weaned child can climb into the same lap wanting nothing, and lean there, watching the room. It has come for her.

  But that peace lies on the far side of a battle. Weaning is the first great loss of a person's life. The one who always said yes has begun saying no, for reasons that cannot be explained to you, and it feels like the end of love. There are some terrible nights. Only gradually does it emerge that she is still there.

  So when the psalmist says that he has "quieted" himself, we should not imagine someone placid by nature. He has done his screaming. There were things he badly wanted from God, answers among them, and he has not had them all. He has stopped exercising himself in "things too high for me", which need not mean that he has stopped thinking. He has resigned from having to understand and manage everything before he can be at peace. The psalm carries the name of David, who had a kingdom to run.

  If prayer used to bring you warm feelings and quick replies and now mostly does not, you may have assumed that something has gone wrong. It is possible that you are growing up.

  This poem takes about twenty seconds to read and does not ask God for a single thing. You could try staying with him for a minute or two on the same terms.
question: >-
  What would it be like to come to God without needing anything from the visit?
prayer: >-
  Lord, I am putting down the matters that are too big for me. I have nothing to ask just now. Let me stay here. Amen.
further: Isaiah 66:12-13
