title: A kingdom gained and lost
isIntro: false
sections:
  - type: text
    content: |-
      This lesson covers the best part of a thousand years, so hold on to one question: will Israel be the different kind of nation through which God blesses the rest? Under Joshua they enter the land. Then comes the time of the judges, local champions such as Deborah and Gideon, when each rescue is followed by a worse slide into chaos. At last their leaders come to the prophet Samuel with a proposal.
  - type: verse
    content: 1 Samuel 8:4-7
  - type: quiz
    content: >-
      Why does God treat this request as a rejection of himself?
    choices:
      - They want the same security as everyone else, in place of his rule
      - They have made false charges against the sons of his prophet Samuel
      - They have picked out a king already without asking for his approval
    answerIndex: 0
    explanation: >-
      Their complaint about Samuel's sons was true, and they had no candidate yet. The trouble lies in "like all the nations". A people meant to show the world God's reign would prefer to blend in.
  - type: text
    content: |-
      God gives them kings and works even through that. After Saul comes David, a gifted and badly flawed man, to whom God promises a throne that will last for ever. David's son Solomon replaces the tent with a temple in Jerusalem. For a moment it all seems to have arrived.

      But Solomon uses forced labour and takes up other gods, and after his death the kingdom splits: Israel in the north, Judah in the south. Most of the kings who follow worship idols and let the poor be crushed. Assyria destroys the north in about 722 BC. Judah lasts until about 586 BC, when the Babylonians, also called Chaldees, arrive. "Betimes" means early.
  - type: verse
    content: 2 Chronicles 36:15-20
  - type: quiz
    content: >-
      How does the writer explain the fall of Jerusalem?
    choices:
      - God lost his temper at the first sign of disloyalty
      - God judged it after his many warnings had been scorned
      - God was unable to protect it from a stronger empire
    answerIndex: 1
    explanation: >-
      The writer pictures God getting up early to send one messenger after another, out of compassion. Babylon wins only because he hands the city over, when no remedy is left.
  - type: text
    content: |-
      This is the exile, and it is Eden over again: people placed in a good land, with God among them, distrust him and are sent away. Israel's story turns out to be everybody's. The messengers were the prophets, whose books fill the end of the Old Testament. They also promised that beyond the disaster would come a true king from David's family.

      Some fifty years later Persia conquers Babylon and lets the exiles go home. They lay the foundation of a second temple.
  - type: verse
    content: Ezra 3:11-13
  - type: text
    content: |-
      That mingled noise is the sound on which the Old Testament's history ends. God has kept his people alive and brought them back, which deserves a shout. But there is no son of David on the throne, foreign empires still collect the taxes, and the human heart is much as it was. Persia will give way to Greece, and Greece to Rome. In the villages, people go on reading the promises aloud every week.
  - type: question
    content: >-
      Where in your life are gratitude and disappointment so mixed that you can hardly tell them apart?
