title: Talking your soul into praise
isIntro: false
sections:
  - type: text
    content: |-
      Lament gives God reasons why he should act. Praise gives reasons too. A hymn in the Psalms has two parts, a summons and a because, and the second is usually much the longer. This is good news for anyone who has stood in church trying to work up a feeling.

      Psalm 103 starts with a summons to an unexpected congregation. To "bless" God is to speak well of him, and "iniquities" are wrongs.
  - type: verse
    content: Psalm 103:1-5
  - type: quiz
    content: >-
      Whom is the poet addressing in these verses, and why?
    choices:
      - God, because he is hoping to be healed of a disease
      - Himself, because he is liable to forget God's kindness
      - The congregation, because they have sins to confess
    answerIndex: 1
    explanation: >-
      "O my soul" is a man taking himself by the lapels. The benefits he lists are his own history, and the danger he names is forgetting. He begins without waiting to feel like it.
  - type: text
    content: |-
      He goes through the evidence verb by verb: forgives, heals, redeems, crowns, satisfies. It is the testimony of someone who has been ill and guilty and has come through. He credits every recovery to God. He is making no promise that believers always get well, and in a few verses he will say plainly that we all die.

      One life is a small sample, so next he borrows from the memory of his people. Verse 8 quotes what God told Moses about himself, just after Israel had worshipped a golden calf. To "chide" is to accuse, and to "fear" God is to hold him in awe.
  - type: verse
    content: Psalm 103:7-14
  - type: text
    content: |-
      He tries three measurements. God's love is as high as the sky. Our sins have been carried as far off as east is from west. The third is the size of a household: a father with a small child, knowing just how much it can manage. That thought leads him somewhere you would hardly expect a happy song to go.
  - type: verse
    content: Psalm 103:15-18
  - type: quiz
    content: >-
      Why does a hymn of praise dwell on how soon we die?
    choices:
      - The poet's mood has sunk and he has turned to lament
      - We must hurry to earn God's love while there is time
      - Our briefness shows up how lasting God's love is
    answerIndex: 2
    explanation: >-
      The grass is there for the sake of the "But" in verse 17. Our frailty is a reason for God's tenderness, and his love was there before us and will be there for our grandchildren.
  - type: text
    content: |-
      Praise of this kind has looked at guilt, illness and the grave, so it can be sung on a bad day without lying. It deals in what is true of God, and the feelings may follow or lag behind. By the end the poet is giving orders to the angels and to everything that exists. Then, in the last line, he comes back to the one member of the choir he is responsible for, and tells his own soul again.

      Why should God want this? He is in no need of encouragement. But think how you behave after a wonderful meal or a brilliant goal: you have to tell someone, and the telling is part of the pleasure. Make your own list now, in the poet's form. Say, bless the Lord, who, and finish the sentence five times with things that have actually happened.
  - type: question
    content: >-
      Which of God's kindnesses to you are you most in danger of forgetting?
