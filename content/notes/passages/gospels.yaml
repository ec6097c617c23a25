- id: beatitudes
  title: The Beatitudes
  aliases: [blessed are the meek, blessed are the poor in spirit, blessed are the peacemakers, blessed are those who mourn]
  passage: Matthew 5:1-12
  text: >-
    Jesus declares that God's favour rests on people whom the world seldom envies. The poor in spirit, who know
    their need, the grieving, the gentle and those hungry for justice are fortunate because God's kingdom is
    coming to them. So are the merciful, the pure in heart, the peacemakers and the persecuted. These blessings
    open the Sermon on the Mount, before any command is given, and are good news before they are a pattern to
    follow. Grief itself is not being called good; the blessing lies in the comfort that is promised.
  references: [Matthew 5:3-5, Matthew 5:6-8, Matthew 5:9-10]

- id: salt-and-light
  title: Salt and light
  aliases: [salt of the earth, you are the light of the world, let your light shine, city on a hill]
  passage: Matthew 5:13-16
  text: >-
    Jesus' followers are to benefit the world by being visibly different within it. Salt flavoured and preserved
    food, and one small lamp could light a whole house, but each is useless if it is diluted or covered. He says
    this to the unimpressive people he has just blessed, and tells them that they already are these things. The
    light consists of good deeds. A chapter later he warns against doing good for applause, and the difference is
    in the aim: those who see should end up praising the Father.
  references: [Matthew 5:14-16, Matthew 5:13, 1 Peter 2:12]

- id: turn-the-other-cheek
  title: Turn the other cheek
  aliases: [go the extra mile, an eye for an eye]
  passage: Matthew 5:38-42
  text: >-
    Jesus tells his followers to give up revenge and answer insult with unexpected generosity. An eye for an eye
    was a rule for courts, meant to limit punishment. A blow on the right cheek was probably a backhanded insult,
    and a Roman soldier could force a civilian to carry his load. Each response refuses both retaliation and
    cringing. Christians differ over what this means for war and self-defence. It never requires staying with an
    abuser or hiding a crime; Jesus himself left dangerous places and challenged the officer who struck him.
  references: [Matthew 5:38-39, Matthew 5:40-42, Romans 12:19]

- id: love-your-enemies
  title: Love your enemies
  aliases: [pray for those who persecute you, be perfect as your Father is perfect]
  passage: Matthew 5:43-48
  text: >-
    Jesus asks us to seek the good of those who oppose us, because that is what God does. He sends sun and rain on
    good and bad alike, and his children should show the family likeness. The Old Testament never commands hatred
    of enemies, though people readily drew that conclusion. Love here means prayer and practical goodwill, which
    are possible without warm feelings, and from a safe distance. The closing call to be perfect means being
    complete in love, leaving nobody out, as the Father leaves nobody out.
  references: [Matthew 5:44-45, Luke 23:34, Romans 12:20-21]

- id: lords-prayer
  title: "The Lord's Prayer"
  aliases: [Our Father, hallowed be thy name, give us this day our daily bread, thy kingdom come]
  passage: Matthew 6:9-13
  text: >-
    Jesus gives his disciples a short pattern for prayer, addressed to a Father who already knows their needs.
    Three requests concern God: that his name be honoured, his kingdom come and his will be done. Three concern
    us: food for today, forgiveness as we forgive, and rescue from temptation and evil. It says our and us
    throughout, so nobody prays it alone. It can be said as it stands or used as an outline. The closing words
    about the kingdom, power and glory are ancient, though absent from the earliest manuscripts.
  references: [Matthew 6:9-11, Matthew 6:12-13, Luke 11:1-2]

- id: treasures-in-heaven
  title: Treasures in heaven
  aliases: [where your treasure is there your heart will be, you cannot serve God and money]
  passage: Matthew 6:19-24
  text: >-
    Jesus urges us to invest in what lasts, because our hearts follow our wealth. Savings in his day were cloth,
    grain and coins, all of which could be eaten, spoiled or stolen. Treasure in heaven was a familiar Jewish way
    of speaking about generosity and other deeds that God values. Scripture elsewhere commends providing for one's
    family, so the target is hoarding and the trust we put in it. Mammon means money, and Jesus describes it as a
    rival master, which will end up giving the orders if we let it.
  references: [Matthew 6:19-21, Matthew 6:24, 1 Timothy 6:18-19]

