title: Who is Jesus?
description: >-
  Meet Jesus as his first followers did, one surprise at a time, from a carpenter's home town to a locked room in Jerusalem.
level: new
order: 3
