slug: a-change-of-clothes
theme: Grace
title: A change of clothes
passage: Zechariah 3:1-5
context: >-
  In a vision, Zechariah sees Joshua, the high priest of the returned exiles, on trial. Satan means the accuser, a brand is a burning stick, and a mitre is a turban.
body: |-
  The accuser does not need to lie. Joshua's robes really are filthy, and he is the one man in the nation who is supposed to be spotless. It is like those dreams in which you are standing before everyone in the wrong clothes. He says nothing in his own defence, from the beginning of the scene to the end.

  As it happens, the prosecution never gets to speak either. God cuts in, and his argument is a curious one. He does not claim that the man is clean. He says that this is a stick which he has just snatched out of the fire. Of course it is black. What would you expect? And does anybody suppose that he burned his fingers getting it out in order to throw it back?

  Then the dirty things are taken off, and Joshua is not sent away to wash them. Others do it all, while he stands like a child being changed. He is told what it means, that his guilt is gone, and he is dressed in clothes fit for a feast.

  At this point the prophet, who is only meant to be watching, cannot contain himself. He calls out that they should put a clean turban on him too, and they do. It is a fine thing to do when you see someone being restored. There are two voices that a bystander can join.
question: >-
  When someone's failure is exposed, which voice is usually yours?
prayer: >-
  Lord, you pulled me from the fire and you know how I look. Silence the accuser, and dress me yourself. Amen.
further: Isaiah 61:10-11
