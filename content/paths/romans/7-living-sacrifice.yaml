title: A living sacrifice
isIntro: false
sections:
  - type: text
    content: |-
      Eleven chapters have gone by with very few commands in them. Now they come in a flood, and all of them hang from one "therefore". Paul gathers everything that he has said into a phrase, "the mercies of God", and makes his appeal from there. "Reasonable service" means the worship that makes sense for thinking creatures, and to "prove" is to discern by testing.
  - type: verse
    content: Romans 12:1-2
  - type: text
    content: |-
      Everyone in Rome knew what a sacrifice was; you could smell them. Christians were odd in having no altar to take an animal to. Paul says that they are to bring themselves, and stay alive.

      He is also reversing chapter 1. There people refused God worship, dishonoured their bodies and ended with darkened minds. Here worship is restored, bodies are offered and minds are renewed. This is humanity being mended.
  - type: quiz
    content: >-
      Why does Paul ask specifically for "your bodies"?
    choices:
      - Worship takes in all that we physically do each day
      - The body is the source of sin and must be kept down
      - Dying as a martyr is the worship that God most wants
    answerIndex: 0
    explanation: >-
      He calls this offering "holy, acceptable unto God", so he has no contempt for it, and he wants it living. The body is how you turn up, work, eat and help.
  - type: text
    content: |-
      The first thing that a renewed mind does, in verse 3, is to form a sober estimate of itself, as one limb among many. Rome ran on competition for honour, and every dinner party was seated by rank. Listen to these instructions with that in mind. "Dissimulation" is pretence, "instant" means persistent, and to "condescend" had no sneer in it: it means keeping company with the lowly.
  - type: verse
    content: Romans 12:9-16
  - type: text
    content: |-
      A householder is to hurry to honour a slave. People are to be glad at one another's success, which is often harder than sharing their tears. The circle then widens to persecutors, who are to be blessed and fed, and from there to the government.

      Romans 13:1-7 tells believers to be subject to the authorities and pay their taxes, since God has appointed rulers to restrain wrong. Tyrants have loved the passage. But Paul calls the ruler God's servant, which puts Caesar under orders and gives a standard by which he can fail. The apostles themselves said "We ought to obey God rather than men", and Paul was often in prison. Christians differ over when resistance is right; none need think that these verses bless whatever a state does. From taxes he moves to the one bill that is never settled.
  - type: verse
    content: Romans 13:8-10
  - type: quiz
    content: >-
      Paul has said that believers are not under the law. What becomes of its commandments?
    choices:
      - Love takes their place and leaves them behind
      - Love is added to them as one further rule
      - Love brings about what they were aiming at
    answerIndex: 2
    explanation: >-
      Someone who seeks a neighbour's good will not betray, rob or kill him. The commandments still describe what love does, and love sums them all up. This is the fulfilment by the Spirit promised in Romans 8:4.
  - type: text
    content: |-
      The word sacrifice suggests one grand gesture. What Paul actually lists is small change: a spare bed, a tax return, an insult left unanswered, an afternoon with someone who is crying. The offering is made in instalments, and it is never a bid for God's favour. That was settled nine chapters ago, and he says that this gift, from people like us, is acceptable to him.
  - type: question
    content: >-
      Look at where your body will be tomorrow, hour by hour. Which of those hours have you never thought of as worship?
