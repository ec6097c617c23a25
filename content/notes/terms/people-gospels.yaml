- id: jesus
  title: Jesus
  aliases: [Jesus Christ, Jesus of Nazareth, Yeshua, the Lord Jesus]
  text: >-
    Jesus is the Son of God and promised Messiah, whom Christians worship as fully God and fully human. Born to
    Mary in Bethlehem and raised in Nazareth, he taught and healed from about the age of thirty. He was crucified
    under Pontius Pilate for our sins and rose on the third day.
  references: [John 20:31, Matthew 1:21-23, 1 Corinthians 15:3-4]

- id: mary-mother-of-jesus
  title: "Mary, mother of Jesus"
  aliases: [Mary, Virgin Mary, "Jesus' mother", Our Lady]
  text: >-
    Mary was the young Jewish woman of Nazareth who, while a virgin, conceived Jesus by the Holy Spirit. She
    married Joseph, stood at the cross and prayed with the first believers. All Christians honour her faith;
    Catholics and Orthodox also ask her prayers, which most Protestants do not.
  references: [Luke 1:30-31, Luke 1:38, John 19:25-27]

- id: joseph-husband-of-mary
  title: "Joseph, husband of Mary"
  aliases: [Joseph the carpenter, "Mary's husband", "Jesus' earthly father", Saint Joseph, Joseph of Nazareth]
  text: >-
    Joseph was Mary's husband and Jesus' legal father, a carpenter descended from David. Guided by dreams, he took
    Mary as his wife, fled with the child to Egypt and settled in Nazareth. He last appears when Jesus is twelve,
    and probably died before Jesus' public work began.
  references: [Matthew 1:19-21, Matthew 2:13-14, Luke 2:4-5]

- id: john-the-baptist
  title: John the Baptist
  aliases: [John the Baptizer, who baptised Jesus, "Jesus' cousin", voice in the wilderness]
  text: >-
    John the Baptist was the prophet who prepared the way for Jesus and baptised him in the Jordan. Son of
    Zechariah and Elizabeth, he lived in the desert on locusts and wild honey, calling people to repent. Herod
    Antipas imprisoned him for condemning his marriage, and later beheaded him.
  references: [Mark 1:4-6, John 1:29, Mark 6:27-28]

- id: elizabeth
  title: Elizabeth
  aliases: [Elisabeth, "John the Baptist's mother", "Mary's cousin"]
  text: >-
    Elizabeth was the mother of John the Baptist, the wife of the priest Zechariah and a relative of Mary. She
    conceived in old age after years without children. When Mary visited, her baby leapt in the womb, and she
    greeted Mary as the mother of her Lord.
  references: [Luke 1:41-43, Luke 1:5-7, Luke 1:57-58]

- id: zechariah-father-of-john
  title: "Zechariah, father of John"
  aliases: [Zacharias, "John the Baptist's father", "Elizabeth's husband"]
  text: >-
    Zechariah was the elderly priest told by Gabriel in the temple that his wife Elizabeth would bear John the
    Baptist. He doubted, and was unable to speak until he wrote down the baby's name. His song of praise is known
    as the Benedictus.
  references: [Luke 1:13, Luke 1:18-20, Luke 1:63-64]

- id: simeon-in-the-temple
  title: Simeon in the temple
  aliases: [Simeon, Nunc Dimittis, song of Simeon]
  text: >-
    Simeon was a devout man in Jerusalem who had been promised that he would see the Messiah before he died. He
    took the infant Jesus in his arms and said he could now go in peace. He also warned Mary that a sword would
    pierce her soul.
  references: [Luke 2:25-26, Luke 2:28-30, Luke 2:34-35]

- id: anna
  title: Anna
  aliases: [Anna the prophetess]
  text: >-
    Anna was an aged prophet and widow of the tribe of Asher who worshipped in the temple night and day. She was
    at least eighty-four when she saw the infant Jesus. She thanked God and spoke about the child to everyone who
    was waiting for Jerusalem's rescue.
  references: [Luke 2:36, Luke 2:37, Luke 2:38]

