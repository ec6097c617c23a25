- id: why-does-god-allow-suffering
  title: "Why does God allow suffering?"
  aliases: [why do bad things happen to good people, problem of evil, if God is good why is there evil, why did God let this happen, why do children suffer]
  text: >-
    The Bible gives no complete explanation, but it says several things. The world is not as God made it to be, and much pain comes from the misuse of real freedom. Suffering is no measure of a person's guilt, as Job and Jesus both make clear. God has entered it himself at the cross, can bring good out of it and has promised to end it. Meanwhile he invites protest and tears. If you are asking from inside the pain, you may need a companion more than an argument.
  references: [John 9:1-3, Romans 8:18-28, Revelation 21:4, John 11:33-36]

- id: is-god-punishing-me
  title: "Is God punishing me?"
  aliases: [is my illness a punishment, did I do something to deserve this, am I suffering because of my sin, does God hate me]
  text: >-
    You should not conclude that from the fact that you are suffering. Job's friends reasoned that way and God rebuked them, and Jesus rejected the same idea about a man born blind. Some choices have painful consequences, and God does train his children, but there is no condemnation for those who are in Christ. If something specific is on your conscience, confess it and be sure of forgiveness. You do not need to search for a hidden offence. He is near to you in this.
  references: [Romans 8:1, John 9:1-3, Psalm 103:8-14, Luke 13:1-5]

