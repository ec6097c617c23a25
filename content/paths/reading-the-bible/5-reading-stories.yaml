title: When the heroes behave badly
isIntro: false
sections:
  - type: text
    content: |-
      Story is the commonest kind of writing in the Bible, and it holds a shock for anyone expecting a gallery of good examples. Noah gets drunk. Jacob cheats his blind father. Often the storyteller reports such things without a word of blame, and a new reader wonders whether God approves.

      Hebrew storytellers seldom stop to give a verdict. They trust you to reach one from the details. Try it with Abram and Sarai, later called Abraham and Sarah. God has promised them descendants, ten years have passed, and Sarai has a slave.
  - type: verse
    content: Genesis 16:1-6
  - type: text
    content: |-
      Having a child through a servant was an accepted custom in their world. Still, look at how it is told. Nobody consults God, and nobody asks Hagar. She is taken and given like a piece of furniture. Husband and wife speak about her as my maid and thy maid, and neither once uses her name.

      There is an echo too. Sarai took and gave to her husband, and he listened to her voice. The same words were used in Genesis 3, when the first couple ate the forbidden fruit. And by verse 6 the household is in ruins, with a pregnant woman running into the desert.
  - type: quiz
    content: >-
      How does the storyteller let us know that the plan was wrong?
    choices:
      - By showing that it broke the customs of the time
      - By having Abram protest before he gives way
      - By tracing its results and echoing the Eden story
    answerIndex: 2
    explanation: >-
      The plan was socially respectable and Abram raised no objection. The verdict is carried by the borrowed wording and by the misery that follows for all three people.
  - type: verse
    content: Genesis 16:7-13
  - type: text
    content: |-
      The first word from the Lord's messenger is Hagar. He asks for her story, tells her that her suffering has been heard, and gives her a promise much like Abram's own. This foreign slave then gives God a name: "Thou God seest me".

      The instruction to go back is hard to read. It is spoken to one woman, alone in a desert, together with a promise about her future, and later she leaves for good. It gives no rule for people being mistreated today. Anyone in danger at home is right to get to safety and ask for help.
  - type: quiz
    content: >-
      Which conclusion handles this story best?
    choices:
      - What a chosen person does must have God's approval
      - God drops people from his plans when they turn cruel
      - God attends to someone his own people have wronged
    answerIndex: 2
    explanation: >-
      God seeks out Hagar, which shows what he thinks of her treatment. He also keeps his promise to Abram and Sarai in the next chapters. Being chosen did not make them right, and being wrong did not end the story.
  - type: text
    content: |-
      Carry that method into other stories. Separate what is reported from what is recommended. Follow the consequences, even if they take several chapters to arrive, as they do when Jacob the cheat is cheated in his turn, and listen for repeated words. Above all, watch what God does, since he is the one character whom the Bible asks you to trust completely.
  - type: question
    content: >-
      Who did you find yourself standing beside in this story? What would it mean for that person, and for you, to be seen by God?
