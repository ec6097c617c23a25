- id: israel
  title: Israel
  aliases: [Israelites, children of Israel, Hebrews, chosen people]
  text: >-
    Israel is the name God gave to Jacob, and so the name of the people descended from him, chosen to know God and
    bring blessing to the nations. It can also mean their land. After Solomon it often means the northern kingdom
    alone, as distinct from Judah.
  references: [Genesis 32:28, Deuteronomy 7:7-8, Exodus 19:5-6]

- id: twelve-tribes-of-israel
  title: The twelve tribes of Israel
  aliases: [twelve tribes, 12 tribes, sons of Jacob, "Jacob's twelve sons"]
  text: >-
    The twelve tribes descend from Jacob's sons: Reuben, Simeon, Levi, Judah, Dan, Naphtali, Gad, Asher, Issachar,
    Zebulun, Joseph and Benjamin. Levi, the priestly tribe, received no territory, while Joseph's sons Ephraim and
    Manasseh each had a share, so the land still had twelve portions.
  references: [Exodus 1:2-4, Genesis 49:28, Joshua 14:4]

- id: jews
  title: The Jews
  aliases: [Jew, Jewish people, Judaism]
  text: >-
    The Jews are the people of Israel, named from Judah, as they have been known since the exile. Jesus, Mary and
    all the apostles were Jewish. In John's Gospel the phrase often means particular authorities, and it gives no
    ground for blaming or despising a whole people.
  references: [Romans 9:4-5, Romans 11:28-29, John 4:22]

- id: gentiles
  title: Gentiles
  aliases: [Gentile, non-Jews, the nations]
  text: >-
    Gentiles are all the peoples who are not Jewish; the word translates Hebrew and Greek terms for nations. God
    promised Abraham that they would be blessed through him. The early church's great discovery was that they
    could belong fully to Christ without first becoming Jews.
  references: [Ephesians 3:6, Isaiah 49:6, Acts 11:18]

- id: pharisees
  title: Pharisees
  aliases: [Pharisee]
  text: >-
    The Pharisees were a respected Jewish movement devoted to keeping God's law, and the traditions around it, in
    everyday life. Jesus shared many of their beliefs, including resurrection, but clashed with some over the
    Sabbath, purity and hypocrisy. Nicodemus and Paul were Pharisees, and the name should not be an insult.
  references: [Matthew 23:23, Luke 18:10-12, Acts 23:6-8]

- id: sadducees
  title: Sadducees
  aliases: [Sadducee]
  text: >-
    The Sadducees were a wealthy Jewish party linked to the chief priests and the temple. Unlike the Pharisees,
    they rejected oral tradition and denied the resurrection of the dead. They worked with Rome to keep order, and
    faded away after the temple fell in AD 70.
  references: [Acts 23:8, Matthew 22:31-32, Acts 5:17]

- id: scribes
  title: Scribes
  aliases: [scribe, teachers of the law]
  text: >-
    Scribes were trained writers who copied, studied and taught the law of Moses, and so served as its legal
    experts. Ezra is the great Old Testament example. Many in the Gospels oppose Jesus, though he told one that he
    was close to the kingdom of God.
  references: [Ezra 7:6, Mark 12:32-34, Matthew 7:28-29]

- id: sanhedrin
  title: The Sanhedrin
  aliases: [Jewish council, chief priests and elders]
  text: >-
    The Sanhedrin, called the council in the KJV, was the highest Jewish court in Jerusalem. Led by the high
    priest, it traditionally had seventy-one members, drawn from chief priests, elders and scribes. It questioned
    Jesus, Peter, Stephen and Paul, but Rome kept the right to execute.
  references: [Mark 14:55, Acts 5:27-29, John 11:47-48]

- id: samaritans
  title: Samaritans
  aliases: [Samaritan, Jews and Samaritans]
  text: >-
    The Samaritans are a people of central Israel who follow the five books of Moses and worship on Mount Gerizim.
    Jews of Jesus' day regarded them as mixed in ancestry and faith, and the hostility was mutual. Jesus made one
    the hero of a parable. A small community survives.
  references: [John 4:9, 2 Kings 17:24, Luke 17:15-16]

- id: levites
  title: Levites
  aliases: [Levite, tribe of Levi]
  text: >-
    The Levites were the tribe set apart to serve at the tabernacle and temple as assistants, musicians,
    gatekeepers and teachers. Only Aaron's descendants among them were priests. They had towns to live in but no
    tribal territory, and were supported by the people's tithes.
  references: [Numbers 3:6-8, Numbers 18:23-24, Nehemiah 8:7-8]

- id: priests
  title: Priests
  aliases: [priest, priesthood, priesthood of all believers]
  text: >-
    Priests in Israel were Aaron's descendants, who offered sacrifices, taught the law and blessed the people. The
    New Testament calls Jesus the great high priest and all believers a royal priesthood. Catholic, Orthodox and
    Anglican churches also use the word for their ordained ministers.
  references: [Hebrews 5:1, Leviticus 10:10-11, 1 Peter 2:9]

- id: high-priest
  title: The high priest
  aliases: [great high priest, chief priest]
  text: >-
    The high priest was the head of Israel's priests, beginning with Aaron, and he alone entered the holiest room
    once a year. Under Rome he was also a political appointee. Hebrews presents Jesus as the perfect high priest,
    who understands our weakness and represents us before God.
  references: [Hebrews 4:14-16, Hebrews 9:7, Exodus 28:1]

- id: judges
  title: The judges
  aliases: [judges of Israel]
  text: >-
    The judges were leaders whom God raised up to rescue and govern Israel between Joshua's death and the first
    king. Most were fighters more than magistrates. They include Othniel, Ehud, Deborah, Gideon, Jephthah and
    Samson, and the Bible is frank about the failings of several.
  references: [Judges 2:16-18, Judges 21:25, Acts 13:20]

