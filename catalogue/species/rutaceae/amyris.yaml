species:
  - id: 869
    latin: Amyris elemifera
    name: Sea torchwood
    other_names: [Torchwood]
    states: FL
    frequency: occasional
    plant: {habit: [tree, shrub], form: oval, height_ft: [8, 20], spread: 0.65}
    leaf: {type: [trifoliate, pinnate], arrangement: opposite, persistence: evergreen, length_in: [2, 5], leaflets: [3, 5], leaflet_in: 1.8, outline: [ovate, lance, diamond], ratio: 1.7, margin: [entire, scalloped], tip: [taper, acute], base: wedge, color: green, underside: green, scent: strong, details: [glossy, drooping]}
    flower: {color: white, type: star, size_in: 0.2, cluster: panicle, petals: 4}
    fruit: {type: berry, color: [black, purple], size_in: 0.3, cluster: panicle, details: bloom}
    bark: {type: smooth, color: gray-brown, twig: gray}
    account:
      look_for: Paired, drooping leaves of three small pointed leaflets, dotted with oil glands and smelling of citrus.
      description: A slender tree with wood so full of resin that it burns even when green. In the upper Keys its tender new growth is the main food of the endangered Schaus' swallowtail caterpillar.
      size: Usually 8 to 15 ft tall, seldom over 20 ft.
      leaves: Opposite, 2 to 5 in long, with 3 or occasionally 5 stalked leaflets whose edges are smooth or faintly scalloped.
      flowers: Tiny, white and four-petaled, in fragrant branched clusters, mostly in spring and fall.
      fruit: A round, one-seeded drupe about ⅓ in wide, purple-black with a waxy film.
      bark: Grayish brown and smooth, cracking into small rectangles on old trunks.
      twigs: Thin, gray and thornless.
      habitat: Edges of coastal hammocks along Florida's Atlantic shore and through the Keys.
    similar:
      Metopium toxiferum: Poisonwood, which causes a severe rash, has alternate leaves with larger, black-spotted leaflets.
      Toxicodendron radicans: Poison ivy has alternate leaves with larger, thinner leaflets, and whitish berries.
      Zanthoxylum fagara: Has hooked prickles and many small leaflets on a winged stalk.
