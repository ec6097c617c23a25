- id: work
  title: Work
  aliases: [jobs, career, my job, employment, working, workplace, labour, going to work]
  text: >-
    Work is part of God's good design, given to people before anything went wrong. It is now mixed with frustration, but any honest task can be done for the Lord. Jesus spent years at a trade, and Paul made tents. Unpaid work counts equally. Through it we provide for others and have something to share.
  references: [Colossians 3:23-24, Genesis 2:15, Proverbs 16:3, Psalm 90:17, Ecclesiastes 3:13]

- id: unemployment
  title: Unemployment
  aliases: [lost my job, job loss, unemployed, redundancy, laid off, fired, job hunting, looking for work, job interview]
  text: >-
    Losing work does not lessen your worth or God's care for you. Jesus said that the Father knows what you need, and he told of a landowner who kept going back for labourers nobody had hired. Paul's rebuke of idlers was for those unwilling to work. Keep asking, accept support and let others know you are looking.
  references: [Matthew 6:31-33, Philippians 4:19, Proverbs 3:5-6, Matthew 20:6-7, Psalm 34:10]

- id: trouble-at-work
  title: Trouble at work
  aliases: [difficult boss, bad boss, coworkers, colleagues, I hate my job, toxic workplace, office politics]
  text: >-
    Scripture encourages you to work honestly for God even when the people around you make it hard. Jacob had an employer who kept changing his wages, and Daniel had jealous colleagues. Daniel stayed and kept his integrity; Jacob eventually left. You may raise a complaint or look elsewhere, and God sees effort that your manager overlooks.
  references: [Colossians 3:23-24, Romans 12:17-18, Proverbs 15:1, Daniel 6:4, Genesis 31:6-7]

- id: overwork
  title: Overwork
  aliases: [busyness, too busy, busy, workaholic, work-life balance, hurry, hustle, balance]
  text: >-
    The Bible warns against toil that leaves no room for God, people or sleep. Psalm 127 calls anxious early mornings and late nights futile. Ecclesiastes describes a man who never stops to ask whom he is working for. Jesus spoke kindly to a distracted Martha, and left needs unmet in order to pray.
  references: [Psalm 127:1-2, Luke 10:41-42, Mark 6:31, Ecclesiastes 4:6-8, Proverbs 23:4]

- id: leadership
  title: Leadership
  aliases: [leader, leaders, leading, servant leadership, management, being a boss, authority, power]
  text: >-
    Jesus teaches that leaders are to serve the people in their care. He contrasted this with rulers who throw their weight about, and then washed his followers' feet. Scripture looks for character before talent. Moses was told to delegate to honest people, and Ezekiel condemned shepherds who fed themselves while the flock went hungry.
  references: [Mark 10:42-44, 1 Peter 5:2-3, Philippians 2:3-4, Exodus 18:21, Psalm 78:72]

- id: business
  title: Business
  aliases: [entrepreneur, starting a business, trade, profit, business ethics, buying and selling, commerce]
  text: >-
    The Bible approves of honest trade and insists on fair dealing. Lydia sold purple cloth, and the woman of Proverbs 31 buys a field and makes a profit. God cares about accurate scales and promptly paid workers. James reminds merchants that their forecasts depend on his will, and no verse guarantees that a venture will succeed.
  references: [Proverbs 16:3, Proverbs 11:1, James 4:13-15, Proverbs 16:8, Deuteronomy 8:18]

