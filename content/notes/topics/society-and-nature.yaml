- id: justice
  title: Justice
  aliases: [social justice, injustice, oppression, fairness, the oppressed, speaking up, activism, human rights]
  text: >-
    God loves justice and requires it of his people. In the Bible it means honest courts, fair dealing and active protection for widows, orphans, foreigners and the poor. Amos said that worship without it is noise to God. Christians may differ on policies, but all are called to speak for those who are not heard.
  references: [Micah 6:8, Isaiah 1:17, Amos 5:24, Proverbs 31:8-9, Psalm 82:3-4]

- id: racism
  title: Racism
  aliases: [race, prejudice, discrimination, racist, ethnicity, skin colour, racial justice]
  text: >-
    Racism contradicts the Bible's teaching that all people are made in God's image and come from one family. Peter had to learn that God has no favourite nation, and Paul confronted him when he withdrew from eating with Gentiles. Christ breaks down such walls. Where Scripture has been used to defend racism, it has been twisted.
  references: [Galatians 3:28, Acts 17:26, Genesis 1:27, Acts 10:34-35, Revelation 7:9]

- id: equality
  title: Equality
  aliases: [diversity, equal, inclusion, all people are equal, social class, caste, inequality]
  text: >-
    Every person has equal worth before God, who made rich and poor alike. All have sinned, and all are offered the same grace. Paul says that the great divisions of his world give nobody a higher standing in Christ. Differences of culture and gift remain, and the church is meant to honour most those whom society honours least.
  references: [Galatians 3:28, Genesis 1:27, Proverbs 22:2, Romans 10:12, 1 Corinthians 12:24-26]

- id: immigrants-and-refugees
  title: Immigrants and refugees
  aliases: [immigration, refugees, foreigners, migrants, asylum seekers, immigrants, strangers in the land]
  text: >-
    God commands his people to love the foreigner as themselves, remembering that they were foreigners in Egypt. Ruth was a migrant, and Jesus' family fled abroad to save his life. The Bible also recognises the role of governments and sets out no modern border policy. Christians debate the laws, but the duty to treat newcomers with dignity is plain.
  references: [Leviticus 19:33-34, Matthew 25:35, Deuteronomy 10:18-19, Exodus 22:21, Matthew 2:13-14]

- id: government
  title: Government
  aliases: [authorities, rulers, obeying the law, the state, civil disobedience, praying for leaders, protest]
  text: >-
    Government is given by God to restrain wrong and serve the common good, and Christians are to respect and pray for those in office. Its authority has limits. The Hebrew midwives, Daniel and the apostles all refused orders that contradicted God's. Prophets rebuked kings, and Revelation portrays a state that demands worship as a beast.
  references: [Romans 13:1-3, 1 Timothy 2:1-2, Acts 5:29, 1 Peter 2:13-14, Daniel 2:21]

- id: politics
  title: Politics
  aliases: [voting, elections, political parties, how should Christians vote, democracy, political division]
  text: >-
    The Bible endorses no party, and its writers never voted in a modern election. It tells us to seek the good of the place where we live, care about justice and avoid putting our trust in princes. Jesus' twelve included both a tax collector and a Zealot. Christians who vote differently still belong to each other.
  references: [1 Timothy 2:1-2, Psalm 146:3-5, Jeremiah 29:7, Matthew 22:21, John 18:36]

- id: patriotism
  title: Patriotism
  aliases: [nationalism, my country, citizenship, love of country, nation, praying for my country]
  text: >-
    It is natural to love your country, and Scripture sets that love beneath loyalty to God. Jesus wept over Jerusalem, and Paul longed for his own people's good. Yet Christians have their citizenship in heaven and family in every land. No modern nation can claim Israel's covenant as its own or assume that God is on its side.
  references: [Philippians 3:20, Jeremiah 29:7, Proverbs 14:34, Acts 17:26, Psalm 33:12]

- id: war
  title: War
  aliases: [wars, pacifism, just war, warfare, armed conflict, world peace]
  text: >-
    The Bible records many wars and looks forward to the day when swords become ploughshares. Jesus blessed peacemakers and told Peter to put his sword away. Some Christians therefore refuse all fighting. Others hold that governments may use limited force, as a last resort, to protect the innocent. Both are bound to pray for enemies and for peace.
  references: [Isaiah 2:4, Matthew 5:9, Ecclesiastes 3:8, Romans 13:4, Matthew 26:52, Psalm 46:9]

