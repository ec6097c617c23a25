- id: atonement
  title: Atonement
  aliases: [atone, substitutionary atonement]
  text: >-
    Atonement is the putting right of the relationship between God and people that sin has broken. Israel's
    sacrifices provided for it, and Christians believe that Jesus achieved it by his death. Scripture describes
    this as sacrifice, ransom, victory and bearing sin in our place, and traditions stress different pictures.
  references: [Leviticus 17:11, Romans 5:10-11, 1 Peter 3:18]

- id: covenant
  title: Covenant
  aliases: [covenants, old covenant]
  text: >-
    A covenant is a solemn, binding commitment that creates a relationship, as marriage does. God makes covenants
    with Noah, Abraham, Israel at Sinai and David, and a new one through Jesus. At their heart is his promise to
    be their God and to have them as his people.
  references: [Genesis 17:7, Exodus 19:5-6, Jeremiah 31:33]

- id: new-covenant
  title: The new covenant
  aliases: [new testament in my blood]
  text: >-
    The new covenant is the relationship that God promised through Jeremiah, in which he forgives sin, writes his
    law on the heart and is known by all his people. Jesus said at the Last Supper that it was sealed in his
    blood. The New Testament takes its name from it.
  references: [Jeremiah 31:33-34, Luke 22:20, Hebrews 8:6]

- id: messiah
  title: Messiah
  aliases: [Christ, Messias, anointed one]
  text: >-
    Messiah means anointed one in Hebrew, and Christ is the same title in Greek. It came to mean the king from
    David's line whom God would send to rescue his people. Christians believe that Jesus is this king; Jewish
    people, who read the promises differently, generally still await him.
  references: [John 1:41, Matthew 16:15-16, Isaiah 61:1]

- id: trinity
  title: The Trinity
  aliases: [triune God, "Father, Son and Holy Spirit", three in one, Godhead]
  text: >-
    The Trinity is the Christian belief that the one God exists eternally as three persons: Father, Son and Holy
    Spirit. Each is fully God, and none is either of the others. The word is not in the Bible; the church adopted
    it to sum up what the Bible says.
  references: [Matthew 28:19, 2 Corinthians 13:14, Matthew 3:16-17]

- id: holy-spirit
  title: The Holy Spirit
  aliases: [Holy Ghost, Spirit of God, Comforter, Paraclete]
  text: >-
    The Holy Spirit is God, the third person of the Trinity, present and at work in the world and in believers.
    The KJV often says Holy Ghost. He gives life, inspired the prophets, came on the church at Pentecost, and
    teaches, comforts and changes those who belong to Christ.
  references: [John 14:26, Acts 1:8, Romans 8:15-16]

- id: yahweh
  title: Yahweh
  aliases: [Jehovah, YHWH, name of God, I AM, LORD in capitals, tetragrammaton]
  text: >-
    Yahweh is the likely pronunciation of God's personal name, four Hebrew letters linked with his words to Moses,
    "I AM THAT I AM". Out of reverence Jewish readers say Lord instead, and most English Bibles print LORD in
    capitals. Jehovah is an older English form of the name.
  references: [Exodus 3:14-15, Exodus 6:3, Exodus 34:6]

- id: el-shaddai
  title: El Shaddai
  aliases: [God Almighty, the Almighty]
  text: >-
    El Shaddai is a Hebrew name for God, usually translated God Almighty, although its original meaning is
    uncertain. By this name he made himself known to Abraham, Isaac and Jacob, often when promising children
    against all likelihood. Shaddai is especially common in the book of Job.
  references: [Genesis 17:1, Exodus 6:3, Psalm 91:1]

- id: jehovah-jireh
  title: Jehovah-jireh
  aliases: [Jehovah Jireh, Jehovahjireh, the Lord will provide]
  text: >-
    Jehovah-jireh means the Lord will provide, or the Lord will see to it. Abraham gave this name to the place
    where God supplied a ram to be offered instead of Isaac. Christians often use it as a title for God, and
    connect the story with the gift of his own Son.
  references: [Genesis 22:13-14, Genesis 22:8, Romans 8:32]

- id: lord-of-hosts
  title: The Lord of hosts
  aliases: [Sabaoth, God of hosts, Lord of armies]
  text: >-
    Lord of hosts is a title for God as commander of heaven's armies and of every power in creation. A host is an
    army, and Sabaoth is the Hebrew word. The prophets use it most when God's people are small and the empires
    around them look unbeatable.
  references: [Psalm 46:7, 1 Samuel 17:45, Isaiah 6:3]

- id: abba
  title: Abba
  aliases: [Abba Father]
  text: >-
    Abba is the Aramaic word for father, used within the family by children and adults alike. Jesus prayed with it
    in Gethsemane. Paul says that the Spirit puts the same word on believers' lips, as God's adopted children. It
    expresses both closeness and respect.
  references: [Mark 14:36, Romans 8:15, Galatians 4:6]

- id: immanuel
  title: Immanuel
  aliases: [Emmanuel, God with us]
  text: >-
    Immanuel is a Hebrew name meaning God with us. Isaiah gave it as a sign to frightened King Ahaz, and Matthew
    sees its full meaning in Jesus' birth to the virgin Mary. That Gospel ends on the same note, with Jesus
    promising to be with his followers always.
  references: [Matthew 1:22-23, Isaiah 7:14, Matthew 28:20]

