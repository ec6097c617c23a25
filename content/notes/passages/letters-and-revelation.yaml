- id: you-will-be-my-witnesses
  title: You will be my witnesses
  aliases: [you will receive power, to the ends of the earth]
  passage: Acts 1:6-11
  text: >-
    Jesus promises the Holy Spirit's power so that his followers can tell the world about him. They have asked
    whether he is about to restore Israel's kingdom. He says that dates are the Father's business and gives them a
    task instead. A witness simply reports what they have seen and know. The widening circles, from Jerusalem
    through Judea and Samaria to the ends of the earth, form the outline of Acts, and each takes them among people
    they would not have chosen. Their first step is to wait and pray.
  references: [Acts 1:8, Acts 1:6-7, Acts 2:32-33]

- id: all-have-sinned
  title: All have sinned
  aliases: [fall short of the glory of God, justified freely by his grace]
  passage: Romans 3:21-26
  text: >-
    Everyone has sinned, and everyone can be put right with God in the same way, as a gift. Paul has spent two
    chapters showing that neither pagans nor moral, religious people can claim the high ground. All fall short of
    the glory that humans were made to reflect. The famous verse is only half a sentence, and the other half says
    that they are justified freely through Christ. His death shows God to be both just and merciful. Paul's
    conclusion is that nobody has anything to boast about.
  references: [Romans 3:23-24, Romans 3:21-22, Romans 3:25-26]

- id: while-we-were-still-sinners
  title: While we were still sinners
  aliases: [Christ died for us, God demonstrates his love, suffering produces perseverance]
  passage: Romans 5:1-11
  text: >-
    God proved his love by giving Christ for us before we had improved at all. Someone might just possibly die for
    a good person, Paul says, but we were helpless, ungodly and even hostile. If God loved us then, he will hardly
    abandon us now that we are reconciled. That is why believers can hold on to hope in suffering, which God uses
    to grow endurance and character. The evidence of his love is an event in history, so it does not rise and fall
    with our feelings or performance.
  references: [Romans 5:8, Romans 5:6-7, Romans 5:3-5]

- id: wages-of-sin
  title: The wages of sin
  aliases: [the wages of sin is death, the gift of God is eternal life]
  passage: Romans 6:20-23
  text: >-
    Sin pays its servants with death, while God gives eternal life for nothing. Paul is answering Christians who
    wonder whether grace means they may as well carry on sinning. He pictures two masters and asks what they ever
    gained from the old one. The sentence is deliberately lopsided: death is earned, like a soldier's pay, but
    life is a gift in Christ Jesus. Death here is the whole ruin of being cut off from God. He is not saying that
    a particular illness or bereavement is payment for a particular sin.
  references: [Romans 6:23, Romans 6:21-22, Ephesians 2:4-5]

- id: no-condemnation
  title: No condemnation
  aliases: [there is now no condemnation for those in Christ Jesus]
  passage: Romans 8:1-4
  text: >-
    No guilty verdict hangs over anyone who belongs to Christ. Paul has just described the misery of wanting to do
    right and repeatedly failing, and this is his answer to it. God has dealt with sin through his Son, doing what
    the law could never do, and gives his Spirit to lead us in a new way. The word now matters, for the verdict
    does not wait until we have stopped struggling. Feelings of condemnation may linger, and wrongs may still need
    mending, but God's decision has been made.
  references: [Romans 8:1-2, Romans 8:3-4, Romans 8:33-34]

- id: all-things-work-together-for-good
  title: All things work together for good
  aliases: [God works for the good of those who love him, everything happens for a reason]
  passage: Romans 8:26-30
  text: >-
    God works through everything, including suffering, towards the final good of those who love him. The next
    verse says what that good is: becoming like Jesus and sharing his glory. Paul does not call all things good,
    or say that each loss will be explained or repaid in this life. He has just described creation groaning, and
    believers too distressed to know what to pray. The verse is a long-range hope, and someone in fresh grief may
    need our company and tears well before they are ready to hear it.
  references: [Romans 8:28, Romans 8:29, Romans 8:26]

