title: Has God kept faith with Israel?
isIntro: false
sections:
  - type: text
    content: |-
      Straight after the summit of chapter 8, Paul is in anguish. Most of his fellow Jews have not accepted Jesus as Messiah. It is a personal grief, and it also threatens everything he has just said. If God's promises to Israel can lapse, what is his promise to anyone worth? Chapters 9 to 11 are a single answer, and it is dangerous to stop partway.
  - type: verse
    content: Romans 9:1-5
  - type: text
    content: |-
      His first step is to say that God's word has not failed, because the promise always ran by God's choice: Isaac and not Ishmael, Jacob and not Esau. This choosing is called election. It depends on "God that sheweth mercy", and the potter has rights over the clay.

      Augustine, Calvin and the Reformed tradition find here God's unconditional choice of individuals for salvation. Arminians, including Wesley, see a choice that takes account of faith, or the choice of peoples for roles in history. The Orthodox stress our free cooperation with grace, and Catholic teaching allows more than one account while denying that God destines anyone to evil. All have to reckon with Paul's second step, in chapter 10, where people are responsible for their response, "whosoever shall call" will be saved, and God stands all day with his hands held out.

      The third step begins with a blunt question: has God rejected his people? Certainly not, says Paul; I am one of them. Then he turns to the Gentiles in the room. To "graff" is to graft a shoot on to another tree.
  - type: verse
    content: Romans 11:17-24
  - type: quiz
    content: >-
      What attitude is the olive tree meant to correct?
    choices:
      - Jewish believers' reluctance to give up their ancestral customs
      - Gentile believers' assumption that they have replaced Israel
      - Gentile believers' fear that they are too wild to be accepted
    answerIndex: 1
    explanation: >-
      "Boast not against the branches." There is one tree, rooted in the promises to Abraham, and Gentiles are guests on it. They stand only by faith, and God can readily graft the natural branches in again.
  - type: text
    content: |-
      The church has largely failed to heed this. Centuries of Christian contempt for Jews, and the violence it fed, took place with this paragraph lying open on the lectern. Paul expects something quite different for his people. "Without repentance" means that God will never take them back, and "concluded" means shut up together.
  - type: verse
    content: Romans 11:25-32
  - type: quiz
    content: >-
      How does Paul regard the Jews who have not believed his message?
    choices:
      - They were once loved, but their calling is cancelled
      - They are loved, so their response is of no concern
      - They are still loved, and their story is unfinished
    answerIndex: 2
    explanation: >-
      They oppose the gospel for now, and he prays earnestly for them. But the hardening is partial and has an until attached. The gifts and the calling stand, and the aim of the whole process is mercy.
  - type: text
    content: |-
      "All Israel" has been taken to mean a great future turning of Jewish people to Christ, or the full number of Jewish believers through the ages, or all God's people, Jew and Gentile together. Christians also differ about what, if anything, follows for the land today, which Paul does not mention. His own point is that each group in turn is found disobedient, so that each comes in by mercy and neither can look down on the other.

      He began these chapters in tears, and he has not explained everything. He finishes like a climber who has reached the ridge and seen range upon range beyond it.
  - type: verse
    content: Romans 11:33-36
  - type: question
    content: >-
      For whom do you feel something like Paul's sorrow? Can you leave their story unfinished in God's hands?
