title: How to read the Bible
description: >-
  Find your way around the Bible and learn a few habits that make it clearer, from looking up a verse to handling a passage that troubles you.
level: new
order: 1
