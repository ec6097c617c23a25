slug: salt-and-light
theme: The sermon on the mount
title: Salt and light
passage: Matthew 5:13-16
context: >-
  Jesus is speaking to the same unimpressive people whom he has just called blessed. A bushel is a bowl for measuring grain.
body: |-
  He does not tell them to try to become salt. He says that they are, these fishermen and village women, and that it is the whole earth which needs them. They must have looked over their shoulders to see whom he meant.

  Salt is used in small amounts, and does its work by disappearing into something else. Nobody leaves the table praising it. They say how good the soup was. It kept food from rotting and brought out the flavour that was already there, and it could do neither while it stayed in the jar. Its only value lies in being different from what it is put into. So there are two ways for Christians to be useless, by keeping apart and by becoming just the same.

  The lamp makes a similar point with a joke. Imagine someone carefully lighting it and then putting a bowl on top. In a one-roomed house, a single flame on a stand was enough for everybody. It did not have to strain. It only had to be left uncovered.

  What people are to see is "good works", which is to say something more than opinions. And the sign that it has been done properly is where they look next. No one stares at a lamp. If they come away thinking that you are marvellous, something has gone slightly wrong. They should come away thinking that God might be.
question: >-
  In which place are you the only pinch of salt?
prayer: >-
  Father, you have put me where I am. Let things be a little better and brighter there, and let the thanks go to you. Amen.
further: Philippians 2:12-16
