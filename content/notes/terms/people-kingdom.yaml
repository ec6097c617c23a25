- id: hannah
  title: Hannah
  aliases: ["Samuel's mother", "Elkanah's wife", "Hannah's prayer"]
  text: >-
    Hannah was the mother of the prophet Samuel and the wife of Elkanah. Childless and taunted by his other wife,
    she prayed so intensely at Shiloh that Eli thought her drunk. She gave the son she received to God's service,
    and her song is echoed in Mary's.
  references: [1 Samuel 1:10-11, 1 Samuel 1:27-28, 1 Samuel 2:1-2]

- id: eli
  title: Eli
  aliases: [Eli the priest, Hophni and Phinehas, "Eli's sons"]
  text: >-
    Eli was the priest at Shiloh who raised Samuel and taught him to answer God's voice. He failed to restrain his
    corrupt sons, Hophni and Phinehas. On hearing that they were dead and the ark captured, he fell from his seat
    and died, aged ninety-eight.
  references: [1 Samuel 3:8-9, 1 Samuel 3:13, 1 Samuel 4:17-18]

- id: samuel
  title: Samuel
  aliases: [prophet Samuel, last judge, "Hannah's son", who anointed David]
  text: >-
    Samuel was the prophet and last judge of Israel who anointed its first two kings, Saul and David. Born in
    answer to Hannah's prayer, he heard God call him by night as a boy at Shiloh. He warned the people what a king
    would cost them.
  references: [1 Samuel 3:10, 1 Samuel 3:19-20, 1 Samuel 16:13]

- id: king-saul
  title: King Saul
  aliases: [Saul, first king of Israel, son of Kish]
  text: >-
    Saul was Israel's first king, a tall man from Benjamin anointed by Samuel. He began well, but was rejected for
    disobeying God and spent years hunting David out of jealousy. Father of Jonathan and Michal, he fell on his
    sword when the Philistines defeated him on Mount Gilboa.
  references: [1 Samuel 10:1, 1 Samuel 15:22-23, 1 Samuel 31:4]

- id: david
  title: David
  aliases: [King David, son of Jesse, "man after God's own heart", who killed Goliath, "Solomon's father"]
  text: >-
    David was Israel's second king, a Bethlehem shepherd who killed Goliath, made Jerusalem his capital and
    reigned forty years. Many psalms bear his name. He took Bathsheba and had her husband killed, then repented.
    God promised him a lasting throne, which Christians see fulfilled in Jesus.
  references: [1 Samuel 16:11-13, 2 Samuel 7:16, Acts 13:22]

- id: goliath
  title: Goliath
  aliases: [David and Goliath, Philistine giant, how tall was Goliath]
  text: >-
    Goliath was the Philistine champion from Gath whom young David killed with a sling and a stone. He had taunted
    Israel's army for forty days. The traditional Hebrew text makes him about 2.9 metres tall (nine and a half
    feet); some ancient copies give about two metres.
  references: [1 Samuel 17:4, 1 Samuel 17:45, 1 Samuel 17:49-50]

- id: jonathan
  title: Jonathan
  aliases: ["David's best friend", "Saul's son", David and Jonathan]
  text: >-
    Jonathan was King Saul's eldest son and David's closest friend. A daring soldier and heir to the throne, he
    accepted that David would be king and risked his father's rage to protect him. He died beside Saul at Gilboa,
    and David mourned him in a famous lament.
  references: [1 Samuel 18:3-4, 1 Samuel 23:16-17, 2 Samuel 1:25-26]

- id: jesse
  title: Jesse
  aliases: ["David's father", root of Jesse]
  text: >-
    Jesse was David's father, a Bethlehem sheep owner and the grandson of Ruth and Boaz. He showed Samuel seven
    sons before sending for the youngest from the fields. Isaiah pictures the Messiah as a new shoot growing from
    the stump of Jesse's family.
  references: [1 Samuel 16:10-11, Ruth 4:22, Isaiah 11:1]