- id: son-of-god
  title: Son of God
  aliases: [only begotten Son, God the Son]
  text: >-
    Son of God is the title for Jesus' unique relationship with the Father. The Old Testament used it for Israel
    and its king; the New goes further, saying that he shares God's own nature. Christians mean an eternal
    relationship, with no thought of physical fathering or of a beginning.
  references: [John 20:31, Matthew 3:17, Hebrews 1:2-3]

- id: son-of-man
  title: Son of Man
  aliases: [the Son of man]
  text: >-
    Son of Man was Jesus' usual way of speaking about himself. The phrase can simply mean a human being, as in
    Ezekiel. It also recalls Daniel's vision of a human figure given everlasting rule by God. Jesus used it of his
    suffering and of his coming glory.
  references: [Daniel 7:13-14, Mark 10:45, Mark 14:61-62]

- id: son-of-david
  title: Son of David
  aliases: ["David's heir"]
  text: >-
    Son of David is a title for the Messiah, based on God's promise that one of David's descendants would reign
    for ever. Matthew opens by tracing Jesus' descent from him. Blind beggars and the Palm Sunday crowds called
    Jesus by this name, hailing him as that king.
  references: [Matthew 1:1, 2 Samuel 7:12-13, Luke 1:32-33]

- id: lamb-of-god
  title: Lamb of God
  aliases: [the Lamb, Agnus Dei]
  text: >-
    Lamb of God is John the Baptist's title for Jesus, as the one who takes away the world's sin. It recalls the
    Passover lamb, the temple sacrifices and Isaiah's servant led to slaughter. In Revelation the slain Lamb
    stands alive at God's throne, worshipped by all creation.
  references: [John 1:29, 1 Peter 1:18-19, Revelation 5:12]

- id: lion-of-judah
  title: Lion of Judah
  aliases: [Lion of the tribe of Judah]
  text: >-
    The Lion of Judah is a title for Jesus as the victorious king, drawn from Jacob's blessing on his son Judah.
    In Revelation John is told that the Lion has conquered, but when he looks he sees a slain Lamb. The victory
    was won through self-giving.
  references: [Revelation 5:5-6, Genesis 49:9-10, Hebrews 7:14]

- id: alpha-and-omega
  title: Alpha and Omega
  aliases: [first and the last, beginning and the end]
  text: >-
    Alpha and omega are the first and last letters of the Greek alphabet. As a title they mean that God is before
    everything, outlasts everything and holds all that lies between. Revelation uses the words for both the Lord
    God and Jesus.
  references: [Revelation 22:13, Revelation 1:8, Isaiah 44:6]

- id: incarnation
  title: Incarnation
  aliases: [Word made flesh, God became man, fully God and fully man]
  text: >-
    The incarnation is the Son of God becoming human in Jesus; the word means taking flesh. Without ceasing to be
    God, he had a real body and a human mind, and knew hunger, tiredness, grief and death. The church confesses
    him as one person, truly God and truly human.
  references: [John 1:14, Philippians 2:6-8, Hebrews 2:17]

- id: virgin-birth
  title: The virgin birth
  aliases: [annunciation, born of a virgin, immaculate conception]
  text: >-
    The virgin birth is the belief that Mary conceived Jesus by the Holy Spirit, with no human father, as Gabriel
    announced to her. Matthew, Luke and the creeds affirm it. The Immaculate Conception is a different, Catholic
    teaching, that Mary herself was conceived free from original sin.
  references: [Luke 1:34-35, Matthew 1:18, Matthew 1:22-23]

- id: transfiguration
  title: The transfiguration
  aliases: [transfigured, Moses and Elijah on the mountain]
  text: >-
    The transfiguration is the occasion when Jesus shone with divine glory on a mountain, seen by Peter, James and
    John. Moses and Elijah appeared, and God's voice told the disciples to listen to his Son. It came just after
    he first told them that he must die.
  references: [Matthew 17:1-3, Matthew 17:5, 2 Peter 1:16-18]

- id: resurrection
  title: Resurrection
  aliases: [resurrection of the dead, resurrection of the body, risen]
  text: >-
    Resurrection is being raised bodily from death to a life that can never end. Jesus rose in this way on the
    third day, able to be touched and to eat, yet transformed. Christians expect the same when he returns, so
    their hope is for the whole person, body included.
  references: [1 Corinthians 15:20-22, Luke 24:39, 1 Corinthians 15:42-44]

- id: ascension
  title: The ascension
  aliases: [Jesus taken up to heaven, Ascension Day, right hand of God]
  text: >-
    The ascension is Jesus' return to the Father, forty days after his resurrection, when he was lifted from the
    disciples' sight. It is his enthronement: sitting at God's right hand means sharing God's rule. Still human,
    he prays for his people there and will come again.
  references: [Acts 1:9-11, Luke 24:50-52, Romans 8:34]

- id: second-coming
  title: The second coming
  aliases: [parousia, return of Christ]
  text: >-
    The second coming is Jesus' promised return in glory to raise the dead, judge the world and make all things
    new. All the historic churches confess it, while differing over the events around it. Jesus said that nobody
    knows the day, and told his followers to stay ready.
  references: [Acts 1:11, Matthew 24:36, 1 Thessalonians 4:16-17]

