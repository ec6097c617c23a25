- id: how-many-books-are-in-the-bible
  title: "How many books are in the Bible?"
  aliases: [number of books in the Bible, how many books in the Old Testament, how many books in the New Testament, 66 books, books of the Bible]
  text: >-
    Protestant Bibles have 66 books: 39 in the Old Testament and 27 in the New. Catholic Bibles have 73, because their Old Testament includes seven more, and Orthodox Bibles have a few beyond that. All these traditions share the same 27 New Testament books. The Jewish Bible has the same content as the Protestant Old Testament but counts it as 24 books, arranged as the Law, the Prophets and the Writings, a division that Jesus seems to echo.
  references: [Luke 24:44, 2 Timothy 3:16, Hebrews 1:1-2]

- id: how-many-chapters-and-verses-are-in-the-bible
  title: "How many chapters and verses are in the Bible?"
  aliases: [how many verses are in the Bible, how many chapters are in the Bible, how many words are in the Bible, how long is the Bible]
  text: >-
    The King James Version has 1,189 chapters and 31,102 verses. The Old Testament has 929 of those chapters and the New Testament 260. The word count is a little under 800,000, depending on what is included. Other translations differ slightly, because they number some verses differently or put a few in footnotes, and Catholic and Orthodox Bibles are longer. By length the Old Testament makes up about three quarters of the whole, from creation in Genesis to the prophet Malachi.
  references: [Genesis 1:1, Malachi 4:5-6, Revelation 22:21]

- id: who-wrote-the-bible
  title: "Who wrote the Bible?"
  aliases: [authors of the Bible, how many people wrote the Bible, did God write the Bible, was the Bible written by men]
  text: >-
    The Bible was written by many people, traditionally about forty, over roughly a thousand years or more. They included kings, prophets, priests, fishermen and a doctor. Tradition links Moses with the first five books, David with many psalms and Paul with thirteen letters. Many books name no author, and scholars debate how some were compiled. Christians believe that the Holy Spirit worked through these writers, with their own styles and research, so that their words are also God's word.
  references: [2 Peter 1:20-21, 2 Timothy 3:16, Luke 1:1-4, Hebrews 1:1]

- id: when-was-the-bible-written
  title: "When was the Bible written?"
  aliases: [how old is the Bible, when was the New Testament written, when was the Old Testament written, when were the Gospels written]
  text: >-
    The Old Testament was written over many centuries before Christ, and the New Testament between about AD 50 and 100. Traditional dating puts the earliest books in the time of Moses, in the fifteenth or thirteenth century BC; many scholars think that they reached their present form much later, around the exile in Babylon. Paul's letters are probably the earliest Christian writings, some twenty years after the crucifixion. The Gospels are usually dated between the 60s and the 90s.
  references: [Hebrews 1:1-2, Exodus 24:4, Luke 1:1-2, 1 Corinthians 15:3]

- id: what-languages-was-the-bible-written-in
  title: "What languages was the Bible written in?"
  aliases: [original language of the Bible, was the Bible written in Hebrew or Greek, what language is the New Testament, what language is the Old Testament]
  text: >-
    The Bible was written in Hebrew, Aramaic and Greek. Nearly all the Old Testament is Hebrew, with parts of Daniel and Ezra in Aramaic, a related language used across the Persian empire. The New Testament is in the common Greek spoken around the eastern Mediterranean. It preserves a few Aramaic words of Jesus, such as Abba. Latin came later, as a translation. You do not need these languages to read it well, since good translations convey the meaning reliably.
  references: [Daniel 2:4, Ezra 4:7, Mark 14:36, John 19:20]

- id: what-does-the-word-bible-mean
  title: "What does the word Bible mean?"
  aliases: [why is it called the Bible, where does the word Bible come from, what does testament mean, what does scripture mean]
  text: >-
    Bible comes from the Greek ta biblia, meaning the books, which suits a collection of many writings. The Bible does not use the name for itself; Jesus and the apostles spoke of the Scriptures, meaning the writings, or of the Law and the Prophets. Testament is an old word for covenant, a binding relationship that God establishes. The two Testaments are so named from his covenant with Israel and the new covenant that Jeremiah promised and Jesus announced at the Last Supper.
  references: [Luke 24:44-45, Jeremiah 31:31, Luke 22:20]

