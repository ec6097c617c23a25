title: "Isaiah: the servant who suffers"
isIntro: false
sections:
  - type: text
    content: |-
      Exiles could be brought home, but what would be done about the sin that had sent them away? The deepest answer in the prophets comes in Isaiah 40 to 55, chapters addressed to the captives in Babylon. Some hold that Isaiah of Jerusalem wrote them long beforehand, and many scholars that they come from a later prophet in his tradition. Through them moves a figure called the servant of the Lord. Try to work out who he is.
  - type: verse
    content: Isaiah 49:3-6
  - type: quiz
    content: >-
      What is puzzling about the servant in these verses?
    choices:
      - He is called Israel, yet he has a mission to Israel
      - He is sent to the nations, yet is forbidden to help Israel
      - He is called a servant, yet he resents being sent at all
    answerIndex: 0
    explanation: >-
      Verse 3 names him Israel, and in verse 5 he is to bring Jacob, that is Israel, back to God. He seems to be both the people and someone who carries out the people's calling on their behalf.
  - type: text
    content: |-
      The nation was meant to be a light to the world, and earlier chapters have said that it proved a blind and deaf servant. Now one stands up who is all that Israel was meant to be, and he meets with failure, then spitting and blows. In the last of the poems about him, a group of onlookers tell how they changed their minds. "Chastisement" is punishment, and "stripes" are the wounds of a whip.
  - type: verse
    content: Isaiah 53:3-6
  - type: quiz
    content: >-
      What had the speakers got wrong?
    choices:
      - They thought he was innocent, when he shared in their guilt
      - They thought the guilt was his, when it was really theirs
      - They thought God was involved, when it was merely human cruelty
    answerIndex: 1
    explanation: >-
      They had considered him "smitten of God" and kept their distance. He had done no wrong, and God was indeed at work in his suffering. What they had not guessed was whose load he was carrying.
  - type: text
    content: |-
      We have watched the prophets being drawn into their message: Hosea's marriage, Jeremiah's yoke. Here the messenger goes all the way in, and bears the judgement that the others announced. He is killed and buried. And then, somehow, he is alive to see what it achieved. "It pleased the LORD" speaks of God's purpose, with no hint of relish, and the servant pours out his own life willingly.
  - type: verse
    content: Isaiah 53:10-12
  - type: text
    content: |-
      Jewish interpreters have most often understood the servant as Israel, or its faithful core, suffering among the nations, and they can point to the verses that say so. Some ancient Jewish readings saw the Messiah here. Christians should hear this with respect, remembering who inflicted much of that suffering.

      Jesus applied verse 12 to himself on the night of his arrest, in Luke 22:37, and his followers have never been able to read the poem without seeing him. They need not deny that the servant is Israel. They believe that Israel's king took up his people's calling and carried it through. One of them reflected on what it had been like to write such things.
  - type: verse
    content: 1 Peter 1:10-12
  - type: text
    content: |-
      The prophets, he says, spoke more than they could see. So read them twice. Listen first among their own hearers, with the Assyrians on the road or the temple in ruins, and let them say what they said. Then listen again in the company of Jesus, who confronted the devout like Amos, wept over Jerusalem like Jeremiah, and called the dead to life. If you skip the first reading, the second shrinks to a list of predictions ticked off.
  - type: question
    content: >-
      The speakers had to admit that they had misjudged both the servant and themselves. Which prophet in this path has made you think again, and about what?