- id: wise-men
  title: The wise men
  aliases: [Magi, three kings, three wise men, star of Bethlehem]
  text: >-
    The wise men, or Magi, were scholars from the east who followed a star to worship the child Jesus. They gave
    gold, frankincense and myrrh, and went home avoiding Herod. Matthew neither numbers them nor calls them kings;
    the names Caspar, Melchior and Balthasar are later tradition.
  references: [Matthew 2:1-2, Matthew 2:10-11, Matthew 2:12]

- id: herod-the-great
  title: Herod the Great
  aliases: [Herod, King Herod, massacre of the innocents]
  text: >-
    Herod the Great was the Roman-backed king of Judea when Jesus was born. He rebuilt the temple magnificently
    and killed anyone he thought a rival, including his own sons. Alarmed by the wise men, he ordered the death of
    Bethlehem's baby boys. His death is usually dated to 4 BC.
  references: [Matthew 2:1-3, Matthew 2:16, Matthew 2:19-20]

- id: herod-antipas
  title: Herod Antipas
  aliases: [Herod the tetrarch, who killed John the Baptist]
  text: >-
    Herod Antipas was a son of Herod the Great who ruled Galilee during Jesus' ministry. He had John the Baptist
    beheaded to keep a rash promise at his birthday feast. Jesus called him a fox, and stayed silent when Pilate
    sent him to Herod for questioning.
  references: [Mark 6:17-18, Mark 6:26-27, Luke 23:8-9]

- id: herodias
  title: Herodias
  aliases: ["Herodias' daughter", Salome who danced]
  text: >-
    Herodias was the wife of Herod Antipas, having left his brother to marry him. She hated John the Baptist for
    condemning the match. When her daughter's dance won a promise of any gift, she had her ask for John's head.
    The historian Josephus names her daughter Salome.
  references: [Mark 6:22-24, Mark 6:17-19, Matthew 14:8]

- id: peter
  title: Peter
  aliases: [Simon Peter, Cephas, Simon, Saint Peter, who denied Jesus]
  text: >-
    Peter was a Galilean fisherman who became the leading apostle. Jesus gave Simon this name, meaning rock. He
    confessed Jesus as Messiah, denied him three times, and was forgiven and restored. He preached at Pentecost
    and welcomed the first Gentiles. Early tradition says he was crucified in Rome.
  references: [Matthew 16:16-18, Luke 22:60-62, John 21:17]

- id: andrew
  title: Andrew
  aliases: ["Peter's brother", Saint Andrew, first disciple]
  text: >-
    Andrew was one of the twelve apostles, a fisherman and Simon Peter's brother. He had followed John the
    Baptist, and was among the first to follow Jesus. He keeps bringing people to him: Peter, the boy with five
    loaves, and some Greek visitors.
  references: [John 1:40-42, Matthew 4:18-20, John 6:8-9]

- id: james-son-of-zebedee
  title: "James, son of Zebedee"
  aliases: [James, James the apostle, James the Great, sons of thunder, Boanerges, sons of Zebedee]
  text: >-
    James was a fisherman who, with his brother John and Peter, formed Jesus' closest circle of apostles. Jesus
    nicknamed the brothers sons of thunder. He saw the transfiguration and was taken into Gethsemane. Herod
    Agrippa had him executed, making him the first apostle to be martyred.
  references: [Mark 1:19-20, Mark 3:17, Acts 12:1-2]

- id: john-the-apostle
  title: John the apostle
  aliases: [John, beloved disciple, disciple whom Jesus loved, Saint John, John the evangelist]
  text: >-
    John was a fisherman, Zebedee's son, and one of Jesus' three closest apostles. Tradition identifies him as the
    beloved disciple who took Mary into his home, and credits him with a Gospel, three letters and Revelation,
    though scholars debate this. He is said to have died old in Ephesus.
  references: [Mark 1:19-20, John 19:26-27, Acts 4:13]

