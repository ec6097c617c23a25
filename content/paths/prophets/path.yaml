title: The prophets
description: >-
  Learn to hear Israel's prophets in their own times, on justice, love, false comfort and hope, and then to see why Christians read them with Jesus in view.
level: mature
order: 9
