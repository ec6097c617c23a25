book: 1 Timothy
introduction: >-
  First Timothy is advice to a young leader about caring for a troubled church. Timothy, Paul's long-time companion, has been left in Ephesus, where teachers are spreading myths, forbidding marriage and making money from religion. The letter covers public prayer, the character of leaders, the support of widows and the danger of wanting to be rich. With 2 Timothy and Titus it is one of the Pastoral Letters. Traditionally Paul wrote them in the 60s AD, after the events of Acts; many scholars, noting their different vocabulary and settled church order, think a follower wrote them later. Churches disagree over how its words about women teaching apply today. Paul's own story, as a violent man who was shown mercy, lies behind the instructions.
references: [1 Timothy 1:15, 1 Timothy 2:5-6, 1 Timothy 6:6-8]
chapters:
  - chapter: 1
    summary: >-
      Timothy is to stay in Ephesus and stop those who teach myths and misuse the law, for the aim of true teaching is love. Paul calls himself the worst of sinners, whom Christ came to save. He urges Timothy to keep a good conscience, unlike Hymenaeus and Alexander.
    sections:
      - { verse: 1, title: Timothy's task in Ephesus }
      - { verse: 12, title: The chief of sinners }
      - { verse: 18, title: Shipwrecked faith }
  - chapter: 2
    summary: >-
      Prayer should be made for everyone, including rulers, because God wants all to be saved and Christ is the one mediator. Men are to pray without anger and women to dress modestly. Paul does not permit a woman to teach or have authority over a man, which some churches read as a lasting rule and others as addressing trouble in Ephesus.
    sections:
      - { verse: 1, title: Pray for everyone, aliases: [one mediator] }
      - { verse: 8, title: Men and women in worship, aliases: [women teaching in church] }
  - chapter: 3
    summary: >-
      An overseer, or bishop, must be faithful in marriage, self-controlled, hospitable, able to teach and free from the love of money. Deacons must likewise be honest and tested first. The church is God's household, and an early hymn sums up its faith in Christ.
    sections:
      - { verse: 1, title: What a bishop must be, aliases: [qualifications for elders] }
      - { verse: 8, title: What a deacon must be }
      - { verse: 14, title: The mystery of godliness }
  - chapter: 4
    summary: >-
      Some will forbid marriage and certain foods, but everything God made is good and can be received with thanks. Timothy should train in godliness as an athlete trains the body. He must let no one despise his youth, and set an example in speech, love and faith.
    sections:
      - { verse: 1, title: Everything God made is good }
      - { verse: 6, title: Training in godliness }
      - { verse: 12, title: Let no one despise your youth }
  - chapter: 5
    summary: >-
      Timothy should treat church members as family. Relatives are to provide for their own widows, and the church for those who have no one. Elders deserve pay and a fair hearing, with public rebuke if they sin, and Timothy should take a little wine for his stomach.
    sections:
      - { verse: 1, title: Old and young }
      - { verse: 3, title: Caring for widows }
      - { verse: 17, title: Honouring and correcting elders }
  - chapter: 6
    summary: >-
      After a word to slaves, Paul warns against teachers who see religion as a way to get rich. Godliness with contentment is great gain, and the love of money is a root of all kinds of evil. Timothy must fight the good fight and tell the wealthy to be generous.
    sections:
      - { verse: 1, title: Slaves and their masters }
      - { verse: 3, title: The love of money, aliases: [godliness with contentment, root of all evil] }
      - { verse: 11, title: Fight the good fight }
      - { verse: 17, title: A word to the rich }
