book: 2 Thessalonians
introduction: >-
  Second Thessalonians is a short letter to steady a frightened church. Persecution had continued, and a message supposedly from Paul was claiming that the day of the Lord had already come. Some members had also stopped working and were living off the rest. The letter promises that God will put injustice right, explains that a great rebellion and a lawless figure must appear before the end, and tells the idle to earn their bread. If Paul wrote it, as it says and as the church has traditionally held, it followed the first letter within months, around AD 51. Some scholars think a later follower wrote in his name. Chapter 2 assumes teaching given in person, so its details have always been debated.
references: [2 Thessalonians 3:3, 2 Thessalonians 2:16-17, 2 Thessalonians 3:13]
chapters:
  - chapter: 1
    summary: >-
      Paul is proud of the Thessalonians' endurance under persecution. When Jesus is revealed from heaven he will give them rest and bring judgement on those who trouble them and refuse God. Paul prays that Christ will be honoured in their lives.
    sections:
      - { verse: 1, title: Faith under persecution }
      - { verse: 5, title: Justice when Jesus comes }
      - { verse: 11, title: Worthy of the calling }
  - chapter: 2
    summary: >-
      They should not be shaken by claims that the day of the Lord has arrived. First comes a rebellion and a man of lawlessness who sets himself up as God, now held back and finally destroyed by Jesus. They are to stand firm in what they were taught.
    sections:
      - { verse: 1, title: The man of lawlessness, aliases: [the man of sin, the son of perdition, the great falling away] }
      - { verse: 13, title: Hold to what you were taught }
  - chapter: 3
    summary: >-
      Paul asks for prayer and assures them that the Lord is faithful. Recalling his own hard work, he says that anyone unwilling to work should not eat. Those who ignore this are to be warned as family, without being treated as enemies.
    sections:
      - { verse: 1, title: The Lord is faithful }
      - { verse: 6, title: Those who will not work }
      - { verse: 16, title: Peace in Paul's own hand }
