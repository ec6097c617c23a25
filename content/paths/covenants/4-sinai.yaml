title: "Sinai: a people with a calling"
isIntro: false
sections:
  - type: text
    content: |-
      Four centuries later, just as Abram was told, his descendants come out of slavery. Exodus says that God acted because he remembered his covenant. Now he brings them to a mountain and proposes another, and this time they have lines to say. "Peculiar" means specially one's own.
  - type: verse
    content: Exodus 19:3-8
  - type: text
    content: |-
      The order of the speech is the key to it: what I have done, what I ask, what you will be. The Ten Commandments follow the same pattern, opening with "I am the LORD thy God, which have brought thee out of the land of Egypt". Ancient treaties, too, would recite a king's past favours before listing his terms. Nobody was handed the commandments in Egypt with a promise of rescue if they kept them.
  - type: quiz
    content: >-
      There is a real "if" in verse 5. What depends on it?
    choices:
      - Their being brought out from under the power of Pharaoh
      - Their being counted among the descendants of Abraham
      - Their living as God's own priestly people among the nations
    answerIndex: 2
    explanation: >-
      They are Abraham's family already, and the eagle's flight is in the past tense. Obedience is how they will enjoy the relationship and carry out the calling for which they were freed.
  - type: text
    content: |-
      A priest stands between God and other people, representing each to the other. A "kingdom of priests" is a whole nation doing that for the world, and so this covenant serves the promise to Abraham. The laws show what such a nation looks like. Field edges are left for the poor, foreigners are loved, and even the donkey gets a day off. That weekly sabbath is the covenant's sign. Jews have always regarded this law, the Torah, as a gift, and the longest psalm is a love song to it.

      Then comes the ceremony.
  - type: verse
    content: Exodus 24:6-11
  - type: text
    content: |-
      Half the blood goes on the altar, which stands for God, and half on the people. They are now of one blood, and their lives are pledged. Then seventy-four of them climb the mountain and have a meal in the presence of God. Keep the phrase "the blood of the covenant", and the dinner that follows it, somewhere safe.

      Unlike the covenant of Genesis 15, this one can be broken. Deuteronomy sets out its blessings and its curses, the last of which is exile. So has God swapped a gift for a bargain? Paul takes up that question. To "disannul" is to cancel.
  - type: verse
    content: Galatians 3:17-19
  - type: quiz
    content: >-
      How does Paul relate the law to the earlier promise?
    choices:
      - The law came later, and so its terms override the promise
      - The law and the promise are two routes to one inheritance
      - The law was added for a purpose, and the promise still stands
    answerIndex: 2
    explanation: >-
      A ratified covenant cannot be rewritten by a later one. The inheritance comes by promise alone, while the law had work to do concerning sin until Abraham's promised offspring arrived.
  - type: text
    content: |-
      Christians agree that they are not under the Sinai covenant as Israel was, which is why they offer no lambs and most of them eat pork. They describe the law's continuing role differently. Catholic and Reformed teaching distinguishes its lasting moral commands from its ceremonies and civil rules. Lutherans stress how it exposes our need of the gospel. Others say that it has been fulfilled as a whole, and now instructs us as wisdom, through Christ.

      All would keep the order of Exodus 19. God carries people first and then asks something of them, and being asked is an honour. It means that he has work for them which matters.
  - type: question
    content: >-
      In your own mind, which comes first: what God has done for you, or what he wants from you? How can you tell?
