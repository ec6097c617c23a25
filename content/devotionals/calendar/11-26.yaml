slug: leaves-for-healing
theme: All things new
title: Leaves for healing
passage: Revelation 22:1-5
context: >-
  John's last vision takes him inside the city, where he finds a garden.
body: |-
  We have not seen this tree since the third chapter of Genesis, when the way to it was closed and guarded. Now it is growing along the main street. There is no fence, it crops every month, and a river runs past it as clear as glass.

  The story has not simply gone back to the start. It began with two people in a garden, and it ends with a city full of nations, who bring their history with them. That may be why the leaves are needed: they are "for the healing of the nations". Whole peoples carry wounds, from conquest and slavery and feuds too old to trace. God has a remedy in mind even for those, and it is as plentiful as foliage.

  There is still something to do, for his servants serve him, and the curse that made work a misery has gone. Then comes the sentence that Moses was refused and the psalmists longed for: "And they shall see his face".

  Every prayer you have prayed has been addressed to someone you could not see. You have kept on through days when it felt like talking to the ceiling. That arrangement is temporary. The habit you are forming in these few minutes each day is an acquaintance, and it is leading to a meeting at which you will be recognised.
question: >-
  What wound among the nations do you want to bring to God today?
prayer: >-
  Lord, heal the peoples of the earth, and bring me at last to see your face. Amen.
further: Ezekiel 47:6-12
