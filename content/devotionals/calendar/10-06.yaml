slug: where-your-treasure-is
theme: The sermon on the mount
title: Where your treasure is
passage: Matthew 6:19-24
context: >-
  Wealth in Jesus' day was kept as cloth, grain and metal. An evil eye meant a stingy one, a single eye a generous one, and mammon is money.
body: |-
  Jesus' first argument is simply that it is a poor investment. Everything you can store is being eaten by something. He has no objection to our wanting treasure, and he would like us to have some that keeps. Elsewhere he explains how the transfer is made, which is by giving to those in need.

  Then he says a thing that we usually get backwards. We suppose that our money follows our hearts, so that we must wait to care about something before we give to it. He says, "where your treasure is, there will your heart be also". The heart trots along behind. Buy a few shares and you will find yourself reading the financial pages. Start paying for a child's schooling, and you will prick up your ears whenever her country is mentioned. This means that you can decide what you are going to love.

  The saying about the eye belongs here too. Greed is unlike other sins in that hardly anyone thinks they have it. It gets into the organ that you would use to check.

  Last of all he gives money a name, as though it were a rival god, and it does make similar promises. It offers to keep you safe and to make you somebody. He does not say that you should not serve both. He says that you "cannot", as one might point out that you cannot walk in two directions.
question: >-
  If a stranger read your spending, what would they conclude that you love?
prayer: >-
  Master, I want my heart to be with you. Show me what to send on ahead, so that it will follow. Amen.
further: Luke 12:32-34
