slug: nowhere-to-lay-his-head
theme: Following Jesus
title: Nowhere to lay his head
passage: Luke 9:57-62
context: >-
  Jesus has just set out for Jerusalem, knowing that he will die there. On the road he has three short conversations about following him.
body: |-
  As a recruiter, Jesus is hopeless. A man comes up and offers to follow him anywhere, and he replies that foxes have better accommodation. It was the plain truth; a few verses earlier, a village had refused to put him up. He will not let anyone join under a false impression. If you were told that faith would make life comfortable, you did not hear it from him.

  The next two answers are harder. Burying a father was among the most sacred duties a son had. Some think the father was still alive, and the man meant to wait some years; we cannot be sure. Elsewhere Jesus is angry with people who use religion to neglect their parents, and from the cross he provides for his own mother. So he is no enemy of families. He means to shock, and the shock lies in the claim that something has arrived which outranks even this.

  Both men use the same small word. "Suffer me first", says one, meaning allow me. "Let me first", says the other. Neither is refusing. Few of us ever do refuse. We fully intend to take God seriously once the exams are over, or the children are older, or things calm down at work. The reasons are all good ones, and there is always another behind. Meanwhile Jesus is passing through this village today, on his way somewhere.

  Anyone listening would have understood about the plough. You steered it with one hand, with your eye on a point at the end of the field, and if you looked over your shoulder the furrow wandered. He was ploughing like that himself, with his face set towards Jerusalem, for the sake of people who keep looking back.

  Luke does not say what any of the three decided.
question: >-
  How would you finish the sentence, Lord, I will follow you, but first?
prayer: >-
  Jesus, you did not turn back from loving me. I have been meaning to follow you more closely for some time. Let it be today. Amen.
further: 1 Kings 19:19-21
