slug: a-living-hope
theme: Life from the dead
title: A living hope
passage: 1 Peter 1:3-9
context: >-
  Peter writes to scattered Christians, in what is now Turkey, who are being treated as outsiders for their faith. Lively means living, and temptations here are trials.
body: |-
  An inheritance, in the ancient world, usually meant land, and everyone knew what could happen to land. Armies burned it, drought cracked it, a relative cheated you out of it. Some of Peter's readers may have lost their share in the family property on the day they were baptised.

  He tells them about another, and can only describe it by what will not happen to it. It does not rot, or stain, or fade. It is being kept for them. Then he sees the obvious worry, that the inheritance may last and the heir may not, and adds that they are being kept for it. God has a guard at both ends.

  Peter knew what it was to have a hope die. His had been buried late one afternoon, along with his good opinion of himself. When he calls this one "lively", he means something quite literal. His hope got up and came to find him. It is as alive as Jesus is, and does not rise and fall with Peter's spirits.

  That is why he can say, in a single sentence, that they "greatly rejoice" and that they are "in heaviness". He does not ask them to pick one. You can be really sad and really hopeful on the same morning, and neither is a pretence.

  There is a note of wonder in verse 8. Peter had three years of that face and voice. These people have had nothing but a report, and they love him. "Whom having not seen, ye love". The old fisherman seems to think that readers like you are the remarkable ones.
question: >-
  What joy and what heaviness are you holding at the same time?
prayer: >-
  Father, keep safe what you have promised, and keep me until I reach it. I have not seen your Son, and I love him. Amen.
further: 1 Peter 1:13-21