- id: philip-the-apostle
  title: Philip the apostle
  aliases: [Philip]
  text: >-
    Philip was one of the twelve apostles, from Bethsaida, who invited Nathanael to come and see Jesus. He worked
    out the cost of feeding the five thousand, and at the Last Supper asked to be shown the Father. Philip the
    evangelist in Acts is a different man.
  references: [John 1:43-45, John 14:8-9, John 6:5-7]

- id: nathanael
  title: Nathanael
  aliases: [Bartholomew, Nathaniel]
  text: >-
    Nathanael was a disciple from Cana who doubted that anything good could come from Nazareth, until Jesus said
    he had seen him under the fig tree. He is often identified with the apostle Bartholomew, whom the other three
    Gospels list next to Philip.
  references: [John 1:47-49, John 1:45-46, Matthew 10:3]

- id: matthew
  title: Matthew
  aliases: [Levi the tax collector, Matthew the tax collector, Saint Matthew]
  text: >-
    Matthew, also called Levi, was a tax collector at Capernaum who left his booth to become one of the twelve
    apostles. He gave a feast at which Jesus ate with other despised people. Early Christian tradition attaches
    his name to the first Gospel.
  references: [Matthew 9:9, Luke 5:27-29, Matthew 10:3]

- id: thomas
  title: Thomas
  aliases: [doubting Thomas, Didymus, disciple who doubted]
  text: >-
    Thomas was the apostle who would not believe in the resurrection without seeing Jesus' wounds. A week later
    Jesus came to him, and he called him Lord and God. He had earlier been ready to die with Jesus. His name means
    twin, and tradition takes him to India.
  references: [John 20:27-29, John 20:24-25, John 11:16]

- id: james-son-of-alphaeus
  title: "James, son of Alphaeus"
  aliases: [James the less, James the younger]
  text: >-
    James son of Alphaeus was one of the twelve apostles, named in every list, though nothing he said is recorded.
    He is often identified with James the less, whose mother Mary watched the crucifixion. Western tradition has
    also linked him with James the Lord's brother.
  references: [Matthew 10:3, Acts 1:13, Mark 15:40]

- id: thaddaeus
  title: Thaddaeus
  aliases: [Lebbaeus, Thaddeus, Judas son of James, Jude the apostle]
  text: >-
    Thaddaeus was one of the twelve apostles, usually identified with the other Judas in Luke's list. His one
    recorded question came at the Last Supper: why would Jesus show himself to the disciples and not to the world?
    Later tradition knows him as Saint Jude.
  references: [Matthew 10:3, John 14:22-23, Luke 6:16]

- id: simon-the-zealot
  title: Simon the Zealot
  aliases: [Simon Zelotes, Simon the Canaanite]
  text: >-
    Simon the Zealot was one of the twelve apostles, known only from the lists of their names. His nickname may
    mean that he was passionate for God's law, or that he had favoured resisting Rome. If the latter, he served
    beside Matthew, who had collected taxes.
  references: [Luke 6:15, Matthew 10:4, Acts 1:13]

- id: judas-iscariot
  title: Judas Iscariot
  aliases: [Judas, who betrayed Jesus, thirty pieces of silver, "Judas' kiss"]
  text: >-
    Judas Iscariot was the apostle who betrayed Jesus for thirty pieces of silver, identifying him with a kiss. He
    kept the group's money and stole from it. When Jesus was condemned, he was overcome with remorse, returned the
    silver and took his own life. Matthias replaced him.
  references: [Matthew 26:14-16, Matthew 26:48-50, Matthew 27:3-5]

