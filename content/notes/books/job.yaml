book: Job
introduction: >-
  Job asks how a good person can suffer terribly in God's world, and whether anyone loves God for
  nothing. A blameless man loses his wealth, children and health, never knowing of the heavenly scene
  that the reader has watched. In long poems three friends insist that he must deserve it, while he
  protests and demands a hearing. God finally speaks from a storm, giving no explanation but showing
  him a creation wilder than he knew, and says that the friends were wrong. Their speeches should be
  quoted with care. The story is set outside Israel in a time like Abraham's. Its author is unknown;
  one Jewish tradition names Moses, many scholars date it between the seventh and fourth centuries BC,
  and readers differ over whether it is history or parable.
references: [Job 1:21, Job 19:25-26, Job 42:5]
chapters:
  - chapter: 1
    summary: >-
      Job is a blameless and wealthy man in the land of Uz. Satan claims that he serves God only for the
      rewards and is allowed to test him, and in one day Job loses his herds, servants and ten children. He
      grieves and still blesses the Lord.
    sections:
      - { verse: 1, title: A blameless man in Uz }
      - { verse: 6, title: Satan tests Job }
      - { verse: 13, title: Job loses everything }
      - { verse: 20, title: The Lord gave and the Lord has taken away }
  - chapter: 2
    summary: >-
      Satan strikes Job with painful sores, and his wife tells him to curse God and die. His three friends
      Eliphaz, Bildad and Zophar come and sit with him in silence for seven days.
    sections:
      - { verse: 1, title: Job's sores }
      - { verse: 9, title: Job's wife }
      - { verse: 11, title: Job's three friends, aliases: [Job's comforters] }
  - chapter: 3
    summary: >-
      Job breaks the silence by cursing the day he was born. He longs for the rest of the grave and asks
      why life is given to people in misery.
    sections:
      - { verse: 1, title: Job curses the day of his birth }
      - { verse: 11, title: Longing for rest }
      - { verse: 20, title: 'Why is light given?' }
  - chapter: 4
    summary: >-
      Eliphaz suggests that the innocent never perish and that people reap what they sow. He describes a
      spirit that came in the night to ask whether any mortal can be right before God.
    sections:
      - { verse: 1, title: Eliphaz speaks first }
      - { verse: 12, title: A spirit in the night }
  - chapter: 5
    summary: >-
      Eliphaz says that people are born to trouble as sparks fly upward. He advises Job to appeal to God
      and accept his correction, and promises that all will then be well.
    sections:
      - { verse: 1, title: Born to trouble }
      - { verse: 8, title: Eliphaz's advice }
      - { verse: 17, title: The God who wounds and heals }
  - chapter: 6
    summary: >-
      Job answers that his grief outweighs the sand of the sea. His friends are like streams that dry up
      just when travellers need them, and he challenges them to show what he has done wrong.
    sections:
      - { verse: 1, title: Heavier than the sand }
      - { verse: 14, title: Friends like dry streams }
      - { verse: 24, title: Show me my fault }
  - chapter: 7
    summary: >-
      Job describes sleepless nights and days that fly like a weaver's shuttle. He turns to God and asks
      why he has been made a target and is not forgiven.
    sections:
      - { verse: 1, title: Months of misery }
      - { verse: 11, title: 'Why am I your target?' }
  - chapter: 8
    summary: >-
      Bildad insists that God never twists justice, and that Job's children must have sinned. The godless
      wither like reeds without water, but an upright Job would be restored.
    sections:
      - { verse: 1, title: Bildad defends God's justice }
      - { verse: 8, title: Reeds without water }
      - { verse: 20, title: Laughter for the blameless }
  - chapter: 9
    summary: >-
      Job asks how anyone could win a case against the maker of the stars. God seems to destroy innocent
      and guilty alike, and Job wishes for a mediator to stand between them.
    sections:
      - { verse: 1, title: 'Who can argue with God?' }
      - { verse: 14, title: No fair hearing }
      - { verse: 25, title: If only there were a mediator, aliases: [the daysman] }
  - chapter: 10
    summary: >-
      Job asks why God shaped him so carefully, like clay, only to hunt him down. He begs for a little
      peace before he goes to the land of darkness.
    sections:
      - { verse: 1, title: Tell me the charge }
      - { verse: 8, title: Your hands made me }
      - { verse: 18, title: A little comfort before the dark }
  - chapter: 11
    summary: >-
      Zophar calls Job a babbler who is getting less than he deserves. God's wisdom is beyond measure, he
      says, and repentance would make life brighter than noon.
    sections:
      - { verse: 1, title: Zophar's rebuke }
      - { verse: 7, title: Higher than heaven }
      - { verse: 13, title: Zophar's remedy }
  - chapter: 12
    summary: >-
      Job says sarcastically that wisdom will die with his friends. Even the animals know that every life
      is in God's hand, and that he overturns judges, kings and nations.
    sections:
      - { verse: 1, title: Wisdom will die with you }
      - { verse: 7, title: Ask the animals }
      - { verse: 13, title: God pulls down }
  - chapter: 13
    summary: >-
      Job calls his friends worthless doctors who tell lies on God's behalf. He will bring his case to God
      even if it kills him, and asks why God hides his face.
    sections:
      - { verse: 1, title: Worthless physicians }
      - { verse: 13, title: Though he slay me }
      - { verse: 20, title: Two requests }
  - chapter: 14
    summary: >-
      Human life is as brief as a flower, and a felled tree has more hope of sprouting again. Job wonders
      whether the dead can live and imagines God calling for him, before his hope wears away.
    sections:
      - { verse: 1, title: Few days and full of trouble }
      - { verse: 7, title: Hope for a tree }
      - { verse: 13, title: 'If a man dies, will he live again?' }
  - chapter: 15
    summary: >-
      Eliphaz now says that Job's own words condemn him. He describes the terror and ruin that haunt a
      wicked man all his life.
    sections:
      - { verse: 1, title: Eliphaz speaks again }
      - { verse: 17, title: The terrors of the wicked }
  - chapter: 16
    summary: >-
      Job calls his friends miserable comforters and says that God has torn him like an enemy. Through his
      tears he claims to have a witness in heaven who will speak for him.
    sections:
      - { verse: 1, title: Miserable comforters }
      - { verse: 6, title: Broken by God }
      - { verse: 18, title: My witness is in heaven }
  - chapter: 17
    summary: >-
      Job's spirit is broken, and people treat him as a joke. With the grave as his only home, he asks
      where his hope has gone.
    sections:
      - { verse: 1, title: A broken spirit }
      - { verse: 11, title: 'Where is my hope?' }
  - chapter: 18
    summary: >-
      Bildad resents being treated as stupid. He says that the wicked are trapped, terrified and left
      without children or memory, clearly meaning Job.
    sections:
      - { verse: 1, title: Bildad takes offence }
      - { verse: 5, title: The lamp of the wicked }
  - chapter: 19
    summary: >-
      Abandoned by family and friends and surviving by the skin of his teeth, Job begs for pity. He
      declares that his Redeemer lives and that he will see God with his own eyes.
    sections:
      - { verse: 1, title: 'How long will you torment me?' }
      - { verse: 13, title: Deserted by everyone }
      - { verse: 23, title: I know that my Redeemer lives }
  - chapter: 20
    summary: >-
      Zophar argues that the joy of the wicked lasts only a moment. Evil tastes sweet but turns to venom,
      and wealth taken from the poor must be given up.
    sections:
      - { verse: 1, title: Zophar's second speech }
      - { verse: 12, title: Sweetness turned to poison }
  - chapter: 21
    summary: >-
      Job points out that wicked people often live long, happy lives and have fine funerals. Any traveller
      could confirm it, so his friends' comfort is empty.
    sections:
      - { verse: 1, title: Listen to me }
      - { verse: 7, title: 'Why do the wicked prosper?' }
      - { verse: 22, title: The same dust for all }
      - { verse: 27, title: Ask the travellers }
  - chapter: 22
    summary: >-
      Eliphaz invents charges, accusing Job of stripping the poor and turning widows away. He urges him to
      make peace with God and treasure him above gold.
    sections:
      - { verse: 1, title: Eliphaz accuses Job }
      - { verse: 21, title: Make peace with God }
  - chapter: 23
    summary: >-
      Job longs to find God and present his case, but cannot see him in any direction. Though afraid, he
      trusts that God knows his way and that he will come out of the test like gold.
    sections:
      - { verse: 1, title: If only I could find him }
      - { verse: 10, title: I shall come forth as gold }
      - { verse: 13, title: Terrified by God }
  - chapter: 24
    summary: >-
      Job asks why God sets no day for justice while the poor go cold and hungry in other people's fields.
      Murderers, adulterers and thieves work in the dark, secure for a time before they are cut down.
    sections:
      - { verse: 1, title: The poor cry out }
      - { verse: 13, title: Rebels against the light }
      - { verse: 18, title: Safe for a little while }
  - chapter: 25
    summary: >-
      Bildad's last speech is only six verses long. If even the moon and stars are not pure before God, he
      asks, how could a human being be?
    sections:
      - { verse: 1, title: Bildad's last word }
  - chapter: 26
    summary: >-
      Job mocks Bildad's help, then describes the God who hangs the earth on nothing and stills the sea.
      All this is only a whisper of his power.
    sections:
      - { verse: 1, title: What a help you are }
      - { verse: 5, title: He hangs the earth on nothing }
  - chapter: 27
    summary: >-
      Job swears that as long as he breathes he will not give up his integrity by agreeing with his
      friends. He describes the ruin awaiting the godless.
    sections:
      - { verse: 1, title: Job holds to his integrity }
      - { verse: 7, title: What awaits the godless }
  - chapter: 28
    summary: >-
      Miners can dig silver and gems from the dark, but no one can find or buy wisdom. God alone knows
      where it is, and tells people that wisdom is to fear him and turn from evil.
    sections:
      - { verse: 1, title: Mining in the dark }
      - { verse: 12, title: 'Where can wisdom be found?', aliases: [the hymn to wisdom] }
      - { verse: 23, title: God knows the way to it }
  - chapter: 29
    summary: >-
      Job remembers when God watched over him and his children were around him. He was respected at the
      city gate as eyes to the blind and a father to the poor.
    sections:
      - { verse: 1, title: The days that are gone }
      - { verse: 12, title: Eyes to the blind }
      - { verse: 21, title: When people listened }
  - chapter: 30
    summary: >-
      Now Job is mocked by the sons of outcasts and racked with pain at night. He cries to God and hears no
      answer.
    sections:
      - { verse: 1, title: Mocked by the young }
      - { verse: 16, title: I cry and you do not answer }
  - chapter: 31
    summary: >-
      Job swears that he is innocent of lust, deceit, adultery, mistreating servants, neglecting the poor
      and trusting in gold. He signs his defence and calls on the Almighty to reply.
    sections:
      - { verse: 1, title: A covenant with my eyes }
      - { verse: 13, title: 'Servants, widows and orphans' }
      - { verse: 24, title: 'Gold, enemies and strangers' }
      - { verse: 35, title: Job signs his defence }
  - chapter: 32
    summary: >-
      The three friends give up, and a younger man, Elihu, is angry with them and with Job. He says that
      understanding comes from God's breath, whatever one's age, and that he is bursting to speak.
    sections:
      - { verse: 1, title: Elihu loses patience }
      - { verse: 6, title: Age is no guarantee of wisdom }
  - chapter: 33
    summary: >-
      Elihu denies that God is silent. God speaks through dreams and through pain, he says, and may send a
      mediator to rescue a person from the pit.
    sections:
      - { verse: 1, title: Made from the same clay }
      - { verse: 8, title: God speaks in many ways }
      - { verse: 23, title: One mediator in a thousand }
  - chapter: 34
    summary: >-
      Elihu argues that the God who gives everyone breath cannot do wrong or favour the rich. He accuses
      Job of adding rebellion to his sin.
    sections:
      - { verse: 1, title: Elihu quotes Job }
      - { verse: 10, title: God cannot do wrong }
      - { verse: 31, title: Elihu's verdict }
  - chapter: 35
    summary: >-
      Human sin and goodness cannot harm or enrich God, says Elihu. Sufferers cry for relief, he claims,
      but few seek the Maker who gives songs in the night.
    sections:
      - { verse: 1, title: 'What do you give to God?' }
      - { verse: 9, title: Songs in the night }
  - chapter: 36
    summary: >-
      Elihu says that God uses suffering to open people's ears and draw them into freedom. He begins to
      praise God's greatness in rain and lightning.
    sections:
      - { verse: 1, title: Taught by affliction }
      - { verse: 22, title: 'Who is a teacher like God?' }
  - chapter: 37
    summary: >-
      Elihu hears God's voice in the thunder and sees his hand in snow and ice. He tells Job to stand still
      and consider these wonders.
    sections:
      - { verse: 1, title: 'Thunder, snow and ice' }
      - { verse: 14, title: Stand still and consider }
  - chapter: 38
    summary: >-
      The Lord answers out of a whirlwind, asking where Job was when the earth was founded and the morning
      stars sang. He questions him about the sea, the dawn, the weather, Orion and the Pleiades, and who
      feeds the lions and ravens.
    sections:
      - { verse: 1, title: God answers Job from the whirlwind, aliases: ['where were you?'] }
      - { verse: 16, title: 'The deep, the light and the snow' }
      - { verse: 31, title: The Pleiades and Orion }
      - { verse: 39, title: Lions and ravens }
  - chapter: 39
    summary: >-
      God shows Job creatures that live beyond human control: mountain goats, the wild donkey, the wild ox
      and the ostrich. He asks who gave the warhorse its courage and the hawk and eagle their flight.
    sections:
      - { verse: 1, title: 'Wild goats, donkeys and oxen' }
      - { verse: 13, title: The ostrich }
      - { verse: 19, title: The warhorse }
      - { verse: 26, title: The hawk and the eagle }
  - chapter: 40
    summary: >-
      Job puts his hand over his mouth. God asks whether he could govern the world and humble the proud,
      then points to Behemoth, a mighty grass-eating beast with a tail like a cedar.
    sections:
      - { verse: 1, title: Job has no answer }
      - { verse: 6, title: 'Would you condemn me?' }
      - { verse: 15, title: Behemoth }
  - chapter: 41
    summary: >-
      God describes Leviathan, an armoured, fire-breathing creature of the sea that no one can catch or
      tame. If no one dares rouse it, no one can stand against its maker.
    sections:
      - { verse: 1, title: Leviathan }
      - { verse: 12, title: A creature without fear }
  - chapter: 42
    summary: >-
      Having now seen God, Job repents in dust and ashes. God rebukes the three friends and accepts Job's
      prayer for them. He gives Job twice his former wealth and ten more children, and Job lives another
      140 years.
    sections:
      - { verse: 1, title: Now my eyes have seen you }
      - { verse: 7, title: Job prays for his friends }
      - { verse: 10, title: Job is restored }
