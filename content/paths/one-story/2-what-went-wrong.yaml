title: What went wrong
isIntro: true
sections:
  - type: text
    content: |-
      The good world lasts two chapters. God has given the man and woman every tree in the garden except one, warning that to eat from it will bring death. Then a new voice starts a conversation. Genesis does not explain where the serpent's malice came from; later Scripture links him with the devil. "Subtil" means crafty.
  - type: verse
    content: Genesis 3:1-6
  - type: quiz
    content: >-
      What is the serpent chiefly trying to get the woman to believe?
    choices:
      - That God is holding back something that would do her good
      - That God never really gave any command about the tree
      - That God is too far off to see what she does
    answerIndex: 0
    explanation: >-
      He does not deny that God has spoken. First he exaggerates the one limit into a ban on every tree, then he suggests a jealous motive for it. His target is her trust that God is generous.
  - type: text
    content: |-
      The sad joke is that they were already like God, made in his image. Now they reach for the right to settle good and evil without him. The man is "with her" and eats without a murmur, so there is no case for blaming one sex.

      The Bible's word for this is sin: a refusal to trust God, and all the grabbing and harming that follow from it. Christians call this chapter the fall. Some read it as straightforward history and others as a true account told in symbols. Either way, most people recognise the next scene from the inside.
  - type: verse
    content: Genesis 3:7-13
  - type: text
    content: |-
      The damage spreads like a crack across a windscreen. They are ashamed of their own bodies. They are frightened of God. The man blames his wife and, in the same breath, the one who gave her to him. Soon even the ground resists them, and they are sent out of the garden, away from the tree of life, to die. In the next chapter one of their sons murders the other.
  - type: quiz
    content: >-
      What does this sequence suggest about sin?
    choices:
      - It is a private matter between a soul and God
      - It began when people first noticed their bodies
      - Breaking with God damages our other bonds too
    answerIndex: 2
    explanation: >-
      Distrust of God comes first, and shame, blame and violence follow it. Their bodies were good and had caused them no embarrassment until then. Nothing about the result stays private.
  - type: text
    content: |-
      Yet the first thing God says to the guilty pair is "Where art thou?" He has come looking. Before they leave, he replaces their fig leaves with proper clothes. And in sentencing the serpent he speaks of the woman's "seed", her offspring, who will be wounded in the heel while striking the serpent's head. Christians have long heard in that the first hint of Jesus.
  - type: verse
    content: Genesis 3:15
  - type: text
    content: |-
      So the plot has its problem. Human beings are still God's image, and they are also in hiding, which is why the same person can be magnificent at breakfast and mean by lunch. They cannot get back into the garden. If God and people are to live together again, he will have to come out after them.
  - type: question
    content: >-
      When you have done wrong, are you more likely to hide or to blame? How do you hear God's question: as a threat, or as a search?
