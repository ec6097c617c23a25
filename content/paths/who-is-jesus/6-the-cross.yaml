title: Why he died
isIntro: false
sections:
  - type: text
    content: |-
      Jesus had said that he must be killed. On the way to Jerusalem he said why. Two disciples, James and John, had asked for the seats on his right and left when he came to power, and he answered that greatness in his kingdom means serving. To "minister" is to serve, and a ransom was the price paid to free a slave or a captive.
  - type: verse
    content: Mark 10:42-45
  - type: quiz
    content: >-
      How does Jesus understand his coming death?
    choices:
      - As an accident that he hopes to turn to good
      - As a gift he makes so that others go free
      - As a protest that will shame Rome into reform
    answerIndex: 1
    explanation: >-
      He says that he came to give his life, so it is deliberate. And a ransom does something for people who cannot release themselves, which goes beyond setting an example or making a point.
  - type: text
    content: |-
      Within days of reaching the city he was betrayed by one friend and disowned by another. The temple leaders handed him over, and the Roman governor, Pilate, had him flogged and crucified: nailed to a wooden cross and left to die in public. Christians have sometimes blamed the Jewish people for this, with dreadful results. That is false to the story, in which Jesus and his friends are Jews, and false to the faith, which says he died for the sins of us all.

      The places on his right and left went to two criminals. Listen to the onlookers.
  - type: verse
    content: Mark 15:29-32
  - type: quiz
    content: >-
      The mockers say, "He saved others; himself he cannot save." How are they more right than they know?
    choices:
      - His power to work miracles has at last been used up
      - His death shows that the earlier rescues were temporary
      - Saving others is the very reason he stays on the cross
    answerIndex: 2
    explanation: >-
      They assume that a real king would come down. But if his life is the ransom, he cannot both keep it and give it. What they take for weakness is his choice to go through with it.
  - type: text
    content: |-
      The sixth hour is noon. The "veil" is the great curtain that closed off the holiest room of the temple, the place of God's presence, which only the high priest could enter, once a year.
  - type: verse
    content: Mark 15:33-39
  - type: text
    content: |-
      Mark sets two things side by side. Jesus cries out like someone shut away from God, using the first line of Psalm 22, and the barrier that shut everyone else out is ripped from the top. Then the officer in charge of the execution, of all people, calls him the Son of God.

      The New Testament uses several pictures for what happened. It is a sacrifice that cleanses, a penalty borne in our place, a victory over evil, a peace made between enemies. Christian traditions give different weight to each. All agree that it was God's own love at work, the Father and the Son wanting the same thing, and that it was enough.

      Peter, who had once tried to talk Jesus out of it, later put it in one line: he "bare our sins in his own body on the tree". If that is so, whatever you are most ashamed of has already been carried, and there is nothing left for you to add to the price.
  - type: question
    content: >-
      Which detail of that afternoon stays with you? What would you want to say to Jesus about it?
