slug: nothing-can-separate-us
theme: When life hurts
title: Nothing can separate us
passage: Romans 8:31-39
context: >-
  Paul brings half of his letter to a close with a string of questions. God's elect are his chosen people, and to make intercession is to plead for someone.
body: |-
  Who can be against us? Paul could have supplied a list, and in a moment he does. Hardship, hunger, danger and the sword are no figures of speech. He had met six of his seven already, and the last was waiting for him in the city to which he was writing. He never says that these things will stay away from people whom God loves. He says that "in" them we are more than conquerors.

  The real fear, when trouble comes, is about what it means. We suspect that it is a message, and that God has cooled towards us. So Paul points to a piece of evidence which no later event can alter. God did not spare his own Son. Someone who has given that is not going to turn mean over the rest. And the only person qualified to condemn us is at this moment speaking up for us.

  Then he goes through the universe like a man checking a house at night, opening every door. He looks in death, and there is nothing there that can do it. He looks in life, which is often the more frightening of the two. He tries the present and the future, the attic and the cellar.

  In case he has missed something, he adds "any other creature", meaning anything else that has been made. That includes you. Your grip was never what was holding this together.
question: >-
  What would you add to Paul's list, as the thing you fear might be the exception?
prayer: >-
  Father, when I cannot read your love in my circumstances, let me read it at the cross. Persuade me as you did Paul. Amen.
further: Romans 5:1-11