- id: military-service
  title: Military service
  aliases: [soldiers, army, military, veterans, police, deployment, armed forces]
  text: >-
    The New Testament treats soldiers with respect and calls them to act justly. John the Baptist told them to stop extorting, Jesus praised a centurion's faith, and Cornelius was baptised. Most churches regard such service as honourable, while the peace churches decline it. Those who carry hard memories from it can bring them to God and deserve skilled care.
  references: [Luke 3:14, Matthew 8:8-10, Psalm 91:1-2, Romans 13:4, Acts 10:1-2]

- id: violence-and-self-defence
  title: Violence and self-defence
  aliases: [violence, self-defence, self-defense, guns, weapons, defending myself, terrorism]
  text: >-
    God hates violence, and Jesus forbids retaliation. Whether force may be used in defence is debated. The law of Moses excused killing a burglar at night but not by day, and most Christians allow the least force needed to protect life. Others renounce it entirely, following Jesus at his arrest. Escaping danger and calling for help are always permitted.
  references: [Matthew 26:52, Exodus 22:2-3, Matthew 5:38-39, Psalm 11:5, Romans 12:18-19]

- id: capital-punishment
  title: Capital punishment
  aliases: [death penalty, execution, executions, capital crimes, a life for a life, executing murderers]
  text: >-
    The Old Testament prescribes death for murder and some other crimes, with strict rules of evidence. Some Christians think that Genesis 9 and Romans 13 still allow it. Others, including the Catholic Church today, oppose it, citing mercy, human dignity and the risk of error. God spared Cain, and Jesus halted a woman's stoning.
  references: [Genesis 9:6, Romans 13:4, John 8:7, Ezekiel 33:11, Deuteronomy 17:6]

- id: prison
  title: Prison
  aliases: [prisoners, jail, in prison, inmates, incarceration, crime, a loved one in prison]
  text: >-
    God hears prisoners, and Jesus counts a visit to one as a visit to himself. Joseph, Jeremiah, Peter and Paul all spent time locked up, and the Lord was with them there. His mercy reaches the guilty too, as the criminal crucified beside Jesus found. Christians are to remember those inside as if they shared the cell.
  references: [Hebrews 13:3, Matthew 25:36, Psalm 69:33, Genesis 39:21, Luke 23:42-43]

- id: slavery
  title: Slavery
  aliases: [slaves, human trafficking, slave, does the Bible support slavery, modern slavery, forced labour]
  text: >-
    The Bible regulates the slavery of its time without abolishing it outright, which troubles many readers. It also tells of God freeing slaves, condemns kidnapping people for sale and asks Philemon to receive his slave as a brother. Slaveholders misused its texts; enslaved believers and abolitionists drew on its deeper message. Churches today condemn slavery as a grave evil.
  references: [Galatians 3:28, Exodus 21:16, Philemon 1:15-16, Deuteronomy 23:15-16, Exodus 3:7-8]

