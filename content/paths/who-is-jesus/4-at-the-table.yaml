title: The company he kept
isIntro: false
sections:
  - type: text
    content: |-
      Someone with authority to forgive sins might be expected to set up an office and let the deserving apply. The very next scene in Mark shows what Jesus does with it. He goes for a walk by the lake and stops at the least popular desk in town.

      The "receipt of custom" was a toll booth. Publicans were the tax collectors who staffed such booths for rulers installed by Rome, and they were known for overcharging. Levi may well have taxed the catch of the fishermen who are now walking behind Jesus.
  - type: verse
    content: Mark 2:13-17
  - type: quiz
    content: >-
      What has Levi done to prepare for Jesus' call?
    choices:
      - He has left his job and made a public apology
      - He has been following the crowd to hear Jesus teach
      - Nothing we are told of; he is still at his desk
    answerIndex: 2
    explanation: >-
      The crowd is by the sea and Levi is at work, in the middle of the very thing he is despised for. The change in his life begins with Jesus' invitation.
  - type: text
    content: |-
      Then comes dinner. To share a table in that world was to say, these are my people. The "sinners" were those whose way of life openly ignored God's law, and Mark remarks that there were many of them. They seem to have liked him.

      The Pharisees who object should not be turned into pantomime villains. They were a respected movement who wanted every part of daily life, meals included, to honour God. They knew that bad company rubs off, as every parent does. Jesus' answer assumes that the influence can run the other way. A "physician" is a doctor, and a doctor who avoided the sick in order to stay healthy would have misunderstood the job.
  - type: quiz
    content: >-
      What does the picture of a doctor say about Jesus' guests?
    choices:
      - They need real help, and that is why he is with them
      - They are fine as they are and have been misjudged
      - They must be kept at arm's length until they improve
    answerIndex: 0
    explanation: >-
      Jesus agrees that something is wrong, and he calls them to repentance. Cheating people is a sickness worth curing. But he treats it from the next seat, with the meal already begun.
  - type: text
    content: |-
      This was such a habit of his that it earned him a nickname. He quotes it himself, observing that his critics had disliked John the Baptist for fasting and now disliked him for eating. A "winebibber" is a drunk.
  - type: verse
    content: Luke 7:33-34
  - type: text
    content: |-
      It was meant as an insult, and Christians have treasured it ever since. They call what Levi received grace: God's kindness to people who have done nothing to earn it. Jesus showed the same kindness to others who were kept at the edges for quite different reasons, touching people with leprosy and making time for children. He also accepted dinner invitations from Pharisees.

      That leaves a question about who "the righteous" are, the healthy ones with no need of him. Jesus does not say that there are any. He lets his critics decide whether to go on standing outside. The only people this doctor cannot treat are those who are sure they have nothing wrong with them.
  - type: question
    content: >-
      Do you find it harder to believe that Jesus would want you at his table, or to accept who else he has invited?
