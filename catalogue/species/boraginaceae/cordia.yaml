species:
  - id: 150
    latin: Cordia boissieri
    name: Anacahuita
    other_names: [Texas wild olive, Mexican olive]
    states: TX
    frequency: occasional
    caution:
      poison: The fruit is mildly toxic and can cause dizziness.
    plant: {habit: [tree, shrub], form: round, height_ft: [10, 25], spread: 1.05, bare_trunk: 0.25, density: dense}
    leaf: {type: simple, arrangement: alternate, persistence: [evergreen, deciduous], length_in: [3, 7], outline: [ovate, oblong], ratio: 1.6, margin: [entire, wavy], tip: [round, acute], base: round, stalk: 0.25, color: gray-green, underside: [hairy, white-felt]}
    flower: {color: white, type: funnel, size_in: 2, cluster: flat, petals: 5, count: 6, eye: yellow}
    fruit: {type: berry, color: [yellow-green, white, red-brown], size_in: 0.85, ratio: 1.25, count: 3, details: calyx}
    bark: {type: interlacing, color: gray, twig: tan}
    account:
      look_for: Crinkled white trumpets with yellow throats among large, thick, velvety leaves.
      description: A round-headed little tree of the lower Rio Grande Valley that blooms in nearly every month with enough rain. It is planted as far north as San Antonio, where hard freezes strip the leaves and kill the tips.
      size: From 10 to 25 ft tall and equally wide, on a short trunk.
      leaves: Alternate, egg-shaped and 3 to 7 in long, dull and slightly rough above, with a soft, pale nap beneath.
      flowers: About 2 in wide and textured like crepe paper, clustered at the branch ends, heaviest from late spring into summer.
      fruit: Shiny, olive-shaped and ½ to 1 in long, pale yellowish green, browning with age.
      bark: Gray, with flat, interwoven, somewhat stringy ridges.
      twigs: Stout and covered in tan felt.
      habitat: Thorn scrub, caliche hills and roadsides at the southern tip of Texas.
    similar:
      Ehretia anacua: Has smaller, dark, sandpapery leaves, tiny flowers and orange berries.
      Solanum erianthum: Its felted leaves are pointed and rank-smelling, with small starry flowers.
