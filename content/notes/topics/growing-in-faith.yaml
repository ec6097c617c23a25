- id: union-with-christ
  title: Union with Christ
  aliases: [in Christ, Christ in me, united with Christ, Christ lives in me, one with Christ, hidden with Christ]
  text: >-
    Paul's favourite description of a Christian is someone who is in Christ. Believers are joined to him so closely that his death and risen life count as theirs, and he lives in them by his Spirit. Jesus pictured it as a vine and its branches. Every other blessing, from forgiveness to resurrection, comes through that bond.
  references: [Galatians 2:20, John 15:4-5, Colossians 3:3-4, Romans 6:4-5, Ephesians 1:3]

- id: friendship-with-god
  title: Friendship with God
  aliases: [being friends with God, Jesus is my friend, God as a friend, what a friend we have in Jesus, friend of sinners, friendship with Jesus]
  text: >-
    The Bible dares to speak of friendship with God. Abraham is called his friend, and he talked with Moses as one friend does with another. Jesus gave the name to his disciples because he had shared his Father's mind with them. Critics called him a friend of sinners, and he never denied it.
  references: [John 15:13-15, James 2:23, Exodus 33:11, Psalm 25:14, Luke 7:34]

- id: gods-delight-in-his-people
  title: God's delight in his people
  aliases: [God delights in me, does God like me, is God disappointed in me, precious to God, apple of his eye, God sings over me]
  text: >-
    God takes pleasure in his people as well as loving them. Zephaniah pictures him singing over restored Jerusalem, and Jesus describes a shepherd carrying a lost sheep home with joy. He knew all your failings before he called you, so they cannot disillusion him. Sin grieves him because you are dear to him.
  references: [Zephaniah 3:17, Psalm 149:4, Isaiah 43:4, Psalm 147:11, Luke 15:5-7]

- id: god-as-creator
  title: God as Creator
  aliases: [creator, maker of heaven and earth, God made everything, God made me, the potter and the clay, sustainer]
  text: >-
    God made everything that exists, and keeps it in being at every moment. He created freely, by his word, and called the result good. The New Testament adds that all things were made through Christ and for him. To be a creature is to be wanted and dependent, and the psalmists appeal to their Maker for help on that ground.
  references: [Genesis 1:1, Colossians 1:16-17, Revelation 4:11, Psalm 100:3, Isaiah 64:8]

- id: christ-as-lord-and-king
  title: Christ as Lord and King
  aliases: [lordship, Jesus is Lord, King of kings, God as king, reign of Christ, every knee shall bow]
  text: >-
    The earliest Christian confession was that Jesus is Lord. It gave him the title used for God in the Greek Scriptures, and one that Caesar also claimed. God has exalted the crucified one, and every knee will bow to him. Calling him Lord means trusting him with every part of life and doing what he says.
  references: [Philippians 2:9-11, Romans 10:9, Revelation 19:16, Matthew 28:18, Luke 6:46]

- id: being-used-by-god
  title: Being used by God
  aliases: [can God use me, God uses ordinary people, God uses broken people, serving God, here am I send me, useful to God]
  text: >-
    God habitually works through ordinary and flawed people. Gideon was hiding, Rahab had a past, and Peter and John had no formal training. Paul says that the treasure is kept in clay jars so that the power is clearly God's. Offer what you have where you are, remembering that he loves you apart from your usefulness.
  references: [1 Corinthians 1:26-28, 2 Corinthians 4:7, Isaiah 6:8, Ephesians 2:10, Acts 4:13]

- id: anger-at-home
  title: Anger at home
  aliases: [shouting at my kids, snapping at my family, short-tempered parent, I lost my temper with my child, harsh words at home, angry parent]
  text: >-
    Scripture asks for the same gentleness at home that we show outside it, and warns parents against discouraging their children. When you have lost your temper, apologise plainly, without blaming the other person. Tiredness and strain are often underneath and deserve attention. If anyone is afraid of you, step away and seek professional help now.
  references: [James 1:19-20, Colossians 3:21, Proverbs 15:1, Ephesians 4:31-32, 1 John 1:9]

- id: fear-of-judgement
  title: Fear of judgement
  aliases: [afraid of hell, scared of God, afraid of God, scared of the end times, fear of going to hell, afraid of being condemned]
  text: >-
    Those who trust Jesus need not dread God's judgement. He says that they have already passed from death to life, and John writes that perfect love drives out the fear of punishment. The one who will judge is the one who prays for you. If the fear keeps returning despite reassurance, a pastor and a counsellor can both help.
  references: [Romans 8:1, 1 John 4:17-18, John 5:24, Romans 8:33-34, 1 Thessalonians 5:9-10]

- id: wilderness-seasons
  title: Wilderness seasons
  aliases: [wilderness season, desert season, dark night of the soul, in the valley, spiritual desert, season of testing]
  text: >-
    In the Bible the wilderness is a hard place where people learn that God can sustain them. Israel was fed there daily, Hagar was found there and Jesus was led there straight after his baptism. A barren stretch is therefore no evidence that you took a wrong turn. Isaiah promises streams in the desert.
  references: [Isaiah 43:19, Deuteronomy 8:2-3, Psalm 63:1, Hosea 2:14-15, Isaiah 35:6]

