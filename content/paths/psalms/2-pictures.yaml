title: Step inside the picture
isIntro: true
sections:
  - type: text
    content: |-
      Psalm 1 gave us a tree when it could have given us a definition. The psalms nearly always prefer a picture: God is a rock, a shield, a bird with its wings spread. The temptation is to translate each one quickly into an idea, such as God is reliable, and throw away the wrapper. You will get much more by staying inside the image and looking round.

      Practise on the psalm that you may know too well to see. "I shall not want" means that I shall lack nothing.
  - type: verse
    content: Psalm 23:1-3
  - type: text
    content: |-
      Forget the lush hills on the sympathy card. In Judah, grass is scarce for much of the year and streams can be far apart. A flock survives because someone knows where the next patch is and walks in front. Green pastures are an achievement of the shepherd, and tomorrow he will have to find more.

      To speak these lines you must also accept your own part, which is that of an animal with a poor sense of direction. The psalm bears the name of David, a king, and kings in that world were called shepherds. Here the man in charge of everyone is relieved to be a sheep.
  - type: verse
    content: Psalm 23:4-6
  - type: quiz
    content: >-
      The dark valley comes straight after the right paths. What does the picture suggest?
    choices:
      - A well-led flock may still have to pass through danger
      - Sheep meet danger only when they have left the shepherd
      - The valley is the shepherd's way of punishing a stray
    answerIndex: 0
    explanation: >-
      Nothing says that this sheep has strayed. The way from one pasture to another can run through a ravine, and the shepherd is there in it, with a club for predators and a staff to guide.
  - type: text
    content: |-
      Something happens to the grammar in that valley. Until now the poet has talked about God: he leads, he restores. When the light goes, it becomes "thou art with me". He has stopped describing the shepherd and begun speaking to him.

      Then the picture changes without warning, as pictures in the psalms often do. We are indoors, and God is a host. He pours scented oil on his guest's head, a mark of honour, and overfills the cup. A host in that culture was bound to protect anyone at his table.
  - type: quiz
    content: >-
      What is conveyed by a meal eaten "in the presence of mine enemies"?
    choices:
      - Celebrating because every threat has now been destroyed
      - Being safe and honoured while the threat is still there
      - Being reconciled as former enemies sit down to share it
    answerIndex: 1
    explanation: >-
      The enemies are alive, still hostile and watching, and they can do nothing. The table is laid for one unhurried guest. The peace comes from whose house it is.
  - type: text
    content: |-
      One last image hides in the word "follow". The Hebrew verb is the usual one for chasing, the thing that enemies do all through the Psalms. This man looks over his shoulder and finds that what has been after him all these years is goodness and mercy.

      You can treat any image in the book this way. Ask what the thing was like for people who lived with it, where you are standing in the scene, and what you want to say to God from there. Christians have one more step to take with this one, since Jesus called himself the good shepherd and added that he would die for the sheep.
  - type: question
    content: >-
      Where in this psalm are you today: the pasture, the path, the valley or the table? What can you see from there?
