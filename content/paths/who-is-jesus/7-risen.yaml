title: The third day
isIntro: false
sections:
  - type: text
    content: |-
      Rome crucified thousands of people, and we know the names of very few. Other would-be messiahs were killed, and their movements ended with them. Something has to explain why this one did not.

      The Christian explanation is that on the Sunday morning some women found the tomb empty, and that Jesus then met his followers alive. They were not expecting it. Ancient people knew as well as we do that the dead stay dead, and Luke says the men dismissed the women's report as "idle tales". That evening they were still arguing. "Meat" means food of any kind.
  - type: verse
    content: Luke 24:36-43
  - type: quiz
    content: >-
      Why does Jesus eat the fish?
    choices:
      - To show that he is alive in a real body
      - To show that he had survived the cross
      - To show that he has forgiven their desertion
    answerIndex: 0
    explanation: >-
      They think they are seeing a ghost, and he offers flesh, bones and a meal as evidence against it. His hands and feet, where the nails went, show that he is the same man who was killed.
  - type: text
    content: |-
      Resurrection means more than a memory living on, or a soul going to heaven. It also means more than being revived, like a patient who will die again some day. The claim is that Jesus went through death and out the other side, into a bodily life that death can no longer touch.

      Our earliest written account is in a letter from Paul, sent about twenty-five years afterwards. He is quoting a summary that he had been taught well before that. Cephas is Peter, and "fallen asleep" means died.
  - type: verse
    content: 1 Corinthians 15:3-8
  - type: text
    content: |-
      Most of these witnesses, Paul says, are still alive, which is as good as inviting his readers to ask them. The list is an odd one, too. Peter had disowned Jesus. James, from Jesus' own family, had not believed in him. Paul had been hunting Christians down.

      People have proposed other explanations: a stolen body, visions born of grief, a tale that grew. You should weigh them. Christians find that each accounts for part of the evidence and leaves the rest, since a theft would not convince an enemy and a vision would not empty a tomb. Paul, for his part, is willing to stake everything on the answer. "Firstfruits" are the earliest sheaves of a harvest.
  - type: verse
    content: 1 Corinthians 15:17-20
  - type: quiz
    content: >-
      What does Paul mean by calling the risen Christ the firstfruits?
    choices:
      - His rising is the start, and his people's will follow
      - His rising is a single wonder that nobody else can hope to share
      - His rising is a symbol that helps us whether or not it happened
    answerIndex: 0
    explanation: >-
      The first sheaf tells you that the rest of the field is coming. And Paul has just ruled out a merely symbolic reading: if it did not happen, he says, faith is empty.
  - type: text
    content: |-
      If it did happen, then God has reversed the court's verdict. The man who forgave sins had the right to, and the ransom has been accepted. It also changes the grammar of this whole path. With any other figure from the first century we would be asking who he was. Christians ask who he is, and they talk to him.
  - type: question
    content: >-
      What would you need in order to take the resurrection seriously? If you already believe it, where does it make a difference to your week?
