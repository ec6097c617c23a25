title: What he came announcing
isIntro: true
sections:
  - type: text
    content: |-
      Asked what Jesus taught, most people would say love your neighbour. He did teach that, quoting the book of Leviticus. But when Mark sums up what the carpenter from Nazareth went round the villages saying, it sounds more like a news bulletin. The word "gospel" means good news.
  - type: verse
    content: Mark 1:14-15
  - type: text
    content: |-
      The kingdom of God is God's reign, the state of affairs in which what he wants gets done. Jesus' hearers knew what other reigns were like. They paid taxes to Rome, and their local ruler had just locked up John the Baptist for criticising him. Their prophets had promised that one day God would take charge and put things right. Jesus says that the waiting is over.

      He asks for two responses. To "repent" is to change your mind and your direction, as you would on finding that you had boarded the wrong train. To believe is to trust the news enough to act on it.
  - type: quiz
    content: >-
      In Jesus' announcement, how are the kingdom and repentance connected?
    choices:
      - If enough people turn round, the kingdom will arrive
      - Those who turn round will see the kingdom only after death
      - The kingdom is arriving, so people should turn round
    answerIndex: 2
    explanation: >-
      The news comes first and the response second. God has made the move, here and in their lifetime, and repentance is how people fall in with what he is already doing.
  - type: text
    content: |-
      Months passed, and Rome was still there. John, who had told the crowds to expect someone mighty, was still in his cell. He sent messengers with a painfully direct question.
  - type: verse
    content: Luke 7:19-23
  - type: text
    content: |-
      Jesus' reply is a list, and John would have known where it came from. Centuries earlier the prophet Isaiah had described what would happen when God came to save his people. A "hart" is a deer.
  - type: verse
    content: Isaiah 35:4-6
  - type: quiz
    content: >-
      What is Jesus telling John by pointing to these healings?
    choices:
      - You will be set free too if you have enough faith
      - The promised rescue has begun in what I am doing
      - The rescuer is still to come, and I am his helper
    answerIndex: 1
    explanation: >-
      The list matches Isaiah's signs of God's arrival, so the answer to John's question is yes. It includes no promise about prison, which may be why Jesus adds a blessing for those who do not give up on him.
  - type: text
    content: |-
      So the miracles are samples of the kingdom. Each one shows, in one body in one village, what God intends for the world: eyes that work, outcasts back at home, the poor hearing something good for a change. Jesus could have proved his power with stunts, and when people asked for one he refused.

      They were samples, though, and John died in that prison. Jesus spoke of the kingdom as already here and also taught his friends to pray for it to come. Christians still live between those two statements, which is why they can pray for the sick with hope, call the doctor, and sometimes have to grieve.

      One thing in his answer is easy to miss. Asked about God's great day, Jesus points to his own afternoon's work. The message keeps leading back to the messenger.
  - type: question
    content: >-
      If God's reign came fully to your street tomorrow, what is the first thing that would be different?
