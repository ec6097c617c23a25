book: Nehemiah
introduction: >-
  Nehemiah is the account of a Jewish official at the Persian court who hears that Jerusalem still lies
  defenceless and gets leave to rebuild it. Arriving about 445 BC, he organises the people, faces down
  ridicule and threats, stops the rich exploiting the poor and finishes the wall in fifty-two days. The
  second half turns to the community inside it, as Ezra reads the law and the people confess their sins
  and make new promises. By the last chapter many of those promises have been broken. Much of the book
  is Nehemiah's own memoir, dotted with quick prayers. It was joined with lists and with Ezra's story
  by an editor, traditionally Ezra; scholars debate exactly how the two men's careers overlapped.
references: [Nehemiah 8:10, Nehemiah 6:3, Nehemiah 9:17]
chapters:
  - chapter: 1
    summary: >-
      Nehemiah, cupbearer to the Persian king in Susa, hears that Jerusalem's wall is broken and its gates
      burned. He weeps, fasts, confesses his people's sins and asks God for favour with the king.
    sections:
      - { verse: 1, title: Bad news from Jerusalem }
      - { verse: 4, title: Nehemiah's prayer }
  - chapter: 2
    summary: >-
      King Artaxerxes asks why Nehemiah looks sad and gives him permission and timber to rebuild. Nehemiah
      inspects the ruins by night and rallies the people, while Sanballat, Tobiah and Geshem mock.
    sections:
      - { verse: 1, title: The cupbearer's request }
      - { verse: 11, title: A night ride round the walls }
      - { verse: 17, title: Let us rise up and build }
  - chapter: 3
    summary: >-
      The builders are listed section by section, from the Sheep Gate all the way round. Priests,
      goldsmiths, perfume makers, merchants and Shallum's daughters all take part, many working opposite
      their own homes.
    sections:
      - { verse: 1, title: Rebuilding the walls of Jerusalem }
      - { verse: 13, title: The southern gates }
      - { verse: 28, title: Back to the Sheep Gate }
  - chapter: 4
    summary: >-
      Sanballat and Tobiah ridicule the wall, then plot an attack as the workers tire. Nehemiah prays and
      posts guards, and the people work with a weapon in one hand.
    sections:
      - { verse: 1, title: Mocked by Sanballat and Tobiah }
      - { verse: 7, title: We prayed and set a guard }
      - { verse: 15, title: Sword and trowel }
  - chapter: 5
    summary: >-
      Poor families are losing their fields and children to debts owed to fellow Jews. Nehemiah makes the
      nobles stop charging interest and return the property. For twelve years he refuses the governor's
      food allowance.
    sections:
      - { verse: 1, title: The outcry of the poor }
      - { verse: 6, title: Nehemiah confronts the lenders }
      - { verse: 14, title: A governor who pays his way }
  - chapter: 6
    summary: >-
      Nehemiah refuses invitations to the plain of Ono, saying that he is doing a great work and cannot
      come down. He sees through a slanderous letter and a hired prophet, and the wall is finished in
      fifty-two days.
    sections:
      - { verse: 1, title: I cannot come down }
      - { verse: 10, title: A hired prophet }
      - { verse: 15, title: Finished in fifty-two days }
  - chapter: 7
    summary: >-
      Nehemiah puts Hanani and Hananiah in charge of the large but nearly empty city. He finds and copies
      the register of those who first returned with Zerubbabel.
    sections:
      - { verse: 1, title: Guarding the city }
      - { verse: 5, title: The old register }
      - { verse: 66, title: The totals and the offerings }
  - chapter: 8
    summary: >-
      Ezra reads the law aloud at the Water Gate while Levites explain it. The weeping people are told to
      feast and share, because the joy of the Lord is their strength. They build shelters for the Feast of
      Tabernacles.
    sections:
      - { verse: 1, title: Ezra reads the law }
      - { verse: 9, title: The joy of the Lord is your strength }
      - { verse: 13, title: Living in shelters again }
  - chapter: 9
    summary: >-
      The people fast and confess, and the Levites pray through Israel's history from creation and Abraham
      onwards. Every rebellion has met a God ready to forgive. Now subjects in their own land, they make a
      written pledge.
    sections:
      - { verse: 1, title: A day of confession }
      - { verse: 6, title: What God has done }
      - { verse: 16, title: Rebellion and mercy }
      - { verse: 32, title: Servants in our own land }
  - chapter: 10
    summary: >-
      The leaders seal a promise to keep God's law. The people undertake to avoid foreign marriages, honour
      the Sabbath, cancel debts every seventh year and supply the temple.
    sections:
      - { verse: 1, title: Those who signed }
      - { verse: 28, title: What they promised }
      - { verse: 32, title: Providing for God's house }
  - chapter: 11
    summary: >-
      One in ten of the people is chosen by lot to live in Jerusalem, and volunteers are blessed. The
      city's residents and the outlying villages are listed.
    sections:
      - { verse: 1, title: Filling the city }
      - { verse: 10, title: 'Priests, Levites and gatekeepers' }
      - { verse: 25, title: The villages }
  - chapter: 12
    summary: >-
      After lists of priests and Levites, the wall is dedicated. Two choirs walk along the top in opposite
      directions and meet at the temple, and the rejoicing is heard far away.
    sections:
      - { verse: 1, title: Generations of priests }
      - { verse: 27, title: Two choirs on the wall, aliases: [the dedication of the wall] }
      - { verse: 44, title: Provision for the singers }
  - chapter: 13
    summary: >-
      Back from a visit to the king, Nehemiah finds Tobiah lodged in the temple, the Levites unpaid and
      traders busy on the Sabbath. He puts these right, deals violently with men who have married
      foreigners and asks God to remember him.
    sections:
      - { verse: 1, title: Tobiah is thrown out }
      - { verse: 10, title: The unpaid Levites }
      - { verse: 15, title: Shutting the gates for the Sabbath }
      - { verse: 23, title: Foreign marriages again }
