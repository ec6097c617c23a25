book: Proverbs
introduction: >-
  Proverbs is a collection of short sayings and longer poems about how to live well. It deals with ordinary things: speech, work, money, friendship, sex, temper and raising children. Its starting point is the fear of the Lord, meaning a deep respect for God that makes a person teachable. Much of it is linked with King Solomon in the tenth century BC, but the book also names other wise teachers and later editors, and many scholars think it reached its present form after the exile in Babylon. Chapters 1 to 9 are a parent's talks to a son, and the brief sayings begin at chapter 10. A proverb describes how life usually goes and is no guarantee; Job and Ecclesiastes deal with the exceptions.
references: [Proverbs 3:5-6, Proverbs 1:7, Proverbs 4:23]
chapters:
  - chapter: 1
    summary: >-
      The proverbs of Solomon are meant to make people wise, and knowledge begins with the fear of the Lord. A father warns his son against joining a violent gang. Wisdom, pictured as a woman, shouts in the streets to those who ignore her.
    sections:
      - { verse: 1, title: The beginning of knowledge, aliases: [the fear of the Lord] }
      - { verse: 8, title: If sinners entice you }
      - { verse: 20, title: Wisdom calls in the street }
  - chapter: 2
    summary: >-
      Anyone who searches for wisdom as if for buried treasure will find it, because the Lord gives it. It guards a person from crooked men and from adultery. It keeps them on the path of good people.
    sections:
      - { verse: 1, title: Digging for wisdom }
      - { verse: 10, title: How wisdom protects }
  - chapter: 3
    summary: >-
      Trust the Lord with all your heart instead of relying on your own understanding, honour him with your wealth and accept his correction. Wisdom is worth more than rubies and is a tree of life. Do not put off helping a neighbour when you can do it today.
    sections:
      - { verse: 1, title: Trust in the Lord, aliases: [lean not on your own understanding] }
      - { verse: 13, title: More precious than rubies }
      - { verse: 21, title: Sleep without fear }
      - { verse: 27, title: Do good today }
  - chapter: 4
    summary: >-
      A father passes on what his own father taught him: above everything, get wisdom. The path of the good brightens like the dawn, while the wicked stumble in the dark. Guard your heart, because your whole life flows from it.
    sections:
      - { verse: 1, title: Get wisdom }
      - { verse: 10, title: The two paths }
      - { verse: 20, title: Guard your heart }
  - chapter: 5
    summary: >-
      Adultery begins as sweet as honey and ends in bitterness, loss and regret. The son is told to drink from his own well and delight in the wife of his youth. God sees every path, and sin ties a person up in its cords.
    sections:
      - { verse: 1, title: Honey that turns bitter }
      - { verse: 15, title: The wife of your youth }
  - chapter: 6
    summary: >-
      Get free of rash guarantees for other people's debts, and learn hard work from the ant. The Lord hates seven things: proud eyes, lying, murder, scheming, eagerness for evil, false witness and stirring up conflict. Adultery is like carrying fire in your clothes.
    sections:
      - { verse: 1, title: Trapped by a pledge }
      - { verse: 6, title: Go to the ant }
      - { verse: 12, title: Seven things the Lord hates }
      - { verse: 20, title: Playing with fire }
  - chapter: 7
    summary: >-
      From his window the teacher watches a naive young man wander out at dusk. A married woman whose husband is away talks him into her bed. He follows like an ox to the slaughter, with no idea what it will cost.
    sections:
      - { verse: 1, title: Call wisdom your sister }
      - { verse: 6, title: The young man at dusk }
      - { verse: 24, title: The house that leads to death }
  - chapter: 8
    summary: >-
      Wisdom calls out at the crossroads and city gates, offering something better than gold. Kings rule well by her. She was beside the Lord before the world began, rejoicing as he made it, and whoever finds her finds life.
    sections:
      - { verse: 1, title: Lady Wisdom speaks }
      - { verse: 12, title: By me kings reign }
      - { verse: 22, title: Wisdom at the creation }
      - { verse: 32, title: Whoever finds me finds life }
  - chapter: 9
    summary: >-
      Wisdom builds a house with seven pillars and invites the inexperienced to her feast. Mockers hate correction while the wise welcome it, and the fear of the Lord is where wisdom starts. Folly also calls to passers-by, but her guests are the dead.
    sections:
      - { verse: 1, title: Wisdom's feast, aliases: [the seven pillars of wisdom] }
      - { verse: 7, title: The beginning of wisdom }
      - { verse: 13, title: Folly's stolen water }
  - chapter: 10
    summary: >-
      Solomon's short sayings begin, setting wise against foolish and hard work against laziness. Hatred stirs up quarrels, but love covers wrongs. Many words make sin more likely, so it is wise to hold your tongue.
    sections:
      - { verse: 1, title: Wise children and willing hands }
      - { verse: 11, title: Love covers all wrongs }
      - { verse: 22, title: What outlasts the storm }
  - chapter: 11
    summary: >-
      The Lord hates dishonest scales, and pride leads to disgrace. A gossip betrays secrets, while many advisers bring safety. Generous people are refreshed themselves, and those who trust in riches will fall.
    sections:
      - { verse: 1, title: Honest scales }
      - { verse: 9, title: "Neighbours, gossip and advice" }
      - { verse: 24, title: The generous soul }
  - chapter: 12
    summary: >-
      Loving knowledge means accepting correction, and a good person cares for their animals. Reckless words stab like a sword, but wise ones heal. Anxiety weighs the heart down, and a kind word cheers it.
    sections:
      - { verse: 1, title: Roots that hold }
      - { verse: 13, title: Words that wound or heal }
      - { verse: 24, title: A good word for a heavy heart }
  - chapter: 13
    summary: >-
      Money gathered little by little grows, while easy money dwindles. Hope put off makes the heart sick, and walking with the wise makes you wise. Good people leave something for their grandchildren, and loving parents take care to discipline.
    sections:
      - { verse: 1, title: Guarded lips and slow savings }
      - { verse: 12, title: Hope deferred }
      - { verse: 20, title: Companions and children, aliases: [spare the rod] }
  - chapter: 14
    summary: >-
      A wise woman builds her house, and a road that seems right can end in death. Each heart knows its own bitterness, even behind laughter. To oppress the poor insults their Maker, and doing right lifts up a nation.
    sections:
      - { verse: 1, title: The wise woman builds }
      - { verse: 10, title: A way that seems right }
      - { verse: 20, title: Kindness to the poor }
      - { verse: 26, title: A fountain of life, aliases: [righteousness exalts a nation] }
  - chapter: 15
    summary: >-
      A soft answer turns away anger, and the Lord's eyes are everywhere. Vegetables served with love are better than a feast with hatred. Plans fail without advice, and humility comes before honour.
    sections:
      - { verse: 1, title: A soft answer }
      - { verse: 13, title: A cheerful heart and a simple meal }
      - { verse: 22, title: Advice and a timely word }
  - chapter: 16
    summary: >-
      People make their plans, but the Lord directs their steps, so commit your work to him. Pride goes before destruction. Pleasant words are like honeycomb, grey hair is a crown, and ruling your temper is better than taking a city.
    sections:
      - { verse: 1, title: Commit your plans to the Lord }
      - { verse: 10, title: Kings and justice }
      - { verse: 16, title: Pride before a fall }
      - { verse: 24, title: Sweet words and slow anger }
  - chapter: 17
    summary: >-
      A dry crust in peace is better than a feast with quarrelling, and grandchildren are the crown of the old. A friend loves at all times. A cheerful heart is good medicine, and even a fool seems wise when silent.
    sections:
      - { verse: 1, title: A dry crust in peace }
      - { verse: 9, title: A friend loves at all times }
      - { verse: 22, title: A merry heart is good medicine }
  - chapter: 18
    summary: >-
      The Lord's name is a strong tower to run into. It is foolish to answer before listening, and the first side of a case seems right until it is questioned. The tongue holds the power of life and death, and some friends stick closer than a brother.
    sections:
      - { verse: 1, title: A fool's opinions }
      - { verse: 10, title: A strong tower }
      - { verse: 13, title: Hear both sides }
      - { verse: 20, title: The power of the tongue, aliases: [closer than a brother] }
  - chapter: 19
    summary: >-
      It is better to be poor and honest than a lying fool, though wealth attracts more friends. Overlooking an offence is a person's glory, and kindness to the poor is a loan to the Lord. People have many plans, but his purpose stands.
    sections:
      - { verse: 1, title: Poor and honest }
      - { verse: 11, title: Patience and the home }
      - { verse: 17, title: Lending to the Lord }
  - chapter: 20
    summary: >-
      Wine is a mocker, and anyone too lazy to plough will have no harvest. No one can claim a perfectly clean heart, and the Lord detests rigged weights. Do not pay back a wrong; wait for him.
    sections:
      - { verse: 1, title: Wine is a mocker }
      - { verse: 10, title: Weights and bargains }
      - { verse: 22, title: Leave revenge to the Lord }
  - chapter: 21
    summary: >-
      The Lord steers a king's heart like a stream, and values justice above sacrifice. Careful planning leads to plenty, and whoever ignores the cry of the poor will not be heard. The horse is made ready for battle, but victory is the Lord's.
    sections:
      - { verse: 1, title: The king's heart }
      - { verse: 9, title: "Homes, neighbours and the poor" }
      - { verse: 21, title: Victory belongs to the Lord }
  - chapter: 22
    summary: >-
      A good name is worth more than riches, and the Lord made rich and poor alike. Train a child in the right way, and remember that the borrower is servant to the lender. A new collection of sayings begins by warning against robbing the poor and befriending the hot-tempered.
    sections:
      - { verse: 1, title: A good name }
      - { verse: 6, title: Train up a child }
      - { verse: 17, title: The words of the wise }
  - chapter: 23
    summary: >-
      Be careful at a ruler's table, and do not wear yourself out for wealth that sprouts wings. Children should be corrected and should honour their parents in old age. The chapter ends with a portrait of a drunkard who wakes up wanting another drink.
    sections:
      - { verse: 1, title: Riches grow wings }
      - { verse: 12, title: A parent's hopes }
      - { verse: 29, title: The drunkard's morning }
  - chapter: 24
    summary: >-
      A house is built by wisdom, and those being dragged to death must be rescued. A good person falls seven times and gets up, and should never gloat over an enemy. An overgrown field shows where a little more sleep can lead.
    sections:
      - { verse: 1, title: A house built by wisdom }
      - { verse: 10, title: Rescue and rising again }
      - { verse: 23, title: Fair judgement }
      - { verse: 30, title: The sluggard's field }
  - chapter: 25
    summary: >-
      These proverbs of Solomon were copied out by King Hezekiah's men. They advise taking the lower place, and compare a well-chosen word to apples of gold. Feed your hungry enemy, and know that a person without self-control is a city without walls.
    sections:
      - { verse: 1, title: Manners at court }
      - { verse: 11, title: Apples of gold }
      - { verse: 21, title: Feed your enemy, aliases: [coals of fire] }
  - chapter: 26
    summary: >-
      There is a time to answer a fool and a time not to, and fools repeat their folly as a dog returns to its vomit. The lazy turn in bed like a door on its hinges. Without gossip a quarrel dies like a fire without wood.
    sections:
      - { verse: 1, title: Answering a fool }
      - { verse: 13, title: A lion in the road }
      - { verse: 17, title: Meddlers and gossips }
  - chapter: 27
    summary: >-
      Do not boast about tomorrow or sing your own praises. A friend's honest wounds can be trusted, and people sharpen each other as iron sharpens iron. Look after your flocks, because riches do not last.
    sections:
      - { verse: 1, title: The wounds of a friend }
      - { verse: 17, title: Iron sharpens iron }
      - { verse: 23, title: Know your flocks }
  - chapter: 28
    summary: >-
      The guilty run when no one is chasing, but the righteous are as bold as a lion. Hiding sins gets nowhere, while confessing and leaving them finds mercy. Cruel rulers and the rush to get rich both bring ruin.
    sections:
      - { verse: 1, title: Bold as a lion }
      - { verse: 13, title: Confess and find mercy }
      - { verse: 19, title: In a hurry to be rich }
  - chapter: 29
    summary: >-
      People rejoice under just rulers, and the good care about the rights of the poor. Without a word from God people lose all restraint. Fear of other people is a trap, but whoever trusts the Lord is safe.
    sections:
      - { verse: 1, title: Good and bad government }
      - { verse: 15, title: Where there is no vision }
      - { verse: 22, title: The fear of man }
  - chapter: 30
    summary: >-
      Agur admits how little he knows, and asks God for neither poverty nor riches. He lists things in fours: those never satisfied, those too wonderful to understand and those the earth cannot bear. Ants, rock badgers, locusts and the lizard or spider are small but very wise.
    sections:
      - { verse: 1, title: The words of Agur }
      - { verse: 7, title: Neither poverty nor riches }
      - { verse: 15, title: Three things and four }
      - { verse: 24, title: Small but wise }
  - chapter: 31
    summary: >-
      King Lemuel's mother tells him to avoid drink and speak up for those who have no voice. A closing poem praises a capable wife who trades, plants a vineyard, provides for her household and helps the poor. Charm and beauty fade, but a woman who fears the Lord deserves praise.
    sections:
      - { verse: 1, title: Lemuel's mother, aliases: [speak up for the poor] }
      - { verse: 10, title: The virtuous woman, aliases: [the Proverbs 31 woman, the wife of noble character] }
