title: Old words and new translations
isIntro: false
sections:
  - type: text
    content: |-
      Watching a story's details depends on understanding its words, and nearly everyone reads the Bible in translation. The need for help is very old. When Ezra read the law aloud in Jerusalem, more than four centuries before Jesus, a team of assistants had the job of making it clear to the crowd.
  - type: verse
    content: Nehemiah 8:8
  - type: text
    content: |-
      The King James Version, or KJV, was published in 1611, and its rhythms have shaped English ever since. Its grammar takes only a few minutes to learn. Thou and thee mean one person; ye and you mean more than one. Hath is has and saith is says. Where LORD appears in capitals, it stands for God's personal name in Hebrew.

      Strange words such as wist (knew) cause little harm, because you know that you need to look them up. The risky ones look familiar and have changed their meaning. There is one in each of the next two passages.
  - type: verse
    content: Mark 10:13-16
  - type: quiz
    content: >-
      Judging by the scene around it, what does "suffer" mean in verse 14?
    choices:
      - Give leave to
      - Put up with
      - Feel sorry for
    answerIndex: 0
    explanation: >-
      The disciples are blocking the way, and Jesus pairs the word with "forbid them not". He is telling them to let the children through. The welcome he then gives shows that he is doing much more than putting up with them.
  - type: verse
    content: Psalm 119:147-148
  - type: text
    content: |-
      Nobody can stop the sun from rising, and that absurdity is your clue. "Prevent" once meant to come before. The poet is up ahead of the dawn, praying. In the same way "conversation" usually means a way of life, "meat" is any food, and "charity" is love. When a sentence seems silly or oddly harsh, suspect a word that has moved.

      The quickest check is a second translation. Some versions keep close to the original wording and can sound stiff. Others give the thought in natural English and make more decisions for you. Most modern ones also draw on ancient manuscripts that the translators of 1611 did not have, which is why you will sometimes find a verse in a footnote. Christians have their preferences, some strongly held, but the same story comes through all the main versions.
  - type: quiz
    content: >-
      In Luke 22:31-32 Jesus tells Simon that Satan has desired to have "you", then says "I have prayed for thee". What does the change of word show?
    choices:
      - Simon alone is at risk, and Jesus has prayed for the whole group
      - All the disciples are at risk, and he singles out Simon in prayer
      - Simon is meant both times, first formally and then with affection
    answerIndex: 1
    explanation: >-
      In the KJV, you is plural and thee is singular. Jesus warns the group and then turns to one man. Modern English has lost that distinction, so here the older version shows something a newer one has to explain.
  - type: text
    content: |-
      Ezra's listeners went home that day to a feast, and Nehemiah 8:12 gives the reason for their happiness: they had understood the words. There is no extra holiness in being baffled. Use the version that helps you understand, and keep another within reach.
  - type: question
    content: >-
      Is there a Bible word you have been nodding along to without being sure of it? How could you find out its meaning today?
