species:
  - id: 14
    latin: Malosma laurina
    name: Laurel sumac
    synonyms: [Rhus laurina]
    states: CA
    frequency: common
    plant: {habit: [shrub, tree], form: bushy, height_ft: [6, 18], spread: 1.1, density: dense}
    leaf: {type: simple, arrangement: alternate, persistence: evergreen, length_in: [2, 4], outline: [lance, oblong, elliptic], ratio: 2.6, margin: entire, tip: [acute, bristle], base: round, veins: straight, stalk: 0.35, color: green, underside: [green, pale], scent: strong, details: red-stalk}
    flower: {color: [white, cream], type: star, size_in: 0.08, cluster: panicle, petals: 5, posture: erect}
    fruit: {type: berry, also: dry, color: [white, red-brown], size_in: 0.12, cluster: panicle, posture: erect}
    bark: {type: smooth, color: gray-brown, twig: red}
    account:
      look_for: Long, red-stalked evergreen leaves folded upward along the midrib like a canoe.
      description: A big rounded shrub whose sharp, fruity scent hangs over Southern California hillsides on warm days. Frost kills it back so readily that early citrus growers used it to find mild ground. It resprouts within weeks of a fire.
      size: Commonly 6 to 18 ft tall and just as broad.
      leaves: Alternate, lance-shaped and pliable, 2 to 4 in long, with a smooth reddish rim and a tiny point. New growth is wine red.
      flowers: Minute and creamy white, in dense pyramids at the branch ends in June and July.
      fruit: Smooth, whitish and about ⅛ in wide. The rusty, finely branched stalks stay on for months.
      bark: Smooth and gray-brown, even on old stems.
      twigs: Hairless, flexible and red.
      habitat: Coastal sage scrub and chaparral below about 3,000 ft, from San Luis Obispo County south.
    similar:
      Rhus ovata: Its folded leaves are broader and thicker, and its fruit is red and sticky.
      Heteromeles arbutifolia: Leaves are flat and sharply toothed, with bright red berries in winter.
