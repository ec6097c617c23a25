title: Who can forgive sins?
isIntro: false
sections:
  - type: text
    content: |-
      A prophet might announce God's kingdom and even heal in God's name. Israel had known such people before. But early in Mark's Gospel Jesus does something for which there was no ready category.

      He is teaching in a packed house in Capernaum, a fishing town. Houses there had flat roofs of branches and dried mud, often with steps up the outside. A man "sick of the palsy" is paralysed, and "the press" is the crush of people at the door.
  - type: verse
    content: Mark 2:1-5
  - type: text
    content: |-
      You can imagine the four faces looking down through the hole. It was fairly obvious what they had come for, and Jesus talks about sins. He does not say that the man's condition is a punishment; in John 9:3 he rejects that explanation of another man's blindness. He simply calls him son and gives him something he has not asked for.

      Think about how forgiveness normally works. If someone dents your bicycle, you can forgive them. If a passing stranger tells them that it is all right, they are forgiven, you will want to know what it has to do with him. And Jesus has just cleared a man of everything he ever did to anyone. The scribes, who are experts in God's law, see the point at once. Blasphemy is speech that insults God.
  - type: verse
    content: Mark 2:6-12
  - type: quiz
    content: >-
      What is the scribes' objection?
    choices:
      - Jesus is taking on a role that belongs to God alone
      - God would never forgive a man with such a condition
      - Jesus should have dealt with the man's body first
    answerIndex: 0
    explanation: >-
      They believe wholeheartedly that God forgives. Every sin is in the end an offence against him, so only he can cancel them all. Their principle is sound, and Jesus never disputes it.
  - type: text
    content: |-
      Here was the moment to clear up a misunderstanding. Jesus could have said that he was only passing on a message. Instead he says that he himself has this "power", or authority, and calls himself "the Son of man". The phrase can mean just a human being. It also recalls a vision in Daniel 7:13-14, where a human figure is given everlasting rule by God. It was his favourite name for himself, and it left people to work out which he meant.
  - type: quiz
    content: >-
      How does the healing answer the scribes?
    choices:
      - It shows that forgiveness is complete only once you are well
      - A command they can test backs up a claim they cannot see
      - It proves that the man's own sins had caused his paralysis
    answerIndex: 1
    explanation: >-
      Anyone can say that sins are forgiven, since nobody can check. Tell a paralysed man to stand and everyone will know in seconds. Jesus does the visible thing "that ye may know" the invisible one has been done.
  - type: text
    content: |-
      The same note sounds all through the Gospels. The prophets used to begin, "Thus saith the LORD". Jesus begins, "I say unto you". He gives orders to a storm, and his terrified friends ask each other what manner of man this is.

      It becomes difficult to file him as simply a good teacher, because good teachers do not say such things unless they are true. Mark leaves the scribes' question hanging in the dusty air. Meanwhile a man is walking home with his mat under his arm and nothing on his conscience.
  - type: question
    content: >-
      If Jesus looked past your most obvious problem and said that you were forgiven, would you feel relieved, puzzled or annoyed? Why?
