species:
  - id: 619
    latin: Chionanthus virginicus
    name: Fringetree
    other_names: [White fringetree, Old man's beard, Grancy graybeard]
    states: AL AR DC DE FL GA KY LA MD MO MS NC NJ OH OK PA SC TN TX VA WV
    frequency: occasional
    plant: {habit: [tree, shrub], form: round, height_ft: [10, 35], spread: 0.95, stems: 3, bare_trunk: 0.18}
    leaf: {type: simple, arrangement: opposite, persistence: deciduous, length_in: [3, 8], outline: [elliptic, oblong, obovate], ratio: 2.4, margin: [entire, wavy], tip: [acute, taper], base: wedge, veins: looping, stalk: 0.13, color: dark, underside: [green, pale, hairy], autumn: yellow}
    flower: {color: [white, cream], type: ribbon, size_in: 1, cluster: panicle, petals: 4, posture: hanging, details: loose}
    fruit: {type: berry, color: [blue, black, purple], size_in: 0.7, ratio: 1.35, cluster: panicle, count: 5, posture: hanging, details: bloom}
    bark: {type: scaly, color: gray-brown, twig: gray, relief: fine}
    account:
      look_for: Clouds of drooping, thread-petaled white flowers in spring, and large plain leaves paired on purplish stalks.
      description: For two weeks a year this small tree looks hung with shredded paper; for the rest it is easy to walk past. It is one of the last woody plants to leaf out and can seem dead in April. It is a close relative of the ashes, and the emerald ash borer sometimes attacks it too.
      size: Usually 10 to 20 ft tall and as wide, rarely 35 ft, often with several short trunks.
      leaves: Opposite or nearly so, 3 to 8 in long, rather thick, untoothed and tapered at both ends. They turn a plain yellow.
      flowers: Sweet-scented, each with four very narrow petals about 1 in long, in airy clusters 4 to 8 in long from March in Florida to early June in the mountains. Male trees are the showier.
      fruit: Dark blue with a waxy film, olive-shaped and about ¾ in long, dangling on female trees in late summer.
      bark: Gray-brown and smooth, later with thin, red-tinged scales.
      twigs: Stout and gray, with warty pores and raised leaf scars.
      habitat: Stream banks, moist woods, rocky bluffs, glades and pine flatwoods.
    similar:
      Cartrema americanum: Leaves are evergreen and leathery, and the flowers are tiny.
      Viburnum nudum: Leaves are glossier, with flat flower clusters and long, slim, rusty buds.
      Diospyros virginiana: The similar leaves are alternate.
