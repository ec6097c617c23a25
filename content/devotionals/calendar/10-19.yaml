slug: by-the-river-at-philippi
theme: Good news travels
title: By the river at Philippi
passage: Acts 16:9-15
context: >-
  Paul has been kept from two provinces of Asia Minor, and has reached the coast without knowing where to go next.
body: |-
  The man in the vision never turns up. Paul crosses the sea on the strength of that appeal, walks inland to the leading city of the district, and then spends several days in which nothing worth recording happens. On the sabbath he goes looking for anyone at prayer, and finds some women beside a river.

  He might have decided that this could not be what was meant. Luke says instead that "we sat down". They gave the few people in front of them the attention they had been saving for a province.

  One of the listeners is a businesswoman from Thyatira, which lies back in the very region Paul had been stopped from entering. Lydia deals in purple cloth and runs a household. She already worships God, and now, as she listens, the Lord opens her heart. Her front door follows almost at once, and she will not take no for an answer. The church that Paul later calls his joy begins in her house.

  Guidance often looks clearer at the start of a journey than at the end. You moved, or took the job, or said yes, and what you found was smaller than what you pictured. Before you conclude that you misheard, look at who is actually there, and sit down with them.
question: >-
  Who is in front of you while you wait for the people you expected?
prayer: >-
  Lord, open my heart as you opened Lydia's, and help me to value the small beginning you have given me. Amen.
further: Philippians 1:3-6
