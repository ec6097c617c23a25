slug: when-moses-hands-grew-heavy
theme: Keeping going
title: When Moses' hands grew heavy
passage: Exodus 17:8-13
context: >-
  Not long out of Egypt, Israel is attacked in the desert, and Moses climbs a hill above the battle.
body: |-
  Try holding your arms above your head for five minutes. Moses was eighty, and the fighting lasted until sunset. Whenever the staff of God was raised, the people below prevailed, and whenever it sank they were driven back. He could see exactly what his tiredness was costing, and still he could not keep his hands up.

  God does not solve this by making him superhuman. The answer is a rock to sit on and two men standing close. Aaron and Hur offer no advice and do not suggest that he try harder. Nor do they take the staff away from him. Each gets a shoulder under an elbow and stays there for the rest of the day.

  Readers have long seen a picture of prayer in this scene, and it is a realistic one. Caring about something before God for a long time is heavy work. People who have prayed for years over a child or an illness do reach the point where they cannot lift it any more.

  Moses had at least had the sense not to go up the hill alone. If your arms are giving out, tell two people, and let them do the praying for a while. If they are not, look at whoever everyone else relies on. That person is probably more tired than they appear.
question: >-
  Whose arms could you hold up this week, and who holds yours?
prayer: >-
  Lord, thank you that I need not last the day alone. Put me beside someone who is tiring. Amen.
further: Galatians 6:2
