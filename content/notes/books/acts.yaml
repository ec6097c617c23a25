book: Acts
introduction: >-
  Acts tells how the news of Jesus spread from Jerusalem to Rome in about thirty years. It is the sequel to Luke's Gospel, by the same author, traditionally Luke the doctor; in several passages he says 'we', as one who was on the journey. Some date it to the early 60s AD, where its story stops, and many to the 80s or later. After Jesus returns to heaven, the Holy Spirit comes on his followers, and a small Jewish movement opens its doors to Samaritans and then to Gentiles, people who are not Jews. Peter leads the first twelve chapters and Paul the rest. There are sermons, prison escapes, quarrels and a shipwreck, and the book ends with Paul under guard and still preaching.
references: [Acts 1:8, Acts 2:42, Acts 4:12]
chapters:
  - chapter: 1
    summary: >-
      Jesus appears to the apostles over forty days, promises the Holy Spirit and is taken up into heaven from the Mount of Olives. About 120 believers, including his mother Mary, wait and pray in Jerusalem. Matthias is chosen by lot to replace Judas Iscariot.
    sections:
      - { verse: 1, title: Wait for the Spirit }
      - { verse: 6, title: The ascension, aliases: [Jesus goes up to heaven] }
      - { verse: 12, title: The upper room }
      - { verse: 15, title: Matthias replaces Judas }
  - chapter: 2
    summary: >-
      On the day of Pentecost the Holy Spirit comes with a sound of wind and tongues of fire, and the believers speak in other languages. Peter preaches that God has raised Jesus, and about three thousand are baptised. They learn, pray and eat together and share their possessions.
    sections:
      - { verse: 1, title: Pentecost, aliases: [the coming of the Holy Spirit, tongues of fire, Whitsun] }
      - { verse: 14, title: Peter's Pentecost sermon }
      - { verse: 37, title: Three thousand baptised }
      - { verse: 42, title: The life of the early church }
  - chapter: 3
    summary: >-
      At the temple's Beautiful Gate a man lame from birth asks Peter and John for money. Peter has no silver or gold, but heals him in the name of Jesus. He tells the astonished crowd in Solomon's Porch to turn to God.
    sections:
      - { verse: 1, title: The lame man at the Beautiful Gate, aliases: [silver and gold have I none] }
      - { verse: 11, title: Peter preaches in Solomon's Porch }
  - chapter: 4
    summary: >-
      Peter and John are arrested and tell the council that salvation is found in Jesus alone. Ordered to keep silent, they refuse, and the church prays for boldness. Believers share what they own, and Barnabas sells a field to help.
    sections:
      - { verse: 1, title: Peter and John on trial, aliases: [no other name] }
      - { verse: 23, title: A prayer for boldness }
      - { verse: 32, title: All things in common }
  - chapter: 5
    summary: >-
      Ananias and his wife Sapphira lie about the price of some land and both fall dead. The apostles heal many, are jailed and are let out by an angel. Gamaliel persuades the council to leave them alone in case their work is from God, and they are flogged and released.
    sections:
      - { verse: 1, title: Ananias and Sapphira }
      - { verse: 12, title: Healings and Peter's shadow }
      - { verse: 17, title: An angel opens the prison, aliases: [obey God rather than men] }
      - { verse: 33, title: Gamaliel's advice }
  - chapter: 6
    summary: >-
      Greek-speaking widows are being missed in the daily sharing of food, so seven men, including Stephen and Philip, are appointed to see to it. Stephen works wonders and out-argues his opponents. False witnesses accuse him before the council.
    sections:
      - { verse: 1, title: Choosing the seven, aliases: [the first deacons] }
      - { verse: 8, title: The arrest of Stephen }
  - chapter: 7
    summary: >-
      Stephen retells Israel's story through Abraham, Joseph and Moses, and accuses his judges of resisting God as their ancestors did. He sees Jesus standing at God's right hand and is stoned to death, praying for his killers. A young man named Saul minds their coats.
    sections:
      - { verse: 1, title: Stephen's speech }
      - { verse: 17, title: Moses rejected }
      - { verse: 44, title: Tent and temple }
      - { verse: 54, title: The stoning of Stephen, aliases: [the first Christian martyr] }
  - chapter: 8
    summary: >-
      Persecution led by Saul scatters the church, and Philip preaches in Samaria. Simon the sorcerer tries to buy the power to give the Spirit and is rebuked by Peter. On the Gaza road Philip explains Isaiah to an Ethiopian official and baptises him.
    sections:
      - { verse: 1, title: The church is scattered }
      - { verse: 5, title: Philip in Samaria }
      - { verse: 9, title: Simon the sorcerer, aliases: [Simon Magus] }
      - { verse: 26, title: Philip and the Ethiopian eunuch }
  - chapter: 9
    summary: >-
      On the road to Damascus Saul, later known as Paul, meets the risen Jesus and is blind for three days until Ananias prays for him. He starts preaching, escapes over the wall in a basket and is vouched for by Barnabas. Peter heals Aeneas at Lydda and raises Tabitha, or Dorcas, at Joppa.
    sections:
      - { verse: 1, title: The road to Damascus, aliases: [the conversion of Paul, the conversion of Saul] }
      - { verse: 10, title: Ananias visits Saul }
      - { verse: 20, title: Escape in a basket }
      - { verse: 26, title: Barnabas vouches for Saul }
      - { verse: 32, title: The healing of Aeneas }
      - { verse: 36, title: The raising of Dorcas, aliases: [Tabitha] }
  - chapter: 10
    summary: >-
      An angel tells Cornelius, a Roman centurion in Caesarea, to send for Peter. In Joppa Peter sees a sheet full of animals and learns to call no one unclean. As he preaches in Cornelius's house the Spirit falls on these Gentiles, and they are baptised.
    sections:
      - { verse: 1, title: Cornelius the centurion }
      - { verse: 9, title: Peter's vision of the sheet, aliases: [clean and unclean animals] }
      - { verse: 24, title: Peter visits Cornelius }
      - { verse: 44, title: The Spirit falls on Gentiles }
  - chapter: 11
    summary: >-
      Criticised in Jerusalem for eating with Gentiles, Peter tells what happened, and his critics praise God. Barnabas and Saul teach a growing church in Antioch, where the disciples are first called Christians. When Agabus predicts a famine, they send help to Judea.
    sections:
      - { verse: 1, title: Peter answers his critics }
      - { verse: 19, title: First called Christians at Antioch }
      - { verse: 27, title: Famine relief }
  - chapter: 12
    summary: >-
      King Herod Agrippa executes James the brother of John and imprisons Peter. An angel leads Peter out at night, and the servant Rhoda is so glad to hear him that she leaves him standing at the gate. Herod accepts praise as a god and is struck down.
    sections:
      - { verse: 1, title: The death of James }
      - { verse: 5, title: Peter's escape from prison }
      - { verse: 12, title: Rhoda at the door }
      - { verse: 20, title: The death of Herod }
  - chapter: 13
    summary: >-
      The church in Antioch sends out Barnabas and Saul, now called Paul. In Cyprus the sorcerer Elymas is blinded and the governor Sergius Paulus believes, but John Mark soon goes home. Paul preaches in the synagogue at Pisidian Antioch and, meeting opposition, turns to the Gentiles.
    sections:
      - { verse: 1, title: Paul's first missionary journey }
      - { verse: 4, title: Elymas the sorcerer, aliases: [Bar-Jesus] }
      - { verse: 13, title: Paul's sermon at Pisidian Antioch }
      - { verse: 42, title: Turning to the Gentiles }
  - chapter: 14
    summary: >-
      Paul and Barnabas flee Iconium and heal a lame man at Lystra, where the crowd takes them for the gods Hermes and Zeus. Paul is then stoned and left for dead. They go on to Derbe, appoint elders in the new churches and sail back to Antioch.
    sections:
      - { verse: 1, title: Iconium divided }
      - { verse: 8, title: Mistaken for gods at Lystra }
      - { verse: 19, title: Paul is stoned }
      - { verse: 21, title: The journey home }
  - chapter: 15
    summary: >-
      The apostles and elders meet in Jerusalem to decide whether Gentile believers must be circumcised. After hearing Peter and James they agree not to require it, and send a letter with four requests. Paul and Barnabas part over John Mark, and Paul sets out with Silas.
    sections:
      - { verse: 1, title: The council of Jerusalem }
      - { verse: 22, title: The council's letter }
      - { verse: 36, title: Paul and Barnabas part, aliases: [Paul's second missionary journey] }
  - chapter: 16
    summary: >-
      Timothy joins Paul, and a vision calls them over to Macedonia. In Philippi Lydia, a dealer in purple cloth, is baptised, and Paul and Silas are jailed for freeing a slave girl from a spirit. They sing at midnight, an earthquake opens the doors, and the jailer and his household believe.
    sections:
      - { verse: 1, title: Timothy joins Paul }
      - { verse: 6, title: The Macedonian call }
      - { verse: 11, title: Lydia }
      - { verse: 16, title: The fortune-telling slave girl }
      - { verse: 25, title: Paul and Silas in prison, aliases: [the Philippian jailer] }
      - { verse: 35, title: An apology from the magistrates }
  - chapter: 17
    summary: >-
      A mob in Thessalonica attacks Jason's house, while the Jews of Berea check Paul's message against the Scriptures daily. In Athens Paul debates with philosophers. At the Areopagus he starts from an altar to an unknown god and speaks of the Creator and the resurrection.
    sections:
      - { verse: 1, title: Uproar in Thessalonica }
      - { verse: 10, title: The Bereans }
      - { verse: 16, title: Paul in Athens }
      - { verse: 22, title: The unknown god, aliases: [Mars Hill, the Areopagus sermon] }
  - chapter: 18
    summary: >-
      Paul makes tents with Aquila and Priscilla in Corinth and teaches there for eighteen months. The governor Gallio throws out a case against him. After Paul leaves on further travels, the couple help the gifted preacher Apollos in Ephesus to understand the faith better.
    sections:
      - { verse: 1, title: Priscilla and Aquila in Corinth, aliases: [Paul the tentmaker] }
      - { verse: 12, title: Before Gallio }
      - { verse: 18, title: Back to Antioch }
      - { verse: 23, title: Paul's third missionary journey }
      - { verse: 24, title: Apollos }
  - chapter: 19
    summary: >-
      In Ephesus about twelve followers of John the Baptist receive the Spirit, and Paul teaches for two years in the hall of Tyrannus. Seven sons of Sceva are beaten by a possessed man, and converts burn their magic books. Demetrius the silversmith starts a riot in defence of the goddess Artemis, or Diana.
    sections:
      - { verse: 1, title: Twelve disciples at Ephesus }
      - { verse: 8, title: The hall of Tyrannus }
      - { verse: 13, title: The seven sons of Sceva }
      - { verse: 21, title: The silversmiths' riot, aliases: [Diana of the Ephesians] }
  - chapter: 20
    summary: >-
      At Troas a young man named Eutychus falls asleep during Paul's long talk, drops from an upstairs window and is restored to life. At Miletus Paul says a tearful goodbye to the elders of Ephesus. He reminds them of Jesus' saying that giving is more blessed than receiving.
    sections:
      - { verse: 1, title: Macedonia and Greece again }
      - { verse: 7, title: Eutychus falls from the window }
      - { verse: 13, title: Down the coast }
      - { verse: 17, title: Farewell to the Ephesian elders }
  - chapter: 21
    summary: >-
      Paul presses on to Jerusalem, although the prophet Agabus warns him at Philip's house that he will be bound. On the advice of James he joins in a purification rite. A crowd wrongly thinks he has taken a Gentile into the temple, and Roman soldiers arrest him as he is being beaten.
    sections:
      - { verse: 1, title: Warnings at Tyre and Caesarea }
      - { verse: 17, title: Paul meets James }
      - { verse: 27, title: Paul's arrest in the temple }
      - { verse: 37, title: On the barracks steps }
  - chapter: 22
    summary: >-
      Paul tells the crowd of his birth in Tarsus, his training under Gamaliel and his meeting with Jesus near Damascus. They listen until he mentions being sent to the Gentiles. About to be flogged, he reveals that he was born a Roman citizen.
    sections:
      - { verse: 1, title: Paul tells his story }
      - { verse: 17, title: Sent to the Gentiles }
      - { verse: 22, title: Born a Roman citizen }
  - chapter: 23
    summary: >-
      Paul splits the council's Pharisees and Sadducees by raising the resurrection, and the Lord promises that he will testify in Rome. More than forty men vow to kill him, but his nephew reports the plot. Claudius Lysias sends him by night to Governor Felix in Caesarea.
    sections:
      - { verse: 1, title: Paul before the Sanhedrin }
      - { verse: 12, title: Paul's nephew uncovers a plot }
      - { verse: 23, title: A night ride to Caesarea }
  - chapter: 24
    summary: >-
      The lawyer Tertullus accuses Paul of causing riots, and Paul denies it before Felix. The governor listens with his wife Drusilla and is alarmed by talk of judgement. Hoping for a bribe, he leaves Paul in prison for two years.
    sections:
      - { verse: 1, title: Tertullus brings the charges }
      - { verse: 10, title: Paul before Felix }
      - { verse: 22, title: Two years of delay }
  - chapter: 25
    summary: >-
      The new governor, Festus, suggests moving the trial to Jerusalem, so Paul appeals to Caesar. Festus discusses the case with King Agrippa and Bernice. He arranges a hearing because he has no clear charge to send to the emperor.
    sections:
      - { verse: 1, title: Paul appeals to Caesar, aliases: [Paul before Festus] }
      - { verse: 13, title: Festus and Agrippa confer }
      - { verse: 23, title: The audience hall }
  - chapter: 26
    summary: >-
      Paul tells King Agrippa how he hunted Christians until Jesus stopped him and sent him to the nations. Festus calls him mad, and Agrippa remarks that Paul is trying to make him a Christian. They agree that he could have gone free if he had not appealed.
    sections:
      - { verse: 1, title: Paul before Agrippa }
      - { verse: 12, title: The heavenly vision }
      - { verse: 24, title: Almost persuaded }
  - chapter: 27
    summary: >-
      Paul sails for Rome in the charge of the centurion Julius, who ignores his advice to winter at Fair Havens in Crete. A storm drives the ship for fourteen days, and an angel promises Paul that no one will die. The ship breaks up, and all 276 people reach land.
    sections:
      - { verse: 1, title: The voyage to Rome }
      - { verse: 13, title: The great storm, aliases: [Euroclydon] }
      - { verse: 27, title: The fourteenth night }
      - { verse: 39, title: Paul's shipwreck }
  - chapter: 28
    summary: >-
      On Malta Paul is unharmed by a snake bite and heals the father of Publius. He reaches Rome and explains his message to the Jewish leaders, some of whom are convinced. For two years he lives under guard in a rented house, teaching all who come.
    sections:
      - { verse: 1, title: Paul and the viper on Malta }
      - { verse: 11, title: Rome at last }
      - { verse: 17, title: Meeting the Jewish leaders }
      - { verse: 30, title: Two years under house arrest }
