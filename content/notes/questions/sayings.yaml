- id: is-god-helps-those-who-help-themselves-in-the-bible
  title: "Is God helps those who help themselves in the Bible?"
  aliases: [God helps those who help themselves, does God help those who help themselves, the Lord helps those who help themselves]
  text: >-
    No, that saying is not in the Bible. The idea is found in ancient Greek fables, and Benjamin Franklin made the English wording popular. Scripture does commend hard work and criticise idleness. Its central message, though, is that God helps those who cannot help themselves: Paul says that Christ died for us when we were without strength. The psalms call him the helper of the poor and the fatherless, and our own effort is a response to help already given.
  references: [Romans 5:6, Psalm 72:12, Isaiah 25:4, Proverbs 6:6-8]

- id: does-the-bible-say-god-wont-give-you-more-than-you-can-handle
  title: "Does the Bible say God won't give you more than you can handle?"
  aliases: [God won't give you more than you can handle, God never gives us more than we can bear, more than I can bear]
  text: >-
    No, the verse behind that saying is about temptation. Paul promises that God will not let you be tempted beyond your ability and will provide a way out. About suffering he says nearly the opposite: in Asia he was burdened beyond his strength and despaired of life, and so learned to rely on God who raises the dead. If you have more than you can handle, you have not failed. You are meant to lean on God and on other people.
  references: [1 Corinthians 10:13, 2 Corinthians 1:8-9, Galatians 6:2, Matthew 11:28]

- id: is-money-the-root-of-all-evil
  title: "Is money the root of all evil?"
  aliases: [money is the root of all evil, root of all evil, does the Bible say money is evil]
  text: >-
    The Bible says that "the love of money is the root of all evil", which is different from blaming money itself. Most modern translations give the sense as a root of all kinds of evil. Paul is warning Timothy about people whose craving to be rich has drawn them from the faith and brought them many sorrows. A few lines later he tells wealthy Christians to enjoy God's gifts, put their hope in him and be generous with what they have.
  references: [1 Timothy 6:9-10, 1 Timothy 6:17-19, Hebrews 13:5]

- id: is-cleanliness-is-next-to-godliness-in-the-bible
  title: "Is cleanliness is next to godliness in the Bible?"
  aliases: [cleanliness is next to godliness, is cleanliness next to godliness, does the Bible say to be tidy]
  text: >-
    No, it is not a Bible verse. John Wesley used it in a sermon in the eighteenth century, apparently quoting an existing proverb. The Old Testament has many laws about washing and being clean, but they mostly concern fitness to approach the sanctuary. Jesus taught that what really defiles a person comes from the heart, and he criticised polishing the outside of the cup. Hygiene is good for you and your neighbours, and an untidy home says nothing about your standing with God.
  references: [Mark 7:20-23, Matthew 23:25-26, Psalm 51:10]

- id: is-this-too-shall-pass-in-the-bible
  title: "Is this too shall pass in the Bible?"
  aliases: [this too shall pass, this too will pass, where does this too shall pass come from]
  text: >-
    No, the saying is not in the Bible; it is usually traced to Persian poets and also appears in Jewish folk tales about Solomon. The KJV's frequent phrase "it came to pass" only means that something happened. Scripture does have similar thoughts. Ecclesiastes says that everything has its season, a psalm says that weeping lasts for a night, and Paul calls present troubles momentary beside eternal glory. It adds that some things never pass, including God's love and his word.
  references: [2 Corinthians 4:17-18, Psalm 30:5, Ecclesiastes 3:1, Matthew 24:35]

- id: does-everything-happen-for-a-reason
  title: "Does everything happen for a reason?"
  aliases: [everything happens for a reason, is everything God's plan, was it meant to be]
  text: >-
    The Bible does not use that phrase, and what it says is more careful. Paul writes that God works all things together for good for those who love him, the good being to make them like Christ. That does not make every event good or mean that each tragedy was sent to teach a lesson. Scripture calls evil evil, and Job was never told the reason for his losses. Nothing is beyond God's power to redeem, but a grieving person usually needs company before explanations.
  references: [Romans 8:28-29, Genesis 50:20, Ecclesiastes 9:11, Deuteronomy 29:29]

- id: is-love-the-sinner-hate-the-sin-in-the-bible
  title: "Is love the sinner, hate the sin in the Bible?"
  aliases: [hate the sin love the sinner, love the sinner but hate the sin, did Jesus say hate the sin]
  text: >-
    No, those words are not in the Bible; they go back to a phrase in one of Augustine's letters. Scripture does tell us to love people and to abhor evil, and Jesus both protected a woman caught in adultery and told her to sin no more. The saying can wound when it is aimed only at other people's failings. Jesus told us to deal with the plank in our own eye first, and those whom others called sinners plainly enjoyed his company.
  references: [Romans 12:9, John 8:10-11, Matthew 7:3-5, Jude 1:22-23]

- id: does-the-bible-say-god-works-in-mysterious-ways
  title: "Does the Bible say God works in mysterious ways?"
  aliases: [God works in mysterious ways, the Lord works in mysterious ways, God moves in a mysterious way]
  text: >-
    No, the line comes from a hymn by William Cowper, an eighteenth-century poet who suffered from severe depression. The thought has biblical roots. Isaiah says that God's ways are higher than ours, speaking of his surprising readiness to pardon, and Paul exclaims that his ways are past finding out. The Bible never uses this to shut down honest questions. It also insists that God has made the most important thing plain, by showing his character in Jesus.
  references: [Isaiah 55:7-9, Romans 11:33, Ecclesiastes 11:5]

- id: is-spare-the-rod-spoil-the-child-in-the-bible
  title: "Is spare the rod, spoil the child in the Bible?"
  aliases: [spare the rod spoil the child, spare the rod and spoil the child, spare the rod]
  text: >-
    Not in those words, which come from a seventeenth-century poem by Samuel Butler. The nearest verse is Proverbs 13:24, which says that a parent who withholds the rod hates his son, while one who loves him disciplines him early. Its point is that love takes the trouble to correct. Christians differ over whether that should ever be physical, and many countries forbid it. The New Testament's direct word to fathers is a warning against provoking or discouraging their children.
  references: [Proverbs 13:24, Ephesians 6:4, Colossians 3:21]

- id: does-the-bible-say-to-follow-your-heart
  title: "Does the Bible say to follow your heart?"
  aliases: [follow your heart, should I follow my heart, to thine own self be true, believe in yourself]
  text: >-
    No, the Bible tells us to guard the heart and to trust the Lord with all of it. Jeremiah warns that it can deceive us, and Proverbs calls relying on it alone foolish. The line about being true to your own self is from Shakespeare's Hamlet. Desires still matter: God gives a new heart and often guides through what we come to love. Listen to yours, and then check it against Scripture and the advice of people who know you well.
  references: [Proverbs 3:5-6, Jeremiah 17:9, Proverbs 4:23, Proverbs 28:26]

- id: was-the-forbidden-fruit-an-apple
  title: "Was the forbidden fruit an apple?"
  aliases: [did Eve eat an apple, what was the forbidden fruit, Adam and Eve apple]
  text: >-
    Genesis does not say what kind of fruit it was. It is called only the fruit of the tree of the knowledge of good and evil. The apple became usual in Western art, perhaps helped by the likeness between the Latin words for apple and evil. Jewish tradition has suggested figs, grapes and even wheat. The story's interest lies elsewhere, in the decision to distrust God and to seize the right to define good and evil for ourselves.
  references: [Genesis 2:16-17, Genesis 3:6-7, Romans 5:12]

- id: were-there-three-wise-men
  title: "Were there three wise men?"
  aliases: [how many wise men were there, were the wise men kings, names of the three kings, were the wise men at the manger]
  text: >-
    Matthew does not say how many wise men came, only that they brought three kinds of gift: gold, frankincense and myrrh. He calls them magi, scholars of the stars from the east, and never kings. The names Caspar, Melchior and Balthasar come from much later tradition. They found the child in a house, possibly many months after his birth, so they probably never met the shepherds. Matthew's point is that foreigners came to worship Israel's king while Herod plotted against him.
  references: [Matthew 2:1-2, Matthew 2:11, Matthew 2:16]

- id: was-jonah-swallowed-by-a-whale
  title: "Was Jonah swallowed by a whale?"
  aliases: [whale or big fish, did Jonah really live inside a fish, is the story of Jonah true]
  text: >-
    The book of Jonah says that it was a great fish, without naming a species; the KJV uses whale when Jesus refers to it, translating a Greek word for a sea creature. Many Christians read the account as history and the rescue as a miracle. Others take it as an inspired story, like a long parable. Jesus used Jonah's three days as a sign of his own burial and resurrection. On either reading, the book is about God's mercy to enemies and a prophet who resented it.
  references: [Jonah 1:17, Matthew 12:40-41, Jonah 4:2]

- id: does-the-bible-say-the-lion-will-lie-down-with-the-lamb
  title: "Does the Bible say the lion will lie down with the lamb?"
  aliases: [the lion shall lie down with the lamb, lion and the lamb verse, wolf and the lamb]
  text: >-
    Not quite: Isaiah says that the wolf will dwell with the lamb, the leopard will lie down with the young goat, and the calf and the young lion will be together, led by a little child. The popular version compresses the scene, and the text has not been altered. Isaiah is picturing the peace of the Messiah's reign, when the weak will have nothing to fear. Lion and Lamb do come together in Revelation, where both are titles of Jesus.
  references: [Isaiah 11:6-9, Isaiah 65:25, Revelation 5:5-6]

- id: are-the-seven-deadly-sins-in-the-bible
  title: "Are the seven deadly sins in the Bible?"
  aliases: [seven deadly sins, what are the seven deadly sins, list of deadly sins, seven things God hates]
  text: >-
    The list does not appear in the Bible, although each item is warned against there. Pride, greed, lust, envy, gluttony, wrath and sloth were grouped by early monks and by Pope Gregory the Great as the roots from which other sins grow. Proverbs has a different list of seven things that the Lord hates, including a lying tongue and sowing discord, and Paul lists the works of the flesh. None of them is beyond forgiveness for a person who turns to God.
  references: [Proverbs 6:16-19, Galatians 5:19-21, 1 John 1:9]

- id: does-the-bible-say-when-god-closes-a-door-he-opens-a-window
  title: "Does the Bible say when God closes a door he opens a window?"
  aliases: [when God closes a door he opens a window, when one door closes another opens, does God open and close doors]
  text: >-
    No, that is a modern proverb. The Bible does use an open door as a picture of opportunity, and Paul was once prevented from entering two regions before being called to Macedonia. But it makes no promise that each disappointment will be followed by something that we like better. Moses never entered the land, and David was not allowed to build the temple. What God promises is to stay with us and direct our paths, including when we have to remain where we are.
  references: [Acts 16:6-10, Revelation 3:7-8, Proverbs 16:9]

- id: is-the-serenity-prayer-in-the-bible
  title: "Is the Serenity Prayer in the Bible?"
  aliases: [serenity prayer, God grant me the serenity, is Footprints in the Sand in the Bible, let go and let God]
  text: >-
    No, the Serenity Prayer is a twentieth-century prayer usually credited to the theologian Reinhold Niebuhr and made famous by Alcoholics Anonymous. The Footprints poem and the motto about letting go and letting God are modern as well. They do echo Scripture. Paul speaks of the peace that follows prayer and of learning contentment, James tells us to ask for wisdom, and Moses reminds Israel that God carried them through the wilderness as a man carries his son.
  references: [Philippians 4:6-7, James 1:5, Deuteronomy 1:31]

- id: does-the-bible-say-pride-comes-before-a-fall
  title: "Does the Bible say pride comes before a fall?"
  aliases: [pride comes before a fall, pride goes before a fall, pride goeth before the fall]
  text: >-
    Almost: the proverb reads, "Pride goeth before destruction, and an haughty spirit before a fall." The familiar saying shortens its two lines into one. Hebrew poetry often states a thought twice in different words, so the meaning is the same. People who think that they cannot stumble stop watching their step and stop listening to warnings. Nebuchadnezzar, boasting on his palace roof, is the Bible's great example, and his story ends with him humbled and restored.
  references: [Proverbs 16:18, 1 Corinthians 10:12, Daniel 4:29-37]

- id: does-the-bible-say-only-god-can-judge-me
  title: "Does the Bible say only God can judge me?"
  aliases: [only God can judge me, are Christians allowed to judge, is it wrong to judge people]
  text: >-
    Those words are not in the Bible, though it does say that God alone gives the final verdict on anyone. Jesus forbids hypocritical fault-finding, and Paul asks who we are to judge another's servant. Scripture also expects us to tell right from wrong, to correct each other humbly and to accept the judgement of courts. So the saying is a poor shield against honest challenge. In the Bible, the thought that God will judge leads people to seek his mercy.
  references: [Matthew 7:1-5, Romans 14:4, 1 Corinthians 4:3-5, John 7:24]

- id: does-the-bible-say-forgive-and-forget
  title: "Does the Bible say forgive and forget?"
  aliases: [forgive and forget, do I have to forget to forgive, does forgiving mean trusting again]
  text: >-
    No, the Bible tells us to forgive but never commands us to forget. When God says that he will remember sins no more, he means that he will not hold them against us. Joseph forgave his brothers while still saying plainly that they had meant evil. You may remember a wrong, feel its pain and take care that it is not repeated, and still have given up revenge. Trust is a separate matter, rebuilt over time by changed behaviour.
  references: [Colossians 3:13, Jeremiah 31:34, Genesis 50:19-21, Luke 17:3-4]

- id: is-ashes-to-ashes-dust-to-dust-in-the-bible
  title: "Is ashes to ashes, dust to dust in the Bible?"
  aliases: [ashes to ashes, dust to dust, is till death do us part in the Bible, are wedding vows in the Bible]
  text: >-
    The exact phrase comes from the burial service in the Book of Common Prayer, which is also the source of the traditional English wedding vows. It draws on the Bible, where God tells Adam that he is dust and will return to dust, and Abraham calls himself dust and ashes. In the service the words are followed at once by the hope of resurrection. The vows likewise sum up biblical teaching on lifelong faithfulness without being a quotation from it.
  references: [Genesis 3:19, Genesis 18:27, Ecclesiastes 12:7, Matthew 19:6]

- id: does-god-want-me-to-be-happy
  title: "Does God want me to be happy?"
  aliases: [God just wants me to be happy, does God care about my happiness, does God want us to enjoy life]
  text: >-
    God wants your deep and lasting joy, which is more than getting whatever you want now. Jesus said that he taught so that his followers' joy would be full, and Paul says that God gives us things richly to enjoy. But the Bible never uses happiness to justify breaking a promise or harming someone, and it warns that following Christ can be costly. God's aim is to make us like Jesus, and he knows that we will be happiest in the end that way.
  references: [John 15:10-11, Psalm 16:11, 1 Timothy 6:17, Romans 8:29]

- id: was-mary-magdalene-a-prostitute
  title: "Was Mary Magdalene a prostitute?"
  aliases: [was Mary Magdalene a sinner, was Mary Magdalene the woman caught in adultery, was Mary Magdalene Jesus' wife]
  text: >-
    The Bible never says so. Luke tells us that Jesus freed her from seven demons and that she helped to support his work. She stood by the cross and was the first to see him risen. The idea arose from merging her with the unnamed sinful woman of Luke 7, an identification spread in the West by a sermon of Pope Gregory the Great; the Eastern churches never adopted it. There is no historical evidence that she was married to Jesus either.
  references: [Luke 8:1-3, John 20:11-18, Mark 15:40-41]

- id: did-noah-take-two-of-every-animal
  title: "Did Noah take two of every animal?"
  aliases: [how many animals were on the ark, two by two, seven pairs of clean animals]
  text: >-
    Noah took a pair of every kind, but seven, or seven pairs, of the clean animals and the birds. Clean animals were those fit for sacrifice, and he offered some when he left the ark. Genesis gives no total and does not define a kind in the terms of modern biology. Eight people went aboard: Noah, his wife, their three sons and their sons' wives. The rain lasted forty days, but they were inside for about a year altogether.
  references: [Genesis 6:19-20, Genesis 7:2-3, Genesis 8:20, 1 Peter 3:20]

- id: does-the-bible-say-all-things-in-moderation
  title: "Does the Bible say all things in moderation?"
  aliases: [everything in moderation, moderation in all things, charity begins at home]
  text: >-
    No, that maxim comes from Greek thought, and the one about charity beginning at home is not a verse either. The KJV does say to let your moderation be known, but the word there means gentleness. Scripture commends self-control with food and drink, and tells believers to provide for their own households. Yet it wants no moderate amount of cruelty or lying, and the love for God that it asks for takes the whole heart, soul, mind and strength.
  references: [Philippians 4:5, 1 Corinthians 9:25, 1 Timothy 5:8, Mark 12:30]
