- id: love
  title: Love
  aliases: [loving, loving others, love one another, true love, what love is, showing love, loving people]
  text: >-
    Love is seeking another's good at cost to yourself, as God has done for us in Jesus. Paul describes it by what it does: it waits, acts kindly and keeps going. He wrote those words to a quarrelling church. Jesus made love the mark of his disciples, and John says ours is always a response to being loved first.
  references: [1 Corinthians 13:4-6, John 13:34-35, 1 John 4:7-8, John 15:13, 1 Corinthians 13:13, Colossians 3:14]

- id: faith
  title: Faith
  aliases: [belief, believing, believe, having faith, walk by faith, faith in God, living by faith]
  text: >-
    Faith is trusting God enough to rely on what he has said. Abraham showed it by setting out without knowing the destination. It is how we receive salvation, and it shows itself in action. Jesus said that faith as small as a mustard seed counts, since what matters most is the one in whom it is placed.
  references: [Hebrews 11:1, Hebrews 11:6, 2 Corinthians 5:7, Romans 10:17, Ephesians 2:8-9, Matthew 17:20]

- id: trusting-god
  title: Trusting God
  aliases: [trust, trust in the Lord, relying on God, depending on God, trusting, leaning on God]
  text: >-
    To trust God is to rest your weight on his character when you cannot see the outcome. Proverbs contrasts it with leaning only on your own understanding. Jeremiah pictures a tree by a stream, which still meets drought but has deep roots. Trust tends to grow as we remember what he has already done.
  references: [Proverbs 3:5-6, Jeremiah 17:7-8, Psalm 56:3-4, Isaiah 26:3-4, Psalm 37:5]

