title: A gospel for a divided church
isIntro: true
sections:
  - type: text
    content: |-
      Romans is often mined for single verses or studied as a textbook. It was a letter, dictated in or near Corinth in about AD 57, to Christians whom Paul had never visited. He hoped that they would support a mission to Spain. First he had to set out his message, about which they may have heard alarming things.

      They had troubles of their own. Some years earlier the emperor Claudius had expelled Jews from Rome, as Acts 18:2 mentions. Many scholars think that when Jewish believers drifted back, they found congregations now run by Gentiles, non-Jews, with little patience for their ways. Certainly the letter keeps returning to those two groups. Keep them both in the room as you listen to its opening.
  - type: verse
    content: Romans 1:1-7
  - type: quiz
    content: >-
      As Paul first defines it here, what is the gospel about?
    choices:
      - The steps by which a person can improve before God
      - God's Son, the promised king, now risen and Lord
      - A new faith that leaves Israel's Scriptures behind
    answerIndex: 1
    explanation: >-
      It is news "Concerning his Son", descended from David and promised by the prophets. What it does for us follows from who he is, and Paul will spend chapters on that.
  - type: text
    content: |-
      In the capital of the empire these were loaded words. Caesar was called lord and son of a god, and his accession was announced as good news. Paul says that the world's true ruler is a Jew whom a Roman governor executed, and that all nations owe him the obedience of faith.

      He has also given each side something to swallow. Gentiles must accept that their Saviour is Israel's Messiah. Jews must accept that foreigners are "beloved of God" and "saints", or holy ones, which were Israel's own titles. Then comes the sentence that the whole letter unpacks. "Barbarians" were people who spoke no Greek.
  - type: verse
    content: Romans 1:14-17
  - type: text
    content: |-
      "The righteousness of God" will be our key phrase. In the Psalms and Isaiah it often means God's faithfulness in action, as he keeps his word and comes to set things right. Martin Luther, who had dreaded it as the standard by which he would be condemned, came to read it here as the right standing that God gives to those who believe. Interpreters still debate the emphasis, and many hear both: God shows himself to be in the right by putting people in the right.

      It helps to know that righteous, just and justify all translate one family of Greek words, as do faith and believe. English hides connections that the Romans could not have missed.
  - type: quiz
    content: >-
      What does "to the Jew first, and also to the Greek" hold together?
    choices:
      - A higher salvation for Jews, and a lower one for the rest
      - An offer once made to Jews, and now transferred to others
      - Israel's priority in the story, and the same terms for all
    answerIndex: 2
    explanation: >-
      The promises were made to Israel and the message went there first. Yet it is for "every one that believeth". Paul will defend both halves, against anyone who wants to keep only one.
  - type: text
    content: |-
      Here is the route. Chapters 1 to 4 show that everyone needs this rescue and receives it in the same way. Chapters 5 to 8 describe the new life it opens. Chapters 9 to 11 ask whether God has kept faith with Israel, and 12 to 16 bring it all down to a shared meal. The letter takes about an hour to read aloud, which is how it was first received. Try that once before you finish this path.
  - type: question
    content: >-
      Which other Christians do you find it hardest to regard as your equals? How might Romans sound if you heard it sitting next to them?
