- id: paul
  title: Paul
  aliases: [apostle Paul, Saul of Tarsus, Saint Paul, apostle to the Gentiles]
  text: >-
    Paul, also called Saul, was a Pharisee who persecuted Christians until the risen Jesus met him on the Damascus
    road. A tentmaker and Roman citizen from Tarsus, he founded churches around the Mediterranean. Thirteen New
    Testament letters bear his name. Tradition says he was beheaded in Rome under Nero.
  references: [Acts 9:3-5, 1 Corinthians 15:9-10, Philippians 3:5-7]

- id: barnabas
  title: Barnabas
  aliases: [son of encouragement, son of consolation]
  text: >-
    Barnabas was a generous Levite from Cyprus whose nickname means son of encouragement. He vouched for the newly
    converted Paul, brought him to Antioch and shared his first missionary journey. They parted when Barnabas
    wanted to give his relative Mark a second chance.
  references: [Acts 4:36-37, Acts 9:27, Acts 11:23-24]

- id: stephen
  title: Stephen
  aliases: [first martyr, first Christian martyr, stoning of Stephen]
  text: >-
    Stephen was the first Christian martyr, one of seven men chosen to see that widows were fed fairly. Accused of
    speaking against the temple, he retold Israel's story to the council and was stoned while Saul looked on. He
    died asking God to forgive his killers.
  references: [Acts 7:58-60, Acts 6:8, Acts 6:5]

- id: philip-the-evangelist
  title: Philip the evangelist
  aliases: [Philip the deacon, "Philip's daughters"]
  text: >-
    Philip the evangelist was one of the seven chosen to care for widows in Jerusalem. Driven out by persecution,
    he preached in Samaria and baptised an Ethiopian official on the Gaza road. He settled in Caesarea, and had
    four daughters who prophesied.
  references: [Acts 8:5-6, Acts 8:35, Acts 21:8-9]

- id: ethiopian-eunuch
  title: The Ethiopian eunuch
  aliases: [Ethiopian official, Candace, Philip and the Ethiopian]
  text: >-
    The Ethiopian eunuch was treasurer to Candace, queen of a kingdom in what is now Sudan. Riding home from
    Jerusalem, he was puzzling over Isaiah 53 when Philip explained that it spoke of Jesus. He was baptised at the
    roadside and went on his way rejoicing.
  references: [Acts 8:27-28, Acts 8:35-36, Acts 8:38-39]

- id: james-brother-of-jesus
  title: "James, brother of Jesus"
  aliases: [James the Just, "Jesus' brother", "the Lord's brother"]
  text: >-
    James, called the Lord's brother, led the Jerusalem church and is traditionally the author of the letter of
    James. The risen Jesus appeared to him. Most Protestants take him to be a son of Mary and Joseph; Catholics
    and Orthodox regard him as a cousin or stepbrother.
  references: [Galatians 1:19, Acts 15:13-14, 1 Corinthians 15:7]

- id: jude
  title: Jude
  aliases: [Jude the brother of James]
  text: >-
    Jude is the author of a short New Testament letter, who calls himself a servant of Jesus and the brother of
    James. He is usually identified with the Judas listed among Jesus' brothers. He wrote to urge believers to
    hold to the faith and be merciful to doubters.
  references: [Jude 1:1, Mark 6:3, Jude 1:3]

- id: john-mark
  title: John Mark
  aliases: [Mark, Marcus, Saint Mark]
  text: >-
    John Mark was a young Jerusalem believer, related to Barnabas, and is traditionally the writer of Mark's
    Gospel, drawing on Peter's memories. He abandoned Paul's first journey, and Paul refused to take him again.
    Years later Paul asked for him as a valued helper.
  references: [Acts 12:12, Acts 15:37-39, 2 Timothy 4:11]

- id: luke
  title: Luke
  aliases: [Lucas, Luke the physician, Saint Luke, beloved physician]
  text: >-
    Luke was a doctor and travelling companion of Paul, traditionally the author of Luke's Gospel and Acts.
    Probably a Gentile, he was not one of the twelve and gathered his account from eyewitnesses. He stayed with
    Paul in his last imprisonment when others had gone.
  references: [Colossians 4:14, Luke 1:3-4, 2 Timothy 4:11]

