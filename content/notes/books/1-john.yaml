book: 1 John
introduction: >-
  First John was written to reassure Christians after a split. Some members had left, denying that Jesus Christ had come in real flesh and apparently claiming to be without sin, and those who stayed were shaken. The writer circles round three signs of real life with God: believing the truth about Jesus, doing what he commands, and loving each other in practical ways. The words are simple and the contrasts strong, light against darkness and love against hate. No author is named. Its language is very close to John's Gospel, and tradition credits the apostle John at Ephesus in about AD 90 to 100; some scholars suggest another leader in the same circle. It is the only book in the Bible to say outright that God is love.
references: [1 John 1:9, 1 John 4:9-10, 1 John 5:13]
chapters:
  - chapter: 1
    summary: >-
      The writer has heard, seen and touched the Word of life and wants his readers to share that fellowship. God is light, and those who walk in the light are cleansed by the blood of Jesus. If we confess our sins he is faithful to forgive.
    sections:
      - { verse: 1, title: What we have seen and touched }
      - { verse: 5, title: Walking in the light, aliases: [God is light] }
      - { verse: 8, title: If we confess our sins }
  - chapter: 2
    summary: >-
      Jesus speaks to the Father for us when we sin, and knowing him shows in obedience and love. Believers should not love the world's cravings and pride, which are passing away. Those who left and deny that Jesus is the Christ are called antichrists.
    sections:
      - { verse: 1, title: Our advocate }
      - { verse: 7, title: An old and new command }
      - { verse: 15, title: Do not love the world }
      - { verse: 18, title: Many antichrists }
  - chapter: 3
    summary: >-
      The Father's love makes believers his children, and they will be like Christ when they see him. His children do not make a practice of sin or hate as Cain did, but share with those in need. When our hearts condemn us, God is greater than our hearts.
    sections:
      - { verse: 1, title: What manner of love, aliases: [children of God] }
      - { verse: 11, title: Love in action }
      - { verse: 19, title: Greater than our hearts }
  - chapter: 4
    summary: >-
      Teachers must be tested by whether they confess that Jesus Christ has come in the flesh. God is love, and he showed it by sending his Son as a sacrifice for our sins. Perfect love drives out fear, and we love because he first loved us.
    sections:
      - { verse: 1, title: Test the spirits }
      - { verse: 7, title: God is love }
      - { verse: 17, title: Perfect love casts out fear }
  - chapter: 5
    summary: >-
      Faith in God's Son overcomes the world, and whoever has the Son has life. John writes so that believers may know they have eternal life and pray with confidence, and he mentions a sin that leads to death. The KJV's words about three witnesses in heaven are absent from the early Greek copies.
    sections:
      - { verse: 1, title: Faith that overcomes }
      - { verse: 6, title: "The Spirit, water and blood" }
      - { verse: 13, title: That you may know, aliases: [assurance of salvation] }
      - { verse: 16, title: The sin unto death }
