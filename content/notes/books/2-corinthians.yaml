book: 2 Corinthians
introduction: >-
  Second Corinthians is Paul's most personal letter, written from Macedonia in about AD 55 or 56. Since his earlier letter he had made a painful visit to Corinth and sent a severe message, and Titus has now brought word that most of the church is sorry. But rival teachers are saying that Paul is too poor, too battered and too dull a speaker to be a real apostle. He answers by telling them more about his weakness, because that is where he has met Christ's power. Chapters 1 to 7 mend the friendship, chapters 8 and 9 organise a gift for Jerusalem, and chapters 10 to 13 confront the rivals. The change of tone there leads some scholars to think that separate letters have been joined.
references: [2 Corinthians 12:9, 2 Corinthians 5:17, 2 Corinthians 4:7]
chapters:
  - chapter: 1
    summary: >-
      God comforts us in trouble so that we can comfort others. In Asia Paul was so crushed that he despaired of life, and learned to rely on God who raises the dead. He explains that he put off his visit to spare them, and that all God's promises are yes in Christ.
    sections:
      - { verse: 1, title: The God of all comfort }
      - { verse: 8, title: Despairing of life }
      - { verse: 12, title: Why Paul's plans changed, aliases: [yes and amen] }
  - chapter: 2
    summary: >-
      Paul wrote his last letter in tears to avoid another painful visit. The man who caused the hurt has been punished enough and should now be forgiven and comforted. Those who preach carry the knowledge of Christ everywhere like a scent.
    sections:
      - { verse: 1, title: A letter written in tears }
      - { verse: 5, title: Time to forgive }
      - { verse: 12, title: The fragrance of Christ }
  - chapter: 3
    summary: >-
      The Corinthians themselves are Paul's letter of recommendation, written by the Spirit on human hearts. The new covenant outshines the glory that made Moses veil his face. Where the Spirit is there is freedom, and believers are being changed into the Lord's likeness.
    sections:
      - { verse: 1, title: Living letters }
      - { verse: 7, title: The veil of Moses }
      - { verse: 17, title: From glory to glory }
  - chapter: 4
    summary: >-
      Paul preaches Christ openly, without tricks. He carries this treasure in a clay jar, hard pressed yet never crushed, so that the power is plainly God's. Though the body wears out he is renewed daily and looks to what is unseen and eternal.
    sections:
      - { verse: 1, title: Light out of darkness }
      - { verse: 7, title: Treasure in jars of clay, aliases: [earthen vessels] }
      - { verse: 16, title: The weight of glory }
  - chapter: 5
    summary: >-
      The body is like a tent that will be replaced by a lasting home, and meanwhile we walk by faith and will all appear before Christ's judgement seat. Anyone in Christ is a new creation. God has made peace with the world through him and sends believers as ambassadors.
    sections:
      - { verse: 1, title: The tent and the house, aliases: [walk by faith] }
      - { verse: 11, title: Compelled by Christ's love }
      - { verse: 17, title: A new creation, aliases: [ambassadors for Christ] }
  - chapter: 6
    summary: >-
      Now is the day of salvation, says Paul, and lists the beatings, prisons and sleepless nights that he has endured. He begs the Corinthians to open their hearts to him. As God's temple they should not be yoked with unbelievers or idols.
    sections:
      - { verse: 1, title: Now is the day of salvation }
      - { verse: 3, title: Sorrowful yet rejoicing }
      - { verse: 14, title: Unequally yoked }
  - chapter: 7
    summary: >-
      Paul was low and afraid in Macedonia until Titus arrived with good news from Corinth. His severe letter had hurt them, but it led them to change. Sorrow that turns to God brings life and leaves no regret.
    sections:
      - { verse: 1, title: Make room for us }
      - { verse: 5, title: Titus brings good news }
      - { verse: 8, title: Godly sorrow }
  - chapter: 8
    summary: >-
      The very poor churches of Macedonia have begged to give to the believers in Jerusalem. Paul urges Corinth to finish its own collection, remembering that Christ became poor for them. Titus and two others will handle the money so that all is seen to be honest.
    sections:
      - { verse: 1, title: The generous Macedonians }
      - { verse: 8, title: He became poor for you }
      - { verse: 16, title: Handling money honestly }
  - chapter: 9
    summary: >-
      Paul has boasted of the Corinthians' eagerness and wants their gift to be ready. Each should give what they have decided, without pressure, because God loves a cheerful giver. Their generosity will meet needs and make many people thank God.
    sections:
      - { verse: 1, title: Have the gift ready }
      - { verse: 6, title: The cheerful giver }
  - chapter: 10
    summary: >-
      Critics say that Paul is bold in letters and feeble in person. He replies that he fights with God's weapons, taking every thought captive for Christ. He will not compare himself with others or take credit for their work.
    sections:
      - { verse: 1, title: Taking every thought captive, aliases: [pulling down strongholds] }
      - { verse: 7, title: Bold letters and a weak presence }
      - { verse: 12, title: Boast in the Lord }
  - chapter: 11
    summary: >-
      Paul fears that false apostles are leading the church astray, as Satan can pose as an angel of light. Forced to boast, he lists floggings, a stoning, three shipwrecks, hunger and daily worry for the churches. He ends with his escape from Damascus in a basket.
    sections:
      - { verse: 1, title: False apostles, aliases: [an angel of light] }
      - { verse: 16, title: A fool's boast }
      - { verse: 23, title: Paul's sufferings }
  - chapter: 12
    summary: >-
      Paul tells of being caught up to the third heaven, and of a thorn in the flesh that he three times begged the Lord to remove. The answer was that Christ's grace is enough and his power is made perfect in weakness. He plans a third visit and fears what he will find.
    sections:
      - { verse: 1, title: The third heaven }
      - { verse: 7, title: The thorn in the flesh, aliases: [my grace is sufficient] }
      - { verse: 11, title: Glad to be spent for you }
  - chapter: 13
    summary: >-
      Paul warns that he will deal firmly with continuing sin when he comes, and asks them to examine themselves. His authority is for building them up. He closes with the blessing of Christ's grace, God's love and the fellowship of the Holy Spirit.
    sections:
      - { verse: 1, title: Test yourselves }
      - { verse: 11, title: The Grace, aliases: [the apostolic blessing] }
