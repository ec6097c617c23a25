- id: birthdays
  title: Birthdays
  aliases: [birthday, happy birthday, birthday card, birthday blessing, another year older, birthday verse]
  text: >-
    A birthday is a good moment to thank God for a life that he formed and has kept. The Bible neither commands nor forbids celebrating one. It says that our days are known to him, and asks for wisdom to count them well. The priestly blessing in Numbers makes a fitting wish for someone's coming year.
  references: [Numbers 6:24-26, Psalm 139:13-14, Psalm 118:24, Psalm 90:12, Zephaniah 3:17]

- id: weddings
  title: Weddings
  aliases: [wedding, wedding readings, wedding vows, getting married, wedding day, bride and groom]
  text: >-
    The Bible prescribes no wedding ceremony, but treats marriage as a covenant made before God and worth a feast. Jesus performed his first miracle at one. Favourite readings include Paul's description of love, written for a church, and Ruth's pledge, spoken to her mother-in-law. Both describe the kind of loyalty that a couple promises.
  references: [1 Corinthians 13:4-6, Mark 10:7-9, Ecclesiastes 4:12, Colossians 3:14, Ruth 1:16-17, Song of Solomon 8:6-7]

- id: anniversaries
  title: Anniversaries
  aliases: [anniversary, wedding anniversary, years of marriage, renewing vows, milestone, golden wedding]
  text: >-
    An anniversary is a chance to remember God's help and give thanks for love that has lasted. Samuel set up a stone to mark how far the Lord had brought his people. Proverbs tells a husband to go on rejoicing in the wife of his youth. Telling the story again, hard years included, is a biblical habit.
  references: [1 Corinthians 13:7-8, Song of Solomon 8:7, Colossians 3:14, 1 Samuel 7:12, Philippians 1:3]

- id: a-new-baby
  title: A new baby
  aliases: [newborn, birth of a child, baby, baby shower, baby dedication, new arrival, new parents]
  text: >-
    Scripture greets a baby as a gift from God. Hannah brought the son she had prayed for to the Lord, and Mary and Joseph presented Jesus in the temple. Churches welcome children by baptism or by dedication. For tired parents there is Isaiah's picture of a shepherd who carries the lambs and leads their mothers at an easy pace.
  references: [Psalm 127:3, 1 Samuel 1:27-28, Psalm 139:13-14, James 1:17, Isaiah 40:11]

- id: funerals
  title: Funerals
  aliases: [funeral, funeral readings, memorial service, eulogy, graveside, in memory]
  text: >-
    A Christian funeral gives thanks for a life, makes room for grief and entrusts the person to God in hope of resurrection. Devout men mourned loudly for Stephen, so tears belong there. The readings most often chosen are Jesus' words to Martha, his promise of the Father's house and the shepherd psalm.
  references: [John 11:25-26, John 14:1-3, Psalm 23:4, Revelation 21:4, 1 Thessalonians 4:13-14, 2 Timothy 4:7-8]

- id: graduation
  title: Graduation
  aliases: [graduating, graduate, leaving school, leaving home, finishing university, graduation card]
  text: >-
    For someone finishing one stage and starting another, the Bible offers God's company and direction more than a map. Joshua was told to take courage as he stepped into new responsibility. Proverbs counsels trusting the Lord in every path. It is a time to thank those who helped, and there is no need to have the rest planned.
  references: [Proverbs 3:5-6, Joshua 1:9, Jeremiah 29:11, Philippians 1:6, Numbers 6:24-26]

- id: a-new-job
  title: A new job
  aliases: [starting a new job, first day at work, career change, changing jobs, new role, new responsibility]
  text: >-
    Scripture encourages you to commit new work to God and do it wholeheartedly. Solomon, on taking office, admitted that he felt like a child and asked for an understanding heart. That is a good prayer for a first day. Listen more than you speak at the start, and be faithful in the small tasks.
  references: [Colossians 3:23, Proverbs 16:3, Joshua 1:9, Psalm 90:17, 1 Kings 3:7-9]

- id: moving-home
  title: Moving home
  aliases: [moving house, new home, relocating, housewarming, homesick, house blessing, moving away]
  text: >-
    God goes with people who move, as he did with Abraham, Jacob and Ruth. He told the exiles in Babylon to build houses, plant gardens and seek the good of their new city, though they were homesick. You can miss the old place while settling in. Finding a church and meeting the neighbours are good first steps.
  references: [Joshua 24:15, Psalm 121:8, Genesis 28:15, Proverbs 24:3-4, Jeremiah 29:5-7]

- id: travel
  title: Travel
  aliases: [journey, safe travels, travelling, traveling, flying, holiday, vacation, trip]
  text: >-
    The Bible's travellers entrusted their journeys to God, who watches over our going out and coming in. Psalm 121 was a song for pilgrims on the road. Ezra prayed for a safe route before setting off with families and valuables. However far you go, Psalm 139 says that his hand will be there to lead you.
  references: [Psalm 121:7-8, Psalm 139:9-10, Proverbs 3:23, Ezra 8:21, Psalm 91:11]

- id: saying-goodbye
  title: Saying goodbye
  aliases: [goodbye, farewell, parting, missing someone, long distance, empty nest, a friend is moving]
  text: >-
    Partings in the Bible are tearful and full of blessing. David and Jonathan wept together, and the elders of Ephesus knelt with Paul before walking him to the ship. He entrusted them to God, and kept distant friends close through letters and prayer. The same Lord is with both the one who goes and the one who stays.
  references: [Numbers 6:24-26, Philippians 1:3-5, Acts 20:36-38, Acts 20:32, 1 Samuel 20:42]

