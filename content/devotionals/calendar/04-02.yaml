slug: while-we-were-sinners
theme: What the cross has done
title: While we were sinners
passage: Romans 5:6-11
context: >-
  Paul is explaining to Christians in Rome why they can be sure of God's love. To be justified is to be put right with God, and to be reconciled is to be made friends again.
body: |-
  Halfway through a sentence, Paul seems to stop and think about whom a person might really die for. Someone upright and correct? Hardly. Someone truly good, who had been good to you? Well, possibly; it has been known. Most of us could write our own list, and it would fit on a stamp.

  Then he describes the people Christ died for, and the description gets worse as it goes. They were "without strength". They were ungodly, then sinners, and by verse 10 they are enemies. He is talking about himself, among others. He had been hunting Christians when Christ met him.

  Everything hangs on the timing. It happened "while we were yet sinners", before any apology or sign of promise. God has never had a flattering first impression of you that you might now spoil.

  Many believers live as if he had. They accept that they were forgiven at the start, but suspect that since then they have been on probation, and that after so many years he must have expected better. Paul meets this with a piece of plain reasoning, and says it twice: "much more". If God did the hardest thing for you when you were against him, is he likely to drop you now that you are his friend? Having carried you out of the fire, will he leave you on the pavement?

  On some days you will feel loved and on others you will feel nothing. Paul points to something that took place outside Jerusalem, on a particular afternoon, and cannot be made not to have happened.
question: >-
  Do you think of God as having loved you more at the beginning than he does now?
prayer: >-
  God, you saw me at my worst and gave your Son. When I start trying to earn that, remind me of the order things happened in. Amen.
further: Romans 8:31-34
