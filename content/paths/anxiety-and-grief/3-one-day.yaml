title: One day's trouble
isIntro: false
sections:
  - type: text
    content: |-
      Elijah ran from something that was due to happen "to morrow", and it never did. Anxiety lives mostly in that tense. It goes on ahead, tries out every version of the future, and comes back to report the worst. Jesus spoke about this to people with solid grounds for worry, who were one bad harvest away from hunger.

      In the English of 1611, to "take thought" meant to fret. He is not forbidding you to plan. "Meat" is food and "raiment" is clothing.
  - type: verse
    content: Matthew 6:25-30
  - type: text
    content: |-
      Being told to stop worrying has rarely helped anyone, and Jesus does more than that. He gives the mind somewhere else to go. Look at that bird, he says; study this flower. They are out of doors, and he is pointing at things that exist right now. Worry cannot be switched off, but attention can sometimes be moved.

      The birds are busy from dawn to dusk, so they are no argument for idleness. They simply live without barns, in a world where food is given.
  - type: quiz
    content: >-
      What is Jesus' argument from the birds?
    choices:
      - They come to no harm, so nothing bad can happen to you
      - They do no work, so you can leave off providing for yourself
      - The God who feeds them is your Father, and values you more
    answerIndex: 2
    explanation: >-
      He says "your heavenly Father" feeds them, and then asks about your worth. Elsewhere he mentions that sparrows fall, and here that grass is burnt. His claim is that you are cared for in a world where such things happen.
  - type: text
    content: |-
      He adds, with some humour, that fretting never made anyone taller, or, as it can also be translated, added an hour to a life. Worry feels like work, as if by rehearsing a disaster we were holding it off. It can be a relief to hear that nothing will fall down if you stop. Even "ye of little faith" is what he calls his own disciples, whom he never sends away. "The Gentiles" are the nations who do not know this Father, and "evil" in the last line means trouble.
  - type: verse
    content: Matthew 6:31-34
  - type: quiz
    content: >-
      What does Jesus assume in his last sentence?
    choices:
      - Tomorrow will be free of trouble for those who trust God
      - Each day has real trouble, and one day's worth is enough
      - Today's trouble is unimportant beside what is still to come
    answerIndex: 1
    explanation: >-
      It is a very unsentimental ending. He expects difficulty today and more tomorrow. What he lifts from us is the attempt to carry both at once.
  - type: text
    content: |-
      When you imagine next month's ordeal, you imagine it without the help that will be there at the time, because that help has not been issued yet. No wonder it looks unbearable. Meanwhile there is something of God's kingdom to be sought today, and it is usually small and near: this meal, this piece of work, this person.

      When a worry arrives, try asking whether it contains anything to do before bedtime. If so, do that part: make the call, or ask for advice about the debt. If not, write it down and tell God that it belongs to another day. Then find one living thing and look at it properly for a minute. The worry will probably come back, and you can do the same again without having failed. In the worst seasons, shrink the day to an hour.
  - type: question
    content: >-
      Of everything on your mind, which part actually belongs to today?
