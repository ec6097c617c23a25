slug: a-soft-answer
theme: The words we speak
title: A soft answer
passage: Proverbs 15:1-4
context: >-
  Proverbs are short sayings meant to be chewed one at a time. Three of these four are about speech; a wholesome tongue is one that heals.
body: |-
  An answer is, by definition, the second thing said. The proverb assumes that somebody else has started it. They have come in hot, perhaps unfairly, and there is now a gap of about a second in which the matter is in your hands. You did not choose the first remark, but you will be choosing the third and the tenth, by what you do with this one.

  Soft does not mean untrue, or weak. It takes far more strength to lower your voice than to raise it. You can say no softly, and you can say that something hurt. Nor is this a promise that gentleness will manage a violent person, whose rage is never the fault of the one who failed to soothe it. It is an observation about ordinary quarrels, which need fuel from both sides.

  The saying about God's eyes seems to have wandered in from another subject. But much of our sharpness comes from feeling that if we do not put the record straight, no one will. If it has all been seen already, we can afford to let a point go.

  The last line raises the stakes. Words can break a spirit, and they can be "a tree of life". That tree was last seen in Eden, behind a flaming sword. Apparently something like its fruit can be had in a kitchen, from a person who was snapped at and answered kindly.
question: >-
  With whom do you find a soft answer hardest?
prayer: >-
  Lord, meet me in the second before I reply. Let what I say there do some healing. Amen.
further: Judges 8:1-3
