slug: only-a-voice
theme: "Advent: prepare the way"
title: Only a voice
passage: John 1:19-27
context: >-
  John is drawing such crowds that the authorities send a delegation to find out who he claims to be.
body: |-
  His answers get shorter. I am not the Christ, he says; then, I am not; then, no. He is being offered one great title after another by people half ready to believe him, and he declines them all. It takes a secure person to be so clear about what he is not.

  The first denial would do many of us good, said aloud each morning. We would never claim to be the Messiah, but we behave as though the family or the office will be lost unless we save it. Around Christmas the delusion is especially strong. It is a rest to remember that the position has been filled.

  Pressed for something positive, John borrows a line from Isaiah and says that he is a voice. A voice does its work and is gone, leaving you thinking about what it said. He does not consider himself worthless. He has a real task and gives it everything, and the task is to direct attention to someone else.

  Then he tells them something that should have made them turn round: "there standeth one among you, whom ye know not". Jesus was already there, looking like anybody. The officials were so busy investigating the remarkable man that they missed the ordinary one. He may be as near as that to you today, in a place where you have not thought to look.
question: >-
  What are you trying to be that only Christ can be?
prayer: >-
  Jesus, I am not the saviour, and I am glad. Help me to notice you and to point to you. Amen.
further: John 3:26-30
