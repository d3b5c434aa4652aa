species:
  - id: 612
    latin: Guapira discolor
    name: Blolly
    other_names: [Beeftree, Longleaf blolly]
    synonyms: [Pisonia discolor, Guapira longifolia, Torrubia longifolia]
    states: FL
    frequency: common
    plant: {habit: [tree, shrub], form: round, height_ft: [10, 35], spread: 0.95, stems: 2}
    leaf: {type: simple, arrangement: [opposite, alternate], persistence: evergreen, length_in: [1, 2.5], outline: [obovate, elliptic, oblong], ratio: 2, margin: [entire, wavy], tip: round, base: wedge, veins: faint, stalk: 0.25, color: light, underside: [green, pale]}
    flower: {color: [yellow-green, green]}
    fruit: {type: berry, color: [red, magenta, pink], size_in: 0.35, ratio: 1.5, cluster: panicle}
    bark: {type: smooth, color: light-gray, twig: tan}
    account:
      look_for: Light green, blunt leaves with a translucent midrib, and sprays of hot pink to scarlet fruit.
      description: A pale, round-headed tree of seaside thickets, often with several leaning trunks. Its leaves vary so much in size and shape that it is a regular puzzle; holding one to the light to see the glowing midrib helps.
      size: From 10 to 35 ft tall, lowest near the beach.
      leaves: Mostly opposite, though some pairs are offset, 1 to 2½ in long, smooth and slightly fleshy, on thin, grooved stalks.
      flowers: Tiny greenish yellow funnels without petals, in small clusters in late spring and summer.
      fruit: Juicy, oval and about ⅓ in long, with a ten-ribbed stone, on female trees only.
      bark: Smooth and pale gray to buff.
      twigs: Slender, brittle and unarmed.
      habitat: Coastal hammocks and pine rocklands from Cape Canaveral through the Keys.
    similar:
      Krugiodendron ferreum: Leaves are darker, notched and short-stalked, with black fruit and ridged bark.
      Eugenia foetida: Its nearly stalkless leaves are dotted with glands.
