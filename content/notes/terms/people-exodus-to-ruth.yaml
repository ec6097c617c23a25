- id: moses
  title: Moses
  aliases: [who led Israel out of Egypt, baby in the basket, baby in the bulrushes, lawgiver]
  text: >-
    Moses was the prophet who led Israel out of slavery in Egypt and received God's law at Sinai. Rescued as a
    baby by Pharaoh's daughter, he was called at the burning bush. Brother of Aaron and Miriam, he guided the
    people for forty years and died at 120, within sight of Canaan.
  references: [Exodus 3:10-12, Exodus 2:10, Deuteronomy 34:10-12]

- id: aaron
  title: Aaron
  aliases: ["Moses' brother", first high priest, "Aaron's rod"]
  text: >-
    Aaron was Moses' elder brother, his spokesman before Pharaoh and Israel's first high priest. He gave way to
    the people and made the golden calf, yet God kept him in office and confirmed it by making his staff blossom.
    He died on Mount Hor, succeeded by his son Eleazar.
  references: [Exodus 4:14-16, Exodus 28:1, Exodus 32:3-4]

- id: miriam
  title: Miriam
  aliases: ["Moses' sister", "Aaron's sister"]
  text: >-
    Miriam was the sister of Moses and Aaron, a prophet who led the women in song after the Red Sea crossing. She
    is usually taken to be the girl who watched over Moses' basket. Struck with leprosy for speaking against
    Moses, she was restored after seven days.
  references: [Exodus 15:20-21, Numbers 12:13-15, Micah 6:4]

- id: jochebed
  title: Jochebed
  aliases: ["Moses' mother", "Moses' parents", Amram, "Moses' father"]
  text: >-
    Jochebed was the mother of Moses, Aaron and Miriam, and the wife of Amram the Levite. She hid Moses for three
    months from Pharaoh's order to kill Hebrew boys, then laid him in a basket among the reeds. Pharaoh's daughter
    found him and paid her to nurse him.
  references: [Exodus 2:2-3, Exodus 6:20, Hebrews 11:23]

- id: zipporah
  title: Zipporah
  aliases: ["Moses' wife", who did Moses marry]
  text: >-
    Zipporah was Moses' wife, one of seven daughters of Jethro, the priest of Midian. They met at a well after
    Moses fled Egypt, and had two sons, Gershom and Eliezer. In a puzzling night scene on the road, she averted a
    death by circumcising their son.
  references: [Exodus 2:21-22, Exodus 4:24-26, Exodus 18:2-4]

- id: jethro
  title: Jethro
  aliases: [Reuel, Raguel, "Moses' father-in-law", priest of Midian]
  text: >-
    Jethro, also called Reuel, was the priest of Midian and Moses' father-in-law. Moses kept his sheep for many
    years. Visiting after the exodus, he praised the Lord, saw Moses wearing himself out settling every dispute,
    and advised him to share the work with trustworthy people.
  references: [Exodus 18:17-19, Exodus 3:1, Exodus 18:10-11]

- id: pharaoh
  title: Pharaoh
  aliases: [king of Egypt, Pharaoh of the exodus, pharoah]
  text: >-
    Pharaoh was the title of Egypt's kings, several of whom appear in the Bible. One promoted Joseph, a later one
    enslaved Israel, and another refused to free them until ten plagues had struck. Exodus never names him;
    Rameses II is a common suggestion, but it is uncertain.
  references: [Exodus 5:1-2, Exodus 12:31, Genesis 41:41]

- id: shiphrah-and-puah
  title: Shiphrah and Puah
  aliases: [Hebrew midwives, Shiphrah, Puah]
  text: >-
    Shiphrah and Puah were the midwives who defied Pharaoh's order to kill Hebrew boys at birth. They feared God
    more than the king and let the babies live, and God gave them families of their own. Exodus preserves their
    names while leaving out Pharaoh's.
  references: [Exodus 1:15-17, Exodus 1:18-19, Exodus 1:20-21]

