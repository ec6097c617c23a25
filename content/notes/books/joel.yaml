book: Joel
introduction: >-
  Joel responds to a plague of locusts that has stripped Judah bare. The prophet sees in it a warning of the day of the Lord, the time when God steps in to judge and to save. He calls everyone, from elders to infants, to gather, fast and turn back with their whole heart, because God is gracious. God answers by promising to restore the lost harvests and, later, to pour out his Spirit on all kinds of people. Nothing is known of Joel beyond his father's name, and the book mentions no king, so its date is uncertain. Suggestions run from the ninth century BC to the fourth, with most scholars placing it after the exile. Peter quoted it to explain what happened at Pentecost.
references: [Joel 2:12-13, Joel 2:28-29, Joel 2:25]
chapters:
  - chapter: 1
    summary: >-
      Swarm after swarm of locusts has eaten the vines, fig trees and grain, leaving nothing even for temple offerings. Joel calls drinkers, farmers and priests to mourn and hold a fast. In the drought even the wild animals cry out to God.
    sections:
      - { verse: 1, title: The plague of locusts }
      - { verse: 13, title: Call a fast }
  - chapter: 2
    summary: >-
      The locusts advance like an army, and God calls the people to tear their hearts rather than their clothes and return to him. He promises to repay the years the locusts have eaten. Afterwards he will pour out his Spirit on sons and daughters, old and young, and all who call on him will be saved.
    sections:
      - { verse: 1, title: Blow the trumpet in Zion }
      - { verse: 12, title: Rend your heart }
      - { verse: 18, title: The years the locusts have eaten }
      - { verse: 28, title: I will pour out my Spirit }
  - chapter: 3
    summary: >-
      God will gather the nations in the Valley of Jehoshaphat and judge them for scattering his people and selling children. Multitudes wait in the valley of decision. He will be a refuge for his own, and a fountain will flow from his house.
    sections:
      - { verse: 1, title: The Valley of Jehoshaphat }
      - { verse: 9, title: The valley of decision, aliases: [ploughshares into swords] }
      - { verse: 17, title: A fountain from God's house }