- id: timothy
  title: Timothy
  aliases: [Timotheus]
  text: >-
    Timothy was Paul's young co-worker, loved like a son. He came from Lystra and had a Greek father and a Jewish
    Christian mother, Eunice. Paul trusted him with hard errands and left him to lead the church in Ephesus. Two
    New Testament letters are addressed to him.
  references: [Acts 16:1-3, 2 Timothy 1:5, 1 Timothy 4:12]

- id: titus
  title: Titus
  aliases: ["Paul's helper in Crete"]
  text: >-
    Titus was a Greek Christian and one of Paul's most trusted helpers. He was living proof that Gentile believers
    did not need circumcision. He helped mend Paul's strained relations with Corinth, and was left in Crete to
    appoint elders, where the letter to Titus finds him.
  references: [Titus 1:4-5, 2 Corinthians 7:6-7, Galatians 2:3]

- id: silas
  title: Silas
  aliases: [Silvanus, Paul and Silas]
  text: >-
    Silas, also called Silvanus, was a leader and prophet from the Jerusalem church who joined Paul's second
    missionary journey. Flogged and jailed in Philippi, the two sang hymns at midnight before an earthquake opened
    the doors. He also helped with Peter's first letter.
  references: [Acts 16:25-26, Acts 15:40, 1 Peter 5:12]

- id: priscilla-and-aquila
  title: Priscilla and Aquila
  aliases: [Priscilla, Aquila, Prisca]
  text: >-
    Priscilla and Aquila were a Jewish Christian couple, tentmakers who worked with Paul in Corinth after being
    expelled from Rome. Together they taught the preacher Apollos, hosted a church in their home and risked their
    lives for Paul. She is often named first.
  references: [Acts 18:2-3, Acts 18:26, Romans 16:3-5]

- id: apollos
  title: Apollos
  aliases: [preacher from Alexandria]
  text: >-
    Apollos was an eloquent Jewish preacher from Alexandria who learned the faith more fully from Priscilla and
    Aquila. He became so popular in Corinth that some formed a party around him. Paul answered that he had planted
    and Apollos watered, while God gave the growth.
  references: [Acts 18:24-26, 1 Corinthians 3:5-6, 1 Corinthians 1:12]

- id: lydia
  title: Lydia
  aliases: [seller of purple]
  text: >-
    Lydia was a dealer in purple cloth, originally from Thyatira, and Paul's first recorded convert in Europe. She
    heard him at a riverside place of prayer in Philippi and was baptised with her household. Her home became the
    base of the new church.
  references: [Acts 16:14, Acts 16:15, Acts 16:40]

- id: cornelius
  title: Cornelius
  aliases: [first Gentile convert, "Peter's vision"]
  text: >-
    Cornelius was a devout Roman centurion in Caesarea whose conversion opened the church to Gentiles. An angel
    told him to send for Peter, who had just seen a vision of unclean animals made clean. The Holy Spirit came on
    the whole household while Peter was still speaking.
  references: [Acts 10:1-2, Acts 10:34-35, Acts 10:44-45]

- id: dorcas
  title: Dorcas
  aliases: [Tabitha]
  text: >-
    Dorcas, or Tabitha in Aramaic, was a disciple in Joppa known for making clothes for the poor. When she died,
    weeping widows showed Peter her handiwork. He prayed and she was restored to life, and many in the town
    believed. Both her names mean gazelle.
  references: [Acts 9:36, Acts 9:39-41, Acts 9:42]

- id: ananias-and-sapphira
  title: Ananias and Sapphira
  aliases: [Sapphira, couple who lied to the Holy Spirit]
  text: >-
    Ananias and Sapphira were a couple in the Jerusalem church who sold land and pretended to give the whole
    price. Each fell dead when Peter exposed the lie. He made clear that the money had been theirs to keep; the
    sin was deceiving God and his people.
  references: [Acts 5:3-5, Acts 5:1-2, Acts 5:9-11]

- id: ananias-of-damascus
  title: Ananias of Damascus
  aliases: [Ananias, who baptised Paul]
  text: >-
    Ananias was the disciple in Damascus whom the Lord sent to the blinded Saul. He objected, knowing that Saul
    had come to arrest people like him, but he went. He laid hands on him and called him brother, and Saul
    regained his sight and was baptised.
  references: [Acts 9:17-18, Acts 9:13-15, Acts 22:12-13]

