book: Matthew
introduction: >-
  Matthew tells the story of Jesus as Israel's promised king, the Messiah, from his birth to his resurrection. The book does not name its author. Early Christians credited it to Matthew, the tax collector who became an apostle; many scholars think a later Jewish Christian wrote it, drawing on Mark. Suggested dates run from the 60s to the 90s AD. It quotes the Old Testament again and again to show old promises coming true, and gathers the teaching of Jesus into five long speeches, beginning with the Sermon on the Mount. Its sharp disputes with religious leaders are arguments among Jews about their own Scriptures. It opens by calling Jesus Immanuel, God with us, and closes with his promise to be with his followers always.
references: [Matthew 28:18-20, Matthew 1:21-23, Matthew 11:28-30]
chapters:
  - chapter: 1
    summary: >-
      The family line of Jesus is traced from Abraham through David to Joseph, naming Tamar, Rahab and Ruth on the way. When Mary is found to be pregnant by the Holy Spirit, an angel tells Joseph in a dream to marry her and call the child Jesus. Matthew sees in this Isaiah's promise of a virgin's son, Immanuel.
    sections:
      - { verse: 1, title: The genealogy of Jesus, aliases: [Jesus' family tree] }
      - { verse: 18, title: The birth of Jesus, aliases: [Joseph's dream, the virgin birth] }
  - chapter: 2
    summary: >-
      Wise men from the east follow a star to Bethlehem and give the child Jesus gold, frankincense and myrrh. Joseph takes the family to Egypt before King Herod kills the town's baby boys. After Herod's death they settle in Nazareth.
    sections:
      - { verse: 1, title: The wise men, aliases: [the Magi, the three kings, Epiphany, the star of Bethlehem] }
      - { verse: 13, title: The flight into Egypt }
      - { verse: 16, title: The massacre of the innocents, aliases: [Herod kills the baby boys] }
      - { verse: 19, title: Home to Nazareth }
  - chapter: 3
    summary: >-
      John the Baptist, who wears camel's hair and eats locusts and wild honey, calls people to turn back to God. He baptises Jesus in the River Jordan. The Spirit comes down like a dove, and a voice from heaven calls Jesus the beloved Son.
    sections:
      - { verse: 1, title: John the Baptist }
      - { verse: 13, title: The baptism of Jesus }
  - chapter: 4
    summary: >-
      After fasting forty days in the desert, Jesus is tempted three times by the devil and answers each time from Scripture. He moves to Capernaum and starts to preach and heal. By the Sea of Galilee he calls the fishermen Peter, Andrew, James and John.
    sections:
      - { verse: 1, title: The temptation of Jesus, aliases: [forty days in the wilderness] }
      - { verse: 12, title: A light in Galilee }
      - { verse: 18, title: Fishers of men, aliases: [calling the first disciples] }
      - { verse: 23, title: Crowds come for healing }
  - chapter: 5
    summary: >-
      Jesus opens the Sermon on the Mount by blessing the poor in spirit, the mourners, the meek and the peacemakers. He calls his followers salt and light, and takes God's law down to the heart on anger, lust, divorce and oaths. They are to turn the other cheek and love their enemies.
    sections:
      - { verse: 1, title: The Beatitudes, aliases: [Sermon on the Mount] }
      - { verse: 13, title: Salt and light }
      - { verse: 17, title: Fulfilling the law }
      - { verse: 21, title: Anger and making peace }
      - { verse: 27, title: Adultery in the heart }
      - { verse: 31, title: On divorce }
      - { verse: 33, title: A plain yes or no }
      - { verse: 38, title: Turn the other cheek, aliases: [an eye for an eye, go the extra mile] }
      - { verse: 43, title: Love your enemies }
  - chapter: 6
    summary: >-
      Jesus says to give, pray and fast without putting on a show, and teaches the Lord's Prayer. No one can serve both God and money. Pointing to the birds and the lilies, he tells his hearers to seek God's kingdom first and stop worrying about tomorrow.
    sections:
      - { verse: 1, title: Giving in secret }
      - { verse: 5, title: Praying in secret }
      - { verse: 9, title: The Lord's Prayer, aliases: [Our Father] }
      - { verse: 16, title: Fasting in secret }
      - { verse: 19, title: Treasure in heaven, aliases: [God and mammon] }
      - { verse: 25, title: Consider the lilies, aliases: [do not worry, seek first the kingdom] }
  - chapter: 7
    summary: >-
      Jesus warns against judging others, urges people to keep asking God, and says to treat others as you would like to be treated. He speaks of a narrow gate and of false prophets known by their fruit. The sermon ends with two houses, one built on rock and one on sand.
    sections:
      - { verse: 1, title: Judge not, aliases: [the speck and the plank] }
      - { verse: 7, title: "Ask, seek, knock" }
      - { verse: 12, title: The golden rule }
      - { verse: 13, title: The narrow gate }
      - { verse: 15, title: Wolves in sheep's clothing, aliases: [known by their fruits] }
      - { verse: 21, title: I never knew you }
      - { verse: 24, title: The wise and foolish builders, aliases: [the house on the rock] }
  - chapter: 8
    summary: >-
      Jesus heals a man with leprosy, a Roman centurion's servant and Peter's mother-in-law. He calms a storm on the Sea of Galilee. On the far shore he frees two men from demons, which rush into a herd of pigs.
    sections:
      - { verse: 1, title: A man with leprosy is healed }
      - { verse: 5, title: The centurion's servant }
      - { verse: 14, title: Peter's mother-in-law }
      - { verse: 18, title: Foxes have holes }
      - { verse: 23, title: Calming the storm }
      - { verse: 28, title: Two men among the tombs, aliases: [the Gadarene swine] }
  - chapter: 9
    summary: >-
      Jesus forgives and heals a paralysed man, calls Matthew the tax collector and eats with people known as sinners. He heals a woman who touches his cloak, raises a ruler's daughter, and restores two blind men and a man who cannot speak. The crowds look to him like sheep without a shepherd.
    sections:
      - { verse: 1, title: A paralysed man forgiven }
      - { verse: 9, title: The call of Matthew }
      - { verse: 14, title: Fasting and new wineskins }
      - { verse: 18, title: The ruler's daughter and the bleeding woman }
      - { verse: 27, title: Two blind men see }
      - { verse: 32, title: A mute man speaks }
      - { verse: 35, title: A great harvest and few workers }
  - chapter: 10
    summary: >-
      The twelve apostles are named and sent to preach and heal in the towns of Israel. Jesus warns that they will be arrested and hated, even by family. The Father who sees each sparrow fall has counted the hairs on their heads.
    sections:
      - { verse: 1, title: The twelve apostles, aliases: [names of the twelve disciples] }
      - { verse: 5, title: The mission of the twelve }
      - { verse: 16, title: Sheep among wolves }
      - { verse: 26, title: Worth more than sparrows }
      - { verse: 34, title: A sword and a cross }
      - { verse: 40, title: A cup of cold water }
  - chapter: 11
    summary: >-
      From prison John the Baptist asks whether Jesus is really the one to come, and Jesus points to the people being healed. He praises John and warns Chorazin, Bethsaida and Capernaum. Then he invites everyone weary and burdened to come to him for rest.
    sections:
      - { verse: 1, title: John's question from prison }
      - { verse: 7, title: More than a prophet }
      - { verse: 20, title: Towns that would not turn }
      - { verse: 25, title: Come to me and rest, aliases: [my yoke is easy] }
  - chapter: 12
    summary: >-
      Pharisees object when the disciples pick grain and Jesus heals a withered hand on the Sabbath. Accused of working with Beelzebub, he warns about blasphemy against the Holy Spirit and offers only the sign of Jonah. He calls those who do God's will his family.
    sections:
      - { verse: 1, title: Lord of the Sabbath }
      - { verse: 9, title: The man with the withered hand }
      - { verse: 15, title: A bruised reed }
      - { verse: 22, title: A house divided, aliases: [the unforgivable sin, blasphemy against the Holy Spirit] }
      - { verse: 33, title: Words show the heart }
      - { verse: 38, title: The sign of Jonah }
      - { verse: 43, title: The empty house }
      - { verse: 46, title: Jesus' mother and brothers }
  - chapter: 13
    summary: >-
      Jesus describes the kingdom of heaven in parables, or teaching stories: a sower, weeds among wheat, a mustard seed, yeast, buried treasure, a pearl and a net. He explains some of them privately to the disciples. In Nazareth people dismiss him as the carpenter's son.
    sections:
      - { verse: 1, title: The parable of the sower, aliases: [the four soils] }
      - { verse: 10, title: Why Jesus uses parables }
      - { verse: 18, title: The meaning of the sower }
      - { verse: 24, title: The wheat and the tares, aliases: [the parable of the weeds] }
      - { verse: 31, title: The mustard seed }
      - { verse: 33, title: The leaven, aliases: [the parable of the yeast] }
      - { verse: 36, title: The meaning of the tares }
      - { verse: 44, title: The hidden treasure }
      - { verse: 45, title: The pearl of great price }
      - { verse: 47, title: The dragnet }
      - { verse: 53, title: A prophet without honour }
  - chapter: 14
    summary: >-
      Herod Antipas has John the Baptist beheaded after the daughter of Herodias dances at his birthday feast. Jesus feeds five thousand men, plus women and children, with five loaves and two fish. That night he walks on the water and catches Peter, who tries it and begins to sink.
    sections:
      - { verse: 1, title: The beheading of John the Baptist }
      - { verse: 13, title: Feeding the five thousand, aliases: [the loaves and fishes, feeding the 5000] }
      - { verse: 22, title: Walking on the water, aliases: [Peter walks on water] }
      - { verse: 34, title: The sick of Gennesaret }
  - chapter: 15
    summary: >-
      Challenged about hand washing, Jesus says that what comes out of the heart makes a person unclean. Near Tyre and Sidon a Canaanite woman keeps pleading until he heals her daughter. He then feeds four thousand with seven loaves and a few fish.
    sections:
      - { verse: 1, title: Tradition and God's command }
      - { verse: 10, title: What makes a person unclean }
      - { verse: 21, title: The Canaanite woman }
      - { verse: 29, title: Healings on the hillside }
      - { verse: 32, title: Feeding the four thousand }
  - chapter: 16
    summary: >-
      Jesus refuses the Pharisees and Sadducees a sign and warns against their teaching. At Caesarea Philippi Peter calls him the Christ, and Jesus speaks of building his church on this rock and gives him the keys of the kingdom. When Jesus foretells his death, Peter objects and is rebuked.
    sections:
      - { verse: 1, title: The signs of the times }
      - { verse: 5, title: The leaven of the Pharisees }
      - { verse: 13, title: Peter's confession, aliases: [on this rock, the keys of the kingdom] }
      - { verse: 21, title: Jesus first foretells his death, aliases: [get behind me Satan] }
      - { verse: 24, title: Take up your cross }
  - chapter: 17
    summary: >-
      On a high mountain Peter, James and John see Jesus shining like the sun and talking with Moses and Elijah. Below, he heals a boy with seizures and speaks of faith as small as a mustard seed. Peter is sent to find the temple tax in a fish's mouth.
    sections:
      - { verse: 1, title: The transfiguration }
      - { verse: 14, title: The boy with seizures, aliases: [faith that moves mountains] }
      - { verse: 22, title: Jesus foretells his death again }
      - { verse: 24, title: The coin in the fish's mouth, aliases: [the temple tax] }
  - chapter: 18
    summary: >-
      Jesus uses a child to show who is greatest, and tells of a shepherd searching for one stray sheep. He sets out steps for dealing with a believer who wrongs you. Peter is told to forgive seventy times seven, and hears of a servant who was let off a huge debt but would not cancel a small one.
    sections:
      - { verse: 1, title: Become like a child }
      - { verse: 6, title: The millstone }
      - { verse: 10, title: The lost sheep }
      - { verse: 15, title: When someone wrongs you, aliases: [where two or three are gathered] }
      - { verse: 21, title: Seventy times seven }
      - { verse: 23, title: The unforgiving servant, aliases: [the unmerciful servant] }
  - chapter: 19
    summary: >-
      Asked about divorce, Jesus goes back to God's purpose for marriage at creation, and also honours those who stay single. He blesses children. A rich young man goes away sad when told to sell his possessions, and Jesus speaks of a camel and the eye of a needle.
    sections:
      - { verse: 1, title: "Marriage, divorce and singleness" }
      - { verse: 13, title: Jesus blesses the children }
      - { verse: 16, title: The rich young ruler }
      - { verse: 23, title: The camel and the eye of a needle }
  - chapter: 20
    summary: >-
      A vineyard owner in a parable pays the last workers hired as much as the first. The mother of James and John asks for the best seats for her sons, and Jesus says that he came to serve and give his life as a ransom. Outside Jericho he heals two blind men.
    sections:
      - { verse: 1, title: The workers in the vineyard, aliases: [the labourers in the vineyard] }
      - { verse: 17, title: Jesus foretells his death once more }
      - { verse: 20, title: Seats for James and John }
      - { verse: 29, title: Two blind men at Jericho }
  - chapter: 21
    summary: >-
      Jesus rides into Jerusalem on a donkey to shouts of Hosanna and overturns the money changers' tables in the temple. A fruitless fig tree withers at his word. When the chief priests question his authority, he tells parables about two sons and some murderous tenants.
    sections:
      - { verse: 1, title: The triumphal entry, aliases: [Palm Sunday] }
      - { verse: 12, title: Cleansing the temple, aliases: [Jesus overturns the tables, the money changers] }
      - { verse: 18, title: Cursing the fig tree }
      - { verse: 23, title: "By what authority?" }
      - { verse: 28, title: The two sons }
      - { verse: 33, title: The wicked tenants }
  - chapter: 22
    summary: >-
      Jesus tells of a king whose guests refuse to come to his son's wedding. He answers trick questions about paying taxes to Caesar and about marriage after the resurrection. The greatest commandments, he says, are to love God and to love your neighbour as yourself.
    sections:
      - { verse: 1, title: The wedding feast }
      - { verse: 15, title: Render unto Caesar, aliases: [paying taxes] }
      - { verse: 23, title: The Sadducees and the resurrection }
      - { verse: 34, title: The greatest commandment, aliases: [love your neighbour] }
      - { verse: 41, title: David's son and David's Lord }
  - chapter: 23
    summary: >-
      Jesus accuses the scribes and Pharisees of loading burdens on others and loving titles. They give a tenth of their herbs while neglecting justice and mercy, and he compares them to whitewashed tombs. He ends in grief over Jerusalem, longing to gather her as a hen gathers chicks.
    sections:
      - { verse: 1, title: Practise what you preach }
      - { verse: 13, title: Woes to the scribes and Pharisees, aliases: [the seven woes, whitewashed tombs] }
      - { verse: 37, title: The lament over Jerusalem }
  - chapter: 24
    summary: >-
      On the Mount of Olives Jesus foretells the temple's destruction, along with wars, famines, persecution and false messiahs. The Son of Man will come in glory, but only the Father knows the day or hour. Christians differ over which parts describe the fall of Jerusalem in AD 70 and which the end of the age.
    sections:
      - { verse: 1, title: Signs of the end, aliases: [the Olivet Discourse, wars and rumours of wars] }
      - { verse: 15, title: The abomination of desolation, aliases: [the great tribulation] }
      - { verse: 29, title: The Son of Man comes, aliases: [the second coming] }
      - { verse: 32, title: The budding fig tree }
      - { verse: 36, title: No one knows the day or hour }
      - { verse: 45, title: The faithful servant }
  - chapter: 25
    summary: >-
      Ten bridesmaids wait for a bridegroom, and only five bring spare oil for their lamps. Three servants are trusted with their master's money, and one buries it. Finally the King separates the nations like sheep and goats, counting what was done for the hungry, the stranger, the sick and the prisoner as done for him.
    sections:
      - { verse: 1, title: The ten virgins, aliases: [the wise and foolish bridesmaids] }
      - { verse: 14, title: The parable of the talents }
      - { verse: 31, title: The sheep and the goats, aliases: [the least of these] }
  - chapter: 26
    summary: >-
      A woman anoints Jesus at Bethany, and Judas Iscariot agrees to betray him for thirty pieces of silver. Jesus shares bread and wine at the Passover meal, prays in Gethsemane and is arrested. While Caiaphas the high priest tries him, Peter denies him three times before the cock crows.
    sections:
      - { verse: 1, title: The priests' plot }
      - { verse: 6, title: The anointing at Bethany }
      - { verse: 14, title: Thirty pieces of silver }
      - { verse: 17, title: The Last Supper, aliases: [the Lord's Supper, Maundy Thursday] }
      - { verse: 31, title: Peter's promise }
      - { verse: 36, title: The garden of Gethsemane }
      - { verse: 47, title: The betrayal and arrest, aliases: [the kiss of Judas] }
      - { verse: 57, title: The trial before Caiaphas }
      - { verse: 69, title: Peter's denial }
  - chapter: 27
    summary: >-
      Judas returns the silver and hangs himself, and Pontius Pilate frees Barabbas and washes his hands. Simon of Cyrene carries the cross to Golgotha, where Jesus is crucified and dies as the temple curtain tears and the earth shakes. Joseph of Arimathea buries him, and the tomb is sealed and guarded.
    sections:
      - { verse: 1, title: Handed over to Pilate }
      - { verse: 3, title: The death of Judas, aliases: [the field of blood] }
      - { verse: 11, title: The trial before Pilate, aliases: [Barabbas, Pilate washes his hands] }
      - { verse: 27, title: The crown of thorns }
      - { verse: 32, title: The crucifixion, aliases: [Good Friday] }
      - { verse: 45, title: The death of Jesus, aliases: [the torn curtain] }
      - { verse: 57, title: The burial of Jesus }
      - { verse: 62, title: The tomb is sealed }
  - chapter: 28
    summary: >-
      Mary Magdalene and the other Mary find the stone rolled back, hear from an angel that Jesus has risen, and meet him on the road. The guards are bribed to say the body was stolen. On a mountain in Galilee Jesus sends the eleven to make disciples of all nations, baptising and teaching them.
    sections:
      - { verse: 1, title: The resurrection, aliases: [Easter Sunday, the empty tomb] }
      - { verse: 11, title: The guards are bribed }
      - { verse: 16, title: The Great Commission }
