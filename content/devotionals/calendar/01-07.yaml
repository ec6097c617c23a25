slug: a-new-creature
theme: Beginning again
title: A new creature
passage: 2 Corinthians 5:17-21
context: >-
  Paul is writing to a church with which he has had a painful falling-out. To reconcile is to make friends of those who were estranged.
body: |-
  "All things are become new" can be a discouraging thing to read on a day when you have the same temper you had last week. If anyone who belongs to Christ is a new creation, why is so much of the old furniture still here?

  Paul knew perfectly well that his readers were unfinished. He had spent much of an earlier letter on their lawsuits and their behaviour at meals. So it is worth following him into the next sentences to see what he thinks has changed. One word keeps returning, in one form or another, five times in three verses: reconcile. What is new is where we stand with God. In Christ he was "not imputing their trespasses unto them", which means that he was not entering people's wrongs in the account book. At the cross, the one who had no sin took ours upon himself.

  Anyone who has made up after a long quarrel knows how much that alters. You wake next morning with all your usual faults, but you no longer cross the street to avoid someone. The whole town is open to you again. Changes of character tend to follow, at the slow pace of friendship.

  The most surprising word here may be "beseech". It means to plead. In a quarrel we expect the one who did the damage to come pleading, while the injured party takes time to consider. Paul pictures the injured party sending messengers down the road, begging us to accept a peace he has already paid for.
question: >-
  Where are you still avoiding God as though the quarrel were on?
prayer: >-
  Father, you made peace before I asked for it. Help me to live today as your friend, and to take the first step towards someone else. Amen.
further: Colossians 1:19-23
