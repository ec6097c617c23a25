slug: the-widow-who-kept-coming
theme: Let justice roll
title: The widow who kept coming
passage: Luke 18:1-8
context: >-
  Jesus tells this story to followers who will have to wait for God to set the world right. Avenge here means to give someone justice.
body: |-
  She has no husband to speak for her, no money for a bribe and no friends at court. The judge cannot be shamed, since he cheerfully admits that he cares for neither God nor anybody else. Her single asset is that she can come back tomorrow. So she is there when he arrives and there when he goes to lunch, with the same sentence, until he begins to dread the sight of her.

  Jesus means us to smile, and then to reason. If even that man gives way, what may we expect from a God who loves justice and loves us? The story would be bleak if it taught that God must be worn down. It is told because he can seem like that judge, during the long stretch when nothing happens, and Jesus knows that this is when people "faint".

  What she wants deserves attention as well. She is asking for a wrong to be put right. Those who "cry day and night" in this parable are people who have been cheated, and who refuse to get used to it.

  Jesus closes by turning the question round. We wonder whether God will come through. He wonders whether, when he comes, anybody will still be at the door. Faith, as he pictures it here, looks like a tired woman putting on her shoes again.
question: >-
  What wrong have you stopped praying about because nothing changed?
prayer: >-
  Just God, here I am again, about the same thing. Keep me coming until you have put it right. Amen.
further: Psalm 10:12-18
