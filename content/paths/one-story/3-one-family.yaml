title: One family for the sake of all
isIntro: false
sections:
  - type: text
    content: |-
      Outside the garden things get worse. Violence fills the earth, a flood sweeps it, and the survivors turn out to be no better. By Genesis 11 humanity has a building project, a city called Babel. Listen to the builders' reasons.
  - type: verse
    content: Genesis 11:4
  - type: text
    content: |-
      They want to be famous and they want to be safe, and they intend to arrange both for themselves. It ends with their language confused and the nations scattered. So far the Bible has been dealing with the whole human race. Now the camera swings round and closes in on one elderly couple, Abram and Sarai, who have been unable to have children.
  - type: verse
    content: Genesis 12:1-4
  - type: quiz
    content: >-
      Both passages mention making a name. What is the difference?
    choices:
      - Abram earns by hard work what the builders got by luck
      - Abram is given what the builders tried to seize
      - Abram is told to give up all hope of being known
    answerIndex: 1
    explanation: >-
      The builders say let us make; God says I will make. Abram is promised a great name before he has done anything, and he must leave the safety of home to receive it.
  - type: text
    content: |-
      God promises a land, a people and a blessing. To bless is to give life and make it flourish, as God did for the first humans. He is taking up his original plan again, starting with two people who have no means of producing a nation. Their new names will be Abraham and Sarah, and they will wait twenty-five years for their son Isaac.

      It can look unfair that God should choose one family. The end of verse 3 gives the reason. A village that needs water has to dig the well in some particular spot, and the spot is chosen with the whole village in mind.
  - type: quiz
    content: >-
      What does choosing Abram mean for the nations scattered at Babel?
    choices:
      - They are the ones God intends to reach through him
      - They have had their chance and are now set aside
      - They will be blessed as soon as they move to his land
    answerIndex: 0
    explanation: >-
      The promise ends with "all families of the earth". The story narrows to one household in order to widen again, and nothing is said about the others having to migrate.
  - type: text
    content: |-
      The rest of Genesis follows the promise through four generations. Isaac's son Jacob is renamed Israel, and his twelve sons give their names to its tribes. They are a difficult family, given to lying and favouritism. Jacob's older sons sell their brother Joseph as a slave. Yet Joseph rises to govern Egypt and feeds many countries through a famine, a first small taste of blessing for the nations.

      When the book closes, the family numbers about seventy and is living in Egypt, a long way from where it is meant to be. Of the promised land they own little more than a burial plot. Many centuries later the Christian leader Paul looked back at God's words to Abraham and called them the gospel, the good news, announced in advance. By "the heathen" he means the other nations, and to "justify" is to put right with God.
  - type: verse
    content: Galatians 3:8
  - type: question
    content: >-
      What good thing have you been given that might be meant to reach someone else through you?
