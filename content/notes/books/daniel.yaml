book: Daniel
introduction: >-
  Daniel is about staying faithful to God under foreign empires. Its first six chapters tell how Daniel and three friends, taken from Jerusalem to Babylon in about 605 BC, serve its kings but refuse to worship as they are told. The last six are visions in which kingdoms rise like beasts and God's kingdom outlasts them all. The traditional view is that Daniel wrote it in the sixth century BC. Most scholars think it was completed around 165 BC, using older stories, to encourage Jews persecuted by Antiochus IV. Part is in Hebrew and part in Aramaic, and Catholic and Orthodox Bibles include additional passages. Christians interpret its numbers in different ways. When Jesus called himself the Son of Man at his trial, he was echoing chapter 7.
references: [Daniel 3:17-18, Daniel 7:13-14, Daniel 2:20-21]
chapters:
  - chapter: 1
    summary: >-
      Nebuchadnezzar takes Daniel, Hananiah, Mishael and Azariah to Babylon, where they are renamed Belteshazzar, Shadrach, Meshach and Abednego. They decline the royal food, and after ten days on vegetables and water look healthier than the rest. God gives them outstanding wisdom.
    sections:
      - { verse: 1, title: Taken to Babylon }
      - { verse: 8, title: Daniel refuses the king's food, aliases: [the Daniel fast] }
      - { verse: 17, title: Ten times wiser }
  - chapter: 2
    summary: >-
      Nebuchadnezzar orders his wise men to tell him his dream or die, and God reveals it to Daniel. A statue of gold, silver, bronze and iron, with feet partly of clay, is smashed by a stone that becomes a mountain. Four kingdoms will give way to God's everlasting one.
    sections:
      - { verse: 1, title: Nebuchadnezzar's dream }
      - { verse: 14, title: Daniel prays for the answer }
      - { verse: 31, title: The statue with feet of clay }
      - { verse: 46, title: Daniel is promoted }
  - chapter: 3
    summary: >-
      Shadrach, Meshach and Abednego refuse to bow to Nebuchadnezzar's golden image, whether God rescues them or not. They are thrown into a furnace heated seven times hotter, where the king sees a fourth figure walking with them. They come out without even the smell of smoke.
    sections:
      - { verse: 1, title: The golden image }
      - { verse: 8, title: "Shadrach, Meshach and Abednego" }
      - { verse: 19, title: The fiery furnace, aliases: [the fourth man in the fire] }
  - chapter: 4
    summary: >-
      Nebuchadnezzar dreams of a huge tree cut down to a stump, and Daniel urges him to show mercy to the poor. A year later, while boasting about Babylon, he loses his mind and eats grass like an ox. His sanity returns when he looks up to heaven, and he praises God.
    sections:
      - { verse: 1, title: The dream of the great tree }
      - { verse: 19, title: Daniel's warning }
      - { verse: 28, title: Nebuchadnezzar's madness }
      - { verse: 34, title: The king restored }
  - chapter: 5
    summary: >-
      King Belshazzar drinks from the Jerusalem temple's cups at a feast, and a hand writes on the wall. Daniel reads the words Mene, Mene, Tekel, Upharsin: the king has been weighed and found wanting. That night he is killed and Darius the Mede takes over.
    sections:
      - { verse: 1, title: Belshazzar's feast }
      - { verse: 5, title: The writing on the wall }
      - { verse: 17, title: Weighed and found wanting, aliases: [Mene Mene Tekel Upharsin] }
  - chapter: 6
    summary: >-
      Jealous officials persuade King Darius to ban prayer to anyone but himself. Daniel goes on praying three times a day and is thrown to the lions. An angel shuts their mouths, and the king honours Daniel's God.
    sections:
      - { verse: 1, title: The law of the Medes and Persians }
      - { verse: 10, title: Daniel prays at his window }
      - { verse: 16, title: Daniel in the lions' den }
      - { verse: 25, title: The decree of Darius }
  - chapter: 7
    summary: >-
      Daniel dreams of four beasts from the sea: a lion, a bear, a leopard and a monster with ten horns and a boastful little horn. The Ancient of Days sits in judgement, and one like a son of man comes with the clouds to receive an everlasting kingdom. God's people will suffer and then share it.
    sections:
      - { verse: 1, title: The four beasts }
      - { verse: 9, title: The Ancient of Days }
      - { verse: 13, title: One like a son of man }
      - { verse: 15, title: The little horn }
  - chapter: 8
    summary: >-
      Daniel sees a two-horned ram defeated by a swift goat, which Gabriel explains as Media and Persia falling to Greece. A later king, usually identified as Antiochus IV, will stop the temple sacrifices. After 2,300 evenings and mornings the sanctuary will be restored.
    sections:
      - { verse: 1, title: The ram and the goat }
      - { verse: 9, title: "The 2,300 days" }
      - { verse: 15, title: Gabriel explains }
  - chapter: 9
    summary: >-
      Reading Jeremiah's promise about seventy years, Daniel fasts and confesses his people's sin, appealing only to God's mercy. Gabriel tells him of seventy weeks, or sevens, in which an anointed one is cut off and the city ruined. Interpreters connect these with Antiochus, with Jesus or with the end of the age.
    sections:
      - { verse: 1, title: Daniel's prayer of confession }
      - { verse: 20, title: The seventy weeks, aliases: [the seventy sevens] }
  - chapter: 10
    summary: >-
      After three weeks of mourning Daniel sees a dazzling figure by the Tigris and collapses. The messenger says that his prayer was heard on the first day, but the prince of Persia resisted for twenty-one days until Michael helped. He touches Daniel, calls him greatly loved and gives him strength.
    sections:
      - { verse: 1, title: The shining man by the Tigris }
      - { verse: 10, title: Delayed for twenty-one days, aliases: [the prince of Persia] }
      - { verse: 15, title: Greatly beloved }
  - chapter: 11
    summary: >-
      The messenger outlines the fall of Persia, the break-up of a Greek empire and long wars between kings of the north and south. A contemptible king, matching Antiochus IV, defiles the temple, but those who know their God stand firm. Many Christians see a final enemy of God in the closing verses.
    sections:
      - { verse: 1, title: Persia and Greece }
      - { verse: 5, title: The kings of north and south }
      - { verse: 21, title: The abomination of desolation }
      - { verse: 36, title: The king who exalts himself }
  - chapter: 12
    summary: >-
      Michael will arise in a time of great distress, and many who sleep in the dust will wake, to everlasting life or to shame. The wise will shine like stars. Daniel does not understand the timing, and is told to go his way, rest and rise at the end.
    sections:
      - { verse: 1, title: The dead will awake, aliases: [shine like the stars] }
      - { verse: 5, title: Sealed until the end }