- id: antisemitism
  title: Antisemitism
  aliases: [anti-Jewish hatred, hatred of Jews, the Holocaust, did the Jews kill Jesus, God's chosen people, prejudice against Jews]
  text: >-
    Hatred of Jewish people is a sin, and Christians have much of it to repent of. Jesus, Mary and the apostles were Jews. Paul says that God has not rejected his people and warns Gentiles against arrogance. Jesus was executed by a Roman governor at the urging of certain leaders, and he gave his life willingly for the sins of all.
  references: [Romans 11:1-2, Romans 11:17-18, Romans 11:28-29, Genesis 12:3, John 10:18]

- id: capitalism-and-socialism
  title: Capitalism and socialism
  aliases: [capitalism, socialism, communism, economics, private property, redistribution]
  text: >-
    The Bible predates both systems and endorses neither. It assumes private property and rewards for work, while insisting that the land is God's and building in debt release and provision for the poor. The first Christians shared their goods voluntarily. Any economy can be tested by Scripture's questions about honesty, greed and how the weakest fare.
  references: [Acts 4:32, Leviticus 25:23, Acts 5:4, 2 Corinthians 8:13-14, Psalm 24:1]

- id: troubling-news
  title: Troubling news
  aliases: [the news, doomscrolling, world events, state of the world, current events, tragedy, bad news]
  text: >-
    The Bible's writers lived through invasions and collapsing kingdoms, and found God a refuge in them. Psalm 46 imagines the mountains falling into the sea. Jesus told his followers not to be alarmed by reports of war. You were not made to carry every sorrow on earth; pray, help where you can and feel free to switch off.
  references: [Psalm 46:1-3, John 16:33, Psalm 112:7, Matthew 24:6, Psalm 37:7-8]

- id: social-media
  title: Social media
  aliases: [instagram, tiktok, facebook, the internet, posting online, online arguments, influencers]
  text: >-
    Social media is not in the Bible, but its teaching on speech, envy and showing off fits closely. Be slow to answer, check before you pass something on and remember that each account is a person. Jesus warned against doing good in order to be seen. It is worth asking what your feed is training you to love.
  references: [Ephesians 4:29, Philippians 4:8, James 1:19, Matthew 6:1, Galatians 1:10]

- id: technology
  title: Technology
  aliases: [phones, screen time, smartphone, phone addiction, computers, screens]
  text: >-
    The Bible says nothing of phones or computers, though it knows that human skill can build either an ark or a tower of Babel. Paul used the roads and letters of his day, and John still preferred talking face to face. A tool is serving you well if it helps you love people and can be put down.
  references: [1 Corinthians 6:12, 1 Corinthians 10:23, Ephesians 5:15-16, Genesis 11:4, 2 John 1:12]

- id: artificial-intelligence
  title: Artificial intelligence
  aliases: [ai, robots, chatbots, machine learning, is AI in the Bible, transhumanism]
  text: >-
    The Bible does not mention or predict artificial intelligence. It teaches that humans bear God's image and are responsible for what they make, and it warns against trusting our own handiwork as a god. Such tools can be useful and can be wrong. Test what they say, and keep real people and prayer at the centre of your life.
  references: [Genesis 1:27, 1 Thessalonians 5:21, Psalm 115:4-6, Proverbs 2:6, 1 Corinthians 10:23]

- id: entertainment
  title: Entertainment
  aliases: [movies, films, television, video games, gaming, hobbies, what I watch, horror films, novels]
  text: >-
    Films and games are not mentioned in the Bible, which leaves room for play and loves a good story. Paul offers tests that still work: does it do me good, is it mastering me, and what does it fill my mind with? Depicting evil differs from celebrating it. Christians will draw their lines in different places.
  references: [Philippians 4:8, 1 Corinthians 10:23, 1 Corinthians 10:31, Psalm 101:3, Romans 14:22]

- id: conspiracy-theories
  title: Conspiracy theories
  aliases: [conspiracy, misinformation, fake news, false reports, illuminati, secret plots]
  text: >-
    Scripture tells us not to spread false reports or share the fears of a panicking crowd. God warned Isaiah against calling everything a conspiracy that his neighbours did. Real plots occur, and the Bible's standard for an accusation is evidence from more than one witness. Check the claim, hear the other side and remember who rules the world.
  references: [Isaiah 8:12-13, Exodus 23:1, Proverbs 14:15, Proverbs 18:17, 2 Timothy 4:3-4]

- id: yoga
  title: Yoga
  aliases: [is yoga a sin, can Christians do yoga, new age, chakras, reiki, eastern spirituality]
  text: >-
    Yoga is not mentioned in the Bible. It has roots in Indian religion, and some Christians avoid it for that reason, while others use the postures simply as exercise. Paul's advice on food linked with idols is a useful parallel: take no part in worship of another god, follow your conscience and respect those who decide differently.
  references: [1 Corinthians 10:31, Romans 14:5, 1 Corinthians 8:4-6, Colossians 2:8, 1 Corinthians 6:19-20]

- id: manifesting
  title: Manifesting
  aliases: [law of attraction, manifestation, affirmations, speaking things into existence, positive energy, asking the universe]
  text: >-
    The Bible does not teach that thoughts or words attract events. It invites us to ask a personal God, who loves us and may answer differently. James tells planners to say that it depends on the Lord's will. That lifts a burden, since your troubles were not summoned by a failure to think positively.
  references: [James 4:13-15, Proverbs 19:21, Philippians 4:6, 1 John 5:14, Luke 22:42]

- id: art-and-creativity
  title: Art and creativity
  aliases: [art, creativity, artists, creative, writing, poetry, craftsmanship]
  text: >-
    Human creativity reflects the Creator, and the Bible honours it. Bezalel was filled with God's Spirit to design and make beautiful things for the tabernacle. Much of Scripture is itself poetry and story. Some of the priests' clothing was made simply for glory and beauty, so art need not be useful to be worth doing.
  references: [Exodus 35:31-33, Genesis 1:27, Ephesians 2:10, Exodus 28:2, Psalm 45:1]

- id: nature
  title: Nature
  aliases: [the natural world, beauty of creation, outdoors, God in nature, wonder, the earth]
  text: >-
    The natural world is God's handiwork and tells of his glory. He called it very good before anyone had put it to use. Psalm 104 delights in storks, wild goats and sea creatures, and Jesus told worried people to study birds and flowers. Paying attention outdoors can lead naturally into praise.
  references: [Psalm 19:1, Romans 1:20, Psalm 104:24-25, Job 12:7-9, Genesis 1:31]

- id: caring-for-the-earth
  title: Caring for the earth
  aliases: [environment, climate change, creation care, pollution, ecology, global warming, recycling]
  text: >-
    The earth belongs to God, and he put people in it to tend and keep it. Our dominion is that of a caretaker who must answer to the owner. Climate change is not named in Scripture, but love for neighbours, especially the poor and those not yet born, bears on it. Paul says creation itself will be set free.
  references: [Genesis 2:15, Psalm 24:1, Genesis 1:28, Romans 8:20-22, Leviticus 25:4]

- id: animals
  title: Animals
  aliases: [pets, animal cruelty, dogs, cats, wildlife, caring for animals, hunting, birds]
  text: >-
    God made the animals, feeds them and expects us to treat them well. Proverbs says that a righteous person cares for his beast, and working animals shared Israel's Sabbath. God's covenant after the flood included every living creature. People may use animals for food and work, but cruelty has no support in Scripture.
  references: [Proverbs 12:10, Genesis 1:24-25, Matthew 6:26, Psalm 36:6, Psalm 145:9]

- id: natural-disasters
  title: Natural disasters
  aliases: [earthquakes, floods, hurricanes, disaster, wildfires, famine, drought, storms]
  text: >-
    The Bible describes creation as groaning, and God as a refuge when the earth gives way. Some disasters in Scripture are judgements, but Jesus rejected the assumption that victims are worse sinners than others. We have no warrant to explain a catastrophe that way. When famine was foretold, the church at Antioch organised relief.
  references: [Psalm 46:1-3, Romans 8:22, Luke 13:4-5, Isaiah 54:10, Acts 11:28-29]

- id: epidemics
  title: Epidemics
  aliases: [pandemic, covid, pestilence, quarantine, virus, contagious disease]
  text: >-
    The Bible knows epidemics and meets them with prayer, precaution and care for the sick. Leviticus required people with certain conditions to be isolated. Psalm 91 expresses trust amid pestilence, though Jesus refused to use it as a reason for recklessness. Scripture does not identify any modern outbreak as a judgement or a date for the end.
  references: [Psalm 91:1-3, Psalm 46:1, Leviticus 13:4, Matthew 4:6-7, Philippians 2:4]

- id: stars-and-space
  title: Stars and space
  aliases: [the universe, stars, space, the sky, planets, sun and moon, astronomy]
  text: >-
    The Bible sees the sky as God's workmanship and a cause for wonder. Israel's neighbours worshipped the sun and moon; Genesis calls them lights that he hung. He knows every star by name. Looking up, David felt how small we are, and was astonished that the maker of it all should care for us.
  references: [Psalm 19:1, Psalm 8:3-4, Isaiah 40:26, Psalm 147:4, Genesis 1:16]

- id: mountains-and-seas
  title: Mountains and seas
  aliases: [mountains, the sea, ocean, hills, waves, rivers]
  text: >-
    Mountains in the Bible suggest permanence and meeting with God, while the sea often stands for forces beyond our control. He made both and is greater than either. The pilgrim looks at the hills and finds help in their maker. When Jesus stilled the waves, his disciples saw him do what the psalms say the Lord does.
  references: [Psalm 121:1-2, Psalm 95:4-5, Psalm 93:4, Isaiah 54:10, Mark 4:39-41]

- id: gardens-and-seasons
  title: Gardens and seasons
  aliases: [gardening, flowers, trees, spring, winter, weather, rain, plants, farming]
  text: >-
    The Bible begins in a garden and ends with a tree whose leaves heal the nations. God promised Noah that seedtime and harvest would keep their round. Growing things teach patience, since the farmer sleeps while the seed sprouts. Flowers remind us both that life is brief and that God clothes even the grass.
  references: [Genesis 8:22, Matthew 6:28-30, Song of Solomon 2:11-12, Isaiah 40:8, Isaiah 55:10-11]
