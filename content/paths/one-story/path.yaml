title: The Bible's one story
description: >-
  Follow the plot that runs from a garden to a city, so that wherever you open the Bible you know what has happened and what is still to come.
level: new
order: 2
