title: A habit that lasts
isIntro: false
sections:
  - type: text
    content: |-
      You now have several things to say to God: praise, please, sorry, thank you, and the names of other people. What remains is the humble problem of getting round to it. Hardly anyone decides to stop praying. We wait for a free moment and the right mood, and the two seldom turn up together.

      Daniel was a Jewish exile who had become one of the top officials of an empire. His rivals got a law passed that banned prayer to anyone but the king. "Aforetime" means before.
  - type: verse
    content: Daniel 6:10
  - type: quiz
    content: >-
      What does the end of the verse reveal about Daniel's courage?
    choices:
      - It came from a sudden urge to make a protest
      - It rested on a routine formed in ordinary times
      - It appeared only once he was desperate for help
    answerIndex: 1
    explanation: >-
      He did "as he did aforetime". He adds nothing for show and leaves nothing out, even the thanksgiving. When the crisis came, years of unremarkable days had already made the decision.
  - type: text
    content: |-
      Daniel had a time, a place and a posture. You could choose yours now, and make them smaller than you think you should: five minutes, in that chair, after brushing your teeth. Read a few verses first, so that God opens the conversation. Then go through the Lord's Prayer, pausing wherever you have something to add, and finish with a little silence.

      Your mind will wander. Everyone's does. When you find yourself planning dinner, come back without fuss, or turn the distraction into a prayer, since it may be what you really care about. In dry spells, lean on other people's words, from the Psalms or a prayer book, and pray with a church, where others can carry the tune for a while.

      There is a second kind of habit. Nehemiah, a servant of the Persian king, heard that Jerusalem lay in ruins, and he prayed about it for some four months. Then one day at work the king asked why he looked so miserable.
  - type: verse
    content: Nehemiah 2:2-5
  - type: quiz
    content: >-
      How does the prayer in verse 4 relate to the months before it?
    choices:
      - It shows that the longer prayers had been unnecessary
      - It takes the place of thinking out what he should say
      - It is a quick word within a long-running conversation
    answerIndex: 2
    explanation: >-
      It fits between a king's question and the reply, so it can have lasted only a breath. It comes naturally because he has been praying for months, and his ready answer shows that he has been planning too.
  - type: text
    content: |-
      The two habits feed each other, as they do in a friendship that has both long walks and quick messages. Pick a few cues for the short kind: a kettle boiling, a siren passing, your hand on the door before a hard meeting. Help and thank you are complete prayers.

      You will miss days. When you do, remember the Father of our first lesson, who knows what you need, and come back without a speech. And on the days when you sit down and nothing comes at all, Paul says that God's own Spirit is praying within you.
  - type: verse
    content: Romans 8:26
  - type: question
    content: >-
      Where and when will you pray tomorrow? What everyday moment could become your cue for a one-breath prayer?
