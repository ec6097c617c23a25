- id: lord-gives-and-takes-away
  title: The Lord gives and takes away
  aliases: [the Lord gave and the Lord has taken away, blessed be the name of the Lord]
  passage: Job 1:20-22
  text: >-
    Job responds to the loss of everything by grieving and worshipping at once. He tears his robe, shaves his head
    and acknowledges that all he had was a gift. This disproves the accuser's claim that he loved God only for the
    benefits. It is also just his first word: by chapter 3 he is cursing the day of his birth, and God later says
    that he has spoken rightly. Mourners may choose to make this sentence their own, but nobody should demand it
    of them or use it to explain a death.
  references: [Job 1:20-21, Job 3:11, Job 42:7]

- id: i-know-that-my-redeemer-lives
  title: I know that my Redeemer lives
  aliases: [my redeemer liveth, in my flesh I shall see God]
  passage: Job 19:23-27
  text: >-
    Job declares that someone will finally stand up for him, and that he will see God with his own eyes. A
    redeemer was the close relative who defended a person's rights. Deserted by his family and accused by his
    friends, Job stakes everything on having such a defender, apparently the very God he feels has wounded him.
    The Hebrew is difficult, and scholars differ over whether he expects this before or after death. Christians
    hear in it a hope that Jesus' resurrection has answered more fully than Job could know.
  references: [Job 19:25-27, Job 16:19, 1 Corinthians 15:20]

- id: a-tree-planted-by-the-water
  title: A tree planted by the water
  aliases: [blessed is the man, the two ways, meditates day and night]
  passage: Psalm 1
  text: >-
    A life fed by God's teaching is rooted and fruitful, while a life that scorns it blows away like chaff. This
    psalm stands at the entrance to the whole book and sets out two roads. To meditate is to murmur the words over
    and over, as a person does with something they enjoy. The tree bears fruit in its season, which allows for
    seasons without any. Its prospering is the long view of a life that God watches over; many later psalms admit
    that good people suffer along the way.
  references: [Psalm 1:1-3, Psalm 1:6, Jeremiah 17:7-8]

- id: what-is-man
  title: What is man
  aliases: [how majestic is your name, a little lower than the angels, when I consider your heavens]
  passage: Psalm 8
  text: >-
    The psalmist looks at the night sky and is astonished that its Maker cares about human beings. We are tiny
    beside the moon and stars, yet God has crowned us with honour and put other creatures in our care, as Genesis
    1 says. The poem begins and ends with God's majesty, which keeps human dignity from turning into pride.
    Hebrews observes that we do not yet see people ruling the world as they should, but we do see Jesus, who took
    our low place and is now crowned.
  references: [Psalm 8:3-5, Psalm 8:1, Hebrews 2:8-9]

- id: heavens-declare
  title: The heavens declare
  aliases: [the heavens declare the glory of God, may the words of my mouth]
  passage: Psalm 19
  text: >-
    God makes himself known through the sky and through Scripture. The first half of the psalm describes a
    wordless announcement that reaches every country, with the sun running its course like an athlete. The second
    half turns to God's law, which revives a person and tastes sweeter than honey. As nothing is hidden from the
    sun's heat, nothing is hidden from that word, so David ends by asking pardon for faults he cannot even see,
    and praying that his own speech and thoughts will please God.
  references: [Psalm 19:1-2, Psalm 19:7-8, Psalm 19:14]

- id: why-have-you-forsaken-me
  title: Why have you forsaken me
  aliases: [my God my God, they pierced my hands and feet, Eli Eli lama sabachthani]
  passage: Psalm 22
  text: >-
    This is the prayer of someone who feels abandoned by God and keeps calling him "My God" anyway. Mocked,
    parched and surrounded, he watches enemies gamble for his clothes. Jesus cried out its first line from the
    cross, and the Gospels see its details in his death. Partway through, the psalm turns: God has heard after
    all, and the news will reach the ends of the earth. Its place in Scripture, and on Jesus' lips, means that
    feeling forsaken can be spoken aloud as an act of faith.
  references: [Psalm 22:1-2, Psalm 22:24, Matthew 27:46]

