slug: blessed-are
theme: The sermon on the mount
title: Blessed are
passage: Matthew 5:1-12
context: >-
  These sayings open the Sermon on the Mount, and are known as the Beatitudes. Blessed means truly well off, and the meek are the gentle.
body: |-
  The most famous sermon in the world begins without telling anybody to do anything. We tend to read these lines as a list of targets, and wonder how to become more mournful. But they are congratulations. Jesus has just been among crowds of the sick and the worn out, and he looks at the people who have followed him up the hill and tells them that they are the lucky ones.

  Nobody had ever said so before. The poor in spirit are those who have run out, and have nothing to bring to God. The meek are the ones who get pushed to the back. Those who hunger for righteousness are people who ache because things are so wrong, in the world and in themselves. We have our own list, of the confident, the well connected and the pain-free, and it is the exact reverse.

  He is not saying that grief is pleasant. Each blessing has a "for" in it, and the reason lies in what God is about to do. They will be comforted, they will be filled. If the kingdom of heaven is really arriving, then those with least stake in the present arrangements are best placed to welcome it.

  Put the eight together and you have a portrait. He was poor and gentle, he wept, he made peace and he was persecuted for it. To be on this list is to be where he is.
question: >-
  Which of these lines do you most need to hear said to you?
prayer: >-
  Jesus, I have been envying the wrong people. I come with empty hands, and I take your word that I am blessed. Amen.
further: Luke 6:20-26
