slug: brother-saul
theme: Good news travels
title: Brother Saul
passage: Acts 9:10-19
context: >-
  Saul came to Damascus to arrest Christians, and was struck blind on the road by a vision of Jesus. He has been sitting in the dark for three days.
body: |-
  Ananias answers promptly until he hears the name. Then he feels that he should bring the Lord up to date. He has heard about this man from many people, and he may well be on the list in Saul's luggage. God does not rebuke him for saying so. He has, however, already told Saul that someone called Ananias is coming, which leaves little room for manoeuvre.

  One piece of evidence is offered: "behold, he prayeth". Ananias's information was perfectly accurate, and three days out of date. Ours often is. We have people filed under what they were when we last looked, and God has been at work since.

  So he walks down Straight Street, and knocks, and is shown into a room where the terror of the church is sitting, unable to see who has come in. He could have delivered the message from the doorway. He goes over and puts his hands on him. The first word that Saul ever hears from one of the people he came to destroy is "Brother". The first face that he sees is this one.

  Jesus had spoken to Saul from heaven, and could have finished the job himself. He left this part for an ordinary disciple, so that Saul would be received by the family he had harmed. Ananias then drops out of the story. He had one errand, and a good part of the New Testament came of it.
question: >-
  Whom have you filed under what they used to be?
prayer: >-
  Lord, I will tell you my fears and then I will go. Give me the grace to say brother, or sister, and mean it. Amen.
further: Acts 9:1-9
