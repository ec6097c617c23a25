slug: the-princes-robe
theme: What love does
title: The prince's robe
passage: 1 Samuel 18:1-4
context: >-
  David, a young shepherd, has just killed the giant Goliath and been presented to King Saul. Jonathan is Saul's son and the heir to the throne.
body: |-
  Nobody in Israel had better reason to dislike David. Jonathan was the crown prince, and until that morning he had been the army's young hero, famous for climbing a cliff to attack an enemy post with one companion. Now a boy from Bethlehem has done what he did not do, and everyone is looking at the boy.

  Within a few verses his father will hear the women singing David's praises and start eyeing him with murder in mind. Father and son see the same gifts in the same person. Saul works out what they might cost him. Jonathan "loved him as his own soul".

  He shows it by taking off his robe. It is a practical present for someone who has come in shepherd's clothes, but it is also the garment that tells people who will be king next. Then the sword goes, and the bow, and the belt. The storyteller lists them one at a time, and we watch the prince getting plainer. Whether or not he sees it all yet, he will one day say it outright: you will be king, and I will be next to you.

  Most of us can be good friends to someone who is struggling. The harder test comes when a friend is better than we are at the very thing we are known for. They get the part, or the post, and there is a small cold moment before we say how pleased we are. Envy is usually a near neighbour; we seldom feel it for strangers.

  Jonathan found something to do with his hands in that moment. He looked at what he had that would help David on, and started unbuckling it.
question: >-
  Whose success do you find hard, and what could you give to help it along?
prayer: >-
  Lord Jesus, you laid aside your glory to share it with us. Free me from comparing, and make me the kind of friend who is glad. Amen.
further: 1 Samuel 23:15-18
