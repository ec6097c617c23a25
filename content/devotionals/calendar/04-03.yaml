slug: god-so-loved
theme: What the cross has done
title: God so loved
passage: John 3:14-21
context: >-
  Jesus is talking at night with Nicodemus, a Jewish teacher. He recalls a time when Israelites dying of snakebite were healed by looking at a bronze snake on a pole.
body: |-
  The best-known verse in the Bible begins with "For", which means it is explaining something. What it explains is a story about snakes.

  In that story, people are lying all over the camp with poison in their blood. Moses puts up a pole with a bronze image of the very thing that is killing them, and anyone who looks at it lives. There is no distance to crawl or medicine to pay for. A person too far gone to lift a hand can still move their eyes.

  That, says Jesus, is how he will be lifted up. On the cross we see what is killing us, all our cruelty and death, displayed in one body, and it becomes the place of the cure. Believing is that turn of the head. And "God so loved the world" means that he loved it in this way, by giving his Son to a world already bitten.

  This helps with the hard words that follow about being condemned. Nobody in the camp was poisoned by the pole. The Son is sent to rescue, and the tragedy is that a person may prefer not to be seen needing it. We keep to the dark as someone might hide a swelling from the doctor.

  The man listening has himself come by night. John does not tell us what he said at the end of this conversation. But on the day Jesus was lifted up, Nicodemus came out in front of everyone, with a great weight of spices, to help bury him.
question: >-
  What have you been keeping out of the light for fear of what God would say?
prayer: >-
  Father, you loved this world enough to give your Son. I am looking to him now, with such faith as I have. Give me his life. Amen.
further: Numbers 21:4-9
