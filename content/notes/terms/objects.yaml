- id: noahs-ark
  title: "Noah's ark"
  aliases: [the ark, the flood, how big was the ark, great flood]
  text: >-
    Noah's ark was the huge wooden vessel in which eight people and every kind of animal survived the flood. It
    had three decks and measured about 135 by 22 by 13 metres. Rain fell forty days, and they were aboard about a
    year. Christians differ over whether the flood was worldwide or regional.
  references: [Genesis 6:14-16, Genesis 7:12-13, Genesis 8:15-17]

- id: rainbow
  title: The rainbow
  aliases: [bow in the cloud, sign of the rainbow]
  text: >-
    The rainbow is the sign of God's promise, after the flood, never again to destroy all life by water. That
    covenant is made with every living creature and has no conditions. Ezekiel and John both see a rainbow's
    brightness around God's throne.
  references: [Genesis 9:13-15, Genesis 9:16, Revelation 4:3]

- id: tree-of-life
  title: The tree of life
  aliases: [tree in the garden of Eden]
  text: >-
    The tree of life stood in the middle of Eden, and its fruit meant living for ever. Adam and Eve were barred
    from it after they sinned. It reappears in the Bible's last chapter, bearing fruit every month, with leaves
    for the healing of the nations.
  references: [Genesis 2:9, Genesis 3:22-24, Revelation 22:2]

- id: tree-of-knowledge
  title: The tree of knowledge
  aliases: [forbidden fruit, tree of the knowledge of good and evil, the apple]
  text: >-
    The tree of the knowledge of good and evil was the one tree in Eden from which God told Adam not to eat.
    Taking its fruit is commonly understood as a grasp at deciding right and wrong without God. Genesis never says
    that the fruit was an apple.
  references: [Genesis 2:16-17, Genesis 3:4-6, Genesis 3:7]

- id: burning-bush
  title: The burning bush
  aliases: [holy ground]
  text: >-
    The burning bush was a desert shrub at Horeb that blazed without burning up, from which God called Moses. He
    told Moses to take off his sandals, said that he had seen Israel's suffering, revealed his name and sent him
    back to Egypt to bring the people out.
  references: [Exodus 3:2-4, Exodus 3:5-6, Exodus 3:7-8]

- id: manna
  title: Manna
  aliases: [bread from heaven, manna and quail]
  text: >-
    Manna was the food that God gave Israel each morning for forty years in the wilderness. It was white and flaky
    and tasted like honey wafers; the name echoes their question, what is it? It spoiled if hoarded, except before
    the Sabbath. Jesus called himself the true bread from heaven.
  references: [Exodus 16:14-15, Exodus 16:31, John 6:32-33]

- id: pillar-of-cloud-and-fire
  title: The pillar of cloud and fire
  aliases: [pillar of cloud, pillar of fire]
  text: >-
    The pillar of cloud by day and fire by night was the visible sign of God's presence leading Israel through the
    wilderness. At the sea it moved behind them to hold off the Egyptians. When it lifted from the tabernacle they
    travelled, and when it stayed they camped.
  references: [Exodus 13:21-22, Exodus 14:19-20, Exodus 40:36-38]

- id: golden-calf
  title: The golden calf
  aliases: [molten calf]
  text: >-
    The golden calf was the idol that Aaron made from the people's earrings while Moses was on Mount Sinai. Seeing
    it, Moses smashed the stone tablets and ground it to powder. Judgement followed, but he pleaded for the
    people, and God renewed the covenant.
  references: [Exodus 32:3-4, Exodus 32:19-20, Exodus 32:31-32]

- id: tabernacle
  title: The tabernacle
  aliases: [tent of meeting, tabernacle of the congregation]
  text: >-
    The tabernacle was the portable tent where God lived among Israel, from Sinai until the temple was built. A
    courtyard held the altar and washing basin. The first room had a lampstand, table and incense altar, and
    behind a curtain stood the ark of the covenant.
  references: [Exodus 25:8-9, Exodus 40:34-35, Hebrews 9:2-3]

- id: ark-of-the-covenant
  title: The ark of the covenant
  aliases: [ark of the testimony, ark of God, what was in the ark, lost ark]
  text: >-
    The ark of the covenant was a gold-covered wooden chest, a little over a metre long, that marked God's
    presence with Israel. It held the Ten Commandments and, Hebrews says, a pot of manna and Aaron's staff. It
    vanishes from the record by the time Babylon destroyed the temple.
  references: [Exodus 25:10-11, Hebrews 9:4, Exodus 25:21-22]

