- id: healing
  title: Healing
  aliases: [heal, healed, prayer for healing, get well, divine healing, heal me, getting better]
  text: >-
    God is a healer, and Scripture invites us to pray for the sick. Jesus healed many as a sign of God's kingdom. Yet Paul's own affliction remained, and he left a friend ill at Miletus, so continued illness is no proof of weak faith. Pray and keep to your treatment. Complete healing is promised at the resurrection.
  references: [James 5:14-16, Jeremiah 17:14, Psalm 103:2-3, Isaiah 53:5, Psalm 147:3]

- id: sickness
  title: Sickness
  aliases: [illness, sick, ill, disease, unwell, being sick, a sick friend, visiting the sick]
  text: >-
    God stays with people in sickness and sustains them on their beds. Jesus was drawn to the ill and rejected the idea that a man's condition must be someone's fault. James tells the sick to call for the church's prayers. If you are too tired to pray, let others do it, and take the medical care you need.
  references: [Psalm 41:3, James 5:14-15, Isaiah 41:10, Psalm 73:26, Matthew 25:36]

- id: chronic-illness
  title: Chronic illness
  aliases: [chronic pain, long-term illness, constant pain, not healed, living with pain, incurable]
  text: >-
    The Bible makes room for illness that does not go away. Paul prayed repeatedly about his thorn and was given grace to live with it. Timothy had frequent ailments. You may lament, keep asking and seek relief from pain without any failure of faith. Scripture says that we groan while waiting for our bodies to be made new.
  references: [2 Corinthians 12:8-10, 2 Corinthians 4:16-18, Psalm 73:26, Romans 8:23, Revelation 21:4]

- id: cancer
  title: Cancer
  aliases: [diagnosis, chemotherapy, serious illness, bad diagnosis, tumour, test results, I have cancer]
  text: >-
    The Bible does not discuss cancer, but it speaks to people who have had frightening news. Hezekiah turned his face to the wall and wept when told of his illness. God promises to be with you in deep water. You may ask boldly for healing while taking treatment, and no scan result can separate you from his love.
  references: [Isaiah 41:10, Isaiah 43:2, Psalm 23:4, Romans 8:38-39, Isaiah 38:2-3]

- id: surgery
  title: Surgery
  aliases: [operation, hospital, before surgery, in hospital, anaesthetic, going into hospital]
  text: >-
    Scripture says nothing of modern surgery, but much about being kept by God when we are helpless. He does not sleep while you do. Before an operation you can name your fears to him, pray for the team and hold one short verse in mind. Most hospitals have a chaplain who will gladly visit.
  references: [Isaiah 41:10, Philippians 4:6-7, Psalm 121:2-4, Psalm 56:3, Psalm 4:8]

- id: doctors-and-medicine
  title: Doctors and medicine
  aliases: [medicine, doctors, medication, vaccines, nurses, medical treatment, vaccination, blood transfusion]
  text: >-
    The Bible treats medical care as a good thing that goes together with prayer. Luke was a physician, Isaiah prescribed a poultice and Paul suggested a remedy for Timothy's stomach. Vaccines and modern drugs are not mentioned, and nearly all churches welcome them. Never stop a treatment as a test of faith; talk to your doctor.
  references: [Matthew 9:12, Colossians 4:14, 1 Timothy 5:23, Luke 10:34, Isaiah 38:21]

- id: mental-health
  title: Mental health
  aliases: [mental illness, therapy, counselling, antidepressants, bipolar, ocd, schizophrenia, therapist]
  text: >-
    The Bible does not use modern diagnoses, but it shows God caring for people in deep mental distress. Elijah, Job and the psalmists all reached breaking point. Mental illness should not be assumed to be sin, weak faith or a demon. Therapy and medication can be God's means of help, along with prayer and steady friends.
  references: [Psalm 34:17-18, Matthew 11:28-30, 1 Peter 5:7, Psalm 42:11, 1 Kings 19:5-7]

- id: disability
  title: Disability
  aliases: [disabled, special needs, autism, adhd, blindness, deafness, wheelchair, neurodiversity]
  text: >-
    Disabled people bear God's image fully and are needed in his church. Jesus denied that a man's blindness was caused by anyone's sin, and he asked Bartimaeus what he wanted before acting. Moses led with a speech difficulty. Conditions such as autism are not named in Scripture, but Paul calls the members whom others think weaker indispensable.
  references: [John 9:1-3, Psalm 139:13-14, 1 Corinthians 12:22, 2 Corinthians 12:9, Leviticus 19:14]

