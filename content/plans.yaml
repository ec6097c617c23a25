- id: john-in-21-days
  title: The Gospel of John in 21 days
  description: >-
    A first look at Jesus, through the book that was written to introduce him.
  level: new
  days: 21
  strands: [[John, John]]
- id: psalms-and-proverbs
  title: Psalms and Proverbs in 60 days
  description: >-
    Israel's prayers and its everyday wisdom, a little of each every day.
  level: growing
  days: 60
  strands: [[Psalms, Psalms], [Proverbs, Proverbs]]
- id: new-testament
  title: The New Testament in 90 days
  description: >-
    From the birth of Jesus to the new creation, in order.
  level: growing
  days: 90
  strands: [[Matthew, Revelation]]
- id: bible-in-a-year
  title: The Bible in a year
  description: >-
    Every verse, with the Old and New Testaments side by side.
  level: mature
  days: 365
  strands: [[Genesis, Malachi], [Matthew, Revelation]]
