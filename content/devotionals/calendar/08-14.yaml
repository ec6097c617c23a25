slug: rahabs-bargain
theme: Courage
title: Rahab's bargain
passage: Joshua 2:8-14
context: >-
  Two Israelite spies have come to Jericho, and Rahab, a prostitute, has hidden them on her roof from the king's men.
body: |-
  Everyone in Jericho had heard the same reports. She says so: "we have heard", and "our hearts did melt". The whole town believed that Israel's God had dried up a sea, and the whole town responded by locking the gates. One woman, with the same information and the same fear, concluded that she had better go over to him.

  She had never had a lesson in the faith. Yet up there among the drying flax she comes out with a creed that Moses would have been proud of, that he is "God in heaven above, and in earth beneath". The spies had come to assess the enemy, and they are preached to by one. She has already staked her life on it, before getting any promise in return.

  Then she bargains, as she has had to all her life. What she asks for is her father, mother, brothers and sisters, and everyone belonging to them. We may wonder how much those relatives had had to do with her lately. It is her disreputable house that will be the one safe place in the city, and they will all have to come and sit in it.

  The fall of Jericho is hard reading. It matters that the first Canaanite we meet in the book asks for mercy and gets it. Matthew lists her among the ancestors of Jesus, and does not lower his voice.
question: >-
  What do you already know about God that you have not yet acted on?
prayer: >-
  God of heaven and earth, I know only a little, and I am throwing in my lot with you. Save my family too. Amen.
further: Joshua 6:22-25