- id: seek-first-the-kingdom
  title: Seek first the kingdom
  aliases: [do not worry about tomorrow, consider the lilies, look at the birds of the air, all these things will be added]
  passage: Matthew 6:25-34
  text: >-
    Jesus invites people to put God's reign first and trust their Father with their needs. "Take no thought" is
    old English for do not worry, and does not forbid planning. His hearers had real reason to wonder about food
    and clothing, and he reasons with them kindly from birds and wild flowers. The things to be added are those
    necessities, often supplied through a community that shares, with no promise of riches. He admits that each
    day has trouble, and asks us to carry only one day's worth at a time.
  references: [Matthew 6:33-34, Matthew 6:26-27, Luke 12:32]

- id: judge-not
  title: Judge not
  aliases: [do not judge or you will be judged, the speck and the plank, log in your own eye]
  passage: Matthew 7:1-5
  text: >-
    Jesus forbids condemning other people while excusing ourselves. The measure we use on them will be used on us.
    His picture is meant to be funny: a man with a roof beam in his eye offers to remove a speck of sawdust from
    someone else's. He is not ruling out all moral judgement, since the same chapter tells us to recognise false
    prophets, and the verse should never silence someone reporting harm. Deal with your own fault first, he says,
    and you will see well enough to be of real help.
  references: [Matthew 7:1-2, Matthew 7:3-5, Galatians 6:1]

- id: ask-seek-knock
  title: "Ask, seek, knock"
  aliases: [ask and it will be given to you, seek and you will find, ask and you shall receive]
  passage: Matthew 7:7-11
  text: >-
    Jesus encourages us to keep praying, because God is a good Father who likes to give. Even flawed parents do
    not hand a hungry child a stone or a snake. What he promises is "good things", and Luke's version names the
    Holy Spirit, so this is no blank cheque. A loving parent sometimes says no, and Jesus' own request in
    Gethsemane was not granted as he asked it. An unanswered prayer does not show that you asked badly. You are
    welcome at the door as often as you come.
  references: [Matthew 7:7-8, Matthew 7:9-11, Luke 11:13]

- id: golden-rule
  title: The Golden Rule
  aliases: [do unto others, treat others as you want to be treated]
  passage: Matthew 7:12
  text: >-
    Treat other people as you would want them to treat you: Jesus says that this sums up the Law and the Prophets.
    Similar sayings are found in many traditions, and the Jewish teacher Hillel taught people not to do what they
    themselves would hate. Jesus' wording asks us to take the first step in doing good. It follows his description
    of a generous Father, and makes no promise that the favour will be returned. Using it takes imagination, since
    we must ask what we would need in the other person's place.
  references: [Matthew 7:12, Luke 6:31, Leviticus 19:18]

- id: come-to-me-all-who-are-weary
  title: "Come to me, all who are weary"
  aliases: [I will give you rest, my yoke is easy and my burden is light, gentle and lowly]
  passage: Matthew 11:28-30
  text: >-
    Jesus offers rest to exhausted people by inviting them to himself. His hearers carried hard lives and, in some
    cases, religious demands that nobody helped them to lift. A yoke was a common image for a teacher's way of
    life, so he is offering a different way to carry things, learned alongside him. Easy means kind or well
    suited. The reason he gives is his own character, gentle and humble in heart. The only qualification he
    mentions for coming is that you are tired and weighed down.
  references: [Matthew 11:28-30, Jeremiah 6:16, Matthew 23:4]

