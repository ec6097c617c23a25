book: Deuteronomy
introduction: >-
  Deuteronomy is Moses' farewell to Israel, spoken on the plains of Moab just before the people cross
  into the promised land. In three long speeches he recalls the wilderness years, repeats and applies
  the law for a new generation, and urges them to choose life. Its heart is the call to love the one
  God completely, because he loved them first, and to show that love in justice for the poor and the
  foreigner. It closes with a song, a blessing and Moses' death. Tradition takes the book as
  substantially his own; many scholars connect its present form with King Josiah's reform in the
  seventh century BC. Jesus answered each of his three temptations from it and named one of its
  commands as the greatest.
references: [Deuteronomy 6:4-5, Deuteronomy 30:19-20, Deuteronomy 31:6]
chapters:
  - chapter: 1
    summary: >-
      In the fortieth year Moses begins to retell Israel's journey from Horeb, another name for Sinai. He
      recalls appointing judges, sending the spies and the people's refusal to enter the land, though God
      had carried them as a father carries a son.
    sections:
      - { verse: 1, title: Moses begins his farewell }
      - { verse: 9, title: Judges to share the load }
      - { verse: 19, title: The refusal at Kadesh }
      - { verse: 34, title: A generation shut out }
  - chapter: 2
    summary: >-
      Moses recalls passing peacefully by Edom, Moab and Ammon, whose lands God had given to them. After
      thirty-eight years the old generation was gone, and Israel defeated Sihon of Heshbon.
    sections:
      - { verse: 1, title: 'Past Edom, Moab and Ammon' }
      - { verse: 24, title: Victory over Sihon }
  - chapter: 3
    summary: >-
      Israel defeated Og of Bashan, a giant with an iron bed, and two and a half tribes received land east
      of the Jordan. Moses begged to cross over, but God allowed him only a view from Pisgah.
    sections:
      - { verse: 1, title: Og and his iron bed }
      - { verse: 12, title: Land for the eastern tribes }
      - { verse: 23, title: Moses begs to cross }
  - chapter: 4
    summary: >-
      Moses urges Israel to keep God's law without adding to it and to make no images, since they saw no
      form at Horeb. Even in exile they will find God if they seek him wholeheartedly. He names three
      cities of refuge.
    sections:
      - { verse: 1, title: Hear and do not forget }
      - { verse: 15, title: You saw no form }
      - { verse: 32, title: There is no other God }
      - { verse: 41, title: Three refuges and the law's setting }
  - chapter: 5
    summary: >-
      Moses repeats the Ten Commandments, grounding the Sabbath in the memory of slavery in Egypt. He
      recalls how the people, afraid of the fire, asked him to listen to God for them.
    sections:
      - { verse: 1, title: The Ten Commandments repeated }
      - { verse: 22, title: Moses as go-between }
  - chapter: 6
    summary: >-
      The Lord is one, and Israel is to love him with all its heart, soul and strength. Parents must teach
      these words to their children, write them on their doorposts and remember God when life is
      comfortable.
    sections:
      - { verse: 1, title: Commands for the new land }
      - { verse: 4, title: The Shema, aliases: ['Hear, O Israel', love the Lord your God] }
      - { verse: 10, title: When you are full }
      - { verse: 20, title: When your children ask }
  - chapter: 7
    summary: >-
      Israel is told to destroy seven Canaanite nations and their idols, making no treaties or marriages
      with them. God chose Israel, the smallest of peoples, out of love and faithfulness to his promise. He
      will clear the land little by little.
    sections:
      - { verse: 1, title: The seven nations }
      - { verse: 6, title: Chosen because loved }
      - { verse: 12, title: Promised blessings }
      - { verse: 17, title: Little by little }
  - chapter: 8
    summary: >-
      God humbled Israel for forty years and fed them manna to teach that people do not live by bread
      alone. In a rich land they must not forget him or imagine that their own strength made them wealthy.
    sections:
      - { verse: 1, title: Not by bread alone }
      - { verse: 11, title: The danger of plenty }
  - chapter: 9
    summary: >-
      Moses insists that Israel is not receiving the land for being good. He reminds them of the golden
      calf and other rebellions, and of his forty days of prayer for them.
    sections:
      - { verse: 1, title: An unearned land }
      - { verse: 7, title: Remembering the golden calf }
      - { verse: 25, title: How Moses prayed }
  - chapter: 10
    summary: >-
      Moses recalls the second set of tablets and the setting apart of the Levites. God asks Israel to
      fear, love and serve him, and to love the foreigner as he does.
    sections:
      - { verse: 1, title: New tablets in the ark }
      - { verse: 12, title: What the Lord requires }
  - chapter: 11
    summary: >-
      Those who saw God's deeds must love him and teach his words to their children, in a land that depends
      on his rain. Moses sets before them a blessing and a curse, to be declared at Mount Gerizim and Mount
      Ebal.
    sections:
      - { verse: 1, title: Your own eyes have seen }
      - { verse: 8, title: A land watered from heaven }
      - { verse: 18, title: Words for heart and home }
      - { verse: 26, title: A blessing and a curse }
  - chapter: 12
    summary: >-
      Israel must destroy the Canaanite shrines and bring sacrifices to the one place that God will choose.
      Meat may be eaten anywhere if the blood is drained. Canaanite practices such as child sacrifice are
      forbidden.
    sections:
      - { verse: 1, title: The place God will choose }
      - { verse: 15, title: Eating meat at home }
      - { verse: 29, title: Do not copy their worship }
  - chapter: 13
    summary: >-
      Anyone who urges Israel to follow other gods must be refused, even a prophet who works wonders or a
      close relative. The penalty is death, and a town that turns to idols is to be destroyed after careful
      inquiry.
    sections:
      - { verse: 1, title: A prophet who leads astray }
      - { verse: 6, title: A relative who leads astray }
      - { verse: 12, title: A town that turns to idols }
  - chapter: 14
    summary: >-
      Moses lists the animals, fish and birds that may and may not be eaten. The yearly tithe is to be
      enjoyed as a feast before God, and every third year stored for Levites, foreigners, orphans and
      widows.
    sections:
      - { verse: 1, title: What Israel may eat }
      - { verse: 22, title: The tithe as a feast }
  - chapter: 15
    summary: >-
      Debts are cancelled every seventh year, and Israelites must lend to the poor with an open hand.
      Hebrew slaves go free after six years with generous supplies. Firstborn animals belong to God.
    sections:
      - { verse: 1, title: The year of release, aliases: [cancelling debts] }
      - { verse: 7, title: An open hand to the poor }
      - { verse: 12, title: Setting slaves free }
      - { verse: 19, title: Firstborn of the flock }
  - chapter: 16
    summary: >-
      Three times a year Israel gathers for Passover, Weeks and Tabernacles, and servants and foreigners
      share the joy. Judges in every town must pursue justice and refuse bribes.
    sections:
      - { verse: 1, title: Keeping Passover }
      - { verse: 9, title: Keeping the Feast of Weeks }
      - { verse: 13, title: Keeping Tabernacles }
      - { verse: 18, title: Pursue justice }
  - chapter: 17
    summary: >-
      A death sentence needs two or three witnesses, and hard cases go to the priests and the judge. A
      future king must not collect horses, wives or gold, and must read his own copy of the law all his
      life.
    sections:
      - { verse: 1, title: Trying a case of idolatry }
      - { verse: 8, title: Hard cases }
      - { verse: 14, title: The law of the king }
  - chapter: 18
    summary: >-
      Priests live on a share of the offerings. Fortune-telling, witchcraft and consulting the dead are
      forbidden; God will instead raise up a prophet like Moses. A prophet whose word fails was not sent by
      him.
    sections:
      - { verse: 1, title: Providing for the priests }
      - { verse: 9, title: Witchcraft and mediums }
      - { verse: 15, title: A prophet like Moses }
  - chapter: 19
    summary: >-
      Cities of refuge protect a person who kills by accident, but shelter no murderer. Boundary stones
      must not be moved, and a false witness receives the penalty he meant for the accused.
    sections:
      - { verse: 1, title: Refuge after an accident }
      - { verse: 14, title: Boundary stones }
      - { verse: 15, title: Two or three witnesses }
  - chapter: 20
    summary: >-
      Men with a new house, vineyard or fiancée, and those who are afraid, may go home before a battle.
      Distant cities are first offered peace, while the Canaanite cities are to be destroyed. Fruit trees
      must be spared in a siege.
    sections:
      - { verse: 1, title: Before a battle }
      - { verse: 10, title: Besieging a city }
      - { verse: 19, title: Spare the fruit trees }
  - chapter: 21
    summary: >-
      Laws deal with an unsolved murder, marriage to a captive, the rights of an unloved wife's firstborn
      and a rebellious son. An executed man hung on a tree is under God's curse and must be buried that
      day.
    sections:
      - { verse: 1, title: An unsolved murder }
      - { verse: 10, title: A captive wife }
      - { verse: 15, title: The firstborn's share }
      - { verse: 18, title: The rebellious son }
      - { verse: 22, title: Hanged on a tree }
  - chapter: 22
    summary: >-
      Israelites must return lost animals, spare a mother bird and put railings on their roofs, and must
      not wear the other sex's clothes or mix certain things. Further laws deal with accusations against a
      bride, adultery and rape.
    sections:
      - { verse: 1, title: Everyday care and distinctions }
      - { verse: 13, title: A bride accused }
      - { verse: 22, title: Adultery and rape }
  - chapter: 23
    summary: >-
      Moses says who may join the Lord's assembly and how to keep an army camp clean. Runaway slaves must
      be sheltered, fellow Israelites charged no interest and vows paid promptly.
    sections:
      - { verse: 1, title: Who may join the assembly }
      - { verse: 9, title: Hygiene in the camp }
      - { verse: 15, title: Runaway slaves }
      - { verse: 17, title: 'Earnings, loans and vows' }
  - chapter: 24
    summary: >-
      A man may not remarry a wife he divorced once she has married another, and a newly married man is
      free from military service for a year. The poor must be paid daily and treated with dignity over
      loans. Leftover crops belong to the foreigner, orphan and widow.
    sections:
      - { verse: 1, title: The certificate of divorce }
      - { verse: 5, title: Protecting the vulnerable }
      - { verse: 19, title: Leave the gleanings }
  - chapter: 25
    summary: >-
      Flogging is limited to forty strokes, and an ox must not be muzzled as it threshes. A man should
      marry his brother's childless widow to carry on the name. Weights must be honest, and Amalek's
      cruelty remembered.
    sections:
      - { verse: 1, title: Forty strokes and the unmuzzled ox }
      - { verse: 5, title: Marrying a brother's widow, aliases: [levirate marriage] }
      - { verse: 11, title: Fights and false weights }
      - { verse: 17, title: Remember Amalek }
  - chapter: 26
    summary: >-
      Each farmer brings a basket of firstfruits and recites how God rescued his ancestors from Egypt. The
      third year's tithe goes to those in need. Israel and the Lord declare that they belong to each other.
    sections:
      - { verse: 1, title: The basket of firstfruits, aliases: [a wandering Aramean] }
      - { verse: 12, title: The third-year tithe }
      - { verse: 16, title: His treasured people }
  - chapter: 27
    summary: >-
      Across the Jordan, Israel must write the law on plastered stones and build an altar on Mount Ebal.
      The Levites will call out twelve curses, and the people will answer amen to each.
    sections:
      - { verse: 1, title: The law on stones }
      - { verse: 11, title: The twelve curses }
  - chapter: 28
    summary: >-
      Moses describes the blessings that will follow if Israel keeps the covenant, in town and field, going
      out and coming in. A far longer list of curses warns of disease, drought, siege and exile.
    sections:
      - { verse: 1, title: The blessings of the covenant, aliases: [blessings and curses, the head and not the tail] }
      - { verse: 15, title: The curses of the covenant }
      - { verse: 47, title: Siege and exile }
  - chapter: 29
    summary: >-
      In Moab the whole people, from chiefs to water carriers, enter the covenant, along with generations
      to come. Moses warns that idolatry will ruin the land. Secret things belong to God, and what he has
      revealed is theirs to obey.
    sections:
      - { verse: 1, title: The covenant in Moab }
      - { verse: 16, title: A bitter root }
      - { verse: 29, title: The secret things }
  - chapter: 30
    summary: >-
      If Israel turns back to God in exile, he will gather them and change their hearts. His command is
      near and within reach. Moses sets life and death before them and urges them to choose life.
    sections:
      - { verse: 1, title: Coming home from exile }
      - { verse: 11, title: The word is near you }
      - { verse: 15, title: Choose life }
  - chapter: 31
    summary: >-
      Aged 120, Moses hands over to Joshua, telling him and the people to be strong because God will never
      leave them. He writes down the law, to be read aloud every seven years. God foretells their
      unfaithfulness and gives a song as a witness.
    sections:
      - { verse: 1, title: He will never leave you }
      - { verse: 9, title: Reading the law aloud }
      - { verse: 14, title: God foresees rebellion }
      - { verse: 24, title: The book beside the ark }
  - chapter: 32
    summary: >-
      Moses sings of God the Rock, who cared for Israel like an eagle with its young and was forgotten.
      Vengeance belongs to God, who will judge and then have compassion. Moses is told to climb Mount Nebo
      to die.
    sections:
      - { verse: 1, title: The song of Moses }
      - { verse: 15, title: Israel forgets the Rock }
      - { verse: 36, title: God takes up his people's cause }
      - { verse: 44, title: These words are your life }
      - { verse: 48, title: Called up Mount Nebo }
  - chapter: 33
    summary: >-
      Before he dies Moses blesses the tribes one by one, with the longest words for Levi and Joseph. He
      ends with the eternal God as their refuge and the everlasting arms beneath them.
    sections:
      - { verse: 1, title: The blessing of Moses }
      - { verse: 6, title: Tribe by tribe }
      - { verse: 26, title: The everlasting arms }
  - chapter: 34
    summary: >-
      Moses sees the promised land from Mount Nebo and dies there at 120, and God buries him in an unknown
      grave. Joshua takes his place. No prophet since has been like Moses, whom the Lord knew face to face.
    sections:
      - { verse: 1, title: The death of Moses }
      - { verse: 9, title: No prophet like him }
