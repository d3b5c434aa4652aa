species:
  - id: 944
    latin: Chrysophyllum oliviforme
    name: Satinleaf
    states: FL
    frequency: occasional
    plant: {habit: [tree, shrub], form: oval, height_ft: [15, 40], spread: 0.55}
    leaf: {type: simple, arrangement: alternate, persistence: evergreen, length_in: [2, 5], outline: [elliptic, ovate], ratio: 2, margin: entire, tip: [acute, taper], base: round, veins: straight, stalk: 0.12, color: dark, underside: rusty, details: glossy}
    flower: {color: [cream, yellow-green]}
    fruit: {type: berry, color: [purple, black], size_in: 0.8, ratio: 1.8, cluster: axil, count: 2}
    bark: {type: scaly, color: gray-brown, inner: red-brown, twig: cinnamon}
    account:
      look_for: Leaves that are glossy dark green on top and shimmering copper satin underneath.
      description: A breeze makes the whole crown flash from green to bronze, so this West Indian tree can be named from far off. Wild trees are listed as threatened in Florida, though it is often planted along Miami streets.
      size: Usually 15 to 30 ft tall, up to 40 ft, with a trunk to 1 ft thick.
      leaves: Alternate in flat sprays, oval, short-pointed and untoothed, 2 to 5 in long, with many fine parallel side veins.
      flowers: Creamy, five-lobed and under ¼ in wide, bunched at the leaf bases mainly from summer into fall.
      fruit: Dark purple and shaped like an olive, about ¾ in long, with gummy, milky juice and usually one seed.
      bark: Thin and gray-brown to reddish, cracking into small plates.
      twigs: Slender, slightly zigzag and coated in the same coppery silk as the leaves.
      habitat: Hardwood hammocks and pine rocklands of southern Florida and the Keys.
    similar:
      Sideroxylon tenax: Thorny, with smaller, blunt leaves that are widest near the tip.
      Ficus citrifolia: Long-stalked leaves are green and hairless beneath.