- id: rapture
  title: The rapture
  aliases: [caught up, left behind]
  text: >-
    The rapture is a name for believers being caught up to meet the returning Christ, as Paul describes to comfort
    the bereaved. Some evangelicals expect it as a separate event before a time of great trouble. Most other
    Christians understand it as part of the one second coming.
  references: [1 Thessalonians 4:16-18, 1 Corinthians 15:51-52, Matthew 24:40-42]

- id: millennium
  title: The millennium
  aliases: [thousand years, premillennialism, amillennialism, postmillennialism]
  text: >-
    The millennium is the thousand-year reign of Christ described in Revelation 20. Premillennialists expect it on
    earth after he returns; postmillennialists expect an age of gospel success before he returns; amillennialists
    take it as a symbol of his present reign. All agree on his final victory.
  references: [Revelation 20:4, Revelation 20:1-3, Revelation 20:6]

- id: great-tribulation
  title: The great tribulation
  aliases: [the tribulation]
  text: >-
    The great tribulation is a time of severe suffering spoken of by Jesus and in Revelation. Christians variously
    connect it with Jerusalem's fall in AD 70, the church's trials in every age, or a period just before the end.
    Revelation shows God's people brought safely out of it.
  references: [Matthew 24:21-22, Revelation 7:14, John 16:33]

- id: antichrist
  title: Antichrist
  aliases: [man of sin, man of lawlessness]
  text: >-
    Antichrist means an opponent or counterfeit of Christ. The word appears only in John's letters, for teachers
    who deny that Jesus is the Christ come in the flesh. Many Christians also expect one final opponent, linking
    it with Paul's man of sin. Attempts to name him have a long record of failure.
  references: [1 John 2:18, 1 John 2:22, 2 Thessalonians 2:3-4]

- id: mark-of-the-beast
  title: The mark of the beast
  aliases: ["666", number of the beast, the beast]
  text: >-
    The mark of the beast is Revelation's sign of allegiance to a power that demands worship, the opposite of
    God's seal on his people. Many scholars read its number, 666, as spelling Nero Caesar; some Christians expect
    a future ruler too. It concerns chosen loyalty, and nobody receives it by accident.
  references: [Revelation 13:16-18, Revelation 14:1, Revelation 14:9-10]

- id: four-horsemen
  title: The four horsemen
  aliases: [four horsemen of the apocalypse, pale horse]
  text: >-
    The four horsemen appear in Revelation 6 as the Lamb opens the first four seals. Riding white, red, black and
    pale horses, they are usually understood as conquest, war, famine and death. Readers differ over whether they
    describe the first century, all of history or the very end.
  references: [Revelation 6:2, Revelation 6:4-5, Revelation 6:8]

- id: day-of-the-lord
  title: The day of the Lord
  aliases: [Judgement Day, last judgement, day of judgment]
  text: >-
    The day of the Lord is the time when God steps in to judge evil and rescue his people. The prophets used the
    phrase for crises in their own age and for a final reckoning. In the New Testament it is the day when Christ
    returns as judge.
  references: [Joel 2:31-32, Amos 5:18, 2 Peter 3:9-10]

- id: apocalypse
  title: Apocalypse
  aliases: [apocalyptic, eschatology]
  text: >-
    Apocalypse is a Greek word meaning unveiling, and is another name for the book of Revelation. Apocalyptic
    writing, also found in Daniel, uses visions, beasts and symbolic numbers to show suffering people that God
    rules history. Eschatology is the study of these last things.
  references: [Revelation 1:1, Daniel 7:1-2, Revelation 1:3]

- id: kingdom-of-god
  title: The kingdom of God
  aliases: [kingdom of heaven, "God's kingdom"]
  text: >-
    The kingdom of God is God's reign, in which his will is done and what is wrong is put right. It was Jesus'
    main theme, and Matthew usually calls it the kingdom of heaven. It has arrived in Jesus, grows like a seed and
    will be complete when he returns.
  references: [Mark 1:14-15, Matthew 6:10, Romans 14:17]

- id: gospel
  title: Gospel
  aliases: [good news, four Gospels, synoptic Gospels]
  text: >-
    Gospel means good news: that Jesus died for our sins, rose again and is Lord, and that God forgives all who
    turn to him. The word also names the four accounts of his life. Matthew, Mark and Luke are called synoptic,
    because they tell it in such similar ways.
  references: [1 Corinthians 15:3-4, Mark 1:14-15, Romans 1:16]

- id: justification
  title: Justification
  aliases: [justified, justification by faith, faith alone]
  text: >-
    Justification is God putting sinners in the right with himself through Christ, as a gift received by faith.
    Protestants stress God's verdict of acquittal, by faith alone; Catholics and Orthodox include the inner
    renewal that grace brings. All agree that nobody can earn it.
  references: [Romans 3:23-24, Romans 5:1, Galatians 2:16]

- id: sanctification
  title: Sanctification
  aliases: [sanctify, sanctified, theosis]
  text: >-
    Sanctification is being made holy: set apart for God and gradually changed to be like Christ. It is the Holy
    Spirit's work, in which believers take an active part, and it lasts a lifetime. Orthodox Christians speak of
    theosis, coming to share in God's own life.
  references: [1 Thessalonians 5:23-24, 2 Corinthians 3:18, Philippians 2:12-13]

