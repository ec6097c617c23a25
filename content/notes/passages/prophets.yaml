- id: here-am-i-send-me
  title: "Here am I, send me"
  aliases: ["Isaiah's call", holy holy holy, whom shall I send]
  passage: Isaiah 6:1-8
  text: >-
    Isaiah volunteers to speak for God after seeing his holiness and receiving his forgiveness. In the year a
    long-reigning king dies, he sees the true King on the throne, and his first reaction is despair over his own
    unclean lips. A seraph touches them with a coal from the altar and declares his guilt gone. Only then does he
    hear the question and offer himself. The task turns out to be preaching to people who will not listen, so his
    calling is measured by faithfulness, whatever the results.
  references: [Isaiah 6:8, Isaiah 6:3, Isaiah 6:5-7]

- id: unto-us-a-child-is-born
  title: Unto us a child is born
  aliases: [Wonderful Counsellor, Prince of Peace, the people walking in darkness]
  passage: Isaiah 9:2-7
  text: >-
    Isaiah promises a king from David's line who will end oppression and rule in peace for ever. He speaks when
    Assyria has overrun Galilee, and says that light will dawn there first. Soldiers' boots will be burned, and
    the reason is the birth of a child. Jewish readers have often connected the words with Hezekiah. Christians
    believe that titles such as Mighty God fit only Jesus, who began his work in Galilee. Everlasting Father
    describes a king's lasting care for his people, without confusing the Son with the Father.
  references: [Isaiah 9:6-7, Isaiah 9:2, Matthew 4:14-16]

- id: perfect-peace
  title: Perfect peace
  aliases: [you will keep in perfect peace, whose mind is stayed on you]
  passage: Isaiah 26:1-4
  text: >-
    God keeps in peace those who lean their minds on him. The Hebrew simply says the word twice, shalom shalom,
    meaning complete well-being. The line belongs to a song about a strong city whose walls are God's salvation,
    sung in a world where proud cities fall. A stayed mind is one that is propped up, resting its weight on the
    everlasting Rock. The keeping is God's work, and the same chapter holds longing and distress, so anxious
    thoughts or an anxiety disorder are no proof that you have failed to trust.
  references: [Isaiah 26:3-4, Isaiah 26:9, John 14:27]

- id: wings-like-eagles
  title: Wings like eagles
  aliases: [those who wait on the Lord, they will renew their strength, run and not grow weary, soar on wings like eagles]
  passage: Isaiah 40:27-31
  text: >-
    God never tires, and he gives his strength to worn-out people who wait for him. The words are for exiles in
    Babylon who have concluded that he has lost sight of them. The prophet points to the stars, each called by
    name, and says that even the young and fit collapse eventually. Waiting means continuing to hope in God when
    nothing seems to be happening. The promise moves from flying to running to walking, and on many days being
    able to walk without fainting is the form it takes.
  references: [Isaiah 40:29-31, Isaiah 40:27-28, 2 Corinthians 4:16]

- id: fear-not-for-i-am-with-you
  title: "Fear not, for I am with you"
  aliases: [do not be dismayed for I am your God, I will uphold you with my righteous right hand]
  passage: Isaiah 41:8-13
  text: >-
    God tells his people that they need not fear, because he is with them and will hold them up. He is speaking to
    Israel in exile, while the nations panic at a new conqueror and nail down their idols to stop them toppling.
    Israel's God does the holding himself. He calls them his chosen servant, the offspring of his friend Abraham,
    and says that he has not thrown them away. The tone is that of someone taking a frightened child's hand, and
    Christians receive the same assurance through Christ.
  references: [Isaiah 41:10, Isaiah 41:13, Hebrews 13:5-6]

- id: when-you-pass-through-the-waters
  title: When you pass through the waters
  aliases: [I have called you by name, you are mine, when you walk through the fire]
  passage: Isaiah 43:1-7
  text: >-
    God promises to be with his people in the worst that they go through, because they belong to him. The previous
    chapter ends with Israel burned by the consequences of its own disobedience, which makes the opening "But now"
    pure grace. Water and fire recall the exodus and stand for every kind of overwhelming trouble. The text says
    when, so such times are expected, and its assurance is that they will not finally destroy those he has
    claimed. His reason is given without embarrassment in verse 4: he loves them.
  references: [Isaiah 43:1-2, Isaiah 43:4, Romans 8:35-37]

