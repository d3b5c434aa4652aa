species:
  - id: 743
    latin: Krugiodendron ferreum
    name: Black ironwood
    other_names: [Leadwood]
    states: FL
    frequency: occasional
    plant: {habit: [tree, shrub], form: oval, height_ft: [12, 30], spread: 0.65, density: dense}
    leaf: {type: simple, arrangement: [opposite, alternate], persistence: evergreen, length_in: [1, 2], outline: [ovate, elliptic], ratio: 1.5, margin: [entire, wavy], tip: [notched, round], base: round, stalk: 0.12, color: green, underside: green, details: glossy}
    flower: {color: [yellow-green, green]}
    fruit: {type: berry, color: black, size_in: 0.3, ratio: 1.15, cluster: axil}
    bark: {type: furrowed, color: gray, twig: gray}
    account:
      look_for: Small, thin, glossy oval leaves with a notch at the tip, mostly paired, above a ridged gray trunk.
      description: This modest, slow-growing tree has the heaviest wood of any native to the United States; even a dry piece sinks in seawater. It stands up well to hurricanes, and is most plentiful in old hammocks of the Keys.
      size: Usually 12 to 25 ft tall, sometimes 30 ft, with a trunk under 1 ft thick.
      leaves: Opposite or slightly offset, evergreen and 1 to 2 in long, with smooth, gently wavy edges.
      flowers: Yellow-green stars without petals, under ¼ in wide, in small clusters mainly in late spring.
      fruit: A glossy black, thin-fleshed berry about ⅓ in long with one stone, ripe from summer into fall.
      bark: Light gray, breaking into narrow lengthwise ridges.
      twigs: Thin, unarmed and velvety when new.
      habitat: Coastal hammocks on limestone or shell, north to about Cape Canaveral.
    similar:
      Eugenia foetida: Leaves are aromatic and taper to the base, and the bark is smooth.
      Guapira discolor: Has paler, slightly fleshy leaves with a translucent midrib, and red fruit.
