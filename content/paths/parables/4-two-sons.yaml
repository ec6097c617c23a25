title: "The two sons: ask who is listening"
isIntro: false
sections:
  - type: text
    content: |-
      We call it the prodigal son, prodigal meaning wasteful, and we tend to stop reading when he gets home. But the story begins, "A certain man had two sons", and Luke has been careful to tell us that it had two audiences. Finding out who is listening is the next skill. Publicans were tax collectors, and the Pharisees and scribes were the devout.
  - type: verse
    content: Luke 15:1-2
  - type: text
    content: |-
      Jesus replies with a lost sheep and a lost coin, each ending in a party. Then he tells of a younger son who asks for his inheritance while his father is still alive, spends it abroad, and ends up envying pigs. Starving, the boy prepares a speech in three parts: I have sinned, I am unworthy to be your son, take me on as a hired hand.
  - type: verse
    content: Luke 15:20-24
  - type: quiz
    content: >-
      Which part of his prepared speech does the son never get to say?
    choices:
      - The admission that he has sinned
      - The claim to be unworthy as a son
      - The offer to work as a servant
    answerIndex: 2
    explanation: >-
      He confesses, and before he can propose his terms the father is calling for a robe and a ring. He had been embraced before he said a word. There will be no working his way back.
  - type: text
    content: |-
      The tax collectors must have loved it: the old man running down the road, the shoes, the smell of roast veal. By the pattern of the first two stories, this is the end. The lost has been found and the party has started.

      But half the audience has not yet appeared in the story. Out in the field is a son who has done everything right, and he hears music. "Intreated" means pleaded with, a "kid" is a young goat, and "meet" means fitting.
  - type: verse
    content: Luke 15:28-32
  - type: text
    content: |-
      Listen to how he describes his life: all these years I have served, and never broken an order. The younger brother planned to become a servant, and the elder has thought of himself as one all along. He says "this thy son", and the father hands the phrase back as "this thy brother".

      For the second time that day the father leaves the house to fetch a child. He does not dispute the years of work or call him a hypocrite. He tells him that everything is already his. If this is Jesus' portrait of his critics, it is a remarkably affectionate one.
  - type: quiz
    content: >-
      Why does the story stop without saying whether the elder son goes in?
    choices:
      - The grumbling listeners must supply the ending
      - His refusal is final, so there is nothing left to tell
      - The elder son is only background to the younger one's story
    answerIndex: 0
    explanation: >-
      They are standing outside a meal, complaining about the guests, exactly as he is. The father's appeal is Jesus' appeal to them, and it is still open when he stops speaking.
  - type: text
    content: |-
      So there are two ways of being far from this father, and one of them can be managed without leaving home. It is the particular risk of people who have been Christians for some time. The symptom is a small, sour feeling when someone who has made a mess of things is welcomed with more fuss than you ever got.

      Whenever you meet a parable, look back a few verses to see who is in the room. Then look for each of them in the story, and you will usually find yourself nearby.
  - type: question
    content: >-
      Which son's speech sounds more like your own prayers? What does the father say to that son?
