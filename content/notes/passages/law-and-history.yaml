- id: in-the-beginning
  title: In the beginning
  aliases: [creation story, God created the heavens and the earth, let there be light]
  passage: Genesis 1:1-5
  text: >-
    The Bible's opening says that everything exists because one God chose to make it. Israel's neighbours told of
    worlds born from battles between gods; here God simply speaks, and light appears in the formless dark, and he
    calls it good. Christians differ over the days that follow. Some read them as ordinary days, some as long
    ages, and some as a literary pattern that sits comfortably with evolution. They agree on the main claim, that
    the world is God's good work and depends on him.
  references: [Genesis 1:1-3, John 1:1-3, Hebrews 11:3]

- id: made-in-his-image
  title: Made in his image
  aliases: [let us make man in our image, male and female he created them, be fruitful and multiply]
  passage: Genesis 1:26-28
  text: >-
    Every human being is made to reflect God and represent him in the world. In the ancient Near East a king might
    be called a god's image; Genesis gives that rank to everyone, women and men alike, before they have achieved
    anything. The dominion that comes with it is rule on behalf of a Creator who delights in his creatures, so it
    gives no licence to ruin the earth. Later writers draw the practical conclusion that to harm or curse a person
    is to insult their Maker.
  references: [Genesis 1:26-27, Psalm 8:4-6, James 3:9]

- id: one-flesh
  title: One flesh
  aliases: [it is not good for man to be alone, a helper suitable for him, leave and cleave, the two become one]
  passage: Genesis 2:18-24
  text: >-
    People are made for companionship, and marriage joins a man and a woman into a new family. Being alone is the
    first thing in the Bible that God calls not good. The woman is a "help meet", meaning a helper who matches
    him, and the word implies no lower rank, since Scripture often uses it of God. The man greets her with poetry
    as his own bone and flesh. Jesus quoted this passage to defend faithfulness in marriage, and his own single
    life shows that nobody needs a spouse to be whole.
  references: [Genesis 2:24, Genesis 2:18, Matthew 19:4-6]

- id: call-of-abram
  title: The call of Abram
  aliases: [I will bless those who bless you, all nations will be blessed through you, Abrahamic covenant]
  passage: Genesis 12:1-3
  text: >-
    God chooses one family in order to bless every family on earth. After the scattering at Babel, he tells a
    childless man of seventy-five to leave home for an unnamed land, promising descendants, protection and a great
    name. The rest of the Bible unfolds from these verses, and Paul calls them the gospel announced in advance,
    fulfilled in Christ. Christians disagree about how the promise relates to the modern state of Israel. In its
    own setting, its weight falls on the last line, where the blessing reaches everyone.
  references: [Genesis 12:2-3, Galatians 3:8, Hebrews 11:8]

- id: god-meant-it-for-good
  title: God meant it for good
  aliases: [you meant it for evil, you intended to harm me but God intended it for good]
  passage: Genesis 50:15-21
  text: >-
    Joseph tells his brothers that God has brought good out of the evil they did to him. Their father has died,
    and they fear that revenge is coming at last. Joseph weeps, declines to take God's place as judge and points
    to the lives saved from famine. He still calls their deed evil, and he speaks decades after it, having tested
    whether they had changed. The words are a survivor's own testimony, and should never be pressed on someone to
    hurry their grief or excuse the person who hurt them.
  references: [Genesis 50:19-21, Genesis 45:5, Romans 8:28]

- id: i-am-who-i-am
  title: I am who I am
  aliases: [I am that I am, the great I am]
  passage: Exodus 3:11-15
  text: >-
    God tells Moses that he simply is: he depends on nothing, and no one can define or control him. Moses has
    asked what name to give the enslaved Israelites. The Hebrew answer can also mean I will be what I will be, and
    it echoes the promise just made, that God will be with him. So the name speaks of presence as well as mystery.
    It is linked with the personal name that English Bibles print as LORD, and Jesus startled his hearers by using
    its words of himself.
  references: [Exodus 3:14-15, Exodus 3:11-12, John 8:58]

- id: lord-will-fight-for-you
  title: The Lord will fight for you
  aliases: [you need only to be still, stand still and see the salvation of the Lord]
  passage: Exodus 14:10-16
  text: >-
    Moses assures a terrified people that their rescue will be God's work. They are trapped between Pharaoh's
    chariots and the sea, and are already wishing they had stayed slaves. To "hold your peace" means to be quiet,
    so it may be a check on their panic as much as a comfort. In the very next verse God tells them to move
    forward. The passage invites trust when we have no power to save ourselves; it does not ask anyone to stay
    passive in danger or promise victory in every quarrel.
  references: [Exodus 14:13-14, Exodus 14:15-16, 2 Chronicles 20:17]

