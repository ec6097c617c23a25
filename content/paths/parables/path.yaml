title: The parables of Jesus
description: >-
  Hear Jesus' stories as their first audiences did. Each lesson opens one parable and adds one skill for reading the rest.
level: growing
order: 6