- id: lord-is-my-shepherd
  title: The Lord is my shepherd
  aliases: [shepherd psalm, 23rd Psalm, valley of the shadow of death, I shall not want, green pastures]
  passage: Psalm 23
  text: >-
    David trusts God to provide for him, guide him and stay with him, as a shepherd does with sheep. "I shall not
    want" means I will not lack what I need. The right paths lead through a dark valley as well as green pasture,
    and just there he stops talking about God and starts talking to him. Then the shepherd becomes a host, laying
    a table while enemies look on. Danger is still present, but what pursues him for the rest of his life is
    goodness and mercy.
  references: [Psalm 23:1-3, Psalm 23:4, John 10:11]

- id: lord-is-my-light
  title: The Lord is my light
  aliases: [whom shall I fear, my light and my salvation, one thing I ask]
  passage: Psalm 27
  text: >-
    With God as his light and stronghold, David says that no enemy need terrify him. The one thing he asks for is
    to stay near God and gaze on his beauty. Halfway through, the confident voice starts pleading not to be
    abandoned, which shows that trust and fear can live in the same prayer. Even if his parents left him, he says,
    the Lord would take him in. The psalm finishes with no rescue yet in sight, and with advice he may be giving
    himself: wait for the Lord.
  references: [Psalm 27:1, Psalm 27:4, Psalm 27:13-14]

- id: joy-comes-in-the-morning
  title: Joy comes in the morning
  aliases: [weeping may last for the night, weeping may endure for a night]
  passage: Psalm 30:1-5
  text: >-
    Sorrow is real but temporary, while God's favour lasts a lifetime. The singer has been brought back from the
    edge of death and is inviting others to give thanks with him. In the Hebrew, weeping comes to lodge for the
    night like a traveller who will be moving on. He says this looking back, so it sets no timetable for anyone
    else's grief or depression. Some nights last for years, and the Christian hope is that resurrection morning
    will outlast even the longest of them.
  references: [Psalm 30:5, Psalm 30:11-12, John 16:22]

- id: taste-and-see
  title: Taste and see
  aliases: [taste and see that the Lord is good, I sought the Lord and he answered me]
  passage: Psalm 34:1-10
  text: >-
    David invites others to discover God's goodness by trusting him for themselves. The heading connects the psalm
    with a frightening, undignified escape, when he pretended to be mad before a Philistine king. He calls himself
    a poor man who cried out and was heard. Tasting is something nobody can do for you, and the same verse
    explains how it is done: by taking refuge in God. Peter applies the line to knowing Christ, and churches have
    sung it at communion since early times.
  references: [Psalm 34:8, Psalm 34:4-6, 1 Peter 2:2-3]

- id: close-to-the-brokenhearted
  title: Close to the brokenhearted
  aliases: [the Lord is near to the brokenhearted, saves those who are crushed in spirit]
  passage: Psalm 34:17-20
  text: >-
    God is especially near to people whose hearts are broken and whose spirits are crushed. Pain often feels like
    evidence that he has gone, and the psalm says the opposite. It also states plainly that the righteous have
    many troubles, so suffering is no sign of weak faith. The nearness is a fact about God, whether or not it can
    be felt today, and it often reaches us through other people. Nothing is asked of the sufferer here except the
    cry that he has already heard.
  references: [Psalm 34:18, Psalm 34:19, Psalm 147:3]

- id: desires-of-your-heart
  title: The desires of your heart
  aliases: [delight yourself in the Lord, commit your way to the Lord]
  passage: Psalm 37:1-7
  text: >-
    Those who find their joy in God will find that he satisfies them. The psalm is an old man's advice to people
    who are fretting because cheats are doing well. Instead of envying them, he says, trust God, do good and wait.
    Verse 4 is sometimes taken as a way to obtain a spouse, a job or anything else we long for, which can leave
    disappointed people blaming their own devotion. Delighting in God reshapes what we want, and he himself is the
    first gift it receives.
  references: [Psalm 37:4-5, Psalm 37:7, Matthew 6:33]

