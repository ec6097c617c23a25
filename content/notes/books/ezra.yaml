book: Ezra
introduction: >-
  Ezra tells of two homecomings from exile in Babylon. In chapters 1 to 6 Cyrus of Persia lets the Jews
  return in 538 BC, and under Zerubbabel they rebuild the temple despite long opposition. Some sixty
  years later, on the usual dating, Ezra the priest arrives to teach God's law and confronts marriages
  with the surrounding peoples. His drastic remedy came from fear of a return to idolatry; readers
  still debate it, and Ruth shows a foreigner being welcomed. Throughout, God moves emperors and
  ordinary families to keep his promise. The book combines lists, official letters in Aramaic and
  Ezra's own memoir, and was once joined with Nehemiah. Tradition credits Ezra himself, while many
  scholars think a later editor assembled it.
references: [Ezra 7:10, Ezra 3:11, Ezra 1:3]
chapters:
  - chapter: 1
    summary: >-
      God moves Cyrus, king of Persia, to let the Jews return to Jerusalem and rebuild the temple, as
      Jeremiah's promise of return comes true. Cyrus hands Sheshbazzar the temple vessels that
      Nebuchadnezzar took.
    sections:
      - { verse: 1, title: The decree of Cyrus, aliases: [the return from exile] }
      - { verse: 5, title: The temple treasures go home }
  - chapter: 2
    summary: >-
      The families who return with Zerubbabel are listed, 42,360 people besides servants and singers. Some
      cannot prove their ancestry. On arrival the leaders give freely for the temple.
    sections:
      - { verse: 1, title: The families who returned }
      - { verse: 36, title: Priests and temple workers }
      - { verse: 59, title: Missing records }
      - { verse: 64, title: Totals and gifts }
  - chapter: 3
    summary: >-
      Jeshua and Zerubbabel rebuild the altar and keep the Feast of Tabernacles. When the temple's
      foundation is laid, old people who remember the first one weep while others shout for joy.
    sections:
      - { verse: 1, title: The altar comes first }
      - { verse: 8, title: Tears and shouts at the foundation }
  - chapter: 4
    summary: >-
      Neighbours whose help is refused obstruct the builders, and work on the temple stops until the reign
      of Darius. The chapter also looks ahead to a letter that persuaded Artaxerxes to halt the rebuilding
      of the city.
    sections:
      - { verse: 1, title: Opposition begins }
      - { verse: 6, title: A letter of accusation }
      - { verse: 17, title: The work is stopped }
  - chapter: 5
    summary: >-
      Urged on by the prophets Haggai and Zechariah, the people start building again. Governor Tattenai
      writes to ask Darius whether Cyrus really authorised it.
    sections:
      - { verse: 1, title: Haggai and Zechariah stir the builders }
      - { verse: 6, title: Tattenai's inquiry }
  - chapter: 6
    summary: >-
      Darius finds Cyrus's decree and orders that the work be paid for from royal taxes. The second temple
      is finished in his sixth year and dedicated, and the people keep Passover with joy.
    sections:
      - { verse: 1, title: Darius finds the decree }
      - { verse: 13, title: The second temple is finished }
      - { verse: 19, title: Passover at home }
  - chapter: 7
    summary: >-
      Ezra, a priest and scribe who has set his heart to study, obey and teach God's law, travels from
      Babylon to Jerusalem. King Artaxerxes gives him money and authority to appoint judges.
    sections:
      - { verse: 1, title: Ezra the scribe }
      - { verse: 11, title: The king's commission }
      - { verse: 27, title: Ezra gives thanks }
  - chapter: 8
    summary: >-
      Ezra gathers families and Levites by the Ahava canal. Ashamed to ask for soldiers after saying that
      God would protect them, he calls a fast, and they arrive safely with all the silver and gold.
    sections:
      - { verse: 1, title: Ezra's companions }
      - { verse: 15, title: Finding Levites }
      - { verse: 21, title: A fast for a safe journey }
      - { verse: 24, title: Guarding the treasure }
      - { verse: 31, title: Safe in Jerusalem }
  - chapter: 9
    summary: >-
      Ezra learns that many people, led by their officials, have married into the idol-worshipping peoples
      around them. He tears his clothes, sits appalled and confesses the nation's guilt as his own.
    sections:
      - { verse: 1, title: News of mixed marriages }
      - { verse: 5, title: Ezra's confession }
  - chapter: 10
    summary: >-
      The people assemble in heavy rain and agree to send away their foreign wives, with a few objecting. A
      three-month inquiry ends in a list of the men involved, some of whom had children.
    sections:
      - { verse: 1, title: Shecaniah's proposal }
      - { verse: 9, title: An assembly in the rain }
      - { verse: 18, title: The list of marriages }
