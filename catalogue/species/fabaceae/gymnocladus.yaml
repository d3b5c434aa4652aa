species:
  - id: 369
    latin: Gymnocladus dioicus
    name: Kentucky coffeetree
    other_names: [Coffeetree, Chicot, Stump tree]
    states: AR IA IL IN KS KY MD MI MN MO MS NE NY OH OK PA SD TN TX VA WI WV
    frequency: occasional
    caution:
      poison: The seeds, pod pulp and leaves are poisonous to people, pets and livestock.
    plant: {habit: tree, form: oval, height_ft: [50, 100], spread: 0.65, density: sparse}
    leaf: {type: [bipinnate, pinnate], arrangement: alternate, persistence: deciduous, length_in: [12, 36], outline: ovate, ratio: 1.9, margin: entire, tip: [acute, taper], base: round, pinnae: [6, 18], leaflets: [6, 14], leaflet_in: 2, color: blue-green, underside: [green, pale], autumn: yellow}
    flower: {color: [white, green], type: star, size_in: 0.75, petals: 5, cluster: panicle}
    fruit: {type: pod, color: [red-brown, brown, green], size_in: 6, ratio: 3.5, posture: hanging, details: [plump, bloom]}
    bark: {type: scaly, color: gray, inner: red-brown, twig: gray-brown, relief: coarse}
    account:
      look_for: Enormous twice-divided leaves in summer, and thick, blunt twigs hung with heavy dark pods in winter.
      description: Among the last trees to leaf out and the first to go bare, it looks dead for half the year. No living native animal spreads its seeds well, so it occurs in small, scattered groves that arise from root sprouts. It is increasingly planted along streets.
      size: Most grown trees stand 50 to 80 ft tall, and a few 100 ft, on a trunk 2 to 3 ft thick.
      leaves: Alternate, 1 to 3 ft long and up to 2 ft wide, with dozens of pointed, untoothed leaflets about 2 in long. They open pinkish bronze. In fall the leaflets drop first, leaving the long bare stalks behind.
      flowers: Greenish white and starry, in loose clusters in May or June, usually with the sexes on different trees.
      fruit: A leathery pod 3 to 10 in long, holding a few stone-hard seeds in sticky green pulp.
      bark: Gray, with hard, scaly ridges that curl outward along one edge.
      twigs: Very stout, with salmon-colored pith, large heart-shaped leaf scars and tiny sunken buds.
      habitat: Floodplain terraces, ravines and the bases of limestone bluffs.
    similar:
      Gleditsia triacanthos: Has tiny blunt leaflets, long thin pods and usually thorns.
      Aralia spinosa: The equally large leaves have toothed leaflets and prickly stalks.
      Juglans nigra: Leaves are once divided and toothed, and the pith is chambered.
