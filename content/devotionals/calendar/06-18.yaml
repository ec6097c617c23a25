slug: as-far-as-east-from-west
theme: Forgiving
title: As far as east from west
passage: Psalm 103:8-14
context: >-
  David is reminding himself of what God is like. To chide is to accuse, and to fear God is to hold him in awe.
body: |-
  The poet is looking for something to measure with. He tries height first, and the sky is the tallest thing he knows. Then he tries width. He could stand on a hill at dawn and point to where the sun came up, and turn at evening to where it went down, and no traveller had ever reached either place. That is how far away God has put the things we are ashamed of.

  It is the sins that are moved, and we who stay. We often imagine it the other way, with God keeping us at arm's length, along with our record. The psalm has him separating two things that we thought were stuck together for good, then carrying one of them off over the horizon.

  After those vast distances, the third measure is about the size of a room. It is a father with a child. A decent parent knows what a three-year-old can manage, and is not astonished when she is tired and falls over. In the same way God "remembereth that we are dust". He was there when we were made, and he knows what he used.

  So there is something that he puts out of reach and something that he keeps in mind. We usually get them backwards. We go over our old offences in detail, and forget entirely that we are dust.
question: >-
  What do you keep fetching back that God has taken away?
prayer: >-
  Father, you know what I am made of. Help me to leave my sins where you have put them. Amen.
further: Exodus 34:5-9
