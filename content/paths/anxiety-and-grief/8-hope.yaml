title: Grieving with hope
isIntro: false
sections:
  - type: text
    content: |-
      We have left hope until last, because offered too early it can feel like being hurried. But it has been underneath us the whole way. One of the earliest Christian documents we have was written to people who had just been to a funeral. The new believers in Thessalonica expected Jesus to return soon, and then some of them died. Had they missed it? Paul calls the dead those who are "asleep".
  - type: verse
    content: 1 Thessalonians 4:13-14
  - type: quiz
    content: >-
      What is Paul's wish for these mourners?
    choices:
      - That their grief will have hope inside it
      - That their hope will put a stop to grief
      - That their grief will be kept out of sight
    answerIndex: 0
    explanation: >-
      The sentence has to be read to its end: he does not want them to sorrow in the manner of those with no hope. The first Christians mourned loudly for Stephen, in Acts 8:2, and nobody told them off.
  - type: text
    content: |-
      Paul does not say that death is nothing, or a natural friend. In another letter he calls it the last enemy. Nor does he rest his case on a feeling. He points to an event, "Jesus died and rose again", and reasons that those who belong to Jesus will go the way he went. Sleep is his word for it because they are going to be woken. Elsewhere he says that in the meantime they are with Christ.

      In the next lines "prevent" means go ahead of, and the "trump" is a trumpet.
  - type: verse
    content: 1 Thessalonians 4:15-18
  - type: text
    content: |-
      Christians differ about the order of these events and how literally to take the clouds. Some expect believers to be taken from the earth before a time of trouble; others picture citizens going out to welcome a king and escort him home. All look for Christ's return and the raising of the dead. The words that the Thessalonians would have read twice are "together with them".
  - type: quiz
    content: >-
      According to Paul, what is this teaching for?
    choices:
      - Working out how near we are to the end of the world
      - Consoling each other with the promise of reunion
      - Deciding which of the dead will have been included
    answerIndex: 1
    explanation: >-
      He ends, "comfort one another with these words". Their fear was that the dead would be left behind, and he answers that nobody in Christ will be. They will be with one another and with the Lord.
  - type: text
    content: |-
      You may be grieving for someone whose faith you do not know, or with whom things were unfinished. Paul is not addressing that here, and you have not been asked to reach a verdict. God knows the whole of that person's story, including the parts that you never saw, and he is more just and more merciful than any of us. You can entrust them to the one who wept for Lazarus.

      Hope does not set a date by which you should be better. You will probably always miss them. In time most people find that life grows around the loss, and laughing again is no betrayal. If many months pass and you still cannot get through ordinary days, there is specialised help for grief that has got stuck.

      Some of your fears will come to nothing, and some may come true. The promise for both is that they will not be the last thing that happens to you. Until then there is today's bread, a friend to ring, and this.
  - type: verse
    content: Psalm 34:18
  - type: question
    content: >-
      Whom or what do you most long to have restored? Which one thing from this path would you like to keep near you?