- id: faith-like-a-mustard-seed
  title: Faith like a mustard seed
  aliases: [faith can move mountains, nothing will be impossible for you]
  passage: Matthew 17:14-20
  text: >-
    Even tiny faith is enough, because the power belongs to the God it trusts. The disciples have failed to help a
    suffering boy, in work that Jesus had authorised them to do, and ask why. A mustard seed was proverbially
    small, and moving mountains was a way of speaking about overcoming the impossible. The saying gives no
    technique for getting whatever we want, and no reason to blame sick people for staying ill. In Mark's account
    the boy is healed after his father admits to believing and doubting at once.
  references: [Matthew 17:20, Mark 9:23-24, Luke 17:5-6]

- id: where-two-or-three-are-gathered
  title: Where two or three are gathered
  aliases: [there am I in the midst of them, if two of you agree, if your brother sins against you]
  passage: Matthew 18:15-20
  text: >-
    Jesus promises to be present with even the smallest group acting in his name. The setting is the hard work of
    dealing with a wrong in the church: speak privately first, then with one or two witnesses, and only then
    involve everyone, always hoping to win the person back. The two or three echo those witnesses. The promise
    rightly encourages small prayer meetings too, and sets no minimum, since he also hears those who pray alone.
    These steps do not require a victim to face an abuser or keep a crime from the police.
  references: [Matthew 18:19-20, Matthew 18:15-17, Matthew 28:20]

- id: seventy-times-seven
  title: Seventy times seven
  aliases: [how many times should I forgive, unforgiving servant, unmerciful servant]
  passage: Matthew 18:21-35
  text: >-
    Jesus tells Peter to stop counting how often he forgives. The number, which can also be read as seventy-seven,
    means without limit. He explains with a story about a servant who is released from an unpayable debt and then
    seizes a colleague by the throat over a far smaller one. Our forgiving grows out of having been forgiven. It
    means giving up revenge, and may take a long time. Trust and reconciliation are further steps that depend on
    real change, and nobody is being told to go back into danger.
  references: [Matthew 18:21-22, Matthew 18:32-33, Ephesians 4:32]

- id: with-god-all-things-are-possible
  title: With God all things are possible
  aliases: [with man this is impossible, eye of a needle]
  passage: Matthew 19:23-26
  text: >-
    God can save people who could never save themselves. A rich man has just walked away, and Jesus has said that
    a camel could more easily pass through a needle's eye than such a person enter the kingdom. There is no good
    evidence for a small gate of that name; he means something impossible. The disciples, who saw wealth as a sign
    of blessing, ask who has any hope. His answer concerns salvation more than our ambitions, and in Luke's Gospel
    rich Zacchaeus soon proves it true.
  references: [Matthew 19:25-26, Matthew 19:23-24, Luke 19:8-9]

- id: greatest-commandment
  title: The greatest commandment
  aliases: [love the Lord your God with all your heart, love your neighbour as yourself, love thy neighbour]
  passage: Matthew 22:34-40
  text: >-
    Everything God asks comes down to loving him wholly and loving other people as ourselves. A legal expert has
    tested Jesus by asking which command matters most, and he answers with two from Israel's Scriptures, one in
    Deuteronomy and one in Leviticus. All the rest hang on these, as a door hangs on hinges. Love here is loyalty
    and action as well as feeling. The two cannot be separated, and the second assumes a proper care for yourself,
    which becomes the measure of the care you give to others.
  references: [Matthew 22:37-39, Deuteronomy 6:5, Leviticus 19:18]

- id: least-of-these
  title: The least of these
  aliases: [sheep and the goats, I was hungry and you fed me, you did it to me]
  passage: Matthew 25:31-46
  text: >-
    Jesus says that whatever we do for the hungry, the stranger, the sick and the prisoner, we do for him. In this
    picture of the last judgement both groups are surprised, since neither knew whom they were meeting. Some
    interpreters take his least brothers and sisters to be anyone in need, and others his suffering followers;
    Scripture commands care for both. The righteous inherit a kingdom prepared long before they did anything, and
    their unselfconscious kindness shows whose they are. The warning about neglect is meant just as seriously.
  references: [Matthew 25:40, Matthew 25:35-36, James 2:15-17]

