slug: a-door-of-hope
theme: In the wilderness
title: A door of hope
passage: Hosea 2:14-20
context: >-
  Hosea pictures Israel as a wife who has left God for other gods, the Baals. After a list of charges, we expect to hear the sentence.
body: |-
  The verse before this reading ends with the saddest charge of all: she "forgat me, saith the LORD". Then comes "Therefore", and in the prophets that word usually means that it is time to duck. "Therefore, behold, I will allure her".

  It does not follow at all. She has forgotten him, and so he will court her again. He plans to take her back to the desert, where they were first together after Egypt, when she had nothing and they had only each other. There he will "speak comfortably", which in the Hebrew is to speak to her heart. This is a picture of God's persistence with a nation, and no pattern for how a husband may treat a wife. But it does suggest that a bare stretch of life, with the usual distractions gone, may be a place to hear something tender.

  Then he names a spot on the map. The valley of Achor was where, just after entering the promised land, Israel had its first great disgrace, a story of theft and death told in Joshua 7. Achor means trouble. It was the sort of place a family does not mention. God says he will make it "a door of hope". The way back in will lead right through it.

  Most of us have such a valley, and we assume that any future with God will have to go round. Yet people do find that the failure they most wanted to bury is where they first learned what mercy was.

  She will even call him something new: "Ishi", my husband, in place of "Baali", my master. And three times he says "I will betroth thee", the word for a first engagement, as if none of it had ever happened.
question: >-
  Which place in your past would you least expect God to put a door in?
prayer: >-
  Lord, I forget you, and you come looking for me. Speak to my heart in the empty places, and open a way through my valley of trouble. Amen.
further: Isaiah 51:1-3
