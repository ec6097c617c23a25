title: "The two prayers: watch for the trap"
isIntro: false
sections:
  - type: text
    content: |-
      By now you know to ask who is listening and where they would have gasped. Luke gives us the first answer outright for this parable. For the second, remember that a Pharisee was the kind of man you would want as a neighbour, honest and serious about God. A publican collected taxes for the occupying power and took a cut. "Tithes" are gifts of a tenth.
  - type: verse
    content: Luke 18:9-12
  - type: text
    content: |-
      There is no reason to think that he is lying. He really is faithful to his wife and straight in business. He fasts far more often than the law requires and gives away more than most of us. He even thanks God for it.

      Yet after the first word God has nothing to do in this prayer. The man asks for nothing, since he lacks nothing. And he is praying with one eye open, for he has spotted someone at the back who makes a useful comparison.
  - type: quiz
    content: >-
      Going by Luke's introduction, what has gone wrong with this man?
    choices:
      - He relies on his goodness and looks down on others
      - He keeps up outward customs that God never cared about
      - He claims to do good deeds that he has never actually done
    answerIndex: 0
    explanation: >-
      Verse 9 names two things that grow together: trusting in yourself and despising other people. Fasting and giving are good, and Jesus expects his followers to do both. They have been turned into a platform to stand on.
  - type: verse
    content: Luke 18:13-14
  - type: text
    content: |-
      The tax collector is not lying either. He has probably ruined families. He mentions no one else, pleads no excuse, and cannot even promise to make it up. The temple was the place where sacrifices for sin were offered every day, and he asks that the mercy on offer there might stretch to him.

      "Justified" is a verdict, meaning accepted as in the right. The first hearers would have been scandalised. One man has years of faithful living behind him and the other has seven words, and it is the second who walks home at peace with God.

      Now check what you have been feeling. If it is something like, thank goodness I am not like that Pharisee, the trap has closed. You have just prayed his prayer.
  - type: quiz
    content: >-
      Which reader has understood the parable best?
    choices:
      - One who is glad that her church is free of Pharisees
      - One who resolves to be the humblest person she knows
      - One who sees her own contempt and asks for mercy
    answerIndex: 2
    explanation: >-
      Feeling superior to the proud, or competing at lowliness, only moves the platform. The tax collector has stopped comparing altogether, and is looking to God for what he cannot supply.
  - type: text
    content: |-
      Many parables work this way. They invite you to pass judgement on a character and then turn the picture round, and it is a mirror. Christians have fallen into this one on a grand scale, using Pharisee as an insult and sneering at Jewish devotion, in the very words of a story against sneering. Jesus was warning religious people, and we are the religious people now.

      Being caught is a kindness, because the way out is so short. Eastern Christians have woven the tax collector's plea into the Jesus Prayer, which many repeat throughout the day: Lord Jesus Christ, Son of God, have mercy on me, a sinner. It needs no self-loathing. The man who said it first went home accepted.
  - type: question
    content: >-
      How would you finish the sentence, at least I am not like them? What would your prayer be without it?
