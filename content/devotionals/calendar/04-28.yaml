slug: the-bow-in-the-cloud
theme: The world God made
title: The bow in the cloud
passage: Genesis 9:12-17
context: >-
  The great flood is over, and Noah's family and the animals have left the ark. A covenant is a binding promise, and a token is its sign.
body: |-
  Think of the first time it clouded over afterwards. A few drops on the back of the hand, and eight people stop what they are doing and look at one another. Survivors are like that. The danger can be long past while the body still listens for it.

  God seems to understand, for he says the same thing over and over in this speech, as you would to someone who has had a shock. And he puts his sign in the very place they will be looking with dread. A rainbow needs rain. It is only ever seen when the weather that frightens them is about.

  Hebrew has no special word for it here. It is simply a bow, the weapon, and many readers have seen in it a warrior hanging up his arms. People have not improved; God has just remarked that the human heart is as bent as ever. The change is all on his side. Noah is asked to promise nothing, and the agreement takes in parties who could not sign if they wanted to, "every living creature", down to the beetles.

  We usually say that the rainbow is there to remind us. Read verse 16 again. "I will look upon it, that I may remember". God is in no danger of forgetting, but he speaks as if he had tied a knot in his handkerchief, so that we will know whose memory the world depends on. Most rainbows fall over empty ocean, with no one there to be encouraged. They are doing their job all the same.
question: >-
  What harmless thing still makes you brace yourself, because of what once happened?
prayer: >-
  Faithful God, when the sky darkens I forget everything you have said. Thank you that you remember. Have mercy on all that lives. Amen.
further: Isaiah 54:9-10
