slug: we-do-not-know-what-to-do
theme: Keeping going
title: We do not know what to do
passage: 2 Chronicles 20:5-12
context: >-
  Three armies are a day or two from Jerusalem, and King Jehoshaphat has called the nation to pray.
body: |-
  Leaders are expected to have a plan. Jehoshaphat stands up in front of the whole country, with the small children present, and announces that he has none. His prayer ends with the admission that they have no might and do not know what to do, and then with these words: "but our eyes are upon thee".

  He does not begin there. He starts with who God is, and goes on to what God has done and promised, mentioning along the way that Abraham was his friend. Only then does he describe the armies. By the time the threat is named it has been set beside something larger, though it is no less real.

  He is also frank about the unfairness. Israel had once spared these very nations, and this is the repayment. You are allowed to point such things out when you pray.

  We often put off praying until we can tell God what we would like done, as though he needed a proposal. But there are situations in which you cannot even think what a good outcome would be. The diagnosis has come, or the money has gone, and every option is bad. This prayer is for then. It has two halves, and we usually manage only the first, going round and round our own helplessness. The second half turns the head.
question: >-
  Where do you need to admit that you do not know what to do?
prayer: >-
  Lord, I have no plan and little strength for this. I am looking to you. Amen.
further: Psalm 123:1-2