- id: matthias
  title: Matthias
  aliases: [who replaced Judas]
  text: >-
    Matthias was the disciple chosen to replace Judas Iscariot among the twelve apostles. He had followed Jesus
    from the time of John's baptism and could witness to the resurrection. The believers prayed and cast lots
    between him and Joseph Barsabas. He is not mentioned again.
  references: [Acts 1:24-26, Acts 1:21-22, Acts 1:23]

- id: gamaliel
  title: Gamaliel
  aliases: ["Paul's teacher"]
  text: >-
    Gamaliel was a respected Pharisee and teacher of the law, under whom Paul studied. When the council wanted to
    kill the apostles, he advised leaving them alone: a merely human movement would fail, and one that came from
    God could not be stopped.
  references: [Acts 5:38-39, Acts 5:34, Acts 22:3]

- id: phoebe
  title: Phoebe
  aliases: [Phebe]
  text: >-
    Phoebe was a deacon, or servant, of the church at Cenchreae near Corinth, and a benefactor of Paul and many
    others. He commends her at the head of his greetings to Rome, which suggests that she carried the letter.
    Churches differ over how formal her office was.
  references: [Romans 16:1, Romans 16:2, Acts 18:18]

- id: junia
  title: Junia
  aliases: [Andronicus, Andronicus and Junia]
  text: >-
    Junia was a Jewish Christian in Rome who, with Andronicus, believed before Paul did and was imprisoned for the
    faith. Paul calls the pair notable among the apostles. Readers differ over whether that counts them as
    apostles in a wider sense or means that the apostles esteemed them.
  references: [Romans 16:7, Romans 16:3-4, Romans 16:12]

- id: philemon
  title: Philemon
  aliases: ["Onesimus' master"]
  text: >-
    Philemon was a Christian householder, probably in Colossae, who hosted a church and held Onesimus as a slave.
    Paul wrote from prison asking him to welcome Onesimus back as a dear brother, and hinted that he expected him
    to do even more.
  references: [Philemon 1:1-2, Philemon 1:15-17, Philemon 1:7]

- id: onesimus
  title: Onesimus
  aliases: [runaway slave]
  text: >-
    Onesimus was a slave who had left his master Philemon and became a Christian through the imprisoned Paul. His
    name means useful. Paul sent him back with a letter calling him his own heart, asking that he be received as a
    brother and offering to pay any debt.
  references: [Philemon 1:10-12, Philemon 1:16-18, Colossians 4:9]

- id: lois-and-eunice
  title: Lois and Eunice
  aliases: [Lois, Eunice, "Timothy's mother", "Timothy's grandmother"]
  text: >-
    Lois was Timothy's grandmother and Eunice his mother, Jewish believers whose sincere faith Paul saw living on
    in him. Eunice was married to a Greek. Timothy knew the Scriptures from early childhood, evidently through
    these two women, who are named in only one verse.
  references: [2 Timothy 1:5, 2 Timothy 3:14-15, Acts 16:1]

- id: eutychus
  title: Eutychus
  aliases: [man who fell out of the window]
  text: >-
    Eutychus was a young man in Troas who dozed off while Paul talked past midnight, and fell from a third-storey
    window. He was picked up dead, but Paul embraced him and he lived. Paul went back upstairs, broke bread and
    carried on until dawn.
  references: [Acts 20:9, Acts 20:10-12, Acts 20:7-8]

- id: simon-the-sorcerer
  title: Simon the sorcerer
  aliases: [Simon Magus, Simon the magician, simony]
  text: >-
    Simon was a celebrated magician in Samaria who was baptised after hearing Philip. He then offered the apostles
    money for the power to give the Holy Spirit, and Peter told him to repent. The buying of church office is
    called simony after him.
  references: [Acts 8:18-20, Acts 8:9-10, Acts 8:22-24]

- id: philippian-jailer
  title: The Philippian jailer
  aliases: [jailer, Philippian jailor, keeper of the prison]
  text: >-
    The Philippian jailer guarded Paul and Silas on the night an earthquake opened the prison. Paul stopped him
    from harming himself, calling out that nobody had fled. He asked how to be saved, washed their wounds and was
    baptised with his household before morning.
  references: [Acts 16:29-31, Acts 16:27-28, Acts 16:33-34]

- id: herod-agrippa-i
  title: Herod Agrippa I
  aliases: [Herod who was eaten by worms, Herod in Acts]
  text: >-
    Herod Agrippa I was a grandson of Herod the Great who ruled Judea from AD 41 to 44. He executed the apostle
    James and imprisoned Peter, whom an angel freed. He died suddenly at Caesarea after letting a crowd hail him
    as a god.
  references: [Acts 12:1-3, Acts 12:21-23, Acts 12:6-7]

