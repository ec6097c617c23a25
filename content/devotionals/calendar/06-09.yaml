slug: two-men-at-prayer
theme: Stories Jesus told
title: Two men at prayer
passage: Luke 18:9-14
context: >-
  Pharisees were admired for their serious devotion to God. A publican collected taxes for Rome and was assumed to be a cheat; justified means put right with God.
body: |-
  Everything that the first man says is true. He is honest in business and faithful to his wife, he fasts more than is required, and he gives generously. You would be glad to have him next door. He even thanks God for it. But he prays with one eye open, and it comes to rest on the man at the back, who makes such a useful comparison.

  The second man sees nobody. He cannot even look up. He has no list of improvements to offer and makes no promises about the future, and his prayer is seven words long: "God be merciful to me a sinner". Jesus says that he was the one who went home right with God. The first had not asked for anything, and so he left with what he brought.

  There is a trap in the story, and it springs just as we finish reading. We find ourselves feeling thankful that we are not like that Pharisee. Christians have often done exactly this, turning the word into an insult and sneering at Jewish people with it. Luke says that the parable was for anyone who "despised others".

  The only way out is to stop looking sideways. Those seven words have been prayed for centuries by people walking, washing up and lying awake. They fit into a single breath, and they leave no space for anybody else's faults.
question: >-
  Whom do you use to reassure yourself that you are doing well?
prayer: >-
  God, be merciful to me. I have nothing to add, and no one to point at. Amen.
further: Psalm 51:1-12
