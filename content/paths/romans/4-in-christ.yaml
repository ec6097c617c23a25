title: A change of master
isIntro: false
sections:
  - type: text
    content: |-
      If God justifies the ungodly, why bother being godly? Paul had been accused of teaching exactly that, and anyone who explains grace properly should expect the question. His answer depends on an idea that he introduces in chapter 5: each of us belongs to a humanity, and there are two. One is headed by Adam and the other by Christ.
  - type: verse
    content: Romans 5:18-21
  - type: text
    content: |-
      We like to think of ourselves as free individuals making separate choices. Paul sees people born into a country where sin and death already "reigned", like a pair of tyrants. Western churches have generally taught that we inherit guilt or a guilty condition from Adam, while the Eastern church speaks of inheriting death and corruption. Either way, one man's act shaped everyone's situation, and another man's obedience has more than reversed it.

      That last flourish, about grace abounding wherever sin does, invites the heckler. "God forbid" is the KJV's way of saying certainly not, and "our old man" is the self we were in Adam.
  - type: verse
    content: Romans 6:1-7
  - type: quiz
    content: >-
      What is Paul's reason for not continuing in sin?
    choices:
      - We have been joined to Christ in his death and his new life
      - We were pardoned for past sins, but later ones will count
      - We must now pay God back for the grace we were first given
    answerIndex: 0
    explanation: >-
      He does not water down grace or add a bill. He asks whether they know what has happened to them. Someone who has died and been buried is beyond the old ruler's jurisdiction.
  - type: text
    content: |-
      This is what Paul means by his favourite phrase, in Christ. What is true of Jesus has become true of those who belong to him. His death counts as theirs, and his risen life is already at work in them.

      He dates it from their baptism. Catholics, Orthodox, Lutherans and many Anglicans understand baptism as the means by which God brings this union about. Reformed Christians call it a sign and seal of the union, and Baptists and others see it as the believer's enactment of what faith has received. Paul simply assumes that his readers have been through the water, and tells them to draw the conclusion. "Members" are the parts of the body, and "instruments" can mean weapons.
  - type: verse
    content: Romans 6:11-14
  - type: quiz
    content: >-
      If believers are dead to sin, why must they be told not to let it reign?
    choices:
      - Sin has lost its right to rule, but it still makes demands
      - Their death with Christ is only a helpful way of pretending
      - Real believers feel no temptation, so these must be false ones
    answerIndex: 0
    explanation: >-
      To "reckon" is to count on what is actually so. The commands would be pointless if temptation had ceased, and hopeless if nothing had changed. They can now refuse an order that they once had to obey.
  - type: text
    content: |-
      Imagine someone who has left a bullying employer for a good one. Months later the old boss rings, barking instructions, and her stomach tightens and she reaches for a pen. The reflex is real. So is the fact that she does not work there any more, and her freedom grows each time she remembers it and puts down the phone.

      Paul's remedy is also positive. Hands, tongue and imagination are going to be in somebody's service, so offer them to God, one by one, for something good. Old habits can take years to loosen, and some need the help of a doctor or a recovery group. Verse 14 is given for those years, and it is worded as a promise.
  - type: question
    content: >-
      Which old demand do you still answer as if you had no choice? What could that same part of you be offered for instead?
