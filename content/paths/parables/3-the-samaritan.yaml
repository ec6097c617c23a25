title: "The Samaritan: feel the shock"
isIntro: false
sections:
  - type: text
    content: |-
      The main point of a parable is usually found where its first hearers gasped. Our difficulty is that the gasp has worn off. To us a Samaritan is a kind person, and charities are named after him. To recover the story we have to hear it with the man who prompted it, an expert in the law of Moses. "Tempted" means tested.
  - type: verse
    content: Luke 10:25-29
  - type: text
    content: |-
      His summary of the law is excellent, and Jesus says so. His second question is a lawyer's question. If love is a duty, he needs to know where it stops, and to define neighbour is also to define who is not one.

      Jesus takes him to the steep, lonely road that drops from Jerusalem to Jericho. Levites were assistants in the temple, and "two pence" was two days' wages.
  - type: verse
    content: Luke 10:30-35
  - type: text
    content: |-
      The victim is stripped and half dead, so neither clothes nor accent can show which group he belongs to. We are not told why the first two pass by. Their own law required them to help, and fear would be reason enough.

      Stories go in threes, and the audience could see the third man coming. After a priest and a Levite it would naturally be an ordinary Israelite, someone like themselves. Instead it is a Samaritan. Jews and Samaritans had rival temples and centuries of mutual injury. Just one chapter earlier a Samaritan village turned Jesus away, and two of his disciples offered to call down fire on it.
  - type: quiz
    content: >-
      Suppose Jesus had told of a kind Jew who helped a wounded Samaritan. What would have been lost?
    choices:
      - The lesson that outsiders deserve our help
      - The call to do something practical and costly
      - The jolt of finding goodness in an enemy
    answerIndex: 2
    explanation: >-
      That version would still teach kindness across a boundary, and it would let the lawyer be the generous hero. Jesus gives the hero's part to someone he looks down on, and leaves him the part of the man in the ditch.
  - type: text
    content: |-
      The camera slows down for the Samaritan. He bandages, pours, lifts, walks while the stranger rides, sits up for a night, and leaves an open account at the inn. Then Jesus hands the lawyer's question back with a small alteration.
  - type: verse
    content: Luke 10:36-37
  - type: quiz
    content: >-
      How has Jesus changed the question?
    choices:
      - From whether Jews qualify to whether Samaritans do too
      - From what the law requires to what a person feels inside
      - From who qualifies for my love to who acts as a neighbour
    answerIndex: 2
    explanation: >-
      The lawyer wanted to classify other people. Jesus makes neighbour something you become, by showing mercy to whoever is lying in your road. No boundary is left to draw.
  - type: text
    content: |-
      The lawyer answers correctly, though he does not use the word Samaritan. Early Christian preachers liked to see Christ himself in the despised traveller who stops for ruined humanity and pays the bill. That goes beyond the conversation in Luke, but it catches something true: people who know they have been picked up off the road are the likeliest to stop.

      With any parable, then, ask what the audience expected to happen next, and look hard at the place where it doesn't. Then recast it until it stings again. The third traveller belongs to whichever group you would least like to owe your life to.
  - type: question
    content: >-
      Who would Jesus cast as the Samaritan if he were telling this story to you?
