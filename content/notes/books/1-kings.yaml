book: 1 Kings
introduction: >-
  First Kings follows Israel from its greatest splendour to a divided nation, roughly 970 to 850 BC.
  Solomon asks for wisdom and builds the temple, then turns to his wives' gods. After his death the
  kingdom splits into Israel in the north and Judah in the south, and the story moves between the two.
  Each king is measured by his loyalty to the Lord, whatever his other successes. In the last chapters
  the prophet Elijah confronts Ahab and Jezebel over Baal worship and a stolen vineyard. First and
  Second Kings were one work, drawn from royal records and stories of the prophets and finished during
  the exile in Babylon. Jewish tradition credits Jeremiah, but the writer is unnamed.
references: [1 Kings 3:9, 1 Kings 18:21, 1 Kings 19:11-12]
chapters:
  - chapter: 1
    summary: >-
      As the aged David is nursed by Abishag, his son Adonijah claims the throne. Nathan and Bathsheba
      alert David, who has Zadok the priest anoint Solomon at Gihon. Adonijah clings to the altar and is
      spared.
    sections:
      - { verse: 1, title: David and Abishag }
      - { verse: 5, title: Adonijah claims the throne }
      - { verse: 11, title: Nathan and Bathsheba act }
      - { verse: 28, title: Solomon is anointed king }
      - { verse: 41, title: Adonijah begs for mercy }
  - chapter: 2
    summary: >-
      David tells Solomon to obey God and to settle old scores, then dies. Solomon secures the throne by
      executing Adonijah, Joab and Shimei and banishing Abiathar the priest.
    sections:
      - { verse: 1, title: David's last instructions }
      - { verse: 10, title: The death of David }
      - { verse: 13, title: Adonijah asks for Abishag }
      - { verse: 26, title: Abiathar and Joab }
      - { verse: 36, title: Shimei breaks his word }
  - chapter: 3
    summary: >-
      God offers Solomon anything in a dream at Gibeon, and he asks for wisdom to govern. When two women
      claim the same baby, he orders it cut in half and knows the real mother by her plea to spare it.
    sections:
      - { verse: 1, title: Solomon asks for wisdom }
      - { verse: 16, title: The judgement of Solomon, aliases: [the two mothers and the baby, splitting the baby] }
  - chapter: 4
    summary: >-
      Solomon's officials and twelve district governors supply a vast court, and the people live in safety.
      Famous for wisdom, he composes three thousand proverbs and 1,005 songs and teaches about plants and
      animals.
    sections:
      - { verse: 1, title: Solomon's government }
      - { verse: 20, title: Under vine and fig tree }
      - { verse: 29, title: Wiser than anyone }
  - chapter: 5
    summary: >-
      Hiram, king of Tyre, agrees to supply cedar from Lebanon for the temple in return for wheat and oil.
      Solomon conscripts thirty thousand labourers and has great stones quarried.
    sections:
      - { verse: 1, title: Cedar from Hiram }
      - { verse: 13, title: The labour force }
  - chapter: 6
    summary: >-
      Solomon builds the temple in Jerusalem in seven years, beginning 480 years after the exodus. It is
      lined with cedar and gold, with two huge cherubim in the inner sanctuary. God promises to live among
      Israel if the king obeys.
    sections:
      - { verse: 1, title: Building Solomon's temple }
      - { verse: 11, title: A promise with a condition }
      - { verse: 14, title: Inside the temple }
  - chapter: 7
    summary: >-
      Solomon spends thirteen years on his own palace. A craftsman from Tyre, also called Hiram, casts the
      temple's bronze pillars Jachin and Boaz, a great basin on twelve oxen and ten wheeled stands.
    sections:
      - { verse: 1, title: Solomon's palace }
      - { verse: 13, title: The pillars Jachin and Boaz }
      - { verse: 23, title: The bronze sea and the stands }
      - { verse: 40, title: Bronze and gold for the temple }
  - chapter: 8
    summary: >-
      The ark is brought into the temple and the cloud of God's glory fills it. Solomon admits that even
      heaven cannot contain God, and asks him to hear and forgive all who pray towards this place,
      foreigners and exiles included.
    sections:
      - { verse: 1, title: The ark enters the temple }
      - { verse: 12, title: Solomon addresses the people }
      - { verse: 22, title: The dedication of the temple, aliases: [Solomon's prayer] }
      - { verse: 54, title: Blessing and feasting }
  - chapter: 9
    summary: >-
      God appears to Solomon again, accepting the temple but warning that idolatry will leave it in ruins.
      Solomon gives Hiram twenty disappointing towns, builds cities with forced labour and sends ships to
      Ophir for gold.
    sections:
      - { verse: 1, title: God appears a second time }
      - { verse: 10, title: Twenty towns for Hiram }
      - { verse: 15, title: Cities and ships }
  - chapter: 10
    summary: >-
      The queen of Sheba tests Solomon with hard questions and declares that she had not been told the
      half. His gold, ivory throne, trading fleet and chariots surpass those of every other king.
    sections:
      - { verse: 1, title: The queen of Sheba }
      - { verse: 14, title: Solomon's riches }
  - chapter: 11
    summary: >-
      Solomon's seven hundred wives and three hundred concubines turn his heart to other gods. Enemies
      arise, and the prophet Ahijah tears a cloak into twelve pieces to promise Jeroboam ten tribes.
      Solomon dies after reigning forty years.
    sections:
      - { verse: 1, title: Solomon's many wives }
      - { verse: 14, title: Hadad and Rezon }
      - { verse: 26, title: Ahijah's torn cloak }
      - { verse: 41, title: Solomon dies }
  - chapter: 12
    summary: >-
      Solomon's son Rehoboam ignores the elders and threatens the people with heavier burdens, so the
      northern tribes make Jeroboam king. Jeroboam sets up golden calves at Bethel and Dan to keep them
      from worshipping in Jerusalem.
    sections:
      - { verse: 1, title: Rehoboam's harsh answer }
      - { verse: 16, title: The kingdom divides, aliases: [the divided kingdom] }
      - { verse: 25, title: Jeroboam's golden calves }
  - chapter: 13
    summary: >-
      A man of God from Judah denounces the altar at Bethel, and Jeroboam's hand withers and is restored.
      An old prophet lies to him so that he breaks God's order not to eat there, and a lion kills him on
      the road.
    sections:
      - { verse: 1, title: The altar at Bethel }
      - { verse: 11, title: The old prophet and the lion }
      - { verse: 33, title: Jeroboam does not change }
  - chapter: 14
    summary: >-
      Jeroboam's wife goes in disguise to blind Ahijah, who foretells the death of her sick son and the end
      of the dynasty. In Rehoboam's Judah idolatry spreads, and Shishak of Egypt plunders the temple.
    sections:
      - { verse: 1, title: Jeroboam's wife visits Ahijah }
      - { verse: 21, title: Rehoboam and Shishak }
  - chapter: 15
    summary: >-
      Abijam rules Judah badly, but Asa removes idols and reigns forty-one years, buying Syria's help
      against Israel. In the north Baasha kills Nadab and wipes out Jeroboam's family.
    sections:
      - { verse: 1, title: Abijam in Judah }
      - { verse: 9, title: Good King Asa }
      - { verse: 25, title: Nadab and Baasha }
  - chapter: 16
    summary: >-
      Baasha's son Elah is murdered by Zimri, who reigns just seven days. Omri wins the throne and builds
      Samaria. His son Ahab marries Jezebel and worships Baal, doing more evil than any king before him.
    sections:
      - { verse: 1, title: A word against Baasha }
      - { verse: 8, title: Elah and Zimri }
      - { verse: 21, title: Omri builds Samaria }
      - { verse: 29, title: Ahab and Jezebel }
  - chapter: 17
    summary: >-
      Elijah announces a drought and is fed by ravens at the brook Cherith. A widow at Zarephath shares her
      last meal with him, and her flour and oil never run out. When her son dies, Elijah prays and he comes
      back to life.
    sections:
      - { verse: 1, title: Elijah and the ravens }
      - { verse: 8, title: The widow of Zarephath }
      - { verse: 17, title: Elijah raises the widow's son }
  - chapter: 18
    summary: >-
      Elijah challenges 450 prophets of Baal to a contest on Mount Carmel. Baal is silent, but the Lord
      sends fire on a drenched altar, and the prophets are killed. A cloud as small as a hand brings the
      rain back.
    sections:
      - { verse: 1, title: Elijah and Obadiah }
      - { verse: 17, title: Elijah and the prophets of Baal, aliases: [the contest on Mount Carmel] }
      - { verse: 30, title: Fire from heaven }
      - { verse: 41, title: A cloud like a man's hand }
  - chapter: 19
    summary: >-
      Fleeing Jezebel, Elijah asks to die, and an angel gives him food and lets him sleep. At Horeb God
      meets him in a still small voice after wind, earthquake and fire, and says that seven thousand remain
      faithful. Elijah calls Elisha from the plough.
    sections:
      - { verse: 1, title: Elijah under the broom tree, aliases: [the juniper tree] }
      - { verse: 9, title: The still small voice, aliases: [the gentle whisper] }
      - { verse: 19, title: Elijah calls Elisha }
  - chapter: 20
    summary: >-
      Ben-Hadad of Syria besieges Samaria, and God gives Ahab victory both in the hills and on the plain.
      Ahab releases him for a treaty, and a disguised prophet condemns the king for it.
    sections:
      - { verse: 1, title: Ben-Hadad's demands }
      - { verse: 13, title: Victory at Samaria }
      - { verse: 23, title: God of hills and valleys }
      - { verse: 35, title: The bandaged prophet }
  - chapter: 21
    summary: >-
      Naboth will not sell Ahab his family vineyard, so Jezebel has him falsely accused and stoned. Elijah
      pronounces doom on them both. Ahab humbles himself, and God delays the disaster.
    sections:
      - { verse: 1, title: Naboth's vineyard }
      - { verse: 17, title: Elijah confronts Ahab }
      - { verse: 27, title: Ahab in sackcloth }
  - chapter: 22
    summary: >-
      Four hundred prophets promise Ahab and Jehoshaphat victory at Ramoth Gilead, but Micaiah foretells
      defeat and is jailed. Despite a disguise Ahab is killed by a random arrow. The reigns of Jehoshaphat
      and Ahaziah are summed up.
    sections:
      - { verse: 1, title: Micaiah and the four hundred prophets }
      - { verse: 19, title: The lying spirit }
      - { verse: 29, title: The death of Ahab }
      - { verse: 41, title: Jehoshaphat's reign }
      - { verse: 51, title: Ahaziah follows Ahab }
