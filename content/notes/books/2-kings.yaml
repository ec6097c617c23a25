book: 2 Kings
introduction: >-
  Second Kings tells how both Israelite kingdoms fell. It begins with Elijah taken up to heaven and his
  successor Elisha helping widows, hungry people and even an enemy general. Then, through coups and
  ignored warnings, the northern kingdom slides towards conquest by Assyria in 722 BC. Judah lasts
  longer, helped by the reforming kings Hezekiah and Josiah, until Babylon burns Jerusalem and the
  temple in 587 or 586 BC. Many of its rulers and events also appear in Assyrian and Babylonian
  records. The unnamed compiler, traditionally Jeremiah, finished the work in the exile to explain the
  disaster: the people had broken the covenant, and God had been patient for centuries. The final
  scene, a king of David's line freed from prison, leaves room for hope.
references: [2 Kings 6:16-17, 2 Kings 17:13-14, 2 Kings 19:19]
chapters:
  - chapter: 1
    summary: >-
      Injured in a fall, King Ahaziah consults Baal-Zebub, and Elijah says that he will die. Fire from
      heaven consumes two companies sent to arrest the prophet, but a third captain begs for mercy and is
      spared.
    sections:
      - { verse: 1, title: Ahaziah consults Baal-Zebub }
      - { verse: 9, title: Elijah calls down fire }
  - chapter: 2
    summary: >-
      Elisha asks for a double portion of Elijah's spirit and sees a chariot of fire as Elijah goes up to
      heaven in a whirlwind. He takes up Elijah's cloak, parts the Jordan and purifies Jericho's water. Two
      bears maul forty-two youths who jeer at his baldness.
    sections:
      - { verse: 1, title: Elijah and the chariot of fire, aliases: [Elijah is taken up to heaven, a double portion] }
      - { verse: 13, title: Elijah's mantle }
      - { verse: 19, title: Jericho's water is healed }
      - { verse: 23, title: Elisha and the bears }
  - chapter: 3
    summary: >-
      The kings of Israel, Judah and Edom march against Mesha of Moab and run out of water, which God
      supplies as Elisha promises. Moab is beaten back until Mesha sacrifices his son on the wall and
      Israel withdraws.
    sections:
      - { verse: 1, title: Three kings march on Moab }
      - { verse: 11, title: A valley full of water }
      - { verse: 21, title: Water like blood }
  - chapter: 4
    summary: >-
      Elisha multiplies a widow's oil to pay her debts. He promises a son to a hospitable woman of Shunem
      and later raises the boy from death. He also makes a poisonous stew safe and feeds a hundred men with
      twenty loaves.
    sections:
      - { verse: 1, title: Elisha and the widow's oil }
      - { verse: 8, title: The Shunammite woman }
      - { verse: 18, title: Elisha raises the Shunammite's son }
      - { verse: 38, title: Death in the pot }
      - { verse: 42, title: Twenty loaves for a hundred }
  - chapter: 5
    summary: >-
      On the word of an Israelite slave girl, the Syrian general Naaman comes to Elisha and is healed of
      leprosy by washing seven times in the Jordan. Elisha refuses payment. His servant Gehazi lies to get
      it and is struck with the disease.
    sections:
      - { verse: 1, title: The healing of Naaman, aliases: [Naaman the leper] }
      - { verse: 15, title: Elisha refuses a gift }
      - { verse: 20, title: Gehazi's greed }
  - chapter: 6
    summary: >-
      Elisha makes a borrowed axe head float. Surrounded at Dothan, he prays for his servant to see God's
      horses and chariots of fire, then has the blinded Syrian army fed and sent home. A later siege brings
      terrible famine to Samaria.
    sections:
      - { verse: 1, title: The floating axe head }
      - { verse: 8, title: Horses and chariots of fire, aliases: [open his eyes] }
      - { verse: 18, title: A feast for the enemy }
      - { verse: 24, title: Samaria starves }
  - chapter: 7
    summary: >-
      Elisha promises cheap food by the next day. Four men with leprosy find the Syrian camp abandoned and
      decide that they must share the good news. The officer who doubted is trampled in the rush.
    sections:
      - { verse: 1, title: Food by tomorrow }
      - { verse: 3, title: The four lepers }
      - { verse: 12, title: The siege is over }
  - chapter: 8
    summary: >-
      The woman of Shunem gets her land back. Elisha weeps over the harm that Hazael will do, and Hazael
      smothers Ben-Hadad and takes Syria's throne. Jehoram and Ahaziah of Judah follow the ways of Ahab.
    sections:
      - { verse: 1, title: The Shunammite's land }
      - { verse: 7, title: Elisha weeps before Hazael }
      - { verse: 16, title: Jehoram in Judah }
      - { verse: 25, title: Ahaziah in Judah }
  - chapter: 9
    summary: >-
      A young prophet anoints Jehu, who drives furiously to Jezreel and kills the kings Joram and Ahaziah.
      Jezebel is thrown from a window and eaten by dogs, as Elijah had said.
    sections:
      - { verse: 1, title: Jehu is anointed }
      - { verse: 14, title: Jehu's furious ride }
      - { verse: 30, title: The death of Jezebel }
  - chapter: 10
    summary: >-
      Jehu has Ahab's seventy sons killed, along with relatives of Judah's king. He traps and slaughters
      the worshippers of Baal in their temple, but keeps the golden calves.
    sections:
      - { verse: 1, title: Ahab's seventy sons }
      - { verse: 12, title: On the road to Samaria }
      - { verse: 18, title: The trap in Baal's temple }
      - { verse: 29, title: Jehu's half-hearted reign }
  - chapter: 11
    summary: >-
      Athaliah murders the royal family and rules Judah, but Jehosheba hides baby Joash in the temple for
      six years. Jehoiada the priest crowns him at seven, and Athaliah is executed.
    sections:
      - { verse: 1, title: Queen Athaliah }
      - { verse: 4, title: 'Joash, the boy king' }
      - { verse: 17, title: Baal's temple is torn down }
  - chapter: 12
    summary: >-
      Joash pays for temple repairs with a collection chest beside the altar. He later buys off Hazael with
      the sacred treasures and is assassinated by his officials.
    sections:
      - { verse: 1, title: Joash and the collection chest }
      - { verse: 17, title: Tribute and murder }
  - chapter: 13
    summary: >-
      Syria crushes Israel under Jehoahaz. The dying Elisha has King Jehoash strike the ground with arrows
      and promises only three victories. A dead man thrown into Elisha's tomb revives on touching his
      bones.
    sections:
      - { verse: 1, title: Jehoahaz and Jehoash }
      - { verse: 14, title: Elisha and the arrows }
      - { verse: 20, title: Elisha's bones }
      - { verse: 22, title: Three victories }
  - chapter: 14
    summary: >-
      Amaziah of Judah defeats Edom, then picks a fight with Israel and sees Jerusalem's wall broken down.
      Jeroboam II restores Israel's borders, as the prophet Jonah foretold.
    sections:
      - { verse: 1, title: Amaziah's early success }
      - { verse: 8, title: The thistle and the cedar }
      - { verse: 23, title: Jeroboam II }
  - chapter: 15
    summary: >-
      Azariah, also called Uzziah, reigns fifty-two years in Judah and has leprosy, and Jotham follows him.
      Israel goes through five kings, four of them assassinated, while Assyria takes tribute and deports
      people from Galilee.
    sections:
      - { verse: 1, title: 'Azariah, or Uzziah' }
      - { verse: 8, title: 'Zechariah, Shallum and Menahem' }
      - { verse: 23, title: Pekahiah and Pekah }
      - { verse: 32, title: Jotham in Judah }
  - chapter: 16
    summary: >-
      Ahaz of Judah sacrifices his son and pays Tiglath-Pileser of Assyria to save him from Syria and
      Israel. He has an altar that he saw in Damascus copied for the temple.
    sections:
      - { verse: 1, title: Ahaz turns to Assyria }
      - { verse: 10, title: The altar from Damascus }
  - chapter: 17
    summary: >-
      Assyria captures Samaria under Hoshea, Israel's last king, and deports the northern tribes. The
      writer explains that they worshipped idols and ignored the prophets. Foreign settlers arrive and mix
      worship of the Lord with their own gods.
    sections:
      - { verse: 1, title: The fall of Samaria, aliases: [the Assyrian exile, the ten lost tribes] }
      - { verse: 7, title: Why Israel fell }
      - { verse: 24, title: New settlers in Samaria, aliases: [the origin of the Samaritans] }
  - chapter: 18
    summary: >-
      Hezekiah trusts the Lord and destroys idols, including Moses' bronze snake, Nehushtan. Sennacherib of
      Assyria invades, and his spokesman mocks that trust in the hearing of Jerusalem's people.
    sections:
      - { verse: 1, title: Hezekiah's reforms }
      - { verse: 9, title: Samaria's fall recalled }
      - { verse: 13, title: Sennacherib invades }
      - { verse: 17, title: The Rabshakeh's taunts }
  - chapter: 19
    summary: >-
      Hezekiah spreads Sennacherib's threatening letter before the Lord and prays, and Isaiah promises that
      the city is safe. That night an angel kills 185,000 Assyrians. Sennacherib goes home and is murdered
      by his sons.
    sections:
      - { verse: 1, title: Hezekiah sends for Isaiah }
      - { verse: 8, title: Hezekiah spreads the letter before God }
      - { verse: 20, title: God's answer }
      - { verse: 35, title: The destruction of Sennacherib's army }
  - chapter: 20
    summary: >-
      Told that he will die, Hezekiah prays and is given fifteen more years, with a shadow moving backwards
      as the sign. He shows his treasures to envoys from Babylon, and Isaiah foretells that Babylon will
      take them all. His water tunnel is recorded.
    sections:
      - { verse: 1, title: Hezekiah's fifteen extra years }
      - { verse: 8, title: The shadow goes back, aliases: [the sundial of Ahaz] }
      - { verse: 12, title: Visitors from Babylon }
      - { verse: 20, title: Hezekiah's tunnel }
  - chapter: 21
    summary: >-
      Manasseh reigns fifty-five years, puts idols in the temple, sacrifices his son and fills Jerusalem
      with innocent blood. God says that he will wipe the city like a dish. Amon follows his father's ways
      and is murdered.
    sections:
      - { verse: 1, title: Wicked King Manasseh }
      - { verse: 10, title: Jerusalem's sentence }
      - { verse: 19, title: Amon's short reign }
  - chapter: 22
    summary: >-
      Josiah becomes king at eight. During temple repairs Hilkiah finds the book of the law, and the king
      tears his robes on hearing it. The prophet Huldah confirms the coming judgement but says that he will
      not see it.
    sections:
      - { verse: 1, title: Josiah repairs the temple }
      - { verse: 8, title: The book of the law is found }
      - { verse: 14, title: Huldah the prophetess }
  - chapter: 23
    summary: >-
      Josiah renews the covenant, destroys idols from Jerusalem to Bethel and holds a great Passover.
      Pharaoh Necho kills him at Megiddo, deposes Jehoahaz and puts Jehoiakim on the throne.
    sections:
      - { verse: 1, title: Josiah's reforms }
      - { verse: 15, title: Bethel's altar is destroyed }
      - { verse: 21, title: Josiah's Passover }
      - { verse: 28, title: Josiah dies at Megiddo }
      - { verse: 31, title: Jehoahaz and Jehoiakim }
  - chapter: 24
    summary: >-
      Jehoiakim rebels against Nebuchadnezzar of Babylon. His son Jehoiachin surrenders and is deported
      with ten thousand leading people and the temple treasure, and Zedekiah is made king.
    sections:
      - { verse: 1, title: Jehoiakim rebels }
      - { verse: 8, title: Jehoiachin is taken to Babylon }
      - { verse: 18, title: 'Zedekiah, the last king' }
  - chapter: 25
    summary: >-
      Nebuchadnezzar starves Jerusalem out and blinds Zedekiah, and his army burns the temple and takes the
      people into exile. The governor Gedaliah is assassinated. Years later Jehoiachin is freed from prison
      to eat at the king's table in Babylon.
    sections:
      - { verse: 1, title: The fall of Jerusalem }
      - { verse: 8, title: The temple is destroyed, aliases: [the Babylonian exile, the Babylonian captivity] }
      - { verse: 22, title: Gedaliah is murdered }
      - { verse: 27, title: Jehoiachin is set free }
