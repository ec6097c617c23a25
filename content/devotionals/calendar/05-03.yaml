slug: building-on-guard
theme: Daily work
title: Building on guard
passage: Nehemiah 4:15-21
context: >-
  Jews who have returned from exile are rebuilding Jerusalem's wall under Nehemiah, and their neighbours have threatened to attack. Habergeons are coats of armour.
body: |-
  It is a terrible way to build a wall. Half the workforce is standing about holding spears. The people carrying rubble have one hand for the basket and one for a weapon, and the masons have swords knocking against their legs each time they bend. Everything must have taken twice as long.

  A lot of people work like that. They do their job with one hand while the other holds off something else, a chronic pain, a debt, the phone that might ring from the care home. They compare their output with that of people who have both hands free, and feel ashamed. Nehemiah records the one-handed building with evident pride. It was what faithfulness looked like under those conditions, and the wall went up.

  He sees no conflict between trusting God and taking precautions. "Our God shall fight for us," he says, having just arranged the shifts. Earlier he put it in a single breath: we prayed, and we set a watch.

  He has also spotted the real weakness, which is that the job itself spreads them out. "We are separated upon the wall, one far from another." Each family can see only its own few yards, and could be overwhelmed without the rest knowing. So he keeps a trumpeter at his elbow, and there is one rule: wherever you hear it, drop everything and go there.

  No one was expected to defend their section alone. But the plan did depend on somebody being willing to make a loud noise when there was trouble, and that is often the part we leave out.
question: >-
  Who would come if you sounded the trumpet, and do they know what you are holding off?
prayer: >-
  God, you see what my other hand is doing. Bless the little I get built, and make me quick both to call for help and to come. Amen.
further: Nehemiah 4:1-14
