title: Praying the Psalms
description: >-
  Learn how Israel's songs work and how to make them your own, through eight psalms of trust, complaint, praise, guilt, anger and doubt.
level: growing
order: 5
