- id: how-do-i-start-reading-the-bible
  title: "How do I start reading the Bible?"
  aliases: [where should I start in the Bible, which book should I read first, Bible for beginners, I have never read the Bible, where do I begin]
  text: >-
    Start with one of the Gospels, the four accounts of Jesus' life: Mark is the shortest, and Luke explains things well for outsiders. Read a short section each day, first asking God to help you understand. Ask what it shows about him and what you might do in response. After that, try Acts, Genesis and some Psalms. The Bible is a library, so there is no need to go from the first page to the last, and it is fine to leave a puzzle and move on.
  references: [Mark 1:1, Luke 1:3-4, Psalm 119:18, John 20:31]

- id: how-do-i-study-the-bible
  title: "How do I study the Bible?"
  aliases: [Bible study methods, how to study a passage, how to go deeper in the Bible, how do I interpret the Bible]
  text: >-
    Take one passage and ask three things in order: what does it say, what did it mean to its first hearers, and how does it bear on life now? Read it several times, along with what comes before and after. Look for repeated words and for links such as because and therefore. Consider whether it is story, poetry, law or letter. Compare a second translation, write down your questions and talk them over with other Christians, who will see things that you missed.
  references: [2 Timothy 2:15, Acts 17:11, Nehemiah 8:8, James 1:22]

