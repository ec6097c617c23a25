title: "Noah: a promise to everything that breathes"
isIntro: true
sections:
  - type: text
    content: |-
      The first covenant that the Bible calls by that name is also the widest. Some theologians speak of an earlier one with Adam, but the word itself arrives with Noah. To feel its force you need the reason for the flood. The earth was filled with violence, and this is what God saw. "Repented" means that he was sorry.
  - type: verse
    content: Genesis 6:5-6
  - type: text
    content: |-
      Christians differ over the flood's extent and how the account relates to history. As Genesis tells it, creation is undone and begun again, with eight people and a boatload of animals. They come out on to the mud, Noah offers a sacrifice, and we overhear God making up his mind. Compare his words closely with the ones you have just read.
  - type: verse
    content: Genesis 8:20-22
  - type: quiz
    content: >-
      What has the flood done to the human heart?
    choices:
      - Washed it clean, so that no more floods are needed
      - Frightened it enough to keep it obedient from now on
      - Left it as it was, and God resolves to bear with it
    answerIndex: 2
    explanation: >-
      The diagnosis after the flood is almost word for word the one before it. What was the reason for judgement is now given as the setting for patience. Within a chapter Noah is drunk and his family divided.
  - type: text
    content: |-
      Destroying the wicked does not get rid of wickedness, because it comes along in the ark. If the world is to continue, it will have to be on the basis of God's forbearance, and he knows that this means going on being grieved. He takes that on with his eyes open, and then he makes it official.

      He gives some instructions first, chiefly that life is to be respected and that murder must be answered for, since people still bear his image. But the promise that follows has no if in it. A "token" is a sign.
  - type: verse
    content: Genesis 9:9-16
  - type: text
    content: |-
      Count the parties. There is Noah, and all his descendants, which in Genesis means every nation. There are also the birds, the cattle and the wild animals, and in verse 13 the earth itself. God has a covenant with sparrows. Nobody is asked to agree, and Noah says nothing at all.

      Hebrew uses the same word for a rainbow and a weapon, and many readers have seen here a warrior hanging up his bow.
  - type: quiz
    content: >-
      According to the passage, who is the sign chiefly for?
    choices:
      - God, who will see it and remember
      - Sinners, who will see it and be afraid
      - Noah, who must see it and sacrifice
    answerIndex: 0
    explanation: >-
      "I will look upon it, that I may remember." God is not forgetful; in the Bible, to remember is to act on a commitment. We are allowed to see the reminder he has set himself, and it works whether or not we look up.
  - type: text
    content: |-
      This covenant saves nobody from sin. It keeps the stage standing so that the rest of the drama can take place. Harvests come to believers and atheists alike, as Jesus observed of the sun and the rain, and theologians sometimes call that common grace. It is no promise that there will be no local disasters, or that we cannot do terrible damage ourselves. If God has bound himself to every living creature, we can hardly treat them as disposable.

      Centuries later, when Israel was in exile and felt that the waters had closed over it, God reached back for this promise to explain what kind of promise-maker he is.
  - type: verse
    content: Isaiah 54:9-10
  - type: question
    content: >-
      What steady, ordinary thing have you relied on today without thinking of it as a promise kept?
