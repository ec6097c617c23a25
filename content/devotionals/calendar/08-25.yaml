slug: the-chief-of-sinners
theme: Grace
title: The chief of sinners
passage: 1 Timothy 1:12-17
context: >-
  Paul once hunted Christians down. Many years later he tells his young colleague Timothy what he makes of that; longsuffering means patience.
body: |-
  We would expect the past tense. He was a blasphemer and a violent man, and he says so. But when he comes to the word sinners, he writes, "of whom I am chief". After decades of preaching and prison, he has not moved himself into another category. There were families who still had an empty place because of him, and he must sometimes have met them at church.

  Yet there is no misery in the passage. He can look straight at what he did because it has become part of a different story. He thinks that he was chosen as a kind of demonstration, the way a maker of cleaning fluid looks for the worst stain available. If Christ's patience could stretch to him, then nobody afterwards could claim to be beyond it. He calls himself "a pattern".

  The saying that he passes on was evidently going round the churches already, and it is short enough to keep in a pocket: "Christ Jesus came into the world to save sinners". It follows that being one is no obstacle. It is the qualification.

  You can tell whether a memory has been healed by where it leads. Shame goes round in a circle and ends with ourselves. Paul starts on the worst thing in his life, and within five verses he is singing, and has to put an Amen in the middle of a letter.
question: >-
  Could the part of your past that you most regret give hope to someone else?
prayer: >-
  Patient Christ, you came for people like me. Turn what I am ashamed of into a reason to praise you. Amen.
further: Acts 26:9-18