- id: nothing-can-separate-us
  title: Nothing can separate us
  aliases: [more than conquerors, if God is for us who can be against us, neither death nor life]
  passage: Romans 8:31-39
  text: >-
    Nothing that exists can cut believers off from God's love in Christ. Paul argues as if in court: God has given
    his own Son, so who is left to accuse or condemn? He then lists hardship, hunger, danger and the sword, most
    of which he had faced himself. Christians are more than conquerors in these things, so he expects them to
    happen. Their arrival is no evidence that love has been withdrawn. He searches death, life, the spirit world,
    time and space for an exception, and finds none.
  references: [Romans 8:38-39, Romans 8:31-32, Romans 8:35-37]

- id: confess-with-your-mouth
  title: Confess with your mouth
  aliases: [Jesus is Lord, believe in your heart, everyone who calls on the name of the Lord will be saved]
  passage: Romans 10:8-13
  text: >-
    Salvation is within reach of anyone who trusts the risen Jesus and owns him as Lord. Paul borrows the pairing
    of mouth and heart from Deuteronomy to show that nobody has to climb to heaven for it. They are two sides of
    one response, inward trust and open allegiance, and no magic formula is intended. Jesus is Lord was an early
    Christian confession, probably made at baptism. The stress falls on whoever: Jew and Gentile have the same
    Lord, who is generous to all who call.
  references: [Romans 10:9-10, Romans 10:12-13, Joel 2:32]

- id: a-living-sacrifice
  title: A living sacrifice
  aliases: [be transformed by the renewing of your mind, do not conform to this world]
  passage: Romans 12:1-2
  text: >-
    The fitting response to God's mercy is to offer him our whole everyday lives. After eleven chapters on what
    God has done, Paul turns to what we do, and he starts with bodies, the means by which we work, eat and speak.
    That is worship. Instead of being shaped by the assumptions of the age, we are to let God renew our thinking,
    so that we learn to recognise what pleases him. The rest of the chapter shows the result, in humility,
    hospitality and kindness to enemies.
  references: [Romans 12:1-2, Romans 12:9-10, Ephesians 4:22-24]

- id: more-than-you-can-bear
  title: More than you can bear
  aliases: ["God won't give you more than you can handle", a way of escape, no temptation has overtaken you]
  passage: 1 Corinthians 10:12-13
  text: >-
    God promises that no temptation will leave us without a way to stay faithful. Paul is warning overconfident
    Corinthians about idol feasts, and the way out he recommends in the next verse is to flee. The popular saying
    that God never gives us more than we can handle goes beyond this. Paul himself later wrote of being crushed
    beyond his strength, so that he despaired of life. If you are overwhelmed by suffering, you have not failed;
    such loads are meant to be brought to God and shared with people who can help.
  references: [1 Corinthians 10:13, 2 Corinthians 1:8-9, Galatians 6:2]

- id: love-is-patient-love-is-kind
  title: "Love is patient, love is kind"
  aliases: [love chapter, "faith, hope and love", love never fails, the greatest of these is love]
  passage: 1 Corinthians 13
  text: >-
    Without love the most impressive gifts are worthless, and love shows itself in patient, unselfish behaviour.
    Charity in the KJV means love. Though often read at weddings, the chapter was written to a church competing
    over spiritual gifts, and the things love does not do are the things they were doing. Prophecy and knowledge
    belong to this age, when we see only a reflection; love will last when we see God face to face. Bearing all
    things does not mean tolerating abuse, for love takes no pleasure in wrong and rejoices in truth.
  references: [1 Corinthians 13:4-6, 1 Corinthians 13:13, 1 Corinthians 13:1-3]

- id: death-where-is-your-sting
  title: "Death, where is your sting"
  aliases: [death is swallowed up in victory, in the twinkling of an eye, your labour is not in vain]
  passage: 1 Corinthians 15:50-58
  text: >-
    Because Christ has risen, death will be defeated and his people raised with bodies that cannot decay. Some in
    Corinth denied any future resurrection, and Paul ends his long reply by taunting death in words from Isaiah
    and Hosea. He says that the saying will come true then, at the last trumpet. For now death is still an enemy
    and still hurts, so Christians may grieve. His conclusion is unexpectedly practical: keep steadily at your
    work for the Lord, since none of it will be wasted.
  references: [1 Corinthians 15:55-57, 1 Corinthians 15:51-53, 1 Corinthians 15:58]

