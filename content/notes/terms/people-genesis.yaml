- id: adam
  title: Adam
  aliases: [first man, "Eve's husband", Adam and Eve]
  text: >-
    Adam is the first man, formed by God from the dust and placed in Eden to tend it. He and his wife Eve ate the
    forbidden fruit and were sent out. Father of Cain, Abel and Seth, he lived 930 years. Paul contrasts him with
    Christ, who brings life.
  references: [Genesis 2:7, Genesis 3:17-19, 1 Corinthians 15:21-22]

- id: eve
  title: Eve
  aliases: [first woman, "Adam's wife", mother of all living, "Adam's rib"]
  text: >-
    Eve is the first woman, made by God from Adam's rib and sharing with him the image of God. Deceived by the
    serpent, she ate the forbidden fruit, and Adam, who was with her, ate too. She became the mother of Cain, Abel
    and Seth.
  references: [Genesis 2:21-23, Genesis 3:6, Genesis 3:20]

- id: cain
  title: Cain
  aliases: [first murderer, mark of Cain, who killed Abel, "my brother's keeper", "Cain's wife"]
  text: >-
    Cain was Adam and Eve's first son, a farmer who murdered his brother Abel when God favoured Abel's offering.
    God made him a wanderer, yet marked him for his protection. He settled east of Eden and built a city. His wife
    is never named, though Genesis says Adam also had daughters.
  references: [Genesis 4:8-9, Genesis 4:15-17, 1 John 3:12]

- id: abel
  title: Abel
  aliases: ["Cain's brother", Cain and Abel]
  text: >-
    Abel was Adam and Eve's second son, a shepherd killed by his jealous brother Cain. He had brought God the
    firstborn of his flock, and his offering was accepted. Jesus calls him righteous, and Hebrews puts him first
    in its list of people of faith.
  references: [Genesis 4:2-4, Genesis 4:8-10, Hebrews 11:4]

- id: seth
  title: Seth
  aliases: [Sheth, "Adam's third son"]
  text: >-
    Seth was the son born to Adam and Eve after Abel's murder. Eve received him as God's gift in place of the
    child she had lost. He was the father of Enos, and his line leads to Noah and, in Luke's family tree, to
    Jesus.
  references: [Genesis 4:25-26, Genesis 5:3, Luke 3:38]

- id: enoch
  title: Enoch
  aliases: [Henoch, man who walked with God, "Methuselah's father"]
  text: >-
    Enoch was the seventh from Adam, a man who walked with God and was taken by him without dying, aged 365. He
    was Methuselah's father. Jude quotes a later Jewish book bearing his name, which the Ethiopian and Eritrean
    Orthodox churches count as Scripture.
  references: [Genesis 5:22-24, Hebrews 11:5, Jude 1:14]

- id: methuselah
  title: Methuselah
  aliases: [Mathusala, oldest man in the Bible, oldest person, who lived the longest, "Noah's grandfather"]
  text: >-
    Methuselah is the longest-lived person in the Bible, dying at 969. He was Enoch's son, Lamech's father and
    Noah's grandfather. Nothing he said or did is recorded. By the figures in the Hebrew text of Genesis, he died
    in the year of the flood.
  references: [Genesis 5:27, Genesis 5:21, Genesis 5:25]

- id: noah
  title: Noah
  aliases: [Noe, who built the ark, "Noah's wife"]
  text: >-
    Noah was the righteous man who built the ark at God's command and survived the flood. With him were his
    unnamed wife, his sons Shem, Ham and Japheth, their wives and the animals. He was 600 at the time. Afterwards
    God made a covenant with him, with the rainbow as its sign.
  references: [Genesis 6:8-9, Genesis 7:6-7, Hebrews 11:7]

- id: shem-ham-and-japheth
  title: "Shem, Ham and Japheth"
  aliases: ["Noah's sons", Shem, Ham, Japheth, curse of Ham]
  text: >-
    Shem, Ham and Japheth were Noah's three sons, from whom Genesis traces the nations. Abraham descends from
    Shem. When Ham dishonoured his drunken father, Noah cursed Ham's son Canaan. The passage says nothing about
    skin colour, and its later use to defend slavery was a grave abuse.
  references: [Genesis 9:18-19, Genesis 9:22-23, Genesis 9:25-27]

- id: nimrod
  title: Nimrod
  aliases: [mighty hunter]
  text: >-
    Nimrod was a mighty hunter and the first empire builder named in the Bible. He was a son of Cush and a
    great-grandson of Noah, and his kingdom began with Babel. Later tradition makes him the builder of the tower
    there, though Genesis does not say so.
  references: [Genesis 10:8-10, 1 Chronicles 1:10, Micah 5:6]

