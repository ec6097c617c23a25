slug: the-lord-turned-and-looked
theme: The road to the cross
title: The Lord turned and looked
passage: Luke 22:54-62
context: >-
  Jesus has been arrested. Earlier that evening Peter promised to go with him to prison and death, and Jesus said he would deny him three times before the cock crowed.
body: |-
  Peter had prepared for the wrong test. He was ready for swords, and in the garden he proved it. He had no plan for a servant girl making a remark while he warmed his hands. It hardly seems to count: no judge, no oath, only some people round a fire with whom it would be easier to fit in.

  Luke notes that about an hour passes between the second denial and the third. Peter has all that time to think better of it. But once you have said a thing twice you are rather committed, and he is in the middle of saying it again when the cock crows.

  Only this Gospel tells us that Jesus was within sight. Under guard, with his own life being decided, he turns round.

  We are not told what was in the look, and we tend to fill it in from faces we have known. A parent's disappointment, perhaps, or a teacher's I told you so. Better to fill it in from what Jesus had actually said at supper. He had predicted this, and in the same conversation he had told Peter, "I have prayed for thee, that thy faith fail not". He had even given him a job for afterwards, strengthening the others. So the one looking at him is the only person in the courtyard who is not surprised, and who has already made plans for his return.

  Peter has just said that he does not know this man. The man turns and knows him. It is more than he can bear, and he goes outside.
question: >-
  When you fail, what expression do you imagine on Jesus' face, and where did you get it from?
prayer: >-
  Lord, I have disowned you for very small reasons. Look at me, even if it makes me weep, and pray for me as you did for Peter. Amen.
further: Luke 22:31-34
