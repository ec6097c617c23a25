- id: prayer
  title: Prayer
  aliases: [pray, praying, talking to God, power of prayer, prayer life, pray without ceasing]
  text: >-
    Prayer is speaking with God, who listens as a Father. It includes praise, confession, thanks and asking, and needs no special vocabulary. Jesus often went off alone to pray, and taught his disciples to be simple and persistent. When you have no words, Paul says that the Spirit prays within you.
  references: [Philippians 4:6-7, Matthew 6:6-8, 1 Thessalonians 5:16-18, Matthew 7:7-8, 1 John 5:14-15, Romans 8:26]

- id: praying-for-others
  title: Praying for others
  aliases: [interceding, intercessory prayer, pray for someone, praying for a friend, praying for my family, praying together]
  text: >-
    Scripture urges us to pray for everyone, from friends to rulers and enemies. Abraham pleaded for a city and Moses for a nation. Paul's prayers ask that people may know God's love and grow in wisdom, and they make good models. When you bring someone to God you join Jesus, who always intercedes for us.
  references: [1 Timothy 2:1-2, James 5:16, Ephesians 6:18, Colossians 1:9-10, Matthew 18:19-20]

- id: answered-prayer
  title: Answered prayer
  aliases: [God answers prayer, does God hear me, God hears, ask and you shall receive, does God answer prayers, God listens]
  text: >-
    God hears every prayer and answers as a wise Father. Jesus encourages us to ask, seek and knock, expecting good gifts. John adds that our confidence lies in asking according to God's will. The answer may be slow or different from the request, and sometimes surprises those praying, as when Peter turned up at the door.
  references: [1 John 5:14-15, Matthew 7:7-8, Jeremiah 33:3, Psalm 34:17, Psalm 116:1-2]

- id: fasting
  title: Fasting
  aliases: [fast, how to fast, prayer and fasting, going without food, Daniel fast, why fast]
  text: >-
    Fasting is going without food for a time in order to seek God. People in the Bible fasted in grief, in repentance and before decisions. Jesus assumed that his followers would, and told them to avoid display. Isaiah ties it to justice. If you are pregnant, unwell or have had an eating disorder, give up something other than food.
  references: [Matthew 6:16-18, Isaiah 58:6-7, Joel 2:12, Acts 13:2-3, Ezra 8:23]

- id: worship
  title: Worship
  aliases: [worshipping, worship God, adoration, true worship, in spirit and truth, worshiping]
  text: >-
    Worship is giving God the honour he is due, with our voices and our whole lives. Jesus told a Samaritan woman that spirit and truth matter more than the location. Paul calls the offering of our bodies worship. Christians gather to do it in many styles, and the prophets insist that it be joined with justice.
  references: [John 4:23-24, Psalm 95:6-7, Romans 12:1, Psalm 29:2, Hebrews 12:28]

- id: praise
  title: Praise
  aliases: [praising God, praise the Lord, praises, bless the Lord, exalting God, verses of praise]
  text: >-
    Praise is telling God, and other people, how good and great he is. The psalms summon everything that breathes to join in. They usually give reasons, naming what he has made and done. Paul and Silas sang in prison at midnight, and David sometimes had to tell his own soul to begin.
  references: [Psalm 150:6, Psalm 103:1-2, Psalm 100:4-5, Psalm 34:1-3, Hebrews 13:15]

- id: music
  title: Music
  aliases: [singing, songs, hymns, instruments, secular music, sing, musicians]
  text: >-
    Music runs through the Bible, from Miriam's tambourine to the songs of Revelation. It carries praise, grief and teaching, and David's harp soothed a troubled king. Jesus sang a hymn on the night he was arrested. No style is prescribed. For everyday listening, Paul's advice to dwell on what is true and lovely is a useful guide.
  references: [Colossians 3:16, Psalm 95:1-2, Ephesians 5:19, Psalm 150:3-5, 1 Samuel 16:23]

- id: dancing
  title: Dancing
  aliases: [dance, parties, partying, celebration, celebrating, clubbing]
  text: >-
    The Bible speaks warmly of dancing as an expression of joy. Miriam danced after the sea crossing, David before the ark, and there was dancing when the prodigal came home. Israel's calendar was full of feasts. Scripture's warnings concern drunkenness and sexual exploitation, which can spoil a celebration, and leave plenty of room for a good party.
  references: [Psalm 149:3, Ecclesiastes 3:4, 2 Samuel 6:14, Psalm 30:11, Romans 13:13]