- id: childlike-faith
  title: Childlike faith
  aliases: [faith like a child, becoming like children, simple faith, childlike, innocence, like a little child]
  text: >-
    Jesus said that God's kingdom must be received as a child receives things. Children in his world had no status and nothing to bargain with; they simply depended on others. That humble trust is what he commends. It leaves plenty of room for questions, and Paul tells believers to be grown-up in their thinking.
  references: [Matthew 18:3-4, Mark 10:15, Psalm 131:2, Matthew 11:25, 1 Corinthians 14:20]

- id: a-firm-foundation
  title: A firm foundation
  aliases: [foundation, stability, built on the rock, God is my rock, unshakeable, solid ground]
  text: >-
    Scripture calls God a rock, the one thing that stays put when all else shifts. Jesus said that whoever hears his words and does them is like a builder who digs down to bedrock. The storm strikes that house as hard as the other. Stability comes from what a life rests on, and is laid in ordinary obedience.
  references: [Matthew 7:24-25, Psalm 18:2, 1 Corinthians 3:11, Psalm 62:6, Isaiah 28:16]

- id: honouring-those-who-care-for-us
  title: Honouring those who care for us
  aliases: [pastor appreciation, appreciating leaders, thanking teachers, thanking volunteers, honouring carers, recognising service]
  text: >-
    Paul asks churches to notice the people who work hard among them and to hold them in love. He told the Philippians to honour Epaphroditus, who had nearly died bringing him help. Such people often hear only complaints. A word of thanks, a prayer and a fair share of practical support can keep them going.
  references: [1 Thessalonians 5:12-13, Hebrews 6:10, 1 Timothy 5:17, Philippians 2:29-30, Hebrews 13:7]

- id: confirmation-and-baptism-days
  title: Confirmation and baptism days
  aliases: [confirmation verses, baptism card, first communion, godparents, godchild, profession of faith]
  text: >-
    For someone being baptised or confirmed, Scripture offers assurance that God has called them by name and will finish what he has begun. Paul reminded Timothy of the good confession that he had made before many witnesses. Godparents and friends share in the promise by praying, keeping in touch and living the faith where it can be seen.
  references: [Isaiah 43:1, Philippians 1:6, Colossians 2:6-7, 1 Timothy 6:12, Numbers 6:24-26]

- id: midlife-and-menopause
  title: Midlife and menopause
  aliases: [menopause, middle age, midlife, turning fifty, turning forty, second half of life]
  text: >-
    The Bible mentions the end of childbearing only in passing, in Sarah's story, and never ties a person's worth to youth or fertility. Many of its people were called in the middle of life or later. Changes in body and role can bring both grief and freedom. God stays the same through them, and troublesome symptoms deserve a doctor's help.
  references: [Isaiah 46:4, Ecclesiastes 3:1, 2 Corinthians 4:16, Proverbs 31:25, Psalm 90:12]

- id: parenting-a-child-with-additional-needs
  title: Parenting a child with additional needs
  aliases: [my child is disabled, my child has autism, sick child, my child is ill, child in hospital, special needs parenting]
  text: >-
    Jesus gave his full attention to parents who came to him about a suffering child. He asked one father how long it had been going on, and accepted his half-formed faith. He denied that a son's disability was the parents' fault. Your child is God's handiwork, and you may ask for all the medical and practical help you need.
  references: [Psalm 139:13-14, Mark 9:23-24, John 9:2-3, Isaiah 40:11, 2 Corinthians 12:9]

- id: opposition-from-family
  title: Opposition from family
  aliases: [my family opposes my faith, parents against my faith, rejected for becoming a Christian, family pressure, hate father and mother, converting from another religion]
  text: >-
    Jesus warned that following him can divide a household, and his own relatives once thought him out of his mind. His words about hating family are a forceful way of saying that he comes first. Go on loving and honouring yours. He promises a wider family too, and if you are in danger it is right to seek safety.
  references: [Matthew 10:35-37, Mark 10:29-30, Psalm 27:10, 1 Peter 3:15-16, Mark 3:21]

- id: people-of-other-faiths
  title: People of other faiths
  aliases: [neighbours of another religion, interfaith friendship, my Muslim friend, religious tolerance, religious freedom, respecting other religions]
  text: >-
    Christians are to treat people of other faiths with love, honesty and respect. Paul studied the Athenians' worship and quoted their poets before speaking of Jesus. Jesus rebuked disciples who wanted to call down fire on a Samaritan village. Faith cannot be forced, so we should want for others the freedom that we want for ourselves.
  references: [1 Peter 3:15-16, Acts 17:22-23, Colossians 4:5-6, Luke 9:54-56, Matthew 7:12]

- id: being-remembered
  title: Being remembered
  aliases: [leaving a legacy, will I be remembered, what I leave behind, passing on faith, heritage, ancestors]
  text: >-
    The Bible is frank that most people are soon forgotten on earth, and assures us that God forgets nobody. The legacy that it values is faith and kindness handed on. Timothy inherited his grandmother's trust in God, and a woman who anointed Jesus is still spoken of. He told his disciples to be glad that their names are written in heaven.
  references: [Psalm 78:4, Psalm 145:4, Proverbs 13:22, 2 Timothy 1:5, Luke 10:20]
