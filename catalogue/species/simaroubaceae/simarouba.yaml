species:
  - id: 958
    latin: Simarouba glauca
    name: Paradise tree
    other_names: [Paradisetree, Bitterwood]
    states: FL
    frequency: occasional
    plant: {habit: tree, form: round, height_ft: [25, 50], spread: 0.75, bare_trunk: 0.45}
    leaf: {type: pinnate, arrangement: alternate, persistence: evergreen, length_in: [6, 16], leaflets: [10, 20], leaflet_in: 2.6, outline: [oblong, obovate], ratio: 2.8, margin: entire, tip: round, base: wedge, veins: faint, color: dark, underside: pale, details: glossy}
    flower: {color: [cream, yellow], type: star, size_in: 0.35, cluster: panicle, petals: 5}
    fruit: {type: berry, color: [purple, red, black], size_in: 0.85, ratio: 1.5, cluster: panicle}
    bark: {type: smooth, color: gray-brown, twig: green}
    account:
      look_for: Long feather-shaped leaves with very glossy, round-tipped leaflets that are pale gray beneath.
      description: A straight-trunked canopy tree whose crown glitters in the sun and is tipped with flame-colored new growth. Seedlings with the same unmistakable foliage are often common on the hammock floor beneath female trees.
      size: From 25 to 50 ft tall, with a trunk up to 18 in thick.
      leaves: Alternate, 6 to 16 in long, with 10 to 20 leathery, oblong leaflets that are staggered along the stalk instead of paired.
      flowers: Creamy yellow and about ⅓ in wide, in large, open sprays in early spring.
      fruit: Olive-shaped and nearly 1 in long, changing from scarlet to dark purple in late spring.
      bark: Gray to reddish brown, smooth at first and finely scaly later.
      twigs: Stout, hairless and pale green when new.
      habitat: Coastal hammocks from Cape Canaveral south through the Keys.
    similar:
      Metopium toxiferum: Poisonwood, which causes a severe rash, usually has five broad leaflets with black spots.
      Piscidia piscipula: Has 5 to 9 dull, paired leaflets and papery winged pods.
