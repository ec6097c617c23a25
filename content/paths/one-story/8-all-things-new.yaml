title: All things new
isIntro: false
sections:
  - type: text
    content: |-
      Ask people how the Bible ends and many will say with the world destroyed and the good people floating off to heaven. The actual last pages are more surprising. They belong to Revelation, a book of visions sent to seven churches under pressure from the Roman empire. It speaks in symbols: the sea stands for chaos and threat, and the Lamb is Jesus.

      After evil has been judged and the dead raised, John sees this. Watch the direction of travel.
  - type: verse
    content: Revelation 21:1-5
  - type: quiz
    content: >-
      Which summary fits John's vision?
    choices:
      - God comes to live with people in a renewed creation
      - Souls escape from creation to live with God in the sky
      - People gradually build a city good enough for God
    answerIndex: 0
    explanation: >-
      The city comes down, and it comes from God. Christians believe that those who die in Christ are safe with him now, and that the final hope is resurrection in a world made new.
  - type: text
    content: |-
      The loud voice uses a word you know: tabernacle. What God wanted in the garden, arranged in the desert, and came in person to secure is at last permanent. There is no temple in this city, John says a little later, because God is present in all of it. And the first thing he does on arriving is something a parent does for a child, at very close range, with a thumb.

      Then John is shown the main street.
  - type: verse
    content: Revelation 22:1-5
  - type: text
    content: |-
      Nearly every thread is tied here. The tree of life, out of reach since Genesis 3, grows on both banks. The curse is lifted. The nations, promised a blessing through Abraham, are healed. People who hid among the trees see God's face, and they "reign", which was the job given to his image at the start.

      All the same, we have not simply gone back. The garden has become a city, a place of neighbours and craftsmanship, and Revelation 21:26 says that the glory of the nations is carried into it.
  - type: quiz
    content: >-
      Why does it matter that the tree of life reappears?
    choices:
      - What was lost at the start has been given back
      - People must face the test of Eden a second time
      - History has been erased as if it never happened
    answerIndex: 0
    explanation: >-
      No forbidden tree stands beside it and no guard bars the way. History is remembered, too: the nations have wounds to be healed, and Jesus is still called the Lamb, the one who was slain.
  - type: text
    content: |-
      Christians disagree about the events leading up to this, including how to understand the thousand years of Revelation 20. The creeds keep to what all share: Christ will come again to judge the living and the dead, and we look for the resurrection and the life of the world to come.

      Knowing the ending changes the middle. If God intends to heal this world, then nursing, planting and making peace are all in line with its future. And when it hurts too much to do any of those, the Bible's closing prayer is short enough to manage: "Even so, come, Lord Jesus."
  - type: question
    content: >-
      Try telling the whole story in five or six sentences of your own. Which part do you most need to be true?
