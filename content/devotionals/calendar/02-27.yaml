slug: a-clean-heart
theme: Coming home
title: A clean heart
passage: Psalm 51:1-12
context: >-
  An old heading gives this as King David's prayer after he had taken Bathsheba, another man's wife, and had her husband killed. Hyssop was a plant used in ceremonies of cleansing.
body: |-
  Most apologies contain a small defence. I was under a lot of pressure; it was out of character; I am sorry if anyone was hurt. You can search this one and find nothing of the kind. "My transgressions", he says, "mine iniquity", "my sin". So far from calling it out of character, he says in verse 5 that it goes back as far as he does. He is not blaming his mother. He has found that the crack runs right through.

  One line may trouble you. "Against thee, thee only, have I sinned". What about Bathsheba, and her dead husband? The story in Samuel is clear about the wrong done to them, and David lived with its consequences. But a king could have got away with it. He is admitting that the people he treated as disposable belonged to God, and that there is one court he cannot fix. Confessing to God never replaces facing those we have harmed.

  Where does anyone get the nerve to pray at all, after that? He puts it in the first sentence, before he has mentioned what he did: "according to thy lovingkindness". He asks to be treated in line with God's character, having nothing to offer from his own.

  He begins with laundry words, wash and cleanse and blot out. By verse 10 he sees that washing will not be enough, and reaches for the verb from the first line of the Bible. "Create in me a clean heart, O God". He makes no promise to try harder. He needs something made that is not there.

  And then he asks for joy. It seems almost indecent. Yet he believes that God's mercy can go further than letting him off, and he asks for all of it.
question: >-
  What would your confession sound like with the excuses taken out?
prayer: >-
  Have mercy on me, God, because you are merciful. I did it, and it hurt people you love. Make a new heart in me, and give me courage to put right what I can. Amen.
further: 2 Samuel 12:1-13
