- id: friendship
  title: Friendship
  aliases: [friends, friend, best friend, true friends, making friends, being a good friend, companionship]
  text: >-
    A true friend loves at all times, and the Bible counts such a person among life's great gifts. Friends pick each other up and tell each other the truth. Jonathan risked his father's anger for David. Jesus called his disciples friends, and said that the greatest love is to lay down your life for them.
  references: [Proverbs 17:17, Ecclesiastes 4:9-10, John 15:13-15, Proverbs 18:24, Proverbs 27:17]

- id: peer-pressure
  title: Peer pressure
  aliases: [bad company, bad influences, choosing friends, following the crowd, fitting in, wrong crowd]
  text: >-
    The Bible warns that we become like the company we keep, and says not to follow a crowd into wrong. Daniel found it easier to stand apart with three friends beside him. Jesus ate with all kinds of people, so withdrawal is not the aim. Consider who is shaping whom, and decide your limits beforehand.
  references: [1 Corinthians 15:33, Proverbs 13:20, Romans 12:2, Exodus 23:2, Proverbs 1:10]

- id: marriage
  title: Marriage
  aliases: [married, matrimony, husband and wife, spouse, couples, a godly marriage, one flesh]
  text: >-
    Marriage in the Bible is a lifelong covenant in which a man and a woman become one flesh. Jesus traces it to creation, and Paul sees in it a picture of Christ's love for the church. It calls for faithfulness, daily forgiveness and self-giving from both. Scripture honours the single life alongside it.
  references: [Genesis 2:24, Ephesians 5:31-33, Mark 10:7-9, Ecclesiastes 4:9-11, Hebrews 13:4]

- id: marriage-problems
  title: Marriage problems
  aliases: [struggling marriage, unhappy marriage, fighting with my spouse, saving my marriage, marriage counselling, arguing with my husband, arguing with my wife, falling out of love]
  text: >-
    Scripture's counsel for a strained marriage is humility, truthful speech and forgiveness, practised by both people. Deal with anger before it settles, and listen before you answer. Asking a counsellor or pastor for help early is wise. Violence, threats and control are a different matter from ordinary conflict, and there safety comes first.
  references: [Ephesians 4:2-3, Colossians 3:13-14, 1 Corinthians 13:4-5, Ephesians 4:26, James 1:19]

