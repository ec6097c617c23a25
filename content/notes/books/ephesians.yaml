book: Ephesians
introduction: >-
  Ephesians describes God's plan to bring everything together in Christ, and the church as the place where that has begun. It presents itself as a letter from Paul in prison, traditionally in Rome around AD 60 to 62. Because its style differs from his other letters, many scholars think a follower wrote it later; many others defend Paul's authorship. Some early copies lack the words 'at Ephesus', so it may have been passed round several churches. The first three chapters are mostly praise and prayer about what God has done, saving people by grace and making Jews and Gentiles one family. The last three show how that family lives, in its speech, work and homes, and end with the armour of God.
references: [Ephesians 2:8-10, Ephesians 4:4-6, Ephesians 6:10-11]
chapters:
  - chapter: 1
    summary: >-
      Paul praises God for choosing, adopting and forgiving believers in Christ and sealing them with the Holy Spirit. God's plan is to unite everything in heaven and earth under Christ. Paul prays that his readers will know their hope and the power that raised Jesus.
    sections:
      - { verse: 1, title: Every spiritual blessing, aliases: [chosen in Christ] }
      - { verse: 15, title: The eyes of your heart }
  - chapter: 2
    summary: >-
      People who were dead in sin have been made alive with Christ, saved by grace through faith and created for good works. Christ has broken down the wall between Jews and Gentiles. Former strangers are now one household, a temple with him as the cornerstone.
    sections:
      - { verse: 1, title: Saved by grace through faith, aliases: [God's workmanship] }
      - { verse: 11, title: The dividing wall broken down }
      - { verse: 19, title: Christ the cornerstone }
  - chapter: 3
    summary: >-
      Paul, a prisoner, has been trusted with a secret now made known: Gentiles share equally in God's promise. He prays that his readers will grasp how wide, long, high and deep Christ's love is. God can do far more than we ask or imagine.
    sections:
      - { verse: 1, title: The mystery made known }
      - { verse: 14, title: Rooted and grounded in love }
      - { verse: 20, title: More than we ask or think }
  - chapter: 4
    summary: >-
      There is one body, one Lord, one faith and one baptism, and Christ gives apostles, prophets, evangelists, pastors and teachers to help the church grow up. Believers are to put off their old life like old clothes. That means truthfulness, anger ended by sunset, honest work, kindness and forgiveness.
    sections:
      - { verse: 1, title: "One Lord, one faith, one baptism" }
      - { verse: 7, title: Gifts to build the body, aliases: [speaking the truth in love] }
      - { verse: 17, title: The old self and the new }
      - { verse: 25, title: "Words, anger and forgiveness" }
  - chapter: 5
    summary: >-
      Believers are to live in love as children of light, using time well and being filled with the Spirit rather than drunk. They are to submit to one another. Paul tells wives to submit to their husbands, and husbands to love their wives as Christ loved the church and died for her.
    sections:
      - { verse: 1, title: Walk in love }
      - { verse: 8, title: Children of light }
      - { verse: 15, title: Be filled with the Spirit }
      - { verse: 21, title: Wives and husbands, aliases: [Christ and the church] }
  - chapter: 6
    summary: >-
      Children should honour their parents, fathers must not provoke their children, and slaves and masters have the same Master in heaven. Against spiritual evil believers wear God's armour: the belt of truth, breastplate of righteousness, shoes of the gospel of peace, shield of faith, helmet of salvation and sword of the Spirit. Paul asks for prayer and sends Tychicus.
    sections:
      - { verse: 1, title: Children and parents }
      - { verse: 5, title: Slaves and masters }
      - { verse: 10, title: The armour of God, aliases: [the armor of God, spiritual warfare] }
      - { verse: 21, title: Tychicus brings news }
