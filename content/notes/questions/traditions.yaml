- id: why-are-there-so-many-denominations
  title: "Why are there so many denominations?"
  aliases: [denominations, why are Christians divided, which denomination is right, which is the true church]
  text: >-
    Denominations arose from disagreements over teaching and authority, along with differences of language, politics and plain human sin. Some eastern churches separated in the fifth century, the Greek East and Latin West divided around 1054, and the Reformation of the 1500s produced the Protestant churches, which have branched further. Catholics and Orthodox each believe that they preserve the church in its fullness; Protestants find it wherever the gospel is faithfully held. Most share the faith of the Nicene Creed, and Jesus' prayer for unity still stands.
  references: [John 17:20-23, Ephesians 4:3-6, 1 Corinthians 1:10-13]

- id: how-do-catholics-and-protestants-differ
  title: "How do Catholics and Protestants differ?"
  aliases: [Catholic vs Protestant, are Catholics Christians, what was the Reformation, what do Catholics believe, who was Martin Luther]
  text: >-
    Both are Christians who confess the Trinity and salvation by grace through Christ; they differ chiefly over authority and how grace is received. Catholics hold Scripture and Tradition together, interpreted by the bishops with the pope, and count seven sacraments. Protestants, following Luther and other sixteenth-century Reformers, make Scripture the final authority and teach justification by faith alone. They also differ over Mary, the saints, purgatory and the Mass. In 1999 Catholics and Lutherans declared a basic agreement on justification, though other differences remain.
  references: [Ephesians 2:8-10, 2 Timothy 3:16-17, 2 Thessalonians 2:15, John 17:21]

- id: what-is-the-orthodox-church
  title: "What is the Orthodox Church?"
  aliases: [Eastern Orthodox, Orthodox vs Catholic, what do Orthodox Christians believe, the great schism]
  text: >-
    The Eastern Orthodox Church is a family of self-governing churches, including the Greek, Russian and Romanian, that traces its life back to the apostles. It follows seven ancient councils, worships with a rich liturgy and icons, and describes salvation as coming to share God's life. It parted from Rome around 1054, mainly over the pope's authority and a Western addition to the creed about the Holy Spirit. The Oriental Orthodox, such as the Coptic, Armenian and Ethiopian churches, are a separate and equally ancient family.
  references: [2 Peter 1:4, 2 Thessalonians 2:15, John 15:26]

- id: what-are-evangelicals-and-pentecostals
  title: "What are evangelicals and Pentecostals?"
  aliases: [what is an evangelical, what is a Pentecostal, what does charismatic mean, Baptist vs Methodist vs Anglican, what does non-denominational mean]
  text: >-
    Evangelicals are Christians in many denominations who stress the Bible's authority, the cross, personal conversion and sharing the faith. Pentecostals, whose movement began in the early 1900s, add an emphasis on the Spirit's power in gifts such as healing and tongues; charismatics practise these within other churches. Among the older Protestant families, Anglicans keep bishops and liturgy, Lutherans and Presbyterians follow their Reformation confessions, Baptists baptise believers and Methodists stress holy living. Non-denominational churches are independent and usually evangelical.
  references: [Romans 1:16, John 3:3, Acts 2:1-4, 1 Corinthians 12:4-6]

