book: 1 Chronicles
introduction: >-
  First Chronicles retells Israel's story for people who had come home from exile and wondered whether
  they still belonged to it. Nine chapters of family lists connect them all the way back to Adam. The
  rest covers the reign of David, often word for word with Samuel but with a different interest: it
  passes over Bathsheba and Absalom's revolt and dwells on the ark, the musicians and the preparations
  for the temple. A small community without a king could still worship as David had taught them. First
  and Second Chronicles were one book. Jewish tradition credits Ezra; most scholars speak of an unknown
  Chronicler writing in the fifth or fourth century BC. New readers may like to start at chapter 10.
references: [1 Chronicles 29:11, 1 Chronicles 16:34, 1 Chronicles 28:9]
chapters:
  - chapter: 1
    summary: >-
      A list of names runs from Adam to Noah and through the nations to Abraham. It follows the families of
      Ishmael, Keturah and Esau and ends with the rulers of Edom.
    sections:
      - { verse: 1, title: From Adam to Noah's sons }
      - { verse: 24, title: Abraham and his children }
      - { verse: 35, title: Esau and Edom }
  - chapter: 2
    summary: >-
      Israel's twelve sons are named, and the record turns first to Judah. His line passes through Perez,
      Boaz and Jesse to David, with side branches for Caleb and Jerahmeel.
    sections:
      - { verse: 1, title: From Judah to David }
      - { verse: 18, title: Hezron's other descendants }
      - { verse: 42, title: Caleb's clans }
  - chapter: 3
    summary: >-
      David's children born in Hebron and Jerusalem are listed, then the kings of Judah from Solomon
      onwards. The royal family continues after the exile through Zerubbabel.
    sections:
      - { verse: 1, title: David's children }
      - { verse: 10, title: The kings from Solomon }
      - { verse: 17, title: The royal family after the exile }
  - chapter: 4
    summary: >-
      Among Judah's clans is Jabez, named for pain, who asks God to bless him, enlarge his territory and
      keep him from harm, and is answered. Simeon's families and their search for pasture follow.
    sections:
      - { verse: 1, title: More families of Judah }
      - { verse: 9, title: The prayer of Jabez }
      - { verse: 11, title: 'Craftsmen, weavers and potters' }
      - { verse: 24, title: Simeon's families }
  - chapter: 5
    summary: >-
      Reuben lost the firstborn's rights to Joseph's sons. His tribe, Gad and half of Manasseh win a war by
      trusting God, but later turn to idols and are deported by Assyria.
    sections:
      - { verse: 1, title: Reuben's families }
      - { verse: 11, title: Gad's families }
      - { verse: 18, title: War with the Hagrites }
      - { verse: 23, title: Eastern Manasseh and the exile }
  - chapter: 6
    summary: >-
      Levi's line is traced through Aaron and the high priests down to the exile. The chapter gives the
      ancestry of David's musicians Heman, Asaph and Ethan and lists the Levites' towns.
    sections:
      - { verse: 1, title: The line of high priests }
      - { verse: 16, title: Levi's three clans }
      - { verse: 31, title: David's singers }
      - { verse: 49, title: Aaron's descendants }
      - { verse: 54, title: Where the Levites lived }
  - chapter: 7
    summary: >-
      Families and fighting men are recorded for Issachar, Benjamin, Naphtali, Manasseh, Ephraim and Asher.
      Ephraim's line includes Sheerah, a woman who built three towns, and Joshua.
    sections:
      - { verse: 1, title: Issachar's families }
      - { verse: 6, title: Benjamin and Naphtali }
      - { verse: 14, title: Manasseh's families }
      - { verse: 20, title: Ephraim's grief and descendants }
      - { verse: 30, title: Asher's families }
  - chapter: 8
    summary: >-
      A fuller record of Benjamin names clans living in Geba, Jerusalem and Gibeon. It leads to King Saul
      and the descendants of Jonathan.
    sections:
      - { verse: 1, title: The clans of Benjamin }
      - { verse: 29, title: Saul's family tree }
  - chapter: 9
    summary: >-
      The first people to resettle Jerusalem after the exile are listed, with the duties of the
      gatekeepers, bakers and singers. Saul's family tree is repeated to introduce his story.
    sections:
      - { verse: 1, title: Back in Jerusalem }
      - { verse: 17, title: Keepers of the gates }
      - { verse: 35, title: Saul's family again }
  - chapter: 10
    summary: >-
      Saul and his sons die fighting the Philistines on Mount Gilboa, and men of Jabesh Gilead bury them.
      The writer explains that Saul was unfaithful and consulted a medium, so God gave the kingdom to
      David.
    sections:
      - { verse: 1, title: Saul falls at Gilboa }
      - { verse: 13, title: Why Saul died }
  - chapter: 11
    summary: >-
      All Israel anoints David at Hebron, and Joab leads the capture of Jerusalem. David's mighty men are
      honoured, among them three who risked their lives to bring him water from Bethlehem.
    sections:
      - { verse: 1, title: Crowned at Hebron }
      - { verse: 4, title: Jebus becomes David's city }
      - { verse: 10, title: The mighty men and their exploits }
      - { verse: 26, title: The roll of warriors }
  - chapter: 12
    summary: >-
      Warriors join David while he is still hiding from Saul, some from Saul's own tribe. Troops from every
      tribe, including men of Issachar who understand the times, come to Hebron to crown him and feast for
      three days.
    sections:
      - { verse: 1, title: Help comes to Ziklag }
      - { verse: 23, title: The tribes gather at Hebron, aliases: [the sons of Issachar] }
      - { verse: 38, title: A three-day feast }
  - chapter: 13
    summary: >-
      David and the people set out to fetch the ark from Kiriath Jearim on a new cart. Uzzah dies when he
      steadies it, and it stays three months with Obed-Edom, whose household is blessed.
    sections:
      - { verse: 1, title: Fetching the ark }
      - { verse: 9, title: Uzzah and Obed-Edom }
  - chapter: 14
    summary: >-
      Hiram of Tyre helps build David's palace, and more children are born to him. Twice David asks God
      before fighting the Philistines, and the second time his signal is a sound of marching in the
      treetops.
    sections:
      - { verse: 1, title: David's palace and family }
      - { verse: 8, title: Marching in the treetops }
  - chapter: 15
    summary: >-
      This time David has the Levites carry the ark on poles, as Moses commanded. It enters Jerusalem with
      singers, harps and trumpets, while Michal watches his dancing with contempt.
    sections:
      - { verse: 1, title: Carrying the ark the right way }
      - { verse: 16, title: The musicians take their places }
      - { verse: 25, title: The procession into Jerusalem }
  - chapter: 16
    summary: >-
      David places the ark in a tent, feeds the crowd and appoints Asaph to lead the praise. Their song,
      found also in Psalms 105, 96 and 106, calls the whole earth to thank the Lord because his love lasts
      for ever.
    sections:
      - { verse: 1, title: A tent for the ark }
      - { verse: 7, title: David's song of thanks }
      - { verse: 37, title: Daily worship }
  - chapter: 17
    summary: >-
      Through Nathan, God tells David that his son will be the one to build the temple and that his throne
      will stand for ever. David wonders aloud why he has been given so much.
    sections:
      - { verse: 1, title: God will build David a house }
      - { verse: 16, title: David's grateful prayer }
  - chapter: 18
    summary: >-
      David subdues the Philistines, Moabites, Syrians and Edomites, and captures the bronze that Solomon
      will use in the temple. His commanders, priests and secretaries are listed.
    sections:
      - { verse: 1, title: Victory on every side }
      - { verse: 14, title: The king's officers }
  - chapter: 19
    summary: >-
      The Ammonites shame the men David sends with condolences and hire Syrian chariots. Joab and Abishai
      agree to help each other on two fronts and win, and David finishes the Syrian war.
    sections:
      - { verse: 1, title: Condolences insulted }
      - { verse: 6, title: A battle on two fronts }
      - { verse: 16, title: The Syrians make peace }
  - chapter: 20
    summary: >-
      Joab captures Rabbah, and David takes its king's crown. Three Philistine giants are killed, including
      Lahmi, the brother of Goliath.
    sections:
      - { verse: 1, title: The crown of Rabbah }
      - { verse: 4, title: Goliath's brother and other giants }
  - chapter: 21
    summary: >-
      Satan incites David to count Israel, and a plague follows. David sees the angel with drawn sword over
      Jerusalem, pays full price for Ornan's threshing floor and builds an altar, where God answers with
      fire.
    sections:
      - { verse: 1, title: Satan and the census }
      - { verse: 9, title: The angel over Jerusalem }
      - { verse: 18, title: Ornan's threshing floor }
  - chapter: 22
    summary: >-
      David stockpiles stone, metal and cedar for the temple. He tells Solomon that God would not let him
      build it because he had shed so much blood, and urges the leaders to help his son.
    sections:
      - { verse: 1, title: Materials for the temple }
      - { verse: 6, title: Why David could not build it }
      - { verse: 17, title: A charge to the leaders }
  - chapter: 23
    summary: >-
      The aged David makes Solomon king and organises 38,000 Levites. No longer needed to carry the
      tabernacle, they will assist in the temple and praise God morning and evening.
    sections:
      - { verse: 1, title: Counting the Levites }
      - { verse: 7, title: The Levite households }
      - { verse: 24, title: New duties }
  - chapter: 24
    summary: >-
      Aaron's descendants are divided by lot into twenty-four groups to take turns in the temple; the
      eighth is Abijah's. The remaining Levites draw lots in the same way.
    sections:
      - { verse: 1, title: The twenty-four priestly divisions }
      - { verse: 20, title: The remaining Levites }
  - chapter: 25
    summary: >-
      The families of Asaph, Heman and Jeduthun are set apart to prophesy with harps, lyres and cymbals.
      The 288 trained musicians, teachers and pupils alike, draw lots for their turns.
    sections:
      - { verse: 1, title: The temple musicians }
      - { verse: 8, title: Twenty-four turns }
  - chapter: 26
    summary: >-
      Gatekeepers are assigned by lot to each side of the temple. Other Levites guard the treasuries or
      serve as officials and judges across the country.
    sections:
      - { verse: 1, title: The gatekeepers' posts }
      - { verse: 20, title: The treasurers }
      - { verse: 29, title: Officials and judges }
  - chapter: 27
    summary: >-
      Twelve army divisions of 24,000 men each serve for one month a year. The tribal leaders are named,
      along with the managers of David's farms and herds and his advisers.
    sections:
      - { verse: 1, title: A division for each month }
      - { verse: 16, title: The tribal chiefs }
      - { verse: 25, title: Stewards and advisers }
  - chapter: 28
    summary: >-
      Before all the leaders David tells Solomon to know God and serve him wholeheartedly, since God
      searches every heart. He hands over the plans for the temple and tells him to be strong and do the
      work.
    sections:
      - { verse: 1, title: David addresses the leaders }
      - { verse: 9, title: Know the God of your father }
      - { verse: 11, title: The temple plans }
      - { verse: 20, title: Be strong and do it }
  - chapter: 29
    summary: >-
      David gives his own fortune for the temple, and the leaders give gladly too. He prays that everything
      comes from God and that they have only returned what is his. Solomon is enthroned, and David dies in
      old age.
    sections:
      - { verse: 1, title: Giving for the temple }
      - { verse: 10, title: David's prayer of praise, aliases: [all things come from you] }
      - { verse: 21, title: Solomon is enthroned }
      - { verse: 26, title: The end of David's reign }
