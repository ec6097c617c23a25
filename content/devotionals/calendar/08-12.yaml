slug: led-to-a-city
theme: Songs for the road
title: Led to a city
passage: Psalm 107:1-9
context: >-
  This psalm tells of four groups of people whom God rescued. The first were lost in the desert; redeemed means bought back or set free.
body: |-
  They have done nothing wrong, as far as we are told. Others in this psalm are in trouble through their own folly, but these people are merely lost. They have been walking for a long time, and every ridge turns out to have another behind it. What they are looking for is modest enough, a "city to dwell in", somewhere with a well and neighbours and a door to shut.

  Plenty of people with a fixed address know that desert. They have moved from job to job or from church to church, and have never had the sense of arriving. It is tiring in a way that is hard to explain, and the psalm has a phrase for it: "their soul fainted in them".

  Their prayer is not recorded, and it was probably not much more than a noise. It was enough. Yet God does not lift them out. He leads them, so they still have to walk, on the same sore feet and over the same sand. The difference is that the steps now add up. Only afterwards could they have known that it was "the right way".

  One thing is asked in return, and it comes at the very start: "Let the redeemed of the LORD say so". Someone who is still out there needs to hear that a person can be as lost as that, and get home.
question: >-
  Have you ever told anyone how God brought you through a time of wandering?
prayer: >-
  Lord, you satisfy the longing soul. Lead those who belong nowhere, and give me words for what you did for me. Amen.
further: Psalm 107:23-32
