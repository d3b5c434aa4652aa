species:
  - id: 192
    latin: Cleomella arborea
    name: Bladderpod
    other_names: [Bladderpod spiderflower, Burro fat]
    synonyms: [Isomeris arborea, Peritoma arborea, Cleome isomeris]
    states: AZ CA
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [2, 7], spread: 1.15}
    leaf: {type: [trifoliate, palmate], arrangement: alternate, persistence: [evergreen, deciduous], length_in: [1, 3], leaflets: [3, 3], leaflet_in: 1.1, outline: [oblong, elliptic, lance], ratio: 3.5, margin: entire, tip: [acute, bristle, round], base: wedge, veins: faint, color: gray-green, underside: [green, hairy], scent: strong}
    flower: {color: yellow, type: bell, size_in: 0.7, cluster: raceme, petals: 4, details: long-stamens, posture: erect}
    fruit: {type: bladder, color: [tan, green], size_in: 1.6, ratio: 2, count: 3, posture: hanging, parts: 2, details: [stalked, beaked]}
    bark: {color: gray-brown, twig: green}
    account:
      look_for: Yellow flowers and fat, drooping, inflated pods together on a gray-green bush with a sharp smell.
      description: A rounded shrub equally at home on sea cliffs and in desert washes, and often the only thing blooming in a dry season. Orange and black harlequin bugs live on nearly every plant.
      size: From 2 to 7 ft tall and about as wide.
      leaves: Alternate, with three narrow, tiny-pointed leaflets ½ to 1¾ in long. Their odor recalls burnt rubber or green peppers.
      flowers: Four-petaled and about ¾ in long, with six protruding stamens, clustered at the branch tips mainly from January to June.
      fruit: A leathery balloon 1 to 2 in long on a jointed stalk, drying from green to tan around a few pealike seeds.
      bark: Grayish brown and somewhat corky on old stems.
      twigs: Pale green, minutely downy and unarmed.
      habitat: Coastal bluffs, dry hills, roadsides and desert flats, often on alkaline soil.
    similar:
      Scutellaria mexicana: Has tiny, paired, undivided leaves and round, papery bladders.
      Larrea tridentata: Its glossy leaves have two joined leaflets, and its fruits are fuzzy balls.
