book: 1 Corinthians
introduction: >-
  First Corinthians is Paul's letter to a gifted and quarrelsome church that he had founded in Corinth, a busy Greek port. He wrote from Ephesus in about AD 54, after hearing worrying reports and receiving a list of questions. The members were splitting into fan clubs, suing each other, confused about sex and marriage, and shaming the poor at the Lord's Supper. Some showed off their spiritual gifts, and some denied that the dead will rise. Paul takes the problems in turn and keeps bringing them back to the cross and to what will build up other people. The famous chapter on love was written for this situation. The letter also holds the earliest written accounts of the Last Supper and of the resurrection appearances.
references: [1 Corinthians 13:4-6, 1 Corinthians 15:3-4, 1 Corinthians 1:18]
chapters:
  - chapter: 1
    summary: >-
      Chloe's household has told Paul that the church is splitting into parties named after Paul, Apollos and Cephas, who is Peter. He asks whether Christ is divided. The message of the cross looks foolish, yet it is God's power, and God chooses the weak to shame the strong.
    sections:
      - { verse: 1, title: Thanks for a gifted church }
      - { verse: 10, title: "Is Christ divided?" }
      - { verse: 18, title: The foolishness of the cross }
      - { verse: 26, title: God chooses the weak }
  - chapter: 2
    summary: >-
      Paul came to Corinth weak and trembling, determined to speak only of Jesus Christ crucified. God's wisdom was hidden from the rulers of this age. The Spirit reveals it and gives believers the mind of Christ.
    sections:
      - { verse: 1, title: Nothing but Christ crucified }
      - { verse: 6, title: What the Spirit reveals, aliases: [the mind of Christ] }
  - chapter: 3
    summary: >-
      Their jealousy shows that the Corinthians are still infants who need milk. Paul planted and Apollos watered, but God made the seed grow. Christ is the only foundation, each builder's work will be tested by fire, and the church is God's temple.
    sections:
      - { verse: 1, title: Milk for infants }
      - { verse: 5, title: God gives the growth }
      - { verse: 10, title: The one foundation }
      - { verse: 16, title: You are God's temple }
  - chapter: 4
    summary: >-
      Apostles are servants who answer to the Lord, and no one has anything that was not a gift. Paul contrasts the Corinthians' self-satisfaction with his own hunger and homelessness. He appeals to them as a father and sends Timothy.
    sections:
      - { verse: 1, title: Faithful stewards }
      - { verse: 8, title: Fools for Christ }
      - { verse: 14, title: A father's appeal }
  - chapter: 5
    summary: >-
      A man in the church is sleeping with his father's wife, and the members are proud when they should be grieving. Paul tells them to put him out, in the hope that he will be saved. Such sin spreads like yeast, though judging outsiders is God's business.
    sections:
      - { verse: 1, title: A scandal in the church, aliases: [church discipline] }
      - { verse: 6, title: Christ our Passover }
      - { verse: 9, title: Insiders and outsiders }
  - chapter: 6
    summary: >-
      Believers should settle their disputes without suing each other. Paul lists ways of life, sexual and otherwise, that do not belong in God's kingdom, and reminds them that they have been washed. Their bodies are temples of the Holy Spirit, bought at a price.
    sections:
      - { verse: 1, title: Taking each other to court }
      - { verse: 9, title: But you were washed }
      - { verse: 12, title: Your body is a temple, aliases: [flee sexual immorality] }
  - chapter: 7
    summary: >-
      Paul answers questions about sex in marriage, divorce, and being married to an unbeliever. Husband and wife have equal duties to each other, and both marriage and singleness are gifts. He values the single life for its freedom to serve the Lord, and says that widows may remarry.
    sections:
      - { verse: 1, title: Husbands and wives }
      - { verse: 10, title: Divorce and unbelieving partners }
      - { verse: 17, title: Serve God where you are }
      - { verse: 25, title: The single life }
      - { verse: 39, title: Widows and remarriage }
  - chapter: 8
    summary: >-
      Idols are nothing, so meat offered to them is only meat. But knowledge puffs up while love builds up, and some believers are harmed by seeing others eat it. Paul would sooner give up meat than make one of them fall.
    sections:
      - { verse: 1, title: Food offered to idols }
      - { verse: 7, title: The weaker believer's conscience }
  - chapter: 9
    summary: >-
      Those who preach have a right to be supported, but Paul has chosen not to use it. He adapts himself to all kinds of people in order to win them. Like an athlete he trains hard, for a crown that lasts.
    sections:
      - { verse: 1, title: Rights that Paul gave up }
      - { verse: 19, title: All things to all people }
      - { verse: 24, title: Run to win the prize }
  - chapter: 10
    summary: >-
      Israel's failures in the desert are a warning against overconfidence, though God provides a way out of every temptation. Those who share the Lord's cup cannot also join in idol feasts. They may eat what is sold in the market, considering others and doing everything for God's glory.
    sections:
      - { verse: 1, title: Lessons from the wilderness }
      - { verse: 12, title: A way out of temptation }
      - { verse: 14, title: The Lord's table and idols }
      - { verse: 23, title: Do all for God's glory }
  - chapter: 11
    summary: >-
      Paul discusses head coverings for men and women who pray and prophesy, a passage that churches apply in different ways. He rebukes those who feast at the Lord's Supper while the poor go hungry. He repeats Jesus' words over the bread and cup and tells each person to examine themselves.
    sections:
      - { verse: 1, title: Head coverings }
      - { verse: 17, title: A divided meal }
      - { verse: 23, title: The Lord's Supper, aliases: [Holy Communion, the Eucharist] }
      - { verse: 27, title: Examine yourself }
  - chapter: 12
    summary: >-
      One Spirit gives many gifts, including wisdom, faith, healing, prophecy and tongues, for everyone's good. The church is like a body in which the eye cannot do without the hand. When one part suffers, all suffer.
    sections:
      - { verse: 1, title: The gifts of the Spirit, aliases: [spiritual gifts] }
      - { verse: 12, title: The body of Christ, aliases: [one body many parts] }
  - chapter: 13
    summary: >-
      Eloquence, knowledge, faith and sacrifice are worth nothing without love, which the KJV calls charity. Love is patient and kind, free of envy and pride, and it never ends. Faith, hope and love remain, and love is the greatest.
    sections:
      - { verse: 1, title: Nothing without love, aliases: [the love chapter] }
      - { verse: 4, title: Love is patient and kind }
      - { verse: 8, title: "Faith, hope and love", aliases: [through a glass darkly] }
  - chapter: 14
    summary: >-
      Prophecy helps the church more than speaking in tongues that no one interprets, because people can understand it. Speakers should take turns, since God is a God of peace. Churches differ over whether the instruction for women to keep silent was local or lasting.
    sections:
      - { verse: 1, title: Tongues and prophecy }
      - { verse: 20, title: When an outsider walks in }
      - { verse: 26, title: Decently and in order }
      - { verse: 34, title: Women and silence in church }
  - chapter: 15
    summary: >-
      Christ died for our sins, was buried, rose and was seen by Peter, James, more than five hundred people at once, and Paul. If he has not risen faith is useless, but he has, and his people will follow. They will have bodies that cannot decay, and death will lose its sting.
    sections:
      - { verse: 1, title: Witnesses of the resurrection }
      - { verse: 12, title: If Christ is not risen }
      - { verse: 20, title: Christ the firstfruits }
      - { verse: 35, title: The resurrection body }
      - { verse: 50, title: "Death, where is your sting?", aliases: [the last trumpet] }
  - chapter: 16
    summary: >-
      Paul asks everyone to set money aside on the first day of each week for the believers in Jerusalem. He gives his travel plans and news of Timothy, Apollos and Stephanas. Everything is to be done in love.
    sections:
      - { verse: 1, title: The weekly collection }
      - { verse: 5, title: Paul's next journey }
      - { verse: 13, title: Stand firm and act in love }