- id: mercy-seat
  title: The mercy seat
  aliases: [mercyseat, atonement cover]
  text: >-
    The mercy seat was the solid gold lid of the ark of the covenant, with a winged cherub at each end. God
    promised to meet and speak with Moses there. Once a year the high priest sprinkled it with blood to atone for
    the people's sins.
  references: [Exodus 25:21-22, Leviticus 16:14-15, Hebrews 9:5]

- id: holy-of-holies
  title: The Holy of Holies
  aliases: [Most Holy Place, holiest of all, inner sanctuary]
  text: >-
    The Holy of Holies was the innermost room of the tabernacle and temple, a perfect cube where the ark stood.
    Only the high priest could enter, and only on the Day of Atonement. Hebrews says that through Jesus every
    believer may now come into God's presence with confidence.
  references: [Exodus 26:33-34, Hebrews 9:7, Hebrews 10:19-20]

- id: temple-veil
  title: The temple veil
  aliases: [veil, temple curtain, torn curtain, veil was rent]
  text: >-
    The veil was the heavy curtain, embroidered with cherubim, that closed off the holiest room of the temple. At
    the moment Jesus died it was torn in two from top to bottom. Christians see this as God's sign that the way to
    him is open.
  references: [Matthew 27:50-51, Exodus 26:31-33, Hebrews 10:19-20]

- id: temple
  title: The temple
  aliases: ["Solomon's temple", second temple, "Herod's temple", house of the Lord]
  text: >-
    The temple was Israel's central place of worship and sacrifice in Jerusalem. Solomon built the first, which
    Babylon destroyed. A second was finished in about 516 BC, enlarged by Herod and destroyed by Rome in AD 70.
    The New Testament also calls Jesus' body, and his people, God's temple.
  references: [1 Kings 8:27-29, Ezra 6:15, John 2:19-21]

- id: altar
  title: Altar
  aliases: [altars, horns of the altar]
  text: >-
    An altar is a raised place of earth, stone or metal on which offerings were made to God. Noah and Abraham
    built simple ones; the tabernacle had a bronze altar for sacrifices and a golden one for incense. Many
    churches use the word for the communion table.
  references: [Exodus 20:24, Exodus 27:1-2, Genesis 8:20]

- id: golden-lampstand
  title: The golden lampstand
  aliases: [menorah, candlestick, lampstand]
  text: >-
    The lampstand, or menorah, was the seven-branched gold stand whose oil lamps lit the tabernacle. It was shaped
    like an almond tree in blossom. The KJV calls it a candlestick, though it held no candles. In Revelation seven
    lampstands represent seven churches.
  references: [Exodus 25:31-32, Exodus 27:20-21, Revelation 1:20]

- id: bread-of-the-presence
  title: The bread of the Presence
  aliases: [shewbread, showbread]
  text: >-
    The bread of the Presence, or shewbread, was twelve loaves set before God in the sanctuary and replaced every
    Sabbath. Only priests could eat it. The hungry David was once given some, and Jesus cited that story to show
    that God's law is meant to serve human need.
  references: [Leviticus 24:5-7, 1 Samuel 21:6, Mark 2:25-27]

- id: incense
  title: Incense
  aliases: [altar of incense, censer]
  text: >-
    Incense is a blend of resins and spices burned for its fragrant smoke, which Israel's priests offered every
    morning and evening. The rising smoke became a picture of prayer. Orthodox, Catholic and some other churches
    still use it in worship for that reason.
  references: [Exodus 30:7-8, Psalm 141:2, Revelation 5:8]

- id: frankincense-and-myrrh
  title: Frankincense and myrrh
  aliases: [frankincense, myrrh, "gold, frankincense and myrrh", gifts of the wise men]
  text: >-
    Frankincense and myrrh are costly, fragrant tree resins from Arabia and East Africa, given with gold to the
    child Jesus. Frankincense was burned in worship, and myrrh used in perfume and burial. Christians have long
    read the three gifts as fit for a king, for God and for one who would die.
  references: [Matthew 2:11, John 19:39-40, Exodus 30:34]

- id: high-priests-garments
  title: "The high priest's garments"
  aliases: [ephod, breastplate of judgment, priestly robes]
  text: >-
    The high priest wore a blue robe, a turban and an embroidered apron called the ephod. Over it hung a
    breastpiece with twelve gems, each engraved with the name of a tribe. So he carried all Israel on his
    shoulders and over his heart when he came before God.
  references: [Exodus 28:4, Exodus 28:29, Exodus 28:12]

- id: urim-and-thummim
  title: Urim and Thummim
  aliases: [Urim, Thummim]
  text: >-
    The Urim and Thummim were objects kept in the high priest's breastpiece and used to seek God's decision on
    matters of national importance. They probably worked as sacred lots. The Bible never describes their
    appearance, and they had fallen out of use by the return from exile.
  references: [Exodus 28:30, Numbers 27:21, 1 Samuel 28:6]

