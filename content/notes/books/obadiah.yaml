book: Obadiah
introduction: >-
  Obadiah is the shortest book in the Old Testament, a single message against Edom. The Edomites lived in the rocky highlands south-east of the Dead Sea and were descended from Esau, Jacob's twin, so they were Israel's relatives. When Jerusalem was attacked they stood by, gloated, joined in the looting and handed over people trying to escape. Most scholars take this to be the Babylonian conquest of 587 or 586 BC and date the book soon afterwards, though some suggest a ninth-century raid. Nothing else is known about the prophet. He tells the survivors that God saw what was done, that Edom's mountain strongholds will not protect it, and that the kingdom will finally be the Lord's. Several lines also appear in Jeremiah 49.
references: [Obadiah 1:15, Obadiah 1:12, Obadiah 1:21]
chapters:
  - chapter: 1
    summary: >-
      Proud Edom feels safe in its cliffs, but God will bring it down. It gloated and looted when its brother Jacob was attacked, and what it did will be done to it. There will be rescue on Mount Zion, and the Lord will be king.
    sections:
      - { verse: 1, title: Edom's nest among the stars }
      - { verse: 10, title: You stood by and watched }
      - { verse: 15, title: As you have done }
      - { verse: 17, title: Deliverance on Mount Zion }