- id: i-am-doing-a-new-thing
  title: I am doing a new thing
  aliases: [forget the former things, a way in the wilderness, streams in the wasteland]
  passage: Isaiah 43:16-21
  text: >-
    God tells the exiles that he is about to rescue them in a way that will outshine the exodus. Surprisingly, the
    former things they are to stop dwelling on include their best memory, the path through the sea. He once made
    dry land in the water; now he will make water in the dry land and bring them home from Babylon. The passage
    does not ask anyone to suppress a painful past or certify each new plan. It warns against assuming that God's
    great acts are all behind us.
  references: [Isaiah 43:18-19, Isaiah 43:25, Revelation 21:5]

- id: suffering-servant
  title: The suffering servant
  aliases: [by his stripes we are healed, pierced for our transgressions, man of sorrows, all we like sheep]
  passage: Isaiah 52:13-53:12
  text: >-
    God's innocent servant suffers for the sins of others, and through his wounds they are made whole. The
    onlookers had assumed that God was punishing him, then realise that the guilt was theirs. He dies in silence,
    yet lives to see the result. Jewish tradition commonly understands the servant as Israel; Christians from the
    start have recognised Jesus. Peter applies the healing to forgiveness and straying sheep coming home. Bodies
    too will be healed in the resurrection, but this is no guarantee of a cure now, or a reason to stop treatment.
  references: [Isaiah 53:4-6, 1 Peter 2:24-25, Acts 8:34-35]

- id: no-weapon-formed-against-you
  title: No weapon formed against you
  aliases: [no weapon formed against you shall prosper, heritage of the servants of the Lord]
  passage: Isaiah 54:11-17
  text: >-
    God promises ruined Jerusalem that no attack or accusation will finally succeed against her. The city is
    addressed as a storm-tossed, deserted woman whom he will take back and rebuild with jewels. Since he made the
    blacksmith, no weapon is beyond his control. The promise is extended to all the Lord's servants, many of whom
    have nonetheless been hurt or killed, so it cannot mean immunity from harm or from fair criticism. It means
    that their standing comes from God, and nobody can overturn his verdict.
  references: [Isaiah 54:17, Isaiah 54:10, Romans 8:33-34]

- id: my-thoughts-are-not-your-thoughts
  title: My thoughts are not your thoughts
  aliases: [my ways are higher than your ways, my word will not return void, seek the Lord while he may be found]
  passage: Isaiah 55:6-11
  text: >-
    God's ways are higher than ours above all in how freely he forgives. These lines are often quoted to explain
    tragedy, and he is indeed beyond our understanding, but they follow directly from an invitation to the wicked
    to come back and be abundantly pardoned. We would set limits on such mercy, and he does not think as we do.
    His promise is then compared to rain, which never returns to the sky without making something grow. The exiles
    can count on that word to bring them home.
  references: [Isaiah 55:8-9, Isaiah 55:6-7, Isaiah 55:10-11]

- id: beauty-for-ashes
  title: Beauty for ashes
  aliases: [the Spirit of the Lord is upon me, bind up the brokenhearted, garment of praise, good news to the poor]
  passage: Isaiah 61:1-4
  text: >-
    God's anointed messenger announces freedom for captives and comfort for those who mourn. Grieving people put
    ashes on their heads, and he offers a festive headdress in exchange. The first hearers faced a ruined
    Jerusalem, and the language recalls the jubilee, when slaves went free and lost land was returned. Those who
    are comforted go on to rebuild the ruins themselves. Jesus read the opening lines in the synagogue at Nazareth
    and said that they had come true that day, making them the description of his own mission.
  references: [Isaiah 61:1-3, Luke 4:18-19, Luke 4:21]