- id: what-is-the-difference-between-the-old-and-new-testaments
  title: "What is the difference between the Old and New Testaments?"
  aliases: [Old Testament vs New Testament, what is the Old Testament, what is the New Testament, why are there two testaments]
  text: >-
    The Old Testament tells of God and Israel before Jesus, and the New tells of Jesus and the first Christians. The Old, which is also the Jewish Scriptures, contains law, history, poetry and prophecy, written mostly in Hebrew. The New contains four Gospels, Acts, twenty-one letters and Revelation, written in Greek. Christians read them as one story of promise and fulfilment. The same God acts in both, and in both people are accepted through his mercy.
  references: [Hebrews 1:1-2, Jeremiah 31:31-34, Matthew 5:17, John 1:17]

- id: who-decided-which-books-are-in-the-bible
  title: "Who decided which books are in the Bible?"
  aliases: [how was the canon formed, how did we get the Bible, who put the Bible together, did Constantine choose the books, did Nicaea decide the Bible]
  text: >-
    No single person or meeting decided; the books were recognised gradually through use. The church inherited Israel's Scriptures, and by the late second century the four Gospels, Acts and Paul's letters were widely accepted. The tests were a link with the apostles, agreement with their teaching and use across the churches. A few books were debated for longer. Athanasius listed the present 27 in AD 367, and councils in North Africa soon agreed. The Council of Nicaea did not rule on the matter.
  references: [2 Peter 3:15-16, Luke 1:1-4, 1 Thessalonians 2:13, Colossians 4:16]

- id: why-do-catholic-bibles-have-more-books
  title: "Why do Catholic Bibles have more books?"
  aliases: [what is the Apocrypha, why 73 books, Catholic vs Protestant Bible, did Protestants remove books, what are Tobit and Maccabees]
  text: >-
    Catholic Bibles include seven Jewish books that circulated with the Greek Old Testament but are not in the Hebrew Bible. They are Tobit, Judith, Wisdom, Sirach, Baruch and 1 and 2 Maccabees, along with additions to Esther and Daniel. Early Christians read them widely while differing about their rank. The Reformers followed the Hebrew list, calling the others Apocrypha, useful but no basis for doctrine; the Council of Trent affirmed them as Scripture. Orthodox Bibles include a few more, and the 1611 KJV printed them separately.
  references: [Luke 24:44, Romans 3:1-2, 2 Timothy 3:16]

- id: are-there-lost-books-of-the-bible
  title: "Are there lost books of the Bible?"
  aliases: [Gospel of Thomas, gnostic gospels, books left out of the Bible, banned books of the Bible, Gospel of Judas]
  text: >-
    There are ancient writings that are not in the Bible, but they were never part of it and then removed. Gospels bearing the names of Thomas, Mary and Judas are generally dated to the second century, after the four, and often reflect teaching that the churches did not recognise as the apostles'. Anyone can read them today. The Bible also mentions sources that have not survived, such as the book of Jasher. Its writers never claimed to record everything.
  references: [Luke 1:1-4, John 21:25, Joshua 10:13]

- id: why-is-the-book-of-enoch-not-in-the-bible
  title: "Why is the Book of Enoch not in the Bible?"
  aliases: [what is the Book of Enoch, should Christians read Enoch, does Jude quote Enoch]
  text: >-
    The Book of Enoch was not accepted into the Jewish Scriptures, and most churches followed suit. It is a collection of visions written from about the third century BC onwards, long after the Enoch of Genesis, and it was popular in Jesus' day. Jude quotes a line from it, which need not make the whole book Scripture, since Paul quotes Greek poets too. The Ethiopian and Eritrean Orthodox churches do include it. Others read it as useful historical background.
  references: [Jude 1:14-15, Genesis 5:24, Acts 17:28]