- id: casting-lots
  title: Casting lots
  aliases: [lots, cast lots]
  text: >-
    Casting lots was a way of deciding by drawing or throwing marked stones or sticks, with the outcome left to
    God. It was used to divide the land, assign priestly duties and choose Matthias. Soldiers cast lots for Jesus'
    clothing. The church is not recorded using it after Pentecost.
  references: [Proverbs 16:33, Acts 1:26, John 19:23-24]

- id: bronze-serpent
  title: The bronze serpent
  aliases: [brazen serpent, serpent of brass, snake on a pole, Nehushtan]
  text: >-
    The bronze serpent was a model snake that Moses raised on a pole, so that Israelites who had been bitten could
    look at it and live. Jesus compared it to his being lifted up on the cross. Hezekiah destroyed it after people
    began to worship it.
  references: [Numbers 21:8-9, John 3:14-15, 2 Kings 18:4]

- id: scapegoat
  title: The scapegoat
  aliases: [Azazel]
  text: >-
    The scapegoat was the goat sent into the wilderness on the Day of Atonement, after the high priest had laid
    hands on it and confessed Israel's sins. It showed guilt being carried far away. Christians see in it a
    picture of Christ bearing sin.
  references: [Leviticus 16:21-22, Leviticus 16:8-10, Isaiah 53:6]

- id: shofar
  title: The shofar
  aliases: ["ram's horn", trumpet, last trumpet]
  text: >-
    The shofar is a ram's horn, usually called a trumpet in the KJV, blown to gather people, sound an alarm or
    announce a feast or a king. It was heard at Sinai and Jericho. The New Testament says that a trumpet will
    signal the resurrection of the dead.
  references: [Joshua 6:4-5, Leviticus 25:9, 1 Corinthians 15:52]

- id: sackcloth-and-ashes
  title: Sackcloth and ashes
  aliases: [sackcloth, tearing clothes, rending garments]
  text: >-
    Sackcloth was rough, dark cloth of goat's hair, worn with ashes on the head as a sign of grief or repentance.
    People also tore their clothes. Such customs let sorrow be seen and shared, though the prophets insisted that
    God looks for a changed heart behind them.
  references: [Jonah 3:5-6, Esther 4:1, Joel 2:13]

- id: phylacteries
  title: Phylacteries
  aliases: [tefillin, frontlets, tassels, fringes]
  text: >-
    Phylacteries, or tefillin, are small leather boxes holding Scripture, strapped to the arm and forehead for
    Jewish prayer. Like the tassels worn on garments, they are reminders of God's commands and are still used
    today. Jesus criticised only making them large in order to be admired.
  references: [Deuteronomy 6:6-8, Matthew 23:5, Numbers 15:38-39]

- id: manger
  title: The manger
  aliases: [crib, stable, no room at the inn]
  text: >-
    A manger is a feeding trough for animals, and Mary used one as a bed for the newborn Jesus. The word
    translated inn can also mean a home's guest room. Luke mentions no stable or innkeeper; the manger was the
    sign by which the shepherds would know the child.
  references: [Luke 2:7, Luke 2:12, Luke 2:16]

- id: cross
  title: The cross
  aliases: [crucifixion, crucified, how Jesus died]
  text: >-
    The cross was the wooden frame on which Jesus was executed. Crucifixion was a slow, public and shameful death
    that Rome used chiefly for slaves and rebels. Because Christians believe that he bore the world's sin there
    and rose again, it became the central sign of their faith.
  references: [John 19:17-18, 1 Peter 2:24, 1 Corinthians 1:18]

- id: crown-of-thorns
  title: The crown of thorns
  aliases: [Jesus mocked by soldiers]
  text: >-
    The crown of thorns was twisted together by Roman soldiers and put on Jesus' head to mock him as king of the
    Jews. They added a robe and a reed for a sceptre. The Gospel writers expect the reader to see that the joke
    was true.
  references: [Matthew 27:28-29, John 19:2-3, John 19:5]

- id: empty-tomb
  title: The empty tomb
  aliases: ["Jesus' tomb", stone rolled away, holy sepulchre]
  text: >-
    The empty tomb is the rock-cut grave, belonging to Joseph of Arimathea, where Jesus was laid on Friday. Early
    on Sunday, women found the stone rolled away and his body gone, with the linen wrappings left behind. All four
    Gospels report it, and meetings with the risen Jesus followed.
  references: [Luke 24:1-3, Mark 16:5-6, John 20:6-8]

