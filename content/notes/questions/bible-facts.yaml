- id: what-are-the-names-of-the-twelve-disciples
  title: "What are the names of the twelve disciples?"
  aliases: [name the twelve apostles, list the disciples, how many disciples did Jesus have, why did Jesus choose twelve]
  text: >-
    They were Simon Peter and his brother Andrew, James and John the sons of Zebedee, Philip, Bartholomew, Thomas, Matthew, James the son of Alphaeus, Thaddaeus, Simon the Zealot and Judas Iscariot. Luke calls Thaddaeus Judas, and Bartholomew is often identified with the Nathanael of John's Gospel. After Judas Iscariot's death, Matthias took his place. The number recalled the twelve tribes and signalled the renewal of Israel. Jesus had many other disciples too, including women who travelled with him.
  references: [Matthew 10:2-4, Luke 6:13-16, Acts 1:26, Luke 8:1-3]

- id: how-did-the-apostles-die
  title: "How did the apostles die?"
  aliases: [what happened to the disciples, how did Peter die, how did Paul die, were the apostles martyred]
  text: >-
    The Bible records only two deaths among the Twelve: Judas Iscariot took his own life, and James the son of Zebedee was executed by Herod Agrippa. Jesus foretold that Peter would be killed, and early writers say that he and Paul died in Rome under Nero, Peter by crucifixion and Paul by the sword. John is said to have lived to old age in Ephesus. Accounts of the others, such as Thomas' death in India, come from later traditions of varying reliability.
  references: [Acts 12:1-2, John 21:18-19, 2 Timothy 4:6-8, Matthew 27:3-5]

- id: was-judas-forgiven
  title: "Was Judas forgiven?"
  aliases: [is Judas in hell, did Judas have a choice, why did Judas betray Jesus]
  text: >-
    The Bible does not say that he was, and Jesus spoke of his fate in very grave words. The Gospels mention money and Satan's influence, without fully explaining his motive. They treat the betrayal as foreseen in God's plan and still as his own choice. Judas felt bitter remorse and returned the silver, but despaired; Peter, who also failed that night, was restored. Most Christians have believed him lost, while leaving the final judgement to God. His story gives no reason to think that anyone who seeks mercy will be refused.
  references: [Matthew 26:24-25, Matthew 27:3-5, John 17:12, John 6:37]

- id: why-did-god-choose-israel
  title: "Why did God choose Israel?"
  aliases: [why are the Jews the chosen people, does God have favourites, why did God choose Abraham]
  text: >-
    God chose Israel out of love, and in order to bless everyone else through them. Moses told the people that it was not because they were numerous or especially righteous. The first promise to Abraham already had all the families of the earth in view. Being chosen brought responsibility: Israel was to show the nations what God is like, and the prophets held it to a stricter account. From this people came the Scriptures and the Messiah, and Paul says that God's calling of them stands.
  references: [Deuteronomy 7:6-8, Genesis 12:1-3, Isaiah 49:6, Romans 11:28-29]

