book: 2 Timothy
introduction: >-
  Second Timothy reads as Paul's farewell. He is chained in Rome, expects to be executed, and has been deserted by many friends. He writes to Timothy, whom he loves as a son, asking him to come before winter and to bring a cloak and some books. Above all he wants him to guard the gospel, pass it on to reliable people, and accept the suffering that comes with it. Tradition dates the letter to about AD 64 to 67, under the emperor Nero, which would make it Paul's last. As with 1 Timothy and Titus, many scholars think a follower composed it later, though its personal details persuade some that this one is Paul's own. It contains the Bible's best-known statement about the inspiration of Scripture.
references: [2 Timothy 3:16-17, 2 Timothy 1:7, 2 Timothy 4:7-8]
chapters:
  - chapter: 1
    summary: >-
      Paul remembers Timothy's tears and the faith of his grandmother Lois and mother Eunice. He urges him to rekindle his gift, since God gives a spirit of power, love and self-control rather than fear. Many have deserted Paul, but Onesiphorus searched Rome to find him.
    sections:
      - { verse: 1, title: Lois and Eunice }
      - { verse: 6, title: Not a spirit of fear, aliases: [fan into flame] }
      - { verse: 15, title: Loyal Onesiphorus }
  - chapter: 2
    summary: >-
      Timothy is to pass the teaching on and endure like a soldier, an athlete and a farmer. Paul is chained, but God's word is not, and Christ stays faithful. A good worker handles the truth rightly, runs from youthful passions and corrects opponents kindly.
    sections:
      - { verse: 1, title: "Soldier, athlete and farmer" }
      - { verse: 8, title: Remember Jesus Christ }
      - { verse: 14, title: Rightly dividing the word, aliases: [study to show yourself approved] }
      - { verse: 20, title: Vessels for the master's use }
  - chapter: 3
    summary: >-
      In the last days people will love themselves, money and pleasure while keeping an outward form of religion. Timothy should hold to what he has known from childhood. All Scripture is inspired by God and useful for teaching, correcting and training.
    sections:
      - { verse: 1, title: Perilous times, aliases: [the last days] }
      - { verse: 10, title: Paul's example }
      - { verse: 14, title: All Scripture is inspired, aliases: [God-breathed] }
  - chapter: 4
    summary: >-
      Paul charges Timothy to preach in season and out. He has fought the good fight, finished the race and kept the faith, and a crown awaits him. Demas has left and only Luke remains, so he asks for Mark, his cloak and his scrolls.
    sections:
      - { verse: 1, title: Preach the word, aliases: [itching ears] }
      - { verse: 6, title: I have finished the race }
      - { verse: 9, title: Come before winter }
      - { verse: 19, title: Last greetings }
