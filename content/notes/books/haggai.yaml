book: Haggai
introduction: >-
  Haggai is a set of four short messages that got the temple rebuilt. Each is dated, and all fall between August and December of 520 BC, in the reign of Darius of Persia. Jews had returned from exile in Babylon about eighteen years earlier and laid the foundations, but opposition and poor harvests had stopped the work. Haggai asks why they have found time to panel their own houses while God's lies in ruins. Unusually for a prophet, he is listened to, and building starts within a month under Zerubbabel the governor and Joshua the high priest. He then encourages those who find the result disappointing. His repeated assurance is that God is with them. Ezra 5 and 6 tell the same story, and the temple was finished about four years later.
references: [Haggai 1:7-8, Haggai 2:4, Haggai 2:9]
chapters:
  - chapter: 1
    summary: >-
      The people say it is not yet time to rebuild the temple, while living in panelled houses. Haggai points out that their harvests are thin and their wages go into a bag with holes. Zerubbabel, Joshua and the people start work, and God says that he is with them.
    sections:
      - { verse: 1, title: Consider your ways, aliases: [a bag with holes] }
      - { verse: 12, title: The work begins }
  - chapter: 2
    summary: >-
      Some remember Solomon's temple and think this one is nothing, but God promises that its glory will be greater. A question to the priests shows how uncleanness has spoiled their work, yet from this day God will bless them. Zerubbabel is chosen as his signet ring.
    sections:
      - { verse: 1, title: The glory of the latter house, aliases: [the desire of all nations] }
      - { verse: 10, title: From this day I will bless you }
      - { verse: 20, title: Zerubbabel the signet ring }