- id: as-the-deer
  title: As the deer
  aliases: [as the deer pants for water, why are you downcast O my soul, deep calls to deep]
  passage: Psalm 42
  text: >-
    This is the prayer of someone desperate for God and unable to feel him near. The deer is an animal in drought,
    so the picture is more urgent than the peaceful songs based on it. Far from the temple, taunted and living on
    tears, the singer remembers leading the festival crowds. He tells God that he feels forgotten, and he also
    talks to himself, urging his soul to hope. That refrain has to be repeated, here and in Psalm 43, because the
    heaviness does not lift at once.
  references: [Psalm 42:1-2, Psalm 42:11, Psalm 42:8]

- id: be-still-and-know
  title: Be still and know
  aliases: [be still and know that I am God, God is our refuge and strength, ever-present help in trouble]
  passage: Psalm 46
  text: >-
    God commands a raging world to stop and recognise that he rules. The psalm imagines mountains falling into the
    sea and kingdoms collapsing, while God's city stays secure because he is in it. He breaks weapons and ends
    wars, and then says "Be still", which means let go, or that is enough. It may be addressed to the warring
    nations as much as to his frightened people. Using it for silent prayer is fitting, as long as we remember
    that it was spoken into uproar.
  references: [Psalm 46:10, Psalm 46:1-3, Mark 4:39]

- id: create-in-me-a-clean-heart
  title: Create in me a clean heart
  aliases: [have mercy on me O God, "David's prayer of repentance", whiter than snow, a broken and contrite heart]
  passage: Psalm 51
  text: >-
    David asks God to forgive him and remake him from the inside. The heading places the prayer after Nathan
    confronted him over Bathsheba and Uriah. He makes no excuses and appeals only to God's mercy. Saying that he
    has sinned against God alone does not erase his victims; it recognises that wronging them was an offence
    against their Maker. The verb create is the one used in Genesis 1, for something only God can do. All he has
    to bring is a broken heart, and God will not despise it.
  references: [Psalm 51:10-12, Psalm 51:1-2, Psalm 51:17]

- id: teach-us-to-number-our-days
  title: Teach us to number our days
  aliases: [a thousand years are like a day, threescore years and ten, prayer of Moses]
  passage: Psalm 90
  text: >-
    Knowing that life is short is the beginning of using it wisely. This prayer, headed with Moses' name, sets the
    everlasting God beside people who flourish and fade like grass in a day. Seventy or eighty years is an
    observation about ordinary life, with no fixed limit intended. The psalm is frank about toil, sin and God's
    anger, but it starts by calling him our home. It ends by asking to be satisfied with his love each morning,
    and for the work of our hands to last.
  references: [Psalm 90:12, Psalm 90:1-2, Psalm 90:14]

- id: under-his-wings
  title: Under his wings
  aliases: [shadow of the Almighty, secret place of the Most High, he will command his angels, psalm of protection]
  passage: Psalm 91
  text: >-
    God is a shelter for those who trust him, as a bird covers her young. The psalm piles up dangers, from plague
    to arrows to lions, and sets his care over them all. It is no charm against illness or accident. The devil
    quoted it to urge Jesus to jump from the temple, and Jesus refused to test God in that way. Its closing
    promise is that God will be with us in trouble, so take sensible care, accept help, and trust that nothing can
    carry you beyond his keeping.
  references: [Psalm 91:1-2, Psalm 91:14-15, Matthew 4:6-7]

- id: make-a-joyful-noise
  title: Make a joyful noise
  aliases: [enter his gates with thanksgiving, shout for joy to the Lord, Jubilate]
  passage: Psalm 100
  text: >-
    The whole earth is invited to worship God gladly, because he made us and he is good. This is a song for people
    walking in through the temple gates, and the joyful noise is the shout that greets a king. Among its calls to
    sing, serve and give thanks stands a call to know something: we belong to him as sheep to a shepherd. The
    reasons for praise lie in his lasting love and faithfulness, so they hold on days when the worshipper's own
    mood is low.
  references: [Psalm 100:1-3, Psalm 100:4-5, Psalm 95:6-7]

- id: bless-the-lord-o-my-soul
  title: "Bless the Lord, O my soul"
  aliases: [as far as the east is from the west, forget not all his benefits, he remembers that we are dust]
  passage: Psalm 103
  text: >-
    David stirs himself to praise by listing what God has done, beginning with forgiveness. God does not treat us
    as our sins deserve; he removes them as far as east is from west, and has a father's compassion for creatures
    made of dust. The line about healing all diseases credits him with every recovery, without promising one in
    each case, for the same psalm says that we fade like flowers. What outlasts our short lives is his love, which
    runs from everlasting to everlasting.
  references: [Psalm 103:1-3, Psalm 103:11-13, Psalm 103:14]