- id: has-the-bible-been-changed-over-time
  title: "Has the Bible been changed over time?"
  aliases: [has the Bible been corrupted, is the Bible a translation of a translation, do we have the original manuscripts, how was the Bible copied]
  text: >-
    The text has been preserved very well, although the originals are lost and hand copying introduced variations. More than five thousand Greek manuscripts of all or part of the New Testament survive, some fragments from the second century. Comparing them lets scholars identify most slips, which are mainly matters of spelling and word order. Significant uncertainties are shown in the footnotes of modern Bibles. These are translated directly from Hebrew and Greek, so they are not the end of a long chain of retranslations.
  references: [Isaiah 40:8, Matthew 24:35, Deuteronomy 4:2]

- id: what-are-the-dead-sea-scrolls
  title: "What are the Dead Sea Scrolls?"
  aliases: [Dead Sea Scrolls, oldest copy of the Bible, oldest Bible manuscripts, Qumran]
  text: >-
    The Dead Sea Scrolls are Jewish manuscripts found from 1947 onwards in caves near Qumran, dating from about the third century BC to the first century AD. They include parts of every book of the Hebrew Bible except Esther, and a complete Isaiah. They are about a thousand years older than the Hebrew copies previously relied on, and show that the text was passed down with great care, though some books existed in differing editions. They contain no New Testament writings.
  references: [Isaiah 40:3-8, Jeremiah 32:14, Psalm 119:89]

- id: is-the-bible-true
  title: "Is the Bible true?"
  aliases: [can I trust the Bible, is the Bible reliable, is the Bible historically accurate, is the Bible made up, is the Bible a myth]
  text: >-
    Christians trust the Bible as God's true word, chiefly because Jesus trusted Israel's Scriptures and commissioned the witnesses behind the New Testament. There are supporting reasons: its text is well preserved, many of its people and places are independently known, and it is unsparing about its own heroes. History cannot confirm every event, and some, especially the earliest, are debated. A good way to test it is to read a Gospel, weigh its account of Jesus and try living by what he says.
  references: [2 Timothy 3:16-17, Luke 1:1-4, 2 Peter 1:16, John 17:17]

- id: what-does-it-mean-that-the-bible-is-inspired
  title: "What does it mean that the Bible is inspired?"
  aliases: [is the Bible the word of God, inspiration of scripture, is the Bible inerrant, is the Bible infallible, God-breathed]
  text: >-
    It means that God spoke through the human writers by his Spirit, so that Scripture carries his authority. Paul's word for it means breathed out by God. The writers still researched, chose their words and sounded like themselves. Many Christians conclude that the Bible is without error in all that it affirms, a view called inerrancy. Others say that it is wholly trustworthy for faith and life while reflecting the knowledge of its time on other matters. Both read it expecting to hear God.
  references: [2 Timothy 3:16-17, 2 Peter 1:20-21, 1 Thessalonians 2:13]

- id: does-the-bible-contradict-itself
  title: "Does the Bible contradict itself?"
  aliases: [contradictions in the Bible, are there errors in the Bible, why do the Gospels differ, Bible discrepancies]
  text: >-
    The Bible contains real differences between accounts, and Christians explain them in more than one way. Many come from ancient habits of writing, which allowed authors to paraphrase, round numbers and arrange events by theme. Some are copying slips, and some are deliberate tensions, as when two neighbouring proverbs give opposite advice. A few, such as the details of Judas' death, remain hard. Some believers expect that all can be reconciled; others accept minor discrepancies in a trustworthy witness. It helps to take one case at a time.
  references: [Proverbs 26:4-5, Luke 1:1-4, Matthew 27:5, Acts 1:18]

