title: My Lord and my God
isIntro: false
sections:
  - type: text
    content: |-
      One disciple missed that Sunday evening. Thomas had to listen to the others talking about it for a week, and he told them that he would need to put his own finger in the wounds. It says something for them all that he was still in the room seven days later.
  - type: verse
    content: John 20:26-29
  - type: text
    content: |-
      Thomas was a Jew, who had been taught from childhood that there is one God and that no creature may be worshipped. Elsewhere in the New Testament, when people bow to an apostle or an angel, they are told at once to stop. Yet he looks at a man with scars and calls him God.
  - type: quiz
    content: >-
      What is most telling about Jesus' response to those words?
    choices:
      - He redirects the honour to the Father alone
      - He refuses them because Thomas needed proof
      - He accepts them and calls it believing
    answerIndex: 2
    explanation: >-
      Any faithful teacher would have been horrified, unless the words were true. Jesus treats them as the faith he was looking for, and he blesses those who will come to the same faith without seeing.
  - type: text
    content: |-
      Everything in this path has been leading here. Jesus brought God's reign, forgave as only God can, and gave his life to do what only God could do. John, writing with all that behind him, opens his Gospel by going back before Nazareth and before the world. He calls Jesus "the Word", because your word is how you make yourself known.
  - type: verse
    content: John 1:1-3
  - type: verse
    content: John 1:14
  - type: quiz
    content: >-
      Which statement keeps everything John says about the Word?
    choices:
      - He is the first and greatest being that God ever created
      - He is God, is distinct from the Father, and became human
      - He is the Father, appearing for a time in human disguise
    answerIndex: 1
    explanation: >-
      The Word "was God", and everything created was made through him. He was also "with God", so he is someone other than the Father. And he "was made flesh", which is far more than wearing a costume.
  - type: text
    content: |-
      Christians call this the incarnation, meaning that God the Son became a human being without ceasing to be God. The tired carpenter of our first lesson is still there, entire. Together with their experience of the Holy Spirit, this led believers to speak of the Trinity: one God, who is eternally Father, Son and Spirit. The Nicene Creed, from the fourth century, put it into words that Catholic, Orthodox and Protestant churches share. Nobody claims to have got to the bottom of it.

      It has one very practical result. If you want to know what God is like, look at Jesus. There is no other, colder God standing behind him. The one who sat down at Levi's table and stayed on the cross was showing you God's own character. John says that this was his whole reason for writing.
  - type: verse
    content: John 20:30-31
  - type: text
    content: |-
      Believing, for John, means entrusting yourself to a person. If you are ready, you can tell Jesus so in your own words, or borrow Thomas's five. Then find a local church and ask about the next step, including baptism if you have not been baptised. If you are still unsure, remember that Jesus came back for the one who had questions. Read a Gospel right through and keep asking them.
  - type: question
    content: >-
      Jesus asked his friends who they said he was. What is your honest answer today?