- id: great-commission
  title: The Great Commission
  aliases: [go and make disciples of all nations, I am with you always]
  passage: Matthew 28:16-20
  text: >-
    The risen Jesus sends his followers to make disciples among all peoples, baptising them and teaching them to
    live as he taught. He says it to eleven men on a Galilean mountain, some of whom are still doubting. The main
    command is to make disciples, which is slow, personal work and can never be done by force. It belongs to the
    whole church, whether its members travel or stay at home. On one side of the task stands his authority over
    everything, and on the other his promise to be with them always.
  references: [Matthew 28:18-20, Acts 1:8, Daniel 7:14]

- id: take-up-your-cross
  title: Take up your cross
  aliases: [deny yourself and follow me, gain the whole world and lose your soul]
  passage: Mark 8:34-38
  text: >-
    Following Jesus means giving up the right to run your own life, even when loyalty to him is costly. Peter has
    just objected to the idea of a suffering Messiah. A person carrying a cross was on the way to execution, so
    the picture meant much more than putting up with an annoyance. Denying yourself is different from hating
    yourself, and does not mean accepting abuse. Jesus appeals to our real interest: a life clutched tightly is
    lost, and one handed over to him is saved.
  references: [Mark 8:34-36, Luke 9:23, Galatians 2:20]

- id: let-the-little-children-come
  title: Let the little children come
  aliases: [suffer the little children, childlike faith, receive the kingdom like a child]
  passage: Mark 10:13-16
  text: >-
    Jesus welcomes children and says that God's kingdom belongs to people like them. "Suffer" in the KJV means
    allow. The disciples had been turning parents away, presumably thinking him too important, and Mark says that
    he was indignant. Children had no status and nothing to offer, and that, more than innocence, is the likeness
    he asks of adults: the kingdom can only be received as a gift. He is not discouraging questions. Then he does
    more than he was asked, taking the children in his arms to bless them.
  references: [Mark 10:14-16, Matthew 18:3-5, Psalm 131:2]

- id: magnificat
  title: The Magnificat
  aliases: ["Mary's song", my soul magnifies the Lord]
  passage: Luke 1:46-55
  text: >-
    Mary praises God for noticing a lowly girl, and sees in her pregnancy the way he treats the whole world. He
    scatters the proud, unseats rulers, lifts the humble and fills the hungry. She sings at Elizabeth's house,
    before Jesus is born, yet speaks as though it had all been done already. Her words are steeped in Hannah's
    song and the Psalms, and end with God keeping his promise to Abraham. The name comes from the first word in
    Latin, and many churches sing it every evening.
  references: [Luke 1:46-48, Luke 1:52-53, 1 Samuel 2:7-8]

- id: good-tidings-of-great-joy
  title: Good tidings of great joy
  aliases: [shepherds and angels, glory to God in the highest, peace on earth, Christmas story]
  passage: Luke 2:8-20
  text: >-
    The angel announces that the baby born in Bethlehem is the Saviour, Messiah and Lord, and that this is joy for
    all the people. The chapter began with the emperor Augustus, who was also hailed as a saviour and bringer of
    peace. Heaven's announcement goes to labourers on a night shift, and the sign is a child in a feeding trough.
    The peace is God's gift; many translations, following older manuscripts, say that it comes to those he
    favours. The shepherds go to look, tell everyone and return to work.
  references: [Luke 2:10-12, Luke 2:13-14, Luke 2:19-20]

- id: good-samaritan
  title: The Good Samaritan
  aliases: [who is my neighbour, go and do likewise]
  passage: Luke 10:25-37
  text: >-
    A neighbour is anyone who needs our mercy, and may be someone we were taught to despise. A legal expert asks
    Jesus where his duty ends. In the story a priest and a Levite pass a beaten man, and the one who stops is a
    Samaritan, from a people at odds with the Jews. He gives first aid, transport, money and a promise to return.
    Jesus then reverses the question, asking who acted as a neighbour, so that his hearer must imagine lying in
    the road and being helped by an enemy.
  references: [Luke 10:33-34, Luke 10:36-37, Leviticus 19:34]