- id: this-is-the-day
  title: This is the day
  aliases: [this is the day the Lord has made, let us rejoice and be glad in it]
  passage: Psalm 118:19-26
  text: >-
    The day being celebrated is the day when God rescued someone who had been written off. A procession reaches
    the temple, giving thanks that the stone rejected by the builders has become the cornerstone. The psalm is
    sung at Passover, and the crowds quoted it as Jesus entered Jerusalem. Christians therefore sing it especially
    at Easter. It is a fine way to greet any morning, but it does not require you to find every day pleasant; the
    gladness comes from what God has done.
  references: [Psalm 118:24, Psalm 118:22-23, Acts 4:10-11]

- id: a-lamp-to-my-feet
  title: A lamp to my feet
  aliases: [your word is a lamp, a light to my path]
  passage: Psalm 119:105-112
  text: >-
    God's word shows us how to live, as a lamp shows a walker where to step. The verse comes from the Bible's
    longest psalm, an alphabet poem in love with God's teaching. The writer is suffering and says that traps have
    been laid for him, so he needs light in earnest. The guidance he means is chiefly moral: how to be faithful in
    the next thing. Scripture seldom tells us which job to take, but steady reading forms the kind of person who
    can choose well.
  references: [Psalm 119:105, Psalm 119:11, Proverbs 6:23]

- id: i-lift-my-eyes-to-the-hills
  title: I lift my eyes to the hills
  aliases: [where does my help come from, "traveller's psalm", the Lord is your keeper]
  passage: Psalm 121
  text: >-
    Help comes from the Lord, who made the hills and never falls asleep. This is a song for pilgrims going up to
    Jerusalem, for whom the hills might mean bandits, pagan shrines or the journey's goal. Most modern
    translations make the second line a question, which verse 2 answers. One Hebrew verb, to keep or guard, sounds
    six times. Travellers who sang it still met hardship, and its assurance is that their lives were in God's care
    through every departure and homecoming, now and for ever.
  references: [Psalm 121:1-2, Psalm 121:3-4, Psalm 121:7-8]

- id: fearfully-and-wonderfully-made
  title: Fearfully and wonderfully made
  aliases: ["you knit me together in my mother's womb", search me O God, where can I go from your Spirit]
  passage: Psalm 139
  text: >-
    God knows each of us completely and has done since before we were born. David finds that there is no thought
    God misses and no place, however dark or distant, where he is absent. Even the womb was his workshop.
    Fearfully means in a way that inspires awe, and it is true of every body, including one that is ill or
    disabled. After an outburst against the wicked, the psalm ends with David asking to be searched himself,
    willingly inviting the knowledge that he could never escape.
  references: [Psalm 139:13-14, Psalm 139:7-9, Psalm 139:23-24]

- id: trust-in-the-lord-with-all-your-heart
  title: Trust in the Lord with all your heart
  aliases: [lean not on your own understanding, he will make your paths straight]
  passage: Proverbs 3:5-8
  text: >-
    Rely on God in every part of life, and do not treat your own judgement as the last word. A father is teaching
    his son, in a book that constantly urges careful thought and good advice, so this is no call to stop thinking.
    The next verse names the real danger, being wise in your own eyes. To acknowledge God is to know him and take
    him into account. A straight path is one that leads where it should, and the same chapter expects some painful
    correction on the way.
  references: [Proverbs 3:5-6, Proverbs 3:7, James 1:5]

- id: guard-your-heart
  title: Guard your heart
  aliases: [above all else guard your heart, keep thy heart with all diligence]
  passage: Proverbs 4:20-27
  text: >-
    Watch what shapes your inner life, because everything you do flows from it. In Hebrew the heart is where a
    person thinks, wants and decides, and here it is pictured as a spring that must be kept clean. The surrounding
    verses show how: take in wise words, put away crooked speech, look straight ahead and consider where your feet
    are going. The saying is often used as dating advice or as a reason to keep people at a distance, but its
    concern is character, and a well-kept heart can love generously.
  references: [Proverbs 4:23, Luke 6:45, Philippians 4:7]

