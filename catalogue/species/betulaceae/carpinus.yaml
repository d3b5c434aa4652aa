species:
  - id: 140
    latin: Carpinus caroliniana
    name: American hornbeam
    other_names: [Musclewood, Ironwood, Blue beech, Water beech]
    states: AL AR CT DC DE FL GA IA IL IN KY LA MA MD ME MI MN MO MS NC NH NJ NY OH OK PA RI SC TN TX VA VT WI WV
    frequency: common
    plant: {habit: [tree, shrub], form: spreading, height_ft: [12, 50], spread: 1, bare_trunk: 0.22, details: crooked}
    leaf: {type: simple, arrangement: alternate, persistence: deciduous, length_in: [1.5, 4.5], outline: [ovate, elliptic, oblong], ratio: 1.95, margin: [double, fine], tip: [taper, acute], base: round, veins: straight, stalk: 0.13, color: blue-green, underside: green, autumn: orange}
    flower: {color: [yellow-green, red-brown], type: catkin, size_in: 1.4, posture: hanging}
    fruit: {type: bracted, color: [tan, green], size_in: 1, cluster: raceme, count: 10, posture: hanging}
    bark: {type: smooth, color: gray, twig: red-brown, details: fluted}
    account:
      look_for: A smooth, blue-gray trunk rippled like the muscles of a flexed arm.
      description: A small, slow tree of the shaded understory, with a short, often crooked trunk and a wide, flat spray of fine branches. The wood is so hard and tough that it was saved for mallets, levers and tool handles. It shares the name ironwood with hophornbeam, which tends to grow on drier ground upslope.
      size: Usually 12 to 30 ft tall, rarely 50 ft, with a trunk under 1 ft thick.
      leaves: Alternate, oval and 1½ to 4½ in long, thin and smooth above, with sharp double teeth and straight side veins that seldom fork. They color orange, scarlet or yellow.
      flowers: Greenish male catkins 1 to 1½ in long emerge with the leaves from March to May, having spent the winter hidden in buds.
      fruit: Small ribbed nutlets, each at the base of a three-lobed leafy wing about 1 in long, hanging in loose chains of 2 to 4 in.
      bark: Thin, tight and slate gray at every age, stretched over sinewy ridges.
      twigs: Thread-thin, zigzag and shiny red-brown, with small four-angled buds.
      habitat: Stream banks, bottomlands and moist lower slopes beneath taller hardwoods.
    similar:
      Ostrya virginiana: Bark is brown and shreds in narrow strips, and the nutlets are enclosed in papery sacs.
      Fagus grandifolia: The smooth trunk is round, the buds are long, and each leaf vein ends in a single tooth.