- id: god-of-all-comfort
  title: The God of all comfort
  aliases: [comforts us in all our troubles, Father of compassion]
  passage: 2 Corinthians 1:3-7
  text: >-
    God comes alongside us in trouble, and the comfort we receive becomes something we can pass on. Paul writes
    after an ordeal in Asia so severe that he expected to die. His word for comfort, repeated ten times in five
    verses, includes the sense of putting courage into someone. He does not claim that this explains why suffering
    happens, only that it need not be fruitless. Later in the letter he mentions one way in which God comforted
    him, which was the arrival of his friend Titus.
  references: [2 Corinthians 1:3-4, 2 Corinthians 1:8-9, 2 Corinthians 7:6]

- id: treasure-in-jars-of-clay
  title: Treasure in jars of clay
  aliases: [earthen vessels, hard pressed but not crushed, light and momentary troubles, we do not lose heart]
  passage: 2 Corinthians 4:7-18
  text: >-
    God puts the good news of Christ into fragile people, so that the power is plainly his. Clay jars were the
    cheap, breakable containers of every home. Critics thought that Paul's battered life discredited him, and he
    replies that it displays both the dying and the life of Jesus. He is pressed, puzzled and knocked down, yet
    never abandoned. When he calls his troubles light, he is weighing his own beatings against eternal glory,
    which gives us no permission to make light of anybody else's pain.
  references: [2 Corinthians 4:7-9, 2 Corinthians 4:16-18, 2 Corinthians 4:6]

- id: walk-by-faith-not-by-sight
  title: "Walk by faith, not by sight"
  aliases: [we live by faith, "absent from the body, present with the Lord"]
  passage: 2 Corinthians 5:1-9
  text: >-
    Christians live by trusting a Lord whom they cannot yet see. Paul, a tentmaker, is comparing the mortal body
    to a tent and the resurrection body to a permanent house. For now we are away from Christ's visible presence,
    and he would gladly leave to be at home with him. Meanwhile he has the Spirit as a deposit, and makes it his
    aim to please God. The saying does not recommend ignoring evidence, medical advice or a bank balance. It
    describes the time of waiting before faith becomes sight.
  references: [2 Corinthians 5:7, 2 Corinthians 5:6-8, 1 Peter 1:8]

- id: a-new-creation
  title: A new creation
  aliases: [if anyone is in Christ, "the old has gone, the new has come", new creature, ambassadors for Christ]
  passage: 2 Corinthians 5:16-21
  text: >-
    Anyone united to Christ already belongs to the new world that God is making. Paul once judged people, and
    Jesus himself, by ordinary human standards, and the cross and resurrection have changed how he sees everyone.
    God has reconciled us to himself, no longer counting our sins against us, and sends us to offer the same peace
    to others. Old habits and wounds do not vanish overnight, as the Corinthians amply showed. The new identity is
    given first, and we spend the rest of our lives growing into it.
  references: [2 Corinthians 5:17, 2 Corinthians 5:18-19, 2 Corinthians 5:21]

- id: my-grace-is-sufficient
  title: My grace is sufficient
  aliases: [thorn in the flesh, power made perfect in weakness, when I am weak then I am strong]
  passage: 2 Corinthians 12:7-10
  text: >-
    Christ tells Paul that his grace is enough, and that his power is seen most fully in weakness. Paul had begged
    three times to be rid of a thorn in the flesh. Nobody knows what it was; illness, poor eyesight and opponents
    have all been suggested. The answer was no, and it came to an apostle with no shortage of faith. He was right
    to ask, and so are we, and right to seek help. But a life with an unremoved difficulty can still be one on
    which Christ's power rests.
  references: [2 Corinthians 12:9-10, 2 Corinthians 12:7-8, Hebrews 4:16]

- id: crucified-with-christ
  title: Crucified with Christ
  aliases: [it is no longer I who live, Christ lives in me]
  passage: Galatians 2:19-21
  text: >-
    Paul says that his old life ended with Christ's death, and that Christ is now the source of his life. He is
    recalling a confrontation with Peter, who had stopped eating with Gentile believers. If keeping the law could
    establish anyone's standing with God, Paul argues, Christ died for nothing. The self that relied on such
    credentials is gone. His personality has not been erased, for he still lives an ordinary bodily life, but he
    lives it by trusting the Son of God, "who loved me, and gave himself for me".
  references: [Galatians 2:20, Galatians 2:21, Romans 6:6-8]

