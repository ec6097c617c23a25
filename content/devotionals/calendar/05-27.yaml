slug: friends-you-have-never-met
theme: Life together
title: Friends you have never met
passage: 3 John 1:3-8
context: >-
  This brief letter goes to a man named Gaius, who had given lodging to travelling Christian teachers. Charity here means love.
body: |-
  Gaius has a book of the Bible addressed to him, and as far as we know he never preached a sermon. Some people arrived at his door, dusty and unknown to him, and said that they were travelling for the sake of Jesus. He found them somewhere to sleep. Afterwards they stood up in a distant church and told everybody about it, which is how the writer came to hear.

  Such travellers depended on people like him. Inns had a bad name, and these teachers had decided to take no money from those they hoped to reach, so that no one could mistake the message for a way of making a living. To "bring forward on their journey" meant practical things: food for the road, a fare, perhaps company as far as the next town.

  The letter gives this work a surprising title. Those who do it are "fellowhelpers to the truth". We usually think that truth is served by arguing for it. Here it is served by washing the bedding. Whatever those teachers went on to do, in places Gaius would never see, he had a share in it.

  You may be unable to go anywhere much just now, because of work or health or people who need you. Someone else is going, and they will need a meal on the way.
question: >-
  Whose good work could you make a little easier this week?
prayer: >-
  Lord, thank you for those who have helped me along and never saw where I got to. Let me do the same for someone. Amen.
further: Matthew 10:40-42