- id: ten-commandments
  title: The Ten Commandments
  aliases: [10 commandments, Decalogue, thou shalt not]
  passage: Exodus 20:1-17
  text: >-
    The Ten Commandments show a rescued people how to love God and their neighbours. God first reminds Israel that
    he freed them, so obedience is a response to grace. They are to have no other gods, make no idols, honour his
    name, keep the Sabbath and honour their parents. They must not murder, commit adultery, steal, give false
    testimony or covet. Jewish, Catholic, Lutheran and other traditions number them slightly differently. The last
    reaches past actions into desire, which is where Jesus also takes them in the Sermon on the Mount.
  references: [Exodus 20:2-3, Matthew 22:37-39, Romans 13:9-10]

- id: slow-to-anger
  title: Slow to anger
  aliases: [compassionate and gracious God, abounding in love, sins of the fathers, to the third and fourth generation]
  passage: Exodus 34:5-9
  text: >-
    This is God's own description of his character, and mercy comes first in it. He speaks just after Israel has
    worshipped the golden calf, when Moses has asked to see his glory. He is compassionate, patient, faithful and
    forgiving, and he does not pretend that guilt is harmless. Sin's effects may reach three or four generations,
    about as many as shared a household, while his love extends to thousands. Nobody should read a family curse
    into this: Ezekiel insists that a child does not bear a parent's guilt.
  references: [Exodus 34:6-7, Psalm 103:8, Ezekiel 18:20]

- id: lord-bless-you-and-keep-you
  title: The Lord bless you and keep you
  aliases: [Aaronic blessing, priestly blessing, make his face shine upon you]
  passage: Numbers 6:22-27
  text: >-
    This is the blessing that God gave Israel's priests to speak over the people, asking for his protection,
    favour and peace. A shining face is the look of someone glad to see you, and a lifted countenance is their
    full attention. Each of the three Hebrew lines is longer than the last, ending on shalom, or wholeness. It was
    given to people about to cross a desert, and God says that by it his name is put on them. Synagogues and
    churches still use it today.
  references: [Numbers 6:24-26, Numbers 6:27, Psalm 67:1-2]

- id: shema
  title: The Shema
  aliases: [hear O Israel, the Lord our God the Lord is one, teach them to your children]
  passage: Deuteronomy 6:4-9
  text: >-
    The Shema declares that the Lord alone is God and calls for love of him with the whole self. Its name is the
    Hebrew for hear, its first word, and Jewish people recite it morning and evening. Moses is speaking to a
    generation about to settle among many gods, and in comfort that could make them forget. His remedy is ordinary
    repetition: talk about these words with your children at home, on the road, at bedtime and on waking. Jesus
    named this as the first of all the commandments.
  references: [Deuteronomy 6:4-5, Deuteronomy 6:6-7, Mark 12:29-30]

- id: he-will-never-leave-you
  title: He will never leave you
  aliases: [the Lord goes before you, never leave you nor forsake you]
  passage: Deuteronomy 31:6-8
  text: >-
    God promises to stay with his people when the leader they have always relied on is gone. Moses is 120 and will
    not cross the Jordan. He says these words first to all Israel, then to Joshua in front of them: the Lord will
    go ahead and will neither fail nor abandon them. There will still be battles, and the reason for courage is
    who goes with them. Hebrews applies the same promise to Christians, so it can rightly be taken into our own
    losses and new beginnings.
  references: [Deuteronomy 31:6, Deuteronomy 31:8, Hebrews 13:5]

- id: be-strong-and-courageous
  title: Be strong and courageous
  aliases: [have I not commanded you, God is with you wherever you go]
  passage: Joshua 1:6-9
  text: >-
    God tells Joshua to take courage because he will be with him wherever he goes. Moses has just died, and Joshua
    must lead Israel into Canaan. The command comes three times, which suggests that he needed it, and once it is
    specifically courage to obey God's law, pondering it day and night. The success promised is success in the
    task God has set, so it is no guarantee for every ambition of ours. What carries over to every believer is
    God's presence, which Jesus promised again to his disciples.
  references: [Joshua 1:9, Joshua 1:7-8, Matthew 28:20]

