slug: the-widows-who-were-missed
theme: Life together
title: The widows who were missed
passage: Acts 6:1-7
context: >-
  The Jerusalem church gave out food every day. Some of its members spoke Greek and others the local language, and one group's widows were being passed over.
body: |-
  Nobody in this story is said to have meant any harm. The people handing out the food probably knew the widows who spoke their own language, knew where they lived, and heard when one of them was ill. The others were simply less visible. Much unfairness is like that, and the hunger is the same whether or not it was intended.

  The complaint came as "a murmuring", which is seldom an attractive sound. The apostles could have addressed the tone. They could have reminded everyone how hard the volunteers were working. What they did was to call the whole community together, accept that the thing was true, and admit that they could not do everything themselves.

  Then look at the list of those chosen: Stephen, Philip, Prochorus, Nicanor, Timon, Parmenas, Nicolas. All seven names are Greek. It appears that the church took the whole operation and put it in the hands of people from the side that had been overlooked. They were given more than an apology. They got the keys of the store.

  Luke follows this piece of administration with the kind of sentence he usually saves for miracles: "the word of God increased". Someone near you may be grumbling at the moment, and doing it badly. It would be worth finding out whether they are right.
question: >-
  Who tends to be missed in your church, family or workplace, and how would you hear about it?
prayer: >-
  Lord, give me ears for a fair complaint, and the humility to hand over what I am doing poorly. Amen.
further: James 1:26-27
