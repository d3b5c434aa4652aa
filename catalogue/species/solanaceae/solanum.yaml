species:
  - id: 964
    latin: Solanum erianthum
    name: Potato tree
    other_names: [Mullein nightshade, Salvadora]
    synonyms: [Solanum verbascifolium]
    states: FL TX
    frequency: occasional
    caution:
      poison: The berries and leaves contain poisonous nightshade alkaloids.
    plant: {habit: [shrub, tree], form: open, height_ft: [6, 20], spread: 0.9}
    leaf: {type: simple, arrangement: alternate, persistence: evergreen, length_in: [4, 11], outline: [ovate, elliptic], ratio: 2.1, margin: [entire, wavy], tip: [acute, taper], base: round, stalk: 0.25, color: gray-green, underside: [white-felt, hairy], scent: strong}
    flower: {color: white, type: star, size_in: 0.6, petals: 5, eye: yellow, cluster: flat, posture: erect}
    fruit: {type: berry, color: [yellow, green], size_in: 0.45, ratio: 1, cluster: flat, posture: erect, details: [calyx, hairy]}
    bark: {type: lenticelled, color: gray-brown, twig: light-gray}
    account:
      look_for: Big, soft, flannel-like leaves and upright, flat clusters of white stars or yellow berries.
      description: A fast-growing, thornless nightshade that springs up where storms or clearing have opened the woods. It develops a flat top on a thin, weak trunk and lives only a few years. The foliage gives off a smell like tar.
      size: Usually 6 to 12 ft tall, occasionally 20 ft.
      leaves: Alternate, untoothed and 4 to 11 in long, gray-green above and whitish beneath with star-shaped hairs.
      flowers: Just over ½ in wide, with five lobes and a cone of yellow anthers, on stout woolly stalks through most of the year.
      fruit: A round, downy berry nearly ½ in across, ripening dull yellow.
      bark: Thin, pale and dotted with warty pores.
      twigs: Thick, pithy and densely felted.
      habitat: Hammock edges and thickets in peninsular Florida, and river woods at the southern tip of Texas.
    similar:
      Cordia boissieri: Has rougher leaves and much larger, crinkled, funnel-shaped flowers.
      Callicarpa americana: Leaves are opposite and toothed, with purple berries.
