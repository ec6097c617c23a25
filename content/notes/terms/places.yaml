- id: garden-of-eden
  title: Garden of Eden
  aliases: [Eden, where Adam and Eve lived]
  text: >-
    Eden is the garden that God planted as the first home of Adam and Eve, with the tree of life at its centre.
    Its river fed four others, including the Tigris and Euphrates, but its location is unknown. The Bible's last
    chapter pictures its river and tree restored.
  references: [Genesis 2:8-9, Genesis 2:15, Genesis 3:23-24]

- id: ararat
  title: Ararat
  aliases: [Mount Ararat, where the ark landed]
  text: >-
    Ararat is the mountain region where Noah's ark came to rest, the ancient kingdom of Urartu around eastern
    Turkey and Armenia. Genesis speaks of its mountains without naming one peak. No claimed discovery of the ark
    there has been confirmed.
  references: [Genesis 8:4, Genesis 8:5, Jeremiah 51:27]

- id: tower-of-babel
  title: Tower of Babel
  aliases: [Babel, confusion of languages]
  text: >-
    Babel was the city in Shinar, or Babylonia, where people began a tower to the heavens to make a name for
    themselves. God confused their language and scattered them. Christians often see Pentecost, when each person
    heard the good news in their own tongue, as its reversal.
  references: [Genesis 11:4, Genesis 11:7-9, Acts 2:6]

- id: ur
  title: Ur
  aliases: [Ur of the Chaldees, "Abraham's birthplace"]
  text: >-
    Ur was Abraham's home city, usually identified with the great Sumerian city near the Euphrates in southern
    Iraq. It was a centre of trade and of the worship of the moon god. His family left it for Haran on their way
    to Canaan.
  references: [Genesis 11:31, Genesis 15:7, Nehemiah 9:7]

- id: haran
  title: Haran
  aliases: [Charran, Padanaram, Paddan Aram]
  text: >-
    Haran was a trading town in northern Mesopotamia, now in south-eastern Turkey, where Abraham lived until he
    set out for Canaan at seventy-five. Relatives stayed in the district, called Padan-aram, and Jacob later spent
    twenty years there working for his uncle Laban.
  references: [Genesis 12:4-5, Genesis 27:43, Acts 7:4]

- id: canaan
  title: Canaan
  aliases: [promised land, land of milk and honey, Holy Land]
  text: >-
    Canaan is the land that God promised to Abraham's descendants, between the Mediterranean and the Jordan. It
    covered roughly today's Israel and the Palestinian territories, with parts of Lebanon and Syria. Israel
    entered it under Joshua. Milk and honey describe its good pasture and sweet produce.
  references: [Genesis 17:8, Exodus 3:8, Joshua 21:43]

- id: sodom-and-gomorrah
  title: Sodom and Gomorrah
  aliases: [Sodom, Gomorrah, Gomorrha, cities of the plain]
  text: >-
    Sodom and Gomorrah were cities near the Dead Sea that God destroyed by fire, though he would have spared Sodom
    for ten righteous people. Genesis tells of a mob's attempt to rape Lot's guests. Ezekiel names pride, neglect
    of the poor and detestable acts; Jude names sexual immorality.
  references: [Genesis 19:24-25, Ezekiel 16:49-50, Genesis 18:32]

- id: mount-moriah
  title: Mount Moriah
  aliases: [Moriah, Temple Mount, where Abraham offered Isaac]
  text: >-
    Moriah is the place where Abraham was told to offer Isaac and where God provided a ram instead. Chronicles
    gives the same name to the hill in Jerusalem on which Solomon built the temple, a threshing floor that David
    had bought.
  references: [Genesis 22:2, 2 Chronicles 3:1, Genesis 22:14]

- id: bethel
  title: Bethel
  aliases: [Luz, "Jacob's ladder"]
  text: >-
    Bethel, meaning house of God, is the place north of Jerusalem where Jacob dreamed of a stairway to heaven with
    angels going up and down. It became an important shrine. Jeroboam later set a golden calf there, and Amos and
    Hosea preached against its worship.
  references: [Genesis 28:12, Genesis 28:17-19, 1 Kings 12:28-29]

- id: peniel
  title: Peniel
  aliases: [Penuel, Jabbok, where Jacob wrestled]
  text: >-
    Peniel, meaning face of God, is the name Jacob gave to the place by the Jabbok river where he wrestled all
    night with a mysterious man. It lies east of the Jordan. He left at sunrise with a blessing, a new name and a
    limp.
  references: [Genesis 32:30-31, Genesis 32:24-26, Genesis 32:22]

- id: hebron
  title: Hebron
  aliases: [Mamre, Machpelah, Kirjatharba, where Abraham is buried]
  text: >-
    Hebron is an ancient hill town about thirty kilometres south of Jerusalem. Abraham camped nearby at Mamre and
    bought the cave of Machpelah, where he, Sarah, Isaac, Rebekah, Jacob and Leah were buried. David reigned there
    for seven and a half years.
  references: [Genesis 23:19, Genesis 49:30-31, 2 Samuel 5:3-5]