- id: michal
  title: Michal
  aliases: ["David's first wife", "Saul's daughter"]
  text: >-
    Michal was Saul's younger daughter and David's first wife. She loved him and helped him escape through a
    window. Her father gave her to another man, from whom David later took her back. She despised David's dancing
    before the ark, and had no children.
  references: [1 Samuel 19:11-12, 1 Samuel 18:20, 2 Samuel 6:16]

- id: abigail
  title: Abigail
  aliases: [Nabal, "Nabal's wife"]
  text: >-
    Abigail was the wise wife of Nabal, a rich, surly man who insulted David. She rode out with food and persuaded
    David against slaughtering her household. When Nabal died some ten days later, David, grateful to have been
    stopped, asked her to marry him.
  references: [1 Samuel 25:32-33, 1 Samuel 25:3, 1 Samuel 25:18]

- id: bathsheba
  title: Bathsheba
  aliases: [Bathshua, "Uriah's wife", "Solomon's mother", David and Bathsheba]
  text: >-
    Bathsheba was Uriah's wife, whom King David sent for and slept with before arranging her husband's death. The
    Bible lays the blame on David. Their first child died; she later bore Solomon, secured his succession and sat
    beside him as the king's mother.
  references: [2 Samuel 11:2-4, 2 Samuel 12:24, 1 Kings 1:29-31]

- id: uriah-the-hittite
  title: Uriah the Hittite
  aliases: [Uriah, Urias, "Bathsheba's husband"]
  text: >-
    Uriah was Bathsheba's husband and one of David's finest soldiers. Called home to cover up her pregnancy by the
    king, he refused his own bed while his comrades slept in the field. David sent him back carrying the letter
    that ordered his death.
  references: [2 Samuel 11:14-15, 2 Samuel 11:11, 2 Samuel 12:9]

- id: nathan-the-prophet
  title: Nathan the prophet
  aliases: [Nathan, who confronted David]
  text: >-
    Nathan was the prophet at David's court who confronted him over Bathsheba and Uriah, using a story about a
    poor man's stolen lamb. He had earlier brought God's promise of a lasting royal house, and he later helped
    make sure that Solomon became king.
  references: [2 Samuel 12:7-9, 2 Samuel 7:12-13, 2 Samuel 12:13]

- id: absalom
  title: Absalom
  aliases: ["David's rebellious son", "Absalom's hair"]
  text: >-
    Absalom was David's handsome son, who killed his half-brother Amnon for raping their sister Tamar and later
    seized his father's throne. Fleeing defeat, he was caught by the head in an oak, and Joab killed him against
    orders. David wept that he had not died instead.
  references: [2 Samuel 15:6, 2 Samuel 18:9, 2 Samuel 18:33]

- id: tamar-daughter-of-david
  title: "Tamar, daughter of David"
  aliases: [Amnon, Amnon and Tamar, "Absalom's sister"]
  text: >-
    Tamar was David's daughter, raped by her half-brother Amnon after he pretended to be ill. She protested
    clearly and mourned in public. David was angry but did nothing, and her brother Absalom took revenge.
    Scripture preserves her voice and places none of the guilt on her.
  references: [2 Samuel 13:12-14, 2 Samuel 13:19-21, 2 Samuel 13:1]

- id: joab
  title: Joab
  aliases: ["David's general", son of Zeruiah]
  text: >-
    Joab was David's nephew and the able, ruthless commander of his army. He murdered his rivals Abner and Amasa,
    carried out the order to have Uriah killed, and finished off Absalom. After backing Adonijah for the throne,
    he was executed on Solomon's orders.
  references: [2 Samuel 8:16, 2 Samuel 18:14, 1 Kings 2:5]

- id: mephibosheth
  title: Mephibosheth
  aliases: [Meribbaal, "Jonathan's son"]
  text: >-
    Mephibosheth was Jonathan's son and Saul's grandson, lame in both feet after a fall at the age of five. New
    kings often killed such rivals. For Jonathan's sake David restored his family's land and gave him a permanent
    place at the royal table.
  references: [2 Samuel 9:6-7, 2 Samuel 4:4, 2 Samuel 9:13]

