book: Joshua
introduction: >-
  Joshua tells how Israel entered the land that God had promised to Abraham. Under Moses' successor the
  people cross the Jordan, take Jericho and fight in the south and north; the second half shares the
  land among the tribes and ends with a call to serve the Lord. Its theme is that God keeps his word.
  Rahab, a Canaanite who trusts him, is saved, while Achan, an Israelite who defies him, is judged. The
  destruction of whole cities troubles many readers. Christians variously stress a unique act of
  judgement, the sweeping language of ancient war reports, or a spiritual reading; it gives no licence
  for violence today. The book names no author. Jewish tradition credits Joshua, many scholars date it
  much later, and archaeologists debate how the settlement happened.
references: [Joshua 1:9, Joshua 24:15, Joshua 21:45]
chapters:
  - chapter: 1
    summary: >-
      After Moses dies, God tells Joshua to lead Israel over the Jordan, to be strong and courageous and to
      meditate on the law day and night. The eastern tribes promise to fight beside the rest.
    sections:
      - { verse: 1, title: Be strong and courageous, aliases: [God commissions Joshua] }
      - { verse: 10, title: Preparing to cross }
  - chapter: 2
    summary: >-
      Two spies enter Jericho, where Rahab, a prostitute, hides them under flax on her roof and declares
      her faith in their God. They promise to spare her family if she ties a scarlet cord in her window.
    sections:
      - { verse: 1, title: Rahab hides the spies }
      - { verse: 15, title: The scarlet cord }
  - chapter: 3
    summary: >-
      The priests carry the ark of the covenant into the flooded Jordan. As their feet touch the water the
      river stops, and all Israel crosses on dry ground.
    sections:
      - { verse: 1, title: Follow the ark }
      - { verse: 14, title: Crossing the Jordan }
  - chapter: 4
    summary: >-
      Twelve men each carry a stone from the riverbed, and Joshua sets them up at Gilgal. When children ask
      what they mean, parents are to tell how God dried up the Jordan.
    sections:
      - { verse: 1, title: The twelve memorial stones }
      - { verse: 15, title: The river returns }
      - { verse: 19, title: 'What do these stones mean?' }
  - chapter: 5
    summary: >-
      The men born in the wilderness are circumcised at Gilgal, Israel keeps Passover and the manna stops.
      Near Jericho, Joshua meets the commander of the Lord's army and takes off his sandals.
    sections:
      - { verse: 1, title: Circumcision at Gilgal }
      - { verse: 10, title: The manna stops }
      - { verse: 13, title: The commander of the Lord's army }
  - chapter: 6
    summary: >-
      Israel marches round Jericho once a day for six days and seven times on the seventh. The priests blow
      trumpets, the people shout and the walls fall down. The city is destroyed, and only Rahab and her
      family are spared.
    sections:
      - { verse: 1, title: The battle of Jericho, aliases: [marching round Jericho] }
      - { verse: 15, title: The walls of Jericho fall }
      - { verse: 22, title: Rahab is rescued }
  - chapter: 7
    summary: >-
      Israel is routed at Ai because Achan has taken a robe, silver and gold from Jericho and buried them
      in his tent. He is found out, confesses, and is stoned with his household in the Valley of Achor.
    sections:
      - { verse: 1, title: Defeat at Ai }
      - { verse: 10, title: The sin of Achan }
  - chapter: 8
    summary: >-
      Joshua lures the men of Ai out by pretending to flee, and an ambush burns the city. He then builds an
      altar on Mount Ebal and reads the whole law to the people.
    sections:
      - { verse: 1, title: The ambush at Ai }
      - { verse: 18, title: Ai is burned }
      - { verse: 30, title: The law is read at Mount Ebal }
  - chapter: 9
    summary: >-
      The Gibeonites pose as distant travellers, with worn sandals and mouldy bread, and Israel makes a
      treaty without asking God. The leaders keep their oath but make them woodcutters and water carriers.
    sections:
      - { verse: 1, title: The Gibeonites' trick }
      - { verse: 16, title: The oath stands }
  - chapter: 10
    summary: >-
      Five Amorite kings attack Gibeon, and Joshua marches all night to save it. God sends hailstones, and
      at Joshua's prayer the sun stands still. The kings are caught in a cave and executed, and the
      southern cities fall.
    sections:
      - { verse: 1, title: The rescue of Gibeon }
      - { verse: 12, title: The sun stands still, aliases: [Joshua's long day] }
      - { verse: 16, title: Five kings in a cave }
      - { verse: 28, title: The southern campaign }
  - chapter: 11
    summary: >-
      Jabin of Hazor gathers the northern kings and their chariots, and Joshua defeats them at the waters
      of Merom and burns Hazor. After long fighting, including against the giant Anakim, the land has rest
      from war.
    sections:
      - { verse: 1, title: The battle of Merom }
      - { verse: 16, title: Rest from war }
  - chapter: 12
    summary: >-
      A list records the two kings defeated under Moses east of the Jordan, Sihon and Og. Thirty-one more
      fell to Joshua in the west.
    sections:
      - { verse: 1, title: Kings Moses defeated }
      - { verse: 7, title: Joshua's thirty-one kings }
  - chapter: 13
    summary: >-
      Joshua is old and much land remains untaken, but God tells him to divide it. The territories of
      Reuben, Gad and half of Manasseh are described, while Levi's inheritance is the Lord himself.
    sections:
      - { verse: 1, title: Much land remains }
      - { verse: 8, title: The eastern territories }
  - chapter: 14
    summary: >-
      Eleazar and Joshua begin sharing out Canaan by lot. Caleb, still strong at eighty-five, asks for the
      hill country where the giants live and is given Hebron.
    sections:
      - { verse: 1, title: Sharing out Canaan }
      - { verse: 6, title: Caleb claims Hebron, aliases: [give me this mountain] }
  - chapter: 15
    summary: >-
      Judah's borders and towns are listed, though the Jebusites still hold Jerusalem. Caleb's daughter
      Achsah marries Othniel and asks her father for springs of water.
    sections:
      - { verse: 1, title: Judah's borders }
      - { verse: 13, title: Achsah asks for springs }
      - { verse: 20, title: Judah's towns }
  - chapter: 16
    summary: >-
      Joseph's descendants receive the central hill country, and Ephraim's borders are traced. The
      Canaanites of Gezer remain as forced labourers.
    sections:
      - { verse: 1, title: Land for Joseph's sons }
      - { verse: 5, title: Ephraim's borders }
  - chapter: 17
    summary: >-
      Manasseh receives its western land, and Zelophehad's daughters claim their promised share. When
      Joseph's tribes complain of too little room, Joshua tells them to clear the forest.
    sections:
      - { verse: 1, title: Manasseh's share }
      - { verse: 14, title: Clear the forest }
  - chapter: 18
    summary: >-
      The tabernacle is set up at Shiloh, and Joshua sends surveyors to map the land for seven remaining
      tribes. The first lot falls to Benjamin.
    sections:
      - { verse: 1, title: The survey from Shiloh }
      - { verse: 11, title: Benjamin's share }
  - chapter: 19
    summary: >-
      Land goes to Simeon, Zebulun, Issachar, Asher, Naphtali and Dan. Joshua takes his own town, Timnath
      Serah, last of all.
    sections:
      - { verse: 1, title: Simeon's share }
      - { verse: 10, title: Zebulun and Issachar }
      - { verse: 24, title: Asher and Naphtali }
      - { verse: 40, title: Dan's share }
      - { verse: 49, title: A town for Joshua }
  - chapter: 20
    summary: >-
      Six cities of refuge are set apart for anyone who kills by accident. They are Kedesh, Shechem and
      Hebron in the west, and Bezer, Ramoth and Golan in the east.
    sections:
      - { verse: 1, title: How refuge works }
      - { verse: 7, title: The six cities of refuge }
  - chapter: 21
    summary: >-
      The Levites receive forty-eight towns with pasture, scattered among the tribes. Every good promise
      that the Lord made to Israel has come true.
    sections:
      - { verse: 1, title: The forty-eight Levite towns }
      - { verse: 43, title: Not one promise failed }
  - chapter: 22
    summary: >-
      The eastern tribes go home and build a large altar by the Jordan, and the others prepare for war.
      Phinehas learns that it is only a witness that they share the same God, and peace is kept.
    sections:
      - { verse: 1, title: The eastern tribes go home }
      - { verse: 10, title: A suspicious altar }
      - { verse: 21, title: The altar of witness }
  - chapter: 23
    summary: >-
      In old age Joshua reminds Israel's leaders that God has fought for them. He urges them to hold fast
      to the Lord and warns that other gods will cost them the land.
    sections:
      - { verse: 1, title: Joshua's farewell }
      - { verse: 14, title: Promises and warnings both hold }
  - chapter: 24
    summary: >-
      At Shechem Joshua retells Israel's story and tells the people to choose whom they will serve,
      declaring that he and his house will serve the Lord. They renew the covenant. Joshua dies at 110, and
      Joseph's bones are buried.
    sections:
      - { verse: 1, title: The story so far }
      - { verse: 14, title: Choose this day, aliases: [as for me and my house] }
      - { verse: 25, title: The covenant at Shechem }
      - { verse: 29, title: Joshua dies }
