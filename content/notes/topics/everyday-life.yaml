- id: fear-for-loved-ones
  title: Fear for loved ones
  aliases: [worried about my children, worried about my family, protecting my family, fear of losing someone, worried about someone, family safety]
  text: >-
    You can entrust the people you love to God, who watches over them when you cannot. Moses' mother had to set her baby on the river, and many parents in the Gospels came to Jesus frightened for a child. He listened to each. Do what is sensible, name them in prayer and let him keep the night watch.
  references: [Psalm 121:7-8, Philippians 4:6-7, 1 Peter 5:7, Isaiah 40:11, Mark 5:36]

- id: feeling-stuck
  title: Feeling stuck
  aliases: [stuck, trapped, going nowhere, closed doors, open doors, obstacles, dead end]
  text: >-
    People in the Bible often spent years where nothing seemed to move. Joseph was forgotten in prison, and Moses kept sheep for decades. God was present in those places. Paul met closed doors before he was called to Macedonia. Ask for the next small step, and do the good that is possible where you are.
  references: [Isaiah 43:19, Psalm 40:1-2, Proverbs 16:9, Acts 16:6-7, Exodus 14:13-14]

- id: meaninglessness
  title: Meaninglessness
  aliases: [emptiness, life feels pointless, pointless, futility, midlife crisis, existential crisis]
  text: >-
    The Bible gives a whole book, Ecclesiastes, to the feeling that nothing adds up. Its writer tries pleasure, work and learning, and finds them all vapour. He concludes that God has set eternity in our hearts. Paul adds that because Christ is risen, our labour is never wasted. Persistent emptiness is also worth mentioning to a doctor.
  references: [Ecclesiastes 3:11, Ecclesiastes 12:13, John 10:10, 1 Corinthians 15:58, Isaiah 55:1-2]

- id: feeling-unworthy
  title: Feeling unworthy
  aliases: [unworthy, undeserving, too far gone, not good enough for God, too sinful, I don't deserve God's love]
  text: >-
    Nobody comes to God by being worthy, and Jesus said that he came for the sick and the sinful. Peter begged him to go away and was given a job instead. The prodigal's speech about not deserving to be a son was cut short by a robe and a feast. Your need is the only qualification required.
  references: [Romans 5:8, Luke 15:21-22, Mark 2:17, 1 Timothy 1:15, Titus 3:5]

- id: brokenness
  title: Brokenness
  aliases: [broken, restoration, restore me, beauty from ashes, falling apart, wholeness, rebuilding my life]
  text: >-
    God does not despise what is broken, and restoring it is his characteristic work. He promised ruined Jerusalem beauty in place of ashes. Jeremiah watched a potter rework a spoiled jar. Restoration may not return things to how they were, and some of it waits for the resurrection, but he begins with the pieces you bring.
  references: [Psalm 51:17, Isaiah 61:3, 1 Peter 5:10, Psalm 23:3, Jeremiah 18:4]

- id: longing-for-god
  title: Longing for God
  aliases: [thirsting for God, hunger for God, spiritual hunger, wanting more of God, yearning, desire for God]
  text: >-
    The Bible describes our need for God as thirst, and promises that it will be met. One psalmist compares himself to a deer panting for water. Jesus blesses those who hunger for righteousness and invites the thirsty to come and drink. The longing is already a sign of life, even when it feels like absence.
  references: [Psalm 42:1-2, Psalm 63:1, Matthew 5:6, John 7:37-38, Isaiah 55:1]

- id: desires-and-hopes
  title: Desires and hopes
  aliases: [desires of my heart, desires, my dreams, wishes, following my dreams, wanting something badly]
  text: >-
    God invites us to bring him our desires, and he also reshapes them. Psalm 37 promises the heart's desires to those who delight in the Lord, whose wants are being formed by that delight. Jesus often asked people what they wanted. Say it plainly to him, and hold the answer with open hands.
  references: [Psalm 37:4-5, Psalm 38:9, Matthew 6:33, Psalm 145:19, Proverbs 13:12]

