title: What a prophet is
isIntro: true
sections:
  - type: text
    content: |-
      The prophetic books take up about as much of the Bible as the whole New Testament, and many lifelong readers know them mainly from carol services. They are hard going. They are collections of speeches and poems, often out of order, about crises that nobody stops to explain. It does not help that we think of a prophet as someone who predicts things.

      The Bible's own definition comes in passing. Moses has protested that he is a poor speaker, and God gives him his brother.
  - type: verse
    content: Exodus 7:1-2
  - type: quiz
    content: >-
      If Aaron is Moses' "prophet", what is a prophet?
    choices:
      - Someone who can see what lies ahead
      - Someone who delivers another's message
      - Someone who is holier than other people
    answerIndex: 1
    explanation: >-
      Aaron is to tell Pharaoh what he has been told, and the message is a demand about the present. Nothing is said of foresight or special virtue. A prophet is a spokesman.
  - type: text
    content: |-
      Royal messengers began with the words, thus says the king, and then spoke in the first person as though they were he. That is the background to "Thus saith the LORD". Women held the office as well as men; King Josiah's officials consulted Huldah.

      Few applied for the post. Here is how it came to a young man from a village near Jerusalem, in about 627 BC. "Sanctified" means set apart.
  - type: verse
    content: Jeremiah 1:4-10
  - type: text
    content: |-
      He is set over nations with no equipment except words. Of the six verbs in his commission, four are demolition and two are construction, which is roughly the proportion you will find in these books. The order matters as well. The ground is cleared so that something can be planted.

      What were the words about? The historian of the books of Kings boils down several centuries of preaching to a sentence. A "seer" is another name for a prophet.
  - type: verse
    content: 2 Kings 17:13
  - type: quiz
    content: >-
      According to this summary, how did the prophets relate to the law of Moses?
    choices:
      - They called people back to what it already required
      - They replaced it with a newer, more spiritual religion
      - They left it to the priests and dealt only with the future
    answerIndex: 0
    explanation: >-
      Their key word is turn. Israel had entered a covenant, a binding relationship with God, and the prophets came to hold the nation to it. Their originality lies in making old truths impossible to ignore.
  - type: text
    content: |-
      They do speak of the future, often, and mostly of a future near enough for their hearers to be alarmed by it. Sometimes they see much further. But the aim is always to change what someone does today.

      Three dates will get you a long way. Before Assyria destroyed the northern kingdom of Israel in about 722 BC, Amos and Hosea preached there, while Isaiah and Micah worked in Judah to the south. Around Babylon's destruction of Jerusalem in about 586 BC come Jeremiah, Habakkuk and Ezekiel. After the first exiles returned in about 538 BC come Haggai, Zechariah and Malachi. The labels major and minor refer only to the length of the books.

      When you open one, read its first verse, which often names the reigning kings, and place it on that line. Then take one speech at a time and ask what is wrong, what God will do about it, and what he wants from the people listening.
  - type: question
    content: >-
      Who has told you an unwelcome truth for your own good? What made it possible, or impossible, to listen?
