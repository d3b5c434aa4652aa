species:
  - id: 595
    latin: Miconia bicolor
    name: Florida tetrazygia
    other_names: [West Indian lilac, Florida clover ash]
    synonyms: [Tetrazygia bicolor]
    states: FL
    frequency: occasional
    plant: {habit: [shrub, tree], form: upright, height_ft: [5, 30], spread: 0.75}
    leaf: {type: simple, arrangement: opposite, persistence: evergreen, length_in: [3, 6], outline: lance, ratio: 3.7, margin: entire, tip: taper, base: round, veins: three, stalk: 0.18, color: dark, underside: [pale, white-felt], details: [glossy, drooping]}
    flower: {color: white, type: open, size_in: 0.7, cluster: panicle, petals: 5, eye: yellow, posture: erect}
    fruit: {type: berry, color: [black, purple], size_in: 0.35, cluster: panicle, posture: erect, details: crown}
    bark: {type: scaly, color: gray-brown, twig: tan, relief: fine}
    account:
      look_for: Paired, long-pointed leaves with three sunken lengthwise veins joined by ladderlike rungs.
      description: The only native woody member of a huge tropical family, and unmistakable once its veins are seen. In this country it is confined to the limestone of Miami-Dade County, and is easy to find on Long Pine Key in the Everglades.
      size: About 5 to 12 ft tall in open pineland, stretching to 30 ft in hammocks.
      leaves: Opposite, lance-shaped and 3 to 6 in long, dark green above and silvery with fine scurf below.
      flowers: White, about ¾ in wide, with a bunch of yellow stamens, in showy upright clusters from April to July.
      fruit: A purple-black berry ⅓ in wide with a short collar at the top, quickly taken by mockingbirds.
      bark: Thin and gray-brown, lightly fissured.
      twigs: Pale and mealy-coated when young.
      habitat: Pine rocklands and the sunny edges of hardwood hammocks.
    similar:
      Nectandra coriacea: Its drooping leaves are alternate, aromatic and have a single main vein.
      Psychotria nervosa: Leaves are quilted by many side veins, and the berries are red.
