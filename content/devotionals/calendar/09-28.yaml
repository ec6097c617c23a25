slug: buying-a-field-in-a-siege
theme: Far from home
title: Buying a field in a siege
passage: Jeremiah 32:6-15
context: >-
  Jerusalem is under siege and Jeremiah is in prison for saying that it will fall. The right of redemption was a relative's duty to keep land in the family.
body: |-
  It must be the worst property deal in the Bible. The field is at Anathoth, a few miles out, and the Babylonian army is camped on it. The buyer is in jail, has no children, and has been telling everyone for years that the country is finished. One has to admire the cousin's nerve.

  Jeremiah pays the full price, and then we are given the paperwork in extraordinary detail. The silver is weighed. There are two copies of the deed, one sealed and one open, and there are signatures and witnesses. He makes sure that everyone in the yard is watching. Finally the documents go into a clay jar, since it will be a long time before anybody needs them.

  When others were hopeful, he had been the voice of doom. Now that they despair, he invests. He had never been a pessimist, only someone who believed what God said, and God has now said that "Houses and fields and vineyards shall be possessed again". It is a very modest picture of salvation. One day people will be haggling over land here, and pruning things.

  He never saw that field bear a crop, and in the next paragraph he admits to God that he does not understand. Hope need not be a feeling. It can be a receipt. People act on it when they plant a tree, teach a child, or put money into a place that others are leaving.
question: >-
  What could you do now that makes sense only if God keeps his promises?
prayer: >-
  Lord, things look finished, and you say that they are not. Show me which field to buy. Amen.
further: Jeremiah 32:16-27
