- id: anxiety
  title: Anxiety
  aliases: [worry, anxious, worried, worrying, nervous, overthinking, can't stop worrying, nerves, fretting]
  text: >-
    The Bible invites anxious people to hand each worry to God, because he cares for them. Paul wrote from prison about praying with thanks, and Jesus told his hearers to take one day at a time. Anxiety is no proof of weak faith. If it keeps you from ordinary life, a doctor or counsellor can help.
  references: [Philippians 4:6-7, 1 Peter 5:7, Matthew 6:33-34, Matthew 6:25-27, Psalm 94:19]

- id: fear
  title: Fear
  aliases: [afraid, scared, frightened, fear not, do not be afraid, terrified, fearful, phobia, dread]
  text: >-
    God's usual answer to fear is the promise that he is with us. He said it to exiles in Babylon, to Joshua at the border and to disciples in a storm. The danger was often real. David admits to being afraid and chooses trust in the same breath, so you can pray while you are still shaking.
  references: [Isaiah 41:10, 2 Timothy 1:7, Psalm 56:3-4, Psalm 27:1, Psalm 23:4, 1 John 4:18]

- id: depression
  title: Depression
  aliases: [depressed, low mood, feeling numb, feeling empty, downcast, can't get out of bed, melancholy, in a dark place]
  text: >-
    Scripture shows God staying close to people whose spirits are crushed. The psalmists describe long darkness without being scolded, and when Elijah wanted to give up, God began with sleep and food. Depression is an illness that faithful people suffer too. Please tell someone you trust and see a doctor; treatment and prayer belong together.
  references: [Psalm 34:17-18, Psalm 42:11, Psalm 40:1-3, 1 Kings 19:4-6, Matthew 11:28]

- id: sadness
  title: Sadness
  aliases: [sad, unhappy, sorrow, feeling down, miserable, upset, bad day, heavy heart, cheer me up]
  text: >-
    Sadness has an accepted place in the life of faith, and God draws near to those who feel it. Jesus himself was deeply sorrowful and told his friends so. Many psalms simply tell God how bad things are. They also expect that sorrow will have an end, even when the night is a long one.
  references: [Psalm 34:18, Psalm 30:5, John 16:22, Revelation 21:4, Ecclesiastes 3:4]

- id: grief
  title: Grief
  aliases: [grieving, mourning, bereavement, loss, death of a loved one, someone I love died, lost a loved one, my friend died, sympathy, condolences]
  text: >-
    God promises comfort to those who mourn, and sets no timetable for it. Jesus wept at his friend's grave even though he was about to raise him. Paul expects Christians to grieve, with the hope of resurrection alongside the pain. Let other people keep you company, and speak to God as plainly as you need to.
  references: [Matthew 5:4, Psalm 34:18, Revelation 21:4, 1 Thessalonians 4:13-14, John 11:33-35, Psalm 147:3]

- id: loneliness
  title: Loneliness
  aliases: [lonely, alone, isolated, isolation, no friends, I feel so alone, nobody cares, lonesome]
  text: >-
    God promises never to leave his people, and he also says that being alone is not good for us. David prayed about loneliness, and Paul was deserted at his trial. Both found the Lord near. Wanting human company is part of how you were made, so one message to a friend or visit to a church is worth the effort.
  references: [Deuteronomy 31:8, Psalm 25:16-17, Matthew 28:20, Psalm 68:5-6, Psalm 27:10, 2 Timothy 4:16-17]

- id: anger
  title: Anger
  aliases: [angry, temper, rage, mad, furious, losing my temper, irritable, anger management, yelling, annoyed]
  text: >-
    The Bible tells us to be slow to anger and quick to deal with it. Anger can be a right response to wrong, as it was in Jesus, but ours easily turns cruel or hardens overnight. James advises listening first. Proverbs adds that a soft answer can take the heat out of a quarrel.
  references: [Ephesians 4:26-27, James 1:19-20, Proverbs 15:1, Proverbs 29:11, Proverbs 16:32]

- id: bitterness
  title: Bitterness
  aliases: [bitter, resentment, grudge, grudges, resentful, holding a grudge, unforgiveness, taking offence]
  text: >-
    Scripture urges us to put bitterness away, picturing it as a root that spreads and harms many. It usually starts with a real injury. Naomi told everyone how bitter she felt, and God went on caring for her. Healing often begins with naming the hurt to him and asking for the willingness to release it.
  references: [Ephesians 4:31-32, Hebrews 12:14-15, Leviticus 19:18, Colossians 3:13, Proverbs 19:11]

- id: guilt
  title: Guilt
  aliases: [guilty, condemnation, I feel guilty, forgiving myself, can't forgive myself, guilty conscience, self-condemnation]
  text: >-
    Guilt can be confessed and completely forgiven, because Christ has carried it. David describes how silence wore him down and how relief came when he owned up. Put right what you can. If the feeling lingers after that, John says that God is greater than our accusing hearts, and his verdict is the one that stands.
  references: [Romans 8:1, 1 John 1:9, Psalm 103:12, Psalm 32:3-5, 1 John 3:20]

- id: shame
  title: Shame
  aliases: [ashamed, embarrassed, humiliated, disgrace, humiliation, I feel dirty, embarrassment]
  text: >-
    God meets ashamed people by covering them and restoring their dignity. He clothed Adam and Eve when they hid, and Jesus endured public disgrace on the cross. Some shame comes from what we did, and some from what others did to us, for which we bear no blame. Neither kind makes him turn away.
  references: [Psalm 34:4-5, Romans 10:11, Isaiah 54:4, Hebrews 12:2, Isaiah 61:7]

- id: regret
  title: Regret
  aliases: [regrets, remorse, mistakes, past mistakes, I messed up, wasted years, bad choices]
  text: >-
    Regret can lead us back to God, who makes a future for people with a past. Paul had persecuted the church and Peter had denied Jesus; both were given work to do afterwards. Paul distinguishes a sorrow that changes us from one that only drags us down. Learn what there is to learn, and accept mercy.
  references: [Philippians 3:13-14, 2 Corinthians 7:10, Isaiah 43:25, Joel 2:25, 1 Timothy 1:15-16]

- id: doubt
  title: Doubt
  aliases: [doubts, doubting, unbelief, losing my faith, struggling to believe, questioning my faith, deconstruction, weak faith]
  text: >-
    Jesus is patient with people who doubt. He helped a father who could only half believe, showed Thomas his wounds and sent evidence to John the Baptist in prison. Questions can be brought straight to him. It helps to name the particular doubt and talk it over with a Christian who will not be alarmed by it.
  references: [Mark 9:23-24, John 20:27-29, Matthew 14:30-31, James 1:5-6, Matthew 11:2-4]

- id: despair
  title: Despair
  aliases: [hopeless, hopelessness, no hope, desperate, rock bottom, no way out, at the end of my rope]
  text: >-
    The Bible speaks hope from inside despair. The writer of Lamentations said his hope had perished, then remembered that God's mercies come new each morning. Paul once despaired of life itself. You can cry out from the depths as they did. If you feel unsafe, please tell someone today or ring a crisis line.
  references: [Lamentations 3:21-23, 2 Corinthians 4:8-9, Psalm 42:5, Psalm 130:1-2, 2 Corinthians 1:8-10]

- id: discouragement
  title: Discouragement
  aliases: [discouraged, disheartened, losing heart, demoralised, frustrated, frustration, I need encouragement, uplifting verses]
  text: >-
    God heartens discouraged people by reminding them that he is present and their effort counts. Joshua heard this when he faced a task too big for him. Paul compares doing good to sowing, where nothing shows for a long time. A lack of visible results today says little about what the harvest will be.
  references: [Joshua 1:9, Galatians 6:9, 2 Corinthians 4:16-18, 1 Corinthians 15:58, Psalm 31:24]

- id: disappointment
  title: Disappointment
  aliases: [disappointed, let down, unmet expectations, dashed hopes, things didn't work out, broken dreams, setbacks]
  text: >-
    Scripture admits that disappointed hope makes the heart sick, and it points to a God who is still at work. Two disciples on the Emmaus road told a stranger what they had hoped for, unaware that he was Jesus. You can tell him the same. Habakkuk learned to rejoice in God with the fields still empty.
  references: [Romans 8:28, Proverbs 13:12, Habakkuk 3:17-18, Romans 5:3-5, Psalm 73:26]

- id: stress
  title: Stress
  aliases: [stressed, overwhelmed, pressure, can't cope, too much to handle, stressed out, burdens, under pressure]
  text: >-
    Jesus invites overloaded people to come to him and find rest. The psalms teach us to throw our burden on the Lord and ask for higher ground when we are swamped. There is practical counsel too: Moses was told that his workload would wear him out, and that he must share it with others.
  references: [Matthew 11:28-30, Psalm 55:22, Psalm 61:1-2, Philippians 4:6-7, Exodus 18:17-18]

- id: weariness
  title: Weariness
  aliases: [tired, exhausted, weary, burnout, burned out, burnt out, worn out, fatigue, drained, no energy]
  text: >-
    God gives strength to the weary and does not despise their limits. Isaiah says that even the young collapse. Jesus sat down tired beside a well, and took his disciples away when they had no time to eat. Exhaustion may call for sleep, food, fewer duties or a doctor's visit, all of which can be received as his care.
  references: [Isaiah 40:29-31, Matthew 11:28-30, Galatians 6:9, Mark 6:31, 1 Kings 19:7-8]

- id: panic
  title: Panic
  aliases: [panic attack, panic attacks, panicking, calm down, racing heart, help me calm down, freaking out]
  text: >-
    The psalms give short prayers for moments when terror takes over the body. David describes trembling, a pounding heart and the wish to fly away. Breathe slowly and repeat a single line; that is enough. Panic attacks can be treated, so tell a doctor, and get urgent help for chest pain or symptoms that are new.
  references: [Psalm 56:3, Isaiah 41:13, John 14:27, Psalm 46:1-2, Psalm 55:4-6]

- id: heartbreak
  title: Heartbreak
  aliases: [broken heart, brokenhearted, heartbroken, breakup, break up, we broke up, heartache, got dumped, unrequited love]
  text: >-
    The Lord is close to the brokenhearted and binds up their wounds. That picture suggests careful attention and time to mend. The end of a relationship is a real loss, including the future you had imagined, and you may grieve it. Pour it out to God, and stay near the people who love you.
  references: [Psalm 147:3, Psalm 34:18, Psalm 73:26, Psalm 62:8, Isaiah 61:1]

- id: rejection
  title: Rejection
  aliases: [rejected, unwanted, abandoned, abandonment, left out, excluded, unloved, nobody loves me, don't fit in]
  text: >-
    God receives those whom other people turn away. Jesus was despised and rejected himself, and he promised never to send off anyone who comes to him. David trusted that even if his parents left him, the Lord would take him in. Another person's refusal hurts, but it cannot settle what you are worth.
  references: [Psalm 27:10, Isaiah 53:3, John 6:37, 1 Peter 2:4, Isaiah 49:15-16]

- id: betrayal
  title: Betrayal
  aliases: [betrayed, backstabbed, broken trust, a friend betrayed me, treachery, fake friends, trust issues]
  text: >-
    The Bible treats betrayal as one of the deepest wounds, and Jesus suffered it from a friend at his own table. David said he could have borne it from an enemy. He took his anger to God and left justice there. Forgiveness may come slowly, and trust can reasonably wait for evidence of change.
  references: [Psalm 55:12-14, Psalm 41:9, 2 Timothy 4:16-17, Luke 22:47-48, Genesis 50:20]

- id: envy
  title: Envy
  aliases: [jealousy, jealous, envious, coveting, covet, covetousness, I want what they have]
  text: >-
    Envy eats at the person who holds it, and Scripture calls us away from it towards love and contentment. Proverbs likens it to rot in the bones. It drove Joseph's brothers to sell him and Saul to hunt David. Admitting it to God, then giving thanks for the other person's good, begins to loosen its grip.
  references: [Proverbs 14:30, James 3:14-16, 1 Corinthians 13:4, Exodus 20:17, Galatians 5:26]

- id: comparison
  title: Comparison
  aliases: [comparing myself to others, comparing, everyone is ahead of me, falling behind, fear of missing out, fomo, rivalry]
  text: >-
    Scripture advises attending to your own calling instead of measuring yourself against others. When Peter asked what would happen to another disciple, Jesus told him simply to follow. Paul pictures the church as a body, where a foot has no reason to wish it were a hand. You see only a little of anyone else's life.
  references: [Galatians 6:4-5, 2 Corinthians 10:12, John 21:21-22, 1 Corinthians 12:15-17, Romans 12:6]

- id: self-worth
  title: Self-worth
  aliases: [self-esteem, worthless, insecure, insecurity, not good enough, I hate myself, self-love, my value, low self-esteem, loving yourself]
  text: >-
    Your worth comes from being made in God's image and loved by him. It was settled before you achieved anything. Jesus said that the Father, who notices every sparrow, has counted the hairs of your head. Christ died for us while we were still sinners, so failure cannot lower the value he has put on you.
  references: [Psalm 139:13-14, Luke 12:6-7, Genesis 1:27, Romans 5:8, Ephesians 2:10]

- id: confusion
  title: Confusion
  aliases: [confused, feeling lost, I feel lost, clarity, perplexed, nothing makes sense, bewildered]
  text: >-
    When life makes no sense, the Bible invites us to ask God for wisdom and trust him for the next step. Paul described himself as perplexed without being in despair. King Jehoshaphat prayed that he had no idea what to do, but his eyes were on God. Partial understanding is the normal condition of believers.
  references: [Proverbs 3:5-6, James 1:5, 2 Chronicles 20:12, 1 Corinthians 13:12, Psalm 119:169]

- id: failure
  title: Failure
  aliases: [failed, failing, I feel like a failure, falling short, defeat, I failed, getting back up]
  text: >-
    Failure need not be the end of anyone's story with God. Proverbs describes a righteous person as one who falls seven times and gets up. Jesus foresaw Peter's collapse, prayed for him beforehand and planned his return. The Lord holds the hand of those who stumble, and his grace is given where our ability runs out.
  references: [Proverbs 24:16, Psalm 37:23-24, 2 Corinthians 12:9, Micah 7:8, Luke 22:31-32]

- id: joy
  title: Joy
  aliases: [joyful, rejoice, rejoicing, gladness, delight, joy of the Lord, finding joy]
  text: >-
    Joy in the Bible is gladness rooted in God, which can survive hard circumstances. Paul urged it from prison, and Jesus spoke of it the night before he died. It grows as a fruit of the Spirit, so you need not force a smile. Remembering God's goodness and sharing meals and songs with others all feed it.
  references: [Philippians 4:4, Nehemiah 8:10, Psalm 16:11, John 15:11, Romans 15:13]

- id: happiness
  title: Happiness
  aliases: [happy, being happy, enjoying life, pleasure, fun, enjoyment, how to be happy]
  text: >-
    Scripture says lasting happiness is found in knowing God and walking in his ways. It also welcomes ordinary pleasures: Ecclesiastes calls food, drink and satisfying work his gifts. Chased for its own sake, pleasure proved empty to the same writer. Jesus surprised his hearers by calling the humble and the merciful the fortunate ones.
  references: [Psalm 37:4, Ecclesiastes 3:12-13, Psalm 144:15, Psalm 1:1-3, Matthew 5:7-9]

- id: peace
  title: Peace
  aliases: [inner peace, peace of mind, calm, peaceful, serenity, peace of God, tranquillity]
  text: >-
    Jesus gives a peace that does not depend on life being calm. He promised it to frightened friends hours before his arrest. It begins with being reconciled to God, and guards our minds as we pray. In the Bible the word also covers wholeness and right relationships, so it reaches well beyond a feeling.
  references: [John 14:27, Philippians 4:6-7, Isaiah 26:3, John 16:33, Romans 5:1]

- id: hope
  title: Hope
  aliases: [hopeful, hoping, I need hope, living hope, hope in God, optimism]
  text: >-
    Biblical hope is confident expectation that God will keep his promises. It rests on the resurrection of Jesus, which is why Peter calls it living. Hebrews pictures it as an anchor. Jeremiah spoke of a hopeful future to exiles who had seventy years to wait, so it can live alongside a long stretch of difficulty.
  references: [Romans 15:13, Jeremiah 29:11, Isaiah 40:31, Hebrews 6:19, 1 Peter 1:3, Lamentations 3:21-23]

- id: comfort
  title: Comfort
  aliases: [comforting, consolation, I need comfort, hurting, God of all comfort, solace, reassurance]
  text: >-
    God is called the God of all comfort, who comes alongside us in every kind of trouble. Scripture compares him to a shepherd in a dark valley and a mother soothing her child. His comfort often arrives through people: Paul was consoled by a visit from Titus. In time we can pass on what we received.
  references: [2 Corinthians 1:3-4, Psalm 23:4, Matthew 11:28, Isaiah 66:13, Psalm 119:76]

- id: courage
  title: Courage
  aliases: [brave, bravery, courageous, boldness, bold, be strong and courageous, facing my fears]
  text: >-
    Courage in Scripture means doing what is right because God goes with you. Joshua needed to be told several times. Esther asked her people to fast before she risked approaching the king, and the first Christians prayed for boldness after being threatened. It is something you can ask for, and fear may still be present when you act.
  references: [Joshua 1:9, Deuteronomy 31:6, Psalm 27:14, 1 Corinthians 16:13, Acts 4:29]

- id: strength
  title: Strength
  aliases: [strong, I need strength, inner strength, give me strength, strengthen, resilience, God is my strength]
  text: >-
    God supplies strength to people who have run out of their own. Isaiah promises renewal to those who wait for him. When Paul said he could do all things through Christ, he meant enduring both hunger and plenty. The help is often enough for one day, and is given again the next morning.
  references: [Philippians 4:13, Isaiah 40:29-31, Isaiah 41:10, Psalm 46:1, Ephesians 6:10]

- id: weakness
  title: Weakness
  aliases: [weak, inadequate, helpless, powerless, inadequacy, limitations, impostor syndrome, unqualified]
  text: >-
    God's power is seen most clearly in human weakness. Paul begged three times for an affliction to be removed and was promised sufficient grace instead. Moses and Gideon both protested that they were the wrong choice. The Lord remembers that we are dust, and his Spirit helps even when we cannot find words to pray.
  references: [2 Corinthians 12:9-10, Romans 8:26, Psalm 73:26, 2 Corinthians 3:5, Exodus 4:10-12]

- id: confidence
  title: Confidence
  aliases: [confident, self-confidence, self-doubt, shyness, shy, timid, social anxiety, public speaking]
  text: >-
    The Bible grounds confidence in God's help, which holds when our opinion of ourselves wavers. Paul told Timothy that the Spirit gives power, love and a sound mind. Jeremiah thought he was too young to speak and was promised company. A reserved temperament is no fault, and you can take a small step while feeling unsure.
  references: [Hebrews 13:6, 2 Timothy 1:7, Proverbs 3:26, Jeremiah 17:7, Jeremiah 1:6-8]

- id: rest
  title: Rest
  aliases: [resting, relax, relaxation, slowing down, taking a break, self-care, rest for my soul]
  text: >-
    Rest is God's gift, built into creation and offered afresh by Jesus. Israel's weekly day off included servants and even animals. Jesus promises rest for the soul to those who learn his way. Stopping is an act of trust that God will keep the world going while you sleep, eat and recover.
  references: [Matthew 11:28-30, Psalm 23:1-3, Mark 6:31, Exodus 33:14, Hebrews 4:9-10]

- id: waiting-on-god
  title: Waiting on God
  aliases: [waiting, wait on the Lord, God's timing, delay, tired of waiting, perfect timing, season of waiting]
  text: >-
    To wait on God is to keep trusting him during a delay you cannot shorten. Abraham waited twenty-five years for Isaac. The psalmists ask how long and go on watching, like guards looking for dawn. Scripture seldom explains the timing, but it says the Lord is good to those who wait for him.
  references: [Psalm 27:14, Isaiah 40:31, Lamentations 3:25-26, Psalm 130:5-6, Habakkuk 2:3, Ecclesiastes 3:11]

- id: feeling-far-from-god
  title: Feeling far from God
  aliases: [God feels distant, God is silent, spiritual dryness, can't feel God, forsaken, where is God, dry season, has God forgotten me]
  text: >-
    Feeling far from God is a common experience of believers, and it does not mean that he has left. David asked how long God would hide his face; Job searched in every direction. Jesus prayed a psalm of abandonment on the cross. Keep speaking to God, borrowing their words, and let others pray when you cannot.
  references: [Psalm 13:1-2, James 4:8, Psalm 139:7-9, Psalm 42:1-3, Job 23:8-10]

- id: lament
  title: Lament
  aliases: [angry at God, mad at God, complaining to God, questioning God, blaming God, arguing with God, lamenting]
  text: >-
    Lament is prayer that tells God honestly what is wrong, and the Bible is full of it. Job, Jeremiah and Habakkuk all protested to him. Their words were kept as Scripture. A lament usually calls on God, states the complaint, asks for help and reaches for trust, though Psalm 88 ends still in the dark.
  references: [Psalm 13:1-3, Habakkuk 1:2-3, Psalm 62:8, Psalm 22:1-2, Job 7:11]

- id: fear-of-death
  title: Fear of death
  aliases: [afraid to die, scared of dying, afraid of death, death anxiety, fear of dying, scared of death]
  text: >-
    Jesus shared our death in order to free us from the fear of it. He promises life to those who trust him and a place in his Father's house. Dreading the process of dying is natural; he was distressed in Gethsemane. The shepherd of Psalm 23 goes through the dark valley with his sheep.
  references: [Psalm 23:4, John 11:25-26, Hebrews 2:14-15, Romans 8:38-39, John 14:1-3]

- id: suicidal-thoughts
  title: Suicidal thoughts
  aliases: [suicide, suicidal, I want to die, kill myself, end my life, don't want to live, no reason to live, better off dead]
  text: >-
    Your life matters to God, and you deserve help right now. If you might act on these thoughts, call your local emergency number or a crisis line, and ask someone to stay with you. Elijah also wanted to die, and God answered with care and company. Pain this heavy can ease with support. Please tell one person today.
  references: [Psalm 34:18, Isaiah 41:10, Psalm 40:1-2, 1 Kings 19:5-7, Psalm 139:11-12]

- id: self-harm
  title: Self-harm
  aliases: [cutting, hurting myself, self-injury, harming myself, I cut myself, urge to hurt myself]
  text: >-
    God looks on people who hurt themselves with compassion. Self-harm is often a way of coping with pain that feels unbearable, and there are safer ways that you can be helped to find. Please tell a doctor or someone you trust, and get emergency care for a serious injury. You owe God no punishment.
  references: [Psalm 147:3, Psalm 34:18, Romans 8:1, Isaiah 42:3, Matthew 11:28]

- id: trauma
  title: Trauma
  aliases: [ptsd, traumatised, flashbacks, painful memories, emotional healing, inner healing, childhood wounds, emotional pain]
  text: >-
    The Bible takes deep wounds seriously and shows God tending those who carry them. Lamentations was written by survivors of a ruined city, and it does not hurry them. The risen Jesus still bore his scars. Recovery commonly takes time, safety and skilled help, and seeing a trauma therapist is fully in keeping with faith.
  references: [Psalm 147:3, Isaiah 61:1-3, Psalm 9:9, Isaiah 43:2, Lamentations 3:19-21]

- id: tears
  title: Tears
  aliases: [crying, weeping, cry, weep, can't stop crying, sobbing]
  text: >-
    God notices every tear and promises one day to wipe them all away. David imagines him collecting them in a bottle. Joseph, Hannah, Peter and Jesus all wept, and none of them is criticised for it. When words fail, crying in God's presence can be a prayer. Friends are told to weep with us.
  references: [Psalm 56:8, Revelation 21:4, Psalm 30:5, John 11:35, Psalm 126:5-6]

- id: laughter
  title: Laughter
  aliases: [humour, humor, laughing, jokes, joking, cheerfulness, smiling]
  text: >-
    Laughter is a good gift, and Proverbs compares a cheerful heart to medicine. Sarah laughed at the birth of her son, and returning exiles laughed for joy. Jesus used comic pictures, such as a man with a plank in his eye. Scripture warns only against humour that is cruel, filthy or used to cover deceit.
  references: [Proverbs 17:22, Ecclesiastes 3:4, Psalm 126:2, Genesis 21:6, Proverbs 26:18-19]

- id: apathy
  title: Apathy
  aliases: [boredom, bored, unmotivated, motivation, lukewarm, complacency, indifference, stuck in a rut]
  text: >-
    Scripture calls half-hearted people back to wholehearted living, and offers God's help in wanting it. Jesus rebuked a lukewarm church, then stood at its door asking to share a meal. You can pray to be revived and begin with one small task. A lasting loss of interest in everything may be depression, which deserves a doctor's attention.
  references: [Romans 12:11, Colossians 3:23, Revelation 3:19-20, Philippians 2:13, Psalm 119:25]

- id: feeling-unseen
  title: Feeling unseen
  aliases: [invisible, overlooked, unappreciated, forgotten, ignored, taken for granted, does God see me, misunderstood]
  text: >-
    God sees the people whom everyone else overlooks. Hagar, a runaway slave in the desert, named him the God who sees. David was out with the sheep when Samuel came looking for a king. Jesus says the Father notices what is done in secret, and Hebrews adds that he will not forget your labour of love.
  references: [Genesis 16:13, Psalm 139:1-3, Hebrews 6:10, Isaiah 49:15-16, Matthew 6:4]

- id: emotions
  title: Emotions
  aliases: [feelings, moods, emotional, mood swings, controlling my emotions, following my feelings]
  text: >-
    Emotions are part of how God made us, and Jesus felt joy, anger, pity and grief. The psalms bring the whole range into prayer. Feelings tell us what matters to us, though they can be mistaken about what is true. Scripture encourages us to voice them to God and then choose carefully how to act.
  references: [Ecclesiastes 3:4, Psalm 62:8, Proverbs 25:28, Romans 12:15, Psalm 139:23-24]

- id: thoughts
  title: Thoughts
  aliases: [the mind, negative thoughts, renewing the mind, intrusive thoughts, thought life, positive thinking, mindset, bad thoughts]
  text: >-
    God renews us partly by changing what we dwell on. Paul recommends attention to whatever is true, just and lovely. An unwanted thought that barges in is different from one you choose and feed, and God knows the difference. If distressing thoughts keep repeating, a doctor or therapist can offer real relief.
  references: [Philippians 4:8, Romans 12:2, 2 Corinthians 10:5, Colossians 3:2, Isaiah 26:3]

- id: the-future
  title: The future
  aliases: [uncertainty, the unknown, tomorrow, fear of the future, worried about the future, what lies ahead, uncertain times]
  text: >-
    The future is hidden from us and known to God, who asks us to trust him a day at a time. Jeremiah assured exiles that the Lord's plans for them were good, although the wait would be long. Scripture gives no private forecast of our lives. It promises his company throughout and a world made new at the end.
  references: [Jeremiah 29:11, Matthew 6:34, Proverbs 3:5-6, Psalm 31:14-15, James 4:13-15]

- id: change
  title: Change
  aliases: [transition, life changes, seasons of life, everything is changing, new season, transitions]
  text: >-
    Life moves through seasons, while God stays the same through all of them. Ecclesiastes lists times for planting and uprooting, keeping and letting go. When Israel lost Moses and faced a new land, they were told that the Lord would go ahead. Even a welcome change involves loss, and you may feel both at once.
  references: [Ecclesiastes 3:1, Hebrews 13:8, Deuteronomy 31:8, Isaiah 43:19, Malachi 3:6]

- id: new-beginnings
  title: New beginnings
  aliases: [fresh start, starting over, second chances, second chance, starting again, clean slate, new start]
  text: >-
    God gives fresh starts, and the greatest is becoming a new creation in Christ. His mercies are new each morning. Jonah was called a second time, and Peter was restored over breakfast on a beach. Some consequences of the past may remain, but you can begin again with God today from wherever you are.
  references: [2 Corinthians 5:17, Lamentations 3:22-23, Isaiah 43:18-19, Ezekiel 36:26, Jonah 3:1-2]

- id: letting-go
  title: Letting go
  aliases: [moving on, the past, my past, moving forward, dwelling on the past, nostalgia, let it go]
  text: >-
    Scripture encourages us to entrust the past to God and reach for what is ahead. Paul still remembered his old life, both the achievements and the harm, but it no longer directed him. Letting go may involve grieving, forgiving or accepting what cannot be altered. Most people have to do it more than once.
  references: [Philippians 3:13-14, Isaiah 43:18-19, Hebrews 12:1, Ecclesiastes 7:10, Psalm 55:22]

- id: suffering
  title: Suffering
  aliases: [affliction, pain, why am I suffering, anguish, misery, suffer, purpose in pain]
  text: >-
    The Bible says that God is with us in suffering, can bring good from it and will finally end it. It refuses the idea that every sufferer is being punished. Job never learned the reason for his losses. In Jesus, God has suffered himself, and Paul expects a glory that will outweigh all our present pain.
  references: [Romans 8:18, 1 Peter 5:10, Romans 5:3-5, 2 Corinthians 4:16-18, Revelation 21:4]

- id: hard-times
  title: Hard times
  aliases: [trials, trouble, adversity, difficult times, tough times, hardship, struggles, storms of life, crisis, being tested]
  text: >-
    God is a present help in trouble, and he can use trials to grow endurance. Jesus told his followers plainly to expect hard times. Isaiah's promise is of company through the deep water and the fire. You do not have to enjoy the difficulty or understand it in order to lean on him and accept help.
  references: [Psalm 46:1-3, James 1:2-4, John 16:33, Isaiah 43:2, Nahum 1:7]

- id: protection
  title: Protection
  aliases: [safety, safe, refuge, danger, keep me safe, shelter, security, God's protection]
  text: >-
    God is the refuge of his people, and they may ask him for protection in any danger. The psalms call him a shield, a fortress and a keeper who never sleeps. Faithful people still come to harm, and Jesus refused to treat Psalm 91 as a licence for risk. Nothing can take them out of God's love.
  references: [Psalm 91:1-2, Psalm 121:7-8, 2 Thessalonians 3:3, Psalm 46:1, Proverbs 18:10]

- id: guidance
  title: Guidance
  aliases: [direction, God's guidance, which way to go, lead me, I need direction, guide me, crossroads]
  text: >-
    God promises to guide those who trust him and are willing to be taught. He commonly does it through Scripture, prayer, wise friends and circumstances. The psalmist calls God's word a lamp for his feet, which lights only the next stretch of the path. Do the right thing that is already clear, and keep asking.
  references: [Proverbs 3:5-6, Psalm 32:8, Psalm 119:105, Isaiah 30:21, Psalm 25:4-5]

- id: decisions
  title: Decisions
  aliases: [decision making, making a decision, choices, choosing, big decision, indecision, can't decide]
  text: >-
    The Bible's advice for decisions is to ask God for wisdom, seek counsel and count the cost. Rule out whatever is dishonest or unloving. Often several good options remain, and you are free to choose among them. Even the apostles sometimes acted on what seemed good, trusting God to direct their steps.
  references: [James 1:5, Proverbs 3:5-6, Proverbs 15:22, Proverbs 16:9, Luke 14:28]

- id: purpose
  title: Purpose
  aliases: [my purpose, calling, vocation, God's plan for me, destiny, why am I here, sense of purpose, God's plan]
  text: >-
    We are made to know God, reflect his character and do the good he has prepared for us. That purpose can be lived in any job, at any age and from a sickbed. A particular calling often becomes clear as you use your gifts where there is need. Paul says God is shaping us to be like Jesus.
  references: [Ephesians 2:10, Romans 8:28-29, Micah 6:8, Jeremiah 29:11, 1 Corinthians 10:31]

- id: identity-in-christ
  title: Identity in Christ
  aliases: [identity, who am I, who I am in Christ, child of God, children of God, new creation, what God says about me, belonging]
  text: >-
    Anyone who belongs to Christ is God's child, forgiven and made new. The New Testament puts this before nationality, status, success or past sin. It is received as a gift. Your personality and history still matter, but they no longer have to bear the weight of proving that you are somebody.
  references: [2 Corinthians 5:17, 1 Peter 2:9, John 1:12, Galatians 2:20, 1 John 3:1]

- id: perfectionism
  title: Perfectionism
  aliases: [perfectionist, trying to be perfect, never enough, perfection, striving, fear of failure, scrupulosity]
  text: >-
    God accepts us by grace, so we need not be flawless to be loved. Paul said openly that he had not arrived. When Jesus told his hearers to be perfect, he was speaking of a complete love that includes enemies. You can do careful work, leave it imperfect and trust God to finish what he began in you.
  references: [2 Corinthians 12:9, Philippians 3:12, Ephesians 2:8-9, Psalm 103:13-14, Philippians 1:6]

- id: people-pleasing
  title: People-pleasing
  aliases: [approval, fear of man, what others think, seeking approval, people pleaser, popularity, validation]
  text: >-
    Scripture calls the fear of other people's opinions a snare, and frees us to seek God's approval first. Paul said he could not serve Christ while living to please everyone. Love does consider others, but it can also disagree or decline. Jesus himself disappointed crowds and relatives in order to do his Father's will.
  references: [Galatians 1:10, Proverbs 29:25, 1 Thessalonians 2:4, Colossians 3:23, John 12:42-43]
