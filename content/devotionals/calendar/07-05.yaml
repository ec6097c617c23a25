slug: abigail-on-the-road
theme: The words we speak
title: Abigail on the road
passage: 1 Samuel 25:23-33
context: >-
  A rich man named Nabal has insulted David, who is now on his way to kill every male in the household. Nabal's wife rides out to meet him with food.
body: |-
  She comes round the side of a hill on a donkey, and there are four hundred armed men coming down it. David has just sworn an oath about what he will do by morning. Abigail has a few minutes, some loaves and raisins, and whatever she can think of to say.

  She does not tell him that he is about to be a murderer, though he is. She talks about who he is going to be. One day he will be king, and on that day he will not want this on his conscience. She speaks as though God had already held him back, and so leaves him a way to stop without losing face. She even slips in a word about a sling. It is a delicate reminder of a time when he trusted God to deal with a big, rude man.

  An angry person can see about an hour ahead. What Abigail lends him is a longer view, and her loveliest phrase is for how safe he really is: "bound in the bundle of life with the LORD", like something valuable wrapped up for a journey. He has no need to defend his own honour.

  David's part is also rare. In front of all his men, he lets a woman he has never met change his mind, and he thanks God for her. It takes two people for a warning to work.
question: >-
  Who is allowed to stop you when you are angry and sure that you are right?
prayer: >-
  Lord, send someone to meet me when I am on the wrong road, and give me the sense to bless them. Amen.
further: 1 Samuel 25:2-22
