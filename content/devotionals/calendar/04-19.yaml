slug: my-feet-had-almost-gone
theme: Room for doubt
title: My feet had almost gone
passage: Psalm 73:1-5
context: >-
  This psalm bears the name of Asaph, a leader of Israel's worship. No bands in their death means that the people he envies seem to die without pain.
body: |-
  Verse 1 is what he is supposed to say, and he says it well. God is good to the pure in heart. He has probably led the congregation in singing it. Verse 2 is what was going on inside him at the time. "But as for me, my feet were almost gone".

  Nobody would have known. A near fall is a private event, a lurch in the stomach while you go on walking.

  What is unusual is his diagnosis. He could have presented his trouble as a noble concern about injustice, and there is real injustice in it; these people are violent and they get away with it. But he says, "I was envious". It bothered him that the wicked had so much, and it bothered him more that he did not. Doubt can have honest intellectual causes. It can also begin when someone who cheated buys a lovely house, and it is worth finding out which kind you have.

  You can hear envy distorting his eyesight. They have no troubles, he says, no illnesses, even their deaths are pleasant. That has never been true of anybody. He is comparing the inside of his life with the outside of theirs, which we can now do on a phone, at any hour, with thousands of people.

  Later in the psalm he goes into the sanctuary, and things slowly regain their proper size. His income is unchanged. But he works out why he only almost fell: "thou hast holden me by my right hand." All the while he was staring across the road, someone had hold of him.
question: >-
  Whose life makes you wonder whether trusting God is worth it?
prayer: >-
  God, I have been counting what other people have, and it has made me unsteady. Keep hold of my hand until I can see straight. Amen.
further: Psalm 73:13-28