- id: fair-wages
  title: Fair wages
  aliases: [wages, employers, employees, workers' rights, underpaid, exploitation, salary]
  text: >-
    God requires that workers be paid fairly and on time. The law of Moses said a poor labourer must have his wage before sunset, whether Israelite or foreigner. James warns that withheld pay cries out and that the Lord hears it. Those with authority over others are reminded that they have a Master in heaven.
  references: [James 5:4, Deuteronomy 24:14-15, Colossians 4:1, Jeremiah 22:13, 1 Timothy 5:18]

- id: success
  title: Success
  aliases: [successful, achievement, ambition, winning, promotion, achieving, fame]
  text: >-
    The Bible measures success by faithfulness to God. The master in Jesus' parable gives the same praise to two servants with different results. Achievement can be enjoyed as a gift, and ambition can serve others. But Jesus asks what anyone gains by winning the whole world at the cost of their soul.
  references: [Joshua 1:8, Proverbs 16:3, Mark 8:36, Matthew 25:21, Psalm 1:1-3]

- id: planning
  title: Planning
  aliases: [plans, goals, making plans, setting goals, goal setting, preparation, vision]
  text: >-
    Scripture commends careful planning held with an open hand. Proverbs says that diligent plans tend to prosper and that the Lord directs our steps. Nehemiah inspected the walls before announcing his project. James tells us to add that it depends on God's will, and Paul's own travel plans changed more than once.
  references: [Proverbs 16:9, Proverbs 16:3, Proverbs 19:21, James 4:13-15, Proverbs 21:5]

- id: time
  title: Time
  aliases: [time management, wasting time, using time well, redeeming the time, life is short, brevity of life]
  text: >-
    Our time is short and is a gift, so the Bible asks us to use it wisely. Moses prays that we may learn to number our days. Paul speaks of making the most of each opportunity. Wise use includes rest, meals and interruptions; Jesus stopped for a sick woman while on his way to an emergency.
  references: [Ephesians 5:15-16, Psalm 90:12, Ecclesiastes 3:1, James 4:14, Psalm 31:15]

- id: priorities
  title: Priorities
  aliases: [putting God first, God first, seek first the kingdom, what matters most, distractions, focus, distracted]
  text: >-
    Jesus tells us to seek God's kingdom first and trust him for the rest. Asked for the greatest commandment, he named love for God and love for neighbour. Those two put everything else in order. Where your time and money go is a fair guide to what comes first at present, and both can be redirected.
  references: [Matthew 6:33, Matthew 22:37-39, Luke 10:41-42, Colossians 3:1-2, Matthew 6:21]

- id: study-and-exams
  title: Study and exams
  aliases: [exams, school, studying, students, education, learning, university, college, exam stress, knowledge]
  text: >-
    The Bible prizes learning and says that it begins with reverence for God. Daniel studied the literature of Babylon, and Jesus grew in wisdom. Study can be a way of loving God with your mind. Pray for calm and clear thought, do the preparation and remember that no result can alter your worth to him.
  references: [Colossians 3:23, Philippians 4:6-7, Proverbs 2:6, Proverbs 1:5, Daniel 1:17]

- id: teachers-and-mentors
  title: Teachers and mentors
  aliases: [teaching, teacher, teachers, mentoring, mentor, mentorship]
  text: >-
    Scripture honours those who pass on wisdom, and holds them to a high standard. Moses prepared Joshua, Elijah trained Elisha and Paul treated Timothy as a son. Older women were asked to guide younger ones. Jesus said that a pupil ends up like the teacher, so the life is a large part of the lesson.
  references: [2 Timothy 2:2, Titus 2:7-8, Luke 6:40, Proverbs 9:9, James 3:1]

- id: talents-and-abilities
  title: Talents and abilities
  aliases: [talent, abilities, skills, using my gifts, potential, gifted]
  text: >-
    Every ability is a gift from God, entrusted to us for the good of others. He filled Bezalel with skill in metal, stone and wood. The talents in Jesus' parable were sums of money, but the point carries over: what is given is meant to be used. Nobody has every gift and nobody has none.
  references: [1 Peter 4:10, Romans 12:6-8, Matthew 25:21, Exodus 31:3-5, James 1:17]

- id: teamwork
  title: Teamwork
  aliases: [working together, cooperation, team, collaboration, partnership, two are better than one]
  text: >-
    The Bible says that two are better than one, and God's work is nearly always shared. Aaron and Hur held up Moses' tired arms. Families rebuilt Jerusalem's wall side by side, and Jesus sent disciples out in pairs. Paul said that he planted and Apollos watered, which left neither of them room to boast.
  references: [Ecclesiastes 4:9-10, 1 Corinthians 12:12, Ecclesiastes 4:12, 1 Corinthians 3:6-8, Exodus 17:12]

- id: retirement
  title: Retirement
  aliases: [retired, retiring, retire, pension, life after work, stopping work]
  text: >-
    Modern retirement is unknown in the Bible, although Levites stepped back from heavy duties at fifty and went on assisting. Scripture expects later life to be fruitful. Leaving paid work can free you for prayer, friendship and helping younger people. It can also feel like a loss, and your calling as God's child continues unchanged.
  references: [Psalm 92:12-14, Isaiah 46:4, Psalm 71:18, Numbers 8:25-26, Titus 2:2-3]

- id: money
  title: Money
  aliases: [finances, financial, personal finance, handling money, mammon, cash]
  text: >-
    Money is a useful servant and a dangerous master, and Jesus says we cannot serve both it and God. Scripture encourages earning honestly, providing for family and giving freely. It is the love of money that Paul calls a root of evil. What we do with it both reveals and steers the heart.
  references: [1 Timothy 6:10, Matthew 6:24, Hebrews 13:5, Matthew 6:19-21, Proverbs 3:9]

- id: money-worries
  title: Money worries
  aliases: [financial problems, can't pay my bills, financial stress, broke, bills, struggling financially, cost of living, worried about money]
  text: >-
    Jesus speaks tenderly to people worried about food and clothing, assuring them that their Father knows what they need. He teaches us to ask for bread one day at a time. In the early church God's supply often came through other believers. So pray, tell someone how things stand and claim any help that is available.
  references: [Philippians 4:19, Matthew 6:31-33, Matthew 6:26, Hebrews 13:5, Luke 12:24]

- id: debt
  title: Debt
  aliases: [borrowing, loans, in debt, credit cards, owing money, mortgage, bankruptcy]
  text: >-
    The Bible does not call borrowing a sin, but warns that it makes you a servant of the lender and expects you to repay. It is also merciful to debtors: Israel was to cancel debts every seventh year. Elisha helped a widow clear hers. If you are overwhelmed, free debt advice is a wise first step.
  references: [Proverbs 22:7, Romans 13:8, Psalm 37:21, Deuteronomy 15:1-2, 2 Kings 4:7]

- id: lending
  title: Lending
  aliases: [interest, usury, lending money, charging interest, co-signing, guarantor]
  text: >-
    Scripture praises generous lending and forbids making a profit from a poor person's need. Israelites were not to charge one another interest, and Jesus says to lend expecting nothing back. Most churches now accept fair commercial interest while condemning predatory loans. Proverbs cautions against guaranteeing a debt that you could not afford to pay.
  references: [Luke 6:34-35, Exodus 22:25, Psalm 112:5, Matthew 5:42, Proverbs 22:26-27]

- id: saving-and-investing
  title: Saving and investing
  aliases: [saving, savings, investing, investment, insurance, stock market, cryptocurrency, saving money]
  text: >-
    The Bible commends setting something aside while warning against trusting in it. The ant stores food in summer, and Joseph stored grain against famine. Shares, insurance and cryptocurrency are not mentioned, but Proverbs favours steady gain over quick riches, and Ecclesiastes advises spreading risk. Saving goes wrong when it crowds out generosity.
  references: [Proverbs 21:20, Proverbs 6:6-8, Proverbs 13:11, Ecclesiastes 11:2, Luke 12:19-21]

- id: stewardship
  title: Stewardship
  aliases: [budgeting, budget, managing money, steward, spending, shopping, good steward]
  text: >-
    Stewardship means managing what belongs to someone else, and the Bible says that everything belongs to God. Our money, time and abilities are held in trust. David acknowledged that even his gifts to the temple came from God's own hand. A budget is one plain way to be faithful, by deciding beforehand what your money is for.
  references: [Luke 16:10-11, Psalm 24:1, 1 Corinthians 4:2, 1 Chronicles 29:14, Luke 14:28]

- id: tithing
  title: Tithing
  aliases: [should I tithe, giving a tenth, ten percent, giving to church, offerings, tithes and offerings, do I have to tithe]
  text: >-
    A tithe is a tenth, which Israel gave to support the Levites, worship and the poor. The New Testament sets no percentage for the church and asks for willing, regular giving in proportion to income. Some Christians regard a tenth as binding, others as a helpful guide. Giving is never a way of buying God's favour.
  references: [Malachi 3:10, 2 Corinthians 9:7, Proverbs 3:9, Matthew 23:23, 1 Corinthians 16:2]

- id: wealth
  title: Wealth
  aliases: [riches, rich, being rich, wealthy, rich people, luxury, is it wrong to be rich]
  text: >-
    The Bible treats wealth as both a gift and a spiritual danger. Abraham and Job were rich, yet Jesus said it is very hard for the rich to enter God's kingdom. Money makes it easy to feel no need of him. Paul tells wealthy believers to be humble, hope in God and be ready to share.
  references: [1 Timothy 6:17-19, Matthew 6:19-21, Mark 10:23-25, Deuteronomy 8:17-18, Proverbs 11:28]

- id: prosperity
  title: Prosperity
  aliases: [prosperity gospel, health and wealth, abundance, financial blessing, name it and claim it, does God want me to be rich]
  text: >-
    The Bible does not promise that faith or giving will make you rich. Israel's covenant included blessings on the land, but Jesus had nowhere to lay his head and Paul often went hungry. Paul warns against teachers who treat godliness as a means of profit. God promises his presence and care, and gives plenty so that it can be shared.
  references: [1 Timothy 6:5-7, Philippians 4:12-13, 2 Corinthians 9:8, Luke 12:15, Proverbs 30:8-9]

- id: poverty
  title: Poverty
  aliases: [the poor, poor, helping the poor, needy, hunger, feeding the hungry, beggars, poor people]
  text: >-
    God identifies with poor people and commands an open hand towards them. Israel's farmers had to leave part of the harvest for them, and the prophets denounced those who exploited them. Jesus says that food given to the hungry is given to him. Poverty is no sign of God's displeasure; he himself came among us poor.
  references: [Proverbs 19:17, Matthew 25:35-36, Deuteronomy 15:11, 1 John 3:17-18, Proverbs 14:31]

- id: homelessness
  title: Homelessness
  aliases: [homeless, eviction, housing, nowhere to live, rough sleeping, losing my home]
  text: >-
    God calls his people to shelter those who have no home. Isaiah names it as part of the fasting that God wants. Jesus was laid in a feeding trough at birth and later said that he had nowhere to lay his head. If your own housing is at risk, he understands, and it is wise to seek local advice early.
  references: [Isaiah 58:7, Matthew 25:35, Matthew 8:20, James 2:15-16, Psalm 90:1]

- id: gods-provision
  title: God's provision
  aliases: [provision, God will provide, provider, daily bread, my needs, God provides, the Lord provides]
  text: >-
    God knows what his children need and invites them to ask him for it. He fed Israel with manna a day at a time, and Jesus points to the birds. Paul promised God's supply to a church that had given sacrificially. It concerns needs, and it commonly arrives through work, neighbours and the generosity of others.
  references: [Philippians 4:19, Matthew 6:31-33, Psalm 23:1, Matthew 7:11, Genesis 22:14]

- id: taxes
  title: Taxes
  aliases: [tax, paying taxes, render unto Caesar, tax evasion, taxation, paying tax]
  text: >-
    Jesus and Paul both tell believers to pay their taxes, even under Roman rule. Shown a coin with Caesar's image, Jesus said to give Caesar what is his and God what is God's. Tax collectors, for their part, were told to take no more than was due. Citizens may still argue for fairer laws.
  references: [Romans 13:6-7, Matthew 22:19-21, Luke 3:12-13, Matthew 17:27, 1 Peter 2:13-14]

- id: inheritance
  title: Inheritance
  aliases: [wills, making a will, inheriting, estate, heirs, inheritance dispute]
  text: >-
    Scripture approves of providing for those who come after you, and warns against letting an estate divide a family. When a man asked Jesus to settle a dispute with his brother, Jesus warned him about greed. Zelophehad's daughters won the right to inherit. Christians also have an inheritance from God that cannot perish.
  references: [Proverbs 13:22, 1 Peter 1:3-4, Luke 12:13-15, Numbers 27:7, Proverbs 20:21]

- id: corruption
  title: Corruption
  aliases: [bribery, bribes, bribe, abuse of power, corrupt leaders, whistleblowing]
  text: >-
    God takes no bribes and forbids them, because they blind judges and rob the poor of justice. The prophets named rulers who sold their verdicts. Samuel, at the end of his career, invited anyone to show that he had taken anything. Paul stayed in custody for two years under a governor who was hoping to be paid.
  references: [Exodus 23:8, Deuteronomy 16:19, Proverbs 29:4, Isaiah 1:23, Ephesians 5:11]

- id: lawsuits
  title: Lawsuits
  aliases: [suing, going to court, legal trouble, court case, sue, litigation]
  text: >-
    Paul urges Christians to settle their disputes with each other without going to court, even at some loss. Jesus advises coming to terms quickly. Courts still have a God-given role, and Paul himself appealed to Caesar. His teaching concerns ordinary quarrels, and must never be used to keep crimes or abuse from the police.
  references: [1 Corinthians 6:5-7, Matthew 5:25, Proverbs 25:8-9, Romans 13:3-4, Acts 25:11]
