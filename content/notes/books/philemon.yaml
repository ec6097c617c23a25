book: Philemon
introduction: >-
  Philemon is Paul's shortest letter, a personal appeal on behalf of a slave. Onesimus had left his master Philemon, who hosted a church in his home, probably at Colossae. He may have run away, or gone to ask Paul to step into a dispute. Either way he met Paul in prison and became a Christian. Paul sends him back, around AD 60 or a few years earlier, asking Philemon to receive him as a dear brother and offering to pay anything he owes. The letter does not attack slavery directly, and it was later quoted by both slaveholders and abolitionists. Yet it asks an owner to welcome his slave as he would an apostle, and hints that he should do more. We are not told the outcome.
references: [Philemon 1:15-16, Philemon 1:17-18, Philemon 1:6]
chapters:
  - chapter: 1
    summary: >-
      From prison Paul thanks God for Philemon's love and appeals for Onesimus, a slave who has become like a son to him. He asks Philemon to take him back as a beloved brother and to charge any debt to Paul. He also asks for a guest room to be made ready.
    sections:
      - { verse: 1, title: Thanks for Philemon's love }
      - { verse: 8, title: The appeal for Onesimus, aliases: [the runaway slave] }
      - { verse: 17, title: Charge it to me }
      - { verse: 22, title: A guest room and greetings }
