book: Numbers
introduction: >-
  Numbers is the story of Israel's forty years in the wilderness between Mount Sinai and the promised
  land. Its English name comes from two censuses, one of the generation that left Egypt and one of
  their children. In between, the people refuse to enter Canaan, complain about food and water, and
  turn on their leaders, and even Moses fails. God judges them and still goes on feeding and guiding
  them; a prophet hired to curse them can only bless. Laws and lists alternate with the stories.
  Tradition credits Moses, while many scholars see older accounts joined by later priestly editors, and
  the very large census figures are understood in several ways. The New Testament looks back to this
  journey as both a warning and an encouragement.
references: [Numbers 6:24-26, Numbers 14:18, Numbers 23:19]
chapters:
  - chapter: 1
    summary: >-
      In the Sinai desert Moses and Aaron count the men aged twenty and over who can fight, 603,550 in all.
      The Levites are left out because they look after the tabernacle.
    sections:
      - { verse: 1, title: The first census }
      - { verse: 20, title: The count by tribes }
      - { verse: 47, title: The Levites are exempt }
  - chapter: 2
    summary: >-
      The twelve tribes camp under their banners, three on each side of the tabernacle. Judah leads on the
      east, with Reuben on the south, Ephraim on the west and Dan on the north.
    sections:
      - { verse: 1, title: The layout of the camp }
      - { verse: 10, title: South side and centre }
      - { verse: 18, title: West and north sides }
  - chapter: 3
    summary: >-
      The Levites are given to Aaron as helpers in place of Israel's firstborn sons. The clans of Gershon,
      Kohath and Merari are counted and given their duties and camping places.
    sections:
      - { verse: 1, title: Aaron's sons and the Levites }
      - { verse: 14, title: Three Levite clans }
      - { verse: 40, title: In place of the firstborn }
  - chapter: 4
    summary: >-
      Levites aged thirty to fifty are assigned to move the tabernacle. The Kohathites carry the holy
      objects once priests have covered them, the Gershonites the curtains and the Merarites the frames.
    sections:
      - { verse: 1, title: What Kohath carries }
      - { verse: 21, title: What Gershon carries }
      - { verse: 29, title: What Merari carries }
      - { verse: 34, title: The workers are counted }
  - chapter: 5
    summary: >-
      Unclean people are sent outside the camp, and wrongdoers must confess and repay. A wife suspected of
      adultery by a jealous husband drinks bitter water before the priest, leaving the verdict to God.
    sections:
      - { verse: 1, title: A clean camp }
      - { verse: 5, title: Confession and repayment }
      - { verse: 11, title: The test of bitter water, aliases: [the law of jealousy] }
  - chapter: 6
    summary: >-
      A man or woman who takes the Nazirite vow avoids wine, haircuts and dead bodies. God gives Aaron the
      words for blessing Israel, asking that the Lord keep them, shine his face on them and give them
      peace.
    sections:
      - { verse: 1, title: The Nazirite vow }
      - { verse: 22, title: The priestly blessing, aliases: [the Aaronic blessing, the Lord bless you and keep you] }
  - chapter: 7
    summary: >-
      The tribal leaders give carts and oxen for the tabernacle, then bring identical gifts on twelve days
      to dedicate the altar. Moses hears God's voice from between the cherubim.
    sections:
      - { verse: 1, title: Carts and oxen }
      - { verse: 10, title: Twelve days of gifts }
      - { verse: 84, title: The totals and the voice }
  - chapter: 8
    summary: >-
      Aaron sets up the seven lamps. The Levites are washed, shaved and presented to God, to serve from the
      age of twenty-five until they retire at fifty.
    sections:
      - { verse: 1, title: Lighting the lamps }
      - { verse: 5, title: The Levites are dedicated }
      - { verse: 23, title: Retirement at fifty }
  - chapter: 9
    summary: >-
      Israel keeps Passover at Sinai, and those who are unclean or travelling may keep it a month later.
      The people move whenever the cloud lifts from the tabernacle and camp wherever it settles.
    sections:
      - { verse: 1, title: Passover at Sinai }
      - { verse: 15, title: Following the cloud }
  - chapter: 10
    summary: >-
      Two silver trumpets are made to signal to the camp. Israel sets out from Sinai with the ark going
      ahead, and Moses asks his relative Hobab to be their guide.
    sections:
      - { verse: 1, title: Two silver trumpets }
      - { verse: 11, title: Setting out from Sinai }
      - { verse: 29, title: Hobab and the ark }
  - chapter: 11
    summary: >-
      Tired of manna, the people crave Egypt's fish, cucumbers and garlic, and Moses is so worn down that
      he asks to die. God puts his Spirit on seventy elders to share the load, and Eldad and Medad prophesy
      in the camp. Quail arrive in heaps, followed by a plague.
    sections:
      - { verse: 1, title: Fire at Taberah }
      - { verse: 4, title: Craving meat }
      - { verse: 16, title: The seventy elders }
      - { verse: 26, title: Eldad and Medad }
      - { verse: 31, title: Quail and plague }
  - chapter: 12
    summary: >-
      Miriam and Aaron criticise Moses over his Cushite wife and challenge his authority. God defends him,
      the humblest of men, and Miriam is struck with leprosy. Moses prays for her, and the camp waits seven
      days for her return.
    sections:
      - { verse: 1, title: Miriam and Aaron speak against Moses }
      - { verse: 10, title: Miriam's leprosy }
  - chapter: 13
    summary: >-
      Twelve spies explore Canaan for forty days and bring back a cluster of grapes that takes two men to
      carry. Caleb urges going in at once, but others report giants who made them feel like grasshoppers.
    sections:
      - { verse: 1, title: The twelve spies }
      - { verse: 21, title: The grapes of Eshcol }
      - { verse: 26, title: Giants in the land }
  - chapter: 14
    summary: >-
      The people refuse to enter Canaan despite the pleas of Joshua and Caleb. God pardons them at Moses'
      request but sentences them to wander forty years, until that generation has died. They attack anyway
      and are beaten.
    sections:
      - { verse: 1, title: Israel refuses to go in, aliases: [Joshua and Caleb] }
      - { verse: 11, title: Moses asks for pardon }
      - { verse: 26, title: Forty years in the wilderness }
      - { verse: 39, title: Defeat at Hormah }
  - chapter: 15
    summary: >-
      God gives rules for offerings in the promised land and for unintentional and defiant sins. A man is
      stoned for gathering wood on the Sabbath. Israelites are to wear tassels with a blue cord as a
      reminder of the commandments.
    sections:
      - { verse: 1, title: Offerings in the land }
      - { verse: 22, title: Mistakes and defiance }
      - { verse: 32, title: The man who gathered sticks }
      - { verse: 37, title: Tassels, aliases: [tzitzit, fringes] }
  - chapter: 16
    summary: >-
      Korah, Dathan and Abiram lead a revolt against Moses and Aaron. The ground opens and swallows the
      rebels, and fire kills 250 men offering incense. When a plague follows, Aaron stands between the dead
      and the living until it stops.
    sections:
      - { verse: 1, title: Korah's rebellion }
      - { verse: 23, title: The earth swallows the rebels }
      - { verse: 36, title: The bronze censers }
      - { verse: 41, title: Aaron stops the plague }
  - chapter: 17
    summary: >-
      Twelve staffs, one for each tribe, are left overnight in the tabernacle. Aaron's buds, blossoms and
      bears almonds, showing that God has chosen him as priest.
    sections:
      - { verse: 1, title: Twelve staffs }
      - { verse: 8, title: Aaron's rod that budded }
  - chapter: 18
    summary: >-
      Priests and Levites are responsible for the sanctuary and receive no land, because God is their
      inheritance. The priests live on the offerings and the Levites on the tithes, from which they give a
      tenth in turn.
    sections:
      - { verse: 1, title: Guarding the sanctuary }
      - { verse: 8, title: What the priests receive }
      - { verse: 21, title: Tithes for the Levites }
  - chapter: 19
    summary: >-
      A red heifer is burned outside the camp and its ashes are kept to mix with water. This is sprinkled
      on anyone who has touched a dead body, to make them clean.
    sections:
      - { verse: 1, title: The red heifer }
      - { verse: 11, title: Cleansing after a death }
  - chapter: 20
    summary: >-
      Miriam dies at Kadesh. Told to speak to a rock for water, Moses strikes it twice, and God says that
      he will not lead the people into the promised land. Edom refuses them passage, and Aaron dies on
      Mount Hor.
    sections:
      - { verse: 1, title: Miriam dies }
      - { verse: 2, title: Moses strikes the rock, aliases: [the waters of Meribah] }
      - { verse: 14, title: Edom bars the way }
      - { verse: 22, title: Aaron dies }
  - chapter: 21
    summary: >-
      Venomous snakes bite the complaining people, and Moses lifts a bronze snake on a pole so that anyone
      who looks at it lives. Israel travels on towards Moab and defeats the kings Sihon and Og.
    sections:
      - { verse: 1, title: Victory over Arad }
      - { verse: 4, title: The bronze serpent, aliases: [the snake on a pole, the brazen serpent] }
      - { verse: 10, title: The song of the well }
      - { verse: 21, title: Sihon and Og }
  - chapter: 22
    summary: >-
      Balak, king of Moab, hires the seer Balaam to curse Israel. On the road Balaam's donkey sees an angel
      with a sword, and speaks when he beats her. He may go on, but must say only what God tells him.
    sections:
      - { verse: 1, title: Balak sends for Balaam }
      - { verse: 21, title: Balaam's donkey, aliases: [the talking donkey] }
      - { verse: 36, title: Balaam meets Balak }
  - chapter: 23
    summary: >-
      Balak builds seven altars at one viewpoint after another, but twice Balaam blesses Israel instead of
      cursing. God, he says, does not lie or change his mind as people do.
    sections:
      - { verse: 1, title: Balaam's first blessing }
      - { verse: 13, title: Balaam's second blessing }
      - { verse: 27, title: Balak tries again }
  - chapter: 24
    summary: >-
      The Spirit of God comes on Balaam and he blesses Israel a third time, to Balak's fury. He foresees a
      star and a sceptre rising out of Jacob, and the fall of neighbouring nations.
    sections:
      - { verse: 1, title: Balaam's third blessing }
      - { verse: 10, title: Balak's anger }
      - { verse: 15, title: A star out of Jacob }
  - chapter: 25
    summary: >-
      Israelite men sleep with Moabite women and worship Baal of Peor, and a plague kills 24,000. It stops
      when the priest Phinehas spears Zimri and the Midianite woman Cozbi. God promises his family a
      lasting priesthood.
    sections:
      - { verse: 1, title: Baal of Peor }
      - { verse: 6, title: The zeal of Phinehas }
  - chapter: 26
    summary: >-
      A second census on the plains of Moab counts 601,730 men, as the basis for sharing out the land. Of
      those counted by Moses at Sinai, only Caleb and Joshua remain.
    sections:
      - { verse: 1, title: The second census }
      - { verse: 52, title: Land by lot }
      - { verse: 57, title: The Levites' count }
      - { verse: 63, title: Only Caleb and Joshua }
  - chapter: 27
    summary: >-
      The five daughters of Zelophehad ask to inherit their father's land, and God says they are right.
      Told that he will soon die, Moses lays hands on Joshua as his successor.
    sections:
      - { verse: 1, title: The daughters of Zelophehad }
      - { verse: 12, title: Joshua is chosen to follow Moses }
  - chapter: 28
    summary: >-
      God lists the offerings for every morning and evening, every Sabbath and every new moon. Those for
      Passover and the Feast of Weeks follow.
    sections:
      - { verse: 1, title: Each day }
      - { verse: 9, title: Sabbaths and new moons }
      - { verse: 16, title: At Passover }
      - { verse: 26, title: At the Feast of Weeks }
  - chapter: 29
    summary: >-
      Offerings are listed for the festivals of the seventh month: Trumpets, the Day of Atonement and
      Tabernacles. Seventy bulls are offered across the seven days of Tabernacles.
    sections:
      - { verse: 1, title: At the Feast of Trumpets }
      - { verse: 7, title: On the Day of Atonement }
      - { verse: 12, title: At the Feast of Tabernacles }
  - chapter: 30
    summary: >-
      A man who makes a vow to God must keep his word. A father or husband may cancel a woman's vow only on
      the day he hears of it, and the vows of widows and divorced women stand.
    sections:
      - { verse: 1, title: Keeping a vow }
      - { verse: 3, title: Women's vows }
  - chapter: 31
    summary: >-
      Israel attacks Midian in vengeance for Peor, killing five kings and Balaam. Moses orders the captive
      boys and the women who are not virgins killed too, in one of the Bible's hardest passages. The
      soldiers are purified and the plunder is divided.
    sections:
      - { verse: 1, title: War against Midian }
      - { verse: 13, title: The captives }
      - { verse: 25, title: Sharing the plunder }
      - { verse: 48, title: The officers' gift }
  - chapter: 32
    summary: >-
      Reuben and Gad ask to settle in the grazing land east of the Jordan. Moses agrees once they promise
      to fight alongside the other tribes, warning that otherwise their sin will find them out. Half of
      Manasseh settles there too.
    sections:
      - { verse: 1, title: Reuben and Gad ask to stay }
      - { verse: 16, title: A promise to fight }
      - { verse: 33, title: Towns east of the Jordan }
  - chapter: 33
    summary: >-
      Moses records each camp on the journey from Rameses in Egypt to the plains of Moab. God tells Israel
      to drive out the Canaanites and destroy their idols.
    sections:
      - { verse: 1, title: The route from Egypt }
      - { verse: 50, title: Orders for Canaan }
  - chapter: 34
    summary: >-
      God marks out the borders of the promised land on all four sides. Eleazar, Joshua and a leader from
      each tribe settling there are to divide it.
    sections:
      - { verse: 1, title: The borders of the promised land }
      - { verse: 16, title: The men who will divide it }
  - chapter: 35
    summary: >-
      The Levites receive forty-eight towns. Six are cities of refuge, where someone who kills by accident
      is safe from the avenger. Murder requires more than one witness and cannot be settled with money.
    sections:
      - { verse: 1, title: The Levites' towns }
      - { verse: 9, title: The cities of refuge }
      - { verse: 16, title: Murder and manslaughter }
  - chapter: 36
    summary: >-
      Leaders of Manasseh worry that land inherited by women will pass to other tribes. Moses rules that
      such women must marry within their tribe, and Zelophehad's daughters marry their cousins.
    sections:
      - { verse: 1, title: Keeping land in the tribe }
      - { verse: 10, title: Zelophehad's daughters marry }
