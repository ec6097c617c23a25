- id: salvation
  title: Salvation
  aliases: [saved, being saved, saviour, savior, plan of salvation, rescue from sin, getting saved]
  text: >-
    Salvation is God's rescue of people from sin and death through Jesus Christ. It is a gift, received by turning to him in trust. The New Testament speaks of it in three tenses: believers have been saved, are being changed now and will be made whole at the last. Good works follow from it.
  references: [Ephesians 2:8-9, Romans 10:9-10, John 3:16-17, Acts 4:12, Titus 3:5]

- id: sin
  title: Sin
  aliases: [sins, sinning, sinner, sinful, what is sin, transgression, wrongdoing]
  text: >-
    Sin is turning from God to go our own way, in thought, word, deed or neglect. The Bible says that everyone has done it, and describes it as both guilt and a power that enslaves. It damages our life with God and each other. Scripture names it plainly because there is a cure: Christ came to save sinners.
  references: [Romans 3:23, Romans 6:23, 1 John 1:8-9, Isaiah 53:6, James 4:17]

- id: repentance
  title: Repentance
  aliases: [repent, repenting, turning from sin, how to repent, contrition, penitence]
  text: >-
    Repentance is turning from sin to God, a change of mind that becomes a change of direction. It was the first note of Jesus' preaching. Sorrow is part of it, but the prodigal son had to get up and walk home. Christians do it at the start and daily afterwards, and heaven greets it with joy.
  references: [Acts 3:19, 1 John 1:9, 2 Chronicles 7:14, Mark 1:15, Luke 15:7, 2 Corinthians 7:10]

- id: confession
  title: Confession
  aliases: [confessing sins, confess, confessing, admitting sin, confess to one another, owning up to God]
  text: >-
    To confess is to tell God the truth about your sin, and he promises to forgive and cleanse. David found that hiding it drained his strength. James also encourages confessing to one another. Catholic and Orthodox Christians do so sacramentally before a priest, while most Protestants confess directly to God, privately and together in worship.
  references: [1 John 1:9, James 5:16, Psalm 32:5, Proverbs 28:13, Psalm 51:1-3]

- id: eternal-life
  title: Eternal life
  aliases: [everlasting life, living forever, eternity, life eternal, immortality, abundant life]
  text: >-
    Eternal life is sharing God's own life, beginning now and continuing beyond death. Jesus defines it as knowing the Father and the one he sent. It is a gift to those who believe, and he speaks of them as already having it. Its fullness comes with the resurrection of the body in a renewed world.
  references: [John 3:16, John 17:3, Romans 6:23, John 5:24, 1 John 5:11-13]

- id: assurance-of-salvation
  title: Assurance of salvation
  aliases: [assurance, am I saved, am I really saved, doubting my salvation, how do I know I am saved, sure of heaven]
  text: >-
    Assurance rests on Christ's promise to receive and keep those who come to him. John wrote so that believers could know that they have eternal life. The Spirit's inner witness and a growing love for others confirm it, though feelings vary. Traditions differ over how certain we can be of persevering; all direct the anxious to God's mercy.
  references: [1 John 5:11-13, John 10:27-29, Romans 8:16, John 6:37, Philippians 1:6]

