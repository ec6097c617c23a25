title: "The bigger barns: listen to the speech"
isIntro: false
sections:
  - type: text
    content: |-
      Characters in Luke's parables often talk to themselves, and what they say when nobody is listening gives them away. The Pharisee's prayer was very nearly such a speech. Today's is the real thing, and it was prompted by an interruption about a will. "Covetousness" is the desire for more.

      The man who interrupts may have a fair claim. Jesus declines to hear the case, and addresses an assumption that both brothers probably share, along with most of the crowd: that having more would mean being more alive. As you read the story, count the words I and my.
  - type: verse
    content: Luke 12:13-19
  - type: text
    content: |-
      He has cheated no one. He was rich already, and then "the ground" had a good year, which is Jesus' way of mentioning that he did not make it rain. His plan is what any financial adviser would suggest.

      But it is a strangely empty speech. In a village, a decision like this would be talked over for weeks with family and neighbours. This man holds the meeting alone, proposes the motion and seconds it. Even his retirement party has one guest, his own soul. Somebody must have harvested all that grain, and somebody nearby must be hungry, but they do not cross his mind.
  - type: quiz
    content: >-
      What does his conversation with himself expose?
    choices:
      - A world with nobody in it but him
      - A guilty secret about how he got rich
      - A fear that he may not have long to live
    answerIndex: 0
    explanation: >-
      God, workers, family and the poor are all missing. His gains were honest, and he is confident of "many years". His problem was where to put the surplus, and only one kind of answer occurred to him.
  - type: text
    content: |-
      Then a second voice breaks in. In the Bible a "fool" may be very clever; he is someone who lives as though God were not there. The word "required" can be used of calling in a loan.
  - type: verse
    content: Luke 12:20-21
  - type: quiz
    content: >-
      Which mistake does God's reply uncover?
    choices:
      - He supposed that it was right to plan for the future
      - He counted his life among the things that he owned
      - He thought that God would let him enjoy good things
    answerIndex: 1
    explanation: >-
      He said my fruits, my barns, my goods and finally my soul, and the last was only ever lent. The story does not say that he is killed for being rich. He dies as anyone might, with everything in the wrong place.
  - type: text
    content: |-
      "Whose shall those things be?" The man in the crowd could answer that. They will go to heirs, who will very likely fall out over them and ask a rabbi to settle it.

      The Bible has no quarrel with prudence; Joseph built storehouses in Egypt, and they fed nations. The question is what it means to be "rich toward God", and Jesus explains a few verses later. "Alms" are gifts to the poor.
  - type: verse
    content: Luke 12:32-34
  - type: text
    content: |-
      He begins with fear, because that is what most barns are made of. People who know that they have a Father, and that he enjoys giving, can afford to loosen their hold. The rich man had storage available all along, in the empty cupboards of his neighbours.

      When a character in a parable starts thinking aloud, slow down and ask who has been left out. Then try the same test on the speech that runs in your own head when some money comes in.
  - type: question
    content: >-
      If your thoughts about money this week were written down, who would appear in them besides you?
