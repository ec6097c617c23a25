title: "Mustard seed and leaven: find the main point"
isIntro: true
sections:
  - type: text
    content: |-
      Because Jesus explained the sower item by item, readers have been tempted to treat every parable as a code. Take a story about a woman with three measures of flour, and someone will tell you that they stand for body, soul and spirit, or for three branches of the human race. The trouble is that nobody can show he is wrong, or right.

      Most parables work more like a joke, in which the details serve one moment of recognition. So ask first what the whole scene is saying. Here is a very short one. "Kingdom of heaven" is Matthew's usual phrase for God's reign, here on earth as well as above.
  - type: verse
    content: Matthew 13:31-32
  - type: text
    content: |-
      Mustard seed was a byword for smallness, and Jesus is speaking as gardeners do, with no thought of a botanical ruling. The plant can shoot up higher than a man in a season. Still, calling it a tree is generous, and his hearers may have smiled, because they knew which tree a kingdom was supposed to be. The prophet Ezekiel had described God restoring Israel's royal house.
  - type: verse
    content: Ezekiel 17:22-23
  - type: quiz
    content: >-
      People hoping for a cedar are offered a mustard plant with the same birds in it. What is Jesus saying?
    choices:
      - The promised kingdom has been cancelled for a lesser one
      - The promised kingdom is coming from an unimpressive start
      - The promised kingdom will be invaded by evil outsiders
    answerIndex: 1
    explanation: >-
      The birds signal that the old hope of shelter for all stands firm. What is new is how it begins. Reading them as villains, because birds ate the seed in another story, is just the kind of decoding that misleads.
  - type: text
    content: |-
      Think how things looked. The reign of God had been announced, and it consisted of a village carpenter, some fishermen and a few people who used to be ill. Anyone might ask whether this could really be it.

      Jesus often told parables in pairs, and this one has a twin, moving from a man's work to a woman's. "Leaven" is a lump of old fermented dough, like a sourdough starter, and "meal" is flour.
  - type: verse
    content: Matthew 13:33
  - type: text
    content: |-
      Three measures is an enormous batch, enough to feed a hundred people or so. Elsewhere in the Bible leaven often stands for corruption, but an image has no fixed value from one story to the next; both Christ and the devil are compared to lions. Here the woman hides her lump in the heap, and for hours there is nothing to see.
  - type: quiz
    content: >-
      When two parables are paired, their overlap is a guide to the point. What do these two share?
    choices:
      - Something easily overlooked has an enormous effect
      - Something valuable is achieved by long and exhausting effort
      - Something pure is protected by being kept apart from the world
    answerIndex: 0
    explanation: >-
      The man sows and the woman mixes, and after that the life in the seed and the leaven does the work. Neither is kept apart: both have to disappear into their surroundings first.
  - type: text
    content: |-
      Each twin adds a shade of its own, the seed growing outward into a shelter and the leaven working inward through the whole. But you can put the main point in a sentence, and a good test of that sentence is whether it would have made sense to the people standing there.

      It makes sense here too. A dozen people in a cold church hall, or a bedtime prayer with a fidgeting child, can look like nothing much. According to Jesus, that is how the kingdom ordinarily looks at this stage.
  - type: question
    content: >-
      What small good thing have you been tempted to give up because there is so little to show for it?