- id: forgiving-others
  title: Forgiving others
  aliases: [forgiveness, forgive, forgiving, how to forgive, can't forgive, forgiving someone who hurt me, seventy times seven]
  text: >-
    Christians forgive because God has forgiven them. It means giving up revenge and handing the debt to him, often again and again. The wrong is still wrong. You can forgive someone while keeping a safe distance or reporting a crime, and restoring the relationship depends on their repentance as well as your willingness.
  references: [Ephesians 4:32, Colossians 3:13, Matthew 6:14-15, Matthew 18:21-22, Luke 17:3-4]

- id: patience
  title: Patience
  aliases: [patient, impatient, impatience, being patient, forbearance, bearing with others]
  text: >-
    Patience is the willingness to bear with people and delays, and it grows as a fruit of the Spirit. Paul puts it first in his description of love. James points to a farmer who cannot hurry the rain. It comes more readily when we remember how slow to anger God has been with us.
  references: [Romans 12:12, Ephesians 4:2, James 5:7-8, Galatians 5:22-23, Psalm 37:7]

- id: kindness
  title: Kindness
  aliases: [kind, being kind, be kind, acts of kindness, being nice, treating others well]
  text: >-
    God's people are told to be kind because he is kind, even to the ungrateful. In Scripture kindness is practical. Boaz left grain for Ruth, David gave Mephibosheth a seat at his table, and islanders lit a fire for the shipwrecked Paul. It usually starts with noticing what would make someone's day easier.
  references: [Ephesians 4:32, Colossians 3:12, Luke 6:35, Proverbs 31:26, Proverbs 11:17]

- id: humility
  title: Humility
  aliases: [humble, being humble, humbleness, lowliness, humble yourself, putting others first]
  text: >-
    Humility is seeing yourself truthfully before God and giving your attention to others. Jesus is the pattern: equal with God, he took a servant's place. It does not require you to deny your gifts or accept mistreatment. Humble people can learn, apologise and enjoy someone else's success, and God promises them grace.
  references: [Philippians 2:3-4, James 4:10, 1 Peter 5:5-6, Micah 6:8, Luke 14:11]

- id: gratitude
  title: Gratitude
  aliases: [thankfulness, thankful, grateful, giving thanks, thanksgiving, thanking God, counting blessings, appreciation]
  text: >-
    Scripture calls us to thank God in every circumstance, since every good gift comes from him. That is different from calling every circumstance good. The psalms practise gratitude by listing particular things he has done. Of ten men whom Jesus healed, one came back to say thank you, and Jesus noticed the difference.
  references: [1 Thessalonians 5:16-18, Psalm 107:1, Psalm 100:4-5, Colossians 3:15-17, James 1:17]

- id: contentment
  title: Contentment
  aliases: [content, being content, satisfied, satisfaction, discontent, having enough, dissatisfied]
  text: >-
    Contentment is being at rest with what you have because God is with you. Paul says he had to learn it, through times of both plenty and hunger. It leaves room for working to improve your situation or to end an injustice. What it gives up is the belief that the next purchase will finally be enough.
  references: [Philippians 4:11-13, 1 Timothy 6:6-8, Hebrews 13:5, Proverbs 30:8-9, Psalm 23:1]

- id: self-control
  title: Self-control
  aliases: [self-discipline, willpower, discipline, temperance, restraint, impulse control, moderation]
  text: >-
    Self-control is the ability to govern your desires, and it is both a fruit of the Spirit and a thing to practise. Proverbs compares a person without it to a city with broken walls. Paul borrows the picture of an athlete in training. Small habits and honest friends usually help more than grand resolutions.
  references: [Galatians 5:22-23, Proverbs 25:28, 1 Corinthians 9:25-27, Titus 2:11-12, 2 Peter 1:5-7]

- id: gentleness
  title: Gentleness
  aliases: [gentle, meekness, meek, tenderness, being gentle, softness]
  text: >-
    Gentleness is strength used with care for the other person. Jesus described himself as meek and lowly in heart, and he was quite able to confront the powerful. The New Testament asks for it especially when we correct someone or explain our faith, the very moments when being right can make us harsh.
  references: [Philippians 4:5, Matthew 11:29, Proverbs 15:1, Matthew 5:5, Galatians 6:1]

- id: compassion
  title: Compassion
  aliases: [empathy, compassionate, caring, pity, caring for others, showing mercy, merciful]
  text: >-
    Compassion is feeling another person's trouble and moving to help. The Gospels often say that Jesus was moved by it just before he fed, healed or taught. The Samaritan in his story saw the same injured man as the other travellers, and crossed the road. Sometimes the help needed is simply to weep with someone.
  references: [Colossians 3:12, Matthew 9:36, 1 Peter 3:8, Luke 10:33-34, Romans 12:15, Matthew 5:7]

- id: honesty
  title: Honesty
  aliases: [honest, telling the truth, truthfulness, truthful, being honest, sincerity]
  text: >-
    God delights in people who tell the truth and deal fairly. Paul's reason is that we belong to one another, and a shared life cannot run on deceit. Honesty covers our words, our accounts and what we admit about ourselves. It is to be joined with love, so it gives no excuse for cruelty.
  references: [Proverbs 12:22, Ephesians 4:25, Colossians 3:9, Ephesians 4:15, 2 Corinthians 8:21]

- id: integrity
  title: Integrity
  aliases: [character, upright, doing the right thing, good character, morals, ethics, uprightness]
  text: >-
    Integrity means being the same trustworthy person whether or not anyone is watching. Daniel's rivals searched his work for corruption and could find none. Psalm 15 praises someone who keeps a promise even when it hurts. Jesus said that faithfulness in small matters is how a person comes to be faithful in large ones.
  references: [Proverbs 10:9, Proverbs 11:3, Luke 16:10, Psalm 15:1-2, Daniel 6:4]

- id: wisdom
  title: Wisdom
  aliases: [wise, being wise, understanding, insight, asking for wisdom, prudence, common sense]
  text: >-
    Wisdom is skill in living well, and it begins with reverence for God. James says that anyone who lacks it may ask and will be given it generously. Proverbs finds it in listening, accepting correction and watching how life works. You can recognise the real thing because it is peaceable, merciful and open to reason.
  references: [James 1:5, Proverbs 9:10, Proverbs 2:6, James 3:17, Proverbs 4:7]

- id: discernment
  title: Discernment
  aliases: [discerning, testing the spirits, right and wrong, good judgement, being deceived, telling truth from error]
  text: >-
    Discernment is the ability to tell what is true and good from what only looks so. Solomon asked for it above riches. The New Testament tells us to test claims, including religious ones, by what they say about Jesus and the fruit they bear. It sharpens with practice and a growing knowledge of Scripture.
  references: [1 John 4:1, Philippians 1:9-10, Hebrews 5:14, 1 Thessalonians 5:21, 1 Kings 3:9]

- id: perseverance
  title: Perseverance
  aliases: [endurance, persistence, not giving up, never give up, keep going, I want to give up, steadfastness, determination, quitting]
  text: >-
    Perseverance is continuing to trust and do good when it is hard. Hebrews pictures a long race, run with our eyes on Jesus and earlier believers all around. Endurance is formed in the very troubles we would rather avoid. Resting or changing course can be part of it, and God himself keeps hold of the runner.
  references: [Galatians 6:9, James 1:12, Hebrews 12:1-2, Romans 5:3-4, 2 Timothy 4:7]

- id: obedience
  title: Obedience
  aliases: [obey, obeying God, obedient, keeping God's commands, doers of the word, following God's rules]
  text: >-
    Obedience is the way love for God takes shape in action. Jesus linked the two directly. God rescued Israel before he gave the commandments, and the order still holds: we obey because we are already loved. James warns that hearing without doing is like glancing in a mirror and forgetting your own face.
  references: [John 14:15, James 1:22, 1 Samuel 15:22, 1 John 5:3, Luke 11:28]

- id: generosity
  title: Generosity
  aliases: [giving, generous, cheerful giver, sharing, charity, donating, giving to others]
  text: >-
    God loves a cheerful giver, and our giving echoes his own. Paul asks people to decide freely, according to what they have. Jesus valued a widow's two small coins above the large gifts of the rich, and told us to give without display. Time, attention and a place at the table count as well as money.
  references: [2 Corinthians 9:6-8, Acts 20:35, Luke 6:38, Proverbs 11:24-25, Matthew 6:3-4]

- id: hospitality
  title: Hospitality
  aliases: [welcoming, guests, hosting, welcoming strangers, opening my home, hospitable]
  text: >-
    Hospitality is making room for others, especially strangers and people who cannot repay you. Abraham hurried to feed three travellers and found that he was receiving the Lord. The first churches met in homes. Peter asks that it be done without grumbling, and nothing in Scripture requires an impressive house or meal.
  references: [Hebrews 13:2, 1 Peter 4:9, Romans 12:13, Luke 14:12-14, Matthew 25:35]

- id: serving-others
  title: Serving others
  aliases: [service, serving, servant, helping others, volunteering, servanthood, helping people]
  text: >-
    Jesus said that greatness lies in serving, and that he came to serve. He showed what he meant by washing his disciples' feet. Every believer has some gift to use for others, and help given to the least important person is received by Christ as done to him. Servants also need rest and may accept help.
  references: [Mark 10:43-45, 1 Peter 4:10, Galatians 5:13, John 13:14-15, Matthew 25:40]

- id: loyalty
  title: Loyalty
  aliases: [loyal, faithfulness, being faithful, commitment, devotion, reliability, dependable]
  text: >-
    Loyalty is love that stays, and it reflects God's own faithfulness. Ruth refused to leave her widowed mother-in-law, and Jonathan stood by David at the cost of a throne. Proverbs says many claim it and few show it. It never obliges you to hide wrongdoing, since our first loyalty is to God.
  references: [Ruth 1:16-17, Proverbs 17:17, Proverbs 3:3-4, Proverbs 20:6, 1 Corinthians 4:2]

- id: purity
  title: Purity
  aliases: [pure, pure heart, clean heart, chastity, staying pure, pure in heart]
  text: >-
    Purity in Scripture is an undivided heart that wants God and treats others with honour. It includes sexual conduct, along with motives and speech. David prayed for a clean heart after grave sin, so it is something God can restore. Nobody is made impure by what another person did to them against their will.
  references: [Matthew 5:8, Psalm 51:10, Psalm 119:9, 1 Timothy 4:12, 1 John 3:3]

- id: holy-living
  title: Holy living
  aliases: [holiness, being holy, set apart, godliness, godly life, living for God, pleasing God]
  text: >-
    To be holy is to belong to God and to grow like him in character. Leviticus spells it out in everyday terms, such as paying wages promptly and leaving food for the poor. Peter repeats the call to Christians. It is the Spirit's lifelong work, with which we cooperate through daily choices.
  references: [1 Peter 1:15-16, Romans 12:1-2, Hebrews 12:14, 2 Corinthians 7:1, Leviticus 19:2]

- id: respect
  title: Respect
  aliases: [honour, honor, respecting others, respectful, disrespect, courtesy, dignity, manners]
  text: >-
    Peter tells Christians to honour everyone, because every person bears God's image. Scripture mentions parents, older people and rulers in particular, and James rebukes a church for humiliating the poor. Respect shows in how we listen and how we speak of those who are absent. You can disagree firmly with someone and still give it.
  references: [1 Peter 2:17, Romans 12:10, Matthew 7:12, Philippians 2:3, Romans 13:7]

- id: encouraging-others
  title: Encouraging others
  aliases: [encouragement, encourage, building others up, supporting a friend, encouraging words, affirmation]
  text: >-
    Christians are told to encourage one another daily, since anyone can lose heart. Barnabas was so good at it that the apostles named him for it. Jonathan sought out David in hiding and strengthened his trust in God. The most useful encouragement is specific and true, and often comes with some practical help.
  references: [1 Thessalonians 5:11, Hebrews 10:24-25, Ephesians 4:29, Hebrews 3:13, Proverbs 12:25]

- id: peacemaking
  title: Peacemaking
  aliases: [peacemaker, peacemakers, making peace, living in peace, mediation, harmony]
  text: >-
    Jesus calls peacemakers the children of God, because they do their Father's kind of work. Making peace means facing a wrong and seeking repair, as Abigail did when she rode out to meet an angry David. Paul is realistic about it: live at peace as far as it depends on you. The other side may refuse.
  references: [Matthew 5:9, Romans 12:18, James 3:17-18, Psalm 34:14, Romans 14:19]

- id: diligence
  title: Diligence
  aliases: [hard work, working hard, diligent, work ethic, excellence, doing my best, effort]
  text: >-
    The Bible commends steady, wholehearted effort, offered to God whoever the employer is. Proverbs sends us to watch the ant, which gathers without supervision. Its sayings describe how life generally goes; they are no guarantee, and hard workers can still be poor. Diligence also has a limit, since the same God commands rest.
  references: [Colossians 3:23-24, Proverbs 13:4, Ecclesiastes 9:10, Proverbs 21:5, Proverbs 22:29]

- id: doing-good
  title: Doing good
  aliases: [good works, good deeds, goodness, being good, salt and light, let your light shine, making a difference]
  text: >-
    Good works are the purpose and fruit of salvation, which is itself a gift. Jesus wants them to be visible enough that people praise God. Paul says to do good to everyone as the chance arises. Dorcas was remembered for the clothes she made for widows, which gives an idea of the usual scale.
  references: [Matthew 5:14-16, Ephesians 2:10, Galatians 6:9-10, Hebrews 13:16, James 2:17]

- id: listening
  title: Listening
  aliases: [listen, being a good listener, quick to listen, hearing others, paying attention, interrupting]
  text: >-
    Scripture tells us to be quick to listen and slow to speak. Proverbs calls it folly to answer before hearing, and observes that the first account always sounds right until the second is given. Job's friends were at their best during the seven days when they sat with him and said nothing.
  references: [James 1:19, Proverbs 18:13, Proverbs 19:20, Proverbs 18:17, Job 2:13]

- id: fear-of-the-lord
  title: Fear of the Lord
  aliases: [fear of God, fearing God, reverence, awe, God-fearing, revering God]
  text: >-
    The fear of the Lord is awed reverence that takes God more seriously than anything else. Proverbs calls it the beginning of wisdom. It makes people turn from evil, as when the Hebrew midwives defied Pharaoh. The psalms pair it with trust in his mercy, so it draws a person towards him.
  references: [Proverbs 9:10, Proverbs 1:7, Ecclesiastes 12:13, Psalm 103:11-13, Psalm 130:3-4]

- id: surrender
  title: Surrender
  aliases: [surrendering to God, giving up control, control, submitting to God, yielding, thy will be done, self-denial, dying to self]
  text: >-
    Surrender means entrusting your life and its outcomes to God. Jesus did so in Gethsemane, after honestly asking for another way. Mary did it when she accepted the angel's message. Paul calls it being a living sacrifice, a response to mercy. You still plan and act, while letting God have the final say.
  references: [Luke 22:42, Romans 12:1, Luke 9:23-24, James 4:7, Galatians 2:20]

- id: accountability
  title: Accountability
  aliases: [accountable, responsibility, taking responsibility, iron sharpens iron, owning my mistakes, blaming others, excuses]
  text: >-
    Each of us will answer to God, and he gives us one another to help us live honestly. Blame-shifting is as old as Eden. David, confronted by Nathan, simply admitted his sin. A trusted friend who may ask direct questions is a real protection, provided the arrangement is freely chosen and never becomes control.
  references: [Proverbs 27:17, James 5:16, Galatians 6:1-2, Romans 14:12, Proverbs 28:13]

- id: keeping-promises
  title: Keeping promises
  aliases: [vows, oaths, keeping my word, broken promises, swearing an oath, making a vow]
  text: >-
    God expects us to keep our word, and Jesus says that a plain yes or no should be enough. Ecclesiastes advises making no vow at all over making one and failing to pay. Some Christians refuse every oath; most allow them in court. A promise to do wrong should be repented of and dropped.
  references: [Matthew 5:37, Ecclesiastes 5:4-5, Numbers 30:2, James 5:12, Psalm 15:4]

- id: advice-and-correction
  title: Advice and correction
  aliases: [advice, counsel, wise counsel, criticism, being criticised, rebuke, feedback, teachable, correction]
  text: >-
    Wise people seek advice and can bear to be corrected. Proverbs says that plans succeed with many counsellors, and that a friend's wounds are faithful. Moses improved his whole way of working after listening to his father-in-law. Some criticism is unfair, so weigh it before God, keep what is true and leave the rest.
  references: [Proverbs 15:22, Proverbs 12:15, Proverbs 27:5-6, Proverbs 15:31-32, Proverbs 11:14]

- id: simplicity
  title: Simplicity
  aliases: [simple living, minimalism, simple life, clutter, quiet life, living with less]
  text: >-
    The Bible commends a life uncluttered enough to put God first. Jesus warned that cares and possessions can choke the word like thorns. Ecclesiastes prefers one handful with quietness to two with toil. No single standard of living is laid down; the question is whether what you own leaves you free to love and give.
  references: [Matthew 6:19-21, 1 Timothy 6:6-8, Ecclesiastes 4:6, 1 Thessalonians 4:11, Luke 10:41-42]

- id: setting-an-example
  title: Setting an example
  aliases: [role model, influence, being an example, good example, reputation, a good name, legacy]
  text: >-
    Our lives teach, and Scripture asks us to make them worth copying. Timothy was told to be an example in speech, love and faith although he was young. Proverbs values a good name above riches. Being a model includes letting people see you apologise, since the aim is to point them to Christ.
  references: [1 Timothy 4:12, Matthew 5:16, Proverbs 22:1, 1 Corinthians 11:1, Titus 2:7]

- id: standing-firm
  title: Standing firm
  aliases: [conviction, convictions, standing up for what is right, compromise, taking a stand, stand firm, standing up for my faith]
  text: >-
    Believers are called to hold to what is true and right under pressure. Daniel's three friends refused to bow, whether or not God rescued them. Daniel himself served a foreign king courteously and drew the line only where he had to. Paul follows his command to stand firm with one to do everything in love.
  references: [1 Corinthians 16:13-14, Ephesians 6:13, 1 Corinthians 15:58, Daniel 3:17-18, Acts 5:29]

- id: conscience
  title: Conscience
  aliases: [clear conscience, good conscience, inner voice, grey areas, disputable matters, stumbling block]
  text: >-
    Conscience is the inner sense of right and wrong, and Scripture says to keep it clear. It can be dulled or oversensitive, so it needs teaching. On matters where Christians differ, Paul tells each to be convinced in their own mind, and never to push another into acting against theirs. Christ cleanses a troubled one.
  references: [Acts 24:16, Romans 2:14-15, Hebrews 9:14, Romans 14:12-13, 1 Timothy 1:5]

- id: the-heart
  title: The heart
  aliases: [guard your heart, guarding my heart, my heart, motives, hard heart, new heart, hardened heart]
  text: >-
    In the Bible the heart is the centre of a person, where we think, want and decide. Everything we do flows from it, so Proverbs says to guard it. It can deceive us and grow hard. God sees it more clearly than we do, and promises to replace a heart of stone with a living one.
  references: [Proverbs 4:23, Psalm 51:10, Ezekiel 36:26, 1 Samuel 16:7, Jeremiah 17:9-10]
