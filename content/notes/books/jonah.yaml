book: Jonah
introduction: >-
  Jonah is the story of a prophet who runs away because he is afraid that God will be kind to his enemies. He is sent to Nineveh, a chief city of Assyria, the brutal empire that would destroy Israel. Jonah son of Amittai lived in the eighth century BC (2 Kings 14:25), but the book names no author and many scholars date it after the exile. Some Christians read it as history and others as a parable told with deliberate humour. Either way, sailors, Ninevites, a fish and a worm all respond to God more readily than his prophet does. Jesus compared his own burial to Jonah's three days in the fish. The book ends with a question from God, which Jonah leaves for the reader to answer.
references: [Jonah 4:2, Jonah 2:9, Jonah 4:11]
chapters:
  - chapter: 1
    summary: >-
      Told to preach in Nineveh, Jonah boards a ship at Joppa bound for Tarshish. God sends a storm, and the reluctant sailors throw him overboard at his own request. A great fish, often called a whale, swallows him, and he is inside for three days and nights.
    sections:
      - { verse: 1, title: Jonah runs away }
      - { verse: 4, title: The storm at sea }
      - { verse: 17, title: Jonah and the whale, aliases: [the great fish] }
  - chapter: 2
    summary: >-
      From inside the fish Jonah prays, recalling how he sank with seaweed round his head and God brought him up. He declares that salvation comes from the Lord. The fish vomits him onto dry land.
    sections:
      - { verse: 1, title: Jonah's prayer from the fish }
      - { verse: 10, title: Back on dry land }
  - chapter: 3
    summary: >-
      Sent a second time, Jonah announces that Nineveh will be overthrown in forty days. The people believe, and everyone from the king to the cattle fasts in sackcloth. God sees them turn from their violence and spares the city.
    sections:
      - { verse: 1, title: Jonah preaches in Nineveh }
      - { verse: 5, title: Nineveh repents }
  - chapter: 4
    summary: >-
      Jonah is furious that God has been merciful, and asks to die. God grows a plant to shade him, then sends a worm to kill it. If Jonah cares about a plant, God asks, should he not care about more than 120,000 people and their animals?
    sections:
      - { verse: 1, title: Jonah's anger }
      - { verse: 5, title: The plant and the worm, aliases: [Jonah's gourd] }
