title: When the answer does not come
isIntro: false
sections:
  - type: text
    content: |-
      If you keep praying, a day will come when you ask for something good, with all your heart, and do not get it. The marriage ends anyway, or the person dies. Someone may hint that you lacked faith. Before you believe them, go and stand in an olive grove called Gethsemane, on the night before Jesus was crucified.

      "Sore amazed" means overwhelmed with dread. The "cup" is the suffering ahead of him, and "Abba" is the word for father in his own language.
  - type: verse
    content: Mark 14:32-36
  - type: quiz
    content: >-
      What does this scene rule out?
    choices:
      - That a believer may ask to be spared suffering
      - That a refused request must mean faulty faith
      - That God is able to change what is going to happen
    answerIndex: 1
    explanation: >-
      Jesus asks to be spared, and says that all things are possible for God. No one ever trusted more or was more loved, and the cup was not taken away.
  - type: text
    content: |-
      His prayer has four parts, and it needs them all. You are my Father. You can do anything. This is what I want. I will trust you with the outcome. We tend to drop one of the last two, either demanding our way or hurrying to thy will be done without ever admitting what we long for. Jesus says both, and Mark tells us that he went back and said them again. He also asked three friends to stay near him, so wanting company is no weakness.

      Paul had a refusal of his own. He calls his trouble a thorn in the flesh and never tells us what it was. "Besought" means begged, and "infirmities" are weaknesses.
  - type: verse
    content: 2 Corinthians 12:7-10
  - type: quiz
    content: >-
      What does Paul receive in response to his prayers?
    choices:
      - A promise of relief if he will only ask again
      - Christ's strength while the trouble remains
      - A rebuke for having complained about the pain
    answerIndex: 1
    explanation: >-
      The thorn stays, and he is never told off for asking. He is given "My grace is sufficient for thee", the assurance that Christ's help will be enough inside the weakness.
  - type: text
    content: |-
      Paul came to see a purpose in his thorn. Many people never do, and it is unkind to supply one for them. The Bible offers no general explanation of why one prayer is granted and another is not. Sometimes what looked like no turns out to have been not yet, and Jesus encourages us to keep asking. Sometimes there is just silence. Accepting God's will, by the way, never means refusing help: take the treatment, and leave the dangerous situation.

      What Christians have in place of an explanation is the rest of that weekend. The Father who did not remove the cup raised his Son on the third day. So a refusal, even one that ends at a grave, is not proof that he has stopped loving you or finished acting.

      The real danger after a disappointment is that we go on being polite to God and stop telling him anything. If that has happened, start there. Say that you asked, that it hurt, and that you do not understand. Then try the four parts of Jesus' prayer, going only as far as you honestly can.
  - type: question
    content: >-
      Is there a prayer you gave up on? What have you never said to God about it?