- id: what-if-i-dont-understand-the-bible
  title: "What if I don't understand the Bible?"
  aliases: [the Bible is confusing, why is the Bible so hard to understand, I don't get what I read, difficult passages]
  text: >-
    You are in good company, because Peter himself found some of Paul's letters hard. The Bible comes from distant times and places, and nobody grasps it all at once. Try a modern translation, read the introduction to the book and let the clear passages shed light on the obscure ones. Keep a list of questions. When an Ethiopian official was asked whether he understood Isaiah, he said that he needed a guide, and asking for one is still a wise thing to do.
  references: [Acts 8:30-31, 2 Peter 3:15-16, Psalm 119:130, Luke 24:45]

- id: how-much-of-the-bible-should-i-read-each-day
  title: "How much of the Bible should I read each day?"
  aliases: [how often should I read the Bible, do I have to read the Bible every day, how do I build a Bible habit, best time to read the Bible, I missed a day of reading]
  text: >-
    The Bible sets no quota, and a few verses read attentively are worth more than chapters skimmed out of guilt. Ten minutes a day is a good beginning. Attach it to something you already do, such as breakfast or the journey to work, and decide beforehand what you will read. If you miss a day or a month, just carry on from where you stopped. For most of history believers owned no copy and heard Scripture read aloud, so listening counts too.
  references: [Psalm 1:2, Matthew 4:4, Joshua 1:8]

- id: how-long-does-it-take-to-read-the-whole-bible
  title: "How long does it take to read the whole Bible?"
  aliases: [can I read the Bible in a year, Bible in a year, how many chapters a day, how many hours to read the Bible]
  text: >-
    Reading the whole Bible aloud takes roughly seventy to eighty hours. With 1,189 chapters in the Protestant Bible, three or four chapters a day will take you through in a year, at about a quarter of an hour daily. The New Testament alone has 260 chapters, so one each weekday also fills a year. Many people stall in Leviticus, and it helps to mix Old Testament readings with a psalm or a Gospel. Taking two or three years is just as good.
  references: [Psalm 119:97, Deuteronomy 17:19, Romans 15:4]

- id: do-i-have-to-read-the-bible-in-order
  title: "Do I have to read the Bible in order?"
  aliases: [what order should I read the Bible in, is the Bible in chronological order, chronological Bible, how is the Bible arranged]
  text: >-
    No, the books are grouped by kind and can be read in any order. The Old Testament runs through law, history, poetry and prophets; the New has Gospels, Acts, letters and Revelation. So the prophets belong in time alongside Kings and Ezra, and Paul's letters are arranged roughly from longest to shortest. To follow the main storyline, read Genesis, the first half of Exodus, Joshua, Judges, Samuel, Kings, Ezra and Nehemiah, and then Luke and Acts.
  references: [Luke 24:44, Luke 24:27, 2 Timothy 3:16]

- id: why-should-i-read-the-bible
  title: "Why should I read the Bible?"
  aliases: [why read the Bible, is the Bible still relevant, what is the point of reading the Bible, does the Bible matter today]
  text: >-
    Christians read the Bible because God makes himself known through it, above all in Jesus. Paul says that it makes us wise for salvation and equips us to do good. It gives words for joy and grief, and it questions assumptions that our own age takes for granted. Its world is ancient, but its people face envy, debt, love and death as we do. Even if you are unsure what you believe, it is worth meeting at first hand a book that has shaped so much.
  references: [2 Timothy 3:15-17, Psalm 119:105, John 20:31, Romans 15:4]

- id: what-is-the-bible-about
  title: "What is the Bible about?"
  aliases: [what is the Bible, summary of the Bible, main message of the Bible, the big story of the Bible, the Bible in a nutshell]
  text: >-
    The Bible tells how God made a good world, how people turned from him and how he has acted to bring them back. He chooses Abraham's family, frees them from Egypt and stays faithful through kings, prophets and exile. From that people comes Jesus, who announces God's kingdom, dies for sins and rises again. His Spirit sends the church to every nation. The story ends with evil defeated and God living among his people in a renewed creation.
  references: [Genesis 1:1, John 3:16, Luke 24:44-47, Revelation 21:3-5]

- id: how-do-bible-references-work
  title: "How do Bible references work?"
  aliases: [how do I look up a verse, what do the numbers mean in a Bible reference, how to find a verse, what does chapter and verse mean]
  text: >-
    A reference gives the book, then the chapter, then the verse. John 3:16 means the Gospel of John, chapter three, verse sixteen, and a dash shows a run of verses. A number before the name is part of the title, so 1 John is the first letter of John, a different book from the Gospel. The divisions are only a finding aid and sometimes interrupt a thought, so it is always worth reading the verses on either side of the one you looked up.
  references: [John 3:16, 1 John 3:16, Psalm 23:1-3]

- id: should-i-take-the-bible-literally
  title: "Should I take the Bible literally?"
  aliases: [is the Bible literal or symbolic, is everything in the Bible literal, is the Bible a metaphor, literal or figurative]
  text: >-
    Take each part as the kind of writing it is. Luke says that he is reporting events, and Christians believe him. When a psalm says that rivers clap their hands, or Jesus calls himself a door, the truth comes through a picture. Proverbs are general observations, parables are stories with a point, and Revelation is full of symbols. Believers disagree about a few passages, such as the days of Genesis 1. The useful question is what the writer meant the first readers to understand.
  references: [Luke 1:1-4, Psalm 98:8, John 10:9, 2 Timothy 2:15]

- id: what-does-it-mean-to-read-a-verse-in-context
  title: "What does it mean to read a verse in context?"
  aliases: [taking verses out of context, why does context matter, proof texting, can I claim any verse for myself]
  text: >-
    It means asking who is speaking, to whom and why, before applying the words to yourself. The Bible accurately records things said by fools, by Job's mistaken friends and by the devil, who quoted a psalm to Jesus. Paul's words about doing all things through Christ concern being content when hungry. Read the whole paragraph, then consider the book and its place in the larger story. A verse usually becomes richer that way, even if it stops saying what you first assumed.
  references: [Matthew 4:5-7, Philippians 4:11-13, 2 Timothy 2:15]

- id: how-do-i-have-a-quiet-time
  title: "How do I have a quiet time?"
  aliases: [how do I do devotions, what is a devotional, daily time with God, what is lectio divina]
  text: >-
    Choose a regular time and place, be still for a moment, read a short passage and answer God in prayer. Ten minutes is enough to begin. One old method, called lectio divina or sacred reading, is to read slowly, dwell on a phrase that stands out, pray about it and then rest in God's company. A devotional adds a brief reflection to help you. Some days will feel flat, and they still nourish you, as unremarkable meals do.
  references: [Mark 1:35, Psalm 5:3, Matthew 6:6, Psalm 119:18]

- id: what-if-i-find-the-bible-boring
  title: "What if I find the Bible boring?"
  aliases: [I don't feel like reading the Bible, no motivation to read the Bible, Bible reading feels dry, I get nothing out of reading]
  text: >-
    Most readers go through dull stretches, and it does not mean that something is wrong with your faith. Some parts are lists and building instructions that were never meant as daily inspiration. Change something: move to a story such as Ruth or Mark, try another translation, listen aloud or read with a friend. Ask a question of the text and hunt for the answer. The writer of Psalm 119 loved God's word and still had to pray for open eyes and a willing heart.
  references: [Psalm 119:18, Psalm 119:36-37, Luke 24:32]

- id: which-bible-translation-is-best
  title: "Which Bible translation is best?"
  aliases: [which Bible should I read, best Bible version, most accurate translation, easiest Bible to read, KJV or NIV]
  text: >-
    The best translation is a reliable one that you will understand and keep reading. Some stay close to the original wording, such as the KJV, ESV, NASB and NRSV. Others aim at natural modern sense, such as the NLT and Good News Bible, with the NIV in between. A paraphrase such as The Message is better as a companion than as your only Bible. Catholic editions include additional Old Testament books. Comparing two versions is one of the simplest ways to study.
  references: [Nehemiah 8:8, 1 Corinthians 14:9, Acts 2:8]

- id: why-are-there-so-many-bible-translations
  title: "Why are there so many Bible translations?"
  aliases: [why do Bible versions differ, why so many versions, difference between Bible translations]
  text: >-
    There are many because English keeps changing, older manuscripts have been found, and translators serve different readers. No language matches another word for word, so each team must balance closeness to the original against clarity. Nearly all the main versions are made directly from the Hebrew and Greek, and they tell the same story and teach the same faith. Translation has been part of Christianity from the start: the New Testament gives Jesus' words in Greek and often quotes a Greek Old Testament.
  references: [Nehemiah 8:8, Acts 2:6-8, Mark 5:41]

- id: what-is-the-king-james-version
  title: "What is the King James Version?"
  aliases: [what is the KJV, who was King James, when was the KJV written, Authorised Version, is the KJV the only true Bible]
  text: >-
    The King James Version is an English translation published in 1611, made by about fifty scholars at the direction of James I of England. It drew heavily on William Tyndale's earlier work, and the text usually printed today follows an edition of 1769. Its rhythms have shaped the language. Some of its words have since changed meaning, and modern versions use older manuscripts than its translators had. A few Christians accept it alone, while most value it as one fine translation among several.
  references: [Psalm 23:1-3, Isaiah 40:8, 1 Corinthians 13:13]

- id: why-does-the-kjv-say-thee-and-thou
  title: "Why does the KJV say thee and thou?"
  aliases: [what do thee and thou mean, difference between thou and ye, why is the KJV in old English, what does the eth ending mean]
  text: >-
    Thou and thee are the old singular forms of you, while ye and you are plural. They were never specially holy words, and the KJV uses them for anyone, including the devil. Thy and thine mean your or yours. Verbs end in -est after thou, and -eth is simply the modern -s, so loveth means loves. The distinction can be useful: in Luke 22 Jesus says that Satan wants to sift all the disciples, and then that he has prayed for Peter in particular.
  references: [Luke 22:31-32, John 3:7, Matthew 4:10]

- id: why-is-lord-in-capital-letters
  title: "Why is LORD in capital letters?"
  aliases: [why is LORD written in capitals, difference between LORD and Lord, why is Lord capitalised in the Old Testament]
  text: >-
    LORD in capitals stands for God's personal name in Hebrew, written with the four consonants YHWH. Out of reverence, Jewish readers came to say their word for Lord in its place, and most English Bibles follow that custom. Lord in ordinary letters translates the title meaning master. The name is linked with God's words to Moses at the burning bush, "I AM THAT I AM". In a few places the KJV gives it as Jehovah. Psalm 110 has both forms in its first line.
  references: [Exodus 3:14-15, Exodus 6:3, Psalm 110:1]

- id: why-are-some-words-in-red-or-italics
  title: "Why are some words in red or italics?"
  aliases: [red letter Bible, what do the red letters mean, why are words in italics in the KJV, words of Jesus in red]
  text: >-
    Red letters mark the words of Jesus, and italics in the KJV mark words that the translators supplied to make good English. Neither is in the original manuscripts, and the italics are not for emphasis. Red-letter editions first appeared around 1900. Ancient Greek had no quotation marks, so editors sometimes have to judge where Jesus stops speaking, as in John 3. Christians regard the whole of Scripture as God's word, whatever the colour of the ink.
  references: [2 Timothy 3:16, John 3:14-17, Matthew 24:35]

- id: why-are-some-verses-missing-from-modern-bibles
  title: "Why are some verses missing from modern Bibles?"
  aliases: [missing verses, why does the NIV leave out verses, were verses removed from the Bible, the ending of Mark]
  text: >-
    A small number of verses in the KJV are absent from the oldest Greek manuscripts, so modern versions move them to footnotes. They appear to have been added by copyists, often from a parallel passage in another Gospel. Two longer sections, the ending of Mark and the woman caught in adultery, are usually printed with a note. Some Christians prefer the later, more widely copied text. Nothing is being concealed, and no central Christian teaching depends on a disputed verse.
  references: [Acts 8:36-38, Matthew 17:21, Mark 16:9-20, John 7:53-8:11]

- id: is-it-all-right-to-write-in-my-bible
  title: "Is it all right to write in my Bible?"
  aliases: [can I highlight my Bible, is it a sin to mark a Bible, is a Bible app as good as a printed Bible, does listening to the Bible count]
  text: >-
    Yes, nothing in Scripture forbids marking a Bible, and many people find that notes help them attend and remember. What is holy is the message, which has been carried on scrolls, in bound books, by voice and now on screens. Listening is the oldest way of receiving it. Some traditions treat the physical book with special reverence, and that is worth respecting. Use whichever form helps you to take the words in and act on them.
  references: [Deuteronomy 6:6-9, Revelation 1:3, Psalm 119:11]

- id: why-are-there-so-many-genealogies
  title: "Why are there so many genealogies?"
  aliases: [why all the begats, what is the point of the lists of names, can I skip the genealogies]
  text: >-
    The lists of names show God keeping his promises through real families, generation after generation. For Israel they also settled who held land, who could serve as a priest and who stood in David's line. They often skip generations and are arranged to make a point. Matthew's includes foreigners and people with scandalous stories among the ancestors of Jesus. It is fine to skim them on a first reading, watching for the places where the pattern breaks and a comment is added.
  references: [Matthew 1:1-6, Genesis 5:21-24, Ruth 4:18-22]

- id: do-christians-need-the-old-testament
  title: "Do Christians need the Old Testament?"
  aliases: [why read the Old Testament, is the Old Testament still relevant, can I just read the New Testament]
  text: >-
    Yes, the Old Testament was the Bible of Jesus and the apostles, and the New makes little sense without it. It introduces the Creator, his promises to Israel and ideas such as covenant, sacrifice and Messiah. It also gives the church its prayer book in the Psalms. Jesus said that he came to fulfil these writings, and explained himself from them after his resurrection. When a second-century teacher named Marcion proposed dropping them, the church firmly refused.
  references: [Luke 24:27, Romans 15:4, Matthew 5:17, 2 Timothy 3:15-16]

- id: do-christians-have-to-keep-the-old-testament-law
  title: "Do Christians have to keep the Old Testament law?"
  aliases: [does the law of Moses still apply, which Old Testament laws apply today, why do Christians ignore Leviticus, do Christians pick and choose, mixed fabrics]
  text: >-
    Christians are not under the law of Moses as a covenant, because Jesus has fulfilled it. The apostles decided in Acts 15 that Gentile believers need not be circumcised or take on the whole law. Its sacrifices and purity rules are understood as completed in Christ, while its moral teaching is repeated in the New Testament and summed up as love. Traditions draw the lines somewhat differently, especially over the Sabbath. All of it remains Scripture and shows what God cares about.
  references: [Matthew 5:17, Acts 15:28-29, Romans 13:8-10, Galatians 3:24-25]

- id: can-christians-eat-pork
  title: "Can Christians eat pork?"
  aliases: [is eating pork a sin, can Christians eat shellfish, do the food laws still apply, is bacon a sin]
  text: >-
    Yes, nearly all churches teach that Christians may eat pork and shellfish. Leviticus forbade them to Israel as part of being a distinct people, and observant Jews keep those laws today. Jesus taught that what goes into the mouth does not defile a person, and Peter's vision of unclean animals prepared him to eat with Gentiles. Seventh-day Adventists and Ethiopian Orthodox Christians still abstain. Paul asks that neither those who eat nor those who refrain look down on the other.
  references: [Mark 7:18-19, Acts 10:13-15, Romans 14:2-3, Leviticus 11:7]

- id: how-should-i-read-revelation
  title: "How should I read Revelation?"
  aliases: [how do I understand Revelation, is Revelation literal, why is Revelation so strange, views of Revelation]
  text: >-
    Read Revelation as a letter of encouragement, written in symbols, to seven real churches under pressure from Rome. Most of its images come from the Old Testament. Some Christians see it as mainly about the first century, some as a map of history, some as events still future and some as a picture of every age; many combine these. On any view its centre is the slain Lamb on the throne. Follow the songs of worship and be wary of matching details to the news.
  references: [Revelation 1:1-4, Revelation 5:6-10, Revelation 21:1-5]

- id: how-do-i-read-the-bible-with-children
  title: "How do I read the Bible with children?"
  aliases: [teaching kids the Bible, family devotions, Bible stories for children, how do I teach my child to pray]
  text: >-
    Keep it short, regular and open to questions. Begin with stories about Jesus, using a children's Bible for the very young, and read at a settled moment such as a meal or bedtime. Ask what they noticed and what they wonder about, and feel free to say that you do not know. Finish with a one-line prayer of thanks or asking. Try to show what God is like in each story, since many Bible characters make poor examples of good behaviour.
  references: [Deuteronomy 6:6-7, Psalm 78:4, Mark 10:14, 2 Timothy 3:15]

- id: what-is-the-most-famous-verse-in-the-bible
  title: "What is the most famous verse in the Bible?"
  aliases: [most popular Bible verse, best known verse, most important verse, good verses to learn first]
  text: >-
    John 3:16 is probably the best-known verse, because it puts the Christian message in a sentence: God loved the world and gave his Son, so that whoever believes in him has everlasting life. It comes in the account of Jesus' night-time conversation with Nicodemus. The opening of Psalm 23 and the first verse of Genesis are close behind. When Jesus was asked which commandment mattered most, he chose two, about loving God and loving your neighbour.
  references: [John 3:16, Psalm 23:1, Genesis 1:1, Mark 12:29-31]
