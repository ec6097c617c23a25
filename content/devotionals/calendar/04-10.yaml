slug: marthas-answer
theme: Life from the dead
title: Martha's answer
passage: John 11:20-27
context: >-
  Martha and Mary sent for Jesus when their brother Lazarus fell ill. By the time he arrives, Lazarus has been buried for four days.
body: |-
  Martha does not wait for him to reach the house. She meets him on the road with the sentence she has had four days to prepare: "if thou hadst been here, my brother had not died." It is a statement of faith and an accusation, and she sees no need to choose.

  When he says that her brother will rise again, she takes it for the sort of thing people say. The house has been full of visitors saying it. Yes, she knows, at the last day. She believes it, too. But the last day is a long way off, and there is an empty bed at home now. A doctrine can be perfectly true and still be too far away to lean on.

  Jesus takes that distant event and moves it to within arm's reach. "I am the resurrection, and the life". The thing she is waiting for at the end of time has dust on its feet and is looking at her. Those who belong to him will still die, he says as much, but death will not be able to keep them from him.

  He asks whether she believes this, and her answer is slightly to one side of the question. She does not say that she follows it all. She says who she believes he is. It is as full a confession as Peter ever made, and it comes from the sister we remember for fussing in the kitchen.

  The tomb is still shut when she says it. That is where we have to say it too, at gravesides where nobody is coming out today.
question: >-
  What is your own sentence beginning, Lord, if you had been here?
prayer: >-
  Jesus, I have my reproaches, and I still believe in you. Be the resurrection for those I have buried, and be life to me today. Amen.
further: John 11:38-44
