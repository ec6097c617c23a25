slug: where-are-you
theme: Grace
title: Where are you?
passage: Genesis 3:8-13
context: >-
  The first man and woman have eaten from the one tree that God had forbidden. Beguiled means tricked.
body: |-
  The sound has not changed. It is the same footstep, at the same pleasant hour, and yesterday they would have gone to meet it. Nothing has been said or done to them. The whole difference is in themselves, and it sends them behind the trees that were given them for food.

  God's first words to fallen humanity are a question, and he can hardly need the information. A parent who can see two feet under the curtain still asks where the child is. It gives the child a chance to come out. He might have begun with what they had done, and he will get to that. What he says first is that he misses them: "Where art thou?"

  Adam does come out, and then hides again, this time behind his wife. In a single sentence he manages to blame both her and God, who "gavest" her. A page ago he was singing about her. She in turn points to the snake. Everything that they say is true, and both of them do arrive at "I did eat", but only at the very end, when all the other facts have been put in front.

  We know the technique. We also know the instinct to avoid God just when we most need him, leaving off prayer until we feel more presentable. The rest of the Bible is the story of him walking on through the trees, still calling.
question: >-
  What are you standing behind at the moment?
prayer: >-
  Lord, here I am. I did it, and I have been avoiding you. Thank you for coming to look. Amen.
further: Genesis 3:20-24
