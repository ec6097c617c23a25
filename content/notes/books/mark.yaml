book: Mark
introduction: >-
  Mark is the shortest of the four Gospels, the accounts of Jesus' life, and most scholars think it was written first, around AD 65 to 70, though some date it earlier. It names no author. Early tradition says that John Mark wrote down what he had heard Peter preach. There is no birth story: Jesus arrives as an adult, and the action hurries from one healing or dispute to the next. The first half keeps asking who this man is. Once Peter calls him the Messiah, in chapter 8, the story turns towards Jerusalem and shows what kind of king he means to be, one who serves and gives his life. The disciples are often frightened and slow to understand, and he goes on calling them.
references: [Mark 10:45, Mark 1:14-15, Mark 8:34-35]
chapters:
  - chapter: 1
    summary: >-
      John baptises Jesus in the Jordan, and after forty days of testing Jesus announces God's kingdom in Galilee. He calls Simon, Andrew, James and John from their nets. In Capernaum he drives out an evil spirit and heals many, then slips away to pray and later touches a man with leprosy.
    sections:
      - { verse: 1, title: John the Baptist }
      - { verse: 9, title: The baptism of Jesus }
      - { verse: 12, title: The temptation of Jesus }
      - { verse: 14, title: The kingdom is near }
      - { verse: 16, title: Fishers of men }
      - { verse: 21, title: An unclean spirit in Capernaum }
      - { verse: 29, title: Simon's mother-in-law }
      - { verse: 35, title: Prayer before dawn }
      - { verse: 40, title: A man with leprosy is healed }
  - chapter: 2
    summary: >-
      Four men lower their paralysed friend through a roof in Capernaum, and Jesus forgives and heals him. He calls Levi the tax collector and eats at his house. Questioned about fasting and picking grain, he says the Sabbath was made for people.
    sections:
      - { verse: 1, title: The man lowered through the roof, aliases: [the paralytic] }
      - { verse: 13, title: The call of Levi }
      - { verse: 18, title: Fasting and new wineskins }
      - { verse: 23, title: Lord of the Sabbath }
  - chapter: 3
    summary: >-
      After Jesus heals a withered hand on the Sabbath, Pharisees and Herod's supporters plot to kill him. He appoints twelve apostles, nicknaming James and John the sons of thunder. His family think he is out of his mind, and scribes claim that his power comes from Satan.
    sections:
      - { verse: 1, title: The man with the withered hand }
      - { verse: 7, title: Crowds by the lake }
      - { verse: 13, title: Choosing the twelve }
      - { verse: 20, title: A house divided, aliases: [the unforgivable sin] }
      - { verse: 31, title: Jesus' mother and brothers }
  - chapter: 4
    summary: >-
      Teaching from a boat, Jesus tells of seed falling on four kinds of soil, a lamp, a crop that grows by itself and a mustard seed. That evening he sleeps through a storm until the disciples wake him. He orders the wind and waves to be still.
    sections:
      - { verse: 1, title: The parable of the sower }
      - { verse: 10, title: The meaning of the sower }
      - { verse: 21, title: A lamp under a bushel }
      - { verse: 26, title: The seed growing secretly }
      - { verse: 30, title: The mustard seed }
      - { verse: 35, title: Calming the storm, aliases: [peace be still] }
  - chapter: 5
    summary: >-
      Jesus frees a man living among tombs from demons called Legion, which enter about two thousand pigs. A woman who has bled for twelve years is healed by touching his clothes. He then takes the dead twelve-year-old daughter of Jairus by the hand and raises her.
    sections:
      - { verse: 1, title: Legion and the pigs, aliases: [the Gadarene demoniac, the Gerasene demoniac] }
      - { verse: 21, title: Jairus begs for help }
      - { verse: 25, title: The woman with the issue of blood, aliases: [the bleeding woman, the hem of his garment] }
      - { verse: 35, title: Jairus's daughter, aliases: [Talitha cumi] }
  - chapter: 6
    summary: >-
      Nazareth rejects Jesus the carpenter, and he sends out the twelve in pairs. Herod has John the Baptist beheaded to keep a promise to the daughter of Herodias. Jesus feeds five thousand with five loaves and two fish, and walks across the lake to his disciples.
    sections:
      - { verse: 1, title: A prophet without honour }
      - { verse: 7, title: The mission of the twelve }
      - { verse: 14, title: The beheading of John the Baptist }
      - { verse: 30, title: Feeding the five thousand }
      - { verse: 45, title: Walking on the water }
      - { verse: 53, title: The sick of Gennesaret }
  - chapter: 7
    summary: >-
      Jesus says that human traditions can be used to dodge God's commands, and that evil comes from the heart rather than from food. A Syrophoenician woman wins healing for her daughter with a reply about dogs and crumbs. In the Decapolis he heals a deaf man who can hardly speak.
    sections:
      - { verse: 1, title: Tradition and God's command, aliases: [Corban] }
      - { verse: 14, title: What makes a person unclean }
      - { verse: 24, title: The Syrophoenician woman }
      - { verse: 31, title: A deaf man hears, aliases: [Ephphatha] }
  - chapter: 8
    summary: >-
      Jesus feeds four thousand, yet his disciples still worry about bread. At Bethsaida he heals a blind man in two stages. Peter calls him the Christ, and Jesus begins to teach that he must die and that his followers must take up their cross.
    sections:
      - { verse: 1, title: Feeding the four thousand }
      - { verse: 11, title: No sign from heaven }
      - { verse: 14, title: The leaven of the Pharisees }
      - { verse: 22, title: The blind man of Bethsaida }
      - { verse: 27, title: Peter's confession }
      - { verse: 31, title: Jesus first foretells his death }
      - { verse: 34, title: Take up your cross }
  - chapter: 9
    summary: >-
      Jesus shines with glory on a mountain beside Moses and Elijah. He heals a boy whose father believes and asks for help with his unbelief. When the disciples argue about rank he takes a child in his arms, and he warns them against making little ones stumble.
    sections:
      - { verse: 1, title: The transfiguration }
      - { verse: 14, title: The boy with an unclean spirit, aliases: [help my unbelief] }
      - { verse: 30, title: Jesus foretells his death again }
      - { verse: 33, title: "Who is the greatest?" }
      - { verse: 38, title: An outsider using Jesus' name }
      - { verse: 42, title: The millstone and the salt }
  - chapter: 10
    summary: >-
      Jesus teaches on divorce, welcomes children and lovingly asks a rich man to give everything away. James and John want places of honour and are told that greatness means serving. At Jericho the blind beggar Bartimaeus receives his sight and follows him.
    sections:
      - { verse: 1, title: Marriage and divorce }
      - { verse: 13, title: Jesus blesses the children, aliases: [let the little children come] }
      - { verse: 17, title: The rich young ruler }
      - { verse: 32, title: Jesus foretells his death once more }
      - { verse: 35, title: Seats for James and John, aliases: [a ransom for many] }
      - { verse: 46, title: Blind Bartimaeus }
  - chapter: 11
    summary: >-
      Jesus enters Jerusalem on a colt as people spread cloaks and branches. He curses a fig tree and drives the traders out of the temple, calling it a house of prayer for all nations. The withered tree leads to a lesson on faith and forgiveness, and the priests challenge his authority.
    sections:
      - { verse: 1, title: The triumphal entry, aliases: [Palm Sunday] }
      - { verse: 12, title: Cursing the fig tree }
      - { verse: 15, title: Cleansing the temple }
      - { verse: 20, title: Faith that moves mountains }
      - { verse: 27, title: "By what authority?" }
  - chapter: 12
    summary: >-
      In the temple Jesus tells of tenants who kill the vineyard owner's son. He answers questions about Caesar's tax, the resurrection and the greatest commandment. He says that a poor widow's two small coins are more than all the gifts of the rich.
    sections:
      - { verse: 1, title: The wicked tenants }
      - { verse: 13, title: Render unto Caesar }
      - { verse: 18, title: The Sadducees and the resurrection }
      - { verse: 28, title: The greatest commandment }
      - { verse: 35, title: David's son and David's Lord }
      - { verse: 38, title: Beware of the scribes }
      - { verse: 41, title: The widow's mite, aliases: [the widow's offering] }
  - chapter: 13
    summary: >-
      Jesus says that not one stone of the temple will be left on another. He tells Peter, James, John and Andrew to expect deceivers, wars and persecution before the Son of Man comes in the clouds. Since no one knows the time, they must stay awake.
    sections:
      - { verse: 1, title: Signs of the end, aliases: [the Olivet Discourse] }
      - { verse: 14, title: The abomination of desolation }
      - { verse: 24, title: The Son of Man comes }
      - { verse: 28, title: The budding fig tree }
      - { verse: 32, title: Stay awake }
  - chapter: 14
    summary: >-
      A woman pours costly perfume over Jesus in Simon the leper's house, and Judas goes to the priests. After the Passover meal Jesus prays in anguish in Gethsemane and is arrested, while everyone runs away. The council condemns him, and Peter denies knowing him.
    sections:
      - { verse: 1, title: The priests' plot }
      - { verse: 3, title: The anointing at Bethany, aliases: [the alabaster jar] }
      - { verse: 10, title: Judas goes to the priests }
      - { verse: 12, title: The Last Supper }
      - { verse: 27, title: Peter's promise }
      - { verse: 32, title: The garden of Gethsemane }
      - { verse: 43, title: The betrayal and arrest }
      - { verse: 53, title: The trial before the Sanhedrin }
      - { verse: 66, title: Peter's denial }
  - chapter: 15
    summary: >-
      Pilate releases Barabbas and hands Jesus over to be flogged, mocked and crucified at nine in the morning. After three hours of darkness Jesus cries out to God and dies, and a centurion calls him God's Son. Mary Magdalene watches as Joseph of Arimathea lays him in a tomb.
    sections:
      - { verse: 1, title: The trial before Pilate }
      - { verse: 16, title: The crown of thorns }
      - { verse: 21, title: The crucifixion, aliases: [Good Friday, Simon of Cyrene] }
      - { verse: 33, title: The death of Jesus }
      - { verse: 42, title: The burial of Jesus }
  - chapter: 16
    summary: >-
      Mary Magdalene, Mary the mother of James, and Salome bring spices to the tomb and are told by a young man in white that Jesus has risen. They run away afraid. Verses 9 to 20, which the two oldest Greek copies lack, tell of his appearances, his command to preach and his ascension.
    sections:
      - { verse: 1, title: The resurrection, aliases: [the empty tomb] }
      - { verse: 9, title: The risen Jesus is seen, aliases: [the longer ending of Mark] }
      - { verse: 14, title: Go into all the world }
      - { verse: 19, title: The ascension }