- id: beersheba
  title: Beersheba
  aliases: [from Dan to Beersheba]
  text: >-
    Beersheba was a town of wells on the edge of the southern desert, where Abraham and Isaac made treaties; its
    name means well of the oath, or of seven. It marked Israel's southern limit, so from Dan to Beersheba meant
    the whole country.
  references: [Genesis 21:31-33, 1 Kings 19:3-4, 1 Samuel 3:20]

- id: shechem
  title: Shechem
  aliases: [Sichem, Sychem, Sychar, "Jacob's well"]
  text: >-
    Shechem was a city between Mounts Ebal and Gerizim, near modern Nablus, where Abraham built his first altar in
    Canaan. Joshua renewed the covenant there, and Joseph's bones were buried there. Close by, at Jacob's well
    near Sychar, Jesus spoke with the Samaritan woman.
  references: [Genesis 12:6-7, Joshua 24:25, John 4:5-6]

- id: egypt
  title: Egypt
  aliases: [land of Egypt, Mizraim, Egyptians]
  text: >-
    Egypt is the ancient kingdom on the Nile where Israel first found refuge from famine and was then enslaved,
    until God brought them out under Moses. It later sheltered the child Jesus from Herod. Isaiah foresaw a day
    when God would call Egypt his own people.
  references: [Exodus 20:2, Matthew 2:14-15, Isaiah 19:24-25]

- id: goshen
  title: Goshen
  aliases: [land of Goshen]
  text: >-
    Goshen was the district in the eastern Nile delta where Joseph settled his father and brothers. It had good
    pasture for their flocks, and the Israelites lived there until the exodus. It was spared plagues, such as the
    flies and hail, that struck the rest of Egypt.
  references: [Genesis 47:5-6, Exodus 8:22, Genesis 45:10]

- id: nile
  title: The Nile
  aliases: [River Nile, Sihor]
  text: >-
    The Nile is Egypt's great river, whose yearly flood fed the country; the KJV usually calls it simply the
    river. Pharaoh ordered Hebrew boys to be thrown into it, Moses was hidden among its reeds, and its water
    turned to blood in the first plague.
  references: [Exodus 2:3, Exodus 7:20-21, Genesis 41:1]

- id: red-sea
  title: The Red Sea
  aliases: [parting of the Red Sea, crossing the Red Sea, Sea of Reeds]
  text: >-
    The Red Sea is the water that God parted so that Israel could escape Egypt on dry ground, and that closed over
    Pharaoh's chariots. The Hebrew name can mean Sea of Reeds. The crossing place is unknown; suggestions include
    the Gulf of Suez and lakes north of it.
  references: [Exodus 14:21-22, Exodus 14:13-14, Hebrews 11:29]

- id: mount-sinai
  title: Mount Sinai
  aliases: [Sinai, Horeb, Sina, mountain of God, where Moses got the Ten Commandments]
  text: >-
    Sinai, also called Horeb, is the mountain where God gave Moses the Ten Commandments and made his covenant with
    Israel. Moses had seen the burning bush there, and Elijah later fled to it. Tradition places it at Jebel Musa
    in Egypt's Sinai peninsula, though this is uncertain.
  references: [Exodus 19:18-20, Exodus 31:18, 1 Kings 19:8]

- id: wilderness
  title: The wilderness
  aliases: [desert, forty years in the wilderness, wilderness wanderings]
  text: >-
    The wilderness is the dry, thinly peopled country south and east of Israel's farmland. Israel spent forty
    years there after refusing to enter Canaan, fed daily by God. Jesus fasted forty days in the wilderness of
    Judea. In Scripture it is a place of both testing and care.
  references: [Deuteronomy 8:2-3, Numbers 14:33-34, Matthew 4:1-2]

- id: kadesh
  title: Kadesh
  aliases: [Kadeshbarnea, Kadesh Barnea, Meribah, Moses strikes the rock]
  text: >-
    Kadesh was the desert oasis south of Canaan where Israel heard the spies' report and refused to go in. Miriam
    died there. At its waters, named Meribah or quarrelling, Moses struck the rock he had been told to speak to,
    and lost the right to enter the land.
  references: [Numbers 13:26, Numbers 20:11-13, Deuteronomy 1:19-21]

- id: midian
  title: Midian
  aliases: [Midianites, Madian]
  text: >-
    Midian was a desert region east of the Gulf of Aqaba, home to tribes descended from Abraham and Keturah. Moses
    fled there from Egypt and married a daughter of its priest. In the time of the judges, Midianite raiders
    stripped Israel's harvests until Gideon routed them.
  references: [Exodus 2:15, Judges 6:1-2, Genesis 25:1-2]

- id: mount-nebo
  title: Mount Nebo
  aliases: [Nebo, Pisgah, where Moses died]
  text: >-
    Mount Nebo is the height in Moab, in today's Jordan, from which Moses saw the promised land before he died. It
    faces Jericho across the valley and belongs to the ridge called Pisgah. He was buried nearby in a grave that
    nobody knows.
  references: [Deuteronomy 34:1, Deuteronomy 34:4-6, Deuteronomy 32:49]

- id: moab
  title: Moab
  aliases: [Moabites]
  text: >-
    Moab was the kingdom on the plateau east of the Dead Sea, now in Jordan. Its people traced their descent from
    Lot, worshipped the god Chemosh and were often Israel's enemies. That background makes it striking that Ruth,
    a Moabite, became David's great-grandmother.
  references: [Ruth 1:1, Genesis 19:37, Deuteronomy 34:5]

