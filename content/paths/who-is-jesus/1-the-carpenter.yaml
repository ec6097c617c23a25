title: A man with an address
isIntro: true
sections:
  - type: text
    content: |-
      The first people to follow Jesus did not start with a creed. They met a man, watched him for a few years, and kept having to revise their opinion. This path takes the same route, mostly through Mark's Gospel, the shortest of the four accounts of his life. You do not need to have made up your mind in order to come along.

      Begin with where and when. This is how Luke dates the opening of the public story. A tetrarch was a minor ruler under Rome, and John is John the Baptist, who prepared the way for Jesus.
  - type: verse
    content: Luke 3:1-2
  - type: quiz
    content: >-
      What does Luke achieve by listing all these officials?
    choices:
      - He shows that the story began among the great and powerful
      - He names the witnesses who supplied his information
      - He ties the story to a time readers could identify
    answerIndex: 2
    explanation: >-
      Naming rulers was how people gave a date, and this one works out at about AD 28 or 29. The men listed were neither sources nor supporters. God's word bypasses them for a man in the desert, and several of them will have a hand in Jesus' trial.
  - type: text
    content: |-
      Historians of every belief, with very few exceptions, agree that Jesus lived and was executed under Pontius Pilate. The Roman writer Tacitus, who despised Christians, records it.

      Jesus was a Jew. He grew up in Nazareth, a village in the hills of Galilee, speaking Aramaic, learning Israel's Scriptures and going to the synagogue, the local place of worship, every sabbath. Until he was about thirty he worked with his hands. Then he left, became known as a teacher and healer, and one day came home.
  - type: verse
    content: Mark 6:1-6
  - type: quiz
    content: >-
      Why do his neighbours take offence?
    choices:
      - They think the reports of his miracles are invented
      - He seems too ordinary for such wisdom and power
      - They hear him attacking their ancestral customs
    answerIndex: 1
    explanation: >-
      They admit the wisdom and have heard of the mighty works. What they cannot swallow is the source. They know his trade and his relatives, and evidently nothing in thirty years had prepared them for this.
  - type: text
    content: |-
      Some of those people may have had a door that he had hung. Their complaint is good evidence of how thoroughly human he was. (Christians differ on whether the brothers and sisters were Mary's younger children or other close relatives.)

      The Gospels never tidy this away. Jesus gets so tired that he sleeps through a storm. He is hungry, he asks for a drink, he is angry at hard-heartedness, and here he is astonished by his own town. Whatever else Christians go on to say about him, they insist that none of this was acting. A later writer draws out why it matters, calling Jesus a high priest, someone who represents people before God. "Infirmities" are weaknesses.
  - type: verse
    content: Hebrews 4:15-16
  - type: text
    content: |-
      The writer makes one exception, that Jesus never sinned. That does not put him at a distance, since the person who holds out against a temptation feels its pull for longer than the one who gives in. He knows about long working days, family tension and being underestimated. You would not have to explain those things to him.
  - type: question
    content: >-
      What picture of Jesus did you bring to this lesson, and where did it come from? Does it have room for a tired tradesman?
