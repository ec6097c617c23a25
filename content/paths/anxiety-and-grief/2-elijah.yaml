title: Food and sleep first
isIntro: true
sections:
  - type: text
    content: |-
      Paul's comfort came through a friend. Elijah's began with something more basic still. He has just had the greatest day of his career, a public contest on Mount Carmel in which God answered with fire. He must have thought that the nation would change. Instead Queen Jezebel sends word that he will be dead by tomorrow, and the man who faced hundreds of opponents runs from one message.
  - type: verse
    content: 1 Kings 19:3-8
  - type: text
    content: |-
      Collapse often comes just after the crisis, when the effort is over. Elijah has travelled the length of the country, left behind his only companion, and decided that he is a failure. He asks to die.

      If you have had thoughts like his, tell someone today: a person you trust, a doctor or a crisis line. If you might act on them, ring your local emergency number now. Such thoughts are a sign of how much you are carrying, and with help they can pass.
  - type: quiz
    content: >-
      How does God first respond to Elijah's prayer?
    choices:
      - He looks after his exhausted body
      - He corrects his mistaken thinking
      - He reminds him of his past success
    answerIndex: 0
    explanation: >-
      There is a touch, warm bread, a "cruse" or jar of water, and more sleep. Then the same again. The only comment agrees with him that it is all too much: "the journey is too great for thee".
  - type: text
    content: |-
      God made us as bodies and does not forget it, even when we do. Fear is a physical event, with a racing heart and a tight stomach, and grief can be as tiring as an illness. A mind that has had no sleep will report that everything is hopeless, and sound very convincing. Sometimes the most faithful thing available is toast and an early night.

      The conversation waits for nearly six weeks, until Elijah reaches Mount Horeb. Even then God opens with a question, and listens. "Jealous" here means passionately loyal.
  - type: verse
    content: 1 Kings 19:9-13
  - type: text
    content: |-
      After that famous "still small voice", you would expect a changed man. In fact Elijah repeats his speech word for word: I am the only one left, and they want to kill me. Even meeting God has not lifted it at a stroke. God hears it through a second time. Then he gives him some work to do, names a helper, Elisha, who will one day take over, and finishes with a piece of information. Baal was the rival god.
  - type: verse
    content: 1 Kings 19:18
  - type: quiz
    content: >-
      What does the news of the seven thousand show about Elijah's despair?
    choices:
      - His danger was imaginary, and he had no cause to run away
      - His pain was real, but his view of things was incomplete
      - His judgement was accurate, and he was indeed on his own
    answerIndex: 1
    explanation: >-
      Jezebel's threat was no fantasy. But exhaustion had told him that he was alone and it all depended on him, and he was out by seven thousand. God saves this correction for last.
  - type: text
    content: |-
      The order is worth remembering: rest, food, time, a hearing, and only then a fresh look at the facts, with company for the road. We often try to start at the far end, arguing with our darkest conclusions at two in the morning on an empty stomach.

      A meal will not cure an anxiety disorder or bring anyone back. But caring for your body, including taking what a doctor has prescribed, is in keeping with how God treated his prophet. You are allowed to need it twice.
  - type: question
    content: >-
      What is your body asking for today? What would it be like to receive that as something God had left beside your head?
