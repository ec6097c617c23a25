slug: a-doctor-at-the-table
theme: Meeting Jesus
title: A doctor at the table
passage: Matthew 9:9-13
context: >-
  Publicans were tax collectors, despised for working for the ruling powers and often for cheating. The Pharisees were a respected Jewish movement devoted to keeping God's law.
body: |-
  The question the Pharisees ask is a fair one. Sharing a meal meant accepting someone, and the people at this table had done real harm. Some of the neighbours watching may have been overcharged by them. Any parent who has worried about a child's friends understands the principle: you become like the company you keep.

  Jesus answers by naming the one kind of person to whom the principle does not apply. A doctor spends all day with sick people, and nobody thinks it shows poor judgement. We would have doubts about one who only saw the healthy.

  The picture flatters no one. He is saying, within earshot of his fellow guests, that there is something seriously wrong with them. Yet they do not seem to leave. There is a great difference between being called a disgrace and being called a patient. The second means that someone intends to help.

  And he treats them by having dinner. Matthew was still sitting at his tax desk, in the middle of the working day, when Jesus said, "Follow me." There was no period of probation. The next thing we hear, the house has filled up with his sort of people.

  We have a habit of staying away from God until we are doing better. We skip prayer after a bad week, or decide to go back to church once we have sorted ourselves out. Put it in Jesus' terms and it sounds as odd as it is: I will make an appointment as soon as I am well.
question: >-
  What have you been trying to cure by yourself before you bring it to him?
prayer: >-
  Lord Jesus, here is where it hurts, and here is the harm I have done. Thank you for sitting down with me. Make me glad of whoever else you invite. Amen.
further: Hosea 6:1-6
