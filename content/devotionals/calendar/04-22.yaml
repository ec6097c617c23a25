slug: kept-from-falling
theme: Room for doubt
title: Kept from falling
passage: Jude 1:20-25
context: >-
  Jude's short letter warns a church about teachers who are leading people astray. After some fierce paragraphs, he ends by telling his readers how to look after themselves and each other.
body: |-
  After all his thunder about false teachers, you might expect Jude to recommend a purge of anyone who has been wobbling. He says, "of some have compassion". Many modern translations, following other early manuscripts, make it plainer still: be merciful to those who doubt.

  He can tell the difference between a person who is doing the misleading and a person who no longer knows what to think. Churches have not always managed that. Someone ventures a question and feels the temperature drop, and learns to take their questions elsewhere. Mercy would look more like asking them round, hearing the whole thing out without reaching for a book to lend, and asking them round again. If the doubter is you, the instruction still applies. Try not to treat yourself worse than Jude would.

  The word keep comes twice in these lines, pointing in two directions. "Keep yourselves in the love of God," he says, and suggests how: go on building, go on praying, go on expecting mercy. Then he turns to "him that is able to keep you from falling". A small child crossing a road is told to hold on tight, and should. But no parent leaves the matter to the strength of the child's fingers.

  And he lets us see the far pavement. God is able to bring you into his own presence, with nothing wrong with you, "with exceeding joy". You may have pictured yourself scraping in at the back, hoping not to be asked about the shaky years. Jude pictures you being presented, by someone delighted to have got you there.
question: >-
  Who needs you to be patient with their doubts, and could it be you?
prayer: >-
  You are able to keep me, Lord, when my grip is poor. Make me safe company for anyone who is unsure. To you be the glory. Amen.
further: Psalm 121