- id: denarius
  title: Denarius
  aliases: [Roman penny, "a day's wage", tribute money]
  text: >-
    The denarius, a penny in the KJV, was a Roman silver coin worth a labourer's pay for one day. It bore the
    emperor's image and title. Knowing this helps with the Gospels' sums: perfume worth three hundred of them cost
    about a year's wages.
  references: [Matthew 20:2, Mark 12:15-17, John 12:5]

- id: widows-mite
  title: "The widow's mite"
  aliases: ["widow's offering", two small coins, lepton]
  text: >-
    The widow's mites were two tiny copper coins, the smallest in use, that a poor woman put into the temple
    treasury. Jesus said she had given more than all the rich, since it was all she had. He had just condemned
    leaders who devour widows' houses.
  references: [Mark 12:42-44, Luke 21:1-3, Mark 12:40]

- id: leaven
  title: Leaven
  aliases: [yeast, leaven of the Pharisees]
  text: >-
    Leaven is fermented dough, kept back and mixed into a new batch to make it rise. Because a little spreads
    through the whole, it pictures hidden influence. Jesus uses it both for hypocrisy and for God's kingdom.
    Jewish homes are cleared of it for Passover.
  references: [Matthew 13:33, 1 Corinthians 5:6-8, Luke 12:1]

- id: yoke
  title: Yoke
  aliases: [yokes, oxen yoked together]
  text: >-
    A yoke is a wooden beam laid across the necks of two oxen so that they can pull together. In the Bible it
    stands for slavery, or for submitting to a master's teaching. Jesus offers his own yoke to the weary and says
    that it is kind and light.
  references: [Matthew 11:29-30, Galatians 5:1, Leviticus 26:13]

- id: cornerstone
  title: Cornerstone
  aliases: [corner stone, head of the corner, stone the builders rejected]
  text: >-
    A cornerstone is the great stone that joins two walls and sets the line for a whole building. Psalm 118 tells
    of a stone that the builders rejected and that became the chief one. Jesus applied this to himself, and the
    apostles call him the cornerstone of the church.
  references: [Psalm 118:22, Ephesians 2:20-21, 1 Peter 2:6-7]

- id: threshing-floor
  title: The threshing floor
  aliases: [threshingfloor, winnowing, wheat and chaff]
  text: >-
    A threshing floor was a flat, windy place where harvested stalks were crushed to loosen the grain. Workers
    then tossed it in the air, so that the light chaff blew away and the grain fell back. That sorting became a
    common picture of God's judgement.
  references: [Matthew 3:12, Ruth 3:2, Psalm 1:4]

- id: hyssop
  title: Hyssop
  aliases: [purge me with hyssop]
  text: >-
    Hyssop was a small, bushy herb, probably a kind of marjoram, used as a brush for sprinkling in rites of
    cleansing. Israel daubed the Passover blood on their doors with it. David asks to be purged with it, and sour
    wine was lifted to the dying Jesus on it.
  references: [Psalm 51:7, Exodus 12:22, John 19:29]

- id: scroll
  title: Scroll
  aliases: [scrolls, parchment, papyrus]
  text: >-
    A scroll was a long strip of papyrus or leather, written by hand in columns and rolled up. When the KJV speaks
    of a book or a roll, it normally means one. Scrolls were expensive, so most people knew Scripture from hearing
    it read aloud.
  references: [Luke 4:17, Jeremiah 36:2, Revelation 5:1]

- id: high-places
  title: High places
  aliases: [high place, hilltop shrines]
  text: >-
    High places were local shrines, often on hilltops, with an altar and sometimes a sacred pillar or pole. Before
    the temple even Samuel sacrificed at one, but they became centres of mixed and pagan worship. The books of
    Kings judge rulers by whether they removed them.
  references: [2 Kings 17:9-11, 1 Kings 3:2-3, 2 Kings 18:4]

- id: ebenezer
  title: Ebenezer
  aliases: [stone of help, here I raise my Ebenezer]
  text: >-
    Ebenezer, meaning stone of help, was the monument that Samuel set up after God rescued Israel from the
    Philistines. It declared that the Lord had helped them this far. To raise an Ebenezer, as the hymn puts it, is
    to mark and remember God's help.
  references: [1 Samuel 7:12, 1 Samuel 7:10, 1 Samuel 7:13]

- id: book-of-life
  title: The book of life
  aliases: ["Lamb's book of life", names written in heaven]
  text: >-
    The book of life is the Bible's picture of God's record of those who belong to him, like a city's roll of
    citizens. It is opened at the last judgement. Jesus told his disciples that having their names written in
    heaven was a better cause for joy than any power.
  references: [Revelation 21:27, Luke 10:20, Revelation 3:5]
