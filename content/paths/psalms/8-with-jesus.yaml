title: Singing with Jesus
isIntro: false
sections:
  - type: text
    content: |-
      Every psalm in this path has been in Jesus' mouth. He grew up with this book, sang from it at festivals, and quoted it in arguments. When he was dying and needed words, he reached for a lament, one that begins like this.
  - type: verse
    content: Psalm 22:1-2
  - type: text
    content: |-
      It was first the prayer of an Israelite in agony, and it bears David's name. You will recognise the protest and the asking from Psalm 13. But as it goes on, anyone who has read the Gospels begins to feel the hair rise on their neck. The mockers shake their heads and say that God should rescue him if he likes him so much. Then comes this. A "potsherd" is a piece of broken pot, and to "tell" is to count.
  - type: verse
    content: Psalm 22:14-18
  - type: text
    content: |-
      The Hebrew behind "they pierced" is difficult, and Jewish translations usually read it as, like a lion. The thirst, the staring and the gambling for clothes are beyond dispute, and the Gospel writers tell the crucifixion in this psalm's language. Christians see prophecy here, and also something more intimate than prediction. God's Son took his place among all the people who had ever prayed these words.
  - type: quiz
    content: >-
      What does it mean that Jesus prayed verse 1 from the cross?
    choices:
      - His trust gave way until the resurrection restored it
      - He was calmly directing the crowd to a fulfilled prophecy
      - He entered real desolation and still called God his own
    answerIndex: 2
    explanation: >-
      A lament is neither play-acting nor unbelief. The why is meant with his whole being, and so is the "My God". Nobody who prays that verse now is somewhere he has never been.
  - type: text
    content: |-
      Two thirds of the way through, the psalm swings round. The sufferer has been heard, and he wants his family, his "brethren", to know.

      Watch the circle widen from one man to a congregation, then to the poor at a feast, then to the ends of the earth. The New Testament hears the risen Jesus in this half as well: Hebrews 2:11-12 quotes verse 22 as his own words to the church.
  - type: verse
    content: Psalm 22:22-27
  - type: quiz
    content: >-
      If Jesus is the speaker of verse 22, where is he when the church sings?
    choices:
      - Above the singers, receiving their praise in heaven
      - Among the singers, praising God with his family
      - Ahead of the singers, waiting for them at the end
    answerIndex: 1
    explanation: >-
      He is "in the midst", and he is the one singing. Christians rightly worship him, and Hebrews adds that he also leads the worship, as a brother who is unashamed of his relations.
  - type: text
    content: |-
      That solves a practical problem. If you read a psalm a day, it will often fail to match your mood. You will get a lament on your birthday and cymbals on the morning of a funeral. But you are joining a prayer that Christ is already praying with his people everywhere, and somebody among them needs that psalm today. Say it for them. Another day they will say yours.

      The whole book follows the curve of Psalm 22. Laments crowd its early pages, praise gradually gains ground, and the last five psalms all begin and end with hallelujah, which means praise the Lord. Nothing painful has been cut out on the way. At one a day, you would arrive there in five months.
  - type: question
    content: >-
      Which psalm from this path would you like to learn by heart? How does it sound if you imagine Jesus saying it beside you?