- id: mary-magdalene
  title: Mary Magdalene
  aliases: [Magdalene, Mary of Magdala, first to see the risen Jesus]
  text: >-
    Mary Magdalene was a follower of Jesus and the first to see him risen. He had freed her from seven demons, and
    she helped fund his work and stayed at the cross. The Bible never says that she was a prostitute, or that she
    was his wife.
  references: [John 20:16-18, Luke 8:2-3, Mark 15:40]

- id: mary-of-bethany
  title: Mary of Bethany
  aliases: ["Martha's sister", "who anointed Jesus' feet"]
  text: >-
    Mary of Bethany was the sister of Martha and Lazarus, who sat at Jesus' feet to learn as a disciple. Her
    weeping at her brother's death moved him deeply. Shortly before the crucifixion she poured costly perfume on
    his feet, and he defended her against Judas.
  references: [Luke 10:39, John 12:3, John 11:32-33]

- id: martha
  title: Martha
  aliases: [Martha of Bethany, Mary and Martha, "Lazarus' sister"]
  text: >-
    Martha was a friend of Jesus who lived in Bethany with her sister Mary and brother Lazarus. She is remembered
    for complaining that Mary left her to do the serving. She also made one of the Gospels' clearest confessions
    of faith, while her brother still lay in the tomb.
  references: [Luke 10:40-42, John 11:25-27, John 11:5]

- id: lazarus-of-bethany
  title: Lazarus of Bethany
  aliases: [Lazarus, raising of Lazarus, man Jesus raised from the dead]
  text: >-
    Lazarus was the brother of Mary and Martha, whom Jesus raised after four days in the tomb. So many believed
    because of him that the chief priests planned to kill him too. The beggar Lazarus in Jesus' parable of the
    rich man is a different figure.
  references: [John 11:43-44, John 11:1-3, John 12:9-11]

- id: nicodemus
  title: Nicodemus
  aliases: [Pharisee who came by night]
  text: >-
    Nicodemus was a Pharisee and member of the Jewish council who came to Jesus by night and was told he must be
    born again. He later argued that Jesus deserved a fair hearing, and after the crucifixion brought a great
    weight of spices to help bury him.
  references: [John 3:1-3, John 7:50-51, John 19:39-40]

- id: zacchaeus
  title: Zacchaeus
  aliases: [Zaccheus, short tax collector, man who climbed a tree]
  text: >-
    Zacchaeus was a rich chief tax collector in Jericho, so short that he climbed a sycamore to see Jesus. Jesus
    invited himself to his house, to the crowd's disgust. Zacchaeus pledged half his goods to the poor and
    fourfold repayment to anyone he had cheated.
  references: [Luke 19:2-4, Luke 19:5-6, Luke 19:8-10]

- id: samaritan-woman
  title: The Samaritan woman
  aliases: [woman at the well, woman of Samaria]
  text: >-
    The Samaritan woman met Jesus at Jacob's well, where he crossed social barriers to ask her for a drink and
    offered her living water. He knew of her five marriages, whose circumstances John never explains. He told her
    he was the Messiah, and she brought her town to him.
  references: [John 4:13-14, John 4:9, John 4:28-29]

- id: woman-caught-in-adultery
  title: The woman caught in adultery
  aliases: [adulterous woman, cast the first stone, let him who is without sin]
  text: >-
    The woman caught in adultery was brought to Jesus, without the man, as a trap. He invited whoever was sinless
    to throw the first stone, and her accusers left. He refused to condemn her and told her to leave her sin. The
    earliest manuscripts of John lack this story.
  references: [John 8:7, John 8:10-11, John 8:3-5]

- id: woman-who-touched-jesus-cloak
  title: "The woman who touched Jesus' cloak"
  aliases: [woman with the issue of blood, bleeding woman, hem of his garment]
  text: >-
    This unnamed woman had suffered bleeding for twelve years and was healed when she touched Jesus' cloak in a
    crowd. Her illness had taken all her money and made her ritually unclean. Jesus stopped to hear her story,
    called her daughter and sent her away in peace.
  references: [Mark 5:27-29, Mark 5:33-34, Mark 5:25-26]

