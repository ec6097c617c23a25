book: Hosea
introduction: >-
  Hosea compares God's love for Israel to a marriage that has been betrayed. He prophesied in the northern kingdom, which he often calls Ephraim, from about 750 BC until shortly before Assyria destroyed it in 722. People were thanking the god Baal for their harvests, kings were being murdered one after another, and the nation lurched between Egypt and Assyria for help. In chapters 1 to 3 Hosea's own marriage to the unfaithful Gomer becomes the message. The rest collects his preaching, probably preserved and edited in Judah, and swings between anger and tenderness. God appears as a wounded husband and as a parent who cannot give up on a child. These are pictures of God and a nation, and set no rule that anyone must stay in a harmful marriage.
references: [Hosea 6:6, Hosea 11:8-9, Hosea 14:4]
chapters:
  - chapter: 1
    summary: >-
      God tells Hosea to marry an unfaithful woman, and he marries Gomer. Their children are given warning names: Jezreel, Lo-ruhamah, meaning not pitied, and Lo-ammi, not my people. Yet one day Israel will be called children of the living God.
    sections:
      - { verse: 1, title: Hosea and Gomer }
      - { verse: 4, title: Three children's names }
      - { verse: 10, title: Children of the living God }
  - chapter: 2
    summary: >-
      Israel is like a wife who credits her lovers with the grain, wine and oil that her husband gave. God will take these away, then lead her into the wilderness and speak tenderly to her. He will make the Valley of Achor a door of hope and betroth her to himself for ever.
    sections:
      - { verse: 1, title: Chasing other lovers }
      - { verse: 14, title: A door of hope, aliases: [betrothed for ever] }
  - chapter: 3
    summary: >-
      God tells Hosea to love his adulterous wife again, as the Lord loves Israel. He buys her back for fifteen pieces of silver and some barley. Israel too will wait a long time without king or sacrifice and then return.
    sections:
      - { verse: 1, title: Hosea buys back his wife }
  - chapter: 4
    summary: >-
      God brings a case against a land full of lying, murder and theft, where even the animals waste away. His people are destroyed for lack of knowledge, and the priests are to blame. They consult wooden idols and sacrifice on the hilltops.
    sections:
      - { verse: 1, title: God's case against the land }
      - { verse: 4, title: Destroyed for lack of knowledge }
      - { verse: 11, title: Joined to idols }
  - chapter: 5
    summary: >-
      Priests, people and royal house have all gone astray, and their sacrifices will not find God. Sick Ephraim turns to Assyria, which cannot cure it. God will withdraw until they admit their guilt and seek him.
    sections:
      - { verse: 1, title: Leaders who became a trap }
      - { verse: 8, title: No cure from Assyria }
  - chapter: 6
    summary: >-
      The people say that they will return to the Lord, who will heal them and raise them on the third day. But their love vanishes like morning mist. God wants mercy and the knowledge of him more than sacrifice.
    sections:
      - { verse: 1, title: Let us return to the Lord }
      - { verse: 4, title: Mercy and not sacrifice }
  - chapter: 7
    summary: >-
      Israel's plotters burn like an oven, and its kings fall one after another. Ephraim is a half-baked cake and a silly dove, fluttering between Egypt and Assyria. They wail on their beds but never cry to God from the heart.
    sections:
      - { verse: 1, title: Hot as an oven }
      - { verse: 8, title: A cake not turned }
      - { verse: 11, title: A silly dove }
  - chapter: 8
    summary: >-
      Israel has chosen kings without God and made a calf idol in Samaria. They have sown the wind and will reap the whirlwind. They multiply altars and palaces but have forgotten their Maker.
    sections:
      - { verse: 1, title: The calf of Samaria }
      - { verse: 7, title: Reaping the whirlwind }
  - chapter: 9
    summary: >-
      The harvest festivals will end, for the people are going into exile, though they call the prophet a madman. God once found Israel like grapes in the desert, but they turned to Baal at Peor. Now they will lose their children and wander among the nations.
    sections:
      - { verse: 1, title: The festivals are over }
      - { verse: 10, title: Grapes in the wilderness }
  - chapter: 10
    summary: >-
      The richer Israel grew, the more altars it built. Its calf will be carried to Assyria and its king swept away. The people are urged to sow righteousness and break up their unploughed ground, for it is time to seek the Lord.
    sections:
      - { verse: 1, title: A divided heart }
      - { verse: 9, title: Time to seek the Lord }
  - chapter: 11
    summary: >-
      God loved Israel as a child, called him out of Egypt and taught him to walk. The son turned away and faces the sword, but God cannot bear to give him up. His compassion prevails, and he will call his children home.
    sections:
      - { verse: 1, title: Out of Egypt I called my son, aliases: [cords of love] }
      - { verse: 8, title: "How can I give you up?" }
  - chapter: 12
    summary: >-
      Israel is reminded of its ancestor Jacob, who grasped his brother's heel and wrestled with the angel. The people should return to God and hold to love and justice. Instead they cheat with false scales and boast of being rich.
    sections:
      - { verse: 1, title: Remember Jacob }
      - { verse: 7, title: The merchant's false scales }
  - chapter: 13
    summary: >-
      God fed Israel in the desert, but when they were full they forgot him, so he will meet them like a lion or a bear. No king can save them, and Samaria will fall terribly. In the middle stands a challenge to death and the grave that Paul later quotes.
    sections:
      - { verse: 1, title: Full and forgetful }
      - { verse: 9, title: "Where is your king?" }
      - { verse: 14, title: Ransom from the grave }
  - chapter: 14
    summary: >-
      Hosea gives Israel words to bring back to God, asking forgiveness and giving up Assyria and idols. God will heal their waywardness and love them freely. He will be like dew, and they will blossom like a lily.
    sections:
      - { verse: 1, title: Take words with you }
      - { verse: 4, title: I will love them freely }
