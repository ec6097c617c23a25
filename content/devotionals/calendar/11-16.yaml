slug: when-i-am-old-and-grey
theme: Keeping going
title: When I am old and grey
passage: Psalm 71:14-21
context: >-
  An ageing believer, with failing strength and watchful enemies, prays about the years that remain.
body: |-
  Long experience of God has not made this person immune to fear. He has been taught since boyhood, he has more stories of rescue than he can count, and he still says, "forsake me not". Old age brings new things to be afraid of, and it is no disgrace to need the old reassurance again.

  What is striking is why he wants more time. He has a job to finish. There is a generation coming up that does not yet know what God can do, and he means to tell them. He does not think of himself as retired from anything that counts.

  He has something to offer that the young cannot get elsewhere. A person of twenty can believe that God is faithful for a lifetime, but only someone of eighty can report it. The report is worth more because it includes the bad years, and this psalm does not leave those out.

  And he is still expecting to grow. He will praise "more and more", he says, at a stage when nearly everything else is becoming less and less. If you are old, someone needs your evidence, and may be too shy to request it. If you are young, go and ask. Take an hour, and a question such as when it was hardest to keep believing, and what happened next.
question: >-
  What do you know of God now that you could not have known when younger?
prayer: >-
  Lord of all my years, stay with me as I age, and give me someone to tell about your faithfulness. Amen.
further: Isaiah 46:3-4