- id: heaven
  title: Heaven
  aliases: [hope of heaven, going to heaven, eternal home, the Father's house, heavenly home, treasure in heaven]
  text: >-
    Heaven is where God is fully present, and where those who die in Christ are with him. Jesus called it his Father's house and promised a place there. The Bible's last picture is of heaven coming down to a renewed earth. God lives among his people, and death, mourning and pain are gone.
  references: [John 14:2-3, Revelation 21:3-4, Philippians 3:20-21, Luke 23:43, 2 Corinthians 5:1]

- id: hell
  title: Hell
  aliases: [eternal punishment, damnation, lake of fire, hellfire, eternal torment, second death]
  text: >-
    Hell is the Bible's warning of final exclusion from God's life, pictured as fire, darkness and destruction. Jesus spoke of it seriously. Most Christians have understood it as unending; some believe the lost finally cease to exist, and a few hope all will be restored. God wants nobody to perish, and in Christ offers rescue to everyone.
  references: [Matthew 25:46, Matthew 10:28, 2 Thessalonians 1:8-9, Revelation 20:14-15, 2 Peter 3:9]

- id: judgement-day
  title: Judgement day
  aliases: [judgment day, final judgement, last judgment, giving account to God, judgement, judgment, judgment seat]
  text: >-
    The Bible says that everyone will give account to God, who will judge the world justly through Jesus. Hidden things will come to light, and wrongs that escaped every court will be answered. The psalms treat this as a reason to sing. Those who trust Christ will meet as judge the one who died for them.
  references: [2 Corinthians 5:10, Hebrews 9:27-28, Revelation 20:12, Acts 17:31, John 5:24]

- id: the-return-of-jesus
  title: The return of Jesus
  aliases: [hope of his return, Jesus coming back, Christ's return, Jesus will return, coming again, being ready for Jesus]
  text: >-
    Jesus will come again, visibly and in glory, to raise the dead and put the world right. All the main Christian traditions confess this, while differing over the sequence of events. He said that nobody knows the day. Being ready means getting on faithfully with the work he has given, and Paul offers the hope as comfort.
  references: [Acts 1:11, 1 Thessalonians 4:16-18, Matthew 24:36, John 14:3, Revelation 22:20]

- id: the-end-times
  title: The end times
  aliases: [last days, end of the world, end of the age, signs of the times, the end of history, end of days]
  text: >-
    The Bible says history is heading towards Christ's return, judgement and a new creation. In the New Testament the last days began with his first coming. Jesus warned of wars, deceivers and persecution, and told his followers not to be alarmed. Christians read the details differently, and all are called to stay awake, hopeful and busy doing good.
  references: [Matthew 24:6-8, Matthew 24:36, 2 Timothy 3:1-2, 2 Peter 3:10, Matthew 24:14]

- id: resurrection-of-the-body
  title: Resurrection of the body
  aliases: [will we be raised, new bodies, glorified body, raised from the dead, rising again, resurrection body]
  text: >-
    Christians believe that God will raise the dead bodily, as he raised Jesus. Paul compares the present body to a seed and the risen one to the plant: the same life, wonderfully changed. It will be free from decay and weakness. The final hope is therefore a whole human life in God's renewed creation.
  references: [1 Corinthians 15:42-44, John 11:25-26, Philippians 3:20-21, 1 Corinthians 15:20-22, Romans 8:11]

- id: the-cross
  title: The cross
  aliases: [cross of Christ, death of Jesus, Jesus died for me, blood of Jesus, Christ's sacrifice, message of the cross]
  text: >-
    On the cross Jesus bore our sins and reconciled us to God. Crucifixion was Rome's most shameful punishment, yet Paul calls this one the power and wisdom of God. The New Testament describes it as a sacrifice, a ransom, a victory over evil and the proof of love. It also sets the pattern for his followers.
  references: [1 Peter 2:24, Romans 5:8, Isaiah 53:5-6, 1 Corinthians 1:18, Colossians 2:14-15]

- id: being-filled-with-the-spirit
  title: Being filled with the Spirit
  aliases: [filled with the Spirit, walking in the Spirit, led by the Spirit, baptism of the Holy Spirit, Spirit-filled, receiving the Holy Spirit, power of the Holy Spirit]
  text: >-
    To be filled with the Spirit is to live under God's influence and by his strength. Every believer has the Spirit, and Paul urges them to go on being filled. Pentecostals expect a distinct baptism in the Spirit after conversion; others link it with conversion or the sacraments. Jesus says that the Father gives the Spirit to those who ask.
  references: [Ephesians 5:18-20, Galatians 5:16, Acts 1:8, Luke 11:13, Romans 8:14]

- id: spiritual-gifts
  title: Spiritual gifts
  aliases: [gifts of the Spirit, my spiritual gift, charismatic gifts, gifts of the Holy Spirit, charisms, finding my gifts]
  text: >-
    Spiritual gifts are abilities that the Holy Spirit gives each believer for the good of the church. The lists include teaching, serving, giving, leading, healing and prophecy, and none seems meant to be complete. People usually discover theirs by helping and hearing what others observe. Paul insists that without love the greatest gift is worth nothing.
  references: [1 Corinthians 12:4-6, Romans 12:6-8, 1 Peter 4:10-11, 1 Corinthians 12:7, Ephesians 4:11-12]

- id: speaking-in-tongues
  title: Speaking in tongues
  aliases: [should I speak in tongues, interpreting tongues, praying in tongues, prayer language, speak in tongues, unknown tongue]
  text: >-
    Speaking in tongues is speech given by the Spirit in a language the speaker has not learned. At Pentecost foreigners understood it; at Corinth it needed interpreting. Paul valued it, regulated it and indicated that not everyone has it. Pentecostal and charismatic Christians practise it today, while some others believe it ended with the apostles.
  references: [Acts 2:4, 1 Corinthians 14:2-4, 1 Corinthians 14:27-28, 1 Corinthians 12:30, 1 Corinthians 13:1]

- id: dreams-and-visions
  title: Dreams and visions
  aliases: [dreams, visions, dream, meaning of dreams, dream interpretation, does God speak in dreams]
  text: >-
    God sometimes speaks through dreams in the Bible, as he did to Jacob, Daniel and both Josephs. It also says that many dreams simply come from a busy mind, and warns against people who pass theirs off as revelation. There is no biblical code for decoding them. Test any impression against Scripture and with wise believers.
  references: [Joel 2:28, Job 33:14-16, Genesis 40:8, Ecclesiastes 5:3, Jeremiah 23:28]

- id: angels
  title: Angels
  aliases: [angel, guardian angels, guardian angel, heavenly host, messengers of God, do I have a guardian angel]
  text: >-
    Angels are spiritual beings whom God created to worship him and serve his people. They bring messages, protect and strengthen, and often have to begin by calming someone's fear. Many Christians believe each person has a guardian angel, drawing on Jesus' words about children. Angels refuse worship and always direct attention to God.
  references: [Psalm 91:11-12, Hebrews 1:14, Matthew 18:10, Hebrews 13:2, Revelation 22:8-9]

- id: demons
  title: Demons
  aliases: [evil spirits, demon, possession, demonic, exorcism, unclean spirits, deliverance]
  text: >-
    Demons are evil spirits opposed to God, and in the Gospels they are powerless before Jesus. He freed people with a word and restored them to their communities. Christians need neither fear nor fascination. Scripture distinguishes such cases from ordinary illness, so anyone hearing voices or in distress should see a doctor as well as asking for prayer.
  references: [1 John 4:4, James 4:7, Mark 1:27, Colossians 2:15, Romans 8:38-39]

- id: spiritual-warfare
  title: Spiritual warfare
  aliases: [spiritual attack, spiritual battle, resisting the devil, fighting the enemy, under attack, strongholds]
  text: >-
    Spiritual warfare is the believer's resistance to evil, relying on a victory that Christ has already won. Paul says our struggle is never against other human beings. The equipment he lists is truth, righteousness, peace, faith, salvation, God's word and prayer. The repeated instruction is simply to stand, and James promises that the devil flees when resisted.
  references: [Ephesians 6:11-13, James 4:7, 2 Corinthians 10:3-5, 1 Peter 5:8-9, 1 John 4:4]

- id: evil
  title: Evil
  aliases: [wickedness, good and evil, overcoming evil, evil people, the wicked, evil in the world]
  text: >-
    Evil is the spoiling of God's good creation, and the Bible promises that it will not last. It is found in human hearts, in unjust systems and in spiritual powers. God is never its author, and he has met it at the cross. We are told to hate it, pray for deliverance and overcome it with good.
  references: [Romans 12:21, Matthew 6:13, Psalm 37:1-3, Isaiah 5:20, Genesis 50:20]

- id: ghosts
  title: Ghosts
  aliases: [ghost, haunting, spirits of the dead, talking to the dead, paranormal, signs from dead loved ones]
  text: >-
    The Bible does not teach that the dead wander the earth, and it forbids trying to contact them. Samuel's appearance to Saul at Endor is a rare and grim exception. The disciples twice mistook Jesus for a ghost and were reassured. If you long for someone who has died, you can speak of them to God, who holds them.
  references: [Deuteronomy 18:10-12, Hebrews 9:27, Luke 24:37-39, Isaiah 8:19, Ecclesiastes 12:7]

- id: curses
  title: Curses
  aliases: [curse, generational curses, cursed, am I cursed, sins of the fathers, evil eye, hex]
  text: >-
    Those who belong to Christ need not fear any curse. Exodus says that sin's effects reach later generations, as families know, but Ezekiel insists that God holds no child guilty for a parent's sin. Paul says Christ has redeemed us from the law's curse. Harmful family patterns are real, and with help they can be broken.
  references: [Galatians 3:13, Ezekiel 18:20, Exodus 20:5-6, Proverbs 26:2, Romans 8:1]

- id: free-will
  title: Free will
  aliases: [freewill, freedom to choose, do we have free will, human choice, determinism, human responsibility]
  text: >-
    The Bible treats our choices as real and holds us responsible for them. It also says that sin binds the will and that we need God's grace to turn to him. Reformed Christians stress that grace makes us willing; Catholic, Orthodox and Wesleyan Christians stress that it enables a response we can refuse. Paul holds God's working and ours together.
  references: [Deuteronomy 30:19, Joshua 24:15, Philippians 2:12-13, John 6:44, Matthew 23:37]

- id: predestination
  title: Predestination
  aliases: [am I chosen, chosen before the world began, foreordained, chosen by God, chosen, does God choose who is saved]
  text: >-
    Predestination is the teaching that God chose his people in Christ before the world began. Calvinists understand the choice as unconditional. Arminians and the Orthodox relate it to his foreknowledge of our response, and Catholics and Lutherans affirm it while denying that anyone is destined for evil. Paul raises it as a reason for praise, and Jesus turns away nobody who comes.
  references: [Ephesians 1:4-5, Romans 8:29-30, John 6:37, 1 Timothy 2:3-4, 1 Peter 1:2]

- id: freedom
  title: Freedom
  aliases: [free, liberty, freedom in Christ, set free, Christian liberty, being free]
  text: >-
    Christ sets people free from guilt, from sin's control and from the need to earn God's acceptance. The pattern is the exodus, when slaves were brought out in order to serve God. So Paul tells the Galatians both to guard their freedom and to use it in serving one another through love.
  references: [Galatians 5:1, John 8:36, 2 Corinthians 3:17, Galatians 5:13, Romans 8:1-2]

- id: victory
  title: Victory
  aliases: [overcoming, overcomer, more than conquerors, victory in Christ, triumph, God fights for me, battles]
  text: >-
    The victory that the Bible celebrates is Christ's over sin and death, which he shares with his people. Paul calls believers more than conquerors in the middle of hardship and danger. It is no promise of winning every contest. To overcome is to keep trusting and loving to the end, held by a love that cannot be defeated.
  references: [1 Corinthians 15:57, Romans 8:37, John 16:33, 1 John 5:4-5, Exodus 14:14]

- id: the-soul
  title: The soul
  aliases: [is the soul immortal, my soul, spirit and soul, human spirit, body and soul, do we have a soul]
  text: >-
    The soul in Scripture is the living self, especially as it thirsts for God. Genesis says that the first man became a living soul when God breathed into him. Jesus valued it above the whole world and said that those who kill the body cannot kill it. God's purpose is to save the entire person, body included.
  references: [Matthew 16:26, Genesis 2:7, Matthew 10:28, Psalm 42:1-2, 1 Thessalonians 5:23]

- id: human-nature
  title: Human nature
  aliases: [humanity, being human, mankind, human dignity, are people basically good, value of human life, life]
  text: >-
    The Bible says that human beings are made in God's image and are also deeply marked by sin. We are dust, yet crowned with honour. That double account explains both our kindness and our cruelty, and gives every life a worth that ability or age cannot alter. Jesus shows what humanity was meant to be.
  references: [Genesis 1:26-27, Psalm 8:4-6, Romans 3:23, Ecclesiastes 7:29, James 3:9]

- id: faith-and-works
  title: Faith and works
  aliases: [faith without works, works, dead faith, saved by works, James and Paul, faith versus works]
  text: >-
    We are saved by God's grace through faith, and living faith produces good works. Paul denies that works can earn acceptance; James denies that a faith which does nothing is real. Protestants say we are justified by faith alone, with works as its fruit. Catholics and Orthodox speak of faith working through love, itself wholly dependent on grace.
  references: [Ephesians 2:8-10, James 2:17-18, Galatians 5:6, Romans 3:28, James 2:26]

- id: rewards
  title: Rewards
  aliases: [reward, heavenly rewards, crowns, rewards in heaven, well done good and faithful servant, crown of life]
  text: >-
    Jesus promises that God will reward faithfulness, down to a cup of cold water. Salvation itself is a gift, and rewards are a Father's generous recognition of what his grace produced. Scripture pictures them as crowns, praise and greater responsibility. Much that went unnoticed here will be honoured, and the chief reward is God himself.
  references: [Matthew 25:21, Colossians 3:23-24, Matthew 6:19-20, 2 Timothy 4:8, Matthew 10:42]

- id: gods-word
  title: God's word
  aliases: [the word of God, scripture, power of God's word, importance of the Bible, the scriptures, word of the Lord]
  text: >-
    Scripture is given by God to make us wise for salvation and equip us to live well. It is compared to a lamp, bread, seed and a sword. Jesus quoted it in temptation and said that it speaks of him. It does its work as we read it, think it over and put it into practice.
  references: [2 Timothy 3:16-17, Psalm 119:105, Hebrews 4:12, Isaiah 40:8, Matthew 4:4]

- id: reincarnation
  title: Reincarnation
  aliases: [past lives, rebirth, reincarnated, coming back in another life, cycle of rebirth, past life]
  text: >-
    The Bible does not teach reincarnation; it says that we die once and then meet God. Its hope is resurrection, in which the same person is raised to lasting life. Being born again refers to a spiritual renewal within this life. John the Baptist came in Elijah's spirit and power, and denied being Elijah himself.
  references: [Hebrews 9:27, Luke 23:43, John 11:25, Job 19:25-27, John 1:21]

- id: karma
  title: Karma
  aliases: [is karma real, good karma, bad karma, do Christians believe in karma, karma and grace, getting what you deserve]
  text: >-
    Karma belongs to Indian religions and is not a biblical teaching. Scripture agrees that actions have consequences, but sees the world as governed by a personal God who forgives. Jesus denied that victims of disaster were worse sinners than others. The heart of the gospel is grace, in which we receive good that we have not earned.
  references: [Galatians 6:7, Psalm 103:10, John 9:2-3, Luke 13:4-5, Ephesians 2:8-9]
