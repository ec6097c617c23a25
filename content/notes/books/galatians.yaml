book: Galatians
introduction: >-
  Galatians is Paul's urgent defence of the good news that people are accepted by God through faith in Christ. He wrote to churches in Galatia, in what is now Turkey, either about AD 48 or in the mid 50s, depending on which towns are meant. Other teachers had told these non-Jewish converts that they must be circumcised and keep the law of Moses to belong fully. Paul is so alarmed that he skips his usual thanksgiving. He tells his own story in chapters 1 and 2, argues from Abraham in chapters 3 and 4, and then describes what freedom is for: serving each other in love, led by the Spirit. The letter later meant a great deal to Martin Luther and the Reformation.
references: [Galatians 2:20, Galatians 3:28, Galatians 5:22-23]
chapters:
  - chapter: 1
    summary: >-
      Paul is astonished that the Galatians are turning to a different gospel. His own message came by revelation from Jesus Christ, who called him while he was persecuting the church. He went to Arabia, and only after three years met Peter and James in Jerusalem.
    sections:
      - { verse: 1, title: Grace and peace to Galatia }
      - { verse: 6, title: No other gospel }
      - { verse: 11, title: From persecutor to preacher }
  - chapter: 2
    summary: >-
      The Jerusalem leaders accepted Paul's mission and did not require Titus to be circumcised. At Antioch Paul challenged Peter to his face for no longer eating with Gentiles. People are put right with God through faith in Christ, and Paul's life is now Christ living in him.
    sections:
      - { verse: 1, title: The right hand of fellowship }
      - { verse: 11, title: Paul confronts Peter }
      - { verse: 15, title: Crucified with Christ }
  - chapter: 3
    summary: >-
      The Galatians received the Spirit by believing, just as Abraham was accepted by believing. Christ took the law's curse, and the law was a guardian until he came. In him there is no Jew or Greek, slave or free, male or female.
    sections:
      - { verse: 1, title: Foolish Galatians }
      - { verse: 6, title: Abraham's blessing and the curse }
      - { verse: 15, title: The promise came first }
      - { verse: 23, title: All one in Christ, aliases: [neither Jew nor Greek] }
  - chapter: 4
    summary: >-
      At the right time God sent his Son, born of a woman, so that slaves could become children who call him Abba. Paul recalls how tenderly the Galatians received him when he was ill. He uses Hagar and Sarah as pictures of slavery and freedom.
    sections:
      - { verse: 1, title: The fullness of time, aliases: [no longer slaves] }
      - { verse: 8, title: Paul pleads with his friends }
      - { verse: 21, title: Hagar and Sarah }
  - chapter: 5
    summary: >-
      Christ has set believers free, and what counts is faith working through love. Freedom is for serving each other. Against the acts of our sinful nature Paul sets the fruit of the Spirit: love, joy, peace, patience, kindness, goodness, faithfulness, gentleness and self-control.
    sections:
      - { verse: 1, title: Stand fast in freedom }
      - { verse: 13, title: Free to serve }
      - { verse: 16, title: The works of the flesh, aliases: [walk in the Spirit] }
      - { verse: 22, title: The fruit of the Spirit }
  - chapter: 6
    summary: >-
      Believers should restore anyone who falls and carry each other's burdens. People reap what they sow, so they should not tire of doing good. In his own large handwriting Paul says that he will boast only in the cross.
    sections:
      - { verse: 1, title: Bear one another's burdens }
      - { verse: 7, title: You reap what you sow }
      - { verse: 11, title: Boasting in the cross }
