book: Zephaniah
introduction: >-
  Zephaniah warns that the day of the Lord, God's day of reckoning, is close. He prophesied in Jerusalem under King Josiah, who reigned from 640 to 609 BC, probably before that king's reforms had cleared away the idols. His family line goes back to a Hezekiah, who may be the king of that name. He confronts people who mix the worship of God with star worship, and comfortable citizens who assume that God will never do anything, good or bad. Judgement spreads from Judah to the nations on every side. Then the tone changes completely, in verses that some scholars date later. A humble people will be left, the nations will call on the Lord, and God himself will sing over Jerusalem for joy.
references: [Zephaniah 3:17, Zephaniah 2:3, Zephaniah 3:12]
chapters:
  - chapter: 1
    summary: >-
      God will sweep the land clean, beginning with Judah's worshippers of Baal and the stars. He will search Jerusalem with lamps for the complacent who think he does nothing. The great day of the Lord is near, and silver and gold will save no one.
    sections:
      - { verse: 1, title: Everything swept away }
      - { verse: 7, title: Searching Jerusalem with lamps }
      - { verse: 14, title: The day of wrath }
  - chapter: 2
    summary: >-
      The humble are urged to seek the Lord, and may be sheltered on that day. The Philistines, Moab, Ammon, Cush and Assyria will all be judged. Self-satisfied Nineveh will become a ruin where animals lie down.
    sections:
      - { verse: 1, title: "Seek the Lord, you humble" }
      - { verse: 4, title: "Philistia, Moab and Ammon" }
      - { verse: 12, title: Cush and Nineveh }
  - chapter: 3
    summary: >-
      Jerusalem's officials, judges, prophets and priests are corrupt and refuse correction. God will purify the speech of the nations and leave a humble people who trust him. He will be among them, mighty to save, rejoicing over them with singing.
    sections:
      - { verse: 1, title: The city that would not listen }
      - { verse: 9, title: A humble people }
      - { verse: 14, title: He will rejoice over you with singing }
