- id: gabriel
  title: Gabriel
  aliases: [angel Gabriel, angel who appeared to Mary]
  text: >-
    Gabriel is the angel who told Mary that she would give birth to Jesus. Six months earlier he had announced
    John the Baptist's birth to Zechariah, and centuries before that he explained visions to Daniel. He describes
    himself as one who stands in God's presence.
  references: [Luke 1:26-28, Luke 1:19, Daniel 9:21-22]

- id: michael-the-archangel
  title: Michael the archangel
  aliases: [Michael, archangel]
  text: >-
    Michael is the archangel, or chief angel, who guards God's people in the book of Daniel. In Revelation he
    leads heaven's armies against the dragon, and Jude mentions his dispute with the devil over Moses' body. His
    name asks who is like God.
  references: [Revelation 12:7-8, Daniel 12:1, Jude 1:9]

- id: satan
  title: Satan
  aliases: [the devil, Beelzebub, Beelzebul, the evil one, the tempter]
  text: >-
    Satan, whose name means adversary, is the spiritual enemy who tempts, deceives and accuses. Christians
    understand him as a created being who rebelled, in no way God's equal. He tested Job and tempted Jesus. The
    New Testament says that Christ has broken his power and will finally end it.
  references: [1 Peter 5:8-9, Revelation 12:9, Hebrews 2:14]

- id: lucifer
  title: Lucifer
  aliases: [son of the morning, fallen angel]
  text: >-
    Lucifer is a Latin name for the morning star, used once in the KJV, in Isaiah's taunt against the proud king
    of Babylon. Many Christians have also read the king's fall from heaven as a picture of Satan's, and so it
    became a name for the devil.
  references: [Isaiah 14:12-14, Isaiah 14:4, Luke 10:18]

- id: cherubim
  title: Cherubim
  aliases: [cherub, cherubims, cherubs]
  text: >-
    Cherubim are winged heavenly beings who guard God's presence. They barred the way back to Eden, and two golden
    ones spread their wings over the ark. Ezekiel saw them with four faces each, bearing God's throne, very unlike
    the plump babies of later art.
  references: [Genesis 3:24, Exodus 25:20-22, Ezekiel 10:20-21]

- id: seraphim
  title: Seraphim
  aliases: [seraph, seraphims]
  text: >-
    Seraphim are the six-winged heavenly beings whom Isaiah saw above God's throne, calling to one another that
    the Lord is holy. Their name probably means burning ones. One touched the prophet's lips with a live coal from
    the altar as a sign that his guilt was gone.
  references: [Isaiah 6:2-3, Isaiah 6:6-7, Revelation 4:8]

- id: angel-of-the-lord
  title: The angel of the Lord
  aliases: [angel of God]
  text: >-
    The angel of the Lord is a messenger in the Old Testament who often speaks as God himself, appearing to Hagar,
    Moses, Gideon and others. Some Christians see these as appearances of the Son before his birth; others see an
    angel carrying God's full authority.
  references: [Exodus 3:2-4, Genesis 16:10-11, Judges 13:21-22]

- id: baal
  title: Baal
  aliases: [Baalim, Baal worship, prophets of Baal]
  text: >-
    Baal was the Canaanite god of storms and fertility; the name means lord or master. Because he was thought to
    send rain and harvests, Israel was constantly tempted to worship him alongside the Lord. Elijah's contest on
    Mount Carmel exposed him as powerless.
  references: [1 Kings 18:21, Judges 2:11-13, 1 Kings 18:26]

- id: asherah
  title: Asherah
  aliases: [Asherah pole, the groves, Ashtoreth, Ashtaroth, Astarte]
  text: >-
    Asherah was a Canaanite mother goddess, honoured with wooden poles that the KJV calls groves. Ashtoreth, or
    Astarte, was another goddess of the region, linked with love and war, whom Solomon followed. Reformers such as
    Gideon and Josiah cut down and burned the poles.
  references: [Judges 6:25-26, 2 Kings 23:6, 1 Kings 11:5]

- id: molech
  title: Molech
  aliases: [Moloch, Milcom]
  text: >-
    Molech was a god associated with the Ammonites, to whom children were sacrificed by fire. Israel's law utterly
    forbade the practice, yet it took place in the Valley of Hinnom outside Jerusalem. Through Jeremiah, God said
    that such a thing had never entered his mind.
  references: [Leviticus 18:21, Jeremiah 32:35, 2 Kings 23:10]

- id: dagon
  title: Dagon
  aliases: [god of the Philistines]
  text: >-
    Dagon was the chief god of the Philistines. Samson died pulling down a building full of his worshippers. When
    the captured ark was placed in his temple at Ashdod, his statue was found face down before it, and the next
    morning without its head and hands.
  references: [1 Samuel 5:2-4, Judges 16:23, 1 Chronicles 10:10]

- id: nephilim
  title: The Nephilim
  aliases: [giants, sons of God in Genesis 6, Anakim, sons of Anak]
  text: >-
    The Nephilim, called giants in the KJV, were mighty figures of the time when the sons of God took human wives.
    Those sons have been understood as fallen angels, Seth's descendants or tyrant kings, and the text does not
    settle it. Israel's frightened spies used the name for Canaan's tall inhabitants.
  references: [Genesis 6:4, Numbers 13:33, Genesis 6:1-2]

- id: leviathan-and-behemoth
  title: Leviathan and Behemoth
  aliases: [Leviathan, Behemoth, sea monster]
  text: >-
    Leviathan and Behemoth are the untameable sea and land creatures that God describes to Job. Some take them as
    the crocodile and hippopotamus in poetic dress, others as symbols of chaos. Either way, what terrifies people
    is only a creature to God, and Leviathan even plays in his sea.
  references: [Job 41:1-2, Job 40:15, Psalm 104:25-26]

- id: serpent-in-eden
  title: The serpent in Eden
  aliases: [serpent, snake in the garden, talking snake]
  text: >-
    The serpent is the cunning creature in Eden who questioned God's word and persuaded Eve to eat the forbidden
    fruit. God cursed it and said that the woman's offspring would crush its head. Genesis gives it no other name;
    Revelation identifies the ancient serpent as Satan.
  references: [Genesis 3:1, Genesis 3:14-15, Revelation 12:9]
