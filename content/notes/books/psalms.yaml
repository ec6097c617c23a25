book: Psalms
introduction: >-
  Psalms is the Bible's prayer book: 150 songs of praise, thanks, trust, confession and complaint, used
  by Jews and Christians for well over two thousand years. Laments are the largest group, and even rage
  is brought to God. The poetry works by pairing lines that echo or answer each other. The collection
  grew over centuries and is arranged in five books. Headings link seventy-three psalms with David and
  others with Asaph, the sons of Korah, Solomon and Moses; some readers take these as naming authors,
  others as dedications or later notes. Jesus prayed the psalms, and the New Testament finds him in
  them. In Orthodox and older Catholic Bibles most are numbered one lower, so that Psalm 23 is Psalm
  22.
references: [Psalm 23:1, Psalm 46:1, Psalm 103:11-12]
chapters:
  - chapter: 1
    summary: >-
      The person who delights in God's teaching is like a fruitful tree planted by water. The wicked are
      like chaff that the wind blows away.
    sections:
      - { verse: 1, title: The two ways, aliases: [a tree planted by the water] }
  - chapter: 2
    summary: >-
      Nations plot against the Lord and his anointed king, but God laughs and calls the king his son.
      Rulers are warned to submit and take refuge in him. The New Testament applies the psalm to Jesus.
    sections:
      - { verse: 1, title: 'Why do the nations rage?' }
  - chapter: 3
    summary: >-
      Fleeing from his son Absalom, David hears people say that God will not save him. He calls the Lord
      his shield and the lifter of his head, and is able to sleep.
    sections:
      - { verse: 1, title: A shield around me }
  - chapter: 4
    summary: >-
      An evening prayer asks for relief and advises the angry to search their hearts in silence. God gives
      more joy than a good harvest, and safety to lie down in peace.
    sections:
      - { verse: 1, title: I will lie down in peace }
  - chapter: 5
    summary: >-
      In the morning David lays his request before God and watches for an answer. Surrounded by liars, he
      asks for a straight path and for joy for all who shelter in God.
    sections:
      - { verse: 1, title: A prayer in the morning }
  - chapter: 6
    summary: >-
      Sick, frightened and soaking his bed with tears, the psalmist asks how long God will wait. He ends
      sure that his weeping has been heard. This is the first of seven traditional psalms of repentance.
    sections:
      - { verse: 1, title: A bed wet with tears }
  - chapter: 7
    summary: >-
      Falsely accused, David asks God to examine him and judge fairly. Those who plan evil fall into the
      pit that they have dug.
    sections:
      - { verse: 1, title: A plea of innocence }
  - chapter: 8
    summary: >-
      Looking at the moon and stars, David wonders why God cares about human beings. Yet God has crowned
      them with honour and put the animals in their care.
    sections:
      - { verse: 1, title: 'What is man?', aliases: [how majestic is your name] }
  - chapter: 9
    summary: >-
      David thanks God wholeheartedly for upholding his cause against the nations. The Lord is a stronghold
      for the oppressed, and the poor will not always be forgotten.
    sections:
      - { verse: 1, title: A stronghold for the oppressed }
  - chapter: 10
    summary: >-
      The psalmist asks why God stands far off while the arrogant hunt the helpless. He concludes that God
      does see their grief and will defend the orphan.
    sections:
      - { verse: 1, title: 'Why do you stand far off?' }
  - chapter: 11
    summary: >-
      Advisers tell David to flee like a bird because the foundations are collapsing. He answers that the
      Lord is still on his throne and loves justice.
    sections:
      - { verse: 1, title: When the foundations are destroyed }
  - chapter: 12
    summary: >-
      Honest people seem to have vanished, and flattery is everywhere. God promises to rise for the poor,
      and his words are as pure as silver refined seven times.
    sections:
      - { verse: 1, title: Lying lips and pure words }
  - chapter: 13
    summary: >-
      Four times David asks how long God will leave him forgotten and sorrowing. He pleads for an answer
      and chooses to trust God's love.
    sections:
      - { verse: 1, title: 'How long, O Lord?' }
  - chapter: 14
    summary: >-
      The fool tells himself that there is no God, and God looks down to find no one doing good. The Lord
      remains the refuge of the poor, and David longs for Israel's rescue.
    sections:
      - { verse: 1, title: The fool says there is no God }
  - chapter: 15
    summary: >-
      David asks who may be a guest in God's tent. It is the person who tells the truth, harms no
      neighbour, keeps costly promises and takes no bribes.
    sections:
      - { verse: 1, title: 'Who may live on your holy hill?' }
  - chapter: 16
    summary: >-
      David is content with the Lord as his inheritance and trusts that he will not be left in the grave.
      In God's presence is complete joy. Peter quotes the psalm about the resurrection of Jesus.
    sections:
      - { verse: 1, title: The path of life, aliases: [fullness of joy] }
  - chapter: 17
    summary: >-
      Hunted by enemies like lions, David asks to be kept as the apple of God's eye and hidden under his
      wings. Seeing God's face will satisfy him more than their wealth.
    sections:
      - { verse: 1, title: The apple of your eye }
  - chapter: 18
    summary: >-
      David loves the Lord, his rock, who came in earthquake and storm to rescue him from Saul and his
      other enemies. God brought him into a wide place, made his feet like a deer's and gave him victory.
    sections:
      - { verse: 1, title: The Lord is my rock }
      - { verse: 20, title: You light my lamp }
      - { verse: 31, title: Strength for the battle }
  - chapter: 19
    summary: >-
      The skies announce God's glory without words, and his law revives the soul and is sweeter than honey.
      David asks pardon for hidden faults and prays that his words and thoughts will please God.
    sections:
      - { verse: 1, title: The heavens declare the glory of God }
      - { verse: 7, title: Sweeter than honey }
      - { verse: 12, title: The words of my mouth }
  - chapter: 20
    summary: >-
      The people pray for their king before a battle. Others rely on chariots and horses, but they rely on
      the name of the Lord.
    sections:
      - { verse: 1, title: Some trust in chariots }
  - chapter: 21
    summary: >-
      The king rejoices that God has granted his heart's desire, a crown and long life. The people trust
      that God will defeat his remaining enemies.
    sections:
      - { verse: 1, title: The king gives thanks }
  - chapter: 22
    summary: >-
      A sufferer asks why God has forsaken him, as mockers surround him and gamble for his clothes. His cry
      turns to praise that reaches all nations. Jesus prayed the opening words on the cross.
    sections:
      - { verse: 1, title: 'My God, why have you forsaken me?', aliases: [the psalm of the cross] }
      - { verse: 22, title: He has heard }
  - chapter: 23
    summary: >-
      The Lord is David's shepherd, leading him to green pastures and still waters and staying with him in
      the valley of the shadow of death. God spreads a table for him, and goodness and mercy follow him all
      his life.
    sections:
      - { verse: 1, title: The Lord is my shepherd, aliases: [the shepherd psalm, the twenty-third psalm, the valley of the shadow of death] }
  - chapter: 24
    summary: >-
      The earth belongs to the Lord, and those with clean hands and pure hearts may climb his hill. The
      ancient gates are told to open for the King of glory.
    sections:
      - { verse: 1, title: The King of glory, aliases: [the earth is the Lord's, lift up your heads] }
  - chapter: 25
    summary: >-
      David asks God to teach him his ways and to forget the sins of his youth. Lonely and troubled, he
      waits for the one who guides the humble.
    sections:
      - { verse: 1, title: Show me your ways }
  - chapter: 26
    summary: >-
      David invites God to test his heart, for he has kept away from deceitful company. He loves the house
      where God's glory lives and asks for mercy.
    sections:
      - { verse: 1, title: Walking in integrity }
  - chapter: 27
    summary: >-
      With the Lord as his light and salvation, David need fear no one, and his one wish is to live in
      God's house. Even if his parents abandon him, God will take him in. He tells himself to be strong and
      wait.
    sections:
      - { verse: 1, title: The Lord is my light and my salvation, aliases: [one thing I ask] }
  - chapter: 28
    summary: >-
      David begs God not to be silent or sweep him away with hypocrites. Once heard, he sings of his
      strength and shield and asks God to carry his people like a shepherd.
    sections:
      - { verse: 1, title: My strength and my shield }
  - chapter: 29
    summary: >-
      The Lord's voice thunders over the waters, snaps the cedars of Lebanon and shakes the desert.
      Enthroned above the flood, he gives his people strength and peace.
    sections:
      - { verse: 1, title: The voice of the Lord, aliases: [the psalm of the storm] }
  - chapter: 30
    summary: >-
      David thanks God for healing him when he was close to death. Weeping may last a night, but joy comes
      in the morning, and God has turned his mourning into dancing.
    sections:
      - { verse: 1, title: Joy comes in the morning, aliases: [mourning into dancing] }
  - chapter: 31
    summary: >-
      Worn out by grief and slander, David commits his spirit to God and says that his times are in God's
      hand. He urges others to take heart. Jesus used words from this psalm as he died.
    sections:
      - { verse: 1, title: Into your hands, aliases: [my times are in your hand] }
  - chapter: 32
    summary: >-
      While David hid his sin he wasted away, but when he confessed God forgave him. God is his hiding
      place and promises to guide him, if he will not be stubborn as a mule.
    sections:
      - { verse: 1, title: The happiness of being forgiven, aliases: [you are my hiding place] }
  - chapter: 33
    summary: >-
      A new song praises the God who made the heavens by speaking and whose plans outlast the nations.
      Armies cannot save a king, so his people hope in his love.
    sections:
      - { verse: 1, title: He spoke and it was done }
  - chapter: 34
    summary: >-
      After escaping by pretending to be mad, David invites others to taste and see that the Lord is good.
      God frees people from their fears and is close to the broken-hearted.
    sections:
      - { verse: 1, title: Taste and see, aliases: [close to the broken-hearted] }
  - chapter: 35
    summary: >-
      David asks God to fight those who attack him without cause. He had fasted for them when they were
      ill, and now they gloat over his fall.
    sections:
      - { verse: 1, title: 'Fight for me, Lord' }
  - chapter: 36
    summary: >-
      The wicked flatter themselves and plot in bed, but God's love reaches to the heavens. People shelter
      under his wings and drink from the fountain of life.
    sections:
      - { verse: 1, title: The fountain of life }
  - chapter: 37
    summary: >-
      An old man advises against fretting when wrongdoers succeed, since they fade like grass. Delight in
      the Lord, commit your way to him and wait patiently, for the meek will inherit the land.
    sections:
      - { verse: 1, title: Do not fret, aliases: [delight yourself in the Lord, the desires of your heart] }
  - chapter: 38
    summary: >-
      Weighed down by guilt and illness, David finds that even his friends keep their distance. He
      confesses his sin and begs God to come quickly.
    sections:
      - { verse: 1, title: A burden too heavy }
  - chapter: 39
    summary: >-
      David tries to keep silent, then bursts out with questions about how short life is. A passing guest
      on earth, he puts his hope in God and asks for relief.
    sections:
      - { verse: 1, title: Life is a breath }
  - chapter: 40
    summary: >-
      David waited patiently, and God lifted him from a muddy pit, set him on a rock and gave him a new
      song. He offers obedience above sacrifice and asks for help in fresh trouble.
    sections:
      - { verse: 1, title: Out of the miry clay, aliases: [I waited patiently for the Lord] }
  - chapter: 41
    summary: >-
      God cares for those who care for the weak. On his sickbed David is whispered about and betrayed by a
      friend who shared his bread, words that Jesus applied to Judas.
    sections:
      - { verse: 1, title: Betrayed by a close friend }
  - chapter: 42
    summary: >-
      Far from the temple, the psalmist thirsts for God as a deer pants for water. He asks his soul why it
      is so downcast and tells it to hope in God.
    sections:
      - { verse: 1, title: As the deer, aliases: [deep calls to deep, 'why are you cast down, my soul?'] }
  - chapter: 43
    summary: >-
      Continuing Psalm 42, the singer asks God to send light and truth to lead him back to the altar. Once
      more he tells his troubled soul that he will praise God again.
    sections:
      - { verse: 1, title: Send out your light and truth }
  - chapter: 44
    summary: >-
      The people remember God's past victories and cannot understand their defeat, since they have stayed
      faithful. Treated like sheep for slaughter, they call on him to wake up.
    sections:
      - { verse: 1, title: 'Wake up, Lord' }
  - chapter: 45
    summary: >-
      A wedding song praises a just and handsome king and his bride dressed in gold. Hebrews applies its
      words about an everlasting throne to Christ.
    sections:
      - { verse: 1, title: A royal wedding song }
  - chapter: 46
    summary: >-
      God is our refuge and strength even if the mountains fall into the sea. He protects his city, ends
      wars and tells the world to be still and know that he is God.
    sections:
      - { verse: 1, title: God is our refuge and strength, aliases: [be still and know that I am God] }
  - chapter: 47
    summary: >-
      All peoples are called to clap and shout as God goes up to his throne with a trumpet blast. He is
      king of the whole earth.
    sections:
      - { verse: 1, title: 'Clap your hands, all peoples' }
  - chapter: 48
    summary: >-
      Mount Zion is beautiful and secure because God is there, and attacking kings flee. Pilgrims are told
      to count its towers and tell the next generation about their guide.
    sections:
      - { verse: 1, title: The city of the great King }
  - chapter: 49
    summary: >-
      No one is rich enough to buy off death, and the wealthy take nothing with them. The psalmist trusts
      God to ransom him from the grave.
    sections:
      - { verse: 1, title: You cannot take it with you }
  - chapter: 50
    summary: >-
      God summons his people to court and says that he has no need of their bulls, since the cattle on a
      thousand hills are his. He wants thanks, honest lives and their call in the day of trouble.
    sections:
      - { verse: 1, title: The cattle on a thousand hills }
  - chapter: 51
    summary: >-
      After Nathan confronts him over Bathsheba, David confesses and begs to be washed whiter than snow. He
      asks for a clean heart and the return of joy. The sacrifice that God accepts is a broken spirit.
    sections:
      - { verse: 1, title: Create in me a clean heart, aliases: [David's prayer of repentance, the Miserere] }
  - chapter: 52
    summary: >-
      David denounces Doeg the Edomite, whose tongue is like a razor and who trusts in wealth. Such a man
      will be uprooted, while David is like a green olive tree in God's house.
    sections:
      - { verse: 1, title: A razor tongue and an olive tree }
  - chapter: 53
    summary: >-
      In a close twin of Psalm 14, God searches humanity and finds that all have turned away. Those who
      devour his people will be seized by terror.
    sections:
      - { verse: 1, title: No one does good }
  - chapter: 54
    summary: >-
      Betrayed to Saul by the Ziphites, David asks God to save him by his name. He calls God his helper and
      promises a thank offering.
    sections:
      - { verse: 1, title: God is my helper }
  - chapter: 55
    summary: >-
      David wishes for wings like a dove to escape a violent city and the treachery of a close companion.
      He prays evening, morning and noon, and urges others to cast their burden on the Lord.
    sections:
      - { verse: 1, title: Cast your burden on the Lord, aliases: [wings like a dove] }
  - chapter: 56
    summary: >-
      Seized by the Philistines in Gath, David resolves to trust God whenever he is afraid. God keeps count
      of his wanderings and collects his tears in a bottle.
    sections:
      - { verse: 1, title: When I am afraid, aliases: [tears in a bottle] }
  - chapter: 57
    summary: >-
      Hiding from Saul in a cave, David shelters under God's wings until the danger passes. His heart is
      steady, and he will wake the dawn with song.
    sections:
      - { verse: 1, title: In the shadow of your wings }
  - chapter: 58
    summary: >-
      Unjust rulers are as venomous and deaf as cobras. In fierce images David asks God to break their
      power so that everyone will know there is a judge on earth.
    sections:
      - { verse: 1, title: Against unjust judges }
  - chapter: 59
    summary: >-
      Saul's men watch David's house, prowling like dogs at night. He asks for rescue and looks forward to
      singing of God's love in the morning.
    sections:
      - { verse: 1, title: Enemies at the door }
  - chapter: 60
    summary: >-
      After a defeat the people feel that God has rejected them. They recall his claim on Israel, Moab and
      Edom and ask for his aid, since human help is useless.
    sections:
      - { verse: 1, title: A prayer after defeat }
  - chapter: 61
    summary: >-
      Faint-hearted and far from home, David asks to be led to a rock higher than himself. He calls God his
      strong tower and prays for the king's long life.
    sections:
      - { verse: 1, title: The rock that is higher than I }
  - chapter: 62
    summary: >-
      David's soul waits in silence for God alone, his rock and fortress. He tells people to pour out their
      hearts to God and set no hope on rank or riches.
    sections:
      - { verse: 1, title: My soul waits for God alone }
  - chapter: 63
    summary: >-
      In the desert of Judah, David thirsts for God, whose love is better than life. He remembers him
      through the night and clings to him.
    sections:
      - { verse: 1, title: My soul thirsts for you, aliases: [better than life] }
  - chapter: 64
    summary: >-
      Plotters aim bitter words like arrows and think that no one sees. God shoots his own arrow, and their
      tongues bring them down.
    sections:
      - { verse: 1, title: Words like arrows }
  - chapter: 65
    summary: >-
      God hears prayer, forgives sin and calms the seas. He waters the earth and crowns the year with a
      harvest that makes the valleys sing.
    sections:
      - { verse: 1, title: You crown the year, aliases: [a harvest psalm] }
  - chapter: 66
    summary: >-
      The whole earth is invited to see what God did at the sea and how he brought his people through fire
      and water. One worshipper then tells how his own prayer was answered.
    sections:
      - { verse: 1, title: Come and see what God has done }
  - chapter: 67
    summary: >-
      The people ask God to bless them and shine on them so that every nation will know his salvation. They
      give thanks for the harvest and call all peoples to praise.
    sections:
      - { verse: 1, title: Let all the peoples praise you }
  - chapter: 68
    summary: >-
      God marches from Sinai to Zion, scattering his enemies, and ascends amid singers and tambourines. He
      is a father to the fatherless who defends widows, gives the lonely a home and daily carries his
      people's burdens.
    sections:
      - { verse: 1, title: Let God arise, aliases: [father of the fatherless] }
      - { verse: 19, title: He bears our burdens }
      - { verse: 24, title: The procession to the sanctuary }
  - chapter: 69
    summary: >-
      Sinking in deep water and hated for his zeal for God's house, the psalmist is given vinegar to drink.
      He calls down judgement on his tormentors and ends in praise. The Gospels echo the psalm in telling
      of Jesus.
    sections:
      - { verse: 1, title: The waters have come up to my neck }
      - { verse: 19, title: Gall and vinegar }
      - { verse: 30, title: The Lord hears the needy }
  - chapter: 70
    summary: >-
      Poor and needy, David begs God to hurry and turn back those who jeer at him. The prayer closely
      repeats the end of Psalm 40.
    sections:
      - { verse: 1, title: Make haste to help me }
  - chapter: 71
    summary: >-
      Someone who has relied on God since birth asks not to be cast off in old age. Grey-haired now, he
      wants to tell the next generation of God's power.
    sections:
      - { verse: 1, title: A prayer in old age }
  - chapter: 72
    summary: >-
      A prayer for the king asks that he defend the poor, bring peace and rule from sea to sea. Distant
      kings will bring him gifts, and all nations will be blessed in him.
    sections:
      - { verse: 1, title: A king who defends the poor }
  - chapter: 73
    summary: >-
      Asaph nearly loses his faith through envy of the comfortable wicked, until he enters the sanctuary
      and sees their end. He finds that God has held his hand all along and is the strength of his heart.
    sections:
      - { verse: 1, title: My feet had almost slipped }
      - { verse: 17, title: 'Whom have I in heaven but you?' }
  - chapter: 74
    summary: >-
      Enemies have hacked and burned the temple, and no prophet can say how long this will last. The people
      remind God how he crushed Leviathan and ask him to remember his covenant.
    sections:
      - { verse: 1, title: The sanctuary in ruins }
  - chapter: 75
    summary: >-
      God holds the shaking earth steady and will judge at the time he chooses. He lowers one and raises
      another, and the arrogant must drink his cup.
    sections:
      - { verse: 1, title: God is the judge }
  - chapter: 76
    summary: >-
      From Zion God shatters bows and shields and stuns horse and rider. The earth falls silent when he
      rises to save the humble.
    sections:
      - { verse: 1, title: The God who breaks weapons }
  - chapter: 77
    summary: >-
      Too troubled to sleep, the psalmist asks whether God has forgotten to be kind. He makes himself
      remember the path through the sea, where God led his people and left no footprints.
    sections:
      - { verse: 1, title: 'Has God forgotten?' }
      - { verse: 11, title: I will remember }
  - chapter: 78
    summary: >-
      Asaph retells Israel's history so that the children will trust God. Despite the plagues, the parted
      sea and the manna, the people kept rebelling, and God kept showing mercy. At last he chose Zion and
      David the shepherd.
    sections:
      - { verse: 1, title: Tell the next generation }
      - { verse: 9, title: A table in the wilderness }
      - { verse: 40, title: Forgetting the exodus }
      - { verse: 56, title: From Shiloh to David }
  - chapter: 79
    summary: >-
      Invaders have defiled the temple and left Jerusalem's dead unburied. The survivors ask for
      forgiveness and justice, and for God to hear the prisoners' groans.
    sections:
      - { verse: 1, title: A lament for Jerusalem }
  - chapter: 80
    summary: >-
      Three times the people ask the Shepherd of Israel to restore them and make his face shine. They are a
      vine that he brought from Egypt, now broken and burned.
    sections:
      - { verse: 1, title: 'Restore us, O God', aliases: [the vine out of Egypt] }
  - chapter: 81
    summary: >-
      A festival song turns into a plea from the God who lifted the load from Israel's shoulders. If only
      they would listen, he would feed them with the finest wheat and honey from the rock.
    sections:
      - { verse: 1, title: If only my people would listen, aliases: [honey from the rock] }
  - chapter: 82
    summary: >-
      God puts the gods, understood as rulers or heavenly beings, on trial for favouring the wicked. They
      should have defended the weak and the orphan, and will die like mortals.
    sections:
      - { verse: 1, title: God judges the gods, aliases: [you are gods] }
  - chapter: 83
    summary: >-
      Edom, Moab, Assyria and others have joined forces to wipe out Israel. The psalm asks God to scatter
      them as he did Midian, so that they will know he alone is Most High.
    sections:
      - { verse: 1, title: Surrounded by nations }
  - chapter: 84
    summary: >-
      A pilgrim longs for God's house, where even the sparrow nests, and finds springs in the valley of
      Baca on the way. One day there is better than a thousand elsewhere.
    sections:
      - { verse: 1, title: How lovely is your dwelling place, aliases: [better is one day] }
  - chapter: 85
    summary: >-
      Remembering past forgiveness, the people ask God to revive them again. He promises peace, when love
      and faithfulness will meet and justice and peace will kiss.
    sections:
      - { verse: 1, title: Revive us again }
  - chapter: 86
    summary: >-
      David appeals in his need to a God who is good and ready to forgive. He asks for an undivided heart
      and a sign of favour.
    sections:
      - { verse: 1, title: An undivided heart }
  - chapter: 87
    summary: >-
      Glorious things are said of Zion, the city that God loves. He will register people of Egypt, Babylon,
      Philistia, Tyre and Cush as having been born there.
    sections:
      - { verse: 1, title: Born in Zion, aliases: [glorious things of thee are spoken] }
  - chapter: 88
    summary: >-
      Heman cries day and night from the edge of the grave, feeling abandoned by God and his friends. The
      psalm ends in darkness with no relief, and yet he is still praying.
    sections:
      - { verse: 1, title: A prayer from the dark, aliases: [the darkest psalm] }
  - chapter: 89
    summary: >-
      Ethan sings of God's faithfulness and his oath that David's throne would last for ever. Now the crown
      lies in the dust, and he asks what has become of that love.
    sections:
      - { verse: 1, title: I will sing of the Lord's mercies }
      - { verse: 19, title: The oath to David }
      - { verse: 38, title: The crown in the dust }
  - chapter: 90
    summary: >-
      This prayer of Moses sets the eternal God, to whom a thousand years are like a day, beside our
      seventy or eighty. It asks him to teach us to number our days and to make our work last.
    sections:
      - { verse: 1, title: Teach us to number our days, aliases: [the prayer of Moses, threescore years and ten] }
  - chapter: 91
    summary: >-
      Whoever lives in the shelter of the Most High is covered by his wings and need not fear night terrors
      or plague. God commands his angels to guard them and promises to be with them in trouble. Jesus
      refused to use this psalm to test God.
    sections:
      - { verse: 1, title: Under the shadow of the Almighty, aliases: [the psalm of protection, the secret place of the Most High] }
  - chapter: 92
    summary: >-
      A Sabbath song says that it is good to thank God morning and night. The wicked sprout briefly like
      grass, while the righteous grow like palms and cedars and bear fruit in old age.
    sections:
      - { verse: 1, title: A song for the Sabbath }
  - chapter: 93
    summary: >-
      The Lord reigns, robed in majesty, and his throne has always stood. He is mightier than the pounding
      sea.
    sections:
      - { verse: 1, title: Mightier than the waves }
  - chapter: 94
    summary: >-
      The psalmist calls on God to judge those who kill widows, foreigners and orphans, for the maker of
      the eye surely sees. When his own foot slipped and anxious thoughts crowded in, God comforted him.
    sections:
      - { verse: 1, title: The judge of the earth }
  - chapter: 95
    summary: >-
      Worshippers are invited to sing and kneel before their maker and shepherd. If they hear his voice
      today, they must not harden their hearts as Israel did in the desert.
    sections:
      - { verse: 1, title: 'Come, let us sing to the Lord', aliases: [the Venite] }
  - chapter: 96
    summary: >-
      All the earth is to sing a new song and tell the nations that the Lord reigns. Sea, fields and trees
      rejoice because he is coming to judge fairly.
    sections:
      - { verse: 1, title: Sing to the Lord a new song }
  - chapter: 97
    summary: >-
      The Lord reigns amid cloud and fire, and mountains melt like wax before him. Idol worshippers are
      shamed, while light dawns for those who love him and hate evil.
    sections:
      - { verse: 1, title: The Lord reigns }
  - chapter: 98
    summary: >-
      God has shown his salvation to the ends of the earth. Harps and trumpets sound, rivers clap and hills
      sing as he comes to set the world right.
    sections:
      - { verse: 1, title: Let the rivers clap their hands }
  - chapter: 99
    summary: >-
      Three times the psalm declares that the Lord, the king who loves justice, is holy. He answered Moses,
      Aaron and Samuel, forgiving his people and correcting their wrongs.
    sections:
      - { verse: 1, title: He is holy }
  - chapter: 100
    summary: >-
      The whole earth is called to serve the Lord gladly and enter his gates with thanksgiving. He made us,
      we are his sheep, and his love lasts for ever.
    sections:
      - { verse: 1, title: Make a joyful noise, aliases: [the Old Hundredth, the Jubilate] }
  - chapter: 101
    summary: >-
      The king promises to live with integrity at home and to set nothing vile before his eyes. He will
      employ the faithful and banish slanderers and liars.
    sections:
      - { verse: 1, title: A ruler's promises }
  - chapter: 102
    summary: >-
      A sufferer, wasting away and lonely as a bird on a roof, pours out his complaint. He trusts that God
      will rebuild Zion and remain the same when the heavens wear out like clothes.
    sections:
      - { verse: 1, title: A sparrow alone on the roof }
      - { verse: 12, title: You remain the same }
  - chapter: 103
    summary: >-
      David tells his soul to bless the Lord, who forgives, heals and crowns him with love. God removes our
      sins as far as the east is from the west, and has a father's compassion because he knows that we are
      dust.
    sections:
      - { verse: 1, title: 'Bless the Lord, O my soul', aliases: [as far as the east is from the west] }
  - chapter: 104
    summary: >-
      God wraps himself in light, waters the hills and gives wine, oil and bread. Storks, lions, workers
      and Leviathan playing in the sea all depend on him for food and breath.
    sections:
      - { verse: 1, title: A song of creation }
      - { verse: 24, title: How many are your works }
  - chapter: 105
    summary: >-
      Israel gives thanks that God remembered his covenant with Abraham. The psalm follows that promise
      through Joseph's chains, the plagues of Egypt and the desert to the promised land.
    sections:
      - { verse: 1, title: He remembers his covenant }
      - { verse: 16, title: Joseph sent ahead }
      - { verse: 23, title: Out of Egypt with joy }
  - chapter: 106
    summary: >-
      The people confess that they have sinned like their ancestors, from the Red Sea and the golden calf
      to child sacrifice in Canaan. God heard their cries again and again, so they ask him to gather them
      from exile.
    sections:
      - { verse: 1, title: We have sinned like our ancestors }
      - { verse: 13, title: They soon forgot }
      - { verse: 34, title: Unfaithful in the land }
      - { verse: 44, title: Yet he heard their cry }
  - chapter: 107
    summary: >-
      Lost travellers, prisoners, the sick and sailors in a storm each cry to the Lord and are rescued. All
      are urged to thank him for his unfailing love.
    sections:
      - { verse: 1, title: Let the redeemed say so }
      - { verse: 10, title: Prisoners set free }
      - { verse: 17, title: The sick made well }
      - { verse: 23, title: Down to the sea in ships }
      - { verse: 33, title: Deserts and springs }
  - chapter: 108
    summary: >-
      With a steady heart David praises a love higher than the heavens and asks for help against Edom. The
      song joins parts of Psalms 57 and 60.
    sections:
      - { verse: 1, title: My heart is steadfast }
  - chapter: 109
    summary: >-
      Repaid with hatred for his love, the psalmist utters a long curse on his accuser, though some read it
      as the accuser's words against him. He leaves his case with God, who stands beside the needy.
    sections:
      - { verse: 1, title: A cry against an accuser }
  - chapter: 110
    summary: >-
      The Lord tells David's lord to sit at his right hand until his enemies are a footstool, and makes him
      a priest for ever like Melchizedek. The New Testament repeatedly applies this psalm to Jesus.
    sections:
      - { verse: 1, title: Sit at my right hand, aliases: [a priest like Melchizedek] }
  - chapter: 111
    summary: >-
      God's works are great and worth studying: he feeds his people, redeems them and keeps his covenant.
      The fear of the Lord is the beginning of wisdom.
    sections:
      - { verse: 1, title: Great are the works of the Lord }
  - chapter: 112
    summary: >-
      A companion to Psalm 111 portrays the person who honours God as generous and fair. Such a person has
      a steady heart and does not dread bad news.
    sections:
      - { verse: 1, title: Not afraid of bad news }
  - chapter: 113
    summary: >-
      The Lord is to be praised from sunrise to sunset. High above the heavens, he stoops to lift the poor
      from the dust and give the childless woman a family.
    sections:
      - { verse: 1, title: From the rising of the sun }
  - chapter: 114
    summary: >-
      When Israel left Egypt the sea fled, the Jordan turned back and the mountains skipped like rams. The
      earth should tremble before the God who turns rock into water.
    sections:
      - { verse: 1, title: When Israel came out of Egypt }
  - chapter: 115
    summary: >-
      Glory belongs to God alone. Idols have mouths but cannot speak, and their makers become like them, so
      Israel is urged to trust the Lord who remembers and blesses.
    sections:
      - { verse: 1, title: 'Not to us, O Lord', aliases: [Non nobis] }
  - chapter: 116
    summary: >-
      The psalmist loves the Lord for hearing him when death was near, and lifts the cup of salvation in
      thanks. The death of God's faithful people is precious in his sight.
    sections:
      - { verse: 1, title: I love the Lord, aliases: [the cup of salvation] }
  - chapter: 117
    summary: >-
      The shortest chapter in the Bible has just two verses. It calls every nation to praise the Lord for
      his great love and lasting faithfulness.
    sections:
      - { verse: 1, title: 'Praise the Lord, all nations', aliases: [the shortest psalm] }
  - chapter: 118
    summary: >-
      A rescued leader enters the temple gates giving thanks, for the stone that the builders rejected has
      become the cornerstone. This is the day that the Lord has made. The crowds greeted Jesus with words
      from this psalm on Palm Sunday.
    sections:
      - { verse: 1, title: The Lord is on my side }
      - { verse: 19, title: This is the day the Lord has made, aliases: [the stone the builders rejected] }
  - chapter: 119
    summary: >-
      The longest chapter in the Bible has 176 verses in twenty-two stanzas, one for each Hebrew letter. It
      is a prayer of love for God's word, hidden in the heart and a lamp for the feet. The writer clings to
      it through suffering and ends by asking to be found like a lost sheep.
    sections:
      - { verse: 1, title: 'Aleph: walking in God''s law' }
      - { verse: 9, title: 'Beth: your word hidden in my heart' }
      - { verse: 17, title: 'Gimel: open my eyes' }
      - { verse: 25, title: 'Daleth: down in the dust' }
      - { verse: 33, title: 'He: teach me your way' }
      - { verse: 41, title: 'Waw: walking in freedom' }
      - { verse: 49, title: 'Zayin: comfort in suffering' }
      - { verse: 57, title: 'Heth: you are my portion' }
      - { verse: 65, title: 'Teth: learning through affliction' }
      - { verse: 73, title: 'Yodh: your hands made me' }
      - { verse: 81, title: 'Kaph: a wineskin in the smoke' }
      - { verse: 89, title: 'Lamedh: settled in heaven' }
      - { verse: 97, title: 'Mem: how I love your law' }
      - { verse: 105, title: 'Nun: a lamp to my feet', aliases: [a light to my path] }
      - { verse: 113, title: 'Samekh: my hiding place and shield' }
      - { verse: 121, title: 'Ayin: time for the Lord to act' }
      - { verse: 129, title: 'Pe: your words give light' }
      - { verse: 137, title: 'Tsadhe: tested promises' }
      - { verse: 145, title: 'Qoph: awake before dawn' }
      - { verse: 153, title: 'Resh: plead my cause' }
      - { verse: 161, title: 'Shin: great peace' }
      - { verse: 169, title: 'Taw: seek your lost sheep' }
  - chapter: 120
    summary: >-
      The first of fifteen pilgrim songs, the Songs of Ascents, asks for rescue from lying tongues. The
      singer is tired of living among people who want war.
    sections:
      - { verse: 1, title: I am for peace }
  - chapter: 121
    summary: >-
      A traveller looks up at the hills and knows that help comes from their maker. The Lord never sleeps,
      and watches over every going out and coming in.
    sections:
      - { verse: 1, title: I lift up my eyes to the hills, aliases: [the traveller's psalm] }
  - chapter: 122
    summary: >-
      A pilgrim is glad to be invited to the Lord's house and to stand at last inside Jerusalem. He prays
      for the city's peace.
    sections:
      - { verse: 1, title: Pray for the peace of Jerusalem, aliases: [I was glad] }
  - chapter: 123
    summary: >-
      As servants watch their master's or mistress's hand, the people look to God for mercy. They have had
      more than enough of contempt.
    sections:
      - { verse: 1, title: Our eyes look to you }
  - chapter: 124
    summary: >-
      If the Lord had not been on Israel's side, the flood would have swept them away. They have escaped
      like a bird from a broken snare.
    sections:
      - { verse: 1, title: If the Lord had not been on our side }
  - chapter: 125
    summary: >-
      Those who trust the Lord are as unshakeable as Mount Zion. He surrounds his people as the mountains
      surround Jerusalem.
    sections:
      - { verse: 1, title: As the mountains surround Jerusalem }
  - chapter: 126
    summary: >-
      When God restored Zion it felt like a dream, and the people laughed aloud. They ask him to do it
      again, trusting that those who sow in tears will reap with joy.
    sections:
      - { verse: 1, title: 'Sowing in tears, reaping in joy' }
  - chapter: 127
    summary: >-
      Building, guarding and anxious overwork are useless without the Lord, who gives sleep to those he
      loves. Children are his gift, like arrows in a quiver.
    sections:
      - { verse: 1, title: Unless the Lord builds the house, aliases: [children are a heritage] }
  - chapter: 128
    summary: >-
      The person who honours the Lord is pictured enjoying the fruit of his work, with a wife like a vine
      and children like olive shoots round the table. The blessing widens to grandchildren and all Israel.
    sections:
      - { verse: 1, title: A blessing on the home }
  - chapter: 129
    summary: >-
      Israel has been attacked since its youth, its back ploughed like a field, but has never been
      overcome. The singer asks that Zion's enemies wither like grass on a roof.
    sections:
      - { verse: 1, title: Afflicted from my youth }
  - chapter: 130
    summary: >-
      From the depths the psalmist cries to a God who forgives, for no one could stand if he kept a record
      of sins. He waits for the Lord more eagerly than watchmen wait for morning.
    sections:
      - { verse: 1, title: Out of the depths, aliases: [De profundis] }
  - chapter: 131
    summary: >-
      David has stopped straining after things too great for him. His soul is as calm as a weaned child
      with its mother.
    sections:
      - { verse: 1, title: Like a weaned child }
  - chapter: 132
    summary: >-
      The people recall David's vow to find a home for the ark. God answers with his own oath to David's
      line and chooses Zion as his resting place.
    sections:
      - { verse: 1, title: David's vow and God's oath }
  - chapter: 133
    summary: >-
      It is good and pleasant when God's family lives in unity. It is like the oil running down Aaron's
      beard and the dew of Mount Hermon.
    sections:
      - { verse: 1, title: How good and how pleasant, aliases: [dwelling together in unity] }
  - chapter: 134
    summary: >-
      The last pilgrim song calls those who serve in the temple at night to lift their hands in praise. A
      blessing from Zion is given in return.
    sections:
      - { verse: 1, title: A blessing in the night }
  - chapter: 135
    summary: >-
      The Lord commands the weather, brought Israel from Egypt and gave them a land. Silver and gold idols
      cannot even breathe, so every household of Israel is called to bless him.
    sections:
      - { verse: 1, title: Greater than all gods }
  - chapter: 136
    summary: >-
      Thanks are given for creation, the exodus, the land and daily food. All twenty-six verses end with
      the same response, that God's love lasts for ever.
    sections:
      - { verse: 1, title: His mercy endures for ever, aliases: [the Great Hallel, his love endures forever] }
  - chapter: 137
    summary: >-
      Exiles weep by the rivers of Babylon, hang up their harps and vow never to forget Jerusalem. The
      psalm ends with a terrible wish that Babylon's infants should suffer what Babylon inflicted.
    sections:
      - { verse: 1, title: By the rivers of Babylon }
  - chapter: 138
    summary: >-
      David thanks God for answering and strengthening him on the day he called. The Lord is high but cares
      for the lowly, and will finish what he has begun.
    sections:
      - { verse: 1, title: He will fulfil his purpose for me }
  - chapter: 139
    summary: >-
      God knows David completely, is with him wherever he goes and knitted him together in his mother's
      womb. After an outburst against the wicked, David asks God to search his own heart.
    sections:
      - { verse: 1, title: You have searched me and known me }
      - { verse: 7, title: 'Where can I go from your Spirit?' }
      - { verse: 13, title: Fearfully and wonderfully made }
      - { verse: 19, title: 'Search me, O God' }
  - chapter: 140
    summary: >-
      David asks for protection from violent people who have tongues like snakes and set traps for him. He
      is sure that the Lord will secure justice for the poor.
    sections:
      - { verse: 1, title: Keep me from the violent }
  - chapter: 141
    summary: >-
      David asks that his evening prayer rise like incense and that God set a guard over his mouth. He
      would rather be corrected by a good person than feast with the wicked.
    sections:
      - { verse: 1, title: Prayer like incense, aliases: [set a guard over my mouth] }
  - chapter: 142
    summary: >-
      Alone in a cave, David tells God that no one cares about him. He calls the Lord his refuge and asks
      to be brought out of prison.
    sections:
      - { verse: 1, title: No one cares for my soul }
  - chapter: 143
    summary: >-
      Crushed and thirsty as dry ground, David asks for mercy, since no one is righteous before God. He
      wants to hear of God's love in the morning and be led by his good Spirit.
    sections:
      - { verse: 1, title: Teach me to do your will }
  - chapter: 144
    summary: >-
      The king praises the God who trains his hands for battle and marvels that he notices people as
      fleeting as breath. He prays for rescue, thriving children, full barns and peaceful streets.
    sections:
      - { verse: 1, title: A king's prayer for his people }
  - chapter: 145
    summary: >-
      One generation tells the next that the Lord is gracious, slow to anger and good to all. He lifts the
      fallen, opens his hand to feed every creature and is near to all who call.
    sections:
      - { verse: 1, title: Great is the Lord, aliases: [the Lord is near to all who call] }
  - chapter: 146
    summary: >-
      Princes die and their plans with them, so hope belongs in the maker of heaven and earth. He feeds the
      hungry, frees prisoners, opens blind eyes and protects foreigners, orphans and widows.
    sections:
      - { verse: 1, title: Do not put your trust in princes }
  - chapter: 147
    summary: >-
      The God who counts and names the stars also heals the broken-hearted and rebuilds Jerusalem. He sends
      rain and snow, feeds the ravens and delights in those who hope in his love.
    sections:
      - { verse: 1, title: He heals the broken-hearted }
  - chapter: 148
    summary: >-
      Angels, sun, moon and stars are called to praise the Lord from the heavens. Sea creatures, weather,
      trees, animals and people of every age answer from the earth.
    sections:
      - { verse: 1, title: Let all creation praise him }
  - chapter: 149
    summary: >-
      Israel is to praise its maker with dancing, because he delights in his people and crowns the humble.
      With song and sword they are pictured carrying out his judgement on the nations.
    sections:
      - { verse: 1, title: The Lord delights in his people }
  - chapter: 150
    summary: >-
      The book ends with a call to praise God with trumpet, harp, tambourine, dance, strings, pipes and
      cymbals. Everything that has breath is to join in.
    sections:
      - { verse: 1, title: Let everything that has breath praise the Lord }
