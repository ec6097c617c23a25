title: The verses nobody wants to sing
isIntro: false
sections:
  - type: text
    content: |-
      Keep reading the Psalms and you will be ambushed. In the middle of a beautiful poem, someone asks God to break an enemy's teeth. These passages are called imprecatory, or cursing, psalms. We shall look at the hardest, and you should know beforehand that it speaks of violence against children.

      Babylon's army has burnt Jerusalem, also called Zion, and marched the survivors hundreds of miles from home. Some of them were musicians.
  - type: verse
    content: Psalm 137:1-6
  - type: text
    content: |-
      The guards want entertainment: give us one of those songs about how your God protects your city. The harps stay in the trees. The singer swears that he would lose his playing hand and his voice before he would turn his dead into a cabaret act.

      Then he remembers the neighbouring Edomites, who cheered as the walls came down, and he remembers what the soldiers did. To "rase" is to flatten.
  - type: verse
    content: Psalm 137:7-9
  - type: quiz
    content: >-
      What do the words "as thou hast served us" tell you about the last verse?
    choices:
      - It describes what was done to the singer's own people
      - It reports an order that God had given to the exiles
      - It is a figure of speech with no real event behind it
    answerIndex: 0
    explanation: >-
      Killing infants was a known horror of ancient conquest. He is wishing on Babylon exactly what Babylon did, and he may have watched it happen. The voice is a survivor's, and God issues no command here.
  - type: text
    content: |-
      That explains the verse without making it any less dreadful. Babylon's babies had done nothing. You are right to flinch, and it would be a bad sign if you stopped.

      But consider where the words are said. This man has no weapon in his hand. He begins "Remember, O LORD", and brings the most poisonous thing in him into the presence of the Judge. Rage has only a few places to go. It can be acted out, or swallowed until it makes us ill, or prayed. Paul tells Christians what to do with the wish for revenge; to "give place unto wrath" is to leave room for God's judgement.
  - type: verse
    content: Romans 12:19-21
  - type: quiz
    content: >-
      How could someone pray an angry psalm and also obey this teaching?
    choices:
      - By asking God's blessing on the revenge they intend to take
      - By saying the words while denying that they feel any anger
      - By telling God the whole of it and leaving the repaying to him
    answerIndex: 2
    explanation: >-
      Paul's reason for refusing revenge is that justice is in safe hands. Prayer is how the case gets handed over. A person who has done that may in time be free to feed an enemy.
  - type: text
    content: |-
      Christians have handled these verses in different ways. Some leave them out of public worship. Many early teachers turned them against their own sins, to be destroyed while still small. Others pray them on behalf of victims, as a cry for evil to be stopped. All must read them beside Jesus, who told us to love our enemies and prayed for the men who nailed him up.

      If you have been deeply wronged, you do not have to become calm before God will see you. Tell him what you really wish, and seek justice by lawful means. If your life has been comfortable, let this psalm introduce you to people for whom it has not. Somebody who has lost a child to war is feeling verse 9 today.
  - type: question
    content: >-
      Is there an anger you have thought too ugly to pray? Where has it been going instead?
