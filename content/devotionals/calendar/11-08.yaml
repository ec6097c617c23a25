slug: as-far-as-it-lies-with-you
theme: Making peace
title: As far as it lies with you
passage: Romans 12:17-21
context: >-
  Paul tells the Christians in Rome how to live among people who may do them harm.
body: |-
  Two conditions are attached to this command, and both are kind. "If it be possible, as much as lieth in you, live peaceably with all men." Paul knows that it is sometimes impossible. Peace takes two, and he had left enough towns in a hurry to have learned that you can do everything properly and still be hated.

  So you are answerable for your half. You can apologise for your share, tell the truth without decoration, and decline to pass the story round. You cannot make the other person answer the letter. If you have done what lies in you, you may stop lying awake over what lies in them.

  The harder part is giving up revenge. Paul does not claim that the injury was trivial. He says that the case belongs to God, who will deal with it more justly than you would. In the next chapter he adds that the authorities exist to restrain wrongdoers, so reporting a crime is no breach of this teaching.

  With the matter handed over, your hands are free for something unexpected, like giving your enemy lunch. The burning coals are probably the heat of shame that may bring a person round. Evil wins twice when it hurts you and then makes you resemble it. The second victory is the one that you can refuse it.
question: >-
  In a strained relationship, which part lies with you and which does not?
prayer: >-
  Lord, I hand you the wrong done to me. Help me to do my part for peace, and to leave the rest. Amen.
further: 1 Samuel 24:8-12