- id: witch-of-endor
  title: Witch of Endor
  aliases: [medium of Endor, Endor, Saul and the medium]
  text: >-
    The witch of Endor was a medium whom King Saul visited in disguise on the night before his last battle,
    although he had banned such practices. Samuel appeared and announced Saul's death. Christians differ over what
    the apparition was, but Scripture plainly condemns the visit.
  references: [1 Samuel 28:7-8, 1 Samuel 28:15, 1 Chronicles 10:13]

- id: solomon
  title: Solomon
  aliases: [King Solomon, Jedidiah, wisest man, who built the temple, "Solomon's wives"]
  text: >-
    Solomon was the son of David and Bathsheba, Israel's third king and the builder of the first temple. He asked
    God for wisdom and became famous for it; many proverbs bear his name. His 700 wives and 300 concubines drew
    him to other gods, and the kingdom split after his death.
  references: [1 Kings 3:9-10, 1 Kings 6:1, 1 Kings 11:3-4]

- id: queen-of-sheba
  title: Queen of Sheba
  aliases: [Sheba, queen of the south]
  text: >-
    The queen of Sheba was a ruler, probably from southern Arabia, who came to test Solomon with hard questions.
    She brought gold and spices and said she had not been told the half. Ethiopian tradition claims her, and Jesus
    praised her for travelling so far to hear wisdom.
  references: [1 Kings 10:1-3, 1 Kings 10:6-7, Matthew 12:42]

- id: rehoboam
  title: Rehoboam
  aliases: [Roboam, "Solomon's son"]
  text: >-
    Rehoboam was Solomon's son and successor, under whom the kingdom divided in about 930 BC. Asked to lighten the
    people's forced labour, he ignored his older advisers and threatened to make it heavier. Ten tribes broke
    away, and he ruled Judah for seventeen years.
  references: [1 Kings 12:13-14, 1 Kings 12:16-17, 1 Kings 14:21]

- id: jeroboam
  title: Jeroboam
  aliases: [son of Nebat, Jeroboam I]
  text: >-
    Jeroboam was the first king of northern Israel, a former official of Solomon who led ten tribes away from
    Rehoboam. To keep his people from worshipping in Jerusalem he set up golden calves at Bethel and Dan. Later
    northern kings are judged for following his example.
  references: [1 Kings 12:28-30, 1 Kings 11:31, 1 Kings 12:20]

- id: ahab
  title: Ahab
  aliases: [King Ahab, "Jezebel's husband"]
  text: >-
    Ahab was a king of northern Israel who married Jezebel, promoted the worship of Baal and was opposed by
    Elijah. He took Naboth's vineyard after its owner was killed. Though he went into battle in disguise, a stray
    arrow struck him and he died in his chariot.
  references: [1 Kings 16:30-31, 1 Kings 21:20, 1 Kings 22:34-35]

- id: jezebel
  title: Jezebel
  aliases: ["Ahab's wife", Queen Jezebel]
  text: >-
    Jezebel was the Sidonian princess who married King Ahab, championed Baal and killed the Lord's prophets. She
    threatened Elijah and had Naboth framed and stoned. She died when thrown from a window at Jehu's command.
    Revelation uses her name for a false teacher in Thyatira.
  references: [1 Kings 19:1-2, 1 Kings 21:7, 2 Kings 9:30]

- id: naboth
  title: Naboth
  aliases: ["Naboth's vineyard"]
  text: >-
    Naboth was a man of Jezreel who refused to sell his family's vineyard to King Ahab. Jezebel hired false
    witnesses and had him stoned. When Ahab went to take the land, Elijah met him there with God's sentence: even
    a king must answer for injustice.
  references: [1 Kings 21:2-3, 1 Kings 21:13, 1 Kings 21:19]

