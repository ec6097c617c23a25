book: Romans
introduction: >-
  Romans is Paul's fullest explanation of the gospel, the good news about Jesus. He wrote it from Corinth in about AD 57 to Christians in Rome whom he had not yet visited, hoping for their help with a mission to Spain. Their house churches held both Jews and Gentiles (non-Jews), who did not always get on. Paul argues that all alike have sinned and all are put right with God in the same way, as a gift received by trusting Christ. Chapters 5 to 8 describe the new life that follows, chapters 9 to 11 wrestle with God's promises to Israel, and the rest applies it to living together. It is one long argument, so it helps to read several chapters at a sitting.
references: [Romans 1:16-17, Romans 5:8, Romans 8:38-39]
chapters:
  - chapter: 1
    summary: >-
      Paul greets the Christians in Rome and says he is not ashamed of the gospel, God's power to save everyone who believes. Creation makes God known, yet people have traded him for idols. Paul describes God leaving them to their desires, naming same-sex acts along with greed, envy, gossip and cruelty.
    sections:
      - { verse: 1, title: Paul longs to visit Rome }
      - { verse: 16, title: Not ashamed of the gospel, aliases: [the just shall live by faith] }
      - { verse: 18, title: The Creator exchanged for idols }
  - chapter: 2
    summary: >-
      Those who condemn others do the same things themselves, and God's kindness is meant to lead them to change. He judges without favourites, and even people without the law have a conscience. Having the law or being circumcised is no substitute for a changed heart.
    sections:
      - { verse: 1, title: No excuse for the one who judges }
      - { verse: 12, title: The witness of conscience }
      - { verse: 17, title: Circumcision of the heart }
  - chapter: 3
    summary: >-
      God stays faithful even when people do not. Jews and Gentiles have all sinned and fall short of his glory, and the law can only expose this. God justifies people, declaring them in the right, as a free gift through the death of Jesus, received by faith.
    sections:
      - { verse: 1, title: God keeps faith }
      - { verse: 9, title: None righteous }
      - { verse: 21, title: Justification by faith, aliases: [all have sinned] }
  - chapter: 4
    summary: >-
      Abraham was counted right with God because he believed, before he was circumcised or had earned anything. That makes him the father of all who believe, Jew or Gentile. He trusted God for a son when he and Sarah were far too old, and Christians trust the God who raised Jesus.
    sections:
      - { verse: 1, title: Abraham believed God }
      - { verse: 9, title: Father of all who believe }
      - { verse: 18, title: Hoping against hope }
  - chapter: 5
    summary: >-
      Believers have peace with God, and even suffering can grow endurance and hope. God showed his love in that Christ died for us while we were still sinners. Adam's disobedience brought death to all, but the obedience of Christ brings a greater gift of life.
    sections:
      - { verse: 1, title: Peace with God }
      - { verse: 6, title: While we were still sinners }
      - { verse: 12, title: Adam and Christ, aliases: [original sin] }
  - chapter: 6
    summary: >-
      Grace is no reason to go on sinning, because those baptised into Christ have died and risen with him. They have changed masters and can now offer themselves to God. Sin pays its wages in death, while eternal life is God's gift.
    sections:
      - { verse: 1, title: Buried and raised with Christ, aliases: [dead to sin] }
      - { verse: 15, title: A change of masters, aliases: [the wages of sin] }
  - chapter: 7
    summary: >-
      As a death ends a marriage bond, dying with Christ releases believers from the law. The law is good, but sin uses it to stir up the very things it forbids. Paul describes wanting to do right and doing what he hates, and thanks God for rescue through Jesus.
    sections:
      - { verse: 1, title: A lesson from marriage }
      - { verse: 7, title: What the law exposes }
      - { verse: 14, title: I do what I hate, aliases: [the struggle with sin] }
  - chapter: 8
    summary: >-
      There is no condemnation for those in Christ, whose Spirit makes them God's adopted children. Creation groans as it waits for renewal, the Spirit prays when words fail, and God works all things for the good of those who love him. Nothing in life or death can separate them from his love.
    sections:
      - { verse: 1, title: No condemnation }
      - { verse: 12, title: "Abba, Father", aliases: [the Spirit of adoption] }
      - { verse: 18, title: Creation groans }
      - { verse: 26, title: The Spirit prays for us }
      - { verse: 28, title: All things work together for good }
      - { verse: 31, title: More than conquerors, aliases: [nothing can separate us] }
  - chapter: 9
    summary: >-
      Paul grieves that many of his fellow Jews have not accepted Jesus as Messiah. Using Isaac, Jacob and Esau, Pharaoh and a potter's clay, he argues that God is free in showing mercy and that his promise has not failed. Christians differ over whether this choosing concerns individuals or peoples.
    sections:
      - { verse: 1, title: Paul's grief for Israel }
      - { verse: 6, title: Jacob and Esau, aliases: [election] }
      - { verse: 19, title: The potter and the clay }
      - { verse: 30, title: The stumbling stone }
  - chapter: 10
    summary: >-
      Paul prays for Israel to be saved. Anyone who confesses Jesus as Lord and believes that God raised him from the dead will be saved, whether Jew or Greek. Faith comes from hearing, so messengers must be sent.
    sections:
      - { verse: 1, title: Zeal without knowledge }
      - { verse: 5, title: Confess and believe }
      - { verse: 14, title: Faith comes by hearing, aliases: [beautiful feet] }
  - chapter: 11
    summary: >-
      God has not rejected the Jewish people, and his gifts and call cannot be taken back. Gentile believers are wild branches grafted into Israel's olive tree and must not boast. Paul looks for all Israel to be saved and ends in praise of God's wisdom.
    sections:
      - { verse: 1, title: God has not rejected his people }
      - { verse: 11, title: The olive tree, aliases: [grafted in] }
      - { verse: 25, title: All Israel will be saved }
      - { verse: 33, title: The depth of God's wisdom }
  - chapter: 12
    summary: >-
      In view of God's mercy, believers are to offer their bodies as a living sacrifice and let their minds be renewed. They form one body with different gifts. They should love sincerely, weep with those who weep, refuse revenge and overcome evil with good.
    sections:
      - { verse: 1, title: A living sacrifice, aliases: [the renewing of your mind] }
      - { verse: 3, title: One body with many gifts }
      - { verse: 9, title: Sincere love }
      - { verse: 17, title: Overcome evil with good }
  - chapter: 13
    summary: >-
      Paul tells Christians to respect governing authorities, whose task is to restrain wrong, and to pay their taxes. The only lasting debt should be love, which fulfils the law. The night is nearly over, so it is time to wake up and live decently.
    sections:
      - { verse: 1, title: Rulers and taxes, aliases: [obeying the government] }
      - { verse: 8, title: The debt of love }
      - { verse: 11, title: The armour of light }
  - chapter: 14
    summary: >-
      Believers who disagree about food and holy days must not despise or condemn each other, since each answers to the Lord. Those who feel free should avoid tripping up someone with a tender conscience. God's kingdom is about right living, peace and joy.
    sections:
      - { verse: 1, title: The weak and the strong }
      - { verse: 13, title: No stumbling blocks }
  - chapter: 15
    summary: >-
      The strong should carry the weak and welcome one another as Christ welcomed them. Paul describes his calling to preach where Christ is unknown. He plans to take a collection to the poor in Jerusalem, then visit Rome on his way to Spain.
    sections:
      - { verse: 1, title: Welcome one another }
      - { verse: 8, title: Hope for the nations }
      - { verse: 14, title: Paul's pioneering work }
      - { verse: 22, title: "Jerusalem, Rome and Spain" }
  - chapter: 16
    summary: >-
      Paul commends Phoebe, a deacon or servant of the church at Cenchreae, and greets more than two dozen people, including Priscilla, Aquila, Andronicus and Junia. He warns against those who cause division. Tertius, who wrote the letter down, adds his own greeting.
    sections:
      - { verse: 1, title: Phoebe and the friends in Rome }
      - { verse: 17, title: Watch out for troublemakers }
      - { verse: 21, title: Greetings from Corinth }
      - { verse: 25, title: Glory to the only wise God }