- id: why-doesnt-god-answer-my-prayers
  title: "Why doesn't God answer my prayers?"
  aliases: [unanswered prayer, why is God not listening, God said no, my prayers don't work]
  text: >-
    Often we are not told, and it need not mean that you prayed badly or believed too little. Paul asked three times for relief and was given grace to endure. Jesus asked for the cup to pass, and it did not. The Bible does mention hindrances, such as selfish motives or mistreating others, and it also describes long delays for faithful people. Keep asking, tell God that you are disappointed and let others pray with you. He hears as a Father, even when his answer is hard.
  references: [2 Corinthians 12:7-9, Matthew 26:39, Luke 18:1-8, Psalm 13]

- id: why-doesnt-god-heal-everyone
  title: "Why doesn't God heal everyone?"
  aliases: [why wasn't I healed, does God still heal today, is it always God's will to heal, do I lack faith to be healed]
  text: >-
    The Bible does not say why one person is healed and another is not. God does heal, and we are told to ask. But Paul, through whom others were cured, remained afflicted himself, advised Timothy about frequent ailments and left Trophimus sick. Jesus' healings were signs of a kingdom that has begun and is not yet complete. It is cruel and unbiblical to blame a sick person's faith. Continue with prayer and treatment together, in hope of the resurrection, when every body will be whole.
  references: [2 Corinthians 12:8-9, 2 Timothy 4:20, Romans 8:23-25, James 5:14-16]

- id: how-can-a-loving-god-send-people-to-hell
  title: "How can a loving God send people to hell?"
  aliases: [why does hell exist, is hell fair, is hell real, is hell forever]
  text: >-
    Christians believe that God judges because he loves, and will not let evil spoil his world for ever. He takes no pleasure in anyone's ruin and has gone as far as the cross to prevent it. Many understand hell as his finally honouring a person's settled refusal of him. The historic majority view is that it is unending; some hold that the lost cease to exist, and some hope that all will at last repent. We are never told to decide who is there, and the Judge will do right.
  references: [Ezekiel 33:11, John 3:16-19, 2 Peter 3:9, Matthew 25:41-46]

- id: what-about-people-who-have-never-heard-of-jesus
  title: "What about people who have never heard of Jesus?"
  aliases: [what happens to those who never heard the gospel, can the unreached be saved, is it fair if they never heard]
  text: >-
    The Bible does not answer directly, but it assures us that God is just and judges people by the light they had. Christians agree that anyone who is saved is saved through Christ. Some hold that conscious faith in him is necessary, which makes mission urgent. Others, including the Catholic Church and many Protestants, believe that his grace can reach those who sincerely seek God without knowing his name. God sent Peter to Cornelius, who was already seeking, and he wants all people to be saved.
  references: [Genesis 18:25, Romans 2:12-16, Romans 10:13-15, Acts 10:34-35]

- id: is-jesus-the-only-way-to-god
  title: "Is Jesus the only way to God?"
  aliases: [do all religions lead to God, are all religions the same, what about other religions, why is Christianity exclusive]
  text: >-
    Christians believe that he is, because he said that no one comes to the Father except through him. The claim rests on who he is: God come to us, dying and rising for the whole world. Religions differ too deeply to be all saying the same thing, though there is real wisdom and goodness among their followers, as Paul recognised in Athens. Christians disagree about how Christ may save those who do not know him. Since salvation is a gift, it gives nobody grounds for feeling superior.
  references: [John 14:6, Acts 4:12, 1 Timothy 2:3-6, Acts 17:22-28]

- id: how-does-christianity-differ-from-islam
  title: "How does Christianity differ from Islam?"
  aliases: [do Muslims and Christians worship the same God, what does the Bible say about Islam, Bible vs Quran, what do Muslims believe about Jesus]
  text: >-
    The central difference concerns Jesus. Muslims honour him as a prophet and Messiah born of a virgin, but deny that he is God's Son, and most deny that he was crucified. Christians worship him as Lord and trust in his death and resurrection. Both faiths confess one Creator who is merciful and will judge. Christians differ over whether to call that worshipping the same God, differently understood. Islam arose centuries after the Bible, which does not mention it, and Muslims are neighbours to be loved.
  references: [John 1:14, 1 Corinthians 15:3-4, 1 Peter 3:15, Mark 12:29-31]

- id: how-does-christianity-differ-from-judaism
  title: "How does Christianity differ from Judaism?"
  aliases: [Christianity vs Judaism, was Jesus Jewish, do Jews and Christians read the same Bible, why aren't Christians Jewish]
  text: >-
    Christians believe that Jesus is Israel's Messiah and God's Son, and Judaism does not. The two share the Hebrew Scriptures and faith in the God of Abraham. Jesus and his first followers were Jews, and the communities separated gradually as Gentiles joined the church without taking on the law of Moses. Judaism continued as a living faith centred on the Torah as interpreted by the rabbis. Paul tells Gentile Christians that they are branches grafted into Israel's tree, and forbids them to boast.
  references: [Romans 9:4-5, Romans 11:17-18, John 4:22, Acts 15:7-11]

- id: how-does-christianity-differ-from-buddhism-and-hinduism
  title: "How does Christianity differ from Buddhism and Hinduism?"
  aliases: [Christianity vs Buddhism, Christianity vs Hinduism, what does the Bible say about Buddhism, can I be Buddhist and Christian]
  text: >-
    Christianity teaches one personal Creator distinct from the world, one earthly life, and salvation as a gift leading to resurrection. Hindu traditions vary widely, and generally seek release from a cycle of rebirth, through knowledge, duty or devotion. Buddhism seeks the end of suffering through a path of ethics and meditation, without relying on a creator. The Bible mentions neither. There is common ground in compassion and self-restraint, and Christians can respect that while holding that God has come uniquely in Jesus.
  references: [Acts 17:24-31, Ephesians 2:8-9, Hebrews 9:27, John 1:14]

- id: how-do-mormons-and-jehovahs-witnesses-differ-from-other-churches
  title: "How do Mormons and Jehovah's Witnesses differ from other churches?"
  aliases: [are Mormons Christians, are Jehovah's Witnesses Christians, what is the Book of Mormon, Latter-day Saints]
  text: >-
    Both regard themselves as Christian, and both reject the Trinity as the Nicene Creed states it, which is why Catholic, Orthodox and Protestant churches see them as outside historic Christian teaching. Jehovah's Witnesses believe that Jesus is God's first creation, and use their own Bible translation. Latter-day Saints believe that Father, Son and Spirit are separate beings, and accept further scriptures, including the Book of Mormon. Both movements began in nineteenth-century America. Their members deserve courtesy, and the key subject to discuss is who Jesus is.
  references: [John 1:1-3, Colossians 2:9, Isaiah 43:10, 1 Peter 3:15]

- id: do-science-and-the-bible-conflict
  title: "Do science and the Bible conflict?"
  aliases: [science and faith, can a scientist be a Christian, has science disproved God, science vs religion]
  text: >-
    Most Christians see no necessary conflict, since the same God made the world and speaks in Scripture. Science investigates how nature works; the Bible is chiefly concerned with who made it, why, and how we should live. Pioneers such as Kepler, Boyle and Faraday were devout believers. There have been real disputes, over Galileo and now over origins, and they turn on how particular passages should be read. Finding a natural explanation for something does not remove God, who upholds nature itself.
  references: [Psalm 19:1-4, Psalm 111:2, Colossians 1:16-17, Proverbs 25:2]

- id: can-christians-believe-in-evolution
  title: "Can Christians believe in evolution?"
  aliases: [evolution, creation vs evolution, did we come from apes, creationism, Darwin]
  text: >-
    Many do, and others do not; all agree that God is the Creator and that humans bear his image. The scientific consensus is that living things share common ancestry. The Catholic Church and many Protestants and Orthodox accept this as the means God used. Young-earth creationists believe that Genesis teaches the direct creation of each kind in six days, while old-earth creationists accept the long ages but doubt that evolution explains everything. The main theological questions concern Adam and the origin of death. The creeds leave the method open.
  references: [Genesis 1:24-27, Genesis 2:7, Hebrews 11:3, Colossians 1:16]

- id: how-old-is-the-earth
  title: "How old is the earth?"
  aliases: [age of the earth, were the six days literal, is the earth 6000 years old, the big bang, young earth]
  text: >-
    The Bible does not state an age. Adding up its genealogies and taking the days of Genesis as ordinary days gives about six thousand years, and young-earth Christians hold to roughly that. Scientific measurements give about four and a half billion years, in a universe that began nearly fourteen billion years ago. Many Christians accept those figures, reading the days as long ages or as a literary pattern of God's working week. Augustine doubted that they were ordinary days long before modern science. All affirm that God made everything.
  references: [Genesis 1:1-5, Exodus 20:11, Psalm 90:2-4, Hebrews 11:3]

- id: are-dinosaurs-in-the-bible
  title: "Are dinosaurs in the Bible?"
  aliases: [dinosaurs, what about dinosaurs, were dinosaurs on the ark, fossils]
  text: >-
    The Bible does not mention dinosaurs, which were unknown until their fossils were studied in the nineteenth century. Scientists date their extinction to about sixty-six million years ago, and many Christians accept that. Young-earth creationists believe that they lived alongside people, and some see one in Job's Behemoth. Most scholars take Behemoth and Leviathan to be poetic portraits of the hippopotamus and crocodile, or symbols of untamed power. Whatever has lived was God's creature, and Scripture makes no attempt to list them all.
  references: [Genesis 1:24-25, Job 40:15-19, Psalm 104:24-26]

- id: does-the-bible-say-the-earth-is-flat
  title: "Does the Bible say the earth is flat?"
  aliases: [flat earth, four corners of the earth, what is the firmament, does the sun go round the earth]
  text: >-
    The Bible does not set out to teach the shape of the earth. Its writers use the everyday and poetic language of their time, speaking of the earth's corners and pillars and of the sun rising, as we still do. Some of this reflects how ancient people pictured the sky, and God spoke in terms that they could follow. Educated Christians from the early centuries through the Middle Ages generally knew that the earth is a globe. The point of those passages is that God made and sustains it.
  references: [Isaiah 40:22, Job 26:7, Psalm 19:4-6, Genesis 1:6-8]

- id: does-the-bible-mention-aliens
  title: "Does the Bible mention aliens?"
  aliases: [aliens, life on other planets, ufos, extraterrestrial life]
  text: >-
    No, the Bible says nothing about life on other planets, either for or against. Where the KJV uses the word alien, it means a foreigner. Ezekiel's wheels are part of a vision of God's throne, as he himself explains. Scripture does say that everything in the heavens was made through Christ and for him, so any creatures found elsewhere would be God's too. Christians have speculated about the possibility for centuries without feeling that their faith depended on the answer.
  references: [Colossians 1:16, Psalm 8:3-4, Ezekiel 1:28, Deuteronomy 29:29]

- id: were-adam-and-eve-real-people
  title: "Were Adam and Eve real people?"
  aliases: [historical Adam, is Genesis literal, is the garden of Eden a true story]
  text: >-
    Christians have traditionally believed so, and today they hold several views. Many regard them as the first humans, specially created, noting that Luke's genealogy and Paul's argument treat Adam as an individual. Others think that they were a real pair whom God chose from a wider population. Others again read the story as an inspired picture of all humanity, since Adam means man. Each view affirms that we are made by God, that we have turned from him and that Christ undoes the damage.
  references: [Genesis 2:7, Romans 5:12-19, 1 Corinthians 15:21-22, Luke 3:38]

- id: where-did-cain-get-his-wife
  title: "Where did Cain get his wife?"
  aliases: [who was Cain's wife, who did Cain marry, were there other people besides Adam and Eve]
  text: >-
    Genesis does not say. The traditional answer is that she was a sister or niece, since Adam had other sons and daughters, and the laws against marrying close relatives came much later. Some readers think that Cain's fear of being killed and his building of a city imply other people outside Eden. The story is very selective and shows no interest in the puzzle. Its attention is on how quickly sin led to murder, and on God's protection even of the murderer.
  references: [Genesis 4:13-17, Genesis 5:4, Genesis 3:20]

- id: did-noahs-flood-cover-the-whole-world
  title: "Did Noah's flood cover the whole world?"
  aliases: [was the flood global or local, did the flood really happen, why did God send the flood]
  text: >-
    Christians differ. Genesis says that the waters covered all the high hills under heaven, and many take that as a worldwide flood. Others note that the word for earth also means land, and that geologists find no trace of a single global deluge; they see a vast regional flood told in universal language. Mesopotamia had flood stories too. Genesis is distinctive in its reason and its ending: God is grieved by human violence, saves a family and binds himself by a promise to every living thing.
  references: [Genesis 6:5-13, Genesis 7:19-23, Genesis 9:11-15]

- id: why-did-god-command-the-killing-of-the-canaanites
  title: "Why did God command the killing of the Canaanites?"
  aliases: [violence in the Old Testament, genocide in the Bible, why is the Bible so violent, why did God order wars]
  text: >-
    This is among the Bible's hardest questions, and it is right to be troubled. The text presents the conquest as a unique judgement, delayed for centuries, on practices that included child sacrifice; Israel later faced judgement too. Rahab, who turned to God, was spared. Many scholars note that ancient war accounts used sweeping language, since peoples said to be destroyed reappear. Some Christians read the passages chiefly as pictures of the struggle with sin. They give no licence for violence now, for Jesus commands love of enemies.
  references: [Deuteronomy 9:4-5, Genesis 15:16, Joshua 6:25, Matthew 5:43-45]

- id: why-did-god-harden-pharaohs-heart
  title: "Why did God harden Pharaoh's heart?"
  aliases: [did Pharaoh have free will, was God unfair to Pharaoh, does God harden hearts]
  text: >-
    Exodus says both that Pharaoh hardened his own heart and that God hardened it. God foretells the hardening, but through the first five plagues the account speaks of Pharaoh's own stubbornness, and only afterwards of the Lord's action. He was already a tyrant enslaving a people. Many Christians conclude that God confirmed him in the course that he had chosen. Others, following Paul's use of the story, stress God's freedom to show mercy or to judge. On both readings Pharaoh is responsible, and the slaves go free.
  references: [Exodus 8:15, Exodus 9:12, Exodus 4:21, Romans 9:17-18]

- id: why-did-god-put-the-tree-in-the-garden
  title: "Why did God put the tree in the garden?"
  aliases: [why did God let Adam and Eve sin, did God know Adam would sin, did God create evil, where did evil come from]
  text: >-
    Genesis does not give the reason, but Christians have commonly said that love and trust need a real possibility of refusal. One tree was withheld in a garden full of gifts. God made everything good, and evil is the spoiling of that good by creatures who turned from him. Where the KJV has God say that he creates evil, the word means calamity. He knew what would happen and judged the world worth making, already purposing to rescue it at his own cost.
  references: [Genesis 2:16-17, Genesis 1:31, James 1:13-14, 1 Peter 1:18-20]

- id: why-does-god-allow-satan-to-exist
  title: "Why does God allow Satan to exist?"
  aliases: [why doesn't God destroy the devil, did God create Satan, is the devil real, can the devil make me sin]
  text: >-
    The Bible treats the devil as real, a creature who rebelled, and does not fully explain why God lets him continue for a time. He is in no sense God's equal. In Job he can act only within limits, and he can tempt people but cannot force them to sin. Jesus came to destroy his works and won the decisive victory at the cross. The parable of the weeds suggests that God delays uprooting all evil for the sake of the wheat. The devil's end is certain.
  references: [1 John 3:8, Job 1:12, Matthew 13:28-30, Revelation 20:10]

- id: can-miracles-really-happen
  title: "Can miracles really happen?"
  aliases: [do miracles still happen, can a rational person believe in miracles, are the miracles in the Bible real]
  text: >-
    If God made and sustains the world, he is able to act in it in unusual ways. Science describes what regularly happens, and cannot rule out an exception by nature's Creator. People in Bible times also knew that the dead stay dead, which is why they were astonished. Most Christians believe that God still works miracles, though they differ over how often to expect them. Particular claims should be tested honestly; Jesus sent a man whom he had healed to be examined by the priest.
  references: [Acts 26:8, Luke 1:34-37, John 20:30-31, Luke 5:14]

- id: why-have-christians-done-such-terrible-things
  title: "Why have Christians done such terrible things?"
  aliases: [why are Christians hypocrites, what about the Crusades, hasn't religion caused wars, why are Christians so judgmental]
  text: >-
    Because Christians are sinners, and have often disobeyed the one they name. Crusades, persecution of Jews, the defence of slavery and concealed abuse are real, and call for repentance without excuses. Jesus warned that many would call him Lord while doing evil, and it is his own teaching that condemns these things most sharply. The same faith has also moved people to found hospitals and oppose injustice. If Christians have harmed you, that matters to God. The fairest test of Christianity is Christ himself.
  references: [Matthew 7:21-23, Romans 2:23-24, John 13:35, Matthew 26:52]

- id: is-it-a-sin-to-doubt-or-question-god
  title: "Is it a sin to doubt or question God?"
  aliases: [is it okay to question God, can Christians have doubts, is it wrong to be angry with God, is faith blind]
  text: >-
    Honest questions are no sin, and the Bible is full of them. Abraham, Job, the psalmists and Mary all asked why or how, and Jesus cried out a question from the cross. Scripture does warn against a hardened refusal to trust whatever the evidence, but doubt that keeps talking to God is a form of faith. Nor is faith meant to be blind: Luke investigated, Paul reasoned and Thomas was shown the wounds. Bring your questions into the open, and give them time.
  references: [Mark 9:24, Psalm 13:1-2, John 20:24-29, Habakkuk 1:2-3]

- id: why-doesnt-god-show-himself
  title: "Why doesn't God show himself?"
  aliases: [why is God hidden, why doesn't God give me a sign, why doesn't God make himself obvious]
  text: >-
    The Bible's own writers ask this, and Isaiah calls him a God who hides himself. Scripture answers that he has shown himself, in creation, in conscience and supremely in Jesus, though in ways that invite trust without compelling it. It also observes that spectacle seldom produces love: Israel made a golden calf within months of crossing the sea. That may not remove the ache. God promises that those who seek will find, and that one day we shall see face to face.
  references: [Isaiah 45:15, Acts 17:26-27, John 14:8-9, 1 Corinthians 13:12]

- id: is-the-bible-against-women
  title: "Is the Bible against women?"
  aliases: [is the Bible sexist, was Paul a misogynist, why does Paul tell women to be silent, how did Jesus treat women]
  text: >-
    The Bible comes from societies ruled by men and records much harm to women, but it begins by declaring both sexes God's image and presents domination as a result of sin. Jesus taught women, defended them and sent them to announce his resurrection. Paul's instruction about silence cannot be absolute, since the same letter expects women to pray and prophesy, and he names many as fellow workers. Christians still disagree about roles in church and home. No reading can justify contempt or abuse.
  references: [Genesis 1:27, Galatians 3:28, Luke 10:38-42, 1 Corinthians 11:5]

- id: can-i-be-good-without-god
  title: "Can I be good without God?"
  aliases: [can atheists be good, what does the Bible say about atheists, atheism, do you need religion to be moral]
  text: >-
    People who do not believe in God can certainly be kind, honest and brave, sometimes more so than believers. Paul says that God's law is written on every heart, and Jesus made a religious outsider the hero of his best-known story about love. Christians would say that all such goodness comes from God, acknowledged or not. They also believe that nobody, religious or otherwise, is good enough to need no mercy. The gospel is an offer of forgiveness and friendship with God to all alike.
  references: [Romans 2:14-15, Luke 10:33-37, Romans 3:23-24, James 1:17]

- id: what-happens-when-we-die
  title: "What happens when we die?"
  aliases: [is there life after death, afterlife, where do we go when we die, do we go straight to heaven, soul sleep]
  text: >-
    The Bible teaches that death is followed by meeting God, and finally by resurrection and judgement. Jesus promised the dying thief paradise that day, and Paul expected to depart and be with Christ. Most Christians therefore believe that those who trust him are consciously in his presence while awaiting new bodies. Some understand the interval as a sleep, and Catholics believe that many undergo a purification. The final hope is shared by all: Christ returns, the dead are raised and creation is made new.
  references: [Luke 23:43, Philippians 1:21-23, John 11:25-26, 1 Thessalonians 4:13-17]

- id: what-will-heaven-be-like
  title: "What will heaven be like?"
  aliases: [will heaven be boring, what will we do in heaven, are the streets really gold, what is the new earth like]
  text: >-
    The Bible describes it mostly in pictures: a feast, a garden city, a home with many rooms. At its centre is God, seen face to face, and there is no more death, pain or evil. The final scene is a renewed earth, with people raised in real bodies, gathered from every nation. They worship, serve and reign, which suggests a full and active life. Gold streets and jewelled gates are John's way of conveying a splendour that he could hardly put into words.
  references: [Revelation 21:1-4, Revelation 22:1-5, John 14:2-3, Isaiah 25:6-8]

- id: will-we-know-each-other-in-heaven
  title: "Will we know each other in heaven?"
  aliases: [will I see my loved ones again, will we recognise people in heaven, will we be married in heaven, reunited in heaven]
  text: >-
    The Bible gives good reason to expect so. Paul comforts bereaved Christians with the promise that they will be together with those who have died, and with the Lord. The risen Jesus was known by his friends, and Moses and Elijah were still themselves at the transfiguration. Jesus said that there will be no marrying in the resurrection, which can sound like a loss. Christians understand it to mean that love will be fuller there, and that nothing good between two people will be wasted.
  references: [1 Thessalonians 4:13-18, 1 Corinthians 13:12, Matthew 17:3, Matthew 22:30]

- id: do-babies-who-die-go-to-heaven
  title: "Do babies who die go to heaven?"
  aliases: [what happens to children who die, age of accountability, unbaptised babies, is my baby in heaven]
  text: >-
    Christians across the traditions entrust them to God with strong hope, though the Bible does not address the question directly. Jesus welcomed infants and said that God's kingdom belongs to such as these, and that the Father does not will one little one to perish. David expected to go to his dead son. Many Protestants are confident that all who die too young to understand are saved through Christ. Catholic teaching commends unbaptised children to God's mercy with hope. He loves your child even more than you do.
  references: [Matthew 19:14, 2 Samuel 12:22-23, Matthew 18:14]

- id: do-pets-go-to-heaven
  title: "Do pets go to heaven?"
  aliases: [will my dog be in heaven, do animals have souls, are there animals in heaven, do animals go to heaven]
  text: >-
    The Bible does not say whether particular animals will live again. It does say that God cares for every creature, that not a sparrow is forgotten and that creation itself will be freed from decay. Isaiah's picture of the world to come includes wolves and lambs. Some Christian thinkers have held that animal life simply ends; others, including John Wesley, have hoped for its restoration. You can safely leave a creature you loved with the God who made it and loved it first.
  references: [Romans 8:19-21, Isaiah 11:6-9, Luke 12:6, Psalm 36:6]

- id: do-people-become-angels-when-they-die
  title: "Do people become angels when they die?"
  aliases: [is my loved one an angel now, can the dead see us, are my loved ones watching over me, can people in heaven see us]
  text: >-
    No, in the Bible angels and humans are different kinds of creature, and we remain ourselves. Jesus said that the risen will be like the angels in no longer dying or marrying. Whether those with God can see us is not made clear. Hebrews speaks of a cloud of witnesses, which may mean that their lives testify to us. Catholic and Orthodox Christians believe that they know of us and pray for us; many Protestants are more reserved. All agree that they are safe with Christ.
  references: [Luke 20:34-36, Hebrews 12:1, Hebrews 12:22-23, Philippians 1:23]

- id: are-near-death-experiences-real
  title: "Are near-death experiences real?"
  aliases: [near-death experiences, people who say they visited heaven, can I trust books about visiting heaven]
  text: >-
    People certainly have such experiences, but the Bible gives us no way to confirm what they are. Some may be a gift of comfort and some may arise from the brain under stress; the accounts differ, and at least one well-known story was later retracted. Lazarus left no report, and Paul, caught up to paradise, said that he was not permitted to tell what he heard. Listen kindly and test the claims by Scripture. Christian hope rests on the resurrection of Jesus.
  references: [2 Corinthians 12:2-4, Luke 16:31, 1 Thessalonians 5:21, 1 Peter 1:3]

- id: when-will-jesus-come-back
  title: "When will Jesus come back?"
  aliases: [are we living in the end times, when will the world end, is the end near, why hasn't Jesus returned yet]
  text: >-
    Nobody knows, and Jesus said so plainly: the day is known only to the Father. Every date that has been confidently announced has proved wrong. Wars, earthquakes and deceivers have marked every century, and the New Testament already called its own time the last days. Peter explains the apparent delay as God's patience, giving people room to repent. It could be soon or far off, so Jesus tells us to live in such a way that we would be glad to see him on any day.
  references: [Matthew 24:36-44, Acts 1:6-8, 2 Peter 3:8-9]

- id: could-i-take-the-mark-of-the-beast-by-accident
  title: "Could I take the mark of the beast by accident?"
  aliases: [is the vaccine the mark of the beast, are microchips the mark of the beast, is digital money the mark, have I taken the mark]
  text: >-
    No, in Revelation the mark always goes with knowingly worshipping the beast, so nobody receives it by accident. It is the counterpart of God's seal on his servants' foreheads, and stands for allegiance. The first readers faced pressure to honour the Roman emperor as divine in order to trade. Some Christians expect a final, literal form of that demand; others see a recurring pattern. A vaccine, bank card or barcode involves no such worship. Christ is well able to keep those who belong to him.
  references: [Revelation 13:15-18, Revelation 14:9-12, Revelation 7:3, John 10:28]

- id: is-modern-israel-a-fulfilment-of-prophecy
  title: "Is modern Israel a fulfilment of prophecy?"
  aliases: [should Christians support Israel, Israel and Palestine, has the church replaced Israel, Christian Zionism]
  text: >-
    Christians disagree. Some see the modern state as fulfilling God's promises of the land and as a sign of the end. Others believe that those promises are fulfilled in Christ and widened to the whole earth, and assess the state as they would any other. Paul insists that God has not cast off the Jewish people. The prophets held Israel's own rulers to account for justice, so no government is above criticism. Israelis and Palestinians, among whom are ancient Christian communities, all bear God's image and need our prayers for peace.
  references: [Romans 11:25-29, Genesis 12:1-3, Galatians 3:28-29, Psalm 122:6]
