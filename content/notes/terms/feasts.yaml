- id: passover
  title: Passover
  aliases: [Pesach, Passover lamb, seder]
  text: >-
    Passover is the Jewish feast that remembers the rescue from Egypt, when death passed over homes marked with a
    lamb's blood. It falls in March or April, with a meal including unleavened bread and bitter herbs. Jesus died
    at Passover, and Paul calls him our Passover lamb.
  references: [Exodus 12:13-14, Exodus 12:26-27, 1 Corinthians 5:7]

- id: feast-of-unleavened-bread
  title: Feast of Unleavened Bread
  aliases: [unleavened bread, matzah]
  text: >-
    The Feast of Unleavened Bread is the seven days joined to Passover, when Jewish people eat bread made without
    yeast. It recalls leaving Egypt in such haste that the dough had no time to rise. By Jesus' day the two names
    were used for one festival.
  references: [Exodus 12:17, Deuteronomy 16:3, Exodus 12:39]

- id: firstfruits
  title: Firstfruits
  aliases: [first fruits, feast of firstfruits]
  text: >-
    Firstfruits were the earliest part of the harvest, offered to God in thanks and in trust that the rest would
    follow. A first sheaf was presented in the Passover season. Paul calls the risen Christ the firstfruits,
    because his resurrection guarantees that of his people.
  references: [Leviticus 23:10-11, Deuteronomy 26:10, 1 Corinthians 15:20]

- id: pentecost
  title: Pentecost
  aliases: [Feast of Weeks, Shavuot, Whitsun, tongues of fire]
  text: >-
    Pentecost is the Jewish harvest feast, fifty days after Passover, on which the Holy Spirit came upon Jesus'
    followers with wind and flames. They spoke in other languages, Peter preached and about three thousand were
    baptised. Christians keep it seven weeks after Easter, often calling it the church's birthday.
  references: [Acts 2:2-4, Acts 2:41, Leviticus 23:15-16]

- id: feast-of-trumpets
  title: Feast of Trumpets
  aliases: [Rosh Hashanah, Jewish New Year]
  text: >-
    The Feast of Trumpets was a day of rest marked by horn blasts on the first day of Israel's seventh month, in
    September or October. It opened the season leading to the Day of Atonement. Jewish people keep it today as
    Rosh Hashanah, the New Year.
  references: [Leviticus 23:24-25, Numbers 29:1, Nehemiah 8:2]

- id: day-of-atonement
  title: Day of Atonement
  aliases: [Yom Kippur]
  text: >-
    The Day of Atonement, Yom Kippur, is the most solemn day of the Jewish year, a fast for the forgiveness of
    sins. On it the high priest took blood into the holiest room and sent away the scapegoat. Hebrews draws on it
    to explain Christ's once-for-all sacrifice.
  references: [Leviticus 16:29-30, Leviticus 16:34, Hebrews 9:11-12]

- id: feast-of-tabernacles
  title: Feast of Tabernacles
  aliases: [Sukkot, Feast of Booths, Feast of Ingathering]
  text: >-
    The Feast of Tabernacles, or Sukkot, is a joyful week at the end of harvest when Jewish families live in leafy
    shelters to remember the wilderness years. It falls in September or October. At this feast Jesus invited the
    thirsty to come to him and drink.
  references: [Leviticus 23:42-43, Deuteronomy 16:13-14, John 7:37-38]

- id: purim
  title: Purim
  aliases: [Feast of Lots]
  text: >-
    Purim is the Jewish festival celebrating the rescue told in Esther, kept in February or March. Its name means
    lots, because Haman cast lots to pick the day of the massacre. It is marked by reading the story aloud,
    feasting, and gifts to friends and the poor.
  references: [Esther 9:26-28, Esther 9:20-22, Esther 3:7]

- id: feast-of-dedication
  title: Feast of Dedication
  aliases: [Hanukkah, Chanukah, festival of lights]
  text: >-
    The Feast of Dedication, or Hanukkah, is an eight-day Jewish festival recalling the temple's rededication in
    164 BC, after Antiochus IV had defiled it. The story is told in the books of Maccabees. John records Jesus
    teaching in the temple during this feast.
  references: [John 10:22-23, John 10:24-25, Daniel 11:31]