- id: the-new-year
  title: The new year
  aliases: [new year, new year's resolutions, resolutions, end of the year, year ahead, new year's eve]
  text: >-
    The turn of the year is a natural time to look back with thanks and entrust the coming months to God. Moses told Israel that the Lord's eyes were on their land from the year's beginning to its end. Make resolutions with humility. If they lapse, his mercies are renewed every morning, with no need to wait twelve months.
  references: [Lamentations 3:22-23, Isaiah 43:18-19, Philippians 3:13-14, Psalm 65:11, Psalm 90:12]

- id: morning
  title: Morning
  aliases: [good morning, start the day, morning prayer, waking up, a new day, verse for today]
  text: >-
    The Bible treats each morning as a fresh gift of God's mercy. The psalmists bring him their requests at daybreak and ask to hear of his love before anything else. Jesus sometimes rose before dawn to pray. No hour is compulsory, but even one sentence on waking can set the direction of a day.
  references: [Lamentations 3:22-23, Psalm 143:8, Psalm 118:24, Psalm 5:3, Psalm 90:14]

- id: christmas
  title: Christmas
  aliases: [Christmas verses, meaning of Christmas, Christmas card, Christmas readings, celebrating Christmas, Christmas Day]
  text: >-
    Christmas celebrates the birth of Jesus, God's Son come among us as a human child. Luke tells of the manger and the shepherds, Matthew of Joseph and the wise men, and John of the Word made flesh. The Bible gives no date or command for the feast. The story has room for people who find the season hard.
  references: [Luke 2:10-12, Isaiah 9:6, Matthew 1:21-23, John 1:14, Galatians 4:4-5]

- id: easter
  title: Easter
  aliases: [Easter card, he is risen, meaning of Easter, Easter verses, Easter readings, celebrating Easter]
  text: >-
    Easter celebrates the resurrection of Jesus on the third day after his crucifixion. Women who came to anoint his body found the tomb empty, and he then appeared to many. It is the chief Christian festival, since the whole faith depends on it. Western and Orthodox churches calculate the date differently, so it often falls on different Sundays.
  references: [Matthew 28:5-6, 1 Peter 1:3, John 11:25-26, 1 Corinthians 15:3-4, Luke 24:5-7]

- id: keeping-lent
  title: Keeping Lent
  aliases: [giving something up for Lent, verses for Lent, Lenten, Lent readings, Lenten fast, observing Lent]
  text: >-
    Lent is a season of about forty days in which many Christians prepare for Easter by prayer, fasting and giving. The Bible does not command it; it echoes Jesus' forty days in the wilderness. Joel's call to return with all your heart sets the tone. Giving something up is meant to make room for God, and earns nothing.
  references: [Joel 2:12-13, Matthew 4:1-2, Matthew 6:16-18, Psalm 51:10, Isaiah 58:6-7]

- id: harvest-thanksgiving
  title: Harvest thanksgiving
  aliases: [harvest, harvest festival, Thanksgiving Day, thanks for food, crops, harvest time]
  text: >-
    Israel marked its harvests with festivals, bringing the first of the crop to God and sharing the feast with the poor and the foreigner. Modern harvest services and thanksgiving holidays follow the same instinct. The psalms credit God with the rain and the grain. Gratitude for a full table leads naturally to filling someone else's.
  references: [Psalm 65:9-11, Psalm 107:8-9, Genesis 8:22, Deuteronomy 8:10, Leviticus 19:9-10]

- id: halloween
  title: Halloween
  aliases: [trick or treat, should Christians celebrate Halloween, all hallows eve, costumes, all saints day, spooky things]
  text: >-
    Halloween is not in the Bible; its name comes from the eve of All Saints' Day. Some Christians avoid it because of its play with the occult and death. Others join in the harmless parts or use it to welcome neighbours. Paul leaves disputed days to conscience, and Christ's victory means that there is nothing to fear.
  references: [Romans 14:5-6, Ephesians 5:8-10, 1 Corinthians 10:31, Deuteronomy 18:10-12, Colossians 2:15]

- id: thanking-someone
  title: Thanking someone
  aliases: [thank you card, saying thank you, thankful for you, appreciating people, thank you note, gratitude for friends]
  text: >-
    Paul opens most of his letters by thanking God for the people who will read them, and telling them so. He is specific, mentioning their faith, their work or a gift they sent. Romans ends with a long list of names and what each had done. Saying exactly what someone's kindness meant is a biblical way to bless them.
  references: [Philippians 1:3-5, 1 Thessalonians 1:2-3, Ephesians 1:16, Philemon 1:7, Ruth 2:12]

- id: comforting-someone
  title: Comforting someone
  aliases: [what to say to someone grieving, helping a grieving friend, helping a depressed friend, supporting someone who is suffering, consoling a friend, being there for someone]
  text: >-
    The Bible's first advice for comforters is to weep with those who weep. Job's friends did well while they sat in silence, and went wrong when they began explaining. Proverbs says that cheerful songs to a heavy heart are like taking away a coat in the cold. Turn up, bring food, listen and keep coming back.
  references: [Romans 12:15, 2 Corinthians 1:3-4, Galatians 6:2, Job 2:11-13, Proverbs 25:20]

- id: losing-a-pet
  title: Losing a pet
  aliases: [my dog died, my cat died, pet died, pet loss, grieving a pet, death of a pet]
  text: >-
    Grief for an animal is real, and God cares for the creature you loved. Jesus said that not one sparrow is forgotten by him. Nathan's story of a poor man's lamb, which was like a daughter to him, assumes that such bonds run deep. You can thank God for that companionship and tell him how much you miss it.
  references: [Luke 12:6, Psalm 34:18, Psalm 36:6, Job 12:10, 2 Samuel 12:3]
