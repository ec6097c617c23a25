- id: elijah
  title: Elijah
  aliases: [Elias, Elijah the Tishbite, chariot of fire, prophet fed by ravens]
  text: >-
    Elijah was the prophet who opposed Ahab and Jezebel and defeated the prophets of Baal on Mount Carmel.
    Afterwards he fled in despair, and God fed him and spoke to him at Horeb. He was taken to heaven in a
    whirlwind, and appeared with Moses at Jesus' transfiguration.
  references: [1 Kings 18:36-38, 1 Kings 19:11-12, 2 Kings 2:11]

- id: elisha
  title: Elisha
  aliases: [Eliseus, "Elijah's successor", double portion]
  text: >-
    Elisha was Elijah's successor as prophet in northern Israel, called while ploughing. He asked for a double
    portion of Elijah's spirit, the share of an eldest son. He multiplied a widow's oil, raised a boy, healed
    Naaman and had an enemy army fed and sent home.
  references: [2 Kings 2:9, 1 Kings 19:19, 2 Kings 6:16-17]

- id: isaiah
  title: Isaiah
  aliases: [Esaias, prophet Isaiah, son of Amoz]
  text: >-
    Isaiah was a prophet in Jerusalem in the eighth century BC, called through a vision of God's holiness. He
    urged kings Ahaz and Hezekiah to trust the Lord and demanded justice for the poor. His book's promises of
    Immanuel and the suffering servant are central to the New Testament.
  references: [Isaiah 6:8, Isaiah 1:1, Isaiah 53:5]

- id: jeremiah
  title: Jeremiah
  aliases: [Jeremias, Jeremy, weeping prophet]
  text: >-
    Jeremiah was the prophet who warned Judah for forty years before Jerusalem fell to Babylon. Called young, he
    was beaten, imprisoned and dropped into a muddy cistern, and he complained honestly to God. He promised a new
    covenant and was finally taken to Egypt against his will.
  references: [Jeremiah 1:5-7, Jeremiah 9:1, Jeremiah 31:31-33]

- id: baruch
  title: Baruch
  aliases: ["Jeremiah's scribe"]
  text: >-
    Baruch was Jeremiah's secretary, who wrote down his prophecies and read them aloud in the temple. When King
    Jehoiakim burned the scroll, he wrote it all again. A book bearing his name is part of Catholic and Orthodox
    Bibles and of the Protestant Apocrypha.
  references: [Jeremiah 36:4, Jeremiah 36:32, Jeremiah 45:2-3]

- id: ezekiel
  title: Ezekiel
  aliases: [prophet Ezekiel, son of Buzi]
  text: >-
    Ezekiel was a priest taken to Babylon in 597 BC who became a prophet to his fellow exiles. He saw God's throne
    on wheels and acted out Jerusalem's fall. Afterwards he preached hope: a new heart, dry bones brought to life
    and a restored temple.
  references: [Ezekiel 1:1-3, Ezekiel 37:4-5, Ezekiel 36:26]

- id: daniel
  title: Daniel
  aliases: [Belteshazzar, "Daniel in the lions' den", "lions' den"]
  text: >-
    Daniel was a Jewish exile who served the kings of Babylon and Persia while staying faithful to God. He
    interpreted dreams and saw visions of kingdoms to come. Thrown to the lions for continuing to pray when it was
    banned, he was found unharmed in the morning.
  references: [Daniel 6:21-23, Daniel 6:10, Daniel 1:8]

- id: shadrach-meshach-and-abednego
  title: "Shadrach, Meshach and Abednego"
  aliases: [Shadrach, Meshach, Abednego, fiery furnace, "Daniel's friends", "Hananiah, Mishael and Azariah"]
  text: >-
    Shadrach, Meshach and Abednego were Daniel's three friends, thrown into a furnace for refusing to worship
    Nebuchadnezzar's golden image. They said God could save them, and that they would refuse even if he did not.
    The king saw a fourth figure in the fire, and they came out unharmed.
  references: [Daniel 3:16-18, Daniel 3:24-25, Daniel 1:6-7]

- id: hosea
  title: Hosea
  aliases: [Osee, Gomer, "Hosea's wife"]
  text: >-
    Hosea was a prophet to northern Israel in the eighth century BC whose marriage became his message. His wife
    Gomer was unfaithful, and he bought her back and loved her again, as a picture of God's love for a people who
    had left him for idols.
  references: [Hosea 3:1-2, Hosea 1:2-3, Hosea 11:8]

- id: joel
  title: Joel
  aliases: [prophet Joel, son of Pethuel]
  text: >-
    Joel was a prophet in Judah who saw a plague of locusts as a warning of the day of the Lord and called people
    to return wholeheartedly. His dates are unknown. Peter quoted his promise of God's Spirit for all kinds of
    people on the day of Pentecost.
  references: [Joel 2:28-29, Joel 2:12-13, Joel 1:1]

- id: amos
  title: Amos
  aliases: [prophet Amos, shepherd of Tekoa]
  text: >-
    Amos was a herdsman and fig grower from Tekoa in Judah, sent to prophesy in prosperous northern Israel around
    760 BC. He denounced those who cheated the poor while keeping up their worship. The priest at Bethel told him
    to go home.
  references: [Amos 7:14-15, Amos 5:24, Amos 1:1]