- id: edom
  title: Edom
  aliases: [Edomites, Seir, Idumea, Idumaea]
  text: >-
    Edom was the mountainous land south-east of the Dead Sea, settled by Esau's descendants. Though kin to Israel,
    the Edomites refused them passage in Moses' day and gloated when Jerusalem fell. Their later homeland was
    called Idumea, and Herod's family came from there.
  references: [Genesis 36:8-9, Numbers 20:20-21, Obadiah 1:10]

- id: ammon
  title: Ammon
  aliases: [Ammonites, Rabbah]
  text: >-
    Ammon was a kingdom east of the Jordan whose people descended from Lot. Its capital, Rabbah, is today's Amman.
    Jephthah, Saul and David all fought the Ammonites, and it was during the siege of Rabbah that David arranged
    Uriah's death.
  references: [Genesis 19:38, Deuteronomy 2:19, 2 Samuel 11:1]

- id: jordan
  title: The Jordan
  aliases: [River Jordan, Jordan river, where Jesus was baptised]
  text: >-
    The Jordan is the river that runs from the foot of Mount Hermon through the Sea of Galilee to the Dead Sea.
    Israel crossed it on dry ground to enter Canaan, Naaman was healed in it, and John baptised Jesus there. Hymns
    often use crossing it as a picture of death.
  references: [Mark 1:9-11, Joshua 3:17, 2 Kings 5:14]

- id: jericho
  title: Jericho
  aliases: [walls of Jericho, battle of Jericho, city of palm trees]
  text: >-
    Jericho is an ancient oasis city in the Jordan valley, the first that Israel took in Canaan. Its walls fell
    after the people marched round them for seven days, seven times on the last. Jesus met Zacchaeus and
    Bartimaeus there, and set the good Samaritan's story on its road.
  references: [Joshua 6:20, Hebrews 11:30, Luke 19:1-2]

- id: gilgal
  title: Gilgal
  aliases: [twelve stones]
  text: >-
    Gilgal was Israel's first camp in Canaan, near Jericho, where Joshua set up twelve stones from the Jordan so
    that children would ask what they meant. The people kept their first Passover in the land there. Saul was
    later both confirmed and rejected as king at Gilgal.
  references: [Joshua 4:19-21, Joshua 5:9-10, 1 Samuel 11:15]

- id: shiloh
  title: Shiloh
  aliases: [where the tabernacle stood]
  text: >-
    Shiloh was the town in the hills of Ephraim where the tabernacle and ark stood before Israel had kings. Hannah
    prayed there and Samuel grew up there. Jeremiah pointed to its ruins as a warning to Jerusalem. The word also
    appears in Genesis 49:10, often read as a title of the Messiah.
  references: [Joshua 18:1, 1 Samuel 1:24, Jeremiah 7:12]

- id: gibeon
  title: Gibeon
  aliases: [Gibeonites, sun stood still]
  text: >-
    Gibeon was a city north-west of Jerusalem whose people tricked Joshua into a treaty by posing as travellers
    from far away. Israel kept the oath and defended them on the day the sun stood still. Solomon later asked God
    for wisdom in a dream there.
  references: [Joshua 10:12-13, Joshua 9:15-16, 1 Kings 3:5]

- id: gilead
  title: Gilead
  aliases: [balm of Gilead, balm in Gilead]
  text: >-
    Gilead was the wooded hill country east of the Jordan, home of Jephthah and Elijah. It was known for its
    pasture and for a healing resin, or balm. Jeremiah asked whether there was no balm there for his wounded
    people, and a well-known spiritual answers that there is.
  references: [Jeremiah 8:22, Numbers 32:1, Genesis 37:25]

- id: jerusalem
  title: Jerusalem
  aliases: [holy city, city of David, Salem, Jebus]
  text: >-
    Jerusalem is the hill city that David made Israel's capital and where Solomon built the temple. Babylon
    destroyed it in about 586 BC, and Rome in AD 70. Jesus died and rose there, and the church began there. It is
    holy to Jews, Christians and Muslims.
  references: [2 Samuel 5:6-7, Psalm 122:6, Luke 13:34]

- id: zion
  title: Zion
  aliases: [Mount Zion, Sion, daughter of Zion]
  text: >-
    Zion was first the name of the fortress that David captured in Jerusalem. It came to mean the temple hill, the
    whole city and its people, whom the poets call Zion's daughter. The New Testament also uses it for the
    heavenly city where God lives with his people.
  references: [2 Samuel 5:7, Psalm 48:1-2, Hebrews 12:22]

- id: bethlehem
  title: Bethlehem
  aliases: [Ephratah, Ephrath, where Jesus was born, birthplace of Jesus]
  text: >-
    Bethlehem is the town where Jesus was born, about nine kilometres south of Jerusalem. Its name means house of
    bread. Ruth settled there and David grew up there, so it too is called David's city. Micah foretold that
    Israel's ruler would come from this small place.
  references: [Luke 2:4-6, Micah 5:2, 1 Samuel 16:1]

