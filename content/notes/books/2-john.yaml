book: 2 John
introduction: >-
  Second John is a note of thirteen verses, short enough for one sheet of papyrus. It comes from 'the elder', traditionally the apostle John, though some early writers and many modern scholars think of another leader in his circle. It was probably written about AD 90 to 100. The chosen lady and her children to whom it is sent are most likely a church and its members, although she may be an individual. The elder repeats the command to love one another, then warns about travelling teachers who deny that Jesus Christ came as a real human being. Churches met in homes and such teachers depended on their hosts, so his instruction to refuse them lodging is about withholding support from their work.
references: [2 John 1:6, 2 John 1:3, 2 John 1:9]
chapters:
  - chapter: 1
    summary: >-
      The elder is glad that some of the chosen lady's children are living in the truth, and asks that they love one another. He warns her not to host deceivers who deny that Jesus Christ came in the flesh. The rest can wait until they talk face to face.
    sections:
      - { verse: 1, title: To the chosen lady, aliases: [the elect lady] }
      - { verse: 4, title: Truth and love }
      - { verse: 7, title: Deceivers at the door }
      - { verse: 12, title: Face to face }
