species:
  - id: 195
    latin: Conocarpus erectus
    name: Buttonwood
    other_names: [Button mangrove, Silver buttonwood, Green buttonwood]
    states: FL TX
    frequency: common
    plant: {habit: [tree, shrub], form: vase, height_ft: [5, 60], spread: 0.9, stems: 2, details: crooked}
    leaf: {type: simple, arrangement: alternate, persistence: evergreen, length_in: [1, 4], outline: [elliptic, lance], ratio: 3, margin: entire, tip: [acute, taper], base: wedge, stalk: 0.08, color: green, underside: [green, white-felt]}
    flower: {color: [green, white, cream], type: globe, size_in: 0.3, cluster: panicle}
    fruit: {type: ball, also: cone, color: [red-brown, brown, green], size_in: 0.5, cluster: raceme, count: 5}
    bark: {type: interlacing, color: gray-brown, twig: green, relief: coarse}
    account:
      look_for: Clusters of small, scaly brown buttons among pointed, alternate leaves on the landward edge of the mangroves.
      description: A rugged shore tree whose trunks lean, twist and go on growing after storms knock them down. Its heavy wood was once cut for charcoal. A form with silky, silver foliage grows wild in the Keys and is widely planted.
      size: Mostly 10 to 35 ft tall, but ranging from a low shrub to a 60 ft tree.
      leaves: Leathery and narrowly oval, 1 to 4 in long, with two small glands at the base and tiny pits along the midrib beneath.
      flowers: Minute and greenish, packed in pea-sized heads, appearing through most of the year.
      fruit: A conelike ball ½ in wide that crumbles into floating, scale-shaped pieces.
      bark: Gray to dark brown, rough and ridged, often hung with air plants.
      twigs: Yellowish green and angled or narrowly winged.
      habitat: Rocky shores, marl flats and coastal hammocks just above the tides.
    similar:
      Laguncularia racemosa: Leaves are opposite and rounded at both ends.
      Avicennia germinans: Leaves are opposite, and pencil-like roots rise from the mud around it.
