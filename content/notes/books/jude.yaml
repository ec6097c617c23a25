book: Jude
introduction: >-
  Jude is a short, fiery appeal to defend the faith. Its writer calls himself the brother of James, which traditionally makes him a brother of Jesus too; some scholars think a later Christian used his name. Proposed dates run from the 50s AD to the end of the century. He had meant to write about salvation, but people had slipped into the church who were using God's grace as an excuse for immorality. He piles up examples of judgement from the Old Testament and from two Jewish writings outside most Bibles, the book of 1 Enoch and a story about the body of Moses. For all its heat, the letter asks for mercy towards doubters and ends with a much-loved blessing about God's power to keep us from falling.
references: [Jude 1:24-25, Jude 1:3, Jude 1:20-21]
chapters:
  - chapter: 1
    summary: >-
      Jude urges believers to contend for the faith against intruders who twist grace, recalling fallen angels, Sodom, Cain, Balaam and Korah. He mentions the archangel Michael's dispute with the devil over the body of Moses, and quotes Enoch. Readers are to stay in God's love, show mercy to doubters and trust him to keep them from falling.
    sections:
      - { verse: 1, title: Contend for the faith }
      - { verse: 5, title: Warnings from the past, aliases: [Michael and the body of Moses] }
      - { verse: 14, title: Enoch's prophecy }
      - { verse: 17, title: Keep yourselves in God's love }
      - { verse: 24, title: Able to keep you from falling, aliases: [Jude's doxology] }