- id: nazareth
  title: Nazareth
  aliases: [Nazarene, where Jesus grew up, "Jesus' home town"]
  text: >-
    Nazareth is the village in the hills of Galilee where Gabriel visited Mary and where Jesus grew up. It was so
    obscure that the Old Testament never mentions it. When he returned to preach in its synagogue, his neighbours
    tried to throw him off a cliff.
  references: [Luke 4:16, Matthew 2:23, John 1:46]

- id: galilee
  title: Galilee
  aliases: [Galilean, Galilaean]
  text: >-
    Galilee is the northern region of Israel where Jesus grew up and did most of his teaching and healing. It was
    a land of farms and fishing towns, including Nazareth, Cana and Capernaum, ruled by Herod Antipas. People in
    Jerusalem could recognise its accent.
  references: [Matthew 4:23, Matthew 4:15-16, Matthew 28:16]

- id: sea-of-galilee
  title: Sea of Galilee
  aliases: [Gennesaret, Sea of Tiberias, Chinnereth, Lake Galilee]
  text: >-
    The Sea of Galilee is a freshwater lake in northern Israel, about twenty-one kilometres long, also called
    Gennesaret and Tiberias. Lying low among hills, it is prone to sudden storms. Jesus called fishermen on its
    shore, calmed its waves and walked on its water.
  references: [Matthew 4:18-19, Mark 4:37-39, John 21:1]

- id: capernaum
  title: Capernaum
  aliases: ["Peter's house"]
  text: >-
    Capernaum was the fishing town on the north shore of the Sea of Galilee that Jesus made his base. Peter had a
    house there and Matthew a tax booth. Jesus taught in its synagogue and healed many, including the paralysed
    man lowered through a roof.
  references: [Matthew 4:13, Mark 2:1-2, Matthew 11:23]

- id: cana
  title: Cana
  aliases: [wedding at Cana, water into wine, "Jesus' first miracle"]
  text: >-
    Cana was the Galilean village where Jesus did his first miracle, turning six large jars of water into wine at
    a wedding. John calls it a sign that revealed his glory. There he later healed an official's son from a
    distance, and it was Nathanael's home town.
  references: [John 2:9-11, John 2:1-3, John 4:46]

- id: bethsaida
  title: Bethsaida
  aliases: [Chorazin]
  text: >-
    Bethsaida was a fishing town at the north end of the Sea of Galilee, the home of Peter, Andrew and Philip.
    Jesus healed a blind man there and fed the five thousand nearby. He grieved that it and neighbouring Chorazin
    saw so much and did not repent.
  references: [John 1:44, Mark 8:22-23, Matthew 11:21]

- id: nain
  title: Nain
  aliases: [widow of Nain]
  text: >-
    Nain was a small town in Galilee, south-east of Nazareth, where Jesus met the funeral of a widow's only son.
    Nobody asked him for anything. Moved with compassion, he stopped the bearers, raised the young man and gave
    him back to his mother.
  references: [Luke 7:11-13, Luke 7:14-15, Luke 7:16]

- id: caesarea-philippi
  title: Caesarea Philippi
  aliases: [where Peter confessed Christ]
  text: >-
    Caesarea Philippi was a largely Gentile town at the foot of Mount Hermon, near a source of the Jordan, with
    shrines to the god Pan and to the emperor. In this district Jesus asked his disciples who they thought he was,
    and Peter answered that he was the Christ.
  references: [Matthew 16:13-15, Matthew 16:16-18, Mark 8:27]

- id: decapolis
  title: Decapolis
  aliases: [ten cities, Gadara, Gadarenes]
  text: >-
    The Decapolis, meaning ten cities, was a group of Greek-speaking towns lying mostly south-east of the Sea of
    Galilee, including Gadara and Gerasa. Its people were largely Gentile. Jesus healed a deaf man in the region,
    and the man freed from Legion spread his story there.
  references: [Mark 5:20, Mark 7:31, Matthew 4:25]

- id: samaria
  title: Samaria
  aliases: [capital of the northern kingdom]
  text: >-
    Samaria was the capital of northern Israel, built by King Omri and captured by Assyria in about 722 BC. Its
    name passed to the region between Galilee and Judea, home of the Samaritans. Jesus travelled through it and
    told his followers to be his witnesses there.
  references: [1 Kings 16:24, John 4:3-4, Acts 1:8]

- id: judea
  title: Judea
  aliases: [Judaea, Jewry]
  text: >-
    Judea is the Greek and Roman name for the southern region around Jerusalem, the old territory of Judah. It
    included Bethlehem, Bethany and Jericho, with barren wilderness on its eastern side. During Jesus' ministry it
    was ruled directly by a Roman governor, Pontius Pilate.
  references: [Matthew 2:1, Luke 3:1, Acts 1:8]

- id: bethany
  title: Bethany
  aliases: [home of Mary and Martha]
  text: >-
    Bethany was a village on the far slope of the Mount of Olives, about three kilometres from Jerusalem, where
    Mary, Martha and Lazarus lived. Jesus raised Lazarus there, lodged there in his last week, and ascended to
    heaven from close by.
  references: [John 11:18, John 12:1-2, Luke 24:50-51]

