- id: pride
  title: Pride
  aliases: [proud, arrogance, arrogant, ego, conceit, haughty, boasting, bragging, showing off]
  text: >-
    Pride is setting yourself above others and beyond the need for God, and Scripture says it leads to a fall. Jesus told of a religious man whose prayer was a list of his own merits. Pleasure in good work or in someone you love is a different thing. Paul's cure is to ask what we have that we were not given.
  references: [Proverbs 16:18, James 4:6, Proverbs 11:2, Jeremiah 9:23-24, Luke 18:13-14, 1 Corinthians 4:7]

- id: greed
  title: Greed
  aliases: [greedy, love of money, materialism, avarice, possessions, consumerism, hoarding, always wanting more]
  text: >-
    Jesus warns against every kind of greed, because life does not consist of possessions. He told of a farmer who built bigger barns and died that night. Paul calls greed idolatry, since it trusts things to do what only God can. People at any income can suffer from it, and giving is the usual remedy.
  references: [Luke 12:15, 1 Timothy 6:9-10, Hebrews 13:5, Ecclesiastes 5:10, Matthew 6:24]

- id: lust
  title: Lust
  aliases: [lustful thoughts, lusting, sexual temptation, sexual thoughts, wandering eyes, fantasies]
  text: >-
    Lust is desire that treats another person as a thing to use, and Jesus locates it in the heart. Noticing beauty or feeling attraction is part of being human; the warning concerns the look we choose to prolong. Paul's advice is to run from it and pursue better things in good company. Forgiveness is there when you fall.
  references: [Matthew 5:27-28, 2 Timothy 2:22, Job 31:1, Galatians 5:16, 1 Thessalonians 4:3-5]

- id: temptation
  title: Temptation
  aliases: [tempted, resisting temptation, resist, giving in, overcoming temptation, urges, temptations]
  text: >-
    Temptation comes to everyone, and God promises a way through it. Being tempted is not itself sin, for Jesus was tempted in every way as we are. He answered with Scripture and taught us to pray beforehand. The way out is often ordinary, such as leaving the room or ringing a friend.
  references: [1 Corinthians 10:13, Matthew 26:41, Hebrews 4:15-16, James 1:13-15, James 4:7]

- id: lying
  title: Lying
  aliases: [lies, lie, liar, deceit, dishonesty, deception, white lies, false witness]
  text: >-
    God forbids lying, because he is true and lies destroy trust. The ninth commandment protects a neighbour from false testimony, and Paul tells Christians to put falsehood off like old clothes. Believers have long debated rare cases, such as Rahab lying to save lives. Most of our lies protect only ourselves, and are best confessed early.
  references: [Proverbs 12:22, Colossians 3:9-10, Exodus 20:16, Ephesians 4:25, Proverbs 19:9]