- id: sabbath
  title: The Sabbath
  aliases: [Shabbat, seventh day, "Lord's Day"]
  text: >-
    The Sabbath is the seventh day, from Friday sunset to Saturday sunset, which God gave Israel as a day of rest
    for everyone, servants and animals included. Jesus said it was made for people's good. Most Christians worship
    on Sunday, the day of resurrection; some keep Saturday.
  references: [Exodus 20:8-10, Mark 2:27-28, Genesis 2:2-3]

- id: jubilee
  title: Jubilee
  aliases: [year of jubilee, jubile, sabbatical year]
  text: >-
    The jubilee was every fiftieth year in Israel's law, when land went back to its original families and
    Israelites in servitude went free. It followed seven cycles of sabbath years, in which the fields rested. Its
    purpose was to stop poverty becoming permanent, since the land was God's.
  references: [Leviticus 25:10, Leviticus 25:23, Luke 4:18-19]

- id: advent
  title: Advent
  aliases: [Advent season]
  text: >-
    Advent is the season of preparation for Christmas, beginning in Western churches on the fourth Sunday before
    it. The word means coming. It looks back to Israel's longing for the Messiah and forward to Christ's return.
    Orthodox Christians keep a forty-day Nativity fast.
  references: [Isaiah 40:3, Luke 1:78-79, Romans 13:11-12]

- id: christmas
  title: Christmas
  aliases: [nativity, birth of Jesus]
  text: >-
    Christmas is the feast of Jesus' birth, kept on 25 December since at least the fourth century. In churches
    using the Julian calendar that day falls on 7 January. The Bible gives no date for the birth, whose story is
    told by Matthew and Luke.
  references: [Luke 2:10-12, Matthew 1:21-23, John 1:14]

- id: epiphany
  title: Epiphany
  aliases: [Theophany, Twelfth Night]
  text: >-
    Epiphany is the feast on 6 January that celebrates Christ being made known to the world; the word means
    appearing. Western churches remember the visit of the wise men, the first Gentiles to worship him. Eastern
    churches call it Theophany and remember his baptism.
  references: [Matthew 2:10-11, Isaiah 60:3, Matthew 3:16-17]

- id: lent
  title: Lent
  aliases: [Ash Wednesday, forty days before Easter]
  text: >-
    Lent is the forty-day season of prayer, fasting and giving before Easter, echoing Jesus' forty days in the
    wilderness. In the West it begins on Ash Wednesday, when ashes are a reminder of mortality. The Bible does not
    command it, and some churches do not observe it.
  references: [Matthew 4:1-2, Joel 2:12-13, Matthew 6:16-18]

- id: palm-sunday
  title: Palm Sunday
  aliases: [triumphal entry, Holy Week, Jesus on a donkey]
  text: >-
    Palm Sunday, a week before Easter, remembers Jesus riding into Jerusalem on a donkey while crowds waved
    branches and hailed him as king. His mount recalled Zechariah's promise of a humble king who brings peace. The
    day opens Holy Week, which follows him to the cross.
  references: [Matthew 21:8-9, John 12:13-15, Zechariah 9:9]

- id: last-supper
  title: The Last Supper
  aliases: [Maundy Thursday, Holy Thursday, foot washing]
  text: >-
    The Last Supper was Jesus' final meal with his disciples, at Passover time on the night before he died. He
    washed their feet, gave them bread and wine as his body and blood, and commanded them to love one another.
    Churches remember it on Maundy Thursday.
  references: [Luke 22:19-20, John 13:14-15, John 13:34]

- id: good-friday
  title: Good Friday
  aliases: [day Jesus died, the Passion]
  text: >-
    Good Friday is the day, two days before Easter, on which Christians remember Jesus' crucifixion and death.
    Good here has an old sense of holy. Mark says that he was crucified at about nine in the morning and died at
    about three, after three hours of darkness.
  references: [John 19:30, Mark 15:33-34, Romans 5:8]

- id: easter
  title: Easter
  aliases: [Easter Sunday, Pascha, Resurrection Sunday]
  text: >-
    Easter is the feast of Jesus' resurrection, the greatest day of the Christian year. It falls on the Sunday
    after the first full moon on or after 21 March, as the church reckons it; Eastern and Western calculations
    often differ. In the KJV of Acts 12:4 the word means Passover.
  references: [Matthew 28:5-6, 1 Corinthians 15:3-4, 1 Peter 1:3]