- id: fruit-of-the-spirit
  title: The fruit of the Spirit
  aliases: ["love, joy, peace, patience", fruits of the Spirit, walk by the Spirit]
  passage: Galatians 5:16-25
  text: >-
    The Holy Spirit grows a Christlike character in believers: love, joy, peace, patience, kindness, goodness,
    faithfulness, gentleness and self-control. Paul is answering the fear that people freed from the law will run
    wild. He contrasts the works of the flesh, many of which wreck relationships, with a single crop that has all
    nine qualities. Fruit comes slowly and cannot be manufactured, though it can be tended, which he calls walking
    in the Spirit. Most of it can only be seen in the way we treat other people.
  references: [Galatians 5:22-23, Galatians 5:25, John 15:5]

- id: do-not-grow-weary-in-doing-good
  title: Do not grow weary in doing good
  aliases: [you reap what you sow, in due season we will reap]
  passage: Galatians 6:7-10
  text: >-
    Keep doing good, because the harvest will come in God's time. Paul uses a farmer's rule: what we keep sowing,
    whether to selfish desire or to the Spirit, is what will grow. The harvest he names is eternal life, so this
    is neither a scheme for financial return nor a claim that sufferers have earned their pain. There is always a
    long gap between sowing and reaping, and that is where people lose heart. Rest is allowed, and the same
    chapter tells us to carry each other's burdens.
  references: [Galatians 6:9-10, Galatians 6:7-8, 1 Corinthians 15:58]

- id: saved-by-grace-through-faith
  title: Saved by grace through faith
  aliases: [by grace you have been saved, not by works, "we are God's workmanship", "God's masterpiece"]
  passage: Ephesians 2:1-10
  text: >-
    Salvation is God's gift, received by trusting him, and nobody can earn it or boast of it. Paul says that we
    were spiritually dead, which rules out self-help, until God in his great love made us alive with Christ. Grace
    is that undeserved kindness. Good works still have a place, and verse 10 gives it: we are God's handiwork,
    remade in order to do the good he has prepared. Catholic, Orthodox and Protestant Christians describe the
    relationship of faith and works differently, and all affirm that grace comes first.
  references: [Ephesians 2:8-10, Ephesians 2:4-5, Titus 3:5]

- id: immeasurably-more
  title: Immeasurably more
  aliases: [exceeding abundantly, more than all we ask or imagine, how wide and long and high and deep]
  passage: Ephesians 3:14-21
  text: >-
    God is able to do far more than we can ask or imagine, by his power at work within us. The praise closes a
    prayer written from prison, and the prayer shows what Paul has in mind. He has asked that his readers be
    strengthened inwardly, that Christ make his home in them, and that together they grasp a love too large to
    know. Having asked for all the fullness of God, he says that even this is not too much. The subject is their
    transformation more than improved circumstances.
  references: [Ephesians 3:20-21, Ephesians 3:17-19, Ephesians 1:19-20]

- id: armour-of-god
  title: The armour of God
  aliases: [full armor of God, sword of the Spirit, shield of faith, we wrestle not against flesh and blood]
  passage: Ephesians 6:10-18
  text: >-
    Christians withstand evil by relying on what God supplies. The six pieces are the belt of truth, the
    breastplate of righteousness, the shoes of the gospel of peace, the shield of faith, the helmet of salvation
    and the sword of God's word, all accompanied by prayer. Several are worn by God himself in Isaiah. Paul
    insists that the enemy is spiritual, so other people are never the target. The repeated order is simply to
    stand, and putting on the armour means living in these realities, with no special ritual needed.
  references: [Ephesians 6:11-13, Ephesians 6:14-16, Ephesians 6:17-18]

- id: he-who-began-a-good-work
  title: He who began a good work
  aliases: [will carry it on to completion, God is not finished with you]
  passage: Philippians 1:3-11
  text: >-
    God finishes what he starts in his people. Paul writes from prison to a church that has supported him since
    its first day, and he may never be able to visit them again. His confidence rests on the one who began their
    faith. The good work is their shared life in the gospel, more than any personal project, and its completion
    date is the day of Christ's return. It is therefore normal to be unfinished now. Being sure of this does not
    stop Paul praying that their love will keep growing.
  references: [Philippians 1:6, Philippians 1:9-11, 1 Thessalonians 5:24]

