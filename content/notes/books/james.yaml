book: James
introduction: >-
  James is a practical letter about faith that shows in what people do. It is traditionally credited to James the brother of Jesus, who led the church in Jerusalem and was killed in AD 62; if so, it may be among the earliest New Testament books. Some scholars think his teaching was gathered and polished after his death. Addressed to scattered Jewish believers, it moves briskly through trials, speech, favouritism, money and prayer, sounding much like Proverbs and the Sermon on the Mount. It is fierce in defence of the poor. Its claim that faith without works is dead can seem to clash with Paul, but most Christians read the two as tackling different mistakes: Paul opposes earning God's acceptance, and James a belief that changes nothing.
references: [James 1:22, James 2:17, James 1:5]
chapters:
  - chapter: 1
    summary: >-
      Trials can produce endurance, and God gives wisdom generously to anyone who asks. Temptation comes from our own desires, while every good gift comes from the Father. Be quick to listen and slow to anger, do what the word says, and care for orphans and widows.
    sections:
      - { verse: 1, title: Count it all joy, aliases: [if anyone lacks wisdom] }
      - { verse: 12, title: Where temptation comes from }
      - { verse: 19, title: Doers of the word, aliases: [quick to listen slow to speak, pure religion] }
  - chapter: 2
    summary: >-
      Giving a rich visitor the best seat while a poor one stands breaks the royal law of loving your neighbour. Kind words are useless to someone with no food or clothes. Faith without actions is dead, as Abraham and Rahab show by what they did.
    sections:
      - { verse: 1, title: No favouritism, aliases: [the royal law] }
      - { verse: 14, title: Faith without works is dead }
  - chapter: 3
    summary: >-
      The tongue is small but powerful, like a horse's bit, a ship's rudder or a spark in a forest. The same mouth should not praise God and curse people made in his likeness. Wisdom from above is pure, peaceable and full of mercy.
    sections:
      - { verse: 1, title: Taming the tongue }
      - { verse: 13, title: The wisdom from above }
  - chapter: 4
    summary: >-
      Quarrels grow out of frustrated desires, and God gives grace to the humble. Resist the devil, draw near to God and stop running each other down. Life is a mist, so plans for tomorrow should be made only if the Lord wills.
    sections:
      - { verse: 1, title: Why we fight }
      - { verse: 7, title: Draw near to God, aliases: [resist the devil] }
      - { verse: 11, title: "Who are you to judge?" }
      - { verse: 13, title: If the Lord wills, aliases: [life is a vapour] }
  - chapter: 5
    summary: >-
      James warns rich landowners that the wages they have withheld are crying out to God. Sufferers should wait patiently, like a farmer, the prophets and Job. The sick should call the elders to pray and anoint them with oil, and all should confess their sins and pray as Elijah did.
    sections:
      - { verse: 1, title: Unpaid wages cry out }
      - { verse: 7, title: The patience of Job }
      - { verse: 13, title: The prayer of faith, aliases: [anointing the sick] }
      - { verse: 19, title: Bringing back a wanderer }
