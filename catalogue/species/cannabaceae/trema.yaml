species:
  - id: 170
    latin: Trema micrantha
    name: Florida trema
    other_names: [Jamaican nettletree, Nettletree]
    synonyms: [Trema micranthum, Trema floridana]
    states: FL
    frequency: common
    plant: {habit: [tree, shrub], form: spreading, height_ft: [7, 35], spread: 1, density: sparse, details: layered}
    leaf: {type: simple, arrangement: alternate, persistence: evergreen, length_in: [2, 6], outline: [ovate, lance, heart], ratio: 2.1, margin: fine, tip: [taper, acute], base: heart, veins: three, stalk: 0.1, color: green, underside: [hairy, pale, white-felt]}
    flower: {color: [yellow-green, green, white]}
    fruit: {type: berry, color: [orange, yellow, red], size_in: 0.13, cluster: axil, count: 10}
    bark: {type: lenticelled, color: gray-brown, twig: green}
    account:
      look_for: Flat rows of rough, finely toothed leaves on long level branches beaded with tiny orange fruits.
      description: A fast, short-lived pioneer that springs up wherever a hurricane, fire or road crew opens the South Florida woods. Despite the nettlelike foliage it does not sting. Small birds visit it all year.
      size: From 7 to 20 ft tall, occasionally 35 ft, with a thin, open crown.
      leaves: Alternate, 2 to 6 in long, raspy above and velvety with white hair beneath, with three veins from a slightly uneven, heart-shaped base.
      flowers: Minute and greenish, bunched in the leaf angles in any month.
      fruit: Round, yellow to red-orange and only ⅛ in wide, strung along the twig in clusters.
      bark: Gray-brown and fairly smooth, with rows of small warty pores.
      twigs: Hairy, greenish and gently zigzag.
      habitat: Hammock edges, canal banks and disturbed ground in the southern peninsula and the Keys.
    similar:
      Celtis laevigata: Leaves are smooth and mostly untoothed, and the fruits are solitary.
      Morus rubra: Leaves are much broader and coarser-toothed, with milky sap.
