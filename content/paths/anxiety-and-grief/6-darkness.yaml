title: When God seems absent
isIntro: false
sections:
  - type: text
    content: |-
      Mary could at least see Jesus crying. For many people the worst part of grief or depression is that God seems to vanish just when he is needed. You pray and it is like speaking into a cupboard. Verses that used to help are only ink.

      The Bible has a prayer for this, and it does not cheer up at the end. If today is a fragile day, you might read it with someone. Its heading names Heman, one of Israel's musicians. "The pit" is the grave.
  - type: verse
    content: Psalm 88:1-7
  - type: text
    content: |-
      The first line calls the Lord the God of his salvation, and that is the brightest it gets. He feels like someone already dead and filed away. He holds God responsible, and says so: you put me here, these are your waves.

      We should hear that as a true report of how it feels. The psalm never names any sin, and it gives no ground for thinking that your suffering is a punishment. Pain often feels like anger from above, even to people whom God dearly loves.

      Other laments turn a corner at about this point, with a but and a burst of trust. Heman has a but as well. "Prevent" means come to meet, and "distracted" means at his wits' end.
  - type: verse
    content: Psalm 88:13-18
  - type: quiz
    content: >-
      Where is faith to be seen in this psalm?
    choices:
      - In his continuing to speak to God
      - In his certainty that relief is near
      - In his calm acceptance of his lot
    answerIndex: 0
    explanation: >-
      He is neither hopeful nor calm. Yet he has cried out by day, by night and again in the morning, and every accusation is addressed to the Lord. He is still at the door.
  - type: text
    content: |-
      The last word, in Hebrew as in English, is darkness. The closing line can be read as saying that darkness is now his closest friend. He has been ill since he was young, people have drifted away, and nothing has been resolved.

      Somebody might have added a hopeful verse before letting this into the hymn book. Nobody did. It was given a tune and handed to the choir, and Jews and Christians have received it ever since as part of God's own word.
  - type: quiz
    content: >-
      What follows from this prayer's being in the Bible as it stands?
    choices:
      - God wants to warn us against ever speaking to him like this
      - God makes room for prayers that cannot yet reach any hope
      - God shows us how prayer sounds when a person's faith is gone
    answerIndex: 1
    explanation: >-
      It is offered for singing, with no word of disapproval. And its presence answers its own fear: the prayer that Heman thought was going unheard has been kept, every word, for thousands of years.
  - type: text
    content: |-
      Feeling that God is absent is one thing, and his being absent is another. Exhaustion and depression can numb every kind of affection, and the sense of God is not exempt. Many deeply faithful people have gone through years of it. Jesus himself died with a why on his lips.

      While it lasts, lower the bar. One line of this psalm is a day's prayer. Sit at the back of church and let other people do the singing, or ask a friend to do your praying for a while. Heman's isolation is the one part you should try not to copy: tell a doctor how dark it is, and get help at once if you begin to think of ending your life. You do not have to produce a happy ending in order to be looked after.
  - type: question
    content: >-
      If you left off the part you feel you are supposed to say, how would your prayer end today?