- id: why-did-god-require-animal-sacrifices
  title: "Why did God require animal sacrifices?"
  aliases: [why so much blood in the Old Testament, why don't Christians sacrifice animals, what was the point of sacrifices]
  text: >-
    Sacrifices gave Israel a God-given way to approach him, give thanks and deal with sin. In a farming society an animal was costly, and its blood stood for life, so the rite showed both how serious sin is and that God provides for its forgiveness. Many offerings ended in a shared meal. The prophets insisted that they were worthless without justice and a humble heart. Christians no longer offer them because they believe that Jesus gave himself once for all, accomplishing what the sacrifices pointed towards.
  references: [Leviticus 17:11, Hebrews 10:1-14, Psalm 51:16-17, John 1:29]

- id: why-did-god-ask-abraham-to-sacrifice-isaac
  title: "Why did God ask Abraham to sacrifice Isaac?"
  aliases: [did God want Isaac killed, does God approve of child sacrifice, would God ask me to harm someone]
  text: >-
    Genesis says at the outset that it was a test, and it ends with God stopping Abraham and providing a ram. Isaac was the child of promise, so the question was whether Abraham trusted God with the promise itself. Hebrews says he believed that God could raise the dead. The story is meant to be harrowing, and the law and prophets utterly forbid child sacrifice. Christians see in it a foreshadowing of God giving his own Son. God will never ask you to harm anyone; seek urgent help if you feel told to.
  references: [Genesis 22:1-14, Hebrews 11:17-19, Deuteronomy 12:31, Romans 8:32]

- id: why-are-bible-heroes-so-flawed
  title: "Why are Bible heroes so flawed?"
  aliases: [why did God use sinners like David, does the Bible approve of everything it records, why was David a man after God's own heart]
  text: >-
    The Bible tells the truth about its people because its real hero is God. Noah gets drunk, Abraham lies, Moses kills and David takes another man's wife and has him murdered. Recording a deed is different from approving it, and the narrators often let the consequences deliver the verdict. David was sharply judged, and what marked him out was that he repented and kept turning to God. Such stories warn us, and they also show that failure does not put anyone beyond grace.
  references: [1 Corinthians 10:11-12, 2 Samuel 12:7-13, Psalm 51:1-4, 2 Corinthians 4:7]

- id: why-do-some-psalms-curse-enemies
  title: "Why do some psalms curse enemies?"
  aliases: [imprecatory psalms, violent psalms, can I pray against my enemies]
  text: >-
    These psalms are the cries of people who have suffered terrible wrong and are handing their rage to God. The most shocking, Psalm 137, comes from survivors of Jerusalem's destruction. The writers ask God for justice instead of taking revenge themselves, and their words show that nothing is too raw to be prayed. Jesus teaches us to go further and bless our enemies. Christians use such psalms to stand with victims and to pray for evil to be stopped, while asking that evildoers may repent.
  references: [Psalm 137, Psalm 94:1-7, Romans 12:19, Matthew 5:44]

- id: what-were-jesus-last-words
  title: "What were Jesus' last words?"
  aliases: [what did Jesus say on the cross, what did Jesus say before he died, what was the last thing Jesus said]
  text: >-
    The Gospels record seven sayings from the cross. Jesus asked forgiveness for his executioners, promised paradise to a criminal, entrusted his mother to a disciple, cried out the opening of Psalm 22 and said that he was thirsty. At the end John records "It is finished", and Luke has him commending his spirit into the Father's hands. Those were not his final words, since he rose. Before ascending he sent his followers out as witnesses and promised to be with them always.
  references: [John 19:26-30, Luke 23:34-46, Matthew 27:46, Matthew 28:18-20]

- id: is-christ-jesus-surname
  title: "Is Christ Jesus' surname?"
  aliases: [what was Jesus' last name, what was Jesus' real name, should we say Yeshua, what does the name Jesus mean]
  text: >-
    No, Christ is a title, the Greek equivalent of Messiah, meaning the anointed one. People of that time were identified by father or home town, so he was known as Jesus of Nazareth. His family would have called him Yeshua, a form of Joshua, meaning that the Lord saves. That became Iesous in Greek and eventually Jesus in English. The apostles themselves used the Greek form, so there is no need to worry about pronunciation; he hears his name in every language.
  references: [Matthew 1:21, Matthew 16:16, John 1:41, Philippians 2:9-11]

- id: why-do-matthew-and-luke-give-different-family-trees-for-jesus
  title: "Why do Matthew and Luke give different family trees for Jesus?"
  aliases: [two genealogies of Jesus, who was Joseph's father, how is Jesus descended from David]
  text: >-
    Nobody knows for certain, and Christians have discussed it since the early centuries. Matthew traces a line from Abraham through Solomon, arranged in three groups of fourteen, while Luke goes back to Adam through David's son Nathan. One suggestion is that Matthew gives the royal succession and Luke the physical descent. Others propose that Luke gives Mary's ancestry, or that a remarriage gave Joseph both a legal and a natural father. Both writers present Jesus as David's heir through Joseph, his legal father.
  references: [Matthew 1:1-17, Luke 3:23-38, Romans 1:3]

- id: where-did-the-bibles-events-take-place
  title: "Where did the Bible's events take place?"
  aliases: [Bible geography, what countries are in the Bible, where is the Holy Land, is my country in the Bible]
  text: >-
    Most of the story is set in a small strip of land at the eastern end of the Mediterranean, today's Israel and the Palestinian territories. Abraham came from Mesopotamia, in modern Iraq, where the exiles later lived. Egypt, Syria, Lebanon, Jordan and Persia, now Iran, all play a part. Acts moves on through present-day Turkey, Cyprus, Greece and Malta to Rome, and includes an official from Africa. Lands such as the Americas and Australia are not named, though the good news is meant for every nation.
  references: [Genesis 12:1-7, Acts 1:8, Acts 2:8-11]