- id: abraham
  title: Abraham
  aliases: [Abram, father Abraham, "Isaac's father", "Sarah's husband", friend of God]
  text: >-
    Abraham is the forefather of Israel, called by God to leave home for Canaan and promised land, descendants and
    blessing for all nations. First named Abram, he fathered Ishmael by Hagar and, aged 100, Isaac by his wife
    Sarah. He died at 175. Paul calls him the father of all who believe.
  references: [Genesis 12:1-3, Genesis 15:5-6, Genesis 17:5]

- id: sarah
  title: Sarah
  aliases: [Sarai, Sara, "Abraham's wife", "Isaac's mother"]
  text: >-
    Sarah was Abraham's wife, who gave birth to Isaac at about ninety after a lifetime without children. God
    changed her name from Sarai. She laughed when she overheard the promise, and laughed again for joy when it
    came true. She treated her servant Hagar harshly, and died at 127.
  references: [Genesis 21:1-3, Genesis 18:12-14, Genesis 17:15-17]

- id: hagar
  title: Hagar
  aliases: [Agar, "Ishmael's mother", "Sarah's maid"]
  text: >-
    Hagar was Sarah's Egyptian slave and the mother of Abraham's son Ishmael. Twice she ended up in the desert,
    first fleeing ill treatment and later sent away with her boy, and both times God met her there. She named him
    the God who sees.
  references: [Genesis 16:13, Genesis 16:1-3, Genesis 21:17-19]

- id: ishmael
  title: Ishmael
  aliases: ["Abraham's first son", "Hagar's son", Ishmaelites]
  text: >-
    Ishmael was Abraham's first son, born to Hagar; his name means God hears. Sent away after Isaac's birth, he
    was saved from thirst in the desert and became an archer and the father of twelve princes. He joined Isaac to
    bury Abraham. Arab and Muslim tradition honours him as an ancestor.
  references: [Genesis 16:11, Genesis 17:20, Genesis 21:17-18]

- id: lot
  title: Lot
  aliases: ["Abraham's nephew"]
  text: >-
    Lot was Abraham's nephew, who chose the well-watered Jordan plain and settled in Sodom. Abraham rescued him
    from invading kings, and angels later pulled him from the city before its destruction. Through his two
    daughters he became the ancestor of Moab and Ammon.
  references: [Genesis 13:10-12, Genesis 19:15-16, 2 Peter 2:7-8]

- id: lots-wife
  title: "Lot's wife"
  aliases: [pillar of salt, woman who turned to salt]
  text: >-
    Lot's wife is the unnamed woman who looked back while fleeing Sodom and became a pillar of salt. The angels
    had warned the family against stopping or looking behind them. Jesus recalls her when warning his followers
    against clinging to the life they must leave.
  references: [Genesis 19:26, Genesis 19:17, Luke 17:31-33]

- id: melchizedek
  title: Melchizedek
  aliases: [Melchisedec, king of Salem, order of Melchizedek]
  text: >-
    Melchizedek was the king of Salem and priest of God Most High who brought Abraham bread and wine and blessed
    him. Abraham gave him a tenth of the spoils of battle. Since Genesis records neither his birth nor his death,
    Hebrews treats him as a picture of Christ's everlasting priesthood.
  references: [Genesis 14:18-20, Hebrews 7:1-3, Psalm 110:4]

- id: isaac
  title: Isaac
  aliases: ["Abraham's son", "Jacob's father", "Rebekah's husband", sacrifice of Isaac, binding of Isaac]
  text: >-
    Isaac was the promised son of Abraham and Sarah, born in their old age; his name means he laughs. Abraham was
    tested with a command to sacrifice him, but God stopped it and provided a ram. Isaac married Rebekah, fathered
    Esau and Jacob, and lived to 180.
  references: [Genesis 21:1-3, Genesis 22:11-13, Genesis 26:24]

- id: rebekah
  title: Rebekah
  aliases: [Rebecca, "Isaac's wife", "Jacob's mother"]
  text: >-
    Rebekah was Isaac's wife and the mother of the twins Esau and Jacob. Abraham's servant found her at a well,
    where she offered to water his camels, and she agreed to leave home at once. She favoured Jacob and planned
    the trick that won him his blind father's blessing.
  references: [Genesis 24:58, Genesis 25:21-23, Genesis 27:15-17]