- id: bezalel
  title: Bezalel
  aliases: [Bezaleel, Oholiab, Aholiab, who built the tabernacle]
  text: >-
    Bezalel was the chief craftsman of the tabernacle, filled with God's Spirit to work in metal, stone and wood.
    He came from the tribe of Judah and made the ark of the covenant. With his colleague Oholiab he was also given
    the ability to teach others.
  references: [Exodus 31:2-4, Exodus 35:34-35, Exodus 37:1]

- id: nadab-and-abihu
  title: Nadab and Abihu
  aliases: ["Aaron's sons", strange fire, Nadab, Abihu]
  text: >-
    Nadab and Abihu were Aaron's two eldest sons, priests who died when they offered fire that God had not
    commanded. They had earlier been among the few to see God's glory on Sinai. Aaron met the loss in silence, and
    their brothers Eleazar and Ithamar served in their place.
  references: [Leviticus 10:1-3, Exodus 24:9-10, Numbers 3:4]

- id: korah
  title: Korah
  aliases: [Core, "Korah's rebellion", Dathan and Abiram, sons of Korah]
  text: >-
    Korah was a Levite who, with Dathan and Abiram, led 250 leaders in revolt against Moses and Aaron. The ground
    opened and swallowed the ringleaders. His sons did not die, and their descendants became temple singers whose
    name heads several psalms, including Psalms 46 and 84.
  references: [Numbers 16:1-3, Numbers 16:31-33, Numbers 26:10-11]

- id: balaam
  title: Balaam
  aliases: ["Balaam's donkey", talking donkey, Balak, "Balaam's ass"]
  text: >-
    Balaam was a foreign seer hired by Balak, king of Moab, to curse Israel. On the way his donkey saw an angel
    that he could not see, and spoke to him. He found he could only bless Israel, but later helped lure them into
    idolatry and became a byword for greed.
  references: [Numbers 22:28-30, Numbers 23:11-12, 2 Peter 2:15-16]

- id: daughters-of-zelophehad
  title: Daughters of Zelophehad
  aliases: [Zelophehad, "Zelophehad's daughters"]
  text: >-
    The daughters of Zelophehad were five sisters, Mahlah, Noah, Hoglah, Milcah and Tirzah, who asked Moses for
    their dead father's share of land because he had no sons. God said they were right, and their case changed
    Israel's law of inheritance.
  references: [Numbers 27:6-8, Numbers 27:3-4, Joshua 17:3-4]

- id: joshua
  title: Joshua
  aliases: [Jehoshua, Oshea, son of Nun, "Moses' successor"]
  text: >-
    Joshua son of Nun was Moses' assistant and successor, who led Israel across the Jordan into Canaan. One of the
    two spies who trusted God, he later took Jericho and divided the land among the tribes. He died at 110. Jesus
    is the Greek form of his name.
  references: [Joshua 1:1-2, Deuteronomy 34:9, Joshua 24:15]

- id: caleb
  title: Caleb
  aliases: [son of Jephunneh, twelve spies]
  text: >-
    Caleb was one of the twelve spies sent into Canaan, and he and Joshua alone urged Israel to trust God and go
    in. For that he outlived the wilderness generation. At eighty-five he asked for the hill country around
    Hebron, giants and all, and received it.
  references: [Numbers 13:30, Numbers 14:24, Joshua 14:10-12]

- id: rahab
  title: Rahab
  aliases: [Rachab, woman who hid the spies, scarlet cord]
  text: >-
    Rahab was a prostitute in Jericho who hid two Israelite spies and confessed faith in their God. A scarlet cord
    in her window marked her family for rescue when the city fell. Hebrews and James praise her, and Matthew lists
    her as the mother of Boaz in Jesus' ancestry.
  references: [Joshua 2:9-11, Joshua 6:25, Hebrews 11:31]

