slug: a-stone-for-a-pillow
theme: Jacob and Joseph
title: A stone for a pillow
passage: Genesis 28:10-17
context: >-
  Jacob has cheated his brother Esau and deceived their blind father, and is running for his life. Dreadful here means awe-inspiring.
body: |-
  He stopped there only because it got dark. Genesis calls it "a certain place", the way you might speak of a lay-by. Jacob had been the son who liked staying among the tents, and now he was lying in the open with his head on a rock, entirely through his own fault. We are not told that he prayed.

  What he sees in his sleep is traffic. A stairway stands on that bare ground, and messengers are going up and down it on business that evidently began long before he arrived. He is not asked to climb. God speaks, and we wait for him to bring up the goatskins, the lies and the old man trembling in his bed.

  The subject is never raised. There will be consequences, and Jacob will spend twenty years with an uncle who is a better cheat than he is. But tonight there are only promises, ending with this: "I will not leave thee". He had gone to such lengths to steal a blessing, and here is God handing it to him while he is unconscious.

  His words on waking could be said over many places: "the LORD is in this place; and I knew it not". It might be a rented room, a hospital corridor, or the job you took because the other fell through. You thought that you were only stopping there because it got dark.
question: >-
  Where in your life do you least expect God to be?
prayer: >-
  God of Jacob, you find people who are running away. Wake me up to you, here. Amen.
further: John 1:47-51
