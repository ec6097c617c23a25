slug: out-of-the-whirlwind
theme: The world God made
title: Out of the whirlwind
passage: Job 38:1-11
context: >-
  Job has lost his children, his wealth and his health, and has demanded a hearing with God. After many chapters of argument with his friends, God speaks.
body: |-
  Job asked why, and God asks him where he was when the foundations went in. As a reply to a bereaved man it can seem brutal. There is not a word about the children. The reader has been told more about the background to his suffering than Job ever will be.

  Yet Job had feared that God would never turn up at all, and here he is, with the longest speech he makes to any sufferer in the Bible. He addresses Job as someone who can stand up and take it. For weeks the man has had nothing to look at but ashes and his own skin. Now he is taken to the building site of the world, on the morning when the stars sang and the angels could not keep from shouting.

  Then God comes to the sea. To people of that time it was the great horror, the chaos that might swallow everything. God remembers it as a baby. It came bursting out of the womb, and he wrapped it in a cloud, and put up a gate so that it could go so far and no further. He does not say that it is tame, or that it never does harm. He says that it has limits and that he set them.

  Job, at the start of his grief, had wished his own birth undone. He is being shown a world wilder than his friends' neat theories allowed, and held by someone who is not frightened of it.

  It is no explanation, and should never be offered as one at a bedside. But Job, who could not be fobbed off, found that he could live.
question: >-
  If you could have an explanation from God or a meeting with him, which would you choose?
prayer: >-
  Maker of the sea, there is so much I was not there for. Speak to me out of this storm, and tell it where to stop. Amen.
further: Job 42:1-8
