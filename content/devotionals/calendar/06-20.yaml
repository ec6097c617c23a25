slug: am-i-in-the-place-of-god
theme: Forgiving
title: Am I in the place of God?
passage: Genesis 50:15-21
context: >-
  Seventeen years after Joseph welcomed his brothers to Egypt, their father dies. Peradventure means perhaps, and requite means pay back.
body: |-
  For seventeen years they have lived on his land and eaten his grain, and all that time they have privately believed that he was only waiting for the funeral. Now they send a message, with some last words of their father's that sound very much as if they had been made up. They offer to be slaves. It is what they would have expected from themselves.

  Joseph weeps, and no wonder. He had thought that they were a family. Every kindness he showed them has been received as a stay of execution. It is a sad thing to forgive someone and find that they never believed you, and God must know that sadness well.

  His answer is a question: "am I in the place of God?" He was nearer to it than most people get. He could have had them killed with a nod. But he regards the judge's chair as taken, and that leaves him free to do other things. He calls their deed evil, without softening it. He says that God meant something else by it. And then he talks about groceries, promising to look after them and their children.

  Forgiveness often has to be said more than once, and backed up with ordinary meals. Perhaps someone needs to hear yours again. Or perhaps you are the one who has been living for years on God's kindness, still braced for the blow.
question: >-
  Do you believe that you are forgiven, or only that punishment has been put off?
prayer: >-
  Lord, I step down from your chair. Help me to trust your pardon, and to make mine easy to believe. Amen.
further: Romans 12:17-21
