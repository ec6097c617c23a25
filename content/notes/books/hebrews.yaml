book: Hebrews
introduction: >-
  Hebrews is a written sermon for Christians who were tired and thinking of giving up. Its author is unknown. The KJV's heading names Paul, but even early Christians were unsure, and Apollos, Barnabas and Priscilla have all been suggested. It was written between about AD 60 and 90 to people who knew the Old Testament well, probably Jewish believers. Step by step it shows Jesus as greater than the angels, Moses and the temple priests. He is a high priest who understands weakness from the inside, and his one sacrifice has opened the way to God for good. Stern warnings alternate with warm encouragement to draw near and hold on. Keeping Leviticus 16 and Psalm 110 to hand makes the middle chapters much easier.
references: [Hebrews 4:14-16, Hebrews 11:1, Hebrews 12:1-2]
chapters:
  - chapter: 1
    summary: >-
      God spoke in the past through the prophets and has now spoken through his Son, the exact likeness of his being, through whom he made the world. A chain of Old Testament quotations shows that the Son is far above the angels. They are servants, sent to help those being saved.
    sections:
      - { verse: 1, title: God has spoken by his Son }
      - { verse: 5, title: Greater than the angels }
  - chapter: 2
    summary: >-
      Readers must take care not to drift from so great a salvation. Jesus was made lower than the angels for a while and shared our flesh and blood, to break the devil's power and free people from the fear of death. Having suffered temptation, he can help those who are tempted.
    sections:
      - { verse: 1, title: Do not drift away }
      - { verse: 5, title: A little lower than the angels }
      - { verse: 10, title: Jesus our brother }
  - chapter: 3
    summary: >-
      Moses was faithful as a servant in God's house, but Christ is the Son over it. Psalm 95 recalls how Israel hardened its heart in the desert and missed God's rest. Believers should encourage each other daily so that the same does not happen to them.
    sections:
      - { verse: 1, title: Greater than Moses }
      - { verse: 7, title: "Today, if you hear his voice" }
  - chapter: 4
    summary: >-
      A Sabbath rest is still open to God's people. His word is living and sharper than a two-edged sword, and nothing is hidden from him. Because Jesus was tempted as we are, yet without sin, we can come boldly to the throne of grace.
    sections:
      - { verse: 1, title: The rest that remains, aliases: [Sabbath rest] }
      - { verse: 12, title: Sharper than a two-edged sword }
      - { verse: 14, title: The throne of grace, aliases: [our great high priest] }
  - chapter: 5
    summary: >-
      A high priest is called by God and can deal kindly with others because he is weak himself. Christ, a priest like Melchizedek, prayed with cries and tears and learned obedience through suffering. The readers should be teachers by now, but still need milk.
    sections:
      - { verse: 1, title: A priest who prayed with tears }
      - { verse: 11, title: Milk and solid food }
  - chapter: 6
    summary: >-
      The writer urges readers on to maturity and warns that those who fall away cannot be brought back to repentance, a passage Christians interpret in different ways. He is confident of better things for them. God's promise and oath to Abraham make hope an anchor for the soul.
    sections:
      - { verse: 1, title: On to maturity }
      - { verse: 4, title: The danger of falling away }
      - { verse: 9, title: Confident of better things }
      - { verse: 13, title: An anchor for the soul }
  - chapter: 7
    summary: >-
      Melchizedek, king of Salem and priest of God, blessed Abraham and received a tenth from him, so he outranks the priests descended from Levi. Jesus is that kind of priest, by the power of an endless life. He always lives to pray for his people and can save them completely.
    sections:
      - { verse: 1, title: Melchizedek }
      - { verse: 11, title: A different kind of priest }
      - { verse: 23, title: He always lives to intercede }
  - chapter: 8
    summary: >-
      Jesus serves in the true sanctuary in heaven, of which the tent of Moses was a copy. He brings the new covenant that Jeremiah promised. God will write his laws on people's hearts and remember their sins no more.
    sections:
      - { verse: 1, title: The true sanctuary }
      - { verse: 7, title: The new covenant }
  - chapter: 9
    summary: >-
      The tabernacle's inner room held the ark, with the manna, Aaron's rod and the stone tablets, and the high priest entered only once a year. Christ entered heaven itself with his own blood, to cleanse the conscience. As people die once and then face judgement, he was offered once and will appear again to save.
    sections:
      - { verse: 1, title: Inside the tabernacle, aliases: [the Holy of Holies] }
      - { verse: 11, title: By his own blood }
      - { verse: 23, title: Offered once, aliases: [appointed once to die] }
  - chapter: 10
    summary: >-
      Repeated animal sacrifices could never remove sin, but Christ's single offering has done so. Believers should therefore draw near to God, hold on to hope and keep meeting together. A severe warning against deliberate sin is followed by a reminder of their earlier courage.
    sections:
      - { verse: 1, title: Once for all }
      - { verse: 19, title: A new and living way, aliases: [do not give up meeting together] }
      - { verse: 26, title: Sinning deliberately }
      - { verse: 32, title: Keep your confidence }
  - chapter: 11
    summary: >-
      Faith is being sure of what we hope for and cannot yet see. Abel, Enoch, Noah, Abraham, Sarah, Moses, Rahab and many more lived by it. Some won victories and others were tortured or killed, and all were still waiting for what God had promised.
    sections:
      - { verse: 1, title: What faith is, aliases: [the faith chapter, the heroes of faith, the hall of faith] }
      - { verse: 8, title: The faith of Abraham and Sarah }
      - { verse: 23, title: The faith of Moses }
      - { verse: 30, title: Those who conquered and suffered }
  - chapter: 12
    summary: >-
      Surrounded by a cloud of witnesses, believers are to run their race with their eyes on Jesus. Hardship can be a loving Father's training, and they must guard against bitterness and Esau's bad bargain. They have come to joyful Mount Zion rather than fearsome Sinai, and to a kingdom that cannot be shaken.
    sections:
      - { verse: 1, title: The cloud of witnesses, aliases: [run the race] }
      - { verse: 4, title: A father's discipline }
      - { verse: 14, title: Peace and holiness }
      - { verse: 18, title: Sinai and Zion, aliases: [a consuming fire] }
  - chapter: 13
    summary: >-
      Readers are to welcome strangers, who may be angels, remember prisoners, honour marriage and be content, for God will never leave them. Jesus Christ is the same yesterday, today and for ever. They should share his disgrace, offer praise and heed their leaders.
    sections:
      - { verse: 1, title: Angels unawares, aliases: [I will never leave you] }
      - { verse: 7, title: The same yesterday and today }
      - { verse: 10, title: Outside the camp }
      - { verse: 20, title: The great shepherd's blessing }
