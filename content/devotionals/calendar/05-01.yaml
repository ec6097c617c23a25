slug: go-to-the-ant
theme: Daily work
title: Go to the ant
passage: Proverbs 6:6-11
context: >-
  Proverbs gathers practical advice, much of it from a parent to a young person. A sluggard is someone habitually lazy, and meat means food.
body: |-
  The cure for lying down begins, pleasingly, with lying down somewhere else. To consider an ant you have to get your chin near the ground and stay there a while. The teacher could have delivered a lecture, and prefers to send his pupil outside to be shown up by an insect.

  What he wants him to see is that no one is making her do it. She has no "guide, overseer, or ruler". There is no small ant with a clipboard. She just knows that food is lying about now and will not be later, and she picks up one crumb.

  The sluggard, for his part, has never decided to waste his life. We hear his actual words in verse 10, and they are very reasonable. He only wants "a little". A little more sleep, a little rest for the hands; he fully intends to start afterwards. The ant and he both work in tiny amounts, and in both cases the amounts add up.

  This is a proverb, and it describes one road to poverty without claiming that it is the only one. The same book knows that the poor are often robbed of what they have worked for. Nor is it addressed to people who are ill, depressed or worn out, for whom sleep may be the wise thing. It is best applied to yourself, and to the one matter you know perfectly well that you are dodging.

  That is probably something no one will chase you for, a form, a check-up, a friendship going to seed. Find the crumb-sized piece of it.
question: >-
  What matters to you that is being neglected because nobody is checking?
prayer: >-
  Lord, you made the ant, and you know my talent for later. Help me to make a small start today, without fuss. Amen.
further: Proverbs 24:30-34
