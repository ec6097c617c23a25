title: How to complain to God
isIntro: false
sections:
  - type: text
    content: |-
      After the calm of Psalm 23 it may surprise you that the commonest kind of psalm is a complaint. Roughly a third of the book consists of laments, prayers from people in trouble who think that God ought to be doing more about it. Israel set them to music and sang them in public.

      Psalm 13 is a small, complete specimen. It makes three moves, of two verses each, and once you have learned them you will recognise them all over the book. The first is to protest.
  - type: verse
    content: Psalm 13:1-2
  - type: text
    content: |-
      Four times he asks how long, and he is not after a date. The trouble has three sides. God seems to have turned away; his own thoughts go round and round, which is what taking counsel in your soul feels like at three in the morning; and someone else is winning. We are never told who the enemy is. The psalms leave such blanks so that you can fill them in.

      Has God really forgotten him? Other scriptures say that God cannot forget his people. But this is how it feels, and the Bible lets him say so without a correcting footnote.
  - type: quiz
    content: >-
      What makes this complaint an act of faith?
    choices:
      - It is taken to God, from whom he expects better
      - It is worded with care so as not to blame God
      - It is held back until the worst feelings are over
    answerIndex: 0
    explanation: >-
      He does blame God, and he is still in the thick of it. But you only ask how long of someone you believe could act and ought to care. Giving up would sound like silence.
  - type: text
    content: |-
      The second move is to ask. Having said what is wrong, he says what he wants, and even supplies God with reasons. To lighten the eyes is to put the spark back into someone who is fading.
  - type: verse
    content: Psalm 13:3-4
  - type: text
    content: |-
      Look at me, answer me, revive me. The verbs are blunt, and in among them he says "my God". Asking keeps a lament from turning into mere brooding, because it faces a future in which something could be different.

      The third move is to trust, and it usually turns on one small word.
  - type: verse
    content: Psalm 13:5-6
  - type: quiz
    content: >-
      As far as the psalm tells us, what has changed between verses 4 and 5?
    choices:
      - The strength of his enemy's position
      - His opinion of his right to complain
      - What he is choosing to lean on
    answerIndex: 2
    explanation: >-
      No rescue is reported and no word is taken back. The rejoicing and singing are still in the future tense. With that "But" he puts his weight on God's mercy, which he has known before.
  - type: text
    content: |-
      The word translated mercy means loyal love, the kind that keeps its promises. He sets it beside his pain and lets both stand.

      Six verses take half a minute to read, and they may have taken the poet months to live. The three moves are a path, with no timetable attached. If you can manage only the first today, you are still praying a psalm. It is a mistake, though, to skip to the third because it sounds more Christian. Trust that has never been allowed to say what hurts tends to be brittle.

      Try writing your own in three sentences. Begin the first with how long, the second with please, and the third with but.
  - type: question
    content: >-
      Which of the three moves comes least naturally to you, and who or what taught you to leave it out?
