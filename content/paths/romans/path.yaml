title: Romans
description: >-
  Follow the argument of Paul's longest letter from its greeting to its last list of names, and see why it was written to a church that found it hard to eat together.
level: mature
order: 8
