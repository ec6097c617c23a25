slug: naboths-vineyard
theme: Let justice roll
title: Naboth's vineyard
passage: 1 Kings 21:11-19
context: >-
  King Ahab wanted his neighbour's vineyard, and Naboth would not sell his family's land. Queen Jezebel has written to the town's leaders, telling them to frame him.
body: |-
  It took a good many people to kill Naboth. Someone wrote the letters and someone carried them. The elders, who had probably known him all his life, called a day of prayer and gave him a seat of honour. Two witnesses said their lines. A crowd threw the stones. Every procedure was followed, and any one of them could have said afterwards that he had only played a small part.

  Ahab played the smallest part of all. He lay on his bed and sulked, and he took care not to ask how his wife proposed to cheer him up. When she told him that the owner was dead, he had no questions then either. He got up and went to look at his new garden.

  That is where Elijah is sent to find him, among the vines. God's message passes over the whole chain of helpers and lands on the man who gained: "Hast thou killed, and also taken possession?" The court record said that a blasphemer had been lawfully executed. God calls the place "the vineyard of Naboth", as he always had.

  For anyone who has been robbed by due process, there is comfort here: the true account has been kept. The rest of us may need to think about the things we enjoy and have preferred not to ask about.
question: >-
  Where do you benefit from something that you would rather not look into?
prayer: >-
  Lord, you remember those whom the powerful rub out. Keep me from playing even a small part against them. Amen.
further: 1 Kings 21:1-10
