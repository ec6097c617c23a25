slug: the-night-is-nearly-over
theme: "Advent: keeping watch"
title: The night is nearly over
passage: Romans 13:11-14
context: >-
  Having told the Romans that love fulfils the law, Paul adds a word about what time it is.
body: |-
  An alarm that rings in winter seems to be lying. The window is black, and everything in you says that it is the middle of the night. You get up because you trust the clock over the window. Paul says that Christians live at just that hour: "The night is far spent, the day is at hand".

  So he tells us to get dressed. Certain things belong to the dark, and he lists some. We expect the drunkenness and the sexual licence, but he finishes with quarrelling and envy, which respectable people manage without leaving home. All of it is nightwear, and we would not want to be found in it when the curtains are opened.

  He adds a practical hint about making no provision. Most of our failures are catered for in advance. We keep the bottle in the house, or the grievance in good repair. It is easier to cancel the arrangements than to resist at the last moment.

  But the main instruction is positive: "put ye on the Lord Jesus Christ". These were the lines that Augustine read in a garden in Milan, after years of telling God that he would change soon. He found that he was being offered someone to wear. You might think of that tomorrow as you dress, and ask for Christ's patience along with your coat.
question: >-
  What are you still making provision for that belongs to the night?
prayer: >-
  Lord Jesus, wake me and clothe me with yourself, so that I live now as I shall in the daylight. Amen.
further: 1 Thessalonians 5:4-8
