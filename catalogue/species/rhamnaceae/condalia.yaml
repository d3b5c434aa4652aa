species:
  - id: 736
    latin: Condalia hookeri
    name: Brasil
    other_names: [Bluewood, Bluewood condalia, Brazilian bluewood, Capul negro]
    synonyms: [Condalia obovata]
    states: TX
    frequency: common
    plant: {habit: [shrub, tree], form: bushy, height_ft: [6, 30], spread: 1, density: dense, thorns: always}
    leaf: {type: simple, arrangement: alternate, persistence: [evergreen, deciduous], length_in: [0.5, 1.25], outline: [obovate, oblanceolate], ratio: 1.7, margin: entire, tip: [round, notched, bristle], base: wedge, stalk: 0.1, color: yellow-green, underside: green, details: [glossy, clustered]}
    flower: {color: [green, yellow-green]}
    fruit: {type: berry, color: [black, red, purple], size_in: 0.25, ratio: 1, cluster: axil}
    bark: {type: furrowed, color: gray-brown, twig: gray, relief: fine}
    account:
      look_for: Shiny, lime-green, spoon-shaped little leaves on branches that all end in thorns.
      description: Its fresh color picks it out from the gray South Texas brush in any season. Brasil usually forms thickets, but on good soil it makes a small tree. The fruit ripens a few at a time all summer, and the red heartwood yields a blue dye.
      size: Commonly 6 to 15 ft tall, at times 30 ft.
      leaves: Alternate or bunched, ½ to 1¼ in long, smooth-edged and often tipped with a tiny point. Most stay through winter.
      flowers: Minute, green and without petals, at the leaf bases from spring onward.
      fruit: Round and about ¼ in wide, turning red and then blue-black, and quickly taken by birds.
      bark: Smooth and pale at first, later brown and narrowly ridged.
      twigs: Gray, rigid and widely spreading.
      habitat: Thorn scrub, pastures and dry stream terraces of southern and central Texas.
    similar:
      Condaliopsis obtusifolia: Has duller, grayer leaves and waxy, gray-green thorns.
      Sideroxylon celastrinum: Leaves are darker and leathery, with milky sap and oblong fruit.