- id: lost-sheep
  title: The lost sheep
  aliases: [leaves the ninety-nine, parable of the lost sheep]
  passage: Luke 15:1-7
  text: >-
    God goes looking for people who are lost and is overjoyed to find them. Jesus tells the story because
    religious leaders are grumbling that he eats with sinners. The sheep contributes nothing to its rescue; the
    shepherd searches until he finds it, carries it home and calls in the neighbours. Ezekiel had promised that
    God himself would seek his scattered flock, and Jesus is doing exactly that at the dinner table. The
    ninety-nine are loved no less, and the question for them is whether they will join the celebration.
  references: [Luke 15:4-6, Luke 15:7, Ezekiel 34:11-12]

- id: prodigal-son
  title: The prodigal son
  aliases: [the lost son, the elder brother, the father ran]
  passage: Luke 15:11-32
  text: >-
    God welcomes home those who have wasted everything, and pleads with those who resent the welcome. Prodigal
    means wasteful. The younger son takes his inheritance early, loses it and returns with a speech prepared, but
    his father runs to embrace him before he can say a word. The elder son, who has treated home as a workplace,
    refuses to come to the feast, and the father goes out to him too. Jesus was speaking to critics of the company
    he kept, and he leaves the ending for them to supply.
  references: [Luke 15:20, Luke 15:22-24, Luke 15:31-32]

- id: father-forgive-them
  title: "Father, forgive them"
  aliases: [they know not what they do, "Jesus' words on the cross"]
  passage: Luke 23:32-38
  text: >-
    While being crucified, Jesus prays for the people who are killing him. He had taught his followers to pray for
    those who mistreat them, and here he does it, before anyone has apologised. Their ignorance does not make them
    innocent, or there would be nothing to forgive, but they have no idea whom they are executing. Some early
    manuscripts lack the sentence, though Stephen's dying prayer closely echoes it. For someone who cannot yet say
    I forgive you, asking the Father to do so may be a place to begin.
  references: [Luke 23:34, Acts 7:59-60, Isaiah 53:12]

- id: word-became-flesh
  title: The Word became flesh
  aliases: [in the beginning was the Word, Logos, the light shines in the darkness]
  passage: John 1:1-14
  text: >-
    Jesus is God's eternal self-expression, who made all things and became a human being. John begins with the
    opening words of Genesis and calls him the Word, both with God and himself God. The Greek term, logos, also
    suggested the reason behind the universe. This Word became flesh and "dwelt among us", literally pitched his
    tent, as God's glory once filled the tabernacle. Many failed to recognise him, but the darkness has not
    mastered his light, and all who receive him are made children of God.
  references: [John 1:1-3, John 1:14, John 1:12]

- id: you-must-be-born-again
  title: You must be born again
  aliases: [born again, born of water and the Spirit, born from above]
  passage: John 3:1-8
  text: >-
    Entering God's kingdom takes a new life that only his Spirit can give. Jesus says this to Nicodemus, a devout
    and learned man, so it is no demand reserved for obvious sinners. The Greek means both again and from above.
    Many Christians take the water to be baptism; others see natural birth, or the cleansing that Ezekiel
    promised. Nobody arranges their own birth, and the Spirit is as free as the wind. Some people can name the day
    it happened, while others know only that they are alive.
  references: [John 3:3, John 3:5-6, 1 Peter 1:23]

- id: for-god-so-loved-the-world
  title: For God so loved the world
  aliases: [he gave his only Son, whoever believes in him shall not perish, gospel in a nutshell]
  passage: John 3:16-17
  text: >-
    God loved the world by giving his Son, so that everyone who trusts him may have eternal life. The world, in
    John, is humanity turned away from God, which makes the love more remarkable. The verse follows a reminder of
    the bronze serpent, at which dying Israelites had only to look, and it points to the cross. Believing means
    relying on Jesus, and eternal life is knowing God, beginning now and outlasting death. The next sentence
    belongs with it: the Son was sent to save the world rather than condemn it.
  references: [John 3:16-17, 1 John 4:9-10, John 17:3]

