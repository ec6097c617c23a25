- id: does-god-exist
  title: "Does God exist?"
  aliases: [is God real, how do I know God exists, proof of God, evidence for God, why believe in God]
  text: >-
    Christians believe that he does, and offer reasons that add up without amounting to a mathematical proof. The universe exists when it need not, and it is orderly enough to be understood. We experience right and wrong as binding, and many people report meeting God. Above all there is Jesus, with his life and the testimony to his resurrection. Thoughtful people weigh these differently. The Bible invites you to seek, and it is quite acceptable to pray, asking God to show you whether he is there.
  references: [Romans 1:20, Psalm 19:1, Acts 17:24-28, Hebrews 11:6]

- id: who-is-god
  title: "Who is God?"
  aliases: [what is God like, describe God, attributes of God, God's character, nature of God]
  text: >-
    God is the one Creator of everything, who has always existed and who is holy, just and loving. When he described himself to Moses, he began with mercy, patience and faithfulness, adding that he does not ignore guilt. He is spirit, present everywhere, and personal: he speaks, listens and keeps promises. Christians know him as Father, Son and Holy Spirit. The clearest way to find out what he is like is to look at Jesus, who said that to see him is to see the Father.
  references: [Exodus 34:6-7, 1 John 4:8, John 14:9, Acts 17:24-25]

- id: who-made-god
  title: "Who made God?"
  aliases: [who created God, where did God come from, does God have a beginning]
  text: >-
    Nobody made God; the Bible says that he is from everlasting to everlasting. Things that begin need a cause, and God never began. Every account of reality has to stop at something that simply is, and Christians believe that this is a living God on whom all else depends. He gave his name to Moses as "I AM". Time itself is part of what he made, so there was no period before him. It is hard to imagine, since everything else we know had a start.
  references: [Psalm 90:2, Exodus 3:14, Revelation 1:8, Isaiah 43:10]

- id: what-does-god-look-like
  title: "What does God look like?"
  aliases: [has anyone seen God, can we see God, why can't I see God, does God have a body]
  text: >-
    God is spirit and has no physical shape, so the Bible says that no one has seen him as he is. When it speaks of his hand or his face, it is using human pictures for his power and his attention. People such as Moses and Isaiah were given glimpses of his glory in forms that they could bear. John says that the Son has made the unseen God known. The promise at the end of the Bible is that his servants will see his face.
  references: [John 1:18, John 4:24, Exodus 33:20-23, Revelation 22:4]

- id: is-god-male
  title: "Is God male?"
  aliases: [is God a man or a woman, does God have a gender, why is God called he, can God be called mother]
  text: >-
    God is spirit and is neither male nor female; women and men are equally made in his image. The Bible speaks of him as he, and Jesus taught us to call him Father, so Christians keep that language. It also compares him to a mother comforting her child and to a woman in labour. The Son became a man, Jesus of Nazareth, in order to save both sexes. Calling God Father tells us about his care and gives men no higher standing.
  references: [John 4:24, Genesis 1:27, Isaiah 66:13, Matthew 6:9]

- id: how-can-god-be-three-and-one
  title: "How can God be three and one?"
  aliases: [do Christians worship three gods, is the Trinity in the Bible, explain the Trinity simply, is the Trinity a contradiction]
  text: >-
    Christians believe in one God who exists eternally as three persons: Father, Son and Holy Spirit. He is one in being and three in person, so the claim is no simple contradiction. The word Trinity is not in the Bible. It sums up what the Bible shows: there is only one God, each of the three is divine, and they love and speak to one another. Illustrations such as water or an egg all mislead somewhere. The teaching means that love has always been at the heart of God.
  references: [Matthew 28:19, 2 Corinthians 13:14, Deuteronomy 6:4, Matthew 3:16-17]

- id: is-jesus-god
  title: "Is Jesus God?"
  aliases: [did Jesus claim to be God, is Jesus divine, was Jesus just a good teacher, is Jesus God or the Son of God, deity of Christ]
  text: >-
    Yes, Christians believe that Jesus is fully God and fully human. John opens by saying that the Word was God and became flesh. Jesus forgave sins, said that he and the Father are one, and accepted Thomas' confession, "My Lord and my God." Calling him the Son means that he shares the Father's nature while being a distinct person. The Council of Nicaea in AD 325 defended this belief, which is already present in Paul's letters, written within a generation of the crucifixion.
  references: [John 1:1-14, John 20:28, John 10:30, Colossians 2:9]

- id: did-jesus-really-exist
  title: "Did Jesus really exist?"
  aliases: [historical evidence for Jesus, was Jesus a real person, is Jesus mentioned outside the Bible, is Jesus a myth]
  text: >-
    Yes, virtually all historians of the period, whatever their beliefs, agree that Jesus lived and was crucified under Pontius Pilate. Paul, writing about twenty years later, had met his brother James and his disciple Peter. The four Gospels followed within living memory. The Jewish historian Josephus mentions him, though one passage was embellished by copyists, and the Roman historian Tacitus records his execution. That is good evidence for a provincial teacher of the time. The real debate concerns who he was.
  references: [Luke 3:1-2, Galatians 1:18-19, 1 Corinthians 15:3-8, Luke 1:1-4]

- id: did-jesus-really-rise-from-the-dead
  title: "Did Jesus really rise from the dead?"
  aliases: [evidence for the resurrection, is the resurrection true, proof Jesus rose, why does the resurrection matter]
  text: >-
    Christians believe that he rose bodily, and Paul says that without it the faith is empty. The reasons are historical. The tomb was reported empty by women, whom an inventor was unlikely to choose as witnesses. Paul passes on a very early list of people who saw him alive. Frightened disciples began proclaiming it in Jerusalem at great cost, and an enemy, Paul himself, changed sides. Sceptics propose visions or legend. Christians find that the resurrection explains all these facts together better than the alternatives.
  references: [1 Corinthians 15:3-8, Luke 24:36-43, 1 Corinthians 15:14-20, John 20:24-29]

- id: why-did-jesus-have-to-die
  title: "Why did Jesus have to die?"
  aliases: [why did Jesus die, why the cross, why couldn't God just forgive, what did Jesus' death achieve]
  text: >-
    Jesus died to deal with sin and bring us back to God. Forgiving a real wrong always costs the one who forgives, and at the cross God bore that cost himself. The New Testament says that Jesus carried our sins, paid a ransom, defeated the powers of evil and showed the depth of God's love. Traditions emphasise different parts of this. He was no unwilling victim of an angry Father: he laid down his life freely, and God was in Christ, reconciling the world.
  references: [1 Peter 3:18, Isaiah 53:5-6, Mark 10:45, 2 Corinthians 5:19-21]

- id: when-was-jesus-born
  title: "When was Jesus born?"
  aliases: [was Jesus born on December 25, what year was Jesus born, Jesus' birthday, is Christmas pagan]
  text: >-
    The Bible gives no date, but Jesus was probably born between 6 and 4 BC, shortly before Herod the Great died. The monk who later devised our calendar was out by a few years. Luke's mention of a census under Quirinius is hard to fit with this and is much discussed. The feast on 25 December is recorded in Rome in the fourth century. Historians debate whether it came from calculations about his conception or answered a midwinter festival; either way, what it celebrates is his birth.
  references: [Luke 2:1-7, Matthew 2:1, Galatians 4:4]

- id: how-old-was-jesus-when-he-died
  title: "How old was Jesus when he died?"
  aliases: [when did Jesus die, what year was Jesus crucified, how long was Jesus' ministry, was Jesus 33]
  text: >-
    Jesus was probably in his early to middle thirties. Luke says that he was about thirty when he began his public work, and John mentions three Passovers, which suggests a ministry of two or three years. That is the source of the traditional figure of thirty-three, which the Bible never states. He was crucified while Pontius Pilate governed Judea, on the day before a Sabbath at Passover time. The years that fit best are AD 30 and AD 33.
  references: [Luke 3:23, John 2:13, John 6:4, John 19:14-16]

- id: what-did-jesus-look-like
  title: "What did Jesus look like?"
  aliases: [was Jesus white, what race was Jesus, did Jesus have long hair, Jesus' appearance]
  text: >-
    The Gospels never describe his appearance. He was a Jewish man from Galilee, so he most likely had brown skin, dark hair and dark eyes, and he could pass unnoticed in a crowd. Isaiah says of God's servant that he had no beauty to make us desire him. The dazzling figure in Revelation is a symbolic vision of his glory. Artists of many cultures have painted him as one of their own, and the pale European image is simply one of those.
  references: [Isaiah 53:2, Matthew 26:48, Revelation 1:13-16]

- id: what-language-did-jesus-speak
  title: "What language did Jesus speak?"
  aliases: [did Jesus speak Aramaic, did Jesus speak Hebrew, did Jesus speak Greek]
  text: >-
    Jesus' everyday language was almost certainly Aramaic, the common speech of Jews in Galilee. Mark preserves some of his actual words, including "Talitha cumi", spoken to a dead girl, and his cry from the cross. He very likely knew Hebrew too, since he read the Scriptures in the synagogue, and he may have used some Greek with people such as Pilate. The Gospels were written in Greek so that his teaching could travel across the Roman world.
  references: [Mark 5:41, Mark 15:34, Luke 4:16-17]

- id: did-jesus-have-brothers-and-sisters
  title: "Did Jesus have brothers and sisters?"
  aliases: [did Mary have other children, Jesus' siblings, was Mary always a virgin, was James Jesus' brother]
  text: >-
    The Gospels name four brothers, James, Joses, Simon and Judas, and mention sisters. Most Protestants take them to be younger children of Mary and Joseph. Catholic and Orthodox Christians believe that Mary remained a virgin, and understand them as cousins or as Joseph's children from an earlier marriage, since the word could cover wider kin. That view is ancient, and Luther shared it. The brothers did not believe in Jesus at first, but James later led the church in Jerusalem.
  references: [Mark 6:3, Matthew 1:24-25, John 7:5, Galatians 1:19]

- id: was-jesus-married
  title: "Was Jesus married?"
  aliases: [did Jesus have a wife, did Jesus have children, is the Da Vinci Code true]
  text: >-
    There is no evidence that Jesus married or had children. The Gospels mention his mother, brothers, sisters and women followers, but no wife. At the cross he made provision only for his mother. When Paul argued that apostles had the right to marry, he cited Peter and the Lord's brothers, and would surely have cited Jesus if he could. The idea comes from modern fiction and speculation. The New Testament does call him a bridegroom, as a picture of his love for the church.
  references: [1 Corinthians 9:5, John 19:25-27, Matthew 19:12, Ephesians 5:25-27]

- id: what-did-jesus-do-before-he-was-thirty
  title: "What did Jesus do before he was thirty?"
  aliases: [Jesus' childhood, the lost years of Jesus, did Jesus go to India, was Jesus a carpenter]
  text: >-
    He grew up in Nazareth and worked at a trade. The Gospels give just one story from those years, when at twelve he stayed behind in the temple, questioning the teachers. Luke says that he obeyed his parents and grew in wisdom. His neighbours knew him as the carpenter, a word for a builder in wood or stone, and their surprise at his teaching suggests that he had never been away. Tales of boyhood miracles or travels to India arose much later and have no historical support.
  references: [Luke 2:41-52, Mark 6:2-3, Luke 4:16]

- id: did-jesus-ever-sin
  title: "Did Jesus ever sin?"
  aliases: [was Jesus perfect, was Jesus really human, could Jesus have sinned, was Jesus' anger a sin]
  text: >-
    No, the New Testament says that Jesus was tempted in every way as we are, yet without sin. Peter, who lived alongside him, says the same. He was truly human: he grew, became hungry and tired, wept and died. His anger in the temple was a right response to wrong. Sin is damage to human nature, so being free of it made him no less one of us. Because he has felt the full pull of temptation, he can sympathise and help.
  references: [Hebrews 4:15, 1 Peter 2:22, 2 Corinthians 5:21, Hebrews 2:17-18]

- id: why-did-jesus-pray-if-he-is-god
  title: "Why did Jesus pray if he is God?"
  aliases: [who was Jesus praying to, was Jesus talking to himself, why did Jesus say the Father is greater]
  text: >-
    Jesus prayed because he is the Son speaking to the Father, and because he had become truly human. Christians do not believe that the Father and the Son are the same person. They have loved each other eternally, and his prayers let us overhear that relationship. As a man he also lived in dependence on God, needing strength as we do. The church has understood his saying that the Father is greater in the light of that humble state and of his being the Son.
  references: [John 17:1-5, Hebrews 5:7-8, Philippians 2:6-8, John 14:28]

- id: where-was-jesus-between-his-death-and-resurrection
  title: "Where was Jesus between his death and resurrection?"
  aliases: [did Jesus go to hell, he descended into hell, harrowing of hell, what happened on Holy Saturday]
  text: >-
    His body lay in the tomb, and he was truly among the dead. He promised the dying thief paradise that same day, and Peter says that he preached to the spirits in prison, a much debated passage. When the Apostles' Creed says that he descended into hell, the word means the realm of the dead. Catholic and Orthodox Christians teach that he freed the righteous who were waiting there. Lutherans see a proclamation of victory, and many Reformed Christians a description of all he suffered.
  references: [Luke 23:43, 1 Peter 3:18-20, Acts 2:31, Ephesians 4:9-10]

- id: how-was-jesus-three-days-in-the-tomb
  title: "How was Jesus three days in the tomb?"
  aliases: [Friday to Sunday is not three days, three days and three nights, what day was Jesus crucified]
  text: >-
    In Jewish reckoning any part of a day could count as a day, so Friday, Saturday and Sunday make three. The New Testament most often says that he rose on the third day. Jesus' phrase about three days and three nights, borrowed from Jonah, seems to be an idiom for the same span; Esther calls a fast of three days, night and day, and then acts on the third. A few Christians argue for a Wednesday or Thursday crucifixion, but Friday is the ancient and usual view.
  references: [Luke 24:21, Matthew 12:40, Mark 15:42, 1 Corinthians 15:4]

- id: why-did-jesus-teach-in-parables
  title: "Why did Jesus teach in parables?"
  aliases: [why did Jesus tell stories, why did Jesus speak in riddles, purpose of parables]
  text: >-
    Jesus used parables because a story both reveals truth and tests whether the hearer wants it. Pictures of seeds, coins and sons are easy to remember, and they slip past our defences, so that we pass judgement before realising that we are in the tale. Those who were curious came and asked for more, while those who had closed their minds heard only a story. He quoted Isaiah about people who listen without understanding, and kept urging anyone with ears to hear.
  references: [Matthew 13:10-17, Mark 4:33-34, Luke 10:36-37]

- id: how-many-miracles-did-jesus-do
  title: "How many miracles did Jesus do?"
  aliases: [what was Jesus' first miracle, list of Jesus' miracles, why did Jesus do miracles, who did Jesus raise from the dead]
  text: >-
    The Gospels describe about thirty-five individual miracles, depending on how they are counted, and mention many more in passing. John says that the first was turning water into wine at Cana. Most are healings; he also freed people from demons, calmed a storm, fed crowds and raised three people from death: Jairus' daughter, a widow's son and Lazarus. The feeding of the five thousand appears in all four Gospels. They sprang from compassion and showed that God's kingdom had arrived in him.
  references: [John 2:11, John 20:30-31, Matthew 11:4-5, John 21:25]

- id: what-did-jesus-teach
  title: "What did Jesus teach?"
  aliases: [main teachings of Jesus, what was Jesus' message, what did Jesus say was most important]
  text: >-
    Jesus announced that God's kingdom had come near, and called people to turn round and believe the good news. He taught that God is a Father who seeks the lost, and that the greatest commands are to love him and to love your neighbour, enemies included. He spoke often about forgiveness, money, humility, prayer and coming judgement. He also made himself central, inviting people to follow him and saying that he would give his life for them. Matthew 5 to 7 is the best place to begin.
  references: [Mark 1:14-15, Matthew 22:37-40, Matthew 5:3-12, Luke 19:10]

- id: how-do-we-know-jesus-is-the-messiah
  title: "How do we know Jesus is the Messiah?"
  aliases: [what prophecies did Jesus fulfil, is Jesus in the Old Testament, messianic prophecies, why don't Jews believe in Jesus]
  text: >-
    Christians believe it because of his resurrection and the way his life fulfils Israel's Scriptures. They see him in Micah's ruler from Bethlehem, Zechariah's humble king and Isaiah's suffering servant, and in larger patterns such as the Passover. Jewish readers understand these passages differently, often taking the servant as Israel, and note that the promised age of peace has not arrived. Christians answer that he will complete that work when he returns. The disagreement is a serious one and should be conducted with respect.
  references: [Luke 24:25-27, Isaiah 53:3-6, Micah 5:2, Zechariah 9:9]

- id: where-is-jesus-now
  title: "Where is Jesus now?"
  aliases: [what is Jesus doing now, is Jesus still alive, is Jesus still human]
  text: >-
    Jesus is alive and with the Father, reigning and praying for his people. Forty days after the resurrection he ascended, and the New Testament describes him as seated at God's right hand, meaning the place of highest authority. He has not given up his humanity, so one who knows our life from inside represents us there. He is also present with believers through the Holy Spirit, as he promised to be always. From there he will come again.
  references: [Acts 1:9-11, Romans 8:34, Hebrews 7:25, Matthew 28:20]

- id: is-the-god-of-the-old-testament-different
  title: "Is the God of the Old Testament different?"
  aliases: [why is God so angry in the Old Testament, Old Testament God vs New Testament God, did God change between the testaments]
  text: >-
    No, both Testaments speak of the same God, and both show his mercy and his judgement. The Old repeatedly calls him gracious and slow to anger, and pictures him as a shepherd, a husband and a parent teaching a child to walk. In the New, Jesus gives some of the Bible's most solemn warnings. The God whom Jesus called Father is the God of Abraham. There are hard passages, and Christians read them in the light of the cross, where his character is seen most fully.
  references: [Exodus 34:6-7, Hosea 11:1-4, Hebrews 1:1-3, Malachi 3:6]

- id: does-god-change-his-mind
  title: "Does God change his mind?"
  aliases: [why does the Bible say God repented, did God regret making people, can prayer change God's mind]
  text: >-
    The Bible says both that God does not change his mind as people do, and that he relents when they repent or pray. He spared Nineveh after announcing its fall. Jeremiah explains that such warnings are conditional by design, so in relenting God is being true to his unchanging mercy. Most Christians understand talk of his regret as human language for his real opposition to sin and care for us. A minority think that he leaves parts of the future open. All agree that his promises stand.
  references: [Numbers 23:19, Jeremiah 18:7-10, Jonah 3:10, Exodus 32:14]

- id: why-is-god-called-jealous
  title: "Why is God called jealous?"
  aliases: [is God jealous, why does God want worship, is God selfish for wanting praise]
  text: >-
    God's jealousy is the passion of a faithful husband for his marriage, and has nothing to do with envying what others have. He had bound himself to Israel in love, and would not be indifferent while they gave themselves to idols that degraded them. Nor does he ask for worship out of need; Paul says that he needs nothing and gives everything. He calls us to it because he is the source of life, and we flourish when we love most what is most worth loving.
  references: [Exodus 34:14, Acts 17:24-25, Jeremiah 2:13, 2 Corinthians 11:2]

- id: why-did-god-create-us
  title: "Why did God create us?"
  aliases: [what is the meaning of life, why did God make people, why do we exist, what is the point of life]
  text: >-
    God made us out of love, to know him and share in his goodness. He was not lonely or in need of servants. Genesis says that people are made in his image, to represent him in caring for the world and to live in relationship with him and each other. Jesus summed up a human life well lived as loving God and loving your neighbour. So meaning is something given to you, and ordinary work, friendship and worship are all part of it.
  references: [Genesis 1:26-28, Acts 17:26-28, Matthew 22:37-39, Revelation 4:11]