- id: train-up-a-child
  title: Train up a child
  aliases: [start children off on the way they should go, when he is old he will not depart from it]
  passage: Proverbs 22:6
  text: >-
    What children learn early tends to stay with them for life, so it is worth starting them on a good road. Like
    other proverbs, this describes how things generally go and is no guarantee. The same book knows of children
    who reject wise parents, and in Isaiah God himself says that the children he raised have rebelled. Parents
    whose grown children have left the faith should not read it as a verdict on them. It encourages patient
    teaching and example, while leaving each person responsible for their own response.
  references: [Proverbs 22:6, Deuteronomy 6:6-7, Ephesians 6:4]

- id: iron-sharpens-iron
  title: Iron sharpens iron
  aliases: [one person sharpens another, as iron sharpens iron]
  passage: Proverbs 27:17
  text: >-
    Friends improve one another through honest, close contact, as one piece of iron puts an edge on another. The
    chapter has several sayings on friendship, including that a friend's wounds can be trusted more than an
    enemy's kisses. We think more clearly and live better when someone knows us well enough to disagree with us.
    The benefit is meant to run both ways, and it applies to women as much as men. It gives no cover to harshness,
    since the point of sharpening is to leave the other more useful.
  references: [Proverbs 27:17, Proverbs 27:6, Hebrews 10:24-25]

- id: proverbs-31-woman
  title: The Proverbs 31 woman
  aliases: [wife of noble character, virtuous woman, clothed with strength and dignity, more precious than rubies]
  passage: Proverbs 31:10-31
  text: >-
    This poem honours a strong, capable woman as a portrait of wisdom in daily life. The Hebrew calls her a woman
    of valour. She trades, buys land, runs a household with servants, gives to the poor and teaches kindly. Its
    lines follow the alphabet, gathering a lifetime's achievements, so it was never a daily checklist. Ruth
    receives the same title while a poor, childless widow. The poem's closing command is addressed to everyone
    else, who must give her credit, and what it praises most is her reverence for God.
  references: [Proverbs 31:30, Proverbs 31:25-26, Ruth 3:11]

- id: a-time-for-everything
  title: A time for everything
  aliases: [to everything there is a season, a time to be born and a time to die, everything beautiful in its time, eternity in their hearts]
  passage: Ecclesiastes 3:1-13
  text: >-
    Life moves through seasons that we neither choose nor control. The poem's fourteen pairs describe what happens
    under heaven, from birth to death and from war to peace, without recommending every item. The Teacher finds
    this both beautiful and frustrating: God has given us a sense of eternity, yet we cannot see his whole design.
    His advice is to do good and to receive food, drink and work as gifts. There is room here to weep when it is
    time to weep, without having to explain why.
  references: [Ecclesiastes 3:1-2, Ecclesiastes 3:11, Ecclesiastes 3:12-13]

- id: two-are-better-than-one
  title: Two are better than one
  aliases: [a cord of three strands, threefold cord]
  passage: Ecclesiastes 4:9-12
  text: >-
    People need companions, for work, for help after a fall, for warmth and for protection. The Teacher has just
    described a rich man toiling alone with nobody to share it, and answers with scenes from a dangerous road. The
    three-stranded cord is often explained at weddings as a couple with God, which is a lovely application, though
    the text simply means that three friends are even better than two. It belongs just as much to single people,
    neighbours and churches as to those who are married.
  references: [Ecclesiastes 4:9-10, Ecclesiastes 4:12, Galatians 6:2]

- id: love-is-as-strong-as-death
  title: Love is as strong as death
  aliases: [set me as a seal upon your heart, many waters cannot quench love]
  passage: Song of Solomon 8:6-7
  text: >-
    Real love is as unyielding as death, cannot be drowned and cannot be bought. At the climax of the Song, the
    woman asks to be a seal on her lover's heart and arm, like the personal stamp that its owner never took off.
    The jealousy she speaks of is love's passionate wish to be exclusive, within a relationship that is freely
    given on both sides. The poem celebrates human desire and commitment, and Jews and Christians have also long
    read it as a picture of God's love for his people.
  references: [Song of Solomon 8:6-7, Song of Solomon 2:16, Romans 8:38-39]