- id: jehoshaphat
  title: Jehoshaphat
  aliases: [Josaphat, King Jehoshaphat]
  text: >-
    Jehoshaphat was a good king of Judah, Asa's son, who sent teachers of God's law through the land and appointed
    honest judges. Facing a vast invasion, he admitted that he did not know what to do and sent singers ahead of
    the army. His alliance with Ahab was his weakness.
  references: [2 Chronicles 20:12, 2 Chronicles 20:21-22, 2 Chronicles 17:3-4]

- id: jehu
  title: Jehu
  aliases: [King Jehu, son of Nimshi]
  text: >-
    Jehu was an army commander, known for furious driving, who was anointed king of Israel to end Ahab's dynasty.
    He had Jezebel killed and wiped out the worshippers of Baal. Yet he kept the golden calves, and Hosea later
    condemned the bloodshed at Jezreel.
  references: [2 Kings 9:6-7, 2 Kings 9:20, 2 Kings 10:30-31]

- id: athaliah
  title: Athaliah
  aliases: [Queen Athaliah]
  text: >-
    Athaliah was the only woman to reign over Judah, a daughter of Ahab who seized power by killing the royal
    heirs. Her baby grandson Joash was hidden in the temple. After six years the priest Jehoiada crowned him, and
    she was put to death.
  references: [2 Kings 11:1-3, 2 Kings 11:14, 2 Chronicles 22:2-3]

- id: joash
  title: Joash
  aliases: [Jehoash, boy king, Jehoiada]
  text: >-
    Joash was a king of Judah crowned at seven, after his aunt Jehosheba hid him from Queen Athaliah. Guided by
    the priest Jehoiada, he repaired the temple. Once Jehoiada died he turned to idols, had the priest's son
    stoned and was murdered by his own servants.
  references: [2 Kings 11:2-3, 2 Chronicles 24:1-2, 2 Chronicles 24:20-22]

- id: uzziah
  title: Uzziah
  aliases: [Ozias, King Uzziah, Azariah king of Judah]
  text: >-
    Uzziah, also called Azariah, was king of Judah for fifty-two prosperous years. Success made him proud, and he
    was struck with leprosy when he took on the priests' task of burning incense. Isaiah had his great vision of
    God in the year Uzziah died.
  references: [2 Chronicles 26:15-16, 2 Chronicles 26:19-21, Isaiah 6:1]

- id: ahaz
  title: Ahaz
  aliases: [Achaz, King Ahaz]
  text: >-
    Ahaz was a faithless king of Judah and the father of Hezekiah. Threatened by Syria and Israel, he ignored
    Isaiah's call to trust God and bought Assyria's help. He practised child sacrifice and shut the temple. The
    sign of Immanuel was first given to him.
  references: [2 Kings 16:2-3, Isaiah 7:10-12, 2 Kings 16:7]

- id: hezekiah
  title: Hezekiah
  aliases: [Ezekias, King Hezekiah]
  text: >-
    Hezekiah was a faithful king of Judah who removed idols and restored the Passover. When Assyria threatened
    Jerusalem, he spread the enemy's letter before God, and the city was spared. He built a water tunnel that
    survives today, and was given fifteen more years after a deadly illness.
  references: [2 Kings 18:5-6, 2 Kings 19:14-15, 2 Kings 20:5-6]

- id: king-manasseh
  title: King Manasseh
  aliases: [Manasseh, Manasses]
  text: >-
    Manasseh was Hezekiah's son and Judah's longest-reigning king, ruling fifty-five years. He filled Jerusalem
    with idols and innocent blood and sacrificed his own son. Chronicles tells how, taken captive by Assyria, he
    humbled himself and prayed, and God heard even him.
  references: [2 Chronicles 33:11-13, 2 Kings 21:1-2, 2 Kings 21:16]

- id: josiah
  title: Josiah
  aliases: [Josias, King Josiah]
  text: >-
    Josiah was Judah's last good king, crowned at eight. When the book of the law was found during temple repairs,
    he tore his clothes, renewed the covenant and cleared the land of idols. He was killed at Megiddo in 609 BC,
    opposing Pharaoh Necho.
  references: [2 Kings 22:1-2, 2 Kings 22:11, 2 Kings 23:25]