- id: before-i-formed-you-in-the-womb
  title: Before I formed you in the womb
  aliases: [before you were born I set you apart, I knew you before you were born]
  passage: Jeremiah 1:4-10
  text: >-
    God tells Jeremiah that he knew him and chose him as a prophet before his life began. Jeremiah objects that he
    is too young to speak, and God answers by promising to be with him and touching his mouth. The appointment to
    the nations is Jeremiah's own, and it brought him forty hard years, in which he needed to know that it had not
    been his idea. Other passages show that God's knowledge of a person before birth is true of us all, whatever
    work we are given.
  references: [Jeremiah 1:5, Jeremiah 1:7-8, Psalm 139:16]

- id: plans-to-prosper-you
  title: Plans to prosper you
  aliases: [I know the plans I have for you, a hope and a future, plans for welfare and not for evil]
  passage: Jeremiah 29:10-14
  text: >-
    God assures the exiles in Babylon that he intends their good and will bring them home, after seventy years.
    Other prophets were promising a quick return. Jeremiah's letter tells them instead to build houses, plant
    gardens and pray for the city, since most will live out their days there. The you is plural, and the word
    sometimes translated prosper is shalom, peace. So the verse offers no guarantee of personal success. It offers
    something sturdier, that God has not abandoned his people even when the wait is longer than a lifetime.
  references: [Jeremiah 29:11, Jeremiah 29:12-13, Jeremiah 29:5-7]

- id: new-every-morning
  title: New every morning
  aliases: [great is your faithfulness, his mercies never come to an end, the steadfast love of the Lord never ceases]
  passage: Lamentations 3:19-26
  text: >-
    God's love has not run out, and his compassion arrives fresh each day. These words stand at the centre of five
    poems of grief over the destruction of Jerusalem. A few lines earlier the speaker has said that his hope is
    gone. Nothing around him improves; he deliberately calls to mind what he knows of God, and finds that he can
    wait. The lament then resumes and continues to the end of the book, so this is a hope that can be held while
    you are still in tears.
  references: [Lamentations 3:22-23, Lamentations 3:24-26, Lamentations 3:31-33]

- id: a-new-heart
  title: A new heart
  aliases: [heart of stone, heart of flesh, I will put my Spirit in you]
  passage: Ezekiel 36:24-28
  text: >-
    God promises to change his people from within, so that they want to follow him. Bringing the exiles home would
    not be enough, because they would take with them the stubbornness that led to exile. So he will wash them,
    replace a heart of stone with a living, responsive one and give them his own Spirit. Again and again the
    subject of the sentence is God. Jesus probably has this passage in mind when he tells Nicodemus about being
    born of water and the Spirit.
  references: [Ezekiel 36:26-27, Ezekiel 36:25, 2 Corinthians 3:3]

- id: valley-of-dry-bones
  title: The valley of dry bones
  aliases: [can these bones live, dry bones]
  passage: Ezekiel 37:1-14
  text: >-
    The vision promises that God can bring a hopeless people back to life. Ezekiel preaches to a valley of
    scattered bones, which join together, gain flesh and finally breathe. God explains it himself: the bones are
    exiled Israel, who have been saying that their hope is lost, and he will restore them to their land. One
    Hebrew word runs through the scene, meaning breath, wind and Spirit. Its first subject is a nation's renewal,
    though Jews and Christians have also seen in it a foretaste of the resurrection.
  references: [Ezekiel 37:3-5, Ezekiel 37:11-12, Ezekiel 37:14]

- id: years-the-locusts-have-eaten
  title: The years the locusts have eaten
  aliases: [I will restore the years, God will restore what was lost]
  passage: Joel 2:23-27
  text: >-
    God promises a devastated farming people harvests that will make up for the ones they lost. Swarms of locusts
    had stripped Judah bare, and Joel had called everyone to return to the Lord. Now come rain, full barns and an
    end to shame, with the best gift last: they will know that God is among them. The verse does not undertake to
    replace each thing or person we lose in this life. It does show a God who counts wasted years and can make
    what follows them fruitful.
  references: [Joel 2:25-26, Joel 2:12-13, Revelation 21:4-5]