- id: mount-of-olives
  title: Mount of Olives
  aliases: [Olivet, where Jesus ascended]
  text: >-
    The Mount of Olives is the ridge east of Jerusalem, facing the temple across the Kidron valley. Jesus rode
    down it on Palm Sunday, taught about the future on it, prayed in Gethsemane at its foot and ascended from it.
    David once climbed it weeping as he fled Absalom.
  references: [Luke 22:39, Acts 1:11-12, Zechariah 14:4]

- id: gethsemane
  title: Gethsemane
  aliases: [Garden of Gethsemane, where Jesus was arrested, agony in the garden]
  text: >-
    Gethsemane is the garden at the foot of the Mount of Olives where Jesus prayed on the night before he died.
    Its name means oil press. In deep distress he asked to be spared, yet accepted his Father's will, while his
    friends slept. Judas led the arresting party there.
  references: [Matthew 26:36-38, Matthew 26:39, John 18:1-2]

- id: golgotha
  title: Golgotha
  aliases: [Calvary, place of the skull, where Jesus was crucified]
  text: >-
    Golgotha is the place just outside Jerusalem's walls where Jesus was crucified. The name is Aramaic for skull,
    and Calvary comes from the Latin for the same word. His tomb was in a garden nearby. The Church of the Holy
    Sepulchre stands on the traditional site.
  references: [John 19:17-18, Luke 23:33, John 19:41-42]

- id: emmaus
  title: Emmaus
  aliases: [road to Emmaus]
  text: >-
    Emmaus was a village about eleven kilometres from Jerusalem; its exact site is unknown. On the day of the
    resurrection Jesus walked there with two disciples who failed to recognise him. Their eyes were opened at
    supper, when he took the bread, blessed it and broke it.
  references: [Luke 24:13-15, Luke 24:30-32, Luke 24:27]

- id: upper-room
  title: The upper room
  aliases: [where the Last Supper was held]
  text: >-
    The upper room was the large upstairs guest room in Jerusalem where Jesus ate the Last Supper with his
    disciples. After the ascension they also gathered in an upper room to pray. Tradition treats the two as one
    place, and sets Pentecost there too.
  references: [Luke 22:11-13, Mark 14:15, Acts 1:13-14]

- id: pool-of-bethesda
  title: Pool of Bethesda
  aliases: [Bethesda]
  text: >-
    Bethesda was a pool with five porches near Jerusalem's Sheep Gate, where sick and disabled people waited in
    hope of a cure. There, on a Sabbath, Jesus healed a man who had been ill for thirty-eight years. Its remains
    have been excavated north of the temple site.
  references: [John 5:2-3, John 5:6-8, John 5:9]

- id: pool-of-siloam
  title: Pool of Siloam
  aliases: [Siloam, Shiloah, "Hezekiah's tunnel"]
  text: >-
    Siloam was a pool in the south of Jerusalem, fed from the Gihon spring through Hezekiah's tunnel. Jesus sent a
    man born blind to wash there, and he came back seeing. When a tower nearby fell on eighteen people, Jesus
    denied that they were worse sinners than others.
  references: [John 9:6-7, 2 Kings 20:20, Luke 13:4]

- id: valley-of-hinnom
  title: Valley of Hinnom
  aliases: [Gehenna, Hinnom, Tophet, Topheth]
  text: >-
    The Valley of Hinnom runs along the south of Jerusalem, and was the place where some of Judah's kings
    sacrificed children. Jeremiah declared that it would become a place of judgement. Its name, Gehenna in Greek,
    is the word that Jesus usually uses for hell.
  references: [Jeremiah 7:31-32, 2 Kings 23:10, Mark 9:43]

- id: dead-sea
  title: The Dead Sea
  aliases: [Salt Sea, sea of the plain]
  text: >-
    The Dead Sea, which the Bible calls the Salt Sea, is the lake at the end of the Jordan, whose shore is the
    lowest dry land on earth. It is too salty for fish. Ezekiel saw a river from God's temple making it fresh and
    full of life.
  references: [Genesis 14:3, Ezekiel 47:8-9, Joshua 3:16]

- id: en-gedi
  title: En-gedi
  aliases: [Engedi, where David spared Saul]
  text: >-
    En-gedi is an oasis of springs and caves on the western shore of the Dead Sea, where David hid from Saul. When
    the king entered his cave alone, David cut off a corner of his robe and let him live. Its vineyards appear in
    the Song of Solomon.
  references: [1 Samuel 24:1-3, 1 Samuel 24:6, Song of Solomon 1:14]

- id: mount-carmel
  title: Mount Carmel
  aliases: [Carmel, Elijah and the prophets of Baal]
  text: >-
    Mount Carmel is a green ridge that meets the Mediterranean at modern Haifa. There Elijah challenged 450
    prophets of Baal to see whose god would answer by fire, and the Lord burned up his water-soaked sacrifice. The
    prophets use Carmel as a picture of beauty and fruitfulness.
  references: [1 Kings 18:19-21, 1 Kings 18:38-39, Isaiah 35:2]

- id: mount-hermon
  title: Mount Hermon
  aliases: [Hermon, Sirion, dew of Hermon]
  text: >-
    Mount Hermon is the snow-capped mountain at Israel's northern limit, about 2,800 metres high, whose waters
    feed the Jordan. Psalm 133 compares unity to its heavy dew. Because it stands near Caesarea Philippi, some
    think that the transfiguration happened on its slopes.
  references: [Psalm 133:3, Deuteronomy 3:8-9, Psalm 89:12]

