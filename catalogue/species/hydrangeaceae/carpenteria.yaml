species:
  - id: 524
    latin: Carpenteria californica
    name: Bush anemone
    other_names: [Tree anemone, Carpenteria]
    states: CA
    frequency: scarce
    rare: true
    plant: {habit: shrub, form: upright, height_ft: [4, 13], spread: 0.85}
    leaf: {type: simple, arrangement: opposite, persistence: evergreen, length_in: [2, 4.5], outline: [lance, oblong, elliptic], ratio: 4, margin: entire, tip: acute, base: wedge, stalk: 0.08, color: dark, underside: [white-felt, pale, hairy], details: [glossy, rolled]}
    flower: {color: white, type: open, size_in: 2.3, cluster: flat, petals: 6, count: 5, eye: yellow}
    fruit: {type: capsule, color: [tan, brown], size_in: 0.45, count: 4, posture: erect, details: [beaked, calyx]}
    bark: {type: peeling, color: tan, twig: green}
    account:
      look_for: Large white flowers with a golden puff of stamens above narrow, dark, paired evergreen leaves.
      description: Though grown in gardens around the world, this shrub is wild only in a few foothill drainages near the San Joaquin and Kings rivers. Seedlings are almost never seen except after fire, but old plants resprout for many decades.
      size: From 4 to 13 ft tall, with a cluster of erect stems.
      leaves: Opposite, leathery and 2 to 4½ in long, whitish beneath, with edges that roll under. They droop and twist in summer drought.
      flowers: Fragrant and 1½ to 3 in wide, with 5 to 8 rounded petals, from May to July.
      fruit: A leathery, cone-shaped capsule nearly ½ in long, full of dustlike seeds.
      bark: Pale tan, peeling yearly in wide papery strips.
      twigs: Smooth, greenish and slightly four-sided.
      habitat: Ravines in chaparral and oak woodland of Fresno and Madera counties, at about 1,500 to 4,000 ft.
    similar:
      Philadelphus lewisii: Has thin, egg-shaped deciduous leaves and smaller four-petaled flowers.
      Eriodictyon californicum: Its narrow leaves are alternate, toothed and sticky.