- id: patriarchs
  title: The patriarchs
  aliases: [patriarch, "Abraham, Isaac and Jacob", matriarchs]
  text: >-
    The patriarchs are Israel's founding fathers, Abraham, Isaac and Jacob, and sometimes Jacob's twelve sons.
    Sarah, Rebekah, Leah and Rachel are the matriarchs. They lived as herders in tents, holding God's promise of a
    land they never owned. Their stories fill Genesis 12 to 50.
  references: [Exodus 3:6, Acts 7:8, Hebrews 11:13]

- id: nazirites
  title: Nazirites
  aliases: [Nazirite, Nazarite, Nazirite vow]
  text: >-
    A Nazirite was a man or woman specially dedicated to God by a vow, usually for a set time. They took nothing
    from the grapevine, left their hair uncut and avoided dead bodies. Samson was one from birth. The word has no
    connection with Nazareth.
  references: [Numbers 6:2-3, Numbers 6:5-6, Judges 13:5]

- id: twelve-apostles
  title: The twelve apostles
  aliases: [twelve disciples, 12 disciples, 12 apostles, the Twelve, names of the disciples]
  text: >-
    The twelve apostles were Peter, Andrew, James and John, Philip, Bartholomew, Thomas, Matthew, James son of
    Alphaeus, Thaddaeus, Simon the Zealot and Judas Iscariot, later replaced by Matthias. Jesus chose them to be
    with him and to be sent out, their number echoing Israel's twelve tribes.
  references: [Matthew 10:2-4, Mark 3:14-15, Acts 1:26]

- id: tax-collectors
  title: Tax collectors
  aliases: [tax collector, publicans, publicans and sinners]
  text: >-
    Tax collectors, or publicans, were local people who gathered tolls and taxes for Rome or its client rulers,
    often overcharging for their own profit. They were despised as cheats and collaborators. Jesus ate with them,
    called Matthew as an apostle and stayed with Zacchaeus.
  references: [Luke 5:30-32, Luke 18:13-14, Luke 3:12-13]

- id: zealots
  title: Zealots
  aliases: [zealot, Jewish revolt]
  text: >-
    The Zealots were Jewish revolutionaries who held that God alone should rule Israel and fought Rome in the
    revolt that began in AD 66. Similar resistance simmered throughout Jesus' lifetime. He refused that road,
    teaching love of enemies and telling Peter to put away his sword.
  references: [Luke 6:15, Acts 5:37, Acts 21:38]

- id: herodians
  title: Herodians
  aliases: ["Herod's supporters"]
  text: >-
    The Herodians were supporters of Herod's ruling family, and so of the arrangement with Rome. They appear only
    a few times, in an unlikely alliance with some Pharisees against Jesus. Together they tried to trap him with
    the question about paying tax to Caesar.
  references: [Mark 3:6, Mark 12:13-14, Matthew 22:16-17]

- id: philistines
  title: Philistines
  aliases: [Philistine, Philistia, Gath, Gaza]
  text: >-
    The Philistines were a people from the Aegean region who settled Canaan's southern coast, in the cities of
    Gaza, Ashkelon, Ashdod, Ekron and Gath. Better armed than Israel, they were its chief enemy in the days of
    Samson, Saul and David. Goliath was one of them.
  references: [1 Samuel 17:1-3, Judges 13:1, 1 Samuel 13:19]

- id: canaanites
  title: Canaanites
  aliases: [Amorites, Jebusites, Hittites, Perizzites, Hivites]
  text: >-
    The Canaanites were the peoples living in the promised land before Israel, listed with groups such as the
    Amorites, Hittites and Jebusites. Scripture presents their defeat as judgement on practices including child
    sacrifice, and denies that Israel earned the land. Many remained, and some, like Rahab, joined Israel.
  references: [Genesis 15:18-20, Deuteronomy 9:4-5, Judges 1:28]

- id: amalekites
  title: Amalekites
  aliases: [Amalek, Agag]
  text: >-
    The Amalekites were desert raiders, descended from Esau, who attacked Israel's weakest stragglers after the
    exodus. Joshua beat them while Aaron and Hur held up Moses' hands. Saul was rejected as king after sparing
    their king Agag and the best livestock, in a passage that many readers find very hard.
  references: [Exodus 17:11-13, Deuteronomy 25:17-18, 1 Samuel 15:9]

- id: synagogue
  title: Synagogue
  aliases: [synagogues]
  text: >-
    A synagogue is a local Jewish congregation and its meeting place, for prayer and for reading and teaching
    Scripture. There was one temple, for sacrifice, but there were synagogues wherever Jews lived. Jesus attended
    each Sabbath, and Paul usually began his work in a new city there.
  references: [Luke 4:16, Acts 13:14-15, Acts 15:21]

- id: rabbi
  title: Rabbi
  aliases: [Rabboni, rabbis]
  text: >-
    Rabbi is a Jewish title of respect for a teacher, meaning my master. Jesus' disciples often called him this,
    and Mary Magdalene used the form Rabboni when she recognised him at the tomb. Only later did it become the
    title of an ordained Jewish leader.
  references: [John 1:38, John 20:16, Matthew 23:8]

- id: proselytes-and-god-fearers
  title: Proselytes and God-fearers
  aliases: [proselyte, God-fearer, converts to Judaism]
  text: >-
    Proselytes were Gentiles who had fully converted to Judaism, which for men included circumcision. God-fearers,
    such as Cornelius, worshipped Israel's God and attended the synagogue without taking that step. Many of the
    first non-Jewish Christians came from among these two groups.
  references: [Acts 13:43, Acts 10:1-2, Acts 6:5]
