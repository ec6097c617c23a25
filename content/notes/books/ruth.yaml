book: Ruth
introduction: >-
  Ruth is a short story of loss and loyalty, set in the violent days of the judges. Naomi comes home to
  Bethlehem with her husband and sons dead, sure that God has turned against her. With her comes Ruth,
  her widowed daughter-in-law from Moab, a nation that Israel distrusted. Through hard work, a bold
  proposal and the decency of a farmer named Boaz, the two women find a future, and the foreigner
  becomes King David's great-grandmother and an ancestor of Jesus. God works here mostly through
  people's kindness. The author is unknown: Jewish tradition names Samuel, and scholars suggest dates
  from the early monarchy to after the exile. Jewish communities read the book at Shavuot, the Feast of
  Weeks.
references: [Ruth 1:16-17, Ruth 2:12, Ruth 4:14-15]
chapters:
  - chapter: 1
    summary: >-
      Famine takes Naomi's family from Bethlehem to Moab, where her husband Elimelech and both sons die.
      Her daughter-in-law Orpah stays, but Ruth vows to go wherever Naomi goes and to worship her God. Back
      home, Naomi asks to be called Mara, meaning bitter.
    sections:
      - { verse: 1, title: Naomi's losses }
      - { verse: 6, title: Ruth and Naomi, aliases: [where you go I will go, whither thou goest] }
      - { verse: 19, title: Call me Mara }
  - chapter: 2
    summary: >-
      Ruth gathers leftover barley in a field that happens to belong to Boaz, a relative of Elimelech. He
      protects and feeds her, having heard of her loyalty, and Naomi begins to hope.
    sections:
      - { verse: 1, title: Ruth and Boaz, aliases: [Ruth gleans in the field] }
      - { verse: 17, title: Naomi hears the news }
  - chapter: 3
    summary: >-
      At Naomi's prompting Ruth goes to the threshing floor at night, lies at Boaz's feet and asks him to
      marry her as the family's redeemer. He is willing, but a closer relative must be asked first.
    sections:
      - { verse: 1, title: Naomi's plan }
      - { verse: 6, title: Ruth at the threshing floor }
      - { verse: 14, title: Six measures of barley }
  - chapter: 4
    summary: >-
      At the town gate the closer relative gives up his claim by handing over his sandal, and Boaz marries
      Ruth. Their son Obed is laid in Naomi's arms. He becomes the father of Jesse and grandfather of
      David.
    sections:
      - { verse: 1, title: The kinsman redeemer, aliases: [Boaz at the gate] }
      - { verse: 13, title: Obed is born }
      - { verse: 18, title: The line of David }
