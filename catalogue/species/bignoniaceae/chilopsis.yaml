species:
  - id: 147
    latin: Chilopsis linearis
    name: Desert willow
    other_names: [Mimbre, Desert catalpa, Flowering willow]
    states: AZ CA NM NV TX UT
    frequency: common
    plant: {habit: [tree, shrub], form: irregular, height_ft: [8, 30], spread: 1, stems: 3, density: sparse, details: [crooked, drooping]}
    leaf: {type: simple, arrangement: [alternate, opposite, whorled], persistence: deciduous, length_in: [3, 10], outline: [linear, lance], ratio: 18, margin: entire, tip: taper, base: wedge, veins: faint, stalk: 0.02, color: light, underside: green, details: drooping}
    flower: {color: [pink, lavender, white, purple], type: lipped, size_in: 1.5, cluster: raceme, petals: 5, eye: magenta}
    fruit: {type: pod, also: dry, color: [tan, brown, green], size_in: 8, ratio: 30, count: 3, posture: hanging, details: plump}
    bark: {type: furrowed, color: dark-brown, twig: brown, relief: fine}
    account:
      look_for: Willowy leaves with pink, orchidlike trumpets or long stringy pods, along a dry wash.
      description: A leaning, open-crowned relative of the catalpas, not a true willow. Lines of it trace underground water across the desert. It is bare for months in winter, when last year's split pods give it a ragged look.
      size: From 8 to 30 ft tall, generally with several trunks about 6 in thick.
      leaves: Very narrow, untoothed and often curved, 3 to 10 in long, mostly alternate but paired or whorled on parts of the same shoot. Most are under 6 in long and ⅜ in wide, light green and drawn to a fine point.
      flowers: Fragrant, ruffled and 1½ in long, whitish to rose with purple lines and yellow ridges in the throat, from April to September. They cluster at the twig tips, with fresh flushes after rain.
      fruit: A slender capsule 4 to 12 in long, filled with flat seeds fringed at both ends. It ripens brown in fall and splits in two.
      bark: Dark gray-brown, split into shallow, scaly ridges.
      twigs: Thin and wandlike, sometimes sticky when young. They turn from green to gray-brown and have tiny buds.
      habitat: Sandy washes and stream banks in desert and grassland, below about 5,500 ft.
    similar:
      Salix exigua: Has silky gray leaves, catkins and buds covered by a single scale.
      Baccharis salicifolia: Leaves are wider, often toothed and three-veined, with fuzzy white flower heads.
