species:
  - id: 870
    latin: Helietta parvifolia
    name: Barreta
    other_names: [Baretta]
    states: TX
    frequency: scarce
    rare: true
    plant: {habit: [shrub, tree], form: upright, height_ft: [6, 25], spread: 0.7}
    leaf: {type: trifoliate, arrangement: opposite, persistence: evergreen, length_in: [1.25, 2.5], leaflets: [3, 3], leaflet_in: 1.1, outline: [obovate, oblong], ratio: 2.3, margin: entire, tip: [round, notched], base: wedge, veins: faint, color: yellow-green, underside: green, scent: strong, details: [glossy, graded]}
    flower: {color: [white, yellow-green]}
    fruit: {type: samara, color: [tan, green], size_in: 0.5, ratio: 2.3, count: 4}
    bark: {type: scaly, color: gray-brown, inner: tan, twig: light-gray, relief: fine}
    account:
      look_for: A thornless evergreen in thorn scrub, with paired, aromatic leaves of three blunt leaflets.
      description: Abundant in northeastern Mexico, this slim citrus relative crosses the Rio Grande only on a few hills around Rio Grande City, where it forms thickets standing above the lower brush. Its hard, durable stems have long been cut for posts.
      size: Mostly 6 to 15 ft tall in Texas, rarely 25 ft.
      leaves: Opposite and 1¼ to 2½ in long, with stalkless, gland-dotted leaflets that widen toward the tip, the middle one largest.
      flowers: Very small and greenish white, in branched clusters at the twig ends in spring.
      fruit: Three or four winged seeds about ½ in long, joined at first and separating like tiny maple keys.
      bark: Thin and brownish, shedding in plates from a paler layer.
      twigs: Pale, slender and brittle.
      habitat: Dry gravel and caliche ridges, chiefly in Starr County.
    similar:
      Ptelea trifoliata: Has larger, alternate leaves and round, waferlike fruit.
      Fraxinus greggii: Its small leaflets are narrower and unscented, and its keys are single.
