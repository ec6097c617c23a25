slug: searched-and-known
theme: Known and loved
title: Searched and known
passage: Psalm 139:1-12
context: >-
  The Psalms are the prayers and songs of ancient Israel. In verse 8, the word translated hell means the place of the dead.
body: |-
  It is hard to tell, at first, whether the person praying this is pleased. God knows when he sits and when he stands. God hears his sentences before he has said them. "Thou hast beset me behind and before" is what you might say of an army round a town. By verse 7 he is wondering where a person could run.

  That reaction makes sense. Most of us manage carefully how much is known about us. Colleagues get one version and family another, and there are a few things that nobody gets. Underneath lies a suspicion that the affection we receive depends on the editing.

  So he tries the exits, in his imagination. Up to the sky; down among the dead; out with the dawn to the far side of the sea. At each one, God is there ahead of him. You brace for what will happen when the runaway is caught, and this is what happens: "Even there shall thy hand lead me, and thy right hand shall hold me."

  The hand that felt so heavy in verse 5 is the sort you would want on a steep path. The one who has all the information has been using it to look after him.

  This means there is no news you can break to God. The thought you were ashamed of yesterday was known before you had it, and he is still here. You can leave off the introductions when you pray. By the end of the psalm, the man who thought of fleeing is asking to be searched again.
question: >-
  Does being completely known sound more like a threat or a relief to you today?
prayer: >-
  Lord, you have seen everything I leave out when I describe myself, and you have stayed. Help me to stop running and take your hand. Amen.
further: Psalm 139:13-24
