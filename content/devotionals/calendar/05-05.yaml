slug: the-coats-dorcas-made
theme: Daily work
title: The coats Dorcas made
passage: Acts 9:36-42
context: >-
  In the early years of the church, a believer in the port of Joppa dies. Tabitha and Dorcas are her name in Aramaic and Greek, and almsdeeds are gifts to the poor.
body: |-
  No one gives a speech about her. When Peter gets to the top of the stairs, the widows crowd round him, crying, and show him clothes. Very likely they are wearing them, and are holding out a sleeve or turning up a hem. Look at this. She made this.

  A garment in those days was weeks of work, beginning with the spinning, and a widow might have no way of replacing the one she had. Dorcas had seen who was cold. And you cannot make a coat for the poor in general. You have to know how broad this woman is across the shoulders, and that she stoops. Each of these people had stood still while Dorcas measured her, and may not have been touched with so much attention since her husband died.

  Luke calls her a "disciple", using a feminine form of the word that appears nowhere else in the New Testament. He does not record a thing she said. Her following of Jesus was done mostly sitting down, near a good light.

  The church in Joppa felt that it could not manage without her, and sent two men to hurry an apostle. It is striking whom God gave back. Stephen the great preacher had died, and was buried and mourned. The one raised to life was the woman who sewed.

  That is no ranking, and she died again in time, as all the other Dorcases have. But if your work is repetitive and wears out and has to be done again, this is a glimpse of how it looks from the receiving end.
question: >-
  Who has cared for you in practical ways, and could you tell them while they can hear it?
prayer: >-
  Lord, thank you for the people whose love comes as meals and mending. Show me someone's exact size and need today. Amen.
further: Matthew 25:34-40
