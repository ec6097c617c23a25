book: Revelation
introduction: >-
  Revelation is a book of visions sent to seven churches in what is now Turkey, to help them stay loyal to Jesus under the Roman empire. Its writer, John, was on the island of Patmos. Tradition identifies him with the apostle, though others think he was a different prophet; most date it to about AD 95, and some to the 60s. It speaks in symbols, largely drawn from the Old Testament: beasts, numbers, seals and trumpets. Christians read these as describing the first century, the course of history, the final years of the world, the struggle of every age, or a mixture. All agree on its centre. The Lamb who was killed reigns, evil will be ended, and God will live with his people in a world made new.
references: [Revelation 21:3-5, Revelation 1:17-18, Revelation 5:12]
chapters:
  - chapter: 1
    summary: >-
      On the island of Patmos, on the Lord's day, John is told to write to seven churches. He sees the risen Christ among seven golden lampstands, with eyes like fire and a face like the sun. Christ tells him not to fear, for he died, is alive for ever and holds the keys of death.
    sections:
      - { verse: 1, title: A blessing on the reader }
      - { verse: 4, title: Alpha and Omega }
      - { verse: 9, title: John's vision on Patmos, aliases: [the seven lampstands] }
  - chapter: 2
    summary: >-
      Christ tells Ephesus that it has left its first love, and poor, persecuted Smyrna to be faithful to death. Pergamum has held firm but tolerates false teaching, and Thyatira puts up with a prophetess he calls Jezebel. Each letter ends with a promise to those who overcome.
    sections:
      - { verse: 1, title: The letter to Ephesus, aliases: [the seven churches, your first love] }
      - { verse: 8, title: The letter to Smyrna }
      - { verse: 12, title: The letter to Pergamum, aliases: [Pergamos] }
      - { verse: 18, title: The letter to Thyatira }
  - chapter: 3
    summary: >-
      Sardis has a name for being alive but needs to wake up, while weak, faithful Philadelphia is given an open door. Laodicea is lukewarm and thinks itself rich. Christ stands at its door and knocks, ready to eat with anyone who opens.
    sections:
      - { verse: 1, title: The letter to Sardis }
      - { verse: 7, title: The letter to Philadelphia }
      - { verse: 14, title: The letter to Laodicea, aliases: [the lukewarm church, I stand at the door and knock] }
  - chapter: 4
    summary: >-
      Through an open door in heaven John sees God's throne, circled by a rainbow, with a sea of glass before it. Four living creatures, like a lion, a calf, a man and an eagle, call God holy day and night. Twenty-four elders lay down their crowns and praise the Creator.
    sections:
      - { verse: 1, title: The throne room of heaven, aliases: [the twenty-four elders] }
      - { verse: 6, title: The four living creatures, aliases: [holy holy holy] }
  - chapter: 5
    summary: >-
      John weeps because no one is worthy to open a scroll with seven seals. He is told that the Lion of Judah has conquered, and sees a Lamb that has been killed. The Lamb takes the scroll, and angels and all creation sing his praise.
    sections:
      - { verse: 1, title: The sealed scroll, aliases: [the Lion of Judah] }
      - { verse: 6, title: Worthy is the Lamb }
  - chapter: 6
    summary: >-
      The Lamb opens four seals, and riders on white, red, black and pale horses bring conquest, war, famine and death. At the fifth, martyrs under the altar ask how long they must wait for justice. At the sixth the earth shakes, the sun goes black and the moon turns red.
    sections:
      - { verse: 1, title: The four horsemen, aliases: [the seven seals, horsemen of the Apocalypse] }
      - { verse: 9, title: The souls under the altar }
      - { verse: 12, title: The sixth seal }
  - chapter: 7
    summary: >-
      God's seal is put on 144,000 from the tribes of Israel. Then John sees a crowd too great to count, from every nation and language, in white robes before the throne. The Lamb will be their shepherd, and God will wipe away their tears.
    sections:
      - { verse: 1, title: "The 144,000", aliases: [the 144000] }
      - { verse: 9, title: The great multitude, aliases: [every tribe and tongue] }
  - chapter: 8
    summary: >-
      The seventh seal brings half an hour of silence in heaven, and the prayers of God's people rise with incense. Four angels blow trumpets, and a third of the land, sea, rivers and sky is struck. A falling star named Wormwood turns the waters bitter.
    sections:
      - { verse: 1, title: Silence in heaven, aliases: [the seventh seal] }
      - { verse: 6, title: The first four trumpets, aliases: [the seven trumpets, Wormwood] }
  - chapter: 9
    summary: >-
      At the fifth trumpet, locusts with scorpion stings pour from the bottomless pit under a king named Abaddon, or Apollyon. At the sixth, four angels are released at the Euphrates and a vast mounted army kills a third of humanity. The survivors still cling to their idols.
    sections:
      - { verse: 1, title: Locusts from the bottomless pit, aliases: [the fifth trumpet, Abaddon] }
      - { verse: 13, title: The army from the Euphrates, aliases: [the sixth trumpet] }
  - chapter: 10
    summary: >-
      A mighty angel stands on sea and land and swears that there will be no more delay. John is forbidden to record what seven thunders say. He eats a little scroll, sweet in his mouth and bitter in his stomach, and is told to prophesy again.
    sections:
      - { verse: 1, title: The angel and the seven thunders }
      - { verse: 8, title: John eats the little scroll }
  - chapter: 11
    summary: >-
      John measures the temple, and two witnesses prophesy for 1,260 days until the beast kills them. After three and a half days they rise and go up to heaven. The seventh trumpet announces that the world's kingdom now belongs to the Lord and his Christ.
    sections:
      - { verse: 1, title: Measuring the temple }
      - { verse: 3, title: The two witnesses }
      - { verse: 15, title: The seventh trumpet }
  - chapter: 12
    summary: >-
      A woman clothed with the sun gives birth to a son who will rule the nations, and a red dragon fails to devour him. Michael and his angels throw the dragon, who is Satan, out of heaven. God's people overcome by the blood of the Lamb, while the dragon pursues the woman and her other children.
    sections:
      - { verse: 1, title: The woman and the dragon, aliases: [the woman clothed with the sun] }
      - { verse: 7, title: War in heaven, aliases: [Michael and the dragon, Satan cast out] }
      - { verse: 13, title: The woman in the wilderness }
  - chapter: 13
    summary: >-
      A beast with seven heads and ten horns rises from the sea, receives the dragon's power and makes war on God's people. A second beast, from the earth, makes everyone worship it. No one can buy or sell without its mark on hand or forehead, and its number is 666.
    sections:
      - { verse: 1, title: The beast from the sea }
      - { verse: 11, title: The beast from the earth, aliases: [the false prophet] }
      - { verse: 16, title: The mark of the beast, aliases: ["666", the number of the beast] }
  - chapter: 14
    summary: >-
      The Lamb stands on Mount Zion with the 144,000, who sing a new song. Three angels call the world to worship God, announce Babylon's fall and warn against the beast's mark, and those who die in the Lord are called blessed. The earth is harvested like grain and grapes.
    sections:
      - { verse: 1, title: The Lamb on Mount Zion }
      - { verse: 6, title: The three angels' messages }
      - { verse: 14, title: The harvest and the winepress, aliases: [the grapes of wrath] }
  - chapter: 15
    summary: >-
      Those who have overcome the beast stand by a sea of glass and fire, singing the song of Moses and of the Lamb. Seven angels come out of the heavenly temple with the last plagues. They are handed golden bowls, and the temple fills with smoke.
    sections:
      - { verse: 1, title: The song of Moses and the Lamb }
      - { verse: 5, title: The seven last plagues }
  - chapter: 16
    summary: >-
      The seven bowls of God's wrath bring sores, waters of blood, scorching heat and darkness, yet people curse him and refuse to change. The Euphrates dries up and the kings gather at Armageddon. The last bowl brings an earthquake and giant hail.
    sections:
      - { verse: 1, title: The seven bowls, aliases: [the seven vials] }
      - { verse: 12, title: Armageddon }
      - { verse: 17, title: The last bowl }
  - chapter: 17
    summary: >-
      John sees a richly dressed prostitute named Babylon the Great, riding a scarlet beast and drunk with the blood of God's people. An angel explains that she is the city on seven hills that rules the kings, which first readers would know as Rome. The beast will turn on her, and the Lamb will defeat it.
    sections:
      - { verse: 1, title: The woman on the scarlet beast, aliases: [the whore of Babylon, Mystery Babylon] }
      - { verse: 7, title: Seven heads and ten horns }
  - chapter: 18
    summary: >-
      An angel announces that Babylon has fallen, and God's people are called to come out of her. Kings, merchants and sailors mourn their lost trade in luxuries and human lives. A great millstone is hurled into the sea to show that she is gone for good.
    sections:
      - { verse: 1, title: The fall of Babylon }
      - { verse: 9, title: The merchants weep }
      - { verse: 21, title: A millstone in the sea }
  - chapter: 19
    summary: >-
      Heaven shouts Hallelujah, for the wedding of the Lamb has come. A rider called Faithful and True, the King of kings, appears on a white horse with a sword from his mouth. The beast and the false prophet are captured and thrown into the lake of fire.
    sections:
      - { verse: 1, title: Hallelujah in heaven }
      - { verse: 6, title: The marriage supper of the Lamb }
      - { verse: 11, title: The rider on the white horse, aliases: [King of kings] }
      - { verse: 17, title: The beast is defeated }
  - chapter: 20
    summary: >-
      Satan is bound for a thousand years while the martyrs reign with Christ, a period that Christians understand in several ways. Released, he gathers Gog and Magog and is thrown into the lake of fire. The dead are judged before a great white throne, the book of life is opened, and death itself is destroyed.
    sections:
      - { verse: 1, title: The millennium, aliases: [the thousand years, Satan bound] }
      - { verse: 7, title: Satan's final defeat, aliases: [Gog and Magog] }
      - { verse: 11, title: The great white throne, aliases: [the last judgement, the book of life, the lake of fire] }
  - chapter: 21
    summary: >-
      John sees a new heaven and earth, where God lives with his people and there is no more death, crying or pain. The new Jerusalem comes down like a bride, with twelve gates of pearl and a street of gold. It needs no temple or sun, because God and the Lamb are there.
    sections:
      - { verse: 1, title: A new heaven and a new earth, aliases: [no more tears, all things new] }
      - { verse: 9, title: The new Jerusalem, aliases: [the pearly gates, streets of gold] }
      - { verse: 22, title: The Lamb is its light }
  - chapter: 22
    summary: >-
      The river of life flows from God's throne, and the leaves of the tree of life heal the nations. Jesus promises that he is coming soon, the thirsty are invited to drink freely, and no one may add to the book or take from it. The Bible ends with a prayer for him to come and a blessing of grace.
    sections:
      - { verse: 1, title: The river and tree of life }
      - { verse: 6, title: I am coming soon }
      - { verse: 17, title: "Come, Lord Jesus", aliases: [the Spirit and the bride] }