- id: mount-tabor
  title: Mount Tabor
  aliases: [Tabor, mount of transfiguration]
  text: >-
    Mount Tabor is a rounded hill standing alone in lower Galilee, where Barak gathered ten thousand men against
    Sisera. Christian tradition from early centuries makes it the site of Jesus' transfiguration, though the
    Gospels say only that this was a high mountain.
  references: [Judges 4:6, Judges 4:14, Matthew 17:1-2]

- id: mounts-gerizim-and-ebal
  title: Mounts Gerizim and Ebal
  aliases: [Gerizim, Mount Gerizim, Ebal]
  text: >-
    Gerizim and Ebal are the two mountains on either side of Shechem, where Israel proclaimed the covenant's
    blessings and curses. The Samaritans later built their temple on Gerizim and still worship there. It is the
    mountain that the woman at the well pointed out to Jesus.
  references: [Deuteronomy 11:29, Joshua 8:33, John 4:20-21]

- id: megiddo
  title: Megiddo
  aliases: [Armageddon, battle of Armageddon]
  text: >-
    Megiddo was a fortress city guarding a pass into the Jezreel valley, the scene of many battles, including the
    one in which Josiah died. Armageddon, in Revelation, probably means mount of Megiddo. Some Christians expect a
    literal last battle there; others read it as a symbol of evil's final defeat.
  references: [Revelation 16:16, 2 Kings 23:29, Judges 5:19]

- id: lebanon
  title: Lebanon
  aliases: [cedars of Lebanon]
  text: >-
    Lebanon in the Bible is the mountain range north of Israel, famous for its snow and its huge, fragrant cedars.
    Solomon had their timber floated down the coast for the temple. Poets use the trees as an image of strength,
    and sometimes of pride.
  references: [Psalm 92:12, 1 Kings 5:6, Psalm 104:16]

- id: tyre-and-sidon
  title: Tyre and Sidon
  aliases: [Tyre, Sidon, Zidon, Tyrus, Phoenicia, Hiram]
  text: >-
    Tyre and Sidon were the wealthy Phoenician ports on the coast of today's Lebanon. Hiram of Tyre supplied
    Solomon with cedar and craftsmen, and Jezebel was a Sidonian princess. The prophets condemned their pride.
    Jesus visited the region and healed a Gentile woman's daughter.
  references: [1 Kings 5:1, Matthew 15:21, Ezekiel 27:3]

- id: syria
  title: Syria
  aliases: [Aram, Arameans, Syrians]
  text: >-
    Syria in the Old Testament is Aram, the kingdom north-east of Israel centred on Damascus, often at war with it
    in the days of Elijah and Elisha. Its language, Aramaic, spread widely and was spoken by Jesus. In the New
    Testament Syria is a Roman province.
  references: [2 Kings 5:1, Isaiah 7:8, Matthew 4:24]

- id: damascus
  title: Damascus
  aliases: [Damascus road, road to Damascus, "Paul's conversion"]
  text: >-
    Damascus is the ancient capital of Syria, which Saul was approaching to arrest Christians when a light from
    heaven blinded him and Jesus spoke. He was baptised in the city and began preaching there. He escaped a plot
    by being lowered from its wall in a basket.
  references: [Acts 9:3-5, Acts 9:23-25, 2 Kings 5:12]

- id: assyria
  title: Assyria
  aliases: [Assyrians, Asshur]
  text: >-
    Assyria was a powerful and feared empire based in northern Iraq, with Nineveh as its greatest city. It
    conquered northern Israel in about 722 BC, deported its people and nearly took Jerusalem. Isaiah calls it the
    rod of God's anger, which would be judged in its turn.
  references: [2 Kings 17:6, Isaiah 10:5, Isaiah 19:25]

- id: nineveh
  title: Nineveh
  aliases: [Nineve, Ninevites]
  text: >-
    Nineveh was the great Assyrian city on the Tigris, opposite modern Mosul in Iraq, to which God sent Jonah. Its
    people repented and were spared, much to his annoyance. Nahum later announced its ruin, and it fell to the
    Babylonians and Medes in 612 BC.
  references: [Jonah 3:4-5, Jonah 4:11, Matthew 12:41]

- id: babylon
  title: Babylon
  aliases: [Babylonians, Chaldeans, Chaldea, Shinar, Babylon the great]
  text: >-
    Babylon was the city and empire on the Euphrates, in today's Iraq, that destroyed Jerusalem and took Judah
    into exile. It fell to Persia in 539 BC. In Revelation its name stands for Rome and, many think, for every
    proud power that grows rich by oppression.
  references: [2 Kings 25:8-9, Psalm 137:1, Revelation 18:2]

- id: persia
  title: Persia
  aliases: [Persians, Medes and Persians, Medes]
  text: >-
    Persia was the empire, based in today's Iran, that joined with the Medes, overthrew Babylon and ruled the
    Jewish people for two centuries. Its kings allowed the exiles to return and rebuild. Ezra, Nehemiah and Esther
    are all set in Persian times.
  references: [Ezra 1:2, Esther 1:3, Daniel 6:8]

