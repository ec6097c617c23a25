title: Ask for bread
isIntro: false
sections:
  - type: text
    content: |-
      From the kingdom of heaven the Lord's Prayer drops straight to the shopping list. There is no apology for the change of subject.
  - type: verse
    content: Matthew 6:11
  - type: text
    content: |-
      Many of Jesus' hearers were labourers, paid each evening, for whom a day without work was a day without food. Bread meant bread. By extension it means whatever keeps a life going: the rent, sleep, a bus that comes, patience enough for a toddler. If you have thought such things too small to mention to God, remember that Jesus has put them at the centre of his model prayer.

      His hearers would also have thought of an old story. When their ancestors were crossing the desert, God fed them with manna, a food that appeared on the ground each morning. An "omer" is a bowlful, and to "mete" is to measure.
  - type: verse
    content: Exodus 16:16-21
  - type: quiz
    content: >-
      What does the manna suggest about asking for "daily" bread?
    choices:
      - We are meant to wait for food without working
      - We are meant to keep coming back in trust
      - We are meant to keep no savings for the future
    answerIndex: 1
    explanation: >-
      The people still went out to gather, and elsewhere the Bible commends wise saving. What they could not do was stock up so as to have no need of God tomorrow. Each morning renewed the relationship.
  - type: text
    content: |-
      If your cupboards are full, the line still has work to do. It reminds you that the food was a gift, by way of rain, farmers and lorry drivers. And since it says "us", you are praying for those whose cupboards are empty, and you may turn out to be part of the answer.

      Beginners often pray vaguely, asking God to bless things in general. It feels more polite, and it protects us from disappointment. Watch how Jesus deals with a general request from a blind beggar named Bartimaeus.
  - type: verse
    content: Mark 10:46-52
  - type: quiz
    content: >-
      Bartimaeus has asked for mercy. What does Jesus' question invite him to do?
    choices:
      - Put his own particular longing into words
      - Prove that he deserves the help he wants
      - Choose something more spiritual than eyesight
    answerIndex: 0
    explanation: >-
      The crowd has treated him as a nuisance. Jesus stops and lets him speak for himself, sets no conditions, and finds no fault with a thoroughly physical request.
  - type: text
    content: |-
      A few verses earlier Jesus put almost the same question to James and John. They asked for the best seats in his kingdom, and he turned them down. That is reassuring in its way. A request is something that can be refused by someone who knows better, so you need not get your desires perfectly sorted before you voice them. The two brothers were corrected and kept as friends. Ask honestly and let God do the editing.

      Today, take Jesus' question as addressed to you. Look over the next twenty-four hours and name three things you need, as exactly as you would describe them to a friend who was going to the shops. Help me with work might become help me to tell my manager the truth at two o'clock. You could write them down and look again in a week.
  - type: question
    content: >-
      What do you want that you have never actually asked God for? What has held you back?
