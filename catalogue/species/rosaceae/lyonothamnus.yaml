species:
  - id: 795
    latin: Lyonothamnus floribundus
    name: Catalina ironwood
    other_names: [Island ironwood, Fernleaf ironwood, Santa Cruz Island ironwood, Lyontree]
    states: CA
    frequency: scarce
    rare: true
    plant: {habit: tree, form: oval, height_ft: [20, 50], spread: 0.5, stems: 2}
    leaf: {type: [pinnate, palmate, simple], arrangement: opposite, persistence: evergreen, length_in: [3.5, 8], outline: [linear, lance], ratio: 7, margin: [coarse, scalloped, entire], tip: [taper, acute], base: wedge, leaflets: [3, 7], leaflet_in: 4, color: dark, underside: [pale, hairy, green], details: glossy}
    flower: {color: [white, cream], type: open, size_in: 0.3, cluster: flat, petals: 5, count: 50}
    fruit: {type: follicles, color: brown, size_in: 0.17, cluster: flat, parts: 2}
    bark: {type: shaggy, color: gray, inner: red-brown, twig: red}
    account:
      look_for: A slim evergreen with long, loose strips of gray and red bark and opposite, often fern-like leaves.
      description: Fossils show that ironwoods once grew on the mainland, but wild trees survive only on four of the Channel Islands. Each grove is usually a single clone of root sprouts. The fern-leaved form is planted along the California coast.
      size: About 20 to 50 ft tall, with trunks around 1 ft thick.
      leaves: Glossy and 3½ to 8 in long. On Santa Catalina they are undivided and nearly smooth-edged; elsewhere they have 3 to 7 narrow leaflets notched into neat triangular segments.
      flowers: Small and white, in flat heads 4 to 8 in across from May to July.
      fruit: Pairs of tiny woody pods, in brown clusters that hang on for years.
      bark: Red-brown when fresh, weathering silver as it peels.
      twigs: Shiny and reddish after losing their early down.
      habitat: Rocky north slopes and canyons on Santa Catalina, San Clemente, Santa Cruz and Santa Rosa islands.
    similar:
      Heteromeles arbutifolia: Leaves are alternate and saw-toothed, the bark is smooth, and the fruit is a red berry.
