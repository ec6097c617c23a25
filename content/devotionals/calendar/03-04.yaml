slug: walking-in-the-light
theme: Coming home
title: Walking in the light
passage: 1 John 1:5-2:2
context: >-
  John writes to Christians who have been unsettled by people claiming to be beyond sin. An advocate is someone who speaks in your defence, and a propitiation is a sacrifice that puts things right.
body: |-
  You might suppose that to "walk in the light" means to live without doing anything wrong. But read to the end of the sentence. It is those who walk in the light whom the blood of Jesus "cleanseth" from all sin, so they must have some. The people in the light and the people in the dark both have stains. The first group can be seen.

  Three times John quotes the other approach, each beginning "If we say". It is all a matter of saying, of keeping up an account of ourselves. We deceive other people, then ourselves, and end by calling God a liar.

  He names an unexpected benefit of giving that up: "we have fellowship one with another". We fear that being known will cost us our friends. Yet a room full of people who are all doing fine is a lonely place, and it often takes just one of them admitting to something for the others to breathe out.

  And how will God respond? We would expect John to say that he is kind and lenient. He says "faithful and just to forgive". Kindness might depend on the day. But Christ has already given his life for these sins, and God has given his word, so forgiving you is a matter of his integrity. You are not catching him in a soft moment.

  John does want us to stop sinning, and says so like a fond grandfather. In the same breath he provides for when we do not. "We have an advocate with the Father". He writes we, putting himself among the clients. This defender never claims that we are innocent, and he was sent by the Father in the first place.
question: >-
  With whom could you safely stop pretending to be fine?
prayer: >-
  God of light, I would rather be seen and cleaned than hidden and alone. Thank you that Jesus speaks for me. Make me a safe person for others to be honest with. Amen.
further: John 3:16-21
