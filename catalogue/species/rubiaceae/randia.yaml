species:
  - id: 868
    latin: Randia aculeata
    name: White indigoberry
    other_names: [Indigoberry, Box briar]
    synonyms: [Randia mitis]
    states: FL
    frequency: common
    plant: {habit: [shrub, tree], form: upright, height_ft: [2, 10], spread: 0.75, thorns: sometimes}
    leaf: {type: simple, arrangement: [opposite, whorled], persistence: evergreen, length_in: [0.5, 2], outline: [obovate, round, elliptic], ratio: 1.6, margin: entire, tip: [round, acute], base: wedge, veins: faint, stalk: 0.05, color: green, underside: green, details: [glossy, clustered]}
    flower: {color: white, type: star, size_in: 0.5, cluster: axil, petals: 5}
    fruit: {type: berry, color: [white, green], size_in: 0.4, ratio: 1.15, cluster: axil, details: crown}
    bark: {color: gray, twig: light-gray}
    account:
      look_for: A stiff, angular bush with tufts of small glossy leaves and white berries that are inky blue inside.
      description: Its rigid branches leave the stem in crosswise pairs, giving the plant a geometric look. It grows slowly and endures salt, drought and bare rock. Some plants are well armed, while others have hardly a spine.
      size: From 2 to 10 ft tall, smallest in open pineland.
      leaves: Opposite but crowded on short spurs, ½ to 2 in long, rounded with a minute point and almost stalkless.
      flowers: Fragrant, five-lobed and ½ in wide, tucked among the leaves off and on all year.
      fruit: Nearly ½ in long, with a firm ivory skin around dark pulp, on female plants.
      bark: Gray, turning slightly rough and flaky.
      twigs: Pale and straight, often ending in a pair of short spines.
      habitat: Pine rocklands, dunes and hammock margins in southern Florida.
    similar:
      Chiococca alba: A thornless scrambler with pointed leaves and hanging strings of white berries.
      Sideroxylon celastrinum: Has single thorns, milky sap and black fruit.