- id: does-archaeology-support-the-bible
  title: "Does archaeology support the Bible?"
  aliases: [archaeological evidence for the Bible, is there proof of Bible events, evidence for the exodus, has Noah's ark been found]
  text: >-
    Archaeology confirms a good deal of the Bible's setting, especially from the time of the kings onwards. Inscriptions mention the house of David, King Hezekiah and Pontius Pilate, and the pool of Siloam has been excavated. For the patriarchs and the exodus there is no direct evidence, and scholars disagree about the conquest of Canaan. No claim to have found Noah's ark has stood up. Digging can show that a story fits its world, but it cannot prove or disprove what God was doing there.
  references: [2 Kings 20:20, Luke 3:1-2, John 9:7]

- id: why-are-there-four-gospels
  title: "Why are there four Gospels?"
  aliases: [what are the four Gospels, difference between the Gospels, what are the synoptic Gospels, who wrote the Gospels]
  text: >-
    The church kept four accounts because each gives a true portrait of Jesus from its own angle. Matthew shows him fulfilling Israel's Scriptures, Mark moves swiftly to the cross, Luke stresses his welcome for outsiders and John reflects on who he is. The first three share much material and are called synoptic, meaning seen together. The texts do not name their authors. Early tradition credits the apostles Matthew and John, Peter's companion Mark and Paul's companion Luke, though scholars debate this.
  references: [Luke 1:1-4, John 20:30-31, Mark 1:1, Matthew 1:1]

- id: who-added-the-chapters-and-verses
  title: "Who added the chapters and verses?"
  aliases: [were chapters and verses in the original, when were verse numbers added, who divided the Bible into chapters]
  text: >-
    The chapters we use are usually credited to Stephen Langton, later Archbishop of Canterbury, in the early 1200s. Jewish scribes had long divided the Hebrew text into verses, and the printer Robert Estienne numbered those of the New Testament in 1551. The Geneva Bible of 1560 was the first complete English Bible to have both. Before that, people cited a passage by its subject, as Jesus did when he referred to the place about the bush. Section headings are also the work of editors.
  references: [Mark 12:26, Hebrews 2:6, Luke 4:17]

- id: who-first-translated-the-bible-into-english
  title: "Who first translated the Bible into English?"
  aliases: [first English Bible, who was William Tyndale, who was John Wycliffe, history of the English Bible, first printed Bible]
  text: >-
    The first complete English Bible was made from Latin by John Wycliffe's circle in the 1380s, and copied by hand. Parts had been put into Old English centuries earlier. William Tyndale produced the first printed English New Testament, from the Greek, in 1526, and was executed ten years later. Miles Coverdale issued a whole printed Bible in 1535. Much of Tyndale's wording survives in the King James Version. The first major printed book in Europe, Gutenberg's Bible of about 1455, was in Latin.
  references: [Psalm 119:130, Nehemiah 8:8, 2 Timothy 2:9]

- id: what-is-the-shortest-verse-in-the-bible
  title: "What is the shortest verse in the Bible?"
  aliases: [shortest verse, smallest verse in the Bible, which verse has only two words]
  text: >-
    In the King James Version the shortest verse is John 11:35, "Jesus wept." It comes as he stands with the mourners near the tomb of his friend Lazarus, whom he is about to raise. The answer varies with the language: in Greek, Paul's command to rejoice always has fewer letters. The shortest in the KJV's Old Testament is a list of three names in 1 Chronicles. Verse divisions were added long after the books were written.
  references: [John 11:35, 1 Thessalonians 5:16, 1 Chronicles 1:25]

- id: what-is-the-longest-verse-in-the-bible
  title: "What is the longest verse in the Bible?"
  aliases: [longest verse, biggest verse in the Bible, which verse has the most words]
  text: >-
    The longest verse in the King James Version is Esther 8:9, at about ninety words. It describes the king's scribes being summoned to write Mordecai's decree to all 127 provinces of the Persian empire, from India to Ethiopia, each in its own script and language. The decree allowed the Jews to defend themselves against the massacre that Haman had planned. Modern translations usually break the verse into several sentences, so the count differs from one version to another.
  references: [Esther 8:9, Esther 8:10-11, Esther 8:16-17]

- id: what-is-the-longest-chapter-in-the-bible
  title: "What is the longest chapter in the Bible?"
  aliases: [longest chapter, longest psalm, which chapter has the most verses]
  text: >-
    Psalm 119 is the longest chapter, with 176 verses. It is an alphabet poem in twenty-two sections, one for each Hebrew letter, and all eight lines of a section begin with that letter. Almost every verse mentions God's word, under names such as law, statutes and testimonies. It takes about a quarter of an hour to read aloud, and many people pray one section a day. In the New Testament, the chapter with the most verses is Luke 1, which has eighty.
  references: [Psalm 119:1-8, Psalm 119:105, Psalm 119:176]

- id: what-is-the-shortest-chapter-in-the-bible
  title: "What is the shortest chapter in the Bible?"
  aliases: [shortest chapter, shortest psalm, middle chapter of the Bible, what is the middle of the Bible]
  text: >-
    Psalm 117 is the shortest chapter, with just two verses. It calls all nations to praise the Lord for his merciful kindness and enduring truth, and Paul quotes it to show that God always meant to include the Gentiles. It is also the middle chapter of the Protestant Bible, the 595th of 1,189. Psalm 118:8 is often said to be the middle verse, but in the KJV the midpoint falls at the first two verses of Psalm 103.
  references: [Psalm 117, Romans 15:11, Psalm 103:1-2]

- id: what-is-the-longest-book-in-the-bible
  title: "What is the longest book in the Bible?"
  aliases: [longest book, biggest book of the Bible, longest book in the New Testament, which book has the most chapters]
  text: >-
    Psalms is the longest by chapters and verses, with 150 psalms. Counted by words in the original Hebrew, Jeremiah is the longest, with Genesis next. In the New Testament the longest book is Luke, although Matthew and Acts have more chapters, twenty-eight each. Samuel, Kings and Chronicles were each originally a single work, later divided in two, and taken whole they would be contenders as well. Psalms is best read a little at a time, as a book of prayers.
  references: [Psalm 1:1-3, Psalm 150, Jeremiah 1:1-5]

- id: what-is-the-shortest-book-in-the-bible
  title: "What is the shortest book in the Bible?"
  aliases: [shortest book, smallest book of the Bible, shortest book in the Old Testament, which books have one chapter]
  text: >-
    The shortest book is 3 John by its number of words in Greek, while 2 John has the fewest verses, thirteen. Each would have fitted on a single sheet of papyrus. The shortest Old Testament book is Obadiah, with twenty-one verses. Five books have only one chapter: Obadiah, Philemon, 2 John, 3 John and Jude. Any of them can be read in under five minutes, and Philemon, a personal appeal on behalf of a slave, is a good one to try.
  references: [3 John 1:1-4, 2 John 1:12, Obadiah 1:1, Philemon 1:15-16]

- id: what-are-the-first-and-last-books-of-the-bible
  title: "What are the first and last books of the Bible?"
  aliases: [first book of the Bible, last book of the Bible, first verse of the Bible, last verse of the Bible, last word in the Bible]
  text: >-
    Genesis is the first book and Revelation is the last. The Bible opens with God creating the heaven and the earth, and closes with a blessing of grace and the word Amen. The two ends answer each other: the tree of life, lost in Eden, stands again in the city of God. In Protestant Bibles the Old Testament ends with Malachi, and the New Testament begins with Matthew. The order reflects subject matter more than the dates of writing.
  references: [Genesis 1:1, Revelation 22:21, Genesis 2:9, Revelation 22:1-2]

- id: what-is-the-oldest-book-in-the-bible
  title: "What is the oldest book in the Bible?"
  aliases: [which book was written first, earliest book of the Bible, first Gospel written, earliest New Testament book]
  text: >-
    Nobody knows for certain which book is oldest. Tradition points to Job or the books of Moses; Job's setting is very ancient, though many scholars date its writing later. Poems such as the song at the sea in Exodus 15 and Deborah's song in Judges 5 are widely counted among the earliest passages. In the New Testament the first book written was probably 1 Thessalonians, about AD 50, or perhaps Galatians or James. Mark is generally thought to be the earliest Gospel.
  references: [Job 1:1, Exodus 15:1-2, Judges 5:1-3, 1 Thessalonians 1:1]

- id: who-wrote-the-most-books-of-the-bible
  title: "Who wrote the most books of the Bible?"
  aliases: [how many books did Paul write, who wrote most of the New Testament, what are Paul's letters, how many letters did Paul write]
  text: >-
    Paul has the most books to his name, with thirteen letters from Romans to Philemon. Scholars agree on seven of them and debate whether others were written with or by his associates. Hebrews names no author, despite its title in the KJV. By length, Luke wrote more of the New Testament than Paul did, since his Gospel and Acts make up over a quarter of it. In the Old Testament, tradition credits Moses with the first five books.
  references: [Romans 1:1, 2 Peter 3:15-16, Acts 1:1, Deuteronomy 31:24]

- id: who-was-the-oldest-person-in-the-bible
  title: "Who was the oldest person in the Bible?"
  aliases: [long lifespans in Genesis, ages before the flood, why did people live so long in Genesis, did people really live 900 years]
  text: >-
    Methuselah is the oldest, at 969 years, according to Genesis 5. Several others before the flood pass nine hundred, and the ages then fall steadily, until Psalm 90 speaks of seventy or eighty as normal. Some Christians take the figures as literal years in a world unlike ours. Others think that they are symbolic or honorary, noting that ancient Mesopotamian lists give early kings far longer reigns. The chapter's own refrain is that each of them died, except Enoch, who walked with God.
  references: [Genesis 5:27, Genesis 5:21-24, Psalm 90:10]

- id: which-books-of-the-bible-never-mention-god
  title: "Which books of the Bible never mention God?"
  aliases: [which book does not mention God, is God mentioned in Esther, books named after women]
  text: >-
    Esther never mentions God in its Hebrew text, and the Song of Solomon has at most one disputed allusion to his name. In Esther the silence seems deliberate: a string of coincidences saves the Jewish people, and the reader is left to see who is behind them. The longer Greek version, used by Catholic and Orthodox Christians, adds prayers. Esther is also one of two books in the Protestant Bible named after a woman, the other being Ruth.
  references: [Esther 4:14, Esther 6:1-3, Song of Solomon 8:6]

- id: who-never-died-in-the-bible
  title: "Who never died in the Bible?"
  aliases: [who went to heaven without dying, who was taken up to heaven, which people did not die]
  text: >-
    Two people in the Bible are taken by God without dying: Enoch and Elijah. Genesis says that Enoch walked with God and then was gone, for God took him, and Hebrews explains that he did not see death. Elijah went up in a whirlwind, as a chariot of fire parted him from Elisha. Jesus is different, since he truly died, rose and then ascended. Paul says that believers who are alive at Christ's return will be changed without dying.
  references: [Genesis 5:24, 2 Kings 2:11, Hebrews 11:5, 1 Corinthians 15:51-52]

- id: what-happened-between-the-old-and-new-testaments
  title: "What happened between the Old and New Testaments?"
  aliases: [the 400 silent years, intertestamental period, what happened after Malachi, gap between the testaments]
  text: >-
    About four centuries passed, in which the Jewish people were ruled in turn by Persians, Greeks and Romans. Alexander's conquests spread the Greek language, and the Scriptures were translated into it. When Antiochus IV desecrated the temple in 167 BC, the Maccabees revolted and rededicated it, which Hanukkah commemorates. Rome took Jerusalem in 63 BC and later made Herod king. Synagogues, Pharisees and Sadducees all came to prominence in these years, along with a keen longing for God's deliverance.
  references: [Malachi 4:5-6, John 10:22, Luke 2:25, Galatians 4:4]

- id: what-do-numbers-mean-in-the-bible
  title: "What do numbers mean in the Bible?"
  aliases: [biblical numbers, meaning of the number seven, meaning of the number 40, significance of twelve, is there a Bible code]
  text: >-
    Some numbers carry associations in the Bible, though most are simply counts. Seven suggests completeness, from the week of creation. Twelve stands for God's people, with twelve tribes and twelve apostles. Forty often marks a time of testing, such as Israel's years and Jesus' days in the wilderness. Revelation uses such numbers symbolically throughout. Scripture gives no encouragement to look for hidden codes in its letters or personal messages in numbers that you happen to see; its meaning lies in what it says.
  references: [Genesis 2:2-3, Matthew 4:2, Revelation 21:12-14, Matthew 18:21-22]

- id: how-many-times-does-the-bible-say-fear-not
  title: "How many times does the Bible say fear not?"
  aliases: [does the Bible say do not be afraid 365 times, 365 fear nots, most repeated command in the Bible]
  text: >-
    The popular claim that it appears 365 times, once for each day, is not accurate. The exact words "fear not" occur some sixty times in the King James Version, and similar phrases bring the total to around a hundred or somewhat more, depending on what is counted. It is still among the most frequent things that God says. He says it to Abraham, Hagar, Joshua, Mary and Paul, and usually adds a reason, most often that he is with them.
  references: [Isaiah 41:10, Genesis 15:1, Luke 1:30, Luke 12:32]
