slug: martha-martha
theme: Rest
title: Martha, Martha
passage: Luke 10:38-42
context: >-
  Jesus and his disciples are guests in the home of two sisters. Cumbered means distracted or weighed down, and careful means full of cares.
body: |-
  You can hear it building from the kitchen. The pots are being put down a little harder than necessary. Martha has opened her home to a travelling teacher and who knows how many hungry men, which was generous and rather brave, and each time she passes the door she can see her sister, sitting.

  When it finally comes out, it is aimed at the guest. "Lord, dost thou not care"? She began the afternoon wanting to do something lovely for Jesus, and now she is telling him off. That is how you can recognise service that has gone over its limit. You start to resent the very people it was for, and to keep a record of who has not helped.

  He says her name twice, as you might to someone who has to be reached through a lot of noise. He finds no fault with cooking; he has just told the story of the good Samaritan, which is all practical help. It is the state she is in that concerns him. She is being pulled apart by "many things", and he had not asked for most of them.

  Nor will he send Mary out. She is sitting where a teacher's students sat, a place few would have offered a woman, and he says that nobody is to take it from her. It follows that there is room on the floor for Martha too. He would rather have a plainer supper and her company.

  Luke does not tell us whether she sat down. It would have meant letting something burn.
question: >-
  Which of the things you are doing for others did nobody actually ask for?
prayer: >-
  Lord, I have been so busy for you that I am cross with you. Say my name until I hear it, and help me come and sit. Amen.
further: Psalm 27:4-8