- id: zedekiah
  title: Zedekiah
  aliases: [Mattaniah, last king of Judah]
  text: >-
    Zedekiah was the last king of Judah, placed on the throne by Nebuchadnezzar. He consulted Jeremiah in secret
    but was too afraid of others to obey, and rebelled against Babylon. When Jerusalem fell he saw his sons
    killed, then was blinded and led away in chains.
  references: [2 Kings 25:6-7, 2 Kings 24:17-18, Jeremiah 38:19-20]

- id: sennacherib
  title: Sennacherib
  aliases: [king of Assyria, Rabshakeh]
  text: >-
    Sennacherib was the Assyrian king who invaded Judah in 701 BC and sent his spokesman to mock Hezekiah's trust
    in God. The angel of the Lord struck his camp, and he went home without taking Jerusalem. Two of his sons
    later murdered him.
  references: [2 Kings 18:13, 2 Kings 19:35-37, 2 Kings 19:32-34]

- id: naaman
  title: Naaman
  aliases: [Naaman the Syrian, Naaman the leper]
  text: >-
    Naaman was a Syrian army commander healed of leprosy through Elisha. A captive Israelite girl told his wife
    about the prophet. Offended at being told simply to wash seven times in the Jordan, he was persuaded by his
    servants, and came out clean and believing in Israel's God.
  references: [2 Kings 5:13-14, 2 Kings 5:1-3, Luke 4:27]

- id: gehazi
  title: Gehazi
  aliases: ["Elisha's servant"]
  text: >-
    Gehazi was Elisha's servant, who ran after the healed Naaman and lied to obtain the silver and clothing that
    his master had refused. He lied again to Elisha and was struck with Naaman's leprosy. Another scene shows him
    telling the king about Elisha's miracles.
  references: [2 Kings 5:25-27, 2 Kings 5:20, 2 Kings 8:4-5]

- id: widow-of-zarephath
  title: Widow of Zarephath
  aliases: [Zarephath, Sarepta, Elijah and the widow]
  text: >-
    The widow of Zarephath was a foreigner near Sidon who shared her last meal with Elijah during a famine. Her
    flour and oil then lasted until the rain came, and when her son died Elijah prayed him back to life. Jesus
    cited her to show God's care for outsiders.
  references: [1 Kings 17:12-14, 1 Kings 17:22-23, Luke 4:25-26]

- id: shunammite-woman
  title: Shunammite woman
  aliases: [Shunammite, woman of Shunem]
  text: >-
    The Shunammite was a wealthy woman who built a guest room for Elisha and was promised a son. When the boy died
    suddenly, she rode to the prophet and refused to leave without him, and the child was restored. Later the king
    returned her lost land.
  references: [2 Kings 4:8-10, 2 Kings 4:35-37, 2 Kings 8:5-6]

- id: asaph
  title: Asaph
  aliases: [psalms of Asaph]
  text: >-
    Asaph was a Levite whom David appointed to lead the music before the ark. His descendants served as temple
    singers for centuries. Twelve psalms carry his name, Psalm 50 and Psalms 73 to 83, and several wrestle frankly
    with doubt and national disaster.
  references: [1 Chronicles 16:4-5, Psalm 73:1-3, 2 Chronicles 29:30]

- id: jabez
  title: Jabez
  aliases: [prayer of Jabez]
  text: >-
    Jabez was an honourable man in Judah's family lists, whose mother named him for the pain of his birth. He
    asked God for blessing, wider territory and protection from harm, and God granted it. His two verses record
    one answered prayer and offer no formula for wealth.
  references: [1 Chronicles 4:10, 1 Chronicles 4:9, Philippians 4:6]

