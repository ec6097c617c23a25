slug: a-modest-ambition
theme: Daily work
title: A modest ambition
passage: 1 Thessalonians 4:9-12
context: >-
  Paul is writing to new Christians in Thessalonica, in Macedonia. Study here means make it your aim, and them that are without are people outside the church.
body: |-
  The word translated "study" was used of people chasing public honour, the sort who paid for a fountain so as to have their name on it. It means something like be ambitious. So Paul's advice is close to a joke: make it your burning ambition to be quiet.

  He has just been urging them to love "more and more", and we might expect that to lead to something heroic. It leads to minding their own business and doing a day's work. Some in this church, perhaps excited by the thought that Jesus would soon return, seem to have given up their jobs and taken to supervising everybody else. Other people were having to feed them. Paul thinks that one form of love is seeing to it, if you can, that you are not making extra work for your friends.

  That if matters. He spent years collecting money for believers who could not support themselves, and saw no shame in their needing it.

  Educated people in his world tended to look down on manual labour. Paul made tents, and had worked night and day in this very city. He expected the neighbours to form their view of Jesus largely from whether his followers were reliable and paid their bills.

  We are often told to dream big, and it can leave a decent life feeling like a failure to launch. Here is an apostle who would be thrilled to hear that you had gone on being kind, kept out of a quarrel that was not yours, and done the job properly for another year.
question: >-
  Would you be content with a good life that few people noticed?
prayer: >-
  Lord, you spent most of your years in a workshop. Settle my craving to be seen, and make me someone my neighbours can rely on. Amen.
further: Colossians 3:22-24