- id: meditation
  title: Meditation
  aliases: [meditate, meditating on scripture, mindfulness, contemplation, Christian meditation, pondering]
  text: >-
    Biblical meditation is turning God's words and works over in the mind until they sink in. Psalm 1 compares someone who does it to a tree beside water. Take a short passage, repeat it slowly and let it become prayer. Modern mindfulness is not discussed; many Christians find its calming exercises useful, while keeping God as their focus.
  references: [Psalm 1:2-3, Joshua 1:8, Psalm 19:14, Philippians 4:8, Psalm 119:15]

- id: silence-and-solitude
  title: Silence and solitude
  aliases: [silence, solitude, stillness, be still, quiet time, time alone with God, retreat]
  text: >-
    Jesus regularly withdrew to lonely places to pray, and Scripture commends being still before God. Elijah heard him in a low voice after wind, earthquake and fire. Psalm 131 pictures a soul as quiet as a weaned child. A few minutes without noise is a fair start, and a wandering mind can simply be brought back.
  references: [Psalm 46:10, Mark 1:35, Psalm 62:5, 1 Kings 19:11-12, Psalm 131:2]

- id: hearing-god
  title: Hearing God
  aliases: [God's voice, hearing God's voice, listening to God, does God speak today, how God speaks, asking for a sign, signs from God]
  text: >-
    God has spoken most fully in Jesus, and he addresses us through Scripture by his Spirit. He may also prompt us through conscience, other people and events. Young Samuel needed help to recognise the voice. Impressions can be mistaken, so test them by the Bible and with mature believers before you act on them.
  references: [John 10:27, Hebrews 1:1-2, 1 Samuel 3:9-10, Isaiah 30:21, 1 John 4:1]

- id: spiritual-growth
  title: Spiritual growth
  aliases: [growing in faith, maturity, spiritual maturity, becoming like Jesus, bearing fruit, transformation, strengthening my faith, spiritual disciplines]
  text: >-
    Spiritual growth is becoming more like Jesus, and God is the one who brings it about. Scripture's pictures are slow ones: a vine, a tree, a child moving on to solid food. Our part is to stay close to him through prayer, the Bible, worship and obedience. Increasing love is the surest sign of it.
  references: [2 Peter 3:18, Colossians 2:6-7, John 15:4-5, Philippians 1:6, 2 Corinthians 3:18]

- id: following-jesus
  title: Following Jesus
  aliases: [discipleship, being a disciple, take up your cross, cost of discipleship, follow me, Christian life]
  text: >-
    To follow Jesus is to trust him and learn his way of life as an apprentice. He called ordinary people, who often misunderstood him, and he kept teaching them. He was frank about the cost, speaking of a cross taken up daily. He also promised that whoever loses their life for him will find it.
  references: [Luke 9:23-24, Matthew 4:19-20, John 8:31-32, John 13:35, Matthew 28:19-20]

- id: sharing-your-faith
  title: Sharing your faith
  aliases: [evangelism, witnessing, sharing the gospel, telling others about Jesus, testimony, witness, defending my faith, apologetics]
  text: >-
    Christians are called to tell others about Jesus, with gentleness and respect. A witness only has to say what they know. The man born blind could not answer every question, but he knew that he could now see. Philip simply invited a friend to come and look. Changing a heart is God's work, so there is no need for pressure.
  references: [Matthew 28:19-20, 1 Peter 3:15, Acts 1:8, Romans 1:16, Colossians 4:5-6]

- id: mission
  title: Mission
  aliases: [missions, missionary, missionaries, mission trip, world mission, unreached peoples]
  text: >-
    God's purpose has always included every people, and he sends the church to them with good news. He promised Abraham blessing for all the families of the earth. The church at Antioch sent Paul and Barnabas, while others gave and prayed. Revelation shows the result, a crowd from every nation, still speaking its many languages.
  references: [Matthew 28:19-20, Romans 10:14-15, Acts 1:8, Isaiah 6:8, Revelation 7:9]

- id: loved-ones-who-do-not-believe
  title: Loved ones who do not believe
  aliases: [unsaved family, unbelieving friends, praying for salvation of others, my family are not Christians, unbelievers, non-Christian friends]
  text: >-
    God loves the people you love even more than you do, and wants everyone to be saved. Paul knew the ache of praying for his own people. Keep praying, live kindly and be ready to speak when asked. Jesus' own brothers did not believe at first and were later found among the disciples.
  references: [2 Peter 3:9, 1 Timothy 2:3-4, Romans 10:1, 1 Peter 3:15, Matthew 5:16]

