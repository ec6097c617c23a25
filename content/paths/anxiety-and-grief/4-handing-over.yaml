title: Turning a worry into a request
isIntro: false
sections:
  - type: text
    content: |-
      Some worries will not wait politely for another day. For those, Paul has a suggestion. His words are often handed to anxious people like a parking ticket, so it is worth knowing who wrote them. He is a prisoner, awaiting a verdict that could mean execution. Two chapters earlier he has described his feelings when a friend, Epaphroditus, fell dangerously ill.
  - type: verse
    content: Philippians 2:27-28
  - type: quiz
    content: >-
      What do these verses tell us about the man who will shortly write about peace?
    choices:
      - He is so sure of heaven that a friend's death would not shake him
      - He feels dread and sorrow, and is unembarrassed to say so
      - He regards his distress over his friend as a sin to confess
    answerIndex: 1
    explanation: >-
      He speaks of "sorrow upon sorrow", and hopes only to be "less sorrowful". There is no apology. Whatever he means by peace, it can exist in a person who feels all this.
  - type: text
    content: |-
      So the advice comes from a fellow sufferer. "Moderation" means gentleness, "careful" means full of care or anxious, and "supplication" is earnest asking. Begin a verse earlier than the posters do.
  - type: verse
    content: Philippians 4:5-7
  - type: text
    content: |-
      "The Lord is at hand" comes first. It may mean that he is close by or that he is coming soon, and either way you are not alone with this.

      Then Paul describes an exchange. A worry is a sentence addressed to nobody: what if the scan is bad, what if she never rings. It goes round because it has nowhere to arrive. A request has the same content with a name on the front. Father, I am frightened about the scan; please let it be clear, and hold me up if it isn't. The thanksgiving is there because fear narrows the view, and recalling one past kindness widens it a little.

      The word "keep" is a military one, meaning to stand guard. Philippi was a Roman colony, settled by old soldiers, and Paul had guards of his own to look at.
  - type: quiz
    content: >-
      What does verse 7 promise?
    choices:
      - God's peace will guard you, whatever the outcome
      - God will grant the request, if you ask thankfully
      - God will explain things, so that you understand
    answerIndex: 0
    explanation: >-
      Nothing is said about getting what was asked for, and this peace goes beyond understanding. A sentry is posted precisely because there is still danger outside.
  - type: text
    content: |-
      Sometimes that peace is felt, as an odd steadiness in a hospital corridor. Sometimes your pulse goes on racing and you see only afterwards that you were kept. A city is guarded even on nights when its citizens lie awake. If you pray and still feel anxious, you have not done it wrong. Panic attacks and anxiety disorders involve the body's alarm system, and they often respond well to treatment.

      Prayer can itself get caught in the loop, so that you feel you must repeat it until it is exactly right or something bad will happen. God heard you the first time. If that pattern is familiar, keep your prayers short and mention it to a doctor or therapist.

      Try one now. Take a what if, put God's name in front, turn it into a please, and add one thank you. Then get up and do something with your hands. Another apostle gives the reason why you can leave it there.
  - type: verse
    content: 1 Peter 5:7
  - type: question
    content: >-
      Which what if visits you most often? How would it sound as a request?
