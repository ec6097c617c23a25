title: Poetry that comes in pairs
isIntro: true
sections:
  - type: text
    content: |-
      Most of the Bible speaks to us. The Psalms also speak for us. These 150 songs were gathered over centuries for Israel's worship, and nearly half carry the name of David. Jesus knew them and prayed them. To join in, you need to know one thing about Hebrew poetry: it rhymes ideas where we rhyme sounds. A line says something, and its partner answers. The "firmament" is the sky.
  - type: verse
    content: Psalm 19:1-2
  - type: text
    content: |-
      This is called parallelism, and happily it survives translation into any language. The second line seldom merely repeats. Here it sharpens glory into handiwork, as if to say that you can see the fingerprints. Then day is answered by night, so that the speech never pauses. Sometimes the partner line gives the opposite, and sometimes a third joins in to carry the thought a step further.

      Now try the poem that the collectors put at the front door. "Blessed" means truly happy, and the "law" is all God's teaching.
  - type: verse
    content: Psalm 1:1-3
  - type: quiz
    content: >-
      Walking, standing, sitting: what do the three lines of verse 1 suggest together?
    choices:
      - How a person gradually settles into a way of life
      - Three separate offences, each with its own penalty
      - How widely the godly must avoid unbelieving company
    answerIndex: 0
    explanation: >-
      Each line is a little more stationary than the last. You take some advice in passing, then you linger, and finally you have your own chair among the sneerers. The subject is who shapes you, which is different from whom you befriend.
  - type: text
    content: |-
      The happy person is shaped by something else. The Hebrew word for "meditate" means to murmur, and Isaiah uses it of a lion growling over its prey. Picture someone going about their work with a line of Scripture under their breath, getting all the meat off it.

      Such a person is a tree beside a water channel in a dry country. It bears fruit "in his season", so there are months with nothing to show, and its life depends on roots that nobody sees. Later psalms will ask hard questions about that word "prosper". For now the poet sets the tree beside chaff, the husks that blow off when grain is tossed in the air.
  - type: verse
    content: Psalm 1:4-6
  - type: quiz
    content: >-
      The two halves of verse 6 are opposites. What does that tell you about the word "knoweth"?
    choices:
      - It means keeping a record, since a judgement is coming
      - It means watching over, since its opposite is perishing
      - It means foreseeing, since both ways have a fixed end
    answerIndex: 1
    explanation: >-
      A line's partner is often its best dictionary. If the alternative to being known is coming to nothing, then God's knowing must be an active care that keeps a traveller on the road.
  - type: text
    content: |-
      Poetry built like this cannot be skimmed. It says everything twice so as to slow you to walking pace, and it gives you a second chance to mean what you have just said. That is why many churches read the psalms back and forth, one side of the room answering the other.

      Read Psalm 1 again, aloud if you can, and take a breath in the middle of each verse. Ask what the second half adds. Then pick one pair of lines to mutter for the rest of the day.
  - type: question
    content: >-
      What words do you already repeat to yourself without meaning to? What kind of tree are they growing?
