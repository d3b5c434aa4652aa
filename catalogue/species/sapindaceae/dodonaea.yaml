species:
  - id: 939
    latin: Dodonaea viscosa
    name: Hopbush
    other_names: [Varnish leaf, Hopseed bush, Florida hopbush]
    synonyms: [Dodonaea angustifolia, Dodonaea elaeagnoides]
    states: AZ FL
    frequency: occasional
    plant: {habit: [shrub, tree], form: upright, height_ft: [4, 15], spread: 0.8}
    leaf: {type: simple, arrangement: alternate, persistence: evergreen, length_in: [1.5, 5], outline: [oblanceolate, linear, obovate], ratio: 5, margin: [entire, wavy], tip: [round, acute], base: wedge, veins: faint, stalk: 0.04, color: yellow-green, underside: green, scent: faint, details: glossy}
    flower: {color: [yellow-green, yellow]}
    fruit: {type: winged, also: dry, color: [tan, pink, green, brown], size_in: 0.7, ratio: 0.9, parts: 3, cluster: panicle, count: 6, details: notched}
    bark: {type: fibrous, color: gray-brown, twig: red-brown, relief: fine}
    account:
      look_for: Narrow leaves that shine as if varnished, with bunches of papery, three-winged fruit.
      description: An evergreen shrub of warm regions around the world, native here in two very different places. Arizona plants have narrow, willowy leaves, while those on Florida coasts are broader and blunter. A coat of resin helps both withstand drought, and purple-leaved forms are planted as hedges.
      size: Usually 4 to 10 ft tall, sometimes a small tree of 15 ft.
      leaves: Alternate, untoothed and 1½ to 5 in long, widest near the tip and tapering to an almost stalkless base. Young ones are sticky.
      flowers: Small, yellowish green and without petals, in short clusters at the twig ends, mostly in spring and again in fall.
      fruit: A capsule about ¾ in wide with 3 or sometimes 2 or 4 rounded wings, aging from green through pink to straw.
      bark: Gray-brown, shredding in thin, narrow strips.
      twigs: Slender, reddish, slightly angled and resinous.
      habitat: Rocky slopes and canyons at 2,000 to 5,000 ft in Arizona; dunes, pinelands and hammock edges in Florida.
    similar:
      Vauquelinia californica: The narrow leaves are toothed and white-woolly beneath.
      Morella cerifera: Leaves are strongly fragrant and toothed near the tip, and the fruit is a waxy gray berry.
      Atriplex canescens: Leaves are dull gray, and the fruit has four wings.