- id: nebuchadnezzar
  title: Nebuchadnezzar
  aliases: [Nebuchadrezzar, king of Babylon]
  text: >-
    Nebuchadnezzar was the king of Babylon who destroyed Jerusalem and its temple in about 586 BC and took Judah
    into exile. In Daniel he dreams of a statue, throws three men into a furnace, and loses his reason until he
    acknowledges that God rules.
  references: [2 Kings 25:8-9, Daniel 4:33-34, Daniel 2:47]

- id: belshazzar
  title: Belshazzar
  aliases: [writing on the wall, "Belshazzar's feast", mene mene tekel upharsin]
  text: >-
    Belshazzar was the last ruler of Babylon in the book of Daniel, who feasted from the cups of Jerusalem's
    temple. A hand wrote on the wall, and Daniel explained that the king had been weighed and found wanting. He
    was killed that same night.
  references: [Daniel 5:5-6, Daniel 5:25-27, Daniel 5:30-31]

- id: cyrus
  title: Cyrus
  aliases: [Cyrus the Great, king of Persia]
  text: >-
    Cyrus was the Persian king who conquered Babylon in 539 BC and let the Jewish exiles go home to rebuild the
    temple. He also returned its treasures. Isaiah calls him the Lord's shepherd and anointed, although Cyrus did
    not know Israel's God.
  references: [Ezra 1:1-3, Isaiah 45:1, Isaiah 44:28]

- id: darius-the-mede
  title: Darius the Mede
  aliases: [Darius]
  text: >-
    Darius the Mede is the king who was tricked into sending Daniel to the lions and spent a sleepless night
    hoping he would live. Historians debate his identity. He is distinct from Darius I of Persia, under whom the
    second temple was finished.
  references: [Daniel 6:16, Daniel 6:25-27, Daniel 5:31]

- id: zerubbabel
  title: Zerubbabel
  aliases: [Zorobabel, who rebuilt the temple]
  text: >-
    Zerubbabel was the governor of Judah who led exiles home from Babylon and, with Jeshua the high priest,
    rebuilt the temple. Haggai and Zechariah encouraged him when the work stalled. A descendant of David, he
    appears in both family trees of Jesus.
  references: [Zechariah 4:6-7, Ezra 3:8, Haggai 2:23]

- id: ezra
  title: Ezra
  aliases: [Ezra the scribe]
  text: >-
    Ezra was a priest and scholar who came from Babylon to teach God's law to the returned exiles. He read it
    aloud in Jerusalem from dawn to midday while Levites explained it. He also led a painful reform that ended
    marriages to foreign wives.
  references: [Ezra 7:10, Nehemiah 8:5-6, Ezra 7:6]

- id: nehemiah
  title: Nehemiah
  aliases: [who rebuilt the walls of Jerusalem, "king's cupbearer"]
  text: >-
    Nehemiah was the Jewish cupbearer to the Persian king Artaxerxes who rebuilt Jerusalem's walls in fifty-two
    days. He prayed, planned and posted guards against opponents such as Sanballat and Tobiah. As governor he
    stopped the rich exploiting the poor and refused his own allowance.
  references: [Nehemiah 2:17-18, Nehemiah 1:3-4, Nehemiah 6:15-16]

- id: esther
  title: Esther
  aliases: [Hadassah, Queen Esther]
  text: >-
    Esther was a Jewish orphan who became queen of Persia and saved her people from massacre. Raised by her cousin
    Mordecai, she risked death by going uninvited to King Ahasuerus and exposed Haman's plot. Her Hebrew name was
    Hadassah, and the feast of Purim recalls her courage.
  references: [Esther 4:14-16, Esther 2:17, Esther 7:3-4]

- id: mordecai
  title: Mordecai
  aliases: ["Esther's cousin", "Esther's uncle", "Esther's guardian"]
  text: >-
    Mordecai was Esther's older cousin, who raised her as his daughter. He uncovered a plot against the Persian
    king, and refused to bow to Haman, who then planned to destroy the Jews. He urged Esther to speak up and ended
    as the king's second in command.
  references: [Esther 2:7, Esther 4:13-14, Esther 10:3]

