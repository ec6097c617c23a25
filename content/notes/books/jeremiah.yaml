book: Jeremiah
introduction: >-
  Jeremiah records the words and troubles of the prophet who lived through Judah's collapse. Called as a young man in about 627 BC, he warned for forty years that idolatry and injustice would bring Babylon against Jerusalem, and that having the temple would not save it. He was mocked, beaten and imprisoned, and he complained to God with startling honesty, which is why he is called the weeping prophet. The city fell in 587 or 586 BC. His secretary Baruch wrote down his messages, and most scholars think later editors shaped the collection, which survives in a longer and a shorter form. It is not arranged in date order. At its heart, in chapters 30 to 33, is the promise of a homecoming and a new covenant.
references: [Jeremiah 31:33-34, Jeremiah 29:10-11, Jeremiah 1:5]
chapters:
  - chapter: 1
    summary: >-
      God tells Jeremiah, a priest's son from Anathoth, that he chose him before birth to be a prophet. Jeremiah protests that he is too young, and God touches his mouth. Visions of an almond branch and a boiling pot show that disaster is coming from the north.
    sections:
      - { verse: 1, title: The call of Jeremiah, aliases: [before I formed you in the womb] }
      - { verse: 11, title: The almond branch and boiling pot }
      - { verse: 17, title: An iron pillar }
  - chapter: 2
    summary: >-
      God remembers Israel's love as a young bride in the desert. Now they have left him, the spring of living water, and dug cracked cisterns that hold nothing. They run after Baal, Egypt and Assyria and still claim to be innocent.
    sections:
      - { verse: 1, title: The love of your youth }
      - { verse: 9, title: Broken cisterns }
      - { verse: 20, title: A vine gone wild }
  - chapter: 3
    summary: >-
      Judah watched her sister Israel be sent away for unfaithfulness and then did worse. Even so God calls them back, because he is merciful, and promises shepherds after his own heart. The people's confession is heard on the hills.
    sections:
      - { verse: 1, title: An unfaithful wife }
      - { verse: 6, title: Two faithless sisters }
      - { verse: 12, title: "Return, backsliding children" }
  - chapter: 4
    summary: >-
      Judah must break up its hard ground and change at heart. An invader is coming from the north like a lion, and Jeremiah writhes at the sound of the war trumpet. He sees the earth formless and empty, as if creation were undone.
    sections:
      - { verse: 1, title: Break up your fallow ground }
      - { verse: 5, title: A lion from the north }
      - { verse: 19, title: The prophet's anguish }
      - { verse: 23, title: Creation undone }
  - chapter: 5
    summary: >-
      God would pardon Jerusalem if one honest person could be found, but poor and great alike have rebelled. A distant nation will devour the land. The rich ignore the orphan, the prophets lie, and the people love it that way.
    sections:
      - { verse: 1, title: The search for one honest person }
      - { verse: 14, title: A nation from far away }
      - { verse: 20, title: Eyes that do not see }
  - chapter: 6
    summary: >-
      Siege is coming to Jerusalem, while prophets and priests say peace when there is no peace. God urges the people to ask for the ancient paths and find rest, and they refuse. Jeremiah tests them like metal and finds rejected silver.
    sections:
      - { verse: 1, title: Sound the alarm }
      - { verse: 9, title: "Peace, peace, when there is none" }
      - { verse: 16, title: Ask for the old paths }
      - { verse: 22, title: Rejected silver }
  - chapter: 7
    summary: >-
      At the temple gate Jeremiah warns that the building will not protect people who steal, murder and treat it as a den of robbers. God will destroy it as he did Shiloh. Families bake cakes for the queen of heaven and burn their children in the Valley of Hinnom.
    sections:
      - { verse: 1, title: The temple sermon, aliases: [a den of robbers] }
      - { verse: 16, title: Cakes for the queen of heaven }
      - { verse: 21, title: Obey my voice }
      - { verse: 29, title: Topheth and the Valley of Hinnom }
  - chapter: 8
    summary: >-
      Even the stork knows when to return, but God's people do not, and their scribes and wise men mislead them. The harvest is past and they are not saved. Heartbroken, Jeremiah asks whether there is no balm in Gilead.
    sections:
      - { verse: 1, title: Bones before the sun }
      - { verse: 4, title: Even the stork knows }
      - { verse: 13, title: No grapes on the vine }
      - { verse: 18, title: Balm in Gilead }
  - chapter: 9
    summary: >-
      Jeremiah wishes his eyes were a fountain of tears for a people among whom no friend can be trusted. The mourning women are called, for death has climbed in at the windows. No one should boast of wisdom, strength or riches, only of knowing the Lord.
    sections:
      - { verse: 1, title: A fountain of tears, aliases: [the weeping prophet] }
      - { verse: 17, title: Call the mourning women }
      - { verse: 23, title: Boast that you know me }
  - chapter: 10
    summary: >-
      Idols are cut from trees, decorated and nailed in place, and cannot speak or walk. The Lord is the living God who made the earth. With exile near, Jeremiah admits that people cannot direct their own steps and asks to be corrected in mercy.
    sections:
      - { verse: 1, title: Idols and the living God }
      - { verse: 17, title: Pack for exile }
      - { verse: 23, title: "Correct me, Lord" }
  - chapter: 11
    summary: >-
      Judah has broken the covenant made when God brought them out of Egypt, and has as many gods as towns. Jeremiah is told not to pray for them. He learns that men of his home town, Anathoth, are plotting to kill him.
    sections:
      - { verse: 1, title: The broken covenant }
      - { verse: 14, title: The olive tree on fire }
      - { verse: 18, title: The plot at Anathoth }
  - chapter: 12
    summary: >-
      Jeremiah asks why the wicked prosper. God replies that if racing men tires him he will hardly keep up with horses, and that even his family has betrayed him. God grieves over his own ruined land and offers its neighbours a future if they learn his ways.
    sections:
      - { verse: 1, title: "Why do the wicked prosper?" }
      - { verse: 5, title: Running with horses }
      - { verse: 7, title: God's abandoned house }
      - { verse: 14, title: Hope for the neighbours }
  - chapter: 13
    summary: >-
      Jeremiah hides a linen belt by the Euphrates and digs it up ruined, a picture of Judah's pride. The king and queen mother are told to step down, for exile is near. The people can no more do good than a leopard can change its spots.
    sections:
      - { verse: 1, title: The linen belt, aliases: [the ruined girdle] }
      - { verse: 12, title: Jars full of wine }
      - { verse: 15, title: Before darkness falls, aliases: [can a leopard change its spots] }
  - chapter: 14
    summary: >-
      In a terrible drought the wells are empty and the deer abandons her fawn. The people plead with God, but he rejects their fasting and the prophets who promise peace. Jeremiah weeps and prays for them anyway.
    sections:
      - { verse: 1, title: The great drought }
      - { verse: 11, title: Prophets who were never sent }
      - { verse: 17, title: Tears night and day }
  - chapter: 15
    summary: >-
      Even Moses and Samuel could not turn away this judgement. Jeremiah, who once ate God's words with joy, complains of loneliness and endless pain and calls God a stream that fails. God calls him back and promises to make him a wall of bronze.
    sections:
      - { verse: 1, title: Not even Moses and Samuel }
      - { verse: 10, title: Jeremiah's complaint, aliases: [your words were found and I ate them] }
      - { verse: 19, title: A wall of bronze }
  - chapter: 16
    summary: >-
      Jeremiah must not marry, have children or attend funerals and feasts, as a sign of what is coming. The people will be hurled out of the land for serving other gods. Their return will one day be more famous than the exodus.
    sections:
      - { verse: 1, title: Jeremiah must not marry }
      - { verse: 10, title: "Why this disaster?" }
      - { verse: 14, title: Greater than the exodus }
  - chapter: 17
    summary: >-
      Whoever trusts in human strength is like a desert shrub, but whoever trusts the Lord is like a tree by water. The heart is deceitful, and only God can search it. Jeremiah prays for healing and urges Jerusalem to keep the Sabbath.
    sections:
      - { verse: 1, title: Written with an iron pen }
      - { verse: 5, title: A tree planted by the water, aliases: [the heart is deceitful] }
      - { verse: 14, title: "Heal me, Lord" }
      - { verse: 19, title: The Sabbath at the gates }
  - chapter: 18
    summary: >-
      Jeremiah watches a potter rework a spoiled pot. God can likewise change his plans for a nation when it turns from evil or towards it. The people plot against the prophet, and he prays angrily for their punishment.
    sections:
      - { verse: 1, title: The potter's house, aliases: [the potter and the clay] }
      - { verse: 13, title: A people who forgot }
      - { verse: 18, title: A plot and an angry prayer }
  - chapter: 19
    summary: >-
      Jeremiah takes the elders to the Valley of Hinnom, where children have been sacrificed to Baal. There he smashes a clay jar to show how God will break Jerusalem beyond repair. He repeats the message in the temple court.
    sections:
      - { verse: 1, title: The valley of slaughter }
      - { verse: 10, title: The smashed jar }
  - chapter: 20
    summary: >-
      Pashhur the priest has Jeremiah beaten and put in the stocks. Jeremiah accuses God of tricking him, yet when he tries to stay silent the word burns like a fire in his bones. He moves from praise to cursing the day he was born.
    sections:
      - { verse: 1, title: Jeremiah in the stocks }
      - { verse: 7, title: A fire in my bones }
      - { verse: 14, title: "Why was I born?" }
  - chapter: 21
    summary: >-
      King Zedekiah hopes for a miracle against Nebuchadnezzar, but Jeremiah says that God himself is fighting against the city. Those who surrender will live, and those who stay will die. The royal house is told to give justice every morning.
    sections:
      - { verse: 1, title: Zedekiah hopes for a miracle }
      - { verse: 8, title: The way of life or death }
      - { verse: 11, title: Justice every morning }
  - chapter: 22
    summary: >-
      Kings must protect the foreigner, orphan and widow. Shallum, or Jehoahaz, will die in exile, and Jehoiakim, who built his palace with unpaid labour, will have a donkey's burial. Coniah, or Jehoiachin, will be pulled off like a signet ring and thrown to Babylon.
    sections:
      - { verse: 1, title: What a king is for }
      - { verse: 10, title: Shallum will not return }
      - { verse: 13, title: Jehoiakim's palace }
      - { verse: 24, title: Coniah the signet ring }
  - chapter: 23
    summary: >-
      God will replace the shepherds who scattered his flock with a righteous Branch from David's line, called the Lord our Righteousness. He is against prophets who pass off their own dreams as his message. His real word is like fire and like a hammer that breaks rock.
    sections:
      - { verse: 1, title: The righteous Branch, aliases: [the Lord our righteousness] }
      - { verse: 9, title: Lying prophets }
      - { verse: 23, title: A fire and a hammer }
      - { verse: 33, title: The burden of the Lord }
  - chapter: 24
    summary: >-
      Jeremiah sees two baskets of figs, one very good and one too bad to eat. The good figs are the exiles in Babylon, whom God will bring back with a heart to know him. The bad are Zedekiah and those who stayed or went to Egypt.
    sections:
      - { verse: 1, title: Two baskets of figs }
      - { verse: 8, title: The bad figs }
  - chapter: 25
    summary: >-
      After twenty-three years of ignored warnings, Jeremiah announces that Judah will serve Babylon for seventy years. Then Babylon will be punished in its turn. He is given a cup of God's anger for all the nations to drink.
    sections:
      - { verse: 1, title: Seventy years of exile }
      - { verse: 15, title: The cup of wrath }
      - { verse: 30, title: The Lord roars }
  - chapter: 26
    summary: >-
      Priests and prophets demand Jeremiah's death for saying that the temple will become like Shiloh. Elders recall that Hezekiah listened to Micah, and Ahikam protects him. Another prophet, Uriah, is fetched back from Egypt and killed by Jehoiakim.
    sections:
      - { verse: 1, title: A warning in the temple court }
      - { verse: 8, title: Jeremiah on trial }
      - { verse: 20, title: The death of Uriah the prophet }
  - chapter: 27
    summary: >-
      Jeremiah wears a wooden yoke and tells the neighbouring kings and Zedekiah to submit to Nebuchadnezzar. Prophets who say otherwise are lying. The remaining temple vessels will go to Babylon until God brings them back.
    sections:
      - { verse: 1, title: Jeremiah wears a yoke }
      - { verse: 12, title: Submit and live }
      - { verse: 16, title: The temple vessels }
  - chapter: 28
    summary: >-
      The prophet Hananiah promises that the exile will end within two years and breaks the yoke off Jeremiah's neck. God answers that a yoke of iron will replace it. Hananiah dies that same year, as Jeremiah foretold.
    sections:
      - { verse: 1, title: Hananiah the false prophet }
      - { verse: 10, title: The yoke is broken }
      - { verse: 12, title: A yoke of iron }
  - chapter: 29
    summary: >-
      Jeremiah writes to the exiles in Babylon, telling them to build houses, plant gardens and seek the city's good. After seventy years God will bring them home, for his plans are to give them a future and a hope. The false prophets Ahab, Zedekiah and Shemaiah are condemned.
    sections:
      - { verse: 1, title: The letter to the exiles, aliases: [seek the peace of the city] }
      - { verse: 10, title: A future and a hope, aliases: [I know the plans I have for you] }
      - { verse: 15, title: False prophets in Babylon }
      - { verse: 24, title: Shemaiah's complaint }
  - chapter: 30
    summary: >-
      Jeremiah is told to write God's promises in a book. A time of trouble is coming for Jacob, but he will be saved out of it and his incurable wound healed. The city will be rebuilt and filled with thanksgiving.
    sections:
      - { verse: 1, title: The time of Jacob's trouble, aliases: [the book of consolation] }
      - { verse: 12, title: I will heal your wounds }
      - { verse: 18, title: Rebuilt on its ruins }
  - chapter: 31
    summary: >-
      God has loved Israel with an everlasting love and will turn their mourning into dancing. Rachel, weeping for her children, is told that they will come back. He will make a new covenant, writing his law on their hearts and remembering their sin no more.
    sections:
      - { verse: 1, title: An everlasting love }
      - { verse: 15, title: Rachel weeping for her children }
      - { verse: 23, title: Building and planting }
      - { verse: 31, title: The new covenant }
  - chapter: 32
    summary: >-
      Under arrest during the siege, Jeremiah buys a field at Anathoth from his cousin Hanamel and has Baruch store the deeds in a jar. He asks God what sense this makes. Nothing is too hard for the Lord, and fields will be bought in the land again.
    sections:
      - { verse: 1, title: Jeremiah buys a field }
      - { verse: 16, title: Nothing is too hard for you }
      - { verse: 26, title: Why the city will fall }
      - { verse: 36, title: One heart and one way }
  - chapter: 33
    summary: >-
      God invites the imprisoned Jeremiah to call to him and be shown great things. He will heal and forgive the city, and wedding songs will be heard in its empty streets. His covenant with David is as sure as day and night.
    sections:
      - { verse: 1, title: Call to me and I will answer }
      - { verse: 10, title: Songs in the empty streets }
      - { verse: 14, title: As sure as day and night }
  - chapter: 34
    summary: >-
      Zedekiah is told that he will be captured and meet the king of Babylon face to face. During the siege Jerusalem's people free their Hebrew slaves, then force them back. God says that he will now set the owners free for sword, plague and famine.
    sections:
      - { verse: 1, title: Zedekiah's fate }
      - { verse: 8, title: Slaves freed and taken back }
  - chapter: 35
    summary: >-
      Jeremiah offers wine to the Rechabites, who refuse it because their ancestor Jonadab told them never to drink it or settle in houses. God contrasts their loyalty with Judah's refusal to listen to him. He promises that their family will always serve him.
    sections:
      - { verse: 1, title: The Rechabites refuse wine }
      - { verse: 12, title: A lesson in loyalty }
  - chapter: 36
    summary: >-
      Baruch writes Jeremiah's messages on a scroll and reads it in the temple. King Jehoiakim cuts it up as it is read to him and burns it piece by piece. Jeremiah dictates it all again and adds more.
    sections:
      - { verse: 1, title: Baruch writes the scroll }
      - { verse: 11, title: The officials listen }
      - { verse: 20, title: Jehoiakim burns the scroll }
      - { verse: 27, title: Written again }
  - chapter: 37
    summary: >-
      The Babylonians lift the siege when Egypt's army approaches, but Jeremiah says they will be back. He is arrested as a deserter, beaten and put in a dungeon. Zedekiah consults him secretly and moves him to the guards' courtyard with a daily loaf.
    sections:
      - { verse: 1, title: The siege is lifted }
      - { verse: 11, title: Jeremiah is arrested }
      - { verse: 17, title: The king's secret question }
  - chapter: 38
    summary: >-
      Officials lower Jeremiah into a muddy cistern to die. Ebed-melech, an Ethiopian in the palace, pleads for him and pulls him out with ropes and old rags. Jeremiah again urges Zedekiah to surrender, but the king is too afraid.
    sections:
      - { verse: 1, title: Jeremiah in the cistern, aliases: [Jeremiah in the well] }
      - { verse: 7, title: Ebed-melech to the rescue }
      - { verse: 14, title: Zedekiah's last chance }
  - chapter: 39
    summary: >-
      The Babylonians break into Jerusalem, burn it and deport its people. Zedekiah is caught near Jericho, made to watch his sons killed, and blinded. Jeremiah is released, and Ebed-melech is promised his life because he trusted God.
    sections:
      - { verse: 1, title: The fall of Jerusalem }
      - { verse: 11, title: Jeremiah is spared }
      - { verse: 15, title: A promise to Ebed-melech }
  - chapter: 40
    summary: >-
      The Babylonian commander Nebuzaradan frees Jeremiah, who chooses to stay with the new governor, Gedaliah, at Mizpah. Scattered Jews return and gather a good harvest. Johanan warns that Ishmael plans murder, but Gedaliah will not believe it.
    sections:
      - { verse: 1, title: Jeremiah chooses to stay }
      - { verse: 7, title: Gedaliah the governor }
      - { verse: 13, title: A warning ignored }
  - chapter: 41
    summary: >-
      Ishmael murders Gedaliah at a meal, slaughters a party of pilgrims and carries off the people of Mizpah. Johanan rescues the captives at Gibeon, though Ishmael escapes to Ammon. Fearing Babylon's revenge, they set out for Egypt.
    sections:
      - { verse: 1, title: The murder of Gedaliah }
      - { verse: 4, title: The pilgrims killed }
      - { verse: 11, title: Johanan frees the captives }
  - chapter: 42
    summary: >-
      The survivors ask Jeremiah for God's guidance and swear to obey it. After ten days the answer comes: stay in the land and God will build them up. If they go to Egypt, the war and hunger they fear will follow them.
    sections:
      - { verse: 1, title: A promise to obey }
      - { verse: 7, title: Do not go to Egypt }
  - chapter: 43
    summary: >-
      The leaders call Jeremiah a liar and take everyone, including him and Baruch, to Tahpanhes in Egypt. There he buries large stones outside Pharaoh's palace. Nebuchadnezzar, he says, will set his throne on them.
    sections:
      - { verse: 1, title: Jeremiah is taken to Egypt }
      - { verse: 8, title: The buried stones }
  - chapter: 44
    summary: >-
      Jeremiah rebukes the Jews in Egypt for worshipping other gods even after Jerusalem's ruin. They answer that life was better when they made offerings to the queen of heaven, and they will carry on. He warns that few will return and that Pharaoh Hophra will fall.
    sections:
      - { verse: 1, title: Idols in Egypt }
      - { verse: 15, title: The queen of heaven }
      - { verse: 20, title: "Whose word will stand?" }
  - chapter: 45
    summary: >-
      Baruch, Jeremiah's secretary, is worn out with sorrow. God tells him not to seek great things for himself while the whole land is being uprooted. He will escape with his life wherever he goes.
    sections:
      - { verse: 1, title: A word for weary Baruch }
  - chapter: 46
    summary: >-
      Messages about the nations open with the defeat of Pharaoh Neco's army at Carchemish. Nebuchadnezzar will go on to invade Egypt itself. Israel need not fear, for God will discipline but never destroy it.
    sections:
      - { verse: 1, title: The battle of Carchemish }
      - { verse: 13, title: Egypt invaded }
      - { verse: 27, title: "Do not fear, Jacob" }
  - chapter: 47
    summary: >-
      An army rises from the north like a flood against the Philistines. Gaza and Ashkelon mourn, and fathers are too terrified to turn back for their children. A voice begs the Lord's sword to rest.
    sections:
      - { verse: 1, title: A flood over the Philistines }
      - { verse: 6, title: "When will the sword rest?" }
  - chapter: 48
    summary: >-
      Moab has been undisturbed like wine left on its dregs, and now it will be poured out and its god Chemosh exiled. Town after town falls because of its pride. God wails for Moab and promises to restore it in the end.
    sections:
      - { verse: 1, title: Moab's towns fall }
      - { verse: 11, title: Settled like old wine }
      - { verse: 29, title: Weeping for proud Moab }
      - { verse: 40, title: The eagle swoops }
  - chapter: 49
    summary: >-
      Judgement is announced on Ammon, Edom, Damascus, the desert tribes of Kedar and Hazor, and Elam. Edom will be pulled down though it nests as high as an eagle, yet God will care for its orphans and widows. Ammon and Elam are promised restoration.
    sections:
      - { verse: 1, title: Against Ammon }
      - { verse: 7, title: Against Edom }
      - { verse: 23, title: Against Damascus }
      - { verse: 28, title: Against Kedar and Hazor }
      - { verse: 34, title: Against Elam }
  - chapter: 50
    summary: >-
      Babylon, the hammer of the whole earth, will be broken by a nation from the north. Israel and Judah, lost sheep, will come weeping and asking the way to Zion. Their Redeemer is strong and will pardon them.
    sections:
      - { verse: 1, title: Babylon will be taken }
      - { verse: 17, title: The scattered sheep pardoned }
      - { verse: 21, title: The hammer broken }
      - { verse: 33, title: A strong Redeemer }
  - chapter: 51
    summary: >-
      God stirs up the Medes against Babylon, the golden cup that made the nations drunk, and tells his people to flee. He will repay what was done to Zion. Seraiah is to read this message in Babylon, tie a stone to the scroll and sink it in the Euphrates.
    sections:
      - { verse: 1, title: The golden cup }
      - { verse: 15, title: The Maker of all things }
      - { verse: 34, title: Zion's case is heard }
      - { verse: 59, title: The scroll sunk in the Euphrates }
  - chapter: 52
    summary: >-
      A closing record retells Zedekiah's rebellion, the famine and the burning of Solomon's temple. Its bronze pillars and vessels are taken to Babylon, and 4,600 exiles are counted. Years later King Jehoiachin is freed from prison and given a seat at the Babylonian king's table.
    sections:
      - { verse: 1, title: Zedekiah's end }
      - { verse: 12, title: The temple is burned }
      - { verse: 24, title: The exiles counted }
      - { verse: 31, title: Jehoiachin is released }
