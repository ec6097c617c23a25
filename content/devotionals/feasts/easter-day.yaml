slug: he-calls-her-by-name
daysFromEaster: 0
theme: Easter
title: He calls her by name
passage: John 20:11-18
context: >-
  Early on the third day after Jesus' death, Mary Magdalene has found his tomb open and empty. Two disciples have run to look, and gone home again.
body: |-
  An empty tomb does not cheer Mary up in the least. Neither do two angels; she answers their question and turns her back on them. She even looks straight at Jesus, alive, and asks whether he has moved the body. She will carry it herself, she says, a grown man's dead weight, if he will only tell her where. The best thing she can imagine this morning is getting a corpse back.

  "Jesus saith unto her, Mary."

  Death has been defeated for the first time and for good, and this is how he chooses to announce it. He might have appeared to Pilate, or on the temple roof. He has waited in a garden for one crying woman, and he says her name the way he always said it. He once told them that a shepherd calls his own sheep by name, and that they know his voice. It has come through the grave unchanged, and he has not forgotten who she is.

  Of course she wants to hold on. But he has an errand for her, and there is a gift folded inside it. "Go to my brethren," he says: my brothers. He means the men who ran away. His Father is their Father, and she is to tell them so.

  You need not have arrived at Easter feeling joyful. He was already risen while she was still sobbing, already standing behind her while she stared into the wrong place. Christ is risen, and he knows what you are called.
question: >-
  What is the most you have dared to hope for, and what if it is too small?
prayer: >-
  Risen Jesus, you are alive, and death will never have you again. Say my name, turn me round, and send me to tell someone. Alleluia. Amen.
further: John 20:1-10
