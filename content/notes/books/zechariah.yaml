book: Zechariah
introduction: >-
  Zechariah encourages a small, discouraged community back from exile in Babylon. He began to prophesy in 520 BC, alongside Haggai, while the temple was being rebuilt. Chapters 1 to 6 describe eight night visions, explained by an angel, which show that God has returned to Jerusalem and will finish the work by his Spirit. Chapters 7 and 8 answer a question about fasting with a call to justice. Chapters 9 to 14 are undated and different in style; some think Zechariah wrote them late in life, and many scholars credit later prophets. They speak of a king on a donkey, thirty pieces of silver, a shepherd struck down and one who is pierced, all of which the Gospels connect with the last week of Jesus' life.
references: [Zechariah 4:6, Zechariah 9:9, Zechariah 1:3]
chapters:
  - chapter: 1
    summary: >-
      God says that if his people return to him he will return to them. At night Zechariah sees horsemen among myrtle trees, and hears that the Lord will comfort Jerusalem and have his house rebuilt. Four craftsmen come to throw down the four horns that scattered Judah.
    sections:
      - { verse: 1, title: Return to me }
      - { verse: 7, title: The horsemen among the myrtles }
      - { verse: 18, title: Four horns and four craftsmen }
  - chapter: 2
    summary: >-
      A man sets out to measure Jerusalem, but it will be too full for walls, and God will be a wall of fire around it. The exiles are called home, for whoever touches them touches the apple of his eye. Many nations will become his people.
    sections:
      - { verse: 1, title: The measuring line, aliases: [a wall of fire] }
      - { verse: 6, title: The apple of his eye }
  - chapter: 3
    summary: >-
      Joshua the high priest stands in filthy clothes while Satan accuses him. The Lord rebukes Satan, takes away Joshua's guilt and has him dressed in clean robes. God promises to send his servant the Branch and remove the land's sin in one day.
    sections:
      - { verse: 1, title: Clean clothes for Joshua, aliases: [a brand plucked from the fire] }
      - { verse: 6, title: My servant the Branch }
  - chapter: 4
    summary: >-
      Zechariah sees a gold lampstand fed with oil by two olive trees. Zerubbabel will finish the temple by God's Spirit rather than by might or power, so no one should despise the day of small things. The trees are two anointed servants.
    sections:
      - { verse: 1, title: The lampstand and olive trees }
      - { verse: 6, title: Not by might nor by power, aliases: [the day of small things] }
      - { verse: 11, title: The two anointed ones }
  - chapter: 5
    summary: >-
      A huge flying scroll carries a curse into the houses of thieves and liars. Then a woman called Wickedness is shut in a basket with a lead lid. Two women with wings like a stork's carry it off to Babylonia.
    sections:
      - { verse: 1, title: The flying scroll }
      - { verse: 5, title: The woman in the basket }
  - chapter: 6
    summary: >-
      Four chariots come out from between bronze mountains to patrol the earth. Zechariah is told to make a crown from the exiles' silver and gold and set it on Joshua the high priest. It points to the Branch, who will build the temple and rule.
    sections:
      - { verse: 1, title: The four chariots }
      - { verse: 9, title: A crown for Joshua }
  - chapter: 7
    summary: >-
      A delegation asks whether to keep up the yearly fast for the ruined temple. God asks whether those seventy years of fasting were really for him. He wants justice and kindness to widows, orphans, foreigners and the poor, which their ancestors refused.
    sections:
      - { verse: 1, title: A question about fasting }
      - { verse: 8, title: Hearts as hard as flint }
  - chapter: 8
    summary: >-
      God will live in Jerusalem again, and its streets will have old people sitting and children playing. The people must speak the truth and love peace, and their fasts will become feasts. Ten foreigners will grasp one Jew's robe and ask to come along, having heard that God is with them.
    sections:
      - { verse: 1, title: Children playing in the streets }
      - { verse: 9, title: Let your hands be strong }
      - { verse: 18, title: Fasts turned to feasts }
  - chapter: 9
    summary: >-
      Judgement passes through Syria, Tyre and the Philistine cities. Zion is told to rejoice, for her king comes humbly, riding on a donkey and speaking peace to the nations. God will free the prisoners of hope and restore double.
    sections:
      - { verse: 1, title: Judgement along the coast }
      - { verse: 9, title: Your king comes on a donkey }
      - { verse: 11, title: Prisoners of hope }
  - chapter: 10
    summary: >-
      The people should ask the Lord for rain, since idols and fortune-tellers leave them wandering like sheep. He is angry with their leaders and will make Judah strong. He will whistle for his scattered people and bring them back from Egypt and Assyria.
    sections:
      - { verse: 1, title: Ask the Lord for rain }
      - { verse: 6, title: Called home from far away }
  - chapter: 11
    summary: >-
      The prophet tends a doomed flock with two staffs, called Beauty and Bands, or Favour and Union, and breaks them when he is rejected. He is paid thirty pieces of silver, which he throws to the potter in the temple. A worthless shepherd will take his place.
    sections:
      - { verse: 1, title: The cedars fall }
      - { verse: 4, title: The two staffs }
      - { verse: 12, title: Thirty pieces of silver }
      - { verse: 15, title: The worthless shepherd }
  - chapter: 12
    summary: >-
      When the nations attack Jerusalem, God will make it a rock too heavy to lift. He will pour out a spirit of grace and prayer on its people. They will look on the one they have pierced and mourn as for an only son.
    sections:
      - { verse: 1, title: "Jerusalem, a heavy stone" }
      - { verse: 10, title: The one they pierced }
  - chapter: 13
    summary: >-
      A fountain will be opened to wash away sin, and idols and false prophets will be removed. The shepherd is struck and the sheep scatter. A third of the people are refined like silver and call the Lord their God.
    sections:
      - { verse: 1, title: A fountain for sin }
      - { verse: 7, title: Strike the shepherd }
  - chapter: 14
    summary: >-
      In a final battle the Lord stands on the Mount of Olives, which splits in two. Living water flows from Jerusalem, and he is king over all the earth. The surviving nations come to keep the Feast of Tabernacles, and even cooking pots are holy.
    sections:
      - { verse: 1, title: The Mount of Olives splits }
      - { verse: 8, title: King over all the earth }
      - { verse: 12, title: The attackers struck }
      - { verse: 16, title: Holiness on the horses' bells }
