slug: a-dry-and-thirsty-land
theme: In the wilderness
title: A dry and thirsty land
passage: Psalm 63:1-8
context: >-
  The heading of this psalm places David in the wilderness of Judah, a bare and almost waterless country where he more than once had to hide.
body: |-
  Thirst is useful. It is unpleasant, but it tells you accurately what you need, and a person who has stopped feeling it in a desert is in serious trouble.

  David has plenty of things to want just now. He could do with safety, a roof and an actual drink. But lying out there with a dry mouth, he recognises the sensation as a copy of another one. "My soul thirsteth for thee". We often have the same ache and misread it. We feel restless and open the fridge, or the phone, and twenty minutes later are no better. It is something just to be able to say what the longing is for.

  He is cut off from the sanctuary, the place of worship where he once sensed God's power. What he has instead is a memory and a bad night. "The night watches" were the shifts kept by sentries, and he is evidently awake to hear them change. Those hours are going to be filled with something. He uses them to go over, one by one, the times when God has been his help.

  And somewhere in the dark the imagery changes. The man who was parched in verse 1 is talking by verse 5 about "marrow and fatness", the richest food he can think of. He is in the same desert. He has even decided that God's love is "better than life", which is no figure of speech for someone with killers on his trail.

  The last verse has two halves. "My soul followeth hard after thee": he is clinging on with all he has. "Thy right hand upholdeth me." A small child being carried grips your collar fiercely, and may well believe that this is what keeps her up.
question: >-
  What do you usually reach for when you feel empty?
prayer: >-
  O God, you are my God, and it is you I have been thirsty for. When I lie awake, bring your kindnesses to mind. Hold me when my own grip tires. Amen.
further: Psalm 61