- id: jairus
  title: Jairus
  aliases: ["Jairus' daughter", talitha cumi]
  text: >-
    Jairus was a synagogue leader who begged Jesus to heal his dying twelve-year-old daughter. News of her death
    came while they were on the way. Jesus told him to keep trusting, took the girl by the hand and raised her,
    then asked that she be given food.
  references: [Mark 5:22-23, Mark 5:41-42, Mark 5:35-36]

- id: bartimaeus
  title: Bartimaeus
  aliases: [blind Bartimaeus, blind beggar]
  text: >-
    Bartimaeus was a blind beggar outside Jericho who shouted to Jesus for mercy, and shouted louder when told to
    be quiet. Jesus stopped and asked what he wanted. He received his sight and followed Jesus along the road that
    led to Jerusalem.
  references: [Mark 10:46-48, Mark 10:51-52, Mark 10:49-50]

- id: rich-young-ruler
  title: The rich young ruler
  aliases: [rich young man, camel through the eye of a needle]
  text: >-
    The rich young ruler asked Jesus how to gain eternal life and went away sad when told to sell everything and
    follow him. Mark says that Jesus loved him. Jesus then said it is easier for a camel to pass through a
    needle's eye, yet all things are possible with God.
  references: [Mark 10:21-22, Mark 10:17, Mark 10:25-27]

- id: man-called-legion
  title: The man called Legion
  aliases: [Legion, Gadarene demoniac, Gerasene demoniac, demons into pigs]
  text: >-
    Legion was the name given by the many demons in a man who lived among tombs east of the Sea of Galilee. Jesus
    sent them into a herd of pigs. The man was found clothed and in his right mind, and was sent home to tell of
    God's mercy.
  references: [Mark 5:8-9, Mark 5:15, Mark 5:19-20]

- id: syrophoenician-woman
  title: The Syrophoenician woman
  aliases: [Canaanite woman, Syrophenician, crumbs under the table]
  text: >-
    The Syrophoenician woman was a Gentile mother near Tyre who begged Jesus to free her daughter from a demon. He
    answered that the children, meaning Israel, must be fed first. She replied that even dogs get the crumbs, and
    he praised her great faith and healed the girl.
  references: [Mark 7:26-28, Matthew 15:28, Mark 7:29-30]

- id: centurion-at-capernaum
  title: The centurion at Capernaum
  aliases: [centurion, "centurion's servant", faith of the centurion]
  text: >-
    The centurion at Capernaum was a Gentile officer, in charge of up to a hundred soldiers, who asked Jesus to
    heal his servant. Feeling unworthy of a visit, he said a word of command would be enough. Jesus marvelled at
    his faith, and the servant recovered that hour.
  references: [Matthew 8:8-10, Luke 7:2-4, Matthew 8:13]

- id: pontius-pilate
  title: Pontius Pilate
  aliases: [Pilate, who sentenced Jesus, Roman governor, "Pilate's wife"]
  text: >-
    Pontius Pilate was the Roman governor of Judea, from about AD 26 to 36, who sentenced Jesus to crucifixion. He
    found no crime in him, and his wife warned him after a dream. He gave in to pressure all the same, washing his
    hands before the crowd.
  references: [John 18:37-38, Matthew 27:24, Mark 15:15]

- id: caiaphas
  title: Caiaphas
  aliases: [Annas, "high priest at Jesus' trial"]
  text: >-
    Caiaphas was the high priest who presided when Jesus was questioned and accused of blasphemy. He was
    son-in-law to the former high priest Annas. Fearing Rome, he argued that one man should die for the nation,
    words that John hears as an unwitting prophecy.
  references: [John 11:49-51, Matthew 26:63-65, John 18:13-14]

