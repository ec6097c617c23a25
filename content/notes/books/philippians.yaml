book: Philippians
introduction: >-
  Philippians is a thank-you letter from Paul in prison to a church he loved. Philippi was a Roman colony in northern Greece, where Lydia and a jailer had been among the first believers (Acts 16). They had sent Epaphroditus with money, and Paul sends him home with this reply. It is usually placed in Rome around AD 60 to 62, though some think he was held in Ephesus a few years earlier. Paul does not know whether he will be released or executed, and his friends face opposition and a quarrel of their own, yet he speaks of joy in every chapter. At the centre stands a poem about Christ, who gave up his rank and went to the cross, the pattern for how they should treat each other.
references: [Philippians 4:6-7, Philippians 2:5-7, Philippians 1:21]
chapters:
  - chapter: 1
    summary: >-
      Paul thanks God for the Philippians, sure that God will finish the good work begun in them. His imprisonment has helped the gospel to spread, even through rivals. For him to live is Christ and to die is gain, but he expects to stay for their sake.
    sections:
      - { verse: 1, title: He who began a good work }
      - { verse: 12, title: Good news from prison }
      - { verse: 19, title: To live is Christ }
      - { verse: 27, title: Standing together }
  - chapter: 2
    summary: >-
      Paul asks them to put others first, like Christ, who was in the form of God yet became a servant and died on a cross. God has raised him high, and every knee will bow to him. They are to shine without grumbling, and to honour Timothy and Epaphroditus, who nearly died.
    sections:
      - { verse: 1, title: Put others first }
      - { verse: 5, title: The Christ hymn, aliases: [every knee shall bow, he emptied himself] }
      - { verse: 12, title: Work out your salvation }
      - { verse: 19, title: Timothy and Epaphroditus }
  - chapter: 3
    summary: >-
      Paul lists his credentials as a Pharisee from the tribe of Benjamin and counts them as loss beside knowing Christ. He has not arrived, but forgets what is behind and presses on to the goal. Believers are citizens of heaven, waiting for a Saviour who will transform their bodies.
    sections:
      - { verse: 1, title: Everything counted as loss }
      - { verse: 12, title: Pressing on, aliases: [the prize of the high calling] }
      - { verse: 17, title: Citizens of heaven }
  - chapter: 4
    summary: >-
      Paul urges Euodia and Syntyche to agree, and tells everyone to rejoice, bring their worries to God and dwell on what is good. He has learned to be content with plenty or with little, through Christ who strengthens him. He thanks them for their gift.
    sections:
      - { verse: 1, title: Euodia and Syntyche }
      - { verse: 4, title: Rejoice in the Lord, aliases: [be anxious for nothing, the peace that passes understanding] }
      - { verse: 8, title: Think on these things }
      - { verse: 10, title: The secret of contentment, aliases: [I can do all things through Christ] }
      - { verse: 14, title: Thanks for the gift }