- id: haman
  title: Haman
  aliases: [Haman the Agagite]
  text: >-
    Haman was the Persian king's chief official, who plotted to kill all the Jews because Mordecai would not bow
    to him. He was made to parade Mordecai in honour, was exposed by Queen Esther at a banquet, and died on the
    gallows he had built for his enemy.
  references: [Esther 3:5-6, Esther 7:9-10, Esther 6:10-11]

- id: ahasuerus
  title: Ahasuerus
  aliases: [Xerxes, "Esther's husband"]
  text: >-
    Ahasuerus is the Persian king in the book of Esther, usually identified as Xerxes I, who reigned from 486 to
    465 BC. Rich and easily swayed, he deposed Vashti, married Esther and approved Haman's decree, then allowed
    the Jews to defend themselves.
  references: [Esther 1:1-3, Esther 2:17, Esther 8:7-8]

- id: vashti
  title: Vashti
  aliases: [Queen Vashti]
  text: >-
    Vashti was the queen of Persia who refused to be displayed before King Ahasuerus and his guests after a week
    of drinking. His advisers feared that other wives would copy her, so she was deposed. The search for her
    replacement brought Esther to the palace.
  references: [Esther 1:11-12, Esther 1:19, Esther 2:17]

- id: abner
  title: Abner
  aliases: ["Saul's general", son of Ner]
  text: >-
    Abner was the commander of Saul's army and his close relative. After Saul's death he set up Saul's son
    Ishbosheth as king, then changed sides and offered David the northern tribes. Joab murdered him in revenge for
    a brother, and David mourned him publicly.
  references: [1 Samuel 14:50, 2 Samuel 3:27, 2 Samuel 3:38]

- id: ahithophel
  title: Ahithophel
  aliases: ["David's counsellor", Hushai]
  text: >-
    Ahithophel was David's most respected adviser, who deserted him to join Absalom's revolt. David prayed that
    his counsel would be turned to foolishness, and sent his friend Hushai to argue against it. When Absalom
    preferred Hushai's plan, Ahithophel went home and ended his life.
  references: [2 Samuel 16:23, 2 Samuel 15:31, 2 Samuel 17:14]

- id: rizpah
  title: Rizpah
  aliases: ["Saul's concubine"]
  text: >-
    Rizpah was a concubine of Saul whose two sons were executed, with five of his grandsons, for Saul's crime
    against Gibeon. She guarded the exposed bodies from birds and beasts from harvest until the rains. Her vigil
    moved David to give the dead a proper burial.
  references: [2 Samuel 21:10, 2 Samuel 21:8-9, 2 Samuel 21:13-14]

- id: zadok
  title: Zadok
  aliases: [Zadok the priest]
  text: >-
    Zadok was a priest who stayed loyal to David through Absalom's revolt and, with Nathan's support, anointed
    Solomon king. Solomon made him chief priest in place of Abiathar. His descendants held that office in the
    Jerusalem temple for many centuries afterwards.
  references: [1 Kings 1:39, 2 Samuel 15:24-25, 1 Kings 2:35]

- id: asa
  title: Asa
  aliases: [King Asa]
  text: >-
    Asa was a reforming king of Judah who reigned forty-one years, removed idols and even deposed the queen mother
    for making one. He relied on God against a huge invading army. Late in life he bought Syria's help instead,
    and jailed the prophet who rebuked him.
  references: [2 Chronicles 14:11, 1 Kings 15:11-13, 2 Chronicles 16:7-9]

- id: jehoiachin
  title: Jehoiachin
  aliases: [Jeconiah, Coniah, Jechonias]
  text: >-
    Jehoiachin was king of Judah for three months before surrendering to Nebuchadnezzar in 597 BC. After
    thirty-seven years in a Babylonian prison he was released and given a seat at the king's table. David's line
    continued through him, as Matthew's family tree of Jesus shows.
  references: [2 Kings 24:12, 2 Kings 25:27-29, Matthew 1:11-12]