- id: to-live-is-christ
  title: To live is Christ
  aliases: [to die is gain, for me to live is Christ]
  passage: Philippians 1:20-26
  text: >-
    Christ is the meaning of Paul's life, and death could only bring him closer to Christ. He is in prison
    awaiting a verdict that may mean execution, and is thinking aloud about two outcomes that are in other hands.
    He concludes that he expects to stay, because people need him and there is fruitful work to do. The verse
    takes away the terror of death without inviting anyone to seek it. If you find yourself wanting to die, please
    tell someone today, and contact a crisis line or emergency services if you are in danger.
  references: [Philippians 1:21, Philippians 1:23-25, Romans 14:8]

- id: mind-of-christ
  title: The mind of Christ
  aliases: [he emptied himself, every knee shall bow, name above every name, Christ hymn]
  passage: Philippians 2:3-11
  text: >-
    Christians are to treat each other with the humility that Jesus showed. Though equal with God, he did not use
    that for his own advantage, but became human, served and accepted death on a cross. God has therefore raised
    him to the highest place, and every knee will bow to him, words that Isaiah used of God alone. His
    self-emptying meant taking a servant's life, without ceasing to be divine. The passage may be an early hymn,
    and Paul brings all its grandeur to bear on ordinary rivalry in a church.
  references: [Philippians 2:5-7, Philippians 2:8-10, Philippians 2:3-4]

- id: press-on-towards-the-goal
  title: Press on towards the goal
  aliases: [forgetting what is behind, I press toward the mark]
  passage: Philippians 3:10-14
  text: >-
    Paul has not arrived, and keeps running towards the goal of knowing Christ fully. What he leaves behind is
    chiefly his impressive religious record, listed earlier in the chapter, along with his past as a persecutor.
    He plainly remembers both, so forgetting means refusing to let them define him. It does not require burying
    hurts that need care or wrongs that need putting right. His effort has a secure starting point: he reaches out
    to take hold of the prize because Christ has already taken hold of him.
  references: [Philippians 3:13-14, Philippians 3:12, Philippians 3:8]

- id: do-not-be-anxious-about-anything
  title: Do not be anxious about anything
  aliases: [peace that passes all understanding, be anxious for nothing, rejoice in the Lord always]
  passage: Philippians 4:4-7
  text: >-
    Paul invites us to turn each worry into a request to God, with thanks, and promises that God's peace will
    guard us. "Be careful for nothing" is old English for do not be anxious. He writes as a prisoner, and has
    admitted his own anxiety earlier in the letter, so this is encouragement from someone who knows. The peace
    stands sentry over heart and mind whether or not the request is granted. Persistent anxiety is no spiritual
    failure, and praying goes well with seeing a doctor or counsellor.
  references: [Philippians 4:6-7, Philippians 4:4-5, 1 Peter 5:7]

- id: whatever-is-true
  title: Whatever is true
  aliases: [think on these things, "whatever is noble, whatever is lovely"]
  passage: Philippians 4:8-9
  text: >-
    Give your attention to whatever is true, honourable, just, pure, lovely and admirable. Several of Paul's terms
    were favourites of Greek moral teachers, and his repeated whatever encourages Christians to value goodness
    wherever they find it. The verb means to weigh or take into account, a deliberate practice, so unwanted
    thoughts that pass through the mind are not in view. Since truth heads the list, he is not recommending denial
    of painful facts. The next verse moves from thinking to doing, and promises the company of the God of peace.
  references: [Philippians 4:8, Philippians 4:9, Colossians 3:2]

- id: i-can-do-all-things-through-christ
  title: I can do all things through Christ
  aliases: [through Christ who strengthens me, secret of being content]
  passage: Philippians 4:10-13
  text: >-
    Christ gives Paul the strength to be content in any circumstances. He is thanking the Philippians for a gift
    sent to him in prison, and explains that he has learned how to be well fed and how to go hungry. Those are the
    all things he means. The verse is often taken as a promise of winning or achieving whatever we attempt, but it
    is just as true for the person who loses. He says that this contentment had to be learned, and he still tells
    his friends that their help mattered.
  references: [Philippians 4:13, Philippians 4:11-12, 2 Corinthians 12:9]

