species:
  - id: 187
    latin: Maytenus phyllanthoides
    name: Florida mayten
    other_names: [Gutta-percha mayten, Mangle dulce]
    synonyms: [Tricerma phyllanthoides, Maytenus texana]
    states: FL TX
    frequency: scarce
    plant: {habit: [shrub, tree], form: bushy, height_ft: [2, 23], spread: 1.3, density: dense}
    leaf: {type: simple, arrangement: alternate, persistence: evergreen, length_in: [0.7, 2], outline: [obovate, elliptic], ratio: 1.6, margin: [entire, wavy, scalloped], tip: [round, notched], base: wedge, veins: faint, stalk: 0.1, color: gray-green, underside: green, details: fleshy}
    flower: {color: [green, white]}
    fruit: {type: capsule, also: fleshy, color: [red, orange, green], size_in: 0.4, ratio: 1.2, cluster: axil, parts: 3, seed_color: red}
    bark: {type: smooth, color: gray, twig: light-gray}
    account:
      look_for: Small, fleshy, spoon-shaped leaves and capsules that open on scarlet seeds, just above the tide line.
      description: A salt-tolerant evergreen of the strip between mangroves or marsh and higher ground. Florida plants may become small, crooked trees, while those on the lower Texas coast stay low and spreading.
      size: Usually 2 to 10 ft tall, rarely 23 ft.
      leaves: Alternate, dull grayish green and brittle, ¾ to 2 in long, alike on both sides, with smooth or slightly wavy edges and hidden veins.
      flowers: Greenish white, five-petaled and about ⅛ in wide, tucked in the leaf angles from early spring into summer.
      fruit: An angled, egg-shaped capsule under ½ in long, whose valves bend back from seeds in bright red coats.
      bark: Thin, smooth and gray to brownish.
      twigs: Pale gray, hairless and thornless.
      habitat: Coastal hammock edges, shell ridges, clay dunes and salt flats.
    similar:
      Laguncularia racemosa: Leaves are larger and opposite, with two glands on the stalk.
      Sideroxylon celastrinum: Has thorny twigs, clustered leaves and blue-black berries.
