slug: the-house-filled-with-fragrance
daysFromEaster: -6
theme: Holy Week
title: The house filled with fragrance
passage: John 12:1-8
context: >-
  Shortly before his death, Jesus has supper with Martha, Mary and their brother Lazarus, whom he has raised from the dead. Spikenard was a costly imported perfume.
body: |-
  The last time anyone in this family mentioned a smell, it was Martha, outside her brother's tomb, warning Jesus not to have it opened. Now that brother is at the table passing the bread, and every room is thick with perfume.

  Mary has poured out about a year's wages. She has put it on his feet, where it will be walked off in the street, and has used her own hair as the cloth. John records no word from her all evening. Perhaps there is no sentence that will do for the person who gave you your brother back.

  Judas has the figure worked out at once. His objection sounds so responsible that we might have nodded, had John not told us where the money tended to go. Jesus answers with an echo of Deuteronomy, where the fact that the poor are always there is the reason for always opening your hand to them. That duty will still stand next week. He himself will be gone in days, and she has done for him what people do for a burial.

  We often save our extravagance for funerals. We buy the flowers and say what someone meant to us when they can no longer smell the one or hear the other. Mary got hers in while he was alive to receive it.

  And since she wiped his feet with her hair, the two of them would have gone into that dreadful week carrying the same scent.
question: >-
  What love or thanks are you keeping in the jar for later?
prayer: >-
  Lord Jesus, I measure out so much of what I give you. Thank you for defending Mary. Loosen my grip, while there is time. Amen.
further: Mark 14:3-9
