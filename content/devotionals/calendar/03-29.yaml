slug: acquainted-with-grief
theme: The road to the cross
title: Acquainted with grief
passage: Isaiah 53:1-6
context: >-
  Isaiah describes a suffering servant of God. Many Jewish readers see the people of Israel here; Christians from the beginning have seen Jesus. Stripes are the marks of a whip.
body: |-
  This poem is spoken by people who got someone wrong. Follow the word "we" through it. We saw nothing attractive in him. We hid our faces. We thought he was of no account, and when things went badly for him, we concluded that God must have his reasons.

  It is a very ordinary way to behave. Suffering is awkward to be near, and we find that we need something on the other side of the street. It helps if we can think of a cause: he never looked after himself, she would marry that man. Once the pain is somebody's own fault, it is no longer likely to happen to us.

  The turn comes with the word "Surely", and it is like recognising your own luggage on a stranger's back. Those were our griefs. That wound was for our wrongdoing. They had stood at a distance discussing what he must have done to deserve such a load, and all the time he was carrying it for them.

  No reproach comes from him. In the whole chapter he does not speak. The people who misjudged him simply discover that they have been given peace, and that a mending has begun between them and God.

  The old translation calls him "acquainted with grief", as if grief were someone he knew well enough to recognise by the footstep. When it comes to your house, you will not have to explain it to him. He will not be looking for a reason to cross the road.
question: >-
  Whose suffering have you explained to yourself so as to keep it at a distance?
prayer: >-
  Man of sorrows, I have looked away from you and from others. Thank you for carrying what was mine. Turn my face back. Amen.
further: Isaiah 53:7-12
