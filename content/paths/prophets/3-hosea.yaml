title: "Hosea: what it costs God"
isIntro: false
sections:
  - type: text
    content: |-
      From Amos alone you might picture God as an incorruptible judge. Hosea, preaching in the same kingdom a few years later, shows that the judge is also the injured party. He was told to marry a woman, Gomer, who would be unfaithful, and later to go and bring her home. His own wrecked marriage became his message.

      Israel's other lover was Baal, the Canaanite god of rain and crops. Most people had no thought of giving up the Lord. They added Baal as a kind of agricultural insurance. In this speech the nation is the wife.
  - type: verse
    content: Hosea 2:5-8
  - type: quiz
    content: >-
      What is it that Israel "did not know"?
    choices:
      - That the Lord disapproved of her enjoying wine and oil
      - That the gifts she credited to Baal came from the Lord
      - That her worship of Baal was being seen by the Lord
    answerIndex: 1
    explanation: >-
      The corn, wine and oil were her husband's presents, and she has thanked someone else and spent them on him. Idolatry here is looking to another source for what God has been giving all along.
  - type: text
    content: |-
      Parts of this chapter use fierce language of exposure and punishment. It is poetry about a nation, addressed chiefly to its male leaders, and it gives no husband a licence for cruelty. Nor does Hosea's unique calling oblige anyone to stay with a partner who betrays or harms them.

      The surprise is where the anger leads. After listing her offences God says "Therefore", and where we expect the sentence he announces that he will court her all over again, back in the desert where they first fell in love.

      In chapter 11 the picture changes from husband to parent. Ephraim is a name for the northern kingdom, and to "go" is to walk.
  - type: verse
    content: Hosea 11:1-4
  - type: text
    content: |-
      God is going through the family photographs. Here he is bent double, holding a toddler up by the arms. The child remembers none of it, as children never do, and has grown into someone who will not answer when called. The next verses say that Assyria is coming, and it did come. Then the speech breaks off. Admah and Zeboim were towns wiped out with Sodom, and "repentings" are feelings of compassion.
  - type: verse
    content: Hosea 11:8-9
  - type: quiz
    content: >-
      What reason does God give for refusing to make an end of Israel?
    choices:
      - He is God, and so is unlike us in his mercy
      - The people have at last begun to turn to him
      - On reflection their offence was not so serious
    answerIndex: 0
    explanation: >-
      "For I am God, and not man." The people are still bent on leaving, and the charges stand. A human being would have reached the limit by now, and God gives his holiness as the reason that he has not.
  - type: text
    content: |-
      We might have expected holiness to be the reason for destroying them, with love pleading on the other side. For Hosea, love that will not give up is part of what makes God so unlike anyone else. The kingdom will fall, but the relationship will outlast it.

      Christian teachers have long said that God is not swept about by moods as we are, and that such passages speak in human terms; some modern theologians say more directly that he suffers. On either account these are the words he chose in order to be understood. Remember them when you meet the prophets' anger elsewhere. It is the voice of someone who taught this child to walk.
  - type: question
    content: >-
      What do you rely on alongside God, just in case? How does it alter things to think of that as wounding a love?
