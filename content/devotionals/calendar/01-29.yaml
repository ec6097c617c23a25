slug: one-thing
theme: When you are afraid
title: One thing
passage: Psalm 27:1-6
context: >-
  This psalm is linked with David, who spent years with enemies hunting him. The tabernacle was the tent where Israel worshipped God.
body: |-
  A man with an army camped round him is allowed one request. You would expect him to ask for a bigger army. He asks "to behold the beauty of the LORD".

  It sounds like a change of subject, until you think about what fear does to your attention. It fixes it. When you are waiting for a test result or dreading a meeting, you study the thing from every side. You wake at four and resume the study. Being told to stop thinking about it is useless, because a mind cannot look at nothing. Fear, too, is a way of desiring "one thing".

  The psalmist knows he needs something else to look at, and it has to be more absorbing than the danger. So he goes where God is worshipped, and gazes. Beauty is an interesting word for him to choose. He has already called God his light and his strength, which are things he can use. Beauty is what you enjoy about someone when you have forgotten, for a moment, that you came to ask a favour.

  The enemies do not vanish. In verse 6 they are still "round about me", and in the second half of the psalm his voice shakes and he begs God not to leave him. But his head is up. He can see over them, and there turns out to be more in the world than the thing he dreads.

  You might give five minutes to that today. Take one scene from the life of Jesus that you find lovely, and look at it for as long as you usually look at the worry.
question: >-
  What has had most of your attention this week?
prayer: >-
  Lord, my light, I have stared at my troubles until I know them by heart. Lift my head, and let me see how good you are. Amen.
further: Psalm 27:7-14