- id: redemption
  title: Redemption
  aliases: [redeem, redeemer, ransom]
  text: >-
    Redemption is setting someone free by paying a price, as a relative might buy back a family member from
    slavery. God redeemed Israel from Egypt. The New Testament says that Jesus gave his life as the ransom that
    frees people from sin and death.
  references: [Ephesians 1:7, Mark 10:45, Exodus 6:6]

- id: propitiation
  title: Propitiation
  aliases: [expiation, atoning sacrifice]
  text: >-
    Propitiation is a sacrifice that deals with sin and turns away just anger against it. Some translators prefer
    expiation, which stresses wiping the sin away. In the New Testament God himself provides it, out of love, in
    Jesus, so there is no picture of an unwilling Father being won over.
  references: [1 John 4:10, Romans 3:25, 1 John 2:1-2]

- id: righteousness
  title: Righteousness
  aliases: [righteous, the righteous]
  text: >-
    Righteousness is being and doing what is right in relation to God and other people; in both Hebrew and Greek
    it is closely tied to justice. God's righteousness includes his faithfulness in saving. Paul teaches that a
    right standing with God is received through faith in Christ.
  references: [Genesis 15:6, Matthew 5:6, Philippians 3:9]

- id: regeneration
  title: Regeneration
  aliases: [new birth, born of the Spirit]
  text: >-
    Regeneration is the new birth, God's gift of spiritual life through the Holy Spirit. Catholic, Orthodox,
    Lutheran and many Anglican Christians connect it closely with baptism, while many evangelicals connect it with
    the moment of personal faith. All see it as something God does and we cannot do for ourselves.
  references: [Titus 3:5, John 3:5-6, 1 Peter 1:3]

- id: fall
  title: The fall
  aliases: [original sin, fall of man]
  text: >-
    The fall is humanity's first turning from God, told in Genesis 3, which brought shame, broken relationships
    and death. Original sin names the condition that everyone is now born into. Western churches have often
    included inherited guilt; Eastern churches speak of inherited mortality and a leaning towards sin.
  references: [Genesis 3:6-7, Romans 5:12, Romans 5:18-19]

- id: image-of-god
  title: The image of God
  aliases: [imago Dei, "made in God's image"]
  text: >-
    The image of God is the likeness to himself that God gave every human being, male and female. It includes the
    calling to know him and to care for the world on his behalf. The Bible gives it as the reason why no person
    may be murdered or cursed.
  references: [Genesis 1:26-27, Genesis 9:6, James 3:9]

- id: election
  title: Election
  aliases: [the elect, predestination, predestined, Calvinism and Arminianism]
  text: >-
    Election is God's choosing of people to belong to him and serve him, and predestination is his settling of
    their destiny beforehand. Calvinists hold that the choice is unconditional; Arminians that it takes account of
    foreseen faith; others stress a people chosen in Christ. All say salvation begins with grace.
  references: [Ephesians 1:4-5, Romans 8:29-30, 1 Timothy 2:3-4]

- id: providence
  title: Providence
  aliases: [sovereignty of God]
  text: >-
    Providence is God's continuing care for the world and his guiding of events towards his purposes. It covers
    ordinary things, such as rain and sparrows, as well as history. Christians differ over how it fits with human
    freedom, but agree that God is never the author of evil.
  references: [Matthew 10:29-31, Genesis 50:20, Acts 17:26-28]

- id: glory
  title: Glory
  aliases: [glory of God, Shekinah, glorify]
  text: >-
    Glory is God's greatness and goodness made visible; the Hebrew word is related to weight. It appeared as cloud
    and fire, a presence that later Jewish writers called the Shekinah. John says that it was seen in Jesus. To
    glorify God is to honour him as he really is.
  references: [Exodus 33:18-19, Exodus 40:34, John 1:14]

- id: holy
  title: Holy
  aliases: [hallowed, sacred, consecrated]
  text: >-
    Holy means set apart. God is holy because he is unlike everything else, utterly pure and good, and people,
    places or days are holy when they belong to him. Leviticus spells out a holy life in practical terms,
    including honest scales, prompt wages and food left for the poor.
  references: [Isaiah 6:3, Leviticus 19:2, 1 Peter 1:15-16]

- id: wrath-of-god
  title: The wrath of God
  aliases: ["God's wrath", "God's anger"]
  text: >-
    The wrath of God is his settled opposition to evil and to all that harms what he loves. Scripture never
    presents it as a loss of temper. It repeatedly calls him slow to anger and rich in mercy, and says that in
    Christ he has acted to save us from judgement.
  references: [Romans 1:18, Psalm 103:8-9, Romans 5:9]

- id: lovingkindness
  title: Lovingkindness
  aliases: [hesed, chesed, steadfast love]
  text: >-
    Lovingkindness translates the Hebrew word hesed, the loyal, generous love that keeps its promises and goes
    beyond them. The KJV also renders it mercy or kindness, and modern Bibles steadfast love. It describes God's
    commitment to his people, and Ruth's to Naomi.
  references: [Psalm 63:3, Exodus 34:6-7, Psalm 136:1]