- id: bread-of-life
  title: The bread of life
  aliases: [I am the bread of life, whoever comes to me will never go hungry]
  passage: John 6:32-40
  text: >-
    Jesus says that he is what people most deeply need, as basic to life as their daily food. The crowd he fed
    yesterday has followed him hoping for more, and mentions the manna in the wilderness. He replies that the true
    bread from heaven is a person, received by coming and believing, and that he will never turn away anyone who
    comes. Later he speaks of eating his flesh. Many Christians hear that as teaching about communion, and others
    as a vivid picture of trusting in his death.
  references: [John 6:35, John 6:37, John 6:51]

- id: i-am-the-light-of-the-world
  title: I am the light of the world
  aliases: [light of the world, will never walk in darkness, light of life]
  passage: John 8:12
  text: >-
    Jesus claims to be the one who shows all people the truth about God and the way to live. He is speaking in the
    temple around the Feast of Tabernacles, when great lamps were lit and Israel remembered the pillar of fire in
    the wilderness. That was a light to be followed, and so is he. His followers will still have sad and confusing
    times, but they will not be left without a guide. In the next chapter he acts out the claim by giving sight to
    a man born blind.
  references: [John 8:12, John 1:4-5, John 9:5]

- id: truth-will-set-you-free
  title: The truth will set you free
  aliases: [you will know the truth, free indeed, if the Son sets you free]
  passage: John 8:31-36
  text: >-
    Staying with Jesus' teaching leads to knowing the truth, and that frees a person from slavery to sin. The line
    is often used as a motto for education or honesty, both good things, but it is the second half of a sentence
    that begins with continuing in his word. His hearers protest that they have never been slaves. Jesus answers
    that wrongdoing comes to own the one who does it. A slave has no secure place in the household, but the Son
    does, and he can give that place to others.
  references: [John 8:31-32, John 8:34-36, Romans 6:22]

- id: good-shepherd
  title: The good shepherd
  aliases: [I am the good shepherd, life to the full, abundant life, I am the door]
  passage: John 10:7-18
  text: >-
    Jesus is the leader who knows his people personally and gives his life for them. He is speaking just after the
    authorities have thrown out a man he healed, and he draws on Ezekiel's charge against shepherds who feed only
    themselves. A hired hand runs from the wolf; the owner stays. The abundant life he brings is the safety and
    nourishment of belonging to God, now and for ever, and has nothing to do with luxury. He adds that he has
    other sheep to bring, so that there will be one flock.
  references: [John 10:10-11, John 10:14-15, John 10:27-28]

- id: i-am-the-resurrection-and-the-life
  title: I am the resurrection and the life
  aliases: [whoever believes in me will live even though they die, the resurrection and the life]
  passage: John 11:21-27
  text: >-
    Jesus promises that those who trust him will live even though they die. Martha has met him with a reproach,
    since her brother Lazarus would have survived had he come sooner. She already believes in a resurrection at
    the last day, and he tells her that this hope is standing in front of her. Believers still die physically, but
    death cannot end their life with him. He asks whether she believes it while the tomb is still shut. The words
    have opened Christian funerals for centuries.
  references: [John 11:25-26, John 11:27, 1 Thessalonians 4:13-14]

- id: jesus-wept
  title: Jesus wept
  aliases: [shortest verse in the Bible, Jesus cried]
  passage: John 11:32-37
  text: >-
    Jesus cries at the grave of his friend, showing that God shares human grief. He knows that he is about to
    raise Lazarus, and still he does not hurry Mary past her tears or correct her. John's word for his groaning
    suggests anger as well as sorrow, perhaps at death itself. The bystanders draw the simple conclusion that he
    loved the man. This is the shortest verse in the KJV, and it settles the question of whether mourning shows a
    lack of faith, since Jesus himself mourned.
  references: [John 11:33-35, John 11:36, Hebrews 4:15]

- id: a-new-commandment
  title: A new commandment
  aliases: [love one another as I have loved you, by this everyone will know you are my disciples]
  passage: John 13:31-35
  text: >-
    Jesus commands his disciples to love each other in the way that he has loved them. The command to love was
    already ancient; what is new is the standard. He has just washed their feet, including those of Judas, and the
    next day he will die for them. Such love is practical and willing to take the low place, and it does not
    depend on finding people easy. He makes it the sign by which outsiders may recognise his followers. Maundy
    Thursday takes its name from the Latin for this commandment.
  references: [John 13:34-35, John 13:14-15, 1 John 3:16-18]

