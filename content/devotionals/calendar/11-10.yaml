slug: praying-for-those-in-power
theme: Making peace
title: Praying for those in power
passage: 1 Timothy 2:1-6
context: >-
  Paul advises Timothy on the common prayer of the church in Ephesus.
body: |-
  No ruler known to these Christians shared their faith, and the emperor of the time was very probably Nero. When Paul asks for prayers for kings, he cannot be assuming that they are good ones. Praying for a leader has never implied approving of him.

  In fact it cuts him down to size. Across the empire people were learning to pray to Caesar. The church prayed for him, as a man who needed help and would have to give an account, like anybody else. There is one God, Paul goes on, and one mediator, and neither post is vacant.

  The request is modest: "a quiet and peaceable life". Anyone who has lived through the collapse of order knows what a gift it is when children can walk to school and courts can be trusted. Yet the reason runs deeper than our comfort. The word all keeps sounding through these verses, because God desires all to be saved and Christ gave himself for all. That includes the politician whose voice makes you turn off the radio.

  Most of us spend far longer complaining about such people than interceding for them. You can still vote against them, and protest when you should. But try naming one before God today, asking wisdom for them and protection for those their decisions touch. It is difficult to keep up pure contempt afterwards.
question: >-
  Which leader do you find hardest to pray for?
prayer: >-
  God over all, give those who govern wisdom, honesty and care for the weak, and keep my heart from contempt. Amen.
further: Jeremiah 29:4-7