- id: agape
  title: Agape
  aliases: [Greek words for love, agape love]
  text: >-
    Agape is the New Testament's usual Greek word for love, sometimes translated charity in the KJV. Its writers
    fill it with meaning by pointing to Christ: love that seeks another's good at its own cost. It overlaps with
    philia, friendship, more than popular explanations suggest.
  references: [1 John 4:9-10, Romans 5:8, John 13:34-35]

- id: shalom
  title: Shalom
  aliases: [Hebrew word for peace]
  text: >-
    Shalom is the Hebrew word for peace, meaning wholeness, safety and well-being as well as the absence of war.
    It describes life as it should be, between people and with God, and the prophets tie it to justice. It is also
    the everyday Hebrew greeting.
  references: [Numbers 6:26, Jeremiah 29:7, Isaiah 32:17]

- id: amen
  title: Amen
  aliases: [verily verily, so be it]
  text: >-
    Amen is a Hebrew word meaning truly, or let it be so. Saying it after a prayer makes that prayer your own.
    Jesus unusually put it at the start of his sayings, where the KJV translates it verily, and Revelation calls
    him the Amen.
  references: [2 Corinthians 1:20, Nehemiah 8:6, Revelation 3:14]

- id: hallelujah
  title: Hallelujah
  aliases: [alleluia, praise ye the Lord]
  text: >-
    Hallelujah is Hebrew for praise the Lord, joining a call to praise with Yah, the short form of God's name. It
    opens and closes many psalms, where the KJV translates it. In the New Testament it appears only in Revelation
    19, spelled Alleluia.
  references: [Revelation 19:6, Psalm 150:6, Psalm 146:1-2]

- id: hosanna
  title: Hosanna
  aliases: [hosanna in the highest]
  text: >-
    Hosanna comes from a Hebrew plea in Psalm 118 meaning please save us. By Jesus' time it had also become a
    shout of praise and welcome, and the crowds cried it as he rode into Jerusalem. Many churches sing it at every
    communion service.
  references: [Matthew 21:9, Psalm 118:25-26, John 12:13]

- id: selah
  title: Selah
  aliases: [selah in the Psalms]
  text: >-
    Selah is a Hebrew word found about seventy times in the Psalms and three times in Habakkuk, whose meaning
    nobody knows for certain. It was probably a musical direction, perhaps for an interlude. Many readers take it
    as a cue to pause over what has just been said.
  references: [Psalm 3:2-4, Psalm 46:7, Habakkuk 3:3]

- id: maranatha
  title: Maranatha
  aliases: [come Lord Jesus]
  text: >-
    Maranatha is an Aramaic prayer meaning our Lord, come, though it can also be read as our Lord has come. Paul
    leaves it untranslated for Greek readers, which suggests that it was already familiar from the worship of the
    first believers. Revelation closes with the same longing.
  references: [1 Corinthians 16:22, Revelation 22:20, Philippians 4:5]

- id: baptism
  title: Baptism
  aliases: [baptise, baptize, christening]
  text: >-
    Baptism is washing with water in the name of the Father, Son and Holy Spirit, marking union with Christ and
    entry into his church. Many churches baptise believers' infants; others baptise only those who profess faith.
    They also differ over whether it conveys new birth or testifies to it.
  references: [Matthew 28:19, Romans 6:3-4, Acts 2:38-39]

- id: holy-communion
  title: Holy Communion
  aliases: [communion, Eucharist, "Lord's Supper", Mass, breaking of bread, transubstantiation]
  text: >-
    Communion is the sharing of bread and wine that Jesus commanded in remembrance of him. Catholics and Orthodox
    believe that they become his body and blood; Lutherans that he is bodily present with them; Reformed
    Christians that he is received spiritually; many others keep it as a memorial. Anglican views vary.
  references: [1 Corinthians 11:23-25, 1 Corinthians 10:16-17, Luke 22:19-20]

- id: sacrament
  title: Sacrament
  aliases: [sacraments, seven sacraments, ordinances of the church]
  text: >-
    A sacrament is an outward sign through which God gives or confirms his grace. Most Protestants count two,
    baptism and communion, which some call ordinances. Catholic and Orthodox churches add confirmation or
    chrismation, confession, anointing of the sick, ordination and marriage.
  references: [Matthew 28:19, 1 Corinthians 11:26, James 5:14]

- id: church
  title: The church
  aliases: [ekklesia, body of Christ, bride of Christ]
  text: >-
    The church is the whole community of people who belong to Jesus, and each local gathering of them. The Greek
    word means assembly, and in the New Testament it never means a building. It is pictured as Christ's body, his
    bride, God's household and a living temple.
  references: [1 Corinthians 12:27, Matthew 16:18, Acts 2:42]

- id: christian
  title: Christian
  aliases: [Christians, followers of the Way]
  text: >-
    A Christian is someone who trusts and follows Jesus Christ as Lord and Saviour. The name was first used in
    Antioch, probably by outsiders, and appears only three times in the Bible. The earliest believers called
    themselves disciples, brothers and sisters, or followers of the Way.
  references: [Acts 11:26, 1 Peter 4:16, Romans 10:9]

