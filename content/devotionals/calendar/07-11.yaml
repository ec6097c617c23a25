slug: the-hem-of-his-garment
theme: Jesus the healer
title: The hem of his garment
passage: Mark 5:25-34
context: >-
  Jesus is hurrying to a dying child when a woman comes up behind him. Her constant bleeding made her ritually unclean; virtue here means power.
body: |-
  Her plan was to be healed without being met. After twelve years of doctors, each of whom had examined her and taken her money, she had had enough of being looked at. She would come from behind, touch a bit of cloth, and go home. And it worked. She felt it stop.

  Then Jesus stops too, with an important man's daughter dying up the road, and asks who touched him. The disciples think it a silly question. He just goes on looking round. It seems almost cruel to bring her out in front of everyone, shaking, until you see what she would otherwise have gone home with. She would have had a cure that she believed she had stolen, from someone who never knew that she existed.

  She "told him all the truth", and twelve years cannot have been quick to tell. He stands and hears it. Then he calls her "Daughter". The girl up the road had a father to push through crowds for her, and this woman had come with nobody. Now she has been claimed in public, and the whole town knows that she is well.

  Many who reach out as she did are not cured, and it is no fault in their faith. But nobody who touches him, however furtively, is just part of the crowd. He wants to know who it was.
question: >-
  Would you rather get help from God without having to tell him everything?
prayer: >-
  Jesus, I have been keeping behind you. Turn round, and give me courage to tell you the whole of it. Amen.
further: Mark 5:35-43
