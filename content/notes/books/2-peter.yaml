book: 2 Peter
introduction: >-
  Second Peter is written as the apostle's last reminder before his death. It urges Christians to keep growing in character, and warns them against teachers who scoff at the return of Jesus and treat freedom as a licence for greed and lust. Its answer to the scoffers is that God measures time differently, and that what looks like delay is patience. The letter names Peter as its author, which would date it to the mid 60s AD. Its authorship was questioned in the early church, and most scholars today think a follower wrote it later in his name, while others defend the traditional view. Chapter 2 shares much of its material with Jude, and chapter 3 already speaks of Paul's letters alongside the other Scriptures.
references: [2 Peter 1:3-4, 2 Peter 3:8-9, 2 Peter 3:18]
chapters:
  - chapter: 1
    summary: >-
      God has given everything needed for a godly life, so believers should add to their faith goodness, knowledge, self-control, endurance, godliness, affection and love. Peter, near death, recalls seeing Christ's majesty on the mountain. The prophets spoke as they were moved by the Holy Spirit.
    sections:
      - { verse: 1, title: Add to your faith, aliases: [partakers of the divine nature] }
      - { verse: 12, title: Eyewitnesses of his majesty }
      - { verse: 19, title: A lamp in a dark place }
  - chapter: 2
    summary: >-
      False teachers will exploit the church, but God judged the rebel angels, the ancient world and Sodom while rescuing Noah and Lot. Like Balaam they love money. They promise freedom while enslaved themselves, and go back to their old ways as a dog does to its vomit.
    sections:
      - { verse: 1, title: False teachers will come }
      - { verse: 4, title: Noah and Lot rescued }
      - { verse: 10, title: The way of Balaam }
      - { verse: 17, title: Wells without water }
  - chapter: 3
    summary: >-
      Scoffers ask why Jesus has not returned. With the Lord a thousand years are like a day, and he is patient because he wants no one to perish. His day will come with fire and bring new heavens and a new earth, so believers should grow in grace.
    sections:
      - { verse: 1, title: Scoffers in the last days }
      - { verse: 8, title: A thousand years as one day }
      - { verse: 10, title: New heavens and a new earth }
      - { verse: 14, title: Grow in grace }