- id: disciple
  title: Disciple
  aliases: [disciples]
  text: >-
    A disciple is a learner or apprentice, someone who follows a teacher in order to become like them. The Gospels
    use the word for the twelve and for Jesus' wider circle of followers, and Acts uses it for every believer. He
    said that they would be recognised by their love.
  references: [Luke 9:23, John 13:35, Matthew 28:19-20]

- id: apostle
  title: Apostle
  aliases: [apostles, apostleship]
  text: >-
    An apostle is someone sent with the authority of the sender. The word chiefly means the twelve whom Jesus
    chose, and Paul, as commissioned witnesses of his resurrection. It is also used more widely for missionaries
    such as Barnabas. A disciple is any follower; an apostle has this particular commission.
  references: [Luke 6:13, Acts 1:21-22, 1 Corinthians 15:7-9]

- id: prophet
  title: Prophet
  aliases: [prophets, prophecy, prophetess, major and minor prophets]
  text: >-
    A prophet is a man or woman who speaks a message from God. Prophets sometimes foretold events, but mostly they
    called their own generation back to faithfulness and justice. The Old Testament's major prophets are so called
    because their books are long, and the twelve minor ones because theirs are short.
  references: [Deuteronomy 18:18, 2 Peter 1:20-21, Amos 3:7-8]

- id: saint
  title: Saint
  aliases: [saints, communion of saints]
  text: >-
    A saint, in the New Testament, is any Christian: the word means holy one, someone who belongs to God. Later it
    became a title for believers of outstanding holiness. Catholics and Orthodox ask such saints for their
    prayers, while most Protestants simply honour their example.
  references: [1 Corinthians 1:2, Ephesians 2:19, Romans 1:7]

- id: bishops-and-elders
  title: Bishops and elders
  aliases: [bishop, elder, overseer, presbyter, pastor]
  text: >-
    Elders and bishops, or overseers, are the leaders who teach and care for a church, and pastor means shepherd.
    The New Testament uses the terms in overlapping ways. By the second century one bishop commonly led the elders
    of a city, a pattern that some churches keep and others do not.
  references: [Titus 1:5-7, 1 Peter 5:2-3, Acts 20:28]

- id: deacon
  title: Deacon
  aliases: [deacons, deaconess]
  text: >-
    A deacon is a recognised servant of the church; the Greek word means servant or minister. The role is often
    traced to the seven chosen to distribute food to widows. Today deacons are ordained clergy in some churches,
    and in others are members responsible for practical care.
  references: [1 Timothy 3:8-10, Acts 6:2-4, Philippians 1:1]

- id: martyr
  title: Martyr
  aliases: [martyrs, martyrdom]
  text: >-
    A martyr is someone killed for refusing to give up their faith. The Greek word simply meant witness, and took
    on this sense because so many witnesses to Jesus died. Stephen was the first. Christian martyrs accept death
    without seeking it or inflicting it on others.
  references: [Acts 22:20, Revelation 2:13, Revelation 2:10]

- id: parable
  title: Parable
  aliases: [parables]
  text: >-
    A parable is a short story or comparison from everyday life that opens up a truth about God and his kingdom.
    Jesus told dozens, about farmers, debts, weddings and lost things. They usually hold a surprise, and leave the
    listeners to work out where they stand.
  references: [Mark 4:33-34, Matthew 13:10-12, Matthew 13:34-35]

- id: epistle
  title: Epistle
  aliases: [epistles, New Testament letters]
  text: >-
    An epistle is a letter. Twenty-one of the New Testament's twenty-seven books are letters from early Christian
    leaders to churches or individuals, thirteen of them bearing Paul's name. They were read aloud to deal with
    real situations, so each is best read whole.
  references: [Colossians 4:16, 2 Peter 3:15-16, 1 Thessalonians 5:27]

- id: torah
  title: The Torah
  aliases: [Pentateuch, law of Moses, the Law, five books of Moses]
  text: >-
    The Torah, or Pentateuch, is the first five books of the Bible: Genesis, Exodus, Leviticus, Numbers and
    Deuteronomy. The Hebrew word is usually translated law but means instruction. It holds both the story of
    Israel's beginnings and the commands God gave through Moses, traditionally counted as 613.
  references: [Deuteronomy 6:6-7, Psalm 19:7, Matthew 5:17]

- id: old-testament
  title: The Old Testament
  aliases: [Hebrew Bible, Tanakh, the law and the prophets]
  text: >-
    The Old Testament is the first part of the Christian Bible, Israel's Scriptures, written mostly in Hebrew
    before Jesus' birth. Protestants count thirty-nine books, the same writings as the Jewish Tanakh; Catholic and
    Orthodox Bibles have more. It was the Bible that Jesus read and quoted.
  references: [Luke 24:44, Romans 15:4, 2 Timothy 3:15]

- id: new-testament
  title: The New Testament
  aliases: [Christian Scriptures]
  text: >-
    The New Testament is the second part of the Bible, twenty-seven books written in Greek in the generations just
    after Jesus. It has four Gospels, Acts, twenty-one letters and Revelation. Testament means covenant. Catholic,
    Orthodox and Protestant churches agree on these books.
  references: [Luke 1:1-3, John 20:30-31, Hebrews 1:1-2]

