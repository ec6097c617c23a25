book: Micah
introduction: >-
  Micah speaks for country people who were losing their land to the powerful. He came from Moresheth, a small town in Judah, and prophesied in the later eighth century BC, at the same time as Isaiah, when Assyria destroyed Samaria and invaded the south. He accuses landowners, judges, priests and prophets of being for sale, and dares to say that Jerusalem will be ploughed like a field. A century later people still remembered it (Jeremiah 26:18). The book moves three times from judgement to hope, and some scholars think the hopeful parts were expanded after the exile. It promises a ruler from little Bethlehem, sums up what God requires as justice, mercy and humility, and ends in wonder at his forgiveness.
references: [Micah 6:8, Micah 5:2, Micah 7:18-19]
chapters:
  - chapter: 1
    summary: >-
      The Lord comes down and the mountains melt, because of the sins of Samaria and Jerusalem. Samaria will become a heap of rubble. Micah goes barefoot and wailing as disaster moves through the towns of Judah near his home.
    sections:
      - { verse: 1, title: The mountains melt }
      - { verse: 8, title: A lament for Judah's towns }
  - chapter: 2
    summary: >-
      The powerful lie awake planning to seize fields and houses, and evict women and children. They tell Micah to stop preaching and would prefer a prophet of wine and beer. God will still gather a remnant like sheep into a fold.
    sections:
      - { verse: 1, title: The land grabbers }
      - { verse: 6, title: Told not to preach }
      - { verse: 12, title: The flock gathered }
  - chapter: 3
    summary: >-
      Israel's rulers treat the people like meat for the pot, and prophets promise peace to whoever feeds them. Judges, priests and prophets all work for bribes while claiming that God is with them. Because of them Zion will be ploughed like a field.
    sections:
      - { verse: 1, title: Rulers who devour }
      - { verse: 5, title: Prophets for hire }
      - { verse: 9, title: Zion ploughed like a field }
  - chapter: 4
    summary: >-
      In the last days nations will come to learn God's ways and beat their swords into ploughshares. Everyone will sit unafraid under their own vine and fig tree. First Zion must go to Babylon, and there God will rescue her.
    sections:
      - { verse: 1, title: Under vine and fig tree }
      - { verse: 6, title: The lame gathered }
      - { verse: 9, title: Labour pains and rescue }
  - chapter: 5
    summary: >-
      From little Bethlehem will come a ruler whose origins are ancient, who will shepherd Israel and be its peace. The survivors will be among the nations like dew and like a lion. God will remove their war horses, sorcery and idols.
    sections:
      - { verse: 1, title: A ruler from Bethlehem }
      - { verse: 7, title: Like dew and like a lion }
      - { verse: 10, title: False securities removed }
  - chapter: 6
    summary: >-
      With the mountains as witnesses, God asks what he has done to weary his people. He does not want thousands of rams or anyone's firstborn, but that they act justly, love mercy and walk humbly with him. The city's false weights and violence will be punished.
    sections:
      - { verse: 1, title: God's lawsuit }
      - { verse: 6, title: "Do justly, love mercy, walk humbly", aliases: [what does the Lord require] }
      - { verse: 9, title: The cheating city }
  - chapter: 7
    summary: >-
      Micah can find no one honest, and even families betray each other, but he will wait for God. Though fallen, the people will rise, and the Lord will be their light. There is no God like him, who delights in mercy and throws sins into the depths of the sea.
    sections:
      - { verse: 1, title: No one to trust }
      - { verse: 7, title: When I fall I shall rise }
      - { verse: 14, title: Shepherd your people }
      - { verse: 18, title: "Who is a God like you?", aliases: [sins cast into the sea] }
