species:
  - id: 748
    latin: Rhizophora mangle
    name: Red mangrove
    other_names: [Mangrove, Walking tree]
    states: FL
    frequency: common
    plant: {habit: [tree, shrub], form: round, height_ft: [5, 70], spread: 1.2, density: dense, details: stilt-roots}
    leaf: {type: simple, arrangement: opposite, persistence: evergreen, length_in: [2.5, 6], outline: [elliptic, obovate], ratio: 2.3, margin: entire, tip: [acute, round], base: wedge, veins: faint, stalk: 0.17, color: dark, underside: [green, pale], details: [glossy, clustered]}
    flower: {color: [yellow, cream, white], type: star, size_in: 0.8, cluster: axil, petals: 4, count: 3}
    fruit: {type: berry, also: [pod, dry], color: [brown, green], size_in: 1.2, ratio: 1.9, posture: hanging, details: [calyx, sprouting]}
    bark: {type: smooth, color: gray, inner: red, twig: brown}
    account:
      look_for: A tangle of arching, reddish prop roots holding a glossy evergreen crown above salt water.
      description: The mangrove of the outer shoreline, which seems to wade out to sea on stilts. Its roots break storm waves, carry oysters and shelter young fish, and its fallen leaves feed much of the life of Florida's estuaries.
      size: Usually about 20 ft tall, but from 5 ft on marl flats to 70 ft along Everglades rivers.
      leaves: Opposite, thick and bluntly pointed, 2½ to 6 in long, lighter beneath with tiny black dots.
      flowers: About ¾ in wide, with four waxy yellow sepals and woolly white petals, most numerous in summer.
      fruit: A leathery brown cone just over 1 in long that sprouts on the branch into a dangling green spear up to 1 ft long.
      bark: Gray and smooth, thickening with age, and red inside.
      twigs: Stout and ringed, ending in a rolled, spikelike bud.
      habitat: Sheltered tidal shores, creeks and islands of the peninsula and Keys.
    similar:
      Avicennia germinans: Has pencil-like roots rising from the mud and leaves that are whitish beneath.
      Laguncularia racemosa: Lacks arching roots, and its rounder leaves have two glands on the stalk.
