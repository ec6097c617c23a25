- id: gods-love
  title: God's love
  aliases: [love of God, God loves me, does God love me, unconditional love, God is love, Jesus loves me, unfailing love, how much God loves us]
  text: >-
    God loves you, and the proof is that Christ died for us while we were still sinners. His love begins with him and is never earned. The Old Testament celebrates it as loyal kindness that lasts for ever. Paul searches through life, death and all creation and finds nothing able to separate us from it.
  references: [John 3:16, Romans 5:8, Romans 8:38-39, 1 John 4:9-10, Jeremiah 31:3, Zephaniah 3:17]

- id: gods-faithfulness
  title: God's faithfulness
  aliases: [God is faithful, faithfulness of God, great is thy faithfulness, God never fails, can God be trusted, God keeps his word]
  text: >-
    God keeps his word and stays true to his people, even when they fail him. The best-known statement of this was written among the ruins of Jerusalem. Joshua, at the end of his life, said that not one good promise had failed. Remembering that record is how believers steady themselves when the present is dark.
  references: [Lamentations 3:22-23, Deuteronomy 7:9, 2 Timothy 2:13, 1 Thessalonians 5:24, Joshua 23:14]

- id: gods-goodness
  title: God's goodness
  aliases: [God is good, goodness of God, is God good, God's kindness, taste and see, good gifts]
  text: >-
    God is wholly good, and every good thing comes from him. The psalms invite us to taste and see it for ourselves. His goodness reaches everyone, in rain, food and gladness, and is clearest in Jesus. Scripture affirms it in the middle of trouble, without pretending that all that happens is good.
  references: [Psalm 34:8, Psalm 100:5, James 1:17, Psalm 145:9, Psalm 23:6]

- id: gods-mercy
  title: God's mercy
  aliases: [mercy, mercies, mercy of God, God is merciful, God's compassion, have mercy]
  text: >-
    Mercy is God's compassion for the guilty and the miserable, and Scripture says he is rich in it. It is the first thing he says about himself when he proclaims his name to Moses. He does not treat us as our sins deserve. In Jesus' parable, a man who could only ask for mercy went home right with God.
  references: [Lamentations 3:22-23, Ephesians 2:4-5, Psalm 103:8-10, Hebrews 4:16, Micah 7:18]

- id: grace
  title: Grace
  aliases: [God's grace, saved by grace, amazing grace, unmerited favour, grace of God, gracious]
  text: >-
    Grace is God's generous favour to people who have not earned it. We are saved by it, through faith, so that nobody can boast. It also goes on working, teaching us to live well and supporting us in weakness. Jesus pictured it as an employer paying a full day's wage to those hired last.
  references: [Ephesians 2:8-9, 2 Corinthians 12:9, Romans 3:23-24, Titus 2:11-12, Hebrews 4:16]

- id: gods-forgiveness
  title: God's forgiveness
  aliases: [forgiveness of sins, forgiven, will God forgive me, can God forgive me, pardon, sins washed away, asking God for forgiveness]
  text: >-
    God freely forgives all who turn to him, because of Jesus' death for our sins. Scripture piles up pictures: scarlet made white, sins thrown into the sea, guilt removed as far as east is from west. David, Peter and Paul were forgiven terrible things. You can ask now, in your own words, and take him at his word.
  references: [1 John 1:9, Psalm 103:10-12, Isaiah 1:18, Ephesians 1:7, Micah 7:18-19]

- id: gods-holiness
  title: God's holiness
  aliases: [God is holy, holiness of God, holy holy holy, the Holy One, God's purity, God's perfection]
  text: >-
    God's holiness means that he is utterly unlike anything else and entirely free from evil. Isaiah saw it and felt ruined, until a coal from the altar touched his lips and he was cleansed. The Holy One says that he lives in a high place and also with the humble and contrite.
  references: [Isaiah 6:3, 1 Peter 1:15-16, 1 Samuel 2:2, Revelation 4:8, Isaiah 57:15]

- id: gods-justice
  title: God's justice
  aliases: [God is just, is God fair, justice of God, God as judge, God's righteousness, will the wicked be punished]
  text: >-
    God always does what is right, and he will finally set every wrong straight. He cannot be bribed and has no favourites. Abraham appealed to that when he asked whether the Judge of all the earth would do right. At the cross, Paul says, God showed himself just while making sinners right with him.
  references: [Deuteronomy 32:4, Psalm 89:14, Isaiah 30:18, Genesis 18:25, Romans 3:25-26]

- id: gods-wrath
  title: God's wrath
  aliases: [wrath, does God get angry, divine anger, is God angry with me, angry God, is God mad at me]
  text: >-
    God's wrath is his settled opposition to evil, which harms what he loves. It is never a loss of temper. Scripture says repeatedly that he is slow to anger and takes no pleasure in anyone's death. He has himself provided rescue in Christ, so those who come to Jesus need not live in dread of it.
  references: [Romans 1:18, Psalm 103:8-9, Romans 5:8-9, John 3:36, Ezekiel 33:11]

- id: gods-patience
  title: God's patience
  aliases: [slow to anger, longsuffering, God is patient, will God give up on me, patience of God, is it too late for me]
  text: >-
    God is slow to anger and gives people time to turn to him. Peter says that what looks like delay is patience, because he wants nobody to perish. Paul offered himself as the prime example. If you fear you have used it up, the wish to come back is itself a sign that God is still calling.
  references: [2 Peter 3:9, Exodus 34:6, Psalm 86:15, Romans 2:4, 1 Timothy 1:16]

- id: gods-sovereignty
  title: God's sovereignty
  aliases: [sovereignty, God is in control, God is on the throne, sovereign, God reigns, is God in control]
  text: >-
    God rules over everything, and nothing can finally defeat his purpose. People still make real choices and answer for them. Joseph told his brothers that they had meant evil while God had meant good. Christians explain the relation between the two in different ways, and agree that God is never the author of sin.
  references: [Romans 8:28, Isaiah 46:9-10, Psalm 103:19, Proverbs 19:21, Genesis 50:20]

- id: gods-power
  title: God's power
  aliases: [omnipotence, mighty God, all-powerful, nothing is impossible, power of God, God is able, the impossible]
  text: >-
    Nothing is too hard for God, who made the heavens and raised Jesus from the dead. Gabriel said as much to Mary, and Jesus said it about saving the rich. His power always acts in keeping with his character, so he cannot lie. Paul says that it is at work in us beyond what we ask or imagine.
  references: [Jeremiah 32:17, Ephesians 3:20, Luke 1:37, Matthew 19:26, Isaiah 40:28]

- id: gods-knowledge
  title: God's knowledge
  aliases: [omniscience, all-knowing, God knows everything, God knows me, God's wisdom, God's ways, does God know the future]
  text: >-
    God knows everything, including the future and the word you have not yet spoken. The psalmist finds this overwhelming and then comforting, since the one who knows him completely stays with him. God's wisdom goes far beyond ours, so some of his ways remain hidden. You never have to explain yourself to him from the beginning.
  references: [Psalm 139:1-3, Psalm 147:5, Isaiah 55:8-9, Romans 11:33, Hebrews 4:13]

- id: gods-presence
  title: God's presence
  aliases: [God is with me, God is always there, omnipresence, presence of God, never alone, God will never leave, God is near]
  text: >-
    God is present everywhere, and he promises to be with his people in a personal way. Jacob discovered it in the open country with a stone for a pillow. Jesus is called Emmanuel, God with us, and Matthew's Gospel ends with his promise to stay. That holds on days when you feel nothing.
  references: [Psalm 139:7-9, Matthew 28:20, Deuteronomy 31:6, Isaiah 41:10, Psalm 16:11]

- id: gods-promises
  title: God's promises
  aliases: [promises, promises of God, Bible promises, standing on the promises, promise, claiming promises]
  text: >-
    God's promises are reliable, and Paul says they all find their yes in Christ. He promises forgiveness, his presence, help in trouble and resurrection. Some promises in Scripture were made to one person or to Israel at a particular time, so it is worth checking who is addressed. Those still show us what he is like.
  references: [2 Corinthians 1:20, Numbers 23:19, 2 Peter 1:4, Hebrews 10:23, Joshua 21:45]

- id: god-as-father
  title: God as Father
  aliases: [heavenly Father, God is my Father, Father God, God the Father, fatherhood of God, the Father's love]
  text: >-
    Jesus teaches us to call God our Father, and the Spirit enables us to mean it. This Father knows our needs, gives good gifts and runs to meet a returning child. He is the standard by which human fathers are measured. If yours makes the word painful, begin with Jesus, who shows what the Father is like.
  references: [1 John 3:1, Romans 8:15-16, Matthew 6:9, Psalm 103:13, Matthew 7:11]

- id: gods-unchanging-nature
  title: God's unchanging nature
  aliases: [God never changes, immutability, God is eternal, unchanging, the same yesterday today and forever, everlasting God]
  text: >-
    God has no beginning or end, and his character never alters. Mountains are young beside him. Malachi gives this as the reason that God's wayward people have not been destroyed. He responds to prayer and repentance as a living person does, and in every response he is as faithful and good as he has always been.
  references: [Malachi 3:6, Hebrews 13:8, James 1:17, Psalm 90:2, Psalm 102:25-27]

- id: gods-glory
  title: God's glory
  aliases: [giving God glory, living for God's glory, glorifying God, majesty, God's greatness, God's splendour]
  text: >-
    God's glory is the splendour of who he is, made visible. The skies declare it, it filled the temple, and John says that it was seen in Jesus. To glorify God is to recognise his worth and let it show in how we live. Paul includes even eating and drinking in that.
  references: [Psalm 19:1, 1 Corinthians 10:31, John 1:14, Romans 11:36, Isaiah 6:3]

- id: gods-will
  title: God's will
  aliases: [will of God, knowing God's will, what God wants, finding God's will, discerning God's will, what does God want from me]
  text: >-
    Most of God's will is already plain: to trust Christ, love others, act justly and give thanks. For choices that Scripture leaves open, Paul says a renewed mind learns to recognise what is good. You need not fear missing a secret plan by an honest mistake. God is able to guide people who want to please him.
  references: [Romans 12:2, 1 Thessalonians 5:16-18, Micah 6:8, Proverbs 3:5-6, 1 Thessalonians 4:3]

- id: gods-discipline
  title: God's discipline
  aliases: [chastening, chastisement, discipline of the Lord, God's correction, pruning, refining]
  text: >-
    God trains his children as a loving parent does, for their good. Hebrews admits that it is painful at the time and says it later yields peace. Jesus compares it to pruning a fruitful vine. It is never repayment for sin that Christ has borne, and we should not assume that a particular hardship is a rebuke.
  references: [Hebrews 12:5-6, Hebrews 12:10-11, Proverbs 3:11-12, John 15:2, Revelation 3:19]

- id: gods-care
  title: God's care
  aliases: [God cares, does God care, God watches over me, God as shepherd, God's help, I need help, help from God]
  text: >-
    God cares for each person attentively, as a shepherd knows each sheep. Jesus said that no sparrow falls without the Father. When the disciples asked in a storm whether he cared, he got up and stilled it. Peter, who was in that boat, later wrote that we can throw all our cares on God.
  references: [1 Peter 5:7, Psalm 23:1-3, Matthew 10:29-31, Psalm 121:1-2, Isaiah 40:11]

- id: blessing
  title: Blessing
  aliases: [blessings, blessed, God's blessing, favour, favor, bless, benediction]
  text: >-
    A blessing is God's goodness given to someone, or words that ask for it. It includes daily gifts such as food and family, and above all his own presence and peace. Abraham was blessed so that he would be a blessing. Jesus called the poor and the grieving blessed, so comfort is no measure of it.
  references: [Numbers 6:24-26, Ephesians 1:3, James 1:17, Genesis 12:2-3, Matthew 5:3-5]

- id: knowing-god
  title: Knowing God
  aliases: [relationship with God, getting closer to God, seeking God, drawing near to God, intimacy with God, closer to God, walking with God, abiding in Christ]
  text: >-
    God can be known personally, and Jesus says that this is what eternal life is. He promises to be found by those who seek him wholeheartedly. The relationship grows much as others do, through listening, speaking and time spent together. Read a Gospel, answer in prayer and act on what you learn, in company with other believers.
  references: [James 4:8, Jeremiah 29:13, John 17:3, John 15:4-5, Philippians 3:10]

- id: loving-god
  title: Loving God
  aliases: [love for God, love the Lord, how to love God, first love, loving Jesus, desiring God]
  text: >-
    To love God with all your heart, soul, mind and strength is the greatest commandment. It begins as a response, since he loved us first. Feelings are part of it and will vary; it shows most steadily in trust, obedience and love for other people. If your love feels small, you can ask him to increase it.
  references: [Mark 12:30, 1 John 4:19, John 14:15, Deuteronomy 6:4-5, Psalm 63:1]

- id: miracles
  title: Miracles
  aliases: [miracle, signs and wonders, I need a miracle, supernatural, wonders, breakthrough]
  text: >-
    Miracles in the Bible are acts of God's power that show who he is. They cluster around the exodus, Elijah and Elisha, and Jesus and his apostles. John calls them signs, recorded so that we may believe. You may ask God for anything, but a miracle cannot be earned or demanded, and its absence is no verdict on you.
  references: [Psalm 77:14, Matthew 19:26, John 20:30-31, Jeremiah 32:27, Daniel 3:17-18]

- id: light-and-darkness
  title: Light and darkness
  aliases: [light, darkness, walking in the light, God is light, light in the darkness, dark times]
  text: >-
    Light in Scripture stands for God's truth, goodness and life, and darkness for evil, ignorance or distress. Light is the first thing God calls into being. Jesus names himself the light of the world, and John says the darkness has not mastered it. Walking in the light means living openly before God, with nothing to keep hidden.
  references: [John 8:12, John 1:4-5, 1 John 1:5-7, Psalm 27:1, Isaiah 9:2]

- id: truth
  title: Truth
  aliases: [absolute truth, what is truth, the truth will set you free, relativism, God's truth, seeking truth]
  text: >-
    The Bible holds that truth is real, comes from God and is met in person in Jesus. He said that those who continue in his word will know the truth and be freed by it. Pilate asked what truth is while it stood in front of him. Believers therefore have nothing to fear from honest inquiry.
  references: [John 14:6, John 8:31-32, John 17:17, Psalm 25:5, John 18:37-38]
