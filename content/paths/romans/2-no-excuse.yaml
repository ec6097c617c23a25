title: Every mouth stopped
isIntro: true
sections:
  - type: text
    content: |-
      Before Paul explains the cure he spends two chapters on the diagnosis, and he conducts it like a prosecutor who knows the jury. He starts with the pagan world. God's "wrath" is his settled opposition to evil, and to "hold" the truth here is to hold it down.
  - type: verse
    content: Romans 1:18-25
  - type: text
    content: |-
      The root sin is a refusal to say thank you. People will not honour the Creator, so they worship something he made, and then everything else slips out of place. Three times Paul says that God gave them up, or gave them over.
  - type: quiz
    content: >-
      In this passage, what form does God's wrath take at present?
    choices:
      - He lets people have what they have chosen
      - He sends disasters on the worst offenders
      - He withdraws the evidence of his existence
    answerIndex: 0
    explanation: >-
      The evidence is still on display in creation. The judgement is that God hands people over to their own desires, so that the disorder in their lives is itself the sentence. A final reckoning comes later.
  - type: text
    content: |-
      Paul's examples begin with same-sex relations, in verses 26 and 27. The historic teaching of the churches, which most still hold, takes this as ruling out all such acts. Some Christians argue that he has in view the excess and exploitation of his time, and that faithful partnerships are a different question. On neither reading may the passage be used for contempt. The list runs straight on to envy, gossip, boasting and being without mercy.

      Jewish writers of the day often described Gentile life in such terms, and upright pagans deplored their neighbours too. So Paul's more respectable listeners will have been nodding along. He has been waiting for that.
  - type: verse
    content: Romans 2:1-4
  - type: quiz
    content: >-
      What does the turn at the start of chapter 2 reveal about chapter 1?
    choices:
      - It was a view of other people that Paul himself rejects
      - It was also drawing out the reader's readiness to condemn
      - It was meant to show that moral people have nothing to fear
    answerIndex: 1
    explanation: >-
      Paul takes back nothing: God's judgement on such things is "according to truth". But whoever enjoyed the indictment has now agreed to the standard, and turns out to do the same things.
  - type: text
    content: |-
      The moral person has mistaken God's patience for approval. It was meant to give him time to turn round. Nor will it help to belong to the people who have the Bible. Paul, a Jew himself, insists that being entrusted with God's words is a great privilege. But owning the law is different from keeping it, and some Gentiles, following conscience, put its owners to shame. A Christian reader should feel that land on baptism certificates and well-marked Bibles.

      After a string of quotations from Israel's own Scriptures, he sums up.
  - type: verse
    content: Romans 3:19-20
  - type: text
    content: |-
      He is not claiming that everyone is as bad as possible, or that nobody ever does a kind thing. His phrase in Romans 3:9 is that all are "under sin", as a country is under an occupying power. The law can show this accurately, as an X-ray shows a fracture, and is equally unable to set the bone.

      The courtroom falls silent. For a church split into two camps, each with a file on the other, that silence is the first thing they have had in common. There is even some rest in it. Nobody has to keep up a defence any longer, and with all the talking stopped it becomes possible to hear the next two words of the letter, which are "But now".
  - type: question
    content: >-
      Whose sins do you find most satisfying to hear denounced? What might you hear if you stopped making your own case?
