species:
  - id: 866
    latin: Pinckneya pubens
    name: Fevertree
    other_names: [Pinckneya, Georgia bark, Poinsettia tree]
    synonyms: [Pinckneya bracteata]
    states: FL GA SC
    frequency: scarce
    plant: {habit: [tree, shrub], form: irregular, height_ft: [10, 25], spread: 0.7, stems: 2, density: sparse}
    leaf: {type: simple, arrangement: opposite, persistence: deciduous, length_in: [3, 8], outline: [elliptic, ovate], ratio: 2.1, margin: entire, tip: [acute, taper], base: wedge, stalk: 0.15, color: green, underside: hairy}
    flower: {color: [pink, cream, yellow-green], type: null, size_in: 3, cluster: flat, count: 3}
    fruit: {type: capsule, color: [brown, green], size_in: 0.75, cluster: flat, count: 5, parts: 2}
    bark: {type: scaly, color: gray-brown, twig: tan, relief: fine}
    account:
      look_for: Clusters of what seem to be bright pink leaves, like a poinsettia's, at the edge of a swamp in early summer.
      description: A slender, short-lived tree found mainly in southern Georgia and the Florida Panhandle. John and William Bartram came on it in 1765, growing with the Franklin tree. Out of flower it vanishes into the streamside thicket.
      size: From 10 to 25 ft tall, often with suckers around it.
      leaves: Opposite, limp and softly hairy, 3 to 8 in long, tapering at both ends.
      flowers: Greenish, red-speckled tubes with curled lobes, in May and June. Some sepals expand into pink or cream blades 2 to 3 in long.
      fruit: A round, two-parted, dotted capsule ¾ in wide, stacked with flat winged seeds and lasting through winter.
      bark: Light grayish brown, warty or finely scaly.
      twigs: Tawny with down, later reddish brown with pale pores.
      habitat: Seepage swamps, bay edges and small blackwater streams.
    similar:
      Cephalanthus occidentalis: Has glossier leaves, often in threes, and ball-shaped flower and seed heads.
      Viburnum nudum: Leaves are shiny and leathery, with flat clusters of berries.
