slug: grief-with-hope
theme: A cloud of witnesses
title: Grief with hope
passage: 1 Thessalonians 4:13-18
context: >-
  Some believers in Thessalonica have died, and their friends fear that they will miss Christ's return.
body: |-
  Paul's sentence is sometimes cut off too early, as though he had told the bereaved not to sorrow. What he wants is that they should not sorrow as those do who have no hope. He knew grief himself; he says elsewhere that if one sick friend had died he would have had sorrow upon sorrow. Tears at a Christian funeral are no failure of belief.

  The worry in Thessalonica was a loving one. They were afraid that their dead had lost their place, and would be left out on the great day. Paul replies that, if anything, the dead go first. His ground is a single event: "Jesus died and rose again". What happened to him will happen to those who are his.

  Christians have differed over how to picture the trumpet and the clouds, and how to put such things in order. Paul's own interest lies in two small words that keep recurring, together and with. We shall be together with them, and all of us with the Lord. The separation, which is the thing that hurts, is the thing that ends.

  He gives them this so that they will have something to say to each other. If you are missing someone today, you may miss them as much as you do. And if a friend is, say the name of the person they lost.
question: >-
  Whom are you missing, and what would you like to tell God about them?
prayer: >-
  Risen Lord, hold those I love and cannot see, and keep hope alive inside my grief. Amen.
further: John 11:23-27
