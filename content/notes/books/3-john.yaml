book: 3 John
introduction: >-
  Third John is a private letter about hospitality and a church bully. By number of words in the original it is the shortest book in the Bible. Like 2 John it comes from 'the elder', traditionally the apostle John and possibly another leader close to him, near the end of the first century. Travelling Christian workers relied on believers for food and a bed. Gaius has welcomed them although they were strangers, while Diotrephes, who loves to be first, turns them away and expels anyone who helps. The elder thanks the one, promises to confront the other, and recommends Demetrius, who may have carried the letter. Its opening wish for health and prosperity was an ordinary friendly greeting of the time, and makes no promise of wealth.
references: [3 John 1:4, 3 John 1:11, 3 John 1:8]
chapters:
  - chapter: 1
    summary: >-
      The elder praises Gaius for living in the truth and caring for travelling Christian workers. He criticises Diotrephes, who wants to be in charge, spreads malicious talk and refuses them a welcome. Gaius should imitate what is good, and Demetrius is warmly recommended.
    sections:
      - { verse: 1, title: No greater joy }
      - { verse: 5, title: The hospitality of Gaius }
      - { verse: 9, title: Diotrephes and Demetrius }
      - { verse: 13, title: Greet the friends by name }
