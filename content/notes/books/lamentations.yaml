book: Lamentations
introduction: >-
  Lamentations is five poems of grief over the destruction of Jerusalem by Babylon in 587 or 586 BC. They read like the work of someone who saw the hunger and the burning. No author is named; tradition credits Jeremiah, while many scholars think of one or more unknown survivors. The first four poems follow the Hebrew alphabet, giving a shape to pain that might otherwise be unspeakable. They admit the nation's guilt and also protest at how much it has suffered, and God never speaks in reply. In the very middle comes the declaration that his mercies are new every morning, but the book goes back to weeping and ends unresolved. Jews read it each year on the fast of Tisha B'Av, and many churches in Holy Week.
references: [Lamentations 3:22-23, Lamentations 3:31-33, Lamentations 5:21]
chapters:
  - chapter: 1
    summary: >-
      Jerusalem sits alone like a widow, weeping at night with no one to comfort her. Her people are in exile and her temple has been invaded. She asks passers-by whether any sorrow is like hers, and admits that she rebelled.
    sections:
      - { verse: 1, title: The lonely city }
      - { verse: 12, title: "Is it nothing to you?" }
  - chapter: 2
    summary: >-
      The Lord has become like an enemy, tearing down his own city and sanctuary. The poet is sick with weeping as children faint from hunger in their mothers' arms. He urges Zion to pour out her heart like water before God.
    sections:
      - { verse: 1, title: The Lord like an enemy }
      - { verse: 11, title: Children in the streets }
      - { verse: 18, title: Pour out your heart }
  - chapter: 3
    summary: >-
      A man describes being walled in by God in darkness until his hope is gone. Then he remembers that the Lord's mercies are new every morning and that he does not willingly cause grief. He calls the people to return, and recalls being heard from the bottom of a pit.
    sections:
      - { verse: 1, title: The man who has seen affliction }
      - { verse: 21, title: Great is thy faithfulness, aliases: [new every morning] }
      - { verse: 40, title: Let us examine our ways }
      - { verse: 52, title: A cry from the pit }
  - chapter: 4
    summary: >-
      People once as precious as gold are treated like clay pots, and starving mothers have eaten their own children. The poet blames the prophets and priests, and recalls the vain wait for help and the king's capture. Zion's punishment will end, and Edom's is coming.
    sections:
      - { verse: 1, title: The gold grown dim }
      - { verse: 11, title: Guilty prophets and priests }
      - { verse: 21, title: Edom's turn will come }
  - chapter: 5
    summary: >-
      The survivors ask God to look at their life under occupation: homes lost, women raped, boys put to forced labour and the music stopped. They know that he reigns for ever and ask why he forgets them. They beg to be restored, unless he has utterly rejected them.
    sections:
      - { verse: 1, title: "Remember us, Lord" }
      - { verse: 19, title: Turn us back to you }
