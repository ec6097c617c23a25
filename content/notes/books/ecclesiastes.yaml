book: Ecclesiastes
introduction: >-
  Ecclesiastes is a frank search for what makes life worth living when everyone dies. Its speaker is the Preacher, or Teacher, described as a son of David and king in Jerusalem. Tradition identifies him as Solomon; most scholars, judging by the Hebrew, think a later sage took on that role, perhaps between 450 and 200 BC. He tests pleasure, work, wealth and wisdom and calls each one vanity, a word that means breath or vapour, something you cannot hold. He sees injustice go unpunished and refuses to explain it away. Yet he keeps recommending food, friendship, marriage and daily work as gifts from God to be enjoyed now. Readers who distrust easy answers often find that this book understands them.
references: [Ecclesiastes 3:1, Ecclesiastes 3:11, Ecclesiastes 12:13]
chapters:
  - chapter: 1
    summary: >-
      The Preacher declares that everything is vanity, as fleeting as breath. Sun, wind and rivers go round and round, and there is nothing new under the sun. Even his great wisdom has only added to his sorrow.
    sections:
      - { verse: 1, title: Vanity of vanities, aliases: [nothing new under the sun, everything is meaningless] }
      - { verse: 12, title: Chasing the wind }
  - chapter: 2
    summary: >-
      He tries laughter, wine, building projects, gardens and wealth, and finds no lasting gain. The wise die just like fools, and all he has worked for will go to someone else. The best thing is to eat, drink and enjoy work as God's gift.
    sections:
      - { verse: 1, title: The test of pleasure }
      - { verse: 12, title: One end for wise and fool }
      - { verse: 18, title: Leaving it all behind }
      - { verse: 24, title: From the hand of God }
  - chapter: 3
    summary: >-
      There is a season for everything: birth and death, weeping and laughing, war and peace. God makes everything beautiful in its time and has set eternity in human hearts, yet we cannot grasp his whole work. Injustice sits in the courts, and people return to dust as animals do.
    sections:
      - { verse: 1, title: A time for everything, aliases: [to everything there is a season] }
      - { verse: 9, title: Beautiful in its time, aliases: [eternity in their hearts] }
      - { verse: 16, title: Dust to dust }
  - chapter: 4
    summary: >-
      The Preacher sees the tears of the oppressed, and people overworking out of envy or with no one to share it. Two are better than one, and a cord of three strands is hard to break. Even a popular king is soon forgotten.
    sections:
      - { verse: 1, title: No one to comfort them }
      - { verse: 4, title: One handful with peace }
      - { verse: 9, title: Two are better than one, aliases: [a threefold cord] }
      - { verse: 13, title: The crowd moves on }
  - chapter: 5
    summary: >-
      Come to God ready to listen, keep your words few and do what you vow. Those who love money never have enough, and they leave the world as naked as they came. Being able to enjoy your lot is a gift from God.
    sections:
      - { verse: 1, title: Let your words be few }
      - { verse: 8, title: Money never satisfies }
      - { verse: 18, title: The gift of enjoyment }
  - chapter: 6
    summary: >-
      Some people have wealth, honour, many children and long life but cannot enjoy any of it. Appetite is never filled. No one knows what is best in a life that passes like a shadow.
    sections:
      - { verse: 1, title: Everything except enjoyment }
      - { verse: 7, title: The restless appetite }
  - chapter: 7
    summary: >-
      A funeral teaches more than a party, and it is unwise to ask why the old days were better. Good and bad times both come from God, and no one on earth is without sin. The Preacher's bitter search among men and women ends in finding that God made people upright and they have gone after schemes.
    sections:
      - { verse: 1, title: The house of mourning }
      - { verse: 13, title: Good days and bad }
      - { verse: 23, title: Wisdom out of reach }
  - chapter: 8
    summary: >-
      It is wise to be careful around a king, but no one has power over the day of death. When crime is not punished quickly people grow bold, and sometimes the good get what the wicked deserve. Enjoy life, since even the wise cannot work out all that God does.
    sections:
      - { verse: 1, title: Before the king }
      - { verse: 10, title: Justice delayed }
      - { verse: 15, title: More than we can find out }
  - chapter: 9
    summary: >-
      Death comes to good and bad alike, so eat with joy, love your wife and work with all your might. The race does not always go to the swift, for time and chance happen to everyone. A poor wise man once saved a city and was forgotten.
    sections:
      - { verse: 1, title: One fate for all }
      - { verse: 7, title: Eat your bread with joy }
      - { verse: 11, title: Time and chance }
      - { verse: 13, title: The poor wise man }
  - chapter: 10
    summary: >-
      A little folly spoils wisdom as dead flies spoil perfume. A blunt axe needs more strength, fools talk too much and laziness makes the roof leak. Do not curse the king even in private, for a bird may carry your words.
    sections:
      - { verse: 1, title: The fly in the ointment }
      - { verse: 8, title: Sharpen the axe }
      - { verse: 12, title: Foolish talk and foolish rulers }
  - chapter: 11
    summary: >-
      Cast your bread on the waters and spread your efforts, because you do not know what will succeed. Whoever waits for perfect weather never sows. The young should enjoy their youth, remembering that God will judge.
    sections:
      - { verse: 1, title: Cast your bread upon the waters }
      - { verse: 7, title: Light is sweet }
  - chapter: 12
    summary: >-
      Remember your Creator while you are young, before old age comes like a house falling silent and the spirit returns to God. A closing note praises the Preacher and remarks that there is no end to making books. The conclusion is to fear God and keep his commandments.
    sections:
      - { verse: 1, title: Remember your Creator, aliases: [the silver cord] }
      - { verse: 9, title: The conclusion of the matter, aliases: [the whole duty of man] }