- id: my-god-will-supply-all-your-needs
  title: My God will supply all your needs
  aliases: [God will meet all your needs, according to his riches in glory]
  passage: Philippians 4:14-20
  text: >-
    Paul assures a generous church that God will look after them as they have looked after him. The Macedonian
    Christians were poor, yet they had repeatedly sent him support, and as a prisoner he cannot repay it. He
    trusts his God to do so. The promise concerns needs, and comes a few lines after he has mentioned going hungry
    himself, so it is no formula for prosperity. In this very passage God's supply arrives through other people,
    which is a good reason both to give and to ask for help.
  references: [Philippians 4:19, Philippians 4:15-16, 2 Corinthians 9:8]

- id: work-as-for-the-lord
  title: Work as for the Lord
  aliases: ["whatever you do, work at it with all your heart", do it heartily]
  passage: Colossians 3:22-24
  text: >-
    Any honest task can be done for Christ, who sees it and values it. Paul first said this to enslaved people,
    whose work was unchosen and unpaid. He tells those who could inherit nothing that they will receive an
    inheritance from their true Lord, and he warns their masters that they have a Master too. The passage was
    wrongly used to defend slavery, and it does not justify exploitation or overwork today. It gives dignity to
    unnoticed labour, and frees us from living on a supervisor's approval.
  references: [Colossians 3:23-24, Colossians 3:17, Colossians 4:1]

- id: pray-without-ceasing
  title: Pray without ceasing
  aliases: [give thanks in all circumstances, rejoice always, pray continually]
  passage: 1 Thessalonians 5:16-18
  text: >-
    God wants joy, prayer and gratitude to run through the whole of life. Paul gives these three short
    instructions to a young church facing persecution and bereavement. Praying without ceasing means returning to
    God often and never giving it up; Paul himself also worked long hours at a trade. He says to give thanks in
    everything, which is different from being thankful for evil. The commands are plural, addressed to a
    community, so on days when one member cannot rejoice, the others can carry the song.
  references: [1 Thessalonians 5:16-18, Luke 18:1, Romans 12:12]

- id: love-of-money
  title: The love of money
  aliases: [money is the root of all evil, godliness with contentment is great gain]
  passage: 1 Timothy 6:6-10
  text: >-
    Craving money leads to all kinds of evil, while contentment is real wealth. The saying is often misquoted as
    though money itself were the root. Paul is warning against teachers who treat religion as a way to get rich,
    and reminds Timothy that we bring nothing into the world and take nothing out. The craving can grip people on
    any income, and he describes its victims as wounding themselves. Those who are already rich are told later in
    the chapter to hope in God, enjoy his gifts and share generously.
  references: [1 Timothy 6:10, 1 Timothy 6:6-8, 1 Timothy 6:17-18]

- id: not-a-spirit-of-fear
  title: Not a spirit of fear
  aliases: ["power, love and a sound mind", God has not given us a spirit of fear, fan into flame]
  passage: 2 Timothy 1:5-8
  text: >-
    God's Spirit gives the power, love and self-control we need to serve him when we would rather shrink back.
    Paul is in prison near the end of his life, and young Timothy might understandably keep his distance from so
    dangerous a message. The word for fear means timidity or cowardice. Paul speaks tenderly, recalling Timothy's
    tears and his family's faith. The verse does not teach that anxiety is an evil spirit, and a sound mind here
    means good judgement, so it is no reproach to anyone with a mental illness.
  references: [2 Timothy 1:7, 2 Timothy 1:6, Romans 8:15]

- id: all-scripture-is-god-breathed
  title: All Scripture is God-breathed
  aliases: [inspiration of Scripture, all scripture is given by inspiration of God]
  passage: 2 Timothy 3:14-17
  text: >-
    Scripture comes from God and is given to lead us to salvation and train us to live well. Paul is urging
    Timothy to stay with the writings he has known from childhood, which were our Old Testament; the church came
    to recognise the New in the same way. Inspired translates a word meaning breathed out by God. Christians
    differ over terms such as inerrancy and over the role of tradition, while agreeing that God speaks through
    these human authors. The stated goal is practical, a person equipped for every good work.
  references: [2 Timothy 3:16-17, 2 Timothy 3:15, 2 Peter 1:20-21]

- id: i-have-fought-the-good-fight
  title: I have fought the good fight
  aliases: [I have finished the race, I have kept the faith]
  passage: 2 Timothy 4:6-8
  text: >-
    Facing execution, Paul looks back with the satisfaction of having stayed faithful to the end. His pictures
    come from athletics: a contest completed, a course run and a winner's wreath waiting. He claims to have
    finished, with no mention of coming first, and says that the same crown is for everyone who longs for Christ's
    appearing. His circumstances hardly look like success, since he is cold, largely deserted and asking for his
    cloak. The words are often read at funerals, and were written to encourage a younger man to carry on.
  references: [2 Timothy 4:7-8, 2 Timothy 4:16-17, Acts 20:24]

