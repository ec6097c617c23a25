title: When the wrong people prosper
isIntro: false
sections:
  - type: text
    content: |-
      Psalm 1 told us that the righteous flourish like trees and the wicked blow away. Near the middle of the book someone puts up his hand and says that he has been watching, and they don't. Psalm 73 bears the name of Asaph, a leader of the temple musicians. It is the record of a worship leader who almost lost his faith.
  - type: verse
    content: Psalm 73:1-3
  - type: text
    content: |-
      He starts with the line that everyone knows, and then says "But as for me". For the next nine verses he describes people who are cruel, sleek, healthy and popular, who laugh at the idea of God and sleep soundly. He has clearly spent a long time studying them. Then he turns to his own accounts. "Chastened" means punished.
  - type: verse
    content: Psalm 73:12-17
  - type: quiz
    content: >-
      What does "I have cleansed my heart in vain" reveal about his thinking?
    choices:
      - He had expected goodness to be repaid with an easier life
      - He had been secretly living just as badly as the wicked
      - He had concluded that there was no God to be good for
    answerIndex: 0
    explanation: >-
      In vain means that it has not paid. His problem is a real one about justice, and he is honest enough to say that envy is mixed in with it. He wanted what they had.
  - type: text
    content: |-
      He feels unable to say any of this aloud, in case he damages other people's faith, and thinking it through alone only wears him out. Many doubters know that particular loneliness.

      The turn comes when he goes into the sanctuary, the place of worship. We are not told what happened there. He simply took his doubt to where God was being praised, at a time when he must have felt a fraud, and things came into proportion. He saw that the glossy lives were standing on ice and would have to answer to God. And he saw something about himself. The "reins" are the kidneys, where Hebrew speakers located deep feeling.
  - type: verse
    content: Psalm 73:21-26
  - type: text
    content: |-
      "Nevertheless" is the best word in the psalm. All the while he was bitter, and about as perceptive as a cow, God had hold of his hand. That is why his feet only almost slipped. He had thought that everything depended on his own grip.

      A "portion" was a family's share of the land. The temple tribe of Levi was given no territory, and was told that the Lord himself would be its share. Asaph has looked over the fence at other people's fields and has come home to that. He even glimpses a welcome on the far side of death.
  - type: verse
    content: Psalm 73:28
  - type: quiz
    content: >-
      The psalm begins and ends with what is "good". How has the word changed?
    choices:
      - It now means the riches he expects to be given soon
      - It now means being near God, whatever else he has
      - It now means having the clean heart that he lacked
    answerIndex: 1
    explanation: >-
      His circumstances are the same, and he expects his body to fail. He still believes that wrong will be judged. But the opening line has turned out to be true in a deeper sense than he first meant.
  - type: text
    content: |-
      The collectors kept both Psalm 1 and Psalm 73, and we need both: the plain lesson and the long way round to it. Asaph did tell his doubts in the end, and they have steadied a great many people. If you are in the middle of his psalm, find one person who can bear to hear it, and keep turning up at the sanctuary.
  - type: question
    content: >-
      Whose life do you study with envy? What have you been assuming that God owes you?
