slug: a-voice-like-elis
theme: Learning to pray
title: A voice like Eli's
passage: 1 Samuel 3:1-10
context: >-
  Samuel is a boy who lives and works at Israel's place of worship, helping the old priest Eli. Precious, in verse 1, means rare.
body: |-
  When God spoke to Samuel, it evidently sounded like an old man in the next room. There was no thunder in it. The voice was so ordinary that the boy got up three times and went to see what Eli wanted.

  Samuel is doing nothing wrong. He is prompt and willing, and he sleeps a few steps from the holiest object in Israel. He simply "did not yet know the LORD". Recognising God is something that has to be learned, and God seems content to go on calling while he learns it. The fourth call has no irritation in it.

  The teacher he gets is an unlikely one. Eli is nearly blind, he has failed to stop his sons abusing their position, and it takes him three interruptions to work out what is happening. But he knows one thing that the boy does not, and he hands it over, even though it means that God is passing him by to speak to a child. Go back, lie down, and say, "Speak, LORD; for thy servant heareth."

  Few of us will hear a voice in the night. More often a sentence of Scripture will not leave us alone, or the same person keeps coming to mind. Such things can be from God, and they can also be tiredness or wishful thinking. So it helps to have an Eli, someone who has been at this longer and can weigh it with us against what the Bible says. They need not be perfect.

  His advice is worth trying as it stands. Lie still, say the sentence, and leave a gap afterwards.
question: >-
  Who could help you work out whether something is from God?
prayer: >-
  Speak, Lord. I am slow to know your voice and quick to fill the silence. Keep calling until I learn. Amen.
further: 1 Samuel 3:11-21