- id: apocrypha
  title: The Apocrypha
  aliases: [deuterocanonical books, Maccabees, Tobit, Sirach]
  text: >-
    The Apocrypha are Jewish books such as Tobit, Judith, Wisdom, Sirach and Maccabees that are not in the Hebrew
    Bible. Catholics and Orthodox receive them as Scripture, with slightly different lists. Protestants do not,
    though Anglicans and Lutherans value them, and the KJV of 1611 printed them separately.
  references: [Luke 24:44, John 10:22, Hebrews 11:35]

- id: canon
  title: The canon
  aliases: [canon of Scripture]
  text: >-
    The canon is the list of books recognised as Scripture, from a Greek word for a measuring rod. The Gospels and
    Paul's letters were accepted early, and the full New Testament list appears in the fourth century. Protestant
    Bibles have sixty-six books, Catholic seventy-three and Orthodox a few more.
  references: [2 Timothy 3:16, 2 Peter 3:15-16, Luke 24:27]

- id: septuagint
  title: The Septuagint
  aliases: [LXX, Greek Old Testament]
  text: >-
    The Septuagint is the ancient Greek translation of the Hebrew Scriptures, begun by Jewish scholars in Egypt in
    the third century BC. New Testament writers often quote it, which explains why their quotations can differ
    from our Old Testament wording. It remains the Old Testament of the Orthodox Church.
  references: [Acts 8:32-33, Hebrews 10:5, Acts 15:16-17]

- id: creed
  title: Creed
  aliases: ["Apostles' Creed", Nicene Creed, creeds]
  text: >-
    A creed is a short statement of Christian belief, from the Latin for I believe. The Apostles' Creed grew from
    early baptism services, and the Nicene Creed from church councils in 325 and 381. Both confess Father, Son and
    Holy Spirit, and in them catholic means universal.
  references: [1 Corinthians 15:3-4, 1 Corinthians 8:6, Romans 10:9]

- id: sacrifice
  title: Sacrifice
  aliases: [sacrifices, burnt offering, sin offering, animal sacrifice]
  text: >-
    A sacrifice is an offering made to God, in Israel usually an animal or grain. Burnt offerings expressed
    devotion, peace offerings were shared meals, and sin and guilt offerings sought forgiveness. Christians
    believe that Jesus' death fulfilled them all, and now offer praise, generosity and their own lives.
  references: [Leviticus 1:3-4, Hebrews 10:11-12, Psalm 51:16-17]

- id: tithe
  title: Tithe
  aliases: [tithes, a tenth]
  text: >-
    A tithe is a tenth of one's produce or income, given in Israel to support the Levites, the feasts and the
    poor. Some Christians keep it as a rule and others as a guide. Paul sets no percentage, and asks for willing,
    cheerful giving according to what a person has.
  references: [Leviticus 27:30, Deuteronomy 14:28-29, 2 Corinthians 9:7]

- id: circumcision
  title: Circumcision
  aliases: [circumcised, uncircumcised]
  text: >-
    Circumcision is the removal of the foreskin, given to Abraham as the sign of God's covenant and performed on
    Jewish boys at eight days old. Moses and the prophets called for a matching change of heart. The early church
    decided that Gentile believers did not need it.
  references: [Genesis 17:10-12, Romans 2:28-29, Galatians 5:6]

- id: clean-and-unclean
  title: Clean and unclean
  aliases: [unclean, ritual purity, kosher, food laws]
  text: >-
    Clean and unclean describe whether something was fit for Israel's table, or someone ready to enter the
    sanctuary. Uncleanness came from ordinary things such as childbirth, illness or burying the dead, and was
    usually no sin. Most Christians hold that these rules no longer bind them.
  references: [Leviticus 11:46-47, Mark 7:18-20, Acts 10:15]

- id: leprosy
  title: Leprosy
  aliases: [leper, lepers]
  text: >-
    Leprosy in the Bible covers a range of skin conditions, and is not simply today's Hansen's disease, which is
    curable. Sufferers were ritually unclean and lived apart until a priest declared them well. Jesus touched and
    healed such people, restoring them to their families and to worship.
  references: [Mark 1:40-42, Leviticus 13:45-46, Luke 17:12-14]

- id: anointing
  title: Anointing
  aliases: [anoint, anointed, anointing oil]
  text: >-
    Anointing is pouring or rubbing oil on someone, as a sign that God has set them apart, as with Israel's
    priests and kings. Oil was also used to welcome guests and tend the sick. The New Testament says that all
    believers are anointed with the Holy Spirit.
  references: [1 Samuel 16:13, James 5:14, 2 Corinthians 1:21-22]

- id: birthright
  title: Birthright
  aliases: [firstborn, right of the firstborn]
  text: >-
    The birthright was the eldest son's privilege: a double share of the inheritance and leadership of the family.
    Esau sold his, and God often chose a younger child. Firstborn therefore became a title of rank, which is its
    sense when Christ is called firstborn over creation.
  references: [Deuteronomy 21:17, Genesis 25:31-33, Colossians 1:15-17]