- id: achan
  title: Achan
  aliases: [Achar, sin of Achan]
  text: >-
    Achan was the Israelite who stole a cloak, silver and gold from the spoil of Jericho, which had been devoted
    to God. Israel was then defeated at Ai. Once exposed, he confessed and was put to death with his household in
    the Valley of Achor.
  references: [Joshua 7:20-21, Joshua 7:1, Joshua 7:25-26]

- id: ehud
  title: Ehud
  aliases: [left-handed judge, Eglon]
  text: >-
    Ehud was a left-handed judge from Benjamin who freed Israel from eighteen years under Moab. Bringing tribute
    to King Eglon, he gained a private audience and killed him with a hidden dagger. He then rallied the tribes,
    and the land had peace for eighty years.
  references: [Judges 3:15, Judges 3:20-21, Judges 3:30]

- id: deborah
  title: Deborah
  aliases: [female judge, woman judge, Deborah the prophetess]
  text: >-
    Deborah was a prophet and the only woman named among Israel's judges. The wife of Lapidoth, she settled
    disputes under a palm tree. She summoned Barak to fight the Canaanite general Sisera and went with him, and
    their victory song fills Judges 5.
  references: [Judges 4:4-5, Judges 4:8-9, Judges 5:7]

- id: barak
  title: Barak
  aliases: [son of Abinoam]
  text: >-
    Barak was the Israelite commander whom Deborah sent against Sisera's nine hundred iron chariots. He would go
    only if she came too, and she told him the honour would fall to a woman. He won the battle below Mount Tabor,
    and Hebrews remembers his faith.
  references: [Judges 4:8-9, Judges 4:14-15, Hebrews 11:32]

- id: jael
  title: Jael
  aliases: [Sisera, woman with the tent peg]
  text: >-
    Jael was the wife of Heber the Kenite who killed Sisera, the Canaanite general who had oppressed Israel for
    twenty years. He fled to her tent after his defeat; she gave him milk and, as he slept, drove a tent peg
    through his head. Deborah's song praises her.
  references: [Judges 4:21-22, Judges 4:17-18, Judges 5:24]

- id: gideon
  title: Gideon
  aliases: [Gedeon, Jerubbaal, "Gideon's fleece", "Gideon's three hundred"]
  text: >-
    Gideon was the judge who defeated Midian with three hundred men carrying trumpets, jars and torches. Called
    while hiding in a winepress, he twice asked for a sign with a fleece. He refused to be king, but afterwards
    made a golden object that Israel worshipped.
  references: [Judges 6:14-16, Judges 6:36-37, Judges 7:7]

- id: jephthah
  title: Jephthah
  aliases: [Jephthae, "Jephthah's daughter", "Jephthah's vow"]
  text: >-
    Jephthah was an outcast from Gilead who became a judge and defeated Ammon. He rashly vowed to sacrifice
    whatever first met him at home, and it was his only daughter. Most readers think she was killed, some that she
    lived unmarried. God never asked for the vow, and his law forbids child sacrifice.
  references: [Judges 11:30-31, Judges 11:34-35, Judges 11:1-3]

- id: samson
  title: Samson
  aliases: [strongest man, "Samson's hair", "Samson's strength", "Manoah's son"]
  text: >-
    Samson was a judge of enormous strength who fought the Philistines for twenty years. He was dedicated to God
    from birth, and his uncut hair was the sign. Betrayed by Delilah, shaved and blinded, he prayed once more and
    pulled down the temple of Dagon, dying with his enemies.
  references: [Judges 16:28-30, Judges 13:5, Judges 16:17]

- id: delilah
  title: Delilah
  aliases: ["who cut Samson's hair", Samson and Delilah, who betrayed Samson]
  text: >-
    Delilah was the woman Samson loved, who betrayed him to the Philistine rulers for silver. After three false
    answers she wore him down until he told her the secret of his strength. She lulled him to sleep and called a
    man to shave off his hair.
  references: [Judges 16:4-5, Judges 16:18-19, Judges 16:15-17]

