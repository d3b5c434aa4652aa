species:
  - id: 189
    latin: Chrysobalanus icaco
    name: Cocoplum
    other_names: [Coco plum, Icaco]
    states: FL
    frequency: common
    plant: {habit: [shrub, tree], form: bushy, height_ft: [3, 25], spread: 1.3, density: dense}
    leaf: {type: simple, arrangement: alternate, persistence: evergreen, length_in: [1.25, 3], outline: [round, obovate, elliptic], ratio: 1.25, margin: entire, tip: [round, notched], base: wedge, stalk: 0.05, color: dark, underside: green, details: glossy}
    flower: {color: [white, cream]}
    fruit: {type: berry, color: [purple, black, white, pink, yellow], size_in: 1.2, ratio: 1.1}
    bark: {type: lenticelled, color: gray-brown, twig: red-brown}
    account:
      look_for: Nearly round, glossy leaves that all point upward from the twig, with purple or whitish plumlike fruit.
      description: South Florida's favorite hedge also grows wild in two forms. The inland one is upright, with red new growth and dark fruit; the beach one sprawls over dunes and has green tips and paler, larger fruit.
      size: About 3 to 6 ft tall by the sea and up to 25 ft in swamps.
      leaves: Alternate, leathery and very short-stalked, 1¼ to 3 in long, often slightly notched at the end.
      flowers: Greenish white and about ¼ in wide, in short clusters among the leaves for much of the year.
      fruit: Round or oval, ¾ to 2 in long, dark purple or else whitish to pale yellow with a pink blush, with cottony pulp around one ridged stone.
      bark: Grayish brown and speckled, becoming slightly scaly.
      twigs: Reddish brown, sprinkled with conspicuous pale pores.
      habitat: Everglades tree islands, cypress swamps, canal banks and coastal dunes.
    similar:
      Coccoloba uvifera: Its round leaves are plate-sized and red-veined, and its fruit hangs in long bunches.
      Randia aculeata: Has smaller, opposite leaves and often paired spines.
