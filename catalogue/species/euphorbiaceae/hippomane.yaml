species:
  - id: 354
    latin: Hippomane mancinella
    name: Manchineel
    other_names: [Manzanillo]
    states: FL
    frequency: scarce
    rare: true
    caution:
      touch: The milky sap burns and blisters skin and can blind. Do not touch the tree, shelter under it in rain or burn its wood.
      poison: The applelike fruit is extremely poisonous and can kill. Leave fallen fruit alone.
    plant: {habit: tree, form: spreading, height_ft: [12, 40], spread: 1.1, bare_trunk: 0.25}
    leaf: {type: simple, arrangement: alternate, persistence: [evergreen, deciduous], length_in: [2, 4], outline: [ovate, elliptic], ratio: 1.65, margin: [fine, scalloped, entire], tip: [acute, taper], base: round, stalk: 0.55, color: green, underside: green, details: glossy}
    flower: {color: [yellow-green, green]}
    fruit: {type: berry, color: [yellow-green, green, yellow], size_in: 1.25, ratio: 0.9}
    bark: {type: scaly, color: gray-brown, twig: gray}
    account:
      look_for: Shiny, long-stalked leaves like a pear tree's, with small green apples on the ground near the shore.
      description: The most dangerous tree in the country looks entirely harmless. Settlers destroyed most of Florida's, and it survives mainly around Flamingo and on the Keys, where some carry warning signs. Identify it from a distance.
      size: From 12 to 40 ft tall, with a short trunk and a broad, low crown.
      leaves: Alternate, 2 to 4 in long and faintly toothed, with a yellowish midrib and one dotlike gland where the stalk meets the blade.
      flowers: Tiny and greenish, along stiff spikes 2 to 4 in long, chiefly in spring.
      fruit: Round, 1 to 1½ in wide, green to yellowish, sometimes with a red cheek.
      bark: Gray to brown, warty or cracked into scales.
      twigs: Smooth and grayish, leaking white sap from any injury.
      habitat: Low coastal hammocks and buttonwood flats just behind the mangroves.
    similar:
      Ficus citrifolia: Leaves are wholly untoothed, and the twigs are ringed and end in a pointed sheath.
      Annona glabra: Has short-stalked, untoothed leaves and fist-sized fruit.
      Gymnanthes lucida: Leaves are narrower and short-stalked, and the fruit is a small dry capsule.
