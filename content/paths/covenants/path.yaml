title: The covenants
description: >-
  Trace the promises by which God binds himself to people, from the rainbow to the cup, and see how each one depends on those before it.
level: mature
order: 10
