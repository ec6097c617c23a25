title: A psalm for when it is your fault
isIntro: false
sections:
  - type: text
    content: |-
      In a lament the trouble comes from outside. Psalm 51 is for the day when you are the trouble. Its ancient heading links it to the worst episode of David's life, told in 2 Samuel 11 and 12. The king sent for Bathsheba, the wife of one of his soldiers, and slept with her. When she became pregnant he arranged her husband Uriah's death. He carried on as usual until the prophet Nathan confronted him.
  - type: verse
    content: Psalm 51:1-4
  - type: quiz
    content: >-
      On what grounds does he ask to be forgiven?
    choices:
      - The years of good service he has given
      - The pressure he was under at the time
      - The kind of God he is speaking to
    answerIndex: 2
    explanation: >-
      Twice he says "according to" or "according unto", and both times what follows is God's love. He offers no record and no excuse. All he contributes is the repeated word my.
  - type: text
    content: |-
      "Against thee, thee only" can sound outrageous, with a man dead and a woman's life overturned. It cannot mean that they were not wronged; Nathan had named them both. A king could tell himself that he answered to nobody, and David now sees that in treating these people as disposable he was despising the God who made them. His forgiveness did not cancel the consequences, and this psalm gives no one a way to dodge justice or demand a victim's silence.

      He goes on to say that the fault runs right back to his beginnings. This was no lapse from his true character. So a pardon alone will not be enough, since it would leave the same man on the throne. Hyssop was a plant used to sprinkle people in cleansing ceremonies.
  - type: verse
    content: Psalm 51:7-12
  - type: text
    content: |-
      The washing he has in mind is laundry, done by treading and beating. Then he reaches for a bigger word. "Create" is the verb from the first line of Genesis, and in the Old Testament this form of it only ever has God as its subject. The heart, for a Hebrew poet, is where you think and decide.
  - type: quiz
    content: >-
      What does he admit by asking God to "create" a clean heart?
    choices:
      - He was not responsible for what his old heart had done
      - He needs a change that he is unable to produce himself
      - He is basically sound and needs only to try a bit harder
    answerIndex: 1
    explanation: >-
      He has already taken full responsibility. Now he asks for something as far beyond his own power as making a world. A resolution to do better would have been a much smaller prayer.
  - type: text
    content: |-
      He even dares to ask for joy. Many of us feel that the decent thing after a serious failure is to stay miserable indefinitely, as a sort of payment. This psalm expects the forgiven to sing again. It also knows that there is no payment to be made. "Contrite" means crushed with sorrow for what you have done.
  - type: verse
    content: Psalm 51:15-17
  - type: text
    content: |-
      A king could have supplied a thousand bulls. What he brings is the one thing he has that is honest, and he is sure that God will not turn up his nose at it.

      The poem itself names no names, and so for many centuries anyone has been able to pick it up. Churches pray it on Ash Wednesday and in daily worship. When shame leaves you unable to start a sentence, verse 15 asks God to open your mouth, and the rest is already written.
  - type: question
    content: >-
      Where have you been asking only to be let off, when you could be asking to be made new?