- id: as-for-me-and-my-house
  title: As for me and my house
  aliases: [we will serve the Lord, choose this day whom you will serve]
  passage: Joshua 24:14-18
  text: >-
    Joshua challenges Israel to decide which god they will serve, and announces his own choice whatever theirs may
    be. He is near death and has just retold all that God has done for them since Abraham. Some are still keeping
    their ancestors' idols, so the decision means throwing real objects away. When the people eagerly agree, he
    warns them that it will be harder than they think. The saying is a pledge of loyalty made in gratitude; it
    does not promise that one person's faith will decide their whole family's.
  references: [Joshua 24:15, Joshua 24:14, Matthew 6:24]

- id: where-you-go-i-will-go
  title: Where you go I will go
  aliases: [your people will be my people, whither thou goest]
  passage: Ruth 1:15-18
  text: >-
    Ruth vows to stay with her widowed mother-in-law for life, taking Naomi's people and God as her own. The words
    are often read at weddings, and suit them, but they were first spoken by one bereaved woman to another. Naomi
    has nothing to offer and has urged her to go home. As a Moabite in Bethlehem, Ruth can expect poverty and
    suspicion. Her loyalty becomes the way that God's kindness reaches Naomi, who at this point believes that he
    has turned against her.
  references: [Ruth 1:16-17, Ruth 2:11-12, Ruth 4:15]

- id: lord-looks-at-the-heart
  title: The Lord looks at the heart
  aliases: [man looks at the outward appearance, God sees the heart]
  passage: 1 Samuel 16:6-13
  text: >-
    God judges people by their inner character, which appearances can hide. Samuel has come to Bethlehem to anoint
    a king and is impressed by Jesse's tall eldest son, although tall King Saul has just proved a failure. God's
    choice is the youngest, whom nobody had thought to call in from the sheep. David turns out to be good-looking
    too, so looks are neither a merit nor a fault. The heart, in Hebrew thought, is where a person thinks and
    chooses, and even a prophet cannot see it.
  references: [1 Samuel 16:7, 1 Samuel 16:11-12, Psalm 139:23-24]

- id: still-small-voice
  title: The still small voice
  aliases: [gentle whisper, "not in the wind, earthquake or fire"]
  passage: 1 Kings 19:9-18
  text: >-
    God meets his exhausted prophet in a low whisper, after wind, earthquake and fire have passed. Elijah has fled
    from Jezebel, asked to die and become convinced that he is the last believer. Before any conversation, God has
    given him sleep and food. Now he hears the complaint twice, gives him work and a companion, and tells him of
    seven thousand others. The story is less a method for hearing inner guidance than a picture of how God cares
    for someone who has reached the end of their strength.
  references: [1 Kings 19:11-12, 1 Kings 19:5-7, 1 Kings 19:18]

- id: if-my-people
  title: If my people
  aliases: [humble themselves and pray, I will heal their land]
  passage: 2 Chronicles 7:12-16
  text: >-
    God promises Solomon that when Israel turns back to him, he will forgive them and restore their land. It is
    his answer to the prayer at the temple's dedication, and the healing in view is from the drought, locusts and
    plague of the previous verse. The people addressed are God's covenant people, so it is no contract with any
    modern nation. Christians can still learn from it that God hears the humble, and that the wicked ways we are
    asked to turn from are our own.
  references: [2 Chronicles 7:14, 2 Chronicles 7:13, 1 John 1:9]

- id: joy-of-the-lord-is-your-strength
  title: The joy of the Lord is your strength
  aliases: [joy of the Lord, do not grieve for this day is holy]
  passage: Nehemiah 8:8-12
  text: >-
    Nehemiah tells a weeping crowd that joy in God is their safe place; the word for strength means a stronghold.
    The returned exiles have just heard the law read and explained, and are stricken by how far they have fallen
    short. Their leaders send them off to feast, and to share with anyone who has nothing prepared. There will be
    a day for confession later that month. The verse does not order sad people to cheer up. It tells guilty people
    that they are still invited to God's celebration.
  references: [Nehemiah 8:10, Nehemiah 8:12, Psalm 30:5]

- id: for-such-a-time-as-this
  title: For such a time as this
  aliases: [if I perish I perish, perhaps you were born for this moment]
  passage: Esther 4:12-16
  text: >-
    Mordecai suggests that Esther may have become queen precisely so that she can save her people. A decree has
    condemned all the Jews, and approaching the king uninvited could cost her life. He is sure that rescue will
    come from somewhere, but about her own part he can only say "who knoweth". Esther asks for a fast and goes
    without any guarantee. In a book that never names God, the saying is about risking privilege for others, with
    the possibility that an unseen hand put you where you are.
  references: [Esther 4:14, Esther 4:16, Proverbs 31:8-9]