- id: barabbas
  title: Barabbas
  aliases: [prisoner released instead of Jesus]
  text: >-
    Barabbas was the prisoner whom Pilate released at Passover in place of Jesus. He had been jailed for murder
    during an uprising. Nothing is known of his later life. Christians have long seen themselves in him, a guilty
    man going free while an innocent one dies.
  references: [Mark 15:7, Mark 15:15, Matthew 27:20-21]

- id: simon-of-cyrene
  title: Simon of Cyrene
  aliases: ["who carried Jesus' cross", who helped Jesus carry the cross]
  text: >-
    Simon of Cyrene was a passer-by from North Africa whom the soldiers forced to carry Jesus' cross. He was on
    his way in from the country. Mark names his sons, Alexander and Rufus, which suggests that the family was
    known to the early church.
  references: [Mark 15:21, Luke 23:26, Matthew 27:32]

- id: thief-on-the-cross
  title: The thief on the cross
  aliases: [penitent thief, good thief, two thieves, today you will be with me in paradise]
  text: >-
    The thief on the cross was one of two criminals crucified beside Jesus. He admitted his guilt, defended Jesus
    against the other's insults and asked to be remembered. With no time left to mend his life, he was promised
    paradise with Jesus that very day.
  references: [Luke 23:42-43, Luke 23:39-41, Luke 23:33]

- id: joseph-of-arimathea
  title: Joseph of Arimathea
  aliases: [Arimathaea, Joseph of Arimathaea, who buried Jesus]
  text: >-
    Joseph of Arimathea was a rich member of the Jewish council who buried Jesus in his own new tomb. He had been
    a secret disciple and had not consented to the verdict. After the crucifixion he found the courage to ask
    Pilate for the body.
  references: [Matthew 27:57-59, John 19:38, Luke 23:50-52]

- id: cleopas
  title: Cleopas
  aliases: [disciples on the Emmaus road]
  text: >-
    Cleopas was one of two disheartened disciples who walked to Emmaus on the first Easter day. The risen Jesus
    joined them unrecognised and explained the Scriptures. They knew him when he broke the bread, and hurried back
    to Jerusalem. His companion is not named.
  references: [Luke 24:18, Luke 24:30-32, Luke 24:21]

- id: joanna
  title: Joanna
  aliases: [wife of Chuza, Susanna, women who supported Jesus]
  text: >-
    Joanna was a follower of Jesus whose husband Chuza managed Herod's household. With Mary Magdalene, Susanna and
    others whom Jesus had healed, she travelled with him and paid for his work. She was among the women who found
    the tomb empty and told the apostles.
  references: [Luke 8:2-3, Luke 24:10, Luke 23:55-56]

- id: salome-follower-of-jesus
  title: "Salome, follower of Jesus"
  aliases: [Salome, mother of James and John]
  text: >-
    Salome was a Galilean follower of Jesus who watched the crucifixion and brought spices to his tomb. Comparing
    Mark with Matthew suggests that she was Zebedee's wife, who once asked Jesus to give her sons James and John
    the best seats in his kingdom.
  references: [Mark 16:1, Mark 15:40-41, Matthew 20:20-21]

- id: malchus
  title: Malchus
  aliases: [servant whose ear was cut off, "high priest's servant"]
  text: >-
    Malchus was the high priest's servant whose right ear Peter cut off during Jesus' arrest. Jesus told Peter to
    put the sword away and, Luke says, healed the wound with a touch. All four Gospels tell of the blow, but only
    John gives the names.
  references: [John 18:10-11, Luke 22:50-51, Matthew 26:52]

- id: caesar
  title: Caesar
  aliases: [Caesar Augustus, Augustus, Tiberius, Roman emperor, Nero]
  text: >-
    Caesar was the title of the Roman emperors. Augustus ruled when Jesus was born, and Tiberius during his
    ministry and death. Claudius expelled the Jews from Rome, and the Caesar to whom Paul appealed was Nero, who
    later persecuted the Christians there.
  references: [Luke 2:1, Mark 12:16-17, Acts 25:11]
