title: The king nobody expected
isIntro: false
sections:
  - type: text
    content: |-
      Halfway through Mark's Gospel, the disciples have heard the announcement, seen the authority and sat through a good many surprising dinners. Disciples are learners, and it is time for a test. Jesus takes them north, away from the crowds, and asks two questions on the road. Elias is the old prophet Elijah, who was expected to return.
  - type: verse
    content: Mark 8:27-30
  - type: text
    content: |-
      Christ is a title, the Greek for the Hebrew word Messiah. It means anointed, because Israel's kings had oil poured on their heads. Jewish hopes varied, but many people were looking for a king descended from David who would drive out the oppressors and rule with justice. Peter is saying that Jesus is more than another messenger. He is the one the messages were about.

      It is the right answer, and Jesus tells them to keep it to themselves. The reason appears as soon as he begins to explain what the job involves.
  - type: verse
    content: Mark 8:31-33
  - type: quiz
    content: >-
      Why does Peter object so strongly?
    choices:
      - A Christ who is killed sounds to him like a failure
      - He has begun to doubt that Jesus is the Christ at all
      - He thinks it is too soon to promise a resurrection
    answerIndex: 0
    explanation: >-
      Peter protests because he believes what he has just said. In his mind the Christ wins, and winners are not executed. He has the right title and has filled it with the usual human idea of power.
  - type: text
    content: |-
      Jesus' reply is as sharp as anything he ever says to a friend. Satan is the tempter, and Peter is offering a real temptation: the crown without the suffering. "Thou savourest not" means that his mind is running on the wrong things. Even so, Peter is told to get behind Jesus, which is where a follower belongs. He is not sent home.

      Just before this conversation Mark has placed the only healing in the Gospels that happens in two stages. Many readers think he put it there on purpose.
  - type: verse
    content: Mark 8:22-25
  - type: quiz
    content: >-
      If the blind man is a picture of Peter, what does the picture show?
    choices:
      - He sees nothing at all, although he pretends that he can
      - He sees something true, but does not yet see clearly
      - He once saw clearly, but is now gradually losing his sight
    answerIndex: 1
    explanation: >-
      People who look like walking trees are a real advance on darkness. Peter has recognised the king, and the outline is still blurred. Jesus stays with both men until the work is finished.
  - type: text
    content: |-
      Now the order to keep silent makes sense. Had the disciples run through Galilee shouting that the Christ had come, people would have gone home for their swords. The word needed a new definition first, and Jesus would supply it in Jerusalem. He goes on to say that anyone who follows him must expect a share in the same self-giving life.

      We all arrive with a job description for Jesus. We would like him to back our politics, or to keep trouble from our door. One sign that you are dealing with the real person is that he sometimes disagrees with you. Peter went on misunderstanding for a long while yet, and he learned what he learned by continuing to walk behind.
  - type: question
    content: >-
      What would you like Jesus to be for you? Is there anything he says that you, like Peter, want to take him aside about?