- id: husbands
  title: Husbands
  aliases: [husband, being a good husband, role of a husband, loving my wife, godly husband, a husband's duties]
  text: >-
    Husbands are told to love their wives as Christ loved the church, by giving themselves up for them. Paul forbids harshness, and Peter says that a man who fails to honour his wife hinders his own prayers. These were striking demands in the Roman world. No passage authorises a husband to force obedience.
  references: [Ephesians 5:25, 1 Peter 3:7, Colossians 3:19, Ephesians 5:28-29, Proverbs 5:18]

- id: wives
  title: Wives
  aliases: [wife, being a good wife, role of a wife, godly wife, loving my husband, virtuous wife]
  text: >-
    The Bible honours a wife as her husband's partner and a fellow heir of God's grace. Proverbs praises one who trades, plants, gives to the poor and speaks wisely. The word helper, used of Eve, is often used of God himself. Paul asks wives to respect their husbands, within a call for all believers to serve each other.
  references: [Proverbs 31:10-12, Ephesians 5:33, Proverbs 18:22, Genesis 2:18, Proverbs 31:25-26]

- id: submission-in-marriage
  title: Submission in marriage
  aliases: [submission, wives submit, headship, head of the household, submit to your husband, gender roles, complementarian, egalitarian]
  text: >-
    Paul tells all believers to submit to one another, then asks wives to submit and husbands to love sacrificially. Some Christians see a lasting pattern of servant leadership by the husband. Others see mutual submission applied to an ancient household, with leadership now shared. Both affirm equal worth, and neither view requires anyone to endure abuse or join in sin.
  references: [Ephesians 5:21-23, Ephesians 5:25, Colossians 3:18-19, 1 Corinthians 7:3-4, 1 Peter 3:7]

- id: dating
  title: Dating
  aliases: [boyfriend, girlfriend, courtship, romantic relationships, Christian dating, online dating, relationships, crush]
  text: >-
    Dating as we know it does not appear in the Bible, where families usually arranged marriages. Its wisdom still applies: look for character and shared faith, be honest about your intentions and treat the other person's body and heart with honour. The Song of Solomon advises against rushing love. Friends who know you both can often see clearly.
  references: [2 Corinthians 6:14, Proverbs 4:23, 1 Corinthians 13:4-6, 1 Thessalonians 4:3-4, Song of Solomon 8:4]

- id: finding-a-spouse
  title: Finding a spouse
  aliases: [future husband, future wife, soulmate, soulmates, who should I marry, the one, engagement, wanting to get married]
  text: >-
    Scripture calls a good spouse a gift from God, without teaching that there is one hidden soulmate to locate. Paul says a widow may marry whom she wishes, provided it is in the Lord. Pray, take advice and look for kindness and faith. Marriage is not promised to everyone, and you can tell God if the longing hurts.
  references: [Proverbs 18:22, Proverbs 19:14, 1 Corinthians 7:39, Proverbs 31:30, Genesis 24:12-14]

- id: singleness
  title: Singleness
  aliases: [single, being single, unmarried, celibacy, celibate, never married]
  text: >-
    The Bible honours singleness as a full and fruitful way to live. Jesus never married, and Paul valued the freedom it gave him to serve. He calls both marriage and the single life gifts. It can also be lonely or unchosen, which is one reason the church is meant to be a real family.
  references: [1 Corinthians 7:7-8, 1 Corinthians 7:32-34, Matthew 19:11-12, Isaiah 56:4-5, Mark 3:34-35]

- id: divorce
  title: Divorce
  aliases: [divorced, getting divorced, separation, marriage ending, my spouse left, grounds for divorce, annulment]
  text: >-
    God intends marriage to last, and Scripture also recognises that it can be broken. Jesus names sexual unfaithfulness and Paul names desertion; many churches include abuse. Catholic teaching allows separation but holds that a valid sacramental marriage endures. Nobody is required to stay in danger. Divorced people are fully loved by God and belong in his church.
  references: [Matthew 19:6, Matthew 19:8-9, 1 Corinthians 7:15, 1 Corinthians 7:10-11, Malachi 2:15-16, Psalm 34:18]

- id: remarriage
  title: Remarriage
  aliases: [remarry, marrying again, second marriage, remarriage after divorce, marrying a divorced person, remarried]
  text: >-
    The Bible clearly permits remarriage after a spouse dies, while churches differ about remarriage after divorce. Many Protestants allow it following adultery, desertion or abuse, and some more widely. The Orthodox permit it with a note of penitence. Catholics require a finding that the first marriage was invalid. A pastor who knows your story can help.
  references: [Matthew 19:9, 1 Corinthians 7:39, 1 Corinthians 7:15, Mark 10:11-12, Romans 7:2-3]

- id: marrying-an-unbeliever
  title: Marrying an unbeliever
  aliases: [unequally yoked, interfaith marriage, unbelieving spouse, dating a non-Christian, my husband is not a believer, my wife is not a believer]
  text: >-
    Scripture advises believers who are choosing a spouse to marry someone who shares their faith. Paul's warning about being unequally yoked concerns close partnerships generally and is often applied here. To those already married he says to stay, if the other is willing. Peter suggests that daily conduct may speak better than repeated argument.
  references: [2 Corinthians 6:14, 1 Corinthians 7:12-14, 1 Peter 3:1-2, 1 Corinthians 7:39, 1 Corinthians 7:16]

- id: sex
  title: Sex
  aliases: [sex in marriage, intimacy, sexuality, sexual desire, making love, marriage bed]
  text: >-
    Sex is God's good gift, given for union, delight and children within marriage. Genesis describes the first couple as naked and unashamed, and the Song of Solomon celebrates desire openly. Paul gives wife and husband exactly equal consideration. His words call for mutual generosity and never justify pressure or force.
  references: [Genesis 2:24-25, 1 Corinthians 7:3-5, Hebrews 13:4, Proverbs 5:18-19, Song of Solomon 2:16]

- id: romance
  title: Romance
  aliases: [romantic love, falling in love, being in love, valentine's day, love letter, love poems]
  text: >-
    The Bible delights in romantic love and gives a whole book of poetry to it. In the Song of Solomon two lovers praise each other and declare love as strong as death. Jacob's seven years of work for Rachel seemed like a few days. Such love is powerful enough to need patience and promises around it.
  references: [Song of Solomon 8:6-7, Song of Solomon 2:16, Song of Solomon 4:7, Genesis 29:20, 1 Corinthians 13:4-6]

- id: homosexuality
  title: Homosexuality
  aliases: [gay, lesbian, same-sex marriage, same-sex attraction, lgbt, lgbtq, bisexual, gay marriage, is being gay a sin]
  text: >-
    Several passages prohibit same-sex acts, and Christians today disagree about how they apply. Catholic, Orthodox and most evangelical churches reserve sex for marriage between a man and a woman, distinguishing attraction from conduct. Other churches read those texts as addressing exploitation or idolatry, and bless faithful same-sex unions. Gay people bear God's image and are loved by him; nothing excuses contempt.
  references: [Romans 1:26-27, 1 Corinthians 6:9-11, Matthew 19:4-6, Leviticus 18:22, Genesis 1:27, Romans 13:9-10]

- id: gender-identity
  title: Gender identity
  aliases: [transgender, trans, gender, gender dysphoria, non-binary, intersex]
  text: >-
    The Bible does not discuss gender identity in today's terms. It says God made humanity male and female in his image. Many churches conclude that bodily sex is a gift to be accepted; others support transition, pointing to the welcome given to eunuchs, who fitted no usual category. Anyone facing these questions is known and loved by God, and deserves patient care.
  references: [Genesis 1:27, Psalm 139:13-14, Galatians 3:28, Matthew 19:12, Isaiah 56:3-5]

- id: polygamy
  title: Polygamy
  aliases: [multiple wives, many wives, concubines, polyamory, open marriage, monogamy]
  text: >-
    The Old Testament records and regulates polygamy, but the pattern given at creation is one man and one woman. The households of Abraham, Jacob and David show the rivalry and grief it brought. Jesus spoke of two becoming one flesh, and church leaders were to have one wife. Christians have accordingly taught faithful monogamy.
  references: [Genesis 2:24, Matthew 19:4-6, 1 Timothy 3:2, Deuteronomy 17:17, 1 Kings 11:3-4]

- id: interracial-marriage
  title: Interracial marriage
  aliases: [mixed marriage, interracial dating, marrying another race, cross-cultural marriage, mixed race, intermarriage]
  text: >-
    Nothing in the Bible forbids marriage between people of different races. Israel's rules against intermarriage concerned the worship of other gods, and foreigners such as Rahab and Ruth became ancestors of Jesus. When Miriam and Aaron spoke against Moses over his Ethiopian wife, God rebuked them. All peoples belong to one human family.
  references: [Galatians 3:28, Acts 17:26, Numbers 12:1, Ruth 4:13, 1 Corinthians 7:39]

- id: family
  title: Family
  aliases: [families, family life, home, household, relatives, my family, loved ones]
  text: >-
    Family is God's gift, the first place where love and faith are learned. Scripture tells us to care for our relatives, and it is frank about how badly families can go wrong. Jesus provided for his mother from the cross. He also widened the circle, calling everyone who does God's will his brother, sister and mother.
  references: [Joshua 24:15, 1 Timothy 5:8, Psalm 133:1, Deuteronomy 6:6-7, Mark 3:34-35]

- id: family-conflict
  title: Family conflict
  aliases: [estrangement, estranged, family problems, dysfunctional family, broken family, family feud, difficult parents]
  text: >-
    The Bible knows divided families well, and urges peace as far as it lies with you. Jacob and Esau embraced after twenty years apart. Joseph tested his brothers before trusting them again. Even Jesus was misunderstood by his relatives. Some rifts stay open despite your best efforts, and keeping a distance may be necessary for safety.
  references: [Romans 12:18, Colossians 3:13, Genesis 33:4, Psalm 27:10, Proverbs 17:1]

- id: parenting
  title: Parenting
  aliases: [raising children, raising kids, parents, being a parent, train up a child, teaching children faith, bringing up children]
  text: >-
    Parents are to bring children up with love and instruction, taking care not to embitter them. Deuteronomy pictures faith passed on in ordinary talk, at home and on the road. The proverb about training a child describes a general pattern and gives no guarantee. Children make their own choices, and parents need grace too.
  references: [Proverbs 22:6, Ephesians 6:4, Deuteronomy 6:6-7, Colossians 3:21, Psalm 78:4]

- id: children
  title: Children
  aliases: [kids, child, little ones, my son, my daughter, sons and daughters]
  text: >-
    Children are a gift from God and are precious to him in their own right. When the disciples tried to send some away, Jesus was indignant and took them in his arms. He held up a child as the model for entering God's kingdom, and gave one of his gravest warnings to anyone who harms one.
  references: [Psalm 127:3-5, Mark 10:14-16, Matthew 18:3-5, Matthew 18:10, 3 John 1:4]

- id: disciplining-children
  title: Disciplining children
  aliases: [spanking, smacking, child discipline, corporal punishment, the rod, correcting children, tantrums]
  text: >-
    The Bible expects parents to correct their children out of love, and warns against provoking or crushing them. Proverbs speaks of the rod. Some Christians take that to permit mild physical discipline; many read it as a picture of firm guidance, and smacking is unlawful in many countries. Nothing in Scripture excuses injuring or terrifying a child.
  references: [Ephesians 6:4, Proverbs 13:24, Proverbs 29:17, Hebrews 12:11, Colossians 3:21]

- id: mothers
  title: Mothers
  aliases: [mother, motherhood, mum, mom, mother's day, mothering sunday, being a mom]
  text: >-
    Scripture honours mothers and uses their love as a picture of God's own. Hannah prayed for her son, Jochebed hid hers from Pharaoh, and Timothy learned faith from his mother and grandmother. Proverbs tells children to value a mother's teaching. Where this subject brings grief, God offers to comfort you as a mother would.
  references: [Proverbs 31:28-30, Proverbs 31:25-26, Isaiah 66:13, Proverbs 1:8-9, 2 Timothy 1:5]

- id: fathers
  title: Fathers
  aliases: [father, fatherhood, dad, father's day, being a dad, being a good father]
  text: >-
    Fathers are called to show their children the compassion that God shows us. Paul tells them to teach and encourage without exasperating. The Bible's best portrait is the father in Jesus' parable, who runs to meet one son and goes out to plead with the other. To those whose fathers failed them, God offers himself.
  references: [Psalm 103:13, Ephesians 6:4, Proverbs 20:7, Luke 15:20, 1 Thessalonians 2:11-12]

- id: honouring-parents
  title: Honouring parents
  aliases: [honoring parents, honour your father and mother, obeying parents, respecting parents, obey your parents, disobeying parents]
  text: >-
    God commands us to honour our father and mother. For children that normally means obedience, and for adults respect, gratitude and care. Jesus was subject to his parents as a boy, yet followed his calling when his family objected. Honouring a parent does not require you to do wrong or to submit to abuse.
  references: [Exodus 20:12, Ephesians 6:1-3, Colossians 3:20, Proverbs 23:22, Luke 2:51]

- id: caregiving
  title: Caregiving
  aliases: [caring for elderly parents, ageing parents, aging parents, carer, caregiver, looking after a sick relative, care home]
  text: >-
    Caring for a dependent relative is, Paul says, a way of repaying love and pleasing God. Jesus arranged for his mother's care as he died, entrusting her to a friend. So the work may rightly be shared, including with professional carers. Your own tiredness matters to God, and accepting respite helps you to continue.
  references: [1 Timothy 5:4, Galatians 6:2, John 19:26-27, Proverbs 23:22, Hebrews 6:10]

- id: grandparents
  title: Grandparents
  aliases: [grandchildren, grandmother, grandfather, grandma, grandpa, generations, next generation]
  text: >-
    The Bible calls grandchildren the crown of old age and gives grandparents a part in handing on faith. Jacob blessed Joseph's boys, Naomi nursed Ruth's baby, and Timothy's faith lived first in his grandmother Lois. Telling what God has done in your own life, and praying for them by name, are gifts that last.
  references: [Proverbs 17:6, 2 Timothy 1:5, Psalm 71:18, Deuteronomy 4:9, Psalm 103:17]

- id: brothers-and-sisters
  title: Brothers and sisters
  aliases: [siblings, brother, sister, sibling rivalry, my brother, my sister]
  text: >-
    Scripture says it is good and pleasant when siblings live in unity, and it shows how often they do not. Genesis runs from Cain's jealousy to Joseph's forgiveness. There are happier cases: Miriam watched over baby Moses, and Andrew brought his brother to Jesus. Old rivalries can be outgrown, though someone has to move first.
  references: [Psalm 133:1, Proverbs 17:17, 1 John 4:21, Genesis 50:19-21, John 1:41-42]

- id: in-laws
  title: In-laws
  aliases: [mother-in-law, father-in-law, daughter-in-law, son-in-law, leave and cleave, interfering relatives]
  text: >-
    Marriage begins a new household, which takes first loyalty while continuing to honour both sets of parents. The Bible shows in-laws at their best in Ruth's devotion to Naomi and Jethro's good advice to Moses. Jacob and Laban needed an agreed boundary. Couples do well to settle their limits together and state them kindly.
  references: [Genesis 2:24, Ruth 1:16-17, Romans 12:18, Exodus 18:24, Genesis 31:52]

- id: blended-families
  title: Blended families
  aliases: [stepfamily, stepchildren, stepparent, stepmother, stepfather, blended family]
  text: >-
    The Bible has no instructions written for stepfamilies, though many of its households were complicated. Joseph raised Jesus, who was not his son by birth, and Mordecai brought up his cousin Esther. Paul's advice to a mixed church suits a mixed home: be patient, forgive and welcome each other. Affection usually needs time to grow.
  references: [Colossians 3:12-14, Ephesians 4:2-3, Romans 15:7, Matthew 1:24-25, Esther 2:7]

- id: single-parents
  title: Single parents
  aliases: [single mother, single mum, single mom, single dad, raising children alone, single father]
  text: >-
    God shows particular care for parents raising children alone. He heard Hagar's boy crying in the desert and opened her eyes to a well. He kept a widow and her son fed through famine. Scripture calls him a father to the fatherless, and expects his people to help, so you may ask them without embarrassment.
  references: [Psalm 68:5, Genesis 21:17-19, Isaiah 40:11, Isaiah 41:10, 1 Kings 17:14-16]

- id: wayward-children
  title: Wayward children
  aliases: [prodigal child, rebellious child, my child left the faith, rebellious teenager, praying for my children, estranged child]
  text: >-
    God knows the grief of a parent whose child has turned away; he speaks of it himself through Hosea. The father in Jesus' parable lets his son go, keeps watching and welcomes him without reproach. A grown child's choices are their own. You can go on praying, apologise where you should and keep the door open.
  references: [Luke 15:20, Jeremiah 31:16-17, Luke 18:1, Hosea 11:1-3, 2 Peter 3:9]

- id: pregnancy
  title: Pregnancy
  aliases: [pregnant, expecting a baby, unborn child, childbirth, labour and birth, the womb, unplanned pregnancy]
  text: >-
    The Bible describes God at work in the womb, knitting a child together and knowing them before birth. Mary, whose pregnancy was unexpected, went to stay with Elizabeth, and the two shared their wonder. Joy and fear often come together in these months. Bring both to God, and accept the care of midwives and friends.
  references: [Psalm 139:13-14, Jeremiah 1:5, Psalm 127:3, Isaiah 40:11, Luke 1:41-42]

- id: infertility
  title: Infertility
  aliases: [can't have children, childless, barren, trying to conceive, childlessness, longing for a baby, barrenness]
  text: >-
    Scripture treats the longing for a child with great tenderness. Hannah wept so hard in prayer that the priest thought she was drunk. Luke says that childless Elizabeth was blameless, so infertility should never be read as punishment. Their stories do not promise every couple a baby. God hears you, and seeking medical help is no lack of faith.
  references: [1 Samuel 1:10-11, Psalm 34:18, Romans 12:12, Luke 1:6-7, Psalm 62:8]

- id: miscarriage
  title: Miscarriage
  aliases: [stillbirth, pregnancy loss, lost my baby, stillborn, baby loss, miscarried]
  text: >-
    A child lost before birth was known to God, and your grief is real grief. Psalm 139 says that he sees us while we are still unformed. Nothing in Scripture tells you to blame yourself. David, after his baby died, spoke of one day going to him, and many parents have held on to those words.
  references: [Psalm 34:18, Psalm 139:15-16, 2 Samuel 12:22-23, Matthew 5:4, Revelation 21:4]

- id: death-of-a-child
  title: Death of a child
  aliases: [losing a child, my child died, my son died, my daughter died, bereaved parents, child loss]
  text: >-
    The Bible offers no quick consolation for the death of a child. Rachel refuses to be comforted, and David cries that he would rather have died himself. Jesus was deeply moved by a mother walking behind her son's body. He welcomes children and promises an end to death. Until then, grieve as long as you need, with others near.
  references: [Psalm 34:18, Matthew 19:14, Revelation 21:4, 2 Samuel 18:33, Luke 7:12-13]

- id: widowhood
  title: Widowhood
  aliases: [widow, widows, widower, my husband died, my wife died, loss of a spouse, widowed]
  text: >-
    God calls himself the defender of widows and commands his people to look after them. Naomi came home feeling empty and was slowly surrounded by love again. Anna, long widowed, was among the first to recognise Jesus. Losing a husband or wife alters every part of the day, and God is patient with how long that takes.
  references: [Psalm 68:5, Psalm 146:9, James 1:27, Psalm 147:3, Luke 2:36-38]

- id: adoption-and-fostering
  title: Adoption and fostering
  aliases: [adoption, adopted, foster care, fostering, orphans, fatherless, adopting a child]
  text: >-
    Caring for children without parents is close to God's heart, and adoption is the Bible's picture of how he makes us his own. Moses and Esther were both raised by someone other than their birth parents. James puts care for orphans at the centre of true religion. Adoption holds loss as well as love, and both can be spoken.
  references: [James 1:27, Psalm 68:5-6, Romans 8:15, Ephesians 1:5, Matthew 18:5]

- id: loving-your-neighbour
  title: Loving your neighbour
  aliases: [neighbours, neighbors, love your neighbor, love thy neighbour, neighbour, being a good neighbour]
  text: >-
    Loving your neighbour as yourself is the command that Jesus placed next to loving God. Asked who counts, he told of a Samaritan helping a wounded stranger, and turned the question into one about being a neighbour. It means doing for the person in your path what you would want done for you.
  references: [Mark 12:30-31, Luke 10:36-37, Romans 13:9-10, Leviticus 19:18, Proverbs 3:28-29]

- id: enemies
  title: Enemies
  aliases: [love your enemies, loving enemies, enemy, people who hate me, praying for enemies, haters]
  text: >-
    Jesus tells us to love our enemies and pray for them, as God sends sun and rain on everyone. He prayed for his own executioners. This love is a matter of seeking their good and need not involve warm feelings or trust. You may protect yourself and ask God for justice while refusing to return the harm.
  references: [Matthew 5:43-45, Luke 6:27-28, Romans 12:20-21, Proverbs 24:17, Luke 23:34]

- id: conflict
  title: Conflict
  aliases: [arguments, arguing, quarrels, disagreement, conflict resolution, fighting, strife, confronting someone]
  text: >-
    Jesus says to take a grievance directly and privately to the person concerned, bringing in others only if that fails. The aim is to win them back. James suggests checking what desires are driving the quarrel. Even Paul and Barnabas once parted over a disagreement. Where there is abuse, you need not confront anyone alone.
  references: [Matthew 18:15-17, Proverbs 15:1, Romans 12:18, James 4:1-2, Proverbs 17:14]

- id: reconciliation
  title: Reconciliation
  aliases: [apologising, apologizing, saying sorry, making amends, apology, restoring a relationship, I hurt someone, rebuilding trust]
  text: >-
    Jesus thought reconciliation urgent enough to interrupt worship for. If you have wronged someone, go, name what you did and repair what you can. God took the first step towards us in Christ. Restoring a relationship takes two people, so the other may need time or may decline, and that choice is theirs.
  references: [Matthew 5:23-24, 2 Corinthians 5:18-19, James 5:16, Luke 17:3-4, Romans 12:18]

- id: difficult-people
  title: Difficult people
  aliases: [toxic people, toxic relationships, narcissist, narcissism, annoying people, rude people, dealing with difficult people]
  text: >-
    The Bible advises patience with difficult people and distance from destructive ones. Answer softly, overlook what is small and refuse to trade insults. Proverbs also says not to keep close company with a hot-tempered person, and Paul warned Timothy about a man who had harmed him. You are responsible for your conduct and cannot control theirs.
  references: [Romans 12:17-18, Proverbs 15:1, Luke 6:27-28, Proverbs 22:24-25, 2 Timothy 2:24-25]

- id: boundaries
  title: Boundaries
  aliases: [saying no, setting boundaries, healthy boundaries, codependency, enabling, walking away]
  text: >-
    The Bible does not use the word in its modern sense, but it shows love with limits. Jesus withdrew from crowds, declined requests and did not entrust himself to everyone. Paul says both to bear one another's burdens and that each must carry their own load. An honest no can be kinder than a resentful yes.
  references: [Proverbs 4:23, Matthew 5:37, Galatians 6:4-5, Luke 5:15-16, Proverbs 25:17]

- id: abuse
  title: Abuse
  aliases: [domestic violence, domestic abuse, abusive relationship, abusive husband, my partner hits me, emotional abuse, child abuse, abused, coercive control]
  text: >-
    God hates violence and sides with those who suffer it. Abuse is never your fault, and no verse about submission or forgiveness obliges you to stay in danger. David fled from Saul, and Paul escaped from those who meant him harm. Please contact a domestic abuse or child protection service, or your emergency number if you are at risk now.
  references: [Psalm 9:9, Psalm 11:5, Psalm 34:18, Psalm 72:12-14, Psalm 10:17-18]

- id: sexual-assault
  title: Sexual assault
  aliases: [rape, sexual abuse, raped, molested, sexual harassment, I was assaulted]
  text: >-
    Sexual assault is a grave wrong, and the guilt belongs entirely to the attacker. The Bible records Tamar's protest and her desolation, and exposes the family that hushed it up. You are not stained in God's sight. A sexual assault support service or doctor can help, however long ago it happened, and you have every right to report it.
  references: [Psalm 34:18, Psalm 147:3, Psalm 10:17-18, Psalm 9:9, 2 Samuel 13:12]

- id: bullying
  title: Bullying
  aliases: [bullied, bully, bullies, being mocked, cyberbullying, teased, insults, name-calling]
  text: >-
    God stands with the person who is picked on, and he tells others to speak up for them. Many psalms were prayed by someone surrounded by mockers, and Jesus was jeered at too. What bullies say is no measure of you. Tell a parent, teacher or manager; refusing revenge does not mean keeping silent.
  references: [Hebrews 13:6, Psalm 27:1, Romans 12:19-21, Proverbs 31:8-9, Psalm 82:3-4]

- id: false-accusation
  title: False accusation
  aliases: [falsely accused, lied about, slandered, treated unfairly, wrongly blamed, vindication, unfair treatment]
  text: >-
    God knows the truth when others believe a lie about you. Joseph went to prison on a false charge, and Jesus was condemned by false witnesses. He entrusted himself to the one who judges justly. Paul calmly stated the facts and used his legal rights, so you may defend yourself while leaving the final verdict to God.
  references: [Psalm 37:5-6, 1 Peter 3:16, 1 Peter 2:23, Matthew 5:11-12, Isaiah 54:17]

- id: men
  title: Men
  aliases: [manhood, masculinity, being a man, godly man, man of God, biblical manhood]
  text: >-
    The Bible's measure of a man is likeness to Jesus, who was courageous, tender and ready to serve. He confronted the powerful, welcomed children and wept in public. Paul tells Timothy to pursue faith, love, patience and gentleness. Scripture's men include warriors, poets and craftsmen, so there is no single temperament to copy.
  references: [1 Corinthians 16:13-14, Micah 6:8, 1 Timothy 6:11, Titus 2:2, Mark 10:43-45]

- id: women
  title: Women
  aliases: [womanhood, woman, godly woman, woman of God, femininity, strong women, feminism, sexism]
  text: >-
    Women are made in God's image equally with men and are full heirs of his promises. Deborah judged Israel, Huldah prophesied and Priscilla taught Apollos. Jesus welcomed women as disciples and made them the first witnesses of his resurrection. The Bible also records much mistreatment of women, which it traces to a world gone wrong.
  references: [Genesis 1:27, Proverbs 31:30, Galatians 3:28, Proverbs 31:25-26, Luke 8:1-3]

- id: youth
  title: Youth
  aliases: [young people, teenagers, teens, being young, young adults, growing up, adolescence]
  text: >-
    God takes young people seriously and often calls them early. Samuel was a boy, Jeremiah protested that he was too young, and Timothy was told to let no one look down on his age. Ecclesiastes encourages the young to enjoy life and remember their Creator. You have something to give now, before any qualification.
  references: [1 Timothy 4:12, Ecclesiastes 12:1, Jeremiah 1:6-8, Psalm 119:9, Psalm 71:5]
