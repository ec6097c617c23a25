slug: here-am-i
theme: Good news travels
title: Here am I
passage: Isaiah 6:1-8
context: >-
  King Uzziah had reigned for about fifty years, and his death left the nation anxious. Seraphim are fiery heavenly beings, and twain means two.
body: |-
  The throne in Jerusalem was empty, and Isaiah saw one that was not. He cannot describe the one who sat there. He gets no higher than the hem of the robe, and that alone fills the temple. Even the seraphim, who have never sinned, keep their faces covered, and the doorposts shake when they speak.

  Nobody accuses him. He just sees, and knows. And it is his lips that he feels it in, which is strange, since he was one of the great masters of language. We expect to be ashamed of our weak points. In that light it is the best thing about him that turns out to be unclean. He does not ask for mercy, apparently not thinking it possible.

  It comes anyway, at speed, from the altar, and it is applied to the exact spot that he had named. His guilt is gone before he has promised anything or been of any use.

  Only then does he hear God speak, and it is not even to him. He overhears a question, "Whom shall I send"? A minute earlier he wanted to disappear, and now he has his hand up like a child in class, without having asked what the job is. It will be a hard one. But people who serve in order to be forgiven soon wear out, and Isaiah lasted some forty years. He had got things in the right order.
question: >-
  Are you trying to be useful to God in order to be clean, or because you are?
prayer: >-
  Holy Lord, touch the place that I am most ashamed of. Then, if you can use me, here I am. Amen.
further: Revelation 4:6-11
