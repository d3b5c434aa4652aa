species:
  - id: 149
    latin: Bourreria succulenta
    name: Bahama strongbark
    other_names: [Bodywood, Smooth strongback]
    synonyms: [Bourreria ovata]
    states: FL
    frequency: occasional
    plant: {habit: [tree, shrub], form: oval, height_ft: [10, 30], spread: 0.7, details: drooping}
    leaf: {type: simple, arrangement: alternate, persistence: evergreen, length_in: [2, 4.5], outline: [obovate, elliptic], ratio: 1.5, margin: entire, tip: [round, notched], base: wedge, stalk: 0.3, color: yellow-green, underside: [green, pale], details: glossy}
    flower: {color: white, type: open, size_in: 0.5, cluster: flat, petals: 5}
    fruit: {type: berry, color: [orange, red], size_in: 0.45, cluster: panicle, posture: hanging, details: calyx}
    bark: {type: scaly, color: red-brown, twig: gray}
    account:
      look_for: Drooping branches with long-stalked, rounded leaves and loose sprays of white flowers or orange berries.
      description: A small West Indian tree that reaches the United States only at Florida's southern tip. Flowers and fruit often hang together, and butterflies and hummingbirds work the crown through much of the year.
      size: About 10 to 30 ft tall, with a narrow, sometimes fluted trunk.
      leaves: Alternate, yellowish green and 2 to 4½ in long, broadest beyond the middle, with a pale midrib. They are smooth on adults but may be rough on seedlings.
      flowers: Fragrant, five-lobed and ½ in wide, most abundant in summer and fall.
      fruit: Round and nearly ½ in wide, ripening orange-red around four ridged stones.
      bark: Reddish brown under a gray, lightly scaly surface.
      twigs: Slender, nearly hairless and arching.
      habitat: Margins of rockland hammocks in the Keys and Miami-Dade County.
    similar:
      Citharexylum spinosum: Leaves are opposite with orange stalks, and the fruit hangs in narrow strings.
      Guapira discolor: Leaves are smaller and mostly paired, with oval, bright red fruit.
