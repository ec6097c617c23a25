title: Learning to pray
description: >-
  Start from nothing and learn to talk with God, using the prayer Jesus taught. Each lesson gives you one thing to try.
level: new
order: 4
