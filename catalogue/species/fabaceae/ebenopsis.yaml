species:
  - id: 363
    latin: Ebenopsis ebano
    name: Texas ebony
    other_names: [Ebano, Ebony blackbead]
    synonyms: [Pithecellobium flexicaule, Pithecellobium ebano]
    states: TX
    frequency: common
    plant: {habit: [tree, shrub], form: round, height_ft: [15, 50], spread: 0.95, density: dense, thorns: always}
    leaf: {type: bipinnate, arrangement: alternate, persistence: evergreen, length_in: [1, 2.5], outline: [oblong, obovate], ratio: 1.9, margin: entire, tip: round, base: oblique, pinnae: [4, 6], leaflets: [6, 12], leaflet_in: 0.35, color: dark, underside: green, details: [glossy, clustered]}
    flower: {color: [cream, yellow, white], type: catkin, size_in: 1.3, cluster: axil}
    fruit: {type: pod, color: [brown, black], size_in: 5, ratio: 4.5, posture: hanging, seed_color: red-brown, details: [plump, curved]}
    bark: {type: scaly, color: dark-gray, twig: light-gray}
    account:
      look_for: A very dark, dense evergreen crown of thorny zigzag branches, hung with thick woody pods.
      description: Texas ebony casts the deepest shade in the lower Rio Grande Valley, where remnant groves shelter chachalacas and nesting white-winged doves. Its heartwood is dark purplish brown and extremely heavy, though it is not a true ebony.
      size: Usually 15 to 30 ft tall, up to 50 ft in river woods.
      leaves: Twice divided and 1 to 2½ in long, with 2 or 3 pairs of branches, each bearing 3 to 6 pairs of small, leathery leaflets.
      flowers: Fragrant, fluffy cream spikes up to 1½ in long, in flushes after rain from May to August.
      fruit: A hard, slightly curved pod 4 to 6 in long that stays on the tree for a year.
      bark: Pale and smooth at first, becoming blackish and rough.
      twigs: Stout and sharply angled, with a pair of short spines at each bend.
      habitat: Old river channels, low woods and coastal thorn scrub.
    similar:
      Havardia pallens: Has airy, pale foliage, round flower heads and thin pods.
      Vachellia rigidula: A shrub with narrow pods, whose leaves usually have just one pair of branches.