- id: living-in-the-present
  title: Living in the present
  aliases: [one day at a time, today, the present moment, living for today, ordinary days, daily life]
  text: >-
    Jesus tells us to live one day at a time, leaving tomorrow's trouble for tomorrow. Manna could not be stockpiled, and the Lord's Prayer asks only for today's bread. Ecclesiastes recommends enjoying the meal and the work in front of you. Planning has its place, but today is where God's help is given.
  references: [Matthew 6:34, Psalm 118:24, Matthew 6:11, Ecclesiastes 5:18, James 4:14]

- id: remembering-gods-help
  title: Remembering God's help
  aliases: [remembering, memories, remembrance, looking back, journaling, forgetting God's goodness]
  text: >-
    Scripture treats remembering as a way of keeping faith alive. Israel set up stones beside the Jordan so that children would ask about them. A sleepless psalmist steadied himself by recalling what God had done. Jesus gave a meal for the same purpose. Writing down answered prayers gives you something to read on darker days.
  references: [Psalm 103:2, Psalm 77:11-12, Deuteronomy 8:2, Joshua 4:6-7, Luke 22:19]

- id: small-beginnings
  title: Small beginnings
  aliases: [little things, faithful in little, small things, insignificant, starting small, small steps]
  text: >-
    God often works through what looks too small to matter. Jesus compared his kingdom to a mustard seed and fed a crowd from a boy's lunch. Zechariah told people disappointed by their modest new temple not to despise the day of small things. A little task done faithfully has full value in his sight.
  references: [Zechariah 4:10, Luke 16:10, Matthew 13:31-32, John 6:9, Mark 12:43-44]

- id: housework
  title: Housework
  aliases: [chores, homemaking, stay-at-home parent, cleaning, housekeeping, homemaker]
  text: >-
    Work in the home is real work, and can be done for the Lord like any other. Proverbs praises the wisdom that builds and runs a household. Jesus washed feet and cooked breakfast for his friends. He also told Martha that she could sit down, so an unfinished list is no reason for shame.
  references: [Colossians 3:23, Proverbs 24:3-4, Proverbs 31:27, Luke 10:41-42, John 13:14]

- id: asking-for-help
  title: Asking for help
  aliases: [needing help, accepting help, self-reliance, independence, being a burden, doing it all alone]
  text: >-
    The Bible expects us to need each other, and sees no shame in saying so. Moses told God that the load was too heavy and was given seventy helpers. Paul asked for prayers, company and his coat. Jesus asked a stranger for water and his friends to stay awake with him. Letting someone help gives them a chance to love.
  references: [Galatians 6:2, Ecclesiastes 4:9-10, Matthew 7:7, Numbers 11:14, Matthew 26:38]

- id: sacrifice-for-others
  title: Sacrifice for others
  aliases: [selflessness, sacrificial love, self-sacrifice, laying down your life, selfless, unselfishness]
  text: >-
    The greatest love, Jesus said, lays down its life for others, as he did. John applies that at once to sharing your goods with someone in need. Most sacrifice is of this daily kind, made in time, sleep and convenience. It is freely given, and nobody has the right to extract it from you by guilt.
  references: [John 15:13, 1 John 3:16-18, Ephesians 5:2, Philippians 2:4, Hebrews 13:16]

- id: accepting-others
  title: Accepting others
  aliases: [acceptance, tolerance, welcoming others, differences, agreeing to disagree, people who are different]
  text: >-
    Paul tells Christians to welcome one another as Christ welcomed them. He was writing to people who disagreed about food and holy days, and he did not make them agree first. Jesus ate with those whom others avoided, and his welcome changed them. You can hold convictions and still give someone a place at your table.
  references: [Romans 15:7, Romans 14:1-3, Ephesians 4:2, Luke 15:1-2, 1 Peter 2:17]

- id: mockery-and-cynicism
  title: Mockery and cynicism
  aliases: [cynicism, cynical, scoffers, mocking, scorn, ridiculing others, pessimism]
  text: >-
    Scripture warns against the scoffer's seat, where a person sneers at everything and can learn nothing. Proverbs says that mocking the poor insults their Maker. Cynicism often begins as disappointed hope. Nathanael doubted that anything good could come from Nazareth, but he went to look, and Jesus greeted him warmly as an honest man.
  references: [Psalm 1:1, Proverbs 9:8, Proverbs 17:5, John 1:46-47, 1 Corinthians 13:7]

- id: secrets
  title: Secrets
  aliases: [secret sin, hiding things, double life, hidden sin, secrecy, hiding from God]
  text: >-
    Nothing is hidden from God, and Scripture presents that as a reason to stop hiding. David says that concealing his sin wore him out. Whoever confesses and forsakes it finds mercy. Some things are rightly private, including prayer and giving, but a secret that is harming you or someone else needs to be told to a safe person.
  references: [Proverbs 28:13, Luke 8:17, Psalm 32:3-5, Hebrews 4:13, Psalm 139:23-24]

- id: self-pity
  title: Self-pity
  aliases: [feeling sorry for myself, why me, life is unfair, victim mentality, sulking, it's not fair]
  text: >-
    God deals patiently with people who feel sorry for themselves. Elijah thought he was the only one left, and was fed, heard and told about seven thousand others. Jonah sulked and was asked a question. The writer of Psalm 73 regained perspective in worship. Tell God the whole complaint, then let him widen the view.
  references: [Psalm 73:21-23, 1 Kings 19:14, Psalm 42:5, Jonah 4:9-11, Philippians 2:4]

- id: haste
  title: Haste
  aliases: [impulsive, rushing, rash decisions, hasty, acting without thinking, impulsiveness]
  text: >-
    Proverbs warns that hurrying feet miss the way and that hasty words do harm. Esau traded his birthright for one meal, and Saul lost much by refusing to wait for Samuel. Few good choices are spoiled by a night's sleep and a prayer. Be especially wary when someone insists that you decide at once.
  references: [Proverbs 19:2, Proverbs 21:5, Proverbs 29:20, James 1:19, Ecclesiastes 5:2]

- id: self-examination
  title: Self-examination
  aliases: [examining myself, search me O God, self-awareness, reflection, knowing myself, examen]
  text: >-
    The Bible encourages us to examine our lives in God's company. The psalmist asks to be searched, knowing that he cannot see all his own faults. The purpose is to be led in a better way, so it should end in confession and trust. Paul declined to be his own final judge, which is a help to the over-anxious.
  references: [Psalm 139:23-24, Lamentations 3:40, 2 Corinthians 13:5, Psalm 19:12, 1 Corinthians 4:3-4]

- id: gifts-and-presents
  title: Gifts and presents
  aliases: [gift giving, presents, giving gifts, receiving gifts, gift, a gift for someone]
  text: >-
    Giving presents reflects a God from whom every good gift comes. The wise men brought treasures to Jesus, and the feast of Purim was kept by sending food to friends and gifts to the poor. Jesus defended a woman's extravagant perfume. Paul says that a gift is measured by willingness and by what one has, so debt is unnecessary.
  references: [James 1:17, Acts 20:35, 2 Corinthians 9:15, 2 Corinthians 8:12, Esther 9:22]

- id: loving-an-addict
  title: Loving an addict
  aliases: [my husband drinks, alcoholic parent, my child is addicted, family of an addict, helping an addict, living with an alcoholic]
  text: >-
    You can love someone with an addiction without being able to cure them. Paul says to restore others with gentleness while watching yourself. Proverbs observes that rescuing a person from every consequence only means doing it again. Tell the truth, keep yourself and any children safe, and find a support group for families; you need care too.
  references: [Galatians 6:1-2, Ephesians 4:15, Psalm 55:22, Proverbs 19:19, Luke 15:17-18]

- id: bereavement-by-suicide
  title: Bereavement by suicide
  aliases: [lost someone to suicide, my friend took his own life, suicide loss, is suicide unforgivable, do people who die by suicide go to heaven, after a suicide]
  text: >-
    The Bible nowhere calls suicide the unforgivable sin. God knows all the pain and illness behind such a death, and churches today commend those who die this way to his mercy. Your questions and anger can be brought to him, and specialist bereavement support helps. If you are thinking of ending your own life, please ring a crisis line or emergency number now.
  references: [Romans 8:38-39, Psalm 34:18, Psalm 103:13-14, Genesis 18:25, Matthew 5:4]

- id: losing-a-parent
  title: Losing a parent
  aliases: [my mother died, my father died, my mum died, my mom died, my dad died, death of a parent]
  text: >-
    The Bible honours grief for a parent at any age. Joseph, a grown man and a ruler, fell on his father's face and wept. Isaac was still in need of comfort years after his mother's death. God promises a care like a mother's and a father's. If the relationship was difficult, you can bring him the mixed feelings too.
  references: [Psalm 34:18, Matthew 5:4, Isaiah 66:13, John 14:1-3, Genesis 50:1]

- id: absent-parents
  title: Absent parents
  aliases: [absent father, father wound, my father left, neglectful parents, growing up without a dad, my parents divorced]
  text: >-
    When parents fail or leave, God promises to take their children up. Isaiah says that even if a mother could forget her baby, the Lord would not. Their choices were never your fault or a measure of your value. It is right to grieve what you missed, and God often supplies other people to be family.
  references: [Psalm 27:10, Psalm 68:5-6, Isaiah 49:15-16, 2 Corinthians 6:18, John 14:18]

- id: losing-a-friend
  title: Losing a friend
  aliases: [friendship ended, drifting apart, friend breakup, falling out with a friend, ghosted, my friend left me]
  text: >-
    The end of a friendship is a real sorrow, and the Bible's people knew it. Job's companions withdrew, Paul and Barnabas parted sharply, and Jesus' disciples fled. Apologise for your share and leave the door open if that is wise. Paul later asked for Mark, the cause of that quarrel, so some partings are not final.
  references: [Psalm 34:18, Romans 12:18, Proverbs 18:24, Acts 15:39, 2 Timothy 4:11]

- id: exhausted-parents
  title: Exhausted parents
  aliases: [postnatal depression, postpartum depression, tired mum, tired mom, parental burnout, mom guilt]
  text: >-
    God is tender towards worn-out parents, like a shepherd who slows down for the ewes with young. He knows that you are dust and does not demand perfection. A sentence of prayer during a night feed is enough. If low mood or frightening thoughts persist after a birth, tell a doctor or midwife promptly; this is common and treatable.
  references: [Isaiah 40:11, Matthew 11:28-30, 2 Corinthians 12:9, Psalm 103:13-14, Lamentations 3:22-23]

- id: fear-of-illness
  title: Fear of illness
  aliases: [health anxiety, hypochondria, afraid of getting sick, worried about my health, waiting for results, scared of being ill]
  text: >-
    Jesus asks kindly whether worry has ever added to anyone's life, and points to a Father who knows our needs. Scripture does not promise that you will never be ill. It promises that he will be with you if you are. Have a real symptom checked, and tell the doctor if the fear itself is taking over your days.
  references: [Matthew 6:27, Isaiah 41:10, Psalm 112:7, Philippians 4:6-7, Psalm 73:26]

- id: accidents-and-emergencies
  title: Accidents and emergencies
  aliases: [accident, injury, emergency, sudden loss, shock, car crash]
  text: >-
    In a sudden crisis the shortest prayer is enough, like Peter's cry for rescue as he sank. God is a very present help. Call for emergency aid first and pray as you go. Afterwards, shock and questions are normal, and Jesus' words about a fallen tower show that an accident is no verdict on its victims.
  references: [Psalm 46:1, Psalm 50:15, Matthew 14:30-31, Deuteronomy 33:27, Luke 13:4-5]

- id: living-as-a-christian-at-work
  title: Living as a Christian at work
  aliases: [faith at work, Christian in the workplace, being the only Christian, faith at school, ashamed of my faith, hiding my faith]
  text: >-
    Scripture expects faith to show first in the quality of our work and our treatment of people. Daniel served a pagan court so honestly that his rivals could fault only his prayers. Paul advises gracious speech and a readiness to answer. If you have kept quiet out of fear, so did Peter, and he found his voice again.
  references: [Matthew 5:16, Colossians 4:5-6, 1 Peter 3:15, Romans 1:16, Daniel 6:4-5]

- id: helping-without-being-thanked
  title: Helping without being thanked
  aliases: [ungrateful people, no one thanks me, compassion fatigue, tired of helping, giving too much, one-sided relationships]
  text: >-
    God sees the good you do when nobody else acknowledges it. Jesus healed ten men and was thanked by one, and he remarked on it, so the hurt is understandable. He also withdrew to rest while people still wanted him. Keep doing good at a pace you can sustain, and let others take a share.
  references: [Galatians 6:9, Hebrews 6:10, Luke 6:35, Luke 17:17-18, Mark 6:31]

- id: memorising-scripture
  title: Memorising Scripture
  aliases: [memorizing scripture, memory verses, learning verses by heart, hiding God's word in my heart, scripture memory, memorise verses]
  text: >-
    Learning Scripture by heart puts it within reach when you need it. The psalmist stored God's word in his heart, and Jesus answered temptation with verses from Deuteronomy. Choose one short passage, read it in its setting and say it aloud daily until it stays. Israel was told to repeat the words at home and on the road.
  references: [Psalm 119:11, Deuteronomy 6:6-7, Colossians 3:16, Joshua 1:8, Matthew 4:4]

- id: being-a-new-christian
  title: Being a new Christian
  aliases: [new believer, new Christian, just got saved, new to faith, first steps in faith, I just became a Christian]
  text: >-
    A new Christian is like a newborn, Peter says, who needs simple nourishment in order to grow. Read a little of a Gospel daily, talk to God, find a church and ask about baptism. Expect some stumbles and many questions. The one who began this work in you has undertaken to finish it.
  references: [2 Corinthians 5:17, 1 Peter 2:2, Colossians 2:6-7, Acts 2:41-42, Philippians 1:6]

- id: head-coverings-and-hair
  title: Head coverings and hair
  aliases: [head covering, veils, long hair, hair, covering your head in church, beards]
  text: >-
    Paul asked women in Corinth to cover their heads when praying or prophesying, and men to leave theirs bare. Most churches understand this as applying a lasting principle of respect through a local custom. Some Christians continue the practice as written. The passage assumes that women speak in worship, and stresses that men and women depend on each other.
  references: [1 Corinthians 11:4-6, 1 Corinthians 11:11-12, 1 Corinthians 11:15-16, 1 Peter 3:3-4, 1 Samuel 16:7]

- id: prostitution
  title: Prostitution
  aliases: [sex work, prostitutes, paying for sex, escorts, strip clubs, harlots]
  text: >-
    The Bible opposes buying and selling sex, and treats those caught up in it with striking mercy. Paul tells men that their bodies belong to Christ, and Hosea refuses to blame the women while excusing their customers. Rahab is honoured for her faith. Jesus said that prostitutes were entering God's kingdom ahead of religious leaders.
  references: [1 Corinthians 6:15-17, Matthew 21:31-32, Leviticus 19:29, Hosea 4:14, Hebrews 11:31]

- id: flirting-and-emotional-affairs
  title: Flirting and emotional affairs
  aliases: [flirting, emotional affair, attracted to someone else, feelings for a married person, tempted to cheat, seduction]
  text: >-
    Flirting is not discussed by name, but Scripture asks for honesty with other people's hearts and faithfulness within marriage. Proverbs warns that nobody can carry fire without being burned. An attraction need not be acted on. If you are married and hiding messages, step back, tell someone wise and turn your attention homeward.
  references: [Proverbs 4:23, Matthew 5:28, Proverbs 6:27-28, 1 Timothy 5:1-2, Malachi 2:15]

- id: taking-risks
  title: Taking risks
  aliases: [risk, stepping out in faith, leap of faith, comfort zone, trying something new, playing it safe]
  text: >-
    Faith sometimes means acting without knowing the outcome, as Abraham and Esther did. In Jesus' parable the servant who buried his money out of fear was the one rebuked. Yet Jesus also told people to count the cost, and refused to jump from the temple. A good risk is taken for love or obedience, after prayer and advice.
  references: [Hebrews 11:8, Joshua 1:9, Matthew 14:28-29, Esther 4:16, Luke 14:28]

- id: when-the-wicked-prosper
  title: When the wicked prosper
  aliases: [bad people succeed, why do the wicked prosper, evil people get away with it, envying the wicked, unpunished wrongs, cheats get ahead]
  text: >-
    The Bible openly admits that bad people often do well. Jeremiah asked God why, and the writer of Psalm 73 nearly lost his faith over it. He recovered when he considered how their story ends and realised that he had God himself. Psalm 37 advises against fretting: keep doing good, because their success is as brief as grass.
  references: [Psalm 37:7-9, Psalm 73:2-3, Psalm 73:16-17, Jeremiah 12:1, Proverbs 24:19-20]

- id: gloating
  title: Gloating
  aliases: [schadenfreude, enjoying someone's downfall, cancel culture, public shaming, pile-ons, rejoicing when enemies fall]
  text: >-
    Proverbs tells us not to be glad when an enemy falls, and Paul says that love takes no pleasure in wrong. David mourned for Saul, who had hunted him. Wrongdoers should be held to account, but Jesus dispersed a crowd that had gathered to shame one woman. The aim of correction is always that someone might be restored.
  references: [Proverbs 24:17-18, 1 Corinthians 13:6, Galatians 6:1, John 8:7, Obadiah 1:12]

- id: celebrating-good-news
  title: Celebrating good news
  aliases: [good things happened, congratulations, answered with a yes, feeling blessed, I am so happy, rejoicing with others]
  text: >-
    When something good happens, the Bible's advice is to sing, give thanks and invite others in. The shepherd in Jesus' parable calls his neighbours to share his joy. Paul tells us to rejoice with those who rejoice, which can take real generosity. You may enjoy a happy season wholeheartedly, as a gift from God.
  references: [Psalm 126:3, Romans 12:15, James 1:17, James 5:13, Psalm 9:1-2]

- id: mystery
  title: Mystery
  aliases: [things I don't understand, unanswered questions, God's ways are higher, mysteries, not knowing why, limits of knowledge]
  text: >-
    The Bible says that some things belong to God alone, and that what he has revealed is enough to live by. Job received God's presence in place of an explanation. Paul admitted that he knew only in part. Faith can keep asking questions while resting, like the child in Psalm 131, with matters too great for it.
  references: [Deuteronomy 29:29, Isaiah 55:8-9, 1 Corinthians 13:12, Romans 11:33, Psalm 131:1-2]

- id: anointing-and-laying-on-of-hands
  title: Anointing and laying on of hands
  aliases: [praying with oil, anointing the sick, laying on of hands, praying over someone, holy oil, last rites]
  text: >-
    James tells sick believers to call the elders, who will pray and anoint them with oil. Hands are laid on people in the New Testament for blessing, healing and commissioning. Catholic and Orthodox Christians count anointing as a sacrament, and many Protestants practise it too. The power is the Lord's, and medical care goes on alongside.
  references: [James 5:14-15, Mark 6:13, Acts 13:3, Mark 10:16, 2 Timothy 1:6]

- id: names
  title: Names
  aliases: [my name, naming a baby, God knows my name, called by name, new name, name changes]
  text: >-
    Names in the Bible often carry a story or a hope, and God sometimes changes one to mark a new calling. Abram became Abraham, and Simon became Peter. No rule governs what Christians call their children. What Scripture stresses is that God knows each of us by name, as Mary Magdalene discovered outside the tomb.
  references: [Isaiah 43:1, John 10:3, Isaiah 49:16, John 20:16, Genesis 17:5]

- id: watchfulness
  title: Watchfulness
  aliases: [staying alert, being prepared, vigilance, keep watch, sober-minded, stay awake]
  text: >-
    Jesus tells his followers to stay awake, both against temptation and for his return. He pictures servants who keep the lamps lit because they do not know when the master will arrive. Watchfulness is calm attention to God and to your own weak points. Peter, who once slept in Gethsemane, later passed the warning on.
  references: [1 Peter 5:8, Matthew 26:41, Matthew 24:42-44, Luke 12:35-37, Colossians 4:2]

- id: living-for-eternity
  title: Living for eternity
  aliases: [eternal perspective, things above, this world is not my home, pilgrims, heavenly minded, what lasts]
  text: >-
    Scripture asks us to weigh present things against what will last for ever. Paul could call heavy troubles light when he set them beside the coming glory. Hebrews describes believers as travellers looking for a better country. That hope gives ordinary work more value, because whatever is done in love for the Lord is kept.
  references: [Colossians 3:1-2, 2 Corinthians 4:17-18, Matthew 6:19-21, Hebrews 13:14, 1 Corinthians 15:58]

- id: being-yourself
  title: Being yourself
  aliases: [uniqueness, personality, introverts, authenticity, fearfully and wonderfully made, being different]
  text: >-
    God made people different on purpose, and following Jesus does not erase your personality. Impulsive Peter, questioning Thomas, practical Martha and reflective Mary were all his friends. David declined to fight in Saul's armour. Scripture does call each of us to change where we sin, and in that process we become more fully the people he intended.
  references: [Psalm 139:13-14, Ephesians 2:10, 1 Corinthians 12:17-18, Romans 12:6, 1 Samuel 17:39]

- id: deliverance-from-trouble
  title: Deliverance from trouble
  aliases: [rescue, save me, God rescues, crying out to God, help me God, desperate prayer]
  text: >-
    God invites people in trouble to cry out to him, and the Bible is full of his rescues. Psalm 107 tells of the lost, the imprisoned, the sick and the storm-tossed, each heard when they called. Sometimes he brings us out and sometimes he carries us through. Paul, facing execution, still expected to be brought safely into the heavenly kingdom.
  references: [Psalm 34:17, Psalm 50:15, Psalm 18:2, Psalm 107:19-20, 2 Timothy 4:18]

- id: doing-right-when-it-costs
  title: Doing right when it costs
  aliases: [suffering for doing good, punished for honesty, moral courage, ethical dilemma, pressured to lie, asked to do wrong]
  text: >-
    Peter says that it is better to suffer for doing good than for doing evil, and that God sees it. Joseph refused his master's wife and went to prison. The midwives in Egypt disobeyed a murderous order. If you are being pressed to do wrong, seek advice, keep a record and entrust the outcome to a faithful Creator.
  references: [1 Peter 3:17, Acts 5:29, 1 Peter 4:19, Genesis 39:9, Matthew 5:10]

- id: finishing-well
  title: Finishing well
  aliases: [finishing the race, finish strong, completing what I started, faithful to the end, follow-through, last years]
  text: >-
    Scripture cares about how a life ends as well as how it starts. Solomon began wisely and drifted; Caleb was still wholehearted at eighty-five. Paul's ambition was simply to finish the course he had been given. Our confidence lies in God, who completes the work he begins and is able to keep us from falling.
  references: [2 Timothy 4:7-8, Philippians 1:6, Acts 20:24, Hebrews 12:1-2, Jude 1:24]

- id: speaking-the-truth-in-love
  title: Speaking the truth in love
  aliases: [hard conversations, difficult conversations, telling someone they are wrong, tough love, tact, giving feedback]
  text: >-
    Paul asks Christians to speak the truth in love, keeping hold of both. Nathan confronted David with a story that let him see for himself. Priscilla and Aquila corrected Apollos in private. Before a hard conversation, check your motive, choose your time and be ready to learn that you have only part of the picture.
  references: [Ephesians 4:15, Proverbs 27:6, Galatians 6:1, Colossians 4:6, Proverbs 25:11-12]

- id: minding-your-own-business
  title: Minding your own business
  aliases: [meddling, busybody, nosy, interfering, privacy, staying out of it]
  text: >-
    The Bible advises against meddling in what is not your concern. Proverbs compares joining someone else's quarrel to grabbing a dog by the ears. Paul tells the Thessalonians to aim at a calm life and attend to their own work. Love still steps in when a person is being harmed or has asked for help.
  references: [1 Thessalonians 4:11-12, Proverbs 26:17, 1 Peter 4:15, John 21:22, Proverbs 20:3]

- id: making-peace-with-god
  title: Making peace with God
  aliases: [peace with God, getting right with God, reconciled to God, right with God, enemies of God, accepted by God]
  text: >-
    Peace with God is his gift through Jesus, received by faith. Paul says that God took the initiative while we were still his enemies, and no longer counts our sins against us. There is no probation to serve first. Whether you have years ahead or only hours, you can turn to him now and be received.
  references: [Romans 5:1, 2 Corinthians 5:19-21, Colossians 1:20-22, Romans 5:10, Luke 23:42-43]
