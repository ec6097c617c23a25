book: Judges
introduction: >-
  Judges covers the lawless generations between Joshua and Israel's first king. A pattern repeats: the
  people turn to other gods, enemies oppress them, they cry out, and God sends a rescuer. These judges
  are mostly war leaders, among them Deborah, Gideon, Jephthah and Samson, and as the book goes on they
  grow more flawed. The closing chapters show a society in collapse, with women suffering the worst of
  it, while everyone does what seems right to them. Much is reported here that is never approved. The
  events are usually placed in the centuries before about 1050 BC. The author is unnamed: Jewish
  tradition suggests Samuel, and most scholars think old tribal stories were collected under the kings
  or in the exile. God's pity keeps outlasting his people's loyalty.
references: [Judges 21:25, Judges 2:16-18, Judges 6:12]
chapters:
  - chapter: 1
    summary: >-
      After Joshua's death Judah leads the fight against the Canaanites, and Othniel wins Caleb's daughter
      Achsah. Joseph's tribes take Bethel, but one tribe after another fails to drive out the inhabitants.
    sections:
      - { verse: 1, title: Judah goes first }
      - { verse: 11, title: Othniel and Achsah }
      - { verse: 22, title: The capture of Bethel }
      - { verse: 27, title: An unfinished conquest }
  - chapter: 2
    summary: >-
      The angel of the Lord rebukes Israel at Bochim. A generation grows up that does not know God, and a
      cycle begins of idolatry, oppression, rescue by a judge and relapse.
    sections:
      - { verse: 1, title: Weeping at Bochim }
      - { verse: 6, title: A generation that did not know the Lord }
      - { verse: 11, title: The cycle of the judges }
  - chapter: 3
    summary: >-
      Othniel is Israel's first judge. Left-handed Ehud kills Eglon, the very fat king of Moab, with a
      hidden sword, and Shamgar strikes down six hundred Philistines with an ox goad.
    sections:
      - { verse: 1, title: Nations left as a test }
      - { verse: 7, title: 'Othniel, the first judge' }
      - { verse: 12, title: Ehud and Eglon }
      - { verse: 31, title: Shamgar's ox goad }
  - chapter: 4
    summary: >-
      Deborah, a prophet and the woman judging Israel, sends Barak against Sisera's nine hundred iron
      chariots. Sisera flees to the tent of Jael, who kills him in his sleep with a tent peg.
    sections:
      - { verse: 1, title: Deborah and Barak }
      - { verse: 12, title: The battle at Mount Tabor }
      - { verse: 17, title: Jael and Sisera, aliases: [Jael and the tent peg] }
  - chapter: 5
    summary: >-
      Deborah and Barak sing of the victory, praising the tribes that came and shaming those that stayed
      home. The song blesses Jael and pictures Sisera's mother waiting at her window.
    sections:
      - { verse: 1, title: The song of Deborah }
      - { verse: 19, title: The stars fought }
      - { verse: 24, title: Jael and Sisera's mother }
  - chapter: 6
    summary: >-
      An angel finds Gideon threshing wheat in a winepress, hiding from the Midianites, and calls him a
      mighty warrior. Gideon pulls down his father's altar to Baal by night. He twice asks God for a sign
      with a wool fleece and the dew.
    sections:
      - { verse: 1, title: Raided by Midian }
      - { verse: 11, title: The call of Gideon, aliases: [Jehovah Shalom] }
      - { verse: 25, title: Gideon and Baal's altar }
      - { verse: 33, title: Gideon's fleece, aliases: [putting out a fleece] }
  - chapter: 7
    summary: >-
      God cuts Gideon's army from 32,000 to the three hundred who lap water from their hands. Encouraged by
      an enemy's dream, they surround the Midianites at night with trumpets, jars and torches, and the camp
      flees in panic.
    sections:
      - { verse: 1, title: Gideon's three hundred }
      - { verse: 9, title: The dream of the barley loaf }
      - { verse: 16, title: 'Trumpets, jars and torches' }
  - chapter: 8
    summary: >-
      Gideon captures the kings Zebah and Zalmunna and punishes two towns that refused him bread. He
      declines to be king but makes a golden ephod, a priestly garment, which becomes an idol. After his
      death Israel returns to Baal.
    sections:
      - { verse: 1, title: Ephraim's complaint }
      - { verse: 4, title: Chasing the Midianite kings }
      - { verse: 22, title: Gideon's golden ephod }
      - { verse: 29, title: After Gideon }
  - chapter: 9
    summary: >-
      Gideon's son Abimelech murders his seventy brothers and is made king at Shechem; Jotham, the one
      survivor, answers with a fable of the trees. Abimelech later destroys Shechem and dies at Thebez when
      a woman drops a millstone on his head.
    sections:
      - { verse: 1, title: Abimelech seizes power }
      - { verse: 7, title: The parable of the trees, aliases: [Jotham's fable] }
      - { verse: 22, title: Shechem revolts }
      - { verse: 50, title: The millstone at Thebez }
  - chapter: 10
    summary: >-
      Tola and Jair judge Israel. The people return to idols and suffer eighteen years under the Ammonites,
      until they repent and God can bear their misery no longer.
    sections:
      - { verse: 1, title: Tola and Jair }
      - { verse: 6, title: Crushed by Ammon }
  - chapter: 11
    summary: >-
      Jephthah, an outcast, is called back to lead Gilead against Ammon. He rashly vows to sacrifice
      whatever first comes out of his house if he wins. His only daughter comes out dancing, and after two
      months he carries out the vow.
    sections:
      - { verse: 1, title: Jephthah the outcast }
      - { verse: 12, title: Messages to Ammon }
      - { verse: 29, title: Jephthah's vow }
      - { verse: 34, title: Jephthah's daughter }
  - chapter: 12
    summary: >-
      Jephthah's men fight Ephraim and catch the fugitives at the Jordan by their pronunciation of the word
      shibboleth. Ibzan, Elon and Abdon judge after him.
    sections:
      - { verse: 1, title: Shibboleth }
      - { verse: 8, title: Three more judges }
  - chapter: 13
    summary: >-
      An angel tells Manoah's childless wife that she will have a son, a Nazirite whose hair must never be
      cut, who will begin to free Israel from the Philistines. The angel goes up in the altar flame, and
      Samson is born.
    sections:
      - { verse: 1, title: An angel promises Samson }
      - { verse: 8, title: Manoah meets the angel }
      - { verse: 24, title: Samson is born }
  - chapter: 14
    summary: >-
      Samson insists on a Philistine bride, kills a lion with his bare hands and later finds honey in its
      carcass. He makes this a riddle at his wedding, and kills thirty men when the guests force the answer
      out of his wife.
    sections:
      - { verse: 1, title: Samson and the lion }
      - { verse: 10, title: Samson's riddle }
  - chapter: 15
    summary: >-
      Finding his wife given to another man, Samson burns the Philistines' crops with torches tied to three
      hundred foxes. Handed over by Judah, he snaps his ropes and kills a thousand men with a donkey's
      jawbone.
    sections:
      - { verse: 1, title: Samson and the foxes }
      - { verse: 9, title: The jawbone of a donkey }
      - { verse: 18, title: Water at Lehi }
  - chapter: 16
    summary: >-
      Samson carries off the gates of Gaza, then tells Delilah that the secret of his strength is his uncut
      hair. She has it shaved, and the Philistines blind and chain him. He prays for strength once more and
      pulls down the pillars of Dagon's temple, dying with them.
    sections:
      - { verse: 1, title: The gates of Gaza }
      - { verse: 4, title: Samson and Delilah }
      - { verse: 23, title: Samson pulls down the temple, aliases: [the death of Samson] }
  - chapter: 17
    summary: >-
      A man named Micah returns silver stolen from his mother, and she has an idol made from it. He hires a
      wandering Levite as his private priest and feels sure of God's favour.
    sections:
      - { verse: 1, title: Micah's idol }
      - { verse: 7, title: A priest for hire }
  - chapter: 18
    summary: >-
      The tribe of Dan, looking for land, steals Micah's idols and his priest. They slaughter the peaceful
      town of Laish, rename it Dan and set up the idol there.
    sections:
      - { verse: 1, title: Dan's spies }
      - { verse: 11, title: Micah is robbed }
      - { verse: 27, title: Laish becomes Dan }
  - chapter: 19
    summary: >-
      A Levite and his concubine, a wife of lower status, stop for the night at Gibeah in Benjamin. He
      pushes her out to a mob, who rape her until morning. He cuts her body into twelve pieces and sends
      them through Israel.
    sections:
      - { verse: 1, title: The Levite and his concubine }
      - { verse: 11, title: A night in Gibeah }
      - { verse: 22, title: The crime at Gibeah }
  - chapter: 20
    summary: >-
      The tribes demand the guilty men of Gibeah, but Benjamin refuses and civil war follows. After two
      defeats Israel wins by ambush, and only six hundred Benjamite men survive.
    sections:
      - { verse: 1, title: Israel gathers at Mizpah }
      - { verse: 18, title: War against Benjamin }
      - { verse: 29, title: The ambush at Gibeah }
  - chapter: 21
    summary: >-
      Having sworn not to give their daughters to Benjamin, the tribes find wives for the survivors by
      massacring Jabesh Gilead and letting them seize girls dancing at Shiloh. The book ends with no king,
      and everyone doing what is right in their own eyes.
    sections:
      - { verse: 1, title: A tribe almost lost }
      - { verse: 15, title: The daughters of Shiloh }
      - { verse: 25, title: Right in their own eyes }
