slug: forgotten-in-prison
theme: Jacob and Joseph
title: Forgotten in prison
passage: Genesis 40:12-23
context: >-
  Joseph, sold as a slave and then falsely accused, is in an Egyptian prison. Two of Pharaoh's servants, locked up with him, have had troubling dreams.
body: |-
  This is the only place where Joseph tells us how it felt. He has been so capable, running first a household and then a jail, that we might suppose he was above it all. But when he sees that the butler is going to be released, it comes out in a rush. He was stolen, he has done nothing, and please, "think on me".

  It is a small thing to ask: one sentence, dropped at the right moment to a man whose cup you are holding. On the third day everything happens as Joseph said. You can imagine him that evening with his few things gathered, listening for feet in the passage. He would have listened the next day too, and made allowances for a week or so.

  The chapter ends by saying it twice, in case we hoped that we had misread: the butler did not remember him, "but forgat him". There was no malice in it. He was just happy, and busy, and prison was something he preferred not to think about. It went on for two full years.

  We can turn the page and see why the timing mattered. Joseph had to live through every one of those mornings. Trusting God had not stopped him asking for help, or spared him disappointment. And somewhere there may be a person still listening for your feet, because of something you said you would do.
question: >-
  Who helped you in a hard time, and have you remembered them since?
prayer: >-
  God, you do not forget. Keep me company while I wait, and bring to mind anyone who is waiting on me. Amen.
further: Psalm 105:16-22
