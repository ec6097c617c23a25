book: 2 Samuel
introduction: >-
  Second Samuel is the story of David's forty years as king, around 1000 BC. In the first ten chapters
  he unites the tribes, makes Jerusalem his capital and receives God's promise of a throne that will
  last for ever, the root of Israel's hope for a Messiah. Then he takes Bathsheba and has her husband
  killed. He repents and is forgiven, but violence spreads through his family, ending in his son
  Absalom's revolt. Four closing chapters gather poems, lists and episodes from across the reign. The
  book is remarkably frank about its hero. It continues First Samuel and is likewise anonymous; many
  scholars think it draws on early court accounts, though they disagree about their date and about the
  size of David's kingdom.
references: [2 Samuel 7:16, 2 Samuel 12:13, 2 Samuel 22:2-3]
chapters:
  - chapter: 1
    summary: >-
      An Amalekite brings Saul's crown to David, claiming to have killed him, and is executed. David mourns
      Saul and Jonathan in a lament over how the mighty have fallen.
    sections:
      - { verse: 1, title: News from Gilboa }
      - { verse: 17, title: David's lament for Saul and Jonathan, aliases: [how the mighty have fallen] }
  - chapter: 2
    summary: >-
      David is anointed king of Judah at Hebron, while Abner makes Saul's son Ishbosheth king of Israel.
      Their armies clash at the pool of Gibeon, and Abner kills Joab's brother Asahel.
    sections:
      - { verse: 1, title: King of Judah }
      - { verse: 8, title: A rival king }
      - { verse: 12, title: The fight at Gibeon's pool }
      - { verse: 18, title: Abner and Asahel }
  - chapter: 3
    summary: >-
      Abner quarrels with Ishbosheth and offers to bring Israel over to David, who first demands his wife
      Michal back. Joab murders Abner to avenge Asahel, and David publicly mourns him.
    sections:
      - { verse: 1, title: David's sons in Hebron }
      - { verse: 6, title: Abner changes sides }
      - { verse: 22, title: Joab kills Abner }
      - { verse: 31, title: David mourns Abner }
  - chapter: 4
    summary: >-
      Two captains kill Ishbosheth in his bed and bring his head to David, who has them executed. The
      chapter also tells how Jonathan's son Mephibosheth was lamed at five when his nurse fled with him.
    sections:
      - { verse: 1, title: Saul's weakened house }
      - { verse: 5, title: The murder of Ishbosheth }
  - chapter: 5
    summary: >-
      All the tribes make David king; he began to reign at thirty and rules forty years. He captures
      Jerusalem from the Jebusites, calls it the City of David and twice defeats the Philistines.
    sections:
      - { verse: 1, title: King of all Israel }
      - { verse: 6, title: David captures Jerusalem }
      - { verse: 17, title: Breakthrough at Baal Perazim }
  - chapter: 6
    summary: >-
      Uzzah dies when he touches the ark on its way to Jerusalem. Three months later David brings it into
      the city, dancing with all his might, and his wife Michal despises him for it.
    sections:
      - { verse: 1, title: Uzzah touches the ark }
      - { verse: 12, title: David dances before the Lord }
      - { verse: 20, title: Michal's scorn }
  - chapter: 7
    summary: >-
      David wants to build God a temple, but God says through Nathan that he will build David a house, a
      royal line that will last for ever. David's son will build the temple. David sits before the Lord in
      amazed thanks.
    sections:
      - { verse: 1, title: God's covenant with David, aliases: [the Davidic covenant] }
      - { verse: 18, title: 'Who am I, Lord?' }
  - chapter: 8
    summary: >-
      David defeats the Philistines, Moab, Zobah, Damascus and Edom and dedicates the plunder to God. He
      governs justly, and his chief officers are named.
    sections:
      - { verse: 1, title: David's wars }
      - { verse: 15, title: David's government }
  - chapter: 9
    summary: >-
      For Jonathan's sake David seeks out his disabled son Mephibosheth. He restores Saul's land to him and
      gives him a permanent place at the king's table.
    sections:
      - { verse: 1, title: David and Mephibosheth }
      - { verse: 9, title: A place at the king's table }
  - chapter: 10
    summary: >-
      Hanun of Ammon humiliates David's envoys by shaving off half their beards, then hires Syrian troops.
      Joab and Abishai rout both armies, and David defeats the Syrians again.
    sections:
      - { verse: 1, title: The envoys' beards }
      - { verse: 6, title: War with Ammon and Syria }
  - chapter: 11
    summary: >-
      David sees Bathsheba bathing, sends for her and sleeps with her, and she becomes pregnant. Failing to
      cover it up, he arranges for her husband Uriah the Hittite to die in battle, then marries her. The
      Lord is displeased.
    sections:
      - { verse: 1, title: David and Bathsheba }
      - { verse: 6, title: The cover-up }
      - { verse: 14, title: The murder of Uriah }
  - chapter: 12
    summary: >-
      The prophet Nathan confronts David with a story about a rich man who takes a poor man's lamb. David
      confesses and is forgiven, but the baby dies. Bathsheba later bears Solomon, and Rabbah is captured.
    sections:
      - { verse: 1, title: Nathan confronts David, aliases: [the parable of the ewe lamb, you are the man] }
      - { verse: 15, title: David's child dies }
      - { verse: 24, title: Solomon is born }
      - { verse: 26, title: Rabbah falls }
  - chapter: 13
    summary: >-
      David's son Amnon rapes his half-sister Tamar and throws her out, and David is angry but does
      nothing. Two years later her brother Absalom has Amnon killed and flees to Geshur.
    sections:
      - { verse: 1, title: Amnon and Tamar, aliases: [the rape of Tamar] }
      - { verse: 23, title: Absalom's revenge }
      - { verse: 34, title: Absalom in exile }
  - chapter: 14
    summary: >-
      Joab sends a wise woman from Tekoa to persuade David to bring Absalom home. Absalom, famous for his
      looks and heavy hair, waits two more years and burns Joab's field before his father will see him.
    sections:
      - { verse: 1, title: The wise woman of Tekoa }
      - { verse: 21, title: Absalom comes home }
      - { verse: 28, title: Joab's field is burned }
  - chapter: 15
    summary: >-
      Absalom steals the people's hearts and declares himself king at Hebron. David leaves Jerusalem and
      climbs the Mount of Olives barefoot and weeping. He sends back the ark, and his friend Hushai to
      undermine the adviser Ahithophel.
    sections:
      - { verse: 1, title: Absalom's rebellion }
      - { verse: 13, title: David flees Jerusalem }
      - { verse: 24, title: The ark goes back }
      - { verse: 30, title: Weeping on the Mount of Olives }
  - chapter: 16
    summary: >-
      Ziba brings David supplies and accuses Mephibosheth of treason, and Shimei curses David and pelts him
      with stones. In Jerusalem Absalom follows Ahithophel's advice and publicly takes his father's
      concubines.
    sections:
      - { verse: 1, title: Ziba's story }
      - { verse: 5, title: Shimei curses David }
      - { verse: 15, title: Absalom enters Jerusalem }
  - chapter: 17
    summary: >-
      Ahithophel urges an immediate attack, but Absalom prefers Hushai's advice to wait. Messengers who
      hide in a well warn David to cross the Jordan. Ahithophel takes his own life, and friends feed David
      at Mahanaim.
    sections:
      - { verse: 1, title: Ahithophel and Hushai }
      - { verse: 15, title: The messengers in the well }
      - { verse: 23, title: Ahithophel's death }
      - { verse: 24, title: David at Mahanaim }
  - chapter: 18
    summary: >-
      Absalom's army is defeated, and he is left hanging by his head in an oak as his mule runs on. Joab
      kills him against the king's orders. David weeps, wishing that he had died instead of his son.
    sections:
      - { verse: 1, title: The battle in the forest }
      - { verse: 9, title: The death of Absalom, aliases: [Absalom caught in the tree] }
      - { verse: 19, title: Two runners }
      - { verse: 33, title: 'O Absalom, my son' }
  - chapter: 19
    summary: >-
      Joab rebukes David for grieving while his soldiers go unthanked. Returning to Jerusalem, David spares
      Shimei, hears Mephibosheth and blesses old Barzillai, while Israel and Judah quarrel over him.
    sections:
      - { verse: 1, title: Joab rebukes the king }
      - { verse: 9, title: David returns and spares Shimei }
      - { verse: 24, title: Mephibosheth explains }
      - { verse: 31, title: Barzillai's goodbye }
      - { verse: 40, title: The tribes quarrel }
  - chapter: 20
    summary: >-
      Sheba leads the northern tribes in revolt, and Joab murders his rival Amasa during the pursuit. A
      wise woman saves the besieged town of Abel by having Sheba's head thrown over the wall.
    sections:
      - { verse: 1, title: Sheba's revolt }
      - { verse: 4, title: Joab kills Amasa }
      - { verse: 14, title: The wise woman of Abel }
      - { verse: 23, title: David's officers }
  - chapter: 21
    summary: >-
      A famine is traced to Saul's killing of the Gibeonites, and David hands over seven of Saul's
      descendants to die. Rizpah guards the bodies until he gives them burial. His warriors kill four
      Philistine giants, one with six fingers on each hand.
    sections:
      - { verse: 1, title: The Gibeonites' demand }
      - { verse: 10, title: Rizpah's vigil }
      - { verse: 15, title: Four giants }
  - chapter: 22
    summary: >-
      David sings to the Lord, his rock and fortress, who rescued him from Saul and all his enemies. The
      song, almost the same as Psalm 18, pictures God coming in a storm to draw him out of deep water.
    sections:
      - { verse: 1, title: David's song of deliverance }
      - { verse: 21, title: God's way is perfect }
      - { verse: 47, title: The Lord lives }
  - chapter: 23
    summary: >-
      David's last words compare a just ruler to morning light. His mighty men are listed, including three
      who broke through enemy lines to fetch him water from Bethlehem and Benaiah, who killed a lion in a
      pit. The last name is Uriah.
    sections:
      - { verse: 1, title: David's last words }
      - { verse: 8, title: David's mighty men }
      - { verse: 13, title: Water from Bethlehem's well }
      - { verse: 18, title: 'Abishai, Benaiah and the thirty' }
  - chapter: 24
    summary: >-
      David counts his fighting men, then admits his sin, and a plague kills seventy thousand. He buys
      Araunah's threshing floor for an altar, refusing to offer God what costs him nothing, and the plague
      stops.
    sections:
      - { verse: 1, title: David's census }
      - { verse: 10, title: Three choices }
      - { verse: 18, title: Araunah's threshing floor }
