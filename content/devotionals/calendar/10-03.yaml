slug: leave-your-gift
theme: The sermon on the mount
title: Leave your gift
passage: Matthew 5:21-24
context: >-
  Jesus takes the commandment against murder and traces it to its root. Raca was an insult meaning empty-head, and ought means anything.
body: |-
  Most of us feel fairly safe with the sixth commandment. Jesus follows it upstream, past the blow to the insult, and past the insult to the anger that has been kept warm. He is not lowering the seriousness of murder. He is pointing out that it begins with deciding that someone is worthless, and that we do that over breakfast, in a word or two, about a driver or a politician.

  Then he tells a small story, and there is a twist in it. We expect it to be about remembering that you are angry with someone. It is the other way round. You remember that your brother has something "against thee". We keep careful records of our own injuries, and are vague about those we have caused. It is often in the quiet of worship that one floats up.

  His hearers were in Galilee, and the altar was in Jerusalem, several days' walk away. He pictures a man who has made that journey, queued with his animal, and reached the front. And he is to leave it standing there, walk all the way home, knock on a door, and come back. God is content to be kept waiting for a week.

  You cannot make the other person respond, and this is no command to return to someone who is dangerous. It is about the apology that you owe. If a name has come to mind, this page can wait too.
question: >-
  Who has something against you, and are they right?
prayer: >-
  Lord, I have called people worthless whom you love. Give me the humility to go first, and I will come back to you after. Amen.
further: 1 John 4:19-21
