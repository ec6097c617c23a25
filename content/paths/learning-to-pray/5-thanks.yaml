title: Turning back to say thank you
isIntro: false
sections:
  - type: text
    content: |-
      You have been asking for bread and for pardon, and some of what you asked for will have come. It is remarkably easy to miss. A worry fills the mind for a week, the matter turns out well, and by lunchtime the next worry has moved into its room.

      Luke tells a story about that moment. Leprosy was a name for several skin diseases that forced people to live apart, and only a priest could certify them fit to go home. Samaritans were neighbours of the Jews, divided from them by an old and bitter religious quarrel.
  - type: verse
    content: Luke 17:11-14
  - type: text
    content: |-
      All ten pray, and all ten trust Jesus enough to set off while they still have the disease. Somewhere along the road their skin clears. It is hard to blame them for speeding up, with families waiting whom they have not touched in years. One of them, though, stops.
  - type: verse
    content: Luke 17:15-19
  - type: quiz
    content: >-
      What do the nine miss by not returning?
    choices:
      - Keeping their cure, which is now taken away
      - Obeying Jesus, who had told them to come back
      - Meeting the giver as well as having the gift
    answerIndex: 2
    explanation: >-
      Jesus confirms that ten were cleansed, and he had told them only to go to the priests. Their healing stands. But they knew him only from a distance, and the Samaritan ends up at his feet, in conversation.
  - type: text
    content: |-
      Luke gives the steps in order: the man saw, he turned back, and he spoke. The nine were surely glad. Gladness becomes thanks when it is taken to someone, and that usually means interrupting yourself on the way to the next thing.

      Most of what we have to be thankful for is less dramatic than a cure, and so the seeing takes practice. Hot water, a message from a friend and the smell of onions frying can all go by unremarked. Paul told one young church, which was having a hard time from its neighbours, to make a habit of it.
  - type: verse
    content: 1 Thessalonians 5:16-18
  - type: quiz
    content: >-
      A man has just lost his job. What does "In every thing give thanks" ask of him?
    choices:
      - To thank God for what is still good, even in this trouble
      - To thank God for the loss, as though it were good news
      - To hold back his distress until he can sound more grateful
    answerIndex: 0
    explanation: >-
      Paul says in everything, describing where we give thanks. The same letter speaks openly of affliction and grief. This man can tell God that he is frightened and also be grateful for the friend who rang.
  - type: text
    content: |-
      Here is an old exercise for the end of the day. Go back through it in order, from waking, as though walking a beach to see what the tide has left. When you come to something good, stop and thank God for that exact thing. Three is plenty. If a person was involved, consider telling them too.

      On some nights the list will be thin, and you need not pad it. Over a few weeks you may find that you have begun spotting things in the daytime and saving them up, the way you do when there is someone at home to tell.
  - type: question
    content: >-
      What did you once want very badly that you now have and hardly think about? Would you like to turn back for a moment?