- id: church
  title: Church
  aliases: [going to church, church family, church attendance, meeting together, congregation, church membership]
  text: >-
    The church is the people who belong to Jesus, gathered locally and spread across the world. Paul calls it Christ's body, in which every part is needed. The first believers devoted themselves to teaching, shared life, breaking bread and prayer. The New Testament's churches had plenty of faults, and it still urges us to keep meeting.
  references: [Hebrews 10:24-25, Acts 2:42, Matthew 16:18, 1 Corinthians 12:27, Ephesians 2:19-21]

- id: fellowship
  title: Fellowship
  aliases: [community, Christian community, small groups, one another, bearing burdens, doing life together]
  text: >-
    Fellowship is the life that Christians share because they share in Christ. In Acts it meant meals, prayers and possessions held with an open hand. The letters fill it out with instructions to welcome, forgive, encourage and carry one another's burdens. It takes time and a few people who really know you.
  references: [Hebrews 10:24-25, Acts 2:44-46, Galatians 6:2, 1 John 1:7, Matthew 18:20]

- id: unity
  title: Unity
  aliases: [division, church unity, oneness, divisions in the church, church split, getting along]
  text: >-
    Jesus prayed that his followers would be one, so that the world would believe. Paul treats unity as a gift of the Spirit that we must work to keep, through humility and patience. It allows for wide differences of background and opinion. He was dismayed when the Corinthians formed parties around their favourite teachers.
  references: [John 17:20-21, Ephesians 4:3-5, Psalm 133:1, 1 Corinthians 1:10, Romans 15:5-7]

- id: church-hurt
  title: Church hurt
  aliases: [hurt by the church, spiritual abuse, hurt by Christians, religious trauma, leaving a church, abusive pastor, church scandal]
  text: >-
    God is angry when those who should care for his people harm them. Through Ezekiel he condemned such shepherds and promised to bind up the injured himself. Leaders are forbidden to domineer. You may leave an unsafe church, and crimes should be reported to the police. Take the time you need; Jesus does not break a bruised reed.
  references: [Ezekiel 34:15-16, Psalm 147:3, 1 Peter 5:2-3, Matthew 12:20, Jeremiah 23:1]

- id: pastors-and-church-leaders
  title: Pastors and church leaders
  aliases: [pastors, qualifications for leaders, ministers, church leadership, clergy, ministry, call to ministry, ordination]
  text: >-
    Church leaders are to be shepherds who teach, protect and set an example. The qualifications that Paul lists are nearly all about character, such as being gentle, hospitable and free from greed. Churches organise these offices differently. Members are asked to respect, support and pray for their leaders, who remain accountable when they do wrong.
  references: [1 Timothy 3:1-3, 1 Peter 5:2-4, Hebrews 13:17, Ephesians 4:11-12, Acts 20:28]

- id: women-in-ministry
  title: Women in ministry
  aliases: [women pastors, women preachers, female pastors, women priests, can women preach, women in church leadership]
  text: >-
    Women prayed, prophesied, taught and worked alongside Paul, and churches differ over whether they may hold every office. Catholic, Orthodox and some Protestant churches reserve priesthood or eldership for men, citing 1 Timothy 2 or Jesus' choice of the Twelve. Others read the restrictions as local, point to Phoebe, Priscilla and Junia, and ordain women.
  references: [1 Timothy 2:11-12, Galatians 3:28, Romans 16:1-3, Acts 2:17-18, Acts 18:26]

- id: preaching
  title: Preaching
  aliases: [sermons, preach, sermon, preacher, proclaiming the word, homily]
  text: >-
    Preaching is announcing and explaining God's message so that people can trust and obey it. In Nehemiah's day the readers gave the sense and helped everyone understand. Paul relied on the message of the cross more than on eloquence. Hearers have a part too: the Bereans were praised for checking his sermons against Scripture.
  references: [2 Timothy 4:2, Romans 10:14-15, 1 Corinthians 2:1-2, Nehemiah 8:8, Acts 17:11]

