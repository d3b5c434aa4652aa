species:
  - id: 713
    latin: Ardisia escallonioides
    name: Marlberry
    other_names: [Island marlberry]
    synonyms: [Icacorea paniculata]
    states: FL
    frequency: common
    plant: {habit: [shrub, tree], form: upright, height_ft: [8, 25], spread: 0.5, stems: 3}
    leaf: {type: simple, arrangement: alternate, persistence: evergreen, length_in: [3, 7], outline: [oblanceolate, elliptic], ratio: 2.9, margin: [entire, wavy], tip: [acute, round], base: wedge, veins: faint, stalk: 0.08, color: dark, underside: green, details: glossy}
    flower: {color: [white, pink], type: star, size_in: 0.27, cluster: panicle, petals: 5, eye: yellow}
    fruit: {type: berry, color: [black, purple, red], size_in: 0.32, cluster: panicle, posture: hanging}
    bark: {type: smooth, color: light-gray, twig: gray-brown}
    account:
      look_for: Dense clusters of fragrant white flowers or glossy black berries at the branch ends, over dark leaves and whitish bark.
      description: A slim, shade-loving evergreen of the hammock understory in central and southern Florida. It flowers on and off through the year, and the weight of the fruit often bends its thin branches.
      size: Usually 8 to 15 ft tall, sometimes a narrow 25 ft tree.
      leaves: Alternate, somewhat fleshy and untoothed, 3 to 7 in long, tapering to a short stalk and often arched or folded upward along the midrib.
      flowers: About ¼ in wide, with 5 purple-flecked lobes around yellow anthers, in branched clusters up to 5 in long, most abundant in fall.
      fruit: Round, one-seeded and about ⅓ in across, reddish before it blackens.
      bark: Thin and pale gray to pinkish white, slightly scaly in age.
      twigs: Rather stout and brittle, marked with old leaf scars.
      habitat: Coastal and rockland hammocks, shell mounds and pineland edges.
    similar:
      Myrsine cubana: Tiny flowers and fruit sit directly on the twigs below the leaves.
      Nectandra coriacea: Leaves are aromatic, and each fruit is held in a red or yellow cup.
