title: Start with who is listening
isIntro: true
sections:
  - type: text
    content: |-
      Having told his followers that they need few words, Jesus gave them some. We call them the Lord's Prayer, and they take about half a minute to say. You can pray them exactly as they stand, as Christians do every day all over the world, or treat each line as a heading and add your own words underneath. We shall take the opening today.
  - type: verse
    content: Matthew 6:9-10
  - type: text
    content: |-
      Everything depends on the first two words. Israel's Scriptures sometimes call God a father, and Jesus made it his constant way of speaking to him. Here he shares it. You come as a child of the house, on his introduction, which is what Christians mean when they pray in Jesus' name. "In heaven" adds that this Father is free of the limits and moods of earthly ones.

      For some people father is a painful word. If yours was absent or frightening, you are not being asked to imagine a larger version of him. Jesus fills the word with his own meaning, and you can take your time over it. Here is part of what he means.
  - type: verse
    content: Luke 11:11-13
  - type: quiz
    content: >-
      How does Jesus' comparison work?
    choices:
      - Whatever your own parents were like, God will be much the same
      - If flawed parents give good things, God will do so all the more
      - As parents reward a well-behaved child, so God will reward you
    answerIndex: 1
    explanation: >-
      The key words are "how much more". Jesus is frank that human parents are faulty, and says nothing about the child's behaviour. Even our patchy kindness is a hint of something far more dependable.
  - type: text
    content: |-
      He also says "Our". The words I and my never appear in this prayer. Alone behind your shut door, you are praying alongside a very large family.

      Three requests follow, and all of them concern God. To hallow something is to treat it as holy, and God's name is his reputation. So the first asks that he be known and loved for who he really is. The second asks for his kingdom, his good rule, to arrive. The third spells that out: may what he wants be done here as fully as it is in heaven.
  - type: quiz
    content: >-
      Someone reads about a war and prays, "Thy kingdom come." What are they asking?
    choices:
      - That they might soon leave this world and go to heaven
      - That they might accept the war as what God must want
      - That God would bring his justice and peace to that place
    answerIndex: 2
    explanation: >-
      The prayer moves from heaven towards earth. It assumes that much of what happens here is against God's wishes, and asks for that to change. It is closer to a protest than to a shrug.
  - type: text
    content: |-
      Beginning this way does something to the rest of your prayer. We usually arrive with our nose pressed against a problem, so that it fills the whole view. A few moments spent on who God is will not shrink the problem, but you will see that something larger stands behind it. This kind of prayer is called adoration, or praise.

      To practise, say these two verses slowly. After the first line, tell God one thing you admire about him. After the second, name a place where you long for his will to be done: a country, a classroom, your own kitchen.
  - type: question
    content: >-
      When you begin to pray, what expression do you imagine on God's face? How does it compare with the Father whom Jesus describes?