- id: sharper-than-a-two-edged-sword
  title: Sharper than a two-edged sword
  aliases: [the word of God is living and active, quick and powerful]
  passage: Hebrews 4:12-13
  text: >-
    God's word is alive, and it exposes what is really going on inside us. Quick in the KJV means living. The
    writer has been preaching on Psalm 95, urging readers not to harden their hearts as Israel did in the
    wilderness, and insists that the old text speaks today. Dividing soul and spirit is a picture of how deep it
    reaches. This sword is turned towards the reader, and is no weapon for wounding others. Those it lays bare are
    directed immediately to a high priest who sympathises.
  references: [Hebrews 4:12, Hebrews 4:13, Psalm 95:7-8]

- id: throne-of-grace
  title: The throne of grace
  aliases: [come boldly, approach God with confidence, tempted in every way as we are]
  passage: Hebrews 4:14-16
  text: >-
    We can come to God confidently, because Jesus understands our weakness from the inside. Israel's high priest
    entered the holiest room once a year while everyone else waited outside. Jesus has entered heaven itself and
    brings us with him. He was tested in every way that we are, without sinning, and it has made him sympathetic.
    Boldly means with freedom to speak frankly. The readers were tired and tempted to give up, and the time they
    are told to come is the time of need, before they have sorted themselves out.
  references: [Hebrews 4:15-16, Hebrews 2:17-18, Hebrews 10:22]

- id: faith-is-the-substance-of-things-hoped-for
  title: Faith is the substance of things hoped for
  aliases: [now faith is, evidence of things not seen, assurance of things hoped for, hall of faith]
  passage: Hebrews 11:1-6
  text: >-
    Faith is confidence in what God has promised, firm enough to act on before we can see it. The writer is
    encouraging harassed believers to keep going, and illustrates with Noah building, Abraham setting out and many
    others. Their trust rested on the reliability of the one who had spoken, so it was more than wishful thinking
    and was no power to make wishes real. Some in the chapter escape the sword and others die by it, and both are
    commended. They all died still waiting for the best of the promise.
  references: [Hebrews 11:1, Hebrews 11:6, Hebrews 11:13]

- id: run-the-race
  title: Run the race
  aliases: [great cloud of witnesses, fixing our eyes on Jesus, author and finisher of our faith]
  passage: Hebrews 12:1-3
  text: >-
    The Christian life is a long-distance race, run by keeping our attention on Jesus. The cloud of witnesses is
    the faithful people of the previous chapter, whose lives testify that God can be trusted; many also picture
    them as a watching crowd. Runners shed whatever slows them, which includes sin and may include harmless things
    too. Patience in the KJV means endurance. Jesus both opened the course and completed it, bearing the cross for
    the joy ahead, and tired readers are told to consider him so that they do not lose heart.
  references: [Hebrews 12:1-2, Hebrews 12:3, 1 Corinthians 9:24-25]

- id: same-yesterday-today-and-for-ever
  title: "The same yesterday, today and for ever"
  aliases: [Jesus Christ is the same, Jesus never changes, be content with what you have]
  passage: Hebrews 13:5-8
  text: >-
    Jesus' character and saving power do not change, so each generation can rely on him. The readers' first
    leaders have apparently died, and strange new teachings are circulating. The Christ who sustained those
    leaders is just as available now, and always will be. The nearby verses draw out what that means for money and
    fear: we can be content, because God has said that he will never leave us. The verse does not say that he acts
    identically in every situation, or that church customs can never alter.
  references: [Hebrews 13:8, Hebrews 13:5-6, Hebrews 1:10-12]

- id: count-it-all-joy
  title: Count it all joy
  aliases: [consider it pure joy, testing of your faith produces perseverance, if any of you lacks wisdom]
  passage: James 1:2-8
  text: >-
    Trials can be counted as joy because of the endurance and maturity that God grows through them. James writes
    to scattered believers, many of them poor and exploited. To count is to make a judgement about where something
    leads, so he is not asking them to enjoy pain or pretend. He later denounces their oppressors, and denies that
    God tempts anyone. Whoever cannot see how to get through may ask for wisdom, which God gives without scolding.
    The doubter he warns is someone divided in loyalty, more than someone with honest questions.
  references: [James 1:2-4, James 1:5, James 1:12]

