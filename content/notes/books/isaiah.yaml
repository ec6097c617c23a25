book: Isaiah
introduction: >-
  Isaiah is a great book of warning and comfort, centred on Jerusalem and on God as the Holy One of Israel. The prophet Isaiah worked from about 740 to 700 BC, when Assyria threatened Judah. Chapters 1 to 39 condemn injustice and urge kings to trust God. Chapters 40 to 55 comfort exiles in Babylon some 150 years later, and 56 to 66 look to life after their return. Tradition holds that Isaiah foresaw and wrote it all; most scholars think later prophets continued his work. Along the way come promises of a child who will rule in peace, a servant who suffers for others, and a new heaven and earth. The New Testament quotes it more than any other prophet, finding these hopes met in Jesus.
references: [Isaiah 53:5-6, Isaiah 40:31, Isaiah 9:6]
chapters:
  - chapter: 1
    summary: >-
      God charges Judah with being rebellious children who know less than an ox. He is sick of sacrifices from bloodstained hands and wants justice for orphans and widows. Though their sins are like scarlet, they can be as white as snow.
    sections:
      - { verse: 1, title: Children who rebelled }
      - { verse: 10, title: Worship without justice }
      - { verse: 18, title: Sins like scarlet, aliases: [come let us reason together] }
      - { verse: 21, title: The city refined }
  - chapter: 2
    summary: >-
      One day all nations will stream to the Lord's mountain and beat their swords into ploughshares. For now the land is full of silver, horses and idols. The day of the Lord will bring down everything proud.
    sections:
      - { verse: 1, title: Swords into ploughshares, aliases: [swords into plowshares] }
      - { verse: 6, title: A land full of idols }
      - { verse: 10, title: The proud brought low }
  - chapter: 3
    summary: >-
      God will take away Jerusalem's leaders and leave the city in chaos. He accuses its elders of grinding the faces of the poor. The proud women of Zion will lose their jewellery and fine clothes, and their men will fall in war.
    sections:
      - { verse: 1, title: A city without leaders }
      - { verse: 13, title: Grinding the faces of the poor }
      - { verse: 16, title: The finery of Zion }
  - chapter: 4
    summary: >-
      So few men will be left that seven women will beg one to marry them. Then the Branch of the Lord will be beautiful, and Jerusalem's survivors will be washed and called holy. God will shelter them with cloud by day and fire by night.
    sections:
      - { verse: 1, title: Seven women and one man }
      - { verse: 2, title: The Branch and the shelter }
  - chapter: 5
    summary: >-
      Isaiah sings of a well-tended vineyard that gave only wild grapes: God looked to Israel for justice and found bloodshed. Six woes fall on land grabbers, heavy drinkers and those who call evil good. A distant army is on its way.
    sections:
      - { verse: 1, title: The song of the vineyard }
      - { verse: 8, title: Six woes, aliases: [calling evil good] }
      - { verse: 24, title: An army from far away }
  - chapter: 6
    summary: >-
      In the year King Uzziah dies, Isaiah sees the Lord on a high throne, with six-winged seraphim calling him holy. A burning coal touches his lips and takes away his guilt. He volunteers to be sent, and learns that the people will not listen.
    sections:
      - { verse: 1, title: Isaiah's vision in the temple, aliases: [holy holy holy, the seraphim] }
      - { verse: 8, title: "Here am I, send me", aliases: [the call of Isaiah] }
  - chapter: 7
    summary: >-
      King Ahaz is terrified when Syria and Israel attack Jerusalem, and Isaiah tells him to stand firm in faith. He refuses to ask for a sign but is given one: a virgin, or young woman, will bear a son called Immanuel. Assyria, the ally he is counting on, will shave the land bare.
    sections:
      - { verse: 1, title: Isaiah meets Ahaz }
      - { verse: 10, title: The sign of Immanuel, aliases: [a virgin shall conceive, Emmanuel] }
      - { verse: 17, title: The hired razor }
  - chapter: 8
    summary: >-
      Isaiah's son is named Maher-shalal-hash-baz as a sign that Damascus and Samaria will soon be plundered. Assyria will flood Judah up to the neck. Isaiah is told to fear God alone, and he waits for him while others consult mediums.
    sections:
      - { verse: 1, title: Maher-shalal-hash-baz }
      - { verse: 5, title: The Assyrian flood }
      - { verse: 11, title: A sanctuary or a stumbling stone }
      - { verse: 16, title: Waiting for a hidden God }
  - chapter: 9
    summary: >-
      People walking in darkness in Galilee will see a great light. A child is born to reign on David's throne, called Wonderful Counsellor, Mighty God, Everlasting Father and Prince of Peace. Meanwhile proud Israel refuses to turn back, and God's anger continues.
    sections:
      - { verse: 1, title: A great light }
      - { verse: 6, title: Unto us a child is born, aliases: [Prince of Peace, Wonderful Counsellor] }
      - { verse: 8, title: His hand is stretched out still }
  - chapter: 10
    summary: >-
      Woe is declared on those who write unjust laws. Assyria is only the rod in God's hand, and will be punished for boasting like an axe against the one who swings it. A remnant of Israel will return and rely on the Lord.
    sections:
      - { verse: 1, title: Unjust laws }
      - { verse: 5, title: "Assyria, the rod of God's anger" }
      - { verse: 20, title: A remnant will return }
      - { verse: 28, title: The march on Jerusalem }
  - chapter: 11
    summary: >-
      A shoot will grow from the stump of Jesse, a king filled with God's Spirit who gives justice to the poor. The wolf will live with the lamb, and a little child will lead them. God will gather his scattered people from every land.
    sections:
      - { verse: 1, title: The root of Jesse, aliases: [the stump of Jesse, the sevenfold Spirit] }
      - { verse: 6, title: The wolf and the lamb, aliases: [the peaceable kingdom] }
      - { verse: 10, title: A banner for the nations }
  - chapter: 12
    summary: >-
      The rescued people thank God that his anger has turned to comfort. They will trust and not be afraid, and draw water with joy from the wells of salvation. They tell the nations what the Holy One has done.
    sections:
      - { verse: 1, title: The wells of salvation }
      - { verse: 4, title: Tell the nations }
  - chapter: 13
    summary: >-
      Messages about the nations begin with Babylon. On the day of the Lord the sun and stars go dark, and the Medes attack without pity. The splendid city will become like Sodom, a home for wild animals.
    sections:
      - { verse: 1, title: An army against Babylon }
      - { verse: 9, title: The heavens go dark }
      - { verse: 17, title: The Medes are coming }
  - chapter: 14
    summary: >-
      Restored Israel will taunt the king of Babylon, the morning star, or Lucifer, who meant to climb above God and was brought down to the grave. Many Christians have also seen Satan's fall in these words. Warnings to Assyria and the Philistines follow.
    sections:
      - { verse: 1, title: A taunt for Babylon's king }
      - { verse: 12, title: The fall of Lucifer, aliases: [the morning star] }
      - { verse: 24, title: Assyria broken }
      - { verse: 28, title: A warning to Philistia }
  - chapter: 15
    summary: >-
      Moab's towns are destroyed in a night, and its people wail in the streets with shaved heads. Refugees flee towards Zoar carrying what they can. The prophet's own heart cries out for them.
    sections:
      - { verse: 1, title: Moab falls in a night }
      - { verse: 5, title: Tears for the refugees }
  - chapter: 16
    summary: >-
      Moab's refugees seek shelter, and a just ruler is promised for David's throne. Moab's pride is well known, yet the prophet weeps for its ruined vineyards. Within three years its glory will be gone.
    sections:
      - { verse: 1, title: Shelter the outcasts }
      - { verse: 6, title: The silent vineyards }
      - { verse: 13, title: Within three years }
  - chapter: 17
    summary: >-
      Damascus will become a heap of ruins, and its ally Israel will be stripped like an olive tree after harvest. Then people will look to the Maker they had forgotten. Nations that roar like the sea will vanish by morning.
    sections:
      - { verse: 1, title: Damascus in ruins }
      - { verse: 7, title: Looking to their Maker }
      - { verse: 12, title: The roar of the nations }
  - chapter: 18
    summary: >-
      Envoys come in papyrus boats from Cush, the land south of Egypt that the KJV calls Ethiopia. God is calmly watching and will prune the branches at the right moment. That tall and feared people will one day bring gifts to Zion.
    sections:
      - { verse: 1, title: Envoys from Cush }
      - { verse: 4, title: God watches and waits }
  - chapter: 19
    summary: >-
      Egypt will suffer civil war, a dried-up Nile and foolish advisers. Then the Egyptians will cry to the Lord, and he will heal them. A highway will join Egypt and Assyria, and God will bless both alongside Israel.
    sections:
      - { verse: 1, title: The Nile runs dry }
      - { verse: 11, title: Pharaoh's foolish advisers }
      - { verse: 18, title: Egypt my people }
  - chapter: 20
    summary: >-
      When Sargon of Assyria attacks Ashdod, God tells Isaiah to go stripped and barefoot, which he does for three years. It is a sign that captives from Egypt and Cush will be led away like that. Those who relied on them will be dismayed.
    sections:
      - { verse: 1, title: Isaiah walks naked and barefoot }
      - { verse: 5, title: Allies who cannot save }
  - chapter: 21
    summary: >-
      A lookout sees riders approaching with the news that Babylon has fallen. A voice from Edom asks the watchman how much of the night is left. In Arabia fugitives need bread and water, and Kedar's glory will end within a year.
    sections:
      - { verse: 1, title: Babylon is fallen }
      - { verse: 11, title: "Watchman, what of the night?" }
      - { verse: 13, title: Fugitives in Arabia }
  - chapter: 22
    summary: >-
      Jerusalem repairs its walls and water supply but does not look to God, and feasts when it should mourn. Shebna, the palace steward who is carving himself a grand tomb, will be thrown out. Eliakim will take his place and carry the key of David's house.
    sections:
      - { verse: 1, title: The valley of vision, aliases: [eat and drink for tomorrow we die] }
      - { verse: 15, title: Shebna's tomb }
      - { verse: 20, title: Eliakim and the key of David }
  - chapter: 23
    summary: >-
      The ships of Tarshish wail because Tyre, the great trading port, is destroyed, and Sidon is shamed. The Lord has planned this to humble its pride. After seventy years Tyre will trade again, and its profits will go to him.
    sections:
      - { verse: 1, title: The fall of Tyre }
      - { verse: 15, title: After seventy years }
  - chapter: 24
    summary: >-
      The whole earth withers because its people have broken the everlasting covenant, and priest and people, buyer and seller suffer alike. Music and wine cease, and the world staggers like a drunkard. In the end the Lord reigns in glory on Mount Zion.
    sections:
      - { verse: 1, title: The earth laid waste }
      - { verse: 14, title: Distant songs }
      - { verse: 17, title: The earth reels }
  - chapter: 25
    summary: >-
      Isaiah praises God as a shelter for the poor in the storm. On his mountain the Lord will spread a feast for all peoples, swallow up death for ever and wipe away every tear. Proud Moab will be brought down.
    sections:
      - { verse: 1, title: A refuge from the storm }
      - { verse: 6, title: The feast on the mountain, aliases: [death swallowed up] }
      - { verse: 10, title: Moab humbled }
  - chapter: 26
    summary: >-
      Judah sings of a strong city, and of the perfect peace God gives to the mind fixed on him. The people long for him in the night and admit that their own efforts have achieved nothing. They are promised that their dead will live.
    sections:
      - { verse: 1, title: Perfect peace }
      - { verse: 7, title: Longing in the night }
      - { verse: 19, title: Your dead shall live }
  - chapter: 27
    summary: >-
      The Lord will kill Leviathan, the twisting sea serpent. He will guard and water his vineyard until Israel fills the world with fruit. A great trumpet will call the exiles home from Assyria and Egypt.
    sections:
      - { verse: 1, title: Leviathan slain }
      - { verse: 2, title: The vineyard kept }
      - { verse: 7, title: Jacob's guilt removed }
      - { verse: 12, title: The great trumpet }
  - chapter: 28
    summary: >-
      Drunken leaders, priests and prophets mock Isaiah's teaching as baby talk. Jerusalem's rulers think they have a deal with death, but God is laying a sure cornerstone in Zion. Like a farmer, he knows the right treatment for each crop.
    sections:
      - { verse: 1, title: The drunkards of Ephraim }
      - { verse: 9, title: Line upon line, aliases: [precept upon precept] }
      - { verse: 14, title: A cornerstone in Zion }
      - { verse: 23, title: The farmer's wisdom }
  - chapter: 29
    summary: >-
      Ariel, a name for Jerusalem, will be besieged and then suddenly rescued. Its people honour God with their lips while their hearts are far away, like clay denying the potter. A day is coming when the deaf will hear and the poor rejoice.
    sections:
      - { verse: 1, title: Woe to Ariel }
      - { verse: 9, title: Lip service }
      - { verse: 17, title: The deaf will hear }
  - chapter: 30
    summary: >-
      Judah sends treasure to Egypt for protection and asks its prophets for pleasant words. God says that their strength lies in returning, rest and trust. He waits to be gracious, will show them which way to walk and will himself defeat Assyria.
    sections:
      - { verse: 1, title: Running to Egypt }
      - { verse: 8, title: In quietness and confidence }
      - { verse: 18, title: This is the way, aliases: [the Lord waits to be gracious] }
      - { verse: 27, title: Assyria's end }
  - chapter: 31
    summary: >-
      Those who rely on Egypt's horses and chariots forget that the Egyptians are only human. The Lord will defend Jerusalem like a lion over its prey and like hovering birds. Assyria will fall by no human sword.
    sections:
      - { verse: 1, title: Trusting in horses }
      - { verse: 4, title: "Like a lion, like birds" }
  - chapter: 32
    summary: >-
      A king will reign justly, and leaders will be like shade in a weary land. The complacent women of Jerusalem are warned that the harvest will fail. When the Spirit is poured out, justice will bring peace and secure homes.
    sections:
      - { verse: 1, title: A righteous king }
      - { verse: 9, title: A warning to the complacent }
      - { verse: 15, title: The fruit of righteousness is peace }
  - chapter: 33
    summary: >-
      With treaties broken and roads deserted, the people ask God to be their strength every morning. He rises to act, and only the honest can live with his consuming fire. They will see the king in his beauty and a Jerusalem where no one is sick.
    sections:
      - { verse: 1, title: Our strength every morning }
      - { verse: 10, title: "Who can live with the fire?" }
      - { verse: 17, title: The king in his beauty }
  - chapter: 34
    summary: >-
      God summons the nations to hear his judgement, when the sky will roll up like a scroll. His sword falls on Edom for its treatment of Zion. The land becomes burning pitch and is left to thorns, owls and jackals.
    sections:
      - { verse: 1, title: The sky rolled up }
      - { verse: 5, title: A sword for Edom }
      - { verse: 11, title: Left to the wild creatures }
  - chapter: 35
    summary: >-
      The desert will blossom, and the fearful are told that God is coming to save them. The blind will see, the deaf hear and the lame leap. His people will come home singing along the Way of Holiness, and sorrow will flee.
    sections:
      - { verse: 1, title: The desert shall blossom }
      - { verse: 5, title: Streams in the desert }
      - { verse: 8, title: The highway of holiness }
  - chapter: 36
    summary: >-
      Sennacherib of Assyria captures Judah's towns and sends his officer, the Rabshakeh, to Jerusalem. He mocks King Hezekiah's trust in Egypt and in the Lord, shouting in Hebrew so that everyone on the wall can hear. The people keep silent.
    sections:
      - { verse: 1, title: Sennacherib invades Judah }
      - { verse: 11, title: The Rabshakeh taunts Jerusalem }
  - chapter: 37
    summary: >-
      Hezekiah spreads Sennacherib's threatening letter before the Lord and prays. Isaiah promises that the Assyrians will not enter the city. The angel of the Lord strikes down 185,000 in their camp, and Sennacherib goes home to Nineveh, where his sons kill him.
    sections:
      - { verse: 1, title: Hezekiah sends for Isaiah }
      - { verse: 14, title: Hezekiah spreads out the letter }
      - { verse: 21, title: God answers Sennacherib }
      - { verse: 36, title: The angel and the Assyrian army }
  - chapter: 38
    summary: >-
      Told that he will die, Hezekiah turns to the wall and prays in tears. God adds fifteen years to his life and makes the shadow on the sundial go back ten steps. The king writes a song of thanks, and a fig poultice is put on his boil.
    sections:
      - { verse: 1, title: Hezekiah's illness, aliases: [fifteen more years, the sundial of Ahaz] }
      - { verse: 9, title: Hezekiah's song }
  - chapter: 39
    summary: >-
      Hezekiah shows all his treasures to envoys from Merodach-baladan, king of Babylon. Isaiah tells him that everything, and some of his descendants, will be carried there one day. The king is relieved that there will be peace in his own time.
    sections:
      - { verse: 1, title: Visitors from Babylon }
      - { verse: 5, title: The exile foretold }
  - chapter: 40
    summary: >-
      God speaks comfort to his exiled people, and a voice calls for a road to be made for him in the wilderness. He carries his lambs like a shepherd, though he measures the seas in his hand and names the stars. Those who wait for him will renew their strength and soar like eagles.
    sections:
      - { verse: 1, title: Comfort my people, aliases: [a voice in the wilderness] }
      - { verse: 9, title: He shall feed his flock }
      - { verse: 12, title: "Who is like God?" }
      - { verse: 27, title: Wings like eagles, aliases: [they that wait upon the Lord] }
  - chapter: 41
    summary: >-
      God has stirred up a conqueror from the east, and the nations nervously nail down their idols. He tells Israel not to fear, for he is with them and holds their hand. He challenges the idols to predict anything at all.
    sections:
      - { verse: 1, title: A conqueror from the east }
      - { verse: 8, title: "Fear not, for I am with you" }
      - { verse: 17, title: Water for the thirsty }
      - { verse: 21, title: Idols in court }
  - chapter: 42
    summary: >-
      God presents his servant, who will bring justice to the nations without shouting or breaking a bruised reed. The whole earth is called to sing a new song. Israel, though, has been a blind and deaf servant.
    sections:
      - { verse: 1, title: The first servant song, aliases: [a bruised reed] }
      - { verse: 10, title: A new song }
      - { verse: 18, title: The blind servant }
  - chapter: 43
    summary: >-
      God has called Israel by name and will be with them through water and fire. They are his witnesses that there is no other saviour. He is doing a new thing, making a way in the wilderness, and he blots out their sins for his own sake.
    sections:
      - { verse: 1, title: Called by name, aliases: [when you pass through the waters] }
      - { verse: 8, title: You are my witnesses }
      - { verse: 14, title: A new thing }
      - { verse: 22, title: Sins blotted out }
  - chapter: 44
    summary: >-
      God, the first and the last, will pour his Spirit on Israel's children. A carpenter cooks his dinner with half a log and prays to the other half. The Lord has swept away his people's sins and names Cyrus as the one who will have Jerusalem rebuilt.
    sections:
      - { verse: 1, title: Water on thirsty ground }
      - { verse: 9, title: A god made of firewood }
      - { verse: 21, title: "Return, for I have redeemed you" }
      - { verse: 24, title: Cyrus is named }
  - chapter: 45
    summary: >-
      God calls Cyrus of Persia his anointed and opens doors for him, though Cyrus does not know him. Clay has no right to argue with the potter. All the ends of the earth are invited to turn and be saved, and every knee will bow.
    sections:
      - { verse: 1, title: "Cyrus, God's anointed" }
      - { verse: 9, title: Arguing with the potter }
      - { verse: 14, title: A God who hides himself }
      - { verse: 20, title: Look to me and be saved }
  - chapter: 46
    summary: >-
      Babylon's gods Bel and Nebo have to be hauled away on tired animals. The Lord has carried his people since birth and will carry them when their hair is grey. He declares the end from the beginning.
    sections:
      - { verse: 1, title: The God who carries you, aliases: [even to your old age] }
      - { verse: 8, title: The end from the beginning }
  - chapter: 47
    summary: >-
      Babylon is pictured as a queen made to sit in the dust and grind flour. She showed no mercy and thought she would reign for ever. Her spells and astrologers cannot save her from sudden disaster.
    sections:
      - { verse: 1, title: The queen in the dust }
      - { verse: 8, title: Astrologers cannot help }
  - chapter: 48
    summary: >-
      God announced events in advance so that stubborn Israel could not credit them to idols. He has refined them in the furnace of suffering, and if only they had listened their peace would have been like a river. Now they are to leave Babylon singing.
    sections:
      - { verse: 1, title: The furnace of affliction }
      - { verse: 12, title: Peace like a river }
      - { verse: 20, title: Leave Babylon }
  - chapter: 49
    summary: >-
      The servant, called from the womb, feels he has worked for nothing, but God makes him a light to the nations. Zion says the Lord has forgotten her. He answers that a mother would sooner forget her baby, and that she is engraved on his palms.
    sections:
      - { verse: 1, title: The second servant song, aliases: [a light to the Gentiles] }
      - { verse: 8, title: The road home }
      - { verse: 14, title: Engraved on his hands, aliases: [can a mother forget] }
      - { verse: 22, title: The children brought back }
  - chapter: 50
    summary: >-
      God has not divorced his people or lost the power to save. His servant listens each morning, knows how to sustain the weary, and gives his back to those who beat him. Anyone walking in darkness should trust the Lord.
    sections:
      - { verse: 1, title: No bill of divorce }
      - { verse: 4, title: The third servant song, aliases: [a face like flint] }
      - { verse: 10, title: Trust in the dark }
  - chapter: 51
    summary: >-
      The exiles should remember Abraham and Sarah, the rock they were cut from. They call on God's arm to wake as it did at the Red Sea, and he asks why they fear mere mortals. He takes the cup of anger out of Jerusalem's hand.
    sections:
      - { verse: 1, title: The rock you were cut from }
      - { verse: 9, title: "Awake, arm of the Lord" }
      - { verse: 17, title: The cup taken away }
  - chapter: 52
    summary: >-
      Zion is told to wake, shake off the dust and put on beautiful clothes. A messenger runs over the mountains with the good news that God reigns. The Lord's servant will be lifted high, though disfigured beyond recognition.
    sections:
      - { verse: 1, title: "Awake, Zion" }
      - { verse: 7, title: How beautiful upon the mountains }
      - { verse: 13, title: The fourth servant song }
  - chapter: 53
    summary: >-
      The servant is despised and rejected, wounded for our sins, and by his wounds we are healed. He goes silently to death like a lamb, yet lives to make many right with God. Christians see Jesus here, while Jewish tradition usually sees faithful Israel.
    sections:
      - { verse: 1, title: The suffering servant, aliases: [man of sorrows] }
      - { verse: 4, title: Wounded for our transgressions, aliases: [by his stripes we are healed, all we like sheep] }
      - { verse: 7, title: A lamb to the slaughter }
      - { verse: 10, title: He will justify many }
  - chapter: 54
    summary: >-
      Jerusalem, like a childless woman, is told to sing and enlarge her tent for all her children. Her Maker is her husband, and his love will outlast the mountains. She will be rebuilt with jewels, and no weapon made against her will succeed.
    sections:
      - { verse: 1, title: Enlarge your tent }
      - { verse: 4, title: Everlasting kindness }
      - { verse: 11, title: A city of jewels, aliases: [no weapon formed against you] }
  - chapter: 55
    summary: >-
      Everyone thirsty is invited to come and eat and drink without paying. Seek the Lord while he may be found, for he pardons freely and his thoughts are higher than ours. His word, like rain, never returns empty.
    sections:
      - { verse: 1, title: Come to the waters }
      - { verse: 6, title: Seek the Lord, aliases: [my thoughts are not your thoughts] }
      - { verse: 10, title: My word will not return void }
  - chapter: 56
    summary: >-
      Foreigners and eunuchs who hold to God's covenant are promised a full place among his people. His temple will be a house of prayer for all nations. Israel's leaders, however, are like sleeping watchdogs.
    sections:
      - { verse: 1, title: A house of prayer for all people }
      - { verse: 9, title: Watchdogs that cannot bark }
  - chapter: 57
    summary: >-
      Good people die unnoticed and enter peace, while others chase idols and sacrifice children. The high and holy God also lives with the crushed and humble, to revive and heal them. The wicked are like a sea that cannot rest.
    sections:
      - { verse: 1, title: The righteous at rest }
      - { verse: 3, title: Worn out by idols }
      - { verse: 14, title: With the contrite and humble, aliases: [no peace for the wicked] }
  - chapter: 58
    summary: >-
      People ask why God ignores their fasting, while they exploit their workers. The fast he chooses is to free the oppressed, feed the hungry and house the homeless. Then their light will break like dawn, and the Sabbath will be a delight.
    sections:
      - { verse: 1, title: A fast that God ignores }
      - { verse: 6, title: The fast that God chooses, aliases: [true fasting, repairer of the breach] }
      - { verse: 13, title: Delight in the Sabbath }
  - chapter: 59
    summary: >-
      God's arm is not too short to save; it is the people's sins that have cut them off from him. They confess that justice is far away and truth has fallen in the street. Seeing no one to help, he puts on armour and comes as Redeemer.
    sections:
      - { verse: 1, title: Sin separates from God }
      - { verse: 9, title: Truth fallen in the street }
      - { verse: 16, title: The Redeemer comes to Zion }
  - chapter: 60
    summary: >-
      Jerusalem is told to arise and shine, for God's glory has dawned on her. Nations and kings come to her light with camels, gold and frankincense, bringing her children home. The Lord will be her everlasting light, and her mourning will end.
    sections:
      - { verse: 1, title: "Arise, shine" }
      - { verse: 10, title: Gates always open }
      - { verse: 19, title: Your everlasting light }
  - chapter: 61
    summary: >-
      One anointed by God's Spirit brings good news to the poor, binds up broken hearts and frees captives, words that Jesus read aloud at Nazareth. Mourners receive beauty for ashes and rebuild the ruins. The speaker rejoices to be dressed in salvation as for a wedding.
    sections:
      - { verse: 1, title: Good news to the poor, aliases: [the Spirit of the Lord is upon me, beauty for ashes] }
      - { verse: 4, title: Rebuilding the ruins }
      - { verse: 10, title: Garments of salvation }
  - chapter: 62
    summary: >-
      The prophet will not keep silent until Jerusalem shines. Once called Forsaken, she will be named Hephzibah, my delight is in her, and her land Beulah, married. Watchmen on her walls are to give God no rest until he does it.
    sections:
      - { verse: 1, title: A new name, aliases: [Hephzibah and Beulah] }
      - { verse: 6, title: Watchmen on the walls }
      - { verse: 10, title: Clear the road }
  - chapter: 63
    summary: >-
      God comes from Edom with clothes stained red, having trodden the winepress of judgement alone. The prophet recalls how he shared his people's distress and carried them in the days of Moses. He begs him, as their Father, to look down and return.
    sections:
      - { verse: 1, title: The winepress trodden alone }
      - { verse: 7, title: Remembering his kindness }
      - { verse: 15, title: You are still our Father }
  - chapter: 64
    summary: >-
      The people beg God to tear open the heavens and come down. They admit that even their good deeds are like filthy rags. He is the potter and they are the clay, and they ask how he can stay silent while the temple lies burned.
    sections:
      - { verse: 1, title: Rend the heavens }
      - { verse: 6, title: Filthy rags }
      - { verse: 8, title: We are the clay }
  - chapter: 65
    summary: >-
      God has held out his hands all day to a people who would not come, and he will separate his servants from the rebels. He is creating new heavens and a new earth, with no weeping or early death. People will live in the houses they build, and wolf and lamb will feed together.
    sections:
      - { verse: 1, title: Hands held out all day }
      - { verse: 8, title: Servants and rebels }
      - { verse: 17, title: New heavens and a new earth }
  - chapter: 66
    summary: >-
      Heaven is God's throne, yet he looks to the humble person who trembles at his word. He will comfort Jerusalem as a mother comforts her child. All nations will come to see his glory, while those who rebel face a fire that is not put out.
    sections:
      - { verse: 1, title: Heaven is my throne }
      - { verse: 7, title: As a mother comforts }
      - { verse: 15, title: Fire and glory for the nations }
