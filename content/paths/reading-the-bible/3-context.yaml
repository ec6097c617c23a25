title: Read the verses on either side
isIntro: false
sections:
  - type: text
    content: |-
      Some verses have left home and made a career on mugs and sports shirts. Here is one of the best known. Read it alone, and think about what it seems to promise.
  - type: verse
    content: Philippians 4:13
  - type: text
    content: |-
      By itself it sounds like a guarantee that you can pass the exam, win the final or build the business. Then a believer loses the final and wonders whether God has failed or their own faith was too small.

      Last time we saw that Scripture is meant to bring us to know God. Knowing anyone involves letting them finish their sentences. So ask three things of any verse: who is speaking, to whom, and about what? The answers are called its context. Here the speaker is Paul, who is a prisoner. He is writing to friends in the town of Philippi who have sent him a gift, and this is his thank-you note. To be "abased" is to be brought low, and to "communicate" is to share.
  - type: verse
    content: Philippians 4:10-14
  - type: quiz
    content: >-
      Within this paragraph, what are the things Paul can do?
    choices:
      - Stay content whether he is well fed or hungry
      - Turn a time of poverty into a time of plenty
      - Manage without any help from other believers
    answerIndex: 0
    explanation: >-
      Verse 12 lists them: being full and being hungry, having plenty and going short. Christ's strength carries him through both. And verse 14 shows that he is glad of his friends' help.
  - type: text
    content: |-
      The verse has grown in the process. On the mug it had something to say only to winners. In the letter it also speaks to the person who came last, or whose business closed, because Christ's strength was enough for a man who was still locked up when he put down the pen.

      Context spreads outward in rings. Nearest is the paragraph, then the book, then the whole Bible. The first ring solves most puzzles, and it takes about a minute. Small joining words will tell you when you need it: a verse that starts with for, but or therefore is holding hands with the one before.

      Checking the speaker matters just as much. The words "There is no God" really are in the Bible, in Psalm 14:1. The same verse tells you that a fool is saying them to himself.
  - type: quiz
    content: >-
      A friend sends you one encouraging line from the book of Job. What is the best first step towards understanding it?
    choices:
      - Look for other verses that use the same key word
      - Ask which of your own problems it fits best
      - Find who says it and what they are answering
    answerIndex: 2
    explanation: >-
      Job is a long argument, and at the end God says that three of the speakers were wrong about him. Word searches and personal application are both useful once you know whose line you are holding.
  - type: text
    content: |-
      None of this forbids you to love a single verse, learn it or stick it on the fridge. Visit it at home first. Afterwards those few words will bring the whole paragraph back with them, prison and parcel and all.
  - type: question
    content: >-
      Choose a verse you have often heard quoted and read the five verses before and after it. What do you see that the quotation left out?
