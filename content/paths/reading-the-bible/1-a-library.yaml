title: A library between two covers
isIntro: true
sections:
  - type: text
    content: |-
      Plenty of people start the Bible on page one, enjoy Genesis, get through Exodus and come to a halt among the sacrifices of Leviticus. They usually blame themselves. But they have been trying to read a library from the left-hand end of the top shelf, and nobody told them they could do anything else.

      The Bible collects dozens of books, written over many centuries in Hebrew, Greek and a little Aramaic. One of its own writers describes how it came.
  - type: verse
    content: Hebrews 1:1-2
  - type: text
    content: |-
      "Sundry times" and "divers manners" mean many occasions and many ways. Those two verses also give you the floor plan. The Old Testament holds what God said to Israel before Jesus: first the five books of Moses, then history, then poetry and wisdom, then the prophets. These are the Scriptures of the Jewish people, and Jesus grew up on them.

      The New Testament follows his coming. Four Gospels tell his life, Acts follows the first churches, twenty-one letters advise them, and Revelation closes with a vision. Protestant Bibles have 66 books in all. Catholic and Orthodox Bibles have further books in the Old Testament, and the same 27 in the New.
  - type: quiz
    content: >-
      How does Hebrews relate what God said through the prophets to what he says through his Son?
    choices:
      - One speaker is behind both, and the Son is his fullest word
      - The prophets guessed at God, and the Son put them right
      - The Son is one more messenger, equal to the others
    answerIndex: 0
    explanation: >-
      God is the subject of the whole sentence: he spoke then and he has spoken now. Yet the Son stands apart from the prophets, as the heir of everything and the one through whom it was made.
  - type: text
    content: |-
      Each book had a human author with a reason for writing. Luke tells us his in the first lines of his Gospel, addressed to a man named Theophilus.
  - type: verse
    content: Luke 1:1-4
  - type: quiz
    content: >-
      What does this preface show about how Luke worked?
    choices:
      - He wrote from his own memories of following Jesus
      - He drew on what earlier witnesses had handed down
      - He took down words that came to him in a vision
    answerIndex: 1
    explanation: >-
      Luke distinguishes himself from the eyewitnesses, who delivered their reports to people like him. He followed things up and arranged them. Christians believe God spoke through that careful work.
  - type: text
    content: |-
      A reference is a shelf mark. Luke 1:3 means the book of Luke, chapter 1, verse 3. A number in front, as in 1 John, tells apart books that share a name. The chapter and verse numbers were added many centuries after the books were written, so feel free to read straight across them.

      Since this is a library, you may choose where to begin. Mark is a good first book: it is the shortest Gospel, it moves fast, and at a chapter a day you will finish in sixteen days. Genesis makes a good second. After that you might try Acts, to see what Jesus' followers did next. Keep the Psalms nearby for days when you would like to pray and have no words of your own.
  - type: question
    content: >-
      What has your experience of the Bible been so far, and which shelf are you most curious about?