- id: obadiah-the-prophet
  title: Obadiah the prophet
  aliases: [Obadiah]
  text: >-
    Obadiah was the prophet behind the Old Testament's shortest book, twenty-one verses against Edom for gloating
    and looting when Jerusalem fell. Nothing else is known of him. A different Obadiah, who ran Ahab's palace, hid
    a hundred prophets from Jezebel in caves.
  references: [Obadiah 1:1, Obadiah 1:12, Obadiah 1:21]

- id: jonah
  title: Jonah
  aliases: [Jonas, Jonah and the whale, swallowed by a fish, swallowed by a whale]
  text: >-
    Jonah was the prophet who sailed away when God sent him to Nineveh, and spent three days inside a great fish.
    Given a second chance, he preached, the city repented, and he was furious at God's mercy to his enemies. Jesus
    compared those three days to his own burial.
  references: [Jonah 1:17, Jonah 1:1-3, Jonah 4:2]

- id: micah
  title: Micah
  aliases: [prophet Micah, Micah the Morasthite]
  text: >-
    Micah was a prophet from the country town of Moresheth in Judah, living at the same time as Isaiah. He accused
    land-grabbers, corrupt judges and prophets for hire. He foretold a ruler from Bethlehem and summed up God's
    demands as justice, mercy and humility.
  references: [Micah 6:8, Micah 5:2, Micah 1:1]

- id: nahum
  title: Nahum
  aliases: [prophet Nahum]
  text: >-
    Nahum was a prophet from Elkosh who announced the fall of Nineveh, Assyria's capital, which came in 612 BC.
    His name means comfort, and his fierce poems were a comfort to small nations that had suffered Assyrian
    cruelty for more than a century.
  references: [Nahum 1:1, Nahum 1:7, Nahum 3:19]

- id: habakkuk
  title: Habakkuk
  aliases: [prophet Habakkuk]
  text: >-
    Habakkuk was a prophet in Judah around 600 BC who asked God why injustice went unpunished, and then why he
    would use brutal Babylon to punish it. Told that the righteous live by faith, he resolved to rejoice in God
    even if every crop failed.
  references: [Habakkuk 1:2-3, Habakkuk 2:4, Habakkuk 3:17-18]

- id: zephaniah
  title: Zephaniah
  aliases: [prophet Zephaniah]
  text: >-
    Zephaniah was a prophet in Judah during Josiah's reign, and possibly a descendant of King Hezekiah. He warned
    complacent Jerusalem that the day of the Lord was near and urged the humble to seek God. His book ends with
    God singing over his rescued people.
  references: [Zephaniah 1:1, Zephaniah 2:3, Zephaniah 3:17]

- id: haggai
  title: Haggai
  aliases: [prophet Haggai]
  text: >-
    Haggai was the prophet who in 520 BC stirred the returned exiles to finish rebuilding the temple. He asked why
    they lived in panelled houses while God's house lay in ruins. They began work within a month, and he assured
    them that God was with them.
  references: [Haggai 1:4-5, Haggai 2:4, Ezra 5:1-2]

- id: zechariah-the-prophet
  title: Zechariah the prophet
  aliases: [Zechariah, son of Berechiah]
  text: >-
    Zechariah was a prophet from a priestly family who, alongside Haggai, encouraged the rebuilding of the temple
    after the exile. His book holds eight night visions, and pictures of a humble king on a donkey and a stricken
    shepherd, which the Gospels apply to Jesus.
  references: [Zechariah 1:1-3, Zechariah 4:6, Zechariah 9:9]

- id: malachi
  title: Malachi
  aliases: [prophet Malachi, last Old Testament prophet]
  text: >-
    Malachi, whose name means my messenger, is the last of the twelve shorter prophets, probably from the fifth
    century BC. He challenged careless worship, broken marriages and withheld tithes. His promise of a coming
    Elijah is applied in the Gospels to John the Baptist.
  references: [Malachi 3:1, Malachi 1:1-2, Malachi 4:5-6]

- id: huldah
  title: Huldah
  aliases: [Huldah the prophetess]
  text: >-
    Huldah was a prophet in Jerusalem whom King Josiah's officials consulted when the book of the law was found.
    She was the wife of Shallum, keeper of the wardrobe. She confirmed the book's warnings, and told the king that
    God had seen his humility and heard him.
  references: [2 Kings 22:14-16, 2 Kings 22:18-20, 2 Chronicles 34:22]

- id: micaiah
  title: Micaiah
  aliases: [son of Imlah]
  text: >-
    Micaiah was the lone prophet who told King Ahab that he would fall in battle, when four hundred others
    promised victory. Ahab hated him for never saying anything pleasant. He was slapped and jailed on bread and
    water, and his words came true.
  references: [1 Kings 22:13-14, 1 Kings 22:8, 1 Kings 22:26-28]

- id: ebed-melech
  title: Ebed-melech
  aliases: [Ebedmelech, who rescued Jeremiah]
  text: >-
    Ebed-melech was an African official in King Zedekiah's palace who rescued Jeremiah from a muddy cistern. He
    protested to the king, then sent down old rags to pad the ropes under the prophet's arms. God promised that he
    would survive Jerusalem's fall because of his trust.
  references: [Jeremiah 38:7-9, Jeremiah 38:11-13, Jeremiah 39:17-18]
