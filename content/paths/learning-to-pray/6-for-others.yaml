title: Praying for other people
isIntro: false
sections:
  - type: text
    content: |-
      I'll pray for you is easily said. Then the moment comes, you say the person's name, and you realise that you have no idea what to add. Praying on someone else's behalf is called intercession, and it has been implied ever since we learned to say our Father and our bread.

      It helps to overhear someone who is good at it. Paul is in prison, writing to Christians in the town of Colossae. He has never met most of them and knows them through a friend's report. He begins where our last lesson ended, with thanks, and then tells them what he asks. To "walk" is to live, and "meet" means fit.
  - type: verse
    content: Colossians 1:9-12
  - type: quiz
    content: >-
      What does Paul concentrate on in this prayer?
    choices:
      - The removal of the troubles they face
      - The faults he wants them to hear about
      - The kind of people they are becoming
    answerIndex: 2
    explanation: >-
      He asks for wisdom, fruitful lives and a deeper knowledge of God. He assumes that troubles will continue, since they will need patience, and there is no scolding smuggled into the prayer.
  - type: text
    content: |-
      Look at verse 11. Paul calls on all God's glorious power, and you expect it to be for something spectacular. It is for patience. Anyone who has cared for a sick relative through a long winter will think that about right.

      By all means ask for changed circumstances as well. The Bible is full of prayers for healing, safety and release, and Paul asked his friends to pray for such things for him. But his example gives you something to say when you do not know what outcome would be best. Whatever happens about the job or the diagnosis, your friend will need wisdom, strength and God's company. You can take these four verses and put their name in.

      Left to ourselves we pray for the half-dozen people we like most. Another letter widens the circle. "Supplications" are requests.
  - type: verse
    content: 1 Timothy 2:1-4
  - type: quiz
    content: >-
      The rulers of the time worshipped other gods and could be brutal. Why pray for them?
    choices:
      - Their position shows that God approves of the way they govern
      - Their conversion has to come before the church can do its work
      - Their decisions affect everyone, and God wants them saved too
    answerIndex: 2
    explanation: >-
      The passage gives two reasons: a peaceful life, and God's desire for all people. Praying for someone is no endorsement. Jesus told us to pray even for those who persecute us.
  - type: text
    content: |-
      Nobody can fully explain why God, who loves these people more than we do, should involve our prayers in his care for them. He seems to like sharing his work. He also feeds people through farmers, when he could presumably manage without.

      To keep from being overwhelmed, use one hand. Let the thumb be someone close to you, and the fingers someone who is suffering, someone in authority, someone far away and someone you find difficult. Give each a sentence. And when you next promise to pray for a person, do it there and then, silently, before you forget. Be prepared for an idea to follow, such as ringing them or taking round a meal.
  - type: question
    content: >-
      Who are your five today? Which name did you least want to include?
