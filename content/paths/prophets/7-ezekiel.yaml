title: "Ezekiel: hope after the end"
isIntro: false
sections:
  - type: text
    content: |-
      What Habakkuk dreaded happened. Ezekiel, a priest deported to Babylon in the first wave, spent years telling his fellow exiles that Jerusalem would fall. He even saw, in a vision, God's glory rise from the temple and leave. Then one day a fugitive arrived with the news that the city was taken, and from about then his message turned round. While they had false hopes he attacked them. Now that they had none, he began to build and plant.
  - type: verse
    content: Ezekiel 37:1-6
  - type: text
    content: |-
      It is an old battlefield, where a defeated army was left unburied. For a priest, who was forbidden contact with the dead, there could be no worse place, and God walks him up and down in it until he has seen how many they are and how dry. "Son of man" here just means mortal.

      Asked whether they can live, he cannot say yes and will not say no. "O Lord GOD, thou knowest" is about as much faith as he has, and it is enough to be going on with. He is told to preach to the least promising congregation in history.
  - type: verse
    content: Ezekiel 37:7-10
  - type: text
    content: |-
      One Hebrew word, ruach, lies behind breath, wind and spirit all through this passage. The work is done in two stages, with an eerie pause between, when the valley is full of perfect bodies lying still.
  - type: quiz
    content: >-
      First the bodies are formed and then breath enters them. Which earlier scene does this recall?
    choices:
      - The rescue of Israel through the Red Sea
      - The making of the first man from the dust
      - The renewal of the earth after the flood
    answerIndex: 1
    explanation: >-
      In Genesis 2:7 God shapes the man and then breathes life into him. The echo says that restoring Israel will be nothing less than a new creation, by the one who managed it the first time.
  - type: text
    content: |-
      Visions invite wild interpretations, so it is a good rule to read on and see whether the prophet is given one. Here he is, and it turns out that God took the whole picture from something the exiles had been saying. "Cut off for our parts" means that we are finished.
  - type: verse
    content: Ezekiel 37:11-14
  - type: quiz
    content: >-
      Whom do the bones first of all represent?
    choices:
      - The soldiers who were killed in the defence of Jerusalem
      - All the dead of every nation, awaiting the last judgement
      - Living exiles who think their people has no future
    answerIndex: 2
    explanation: >-
      The bones are talking: "our hope is lost". They are the whole house of Israel, and the promise is of homecoming and God's Spirit. Later Jewish and Christian readers also saw here a pointer to bodily resurrection.
  - type: text
    content: |-
      God does not tell them that things are less bad than they think. He accepts their own description, adds graves to it, and says that he opens graves. The bones contribute nothing. In the previous chapter he has explained that he will act for the sake of his own name, which sounds cold until you see that it places their hope beyond the reach of their record.

      Within about fifty years exiles were walking home. Yet the return was a modest affair, and the promise seemed larger than the event. Prophetic hope often works like this, with a first fulfilment that leaves a remainder. Christians see more of it on Easter evening, when the risen Jesus breathes on his disciples, and expect the rest when the graves are opened in earnest.

      The vision is no guarantee that every dead project or closed church will revive. It does mean that how dry the bones are is never the deciding fact.
  - type: question
    content: >-
      About what have you stopped hoping? Could you get as far as Ezekiel's answer, that God knows?