- id: susa
  title: Susa
  aliases: [Shushan]
  text: >-
    Susa, called Shushan in the KJV, was a royal city of the Persian kings, in south-western Iran. Esther's story
    takes place in its palace. Nehemiah was serving there when he heard of Jerusalem's broken walls, and Daniel
    saw himself there in a vision.
  references: [Esther 1:2, Nehemiah 1:1, Daniel 8:2]

- id: euphrates
  title: The Euphrates
  aliases: [River Euphrates, Mesopotamia, Tigris, Hiddekel]
  text: >-
    The Euphrates is the longest river of western Asia, flowing from Turkey through Syria and Iraq. With the
    Tigris it frames Mesopotamia, the land of Abraham's birth and Israel's exile. It is named among Eden's rivers
    and as the farthest border promised to Abraham.
  references: [Genesis 2:14, Genesis 15:18, Revelation 16:12]

- id: cush
  title: Cush
  aliases: [Ethiopia, Nubia]
  text: >-
    Cush, usually Ethiopia in the KJV, was the African kingdom on the Nile south of Egypt, mainly in today's
    Sudan. Moses married a Cushite woman, a Cushite rescued Jeremiah, and Philip baptised its queen's treasurer.
    The Psalms picture it stretching out its hands to God.
  references: [Psalm 68:31, Jeremiah 38:7, Acts 8:27]

- id: tarshish
  title: Tarshish
  aliases: [ships of Tarshish, Tharshish]
  text: >-
    Tarshish was a distant port, often thought to be in southern Spain, that traded in silver and other metals. To
    Israelites it meant the far end of the sea. Jonah bought a passage there because it lay in the opposite
    direction from Nineveh.
  references: [Jonah 1:3, 1 Kings 10:22, Psalm 72:10]

- id: joppa
  title: Joppa
  aliases: [Jaffa]
  text: >-
    Joppa, modern Jaffa beside Tel Aviv, was the seaport serving Jerusalem. Jonah sailed from it to avoid
    preaching to foreigners. Centuries later Peter raised Dorcas there and, on a tanner's roof, had the vision
    that sent him to preach to a foreigner, Cornelius.
  references: [Jonah 1:3, Acts 9:36, Acts 10:5-6]

- id: caesarea
  title: Caesarea
  aliases: [Caesarea Maritima]
  text: >-
    Caesarea was the harbour city that Herod the Great built on the Mediterranean coast, and the seat of Judea's
    Roman governors. Cornelius and Philip the evangelist lived there, and Paul was held there for two years. A
    stone bearing Pilate's name was found in its ruins.
  references: [Acts 10:1, Acts 23:33-35, Acts 21:8]

- id: antioch
  title: Antioch
  aliases: [Antioch in Syria, where disciples were first called Christians]
  text: >-
    Antioch in Syria, now Antakya in Turkey, was the great city where the disciples were first called Christians.
    Its church of Jews and Gentiles sent out Paul and Barnabas as missionaries. Another Antioch, in Pisidia, was a
    stop on their first journey.
  references: [Acts 11:26, Acts 13:1-3, Galatians 2:11]

- id: tarsus
  title: Tarsus
  aliases: ["Paul's birthplace", Cilicia]
  text: >-
    Tarsus was Paul's birthplace, the chief city of Cilicia in what is now southern Turkey, known for its trade
    and its schools. He went back there for some years after his conversion, until Barnabas came looking for him
    to help teach in Antioch.
  references: [Acts 21:39, Acts 22:3, Acts 11:25]

- id: cyprus
  title: Cyprus
  aliases: [Paphos, Salamis]
  text: >-
    Cyprus is the large island in the eastern Mediterranean that was Barnabas's home and the first stop on his
    missionary journey with Paul. They preached from Salamis to Paphos, where a sorcerer opposed them and the
    Roman governor, Sergius Paulus, came to believe.
  references: [Acts 13:4-5, Acts 4:36, Acts 13:12]

- id: galatia
  title: Galatia
  aliases: [Lystra, Iconium, Derbe]
  text: >-
    Galatia was a Roman province in central Turkey, named after Celtic settlers in its north. Paul founded
    churches in its southern towns of Iconium, Lystra and Derbe. Many think his letter to the Galatians, on
    freedom in Christ, went to them; others favour churches farther north.
  references: [Galatians 1:1-2, Acts 14:21-22, Acts 16:6]

- id: ephesus
  title: Ephesus
  aliases: [Diana of the Ephesians, Artemis]
  text: >-
    Ephesus was a major port in western Turkey, famous for its temple of Artemis, called Diana in the KJV. Paul
    worked there for about three years, until silversmiths who sold her shrines started a riot. In Revelation its
    church is told that it has left its first love.
  references: [Acts 19:8-10, Acts 19:28, Revelation 2:4]

- id: philippi
  title: Philippi
  aliases: [church at Philippi]
  text: >-
    Philippi was a Roman colony in Macedonia, northern Greece, where Paul founded his first church in Europe.
    Lydia and the town jailer were among its first members. The church sent him money more than once, and his
    letter to it is full of affection and joy.
  references: [Acts 16:12-13, Philippians 1:1, Philippians 4:15]

