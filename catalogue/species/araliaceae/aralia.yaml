species:
  - id: 50
    latin: Aralia spinosa
    name: Devil's walkingstick
    other_names: [Hercules' club, Angelica tree, Prickly elder]
    states: AL AR DC DE FL GA IL IN KY LA MD MO MS NC NJ OH OK PA SC TN TX VA WV
    frequency: common
    caution:
      irritant: Sap from the bark and roots can irritate the skin.
      poison: The berries are mildly poisonous.
    plant: {habit: [tree, shrub], form: flat-topped, height_ft: [10, 35], spread: 0.6, bare_trunk: 0.6, stems: 3, density: sparse, thorns: always}
    leaf: {type: [bipinnate, pinnate], arrangement: alternate, persistence: deciduous, length_in: [24, 60], pinnae: [6, 10], leaflets: [5, 13], leaflet_in: 2.8, outline: ovate, ratio: 1.8, margin: [fine, toothed], tip: [taper, acute], base: round, color: blue-green, underside: pale, autumn: yellow, details: spiny-stalk}
    flower: {color: [white, cream], type: star, size_in: 0.15, cluster: panicle, petals: 5, posture: erect}
    fruit: {type: berry, color: [black, purple], size_in: 0.25, cluster: panicle, stalk_color: magenta}
    bark: {type: furrowed, color: gray-brown, twig: tan, relief: fine, details: [thorns, scars]}
    account:
      look_for: A clublike stem ringed with sharp prickles, under an umbrella of enormous twice-divided leaves.
      description: What look like leafy branches are single leaves, the largest of any temperate tree in the country. When they drop, little remains but a group of spiny poles rising from shared roots. Only older stems fork.
      size: Usually 10 to 20 ft tall, reaching 35 ft in the South, with a trunk up to 8 in thick.
      leaves: Alternate, 2 to 5 ft long and nearly as wide, with dozens of toothed, egg-shaped leaflets on jointed, prickly stalks. They turn yellow or bronze-purple. Each leaflet is 2 to 4 in long, bluish green above and paler below. Some leaves divide a third time.
      flowers: Tiny and creamy white, in little balls gathered into a foamy mass 1 to 2 ft long or more, from July to September.
      fruit: Juicy, purple-black and ¼ in wide, on vivid pink stalks. Migrating thrushes strip the clusters quickly.
      bark: Gray-brown, becoming shallowly furrowed and losing some of its prickles.
      twigs: As thick as a thumb, with narrow leaf scars that reach halfway around, each edged by a row of spines. Small buds lie pressed against the straw-colored surface.
      habitat: Forest gaps, wood edges and stream banks on moist, well-drained soil.
    similar:
      Zanthoxylum clava-herculis: Leaves are only once divided and smell of citrus, and the trunk bears corky cones.
      Sambucus canadensis: Has no prickles, and its leaves are opposite.
      Gymnocladus dioicus: A thornless tree with untoothed leaflets and thick pods.