- id: dementia
  title: Dementia
  aliases: [alzheimer's, memory loss, losing my memory, senility, forgetting God, cognitive decline]
  text: >-
    Dementia is not named in the Bible, which does promise that God never forgets his own. Our safety rests on his hold on us, and that remains when memory fails. He carries his people into old age. Familiar hymns, psalms and the Lord's Prayer may still reach someone, and those who care for them need support too.
  references: [Isaiah 46:4, Isaiah 49:15-16, Romans 8:38-39, Psalm 71:9, 2 Timothy 2:19]

- id: growing-old
  title: Growing old
  aliases: [old age, ageing, aging, elderly, getting older, grey hair, seniors, long life]
  text: >-
    God promises to carry his people into old age, and Scripture calls grey hair a crown. It is honest about failing eyes and trembling hands. It also shows Abraham, Moses, Simeon and Anna receiving their greatest moments late in life. Paul says that the inner person can be renewed daily while the body wears out.
  references: [Isaiah 46:4, Psalm 92:12-14, Proverbs 16:31, 2 Corinthians 4:16, Psalm 71:18, Leviticus 19:32]

- id: death
  title: Death
  aliases: [dying, mortality, die, passing away, terminal illness, end of life, deathbed, hospice]
  text: >-
    The Bible calls death an enemy, and announces that Jesus has defeated it by rising again. Those who die trusting him are with him and will be raised. Christians may therefore grieve and hope at once. When death is near, it is enough to pray as Jesus did, placing your spirit in the Father's hands.
  references: [John 11:25-26, Psalm 23:4, 1 Corinthians 15:55-57, Revelation 21:4, Romans 14:8, Philippians 1:21]

- id: sleep
  title: Sleep
  aliases: [insomnia, can't sleep, sleepless, bedtime, night, before bed, nightmares, good night, evening prayer]
  text: >-
    Sleep is God's gift, and we can lie down in peace because he stays awake. David slept while on the run from his son. Other psalmists lay awake and used the hours to pray, so a bad night is no spiritual failure. Hand over what is unfinished, and see a doctor if sleeplessness goes on.
  references: [Psalm 4:8, Proverbs 3:24, Psalm 127:2, Psalm 121:3-4, Psalm 63:6-7]

- id: the-body
  title: The body
  aliases: [health, my body, body is a temple, taking care of my body, healthy living, wellness, physical health]
  text: >-
    Your body is God's good creation and, for a Christian, a temple of the Holy Spirit. Paul said so while teaching about sex, and the principle supports sensible care of every kind. God's Son took a body and rose in one. Health is worth tending with gratitude, though it is no measure of holiness.
  references: [1 Corinthians 6:19-20, Romans 12:1, Psalm 139:14, 3 John 1:2, 1 Corinthians 10:31]

- id: beauty-and-body-image
  title: Beauty and body image
  aliases: [beauty, body image, appearance, looks, I feel ugly, inner beauty, weight, cosmetic surgery, vanity]
  text: >-
    God looks at the heart, and he made your body with care. The Bible appreciates physical beauty while saying frankly that it fades and cannot show a person's worth. Isaiah says that God's servant had no looks to attract us. You may enjoy caring for your appearance without letting the mirror pass judgement on you.
  references: [1 Samuel 16:7, Psalm 139:14, 1 Peter 3:3-4, Proverbs 31:30, Genesis 1:27]

- id: eating-disorders
  title: Eating disorders
  aliases: [anorexia, bulimia, binge eating, eating disorder, afraid to eat, starving myself]
  text: >-
    The Bible does not name eating disorders, which are serious illnesses and deserve compassion and treatment. God values you at every size, and he tended an exhausted Elijah with food and patience. Please speak to a doctor or a specialist support service soon. Religious fasting is unsafe while you are unwell, and God does not ask it of you.
  references: [Psalm 139:13-14, Psalm 34:18, Matthew 11:28-30, 1 Kings 19:7, Romans 8:1]

- id: food
  title: Food
  aliases: [eating, diet, meals, dieting, what to eat, saying grace, grace before meals, cooking]
  text: >-
    Food is God's gift, to be received with thanks and shared. Jesus ate with so many people that critics called him a glutton, and he gave thanks before meals. The New Testament lays down no special diet for Christians and tells them not to judge each other's plates. Eating, too, can be done to God's glory.
  references: [1 Corinthians 10:31, 1 Timothy 4:4-5, Ecclesiastes 9:7, Psalm 145:15-16, Romans 14:3]

- id: vegetarianism
  title: Vegetarianism
  aliases: [vegan, vegetarian, eating meat, veganism, meat, plant-based]
  text: >-
    The Bible permits eating meat and respects those who choose not to. Plants are the food given in Eden, and animals are added after the flood. The risen Jesus ate fish. Paul tells meat-eaters and vegetable-eaters to stop despising each other, since both give thanks to God. Either way, cruelty to animals is wrong.
  references: [Romans 14:2-3, Genesis 1:29, Genesis 9:3, Romans 14:6, Daniel 1:12]

- id: exercise-and-sport
  title: Exercise and sport
  aliases: [exercise, fitness, sport, sports, athletes, working out, competition, running the race]
  text: >-
    Paul says that bodily training has some value, and godliness has more. He evidently knew the games, and drew on running and boxing to describe the Christian life. Exercise is one way to look after the body God gave you. Compete fairly and enjoy it, remembering that no verse promises your side a win.
  references: [1 Timothy 4:8, 1 Corinthians 9:24-26, 1 Corinthians 6:19-20, 2 Timothy 2:5, Hebrews 12:1]

- id: tattoos
  title: Tattoos
  aliases: [tattoo, piercings, piercing, body art, getting a tattoo, are tattoos a sin]
  text: >-
    One verse, in Leviticus, forbids marking the body, alongside cutting oneself for the dead. Most Christians see it as a rule separating Israel from pagan rites and treat tattoos today as a matter of conscience. Some think it still applies. The New Testament is silent on them, so consider the meaning, your motive and the permanence.
  references: [Leviticus 19:28, 1 Corinthians 6:19-20, 1 Corinthians 10:31, Romans 14:22-23, 1 Samuel 16:7]

- id: modesty-and-clothing
  title: Modesty and clothing
  aliases: [modesty, clothing, clothes, what to wear, dress, makeup, jewellery, fashion, modest]
  text: >-
    The Bible asks for dress that is decent and free from showing off. Its main passages on modesty concern costly display, such as gold and elaborate hair, in churches that included the poor. It sets no measurements, and customs vary. Jesus makes each person responsible for their own eyes, so clothing never excuses another's behaviour.
  references: [1 Timothy 2:9-10, 1 Peter 3:3-4, Colossians 3:12, Matthew 6:28-30, 1 Samuel 16:7]

- id: abortion
  title: Abortion
  aliases: [terminating a pregnancy, pro-life, pro-choice, I had an abortion, sanctity of life, when does life begin]
  text: >-
    The Bible does not address abortion directly, but it speaks of God knowing and forming us in the womb. Christians have opposed it from early times, as Catholic, Orthodox and most evangelical churches do now. Some churches accept it in grave circumstances or leave it to conscience. If this is part of your story, God's mercy and care are open to you.
  references: [Psalm 139:13-15, Jeremiah 1:5, Genesis 1:27, Luke 1:44, Psalm 103:11-13]

- id: contraception
  title: Contraception
  aliases: [birth control, family planning, the pill, contraceptives, choosing not to have children, sterilisation]
  text: >-
    The Bible gives no direct ruling on contraception, while calling children a blessing. The Catholic Church teaches that each marital act should be open to life, and permits natural family planning. Most Protestants, and many Orthodox, allow couples to use contraception responsibly. It is a decision for husband and wife to make together, with prayer and medical advice.
  references: [Psalm 127:3, Genesis 1:28, 1 Corinthians 7:5, 1 Timothy 5:8, James 1:5]

- id: fertility-treatment
  title: Fertility treatment
  aliases: [ivf, surrogacy, embryos, assisted reproduction, sperm donation, egg donation]
  text: >-
    The Bible knows the ache for a child but says nothing of IVF or similar treatment. Catholic teaching opposes methods that separate conception from the marital act. Many Protestants accept IVF, with concern for how embryos are treated and for the use of donors or surrogates. All hold that a child, however conceived, bears God's image.
  references: [Psalm 139:13-15, James 1:5, Psalm 127:3, 1 Samuel 1:27, Genesis 1:27]

- id: assisted-dying
  title: Assisted dying
  aliases: [euthanasia, assisted suicide, mercy killing, life support, right to die, withdrawing treatment]
  text: >-
    The Bible does not discuss assisted dying, but it treats life as God's gift and forbids killing. Most churches therefore oppose deliberately ending a life, while accepting pain relief and the refusal of burdensome treatment. Some Christians argue for it from compassion. If you are facing this, tell your doctors and a chaplain what you fear; palliative care can do much.
  references: [Exodus 20:13, Psalm 31:15, Romans 14:7-8, Job 1:21, Psalm 23:4]

- id: organ-donation
  title: Organ donation
  aliases: [donating organs, organ donor, transplant, giving blood, organ transplant, donating my body]
  text: >-
    Organ donation is not mentioned in the Bible, and most churches welcome it as an act of love when freely chosen. It cannot hinder the resurrection, since God raises the dead by his own power and gives a transformed body. Nobody is obliged to donate. Telling your family your wishes spares them a hard decision.
  references: [John 15:13, 1 Corinthians 15:42-44, Mark 12:31, Philippians 3:21, 2 Corinthians 9:7]

- id: cremation
  title: Cremation
  aliases: [burial, cremated, ashes, being buried, scattering ashes, is cremation a sin]
  text: >-
    The Bible does not forbid cremation, although burial was the usual practice of Israel and the early church. Most Protestants accept either. The Catholic Church permits it if the ashes are reverently laid to rest, and the Orthodox normally require burial. God is able to raise the dead whatever has become of their bodies.
  references: [Genesis 3:19, 1 Corinthians 15:42-44, Ecclesiastes 12:7, John 5:28-29, Philippians 3:21]
