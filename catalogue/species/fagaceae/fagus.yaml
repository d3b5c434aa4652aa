species:
  - id: 409
    latin: Fagus grandifolia
    name: American beech
    other_names: [Beech]
    states: AL AR CT DC DE FL GA IL IN KY LA MA MD ME MI MO MS NC NH NJ NY OH OK PA RI SC TN TX VA VT WI WV
    frequency: common
    plant: {habit: tree, form: round, height_ft: [50, 110], spread: 0.8, bare_trunk: 0.2, density: dense, details: layered}
    leaf: {type: simple, arrangement: alternate, persistence: deciduous, length_in: [2.5, 5.5], outline: [elliptic, ovate], ratio: 1.9, margin: [toothed, coarse], tip: [taper, acute], base: wedge, veins: straight, stalk: 0.08, color: green, underside: [green, hairy], autumn: tan, details: glossy}
    flower: {color: [yellow-green]}
    fruit: {type: bur, color: [brown, green], size_in: 0.75, ratio: 1.2, parts: 4, details: spiny}
    bark: {type: smooth, color: light-gray, twig: brown}
    account:
      look_for: Smooth, silver-gray bark even on the biggest trunks, and long, sharp, cigar-shaped buds.
      description: A slow, shade-casting tree of mature forest, often ringed by sprouts from its own shallow roots. Young trees hold their bleached, papery leaves all winter. In the North, beech bark disease has left many trunks pocked and cracked, and a newer leaf disease shows as dark bands between the veins.
      size: Usually 50 to 80 ft tall, reaching 110 ft, with a trunk 2 to 3 ft thick.
      leaves: Alternate, elliptic and 2½ to 5½ in long, thin and crisp, with ruler-straight side veins that each end in one small tooth. They turn golden bronze.
      flowers: Yellow-green male flowers hang in fuzzy 1 in balls on long stalks as the leaves unfold in April or May.
      fruit: A softly prickly husk about ¾ in long that opens in four parts on two or three triangular nuts. Bears, turkeys and jays seek them out.
      bark: Thin, tight and pale, keeping every scar and claw mark for life.
      twigs: Slender and zigzag, with many-scaled tan buds up to 1 in long.
      habitat: Moist, well-drained slopes, ravines and hammocks, often with sugar maple in the North and magnolia in the South.
    similar:
      Carpinus caroliniana: A small tree with a fluted trunk, double-toothed leaves and tiny buds.
      Castanea dentata: Leaves are up to 10 in long, with large hooked teeth.
