slug: on-the-mountain
theme: Who Jesus says he is
title: On the mountain
passage: Mark 9:2-8
context: >-
  Six days earlier Jesus told his disciples that he must be killed, and Peter objected. Transfigured means changed in appearance, Elias is Elijah, and a fuller bleaches cloth.
body: |-
  Mark, trying to describe the glory of God, can think only of laundry. No one on earth, he says, could get clothes so white. It has the sound of an eyewitness groping for words. The three men had walked behind that coat for months and knew every stain on it. For a few minutes they saw who had been wearing it all along.

  Peter starts talking, and Mark explains why: he did not know what to say. Many of us meet awe in the same way, by proposing a project. He would like to put up three shelters and keep things as they are. It is far better up here than down there, where Jesus keeps bringing up the subject of dying.

  The voice from the cloud interrupts him. It has only one instruction, "hear him", and it is aimed at a man who last week had told Jesus to stop talking like that. The shining is given so that they will trust him about the cross. On another hill he will have two other men beside him, and his clothes will be gambled for, and he will be the same beloved Son.

  Then it is over, and they see "Jesus only", looking as he usually did. You may have had one or two such moments in your life, and been unable to keep them. They were not meant for living in. He comes down the mountain with you.
question: >-
  Which of Jesus' sayings do you tend to talk over?
prayer: >-
  Father, thank you for the glimpses. When they fade, help me to be quiet and listen to your Son. Amen.
further: 2 Peter 1:16-19