- id: exodus
  title: The exodus
  aliases: [exodus from Egypt, leaving Egypt]
  text: >-
    The exodus is God's rescue of Israel from slavery in Egypt under Moses; the word means the way out. It is the
    Old Testament's defining act of salvation, remembered at every Passover. Its date is debated, with the
    fifteenth and thirteenth centuries BC most often proposed.
  references: [Exodus 12:40-42, Exodus 6:6-7, Deuteronomy 5:15]

- id: ten-plagues
  title: The ten plagues
  aliases: [plagues of Egypt, 10 plagues, plagues]
  text: >-
    The ten plagues were the disasters God sent when Pharaoh refused to free Israel: water turned to blood, frogs,
    gnats or lice, flies, the death of livestock, boils, hail, locusts, darkness and the death of the firstborn.
    Exodus presents them as a judgement on Egypt's gods.
  references: [Exodus 7:4-5, Exodus 12:12, Psalm 105:27-29]

- id: divided-kingdom
  title: The divided kingdom
  aliases: [northern kingdom, southern kingdom, kingdom of Judah, Israel and Judah, ten lost tribes]
  text: >-
    The divided kingdom is the period after Solomon when the nation split in two. Israel, the ten northern tribes,
    lasted until Assyria deported them in about 722 BC. Judah, in the south, kept Jerusalem and David's dynasty
    until Babylon conquered it in about 586 BC.
  references: [1 Kings 12:19-20, 1 Kings 11:30-32, 2 Kings 17:22-23]

- id: exile
  title: The exile
  aliases: [Babylonian exile, Babylonian captivity, the captivity]
  text: >-
    The exile was the period when Judah's people were deported to Babylon, especially after Jerusalem fell in
    about 586 BC. The prophets explained it as the result of idolatry and injustice, and promised a homecoming.
    The first groups returned after Cyrus's decree of 538 BC.
  references: [2 Chronicles 36:19-21, Jeremiah 29:4-5, Psalm 137:1-3]

- id: remnant
  title: Remnant
  aliases: [faithful remnant]
  text: >-
    The remnant is the part of God's people that survives disaster or stays faithful when most turn away. Elijah
    thought that he was the only one, and was told of seven thousand more. For the prophets and Paul, it is proof
    that God has not abandoned his promises.
  references: [Isaiah 10:20-22, Romans 11:4-5, 1 Kings 19:18]

- id: blasphemy
  title: Blasphemy
  aliases: [blaspheme, blasphemous]
  text: >-
    Blasphemy is speech that insults God or claims for oneself what belongs to him alone. Jesus was accused of it
    for forgiving sins and for what he said about himself. Paul calls himself a former blasphemer who received
    mercy. Honest complaint to God, as in the Psalms, is a different thing.
  references: [Leviticus 24:15-16, Mark 2:7, 1 Timothy 1:13]

- id: sheol
  title: Sheol
  aliases: [Hades, the grave, realm of the dead]
  text: >-
    Sheol is the Hebrew name for the realm of the dead, pictured as a dark, silent place to which everyone goes;
    Hades is the Greek equivalent. The KJV translates it hell, grave or pit, though it differs from final
    punishment. The risen Christ holds its keys.
  references: [Psalm 16:10, Psalm 139:8, Revelation 1:18]

- id: paradise
  title: Paradise
  aliases: [third heaven, "Abraham's bosom"]
  text: >-
    Paradise comes from a Persian word for a walled garden, and was used in Greek for Eden. In the New Testament
    it means the place of joy in God's presence. Jesus promised it to the criminal dying beside him, and Paul
    speaks of being caught up to it.
  references: [Luke 23:43, 2 Corinthians 12:3-4, Revelation 2:7]

- id: soul
  title: Soul
  aliases: [souls, soul and spirit]
  text: >-
    Soul in the Bible often means the whole living person, or one's life and inmost self, as when a psalmist talks
    to his own soul. It can also mean the self that death cannot destroy. Christians differ over whether soul and
    spirit are distinct, and hope for the body's resurrection too.
  references: [Genesis 2:7, Matthew 16:26, Matthew 10:28]

- id: flesh
  title: The flesh
  aliases: [sinful nature, carnal nature]
  text: >-
    Flesh can mean the body, or human beings in their frailty. Paul often uses it in a further sense, for human
    nature bent away from God and relying on itself. Its works include envy and quarrelling as well as lust, so he
    is not calling the body bad.
  references: [Galatians 5:16-17, Romans 8:5-6, Isaiah 40:6]

- id: intercession
  title: Intercession
  aliases: [intercede, intercessor, mediator]
  text: >-
    Intercession is speaking to God on behalf of someone else, as Abraham did for Sodom and Moses for Israel.
    Christians are urged to pray in this way for everyone. Jesus, the mediator who brings God and humanity
    together, always intercedes for his people, and so does the Holy Spirit.
  references: [1 Timothy 2:1, Hebrews 7:25, 1 Timothy 2:5]

- id: speaking-in-tongues
  title: Speaking in tongues
  aliases: [tongues, gift of tongues, glossolalia]
  text: >-
    Speaking in tongues is speech in a language that the speaker has not learned, given by the Holy Spirit. At
    Pentecost listeners recognised their own languages; in Corinth it needed interpreting. Some Christians
    practise it today, and others believe it ceased. Paul says that not everyone has this gift.
  references: [Acts 2:4-6, 1 Corinthians 14:2, 1 Corinthians 12:30]
