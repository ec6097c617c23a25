book: Nahum
introduction: >-
  Nahum announces the fall of Nineveh, capital of the Assyrian empire. For more than a century Assyria had terrorised its neighbours, deporting whole peoples and boasting of torture in its inscriptions. It had wiped out Israel and made Judah pay tribute. Nahum, from an unknown town called Elkosh, wrote after the capture of Thebes in 663 BC, which he mentions, and most likely before Nineveh fell to the Babylonians and Medes in 612. His three poems are full of the noise of battle, and can be hard to read. They were meant as comfort for victims: God is slow to anger, but he does not let cruelty go on for ever. The book makes a pair with Jonah, where the same city is offered mercy.
references: [Nahum 1:7, Nahum 1:3, Nahum 1:15]
chapters:
  - chapter: 1
    summary: >-
      The Lord is slow to anger and great in power, and will not leave the guilty unpunished. He is good, a stronghold in trouble for those who trust him. Assyria's yoke will be broken, and a messenger brings Judah news of peace.
    sections:
      - { verse: 1, title: "Slow to anger, great in power" }
      - { verse: 7, title: A stronghold in trouble }
      - { verse: 12, title: The yoke broken }
  - chapter: 2
    summary: >-
      Attackers with red shields and racing chariots storm Nineveh. The river gates open, the palace collapses and the treasure is plundered. The lions' den that Assyria filled with prey is gone.
    sections:
      - { verse: 1, title: The storming of Nineveh }
      - { verse: 11, title: The empty lions' lair }
  - chapter: 3
    summary: >-
      Nineveh, city of blood and lies, will be put to shame with no one to mourn her. She is no safer than Thebes in Egypt, and her forts will drop like ripe figs. Everyone who hears will clap, for all have felt her cruelty.
    sections:
      - { verse: 1, title: Woe to the bloody city }
      - { verse: 8, title: No better than Thebes }
      - { verse: 14, title: A wound beyond healing }
