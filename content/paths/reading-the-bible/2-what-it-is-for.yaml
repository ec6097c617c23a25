title: What the Bible is for
isIntro: true
sections:
  - type: text
    content: |-
      Now that you can find your way along the shelves, it helps to know what they are there to do. A cookery book is a poor road map, and people who come to the Bible for a science course or a forecast of next year tend to leave cross or confused.

      Paul, an early Christian leader, wrote from prison to his younger colleague Timothy. Expecting to die soon, he pointed Timothy to something that would still be there afterwards.
  - type: verse
    content: 2 Timothy 3:14-17
  - type: text
    content: |-
      The writings Timothy had known from childhood were what Christians call the Old Testament. The church came to receive the New Testament in the same way. "Given by inspiration of God" translates a single Greek word meaning God-breathed. Christians explain in different ways how God and the human writers worked together, but agree that in these books God addresses us.

      Paul names two purposes. Scripture makes us wise for salvation, which means being rescued from sin and death and brought home to God. Then it trains us. It teaches (doctrine), shows where we are wrong (reproof), sets us straight (correction) and coaches us in living well. "Perfect" here means complete, like a worker who has every tool for the job.
  - type: quiz
    content: >-
      By the measure of verse 17, what would show that Scripture had done its work in someone?
    choices:
      - They no longer make any moral mistakes
      - They can settle any religious argument
      - They are ready to do any good thing
    answerIndex: 2
    explanation: >-
      Paul's sentence ends in good works. Being fully equipped is different from being faultless, and the mention of correction assumes a reader who still gets things wrong.
  - type: text
    content: |-
      It is possible to know the text very well and miss its purpose. Jesus once said so to some religious leaders in Jerusalem who objected to his healing a man on the day of rest. They were serious students, and the danger he named faces serious Christian students just as much. His opening words can also be translated as a statement: you search the Scriptures.
  - type: verse
    content: John 5:39-40
  - type: quiz
    content: >-
      Where had these readers gone wrong, according to Jesus?
    choices:
      - They trusted writings that had by then gone out of date
      - They stopped short of the person the writings point to
      - They gave time to study that belonged to prayer
    answerIndex: 1
    explanation: >-
      Jesus treats the Scriptures as a reliable witness and has no complaint about studying them. His grief is in verse 40: having heard the witness, they would not come to him.
  - type: text
    content: |-
      This changes the first question you bring to a page. Most of us begin by asking what it says about me, and many chapters seem to have no reply. Ask what it shows about God, and even a list of names has something to say: he deals with particular people, and they are remembered.

      It also takes some pressure off. You get to know a person through many meetings, most of them unremarkable. A morning when you read and feel nothing special is still time spent in that company. Before you begin, you might say one sentence: God, show me who you are.
  - type: question
    content: >-
      When you open the Bible, what are you hoping to find there? How does that compare with what Paul says it offers?