- id: false-teachers
  title: False teachers
  aliases: [false prophets, false teaching, heresy, cults, wolves in sheep's clothing, sound doctrine]
  text: >-
    Jesus warned that false teachers would come looking harmless, and said to judge them by their fruit. The New Testament's warning signs include denying Christ, changing the gospel, greed and controlling behaviour. Check what you hear against Scripture and the faith that Christians have long shared. A disagreement on a lesser matter does not make someone a wolf.
  references: [Matthew 7:15-16, 1 John 4:1-3, 2 Timothy 4:3-4, 2 Peter 2:1-3, Galatians 1:8]

- id: church-discipline
  title: Church discipline
  aliases: [excommunication, correcting a believer, restoring a sinner, shunning, rebuking a brother, sin in the church]
  text: >-
    Church discipline is the patient correction of a member in serious, persistent sin, with the aim of restoring them. Jesus sets out steps that begin in private. Exclusion is a last resort, and Paul urged the Corinthians to forgive and comfort a man who had repented. It must never be used to silence those who report harm.
  references: [Matthew 18:15-17, Galatians 6:1, 2 Corinthians 2:6-8, 1 Corinthians 5:11-13, James 5:19-20]

- id: baptism
  title: Baptism
  aliases: [baptised, baptized, getting baptised, water baptism, preparing for baptism, why be baptised]
  text: >-
    Baptism is washing with water in the name of the Father, Son and Holy Spirit, as Jesus commanded. It marks entry into his people and union with his death and resurrection. Many churches teach that God gives new birth through it and include infants; others see it as a believer's public confession. A local church will gladly prepare you.
  references: [Matthew 28:19-20, Acts 2:38, Romans 6:3-4, Galatians 3:27, 1 Peter 3:21]

- id: communion
  title: Communion
  aliases: [communion verses, communion readings, the Lord's table, breaking bread, bread and wine, preparing for communion, taking communion]
  text: >-
    Communion is the meal of bread and wine that Jesus gave his followers on the night before he died. In it they remember his death, share in him and look for his return. Churches differ over how he is present. Paul's call to examine ourselves was prompted by rich members humiliating the poor; the table is for repentant sinners.
  references: [1 Corinthians 11:24-26, Luke 22:19-20, 1 Corinthians 10:16-17, Matthew 26:26-28, John 6:35]

- id: keeping-the-sabbath
  title: Keeping the Sabbath
  aliases: [day of rest, sabbath rest, working on Sunday, Sunday, keeping Sunday special, a day off]
  text: >-
    God gave Israel one day in seven for rest and worship, and Jesus said that it was made for our good. Most Christians gather on Sunday, the day of his resurrection. Some keep it as a Sabbath, some keep Saturday, and others regard all days alike. A regular day for stopping remains a gift worth receiving.
  references: [Exodus 20:8-10, Mark 2:27-28, Genesis 2:2-3, Romans 14:5-6, Hebrews 4:9-10]

- id: persecution
  title: Persecution
  aliases: [persecuted, dying for the faith, suffering for Christ, persecuted church, mocked for my faith, hated for my faith, opposition]
  text: >-
    Jesus told his followers to expect hostility, and called them blessed when it comes for his sake. They are to answer with prayer and love, and they may flee or use their legal rights. Peter distinguishes it from suffering for our own bad behaviour. Those who live in safety are asked to remember believers in prison.
  references: [Matthew 5:10-12, 2 Timothy 3:12, John 15:18-20, 1 Peter 4:14-16, Hebrews 13:3]

- id: revival
  title: Revival
  aliases: [renewal, awakening, spiritual awakening, revive us, spiritual renewal, on fire for God, zeal]
  text: >-
    Revival is God bringing fresh life to people whose faith has grown cold. The psalmists pray for it, and Ezekiel saw it as breath entering dry bones. Under Josiah and Ezra it came with rediscovering Scripture and turning from sin. It cannot be manufactured, but it can be asked for, beginning with yourself.
  references: [2 Chronicles 7:14, Psalm 85:6, Habakkuk 3:2, Isaiah 57:15, Psalm 51:10-12]

- id: religion-and-tradition
  title: Religion and tradition
  aliases: [religion, tradition, rituals, liturgy, true religion, traditions, organised religion]
  text: >-
    The Bible values religious practice when it expresses real love for God and neighbour. Jesus attended synagogue and kept the feasts, while criticising customs that cancelled God's commands. Paul told churches to hold the traditions he had taught. James says that pure religion shows in caring for orphans and widows and in a clean life.
  references: [James 1:27, Mark 7:7-8, 2 Thessalonians 2:15, Micah 6:6-8, Luke 4:16]
