slug: beauty-for-ashes
theme: "Advent: the promise"
title: Beauty for ashes
passage: Isaiah 61:1-4
context: >-
  A speaker anointed by God's Spirit describes his task among the ruins of Jerusalem.
body: |-
  Mourners in Israel wore their grief where it could be seen. They put on sackcloth and rubbed ashes into their hair. So the picture here is of someone going from person to person with a basin and an armful of clothes, washing the grey out, pouring on scented oil, and dressing each one as if for a wedding.

  It is an exchange, "beauty for ashes", and that implies that the ashes are handed over. No one is asked to put a festive garment on top of them. In a season when there is much pressure to look cheerful, it is worth knowing that God begins by attending to what is wrong. The broken heart is bandaged, and bandages take time.

  The people he treats are then given a new name, which is trees. Those who had been flattened will be the sturdy ones in whose shade others sit. The next verse has them rebuilding the ruined cities. Often the best comforters in a community are those who once needed the most comfort.

  When Jesus was handed the scroll in the synagogue at Nazareth, he looked for this place, read it out, and said that it was fulfilled that day. Of all the descriptions he might have chosen, this was his own account of why he had come. If you are heavy-hearted this month, you are among the people he had in mind.
question: >-
  What ashes would you hand over, if you could?
prayer: >-
  Anointed one, bind up what is broken in me, and in time make me a shelter for others. Amen.
further: Luke 4:16-21
