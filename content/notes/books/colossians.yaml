book: Colossians
introduction: >-
  Colossians tells a young church that Christ is enough. Colossae was a small town in what is now western Turkey, and its believers had heard the gospel from Epaphras. Someone was now telling them that they needed more: food rules, festivals, visions, the worship of angels and harsh treatment of the body. The letter answers that all things were made through Christ and all God's fullness lives in him, so those who have him lack nothing. It then describes the new character that they are to put on like clothes. It names Paul and Timothy as its senders and is traditionally dated to Paul's imprisonment around AD 60, though some scholars think a follower wrote it. It has close links with Ephesians and Philemon.
references: [Colossians 1:15-17, Colossians 2:6-7, Colossians 3:12-14]
chapters:
  - chapter: 1
    summary: >-
      Paul gives thanks for the faith that Epaphras has reported and prays that it will bear fruit. Christ is the image of the invisible God, in whom all things were made and hold together, and he has made peace by his cross. Paul toils to make known the secret of Christ in them, the hope of glory.
    sections:
      - { verse: 1, title: Thanks and prayer for Colossae }
      - { verse: 15, title: The image of the invisible God, aliases: [the supremacy of Christ] }
      - { verse: 24, title: Christ in you }
  - chapter: 2
    summary: >-
      The Colossians should stay rooted in Christ and not be captured by empty philosophy. God has cancelled their debt, nailing it to the cross, and disarmed the spiritual powers. No one should judge them over food, Sabbaths or rules that only look wise.
    sections:
      - { verse: 1, title: Rooted in Christ }
      - { verse: 8, title: The debt nailed to the cross }
      - { verse: 16, title: Shadows and substance }
  - chapter: 3
    summary: >-
      Raised with Christ, believers should set their minds on things above and be rid of lust, greed, rage and lies. They are to dress in compassion, patience, forgiveness and love. Wives, husbands, children, fathers and slaves are each addressed, and all work is to be done as for the Lord.
    sections:
      - { verse: 1, title: Set your mind on things above }
      - { verse: 5, title: What to take off }
      - { verse: 12, title: Clothed with compassion }
      - { verse: 18, title: At home and at work, aliases: [work as for the Lord] }
  - chapter: 4
    summary: >-
      Masters must be fair, and everyone should keep praying and speak graciously to outsiders. Tychicus and Onesimus will bring news. Greetings come from Mark, Epaphras and Luke the doctor, and the letter is to be shared with Laodicea.
    sections:
      - { verse: 1, title: A word to masters }
      - { verse: 2, title: Prayer and gracious speech, aliases: [seasoned with salt] }
      - { verse: 7, title: Paul's companions }