- id: way-the-truth-and-the-life
  title: "The way, the truth and the life"
  aliases: [I am the way, no one comes to the Father except through me, "in my Father's house are many rooms", do not let your hearts be troubled]
  passage: John 14:1-6
  text: >-
    Jesus himself is the way to God, because he shows us the Father and shares his life. He is comforting
    frightened friends on his last night, promising room for them in his Father's house; mansions in the KJV means
    places to stay. Thomas says that they do not know the road, and is told that he already knows the person.
    Christians hold that all who are saved are saved through Christ, and differ over how that may reach those who
    never heard of him. The claim gives no ground for contempt towards anyone.
  references: [John 14:6, John 14:1-3, Acts 4:12]

- id: my-peace-i-give-you
  title: My peace I give you
  aliases: [peace I leave with you, not as the world gives]
  passage: John 14:25-27
  text: >-
    Jesus leaves his disciples his own peace as a parting gift. Peace was the everyday word for hello and goodbye,
    but the world can only wish it, or enforce it for a while as Rome did. His rests on his relationship with the
    Father, and he speaks of it hours before his arrest. It is tied to the promise of the Holy Spirit, who will
    stay with them. Since Jesus was himself troubled that evening, it cannot mean never feeling distress. When he
    returns from death, peace is his first word to the gathered disciples.
  references: [John 14:27, John 14:26, John 20:19]

- id: vine-and-the-branches
  title: The vine and the branches
  aliases: [abide in me, I am the true vine, apart from me you can do nothing]
  passage: John 15:1-8
  text: >-
    A fruitful Christian life comes from staying connected to Jesus, as a branch draws sap from the vine. The
    prophets had pictured Israel as God's disappointing vineyard, and Jesus says that he is the vine as it was
    meant to be. To abide is to remain or make your home, through trust, prayer and keeping his words. The fruit
    is above all love. Healthy branches get pruned, so being cut back is no sign of rejection. The promise of
    answered prayer belongs within this closeness, where his words shape what we ask.
  references: [John 15:4-5, John 15:1-2, John 15:9-10]

- id: greater-love-has-no-one
  title: Greater love has no one
  aliases: ["lay down one's life for one's friends", I have called you friends]
  passage: John 15:12-17
  text: >-
    The fullest measure of love is to give your life for someone, and Jesus is about to do it. The verse appears
    on many war memorials, but he is first describing his own death, for friends who will run away that same
    night. He calls them friends rather than servants because he has confided in them what he heard from the
    Father, and he reminds them that he chose them. His followers are to love one another in that way, which for
    most means many small surrenders of time and comfort.
  references: [John 15:13, John 15:15-16, Romans 5:7-8]

- id: i-have-overcome-the-world
  title: I have overcome the world
  aliases: [in this world you will have trouble, take heart]
  passage: John 16:29-33
  text: >-
    Jesus tells his disciples to expect trouble and to take courage, because he has already won. These are the
    last words of his farewell teaching. They have just claimed to understand and believe, and he replies that
    they are about to scatter and leave him alone. He says it beforehand so that even their failure will not rob
    them of peace. The world here means all that is set against God. Believers live in two places at once, in the
    world with its pressure and in Christ with his peace.
  references: [John 16:33, John 16:32, 1 John 5:4-5]

- id: it-is-finished
  title: It is finished
  aliases: [tetelestai, "Jesus' last words"]
  passage: John 19:28-30
  text: >-
    Jesus' final cry in John announces that the work he came to do is complete. It is one word in Greek, meaning
    accomplished or brought to its goal, and it is a declaration of achievement. He has made the Father known,
    fulfilled the Scriptures and loved his own to the end. Even his dying is described as something he does,
    handing over his spirit. Preachers often paraphrase it as paid in full, which is an application more than a
    translation, but it is true that nothing needs adding to his sacrifice.
  references: [John 19:30, John 17:4, Hebrews 10:12-14]
