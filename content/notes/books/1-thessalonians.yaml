book: 1 Thessalonians
introduction: >-
  First Thessalonians may be the oldest Christian writing we have, sent by Paul with Silas and Timothy from Corinth in about AD 50. Paul had been forced out of Thessalonica, the chief city of Macedonia, soon after starting a church there (Acts 17), and he feared that persecution would finish it. When Timothy came back to say that they were holding on, he wrote in relief. The first three chapters recall their time together with open affection. The last two teach about sexual holiness, daily work and a question that was hurting them: what had become of members who died before Jesus returned? Every chapter ends with a mention of that return, which Paul offers as comfort and as a reason to stay awake.
references: [1 Thessalonians 5:16-18, 1 Thessalonians 4:13-14, 1 Thessalonians 5:23-24]
chapters:
  - chapter: 1
    summary: >-
      Paul, Silas and Timothy thank God for the Thessalonians' faith, love and hope. They welcomed the message with joy despite suffering and became an example across Greece. Everyone has heard how they turned from idols to serve the living God and wait for his Son.
    sections:
      - { verse: 1, title: "Faith, love and hope at work" }
      - { verse: 6, title: Turning from idols }
  - chapter: 2
    summary: >-
      Paul recalls that he came without flattery or greed, caring for them like a nursing mother and a father and earning his own keep. They have suffered from their neighbours as the churches in Judea did from theirs, and he speaks bitterly of those who hinder his preaching. He longs to see them again.
    sections:
      - { verse: 1, title: Like a mother and a father }
      - { verse: 13, title: Received as God's word }
      - { verse: 17, title: Our glory and joy }
  - chapter: 3
    summary: >-
      Unable to bear the suspense, Paul stayed in Athens and sent Timothy to strengthen them. Timothy has returned with good news of their faith and love. Paul prays that he may visit and that their love will overflow.
    sections:
      - { verse: 1, title: Timothy is sent }
      - { verse: 6, title: Timothy's good report }
      - { verse: 11, title: A prayer for overflowing love }
  - chapter: 4
    summary: >-
      God wants his people to be holy in their sexual lives, to love each other and to work with their hands. They need not grieve without hope for believers who have died. When the Lord comes the dead in Christ will rise first, and the living will be caught up with them to be with him for ever.
    sections:
      - { verse: 1, title: Called to holiness }
      - { verse: 9, title: "A quiet, working life" }
      - { verse: 13, title: The dead in Christ will rise, aliases: [the rapture, grieving with hope] }
  - chapter: 5
    summary: >-
      The day of the Lord will come like a thief in the night, so believers should stay awake and encourage each other. They are to respect their leaders and be patient with the weak. Paul tells them to rejoice always, pray constantly, give thanks in all circumstances and test everything.
    sections:
      - { verse: 1, title: A thief in the night }
      - { verse: 12, title: Life together }
      - { verse: 16, title: Pray without ceasing, aliases: [rejoice always, in everything give thanks] }
      - { verse: 23, title: The God of peace }
