book: Habakkuk
introduction: >-
  Habakkuk is a prophet's argument with God. He asks why violence and injustice go unchecked in Judah, and is told that the Babylonians are coming to punish it. That makes things worse, since they are crueller still, so he asks again and waits for a reply. God answers that the arrogant empire will fall in its time and that the righteous will live by faith, a line that Paul builds on in Romans and Galatians. Almost nothing is known about Habakkuk himself; the rise of Babylon places him around 610 to 600 BC. The last chapter is a psalm with musical directions. In it he is still trembling and nothing has yet improved, but he resolves to rejoice in God even if every crop fails.
references: [Habakkuk 3:17-19, Habakkuk 2:4, Habakkuk 1:2]
chapters:
  - chapter: 1
    summary: >-
      Habakkuk asks how long he must cry out about violence before God listens. God says that he is raising up the ruthless Babylonians, or Chaldeans. The prophet protests that a holy God cannot use people who catch nations like fish in a net.
    sections:
      - { verse: 1, title: "How long, Lord?" }
      - { verse: 5, title: The Babylonians are coming }
      - { verse: 12, title: "Why are you silent?" }
  - chapter: 2
    summary: >-
      Habakkuk waits on his watchtower and is told to write the vision plainly, for it will surely come, and the righteous will live by faith. Five woes fall on plunder, greed, bloodshed, degrading others and idolatry. The earth will be filled with the knowledge of God's glory.
    sections:
      - { verse: 1, title: Write the vision, aliases: [the just shall live by faith] }
      - { verse: 6, title: Five woes on the oppressor }
      - { verse: 18, title: Let all the earth keep silence }
  - chapter: 3
    summary: >-
      Habakkuk asks God to remember mercy, and pictures him marching out to save his people as mountains shake. He trembles and waits. Though the fig tree does not blossom and the stalls are empty, he will rejoice in God, who makes his feet like a deer's.
    sections:
      - { verse: 1, title: In wrath remember mercy }
      - { verse: 3, title: God on the march }
      - { verse: 16, title: Though the fig tree does not blossom, aliases: [yet I will rejoice, hinds' feet] }