- id: should-babies-be-baptised
  title: "Should babies be baptised?"
  aliases: [infant baptism, infant baptism vs believer's baptism, should I be baptised again, immersion or sprinkling]
  text: >-
    Churches differ, and the New Testament neither commands nor forbids it in so many words. Catholic, Orthodox, Anglican, Lutheran, Reformed and Methodist churches baptise infants, pointing to the baptism of households, the parallel with circumcision and the priority of God's grace. Baptists and most Pentecostals baptise only those who profess faith, usually by immersion, since Acts links baptism with repenting and believing. The first group regards baptism as unrepeatable, while the second would baptise a believer christened as a baby. Talk it through with your own church.
  references: [Acts 2:38-39, Acts 16:31-33, Colossians 2:11-12, Acts 8:12]

- id: do-i-have-to-be-baptised-to-be-saved
  title: "Do I have to be baptised to be saved?"
  aliases: [is baptism necessary for salvation, does baptism save you, can I go to heaven without baptism]
  text: >-
    Jesus commands baptism, and the New Testament expects every believer to receive it, but churches describe its necessity differently. Catholics, Orthodox, Lutherans and some others teach that God gives new birth through it, while generally recognising that he can save those who had no opportunity. Most evangelicals teach that we are saved through faith, with baptism as its appointed sign. The dying thief was promised paradise without it. If you trust Christ and have not been baptised, every tradition would encourage you to ask for it.
  references: [Mark 16:16, Acts 2:38, Luke 23:42-43, Ephesians 2:8-9]

- id: is-communion-really-the-body-and-blood-of-christ
  title: "Is communion really the body and blood of Christ?"
  aliases: [does the bread become his body, real presence, is communion symbolic, views of the eucharist]
  text: >-
    Christians understand Jesus' words over the bread and cup in several ways. Catholics believe that the elements truly become his body and blood while appearing unchanged, and the Orthodox affirm a real change without defining how. Lutherans say that he is bodily present with the bread and wine. Reformed Christians and many Anglicans and Methodists believe that they truly feed on him by the Spirit, through faith. Baptists and many others keep the meal as a remembrance. All do it in obedience to him and with thanksgiving.
  references: [Matthew 26:26-28, 1 Corinthians 10:16, John 6:53-56, 1 Corinthians 11:23-26]

- id: who-can-take-communion
  title: "Who can take communion?"
  aliases: [can I take communion, what does taking communion unworthily mean, can children take communion, how often should we take communion]
  text: >-
    It depends on the church, so it is fine to ask beforehand. Catholic and Orthodox churches, and some Protestant ones, normally admit only their own members. Many others welcome all baptised Christians, or all who trust in Jesus, and visitors can often receive a blessing instead. Practice varies on children and on frequency, from daily to a few times a year. Paul's warning about eating unworthily concerned a selfish manner of sharing the meal. Feeling undeserving is no barrier, since it is given for the forgiveness of sinners.
  references: [1 Corinthians 11:26-29, Acts 2:42, Matthew 26:27-28]

- id: why-do-some-christians-pray-to-mary-and-the-saints
  title: "Why do some Christians pray to Mary and the saints?"
  aliases: [do Catholics worship Mary, praying to saints, what is the rosary, is the Hail Mary in the Bible, should I pray to Mary]
  text: >-
    Catholic and Orthodox Christians ask Mary and the saints to pray for them, as one might ask a friend, believing that they are alive in Christ. They distinguish this honour from worship, which is for God alone. The Hail Mary, repeated in the rosary, begins with words from Luke 1. Catholics also teach that she was preserved from original sin. Most Protestants honour her example but do not address her, finding no such practice in Scripture and stressing that Christ is the one mediator.
  references: [Luke 1:28, Luke 1:42-48, 1 Timothy 2:5, Revelation 5:8]

- id: is-purgatory-in-the-bible
  title: "Is purgatory in the Bible?"
  aliases: [purgatory, what is purgatory, should we pray for the dead, praying for the dead]
  text: >-
    The word is not in the Bible, and churches disagree about the idea. Catholics believe that those who die in God's grace but still imperfect are purified before heaven. They cite prayer for the dead in 2 Maccabees, which is in their Old Testament, and Paul's picture of being saved as through fire. The Orthodox pray for the dead without accepting the Western doctrine. Protestants generally reject it, holding that Christ's sacrifice fully cleanses believers and reading Paul's fire as a testing of their work.
  references: [1 Corinthians 3:11-15, Luke 23:43, Hebrews 10:14, 2 Corinthians 5:8]

- id: is-the-pope-in-the-bible
  title: "Is the pope in the Bible?"
  aliases: [the pope, was Peter the first pope, papal infallibility, apostolic succession]
  text: >-
    The title is not, and Christians disagree about the office. Catholics believe that Jesus made Peter the rock and chief shepherd of the church, and that the bishops of Rome succeed him, being kept from error when they solemnly define doctrine. The Orthodox grant Rome an ancient first place of honour without universal rule. Protestants recognise Peter's leading role but see no continuing office, and many take the rock to be his confession of Christ. All agree that Christ himself is the head of the church.
  references: [Matthew 16:16-19, John 21:15-17, Galatians 2:11, Ephesians 2:20]

- id: do-i-need-to-confess-to-a-priest
  title: "Do I need to confess to a priest?"
  aliases: [why do Catholics confess to a priest, can I confess directly to God, sacrament of reconciliation, absolution]
  text: >-
    Every tradition teaches that you can confess to God directly and that it is he who forgives. Catholic and Orthodox Christians also confess before a priest, on the basis of Jesus' words giving the apostles authority to forgive sins, and Catholics are required to do so for grave sin. Anglicans and Lutherans offer private confession to those who want it. Other Protestants encourage confiding in a trusted believer. Many people find that saying it aloud and hearing forgiveness declared brings great relief.
  references: [1 John 1:9, John 20:22-23, James 5:16, 1 Timothy 2:5]

- id: how-do-calvinism-and-arminianism-differ
  title: "How do Calvinism and Arminianism differ?"
  aliases: [Calvinism, Arminianism, predestination vs free will, what is Reformed theology, five points of Calvinism]
  text: >-
    They are two Protestant accounts of how God's grace and human choice fit together. Calvinists teach that God chooses unconditionally whom he will save, draws them effectively and keeps them to the end. Arminians teach that Christ died for all alike, that grace enables everyone to respond and can be resisted, and that God chooses those who he foresees will believe. Both hold that nobody comes to God unaided and that the gospel should be offered to all. Each has passages that it finds easier than others.
  references: [Ephesians 1:4-5, John 6:37-44, 1 Timothy 2:3-6, Romans 9:15-16]

- id: will-there-be-a-rapture
  title: "Will there be a rapture?"
  aliases: [is the rapture in the Bible, pre-tribulation rapture, will I be left behind, when is the rapture]
  text: >-
    Paul says that when Christ comes, the dead will rise and living believers will be caught up to meet him; rapture is a name for that catching up. Some evangelicals expect it as a separate event before a time of great tribulation, a view that spread in the nineteenth century. Catholic, Orthodox and most historic Protestant churches understand it as part of Christ's one public return, with his people going out to welcome their king. Paul wrote the passage to comfort the bereaved, and those who trust Christ need not fear it.
  references: [1 Thessalonians 4:15-18, 1 Corinthians 15:51-52, Matthew 24:30-31]

- id: what-do-christians-believe-about-the-thousand-years
  title: "What do Christians believe about the thousand years?"
  aliases: [premillennial or amillennial, is the thousand years literal, will Jesus reign on earth, views of the millennium, dispensationalism]
  text: >-
    Revelation 20 describes Christ reigning for a thousand years, and there are three main readings. Premillennialists expect him to return first and then reign on earth; dispensationalists among them give Israel a distinct role. Amillennialists, including most Catholic, Orthodox and Reformation churches, take it as a symbol of his present reign, between his two comings. Postmillennialists expect a long era of gospel flourishing before he returns. All await the same ending, with the dead raised, evil judged and creation renewed.
  references: [Revelation 20:1-6, 1 Corinthians 15:23-26, Acts 1:7]

- id: why-do-christians-worship-on-sunday
  title: "Why do Christians worship on Sunday?"
  aliases: [is the Sabbath Saturday or Sunday, who changed the Sabbath, should Christians keep Saturday, Seventh-day Adventists]
  text: >-
    Christians gather on Sunday because Jesus rose on the first day of the week. The New Testament shows believers meeting on that day, and second-century writers describe it as the settled custom, long before Constantine made it a public day of rest in AD 321. The Jewish Sabbath remains Saturday. Some churches regard Sunday as the Christian Sabbath, and others as a distinct celebration. Seventh-day Adventists and a few others keep Saturday, believing the commandment unchanged. Paul asks believers not to condemn each other over days.
  references: [Acts 20:7, Mark 16:2, Romans 14:5-6, Colossians 2:16-17]

- id: are-spiritual-gifts-like-prophecy-for-today
  title: "Are spiritual gifts like prophecy for today?"
  aliases: [cessationism, have the gifts ceased, are there prophets today, are there apostles today]
  text: >-
    Most Christians believe that God can still give such gifts, while some hold that they ended with the apostles. Pentecostals and charismatics expect prophecy, healing and tongues in ordinary church life, and Catholics and Orthodox have always recognised them in some lives. Cessationists argue that their purpose was to confirm the apostles' message, now preserved in Scripture. Both sides agree that no new word can add to or overrule the Bible. Paul's advice is to avoid despising prophecies, test everything and keep what is good.
  references: [1 Thessalonians 5:19-21, 1 Corinthians 14:1, 1 Corinthians 13:8-10, Hebrews 2:3-4]

- id: are-icons-and-statues-idolatry
  title: "Are icons and statues idolatry?"
  aliases: [icons, statues in church, are pictures of Jesus wrong, is wearing a cross okay, sign of the cross]
  text: >-
    Christians agree that worshipping an image is forbidden, and differ over using one. Orthodox and Catholic Christians honour icons and statues, arguing that God became visible in Jesus and that the honour passes to the person shown; a council affirmed this in AD 787. They note that God ordered cherubim for the tabernacle. Reformed Christians have generally excluded images from worship because of the commandment, while Lutherans and Anglicans often keep them. A cross, worn or traced with the hand, is meant as a reminder and has no magic in it.
  references: [Exodus 20:4-5, Exodus 25:18-20, Colossians 1:15, 2 Kings 18:4]

- id: is-the-bible-the-only-authority-for-christians
  title: "Is the Bible the only authority for Christians?"
  aliases: [sola scriptura, scripture alone, scripture and tradition, why do we need creeds]
  text: >-
    All the main traditions treat the Bible as God's authoritative word, and differ about what stands with it. Protestants hold that it is the only infallible rule, with creeds and councils valuable but open to correction by it. Catholics hold that Scripture and apostolic Tradition form one deposit, interpreted by the church's teaching office. The Orthodox see Scripture as the heart of a living Tradition. None of them recommends reading in isolation, and the ancient creeds serve as a shared summary of what the Bible teaches.
  references: [2 Timothy 3:16-17, 2 Thessalonians 2:15, Mark 7:8-9, 1 Timothy 3:15]

- id: how-many-sacraments-are-there
  title: "How many sacraments are there?"
  aliases: [what are the seven sacraments, sacraments or ordinances, what is confirmation]
  text: >-
    Catholics count seven, and most Protestants two. A sacrament is a visible act through which God's grace is promised and given. All include baptism and communion, which Jesus directly commanded. The Catholic list adds confirmation, a strengthening by the Spirit after baptism, along with confession, anointing of the sick, ordination and marriage. The Orthodox keep the same rites and call them mysteries. Baptists often prefer the word ordinances, seeing them as acts of obedience, while Quakers and the Salvation Army do not use outward sacraments.
  references: [Matthew 28:19, 1 Corinthians 11:23-26, James 5:14-15, Acts 8:14-17]

- id: why-cant-some-priests-marry
  title: "Why can't some priests marry?"
  aliases: [priestly celibacy, can pastors marry, why are there monks and nuns, why are priests called father]
  text: >-
    The Latin Catholic Church normally ordains only unmarried men, as a discipline that follows Jesus' example and Paul's praise of undivided devotion. It is a rule that admits exceptions, and Peter himself was married. Eastern Catholic and Orthodox churches ordain married men as priests, choosing bishops from the celibate. Protestant ministers are free to marry. Monks and nuns take up singleness voluntarily for prayer and service. The title father echoes Paul's description of himself, though many Protestants avoid it because of Jesus' warning about titles.
  references: [1 Corinthians 7:32-35, Matthew 19:12, 1 Timothy 3:2, 1 Corinthians 4:15]

- id: why-does-the-date-of-easter-change
  title: "Why does the date of Easter change?"
  aliases: [how is Easter calculated, why is Orthodox Easter different, is Easter pagan, are Easter eggs in the Bible]
  text: >-
    Easter moves because it is tied to Passover, which follows the moon. The rule is the first Sunday after the first full moon on or after 21 March, as reckoned by church tables. Most Orthodox churches use the older Julian calendar for this, so their date is often later. The feast grew from Passover, and most languages call it by a form of that word. The English name may come from an old month named after a goddess, as Bede reports. Eggs and rabbits are later folk customs.
  references: [Luke 22:7-8, 1 Corinthians 5:7-8, Mark 16:1-6]
