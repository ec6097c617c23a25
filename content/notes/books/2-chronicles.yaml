book: 2 Chronicles
introduction: >-
  Second Chronicles tells the story of the temple and the kings of Judah, from Solomon to the exile in
  Babylon and the first word of return. It covers the same four centuries as Kings but mentions the
  northern kingdom only when it touches the south. The writer watches for one thing in every reign:
  whether the king seeks the Lord. Reformers such as Jehoshaphat, Hezekiah and Josiah get long
  accounts, and even the worst king, Manasseh, is heard when he humbles himself. That was good news for
  readers starting again after disaster. Like First Chronicles it is anonymous, traditionally linked
  with Ezra and usually dated to the fifth or fourth century BC. In the usual Jewish order it is the
  last book of the Bible.
references: [2 Chronicles 7:14, 2 Chronicles 16:9, 2 Chronicles 20:12]
chapters:
  - chapter: 1
    summary: >-
      Solomon sacrifices at Gibeon, and that night asks God for wisdom and knowledge to lead the people.
      God adds wealth and honour, and silver becomes as common as stone in Jerusalem.
    sections:
      - { verse: 1, title: Worship at Gibeon }
      - { verse: 7, title: A request for wisdom }
      - { verse: 14, title: 'Horses, silver and gold' }
  - chapter: 2
    summary: >-
      Solomon asks Hiram of Tyre for timber and a master craftsman, admitting that no house can contain
      God. Hiram sends a skilled man and offers to float the logs to Joppa, and foreign residents are put
      to work.
    sections:
      - { verse: 1, title: Solomon writes to Tyre }
      - { verse: 11, title: Hiram's reply }
      - { verse: 17, title: The foreign workers }
  - chapter: 3
    summary: >-
      Building begins on Mount Moriah, at the threshing floor that David bought. The temple is lined with
      gold, with two cherubim behind a veil and two pillars in front.
    sections:
      - { verse: 1, title: The temple on Mount Moriah }
      - { verse: 8, title: The inner room and its cherubim }
      - { verse: 15, title: The two pillars }
  - chapter: 4
    summary: >-
      A bronze altar, a huge basin on twelve oxen and ten smaller basins are made for the temple. Ten gold
      lampstands, ten tables and many utensils complete the furnishings.
    sections:
      - { verse: 1, title: 'Altar, basins and lampstands' }
      - { verse: 11, title: The metalwork is finished }
  - chapter: 5
    summary: >-
      The ark, holding only the two stone tablets, is carried into the Most Holy Place. As the singers and
      120 trumpeters praise God with one voice, his glory fills the temple and the priests cannot stand to
      serve.
    sections:
      - { verse: 1, title: The ark comes to rest }
      - { verse: 11, title: Glory fills the temple }
  - chapter: 6
    summary: >-
      Solomon praises God for keeping his promise to David, then kneels on a bronze platform before the
      people. He asks God to hear from heaven and forgive in defeat, drought, famine and exile, and to
      answer foreigners too.
    sections:
      - { verse: 1, title: A promise kept }
      - { verse: 12, title: Solomon kneels to pray }
      - { verse: 22, title: Hear from heaven }
      - { verse: 40, title: 'Arise, Lord God' }
  - chapter: 7
    summary: >-
      Fire from heaven consumes the sacrifices, and the people celebrate the dedication. God tells Solomon
      that if his people humble themselves, pray and turn from evil, he will forgive them and heal their
      land. Idolatry will bring the temple down.
    sections:
      - { verse: 1, title: Fire at the dedication }
      - { verse: 11, title: If my people, aliases: [heal their land] }
      - { verse: 17, title: A warning to the king }
  - chapter: 8
    summary: >-
      Solomon builds cities with forced labour and a house for Pharaoh's daughter. He keeps the festivals
      and David's arrangements for worship, and his ships bring gold from Ophir.
    sections:
      - { verse: 1, title: Solomon's cities }
      - { verse: 12, title: Ordered worship }
      - { verse: 17, title: Ships to Ophir }
  - chapter: 9
    summary: >-
      The queen of Sheba is overwhelmed by Solomon's wisdom and court and praises his God. His yearly gold,
      throne and trade are described, and he dies after forty years as king.
    sections:
      - { verse: 1, title: A visit from the queen of Sheba }
      - { verse: 13, title: Solomon's splendour }
      - { verse: 29, title: The end of Solomon's reign }
  - chapter: 10
    summary: >-
      At Shechem the people ask Rehoboam to lighten their load. He follows his young friends' advice and
      threatens them with scorpions instead of whips, and the northern tribes break away.
    sections:
      - { verse: 1, title: Rehoboam takes bad advice }
      - { verse: 16, title: The north breaks away }
  - chapter: 11
    summary: >-
      The prophet Shemaiah stops Rehoboam from attacking the north, so he fortifies Judah. Priests and
      worshippers rejected by Jeroboam move south, and the king's large family is listed.
    sections:
      - { verse: 1, title: A war called off }
      - { verse: 5, title: Judah's fortresses }
      - { verse: 13, title: Priests move south }
      - { verse: 18, title: Rehoboam's wives and sons }
  - chapter: 12
    summary: >-
      Rehoboam abandons God's law, and Shishak of Egypt invades. Because the leaders humble themselves
      Jerusalem is spared, but Solomon's gold shields are taken and replaced with bronze.
    sections:
      - { verse: 1, title: Shishak invades }
      - { verse: 9, title: Bronze shields for gold }
      - { verse: 13, title: Rehoboam's record }
  - chapter: 13
    summary: >-
      Abijah of Judah tells Jeroboam's larger army that it is fighting against the Lord. Caught in an
      ambush, Judah cries out to God and wins.
    sections:
      - { verse: 1, title: Abijah's speech }
      - { verse: 13, title: The ambush fails }
  - chapter: 14
    summary: >-
      Asa removes idols and builds up Judah during ten years of peace. Facing the vast army of Zerah the
      Cushite, he prays to the God who helps the powerless and is given victory.
    sections:
      - { verse: 1, title: Asa's years of peace }
      - { verse: 9, title: Asa's prayer and Zerah's army }
  - chapter: 15
    summary: >-
      The prophet Azariah tells Asa that God will be found by those who seek him. The people make a
      covenant to do so wholeheartedly, and Asa deposes the queen mother Maacah for her idol.
    sections:
      - { verse: 1, title: Azariah encourages Asa }
      - { verse: 8, title: A covenant to seek God }
  - chapter: 16
    summary: >-
      Asa pays Syria for help against Baasha, and jails Hanani the seer for telling him that God's eyes
      search the earth for loyal hearts. Even with a severe foot disease he does not seek the Lord.
    sections:
      - { verse: 1, title: Asa relies on Syria }
      - { verse: 7, title: The eyes of the Lord }
      - { verse: 11, title: Asa's illness and death }
  - chapter: 17
    summary: >-
      Jehoshaphat follows God and sends officials and Levites to teach the law in every town of Judah.
      Neighbouring peoples bring tribute, and his army grows strong.
    sections:
      - { verse: 1, title: Jehoshaphat begins well }
      - { verse: 7, title: Travelling teachers }
      - { verse: 10, title: Tribute and troops }
  - chapter: 18
    summary: >-
      Jehoshaphat joins Ahab against Ramoth Gilead, although Micaiah alone among the prophets warns of
      disaster. God rescues Jehoshaphat when he cries out in battle, but Ahab dies from a stray arrow.
    sections:
      - { verse: 1, title: An alliance with Ahab }
      - { verse: 12, title: Micaiah tells the truth }
      - { verse: 28, title: A stray arrow }
  - chapter: 19
    summary: >-
      Jehu the seer rebukes Jehoshaphat for helping the wicked. The king appoints judges and tells them to
      act for the Lord, without favouritism or bribes.
    sections:
      - { verse: 1, title: A seer's rebuke }
      - { verse: 4, title: Jehoshaphat's judges }
  - chapter: 20
    summary: >-
      Invaded by Moab and Ammon, Jehoshaphat prays that he does not know what to do but his eyes are on
      God. Jahaziel answers that the battle is God's; singers lead the army out, and the enemies destroy
      each other. A later shipping venture with Ahaziah is wrecked.
    sections:
      - { verse: 1, title: Jehoshaphat's prayer }
      - { verse: 14, title: The battle is not yours }
      - { verse: 20, title: Singers ahead of the army }
      - { verse: 31, title: Jehoshaphat's last years }
  - chapter: 21
    summary: >-
      Jehoram kills his brothers and leads Judah into idolatry, and a letter from Elijah announces his
      punishment. He loses his family to raiders and dies of a bowel disease, mourned by no one.
    sections:
      - { verse: 1, title: Jehoram kills his brothers }
      - { verse: 12, title: Elijah's letter }
      - { verse: 16, title: An unmourned king }
  - chapter: 22
    summary: >-
      Ahaziah follows his mother Athaliah's evil advice and is killed by Jehu. She seizes the throne and
      murders the royal heirs, but the infant Joash is hidden in the temple.
    sections:
      - { verse: 1, title: Ahaziah's one year }
      - { verse: 10, title: A baby hidden from Athaliah }
  - chapter: 23
    summary: >-
      Jehoiada the priest gathers the Levites and commanders and crowns young Joash. Athaliah cries treason
      and is put to death, and the people promise to be the Lord's.
    sections:
      - { verse: 1, title: Joash is crowned }
      - { verse: 12, title: Athaliah's end }
      - { verse: 16, title: Worship is restored }
  - chapter: 24
    summary: >-
      Joash restores the temple while Jehoiada lives, but afterwards turns to idols. He has Jehoiada's son
      Zechariah stoned in the temple court for protesting, and is himself murdered in bed.
    sections:
      - { verse: 1, title: The chest at the temple gate }
      - { verse: 15, title: After Jehoiada }
      - { verse: 20, title: The stoning of Zechariah }
      - { verse: 23, title: Joash is assassinated }
  - chapter: 25
    summary: >-
      Amaziah dismisses hired troops at a prophet's word and defeats Edom, then worships Edom's gods. He
      challenges Israel, is beaten and captured, and later dies in a conspiracy.
    sections:
      - { verse: 1, title: A half-hearted king }
      - { verse: 5, title: The hired army }
      - { verse: 14, title: The gods of Edom }
      - { verse: 17, title: Beaten by Israel }
  - chapter: 26
    summary: >-
      Uzziah, king at sixteen, prospers in farming, building and war as long as he seeks God. Grown proud,
      he enters the temple to burn incense like a priest and is struck with leprosy for life.
    sections:
      - { verse: 1, title: Uzziah's success }
      - { verse: 16, title: Uzziah's pride and leprosy }
  - chapter: 27
    summary: >-
      Jotham builds gates, towns and towers and defeats the Ammonites. He grows strong over sixteen years
      because he lives steadily before God, though the people remain corrupt.
    sections:
      - { verse: 1, title: Jotham the builder }
      - { verse: 5, title: A steady reign }
  - chapter: 28
    summary: >-
      Ahaz sacrifices his children to idols and is defeated by Syria and Israel. At the prophet Oded's
      urging, northern leaders clothe and feed their captives and take them back to Jericho. Ahaz goes on
      to shut the temple.
    sections:
      - { verse: 1, title: Ahaz's idols and defeats }
      - { verse: 9, title: Oded and the captives }
      - { verse: 16, title: No help from Assyria }
      - { verse: 22, title: The temple is shut }
  - chapter: 29
    summary: >-
      In his first month Hezekiah reopens the temple, and the priests and Levites cleanse it in sixteen
      days. Worship starts again with sacrifices and the psalms of David and Asaph.
    sections:
      - { verse: 1, title: Hezekiah reopens the temple }
      - { verse: 12, title: Sixteen days of cleaning }
      - { verse: 20, title: Song and sacrifice return }
  - chapter: 30
    summary: >-
      Hezekiah invites all Israel and Judah to Passover; many scoff, but some northerners come. He asks
      pardon for those who are not ritually clean, and the joy is so great that the feast runs a second
      week.
    sections:
      - { verse: 1, title: An invitation to all Israel }
      - { verse: 13, title: Hezekiah's Passover }
      - { verse: 23, title: Seven more days }
  - chapter: 31
    summary: >-
      The worshippers go home smashing idols. They give so generously for the priests and Levites that the
      tithes lie in heaps, and storerooms and fair distribution are arranged.
    sections:
      - { verse: 1, title: Idols down and duties assigned }
      - { verse: 4, title: Heaps of tithes }
      - { verse: 11, title: Storing and sharing }
  - chapter: 32
    summary: >-
      Hezekiah secures Jerusalem's water and walls against Sennacherib and prays with Isaiah, and an angel
      destroys the Assyrian army. He later recovers from illness, repents of pride and dies honoured.
    sections:
      - { verse: 1, title: Preparing for a siege }
      - { verse: 9, title: Sennacherib's boasts }
      - { verse: 20, title: Jerusalem is saved }
      - { verse: 24, title: Hezekiah's later years }
  - chapter: 33
    summary: >-
      Manasseh fills Judah with idols and is taken to Babylon in chains by the Assyrians. There he humbles
      himself and prays, and God brings him home, where he removes the idols. His son Amon never repents.
    sections:
      - { verse: 1, title: Manasseh's sins }
      - { verse: 10, title: Manasseh repents }
      - { verse: 21, title: Amon refuses to repent }
  - chapter: 34
    summary: >-
      Josiah seeks God as a teenager and clears the land of idols. The book of the law is found in the
      temple and Huldah confirms its warnings, so he reads it to the people and renews the covenant.
    sections:
      - { verse: 1, title: Young Josiah seeks God }
      - { verse: 8, title: Repairing the temple }
      - { verse: 14, title: Hilkiah finds the scroll }
      - { verse: 22, title: Huldah's answer }
      - { verse: 29, title: The king reads the law }
  - chapter: 35
    summary: >-
      Josiah holds a Passover unmatched since Samuel's day. He ignores a warning from Pharaoh Necho, is
      fatally shot by archers at Megiddo and is mourned by Jeremiah.
    sections:
      - { verse: 1, title: The greatest Passover }
      - { verse: 20, title: Josiah's last battle }
  - chapter: 36
    summary: >-
      Judah's last four kings fall to Egypt and Babylon as the people mock God's prophets. Jerusalem and
      the temple are burned, and the land rests for seventy years. Then Cyrus of Persia invites the exiles
      to go home and rebuild.
    sections:
      - { verse: 1, title: The last four kings }
      - { verse: 15, title: Jerusalem burns }
      - { verse: 22, title: Cyrus opens the way home }