- id: ruth
  title: Ruth
  aliases: [Ruth the Moabite, "Naomi's daughter-in-law", "Boaz's wife"]
  text: >-
    Ruth was a Moabite widow who left her homeland to stay with her mother-in-law Naomi and worship Israel's God.
    Gathering leftover barley in Bethlehem, she met and married Boaz. Their son Obed was David's grandfather,
    which makes her an ancestor of Jesus.
  references: [Ruth 1:16-17, Ruth 2:11-12, Ruth 4:13]

- id: naomi
  title: Naomi
  aliases: [Mara, "Ruth's mother-in-law", "Elimelech's wife"]
  text: >-
    Naomi was Ruth's mother-in-law, a Bethlehem woman who lost her husband Elimelech and both sons in Moab. She
    came home asking to be called Mara, meaning bitter. Through Ruth's loyalty and Boaz's kindness, her story ends
    with a grandson in her arms.
  references: [Ruth 1:20-21, Ruth 1:3-5, Ruth 4:14-16]

- id: boaz
  title: Boaz
  aliases: [Booz, "Ruth's husband", kinsman redeemer]
  text: >-
    Boaz was the Bethlehem landowner who protected Ruth in his fields and later married her. As a relative of
    Naomi's late husband he could act as redeemer, buying back the family's land and keeping its name alive. He
    was King David's great-grandfather.
  references: [Ruth 4:9-10, Ruth 2:8-9, Ruth 4:21-22]

- id: pharaohs-daughter
  title: "Pharaoh's daughter"
  aliases: [who found baby Moses, who adopted Moses]
  text: >-
    Pharaoh's daughter was the Egyptian princess who found the baby Moses in a basket by the Nile. She knew he was
    one of the Hebrew boys her father had condemned, and took pity on him anyway. She hired his own mother as
    nurse, named him and raised him as her son.
  references: [Exodus 2:5-6, Exodus 2:9-10, Acts 7:21]

- id: eleazar-the-priest
  title: Eleazar the priest
  aliases: [Eleazar, "Aaron's successor"]
  text: >-
    Eleazar was Aaron's third son, who succeeded him as high priest when Moses dressed him in his father's robes
    on Mount Hor. He took part in commissioning Joshua and helped him divide Canaan among the tribes. His son
    Phinehas followed him in office.
  references: [Numbers 20:28, Numbers 27:21-22, Joshua 14:1]

- id: othniel
  title: Othniel
  aliases: [first judge of Israel]
  text: >-
    Othniel was the first of Israel's judges, a close relative of Caleb. He won Caleb's daughter Achsah in
    marriage by capturing the town of Debir. When Israel cried out under a foreign king, God's Spirit came on him
    to free them, and forty years of peace followed.
  references: [Judges 3:9-11, Judges 1:12-13, Judges 1:14-15]

- id: abimelech-son-of-gideon
  title: "Abimelech, son of Gideon"
  aliases: [Abimelech, "Jotham's parable"]
  text: >-
    Abimelech was a son of Gideon who murdered his brothers to make himself king at Shechem. The one survivor,
    Jotham, compared him to a bramble ruling the trees. After three years a woman dropped a millstone on his head.
    Kings of Gerar in Genesis bear the same name.
  references: [Judges 9:5-6, Judges 9:53-54, Judges 9:14-15]

- id: orpah
  title: Orpah
  aliases: ["Ruth's sister-in-law"]
  text: >-
    Orpah was Naomi's other Moabite daughter-in-law, widowed like Ruth. She set out with them for Bethlehem, but
    at Naomi's urging kissed her goodbye in tears and went home. The story does not blame her, and Naomi blesses
    both women for their kindness.
  references: [Ruth 1:14-15, Ruth 1:4, Ruth 1:8-9]