- id: let-justice-roll-down
  title: Let justice roll down
  aliases: [let justice roll on like a river, righteousness like a mighty stream]
  passage: Amos 5:21-24
  text: >-
    God refuses the worship of people who mistreat the poor, and asks for justice instead. Israel's festivals were
    well attended and its music was flourishing, while its courts took bribes and its landlords squeezed their
    tenants. Through Amos, God says that he cannot bear the noise. Judgment in the KJV here means justice. Many
    streams in that land run only after rain, and he wants fairness like one that flows all year. Martin Luther
    King Jr. drew on this verse often in the struggle for civil rights.
  references: [Amos 5:24, Amos 5:11-12, Isaiah 1:16-17]

- id: act-justly-love-mercy-walk-humbly
  title: "Act justly, love mercy, walk humbly"
  aliases: [what does the Lord require of you, do justice and love kindness]
  passage: Micah 6:6-8
  text: >-
    God wants a life of fairness, loyal kindness and humble companionship with him. The scene is a courtroom,
    where he has reminded Israel how he rescued them from Egypt. A worshipper responds by bidding higher and
    higher, from calves to rivers of oil to his own child, as though God could be bought. Micah replies that they
    have already been told what is good. The three things belong together, and are a response to being saved. The
    verses that follow apply them to something as ordinary as honest scales.
  references: [Micah 6:8, Micah 6:6-7, Matthew 23:23]

- id: yet-i-will-rejoice
  title: Yet I will rejoice
  aliases: [though the fig tree does not bud, feet like the deer]
  passage: Habakkuk 3:17-19
  text: >-
    Habakkuk resolves to rejoice in God even if every source of food fails. Figs, grapes, olives, grain and flocks
    were the whole economy, and he knows that a Babylonian invasion is coming. He began the book by arguing with
    God, and in the verse before this his body is still shaking. His joy is therefore a decision made alongside
    fear, after his questions have been heard. God himself is what remains, and he gives the prophet the sure
    footing of a deer on a steep mountainside.
  references: [Habakkuk 3:17-18, Habakkuk 3:19, Philippians 4:11-12]

- id: he-will-rejoice-over-you-with-singing
  title: He will rejoice over you with singing
  aliases: [mighty to save, he will quiet you with his love, God sings over you]
  passage: Zephaniah 3:14-20
  text: >-
    God delights in his restored people so much that he sings. Most of Zephaniah is a severe warning to Jerusalem,
    which makes the ending astonishing: the sentence has been lifted, and the King is living among them. The city
    is told to sing, and then he joins in. The middle phrase may mean that he calms her with his love, or that he
    falls silent in it. The promise is made to a whole community, with special mention of the lame and outcast,
    and Jesus describes the same joy over one person found.
  references: [Zephaniah 3:17, Zephaniah 3:14-15, Luke 15:6-7]

- id: not-by-might-nor-by-power
  title: Not by might nor by power
  aliases: [but by my Spirit, do not despise the day of small beginnings]
  passage: Zechariah 4:6-10
  text: >-
    God's work will be completed by his Spirit, however weak the workers are. The message is for Zerubbabel, who
    is trying to rebuild the temple with a small, discouraged community and a mountain of obstacles. Zechariah has
    just seen a lampstand fed with oil straight from two olive trees, a supply that nobody has to maintain.
    Zerubbabel must still pick up his tools, and is promised that the hands that laid the foundation will finish
    the job. Those who sneered at so small a start will be glad.
  references: [Zechariah 4:6, Zechariah 4:9-10, 2 Corinthians 4:7]

- id: windows-of-heaven
  title: The windows of heaven
  aliases: [bring the whole tithe into the storehouse, test me in this, will a man rob God]
  passage: Malachi 3:8-12
  text: >-
    God challenges Israel to bring the tithes they have been withholding, and promises rain and harvests in
    return. The storehouse held the food on which temple workers depended, and the blessing is the one set out for
    the nation in the covenant with Moses. The passage is sometimes preached as an investment scheme or a threat,
    which has harmed people with little to spare. Christians differ on whether a tenth is still required, but they
    are under no curse, and Paul asks for giving that is willing and within one's means.
  references: [Malachi 3:10, Malachi 3:7, 2 Corinthians 9:7-8]
