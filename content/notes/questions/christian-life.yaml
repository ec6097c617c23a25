- id: how-do-i-become-a-christian
  title: "How do I become a Christian?"
  aliases: [how can I be saved, what must I do to be saved, how do I accept Jesus, how do I get to heaven, I want to give my life to Jesus, sinner's prayer]
  text: >-
    You become a Christian by turning to God and trusting Jesus Christ, who died for your sins and rose again. You do not have to improve yourself first. Tell him in your own words that you need his forgiveness and want to follow him as Lord; no special formula is required. Then tell a Christian you know, and find a church where you can be baptised and learn with others. For some people this happens in a moment, and for others it dawns gradually. He turns nobody away.
  references: [Romans 10:9-10, Acts 16:30-31, John 1:12, Acts 2:38]

- id: what-do-christians-believe
  title: "What do Christians believe?"
  aliases: [what is Christianity, basic Christian beliefs, what is a Christian, core beliefs of Christianity]
  text: >-
    Christians believe in one God, Father, Son and Holy Spirit, who made everything and loves what he made. They believe that people have turned from him, and that the Son became human as Jesus, died for our sins and rose again. Through him God forgives all who repent and trust him, gives them his Spirit and joins them to the church. Jesus will return to judge, raise the dead and renew creation. The Apostles' and Nicene creeds sum up this common faith.
  references: [1 Corinthians 15:3-4, John 3:16, Ephesians 4:4-6, Matthew 28:18-20]

- id: do-good-people-go-to-heaven
  title: "Do good people go to heaven?"
  aliases: [am I good enough for heaven, can I earn my way to heaven, isn't being a good person enough, who goes to heaven]
  text: >-
    The Bible says that heaven is a gift for forgiven people, since nobody is good enough to earn it. Measured against perfect love for God and neighbour, all of us fall short. Jesus told of a respectable man and a swindler at prayer, and it was the one who asked for mercy who went home accepted. That is good news for anyone who has wondered whether they have done enough. Goodness matters greatly, and God will judge our deeds, but it grows from his grace.
  references: [Ephesians 2:8-10, Romans 3:23-24, Luke 18:9-14, Titus 3:5]

- id: can-i-lose-my-salvation
  title: "Can I lose my salvation?"
  aliases: [once saved always saved, eternal security, can a Christian fall from grace, perseverance of the saints]
  text: >-
    Christians differ, because the Bible contains both strong promises and serious warnings. Reformed and many Baptist Christians believe that God keeps every true believer to the end, and that the warnings are one way he does it. Catholic, Orthodox, Lutheran and Methodist Christians believe that a person can turn away and forfeit grace, and can also return. None of them thinks that it is mislaid by accident or by a bad week. If you are worried, come to Christ today; he promises never to cast out anyone who does.
  references: [John 10:27-29, Romans 8:38-39, Hebrews 3:12-14, John 6:37]

- id: what-is-the-unforgivable-sin
  title: "What is the unforgivable sin?"
  aliases: [unpardonable sin, blasphemy against the Holy Spirit, have I committed the unforgivable sin, is any sin too big to forgive]
  text: >-
    Jesus spoke of it to leaders who watched him free people by God's Spirit and insisted that it was the devil's work. Christians have generally understood it as a settled, wilful rejection of the Spirit's witness, which refuses the very forgiveness on offer. It is not a stray thought, an angry outburst or a past season of unbelief. Peter denied Christ and Paul blasphemed, and both were pardoned. If you fear that you have committed it and want God's mercy, that desire shows that you have not.
  references: [Mark 3:22-30, 1 John 1:9, John 6:37, 1 Timothy 1:13-16]

- id: are-all-sins-equal
  title: "Are all sins equal?"
  aliases: [are some sins worse than others, what is the worst sin, mortal and venial sin, is all sin the same to God]
  text: >-
    All sin separates us from God and needs his forgiveness, but the Bible does not treat every sin as equally grave. Jesus spoke of a greater sin and of weightier matters of the law, and said that more is expected from those who know more. Murder does more harm than a harsh word, although both grow from the same root. Catholics distinguish mortal from venial sins, while Protestants generally avoid that classification. No sin is so small that it does not matter or too large for Christ to pardon.
  references: [James 2:10, John 19:11, Matthew 23:23, 1 John 5:16-17]

- id: if-god-forgives-why-not-keep-sinning
  title: "If God forgives, why not keep sinning?"
  aliases: [is grace a licence to sin, can I sin and just ask forgiveness, why be good if I am saved by grace]
  text: >-
    Paul was asked exactly this, and answered that those joined to Christ have died to their old life. Sin is a slavery that damages us and others, and being saved means being freed from it as well as pardoned. Planning to exploit someone's forgiveness shows that you have missed the relationship. Grace itself teaches us to live differently, out of love and gratitude. That is a different case from the believer who hates a sin and keeps stumbling, for whom mercy is always ready.
  references: [Romans 6:1-4, Titus 2:11-12, Galatians 5:13, 1 John 2:1]

- id: can-someone-be-saved-on-their-deathbed
  title: "Can someone be saved on their deathbed?"
  aliases: [deathbed conversion, last minute repentance, am I too old to come to God, did my loved one go to heaven]
  text: >-
    Yes, the criminal dying beside Jesus asked to be remembered and was promised paradise that day. Jesus also told of workers hired at the last hour who received a full wage. Salvation is a gift, so it does not depend on length of service. If you are unsure about someone who has died, remember that you cannot know what passed between them and God, who is both just and merciful. For yourself there is no reason to wait, since life with him is good now.
  references: [Luke 23:39-43, Matthew 20:8-16, Romans 10:13, 2 Corinthians 6:2]

- id: how-were-people-saved-before-jesus
  title: "How were people saved before Jesus?"
  aliases: [did Old Testament people go to heaven, how was Abraham saved, what about people who lived before Christ]
  text: >-
    They were saved by God's grace through faith, as people are now. Abraham believed God's promise and was counted righteous, centuries before the law was given, and David relied on sheer mercy. The sacrifices expressed that trust and pointed ahead. Christians believe that Jesus' death reaches backwards as well as forwards, covering the sins of those who trusted God with the light they had. Jesus spoke of Abraham, Isaac and Jacob as alive to God and seated at the feast in his kingdom.
  references: [Romans 4:1-8, Genesis 15:6, Hebrews 11:13, Hebrews 9:15]

- id: how-do-i-pray
  title: "How do I pray?"
  aliases: [how to pray, I don't know how to pray, what should I say when I pray, teach me to pray, prayer for beginners]
  text: >-
    Speak to God honestly, in your own words, as a child would to a good father. You can do it aloud or silently, anywhere. A simple pattern is to thank him for something, say sorry for something and ask for what you and others need. When Jesus' disciples asked this question he gave them the Lord's Prayer, which you can say slowly and fill out with your own concerns. The Psalms will lend you words as well. Begin with a few minutes a day.
  references: [Matthew 6:5-13, Philippians 4:6-7, Romans 8:26, Luke 11:1-4]

- id: why-pray-if-god-already-knows
  title: "Why pray if God already knows?"
  aliases: [does prayer change anything, what is the point of prayer, does prayer work]
  text: >-
    Jesus said that the Father knows what we need before we ask, and treated that as a reason to pray with confidence. Prayer is the conversation of a relationship, and God has no need of the information. He has also chosen to act in response to it, giving us a real share in his work, much as he feeds people through farmers. James says that some things are lacking because we do not ask. And the one who prays is changed by the time spent with him.
  references: [Matthew 6:7-8, James 5:16-18, James 4:2, Luke 11:9-13]

- id: should-i-pray-to-the-father-jesus-or-the-spirit
  title: "Should I pray to the Father, Jesus or the Spirit?"
  aliases: [who should I pray to, can I pray to Jesus, can I pray to the Holy Spirit, why do we pray in Jesus' name]
  text: >-
    The usual pattern in the New Testament is to pray to the Father, through the Son, with the help of the Spirit. Since all three are the one God, you cannot go wrong by addressing any of them. Stephen prayed to Jesus as he died, and the church has long called on the Spirit to come. Praying in Jesus' name means coming on the strength of who he is and asking in line with his character. The words are no password, and a prayer without them is still heard.
  references: [Ephesians 2:18, Matthew 6:9, John 14:13-14, Acts 7:59]

- id: do-i-have-to-kneel-or-close-my-eyes-to-pray
  title: "Do I have to kneel or close my eyes to pray?"
  aliases: [prayer posture, can I pray in my head, can I pray in bed, is it okay to use written prayers, my mind wanders when I pray]
  text: >-
    No posture is required. People in the Bible pray standing, kneeling, sitting, lying in bed and with raised hands; Hannah prayed without a sound, and Nehemiah in the middle of a conversation. Closing your eyes or kneeling can help you attend. Written prayers are fine too, since the Psalms are just that, and Jesus' warning was against empty words piled up to impress. When your mind wanders, turn the distraction into a prayer and carry on without scolding yourself.
  references: [1 Samuel 1:13, Nehemiah 2:4-5, Psalm 95:6, Psalm 139:2-4]

- id: do-i-have-to-go-to-church-to-be-a-christian
  title: "Do I have to go to church to be a Christian?"
  aliases: [can I be a Christian without church, why go to church, is online church enough, is missing church a sin]
  text: >-
    Attendance does not earn salvation, but the New Testament knows nothing of a Christian who chooses to go it alone. To belong to Christ is to be part of his body, and commands to love, forgive and encourage one another need other people. Baptism and communion are shared acts. Catholics and Orthodox regard Sunday worship as a duty for those who are able. God understands if illness, caring or past harm keeps you away; ask for a visit, join online or begin with one or two believers.
  references: [Hebrews 10:24-25, 1 Corinthians 12:21-27, Acts 2:42, Matthew 18:20]

- id: how-do-i-choose-a-church
  title: "How do I choose a church?"
  aliases: [how to find a good church, what should I look for in a church, which church should I join, what happens at a church service]
  text: >-
    Look for a church that centres on Jesus, teaches the Bible, holds the historic creeds and practises baptism and communion. See how it treats children, newcomers and people who have nothing to offer. Its leaders should be accountable, open about money and serious about safeguarding; be wary if questions are unwelcome. Nearness helps, because you will want to share life during the week. Expect singing, readings, a talk and prayers, and feel free just to watch at first. No church will be perfect.
  references: [Acts 2:42-47, John 13:35, 1 Peter 5:2-3, Hebrews 10:24-25]

- id: how-do-i-know-if-god-is-speaking-to-me
  title: "How do I know if God is speaking to me?"
  aliases: [is it God or my own thoughts, how do I recognise God's voice, should I put out a fleece, how do I know God's will for my life]
  text: >-
    Test the impression before you trust it. God will not contradict what he has said in Scripture or the character of Jesus. Ask whether it leads towards love, truth and peace, whether wise Christians agree and whether it lasts when you wait. Gideon's fleece was a concession to fear and is never recommended as a method. Most guidance comes through a mind shaped by the Bible. If a voice is frightening or urges harm, it is not from God, and you should speak to a doctor promptly.
  references: [1 John 4:1, James 3:17, Romans 12:2, John 10:27]

- id: how-do-i-know-i-have-the-holy-spirit
  title: "How do I know I have the Holy Spirit?"
  aliases: [do I have the Holy Spirit, how do I receive the Holy Spirit, I don't feel the Holy Spirit, do I have to speak in tongues]
  text: >-
    If you trust Jesus as Lord, that is itself the Spirit's work, for Paul says that nobody can truly confess it otherwise. Other signs are a wish to call God Father, a new discomfort with sin and the slow growth of love, joy and patience. Some people have powerful experiences and others very few. Many Pentecostals see tongues as the sign of a further empowering, but their main churches do not make it a condition of salvation. You can always ask the Father for more of his Spirit.
  references: [Romans 8:14-16, 1 Corinthians 12:3, Galatians 5:22-23, Luke 11:13]

- id: how-do-i-forgive-someone-who-isnt-sorry
  title: "How do I forgive someone who isn't sorry?"
  aliases: [do I have to forgive if they don't apologise, should I forgive my abuser, does forgiving mean reconciling, what if they keep hurting me]
  text: >-
    You can hand the debt to God and give up revenge without waiting for an apology, as Jesus did on the cross. Begin by telling God exactly what was done and what it cost. Ask him for the willingness, and expect to repeat the choice. Some Christians call this forgiveness, and others a readiness to forgive that is completed when the offender repents. Either way, reconciliation needs their repentance. You may keep away from someone who is dangerous and report what they did, and nobody should rush you.
  references: [Romans 12:17-21, Luke 23:34, Mark 11:25, Luke 17:3-4]

- id: does-god-test-us
  title: "Does God test us?"
  aliases: [is God testing me, does God tempt people, why does God test our faith]
  text: >-
    The Bible says that God tests his people but never tempts them to evil. A test, like the refining of gold, brings out and strengthens what is there; a temptation aims at making someone fall. He tested Abraham, and Israel in the wilderness. That does not mean that each hardship has been specially set as an examination, and we are seldom told the cause. In any trial he is on your side, offering wisdom to those who ask and grace to those who stumble.
  references: [James 1:2-5, James 1:13, 1 Peter 1:6-7, Deuteronomy 8:2-3]

- id: is-it-a-sin-to-be-anxious-or-depressed
  title: "Is it a sin to be anxious or depressed?"
  aliases: [can Christians be depressed, is anxiety a lack of faith, should Christians take antidepressants, can Christians go to therapy]
  text: >-
    No, anxiety and depression are forms of suffering, and they come to people of deep faith. Elijah asked to die, Paul spoke of fears within, and Jesus was in anguish in Gethsemane. When Scripture says not to be anxious, it speaks as a parent reassures a child. Body, history and circumstances all play a part, so seeing a doctor or therapist and taking prescribed medicine are sensible things for a Christian to do. If you have thoughts of ending your life, contact emergency services or a crisis line now.
  references: [Psalm 34:18, Matthew 26:37-38, 1 Kings 19:4-8, 2 Corinthians 7:5-6]

- id: how-do-i-know-if-something-is-a-sin
  title: "How do I know if something is a sin?"
  aliases: [is it a sin, what if the Bible doesn't mention it, how do I decide what is right, is this wrong]
  text: >-
    First ask whether Scripture speaks about it, directly or through a clear principle. If it does not, Paul offers some tests. Is it loving towards others? Does it build me up, or is it gaining control of me? Can I thank God for it with a clear conscience? Would it lead someone else into harm? Ask a mature Christian if you are unsure. On many matters believers are free to differ, and God is a Father who teaches his children, with no wish to catch them out.
  references: [1 Corinthians 10:23-24, 1 Corinthians 6:12, Romans 14:22-23, Matthew 22:37-40]
