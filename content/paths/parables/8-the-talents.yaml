title: "The talents: what kind of master?"
isIntro: false
sections:
  - type: text
    content: |-
      In the last week of his life Jesus told several stories about someone who goes away and comes back. They are about the time we live in, between his departure and his return. This one will need all the skills you have gathered, and one more: asking what each character believes about the master.

      A "talent" was a weight of silver worth many years of a labourer's pay. Our use of the word for a natural ability comes from this parable. In the story it is simply a staggering sum of someone else's money.
  - type: verse
    content: Matthew 25:14-18
  - type: text
    content: |-
      Burying money was the recognised way to keep it safe, so the first hearers may well have thought the third servant the sensible one. After a long time the master returns to settle up.
  - type: verse
    content: Matthew 25:20-23
  - type: quiz
    content: >-
      One servant gains five talents and the other two. What do the master's replies show?
    choices:
      - He ranks his servants by the size of their profits
      - He had secretly hoped that both would earn the same
      - He values faithfulness with whatever each was given
    answerIndex: 2
    explanation: >-
      The two speeches are the same almost word for word. Neither man is compared with the other, and both are invited into the master's own joy.
  - type: text
    content: |-
      So far we have seen a man who trusts his servants with a fortune, fits the load to each one's strength, and calls five talents "a few things". Keep him in mind while the third servant gives his description. "Strawed" means scattered, and "usury" is interest.
  - type: verse
    content: Matthew 25:24-30
  - type: quiz
    content: >-
      What does the third servant's own speech show to be at the root of his failure?
    choices:
      - He had been given too little to do anything useful with it
      - He saw the master as harsh, and aimed only to escape blame
      - He took a risk with the money and was ashamed of losing it
    answerIndex: 1
    explanation: >-
      He says that he knew the master to be hard, and was afraid. He lost nothing because he attempted nothing. The master answers him on his own terms: if you really believed that, you would at least have used a bank.
  - type: text
    content: |-
      Three men had the same employer, and one of them lived for years under a tyrant of his own imagining. He hands the silver back like someone ending a relationship: there, you have what is yours. He wanted no part in the master's business, and he is left outside it.

      The ending is severe, and Jesus means the warning. He will return, and what we did with our lives will matter. A parable is still a comparison, though, and its master is no complete portrait of God. For that, look at the storyteller, who within days would go into the darkness himself on behalf of servants who had all run away. If this story makes you anxious, the worst response would be to conclude that God is a hard man and start digging.

      What does trading look like? Matthew's very next scene tells us: feeding the hungry, welcoming strangers, visiting the sick and the prisoner. It is ordinary, risky love.

      Look back along the path, at the farmer flinging seed, the father running, the employer overpaying. Jesus has been correcting our picture of God all the way through, since people tend to live according to the master they think they have.
  - type: question
    content: >-
      What have you kept buried for fear of getting it wrong? What might you try if you were sure of God's good will?