- id: esau
  title: Esau
  aliases: ["Jacob's brother", "Jacob's twin", who sold his birthright, Jacob and Esau]
  text: >-
    Esau was Isaac and Rebekah's elder twin, a hunter who sold his birthright to Jacob for lentil stew. Cheated of
    his father's blessing as well, he vowed to kill his brother, yet twenty years later he ran to embrace him. The
    Edomites were his descendants.
  references: [Genesis 25:32-34, Genesis 27:34-36, Genesis 33:4]

- id: jacob
  title: Jacob
  aliases: ["Isaac's son", "Joseph's father", who wrestled with God, "Jacob's wives"]
  text: >-
    Jacob was Isaac's younger twin son, renamed Israel after wrestling with God, and the father of the twelve
    tribes. He took Esau's blessing by deceit, fled to his uncle Laban, and married Leah and Rachel. Their maids
    Zilpah and Bilhah also bore him sons. He died in Egypt, reunited with Joseph.
  references: [Genesis 32:26-28, Genesis 28:12-14, Genesis 35:10-11]

- id: rachel
  title: Rachel
  aliases: [Rahel, "Jacob's favourite wife", "Joseph's mother", "Jacob's wife"]
  text: >-
    Rachel was Jacob's beloved wife, Laban's younger daughter, for whom he worked fourteen years. Long childless
    while her sister Leah had sons, she at last bore Joseph, then died giving birth to Benjamin near Bethlehem.
    Jeremiah pictures her weeping for Israel's exiled children.
  references: [Genesis 29:18-20, Genesis 30:22-24, Genesis 35:18-19]

- id: leah
  title: Leah
  aliases: ["Jacob's first wife", "Rachel's sister"]
  text: >-
    Leah was Jacob's first wife, put in her sister Rachel's place on the wedding night by their father Laban. God
    saw that she was unloved. She bore six sons and a daughter, Dinah, and Israel's priests and royal house came
    from her sons Levi and Judah.
  references: [Genesis 29:31-32, Genesis 29:23-25, Genesis 29:35]

- id: laban
  title: Laban
  aliases: ["Jacob's uncle", "Jacob's father-in-law", "Rachel's father"]
  text: >-
    Laban was Rebekah's brother and the father of Leah and Rachel. His nephew Jacob worked for him in Haran for
    twenty years, during which Laban swapped the bride and kept changing the wages. They parted with a wary truce
    at a heap of stones called Mizpah.
  references: [Genesis 29:25-27, Genesis 31:41, Genesis 31:48-49]

- id: joseph-son-of-jacob
  title: "Joseph, son of Jacob"
  aliases: [Joseph, Joseph in Egypt, Joseph the dreamer, coat of many colours, sold by his brothers]
  text: >-
    Joseph was Jacob's favourite son, sold into slavery by his brothers, who resented his special coat and his
    dreams. Falsely imprisoned in Egypt, he explained Pharaoh's dreams and became governor at thirty. He stored
    grain against a famine, forgave his brothers and saved the whole family.
  references: [Genesis 50:19-21, Genesis 37:3-4, Genesis 41:39-41]

- id: reuben
  title: Reuben
  aliases: ["Jacob's firstborn", Reubenites]
  text: >-
    Reuben was the eldest son of Jacob and Leah. He talked his brothers out of killing Joseph, hoping to rescue
    him later, but lost his rights as firstborn by sleeping with his father's concubine Bilhah. His tribe settled
    east of the Jordan.
  references: [Genesis 29:32, Genesis 37:21-22, Genesis 49:3-4]

- id: levi-son-of-jacob
  title: "Levi, son of Jacob"
  aliases: [Levi]
  text: >-
    Levi was the third son of Jacob and Leah and the ancestor of Israel's priestly tribe. With his brother Simeon
    he massacred the men of Shechem to avenge their sister Dinah, which Jacob condemned. Moses, Aaron and Miriam
    were among his descendants.
  references: [Genesis 29:34, Genesis 49:5-7, Deuteronomy 10:8-9]

- id: judah-son-of-jacob
  title: "Judah, son of Jacob"
  aliases: [Judah, tribe of Judah]
  text: >-
    Judah was the fourth son of Jacob and Leah, and the ancestor of David and Jesus. He proposed selling Joseph
    and wronged his daughter-in-law Tamar, yet later offered himself as a slave in Benjamin's place. His tribe
    gave its name to the southern kingdom and to the Jewish people.
  references: [Genesis 49:8-10, Genesis 44:33-34, Genesis 29:35]

