title: The story comes to Jesus
isIntro: false
sections:
  - type: text
    content: |-
      Turn the page into the New Testament and you meet a family tree. It looks like the dullest possible opening, until you recognise the names. Matthew is giving the recap at the start of a new episode, and you now know enough to follow it.
  - type: verse
    content: Matthew 1:1
  - type: verse
    content: Matthew 1:17
  - type: quiz
    content: >-
      Why does Matthew organise the list around Abraham, David and Babylon?
    choices:
      - They mark promises and a loss that Jesus comes to answer
      - They prove that Jesus came from a line of blameless people
      - They mark three failed plans that God has now abandoned
    answerIndex: 0
    explanation: >-
      Abraham was promised blessing for all nations, David a lasting throne, and the exile left both in doubt. Matthew presents Jesus as their continuation. The list makes no effort to hide the family's scandals.
  - type: text
    content: |-
      Christ is a title, and means the anointed one, the king whom the prophets had promised. Many hoped that such a king would deal with Rome. An angel tells Joseph, who is engaged to Mary, that her child will go after an older enemy, the one that entered in Genesis 3.
  - type: verse
    content: Matthew 1:21-23
  - type: text
    content: |-
      "God with us" is the thread we have followed from the garden through the tent and the temple. Now it is the name of a baby.

      As he grows, Jesus retraces his people's steps. He is brought out of Egypt. He passes through the water at his baptism and spends forty days in the wilderness, where he is hungry and tempted to distrust God. At the point where Adam and Israel gave way, he holds firm. Then he gathers twelve followers, one for each tribe, and goes about healing, forgiving and feeding people, as though the good world of page one were breaking out around him.

      At Passover he is arrested and crucified. To his friends it looks like one more collapse. On the third day two of them are trudging away from Jerusalem when Jesus, risen from the dead and unrecognised, falls into step with them.
  - type: verse
    content: Luke 24:25-27
  - type: quiz
    content: >-
      What had these two failed to understand?
    choices:
      - That the promised kingdom was only ever a spiritual idea
      - That the cross had forced God to change his plan
      - That suffering had always been the king's road to glory
    answerIndex: 2
    explanation: >-
      They believed some of what the prophets said, and Jesus urges them to believe all of it. His death belonged within the story that the Scriptures had been telling from Moses onward.
  - type: text
    content: |-
      Think what he had to work with on that walk: the offspring wounded while crushing the serpent, Joseph rejected by the brothers he would save, the lamb whose blood sheltered a household. Christians believe that on the cross Jesus entered our exile from God and carried our sin, and that his rising opened the way home.

      Jewish readers, who treasure the same Scriptures, do not share that conclusion, and they deserve to be heard with respect. The first people to reach it were themselves Jews. They went on reading the old books for the rest of their lives, like people rereading a novel once they know the ending.
  - type: question
    content: >-
      Which earlier part of the story looks different to you now that you have seen where it leads?
