shared:
  plant: {habit: tree, form: pyramidal, density: dense}
  leaf: {type: spray, arrangement: opposite, persistence: evergreen, scent: strong}
  fruit: {type: cone, posture: erect, scales: thin}
  bark: {type: fibrous, twig: red-brown}
species:
  - id: 239
    latin: Thuja occidentalis
    name: Northern white-cedar
    other_names: [Arborvitae, Eastern arborvitae, Eastern white cedar]
    states: CT IL IN KY MA MD ME MI MN NC NH NJ NY OH PA RI TN VA VT WI WV
    frequency: common
    plant: {height_ft: [25, 65], spread: 0.38, bare_trunk: 0.12}
    leaf: {length_in: [0.06, 0.25], color: yellow-green, underside: green}
    fruit: {color: [brown, yellow-green], size_in: 0.42, ratio: 1.7, count: 5, parts: 8}
    bark: {color: gray-brown, inner: red-brown, relief: fine}
    account:
      look_for: Flat, fanlike sprays of yellow-green scales, with little upright cones like wooden rosebuds.
      description: Familiar everywhere as the arborvitae of hedges, this tree in the wild forms tangled northern swamps and leans out over lakeshores on a curved trunk. Deer shelter in it through the winter and trim its foliage to a level line. Stunted trees on Great Lakes cliffs have lived more than 1,000 years.
      size: Usually 25 to 50 ft tall, sometimes 65 ft, with a tapering trunk 1 to 3 ft thick.
      leaves: Blunt, overlapping scales about ⅛ in long, or ¼ in on leading shoots, those on the face of the spray with a tiny raised gland. They are paler but not white beneath, smell sweetly resinous, and bronze in the cold.
      flowers: Reddish pollen cones no bigger than a pinhead tip the sprays in April and May.
      fruit: Oblong cones ⅓ to ½ in long with about eight leathery scales, yellow-green turning brown in early fall.
      bark: Gray to reddish brown, in narrow, flat, stringy ridges that may spiral.
      twigs: Green and strongly flattened, becoming round and orange-brown.
      habitat: Cool, lime-rich swamps, shores and old pastures, and limestone cliffs southward in the Appalachians.
    similar:
      Chamaecyparis thyoides: Sprays are narrower and blue-green, with round cones.
      Juniperus virginiana: Twigs are cordlike or prickly, and the cones look like blue berries.
  - id: 240
    latin: Thuja plicata
    name: Western redcedar
    other_names: [Western red cedar, Giant arborvitae, Canoe cedar]
    states: CA ID MT OR WA
    frequency: common
    plant: {height_ft: [70, 200], spread: 0.36, details: [buttressed, drooping]}
    leaf: {length_in: [0.06, 0.25], color: green, underside: pale, details: [glossy, banded, drooping]}
    fruit: {color: [brown, green], size_in: 0.5, ratio: 1.9, count: 6, parts: 10}
    bark: {color: red-brown, inner: cinnamon, details: fluted}
    account:
      look_for: A flaring, stringy-barked trunk and drooping, glossy sprays marked underneath with tiny white butterflies.
      description: This giant of wet northwestern forests can live over 1,000 years, often with a hollow base and a crown of several dead spikes. Its limbs swoop down and turn up at the ends. Coastal Native peoples have long made canoes, houses and poles from its rot-resistant wood, and baskets and clothing from its bark.
      size: Commonly 100 to 170 ft tall, reaching 200 ft, with a trunk 3 to 10 ft thick or more.
      leaves: Shiny scales about ⅛ in long, folded tightly in pairs so that the shoot looks braided. Crushed foliage has a sweet, fruity scent.
      flowers: Minute dark red pollen cones open at the spray tips in March and April.
      fruit: Clusters of egg-shaped cones ½ in long, bent upward on the spray, with 8 to 12 thin scales that each bear a small point.
      bark: Reddish brown weathering gray, thin, and running in long fibrous strips.
      twigs: Flat and fernlike. Older inner sprays turn orange and drop in fall.
      habitat: Stream bottoms, swamps and moist slopes near the coast and in the northern Rockies, up to about 6,000 ft.
    similar:
      Callitropsis nootkatensis: Limp, prickly sprays have no white marks, and the cones are round.
      Calocedrus decurrens: Scales are long and narrow, and the hanging cones are about 1 in long.
      Chamaecyparis lawsoniana: Sprays are finer and bluer, with white X marks and round cones.
