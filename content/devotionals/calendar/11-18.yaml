slug: the-lord-is-faithful
theme: Keeping going
title: The Lord is faithful
passage: 2 Thessalonians 3:1-5
context: >-
  Near the end of a letter to a harassed church, Paul asks for their prayers.
body: |-
  Paul makes a small play on words here. Not everyone has faith, he remarks, thinking of some people who are making his life miserable. The next word in his Greek is faithful: "But the Lord is faithful". It is as though one thought reminded him of the other, and he turned to it with relief.

  He is realistic about human beings. Some are unreasonable and some are malicious, and he asks to be rescued from them. He also asks this of believers who have been Christians for only a short time. The apostle needs the prayers of beginners, and says so.

  Then, in mid-sentence almost, he forgets his own danger and starts reassuring them. The Lord will set you firm and guard you. Even his confidence that they will do well is described as confidence in the Lord concerning them, which is a restful way to think about anyone you are worried for.

  His closing wish is that their hearts be directed, as one might direct a traveller who has wandered off the road. Hearts do wander, and after someone has let us down they tend to go back again and again to the scene. Paul asks that they be steered to two other places, God's love and Christ's patience. You can ask for that each time you notice where yours has gone.
question: >-
  Has someone's unreliability coloured what you expect of God?
prayer: >-
  Faithful Lord, set me firm, guard me from evil, and steer my heart back into your love. Amen.
further: 2 Timothy 2:11-13
