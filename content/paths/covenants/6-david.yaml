title: "David: a throne for ever"
isIntro: false
sections:
  - type: text
    content: |-
      At the golden calf, the nation's future hung on one man. With the next covenant that becomes a settled arrangement. David is established in Jerusalem, and it embarrasses him that he has a cedar palace while the ark of God is in a tent. He proposes a temple. The prophet Nathan tells him to go ahead, and that night is sent back with a correction.

      God says that he has never asked for a house. Then he turns the offer round. "Seed" means offspring, and to "chasten" is to discipline.
  - type: verse
    content: 2 Samuel 7:11-16
  - type: quiz
    content: >-
      The passage plays on the word "house". What is the reversal?
    choices:
      - David offers God a building, and God asks for his family instead
      - David offers God a temple, and God promises him a finer palace
      - David offers God a building, and God promises David a dynasty
    answerIndex: 2
    explanation: >-
      The house that God will make is a royal family. Ancient kings built temples in the hope of securing a god's favour. Here the favour comes first, and the temple can wait for the next generation.
  - type: text
    content: |-
      The king will be God's son, a title that had belonged to all Israel. He now sums up the nation in himself, so that as he goes, they go. The promises to Abraham have been gathered into one family line.

      This covenant combines the two kinds that we have met. As at Sinai there is an if: a king who does wrong will be punished. As with Abraham there is an oath: the line will never be discarded. David himself soon needed both clauses. His descendants reigned for some four centuries, most of them badly. Then the Babylonians killed the last king's sons in front of him, put out his eyes and led him away.

      Psalm 89 looks at a ruined throne with the promise in its hand. First it quotes God's own words back to him.
  - type: verse
    content: Psalm 89:33-39
  - type: quiz
    content: >-
      How does the psalmist handle the clash between the oath and the facts?
    choices:
      - He states both in full and confronts God with them
      - He decides that the oath had never been meant literally
      - He insists that things are less bad than they appear
    answerIndex: 0
    explanation: >-
      He recites "My covenant will I not break", and then says "Thou hast made void the covenant". He will surrender neither the promise nor the evidence. A covenant gives him the standing to ask where God's love has gone.
  - type: text
    content: |-
      The psalm gets no answer. For more than five hundred years no son of David sat on the throne, and Israel went on singing about one. That stubbornness is the origin of the hope for a Messiah, an anointed king. Since God could not lie, there must be someone still to come. Isaiah pictured a shoot growing from a felled tree.

      Then a messenger is sent to a girl engaged to a village craftsman, who happens to be of the house of David. Nearly every phrase comes from Nathan's speech.
  - type: verse
    content: Luke 1:31-33
  - type: text
    content: |-
      One might expect for ever to mean an endless succession of kings. The apostles announced that it meant one king who had been raised from the dead and would need no successor. He is the obedient son whom the covenant required, and he also took the rod and the stripes, though he had not earned them. In him the if and the oath are both honoured.

      Nobody singing Psalm 89 could have guessed that. They were right to hold God to his word, and wrong only if they supposed that they knew all the ways in which he might keep it.
  - type: question
    content: >-
      Is there a promise of God that the facts of your life seem to contradict? Can you bring him both, without trimming either?
