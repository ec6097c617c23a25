book: Malachi
introduction: >-
  Malachi is a series of arguments between God and a people who have stopped expecting much from him. It comes from the fifth century BC, around the time of Ezra and Nehemiah. The temple had been rebuilt, but the glorious future had not arrived, and the priests were bored, the offerings second-rate and marriages breaking up. Each time God makes a statement the people answer back, and he replies. The name Malachi means 'my messenger', and may be the prophet's own name or a title. He begins with God's love and ends by promising a messenger like Elijah to prepare for the Lord's coming. In Christian Bibles this closes the Old Testament, and the Gospels take up the promise with John the Baptist.
references: [Malachi 3:1, Malachi 3:6-7, Malachi 4:2]
chapters:
  - chapter: 1
    summary: >-
      God says he has loved Israel, and when they ask how, he points to his choice of Jacob over Esau. The priests insult him by offering blind and lame animals that they would never give the governor. His name will be great among the nations from east to west.
    sections:
      - { verse: 1, title: "How have you loved us?" }
      - { verse: 6, title: Second-rate offerings }
  - chapter: 2
    summary: >-
      Priests should guard knowledge as Levi did, but these have made many stumble. Men have married worshippers of other gods and betrayed the wives of their youth by divorce, which God condemns. The people weary him by asking where the God of justice is.
    sections:
      - { verse: 1, title: Priests who fail to teach }
      - { verse: 10, title: Breaking faith in marriage, aliases: [God hates divorce] }
      - { verse: 17, title: "Where is the God of justice?" }
  - chapter: 3
    summary: >-
      God will send his messenger, then come to his temple like a refiner's fire and judge those who cheat workers, widows and foreigners. The nation is robbing him of tithes, and he invites it to bring them and see the windows of heaven open. Those who honour him are written in a book of remembrance.
    sections:
      - { verse: 1, title: The refiner's fire, aliases: [my messenger] }
      - { verse: 6, title: "Will a man rob God?", aliases: [tithes and offerings, the windows of heaven] }
      - { verse: 13, title: The book of remembrance }
  - chapter: 4
    summary: >-
      A day is coming that will burn up the arrogant like stubble, but for those who honour God the sun of righteousness will rise with healing in its wings. The people must remember the law of Moses. God will send Elijah first, to turn the hearts of parents and children to each other.
    sections:
      - { verse: 1, title: The sun of righteousness, aliases: [healing in his wings] }
      - { verse: 4, title: Elijah will come }
