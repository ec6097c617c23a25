slug: the-man-in-the-tree
theme: Known and loved
title: The man in the tree
passage: Luke 19:1-10
context: >-
  Jesus is on his way to Jerusalem for the last time. Zacchaeus is a chief publican, or tax collector, grown rich in a trade known for cheating.
body: |-
  A tree is a good place from which to see without being involved. Zacchaeus wants a look at Jesus, and he has arranged to get one with no risk of a conversation. Plenty of people approach faith in this way, from the back row or on a phone with the sound down.

  Jesus stops directly underneath, looks up and uses his name.

  Everyone in Jericho could have suggested what to say next. Here at last was the chance for a prophet to tell this man what he was. What Jesus says is that he needs somewhere to stay: "to day I must abide at thy house." Of all the homes in town he picks the one furnished with other people's money, and the crowd's dislike swings round on to him. They are muttering about Jesus now. He has taken some of the man's shame on himself, as he will soon do for all of us on the cross.

  Luke records no word from Jesus about money. It is Zacchaeus who brings it up. Years of being hated had not got a coin out of him, and after one welcome he is giving away half of what he owns and working out repayments at four to one. The change is practical enough to be checked. Families in Jericho would be hearing a knock at the door and getting their savings back.

  The story began with a man who "sought to see Jesus". It ends with Jesus saying that he has come "to seek and to save". Zacchaeus had thought he was the one doing the looking.
question: >-
  If Jesus invited himself to your home today, what might you want to put right?
prayer: >-
  Lord Jesus, call me down from my safe distance. Come in as things are, and let the gladness of it reach as far as my money. Amen.
further: Luke 5:27-32
