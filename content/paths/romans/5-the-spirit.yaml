title: From wretchedness to Abba
isIntro: false
sections:
  - type: text
    content: |-
      Paul has said that believers are no longer under the law, which must have sounded to some in Rome like an insult to God's greatest gift. In chapter 7 he defends it. The law is holy and good; the trouble is that sin can use even a commandment as a foothold. Then he speaks in a voice that everyone recognises.
  - type: verse
    content: Romans 7:18-24
  - type: text
    content: |-
      Who is this? The older Augustine and the Reformers heard Paul the Christian, describing a lifelong struggle. Many of the Greek fathers and many modern scholars hear a person under the law and without Christ, perhaps Israel's story told in the first person. Both sides agree that Christians do struggle, and that knowing what is right supplies no power to do it. The cry at the end is for a who.
  - type: verse
    content: Romans 8:1-4
  - type: quiz
    content: >-
      Why could the law not set this person free?
    choices:
      - It dealt with outward acts, and had no interest in desires
      - It was too severe, and God had to lower what it demanded
      - It was good, but the human nature it addressed was weak
    answerIndex: 2
    explanation: >-
      The law was "weak through the flesh". Flesh is Paul's word for humanity in Adam, mind as well as body. God condemned sin through his Son and gave the Spirit, so that what the law aimed at could at last come about.
  - type: text
    content: |-
      The Spirit, hardly mentioned so far, now appears some twenty times in a chapter. And his most characteristic work turns out to be a word. "Abba" is the Aramaic for father, the way Jesus himself prayed. In Roman law an adopted son was a full heir.
  - type: verse
    content: Romans 8:15-18
  - type: text
    content: |-
      So the alternative to the wretched man is a child who knows whose child he is. Yet suffering has not stopped. Paul goes on to hear three groans: creation's, like a woman in labour; ours, as we wait for our bodies to be redeemed; and the Spirit's own, praying in us when we have no words. Having the Spirit can make you ache more, because you have tasted what is coming.

      That is the setting of verse 28, where "all things work together for good". Paul does not call the things good. The next verse defines the good that God is working towards: that we should be made like his Son. Nothing that happens can derail that. He ends by calling the roll of everything that might try.
  - type: verse
    content: Romans 8:35-39
  - type: quiz
    content: >-
      In what sense are believers "more than conquerors"?
    choices:
      - With enough faith, they will be spared famine, danger and the sword
      - Even in the worst that happens, Christ's love keeps hold of them
      - Their own love for Christ is too strong for any trial to weaken it
    answerIndex: 1
    explanation: >-
      The victory is "in all these things", and Paul quotes a psalm about God's people being killed. It is won "through him that loved us". The grip that cannot be broken is his.
  - type: text
    content: |-
      Paul had been through most of that list himself, and within about a decade some of those listening would die under Nero. The chapter that opened with no condemnation closes with no separation, and all the groaning takes place between the two.

      When you next find yourself in chapter 7, doing the thing you hate, notice which way you turn. The slave's instinct is to keep out of sight until he has something better to report. The Spirit's prompting is to say Father, there and then.
  - type: question
    content: >-
      After a failure, how long do you usually wait before you pray? What do you think the waiting achieves?