- id: faith-without-works-is-dead
  title: Faith without works is dead
  aliases: [faith and works, faith without deeds]
  passage: James 2:14-26
  text: >-
    Real faith shows itself in action, and a faith that never does is lifeless. James imagines wishing a cold,
    hungry Christian well while giving them nothing. Even demons hold correct beliefs, he says, whereas Abraham
    and Rahab acted on theirs. He can sound opposed to Paul, who says that we are justified apart from works, but
    Paul is denying that we earn God's acceptance and James is attacking empty talk. Traditions explain the
    relationship differently, and both writers expect faith to work through love.
  references: [James 2:17-18, James 2:15-16, Galatians 5:6]

- id: cast-all-your-anxiety-on-him
  title: Cast all your anxiety on him
  aliases: [cast your cares, because he cares for you]
  passage: 1 Peter 5:6-11
  text: >-
    You can hand your worries to God, because you matter to him. Peter is writing to Christians who are suffering
    for their faith, and borrows the thought from Psalm 55. In Greek it continues the previous sentence about
    humbling ourselves, so letting God carry things is part of admitting that we are not in control. All means
    that no worry is too small. It may need doing many times a day, and Peter adds that they are not alone, since
    their family across the world is going through the same.
  references: [1 Peter 5:7, 1 Peter 5:6, Psalm 55:22]

- id: if-we-confess-our-sins
  title: If we confess our sins
  aliases: [faithful and just to forgive, cleanse us from all unrighteousness, walk in the light]
  passage: 1 John 1:5-10
  text: >-
    When we admit our sins, God can be relied on to forgive and cleanse us. John is answering people who claimed
    to have no sin, and says that walking in the light means being honest. God is called faithful and just,
    because forgiveness rests on his promise and on Christ's death, whatever the strength of our remorse. It does
    not depend on remembering every fault. Some churches also offer confession before a priest, while others
    stress going directly to God, and all take this promise to cover every kind of wrong.
  references: [1 John 1:9, 1 John 1:7-8, 1 John 2:1-2]

- id: god-is-love
  title: God is love
  aliases: [perfect love casts out fear, we love because he first loved us]
  passage: 1 John 4:7-21
  text: >-
    Love is God's very nature, and he showed what it means by sending his Son for us. John does not leave the word
    for us to define; he points to the cross, where God loved first. The fear that perfect love drives out is
    specifically the dread of punishment on the day of judgement, so the verse is no rebuke to anxious people. As
    we come to trust his love, that dread loses its hold. The test of all this is close at hand, in how we treat
    the brother or sister we can see.
  references: [1 John 4:8-10, 1 John 4:18-19, 1 John 4:20-21]

- id: i-stand-at-the-door-and-knock
  title: I stand at the door and knock
  aliases: [behold I stand at the door, Jesus knocking at the door, neither hot nor cold]
  passage: Revelation 3:14-22
  text: >-
    Jesus asks to be let in, and promises close friendship to anyone who opens the door. The verse is often used
    to invite people to faith, and it can serve that purpose, but it was written to a church. The Christians of
    Laodicea were so comfortable and self-sufficient that they had not noticed he was outside. His sharp words
    about being lukewarm come, he says, from love. To sup is to share the unhurried main meal of the day, and he
    makes the offer to each person, whatever the rest decide.
  references: [Revelation 3:20, Revelation 3:19, Revelation 3:17-18]

- id: he-will-wipe-away-every-tear
  title: He will wipe away every tear
  aliases: [no more death or mourning, new heaven and new earth, I am making all things new]
  passage: Revelation 21:1-7
  text: >-
    The Bible ends with God coming to live among his people in a renewed world, where death, grief and pain are
    over. John writes to churches under pressure, drawing on Isaiah's promises. The holy city comes down, so the
    final hope is heaven and earth joined. The sea, an old symbol of chaos and evil, has gone. The tears are
    acknowledged as real, and God attends to each person's himself. Christians differ about the events that lead
    up to this scene, and share the same hope of its arrival.
  references: [Revelation 21:3-4, Revelation 21:5, Isaiah 25:8]
