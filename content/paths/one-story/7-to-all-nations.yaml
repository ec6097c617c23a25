title: Good news for every nation
isIntro: false
sections:
  - type: text
    content: |-
      With the king alive again, his followers assume that this must be the last page. They ask him about it, and get an answer that opens a whole new chapter. "Holy Ghost" is the older name for the Holy Spirit, God himself present and at work in people.
  - type: verse
    content: Acts 1:6-8
  - type: quiz
    content: >-
      How does Jesus respond to their question?
    choices:
      - He tells them that God has finished with Israel
      - He withholds the date and gives them a task
      - He gives them signs for working out the date
    answerIndex: 1
    explanation: >-
      The timing is the Father's business. Theirs is to be witnesses, telling what they have seen, and the work begins in Israel's own capital before spreading outward.
  - type: text
    content: |-
      Jesus returns to his Father, and they wait. At the festival of Pentecost, Jerusalem fills with Jewish pilgrims from all over the known world.
  - type: verse
    content: Acts 2:1-6
  - type: text
    content: |-
      Two earlier scenes are being replayed. Fire once rested over the tabernacle to show that God had moved in, and now it rests on each man and woman in the room. God's address on earth has become a group of people. That is what the New Testament means by church; it would be a long time before they had special buildings.

      The other scene is Babel, where languages drove people apart. Here the languages remain, and every one of them carries the news. Nobody has to learn a holy tongue in order to hear from God.

      Even so, the believers take years to grasp how far this goes. It needs a vision to get Peter through the door of a Roman officer named Cornelius, who is a Gentile, a non-Jew. Peter has hardly got into his sermon when he is interrupted. "They of the circumcision" are his Jewish companions.
  - type: verse
    content: Acts 10:44-48
  - type: quiz
    content: >-
      What convinces Peter that these foreigners belong?
    choices:
      - They have promised to take up the Jewish way of life first
      - God has given them the same Spirit as the first believers
      - They have been baptised and have proved themselves since
    answerIndex: 1
    explanation: >-
      The gift arrives before they have promised or proved anything. Baptism, the washing that marks entry to the church, follows here as Peter catches up with what God has done.
  - type: text
    content: |-
      All the families of the earth, God had told Abraham, and here is one of them, dripping wet. Paul and others carry the message on around the Mediterranean. The letters that make up much of the New Testament were sent to the little communities they left behind, where slaves and owners, Jews and Gentiles were learning to eat at one table. They quarrelled a good deal. The church has always needed the forgiveness it announces.

      Acts stops abruptly, with Paul under guard in Rome and still talking to anyone who calls. There is no proper ending because this part of the story is still going on. If you want to find yourself on the Bible's timeline, you are here, after Pentecost and before the last page. You have the same Spirit and the same news to pass on, and your own town is somewhere on the way to the ends of the earth.
  - type: question
    content: >-
      Through which people did this story reach you? Who might be surprised to hear that it includes them?