- id: gossip
  title: Gossip
  aliases: [gossiping, slander, rumours, rumors, talking behind someone's back, backbiting, keeping secrets, talebearer]
  text: >-
    Scripture warns that gossip betrays confidences and separates close friends. Proverbs admits that it tastes delicious, and observes that a quarrel dies without it like a fire without wood. Ask whether you would say the same with the person present. Reporting abuse or danger to someone who can help is never gossip.
  references: [Proverbs 16:28, Proverbs 11:13, Ephesians 4:29, Proverbs 26:20, James 4:11]

- id: words-and-speech
  title: Words and speech
  aliases: [the tongue, words, speech, power of words, taming the tongue, hurtful words, communication, watching my mouth, sarcasm]
  text: >-
    Words can wound or heal, and the Bible asks us to use them to build people up. James compares the tongue to a spark that sets a forest alight. Jesus says that speech reveals what fills the heart. The psalmist's response is to ask God to post a guard at his mouth.
  references: [Ephesians 4:29, Proverbs 18:21, James 3:5-6, Psalm 19:14, Proverbs 12:18, Psalm 141:3]

- id: swearing
  title: Swearing
  aliases: [cursing, cussing, profanity, bad language, foul language, swear words, crude jokes]
  text: >-
    The Bible gives no list of banned words, but it tells Christians to drop filthy and abusive talk. Paul's test is whether speech does the hearer good. James finds it absurd that one mouth should bless God and curse people made in his likeness. Polite words can fail that test as badly as coarse ones.
  references: [Ephesians 4:29, Colossians 3:8, James 3:9-10, Ephesians 5:4, Matthew 15:11]

- id: misusing-gods-name
  title: Misusing God's name
  aliases: [using God's name as a swear word, taking the Lord's name in vain, God's name in vain, saying oh my God, saying OMG, irreverence]
  text: >-
    The commandment against taking God's name in vain forbids using it emptily or falsely. That covers careless exclamations, and more seriously false oaths and claims of his backing for our own schemes. Jesus teaches us to pray that the name be honoured. Paul had been a blasphemer and received mercy, so this too can be forgiven.
  references: [Exodus 20:7, Leviticus 19:12, Matthew 6:9, Psalm 29:2, 1 Timothy 1:13]

- id: stealing
  title: Stealing
  aliases: [theft, steal, thief, shoplifting, robbery, piracy, restitution]
  text: >-
    The Bible forbids stealing and asks those who have stolen to make it good. It counts withheld wages and rigged scales as theft too. Zacchaeus repaid four times over after meeting Jesus. Paul wants the former thief to work so as to have something to share, a complete change in what his hands are for.
  references: [Exodus 20:15, Ephesians 4:28, Leviticus 19:11, Luke 19:8, Romans 13:9]

- id: cheating-and-fraud
  title: Cheating and fraud
  aliases: [fraud, cheating in exams, cheating on a test, plagiarism, scams, cutting corners, dishonest gain]
  text: >-
    God hates dishonest gain, which Scripture often pictures as a merchant's false weights. The same principle reaches exam answers, expense claims and misleading sales. Proverbs says that bread won by deceit tastes sweet and then turns to gravel. If you have cheated, owning up and repaying is the way back to an easy conscience.
  references: [Proverbs 11:1, Luke 16:10, Proverbs 20:17, Leviticus 19:35-36, Proverbs 10:9]

- id: laziness
  title: Laziness
  aliases: [lazy, sloth, idleness, sluggard, slothful, idle]
  text: >-
    Proverbs warns, often with humour, that laziness slowly ruins a life. Its sluggard turns on his bed like a door on its hinges and claims there is a lion outside. Paul corrects those who are unwilling to work. Being unable is another matter: illness, depression and exhaustion call for care, and rest is commanded.
  references: [Proverbs 6:6-8, Proverbs 13:4, 2 Thessalonians 3:10-12, Proverbs 24:33-34, Proverbs 26:13-14]

- id: procrastination
  title: Procrastination
  aliases: [procrastinating, putting things off, procrastinate, delaying, can't get started, deadlines]
  text: >-
    Scripture urges us to do today the good that is in our power, since tomorrow is not promised. Ecclesiastes notes that a farmer who waits for perfect weather never sows. Delay often grows from fear more than from idleness. Tell God what you are avoiding, and then begin with the smallest piece of it.
  references: [Ecclesiastes 11:4, Proverbs 27:1, Ephesians 5:15-16, Proverbs 3:27-28, James 4:17]

- id: gluttony
  title: Gluttony
  aliases: [overeating, glutton, overindulgence, eating too much, comfort eating, excess]
  text: >-
    Gluttony is letting appetite rule, and Proverbs warns against it alongside drunkenness. The Bible also loves a feast, and never judges anyone by body size. Paul's principle is to enjoy what is lawful without being mastered by it. If eating feels out of control or bound up with distress, it is worth talking to a doctor.
  references: [Proverbs 23:20-21, 1 Corinthians 6:12, 1 Corinthians 10:31, Proverbs 25:16, Philippians 3:19]

- id: selfishness
  title: Selfishness
  aliases: [selfish, self-centred, self-centered, selfish ambition, self-seeking, entitlement]
  text: >-
    The Bible calls us out of selfishness by pointing to Jesus, who did not please himself. Paul asks each person to look to the interests of others as well as their own. James traces disorder and quarrels to self-seeking. Having needs is no sin; the trouble starts when ours are the only ones we can see.
  references: [Philippians 2:3-4, 1 Corinthians 10:24, James 3:16, Romans 15:1-3, 1 John 3:17]

- id: hatred
  title: Hatred
  aliases: [hate, hating someone, hateful, I hate them, malice, contempt]
  text: >-
    Scripture says that hating another person cannot be squared with loving God. John goes so far as to call it murder in seed form. We are told to hate evil itself while seeking the good of those who do it. If you feel hatred, the psalms show that it can be spoken to God and left with him.
  references: [1 John 4:20, Proverbs 10:12, 1 John 3:15, Leviticus 19:17-18, Romans 12:9]

- id: revenge
  title: Revenge
  aliases: [vengeance, getting even, retaliation, payback, getting back at someone, avenge]
  text: >-
    God tells us to leave revenge to him and to overcome evil with good. That rests on his promise to judge justly, so the wrong is not being waved away. David twice refused the chance to kill Saul. Seeking protection or justice through the proper authorities is different from private retaliation, and remains open to you.
  references: [Romans 12:19-21, 1 Peter 3:9, Matthew 5:38-39, Proverbs 20:22, Leviticus 19:18]

- id: judging-others
  title: Judging others
  aliases: [judging, judgmental, judgemental, judge not, criticising others, fault-finding, looking down on people]
  text: >-
    Jesus forbids the kind of judging that condemns others while excusing ourselves. He pictures someone with a plank in his eye offering to remove a speck. We still need to tell right from wrong, and may help a friend once we have faced our own faults. The final verdict on anyone belongs to God.
  references: [Matthew 7:1-3, Luke 6:37, Romans 14:10, John 7:24, James 4:11-12]

- id: hypocrisy
  title: Hypocrisy
  aliases: [hypocrite, hypocrites, two-faced, pretending, fake Christians, double standards, self-righteousness]
  text: >-
    Hypocrisy is performing a goodness you have no wish to practise, and Jesus kept his sharpest words for it. He compared it to a cup washed only on the outside. Falling short of your beliefs and admitting it is something else, the common experience of every Christian. The remedy is to stop pretending before God.
  references: [Matthew 23:27-28, Matthew 7:5, Matthew 15:7-8, Matthew 6:1, James 1:26]

- id: idolatry
  title: Idolatry
  aliases: [idols, idol, false gods, idol worship, other gods, graven images]
  text: >-
    Idolatry is giving anything the trust and devotion that belong to God. In ancient Israel it usually meant carved images, which the prophets mocked for being unable to speak or save. Paul applies the word to greed too. Good things such as work, family or country can become idols when we cannot imagine life without them.
  references: [Exodus 20:3-5, 1 John 5:21, 1 Corinthians 10:14, Colossians 3:5, Psalm 115:4-6]

- id: complaining
  title: Complaining
  aliases: [grumbling, murmuring, complain, moaning, negativity, whining, ingratitude]
  text: >-
    Paul tells Christians to do everything without grumbling, recalling Israel's discontent in the wilderness. Yet the psalms pour out complaints, and a complaint about neglected widows led the early church to reform. The difference lies largely in direction. Take the trouble to God or to someone who can mend it, and keep room for thanks.
  references: [Philippians 2:14-15, 1 Thessalonians 5:18, James 5:9, 1 Peter 4:9, Psalm 142:1-2]

- id: addiction
  title: Addiction
  aliases: [addicted, addict, recovery, relapse, sobriety, compulsion, breaking addiction, bondage]
  text: >-
    The Bible does not use the word addiction, but it knows what it is to be mastered by something and offers freedom in Christ. Paul describes doing the very thing he hates. Recovery usually needs honesty, other people and often treatment. A relapse does not end God's patience. Ask a doctor before stopping alcohol or drugs suddenly.
  references: [1 Corinthians 10:13, 1 Corinthians 6:12, John 8:34-36, Romans 7:24-25, James 5:16]

- id: alcohol
  title: Alcohol
  aliases: [drinking, drunkenness, drunk, wine, beer, getting drunk, alcoholism, is drinking a sin, can Christians drink]
  text: >-
    The Bible condemns drunkenness while treating wine itself as a gift that needs care. Jesus made wine at a wedding, and Proverbs vividly describes the misery of too much. Some Christians drink moderately; others abstain for their own sake or a neighbour's. If drink has a hold on you, seek medical help, as stopping abruptly can be dangerous.
  references: [Ephesians 5:18, Proverbs 20:1, Romans 14:21, Psalm 104:14-15, Proverbs 23:29-31]

- id: drugs
  title: Drugs
  aliases: [marijuana, weed, cannabis, getting high, drug use, substance abuse, psychedelics, narcotics]
  text: >-
    The Bible does not name recreational drugs, but its teaching on drunkenness and a clear mind applies to them. Christians are to honour God with their bodies, respect the law and be mastered by nothing. Medicine taken under a doctor's care is a different matter. If you are dependent, you deserve treatment and support without shame.
  references: [1 Corinthians 6:19-20, 1 Peter 5:8, Ephesians 5:18, 1 Corinthians 6:12, Titus 2:11-12]

- id: smoking
  title: Smoking
  aliases: [cigarettes, vaping, tobacco, nicotine, is smoking a sin, quitting smoking]
  text: >-
    Smoking is never mentioned in the Bible, whose writers did not know tobacco. Christians who advise against it point to care for the body, the effect on others and Paul's refusal to be mastered by anything. It does not put anyone outside God's love. Quitting often takes several attempts, and a doctor or pharmacist can help.
  references: [1 Corinthians 6:12, 1 Corinthians 6:19-20, 1 Corinthians 10:31, Romans 12:1, 2 Corinthians 7:1]

- id: gambling
  title: Gambling
  aliases: [betting, lottery, casino, sports betting, poker, is gambling a sin, gamble]
  text: >-
    The Bible has no direct command about gambling, though it warns against the love of money and the wish to get rich quickly. Some churches oppose it altogether; others permit small stakes as entertainment. All object when it takes what a family needs or preys on the poor. If you are chasing losses, tell someone and seek specialist help.
  references: [1 Timothy 6:9-10, Proverbs 13:11, Hebrews 13:5, Proverbs 28:20, Luke 12:15]

- id: pornography
  title: Pornography
  aliases: [porn, watching porn, porn addiction, explicit images, sexting, quitting porn]
  text: >-
    The Bible does not name pornography, but Jesus' teaching on lustful looking speaks directly to it. It turns people made in God's image into things to consume, and often exploits them. Many Christians struggle here, and secrecy makes it harder. Forgiveness is real. A trusted friend, practical limits on devices and counselling can all help you change.
  references: [Matthew 5:28, 1 Corinthians 6:18-20, Job 31:1, Psalm 101:3, 1 John 1:9]

- id: masturbation
  title: Masturbation
  aliases: [masturbating, masturbate, is masturbation a sin, self-pleasure, solo sex, onanism]
  text: >-
    The Bible never directly mentions masturbation; Onan's sin was refusing his duty to his dead brother's widow. Catholic and Orthodox teaching, and many Protestants, regard it as a misuse of sexuality. Other Christians think it depends on whether lust, pornography or compulsion is involved. All can bring the matter to God without despair or self-hatred.
  references: [1 Thessalonians 4:3-5, Matthew 5:28, 1 Corinthians 6:12, Hebrews 4:15-16, Romans 8:1]

- id: adultery
  title: Adultery
  aliases: [affair, infidelity, unfaithful spouse, cheating, my husband cheated, my wife cheated, cheated on, unfaithfulness]
  text: >-
    The Bible forbids adultery because it breaks a covenant and wounds deeply. If you have been betrayed, the blame belongs to the one who chose it, and you may take time and counsel over what comes next. If you have been unfaithful, end it and tell the truth. David found mercy, though the consequences were real.
  references: [Exodus 20:14, Hebrews 13:4, Matthew 5:27-28, Proverbs 6:32, John 8:10-11, Psalm 51:1-2]

- id: sex-before-marriage
  title: Sex before marriage
  aliases: [premarital sex, fornication, sexual immorality, sleeping together, living together, cohabitation, virginity, abstinence, hookups]
  text: >-
    Historic Christian teaching reserves sex for marriage, understanding it to join two people as one flesh. Paul's reason is that the body matters and belongs to the Lord. The Bible does not discuss modern cohabitation, but most churches apply the same principle. A sexual past makes nobody worth less, and Paul's own readers had been washed and welcomed.
  references: [1 Corinthians 6:18-20, 1 Thessalonians 4:3-5, Hebrews 13:4, 1 Corinthians 7:8-9, 1 Corinthians 6:11]

- id: habitual-sin
  title: Habitual sin
  aliases: [I keep sinning, bad habits, habits, same sin, struggling with sin, overcoming sin, besetting sin, repeated sin]
  text: >-
    Christians do go on struggling with sin, and God goes on forgiving those who come to him. Paul describes the conflict between what he wants and what he does, then announces that there is no condemnation in Christ. Change is usually gradual. Confess quickly, learn what sets the habit off and let someone else know.
  references: [Romans 7:18-20, 1 John 1:9, Galatians 5:16-17, Romans 6:12-14, 1 John 2:1-2]

- id: backsliding
  title: Backsliding
  aliases: [falling away, drifting from God, coming back to God, returning to God, wandered from faith, rededication, apostasy, backslider]
  text: >-
    God invites those who have drifted to come home, and receives them gladly. In Jesus' story the father runs to his son before the apology is finished. Hosea even supplies words for the return. Scripture's warnings about falling away are serious, and their aim is to bring us back. You can start with one honest prayer.
  references: [Luke 15:20, Joel 2:12-13, Jeremiah 3:22, Hosea 14:1-2, Revelation 2:4-5]

- id: stubbornness
  title: Stubbornness
  aliases: [stubborn, rebellion, rebellious, disobedience, stiff-necked, running from God, defiance]
  text: >-
    Scripture warns that refusing to listen hardens a person over time. It calls Israel stiff-necked, like an ox that will not be turned, and tells how Jonah sailed the opposite way from his calling. God pursued both with remarkable patience. The appeal is always to respond today, while you can hear his voice.
  references: [Hebrews 3:15, Psalm 32:8-9, Proverbs 29:1, 1 Samuel 15:23, Nehemiah 9:17]

- id: foolishness
  title: Foolishness
  aliases: [fools, fool, folly, foolish, recklessness, stupidity]
  text: >-
    A fool in the Bible is someone who will not be taught, however clever they may be. Proverbs describes a person sure of his own way, quick to quarrel and apt to repeat mistakes. Jesus gives the name to a builder who hears his words and does nothing. Anyone willing to listen has already begun to leave folly behind.
  references: [Proverbs 12:15, Proverbs 1:7, Proverbs 18:2, Matthew 7:26-27, Proverbs 26:4-5]

- id: favouritism
  title: Favouritism
  aliases: [favoritism, partiality, playing favourites, bias, snobbery, respect of persons]
  text: >-
    God shows no favouritism, and he forbids it among his people. James describes a church giving the best seat to a rich visitor while a poor one stands, and calls it sin. Genesis shows the damage at home, where Jacob's preference for Joseph poisoned a family. Judges were to favour neither rich nor poor.
  references: [James 2:1, James 2:8-9, Romans 2:11, Acts 10:34-35, Leviticus 19:15]

- id: worldliness
  title: Worldliness
  aliases: [the world, worldly, loving the world, conforming, in the world but not of it, secular culture]
  text: >-
    Worldliness means taking our values from a society that leaves God out. John sums it up as craving and showing off. It differs from enjoying creation or loving people, since God does both. Jesus prayed that his followers would stay in the world and be kept from evil, and Paul looks for a renewed mind.
  references: [Romans 12:2, 1 John 2:15-17, John 17:15-16, James 4:4, Colossians 3:2]

- id: murder
  title: Murder
  aliases: [killing, thou shalt not kill, homicide, taking a life, manslaughter, bloodshed]
  text: >-
    Murder is forbidden because every human being bears God's image. The law of Moses distinguished it from accidental killing, and Jesus traced it back to anger and contempt. God says that Abel's blood cried to him from the ground, so victims are never forgotten. Even so, Moses and David show that a killer can find mercy.
  references: [Exodus 20:13, Genesis 9:6, Matthew 5:21-22, 1 John 3:15, Genesis 4:9-10]

- id: the-occult
  title: The occult
  aliases: [witchcraft, magic, sorcery, tarot, psychics, mediums, ouija, fortune telling, spells, wicca, divination]
  text: >-
    The Bible forbids sorcery, fortune-telling and consulting the dead. These seek knowledge or control apart from God, who invites us to ask him directly. New believers in Ephesus burned their books of magic. If you have been involved, you can turn from it without dread, because Christ is greater than any spiritual power.
  references: [Deuteronomy 18:10-12, Leviticus 19:31, Isaiah 8:19, Acts 19:18-20, Colossians 1:13]

- id: astrology
  title: Astrology
  aliases: [horoscopes, zodiac, star signs, horoscope, birth chart, zodiac signs]
  text: >-
    Scripture treats the stars as God's creatures, with no power over your life, and warns against seeking guidance from them. Isaiah mocks Babylon's stargazers, who could not save even themselves. God did once lead eastern sages by a star, and where he led them was to Jesus. Studying and admiring the sky is warmly encouraged.
  references: [Isaiah 47:13-14, Jeremiah 10:2, Deuteronomy 4:19, Daniel 2:27-28, Psalm 19:1]

- id: luck-and-superstition
  title: Luck and superstition
  aliases: [luck, superstition, coincidence, fate, lucky charms, crystals, angel numbers, numerology, omens]
  text: >-
    The Bible sees life as held in God's hands, so charms, omens and lucky numbers have no claim on us. Ecclesiastes admits that events often look like chance from where we stand. Proverbs says that even the fall of a lot is known to the Lord. You can pray about what you fear and leave the rituals aside.
  references: [Proverbs 16:33, Matthew 10:29-31, Colossians 2:8, Ecclesiastes 9:11, Psalm 31:15]

- id: flattery-and-manipulation
  title: Flattery and manipulation
  aliases: [flattery, manipulation, manipulative, gaslighting, smooth talk, being used]
  text: >-
    Scripture condemns using words to steer people for your own ends. Proverbs says a flatterer spreads a net for his neighbour's feet, and a psalm describes speech smoother than butter that hides war. Paul refused such methods even in preaching. If someone keeps making you doubt your own judgement, check your experience with a person you trust.
  references: [Proverbs 29:5, Psalm 55:21, Romans 16:17-18, 2 Corinthians 4:2, Proverbs 26:24-26]

- id: legalism
  title: Legalism
  aliases: [legalistic, earning God's love, rule-keeping, works righteousness, man-made rules, religious rules]
  text: >-
    Legalism is relying on rule-keeping to win God's acceptance, or binding others with rules he never gave. Paul opposed it fiercely in Galatians, since it makes the cross unnecessary. Jesus criticised leaders who loaded people with burdens. Glad obedience is a different thing, and grows best in someone who knows they are already accepted.
  references: [Galatians 2:16, Galatians 5:1, Ephesians 2:8-9, Colossians 2:20-22, Matthew 23:23]

- id: consequences
  title: Consequences
  aliases: [reaping what you sow, sowing and reaping, you reap what you sow, consequences of sin, what goes around, cause and effect]
  text: >-
    The Bible teaches that our actions bear fruit, as surely as seed produces its own kind of crop. Forgiveness restores us to God, though some earthly results may remain to be faced with his help. The rule cannot be run backwards to blame every sufferer. And God, in mercy, gives far better than we have sown.
  references: [Galatians 6:7-9, Romans 6:23, Hosea 10:12, Proverbs 22:8, Psalm 103:10]
