book: 1 Samuel
introduction: >-
  First Samuel tells how Israel came to have a king. It opens with Hannah praying for a child and
  follows three lives: her son Samuel, the last of the judges; Saul, the first king, who begins well
  and is undone by disobedience and jealousy; and David, the shepherd chosen to replace him, who spends
  years as a fugitive. The setting is the eleventh century BC, under constant pressure from the
  Philistines. Hannah's song gives the theme, that God brings down the proud and lifts the lowly. First
  and Second Samuel were originally one book. Its author is unnamed; tradition points to records by
  Samuel, Nathan and Gad, and scholars generally see early accounts edited later into a long history
  running from Joshua to Kings.
references: [1 Samuel 16:7, 1 Samuel 15:22, 1 Samuel 3:10]
chapters:
  - chapter: 1
    summary: >-
      Childless Hannah, wife of Elkanah, prays so intensely at Shiloh that Eli the priest thinks she is
      drunk. God gives her a son, Samuel. Once he is weaned she brings him to serve the Lord, as she had
      vowed.
    sections:
      - { verse: 1, title: Hannah and Peninnah }
      - { verse: 9, title: Hannah prays for a son }
      - { verse: 19, title: Samuel is born }
      - { verse: 24, title: Samuel is given to the Lord }
  - chapter: 2
    summary: >-
      Hannah sings of the God who humbles the mighty and raises the poor. Samuel grows up at Shiloh while
      Eli's sons Hophni and Phinehas abuse their priesthood, and a prophet announces the family's fall.
    sections:
      - { verse: 1, title: Hannah's song, aliases: [Hannah's prayer] }
      - { verse: 12, title: Hophni and Phinehas }
      - { verse: 18, title: Samuel's little robe }
      - { verse: 22, title: Eli is warned }
  - chapter: 3
    summary: >-
      The boy Samuel hears his name in the night and three times runs to Eli, who realises that God is
      calling. Samuel answers that he is listening and receives a message of judgement on Eli's family. He
      becomes known as a prophet.
    sections:
      - { verse: 1, title: God calls Samuel, aliases: ['speak, Lord, your servant is listening'] }
      - { verse: 11, title: A hard message for Eli }
  - chapter: 4
    summary: >-
      Israel takes the ark into battle, but the Philistines capture it and kill Eli's sons. Eli falls and
      dies at the news. His dying daughter-in-law names her baby Ichabod, because the glory has left
      Israel.
    sections:
      - { verse: 1, title: The ark is captured }
      - { verse: 12, title: Eli dies }
      - { verse: 19, title: Ichabod }
  - chapter: 5
    summary: >-
      The Philistines put the ark in the temple of Dagon, whose statue falls on its face and breaks.
      Tumours strike Ashdod, Gath and Ekron as the ark is passed between them.
    sections:
      - { verse: 1, title: Dagon falls before the ark }
      - { verse: 6, title: Tumours in the Philistine cities }
  - chapter: 6
    summary: >-
      After seven months the Philistines send the ark home with gold tumours and mice, on a cart pulled by
      two cows. Beth Shemesh rejoices, but some there die for looking into it.
    sections:
      - { verse: 1, title: The Philistines send back the ark }
      - { verse: 13, title: The ark at Beth Shemesh }
  - chapter: 7
    summary: >-
      Samuel leads Israel to give up its idols at Mizpah, and God routs the Philistines with thunder.
      Samuel sets up a stone called Ebenezer to mark how far the Lord has helped them.
    sections:
      - { verse: 1, title: Turning back at Mizpah }
      - { verse: 7, title: Ebenezer, aliases: [the stone of help] }
      - { verse: 15, title: Samuel's circuit }
  - chapter: 8
    summary: >-
      Samuel's sons take bribes, and the elders demand a king like other nations. Samuel warns that a king
      will take their children, fields and flocks. They insist, and God tells him to give them one.
    sections:
      - { verse: 1, title: Israel demands a king }
      - { verse: 10, title: What a king will take }
      - { verse: 19, title: The people insist }
  - chapter: 9
    summary: >-
      Saul, a tall young man of Benjamin, goes looking for his father's lost donkeys and consults Samuel.
      God has already told Samuel that this is the future king, and he gives Saul the place of honour at a
      feast.
    sections:
      - { verse: 1, title: Saul and the lost donkeys }
      - { verse: 15, title: Saul meets Samuel }
  - chapter: 10
    summary: >-
      Samuel anoints Saul, and God's Spirit makes him prophesy. Chosen publicly by lot at Mizpah as
      Israel's first king, he is found hiding among the baggage.
    sections:
      - { verse: 1, title: Samuel anoints Saul }
      - { verse: 9, title: Saul among the prophets }
      - { verse: 17, title: Saul is proclaimed king }
  - chapter: 11
    summary: >-
      Nahash the Ammonite threatens to gouge out the right eye of everyone in Jabesh Gilead. Saul rallies
      Israel, saves the town, spares his critics and is confirmed as king at Gilgal.
    sections:
      - { verse: 1, title: Saul saves Jabesh Gilead }
      - { verse: 12, title: The kingdom confirmed }
  - chapter: 12
    summary: >-
      Samuel gives account of his honest leadership and reviews God's faithfulness. Thunder at harvest
      shows the people their wrong in demanding a king, but he promises that God will not abandon them and
      that he will keep praying.
    sections:
      - { verse: 1, title: Samuel's farewell speech }
      - { verse: 16, title: Thunder at harvest }
  - chapter: 13
    summary: >-
      With his army deserting and Samuel late, Saul offers the sacrifice himself. Samuel says that his
      kingdom will not last, for God has sought a man after his own heart. The Israelites face the
      Philistines almost without weapons.
    sections:
      - { verse: 1, title: The Philistines muster }
      - { verse: 8, title: Saul fails to wait, aliases: [a man after God's own heart] }
      - { verse: 16, title: No blacksmith in Israel }
  - chapter: 14
    summary: >-
      Jonathan and his armour-bearer climb a cliff and attack a Philistine outpost, starting a rout.
      Unaware that Saul has forbidden eating, Jonathan tastes honey, and the soldiers have to save him from
      execution.
    sections:
      - { verse: 1, title: Jonathan and his armour-bearer }
      - { verse: 16, title: The Philistines scatter }
      - { verse: 24, title: Jonathan and the honey, aliases: [Saul's rash oath] }
      - { verse: 47, title: Saul's wars and family }
  - chapter: 15
    summary: >-
      Ordered to destroy the Amalekites completely, Saul keeps King Agag and the best livestock. Samuel
      tells him that obedience is better than sacrifice and that God has rejected him as king, then kills
      Agag.
    sections:
      - { verse: 1, title: Saul spares Agag }
      - { verse: 10, title: To obey is better than sacrifice }
      - { verse: 24, title: The torn robe }
      - { verse: 32, title: Samuel and Saul part }
  - chapter: 16
    summary: >-
      At Bethlehem Samuel passes over seven of Jesse's sons and anoints the youngest, the shepherd David,
      because the Lord looks at the heart. David is brought to court to play the harp when an evil spirit
      troubles Saul.
    sections:
      - { verse: 1, title: David is anointed, aliases: [the Lord looks at the heart] }
      - { verse: 14, title: David plays the harp for Saul }
  - chapter: 17
    summary: >-
      The Philistine giant Goliath of Gath taunts Israel for forty days in the Valley of Elah. Young David
      refuses Saul's armour and goes out in the Lord's name with a sling and five smooth stones. He fells
      Goliath with one stone and kills him with the giant's own sword.
    sections:
      - { verse: 1, title: David and Goliath }
      - { verse: 12, title: David comes to the camp }
      - { verse: 31, title: Saul's armour and five smooth stones }
      - { verse: 41, title: David kills Goliath, aliases: [the battle is the Lord's] }
      - { verse: 55, title: 'Whose son is he?' }
  - chapter: 18
    summary: >-
      Jonathan loves David as himself and gives him his robe and sword. Saul grows jealous when women sing
      David's praises, and throws a spear at him. He offers his daughter Michal in marriage, hoping that
      the bride price will get David killed.
    sections:
      - { verse: 1, title: David and Jonathan }
      - { verse: 6, title: Saul's jealousy }
      - { verse: 17, title: David marries Michal }
  - chapter: 19
    summary: >-
      Jonathan talks Saul out of killing David, but the king soon attacks again. Michal lets David down
      through a window and puts an idol in his bed. Saul follows him to Samuel at Ramah and is overcome by
      God's Spirit.
    sections:
      - { verse: 1, title: Jonathan speaks up for David }
      - { verse: 8, title: Michal helps David escape }
      - { verse: 18, title: Saul prophesies at Ramah }
  - chapter: 20
    summary: >-
      Jonathan tests his father at the new moon feast and learns that he means to kill David. He gives the
      warning by shooting arrows, and the friends part in tears, pledged to each other's families.
    sections:
      - { verse: 1, title: David and Jonathan's covenant }
      - { verse: 24, title: The empty seat }
      - { verse: 35, title: The signal of the arrows }
  - chapter: 21
    summary: >-
      On the run, David gets holy bread and Goliath's sword from Ahimelech, the priest at Nob. In Gath he
      escapes King Achish by pretending to be insane.
    sections:
      - { verse: 1, title: David eats the holy bread }
      - { verse: 10, title: David pretends to be mad }
  - chapter: 22
    summary: >-
      Four hundred men in debt or distress join David at the cave of Adullam. On Saul's order Doeg the
      Edomite kills eighty-five priests of Nob, and only Abiathar escapes.
    sections:
      - { verse: 1, title: The cave of Adullam }
      - { verse: 6, title: Doeg and the priests of Nob }
  - chapter: 23
    summary: >-
      David saves Keilah from the Philistines but leaves on learning that it would hand him over. Jonathan
      visits to strengthen his trust in God. The Ziphites betray him, and Saul is closing in when a
      Philistine raid calls him away.
    sections:
      - { verse: 1, title: David at Keilah }
      - { verse: 14, title: Jonathan's last visit }
      - { verse: 19, title: A narrow escape }
  - chapter: 24
    summary: >-
      Saul enters the very cave at En Gedi where David is hiding. David cuts off a corner of his robe but
      refuses to kill the Lord's anointed, and Saul weeps and admits that David will be king.
    sections:
      - { verse: 1, title: David spares Saul in the cave }
      - { verse: 8, title: The corner of the robe }
      - { verse: 16, title: Saul weeps }
  - chapter: 25
    summary: >-
      Samuel dies. Rich Nabal insults David, who sets out for revenge until Nabal's wife Abigail meets him
      with food and wise words. Nabal dies soon afterwards, and David marries her.
    sections:
      - { verse: 1, title: Samuel dies }
      - { verse: 2, title: Nabal's insult }
      - { verse: 14, title: David and Abigail }
      - { verse: 36, title: Nabal dies and Abigail remarries }
  - chapter: 26
    summary: >-
      David and Abishai creep into Saul's sleeping camp and take his spear and water jug. David again
      refuses to kill him, and Saul confesses that he has played the fool.
    sections:
      - { verse: 1, title: The spear and the water jug, aliases: [David spares Saul a second time] }
      - { verse: 13, title: David calls across the valley }
  - chapter: 27
    summary: >-
      David takes refuge with the Philistine king Achish, who gives him the town of Ziklag. For sixteen
      months he raids other peoples, leaving no witnesses, while claiming to attack Judah.
    sections:
      - { verse: 1, title: David goes over to Gath }
      - { verse: 8, title: Raids from Ziklag }
  - chapter: 28
    summary: >-
      Terrified of the Philistines and hearing nothing from God, Saul goes in disguise to a medium at
      Endor. Samuel appears from the dead and says that Saul and his sons will die the next day.
    sections:
      - { verse: 1, title: Achish enlists David }
      - { verse: 3, title: The witch of Endor, aliases: [Saul and the medium] }
      - { verse: 20, title: Saul's last meal }
  - chapter: 29
    summary: >-
      The Philistine commanders refuse to let David march with them against Israel. Achish, who still
      trusts him, sends him home.
    sections:
      - { verse: 1, title: The commanders distrust David }
      - { verse: 6, title: Sent home from the battle }
  - chapter: 30
    summary: >-
      David finds Ziklag burned and the families taken by Amalekites, and his men talk of stoning him. He
      finds strength in God, recovers everyone and rules that those who guarded the supplies share equally
      with those who fought.
    sections:
      - { verse: 1, title: Ziklag is burned, aliases: [David encourages himself in the Lord] }
      - { verse: 9, title: David recovers all }
      - { verse: 21, title: Equal shares }
  - chapter: 31
    summary: >-
      The Philistines defeat Israel on Mount Gilboa and kill Jonathan and two of his brothers, and the
      wounded Saul falls on his own sword. Men of Jabesh Gilead rescue the bodies from the wall of Beth
      Shan.
    sections:
      - { verse: 1, title: The death of Saul and Jonathan }
      - { verse: 8, title: The men of Jabesh Gilead }
