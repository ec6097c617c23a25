title: Welcome one another
isIntro: false
sections:
  - type: text
    content: |-
      This towering letter turns out to be heading for an argument about vegetables. Some believers in Rome would eat no meat, probably because they could not be sure that it met the Jewish food laws or was untouched by idols. They also kept holy days. Others felt free of all that. Paul calls them the weak and the strong, and since the church met over a meal, the matter came up every week. "Doubtful disputations" are quarrels over opinions.
  - type: verse
    content: Romans 14:1-6
  - type: quiz
    content: >-
      Each side has its own temptation. What are they?
    choices:
      - The free condemn the strict; the strict secretly envy the free
      - The free neglect to thank God; the strict forget to honour him
      - The free look down on the strict; the strict condemn the free
    answerIndex: 2
    explanation: >-
      One group is told not to despise and the other not to judge. It is the rolled eye and the pursed lip. Paul credits both with acting for the Lord and giving him thanks.
  - type: text
    content: |-
      These were no trifles. Jewish martyrs had died sooner than eat forbidden food, and both parties could quote Scripture. Paul has an opinion, too: he thinks that the strong are right. He could have ended the dispute with a ruling. He would prefer them to learn to live together without one, and his reason is five words long, "for God hath received him". That is justification by faith, applied to somebody else.

      He does not treat every question like this. When people made such observances a condition of belonging to Christ, as in Galatia, he fought them, and he has just told the Romans to give up drunkenness and sexual immorality. Christians often disagree about which kind of question they are facing. But a great many of our quarrels belong here, and the heavier duty falls on whoever feels freer.
  - type: verse
    content: Romans 14:14-19
  - type: quiz
    content: >-
      Why should the strong sometimes go without food that they are free to eat?
    choices:
      - Their example may push someone to act against conscience
      - The strictest person in a church has the right to set its rules
      - Their view might, for all Paul knows, be the mistaken one
    answerIndex: 0
    explanation: >-
      Paul is "persuaded" that the food is clean, and he has forbidden the strict to judge. His concern is real damage, when a person is shamed into doing what they believe is wrong. Mere disapproval is a different thing.
  - type: text
    content: |-
      On one side of the scales he puts a plate of meat, and on the other a person "for whom Christ died". Then he brings the whole letter to its point. To "receive" is to welcome, as into your home.
  - type: verse
    content: Romans 15:5-7
  - type: text
    content: |-
      How did Christ receive us? Chapter 5 told us: while we were weak, ungodly and enemies, and before we had come round to his opinions. The one voice that Paul prays for belongs to people who still have different things on their plates.

      Do read chapter 16. Paul commends Phoebe, a deacon or servant of the church, who very likely carried the letter. Then he greets more than two dozen people, with Jewish, Greek and Latin names, several of them common among slaves. About a third are women, among them Priscilla, who risked her neck for him, and Junia, who had shared imprisonment for the faith. He does not greet them directly. He keeps telling the listeners to greet them, so that by the end people from the two sides of the room have had to get up and cross it.
  - type: question
    content: >-
      Whom has Christ welcomed that you have only tolerated? What would crossing the room look like this week?
