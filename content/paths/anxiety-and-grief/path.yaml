title: Faith in anxiety and grief
description: >-
  Keep company with people in the Bible who were frightened or bereaved, and see how God treated them. Go at your own pace, alongside any other help you need.
level: growing
order: 7