- id: benjamin
  title: Benjamin
  aliases: [Benoni, "Jacob's youngest son", tribe of Benjamin]
  text: >-
    Benjamin was Jacob's youngest son and Joseph's only full brother; their mother Rachel died at his birth.
    Joseph hid a silver cup in his sack to learn whether the other brothers would abandon him. King Saul, Mordecai
    and the apostle Paul belonged to his tribe.
  references: [Genesis 35:18, Genesis 44:12, Genesis 45:14]

- id: dinah
  title: Dinah
  aliases: ["Jacob's daughter"]
  text: >-
    Dinah was the daughter of Jacob and Leah who was violated by Shechem, a local prince. Her brothers Simeon and
    Levi pretended to agree to a marriage and then killed the men of his city. Genesis calls what was done to her
    an outrage, and records none of her own words.
  references: [Genesis 34:1-2, Genesis 34:25-26, Genesis 30:21]

- id: tamar-judahs-daughter-in-law
  title: "Tamar, Judah's daughter-in-law"
  aliases: [Tamar, Thamar, Judah and Tamar]
  text: >-
    Tamar was Judah's twice-widowed daughter-in-law, left without a future when he withheld his third son from
    her. Disguised as a prostitute, she conceived twins by Judah himself, who admitted that she was more in the
    right than he. Matthew names her among the ancestors of Jesus.
  references: [Genesis 38:25-26, Genesis 38:11, Matthew 1:3]

- id: potiphar
  title: Potiphar
  aliases: ["Potiphar's wife", "Joseph's master"]
  text: >-
    Potiphar was the captain of Pharaoh's guard who bought Joseph as a slave and put him in charge of his
    household. His wife tried repeatedly to seduce Joseph and, when refused, accused him of assault. Potiphar had
    him thrown into the royal prison.
  references: [Genesis 39:1, Genesis 39:7-9, Genesis 39:19-21]

- id: ephraim-and-manasseh
  title: Ephraim and Manasseh
  aliases: ["Joseph's sons", Ephraim, tribe of Manasseh]
  text: >-
    Ephraim and Manasseh were the sons born in Egypt to Joseph and his wife Asenath. Jacob adopted both and
    crossed his hands to give the greater blessing to Ephraim, the younger. Each founded a tribe, and the prophets
    often call the whole northern kingdom Ephraim.
  references: [Genesis 41:50-52, Genesis 48:14, Genesis 48:5]

- id: job
  title: Job
  aliases: [man of Uz, "Job's wife", patience of Job]
  text: >-
    Job was a blameless man of Uz who lost his wealth, his ten children and his health. His grieving wife told him
    to curse God, and his friends blamed him, but he kept bringing his protest to God. The Lord answered from a
    whirlwind, defended him and restored him.
  references: [Job 1:1, Job 1:20-22, Job 42:10]

- id: jobs-friends
  title: "Job's friends"
  aliases: ["Job's comforters", Eliphaz, Bildad, Zophar, Elihu]
  text: >-
    Job's three friends were Eliphaz, Bildad and Zophar, who came to comfort him and sat in silence for seven
    days. Then they argued that his suffering must be punishment for sin. A younger man, Elihu, spoke after them.
    God said that the three had spoken wrongly of him.
  references: [Job 2:11-13, Job 16:2, Job 42:7]

- id: terah
  title: Terah
  aliases: [Thara, "Abraham's father"]
  text: >-
    Terah was the father of Abraham, Nahor and Haran. He led his family out of Ur towards Canaan, but settled on
    the way at the town of Haran, where he died. Joshua later reminded Israel that this family had once served
    other gods.
  references: [Genesis 11:31-32, Genesis 11:27, Joshua 24:2]

- id: keturah
  title: Keturah
  aliases: ["Abraham's second wife"]
  text: >-
    Keturah was the wife whom Abraham took in his later years; Genesis introduces her after Sarah's death. She
    bore six sons, among them Midian, ancestor of the Midianites. Abraham gave them gifts and sent them east,
    leaving the inheritance to Isaac.
  references: [Genesis 25:1-2, Genesis 25:5-6, 1 Chronicles 1:32]

- id: bilhah-and-zilpah
  title: Bilhah and Zilpah
  aliases: [Bilhah, Zilpah, "Jacob's concubines"]
  text: >-
    Bilhah and Zilpah were the slave women whom Rachel and Leah gave to Jacob to bear children on their behalf.
    Bilhah was the mother of Dan and Naphtali, and Zilpah of Gad and Asher. Four of Israel's tribes descend from
    these women, whose wishes nobody is said to have asked.
  references: [Genesis 35:25-26, Genesis 30:3-5, Genesis 30:9-10]
