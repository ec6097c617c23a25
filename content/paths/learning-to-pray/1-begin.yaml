title: Shut the door and begin
isIntro: true
sections:
  - type: text
    content: |-
      Almost everyone feels foolish the first time they pray. You are talking in an empty room, you suspect there is a proper way to do it, and the people you have heard pray aloud seem to have been issued with a special vocabulary. Even Jesus' closest friends, who had prayed all their lives, asked him for lessons.

      Prayer is speaking to God and spending time with him. When Jesus taught it, he began by removing two burdens. The first is the audience. A "hypocrite" is someone playing a part, and a "closet" is any small inner room.
  - type: verse
    content: Matthew 6:5-6
  - type: quiz
    content: >-
      What is wrong with the street-corner prayers?
    choices:
      - They are really aimed at the people watching
      - They are said with others, when prayer must be private
      - They use set words, when prayer must be spontaneous
    answerIndex: 0
    explanation: >-
      Jesus puts his finger on the motive: "that they may be seen of men". He himself prayed with other people, and is about to teach some set words. Those who want admiration get it, and get nothing more.
  - type: text
    content: |-
      Behind a shut door there is nobody to impress. You can stumble, stop halfway through a sentence, or say something you would never say in church. If you have no room to yourself, a walk or a bus seat will do. You may sit or kneel, speak aloud or silently, and keep your eyes open if you like.

      The second burden is the feeling that you must somehow get God's attention. In the Roman world, people often piled up titles and formulas in the hope of hitting on the one that would make a god respond. "The heathen" here are those who do not know Israel's God, and "vain" means empty.
  - type: verse
    content: Matthew 6:7-8
  - type: quiz
    content: >-
      What mistaken belief lies behind all that talking?
    choices:
      - That God must be informed and worn down before he will care
      - That God is willing to hear the same request more than once
      - That God is interested in people's everyday, practical needs
    answerIndex: 0
    explanation: >-
      Jesus' remedy is a different picture of God: a Father who already knows. He does care about daily needs, and Jesus himself repeated a prayer on the night of his arrest. The error is to think that quantity buys a hearing.
  - type: text
    content: |-
      You might wonder why we should ask at all, if God knows. Think of a parent who can see from the way a child comes through the door that the day has gone badly. They may even have had a call from the school. They still want to be told, because the telling is part of being close.

      So try it now, for one minute. Say who you are speaking to; God or Father is plenty. Tell him one true thing about today. Ask for one thing. Then stay still for a few breaths, and finish with Amen, an old Hebrew word meaning truly, or let it be so. If the true thing is that you are unsure he exists, say that.

      You may feel peaceful afterwards, or you may feel nothing whatever. Jesus rests the whole matter on the Father who sees in secret, and he sees you equally well on both kinds of day. That minute was a real prayer.
  - type: question
    content: >-
      What has made prayer feel awkward or out of reach for you? What would you say if you were sure nobody was marking it?