- id: king-agrippa-ii
  title: King Agrippa II
  aliases: [Agrippa, King Agrippa, Bernice]
  text: >-
    Agrippa II was the last ruler of Herod's line, who with his sister Bernice heard Paul's defence at Caesarea.
    Paul told his story and pressed the king to believe. Agrippa deflected the appeal, but agreed that Paul could
    have been freed had he not appealed to Caesar.
  references: [Acts 26:27-29, Acts 26:1-3, Acts 26:32]

- id: felix-and-festus
  title: Felix and Festus
  aliases: [Felix, Festus, Porcius Festus]
  text: >-
    Felix and Festus were successive Roman governors of Judea who heard Paul's case. Felix was alarmed by his
    preaching, hoped for a bribe and left him in prison for two years. Festus thought him mad with learning, and
    sent him to Rome when he appealed to Caesar.
  references: [Acts 24:25-27, Acts 25:11-12, Acts 26:24-25]

- id: theophilus
  title: Theophilus
  aliases: [most excellent Theophilus]
  text: >-
    Theophilus is the person to whom both Luke's Gospel and Acts are addressed. His name means friend of God, and
    his title suggests high rank; he may have sponsored the books. Luke wrote so that he could be sure of what he
    had been taught.
  references: [Luke 1:3-4, Acts 1:1-2, Luke 1:1-2]

- id: epaphroditus
  title: Epaphroditus
  aliases: [messenger from Philippi]
  text: >-
    Epaphroditus was the messenger who carried the Philippian church's gift to Paul in prison and stayed to help
    him. He fell ill and nearly died, and then worried because his friends had heard. Paul sent him home, asking
    them to honour people like him.
  references: [Philippians 2:25-27, Philippians 2:29-30, Philippians 4:18]

- id: rhoda
  title: Rhoda
  aliases: [servant girl at the door]
  text: >-
    Rhoda was the servant girl who answered when Peter, just freed from prison by an angel, knocked at the house
    where believers were praying. Overjoyed at his voice, she ran to tell them and left him outside. They called
    her mad, but she kept insisting.
  references: [Acts 12:13-14, Acts 12:15-16, Acts 12:12]

- id: demas
  title: Demas
  aliases: [who deserted Paul]
  text: >-
    Demas was a fellow worker of Paul who sends greetings in two of his letters but later deserted him. From his
    last imprisonment Paul writes that Demas, in love with this present world, has gone to Thessalonica. The Bible
    does not tell the rest of his story.
  references: [2 Timothy 4:10, Colossians 4:14, Philemon 1:24]

- id: bereans
  title: The Bereans
  aliases: [Berea, Berean]
  text: >-
    The Bereans were the Jews of Berea in Macedonia, who listened eagerly to Paul and checked the Scriptures every
    day to see whether he was right. Many of them believed. Luke praises their attitude, and their name has come
    to stand for testing what you are taught.
  references: [Acts 17:11, Acts 17:10, Acts 17:12]

- id: agabus
  title: Agabus
  aliases: [prophet Agabus]
  text: >-
    Agabus was a Christian prophet from Judea who foretold a severe famine, prompting the believers in Antioch to
    send relief. Years later he tied his own hands and feet with Paul's belt to show what awaited Paul in
    Jerusalem. Paul went there all the same.
  references: [Acts 11:28-29, Acts 21:10-11, Acts 21:13-14]

- id: epaphras
  title: Epaphras
  aliases: [founder of the church at Colossae]
  text: >-
    Epaphras was the man who first taught the gospel in Colossae, his home town, and who also worked hard for the
    believers in Laodicea and Hierapolis. He brought Paul news of them and shared his imprisonment. Paul describes
    him as always wrestling for them in prayer.
  references: [Colossians 1:7-8, Colossians 4:12-13, Philemon 1:23]

- id: euodia-and-syntyche
  title: Euodia and Syntyche
  aliases: [Euodia, Euodias, Syntyche]
  text: >-
    Euodia and Syntyche were two women in the church at Philippi who had worked alongside Paul for the gospel and
    had fallen out. He pleads with each by name to agree in the Lord, takes neither side, and asks a trusted
    friend to help them.
  references: [Philippians 4:2, Philippians 4:3, Philippians 2:2-4]
