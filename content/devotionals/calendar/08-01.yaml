slug: neither-poverty-nor-riches
theme: Money and enough
title: Neither poverty nor riches
passage: Proverbs 30:7-9
context: >-
  This is the only prayer in Proverbs, and it comes from a sage named Agur. Vanity means falsehood, and convenient means just enough.
body: |-
  Plenty of people have prayed not to be poor. It would be interesting to know how many have sincerely prayed the other half. Agur has two requests to make before he dies, and he spends one of them on asking God to keep his income moderate.

  He has no theory that the middle is morally best. He just knows himself. Give him too much, and he can hear exactly what he would be saying in a few years: "Who is the LORD?" He would not become an atheist in a fit of rebellion. He would merely stop needing anything, and God would slip his mind like an old schoolfriend. Give him too little, and he can see his own hand going out towards someone else's loaf. There is nothing romantic about poverty for him, and he does not imagine that he would be noble in it.

  Most of us believe that we would handle wealth unusually well. Agur's wisdom lies in suspecting that he is like everybody else. In both cases, what he dreads is the damage to his dealings with God, and he would sooner have a smaller life with that intact.

  So he asks for his portion of bread. Jesus put nearly the same request in the middle of the prayer that he taught us. We may have been asking for this for years, without noticing what we were turning down.
question: >-
  Could you honestly ask God not to give you too much?
prayer: >-
  Lord, you know what I can be trusted with. Give me that, and keep me truthful and near you. Amen.
further: Matthew 6:9-13
