slug: when-did-we-see-you
theme: The stranger and the neighbour
title: When did we see you?
passage: Matthew 25:34-40
context: >-
  Jesus pictures the last judgement, with himself as king. Some take his brethren here to be his followers in need, and others to be anyone who suffers.
body: |-
  The people being thanked have no idea what he is talking about. They go back through the list, item by item, honestly trying to place him. They would surely have remembered a king. All that they can recall is a series of rather ordinary people who needed something, often at an inconvenient time.

  Their surprise is the best thing about them. They were not collecting credit, or even practising seeing Christ in the poor. Someone was cold, and so they found a coat. And what they inherit was prepared for them before the world began, so it can hardly be wages. Their kindness showed whose children they were.

  Nothing on the list requires a gift or a qualification. He does not say that he was sick and they cured him, or in prison and they got him out. He says, "ye visited me". They came and sat there, and probably went home feeling that they had been of little use.

  There is a second half to this scene, and it is severe. The others are just as surprised, and they had done nothing but fail to notice. Yet underneath the warning lies a piece of news. People often say that they wish they could have met Jesus, or that he seems far away. He has left an address. There are visiting hours, and it is probably not far from you.
question: >-
  Which of the six needs on this list is nearest to your door?
prayer: >-
  King Jesus, you keep turning up in people I am too busy for. Slow me down when it is you. Amen.
further: Proverbs 19:17
