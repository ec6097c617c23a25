slug: count-the-stars
theme: Abraham and Sarah
title: Count the stars
passage: Genesis 15:1-6
context: >-
  Years have passed since God promised Abram descendants, and he still has no child. As things stand, a servant will inherit everything.
body: |-
  Up to now, whenever God has spoken, Abram has obeyed in silence. These are the first words Genesis records him saying to God, and they are a complaint. God has just promised him a very great reward, and he replies, in effect, what use is that? "I go childless". When no answer comes at once, he says it again, more pointedly: "to me thou hast given no seed".

  The Bible's great example of faith is four verses from being praised for it, and this is how he sounds. Evidently faith can include telling God that his promises have begun to hurt. A person who had stopped believing would not bother to bring it up.

  God takes him outside. Abram has been indoors doing a small, sad sum, over and over, in which the answer is always Eliezer of Damascus. Now he is given a different one. "Tell the stars", God says, using an old word for count. With no lamp for miles, the sky would have been thick with them.

  Strictly speaking, it proves nothing. Sarai is no younger when he goes back in. But he has had a good look at the work of the one who is making the promise, and somewhere in the counting he decides that such a person can be relied on.

  "And he believed in the LORD; and he counted it to him for righteousness." God regards him as being in the right with him, on the strength of that trust alone. Paul would later build much of his explanation of the gospel on this verse. Abram had done nothing that night except stand there with his head tipped back.
question: >-
  What disappointment have you been too polite to mention to God?
prayer: >-
  Lord, I have gone over my situation many times and it always comes out the same. Take me outside. Show me enough of yourself that I can trust you. Amen.
further: Romans 4:1-8
