slug: the-good-shepherd
theme: Who Jesus says he is
title: The good shepherd
passage: John 10:11-16
context: >-
  Israel's kings and leaders were often called shepherds. A hireling is a hired hand, who is paid by the day.
body: |-
  On a quiet afternoon you could not tell them apart. Both men carry a staff, and both sit on a rock and keep an eye on things. The hired man is no villain. He has simply done a sum, and his wages do not cover wolves. Jesus explains the difference in a few words: "whose own the sheep are not".

  Most of us have been left by somebody when things got difficult, and we learn to keep an eye on the exits. We may expect the same of God, supposing that he will stay as long as we are not too much trouble. Jesus says that trouble is the very thing that shows whose we are. He saw the wolf coming from a long way off, and walked towards it.

  To an outsider a flock is a mass of identical wool. The shepherd knows which one limps and which one always gets stuck in the same hedge. Jesus makes an astonishing comparison for this knowledge, saying that it is like the way he and the Father know each other. So he did not give his life in ignorance of what we are like.

  Then he looks over the wall. There are "other sheep", and he already calls them his, though they have not yet heard of him. For most readers of this page, that was us. It is still true of someone whom we think of as an outsider.
question: >-
  Do you expect Jesus to leave when you become hard work?
prayer: >-
  Good Shepherd, you know me and you stayed. Teach me your voice, and make me glad of the others you are bringing. Amen.
further: Psalm 23
