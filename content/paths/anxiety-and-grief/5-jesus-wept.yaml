title: Jesus at the graveside
isIntro: false
sections:
  - type: text
    content: |-
      So far we have been dealing with what might happen. Now we turn to when it has. Martha and Mary did make their request known: they sent word to Jesus that their brother Lazarus, his friend, was ill. Jesus did not come in time. When he reaches the village, the funeral was four days ago, and Martha goes out to meet him.
  - type: verse
    content: John 11:21-27
  - type: text
    content: |-
      "If thou hadst been here". Almost every bereaved person has a sentence of that shape. If only we had called the doctor sooner, if I had stayed that night, if God had done something. The mind goes back and back to the fork in the road, knowing now what nobody knew then. Martha says hers to Jesus' face, with faith and reproach in the same breath, and he takes no offence.

      She wants to talk, so he talks with her, and gives her one of the greatest promises in the Bible. Then her sister comes, followed by the Jewish neighbours who have been sitting with the family. Mary gets out the very same sentence and can go no further.
  - type: verse
    content: John 11:32-37
  - type: quiz
    content: >-
      The sisters say the same words and receive different responses. What does that suggest?
    choices:
      - Martha's composure earns a reward that Mary misses
      - Mary's tears show a deeper love than Martha's words
      - Jesus meets each mourner in the way that she needs
    answerIndex: 2
    explanation: >-
      John ranks neither above the other, and has told us that Jesus loved them both. One is given a conversation and one is given company in her crying. People in the same family can grieve very differently.
  - type: text
    content: |-
      There is no correct way to do this. Some people weep for months, and some feel numb and sort out the paperwork. Grief seldom moves through tidy stages. It comes in waves, and can knock you over in a supermarket two years on.

      The word translated "groaned" carries a note of anger. Jesus looks at what death has done to this family and is outraged by it. Then he cries, openly enough for the bystanders to comment. He does this although he has already told his disciples that he is going to wake Lazarus, and is only minutes from doing so.
  - type: quiz
    content: >-
      Since Jesus knows what he is about to do, what do his tears show?
    choices:
      - For a moment he has lost confidence that God will hear him
      - He is disappointed in the mourners for making such a fuss
      - Being sure of resurrection does not make grief out of place
    answerIndex: 2
    explanation: >-
      Moments later he thanks the Father for hearing him, so his trust is intact. The onlookers read his tears correctly, as love. If he could know the ending and still weep, so may you.
  - type: text
    content: |-
      Christians believe that in Jesus we see what God is like. This, then, is God's attitude to the grave you visit. He asks where it is, walks there with you, and hates it.

      Some in the crowd ask why he did not prevent it, and you may be asking the same. Jesus does call Lazarus out of the tomb, as a sign of what he will one day do for all his people. But Lazarus would die again, and most sisters do not get their brother back that week. We live in the stretch of the story between the tears and the shout. Jesus did not hurry through it.
  - type: question
    content: >-
      Do you have an if only? Could you say it to Jesus as plainly as the sisters did?
