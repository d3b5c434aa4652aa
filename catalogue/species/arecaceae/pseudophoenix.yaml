species:
  - id: 55
    latin: Pseudophoenix sargentii
    name: Buccaneer palm
    other_names: [Sargent's cherry palm, Florida cherry palm]
    states: FL
    frequency: scarce
    rare: true
    plant: {habit: tree, form: palm, height_ft: [10, 25], spread: 0.6, bare_trunk: 0.6, stems: 1, density: sparse}
    leaf: {type: feather, arrangement: [alternate, whorled], persistence: evergreen, length_in: [48, 120], stalk: 0.25, color: blue-green, underside: pale}
    flower: {color: [yellow-green, yellow, green], type: star, size_in: 0.3, cluster: panicle, petals: 3, details: loose}
    fruit: {type: berry, color: [red, orange], size_in: 0.6, ratio: 1, cluster: panicle, posture: hanging}
    bark: {type: ringed, color: light-gray, inner: brown}
    account:
      look_for: A small feather palm with a few stiff blue-green fronds above a waxy, boldly ringed trunk.
      description: One of the rarest wild trees in Florida. Collectors dug up hundreds for gardens, and the natural population now hangs on at Elliott Key in Biscayne National Park, helped by replanting. Nursery-grown trees are common in South Florida landscaping.
      size: Between 10 and 25 ft tall, with a trunk up to 1 ft thick that often bulges slightly.
      leaves: About 8 to 12 arching fronds, 4 to 10 ft long. The narrow leaflets angle upward in a V and are grayer beneath.
      flowers: Small and greenish yellow, in a wide, openly branched cluster that springs from among the fronds.
      fruit: Bright red and a little over ½ in wide, either round or two- to three-lobed.
      bark: Gray-green with brown leaf scars when young, later plain light gray.
      twigs: Atop the unbranched trunk, the leaf bases wrap into a short, smooth, bluish column.
      habitat: Dry coastal hammocks on limestone or sand in the upper Keys, just above the tides.
    similar:
      Roystonea regia: Far taller, with bright green plumelike fronds and flower clusters well below the leaves.
