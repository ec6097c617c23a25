title: "The sower: a story about listening"
isIntro: true
sections:
  - type: text
    content: |-
      A crowd has walked a long way to hear about the kingdom of God, and Jesus, sitting in a boat, tells them that a farmer had mixed results. Then he stops. We are so used to the explanation that we forget most of them went home without it. "Hearken" means listen, and "fowls" are birds.
  - type: verse
    content: Mark 4:3-9
  - type: text
    content: |-
      This is a parable, a comparison or short story that sets something familiar beside something about God. Jewish teachers were fond of them, and Jesus used them constantly. It is often said that he did so to make things simple. His disciples would have been surprised to hear it, since they had to ask him what he meant.

      His answer, in Mark 4:11-12, is unsettling. Borrowing words from Isaiah, he says that those outside look without seeing. Christians differ on how far this describes God's purpose and how far the result of people's own resistance. But Mark shows us who the insiders are: they are the ones who stayed behind and asked. A parable is a door left ajar. You can walk past it, or you can push.
  - type: quiz
    content: >-
      In Mark's account, what marks out the people who come to understand?
    choices:
      - They grasp the meaning at the first hearing
      - They bring their puzzlement to Jesus
      - They have had more religious training
    answerIndex: 1
    explanation: >-
      The disciples are as baffled as everyone else, and Jesus remarks on it. Their one advantage is that they come closer. The story has done its first job by making them want more.
  - type: text
    content: |-
      Jesus treats this parable as the key to all the others, because its subject is what happens when people hear him. Being "offended" here means falling away, and "lusts" are desires of any kind.
  - type: verse
    content: Mark 4:14-20
  - type: text
    content: |-
      Every soil hears, and every soil gets the same seed. On the path it never goes in. On the rock it goes in quickly and no distance. Among the thorns it really grows, and so does everything else; there is no moment of decision against it, just bills, ambitions and a full diary, until the light is gone.
  - type: quiz
    content: >-
      What distinguishes the good soil from the stony ground?
    choices:
      - The word takes root and lasts until there is a crop
      - The word is greeted with much greater enthusiasm
      - The word is sheltered from any heat or hardship
    answerIndex: 0
    explanation: >-
      The stony ground is the one that responds at once "with gladness", and the same sun shines on the whole field. The difference lies underground and shows only with time.
  - type: text
    content: |-
      It would be easy to use this as a chart for sorting your acquaintances, or to decide gloomily that you are gravel and always will be. But Jesus says "let him hear", and there would be no point in saying so if hearing could not change. Peter himself fell away when trouble came, and bore a great deal of fruit afterwards. Most of us contain the whole field.

      Spare a glance, too, for the farmer. He throws good seed at roads and thickets as though he had no end of it, and he gets his harvest. As you go through this path, let each story puzzle you for a while before you tidy it into a lesson. Then do as the disciples did, and ask the storyteller.
  - type: question
    content: >-
      Which part of the field is most like your listening this month? What is growing there besides the seed?
