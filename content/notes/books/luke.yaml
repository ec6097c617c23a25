book: Luke
introduction: >-
  Luke is a carefully researched account of the life of Jesus, written for a man named Theophilus and continued in Acts. Its author says that he drew on eyewitnesses and earlier writings. Tradition identifies him as Luke, the doctor who travelled with Paul, though some scholars doubt this, and dates range from the early 60s to about AD 90. The story moves from Bethlehem through Galilee, then follows one long journey to Jerusalem, the cross and the empty tomb. Luke has an eye for people on the edges: shepherds, widows, Samaritans, tax collectors and a dying criminal. Only here do we find the good Samaritan, the prodigal son and Zacchaeus. Prayer, the Holy Spirit, the use of money and shared meals come up throughout.
references: [Luke 19:10, Luke 4:18-19, Luke 1:3-4]
chapters:
  - chapter: 1
    summary: >-
      The angel Gabriel tells the old priest Zechariah that his wife Elizabeth will have a son, then tells Mary in Nazareth that she will bear the Son of God. Mary visits Elizabeth and sings of God lifting up the lowly. John the Baptist is born, and Zechariah, left speechless for doubting, speaks again.
    sections:
      - { verse: 1, title: Luke writes to Theophilus }
      - { verse: 5, title: Gabriel and Zechariah }
      - { verse: 26, title: The annunciation, aliases: [Gabriel visits Mary] }
      - { verse: 39, title: The visitation, aliases: [Mary visits Elizabeth] }
      - { verse: 46, title: The Magnificat, aliases: [Mary's song] }
      - { verse: 57, title: The birth of John the Baptist }
      - { verse: 67, title: The Benedictus, aliases: [Zechariah's song] }
  - chapter: 2
    summary: >-
      A census ordered by Caesar Augustus brings Joseph and Mary to Bethlehem, where Jesus is born and laid in a manger, and angels tell the shepherds. Simeon and Anna recognise the baby in the temple. At twelve he stays behind in Jerusalem and is found among the teachers.
    sections:
      - { verse: 1, title: The birth of Jesus, aliases: [the nativity, the Christmas story, no room at the inn] }
      - { verse: 8, title: The shepherds and the angels }
      - { verse: 21, title: The presentation in the temple, aliases: [Candlemas] }
      - { verse: 25, title: Simeon's song, aliases: [Nunc Dimittis] }
      - { verse: 36, title: Anna the prophetess }
      - { verse: 41, title: The boy Jesus in the temple }
  - chapter: 3
    summary: >-
      John the Baptist tells crowds, tax collectors and soldiers to show their change of heart by sharing and dealing honestly, and Herod imprisons him. Jesus is baptised and begins his work at about thirty years old. His family line is traced back to Adam.
    sections:
      - { verse: 1, title: John the Baptist }
      - { verse: 21, title: The baptism of Jesus }
      - { verse: 23, title: The genealogy of Jesus }
  - chapter: 4
    summary: >-
      Jesus resists the devil's three temptations in the desert. In the synagogue at Nazareth he reads Isaiah's good news for the poor and says it has come true, and the townspeople try to throw him off a cliff. In Capernaum he drives out demons and heals Simon's mother-in-law.
    sections:
      - { verse: 1, title: The temptation of Jesus }
      - { verse: 14, title: Jesus reads Isaiah at Nazareth, aliases: [rejection at Nazareth] }
      - { verse: 31, title: An unclean spirit in Capernaum }
      - { verse: 38, title: Simon's mother-in-law }
      - { verse: 42, title: On to other towns }
  - chapter: 5
    summary: >-
      After a night of catching nothing, Simon Peter lets down his nets at Jesus' word, fills two boats and leaves everything to follow him. Jesus heals a man with leprosy and a paralysed man let down through the roof. Levi the tax collector follows him and throws a feast.
    sections:
      - { verse: 1, title: The miraculous catch of fish, aliases: [the call of Peter] }
      - { verse: 12, title: A man with leprosy is healed }
      - { verse: 17, title: The man lowered through the roof, aliases: [the paralytic] }
      - { verse: 27, title: The call of Levi }
      - { verse: 33, title: Fasting and new wineskins }
  - chapter: 6
    summary: >-
      After two Sabbath disputes, Jesus prays all night and chooses twelve apostles. On level ground he blesses the poor and warns the rich. He teaches love for enemies, mercy in place of judging, and building a life on doing what he says.
    sections:
      - { verse: 1, title: Lord of the Sabbath }
      - { verse: 6, title: The man with the withered hand }
      - { verse: 12, title: Choosing the twelve }
      - { verse: 17, title: The Sermon on the Plain, aliases: [blessings and woes] }
      - { verse: 27, title: Love your enemies }
      - { verse: 37, title: Judge not }
      - { verse: 43, title: Known by their fruit }
      - { verse: 46, title: The wise and foolish builders }
  - chapter: 7
    summary: >-
      Jesus heals a centurion's servant from a distance and raises a widow's only son at Nain. He reassures messengers from John the Baptist. At the house of Simon the Pharisee a woman washes his feet with her tears, and he declares her many sins forgiven.
    sections:
      - { verse: 1, title: The centurion's servant }
      - { verse: 11, title: The widow of Nain }
      - { verse: 18, title: John's question from prison }
      - { verse: 36, title: The woman who washed Jesus' feet, aliases: [the sinful woman, the two debtors] }
  - chapter: 8
    summary: >-
      Mary Magdalene, Joanna and Susanna travel with Jesus and support him from their own means. He tells the parable of the sower, calms a storm and frees the man called Legion. A bleeding woman is healed and the daughter of Jairus is brought back to life.
    sections:
      - { verse: 1, title: The women who followed Jesus }
      - { verse: 4, title: The parable of the sower }
      - { verse: 16, title: A lamp on a stand }
      - { verse: 19, title: Jesus' mother and brothers }
      - { verse: 22, title: Calming the storm }
      - { verse: 26, title: Legion and the pigs }
      - { verse: 40, title: Jairus's daughter and the bleeding woman }
  - chapter: 9
    summary: >-
      Jesus sends out the twelve and feeds five thousand near Bethsaida. Peter names him the Messiah, and three disciples see his glory on a mountain. He sets out for Jerusalem, refusing to call down fire on a Samaritan village and warning would-be followers of the cost.
    sections:
      - { verse: 1, title: The mission of the twelve }
      - { verse: 7, title: Herod is puzzled }
      - { verse: 10, title: Feeding the five thousand }
      - { verse: 18, title: Peter's confession }
      - { verse: 23, title: Take up your cross daily }
      - { verse: 28, title: The transfiguration }
      - { verse: 37, title: The boy with seizures }
      - { verse: 44, title: Jesus foretells his death again }
      - { verse: 46, title: "Who is the greatest?" }
      - { verse: 51, title: A Samaritan village says no }
      - { verse: 57, title: A hand on the plough }
  - chapter: 10
    summary: >-
      Jesus sends seventy disciples ahead in pairs, and they return overjoyed. Asked who counts as a neighbour, he tells of a Samaritan who helps a robbed man on the Jericho road after a priest and a Levite pass by. Martha frets over the serving while her sister Mary sits and listens.
    sections:
      - { verse: 1, title: The mission of the seventy, aliases: [the seventy-two] }
      - { verse: 17, title: The seventy return }
      - { verse: 25, title: The good Samaritan, aliases: [who is my neighbour] }
      - { verse: 38, title: Mary and Martha }
  - chapter: 11
    summary: >-
      Jesus gives his disciples a prayer and urges them to keep asking, like a man knocking on a friend's door at midnight. He answers the charge that he works by Beelzebub and points to the sign of Jonah. At dinner he confronts Pharisees and experts in the law.
    sections:
      - { verse: 1, title: The Lord's Prayer }
      - { verse: 5, title: The friend at midnight }
      - { verse: 9, title: "Ask, seek, knock" }
      - { verse: 14, title: A house divided }
      - { verse: 24, title: The empty house }
      - { verse: 27, title: Who is truly blessed }
      - { verse: 29, title: The sign of Jonah }
      - { verse: 33, title: The lamp of the body }
      - { verse: 37, title: Woes to Pharisees and lawyers }
  - chapter: 12
    summary: >-
      Jesus tells his friends not to fear those who can only kill the body. A rich farmer in a parable plans bigger barns and dies that night, while ravens and lilies show God's care. Servants should be ready whenever their master comes home.
    sections:
      - { verse: 1, title: Worth more than sparrows }
      - { verse: 13, title: The rich fool, aliases: [bigger barns] }
      - { verse: 22, title: Consider the ravens, aliases: [do not worry] }
      - { verse: 35, title: Servants ready and waiting }
      - { verse: 49, title: Fire and division }
      - { verse: 54, title: Reading the times }
  - chapter: 13
    summary: >-
      Jesus denies that people killed by Pilate or by the falling tower of Siloam were worse sinners than others, and calls everyone to repent. On the Sabbath he heals a woman bent over for eighteen years. He speaks of a narrow door, calls Herod a fox and grieves for Jerusalem.
    sections:
      - { verse: 1, title: The tower of Siloam }
      - { verse: 6, title: The barren fig tree }
      - { verse: 10, title: The woman bent double }
      - { verse: 18, title: The mustard seed and the leaven }
      - { verse: 22, title: The narrow door }
      - { verse: 31, title: The lament over Jerusalem }
  - chapter: 14
    summary: >-
      At a Pharisee's Sabbath meal Jesus heals a man with swollen limbs, and advises taking the lowest seat and inviting the poor. He tells of a banquet filled from the streets when the guests make excuses. Anyone following him should count the cost, like a builder planning a tower.
    sections:
      - { verse: 1, title: The man with dropsy }
      - { verse: 7, title: Take the lowest seat }
      - { verse: 15, title: The great banquet, aliases: [the great supper] }
      - { verse: 25, title: Counting the cost }
  - chapter: 15
    summary: >-
      Criticised for eating with sinners, Jesus tells of the joy of finding a lost sheep and a lost coin. Then a younger son wastes his inheritance, ends up feeding pigs and comes home to a father who runs to meet him. The older brother resents the feast, and the father goes out to him too.
    sections:
      - { verse: 1, title: The lost sheep, aliases: [the ninety-nine] }
      - { verse: 8, title: The lost coin }
      - { verse: 11, title: The prodigal son, aliases: [the lost son, the two brothers] }
  - chapter: 16
    summary: >-
      A manager about to be sacked makes friends by cutting his master's bills, and Jesus says that no one can serve God and money. A rich man ignores Lazarus, the beggar at his gate. After death Lazarus is comforted beside Abraham while the rich man is in torment.
    sections:
      - { verse: 1, title: The unjust steward, aliases: [the shrewd manager, the dishonest manager] }
      - { verse: 14, title: "Money, the law and divorce" }
      - { verse: 19, title: The rich man and Lazarus }
  - chapter: 17
    summary: >-
      Jesus teaches about repeated forgiveness, small faith and plain duty. He heals ten men with leprosy, and only one, a Samaritan, comes back to thank him. The Son of Man's day will arrive as suddenly as judgement did in the times of Noah and Lot.
    sections:
      - { verse: 1, title: Forgiveness and faith }
      - { verse: 7, title: The servant's duty }
      - { verse: 11, title: The ten lepers }
      - { verse: 20, title: When the kingdom comes }
  - chapter: 18
    summary: >-
      A widow wears down an unjust judge, and a tax collector who begs for mercy goes home right with God ahead of a proud Pharisee. Jesus welcomes babies and challenges a rich ruler to sell all he has. Near Jericho he gives a blind beggar his sight.
    sections:
      - { verse: 1, title: The persistent widow, aliases: [the unjust judge] }
      - { verse: 9, title: The Pharisee and the tax collector, aliases: [the Pharisee and the publican] }
      - { verse: 15, title: Jesus blesses the children }
      - { verse: 18, title: The rich young ruler }
      - { verse: 31, title: Jesus foretells his death once more }
      - { verse: 35, title: The blind beggar at Jericho }
  - chapter: 19
    summary: >-
      Zacchaeus, a short and wealthy tax collector in Jericho, climbs a sycamore tree to see Jesus and ends up promising half his goods to the poor. Jesus tells of servants trusted with a king's money. He rides into Jerusalem, weeps over the city and clears the temple.
    sections:
      - { verse: 1, title: Zacchaeus }
      - { verse: 11, title: The parable of the pounds, aliases: [the ten minas] }
      - { verse: 28, title: The triumphal entry, aliases: [Palm Sunday] }
      - { verse: 41, title: Jesus weeps over Jerusalem }
      - { verse: 45, title: Cleansing the temple }
  - chapter: 20
    summary: >-
      The temple leaders ask who gave Jesus his authority, and he replies with a question about John and a story about violent tenants. Spies fail to trap him over tax to Caesar. He tells the Sadducees that God is the God of the living, and warns against scribes who exploit widows.
    sections:
      - { verse: 1, title: "By what authority?" }
      - { verse: 9, title: The wicked tenants }
      - { verse: 20, title: Render unto Caesar }
      - { verse: 27, title: The Sadducees and the resurrection }
      - { verse: 41, title: David's son and David's Lord }
      - { verse: 45, title: Beware of the scribes }
  - chapter: 21
    summary: >-
      Jesus praises a widow who gives her last two coins. He foretells persecution, armies surrounding Jerusalem and the ruin of the temple. When the Son of Man comes, his followers are to lift their heads, and until then they must watch and pray.
    sections:
      - { verse: 1, title: The widow's mite }
      - { verse: 5, title: Signs of the end }
      - { verse: 20, title: Jerusalem surrounded }
      - { verse: 25, title: The Son of Man comes }
      - { verse: 29, title: The budding fig tree }
      - { verse: 34, title: Watch and pray }
  - chapter: 22
    summary: >-
      At the Passover meal Jesus gives bread and wine as his body and blood, to be shared in memory of him. On the Mount of Olives he prays until his sweat is like drops of blood, is betrayed by Judas and heals a servant's severed ear. Peter denies him, and the council questions him at dawn.
    sections:
      - { verse: 1, title: Judas goes to the priests }
      - { verse: 7, title: The Last Supper, aliases: [do this in remembrance of me] }
      - { verse: 24, title: The one who serves }
      - { verse: 31, title: Sifted like wheat }
      - { verse: 35, title: Two swords }
      - { verse: 39, title: The agony in the garden, aliases: [Gethsemane] }
      - { verse: 47, title: The betrayal and arrest }
      - { verse: 54, title: Peter's denial }
      - { verse: 63, title: Mocked by the guards }
      - { verse: 66, title: The trial before the Sanhedrin }
  - chapter: 23
    summary: >-
      Pilate and Herod find no crime in Jesus, but Pilate gives way to the crowd and frees Barabbas. On the cross Jesus prays for his killers to be forgiven and promises paradise to a criminal beside him. He dies entrusting his spirit to the Father, and Joseph of Arimathea buries him.
    sections:
      - { verse: 1, title: The trial before Pilate }
      - { verse: 6, title: The trial before Herod }
      - { verse: 13, title: Barabbas goes free }
      - { verse: 26, title: The way of the cross }
      - { verse: 33, title: The crucifixion, aliases: [Good Friday, Calvary, Father forgive them] }
      - { verse: 39, title: The thief on the cross, aliases: [the penitent thief] }
      - { verse: 44, title: The death of Jesus }
      - { verse: 50, title: The burial of Jesus }
  - chapter: 24
    summary: >-
      Women find the tomb empty, but the apostles do not believe them. Jesus walks to Emmaus with Cleopas and a companion, who recognise him when he breaks bread. He shows the disciples his hands and feet, eats fish, explains the Scriptures and is carried up to heaven near Bethany.
    sections:
      - { verse: 1, title: The resurrection, aliases: [the empty tomb, Easter Sunday] }
      - { verse: 13, title: The road to Emmaus }
      - { verse: 36, title: Jesus stands among them }
      - { verse: 50, title: The ascension }
