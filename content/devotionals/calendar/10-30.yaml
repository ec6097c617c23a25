slug: what-these-stones-mean
theme: A cloud of witnesses
title: What these stones mean
passage: Joshua 4:1-7
context: >-
  Israel has just crossed the Jordan on dry ground, and the priests are still standing in the riverbed.
body: |-
  Twelve men have to go back into the river. Everyone is safely over, the water is being held off by no visible means, and they are sent to the very middle to pick up rocks. These are carried on the shoulder, so they are not pebbles.

  The stones come from the place where the priests' feet stood firm, a spot that by evening will be under the flood again. No one will ever be able to visit it. The only evidence will be a heap of river-worn boulders lying oddly in a dry field.

  The oddness is the purpose. The heap is designed to make a child curious: "What mean ye by these stones?" God's plan for handing on the faith depends on a small person asking a question on a walk, and a grown one being ready to stop and tell the story. There is no inscription to do it for them.

  The people who come after you will see the settled part of your life, and may assume that you always lived on this bank. They will not know about the crossing unless you kept something from it. A hospital bracelet would do, or a letter, or a date that you observe every year. Leave it where it can be asked about, and when the question comes, give the long answer.
question: >-
  Which story of God's help have the younger people in your life never heard?
prayer: >-
  Lord, you made a way when I saw none. Help me to remember it and to tell it well. Amen.
further: Psalm 78:1-7
