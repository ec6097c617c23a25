book: Titus
introduction: >-
  Titus is a brief set of instructions for a trusted colleague with a hard job. Titus, a Greek convert who had already helped Paul to mend matters in Corinth, has been left on the island of Crete to organise its new churches. He must appoint leaders of good character, answer teachers who are upsetting whole households, and show people of every age how faith looks in daily life. The letter keeps returning to doing good, and twice stops to give the reason: God's grace and kindness have appeared in Jesus, before anyone deserved them. It is traditionally dated to the 60s AD, late in Paul's life. Like the letters to Timothy, it is thought by many scholars to be the work of a later follower.
references: [Titus 2:11-13, Titus 3:4-5, Titus 3:8]
chapters:
  - chapter: 1
    summary: >-
      Paul left Titus in Crete to appoint elders in every town. They must be blameless, hospitable, self-controlled and firm in the truth. He is to silence deceivers who teach for money and whose actions deny the God they claim to know.
    sections:
      - { verse: 1, title: "To Titus, a true son" }
      - { verse: 5, title: Elders for Crete }
      - { verse: 10, title: Empty talkers }
  - chapter: 2
    summary: >-
      Titus is to teach older men, older women, younger women, young men and slaves to live in a way that makes the faith attractive. God's grace has appeared, bringing salvation and training people in self-control. They wait for the blessed hope of Christ's appearing.
    sections:
      - { verse: 1, title: A word for every age }
      - { verse: 11, title: Grace has appeared, aliases: [the blessed hope] }
  - chapter: 3
    summary: >-
      Believers should be good citizens and courteous to everyone, remembering their own foolish past. God saved them by his mercy, through the washing of new birth and renewal by the Holy Spirit. They are to do good and avoid pointless quarrels, and Titus should join Paul at Nicopolis.
    sections:
      - { verse: 1, title: Courtesy to everyone }
      - { verse: 3, title: Saved by his mercy, aliases: [the washing of regeneration] }
      - { verse: 9, title: Pointless quarrels }
      - { verse: 12, title: Winter at Nicopolis }
