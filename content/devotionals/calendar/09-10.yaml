slug: a-torn-robe
theme: When life hurts
title: A torn robe
passage: Job 1:20-22
context: >-
  In a single day Job has lost his herds, his servants and all ten of his children. To rend a mantle is to tear one's robe in grief.
body: |-
  Before he says anything, he tears his coat. Then he shaves his head, which takes some time, and he must have sat there doing it with the news going round and round. Then he lies on the ground. The Bible counts all this as part of his worship, and adds that in none of it did he sin. Nobody should think that faith requires a dry eye.

  His words have been read at countless funerals, and they can be misused. They are Job's to say. From a visitor, to a parent, they would be an outrage. Nor are they the whole account, for the reader knows of things going on behind the scenes that Job never learns. He only knows that he has always dealt with God, and he will not start dealing with anyone else now.

  What he remembers first is that "the LORD gave". There had been ten of them, and all those birthdays. He had never been owed a single one. Even now he will not say that it would have been better not to have had them.

  This is the first day, when shock can carry a person. Two chapters later he will curse the day he was born, and he will go on to shout at God for most of the book. At the end God says that Job has spoken rightly. The blessing and the shouting both came from a man who would not let go.
question: >-
  Do you allow yourself to grieve in front of God, or only to be brave?
prayer: >-
  Lord, you gave, and I loved what you gave. I am on the ground. Stay with me through whatever I say next. Amen.
further: Job 2:7-13
