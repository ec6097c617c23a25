slug: a-blessing-and-a-limp
theme: Jacob and Joseph
title: A blessing and a limp
passage: Genesis 32:24-31
context: >-
  After twenty years away, Jacob will meet the brother he cheated in the morning. He has sent his family across the river; halted means limped.
body: |-
  No explanation is given. Jacob is alone in the dark, and then someone has hold of him. They struggle for hours without a word. Near dawn the stranger merely touches his hip and it comes out of its socket, and Jacob must realise that this opponent could have finished it at any time.

  Now he cannot fight, so he hangs on. It is perhaps the first honest prayer of his life: "I will not let thee go, except thou bless me". The reply is a question, and it goes in deep. "What is thy name?" The last time Jacob asked for a blessing, his blind father wanted to know who he was, and he said that he was Esau. This time he tells the truth. His name had come to mean a grabber and a cheat, and he says it aloud.

  Only then is he given another. Israel, the name of God's people ever after, commemorates a man who wrestled with God. Evidently God would rather be grappled with than politely avoided.

  The sun comes up on someone who has been blessed and who will never walk properly again. We tend to assume that a meeting with God would leave us stronger. Those who have been through such a night often come out slower, and easier to approach. You can sometimes tell them by the limp.
question: >-
  What would you have to admit if God asked you your name?
prayer: >-
  God, I do not understand you and I am not letting go. Bless me as the person I really am. Amen.
further: Hosea 12:3-6
