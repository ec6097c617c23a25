title: You have not failed
isIntro: true
sections:
  - type: text
    content: |-
      Believers who are anxious or grieving often carry two loads. There is the thing itself, and on top of it the thought that a proper Christian would be coping better. This first lesson is about putting down the second load. Take the path as slowly as you like, skip what is too raw, and treat the quizzes lightly.

      Few people would accuse the apostle Paul of weak faith. Here is how he opens a letter to a church that already thought him rather unimpressive. Asia was a Roman province in what is now Turkey, and we do not know exactly what happened to him there.
  - type: verse
    content: 2 Corinthians 1:8-11
  - type: text
    content: |-
      "Pressed out of measure, above strength" describes a load heavier than he could lift. He thought that he was going to die, and he had run out of hope. The striking thing is that he wants them to know. He could have waited and told it as a victory, with the despair left out.
  - type: quiz
    content: >-
      How does Paul's account compare with the saying that God never gives you more than you can handle?
    choices:
      - He says it felt like more, but he found he was strong enough
      - He says it was more, because he had been praying too little
      - He says it was more, and that he had to depend on God
    answerIndex: 2
    explanation: >-
      He states that it was beyond his strength, and he blames no fault of his own. The saying is a misremembering of 1 Corinthians 10:13, which is about temptation. His hope lay in a God who raises the dead.
  - type: text
    content: |-
      You might suppose that after learning such a lesson he was never afraid again. But later in the same letter he describes another journey. He had sent the Corinthians a painful message by his colleague Titus, and was waiting to hear how they had taken it. He was so unsettled that he had walked away from promising work in another city.
  - type: verse
    content: 2 Corinthians 7:5-7
  - type: quiz
    content: >-
      In what form did God's comfort reach Paul?
    choices:
      - A friend turning up with news
      - A sudden calm during prayer
      - A reminder to be less fearful
    answerIndex: 0
    explanation: >-
      Titus arrived, and Paul calls that God's doing. He sees no gap between being helped by a person and being helped by God, and he reports no rebuke for the fears within.
  - type: text
    content: |-
      Paul even makes it a kind of title: God, "that comforteth those that are cast down". Being low puts you among the people God is known for attending to. When the Bible says "Fear not", as it often does, the tone is usually that of someone picking up a child in the night, and the next words are often a promise to be there.

      Anxiety has many roots, in the body, in past experience and in real present danger. Grief is what follows when you have loved someone. Neither is a reading on a gauge of your faith. If fear or low mood has gone on for weeks, or is interfering with sleep, food or work, please see a doctor or a counsellor. They may be your Titus, and medicine can be part of God's care as well. These lessons are meant to sit beside that kind of help.

      For today it is enough to do what Paul did in his first sentence, and let somebody know.
  - type: question
    content: >-
      What have you been telling yourself that you ought to feel by now? Who could hear how it really is?