- id: thessalonica
  title: Thessalonica
  aliases: [Thessaloniki]
  text: >-
    Thessalonica, today's Thessaloniki, was the chief city and port of Macedonia. Paul preached there until a mob
    accused the Christians of turning the world upside down and he had to leave by night. He wrote two letters to
    steady the young church.
  references: [Acts 17:1-3, Acts 17:6, 1 Thessalonians 1:8-9]

- id: macedonia
  title: Macedonia
  aliases: [Macedonian call]
  text: >-
    Macedonia was the Roman province covering northern Greece, with the cities of Philippi, Thessalonica and
    Berea. Paul crossed to it after a vision of a man begging him to come and help. He later praised its churches
    for giving generously out of deep poverty.
  references: [Acts 16:9-10, 2 Corinthians 8:1-2, Romans 15:26]

- id: athens
  title: Athens
  aliases: [Mars Hill, Areopagus, unknown god]
  text: >-
    Athens was the ancient world's most famous centre of philosophy. Invited to speak at its council, the
    Areopagus or Mars' hill, Paul began from an altar to an unknown god and quoted Greek poets. Some mocked when
    he reached the resurrection, and a few believed.
  references: [Acts 17:22-23, Acts 17:16, Acts 17:32-34]

- id: corinth
  title: Corinth
  aliases: [Achaia, church at Corinth]
  text: >-
    Corinth was a busy Greek trading city with two harbours, and the capital of the Roman province of Achaia. Paul
    stayed eighteen months, making tents and preaching. Its gifted, quarrelsome church received two of his longest
    letters, including the famous chapter on love.
  references: [Acts 18:1, Acts 18:9-11, 1 Corinthians 1:2]

- id: colossae
  title: Colossae
  aliases: [Colosse]
  text: >-
    Colossae was a small town in the Lycus valley of western Turkey, near Laodicea. Its church was started by
    Epaphras, and Paul seems not to have visited before he wrote to it about the supremacy of Christ. Philemon and
    Onesimus probably lived there.
  references: [Colossians 1:2, Colossians 2:1, Colossians 4:16]

- id: crete
  title: Crete
  aliases: [Cretans, Cretians]
  text: >-
    Crete is the largest Greek island, where Paul left Titus to organise the churches and appoint elders in every
    town. Cretans had been in the crowd at Pentecost. The ship taking Paul to Rome sheltered on its south coast
    before sailing into a disastrous storm.
  references: [Titus 1:5, Acts 27:12-13, Acts 2:11]

- id: malta
  title: Malta
  aliases: [Melita, "Paul's shipwreck"]
  text: >-
    Malta, called Melita in the KJV, is the Mediterranean island where Paul was shipwrecked on his way to Rome.
    All 276 people aboard survived, and the islanders treated them with unusual kindness. During three months
    there Paul shook off a viper unharmed and healed many.
  references: [Acts 28:1-2, Acts 28:3-5, Acts 27:43-44]

- id: rome
  title: Rome
  aliases: [Roman Empire]
  text: >-
    Rome was the capital of the empire that ruled the whole New Testament world. It had a church before any visit
    by Paul, who wrote his fullest letter to it and later spent two years there under house arrest. Early
    tradition says that he and Peter both died there.
  references: [Acts 28:16, Romans 1:7, Acts 28:30-31]

- id: patmos
  title: Patmos
  aliases: [where John wrote Revelation]
  text: >-
    Patmos is the small, rocky Greek island off the coast of Turkey where John received the visions of Revelation.
    He was there because of his witness to Jesus, which is usually understood to mean banishment. The seven
    churches he addressed lay on the nearby mainland.
  references: [Revelation 1:9, Revelation 1:10-11, Revelation 1:19]

- id: seven-churches-of-asia
  title: The seven churches of Asia
  aliases: [seven churches, seven churches of Revelation, Asia, Smyrna, Pergamos, Thyatira, Sardis, Philadelphia]
  text: >-
    The seven churches of Revelation were in Ephesus, Smyrna, Pergamum, Thyatira, Sardis, Philadelphia and
    Laodicea. All lay in the Roman province of Asia, now western Turkey. Each receives its own message from the
    risen Christ, with praise or warning and a promise to those who endure.
  references: [Revelation 1:11, Revelation 1:20, Revelation 2:7]

- id: laodicea
  title: Laodicea
  aliases: [lukewarm church, Laodiceans]
  text: >-
    Laodicea was a rich city in western Turkey, known for banking and wool. In Revelation Christ calls its church
    lukewarm: it thought it needed nothing and could not see its poverty. To this same church he says that he
    stands at the door and knocks.
  references: [Revelation 3:15-17, Revelation 3:19-20, Colossians 4:16]

- id: new-jerusalem
  title: The New Jerusalem
  aliases: [heavenly city, pearly gates, streets of gold]
  text: >-
    The New Jerusalem is the city that John sees coming down from heaven at the end of Revelation, where God lives
    with his people for ever. It has gates of pearl, a street of gold and the tree of life. Death is gone, and its
    gates are never shut.
  references: [Revelation 21:2-4, Revelation 21:21-23, Revelation 22:1-2]
